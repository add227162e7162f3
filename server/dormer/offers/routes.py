from http import HTTPStatus

from dormer.accounts.guards import get_current_user, require_buyer
from dormer.agents.access import require_approved_agent
from dormer.agents.schemas import ClientPath
from dormer.core.routing import Router
from dormer.deals.access import require_participant
from dormer.deals.schemas import DealQuery
from dormer.offers import queries, service
from dormer.offers.schemas import (
    OfferPage,
    OfferPath,
    OfferRequest,
    OfferResponse,
    OfferTerms,
    OfferTransitionRequest,
)

router = Router()


@router.get("/offers", guard=require_participant)
def list_offers(query: DealQuery) -> OfferPage:
    """List a buyer's offers, or those of all of an agent's clients."""
    return queries.list_offers(get_current_user(), query)


@router.post("/offers", guard=require_buyer, status=HTTPStatus.CREATED)
def create_offer(body: OfferRequest) -> OfferResponse:
    return service.create_draft(get_current_user(), body)


@router.get("/offers/<offerId>", guard=require_participant)
def get_offer(path: OfferPath) -> OfferResponse:
    return queries.get_offer(get_current_user(), path.offer_id)


@router.put("/offers/<offerId>", guard=require_buyer)
def update_offer(path: OfferPath, body: OfferTerms) -> OfferResponse:
    """Replace the terms of a draft."""
    return service.update_draft(get_current_user(), path.offer_id, body)


@router.post("/offers/<offerId>/transitions", guard=require_participant)
def transition_offer(path: OfferPath, body: OfferTransitionRequest) -> OfferResponse:
    return service.transition_offer(get_current_user(), path.offer_id, body)


@router.get("/clients/<buyerId>/offers", guard=require_approved_agent)
def list_client_offers(path: ClientPath, query: DealQuery) -> OfferPage:
    return queries.list_offers(get_current_user(), query, path.buyer_id)
