from http import HTTPStatus

from dormer.accounts.guards import get_current_user, require_buyer
from dormer.core.pagination import PageQuery
from dormer.core.routing import Router
from dormer.preferences import service
from dormer.preferences.schemas import (
    CreatePreferenceSetRequest,
    PreferenceSetPage,
    PreferenceSetPath,
    PreferenceSetRequest,
    PreferenceSetResponse,
)

router = Router()


@router.get("/preference-sets", guard=require_buyer)
def list_preference_sets(query: PageQuery) -> PreferenceSetPage:
    """List the buyer's sets, the oldest first."""
    return service.list_preference_sets(get_current_user().id, query)


@router.post("/preference-sets", guard=require_buyer, status=HTTPStatus.CREATED)
def create_preference_set(body: CreatePreferenceSetRequest) -> PreferenceSetResponse:
    """Create a set and match it."""
    return service.create_preference_set(get_current_user(), body)


@router.put("/preference-sets/<id>", guard=require_buyer)
def update_preference_set(
    path: PreferenceSetPath, body: PreferenceSetRequest
) -> PreferenceSetResponse:
    """Replace a set and match it. An omitted field takes its default."""
    return service.update_preference_set(get_current_user(), path.id, body)


@router.delete("/preference-sets/<id>", guard=require_buyer)
def delete_preference_set(path: PreferenceSetPath) -> None:
    service.delete_preference_set(get_current_user(), path.id)
