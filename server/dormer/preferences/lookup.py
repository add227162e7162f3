from uuid import UUID

from sqlalchemy import bindparam, select

from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.matching.models import MatchState
from dormer.preferences.models import PreferenceSet

_select_set = select(PreferenceSet).where(
    PreferenceSet.id == bindparam("set_id"), PreferenceSet.buyer_id == bindparam("buyer_id")
)
_select_locked_set = _select_set.with_for_update(key_share=True)
_select_set_with_state = _select_set.add_columns(MatchState).join(MatchState)


def _build_not_found_error(set_id: UUID) -> NotFoundError:
    return NotFoundError("preference_set_not_found", f"The buyer has no set with the id {set_id}")


def get_preference_set(buyer_id: UUID, set_id: UUID, *, lock: bool = False) -> PreferenceSet:
    statement = _select_locked_set if lock else _select_set
    preference_set = db.session.scalar(statement, {"set_id": set_id, "buyer_id": buyer_id})
    if preference_set is None:
        raise _build_not_found_error(set_id)
    return preference_set


def get_set_with_state(buyer_id: UUID, set_id: UUID) -> tuple[PreferenceSet, MatchState]:
    parameters = {"set_id": set_id, "buyer_id": buyer_id}
    row = db.session.execute(_select_set_with_state, parameters).one_or_none()
    if row is None:
        raise _build_not_found_error(set_id)
    return row.PreferenceSet, row.MatchState
