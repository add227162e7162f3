"""Streams the rows of a CSV file with any common separator and preamble."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import TextIO

from dormer.listings.feed import FeedError, RejectedRow
from dormer.listings.files.columns import find_missing_columns, resolve_headers
from dormer.listings.files.parsing import ReaderRow
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import BLANK_VALUES

DELIMITERS = ",;\t|"
MAX_PREAMBLE_LINE_COUNT = 50


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cells: list[str]
    resolved: dict[str, str]


def read_csv_rows(path: Path) -> Iterator[ReaderRow]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        yield from read_data_rows(file, find_header(file))


def find_header(file: TextIO) -> Header:
    """Read up to the first line that names the required columns."""
    candidates = []
    for line_number, line in enumerate(islice(file, MAX_PREAMBLE_LINE_COUNT), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
            header = Header(line_number, delimiter, cells, resolve_headers(cells))
            if not find_missing_columns(header.resolved):
                return header
            candidates.append(header)
    closest = max(candidates, key=lambda header: len(header.resolved), default=None)
    if closest is None:
        raise FeedError("the file is empty")
    if not closest.resolved:
        raise FeedError(f"none of the first {MAX_PREAMBLE_LINE_COUNT} lines is a known header")
    missing = " or ".join(find_missing_columns(closest.resolved))
    raise FeedError(f"line {closest.line_number}: the header has no {missing} column")


def read_data_rows(file: TextIO, header: Header) -> Iterator[ReaderRow]:
    indexes = [(name, header.cells.index(cell)) for name, cell in header.resolved.items()]
    min_cell_count = max(index for index, cell in enumerate(header.cells) if cell) + 1
    # PostgreSQL cannot store NUL.
    lines = (line.replace("\0", "") for line in file)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    while True:
        # A quoted cell can span lines, so a row starts after the previous row's last line.
        location = f"line {header.line_number + reader.line_num + 1}"
        try:
            cells = next(reader, None)
        except csv.Error as error:
            raise FeedError(f"{location}: invalid CSV ({error}); check its quotes") from None
        if cells is None:
            return
        if is_note(cells) or cells == header.cells:
            continue
        if len(cells) < min_cell_count or any(cells[len(header.cells) :]):
            reason = f"the row has {len(cells)} cells and the header has {len(header.cells)}"
            yield RejectedRow(location, reason)
            continue
        values = {
            name: text
            for name, index in indexes
            if (text := cells[index].strip()) not in BLANK_VALUES
        }
        yield SourceRow(location, values, header.resolved)


def is_note(cells: list[str]) -> bool:
    """Return whether the row is blank, or one cell of prose such as a disclaimer."""
    if len(cells) > 1 and cells[0].strip() and cells[1].strip():
        return False
    texts = [cell for cell in cells if cell.strip()]
    return not texts or (len(texts) == 1 and " " in texts[0].strip())
