"""Resolves a file's column names through the alias table."""

from collections.abc import Iterable

from dormer.listings.files.aliases import COLUMN_ALIASES, index_terms, normalize_term
from dormer.listings.files.feature_rules import FEATURE_COLUMNS

RESO_NAMES = index_terms(dict.fromkeys(FEATURE_COLUMNS, ()) | COLUMN_ALIASES)
# Each group needs one of its columns.
REQUIRED_COLUMNS = (("ListPrice", "ClosePrice"), ("PostalCode",))


def resolve_headers(headers: Iterable[str]) -> dict[str, str]:
    """Map RESO names to the headers that hold them. A RESO name wins over an alias of it."""
    resolved: dict[str, str] = {}
    for header in headers:
        # Without this, `$/SQUARE FEET` would normalize to `SQUARE FEET`.
        term = normalize_term(header.replace("/", " per "))
        name = RESO_NAMES.get(term)
        if name is not None and (name not in resolved or term == name.lower()):
            resolved[name] = header
    return resolved


def find_missing_columns(resolved_headers: dict[str, str]) -> list[str]:
    return [group[0] for group in REQUIRED_COLUMNS if resolved_headers.keys().isdisjoint(group)]
