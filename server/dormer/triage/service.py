from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update

from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind
from dormer.core.bulk_rows import bind_rows, declare_row_source
from dormer.core.database import db
from dormer.core.locks import acquire_transaction_lock
from dormer.core.pagination import fetch_page
from dormer.core.services import get_now
from dormer.listings.service import build_not_found_error
from dormer.listings.summaries import load_summaries
from dormer.matching.enums import InteractionKind
from dormer.matching.interactions import (
    delete_interactions,
    insert_interactions,
    list_passed_set_ids,
    request_rematches,
)
from dormer.triage.models import Triage, TriageState
from dormer.triage.schemas import (
    PropertyTriage,
    TriageCounts,
    TriageItem,
    TriagePage,
    TriageQuery,
    TriageRequest,
)

INTERACTION_KINDS = {
    TriageState.VIEW_FIRST: InteractionKind.SAVE,
    TriageState.SAVED: InteractionKind.SAVE,
    TriageState.DISMISSED: InteractionKind.DISMISS,
}
ACTIVITY_KINDS = {
    TriageState.VIEW_FIRST: ActivityKind.VIEW_FIRST,
    TriageState.SAVED: ActivityKind.SAVED,
    TriageState.DISMISSED: ActivityKind.DISMISSED,
}


def list_triage(buyer_id: UUID, query: TriageQuery) -> TriagePage:
    is_own = Triage.buyer_id == buyer_id
    statement = select(Triage.property_id, Triage.state, Triage.rank, Triage.at).where(is_own)
    if query.state:
        statement = statement.where(Triage.state == query.state)
    rows, cursor = fetch_page(statement, query, [Triage.rank, Triage.property_id], descending=False)
    summaries = load_summaries([row.property_id for row in rows])
    counts = db.session.execute(
        select(Triage.state, func.count()).where(is_own).group_by(Triage.state)
    )
    return TriagePage(
        items=[TriageItem(property=summaries[row.property_id], **row._asdict()) for row in rows],
        next_cursor=cursor,
        counts=TriageCounts.model_validate({state.value: count for state, count in counts}),
    )


def get_triage(buyer_id: UUID, property_id: UUID) -> PropertyTriage:
    triage = db.session.get(Triage, (buyer_id, property_id))
    return PropertyTriage.model_validate(triage) if triage else PropertyTriage()


def put_triage(buyer_id: UUID, property_id: UUID, request: TriageRequest) -> TriageItem:
    """Repeating the current state changes nothing but an explicit rank."""
    summary = load_summaries([property_id]).get(property_id)
    if summary is None:
        raise build_not_found_error(property_id)
    _lock_triage(buyer_id)
    triage = db.session.get(Triage, (buyer_id, property_id))
    old_state = triage.state if triage else None
    if triage is None or old_state is not request.state:
        rank = _compute_next_rank(buyer_id, request.state)
        triage = triage or Triage(buyer_id=buyer_id, property_id=property_id)
        triage.state, triage.rank, triage.at = request.state, rank, get_now()
        db.session.add(triage)
        record_client_activity(buyer_id, ACTIVITY_KINDS[request.state], property_id)
        _update_interactions(buyer_id, property_id, old_state, request.state, request.set_id)
    if request.rank is not None:
        triage.rank = request.rank
    return TriageItem(property=summary, state=triage.state, rank=triage.rank, at=triage.at)


def delete_triage(buyer_id: UUID, property_id: UUID) -> None:
    _lock_triage(buyer_id)
    if triage := db.session.get(Triage, (buyer_id, property_id)):
        db.session.delete(triage)
        _update_interactions(buyer_id, property_id, triage.state, None, None)


def reorder_view_first(buyer_id: UUID, property_ids: Sequence[UUID]) -> None:
    """Put the named homes in this order, within the positions that they hold.

    Other homes keep their positions and ids outside View first are ignored, so a request that was
    queued offline stays valid after the list has changed.
    """
    _lock_triage(buyer_id)
    ranks = dict(
        db.session.execute(
            select(Triage.property_id, Triage.rank)
            .where(Triage.buyer_id == buyer_id, Triage.state == TriageState.VIEW_FIRST)
            .order_by(Triage.rank, Triage.property_id)
        ).all()
    )
    named_ids = dict.fromkeys(item for item in property_ids if item in ranks)
    remaining_ids = iter(named_ids)
    order = [next(remaining_ids) if item in named_ids else item for item in ranks]
    moves = [(item, rank) for rank, item in enumerate(order) if ranks[item] != rank]
    if moves:
        rows = declare_row_source(Triage.property_id, Triage.rank)
        db.session.connection().execute(
            update(Triage)
            .where(Triage.buyer_id == buyer_id, Triage.property_id == rows.c.property_id)
            .values(rank=rows.c.rank),
            bind_rows(moves),
        )


def _lock_triage(buyer_id: UUID) -> None:
    acquire_transaction_lock(f"triage:{buyer_id}")


def _compute_next_rank(buyer_id: UUID, state: TriageState) -> int:
    is_appended = state is TriageState.VIEW_FIRST
    next_rank = func.max(Triage.rank) + 1 if is_appended else func.min(Triage.rank) - 1
    statement = select(next_rank).where(Triage.buyer_id == buyer_id, Triage.state == state)
    return db.session.scalar(statement) or 0


def _update_interactions(
    buyer_id: UUID,
    property_id: UUID,
    old_state: TriageState | None,
    new_state: TriageState | None,
    set_id: UUID | None,
) -> None:
    """Keep only the reward of the current state, so that an undo leaves none behind."""
    old_kind = INTERACTION_KINDS[old_state] if old_state else None
    new_kind = INTERACTION_KINDS[new_state] if new_state else None
    if old_kind is new_kind:
        return
    set_ids = set()
    if old_kind:
        set_ids |= delete_interactions(buyer_id, property_id, old_kind)
    if new_kind:
        set_ids |= insert_interactions(buyer_id, property_id, new_kind, set_id)
    if InteractionKind.DISMISS in (old_kind, new_kind):
        # A dismissal applies to every set, so each of them gains or loses a candidate.
        set_ids.update(list_passed_set_ids(buyer_id, property_id))
    request_rematches(set_ids)
