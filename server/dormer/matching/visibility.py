"""Which stored matches are shown.

Background jobs remove a match a moment after its home is sold or dismissed; reads do not wait.
"""

from typing import Any

from sqlalchemy import Select, SQLColumnExpression, exists, select

from dormer.listings.models import Property
from dormer.matching.filters import IS_MATCHABLE
from dormer.matching.models import Match
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import Triage, TriageState

# ix_properties_unmatchable answers this, so counting matches reads no listing.
_is_unmatchable = exists().where(Property.id == Match.property_id, ~IS_MATCHABLE).correlate(Match)
_is_dismissed = (
    exists()
    .where(
        Triage.buyer_id == PreferenceSet.buyer_id,
        Triage.property_id == Match.property_id,
        Triage.state == TriageState.DISMISSED,
    )
    .correlate(Match, PreferenceSet)
)


def select_visible_matches(*columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Select from Match and its PreferenceSet."""
    return (
        select(*columns)
        .select_from(Match)
        .join(PreferenceSet, PreferenceSet.id == Match.set_id)
        .where(~_is_unmatchable, ~_is_dismissed)
    )
