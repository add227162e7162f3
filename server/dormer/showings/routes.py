from http import HTTPStatus

from dormer.accounts.guards import get_current_user, require_buyer
from dormer.agents.access import require_approved_agent
from dormer.agents.schemas import ClientPath
from dormer.core.routing import Router
from dormer.deals.access import require_participant
from dormer.deals.schemas import DealQuery
from dormer.showings import queries, service
from dormer.showings.schemas import (
    ShowingPage,
    ShowingPath,
    ShowingRequest,
    ShowingResponse,
    ShowingTransitionRequest,
)

router = Router()


@router.get("/showings", guard=require_participant)
def list_showings(query: DealQuery) -> ShowingPage:
    """List a buyer's showings, or those of all of an agent's clients."""
    return queries.list_showings(get_current_user(), query)


@router.post("/showings", guard=require_buyer, status=HTTPStatus.CREATED)
def request_showing(body: ShowingRequest) -> ShowingResponse:
    return service.request_showing(get_current_user(), body)


@router.get("/showings/<showingId>", guard=require_participant)
def get_showing(path: ShowingPath) -> ShowingResponse:
    return queries.get_showing(get_current_user(), path.showing_id)


@router.post("/showings/<showingId>/transitions", guard=require_participant)
def transition_showing(path: ShowingPath, body: ShowingTransitionRequest) -> ShowingResponse:
    return service.transition_showing(get_current_user(), path.showing_id, body)


@router.get("/clients/<buyerId>/showings", guard=require_approved_agent)
def list_client_showings(path: ClientPath, query: DealQuery) -> ShowingPage:
    return queries.list_showings(get_current_user(), query, path.buyer_id)
