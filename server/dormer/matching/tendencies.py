"""Shows the buyer what a set has learned, and resets it."""

from uuid import UUID

import numpy as np
from sqlalchemy import delete, distinct, func, select

from dormer.core.database import db
from dormer.listings.enums import Feature
from dormer.matching.learning import PRICE_BAND_COUNT, PRICE_BAND_EDGES
from dormer.matching.models import Interaction, MatchState
from dormer.matching.rematch import refresh_matches
from dormer.matching.schemas import Learning, Tendency
from dormer.preferences.lookup import get_preference_set, get_set_with_state

_FEATURES = list(Feature)
_BAND_LIMITS = (None, *PRICE_BAND_EDGES, None)


def list_tendencies(state: MatchState) -> list[Tendency]:
    """Return the tendencies, the strongest first."""
    coefficients = np.frombuffer(state.learned_coefficients or b"", np.float32)
    tendencies = []
    for index in state.tendency_indexes:
        tendency = Tendency(direction="saves" if coefficients[index] > 0 else "dismisses")
        if index < PRICE_BAND_COUNT:
            tendency.price_min, tendency.price_max = _BAND_LIMITS[index : index + 2]
        else:
            tendency.feature = _FEATURES[index - PRICE_BAND_COUNT]
        tendencies.append(tendency)
    return tendencies


def get_learning(buyer_id: UUID, set_id: UUID) -> Learning:
    _, state = get_set_with_state(buyer_id, set_id)
    home_count = db.session.execute(
        select(func.count(distinct(Interaction.property_id))).where(Interaction.set_id == set_id)
    ).scalar_one()
    return Learning(tendencies=list_tendencies(state), home_count=home_count)


def reset_learning(buyer_id: UUID, set_id: UUID) -> None:
    """Forget the set's interactions. Saved and dismissed homes stay as they are."""
    get_preference_set(buyer_id, set_id)
    db.session.execute(delete(Interaction).where(Interaction.set_id == set_id))
    refresh_matches(set_id)
