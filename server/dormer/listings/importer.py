"""Imports one batch of a feed. The caller commits, so a batch that fails changes nothing."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from typing import TypeVar

from sqlalchemy import func, select

from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings import retirement
from dormer.listings.feed import FeedError, ListingBatch, NextPageNotice, RejectedRow
from dormer.listings.staging import remove_repeated_rows, stage_records
from dormer.listings.upsert import adopt_relisted_homes, remove_unneeded_rows, upsert_staged_rows

IMPORT_LOCK_ID = func.hashtext("listing import")
# Sorts and joins 100,000 staged rows without temporary files. Only one import runs at a time.
IMPORT_WORK_MEMORY = "256MB"

Listing = TypeVar("Listing")


@dataclass
class ImportResult:
    read_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    skipped_count: int = 0
    rejected_count: int = 0
    retired_count: int = 0
    # Why a complete batch retired nothing.
    retirement_refusal: str | None = None

    @property
    def unchanged_count(self) -> int:
        return self.read_count - self.created_count - self.updated_count - self.skipped_count

    def __str__(self) -> str:
        return (
            f"{self.created_count} created, {self.updated_count} updated, "
            f"{self.unchanged_count} unchanged, {self.skipped_count} skipped, "
            f"{self.rejected_count} rejected, {self.retired_count} retired"
        )


@dataclass
class RowFilter:
    """Passes the listings of a batch on, and takes note of its other rows."""

    report_rejection: Callable[[RejectedRow], None]
    record_count: int = 0
    rejected_count: int = 0
    rejected_ids: set[str] = field(default_factory=set)
    # Why the batch may lack listings that its feed has.
    gap: str | None = None

    def filter_records(
        self, rows: Iterable[Listing | RejectedRow | NextPageNotice]
    ) -> Iterator[Listing]:
        for row in rows:
            if isinstance(row, RejectedRow):
                self.note_rejection(row)
            elif isinstance(row, NextPageNotice):
                self.gap = "the file links to a next page"
            else:
                self.record_count += 1
                yield row
        if self.record_count == 0:
            raise FeedError("it has no valid listing")

    def note_rejection(self, row: RejectedRow) -> None:
        self.rejected_count += 1
        self.report_rejection(row)
        if row.source_id is None:
            self.gap = f"the listing at {row.location} cannot be identified"
        else:
            self.rejected_ids.add(row.source_id)


def import_batch(
    batch: ListingBatch,
    report_rejection: Callable[[RejectedRow], None],
    *,
    is_retirement_confirmed: bool = False,
) -> ImportResult:
    """Store the batch, or raise FeedError. `process_imported_listings` follows the commit."""
    db.session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_ID)))
    db.session.execute(select(func.set_config("work_mem", IMPORT_WORK_MEMORY, True)))
    now, feed_name = get_now(), batch.feed_name
    rows = RowFilter(report_rejection)
    stage_records(rows.filter_records(batch.read_rows()), now)

    result = ImportResult(read_count=rows.record_count, rejected_count=rows.rejected_count)
    result.skipped_count = remove_repeated_rows()
    adopt_relisted_homes(feed_name)
    result.skipped_count += remove_unneeded_rows(feed_name)
    if batch.is_complete:
        retire_missing_listings(feed_name, rows, result, is_confirmed=is_retirement_confirmed)
    result.created_count, result.updated_count = upsert_staged_rows(feed_name, now)
    return result


def retire_missing_listings(
    feed_name: str, rows: RowFilter, result: ImportResult, *, is_confirmed: bool
) -> None:
    if rows.gap is not None:
        result.retirement_refusal = rows.gap
        return
    is_missing = retirement.is_missing(feed_name, rows.rejected_ids)
    missing_count = retirement.count_listings(is_missing)
    feed_count = retirement.count_listings(retirement.is_on_market(feed_name))
    if missing_count > feed_count * retirement.MAX_UNCONFIRMED_SHARE and not is_confirmed:
        result.retirement_refusal = (
            f"{missing_count} of the feed's {feed_count} listings are missing, more than a "
            "quarter; import with --complete --confirm-retirement if that is right"
        )
    elif missing_count > 0:
        retirement.retire_listings(is_missing, get_now())
        result.retired_count = missing_count
