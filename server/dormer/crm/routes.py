from dormer.accounts.guards import get_current_user
from dormer.agents.access import require_approved_agent
from dormer.core.pagination import PageQuery
from dormer.core.routing import Router
from dormer.crm import service
from dormer.crm.schemas import (
    CrmAttemptResult,
    CrmConnectionRequest,
    CrmConnectionResponse,
    CrmDeliveryPage,
    CrmDeliveryPath,
)

router = Router()


@router.get("/me/crm", guard=require_approved_agent)
def get_crm_connection() -> CrmConnectionResponse:
    return service.get_connection(get_current_user().id)


@router.put("/me/crm", guard=require_approved_agent, stores_response=False)
def put_crm_connection(body: CrmConnectionRequest) -> CrmConnectionResponse:
    return service.save_connection(get_current_user().id, body)


@router.delete("/me/crm", guard=require_approved_agent)
def delete_crm_connection() -> None:
    service.delete_connection(get_current_user().id)


@router.post("/me/crm/test", guard=require_approved_agent, stores_response=False)
def send_crm_test() -> CrmAttemptResult:
    """Send one signed event named `test`, without retries, and return the outcome."""
    return service.send_test_event(get_current_user().id)


@router.get("/me/crm/deliveries", guard=require_approved_agent)
def list_crm_deliveries(query: PageQuery) -> CrmDeliveryPage:
    """List the deliveries, newest first."""
    return service.list_deliveries(get_current_user().id, query)


@router.post("/me/crm/deliveries/<deliveryId>/retry", guard=require_approved_agent)
def retry_crm_delivery(path: CrmDeliveryPath) -> None:
    """Give a failed delivery a new series of attempts."""
    service.retry_delivery(get_current_user().id, path.delivery_id)
