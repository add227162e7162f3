"""Finds and scores every pair of a changed listing and a set whose hard filters it passes."""

from collections.abc import Collection, Sequence
from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy import Row, Text, any_, cast, exists, func, select, true, union
from sqlalchemy.dialects.postgresql import array

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.core.services import get_services
from dormer.listings.models import Property
from dormer.matching.candidates import ScoreParts, coalesce_vector, get_current_vector
from dormer.matching.filters import IS_MATCHABLE, SET_PASSES_FILTERS
from dormer.matching.learning import TRAIT_COUNT, build_trait_matrix, compute_learned_weights
from dormer.matching.match_store import MatchRow, add_rematch_requests
from dormer.matching.models import MatchState
from dormer.matching.packed_columns import BINARY_RESULTS
from dormer.matching.score import MIN_MATCH_SCORE, compute_must_have_shares
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import Triage, TriageState

NO_COEFFICIENTS = np.zeros(TRAIT_COUNT, np.float32).tobytes()


class QualifyingPair(NamedTuple):
    match: MatchRow
    # The MatchState.revision that the score was computed from.
    revision: int
    alerts_on: bool
    is_raised_by_learning: bool


_sets = (
    select(
        PreferenceSet.id,
        PreferenceSet.buyer_id,
        PreferenceSet.must_have_mask,
        PreferenceSet.alerts_on,
    )
    .where(SET_PASSES_FILTERS)
    .correlate(Property)
)
_set_bounds = func.box(
    func.point(PreferenceSet.west, PreferenceSet.south),
    func.point(PreferenceSet.east, PreferenceSet.north),
)
# The GIN index answers only for its own type and collation.
_zip = cast(Property.zip, Text).collate("default")
# Each branch repeats a part of the area filter in the form that one index can answer.
_passed_sets = union(
    _sets.where(PreferenceSet.zips.bool_op("@>")(array([_zip]))),
    _sets.where(
        PreferenceSet.radius_mi.is_not(None),
        _set_bounds.bool_op("&&")(func.box(func.point(Property.lng, Property.lat))),
    ),
).lateral()
_select_pairs = (
    select(
        MatchState.set_id,
        Property.id.label("property_id"),
        _passed_sets.c.must_have_mask,
        _passed_sets.c.alerts_on,
        MatchState.revision,
        MatchState.preference_vector,
        MatchState.fit_model_version,
        MatchState.learned_coefficients,
        MatchState.learned_intercept,
        MatchState.cutoff_score,
        MatchState.cutoff_listed_at,
    )
    .select_from(Property)
    .join(_passed_sets, true())
    .join(MatchState, MatchState.set_id == _passed_sets.c.id)
    .where(
        Property.id == any_(ID_ARRAY),
        IS_MATCHABLE,
        ~exists().where(
            Triage.buyer_id == _passed_sets.c.buyer_id,
            Triage.property_id == Property.id,
            Triage.state == TriageState.DISMISSED,
        ),
    )
)
_select_listings = select(
    Property.id,
    Property.listed_at,
    Property.feature_mask,
    Property.price,
    coalesce_vector(Property.fit_vector).label("vector"),
).where(Property.id == any_(ID_ARRAY))


def list_qualifying_pairs(property_ids: Collection[UUID]) -> list[QualifyingPair]:
    """Return the pairs that score 60 or more and do not rank below their set's cutoff.

    If the model fails, the fits are neutral and a rematch of each set is requested.
    """
    connection = db.session.connection()
    parameters = {"ids": list(property_ids)}
    pairs = connection.execute(_select_pairs, parameters, execution_options=BINARY_RESULTS).all()
    if not pairs:
        return []
    listings_by_id = {row.id: row for row in connection.execute(_select_listings, parameters)}
    listings = [listings_by_id[pair.property_id] for pair in pairs]
    parts = _score_pairs(pairs, listings)
    if parts.is_fit_fallback:
        add_rematch_requests({pair.set_id for pair in pairs})

    qualifying_pairs = []
    for index in np.flatnonzero(parts.scores >= MIN_MATCH_SCORE).tolist():
        pair, listing, score = pairs[index], listings[index], int(parts.scores[index])
        cutoff = (pair.cutoff_score, pair.cutoff_listed_at)
        if pair.cutoff_score is not None and (score, listing.listed_at) < cutoff:
            continue
        unlearned_score = int(parts.scores_without_learning[index])
        match = MatchRow(
            set_id=pair.set_id,
            property_id=listing.id,
            score=score,
            listed_at=listing.listed_at,
            must_have_share=float(parts.must_have_shares[index]),
            fit=float(parts.fits[index]),
            learned_weight=float(parts.learned_weights[index]),
            is_lifted=unlearned_score < MIN_MATCH_SCORE,
        )
        qualifying_pairs.append(
            QualifyingPair(match, pair.revision, pair.alerts_on, score > unlearned_score)
        )
    return qualifying_pairs


def _score_pairs(
    pairs: Sequence[Row[*tuple[Any, ...]]], listings: Sequence[Row[*tuple[Any, ...]]]
) -> ScoreParts:
    scorer = get_services().fit_scorer
    model_version = scorer.model_version
    feature_masks = np.array([listing.feature_mask for listing in listings])
    fits = scorer.score_pairs(
        b"".join(get_current_vector(pair, model_version) for pair in pairs),
        b"".join(listing.vector for listing in listings),
    )
    coefficients = b"".join(pair.learned_coefficients or NO_COEFFICIENTS for pair in pairs)
    learned_weights = compute_learned_weights(
        build_trait_matrix(feature_masks, [listing.price for listing in listings]),
        np.frombuffer(coefficients, np.float32).reshape(-1, TRAIT_COUNT),
        [pair.learned_intercept for pair in pairs],
    )
    shares = compute_must_have_shares(feature_masks, [pair.must_have_mask for pair in pairs])
    return ScoreParts(shares, fits.values.astype(np.float64), learned_weights, fits.is_fallback)
