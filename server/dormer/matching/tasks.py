import time
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import select

from dormer.core.database import db
from dormer.core.tasks import periodic_task
from dormer.matching.alerts import send_due_alerts
from dormer.matching.batch import has_queued_changes, match_listing_batch
from dormer.matching.models import RematchRequest
from dormer.matching.nightly import list_nightly_chunks, list_outdated_set_ids
from dormer.matching.rematch import refresh_matches

REMATCH_INTERVAL = timedelta(seconds=1)
# On Redis, tasks with the default priority 0 go first.
LOWEST_PRIORITY = 9


@periodic_task(timedelta(seconds=1))
def match_changed_listings() -> None:
    while match_listing_batch():
        db.session.commit()
        if not has_queued_changes():
            send_due_alerts(is_import_matched=True)
            db.session.commit()


@periodic_task(timedelta(seconds=1))
def send_held_alerts() -> None:
    """Also send those that a batch skipped because a rematch held the lock of their set."""
    send_due_alerts(is_import_matched=not has_queued_changes())


@shared_task
def rematch_set(set_id: str) -> None:
    """Serve a buyer's request at once, ahead of the refills that rematch_requested_sets has."""
    is_requested = select(RematchRequest).where(RematchRequest.set_id == UUID(set_id)).exists()
    if db.session.scalar(select(is_requested)):
        refresh_matches(UUID(set_id))


@periodic_task(REMATCH_INTERVAL)
def rematch_requested_sets() -> None:
    """Stop when the next run is due, so that a long queue occupies about one worker.

    Waits for an import to be matched: its alerts are more urgent, and it may ask for more refills.
    """
    if has_queued_changes():
        return
    deadline = time.monotonic() + REMATCH_INTERVAL.total_seconds()
    oldest_request = (
        select(RematchRequest.set_id)
        .order_by(RematchRequest.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while time.monotonic() < deadline and (set_id := db.session.scalar(oldest_request)):
        refresh_matches(set_id)
        db.session.commit()


# 09:00 UTC is night in every time zone of the contiguous United States.
@periodic_task(crontab(hour="9", minute="0"))
def start_nightly_rematch() -> None:
    for set_ids in list_nightly_chunks():
        chunk = [str(set_id) for set_id in set_ids]
        rematch_outdated_sets.apply_async((chunk,), priority=LOWEST_PRIORITY)


@shared_task
def rematch_outdated_sets(set_ids: list[str]) -> None:
    for set_id in list_outdated_set_ids([UUID(set_id) for set_id in set_ids]):
        refresh_matches(set_id)
        db.session.commit()
