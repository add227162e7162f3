"""Typed access to one row of a file, with errors that name the column and value."""

from collections.abc import Callable, Mapping
from datetime import datetime
from typing import TypeVar

from dormer.listings.files import values
from dormer.listings.files.aliases import normalize_term

Value = TypeVar("Value")

MAX_QUOTED_LENGTH = 60
MAX_TEXT_LENGTH = 200


class RowError(Exception):
    """The row cannot become a listing."""


class SourceRow:
    """Cells keyed by RESO name. Each is text, or a JSON array or object."""

    __slots__ = ("cells", "headers", "location")

    def __init__(
        self, location: str, cells: Mapping[str, object], headers: Mapping[str, str]
    ) -> None:
        """`cells` omits blank values; `headers` maps RESO names to the file's own column names."""
        self.location = location
        self.cells = cells
        self.headers = headers

    def build_error(self, name: str, problem: str) -> RowError:
        value = str(self.cells.get(name, ""))[:MAX_QUOTED_LENGTH]
        return RowError(f"column {self.headers.get(name, name)!r}, value {value!r} {problem}")

    def find_name(self, *names: str) -> str | None:
        for name in names:
            if name in self.cells:
                return name
        return None

    def parse_cell(self, name: str, parse: Callable[[str], Value]) -> Value:
        try:
            return parse(str(self.cells[name]))
        except ValueError as error:
            raise self.build_error(name, str(error)) from None

    def get_text(self, name: str) -> str:
        """Return one line of text, with runs of white space collapsed."""
        value = self.cells.get(name)
        if value is None:
            return ""
        if not isinstance(value, str):
            raise self.build_error(name, "is not text")
        text = " ".join(value.split())
        if len(text) > MAX_TEXT_LENGTH:
            raise self.build_error(name, f"is longer than {MAX_TEXT_LENGTH} characters")
        return text

    def get_number(
        self,
        name: str,
        *,
        maximum: float,
        minimum: float = 0,
        parse: Callable[[str], float] = values.parse_amount,
    ) -> float | None:
        if name not in self.cells:
            return None
        number = self.parse_cell(name, parse)
        if not minimum <= number <= maximum:
            raise self.build_error(name, f"is not between {minimum:,} and {maximum:,}")
        return number

    def get_boolean(self, name: str) -> bool | None:
        return self.parse_cell(name, values.parse_boolean) if name in self.cells else None

    def get_timestamp(self, *names: str) -> datetime | None:
        name = self.find_name(*names)
        return None if name is None else self.parse_cell(name, values.parse_timestamp)

    def get_list(self, name: str) -> list[object]:
        if name not in self.cells:
            return []
        try:
            return values.parse_list(self.cells[name])
        except ValueError as error:
            raise self.build_error(name, str(error)) from None

    def get_terms(self, name: str) -> list[str]:
        """Return the normalized values of a multi-select lookup."""
        return [normalize_term(str(term)) for term in self.get_list(name)]

    def get_lookup(self, name: str, lookup: Mapping[str, Value]) -> Value | None:
        if name not in self.cells:
            return None
        term = normalize_term(self.get_text(name))
        if term not in lookup:
            raise self.build_error(name, "is not a known value")
        return lookup[term]
