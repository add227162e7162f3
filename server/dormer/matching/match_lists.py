"""Reads Matched, and the explanation of one home."""

from collections.abc import Collection
from uuid import UUID

import numpy as np
from sqlalchemy import and_, any_, bindparam, func, select

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.core.pagination import KeysetStatement, PageQuery
from dormer.listings.enums import PropertyStatus
from dormer.listings.models import Property
from dormer.listings.service import build_not_found_error
from dormer.matching.candidates import (
    ScoredHome,
    list_scored_homes,
    load_candidates,
    score_candidates,
    select_candidates,
)
from dormer.matching.explanations import (
    SELECT_EXPLAINED_HOMES,
    STORED_SCORE_COLUMNS,
    MatchExplainer,
    read_stored_score,
)
from dormer.matching.filters import SET_COLUMNS, build_filter_conditions
from dormer.matching.match_store import MATCH_ORDER
from dormer.matching.models import Match, MatchState
from dormer.matching.packed_columns import BINARY_RESULTS
from dormer.matching.schemas import MatchPage, PropertyMatch
from dormer.matching.visibility import is_match_visible, select_visible_matches
from dormer.preferences.lookup import get_set_with_state
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import TriageState

# Sorted before the join, which then reads only the listings of one page.
_matches = (
    select(
        Match.property_id,
        Match.listed_at,
        *STORED_SCORE_COLUMNS,
        func.count().over().label("total_count"),
    )
    .where(Match.set_id == bindparam("set_id"), is_match_visible(bindparam("buyer_id")))
    .order_by(*(column.desc() for column in MATCH_ORDER))
    .subquery()
)
_select_matches = KeysetStatement(
    SELECT_EXPLAINED_HOMES.add_columns(
        *(_matches.c[column.key] for column in STORED_SCORE_COLUMNS), _matches.c.total_count
    )
    .join_from(Property, _matches, _matches.c.property_id == Property.id)
    .execution_options(**BINARY_RESULTS),
    [_matches.c[column.key] for column in MATCH_ORDER],
)
_count_matches = (
    select_visible_matches(Match.set_id, func.count())
    .where(Match.set_id == any_(ID_ARRAY))
    .group_by(Match.set_id)
)
_select_one_candidate = select_candidates(Property.id == bindparam("property_id"))
_filter_columns = {
    name: condition.label(f"passes_{name}")
    for name, condition in build_filter_conditions(SET_COLUMNS).items()
}
_select_home_with_match = (
    SELECT_EXPLAINED_HOMES.add_columns(*STORED_SCORE_COLUMNS, *_filter_columns.values())
    .join_from(Property, PreferenceSet, PreferenceSet.id == bindparam("set_id"))
    .outerjoin_from(
        Property, Match, and_(Match.set_id == PreferenceSet.id, Match.property_id == Property.id)
    )
    .where(Property.id == bindparam("property_id"))
)


def count_matches(set_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = db.session.connection().execute(_count_matches, {"ids": list(set_ids)})
    return dict.fromkeys(set_ids, 0) | dict(rows.all())


def list_matches(buyer_id: UUID, set_id: UUID, query: PageQuery) -> MatchPage:
    explainer = MatchExplainer(*get_set_with_state(buyer_id, set_id))
    rows, cursor = _select_matches.fetch_page(
        db.session.connection(), query, set_id=set_id, buyer_id=buyer_id
    )
    total_count = rows[0].total_count if rows else 0
    return MatchPage(
        items=[explainer.build_item(row, read_stored_score(row)) for row in rows],
        next_cursor=cursor,
        total_count=None if query.cursor else total_count,
    )


def get_property_match(buyer_id: UUID, set_id: UUID, property_id: UUID) -> PropertyMatch:
    """Explain any home against the set, also one that is not a match."""
    preference_set, state = get_set_with_state(buyer_id, set_id)
    parameters = {"buyer_id": buyer_id, "set_id": set_id, "property_id": property_id}
    row = db.session.connection().execute(_select_home_with_match, parameters).one_or_none()
    if row is None:
        raise build_not_found_error(property_id)

    explainer = MatchExplainer(preference_set, state)
    if row.score is None:
        home = _score_home(property_id, preference_set, state, explainer.preference_vector)
    else:
        home = read_stored_score(row)
    failed_filters = [
        name for name, column in _filter_columns.items() if not getattr(row, column.name)
    ]
    item = explainer.build_item(row, home)
    if failed_filters:
        item.score, item.reasons = 0, []
    is_shown = row.status is PropertyStatus.ACTIVE and row.triage_state is not TriageState.DISMISSED
    return PropertyMatch(
        **dict(item),
        is_match=row.score is not None and is_shown and not failed_filters,
        failed_filters=failed_filters,
    )


def _score_home(
    property_id: UUID, preference_set: PreferenceSet, state: MatchState, preference_vector: bytes
) -> ScoredHome:
    homes = load_candidates(_select_one_candidate, {"property_id": property_id}, preference_vector)
    parts = score_candidates(homes, preference_set.must_have_mask, preference_vector, state)
    return list_scored_homes(homes, parts, np.arange(1))[0]
