"""Matches one set against every listing in its area."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import bindparam, delete, func, select

from dormer.core.database import db
from dormer.core.services import get_now, get_services
from dormer.fit.fallback import FALLBACK_MODEL_VERSION
from dormer.listings.models import ListingChange, Property
from dormer.matching.alerts import queue_alerts
from dormer.matching.candidates import (
    SELECT_SET_CANDIDATES,
    Candidates,
    ScoreParts,
    list_scored_homes,
    load_candidates,
    rank_candidates,
    score_candidates,
)
from dormer.matching.enums import REWARDS
from dormer.matching.filters import bind_criteria
from dormer.matching.learning import build_trait_matrix, fit_learned_model
from dormer.matching.match_store import (
    REMATCH_LOCK_KEY,
    MatchKey,
    MatchRow,
    add_rematch_requests,
    replace_matches,
)
from dormer.matching.models import Interaction, Match, MatchState, RematchRequest
from dormer.matching.packed_columns import decode_times
from dormer.matching.score import MAX_MATCH_COUNT, MIN_MATCH_SCORE
from dormer.preferences.models import PreferenceSet

# Learning has lifted a home if it put the home among this many first matches.
LIFTED_TOP_COUNT = 10

_acquire_rematch_lock = select(func.pg_advisory_xact_lock_shared(REMATCH_LOCK_KEY))
_select_locked_state = (
    select(MatchState)
    .where(MatchState.set_id == bindparam("set_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_select_interactions = (
    select(Interaction.property_id, Interaction.kind, Property.feature_mask, Property.price)
    .join(Property)
    .where(Interaction.set_id == bindparam("set_id"))
)
# A locked request belongs to a worker that is waiting for this set's state.
_delete_requests = delete(RematchRequest).where(
    RematchRequest.id.in_(
        select(RematchRequest.id)
        .where(RematchRequest.set_id == bindparam("own_set_id"))
        .with_for_update(skip_locked=True)
    )
)


@dataclass(frozen=True)
class RatedHome:
    reward: float
    feature_mask: int
    price: int


def match_saved_set(preference_set: PreferenceSet) -> int:
    """Match a set that its buyer has just saved, and return the match count. Sends no alert."""
    state = _lock_state(preference_set.id)
    _encode_note(preference_set, state)
    rows = _rematch_set(preference_set, state)
    if state.fit_model_version != get_services().fit_scorer.model_version:
        # The model failed, so the set scores as neutral until one more try in the background.
        add_rematch_requests([preference_set.id])
    return len(rows)


def refresh_matches(set_id: UUID) -> None:
    """Match a set again without a change to its criteria, and consume its rematch requests."""
    state = _lock_state(set_id)
    db.session.connection().execute(_delete_requests, {"own_set_id": set_id})
    preference_set = db.session.get(PreferenceSet, set_id, populate_existing=True)
    if preference_set is None:
        return
    if state.fit_model_version != get_services().fit_scorer.model_version:
        _encode_note(preference_set, state)

    old_ids = set(db.session.scalars(select(Match.property_id).where(Match.set_id == set_id)))
    rows = _rematch_set(preference_set, state)
    added_ids = [row.property_id for row in rows if row.property_id not in old_ids]
    if added_ids and preference_set.alerts_on:
        # The batch that is about to see these listings will find them matched, and not alert.
        changed_ids = db.session.scalars(
            select(ListingChange.property_id).where(ListingChange.property_id.in_(added_ids))
        )
        queue_alerts([MatchKey(set_id, property_id) for property_id in changed_ids])


def _lock_state(set_id: UUID) -> MatchState:
    # A batch waits for this lock before it reads sets, so a listing is seen by one of the two.
    db.session.connection().execute(_acquire_rematch_lock)
    state = db.session.scalar(_select_locked_state, {"set_id": set_id})
    return state or MatchState(set_id=set_id, revision=0)


def _encode_note(preference_set: PreferenceSet, state: MatchState) -> None:
    encoding = get_services().fit_scorer.encode_note(
        preference_set.lifestyle, preference_set.removed_attributes
    )
    state.preference_vector = encoding.vector
    state.fit_model_version = encoding.model_version


def _load_rated_homes(set_id: UUID) -> dict[UUID, RatedHome]:
    kinds_by_precedence = list(REWARDS)
    rows = db.session.connection().execute(_select_interactions, {"set_id": set_id})
    return {
        row.property_id: RatedHome(REWARDS[row.kind], row.feature_mask, row.price)
        for row in sorted(rows, key=lambda row: -kinds_by_precedence.index(row.kind))
    }


def _update_learning(state: MatchState, homes: list[RatedHome], candidates: Candidates) -> None:
    if not homes:
        state.learned_coefficients, state.learned_intercept, state.tendency_indexes = None, 0, []
        return
    model = fit_learned_model(
        build_trait_matrix([home.feature_mask for home in homes], [home.price for home in homes]),
        np.array([home.reward for home in homes]),
        candidates.traits,
    )
    state.learned_coefficients = model.coefficients.tobytes()
    state.learned_intercept = model.intercept
    state.tendency_indexes = model.tendency_indexes


def _find_lifted(
    candidates: Candidates, parts: ScoreParts, indexes: NDArray[np.intp]
) -> NDArray[np.bool_]:
    """Mark the matches that are in the list, or at the top of it, only because of learning."""
    unlearned_scores = parts.scores_without_learning
    unlearned_top = rank_candidates(candidates, unlearned_scores, LIFTED_TOP_COUNT)
    is_new_at_top = (np.arange(len(indexes)) < LIFTED_TOP_COUNT) & ~np.isin(indexes, unlearned_top)
    has_gained = parts.scores[indexes] > unlearned_scores[indexes]
    return has_gained & (is_new_at_top | (unlearned_scores[indexes] < MIN_MATCH_SCORE))


def _rematch_set(preference_set: PreferenceSet, state: MatchState) -> list[MatchRow]:
    state.revision += 1
    state.matched_at = get_now()
    rated_homes = _load_rated_homes(preference_set.id)
    parameters = bind_criteria(preference_set) | {"buyer_id": preference_set.buyer_id}
    candidates = load_candidates(SELECT_SET_CANDIDATES, parameters, state.preference_vector)
    _update_learning(state, list(rated_homes.values()), candidates)

    parts = score_candidates(
        candidates, preference_set.must_have_mask, state.preference_vector, state
    )
    if parts.is_fit_fallback:
        # As after a failed encoding, the nightly job then finds the set.
        state.fit_model_version = FALLBACK_MODEL_VERSION
    indexes = rank_candidates(candidates, parts.scores, MAX_MATCH_COUNT)
    indexes = indexes[parts.scores[indexes] >= MIN_MATCH_SCORE]
    rows = [
        MatchRow(
            preference_set.id,
            home.property_id,
            home.score,
            listed_at,
            home.must_have_share,
            home.fit,
            home.learned_weight,
            is_lifted and home.property_id not in rated_homes,
        )
        for home, listed_at, is_lifted in zip(
            list_scored_homes(candidates, parts, indexes),
            decode_times(candidates.listed_times[indexes]),
            _find_lifted(candidates, parts, indexes).tolist(),
            strict=True,
        )
    ]

    is_full = len(rows) == MAX_MATCH_COUNT
    state.cutoff_score = rows[-1].score if is_full else None
    state.cutoff_listed_at = rows[-1].listed_at if is_full else None
    db.session.add(state)
    db.session.flush()
    replace_matches(preference_set.id, rows)
    return rows
