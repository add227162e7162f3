from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.listings.factories import PropertyFactory
from tests.matching.helpers import list_notifications
from tests.preferences.factories import PreferenceSetFactory

BODY = {"name": "Main", "purpose": "home", "zips": ["60614"]}
CIRCLE = {"centerLat": 41.92, "centerLng": -87.65, "radiusMi": 5}


def test_name_purpose_and_area_create_version_1(buyer_client):
    response = buyer_client.post("/preference-sets", BODY)

    assert (response.status_code, response.json["version"]) == (201, 1)


def test_every_field_is_stored(buyer_client):
    body = {
        **BODY,
        **CIRCLE,
        "areaLabel": "Chicago, IL",
        "priceMin": 300_000,
        "priceMax": 450_000,
        "bedsMin": 3,
        "bathsMin": 1.5,
        "types": ["condo"],
        "mustHaves": ["garage", "pool"],
        "lifestyle": "A private pool 🏊",
        "removedAttributes": ["private_pool"],
        "alertsOn": False,
    }

    buyer_client.post("/preference-sets", body)

    (item,) = buyer_client.get("/preference-sets").json["items"]
    assert item.items() >= body.items()


def test_zips_are_normalized_and_deduplicated(buyer_client):
    response = buyer_client.post("/preference-sets", BODY | {"zips": [" 60614-2210", "60614"]})

    assert response.json["zips"] == ["60614"]


@pytest.mark.parametrize(
    ("values", "expected_field", "expected_code"),
    [
        ({"name": "  "}, "name", "string_too_short"),
        ({"zips": []}, "zips", "area_required"),
        ({"zips": ["00000"]}, "zips.0", "unknown_zip"),
        ({"centerLat": 41.9, "centerLng": -87.6}, "radiusMi", "incomplete_circle"),
        (CIRCLE | {"radiusMi": 51}, "radiusMi", "less_than_equal"),
        ({"priceMin": 450_000, "priceMax": 300_000}, "priceMax", "price_range_reversed"),
        ({"priceMax": 10**12}, "priceMax", "less_than_equal"),
        ({"lifestyle": "x" * 501}, "lifestyle", "string_too_long"),
        ({"removedAttributes": ["nice"]}, "removedAttributes.0", "unknown_attribute"),
    ],
)
def test_invalid_value_is_refused_at_its_field(buyer_client, values, expected_field, expected_code):
    (error,) = buyer_client.post("/preference-sets", BODY | values).json["errors"]

    assert (error["field"], error["code"]) == (expected_field, expected_code)


def test_client_supplied_id_is_kept(buyer_client):
    set_id = str(uuid4())

    assert buyer_client.post("/preference-sets", BODY | {"id": set_id}).json["id"] == set_id


def test_id_of_an_existing_set_is_refused(buyer_client):
    response = buyer_client.post("/preference-sets", BODY | {"id": str(PreferenceSetFactory().id)})

    assert response.json["code"] == "id_in_use"


def test_eleventh_set_is_refused(buyer, buyer_client):
    PreferenceSetFactory.create_batch(10, buyer_id=buyer.id)

    response = buyer_client.post("/preference-sets", BODY)

    assert (response.status_code, response.json["code"]) == (409, "preference_set_limit")


def test_concurrent_requests_cannot_exceed_ten_sets(buyer, buyer_client):
    PreferenceSetFactory.create_batch(9, buyer_id=buyer.id)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: buyer_client.request("POST", "/preference-sets", BODY), range(4)
        )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_edit_increments_the_version(buyer, buyer_client):
    preference_set = PreferenceSetFactory(buyer_id=buyer.id)

    assert buyer_client.put(f"/preference-sets/{preference_set.id}", BODY).json["version"] == 2


def test_edit_replaces_the_matches_before_it_returns(buyer, buyer_client):
    PropertyFactory(price=500_000)
    path = f"/preference-sets/{PreferenceSetFactory(buyer_id=buyer.id).id}"

    buyer_client.put(path, BODY | {"priceMax": 450_000})

    assert buyer_client.get(f"{path}/matches").json["items"] == []


def test_matches_from_a_save_send_no_alert(buyer_client):
    PropertyFactory()

    response = buyer_client.post("/preference-sets", BODY)

    assert (response.json["matchCount"], list_notifications()) == (1, [])


def test_list_has_own_sets_in_creation_order_with_match_counts(buyer, buyer_client):
    PropertyFactory()
    PreferenceSetFactory(buyer_id=buyer.id)
    PreferenceSetFactory(buyer_id=buyer.id, name="Desert", zips=["92262"])
    PreferenceSetFactory()

    response = buyer_client.get("/preference-sets")

    counts = [(item["name"], item["matchCount"]) for item in response.json["items"]]
    assert (counts, response.query_count) == ([("Main", 1), ("Desert", 0)], 3)


def test_deleted_set_leaves_the_list(buyer, buyer_client):
    PropertyFactory()

    buyer_client.delete(f"/preference-sets/{PreferenceSetFactory(buyer_id=buyer.id).id}")

    assert buyer_client.get("/preference-sets").json["items"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_buyers_set_cannot_be_changed(buyer_client, method):
    response = buyer_client.request(method, f"/preference-sets/{PreferenceSetFactory().id}", BODY)

    assert response.status_code == 404
