"""The production `ListingFeed`: files that an operator or a download job puts in a directory."""

import csv
import time
from collections.abc import Iterator
from datetime import datetime
from functools import partial
from pathlib import Path

from dormer.listings.feed import FeedError, FeedRow, ListingBatch, PreparedListing
from dormer.listings.files.csv_reader import read_csv_rows
from dormer.listings.files.json_reader import read_json_rows
from dormer.listings.files.parsing import ReaderRow, parse_rows, prepare_in_processes

DEFAULT_FEED_NAME = "default"
FILE_SUFFIXES = {".csv", ".json", ".tsv", ".txt"}
COMPLETE_SUFFIX = ".complete"
# A file that changed more recently may still be uploading.
MIN_FILE_AGE_SECONDS = 10


def read_file_rows(path: Path) -> Iterator[FeedRow]:
    return parse_rows(_read_source_rows(path))


def prepare_file_rows(
    path: Path, now: datetime, process_count: int
) -> Iterator[FeedRow | PreparedListing]:
    """Read a large file faster. Not for a Celery worker, whose processes cannot have children."""
    return prepare_in_processes(_read_source_rows(path), now, process_count)


def _read_source_rows(path: Path) -> Iterator[ReaderRow]:
    read_rows = read_json_rows if path.suffix.lower() == ".json" else read_csv_rows
    try:
        yield from read_rows(path)
    except UnicodeDecodeError:
        raise FeedError("the file is not UTF-8 text; save it as CSV UTF-8 or JSON") from None
    except (OSError, csv.Error) as error:
        raise FeedError(f"the file cannot be read: {error}") from None


def build_file_batch(path: Path, feed_name: str, *, is_complete: bool) -> ListingBatch:
    status = path.stat()
    return ListingBatch(
        feed_name=feed_name,
        key=f"{path.name} {status.st_size} {status.st_mtime_ns}",
        read_rows=partial(read_file_rows, path),
        is_complete=is_complete,
    )


class DirectoryListingFeed:
    """Each subdirectory is a feed of its own. `NAME.complete.csv` holds a whole feed."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def list_batches(self) -> list[ListingBatch]:
        paths = [*self._directory.glob("*"), *self._directory.glob("*/*")]
        return [
            build_file_batch(
                path,
                DEFAULT_FEED_NAME if path.parent == self._directory else path.parent.name,
                is_complete=path.stem.lower().endswith(COMPLETE_SUFFIX),
            )
            for path in sorted(filter(is_importable, paths), key=lambda path: path.stat().st_mtime)
        ]


def is_importable(path: Path) -> bool:
    return (
        path.suffix.lower() in FILE_SUFFIXES
        and not path.name.startswith(".")
        and path.is_file()
        and time.time() - path.stat().st_mtime >= MIN_FILE_AGE_SECONDS
    )
