from datetime import timedelta
from itertools import product

import pytest

from dormer.accounts.models import Role
from dormer.showings.models import ShowingState
from tests.deals.helpers import list_inbox_titles, post_concurrently
from tests.listings.factories import PropertyFactory
from tests.showings.factories import SLOT, ShowingFactory

EXPECTED_TRANSITIONS = {
    ("requested", "agent", "confirmed"),
    ("requested", "agent", "declined"),
    ("requested", "buyer", "cancelled"),
    ("confirmed", "agent", "done"),
    ("confirmed", "buyer", "cancelled"),
}


def build_confirmation(slot=SLOT):
    return {"state": "confirmed", "confirmedSlot": slot.isoformat()}


def get_path(showing):
    return f"/showings/{showing.id}/transitions"


@pytest.mark.parametrize(("state", "role"), list(product(ShowingState, [Role.BUYER, Role.AGENT])))
def test_only_listed_transitions_succeed(buyer_client, agent_client, link, home, state, role):
    client = buyer_client if role == Role.BUYER else agent_client
    for next_state in ShowingState:
        showing = ShowingFactory(link=link, property_id=home.id, state=state)

        response = client.post(get_path(showing), build_confirmation() | {"state": next_state})

        is_listed = (state, role, next_state) in EXPECTED_TRANSITIONS
        assert response.status_code in ({200} if is_listed else {403, 409}), next_state
        assert showing.state == (next_state if is_listed else state)


def test_buyer_sees_the_slot_that_the_agent_confirmed(buyer_client, agent_client, link):
    second_slot = SLOT + timedelta(days=1)
    showing = ShowingFactory(link=link, slots=[SLOT, second_slot])

    agent_client.post(get_path(showing), build_confirmation(second_slot))

    [item] = buyer_client.get("/showings").json["items"]
    assert (item["state"], item["confirmedSlot"]) == ("confirmed", "2027-03-14T16:00:00Z")


def test_confirmation_alert_gives_the_time_at_the_home(buyer_client, agent_client, link):
    home = PropertyFactory(address="12 Elm St", time_zone="America/New_York")
    showing = ShowingFactory(link=link, property_id=home.id)

    agent_client.post(get_path(showing), build_confirmation())

    [alert] = buyer_client.get("/notifications").json["items"]
    assert alert["body"] == "12 Elm St · Sat, Mar 13 at 11:00 AM EST"


def test_cancellation_alerts_the_agent(buyer, buyer_client, agent_client, link):
    buyer_client.post(get_path(ShowingFactory(link=link)), {"state": "cancelled"})

    assert list_inbox_titles(agent_client) == [f"{buyer.display_name} canceled a showing"]


def test_transition_is_added_to_the_timeline(agent_client, link):
    showing = agent_client.post(get_path(ShowingFactory(link=link)), {"state": "declined"}).json

    assert showing["timeline"] == [
        {"state": "declined", "role": "agent", "at": "2027-03-10T15:00:00Z"}
    ]


@pytest.mark.parametrize(
    "body", [{"state": "confirmed"}, build_confirmation(SLOT + timedelta(hours=1))]
)
def test_confirming_needs_a_requested_slot(agent_client, link, body):
    response = agent_client.post(get_path(ShowingFactory(link=link)), body)

    assert response.json["code"] == "slot_not_requested"


def test_slot_in_the_past_cannot_be_confirmed(agent_client, link, clock):
    showing = ShowingFactory(link=link)
    clock.now = SLOT + timedelta(minutes=1)

    assert agent_client.post(get_path(showing), build_confirmation()).json["code"] == "slot_passed"


def test_transition_from_a_stale_screen_reports_the_current_state(buyer_client, link):
    showing = ShowingFactory(link=link, state=ShowingState.CONFIRMED)

    body = {"state": "cancelled", "expectedState": "requested"}
    problem = buyer_client.post(get_path(showing), body).json

    assert (problem["code"], problem["parameters"]) == ("state_conflict", {"state": "confirmed"})


def test_simultaneous_transitions_have_one_winner(buyer_client, agent_client, link):
    path = get_path(ShowingFactory(link=link))

    responses = post_concurrently(
        (agent_client, path, build_confirmation() | {"expectedState": "requested"}),
        (buyer_client, path, {"state": "cancelled", "expectedState": "requested"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_another_agent_cannot_change_a_showing(agent_client):
    response = agent_client.post(get_path(ShowingFactory()), {"state": "declined"})

    assert response.status_code == 404
