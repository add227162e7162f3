"""Keyset pagination. A cursor is signed, so its values are always ones that the server wrote."""

from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from pydantic import Field, TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_

from dormer.core.database import db
from dormer.core.errors import InvalidInputError
from dormer.core.schemas import QueryModel, ResponseModel
from dormer.core.services import get_settings

Item = TypeVar("Item")


class PageQuery(QueryModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="cursor")


def encode_cursor(values: Sequence[object]) -> str:
    return _create_serializer().dumps(to_jsonable_python(values))


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = _create_serializer().loads(cursor)
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (BadData, ValueError):
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
        ) from None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_keys` are non-null and end with a unique column. Each row holds the statement's columns
    followed by the sort keys.
    """
    labels: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    if query.cursor:
        values = decode_cursor(query.cursor, [label.type.python_type for label in labels])
        keys = tuple_(*sort_keys)
        boundary = tuple_(*map(literal, values, [label.type for label in labels]))
        statement = statement.where(keys < boundary if descending else keys > boundary)
    order = [key.desc() if descending else key.asc() for key in sort_keys]
    statement = statement.add_columns(*labels).order_by(*order).limit(query.limit + 1)
    rows = db.session.execute(statement).all()
    if len(rows) <= query.limit:
        return rows, None
    return rows[: query.limit], encode_cursor(rows[query.limit - 1][-len(labels) :])
