"""Imports each batch of the configured feed once."""

import logging

from sqlalchemy import func, select

from dormer.core.database import db
from dormer.listings.feed import FeedError, ListingBatch, ListingFeed, RejectedRow
from dormer.listings.importer import IMPORT_LOCK_ID, import_batch
from dormer.listings.models import ImportedBatch

logger = logging.getLogger(__name__)


def import_new_batches(feed: ListingFeed) -> None:
    """Commit after each batch. Return at once if another process is importing."""
    for batch in feed.list_batches():
        if not db.session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_ID))):
            return
        if db.session.get(ImportedBatch, (batch.feed_name, batch.key)) is None:
            outcome = import_and_log_batch(batch)
            db.session.add(ImportedBatch(feed_name=batch.feed_name, key=batch.key, outcome=outcome))
        db.session.commit()


def import_and_log_batch(batch: ListingBatch) -> str:
    name = f"Batch {batch.key!r} of feed {batch.feed_name!r}"

    def log_rejection(row: RejectedRow) -> None:
        logger.warning("%s rejected %s", name, row)

    try:
        with db.session.begin_nested():
            result = import_batch(batch, log_rejection)
    except FeedError as error:
        logger.error("%s was refused: %s", name, error)
        return f"refused: {error}"
    logger.info("%s: %s", name, result)
    if result.retirement_refusal:
        logger.error("%s retired nothing: %s", name, result.retirement_refusal)
    return str(result)
