from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from dormer.agents.models import AgentStatus
from tests.agents.factories import AgentFactory
from tests.preferences.factories import PreferenceSetFactory


def list_premium_agent_ids(client, **query):
    return [agent["userId"] for agent in client.get("/premium-agents", query=query).json["items"]]


def test_buyer_without_an_agent_has_no_link(buyer_client):
    assert buyer_client.get("/agent-link").json["code"] == "agent_link_not_found"


@pytest.mark.parametrize("code", ["DANA2345", "dana2345", " Dana 2345 ", "dana-2345"])
def test_code_links_in_any_case_and_spacing(buyer_client, agent, code):
    link = buyer_client.put("/agent-link", {"agentCode": code}).json

    assert (link["agentId"], link["source"]) == (str(agent.id), "code")


def test_lookup_names_the_agent_without_linking(buyer_client, agent):
    response = buyer_client.post("/agent-link/code-lookups", {"agentCode": "dana2345"})

    assert response.json["displayName"] == "Dana Whitfield"
    assert buyer_client.get("/agent-link").status_code == 404


@pytest.mark.parametrize("status", [AgentStatus.PENDING, AgentStatus.REJECTED])
def test_code_of_an_unapproved_agent_is_unknown(buyer_client, status):
    AgentFactory(profile__status=status, profile__agent_code="WAIT2345")

    response = buyer_client.put("/agent-link", {"agentCode": "WAIT2345"})

    assert response.json["errors"][0]["code"] == "agent_code_not_found"


def test_lookups_and_links_share_one_guess_limit(buyer_client, agent):
    for index in range(10):
        buyer_client.post("/agent-link/code-lookups", {"agentCode": f"GUESS{index:03d}"})

    assert buyer_client.put("/agent-link", {"agentCode": "DANA2345"}).status_code == 429


def test_request_without_code_or_id_is_refused(buyer_client):
    assert buyer_client.put("/agent-link", {}).status_code == 422


def test_linking_notifies_the_agent_once_even_if_repeated(buyer_client, agent_client):
    for _ in range(2):
        assert buyer_client.put("/agent-link", {"agentCode": "DANA2345"}).status_code == 200

    inbox = agent_client.get("/notifications").json["items"]
    assert [notification["kind"] for notification in inbox] == ["newClient"]


def test_second_agent_is_refused(buyer_client, link):
    AgentFactory(profile__agent_code="NEXT2345")

    response = buyer_client.put("/agent-link", {"agentCode": "NEXT2345"})

    assert response.json["code"] == "already_linked"


def test_simultaneous_links_have_one_winner(buyer_client):
    codes = ["RACE2222", "RACE3333"]
    for code in codes:
        AgentFactory(profile__agent_code=code)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda code: buyer_client.request("PUT", "/agent-link", {"agentCode": code}), codes
        )

    assert sorted(response.status_code for response in responses) == [200, 409]


class TestPremiumAgents:
    @pytest.fixture(autouse=True)
    def preference_set(self, buyer):
        return PreferenceSetFactory(buyer_id=buyer.id, zips=["60614"])

    def test_only_approved_premium_agents_of_the_area_are_offered(self, buyer_client):
        expected = AgentFactory(profile__premium=True)
        AgentFactory(profile__premium=False)
        AgentFactory(profile__premium=True, profile__status=AgentStatus.PENDING)
        AgentFactory(profile__premium=True, profile__service_zips=["98103"])

        assert list_premium_agent_ids(buyer_client) == [str(expected.id)]

    def test_circle_reaches_the_agents_of_its_zips(self, buyer, buyer_client):
        seattle = {"center_lat": 47.67, "center_lng": -122.34, "radius_mi": 2}
        circle = PreferenceSetFactory(buyer_id=buyer.id, zips=[], **seattle)
        expected = AgentFactory(profile__premium=True, profile__service_zips=["98103"])
        AgentFactory(profile__premium=True)

        assert list_premium_agent_ids(buyer_client, setId=circle.id) == [str(expected.id)]

    def test_five_agents_are_offered_equally_often_three_at_a_time(self, buyer_client):
        AgentFactory.create_batch(5, profile__premium=True)

        offers = [list_premium_agent_ids(buyer_client) for _ in range(5)]

        counts = Counter(agent_id for offer in offers for agent_id in offer)
        assert list(counts.values()) == [3] * 5

    def test_another_buyers_set_is_not_found(self, buyer_client):
        query = {"setId": PreferenceSetFactory().id}

        assert buyer_client.get("/premium-agents", query=query).status_code == 404

    def test_premium_agent_links_by_id(self, buyer_client):
        agent = AgentFactory(profile__premium=True)

        response = buyer_client.put("/agent-link", {"agentId": str(agent.id)})

        assert response.json["source"] == "premiumMatch"

    @pytest.mark.parametrize(
        "profile", [{}, {"profile__premium": True, "profile__service_zips": ["98103"]}]
    )
    def test_agent_who_would_not_be_offered_cannot_be_linked_by_id(self, buyer_client, profile):
        body = {"agentId": str(AgentFactory(**profile).id)}

        assert buyer_client.put("/agent-link", body).json["code"] == "premium_agent_not_found"
