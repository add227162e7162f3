"""Builds match items. Explanations are derived when read, so they follow the listing's text."""

import math
from base64 import b64encode
from typing import Any

from sqlalchemy import Row, bindparam, select

from dormer.core.services import get_services
from dormer.fit.explanation import Evidence, EvidenceStatus, explain_fit
from dormer.fit.scorer import NEUTRAL_VECTOR, list_preferences
from dormer.listings.enums import PropertyStatus
from dormer.listings.models import Property
from dormer.listings.schemas import PropertySummary
from dormer.listings.summaries import SUMMARY_COLUMNS, build_summary
from dormer.matching.candidates import ScoredHome, get_current_vector
from dormer.matching.models import Match, MatchState
from dormer.matching.reasons import list_reasons
from dormer.matching.schemas import LifestyleEvidence, MatchExplanation, MatchItem, Tendency
from dormer.matching.tendencies import list_tendencies
from dormer.preferences.models import PreferenceSet
from dormer.triage.models import Triage, is_triage_of

EXPLANATION_COLUMNS = (
    Property.description,
    Property.fit_vector,
    Property.fit_spans,
    Property.fit_model_version,
    Triage.state.label("triage_state"),
)
STORED_SCORE_COLUMNS = (
    Match.score,
    Match.must_have_share,
    Match.fit,
    Match.learned_weight,
    Match.is_lifted,
)
SELECT_EXPLAINED_HOMES = select(*SUMMARY_COLUMNS, *EXPLANATION_COLUMNS).outerjoin_from(
    Property, Triage, is_triage_of(bindparam("buyer_id"))
)
# A row's columns are several times faster to read by position than by name.
_EXPLANATION_SLICE = slice(len(SUMMARY_COLUMNS), len(SUMMARY_COLUMNS) + len(EXPLANATION_COLUMNS))
_SCORE_SLICE = slice(_EXPLANATION_SLICE.stop, _EXPLANATION_SLICE.stop + len(STORED_SCORE_COLUMNS))


def read_stored_score(row: Row[*tuple[Any, ...]]) -> ScoredHome:
    """`row` holds the columns of SELECT_EXPLAINED_HOMES, then STORED_SCORE_COLUMNS."""
    return ScoredHome(row[0], *row[_SCORE_SLICE])


def _convert_evidence(evidence: Evidence) -> LifestyleEvidence:
    return LifestyleEvidence(
        **vars(evidence.preference), status=evidence.status, quote=evidence.quote
    )


class MatchExplainer:
    """Explains homes against one set."""

    def __init__(self, preference_set: PreferenceSet, state: MatchState) -> None:
        self._preference_set = preference_set
        self._must_haves = preference_set.must_haves
        self._model_version = get_services().fit_scorer.model_version
        self.preference_vector = get_current_vector(state, self._model_version)
        self._preferences = list_preferences(self.preference_vector)
        # Most preferences are not mentioned in most homes, so the items share these.
        self._unmentioned_evidence = {
            preference.key: _convert_evidence(
                Evidence(preference, EvidenceStatus.NOT_MENTIONED, None)
            )
            for preference in self._preferences
        }
        self._liked_tendencies = [
            tendency for tendency in list_tendencies(state) if tendency.direction == "saves"
        ]

    def build_item(self, row: Row[*tuple[Any, ...]], home: ScoredHome) -> MatchItem:
        """`row` starts with the columns of SELECT_EXPLAINED_HOMES."""
        summary = build_summary(row)
        description, fit_vector, spans, model_version, triage_state = row[_EXPLANATION_SLICE]
        is_encoded = model_version == self._model_version
        # A quote would disclose the description of a hidden listing.
        is_quotable = is_encoded and summary.status is not PropertyStatus.HIDDEN
        vector = fit_vector if is_quotable else NEUTRAL_VECTOR
        fit = explain_fit(self._preferences, home.fit, vector, spans, description)
        explanation = MatchExplanation(
            must_have_share=home.must_have_share,
            fit=home.fit,
            learned_weight=home.learned_weight,
            must_haves_met=[item for item in self._must_haves if item in summary.features],
            must_haves_missed=[item for item in self._must_haves if item not in summary.features],
            lifestyle=[
                self._unmentioned_evidence[item.preference.key]
                if item.status is EvidenceStatus.NOT_MENTIONED
                else _convert_evidence(item)
                for item in fit.evidence
            ],
            lifted_by=self._find_tendency(summary) if home.is_lifted else None,
        )
        return MatchItem(
            property=summary,
            triage_state=triage_state,
            score=home.score,
            reasons=list_reasons(self._preference_set, explanation, fit.reason),
            explanation=explanation,
            fit_vector=b64encode(vector).decode(),
            fit_model_version=self._model_version,
        )

    def _find_tendency(self, summary: PropertySummary) -> Tendency | None:
        for tendency in self._liked_tendencies:
            if tendency.feature:
                if tendency.feature in summary.features:
                    return tendency
            elif (tendency.price_min or 0) <= summary.price < (tendency.price_max or math.inf):
                return tendency
        return None
