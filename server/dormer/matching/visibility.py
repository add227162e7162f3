"""Which stored matches are shown.

Background jobs remove a match a moment after its home is sold or dismissed; reads do not wait.
"""

from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select

from dormer.listings.models import Property
from dormer.matching.filters import IS_MATCHABLE
from dormer.matching.models import Match
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import Triage, TriageState

# Each is one index lookup per match. As NOT EXISTS, a low row estimate makes PostgreSQL compare
# every match with every unmatchable listing and every dismissal.
# ix_properties_unmatchable answers the first, so counting matches reads no listing.
_unmatchable_id = (
    select(Property.id)
    .where(Property.id == Match.property_id, ~IS_MATCHABLE)
    .correlate(Match)
    .scalar_subquery()
)
_triage_state = (
    select(Triage.state)
    .where(Triage.buyer_id == PreferenceSet.buyer_id, Triage.property_id == Match.property_id)
    .correlate(Match, PreferenceSet)
    .scalar_subquery()
)


def select_visible_matches(*columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Select from Match and its PreferenceSet."""
    return (
        select(*columns)
        .select_from(Match)
        .join(PreferenceSet, PreferenceSet.id == Match.set_id)
        .where(_unmatchable_id.is_(None), _triage_state.is_distinct_from(TriageState.DISMISSED))
    )
