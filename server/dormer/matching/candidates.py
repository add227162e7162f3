"""Loads the homes that pass a set's hard filters, and scores them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import (
    Boolean,
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    select,
)

from dormer.core.services import get_services
from dormer.fit.scorer import NEUTRAL_FIT, NEUTRAL_VECTOR, VECTOR_SIZE, Fits
from dormer.listings.models import Property
from dormer.matching import packed_columns
from dormer.matching.filters import IS_CANDIDATE
from dormer.matching.learning import (
    NEUTRAL_LEARNED_WEIGHT,
    build_trait_matrix,
    compute_learned_weights,
)
from dormer.matching.models import MatchState
from dormer.matching.score import compute_must_have_shares, compute_scores, select_top_indexes
from dormer.triage.models import Triage, TriageState

SCORING_COLUMNS = (Property.feature_mask, Property.price, Property.fit_vector)
IS_NOT_DISMISSED = Property.id.not_in(
    select(Triage.property_id).where(
        Triage.buyer_id == bindparam("buyer_id"), Triage.state == TriageState.DISMISSED
    )
)


@dataclass(frozen=True)
class ScoringInputs:
    feature_masks: NDArray[np.int64]
    prices: NDArray[np.int64]
    vectors: bytes

    @cached_property
    def traits(self) -> NDArray[np.uint8]:
        return build_trait_matrix(self.feature_masks, self.prices)


@dataclass(frozen=True)
class Candidates(ScoringInputs):
    ids: NDArray[np.bytes_]
    listed_times: NDArray[np.int64]


@dataclass(frozen=True)
class ScoreParts:
    must_have_shares: NDArray[np.float64]
    fits: NDArray[np.float64]
    learned_weights: NDArray[np.float64]
    is_fit_fallback: bool

    @cached_property
    def scores(self) -> NDArray[np.int64]:
        return compute_scores(self.must_have_shares, self.fits, self.learned_weights)

    @cached_property
    def scores_without_learning(self) -> NDArray[np.int64]:
        return compute_scores(self.must_have_shares, self.fits, NEUTRAL_LEARNED_WEIGHT)


class ScoredHome(NamedTuple):
    property_id: UUID
    score: int
    must_have_share: float
    fit: float
    learned_weight: float
    is_lifted: bool = False


def coalesce_vector(fit_vector: SQLColumnExpression[Any]) -> ColumnElement[bytes]:
    """A listing that is not encoded yet, or by a model of another size, scores as neutral."""
    return case((func.length(fit_vector) == VECTOR_SIZE, fit_vector), else_=NEUTRAL_VECTOR)


def pack_scoring_inputs(
    columns: Sequence[SQLColumnExpression[Any]], *conditions: ColumnElement[bool]
) -> list[ColumnElement[bytes]]:
    """Return the aggregates for unpack_scoring_inputs. `columns` correspond to SCORING_COLUMNS."""
    feature_mask, price, fit_vector = columns
    needs_vectors = bindparam("needs_vectors", type_=Boolean)
    return [
        packed_columns.pack_column(func.int8send(feature_mask)).filter(*conditions),
        packed_columns.pack_column(func.int4send(price)).filter(*conditions),
        packed_columns.pack_column(coalesce_vector(fit_vector)).filter(*conditions, needs_vectors),
    ]


def bind_preference_vector(preference_vector: bytes) -> dict[str, object]:
    """Load vectors, which are most of the bytes, only if `preference_vector` gives them weight."""
    return {"needs_vectors": preference_vector != NEUTRAL_VECTOR}


def unpack_scoring_inputs(values: Sequence[bytes]) -> ScoringInputs:
    feature_masks, prices, vectors = values
    return ScoringInputs(
        feature_masks=packed_columns.unpack_integers(feature_masks, 8),
        prices=packed_columns.unpack_integers(prices, 4),
        vectors=vectors,
    )


def select_candidates(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Return a statement for load_candidates."""
    statement = select(
        packed_columns.pack_column(func.uuid_send(Property.id)),
        packed_columns.pack_column(func.timestamptz_send(Property.listed_at)),
        *pack_scoring_inputs(SCORING_COLUMNS),
    )
    # The index is in ZIP order, so PostgreSQL reuses one small buffer and sends as it reads.
    return statement.where(*conditions).group_by(Property.zip)


SELECT_SET_CANDIDATES = select_candidates(IS_CANDIDATE, IS_NOT_DISMISSED)


def load_candidates(
    statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object], preference_vector: bytes
) -> Candidates:
    parameters = {**parameters, **bind_preference_vector(preference_vector)}
    ids, listed_times, *values = packed_columns.fetch_packed_columns(statement, parameters)
    return Candidates(
        **vars(unpack_scoring_inputs(values)),
        ids=packed_columns.unpack_ids(ids),
        listed_times=packed_columns.unpack_integers(listed_times, 8),
    )


def get_current_vector(state: MatchState | Row[*tuple[Any, ...]], model_version: str) -> bytes:
    """Return the stored preference vector, or the neutral one if another model wrote it."""
    is_current = state.fit_model_version == model_version
    return state.preference_vector if is_current else NEUTRAL_VECTOR


def score_candidates(
    inputs: ScoringInputs, must_have_mask: int, preference_vector: bytes, state: MatchState | None
) -> ScoreParts:
    """`state` supplies what the set has learned."""
    fits = Fits(np.full(len(inputs.prices), NEUTRAL_FIT, np.float32))
    if inputs.vectors:
        fits = get_services().fit_scorer.score_listings(preference_vector, inputs.vectors)
    learned_weights = np.full(len(inputs.prices), NEUTRAL_LEARNED_WEIGHT)
    if state and state.learned_coefficients:
        coefficients = np.frombuffer(state.learned_coefficients, np.float32)
        learned_weights = compute_learned_weights(
            inputs.traits, coefficients, state.learned_intercept
        )
    shares = compute_must_have_shares(inputs.feature_masks, must_have_mask)
    return ScoreParts(shares, fits.values.astype(np.float64), learned_weights, fits.is_fallback)


def rank_candidates(
    candidates: Candidates, scores: NDArray[np.int64], limit: int
) -> NDArray[np.intp]:
    return select_top_indexes(scores, candidates.listed_times, candidates.ids, limit)


def list_scored_homes(
    candidates: Candidates, parts: ScoreParts, indexes: NDArray[np.intp]
) -> list[ScoredHome]:
    return list(
        map(
            ScoredHome,
            packed_columns.decode_ids(candidates.ids[indexes]),
            parts.scores[indexes].tolist(),
            parts.must_have_shares[indexes].tolist(),
            parts.fits[indexes].tolist(),
            parts.learned_weights[indexes].tolist(),
        )
    )
