"""Homes that the buyer might have missed: near misses, and edits that would admit more homes."""

import math
from collections.abc import Iterator, Mapping
from typing import Any
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import BigInteger, Select, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import BIT

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.listings.features import FEATURE_BITS
from dormer.listings.models import Property
from dormer.matching.candidates import (
    IS_NOT_DISMISSED,
    SELECT_SET_CANDIDATES,
    Candidates,
    ScoreParts,
    list_scored_homes,
    load_candidates,
    rank_candidates,
    score_candidates,
    select_candidates,
)
from dormer.matching.explanations import SELECT_EXPLAINED_HOMES, MatchExplainer
from dormer.matching.filters import IS_CANDIDATE, bind_criteria
from dormer.matching.models import Match, MatchState
from dormer.matching.schemas import Discoveries, MatchItem, Suggestion
from dormer.matching.score import MIN_MATCH_SCORE, compute_must_have_shares, compute_scores
from dormer.preferences.lookup import get_set_with_state
from dormer.preferences.models import PreferenceSet
from dormer.preferences.schemas import MAX_PRICE
from dormer.triage.models import Triage

WORTH_A_LOOK_COUNT = 5
MAX_SUGGESTION_COUNT = 3
PRICE_STEP = 5_000
MAX_PRICE_RAISE_SHARE = 0.1
# A price suggestion is the smallest raise that admits this many homes, or all within reach.
TARGET_ADDITIONAL_COUNT = 5

_missed_mask = bindparam("must_have_mask", type_=BigInteger).bitwise_and(
    Property.feature_mask.bitwise_not()
)
_select_near_misses = select_candidates(
    IS_CANDIDATE,
    func.bit_count(cast(_missed_mask, BIT(64))) == 1,
    Property.id.not_in(select(Triage.property_id).where(Triage.buyer_id == bindparam("buyer_id"))),
    Property.id.not_in(select(Match.property_id).where(Match.set_id == bindparam("set_id"))),
)
_select_pricier = select_candidates(
    IS_CANDIDATE, IS_NOT_DISMISSED, Property.price > bindparam("old_limit")
)
_select_fewer_beds = select_candidates(
    IS_CANDIDATE, IS_NOT_DISMISSED, Property.beds < bindparam("old_limit")
)
_select_fewer_baths = select_candidates(
    IS_CANDIDATE, IS_NOT_DISMISSED, Property.baths < bindparam("old_limit")
)
_select_homes = SELECT_EXPLAINED_HOMES.where(Property.id == any_(ID_ARRAY))


class DiscoveryFinder:
    def __init__(self, preference_set: PreferenceSet, state: MatchState) -> None:
        self._set = preference_set
        self._state = state
        self._explainer = MatchExplainer(preference_set, state)
        self._parameters = bind_criteria(preference_set) | {
            "buyer_id": preference_set.buyer_id,
            "set_id": preference_set.id,
            "must_have_mask": preference_set.must_have_mask,
        }

    def find_discoveries(self) -> Discoveries:
        near_misses: list[MatchItem] = []
        suggestions: list[Suggestion] = []
        # A full list has no room for the homes that an edit would admit.
        has_room = self._state.cutoff_score is None
        if has_room:
            suggestions += self._suggest_wider_limits()
        if self._set.must_have_mask:
            near_misses = self._list_near_misses()
            if has_room:
                suggestions += self._suggest_fewer_must_haves()
        useful_suggestions = [item for item in suggestions if item.additional_count > 0]
        return Discoveries(
            worth_a_look=near_misses, suggestions=useful_suggestions[:MAX_SUGGESTION_COUNT]
        )

    def _score_homes(
        self, statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object]
    ) -> tuple[Candidates, ScoreParts]:
        vector = self._explainer.preference_vector
        homes = load_candidates(statement, {**self._parameters, **parameters}, vector)
        return homes, score_candidates(homes, self._set.must_have_mask, vector, self._state)

    def _list_near_misses(self) -> list[MatchItem]:
        candidates, parts = self._score_homes(_select_near_misses, {})
        indexes = rank_candidates(candidates, parts.scores, WORTH_A_LOOK_COUNT)
        homes = list_scored_homes(candidates, parts, indexes)
        parameters = {"buyer_id": self._set.buyer_id, "ids": [home.property_id for home in homes]}
        rows = {row.id: row for row in db.session.connection().execute(_select_homes, parameters)}
        return [self._explainer.build_item(rows[home.property_id], home) for home in homes]

    def _list_admitted_prices(
        self, statement: Select[*tuple[Any, ...]], field: str, new_limit: float
    ) -> NDArray[np.int64]:
        """Return the prices of the homes that would match if `field` were `new_limit`."""
        parameters = {field: new_limit, "old_limit": getattr(self._set, field)}
        homes, parts = self._score_homes(statement, parameters)
        return homes.prices[parts.scores >= MIN_MATCH_SCORE]

    def _suggest_wider_limits(self) -> Iterator[Suggestion]:
        if self._set.price_max:
            yield from self._suggest_higher_price(self._set.price_max)
        if (beds_min := (self._set.beds_min or 0) - 1) >= 1:
            count = len(self._list_admitted_prices(_select_fewer_beds, "beds_min", beds_min))
            yield Suggestion(field="bedsMin", beds_min=beds_min, additional_count=count)
        if (baths_min := (self._set.baths_min or 0) - 0.5) >= 1:
            count = len(self._list_admitted_prices(_select_fewer_baths, "baths_min", baths_min))
            yield Suggestion(field="bathsMin", baths_min=baths_min, additional_count=count)

    def _suggest_higher_price(self, price_max: int) -> Iterator[Suggestion]:
        max_raise = int(price_max * MAX_PRICE_RAISE_SHARE) // PRICE_STEP * PRICE_STEP
        ceiling = min(price_max + max_raise, MAX_PRICE)
        prices = np.sort(self._list_admitted_prices(_select_pricier, "price_max", ceiling))
        if len(prices):
            needed_raise = prices[:TARGET_ADDITIONAL_COUNT][-1] - price_max
            new_max = min(price_max + math.ceil(needed_raise / PRICE_STEP) * PRICE_STEP, ceiling)
            count = int((prices <= new_max).sum())
            yield Suggestion(field="priceMax", price_max=new_max, additional_count=count)

    def _suggest_fewer_must_haves(self) -> Iterator[Suggestion]:
        """Suggest the removal with the highest net gain; a removal can also lower scores."""
        candidates, parts = self._score_homes(SELECT_SET_CANDIDATES, {})
        match_count = int((parts.scores >= MIN_MATCH_SCORE).sum())
        counts = {}
        for feature in self._set.must_haves:
            mask = self._set.must_have_mask & ~FEATURE_BITS[feature]
            shares = compute_must_have_shares(candidates.feature_masks, mask)
            scores = compute_scores(shares, parts.fits, parts.learned_weights)
            counts[feature] = int((scores >= MIN_MATCH_SCORE).sum()) - match_count
        feature = max(counts, key=counts.__getitem__)
        yield Suggestion(
            field="mustHaves", removed_must_have=feature, additional_count=counts[feature]
        )


def find_discoveries(buyer_id: UUID, set_id: UUID) -> Discoveries:
    return DiscoveryFinder(*get_set_with_state(buyer_id, set_id)).find_discoveries()
