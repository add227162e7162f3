"""Keyset pagination. A cursor is signed, so its values are always ones that the server wrote."""

from collections.abc import Sequence
from functools import cache, cached_property
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from pydantic import Field, TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import Connection, Label, Row, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.orm import Session

from dormer.core.database import db
from dormer.core.errors import InvalidInputError
from dormer.core.schemas import QueryModel, ResponseModel
from dormer.core.services import get_settings

Item = TypeVar("Item")
# The rows of one page, and the next cursor.
RowPage = tuple[Sequence[Row[*tuple[Any, ...]]], str | None]


class PageQuery(QueryModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="cursor")


@cache
def _get_type_adapter(value_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(value_type)


def encode_cursor(values: Sequence[object]) -> str:
    return _create_serializer().dumps(to_jsonable_python(values))


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = _create_serializer().loads(cursor)
        return [
            _get_type_adapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (BadData, ValueError):
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
        ) from None


class KeysetStatement:
    """The statements for the first page of a list and for its later pages.

    `sort_keys` are non-null and end with a unique column. Each row holds the columns of
    `statement` followed by the sort keys.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        sort_keys: Sequence[SQLColumnExpression[Any]],
        *,
        descending: bool = True,
    ) -> None:
        self._sort_keys = sort_keys
        self._descending = descending
        labels: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
        ]
        self._key_types = {f"last_{label.name}": label.type for label in labels}
        order = [key.desc() if descending else key.asc() for key in sort_keys]
        self._first_page = (
            statement.add_columns(*labels).order_by(*order).limit(bindparam("row_limit"))
        )

    @cached_property
    def _later_page(self) -> Select[*tuple[Any, ...]]:
        keys = tuple_(*self._sort_keys)
        last_keys = tuple_(
            *(bindparam(name, type_=key_type) for name, key_type in self._key_types.items())
        )
        return self._first_page.where(keys < last_keys if self._descending else keys > last_keys)

    def fetch_page(
        self, executor: Session | Connection, query: PageQuery, **parameters: object
    ) -> RowPage:
        """A Connection is faster than a Session, but loads no ORM objects."""
        statement = self._first_page
        parameters["row_limit"] = query.limit + 1
        if query.cursor:
            statement = self._later_page
            value_types = [key_type.python_type for key_type in self._key_types.values()]
            parameters |= zip(
                self._key_types, decode_cursor(query.cursor, value_types), strict=True
            )
        rows = executor.execute(statement, parameters).all()
        if len(rows) <= query.limit:
            return rows, None
        return rows[: query.limit], encode_cursor(rows[query.limit - 1][-len(self._sort_keys) :])


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = True,
) -> RowPage:
    """Fetch one page of a statement that is built for this request."""
    keyset_statement = KeysetStatement(statement, sort_keys, descending=descending)
    return keyset_statement.fetch_page(db.session(), query)
