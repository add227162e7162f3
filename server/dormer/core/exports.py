"""Reads a user's rows for the data export, which can be tens of thousands."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select

from dormer.core.database import db


def fetch_records(statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows of `statement`, keyed by the camelCase names of its columns."""
    result = db.session.connection().execute(statement)
    names = list(map(to_camel, result.keys()))
    return [dict(zip(names, row, strict=True)) for row in result.all()]
