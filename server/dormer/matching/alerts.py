"""New-match alerts: at most one per set per hour, which bundles the matches held until then."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Row, any_, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from dormer.core.bulk_rows import ID_ARRAY, bind_rows, configure_batch_planning
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings.addresses import format_address
from dormer.listings.models import Property
from dormer.matching.match_store import MATCH_KEYS, MatchKey
from dormer.matching.models import Match, MatchAlert, MatchState
from dormer.matching.visibility import select_visible_matches
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notifications
from dormer.preferences.models import PreferenceSet

ALERT_INTERVAL = timedelta(hours=1)
# How long an alert waits for the rest of its import, so that it can announce all of it.
MAX_BUNDLING_DELAY = timedelta(seconds=10)
MAX_SET_COUNT_PER_BATCH = 10_000

_now = bindparam("now", type_=DateTime(timezone=True))
_due_at = bindparam("due_time", type_=DateTime(timezone=True))
_insert_alerts = (
    insert(MatchAlert)
    .from_select(
        ["set_id", "property_id", "due_at"],
        select(MATCH_KEYS, func.greatest(_due_at, MatchState.last_alert_at + ALERT_INTERVAL)).join(
            MatchState, MatchState.set_id == MATCH_KEYS.c.set_id
        ),
    )
    .on_conflict_do_nothing()
)
_lock_due_sets = (
    select(MatchState.set_id)
    .where(
        MatchState.set_id.in_(select(MatchAlert.set_id).where(MatchAlert.due_at <= _due_at)),
        # Checked on the locked row, so it holds also if another worker has just alerted this set.
        func.coalesce(MatchState.last_alert_at + ALERT_INTERVAL, _now) <= _now,
    )
    .limit(MAX_SET_COUNT_PER_BATCH)
    .with_for_update(key_share=True, skip_locked=True)
)
_claim_alerts = (
    update(MatchAlert)
    .where(MatchAlert.set_id == any_(ID_ARRAY), MatchAlert.due_at.is_not(None))
    .values(due_at=None)
    .returning(MatchAlert.set_id, MatchAlert.property_id)
)
_select_alerted_homes = (
    select_visible_matches(
        Match.set_id,
        Match.property_id,
        PreferenceSet.buyer_id,
        PreferenceSet.name,
        Property.address,
        Property.city,
        Property.price,
    )
    .join(Property, Property.id == Match.property_id)
    .where(
        Match.set_id == MATCH_KEYS.c.set_id,
        Match.property_id == MATCH_KEYS.c.property_id,
        PreferenceSet.alerts_on,
    )
    .order_by(Match.score.desc())
)
_delete_alerts = delete(MatchAlert).where(
    MatchAlert.set_id == MATCH_KEYS.c.set_id, MatchAlert.property_id == MATCH_KEYS.c.property_id
)
_set_last_alert_time = (
    update(MatchState).where(MatchState.set_id == any_(ID_ARRAY)).values(last_alert_at=_now)
)


def queue_alerts(keys: Sequence[MatchKey]) -> None:
    """Queue the matches that have never alerted. The caller holds the locks of their sets."""
    if keys:
        parameters = bind_rows(keys) | {"due_time": get_now() + MAX_BUNDLING_DELAY}
        db.session.connection().execute(_insert_alerts, parameters)


def send_due_alerts(*, is_import_matched: bool) -> None:
    """Notify each set that is due of its held homes, except those that stopped matching."""
    connection = db.session.connection()
    now = get_now()
    due_time = now + MAX_BUNDLING_DELAY if is_import_matched else now
    set_ids = connection.scalars(_lock_due_sets, {"now": now, "due_time": due_time}).all()
    if not set_ids:
        return
    configure_batch_planning()
    keys = connection.execute(_claim_alerts, {"ids": set_ids}).all()
    if not keys:
        return
    homes_by_set: dict[UUID, list[Row[*tuple[Any, ...]]]] = defaultdict(list)
    dropped_keys = {MatchKey(*key) for key in keys}
    for home in connection.execute(_select_alerted_homes, bind_rows(keys)):
        homes_by_set[home.set_id].append(home)
        dropped_keys.remove(MatchKey(home.set_id, home.property_id))
    if dropped_keys:
        # These were never announced, so they may alert if they match again.
        connection.execute(_delete_alerts, bind_rows(list(dropped_keys)))
    connection.execute(_set_last_alert_time, {"ids": list(homes_by_set), "now": now})
    create_notifications([_build_notification(homes) for homes in homes_by_set.values()])


def _build_notification(homes: Sequence[Row[*tuple[Any, ...]]]) -> NewNotification:
    best_home = homes[0]
    title = f"New match for {best_home.name}"
    body = f"${best_home.price:,} · {format_address(best_home.address, best_home.city)}"
    if len(homes) > 1:
        title = f"{len(homes)} new matches for {best_home.name}"
        body += f", and {len(homes) - 1} more"
    return NewNotification(
        user_id=best_home.buyer_id,
        kind=NotificationKind.NEW_MATCH,
        ref_id=best_home.set_id,
        title=title,
        body=body,
    )
