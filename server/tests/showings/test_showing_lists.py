from datetime import timedelta

import pytest

from dormer.showings.models import ShowingState
from tests.agents.factories import AgentLinkFactory
from tests.showings.factories import SLOT, ShowingFactory


def list_ids(client, path="/showings", **query):
    return {item["id"] for item in client.get(path, query=query).json["items"]}


def test_agent_lists_the_showings_of_own_clients_only(agent, agent_client, link):
    other_link = AgentLinkFactory(agent_id=agent.id)
    showings = [ShowingFactory(link=link), ShowingFactory(link=other_link)]
    ShowingFactory()

    assert list_ids(agent_client) == {str(showing.id) for showing in showings}


def test_client_list_holds_one_client(agent, agent_client, buyer, link):
    showing = ShowingFactory(link=link)
    ShowingFactory(link=AgentLinkFactory(agent_id=agent.id))

    assert list_ids(agent_client, f"/clients/{buyer.id}/showings") == {str(showing.id)}


def test_stage_separates_open_from_closed_showings(buyer_client, link):
    requested = ShowingFactory(link=link)
    declined = ShowingFactory(link=link, state=ShowingState.DECLINED)

    assert list_ids(buyer_client, stage="open") == {str(requested.id)}
    assert list_ids(buyer_client, stage="closed") == {str(declined.id)}


def test_open_showing_is_paged_before_a_later_closed_one(buyer_client, link, clock):
    ShowingFactory(link=link)
    clock.advance(hours=1)
    declined = ShowingFactory(link=link, state=ShowingState.DECLINED)

    cursor = buyer_client.get("/showings", query={"limit": 1}).json["nextCursor"]

    assert list_ids(buyer_client, cursor=cursor) == {str(declined.id)}


@pytest.mark.parametrize(("offset_minutes", "expected_count"), [(-30, 1), (0, 1), (59, 1), (60, 0)])
def test_slot_within_an_hour_of_a_confirmed_showing_overlaps(
    agent, agent_client, link, offset_minutes, expected_count
):
    ShowingFactory(link=AgentLinkFactory(agent_id=agent.id), state=ShowingState.CONFIRMED)
    request = ShowingFactory(link=link, slots=[SLOT + timedelta(minutes=offset_minutes)])

    assert len(agent_client.get(f"/showings/{request.id}").json["overlaps"]) == expected_count


def test_buyer_learns_nothing_of_other_clients_showings(agent, buyer_client, link):
    ShowingFactory(link=AgentLinkFactory(agent_id=agent.id), state=ShowingState.CONFIRMED)
    request = ShowingFactory(link=link)

    assert buyer_client.get(f"/showings/{request.id}").json["overlaps"] == []


def test_schedule_takes_a_fixed_number_of_queries(agent, agent_client):
    for _ in range(3):
        ShowingFactory(link=AgentLinkFactory(agent_id=agent.id), state=ShowingState.CONFIRMED)

    assert agent_client.get("/showings").query_count == 5


def test_replay_does_not_name_an_overlapping_former_client(
    agent, agent_client, buyer, buyer_client, link
):
    ShowingFactory(link=link, state=ShowingState.CONFIRMED)
    request = ShowingFactory(link=AgentLinkFactory(agent_id=agent.id))
    path, headers = f"/showings/{request.id}/transitions", {"Idempotency-Key": "1"}
    body = {"state": "confirmed", "confirmedSlot": SLOT.isoformat()}
    agent_client.post(path, body, headers=headers)
    buyer_client.delete("/agent-link")

    response = agent_client.post(path, body, headers=headers)

    assert f'"{buyer.display_name}"' not in response.text
