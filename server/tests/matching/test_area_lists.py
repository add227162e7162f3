import pytest

from dormer.listings.enums import PropertyStatus
from dormer.triage.models import TriageState
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import create_homes, format_ids, list_ids
from tests.triage.factories import TriageFactory

CHICAGO_CIRCLE = {"zips": [], "center_lat": 41.9227, "center_lng": -87.6533, "radius_mi": 5}


@pytest.fixture
def get_page(buyer_client):
    def get_area_page(preference_set, **query):
        return buyer_client.get(f"/preference-sets/{preference_set.id}/properties", query=query)

    return get_area_page


def test_all_lists_active_homes_of_the_area_whatever_their_facts(create_set, get_page):
    expensive_home = PropertyFactory(price=900_000)
    PropertyFactory(status=PropertyStatus.PENDING)
    PropertyFactory(zip="60657")

    items = get_page(create_set(price_max=450_000)).json["items"]

    assert list_ids(items) == format_ids(expensive_home)


def test_all_has_no_scores(create_set, get_page):
    PropertyFactory()

    assert set(get_page(create_set()).json["items"][0]) == {"property", "triageState"}


def test_narrowing_applies_the_sets_filters(create_set, get_page):
    affordable_home = PropertyFactory()
    PropertyFactory(price=900_000)

    page = get_page(create_set(price_max=450_000), narrowed=True).json

    assert (list_ids(page["items"]), page["totalCount"]) == (format_ids(affordable_home), 1)


def test_dismissed_home_stays_in_all_with_its_state(buyer, create_set, get_page):
    TriageFactory(buyer_id=buyer.id, state=TriageState.DISMISSED)

    assert get_page(create_set()).json["items"][0]["triageState"] == "dismissed"


@pytest.mark.parametrize(
    ("location", "expected_count"),
    [
        ({"lat": None, "lng": None}, 1),
        ({"lat": 0, "lng": 0}, 1),
        ({"zip": "92262"}, 1),
        ({"zip": ""}, 1),
        ({}, 1),
        ({"zip": "92262", "lat": None, "lng": None}, 0),
    ],
)
def test_circle_holds_an_unverified_home_by_its_zip_or_its_point(
    create_set, get_page, location, expected_count
):
    PropertyFactory(geo_verified=False, **location)

    assert len(get_page(create_set(**CHICAGO_CIRCLE)).json["items"]) == expected_count


def test_pages_run_from_newest_to_oldest(create_set, get_page):
    homes = create_homes(5)
    preference_set = create_set(**CHICAGO_CIRCLE)

    first_page = get_page(preference_set, limit=3).json
    second_page = get_page(preference_set, cursor=first_page["nextCursor"]).json

    assert list_ids(first_page["items"] + second_page["items"]) == format_ids(*homes)
    assert (first_page["totalCount"], second_page["totalCount"]) == (5, None)


def test_first_page_takes_four_queries(create_set, get_page):
    create_homes(5)

    assert get_page(create_set()).query_count == 4
