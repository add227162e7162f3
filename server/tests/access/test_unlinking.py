import pytest

from tests.accounts.factories import PASSWORD
from tests.agents.factories import AgentFactory


def list_items(client, path):
    return client.get(path).json["items"]


def list_states(client, path):
    return [item["state"] for item in list_items(client, path)]


def post_transition(scenario, client, path, state):
    response = client.post(f"{path}/transitions".format(**scenario.path_values), {"state": state})
    assert response.status_code == 200


@pytest.fixture
def submitted_offer(scenario):
    post_transition(scenario, scenario.buyer_client, "/offers/{offerId}", "submitted")


@pytest.fixture
def verified_letter(scenario):
    post_transition(scenario, scenario.agent_client, "/approval-letters/{letterId}", "verified")


def test_preview_lists_the_effects(scenario, submitted_offer, verified_letter):
    assert scenario.buyer_client.get("/agent-link/unlink-effects").json == {
        "openShowingCount": 1,
        "openOfferCount": 1,
        "draftOfferCount": 0,
        "resetsLetterVerification": True,
    }


def test_unlinking_closes_showings_and_submitted_offers(scenario, submitted_offer):
    scenario.buyer_client.delete("/agent-link")

    assert list_states(scenario.buyer_client, "/showings") == ["cancelled"]
    assert list_states(scenario.buyer_client, "/offers") == ["withdrawn"]


def test_unlinking_keeps_drafts(scenario):
    scenario.buyer_client.delete("/agent-link")

    assert list_states(scenario.buyer_client, "/offers") == ["draft"]


def test_unlinking_resets_the_letters_verification(scenario, verified_letter):
    scenario.buyer_client.delete("/agent-link")

    assert (
        scenario.buyer_client.get("/approval-letter/summary").json["letter"]["state"] == "uploaded"
    )


def test_unlinking_twice_succeeds(scenario):
    scenario.buyer_client.delete("/agent-link")

    assert scenario.buyer_client.delete("/agent-link").status_code == 204


def test_former_agent_gets_no_further_events(scenario, connect_socket):
    scenario.buyer_client.delete("/agent-link")
    socket = connect_socket(scenario.agent_client.token)

    scenario.call_route(scenario.buyer_client, "PUT /preference-sets/{id}")
    scenario.call_route(scenario.buyer_client, "PUT /offers/{offerId}")

    assert socket.get_received() == []


def test_former_agent_cannot_replay_a_stored_response(scenario):
    path = "/showings/{showingId}/transitions".format(**scenario.path_values)
    request = {"json": {"state": "declined"}, "headers": {"Idempotency-Key": "key-1"}}
    assert scenario.agent_client.post(path, **request).status_code == 200

    scenario.buyer_client.delete("/agent-link")

    assert scenario.agent_client.post(path, **request).status_code == 404


def test_later_agent_sees_nothing_of_the_earlier_link(scenario, submitted_offer, sign_in):
    later_client = sign_in(AgentFactory(profile__agent_code="LATER234"))
    scenario.buyer_client.delete("/agent-link")

    scenario.buyer_client.put("/agent-link", {"agentCode": "LATER234"})

    client_path = f"/clients/{scenario.buyer.id}"
    assert list_items(later_client, f"{client_path}/showings") == []
    assert list_items(later_client, f"{client_path}/offers") == []
    assert list_items(later_client, "/threads")[0]["lastMessage"] is None
    activity = list_items(later_client, f"{client_path}/activity")
    assert [entry["kind"] for entry in activity] == ["linked"]


@pytest.mark.parametrize(
    ("path", "body"), [("/agent-link", None), ("/me", {"password": PASSWORD})], ids=str
)
class TestBuyerLeaves:
    def test_agent_keeps_nothing(self, scenario, path, body):
        scenario.buyer_client.delete(path, body)

        lists = "/clients /notifications /threads /showings /offers /me/crm/deliveries"
        assert [name for name in lists.split() if list_items(scenario.agent_client, name)] == []

    def test_agents_app_is_told_to_erase_the_client(self, scenario, connect_socket, path, body):
        socket = connect_socket(scenario.agent_client.token)

        scenario.buyer_client.delete(path, body)

        [event] = socket.get_received()
        assert (event["name"], event["args"][0]["hasAccess"]) == ("link.updated", False)


class TestAgentDeletesTheirAccount:
    @pytest.fixture(autouse=True)
    def delete_agent(self, scenario, submitted_offer):
        scenario.agent_client.delete("/me", {"password": PASSWORD})

    def test_buyer_is_free_to_link_again(self, scenario):
        assert scenario.buyer_client.get("/agent-link").status_code == 404

    def test_buyer_is_told(self, scenario):
        assert list_items(scenario.buyer_client, "/notifications")[0]["kind"] == "agentStatus"

    def test_buyer_keeps_the_closed_showings_and_offers(self, scenario):
        assert list_states(scenario.buyer_client, "/showings") == ["cancelled"]
        assert list_states(scenario.buyer_client, "/offers") == ["withdrawn"]
