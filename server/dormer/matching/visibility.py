"""Which stored matches are shown.

Background jobs remove a match a moment after its home is sold or dismissed; reads do not wait.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select

from dormer.listings.models import Property
from dormer.matching.filters import IS_MATCHABLE
from dormer.matching.models import Match
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import Triage, TriageState


def is_match_visible(buyer_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    # Each is one index lookup per match. As NOT EXISTS, a low row estimate makes PostgreSQL compare
    # every match with every unmatchable listing and every dismissal.
    # ix_properties_unmatchable answers the first, so counting matches reads no listing.
    unmatchable_id = (
        select(Property.id)
        .where(Property.id == Match.property_id, ~IS_MATCHABLE)
        .correlate_except(Property)
        .scalar_subquery()
    )
    triage_state = (
        select(Triage.state)
        .where(Triage.buyer_id == buyer_id, Triage.property_id == Match.property_id)
        .correlate_except(Triage)
        .scalar_subquery()
    )
    return unmatchable_id.is_(None) & triage_state.is_distinct_from(TriageState.DISMISSED)


def select_visible_matches(*columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Select from Match and its PreferenceSet."""
    return (
        select(*columns)
        .select_from(Match)
        .join(PreferenceSet, PreferenceSet.id == Match.set_id)
        .where(is_match_visible(PreferenceSet.buyer_id))
    )
