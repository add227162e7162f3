"""Passes many rows to one statement as one array per column."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import TableValuedAlias, bindparam, cast, column, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute


def declare_row_source(*columns: InstrumentedAttribute[Any]) -> TableValuedAlias:
    """Return a table with the names and types of `columns`, whose rows bind_rows supplies."""
    arrays = [
        cast(bindparam(f"array_{index}"), ARRAY(source.type))
        for index, source in enumerate(columns)
    ]
    typed_columns = [column(source.key, source.type) for source in columns]
    return func.unnest(*arrays).table_valued(*typed_columns).render_derived()


def bind_rows(rows: Sequence[Sequence[object]]) -> dict[str, list[object]]:
    """Return the parameters of a row source. `rows` must not be empty."""
    return {f"array_{index}": list(values) for index, values in enumerate(zip(*rows, strict=True))}
