from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from dormer.accounts.models import Role, User
from dormer.agents.access import find_active_link
from dormer.agents.activity import record_client_activity
from dormer.agents.badges import remove_badge_if_answered
from dormer.agents.models import ActivityKind, AgentLink, ClientBadge
from dormer.core.database import db
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.crm.events import queue_crm_event
from dormer.crm.models import CrmEvent
from dormer.deals.access import lock_buyer_deals, lock_deal
from dormer.deals.alerts import emit_deal_event, notify_counterpart
from dormer.deals.schemas import DealEvent
from dormer.listings.addresses import format_address
from dormer.listings.service import get_property
from dormer.matching.enums import InteractionKind
from dormer.matching.interactions import record_interaction
from dormer.notifications.models import NotificationKind
from dormer.offers.models import OFFER_TRANSITIONS, Offer, OfferState
from dormer.offers.queries import get_offer
from dormer.offers.schemas import (
    OfferRequest,
    OfferResponse,
    OfferStartedData,
    OfferTerms,
    OfferTransitionRequest,
)
from dormer.offers.submission import check_submission

ALERT_TITLES = {
    OfferState.DRAFT: "{name} started an offer",
    OfferState.SUBMITTED: "{name} submitted an offer",
    OfferState.REVIEWING: "{name} is reviewing your offer",
    OfferState.SENT: "{name} sent your offer to the seller",
    OfferState.ACCEPTED: "Your offer was accepted",
    OfferState.REJECTED: "Your offer wasn\N{RIGHT SINGLE QUOTATION MARK}t accepted",
    OfferState.WITHDRAWN: "{name} withdrew an offer",
}
ACTIVITY_KINDS = {
    OfferState.DRAFT: ActivityKind.OFFER_STARTED,
    OfferState.SUBMITTED: ActivityKind.OFFER_SUBMITTED,
    OfferState.WITHDRAWN: ActivityKind.OFFER_WITHDRAWN,
}


def create_draft(buyer: User, request: OfferRequest) -> OfferResponse:
    """Create a draft, unless `request` names an existing one by its id or its identical terms."""
    lock_buyer_deals(buyer.id)
    listing = get_property(request.property_id)
    values = {"buyer_id": buyer.id, "property_id": listing.id, **_dump_terms(request)}
    identity = {"id": request.id} if request.id else {**values, "state": OfferState.DRAFT}
    if existing_id := db.session.scalar(select(Offer.id).filter_by(**identity)):
        return update_draft(buyer, existing_id, request)

    enforce_rate_limit("100/day", "create_offer", buyer.id)
    link = find_active_link(buyer.id, lock=True)
    offer = Offer(**values, id=request.id or uuid4(), link_id=None)
    offer.set_state(OfferState.DRAFT, Role.BUYER)
    db.session.add(offer)
    record_interaction(buyer.id, listing.id, InteractionKind.OFFER, request.set_id)
    return _finish_saving(offer, link, buyer)


def update_draft(buyer: User, offer_id: UUID, terms: OfferTerms) -> OfferResponse:
    offer, link = lock_deal(Offer, buyer, offer_id, OfferState.DRAFT)
    for name, value in _dump_terms(terms).items():
        setattr(offer, name, value)
    offer.updated_at = get_now()
    return _finish_saving(offer, link, buyer)


def transition_offer(actor: User, offer_id: UUID, request: OfferTransitionRequest) -> OfferResponse:
    offer, link = lock_deal(Offer, actor, offer_id, request.expected_state)
    OFFER_TRANSITIONS.check_transition(offer.state, actor.role, request.state)
    if request.state == OfferState.SUBMITTED:
        check_submission(offer, get_property(offer.property_id), actor, link)
        _share_draft(offer, link, actor)
    offer.set_state(request.state, actor.role)
    if link and actor.role == Role.AGENT:
        remove_badge_if_answered(link, ClientBadge.OFFERS, Offer)
    # The agent never saw a draft that was last saved before the link began.
    shared_link = link if offer.link_id else None
    if shared_link:
        _send_alert(offer, shared_link, actor)
    emit_deal_event("offer.updated", DealEvent.model_validate(offer), shared_link)
    return get_offer(actor, offer.id)


def _dump_terms(terms: OfferTerms) -> dict[str, Any]:
    return terms.model_dump(include=set(OfferTerms.model_fields))


def _finish_saving(offer: Offer, link: AgentLink | None, buyer: User) -> OfferResponse:
    _share_draft(offer, link, buyer)
    emit_deal_event("offer.updated", DealEvent.model_validate(offer), link)
    return get_offer(buyer, offer.id)


def _share_draft(offer: Offer, link: AgentLink | None, buyer: User) -> None:
    """Show the draft to the linked agent, who is told the first time only."""
    if link is None or offer.link_id == link.id:
        return
    offer.link_id = link.id
    listing = get_property(offer.property_id)
    data = OfferStartedData.model_validate({"offer": offer, "property": listing})
    queue_crm_event(link, CrmEvent.OFFER_STARTED, data)
    _send_alert(offer, link, buyer)


def _send_alert(offer: Offer, link: AgentLink, actor: User) -> None:
    if actor.role == Role.BUYER:
        record_client_activity(actor.id, ACTIVITY_KINDS[offer.state], offer.property_id)
    listing = get_property(offer.property_id)
    title = ALERT_TITLES[offer.state].format(name=actor.display_name)
    body = f"${offer.price:,} for {format_address(listing.address, listing.city)}"
    notify_counterpart(link, actor.role, NotificationKind.OFFER, offer.id, title, body)
