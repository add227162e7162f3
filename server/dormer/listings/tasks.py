"""The work that follows an import. It is read from the database, so any process can do it."""

from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import func, select

from dormer.core.database import db
from dormer.core.services import get_services
from dormer.core.tasks import enqueue_after_commit, periodic_task
from dormer.listings.encoding import (
    encode_new_listings,
    encode_outdated_listings,
    has_outdated_listings,
)
from dormer.listings.polling import import_new_batches
from dormer.listings.review import review_stale_zips
from dormer.matching.batch import has_queued_changes
from dormer.matching.outdated_notes import request_outdated_notes
from dormer.matching.tasks import match_changed_listings

MAX_BATCHES_PER_RUN = 10


def process_imported_listings() -> None:
    """Commit an import, encode its listings, and leave matching and review to the workers."""
    enqueue_after_commit(match_changed_listings)
    db.session.commit()
    while encode_new_listings():
        enqueue_after_commit(match_changed_listings)
        db.session.commit()
    enqueue_after_commit(process_pending_listings)
    db.session.commit()


def run_batches(process_batch: Callable[[], int]) -> None:
    """Process a few batches, unless another run does, so that a backlog takes only one worker."""
    lock_id = func.hashtext(process_batch.__name__)
    for _ in range(MAX_BATCHES_PER_RUN):
        if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
            return
        batch_size = process_batch()
        db.session.commit()
        if batch_size == 0:
            return


@periodic_task(timedelta(seconds=5))
def poll_listing_feed() -> None:
    feed = get_services().listing_feed
    if feed is not None:
        import_new_batches(feed)


@periodic_task(timedelta(seconds=1))
def process_pending_listings() -> None:
    run_batches(encode_new_listings)
    # The review reads every listing of the changed ZIPs, which would slow down the alerts.
    if not has_queued_changes():
        run_batches(review_stale_zips)


@periodic_task(timedelta(seconds=5))
def refresh_outdated_encodings() -> None:
    """Sets go first: a batch scores listings as neutral against an outdated note."""
    if has_outdated_listings() and not request_outdated_notes():
        run_batches(encode_outdated_listings)
