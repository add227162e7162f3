"""Matches a batch of changed listings against all sets at once."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import any_, delete, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert

from dormer.core.bulk_rows import (
    ID_ARRAY,
    bind_rows,
    configure_batch_planning,
    declare_row_source,
)
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings.models import ListingChange, Property
from dormer.matching.alerts import queue_alerts
from dormer.matching.batch_scoring import list_qualifying_pairs
from dormer.matching.listing_updates import ClaimedChange, notify_listing_updates
from dormer.matching.match_store import (
    BATCH_LOCK_KEY,
    MATCH_ORDER,
    REMATCH_LOCK_KEY,
    MatchKey,
    add_rematch_requests,
    delete_matches,
    lock_match_states,
    upsert_matches,
)
from dormer.matching.models import Match, MatchState, ZipChange
from dormer.matching.score import MAX_MATCH_COUNT

BATCH_SIZE = 2000


def match_listing_batch() -> int:
    """Apply up to BATCH_SIZE queued changes, and return their count.

    Returns 0 while another batch runs: two batches could each write an older score last.
    """
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(BATCH_LOCK_KEY))):
        return 0
    changes = _claim_changes()
    if changes:
        property_ids = [change.property_id for change in changes]
        configure_batch_planning()
        _wait_for_running_rematches()
        _update_matches(property_ids)
        _record_zip_changes(property_ids)
        notify_listing_updates(changes)
    return len(changes)


def has_queued_changes() -> bool:
    return bool(db.session.scalar(select(select(ListingChange).exists())))


def _claim_changes() -> list[ClaimedChange]:
    encoded_ids = (
        select(ListingChange.property_id)
        .join(Property, Property.id == ListingChange.property_id)
        .where(Property.fit_vector.is_not(None))
        .limit(BATCH_SIZE)
        .with_for_update(of=ListingChange, skip_locked=True)
    )
    property_ids = db.session.scalars(encoded_ids).all()
    if not property_ids:
        return []
    statement = (
        delete(ListingChange)
        .where(ListingChange.property_id == any_(ID_ARRAY))
        .returning(
            ListingChange.property_id, ListingChange.previous_price, ListingChange.previous_status
        )
    )
    rows = db.session.connection().execute(statement, {"ids": property_ids})
    return [ClaimedChange(*row) for row in rows]


def _wait_for_running_rematches() -> None:
    """A rematch that began earlier may not have seen these listings, so read its result."""
    savepoint = db.session.begin_nested()
    db.session.execute(select(func.pg_advisory_xact_lock(REMATCH_LOCK_KEY)))
    # Releases the lock.
    savepoint.rollback()


def _update_matches(property_ids: Sequence[UUID]) -> None:
    stored_matches = db.session.connection().execute(
        select(Match.set_id, Match.property_id, MatchState.revision)
        .join(MatchState)
        .where(Match.property_id == any_(ID_ARRAY)),
        {"ids": property_ids},
    )
    stored_revisions = {MatchKey(*row[:2]): row.revision for row in stored_matches}
    pairs = {MatchKey(*pair.match[:2]): pair for pair in list_qualifying_pairs(property_ids)}

    # A set that was rematched or deleted meanwhile already reflects these listings.
    revisions = lock_match_states({key.set_id for key in (*stored_revisions, *pairs)})
    current_pairs = {
        key: pair for key, pair in pairs.items() if revisions.get(key.set_id) == pair.revision
    }
    lost_keys = [
        key
        for key, revision in stored_revisions.items()
        if key not in pairs and revisions.get(key.set_id) == revision
    ]
    added_keys = [key for key in current_pairs if key not in stored_revisions]

    delete_matches(lost_keys)
    _request_refills({key.set_id for key in lost_keys})
    upsert_matches([pair.match for pair in current_pairs.values()])
    trimmed_keys = _trim_matches({key.set_id for key in added_keys})
    new_keys = [key for key in added_keys if key not in trimmed_keys]
    queue_alerts([key for key in new_keys if pairs[key].alerts_on])
    # Only a rematch can tell whether learning is what put a home at the top of its list.
    add_rematch_requests({key.set_id for key in new_keys if pairs[key].is_raised_by_learning})


def _request_refills(set_ids: Collection[UUID]) -> None:
    """Only a set with a cutoff can have qualifying homes outside its list."""
    statement = select(MatchState.set_id).where(
        MatchState.set_id == any_(ID_ARRAY), MatchState.cutoff_score.is_not(None)
    )
    add_rematch_requests(db.session.scalars(statement, {"ids": list(set_ids)}).all())


def _trim_matches(set_ids: Collection[UUID]) -> set[MatchKey]:
    """Cut the sets' lists to MAX_MATCH_COUNT, store their new cutoffs, and return what was cut."""
    sets = func.unnest(ID_ARRAY).table_valued("id").render_derived()
    tail = (
        select(Match.set_id, *MATCH_ORDER)
        .where(Match.set_id == sets.c.id)
        .order_by(*(column.desc() for column in MATCH_ORDER))
        .offset(MAX_MATCH_COUNT - 1)
        .lateral()
    )
    statement = (
        select(tail)
        .join_from(sets, tail, true())
        .order_by(*(tail.c[column.key].desc() for column in MATCH_ORDER))
    )
    connection = db.session.connection()
    cutoffs = {}
    trimmed_keys = []
    for set_id, score, listed_at, property_id in connection.execute(
        statement, {"ids": list(set_ids)}
    ):
        if set_id in cutoffs:
            trimmed_keys.append(MatchKey(set_id, property_id))
        else:
            cutoffs[set_id] = (set_id, score, listed_at)

    delete_matches(trimmed_keys)
    if cutoffs:
        rows = declare_row_source(
            MatchState.set_id, MatchState.cutoff_score, MatchState.cutoff_listed_at
        )
        connection.execute(
            update(MatchState)
            .where(MatchState.set_id == rows.c.set_id)
            .values(cutoff_score=rows.c.cutoff_score, cutoff_listed_at=rows.c.cutoff_listed_at),
            bind_rows(list(cutoffs.values())),
        )
    return set(trimmed_keys)


def _record_zip_changes(property_ids: Sequence[UUID]) -> None:
    now = get_now()
    zips = select(Property.zip, literal(now)).where(Property.id == any_(ID_ARRAY)).distinct()
    statement = (
        insert(ZipChange)
        .from_select(["zip", "changed_at"], zips)
        .on_conflict_do_update(index_elements=["zip"], set_={"changed_at": now})
    )
    db.session.connection().execute(statement, {"ids": property_ids})
