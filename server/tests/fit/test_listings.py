import numpy as np
import pytest

from dormer.fit.facts import FEATURE_EVIDENCE, TYPE_EVIDENCE
from dormer.fit.scorer import NEUTRAL_FIT, NEUTRAL_VECTOR, ListingInput, unpack_vectors
from dormer.listings.enums import Feature, PropertyType
from tests.fit.attribute_names import ATTRIBUTE_NAMES
from tests.fit.helpers import build_explanation, compute_fit, get_evidence

BOILERPLATE = "Welcome home! This charming property has so much to offer. Schedule a showing. " * 20
MANY_FEATURES = (
    "Gourmet kitchen with an island, hardwood floors, a fireplace and high ceilings. Bonus room, "
    "finished basement, sunroom and guest suite. Covered patio, hot tub and three-car garage. "
)


def test_padding_a_description_does_not_raise_its_fit(scorer):
    note, description = "a fenced yard and a home office", "Fenced yard. Bonus room."

    padded_fit = compute_fit(scorer, note, f"{description} {BOILERPLATE}")

    assert padded_fit <= compute_fit(scorer, note, description)


def test_repeating_a_sentence_does_not_raise_the_fit(scorer):
    repeated_fit = compute_fit(scorer, "a porch", "Front porch. " * 30)

    assert repeated_fit <= compute_fit(scorer, "a porch", "Front porch.")


def test_repeating_a_sentence_changes_no_attributes_evidence(scorer):
    sentences = [f"{name}. " for name in ATTRIBUTE_NAMES.values()]

    repeated = scorer.encode_listings([ListingInput(sentence * 10) for sentence in sentences])

    assert repeated == scorer.encode_listings([ListingInput(sentence) for sentence in sentences])


def test_a_short_description_with_the_need_beats_a_long_one_without(scorer):
    long_fit = compute_fit(scorer, "I work from home", MANY_FEATURES + BOILERPLATE)

    assert compute_fit(scorer, "I work from home", "Has an office.") > long_fit


def test_a_structured_feature_counts_as_much_as_a_sentence(scorer):
    listed_fit = compute_fit(scorer, "a fireplace", "", features=[Feature.FIREPLACE])

    assert listed_fit == pytest.approx(compute_fit(scorer, "a fireplace", "Fireplace."), abs=0.03)


def test_every_feature_and_type_has_evidence():
    assert (set(FEATURE_EVIDENCE), set(TYPE_EVIDENCE)) == (set(Feature), set(PropertyType))


@pytest.mark.parametrize(
    ("facts", "key", "sign"),
    [
        ({"hoa_fee": 250}, "hoa", 1),
        ({"lot_size_sqft": 90_000}, "acreage", 1),
        ({"lot_size_sqft": 90_000, "property_type": "condo"}, "acreage", -1),
        ({"year_built": 2025}, "new_construction", 1),
        ({"year_built": 1910}, "historic", 1),
        ({"beds": 5}, "many_bedrooms", 1),
    ],
)
def test_structured_facts_are_evidence(scorer, facts, key, sign):
    assert sign * get_evidence(scorer, "", key, **facts) > 0


@pytest.mark.parametrize(
    ("description", "facts"),
    [
        ("The community offers tennis courts, a gym and a heated pool.", {}),
        ("Relax by the sparkling pool.", {"property_type": "condo", "features": [Feature.POOL]}),
        ("Plenty of room for a pool.", {}),
        ("The pool table stays.", {}),
    ],
)
def test_a_pool_that_is_not_the_homes_own_gives_no_reason(scorer, description, facts):
    assert build_explanation(scorer, "our own pool", description, **facts).reason is None


def test_a_description_that_says_nothing_is_neutral(scorer):
    assert compute_fit(scorer, "a fireplace", BOILERPLATE) == NEUTRAL_FIT


def test_an_unencoded_listing_is_neutral(scorer):
    preference_vector = scorer.encode_note("a fireplace").vector

    assert scorer.score_listings(preference_vector, NEUTRAL_VECTOR).values.tolist() == [NEUTRAL_FIT]


def test_scoring_no_listings_gives_no_fits(scorer):
    assert scorer.score_listings(NEUTRAL_VECTOR, b"").values.size == 0


def test_pairs_score_as_they_do_one_by_one(scorer):
    pairs = [("a porch", "Front porch."), ("no HOA", "HOA dues are $90."), ("a sauna", "Garage.")]
    preference_vectors = [scorer.encode_note(note).vector for note, _ in pairs]
    encodings = scorer.encode_listings([ListingInput(description) for _, description in pairs])

    fits = scorer.score_pairs(b"".join(preference_vectors), b"".join(e.vector for e in encodings))

    np.testing.assert_array_equal(fits.values, [compute_fit(scorer, *pair) for pair in pairs])


def test_associated_features_raise_the_fit_of_an_unmentioned_attribute(scorer):
    note = "we want to walk everywhere"

    city_fit = compute_fit(scorer, note, "Loft with exposed brick and a roof deck.")

    assert city_fit > compute_fit(scorer, note, "Colonial with a three-car garage and a shed.")


def test_the_accessible_feature_gives_no_negative_evidence(scorer):
    (encoding,) = scorer.encode_listings([ListingInput("", features=[Feature.ACCESSIBLE])])

    assert unpack_vectors(encoding.vector).min() == 0
