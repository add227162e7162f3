"""Which stored matches are shown.

Background jobs remove a match a moment after its home is sold or dismissed; reads do not wait.
"""

from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select

from dormer.listings.models import Property
from dormer.matching.filters import IS_MATCHABLE
from dormer.matching.models import Match
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import Triage, TriageState, is_triage_of


def select_visible_matches(*columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Select from Match, its PreferenceSet and Property, and the buyer's Triage if any."""
    return (
        select(*columns)
        .select_from(Match)
        .join(PreferenceSet, PreferenceSet.id == Match.set_id)
        .join(Property, Property.id == Match.property_id)
        .outerjoin(Triage, is_triage_of(PreferenceSet.buyer_id))
        .where(IS_MATCHABLE, Triage.state.is_distinct_from(TriageState.DISMISSED))
    )
