"""Chooses the sets that the nightly job matches again.

Saves, interactions and listing changes keep matches current during the day, with two exceptions:
a learned weight is centred on the area's listings, which drift; and a new model encodes notes anew.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, exists, or_, select

from dormer.core.bulk_rows import ID_ARRAY, declare_array
from dormer.core.database import db
from dormer.core.services import get_services
from dormer.matching.filters import list_searched_zips
from dormer.matching.models import MatchState, ZipChange
from dormer.preferences.models import PreferenceSet

# A chunk must end well within a second, after which a waiting periodic task expires.
CHUNK_SIZE = 10

_select_has_changes = select(
    exists().where(
        ZipChange.zip == any_(declare_array("zips", Text())),
        ZipChange.changed_at > bindparam("since"),
    )
)


def list_nightly_chunks() -> list[Sequence[UUID]]:
    """Return the ids of the sets that can be outdated, in chunks for separate workers."""
    statement = select(MatchState.set_id).where(
        or_(
            MatchState.learned_coefficients.is_not(None),
            MatchState.fit_model_version != get_services().fit_scorer.model_version,
        )
    )
    return list(db.session.scalars(statement).partitions(CHUNK_SIZE))


def list_outdated_set_ids(set_ids: Sequence[UUID]) -> list[UUID]:
    """Return the sets of a chunk whose model or listings changed since they were last matched."""
    model_version = get_services().fit_scorer.model_version
    rows = db.session.execute(
        select(PreferenceSet, MatchState.matched_at, MatchState.fit_model_version)
        .join(MatchState)
        .where(PreferenceSet.id == any_(ID_ARRAY)),
        {"ids": list(set_ids)},
    )
    return [
        preference_set.id
        for preference_set, matched_at, fit_model_version in rows.all()
        if fit_model_version != model_version or _has_area_changed(preference_set, matched_at)
    ]


def _has_area_changed(preference_set: PreferenceSet, since: datetime) -> bool:
    parameters = {"zips": list_searched_zips(preference_set), "since": since}
    return bool(db.session.scalar(_select_has_changes, parameters))
