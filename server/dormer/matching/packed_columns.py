"""Reads tens of thousands of rows as numpy arrays, without creating a Python object per row.

PostgreSQL concatenates the binary form of each column into one value.
"""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from psycopg import Cursor, pq
from sqlalchemy import (
    Engine,
    Function,
    LargeBinary,
    Select,
    SQLColumnExpression,
    event,
    func,
    literal_column,
)
from sqlalchemy.engine import ExecutionContext

from dormer.core.database import db

# timestamptz_send counts microseconds from this moment.
POSTGRES_EPOCH = datetime(2000, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
BINARY_RESULTS = {"binary_results": True}


@event.listens_for(Engine, "do_execute")
def _request_binary_results(
    cursor: Cursor[Any], statement: str, parameters: object, context: ExecutionContext
) -> None:
    # In text format, bytea is sent as hex: twice the bytes, and decoded on arrival.
    if context.execution_options.get("binary_results"):
        cursor.format = pq.Format.BINARY


def pack_column(binary_value: SQLColumnExpression[Any]) -> Function[bytes]:
    """Concatenate `binary_value`, which must have a fixed length and never be NULL."""
    return func.string_agg(binary_value, literal_column("''::bytea"), type_=LargeBinary)


def fetch_packed_columns(
    statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object]
) -> list[bytes]:
    """Return each column's values, concatenated over the statement's groups."""
    result = db.session.connection().execute(
        statement, parameters, execution_options=BINARY_RESULTS
    )
    column_count, rows = len(result.keys()), result.all()
    return [b"".join(row[index] or b"" for row in rows) for index in range(column_count)]


def unpack_integers(packed: bytes, byte_count: int) -> NDArray[np.int64]:
    return np.frombuffer(packed, f">i{byte_count}").astype(np.int64)


def unpack_floats(packed: bytes) -> NDArray[np.float64]:
    return np.frombuffer(packed, ">f8").astype(np.float64)


def unpack_ids(packed: bytes) -> NDArray[np.bytes_]:
    """Return UUIDs as byte strings, which sort as PostgreSQL sorts them."""
    return np.frombuffer(packed, "S16")


def decode_ids(ids: NDArray[np.bytes_]) -> list[UUID]:
    # numpy drops the trailing zero bytes of an element.
    return [UUID(bytes=value.ljust(16, b"\0")) for value in ids.tolist()]


def decode_times(times: NDArray[np.int64]) -> list[datetime]:
    return [POSTGRES_EPOCH + time * MICROSECOND for time in times.tolist()]
