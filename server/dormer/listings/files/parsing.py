"""Parses the rows that a reader yields, on several cores when a file is large."""

import multiprocessing
import os
import threading
from collections import deque
from collections.abc import Iterable, Iterator
from concurrent.futures import ProcessPoolExecutor
from datetime import datetime
from itertools import islice

from dormer.listings.feed import FeedRow, ListingRecord, PreparedListing
from dormer.listings.files.records import parse_row
from dormer.listings.files.row import SourceRow
from dormer.listings.staged_rows import prepare_listing

# Starting the processes takes about as long as parsing this many rows.
SERIAL_ROW_COUNT = 5000
CHUNK_SIZE = 500

# A reader has already decided the rows that are not a SourceRow.
ReaderRow = SourceRow | FeedRow


def parse_rows(rows: Iterable[ReaderRow]) -> Iterator[FeedRow]:
    return (parse_row(row) if isinstance(row, SourceRow) else row for row in rows)


def prepare_chunk(rows: Iterable[ReaderRow], now: datetime) -> list[FeedRow | PreparedListing]:
    return [
        prepare_listing(row, now) if isinstance(row, ListingRecord) else row
        for row in parse_rows(rows)
    ]


def prepare_in_processes(
    rows: Iterator[ReaderRow], now: datetime, process_count: int
) -> Iterator[FeedRow | PreparedListing]:
    """Keep the order of `rows`, and only a few chunks in memory."""
    first_rows = list(islice(rows, SERIAL_ROW_COUNT))
    # A forked process would share the parent's database connection.
    context = multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(process_count, context, _exit_with_parent) as executor:
        chunks = iter(lambda: list(islice(rows, CHUNK_SIZE)), [])
        # The processes start with their first chunks, while this one parses `first_rows`.
        futures = deque(
            executor.submit(prepare_chunk, chunk, now)
            for chunk in islice(chunks, 2 * process_count)
        )
        yield from prepare_chunk(first_rows, now)
        for chunk in chunks:
            futures.append(executor.submit(prepare_chunk, chunk, now))
            yield from futures.popleft().result()
        for future in futures:
            yield from future.result()


def _exit_with_parent() -> None:
    """The executor's processes would otherwise wait forever after the import is killed."""

    def wait_and_exit() -> None:
        if parent := multiprocessing.parent_process():
            parent.join()
            os._exit(1)

    threading.Thread(target=wait_and_exit, daemon=True).start()
