from dormer.accounts.guards import get_current_user, require_buyer
from dormer.core.routing import Router
from dormer.triage import service
from dormer.triage.schemas import (
    PropertyTriage,
    TriageItem,
    TriageOrderRequest,
    TriagePage,
    TriagePath,
    TriageQuery,
    TriageRequest,
)

router = Router()


@router.get("/triage", guard=require_buyer)
def list_triage(query: TriageQuery) -> TriagePage:
    """List triaged homes by ascending rank."""
    return service.list_triage(get_current_user().id, query)


@router.get("/triage/<propertyId>", guard=require_buyer)
def get_triage(path: TriagePath) -> PropertyTriage:
    return service.get_triage(get_current_user().id, path.property_id)


@router.put("/triage/<propertyId>", guard=require_buyer)
def put_triage(path: TriagePath, body: TriageRequest) -> TriageItem:
    return service.put_triage(get_current_user().id, path.property_id, body)


@router.delete("/triage/<propertyId>", guard=require_buyer)
def delete_triage(path: TriagePath) -> None:
    """Remove the home from its list. Succeeds also if it is in none."""
    service.delete_triage(get_current_user().id, path.property_id)


@router.put("/triage-order", guard=require_buyer)
def reorder_view_first(body: TriageOrderRequest) -> None:
    """Reorder the named homes of View first among the positions that they hold."""
    service.reorder_view_first(get_current_user().id, body.property_ids)
