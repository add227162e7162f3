import pytest

from dormer.agents.models import AgentStatus
from tests.accounts.factories import PASSWORD
from tests.agents.factories import AgentFactory, AgentLinkFactory


@pytest.fixture
def agent(app):
    return AgentFactory(display_name="Theo Marsh", profile__status=AgentStatus.PENDING)


def list_agents(operator_client, **query):
    return operator_client.get("/admin/agents", query=query).json["items"]


def test_pending_agents_are_listed_by_longest_wait(operator_client, agent, clock):
    clock.advance(hours=1)
    AgentFactory(display_name="Later", profile__status=AgentStatus.PENDING)
    AgentFactory()

    agents = list_agents(operator_client, status="pending")

    assert [item["displayName"] for item in agents] == ["Theo Marsh", "Later"]


def test_agent_list_takes_two_queries(operator_client):
    AgentLinkFactory.create_batch(3)

    assert operator_client.get("/admin/agents").query_count == 2


def test_client_count_is_each_agents_own(operator_client, agent):
    AgentLinkFactory()

    assert sorted(item["clientCount"] for item in list_agents(operator_client)) == [0, 1]


def test_search_finds_an_agent_by_name(operator_client, agent):
    AgentFactory()

    assert [item["userId"] for item in list_agents(operator_client, search="marsh")] == [
        str(agent.id)
    ]


def test_license_claimed_twice_is_flagged(operator_client, agent):
    AgentFactory.create_batch(2, profile__license_no="475.1")

    flags = {item["licenseNo"]: item["isLicenseShared"] for item in list_agents(operator_client)}

    assert [license_no for license_no, is_shared in flags.items() if is_shared] == ["475.1"]


def test_approval_opens_the_pipeline(operator_client, agent, sign_in):
    operator_client.patch(f"/admin/agents/{agent.id}", {"status": "approved"})

    assert sign_in(agent).get("/clients").status_code == 200


def test_approval_reaches_the_agents_socket(operator_client, agent, sign_in, connect_socket):
    socket = connect_socket(sign_in(agent).token)

    operator_client.patch(f"/admin/agents/{agent.id}", {"status": "approved"})

    assert [event["args"][0]["kind"] for event in socket.get_received()] == ["agentStatus"]


def test_rejected_agent_sees_the_reason(operator_client, agent, sign_in):
    body = {"status": "rejected", "rejectReason": "The license expired."}

    operator_client.patch(f"/admin/agents/{agent.id}", body)

    assert sign_in(agent).get("/me/agent-profile").json["rejectReason"] == "The license expired."


def test_license_changed_since_the_review_is_not_approved(operator_client, agent, sign_in, clock):
    [reviewed] = list_agents(operator_client)
    clock.advance(minutes=1)
    sign_in(agent).put("/me/agent-profile", reviewed | {"licenseNo": "999"})

    body = {"status": "approved", "submittedAt": reviewed["submittedAt"]}
    response = operator_client.patch(f"/admin/agents/{agent.id}", body)

    assert response.json["code"] == "license_changed"


def test_action_is_recorded_with_who_and_when(operator_client, agent):
    operator_client.patch(f"/admin/agents/{agent.id}", {"premium": True})

    response = operator_client.get("/admin/actions")

    [action] = response.json["items"]
    assert [action[field] for field in ("kind", "operatorName", "subjectName", "at")] == [
        "premiumGranted",
        "Olive Park",
        "Theo Marsh",
        "2027-03-10T15:00:00Z",
    ]
    assert response.query_count == 2


def test_repeated_action_is_recorded_once(operator_client, agent):
    for _ in range(2):
        operator_client.patch(f"/admin/agents/{agent.id}", {"status": "approved"})

    assert len(operator_client.get("/admin/actions").json["items"]) == 1


def test_record_outlives_the_agents_account_without_their_name(operator_client, agent, sign_in):
    operator_client.patch(f"/admin/agents/{agent.id}", {"status": "approved"})

    sign_in(agent).delete("/me", {"password": PASSWORD})

    [action] = operator_client.get("/admin/actions").json["items"]
    assert action["subjectName"] is None
