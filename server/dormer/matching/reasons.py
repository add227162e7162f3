"""Puts the evidence for a match into short sentences for the buyer."""

from dormer.fit.explanation import EvidenceStatus, Reason, format_reason
from dormer.listings.enums import Feature
from dormer.matching.schemas import MatchExplanation, Tendency
from dormer.preferences.models import PreferenceSet

FEATURE_PHRASES = {
    Feature.GARAGE: "a garage",
    Feature.YARD: "a yard",
    Feature.POOL: "a pool",
    Feature.FIREPLACE: "a fireplace",
    Feature.CENTRAL_AIR: "central air",
    Feature.BASEMENT: "a basement",
    Feature.OUTDOOR_SPACE: "outdoor space",
    Feature.IN_UNIT_LAUNDRY: "in-unit laundry",
    Feature.HARDWOOD_FLOORS: "hardwood floors",
    Feature.SINGLE_STORY: "one-level living",
    Feature.ELEVATOR: "an elevator",
    Feature.WATERFRONT: "waterfront",
    Feature.VIEW: "a view",
    Feature.PETS_ALLOWED: "a pet-friendly policy",
    Feature.ACCESSIBLE: "accessibility features",
    Feature.EV_CHARGING: "EV charging",
    Feature.SOLAR: "solar panels",
    Feature.HOME_OFFICE: "a home office",
    Feature.PORCH: "a porch",
    Feature.FENCED_YARD: "a fenced yard",
    Feature.UPDATED_KITCHEN: "an updated kitchen",
    Feature.OPEN_FLOOR_PLAN: "an open floor plan",
    Feature.WALK_IN_CLOSET: "a walk-in closet",
    Feature.HOT_TUB: "a hot tub",
}
MAX_NAMED_FEATURE_COUNT = 3


def list_reasons(
    preference_set: PreferenceSet, explanation: MatchExplanation, lifestyle_reason: Reason | None
) -> list[str]:
    """Return the reasons for a home that passes the hard filters, the strongest first."""
    reasons = []
    if lifestyle_reason:
        reasons.append(lifestyle_reason.text)
    if explanation.must_haves_met:
        reasons.append(_describe_must_haves(explanation))
    if explanation.lifted_by:
        reasons.append(_describe_tendency(explanation.lifted_by))
    if lifestyle_reason:
        reasons += [
            format_reason(evidence.label, evidence.quote)
            for evidence in explanation.lifestyle
            if evidence.status is EvidenceStatus.MET
            and evidence.key != lifestyle_reason.preference.key
        ]
    return reasons or [_describe_filters(preference_set)]


def _describe_must_haves(explanation: MatchExplanation) -> str:
    met_count, missed_count = len(explanation.must_haves_met), len(explanation.must_haves_missed)
    if missed_count:
        return f"Has {met_count} of your {met_count + missed_count} must-haves"
    if met_count > MAX_NAMED_FEATURE_COUNT:
        return f"Has all {met_count} of your must-haves"
    *first_phrases, last_phrase = (FEATURE_PHRASES[item] for item in explanation.must_haves_met)
    if first_phrases:
        return f"Has {', '.join(first_phrases)} and {last_phrase}"
    return f"Has {last_phrase}"


def _describe_tendency(tendency: Tendency) -> str:
    if tendency.feature:
        return f"Has {FEATURE_PHRASES[tendency.feature]}, like homes you save"
    return "Priced like homes you save"


def _describe_filters(preference_set: PreferenceSet) -> str:
    opening = "Within your budget" if preference_set.price_max else "In your search area"
    if preference_set.beds_min:
        return f"{opening}, with the bedrooms you need"
    return opening
