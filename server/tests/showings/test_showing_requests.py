from datetime import UTC, datetime

import pytest

from dormer.listings.enums import PropertyStatus
from tests.deals.helpers import list_event_names, list_inbox_titles, post_concurrently
from tests.listings.factories import PropertyFactory


def build_body(home, *slots):
    return {"propertyId": str(home.id), "slots": list(slots or ["2027-03-13T10:00:00-06:00"])}


def test_request_alerts_the_agent(buyer, buyer_client, agent_client, link, home):
    buyer_client.post("/showings", build_body(home))

    assert list_inbox_titles(agent_client) == [f"{buyer.display_name} requested a showing"]


def test_request_emits_an_event_to_the_agent(
    buyer_client, agent_client, link, home, connect_socket
):
    socket = connect_socket(agent_client.token)

    buyer_client.post("/showings", build_body(home))

    assert "showing.updated" in list_event_names(socket)


def test_request_without_an_agent_is_refused(buyer_client, home):
    response = buyer_client.post("/showings", build_body(home))

    assert (response.status_code, response.json["code"]) == (409, "agent_required")


def test_request_for_a_sold_home_is_refused_with_its_status(buyer_client, link):
    problem = buyer_client.post(
        "/showings", build_body(PropertyFactory(status=PropertyStatus.SOLD))
    ).json

    assert (problem["code"], problem["parameters"]) == ("property_unavailable", {"status": "sold"})


def test_slots_on_both_sides_of_a_clock_change_are_stored_in_utc(buyer_client, link):
    home = PropertyFactory(time_zone="America/New_York")
    body = build_body(home, "2027-03-13T10:00:00-05:00", "2027-03-15T10:00:00-04:00")

    showing = buyer_client.post("/showings", body).json

    assert showing["slots"] == ["2027-03-13T15:00:00Z", "2027-03-15T14:00:00Z"]


def test_next_day_is_accepted_on_an_evening_in_los_angeles(buyer_client, link, clock):
    clock.now = datetime(2027, 3, 11, 3, 30, tzinfo=UTC)
    home = PropertyFactory(time_zone="America/Los_Angeles")

    response = buyer_client.post("/showings", build_body(home, "2027-03-11T10:00:00-08:00"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("slot", "expected_status"),
    [
        ("2027-03-10T23:59:00-06:00", 422),
        ("2027-03-11T00:00:00-06:00", 201),
        ("2027-04-09T23:59:00-05:00", 201),
        ("2027-04-10T00:00:00-05:00", 422),
        ("0001-01-01T00:00:00+12:00", 422),
        ("2027-03-13T10:00:00", 422),
    ],
)
def test_slot_must_be_from_tomorrow_to_30_days_ahead(
    buyer_client, link, home, slot, expected_status
):
    assert buyer_client.post("/showings", build_body(home, slot)).status_code == expected_status


def test_fourth_slot_is_refused(buyer_client, link, home):
    body = build_body(home, *(f"2027-03-1{day}T16:00:00Z" for day in range(2, 6)))

    [error] = buyer_client.post("/showings", body).json["errors"]

    assert (error["field"], error["code"]) == ("slots", "too_long")


def test_repeated_slot_is_stored_once(buyer_client, link, home):
    body = build_body(home, "2027-03-13T10:00:00-06:00", "2027-03-13T16:00:00Z")

    assert buyer_client.post("/showings", body).json["slots"] == ["2027-03-13T16:00:00Z"]


def test_double_tap_creates_one_showing(buyer_client, link, home):
    call = (buyer_client, "/showings", build_body(home))

    first, second = post_concurrently(call, call)

    assert first.json["id"] == second.json["id"]
