"""The writes that a full rematch and a batch of changed listings share."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import all_, any_, bindparam, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import Insert, insert

from dormer.core.bulk_rows import ID_ARRAY, bind_rows, declare_row_source
from dormer.core.database import db
from dormer.matching.models import Match, MatchState, RematchRequest

# Keys of PostgreSQL advisory locks.
REMATCH_LOCK_KEY = 4_001
BATCH_LOCK_KEY = 4_002


class MatchKey(NamedTuple):
    set_id: UUID
    property_id: UUID


class MatchRow(NamedTuple):
    set_id: UUID
    property_id: UUID
    score: int
    listed_at: datetime
    must_have_share: float
    fit: float
    learned_weight: float
    is_lifted: bool


MATCH_ORDER = (Match.score, Match.listed_at, Match.property_id)
MATCH_KEYS = declare_row_source(Match.set_id, Match.property_id)

_match_rows = declare_row_source(*(getattr(Match, name) for name in MatchRow._fields))
_insert = insert(Match).from_select(MatchRow._fields, select(_match_rows))
_value_names = [name for name in MatchRow._fields if name not in MatchKey._fields]


def _build_upsert(updated_names: Sequence[str]) -> Insert:
    return _insert.on_conflict_do_update(
        index_elements=MatchKey._fields,
        set_={name: _insert.excluded[name] for name in updated_names},
        where=tuple_(*(getattr(Match, name) for name in updated_names))
        != tuple_(*(_insert.excluded[name] for name in updated_names)),
    )


# A stored match keeps its label, which only a rematch can judge against the whole list.
_upsert = _build_upsert([name for name in _value_names if name != "is_lifted"])
_delete_others = delete(Match).where(
    Match.set_id == bindparam("own_set_id"), Match.property_id != all_(ID_ARRAY)
)
_replace = _build_upsert(_value_names).add_cte(_delete_others.cte())


def replace_matches(set_id: UUID, rows: Sequence[MatchRow]) -> None:
    parameters = {"own_set_id": set_id, "ids": [row.property_id for row in rows]}
    if rows:
        db.session.connection().execute(_replace, parameters | bind_rows(rows))
    else:
        db.session.connection().execute(_delete_others, parameters)


def upsert_matches(rows: Sequence[MatchRow]) -> None:
    if rows:
        db.session.connection().execute(_upsert, bind_rows(rows))


def delete_matches(keys: Sequence[MatchKey]) -> None:
    if keys:
        statement = delete(Match).where(
            Match.set_id == MATCH_KEYS.c.set_id, Match.property_id == MATCH_KEYS.c.property_id
        )
        db.session.connection().execute(statement, bind_rows(keys))


def lock_match_states(set_ids: Collection[UUID]) -> dict[UUID, int]:
    """Lock the states in a fixed order, which avoids deadlocks, and return their revisions."""
    statement = (
        select(MatchState.set_id, MatchState.revision)
        .where(MatchState.set_id == any_(ID_ARRAY))
        .order_by(MatchState.set_id)
        .with_for_update(key_share=True)
    )
    return dict(db.session.execute(statement, {"ids": list(set_ids)}).all())


def add_rematch_requests(set_ids: Collection[UUID]) -> None:
    if set_ids:
        statement = insert(RematchRequest).from_select(["set_id"], select(func.unnest(ID_ARRAY)))
        db.session.connection().execute(statement, {"ids": list(set_ids)})
