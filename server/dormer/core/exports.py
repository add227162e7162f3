"""Reads a user's rows for the data export, which can be tens of thousands."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Text, Uuid, cast

from dormer.core.database import db


def fetch_records(statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows of `statement`, keyed by the camelCase names of its columns.

    Ids are text, because creating UUID objects would take a quarter of the time.
    """
    columns = [
        cast(column, Text).label(name) if isinstance(column.type, Uuid) else column
        for name, column in statement.selected_columns.items()
    ]
    result = db.session.connection().execute(
        statement.with_only_columns(*columns, maintain_column_froms=True)
    )
    names = list(map(to_camel, result.keys()))
    return [dict(zip(names, row, strict=True)) for row in result.all()]
