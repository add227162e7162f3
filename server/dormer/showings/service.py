from uuid import UUID

from sqlalchemy import select

from dormer.accounts.models import Role, User
from dormer.agents.access import find_active_link
from dormer.agents.activity import record_client_activity
from dormer.agents.badges import remove_badge_if_answered
from dormer.agents.models import ActivityKind, AgentLink, ClientBadge
from dormer.core.database import db
from dormer.core.rate_limits import enforce_rate_limit
from dormer.crm.events import queue_crm_event
from dormer.crm.models import CrmEvent
from dormer.deals.access import lock_deal, require_agent_link, require_on_market
from dormer.deals.alerts import emit_deal_event, notify_counterpart
from dormer.deals.schemas import DealEvent
from dormer.listings.addresses import format_address
from dormer.listings.models import Property
from dormer.listings.service import get_property
from dormer.matching.enums import InteractionKind
from dormer.matching.interactions import record_interaction
from dormer.notifications.models import NotificationKind
from dormer.showings.models import SHOWING_TRANSITIONS, Showing, ShowingState
from dormer.showings.queries import get_showing
from dormer.showings.schemas import (
    ShowingRequest,
    ShowingRequestedData,
    ShowingResponse,
    ShowingTransitionRequest,
)
from dormer.showings.slots import format_slot, normalize_slots, select_slot

ALERT_TITLES = {
    ShowingState.REQUESTED: "{name} requested a showing",
    ShowingState.CONFIRMED: "{name} confirmed your showing",
    ShowingState.DECLINED: "{name} declined your showing request",
    ShowingState.CANCELLED: "{name} canceled a showing",
    ShowingState.DONE: "{name} marked your showing done",
}


def request_showing(buyer: User, request: ShowingRequest) -> ShowingResponse:
    """Create a showing, or return the identical one that still waits for the agent."""
    listing = get_property(request.property_id)
    require_on_market(listing)
    slots = normalize_slots(request.slots, listing.time_zone)
    link = require_agent_link(find_active_link(buyer.id, lock=True))
    values = {"link_id": link.id, "property_id": listing.id, "slots": slots, "note": request.note}
    showing = db.session.scalar(select(Showing).filter_by(**values, state=ShowingState.REQUESTED))
    if showing is None:
        enforce_rate_limit("100/day", "request_showing", buyer.id)
        showing = Showing(**values, buyer_id=buyer.id, confirmed_slot=None)
        showing.set_state(ShowingState.REQUESTED, Role.BUYER)
        db.session.add(showing)
        db.session.flush()
        record_client_activity(buyer.id, ActivityKind.SHOWING_REQUESTED, listing.id)
        record_interaction(buyer.id, listing.id, InteractionKind.SHOWING, request.set_id)
        data = ShowingRequestedData.model_validate({"showing": showing, "property": listing})
        queue_crm_event(link, CrmEvent.SHOWING_REQUESTED, data)
        _announce_state(showing, listing, link, buyer)
    return get_showing(buyer, showing.id)


def transition_showing(
    actor: User, showing_id: UUID, request: ShowingTransitionRequest
) -> ShowingResponse:
    showing, link = lock_deal(Showing, actor, showing_id, request.expected_state)
    SHOWING_TRANSITIONS.check_transition(showing.state, actor.role, request.state)
    if request.state == ShowingState.CONFIRMED:
        showing.confirmed_slot = select_slot(showing.slots, request.confirmed_slot)
    showing.set_state(request.state, actor.role)
    if request.state == ShowingState.CANCELLED:
        record_client_activity(actor.id, ActivityKind.SHOWING_CANCELLED, showing.property_id)
    if link and actor.role == Role.AGENT:
        remove_badge_if_answered(link, ClientBadge.SHOWINGS, Showing)
    _announce_state(showing, get_property(showing.property_id), link, actor)
    return get_showing(actor, showing.id)


def _announce_state(
    showing: Showing, listing: Property, link: AgentLink | None, actor: User
) -> None:
    emit_deal_event("showing.updated", DealEvent.model_validate(showing), link)
    if link is None:
        return
    title = ALERT_TITLES[showing.state].format(name=actor.display_name)
    body = format_address(listing.address, listing.city)
    if showing.confirmed_slot:
        body += f" · {format_slot(showing.confirmed_slot, listing.time_zone)}"
    notify_counterpart(link, actor.role, NotificationKind.SHOWING, showing.id, title, body)
