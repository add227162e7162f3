import pytest

from dormer.accounts.models import Role
from dormer.agents.models import AgentStatus
from tests.accounts.factories import UserFactory
from tests.agents.factories import AgentFactory
from tests.crm.factories import CrmConnectionFactory

PROFILE = {
    "licenseNo": "475.123456",
    "licenseState": "IL",
    "brokerage": "Lakeview Realty",
    "serviceZips": ["60614"],
}


@pytest.fixture
def new_agent_client(sign_in):
    return sign_in(UserFactory(role=Role.AGENT))


def edit_profile(client, **changes):
    return client.put("/me/agent-profile", client.get("/me/agent-profile").json | changes)


def test_profile_is_not_found_before_onboarding(new_agent_client):
    assert new_agent_client.get("/me/agent-profile").json["code"] == "agent_profile_not_found"


def test_new_profile_is_pending_with_an_eight_character_code(new_agent_client):
    profile = new_agent_client.put("/me/agent-profile", PROFILE).json

    assert (profile["status"], len(profile["agentCode"])) == ("pending", 8)


def test_agent_cannot_set_their_own_status(new_agent_client):
    body = PROFILE | {"status": "approved", "premium": True}

    profile = new_agent_client.put("/me/agent-profile", body).json

    assert (profile["status"], profile["premium"]) == ("pending", False)


def test_new_profile_notifies_the_operators(new_agent_client, sign_in):
    operator_client = sign_in(UserFactory(role=Role.OPERATOR))

    new_agent_client.put("/me/agent-profile", PROFILE)

    assert operator_client.get("/notifications").json["items"][0]["kind"] == "adminReview"


def test_typed_values_are_normalized(new_agent_client):
    typed = {"licenseNo": "# sl12", "licenseState": "il", "serviceZips": ["60614-1234", "60614"]}

    profile = new_agent_client.put("/me/agent-profile", PROFILE | typed).json

    assert [profile[field] for field in typed] == ["SL12", "IL", ["60614"]]


@pytest.mark.parametrize(
    ("changes", "field", "code"),
    [
        ({"licenseNo": "none"}, "licenseNo", "invalid_license_no"),
        ({"licenseState": "ZZ"}, "licenseState", "unknown_state"),
        ({"brokerage": " "}, "brokerage", "string_too_short"),
        ({"serviceZips": []}, "serviceZips", "too_short"),
        ({"serviceZips": ["00000"]}, "serviceZips.0", "unknown_zip"),
    ],
)
def test_invalid_value_is_refused_at_its_field(new_agent_client, changes, field, code):
    [error] = new_agent_client.put("/me/agent-profile", PROFILE | changes).json["errors"]

    assert (error["field"], error["code"]) == (field, code)


@pytest.mark.parametrize("changes", [{"licenseNo": "999"}, {"licenseState": "WI"}])
def test_changing_the_license_returns_to_pending(agent_client, changes):
    assert edit_profile(agent_client, **changes).json["status"] == "pending"


def test_changing_brokerage_and_zips_keeps_the_approval(agent_client):
    response = edit_profile(agent_client, brokerage="Other", serviceZips=["60657"])

    assert response.json["status"] == "approved"


def test_rejected_agent_resubmits_for_review(sign_in):
    agent = AgentFactory(profile__status=AgentStatus.REJECTED, profile__reject_reason="Expired")

    profile = edit_profile(sign_in(agent)).json

    assert (profile["status"], profile["rejectReason"]) == ("pending", None)


def test_profile_counts_active_clients(agent_client, link):
    assert agent_client.get("/me/agent-profile").json["clientCount"] == 1


def test_changing_the_license_pauses_the_buyers_link(agent_client, buyer_client, link):
    edit_profile(agent_client, licenseNo="999")

    assert buyer_client.get("/agent-link").json["isPaused"] is True


def test_changing_the_license_removes_inbox_entries_about_clients(agent_client, buyer_client):
    buyer_client.put("/agent-link", {"agentCode": "DANA2345"})

    edit_profile(agent_client, licenseNo="999")

    assert agent_client.get("/notifications").json["items"] == []


def test_profile_has_the_crm_url(agent, agent_client):
    connection = CrmConnectionFactory(agent_id=agent.id, url="https://crm.test/events")

    assert agent_client.get("/me/agent-profile").json["crmUrl"] == connection.url
