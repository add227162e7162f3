from base64 import b64decode
from uuid import uuid4

import pytest

from dormer.listings.enums import Feature, PropertyStatus
from dormer.matching.reasons import FEATURE_PHRASES
from tests.listings.factories import PropertyFactory

DESCRIPTION = "A sunny home. Swim in the private pool. There is no fenced yard."
FOUR_FEATURES = [Feature.GARAGE, Feature.YARD, Feature.POOL, Feature.PORCH]


@pytest.fixture
def explain_home(buyer_client):
    def get_explanation(preference_set, home):
        return buyer_client.get(f"/preference-sets/{preference_set.id}/matches/{home.id}").json

    return get_explanation


def test_match_carries_its_three_score_parts(create_set, get_matches):
    PropertyFactory(features=FOUR_FEATURES[:3], description=DESCRIPTION)

    (match,) = get_matches(create_set(must_haves=FOUR_FEATURES, lifestyle="private pool"))

    parts = [match["explanation"][name] for name in ("mustHaveShare", "fit", "learnedWeight")]
    assert (parts, match["score"]) == ([0.75, 1, 0.5], 78)


def test_match_names_must_haves_met_and_missed(create_set, get_matches):
    PropertyFactory(features=FOUR_FEATURES[:3])

    explanation = get_matches(create_set(must_haves=FOUR_FEATURES))[0]["explanation"]

    assert explanation["mustHavesMet"] == ["garage", "yard", "pool"]
    assert explanation["mustHavesMissed"] == ["porch"]


def test_each_requested_attribute_has_its_evidence(create_set, get_matches):
    PropertyFactory(description=DESCRIPTION)

    (match,) = get_matches(create_set(lifestyle="private pool, fenced yard, hot tub"))

    evidence = {
        item["key"]: (item["status"], item["quote"]) for item in match["explanation"]["lifestyle"]
    }
    assert evidence == {
        "private_pool": ("met", "Swim in the private pool"),
        "fenced_yard": ("contradicted", "There is no fenced yard"),
        "hot_tub": ("notMentioned", None),
    }


def test_removed_attribute_does_not_count(create_set, get_matches):
    PropertyFactory(description=DESCRIPTION)

    preference_set = create_set(lifestyle="private pool", removed_attributes=["private_pool"])

    assert get_matches(preference_set)[0]["score"] == 80


@pytest.mark.parametrize(
    ("criteria", "expected_reason"),
    [
        (
            {"lifestyle": "private pool", "must_haves": [Feature.GARAGE]},
            "Private pool: “Swim in the private pool”",
        ),
        ({"must_haves": FOUR_FEATURES[:1]}, "Has a garage"),
        ({"must_haves": FOUR_FEATURES[:3]}, "Has a garage, a yard and a pool"),
        ({"must_haves": FOUR_FEATURES}, "Has all 4 of your must-haves"),
        ({"must_haves": [*FOUR_FEATURES, Feature.VIEW]}, "Has 4 of your 5 must-haves"),
        ({"price_max": 450_000, "beds_min": 3}, "Within your budget, with the bedrooms you need"),
    ],
)
def test_first_reason_is_the_strongest_evidence(create_set, get_matches, criteria, expected_reason):
    PropertyFactory(features=FOUR_FEATURES, description=DESCRIPTION)

    assert get_matches(create_set(**criteria))[0]["reasons"][0] == expected_reason


def test_every_feature_has_a_phrase():
    assert set(FEATURE_PHRASES) == set(Feature)


def test_match_carries_the_vector_for_offline_ranking(create_set, get_matches):
    home = PropertyFactory(description=DESCRIPTION)

    assert b64decode(get_matches(create_set())[0]["fitVector"]) == home.fit_vector


def test_detail_of_a_match_equals_its_card(create_set, get_matches, explain_home):
    home = PropertyFactory(description=DESCRIPTION)
    preference_set = create_set(lifestyle="private pool")

    (match,) = get_matches(preference_set)

    assert explain_home(preference_set, home) == match | {"isMatch": True, "failedFilters": []}


def test_home_below_60_is_explained_but_is_no_match(create_set, explain_home):
    home = PropertyFactory(description=DESCRIPTION)

    match = explain_home(create_set(must_haves=[Feature.GARAGE], lifestyle="private pool"), home)

    assert (match["score"], match["isMatch"]) == (33, False)


def test_home_that_fails_filters_scores_0_and_names_them(create_set, explain_home):
    home = PropertyFactory(price=500_000, baths=None)

    match = explain_home(create_set(price_max=450_000, baths_min=2), home)

    assert (match["score"], match["failedFilters"]) == (0, ["price", "baths"])


def test_hidden_listing_is_never_quoted(create_set, explain_home):
    home = PropertyFactory(description=DESCRIPTION, status=PropertyStatus.HIDDEN)

    match = explain_home(create_set(lifestyle="private pool"), home)

    assert "Swim" not in str(match)


def test_unknown_home_is_not_found(buyer_client, create_set):
    response = buyer_client.get(f"/preference-sets/{create_set().id}/matches/{uuid4()}")

    assert response.json["code"] == "property_not_found"
