import pytest

from tests.agents.factories import AgentFactory, AgentLinkFactory


@pytest.fixture
def report_id(buyer, buyer_client, operator_client):
    agent = AgentFactory(display_name="Colin Brandt")
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
    buyer_client.post(f"/threads/{buyer.id}_{agent.id}/reports", {"reason": "spam"})
    return operator_client.get("/admin/conduct-reports").json["items"][0]["id"]


def test_open_report_is_counted(operator_client, report_id):
    assert operator_client.get("/admin/queue-counts").json["conduct"] == 1


def test_resolved_report_leaves_the_queue(operator_client, report_id):
    operator_client.post(f"/admin/conduct-reports/{report_id}/resolution", {})

    assert operator_client.get("/admin/conduct-reports").json["items"] == []


def test_resolution_is_recorded_with_its_note(operator_client, report_id):
    operator_client.post(f"/admin/conduct-reports/{report_id}/resolution", {"note": "Warned"})

    [action] = operator_client.get("/admin/actions").json["items"]
    assert (action["subjectName"], action["note"]) == ("Colin Brandt", "Warned")


def test_report_has_the_phone_of_the_reported_user_only(operator_client, report_id):
    [report] = operator_client.get("/admin/conduct-reports").json["items"]

    assert report["reportedUser"]["phone"].startswith("+1")
    assert "phone" not in report["reporter"]
