"""Streams the listings of a RESO Web API response, or of a JSON array of listings."""

import codecs
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path
from typing import BinaryIO

import ijson

from dormer.listings.feed import FeedError, NextPageNotice, RejectedRow
from dormer.listings.files.columns import resolve_headers
from dormer.listings.files.parsing import ReaderRow
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import clean_text

# Most records of one response have the same keys.
resolve_keys = lru_cache(maxsize=256)(resolve_headers)


def read_json_rows(path: Path) -> Iterator[ReaderRow]:
    number = 0
    with path.open("rb") as file:
        try:
            _, first_event, _ = next(ijson.parse(rewind_file(file)))
            prefix = "item" if first_event == "start_array" else "value.item"
            items = ijson.items(rewind_file(file), prefix, use_float=True)
            for number, item in enumerate(items, start=1):
                yield read_item(f"record {number}", item)
            if any(ijson.items(rewind_file(file), "@odata.nextLink")):
                yield NextPageNotice()
        except ijson.JSONError as error:
            cause = error.args[0]
            text = cause.decode(errors="replace") if isinstance(cause, bytes) else str(cause)
            raise FeedError(f"invalid JSON after record {number}: {text.splitlines()[0]}") from None


def rewind_file(file: BinaryIO) -> BinaryIO:
    """Seek to the start of the JSON text, which ijson does not expect after a byte-order mark."""
    file.seek(0)
    if file.read(len(codecs.BOM_UTF8)) != codecs.BOM_UTF8:
        file.seek(0)
    return file


def read_item(location: str, item: object) -> ReaderRow:
    if not isinstance(item, dict):
        return RejectedRow(location, "the record is not a JSON object")
    headers = resolve_keys(tuple(item))
    cells = {}
    for name, key in headers.items():
        value = item[key]
        if value := value if isinstance(value, list | dict) else clean_text(value):
            cells[name] = value
    return SourceRow(location, cells, headers)
