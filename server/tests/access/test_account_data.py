"""Exporting and deleting accounts that have used every feature."""

import pytest
from sqlalchemy import text

from dormer.core.database import Base, db
from tests.access.scenario import MARKER
from tests.accounts.factories import PASSWORD

AGENT_TEXT = "Written by the agent"
PROOF = {"password": PASSWORD}


def list_tables_containing(*values):
    def dump_table(name):
        return " ".join(db.session.scalars(text(f"SELECT entry::text FROM {name} AS entry")))

    return [
        name
        for name in Base.metadata.tables
        if any(str(value) in dump_table(name) for value in values)
    ]


def send_agent_message(scenario):
    path = "/threads/{threadId}/messages".format(**scenario.path_values)
    return scenario.agent_client.post(path, {"text": AGENT_TEXT}, headers={"Idempotency-Key": "1"})


@pytest.fixture(autouse=True)
def add_history(scenario):
    send_agent_message(scenario)
    report_path = f"/properties/{scenario.home.id}/reports"
    scenario.buyer_client.post(report_path, {"reason": "other", "note": MARKER})
    scenario.call_route(scenario.buyer_client, "POST /threads/{threadId}/reports")
    scenario.call_route(scenario.agent_client, "POST /approval-letters/{letterId}/transitions")


def test_buyers_export_has_no_empty_section(scenario):
    data = scenario.buyer_client.post("/me/export", PROOF).json["data"]

    assert {name for name, value in data.items() if value} == {
        *("user", "termsAcceptedAt", "sessions", "preferenceSets", "preferenceChanges"),
        *("interactions", "triage", "listingReports", "agentLinks", "activitySharedWithAgent"),
        *("showings", "offers", "approvalLetter", "messages", "conductReports", "notifications"),
    }


def test_former_agents_export_names_no_client(scenario):
    scenario.buyer_client.delete("/agent-link")

    response = scenario.agent_client.post("/me/export", PROOF)

    assert (response.status_code, scenario.reveals_buyer(response)) == (200, False)


def test_deleted_buyer_is_in_no_table(scenario):
    values = (scenario.buyer.id, scenario.buyer.phone, MARKER)

    scenario.buyer_client.delete("/me", PROOF)

    assert list_tables_containing(*values) == []


def test_deleted_agents_contact_details_and_messages_are_in_no_table(scenario):
    values = (scenario.agent.phone, scenario.agent.email, AGENT_TEXT)

    scenario.agent_client.delete("/me", PROOF)

    assert list_tables_containing(*values) == []


def test_former_agent_cannot_replay_a_response_about_the_buyer(scenario):
    scenario.buyer_client.delete("/agent-link")

    assert send_agent_message(scenario).status_code == 404


def test_paused_agent_cannot_replay_a_response_about_the_buyer(scenario):
    profile = scenario.agent_client.get("/me/agent-profile").json
    scenario.agent_client.put("/me/agent-profile", profile | {"licenseNo": "NEW-123"})

    assert send_agent_message(scenario).status_code == 404
