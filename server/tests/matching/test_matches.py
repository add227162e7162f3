from concurrent.futures import ThreadPoolExecutor

import pytest

from dormer.fit.fallback import FallbackFitScorer
from dormer.listings.enums import Feature, PropertyStatus, PropertyType
from dormer.triage.models import TriageState
from tests.fit.fake_scorer import FailingFitScorer
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import create_homes, format_ids, list_ids
from tests.preferences.factories import PreferenceSetFactory
from tests.triage.factories import TriageFactory

LINCOLN_PARK_CIRCLE = {"zips": [], "center_lat": 41.9227, "center_lng": -87.6533, "radius_mi": 1}


def test_set_without_must_haves_note_or_interactions_scores_80(create_set, get_matches):
    PropertyFactory()

    assert get_matches(create_set())[0]["score"] == 80


@pytest.mark.parametrize(
    ("criteria", "passing_facts", "failing_facts"),
    [
        ({}, {"zip": "60614"}, {"zip": "60657"}),
        ({"price_min": 300_000}, {"price": 300_000}, {"price": 299_999}),
        ({"price_max": 450_000}, {"price": 450_000}, {"price": 450_001}),
        ({"beds_min": 3}, {"beds": 3}, {"beds": 2}),
        ({"beds_min": 1}, {"beds": 1}, {"beds": None}),
        ({"baths_min": 2}, {"baths": 2.5}, {"baths": None}),
        ({"baths_min": 2.5}, {"baths": 2.5}, {"baths": 2}),
        ({"types": ["condo"]}, {"type": PropertyType.CONDO}, {"type": PropertyType.HOUSE}),
        (LINCOLN_PARK_CIRCLE, {"lat": 41.9370, "zip": "60657"}, {"lat": 41.9374}),
        (LINCOLN_PARK_CIRCLE, {"lng": -87.6726}, {"lng": -87.6730}),
        ({}, {}, {"geo_verified": False}),
        ({}, {}, {"status": PropertyStatus.PENDING}),
    ],
)
def test_home_that_fails_a_hard_filter_is_no_match(
    create_set, get_matches, criteria, passing_facts, failing_facts
):
    passing_home = PropertyFactory(**passing_facts)
    PropertyFactory(**failing_facts)

    assert list_ids(get_matches(create_set(**criteria))) == format_ids(passing_home)


def test_area_is_the_union_of_zips_and_circle(create_set, get_matches):
    PropertyFactory()
    PropertyFactory(zip="92262", lat=33.84, lng=-116.53)

    assert len(get_matches(create_set(**LINCOLN_PARK_CIRCLE | {"zips": ["92262"]}))) == 2


def test_only_scores_of_60_or_more_match(create_set, get_matches):
    PropertyFactory(features=[Feature.GARAGE, Feature.YARD])
    PropertyFactory(features=[Feature.GARAGE])

    matches = get_matches(create_set(must_haves=[Feature.GARAGE, Feature.YARD, Feature.POOL]))

    assert [match["score"] for match in matches] == [60]


def test_home_that_fits_the_note_ranks_first(create_set, get_matches):
    pool_home = create_homes(1, description="Swim in the private pool.")[0]
    other_home = PropertyFactory()

    matches = get_matches(create_set(lifestyle="private pool"))

    assert list_ids(matches) == format_ids(pool_home, other_home)


def test_set_keeps_the_100_newest_of_equal_scores(create_set, get_matches):
    homes = create_homes(103)

    assert list_ids(get_matches(create_set())) == format_ids(*homes[:100])


def test_pages_of_equal_scores_and_times_hold_each_match_once(buyer_client, create_set):
    homes = PropertyFactory.create_batch(5)
    path = f"/preference-sets/{create_set().id}/matches"

    first_page = buyer_client.get(path, query={"limit": 3}).json
    second_page = buyer_client.get(path, query={"cursor": first_page["nextCursor"]}).json

    ids = list_ids(first_page["items"] + second_page["items"])
    assert ids == sorted(format_ids(*homes), reverse=True)
    assert (first_page["totalCount"], second_page["totalCount"]) == (5, None)


def test_home_that_is_not_encoded_yet_has_neutral_fit(create_set, get_matches):
    PropertyFactory(fit_vector=None, fit_spans=None, fit_model_version=None)

    assert get_matches(create_set(lifestyle="private pool"))[0]["explanation"]["fit"] == 0.5


def test_failing_model_gives_neutral_fit_and_no_quote(create_set, get_matches, replace_services):
    PropertyFactory(description="Swim in the private pool.")
    replace_services(fit_scorer=FallbackFitScorer(FailingFitScorer(), ThreadPoolExecutor(1)))

    (match,) = get_matches(create_set(lifestyle="private pool"))

    assert (match["score"], match["reasons"]) == (80, ["In your search area"])


def test_match_carries_the_triage_state(buyer, create_set, get_matches):
    TriageFactory(buyer_id=buyer.id, state=TriageState.VIEW_FIRST)

    assert get_matches(create_set())[0]["triageState"] == "viewFirst"


def test_another_buyers_dismissal_hides_nothing(create_set, get_matches):
    TriageFactory(state=TriageState.DISMISSED)

    assert [match["triageState"] for match in get_matches(create_set())] == [None]


def test_hidden_home_leaves_the_list_before_the_batch_runs(create_set, get_matches):
    home = PropertyFactory()
    preference_set = create_set()

    home.status = PropertyStatus.HIDDEN

    assert get_matches(preference_set) == []


def test_match_page_takes_three_queries(buyer_client, create_set):
    create_homes(5)

    assert buyer_client.get(f"/preference-sets/{create_set().id}/matches").query_count == 3


@pytest.mark.parametrize("route", ["matches", "properties", "map", "discoveries", "learning"])
def test_another_buyers_set_is_not_found(buyer_client, route):
    response = buyer_client.get(f"/preference-sets/{PreferenceSetFactory().id}/{route}")

    assert response.status_code == 404
