import pytest

from dormer.listings.enums import Feature
from dormer.triage.models import TriageState
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import create_homes, format_ids, list_ids
from tests.triage.factories import TriageFactory

MUST_HAVES = [Feature.GARAGE, Feature.POOL]


@pytest.fixture
def get_discoveries(buyer_client, create_set):
    def get_set_discoveries(**criteria):
        return buyer_client.get(f"/preference-sets/{create_set(**criteria).id}/discoveries").json

    return get_set_discoveries


def list_suggestions(discoveries):
    return [
        {name: value for name, value in suggestion.items() if value is not None}
        for suggestion in discoveries["suggestions"]
    ]


def test_worth_a_look_has_homes_that_miss_exactly_one_must_have(get_discoveries):
    near_miss = PropertyFactory(features=[Feature.GARAGE])
    PropertyFactory(features=MUST_HAVES)
    PropertyFactory()

    items = get_discoveries(must_haves=MUST_HAVES)["worthALook"]

    assert list_ids(items) == format_ids(near_miss)
    assert items[0]["explanation"]["mustHavesMissed"] == ["pool"]


def test_worth_a_look_does_not_repeat_a_match(get_discoveries):
    PropertyFactory(features=MUST_HAVES)

    assert get_discoveries(must_haves=[*MUST_HAVES, Feature.YARD])["worthALook"] == []


def test_worth_a_look_leaves_out_dismissed_homes(buyer, get_discoveries):
    home = PropertyFactory(features=[Feature.GARAGE])
    TriageFactory(buyer_id=buyer.id, property_id=home.id, state=TriageState.DISMISSED)

    assert get_discoveries(must_haves=MUST_HAVES)["worthALook"] == []


def test_price_suggestion_is_the_smallest_round_raise_that_adds_five_homes(get_discoveries):
    create_homes(6, price=462_000)
    PropertyFactory(price=480_000)

    assert list_suggestions(get_discoveries(price_max=450_000)) == [
        {"field": "priceMax", "priceMax": 465_000, "additionalCount": 6}
    ]


def test_price_is_never_raised_by_more_than_a_tenth(get_discoveries):
    PropertyFactory(price=496_000)

    assert get_discoveries(price_max=450_000)["suggestions"] == []


def test_suggestion_counts_only_homes_that_would_match(get_discoveries):
    PropertyFactory(beds=3, features=MUST_HAVES)
    PropertyFactory(beds=3)

    assert list_suggestions(get_discoveries(beds_min=4, must_haves=MUST_HAVES)) == [
        {"field": "bedsMin", "bedsMin": 3, "additionalCount": 1}
    ]


def test_half_a_bath_less_is_suggested(get_discoveries):
    PropertyFactory(baths=2)

    assert list_suggestions(get_discoveries(baths_min=2.5)) == [
        {"field": "bathsMin", "bathsMin": 2, "additionalCount": 1}
    ]


def test_must_have_whose_removal_adds_the_most_homes_is_suggested(get_discoveries):
    create_homes(2, features=[Feature.GARAGE])
    PropertyFactory(features=[Feature.POOL])

    assert list_suggestions(get_discoveries(must_haves=MUST_HAVES)) == [
        {"field": "mustHaves", "removedMustHave": "pool", "additionalCount": 2}
    ]


def test_removal_that_would_lose_more_matches_than_it_adds_is_not_suggested(get_discoveries):
    create_homes(3, features=[Feature.GARAGE, Feature.POOL])
    create_homes(3, features=[Feature.GARAGE, Feature.YARD])
    create_homes(3, features=[Feature.POOL, Feature.YARD])
    PropertyFactory(features=[Feature.GARAGE, Feature.YARD], description="No porch.")

    discoveries = get_discoveries(must_haves=[*MUST_HAVES, Feature.YARD], lifestyle="porch")

    assert discoveries["suggestions"] == []


def test_full_list_gets_no_suggestions(get_discoveries):
    create_homes(100)
    PropertyFactory(price=455_000)

    assert get_discoveries(price_max=450_000)["suggestions"] == []
