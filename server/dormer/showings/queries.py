from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from dormer.accounts.models import Role, User
from dormer.core.database import db
from dormer.deals.access import (
    Buyer,
    DealRow,
    fetch_deal_page,
    get_deal_row,
    load_response_fields,
    select_deals,
)
from dormer.deals.schemas import DealQuery
from dormer.showings.models import SHOWING_TRANSITIONS, Showing, ShowingState
from dormer.showings.schemas import ShowingPage, ShowingResponse, SlotOverlap

DURATION_MINUTES = 60
DURATION = timedelta(minutes=DURATION_MINUTES)


def list_showings(viewer: User, query: DealQuery, buyer_id: UUID | None = None) -> ShowingPage:
    rows, cursor = fetch_deal_page(Showing, viewer, query, buyer_id)
    return ShowingPage(items=build_showing_responses(rows, viewer), next_cursor=cursor)


def get_showing(viewer: User, showing_id: UUID) -> ShowingResponse:
    return build_showing_responses([get_deal_row(Showing, viewer, showing_id)], viewer)[0]


def build_showing_responses(rows: Sequence[DealRow], viewer: User) -> list[ShowingResponse]:
    overlaps = _find_overlaps([row.Showing for row in rows], viewer)
    return [
        ShowingResponse(
            **fields,
            next_states=SHOWING_TRANSITIONS.list_next_states(fields["state"], viewer.role),
            duration_minutes=DURATION_MINUTES,
            overlaps=overlaps.get(fields["id"], []),
        )
        for fields in load_response_fields(rows)
    ]


def _list_open_slots(showing: Showing) -> list[datetime]:
    if showing.state not in Showing.OPEN_STATES:
        return []
    return [showing.confirmed_slot] if showing.confirmed_slot else showing.slots


def _find_overlaps(showings: Sequence[Showing], viewer: User) -> dict[UUID, list[SlotOverlap]]:
    slots = [slot for showing in showings for slot in _list_open_slots(showing)]
    if viewer.role != Role.AGENT or not slots:
        return {}
    confirmed_showings = db.session.execute(
        select_deals(Showing, viewer)
        .with_only_columns(
            Showing.id.label("showing_id"),
            Showing.buyer_id,
            Buyer.display_name.label("buyer_name"),
            Showing.confirmed_slot,
        )
        .where(
            Showing.state == ShowingState.CONFIRMED,
            Showing.confirmed_slot.between(min(slots) - DURATION, max(slots) + DURATION),
        )
        .order_by(Showing.confirmed_slot)
    ).all()
    return {
        showing.id: [
            SlotOverlap(slot=slot, **other._asdict())
            for slot in _list_open_slots(showing)
            for other in confirmed_showings
            if abs(other.confirmed_slot - slot) < DURATION and other.showing_id != showing.id
        ]
        for showing in showings
    }
