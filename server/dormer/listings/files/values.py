"""Parses single cells as spreadsheets and feeds write them. A bad value raises `ValueError`."""

import json
import re
from datetime import UTC, datetime, time, timedelta
from functools import lru_cache

from dateutil import parser as date_parser

BLANK_VALUES = {"", "-", "\N{EM DASH}", "NaN"} | {
    spell(word) for word in ("n/a", "#n/a", "na", "nan", "null") for spell in (str.lower, str.upper)
}
TRUE_VALUES = {"true", "t", "yes", "y", "1"}
FALSE_VALUES = {"false", "f", "no", "n", "0"}
NUMBER_DECORATION_PATTERN = re.compile(r"[$\s]|^usd|usd$", re.IGNORECASE)
PLAIN_NUMBER_PATTERN = re.compile(r"[-+]?(\d+\.?\d*|\.\d+)([eE][-+]?\d{1,2})?")
COMMA_GROUPED_PATTERN = re.compile(r"[1-9]\d{0,2}(,\d{3})+(\.\d+)?")
DOT_GROUPED_PATTERN = re.compile(r"[1-9]\d{0,2}((\.\d{3})+,\d+|(\.\d{3}){2,})")
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
US_DATE_PATTERN = re.compile(r"(0?[1-9]|1[0-2])[/-]\d{1,2}[/-](\d{2}|\d{4})\b")
YEAR_FIRST_OR_NAMED_MONTH_PATTERN = re.compile(r"\d{4}[/.-]\d+[/.-]\d|.*[A-Za-z]{3}.*\d{2}")
# A spreadsheet's date in a cell formatted as a number: days since the epoch.
SERIAL_DATE_PATTERN = re.compile(r"\d{5}(\.\d+)?")
SERIAL_DATE_EPOCH = datetime.fromisoformat("1899-12-30")
LIST_SEPARATOR_PATTERN = re.compile(r"[,;|]")
MIN_TIMESTAMP_YEAR = 1900
MAX_TIMESTAMP_YEAR = 2200


def clean_text(value: object) -> str:
    """Return a JSON value as trimmed text, and a placeholder such as `N/A` as an empty string."""
    if value is None:
        return ""
    # PostgreSQL stores neither NUL nor the unpaired surrogates that JSON can encode.
    text = str(value).replace("\0", "").encode(errors="ignore").decode().strip()
    return "" if text in BLANK_VALUES else text


# Baths and beds repeat a few values.
@lru_cache(maxsize=256)
def parse_decimal(text: str) -> float:
    """Parse a number that has no thousands, such as a coordinate, with a point or a comma."""
    text = text.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if not PLAIN_NUMBER_PATTERN.fullmatch(text):
        raise ValueError("is not a number")
    return float(text)


def parse_amount(text: str) -> float:
    """Parse a number that may have a dollar sign and thousands separators."""
    if text.isdecimal():
        return float(text)
    text = NUMBER_DECORATION_PATTERN.sub("", text)
    if COMMA_GROUPED_PATTERN.fullmatch(text):
        return float(text.replace(",", ""))
    if DOT_GROUPED_PATTERN.fullmatch(text):
        return parse_decimal(text.replace(".", ""))
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        raise ValueError("is ambiguous; write it without a thousands point")
    return parse_decimal(text)


def parse_boolean(text: str) -> bool:
    term = text.lower().removesuffix(".0")
    if term not in TRUE_VALUES and term not in FALSE_VALUES:
        raise ValueError("is neither true nor false")
    return term in TRUE_VALUES


@lru_cache(maxsize=4096)
def parse_timestamp(text: str) -> datetime:
    """Parse an ISO, month-first, named-month or serial date.

    A time without an offset is UTC. Midnight without an offset stands for a date, and becomes
    noon UTC, which is the same day in all 50 states.
    """
    try:
        timestamp = datetime.fromisoformat(text)
    except ValueError:
        timestamp = parse_written_date(text)
    if not MIN_TIMESTAMP_YEAR <= timestamp.year <= MAX_TIMESTAMP_YEAR:
        raise ValueError(f"is not between {MIN_TIMESTAMP_YEAR} and {MAX_TIMESTAMP_YEAR}")
    if timestamp.tzinfo is not None:
        return timestamp
    if timestamp.time() == time.min:
        timestamp = timestamp.replace(hour=12)
    return timestamp.replace(tzinfo=UTC)


def parse_written_date(text: str) -> datetime:
    if SERIAL_DATE_PATTERN.fullmatch(text):
        return SERIAL_DATE_EPOCH + timedelta(seconds=round(float(text) * 24 * 60 * 60))
    error = ValueError("is not a date; write it as YYYY-MM-DD or MM/DD/YYYY")
    # dateutil alone would read 13/02/2027 day first, beside 12/02/2027 month first.
    if not (US_DATE_PATTERN.match(text) or YEAR_FIRST_OR_NAMED_MONTH_PATTERN.match(text)):
        raise error
    try:
        return date_parser.parse(text)
    except (ValueError, OverflowError):
        raise error from None


def parse_json(text: str) -> object:
    try:
        return json.loads(text)
    except (ValueError, RecursionError):
        raise ValueError("is not valid JSON") from None


def parse_list(value: object) -> list[object]:
    """Parse a JSON array, or text separated by commas, semicolons or bars."""
    if isinstance(value, str):
        value = parse_json(value) if value.startswith("[") else LIST_SEPARATOR_PATTERN.split(value)
    return value if isinstance(value, list) else [value]
