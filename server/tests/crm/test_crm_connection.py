from ipaddress import ip_address

import pytest

from dormer.core.database import db
from dormer.core.outbound import PublicHttpsPolicy, compute_signature
from dormer.crm.models import CrmConnection
from tests.crm.factories import CRM_SECRET, CrmConnectionFactory


def save_connection(client, url, secret=CRM_SECRET):
    return client.put("/me/crm", {"crmUrl": url, "crmSecret": secret})


def test_secret_is_never_returned(agent_client, receiver):
    responses = [save_connection(agent_client, receiver.url), agent_client.get("/me/crm")]

    assert [response.json["crmUrl"] for response in responses] == [receiver.url] * 2
    assert all(CRM_SECRET not in response.text for response in responses)


def test_secret_is_encrypted_at_rest(agent, agent_client, receiver):
    save_connection(agent_client, receiver.url)

    assert CRM_SECRET.encode() not in db.session.get(CrmConnection, agent.id).encrypted_secret


def test_first_connection_needs_a_secret(agent_client, receiver):
    response = save_connection(agent_client, receiver.url, secret=None)

    assert response.json["errors"][0]["field"] == "crmSecret"


def test_changing_only_the_url_keeps_the_secret(agent_client, receiver):
    save_connection(agent_client, receiver.url)
    save_connection(agent_client, receiver.url + "/v2", secret=None)

    agent_client.post("/me/crm/test")

    [request] = receiver.requests
    assert request.path == "/events/v2"
    assert request.headers["X-Signature"] == compute_signature(request.body, CRM_SECRET)


@pytest.mark.parametrize(
    ("url", "address", "expected_code"),
    [
        ("https://crm.test", "10.0.0.8", "address_not_allowed"),
        ("http://crm.test", "93.184.216.34", "https_required"),
        ("not a url", "93.184.216.34", "invalid_url"),
    ],
)
def test_url_that_the_policy_refuses_is_not_saved(
    agent_client, replace_services, url, address, expected_code
):
    replace_services(address_policy=PublicHttpsPolicy(lambda host: [ip_address(address)]))

    assert save_connection(agent_client, url).json["code"] == expected_code


@pytest.mark.parametrize(
    ("status_code", "expected_error"), [(200, None), (500, "errorStatus"), (302, "redirect")]
)
def test_send_test_returns_the_outcome(agent_client, receiver, status_code, expected_error):
    save_connection(agent_client, receiver.url)
    receiver.status_code = status_code

    result = agent_client.post("/me/crm/test").json

    assert result == {"ok": not expected_error, "error": expected_error, "statusCode": status_code}


def test_secret_under_another_server_key_is_reported(agent, agent_client, receiver):
    CrmConnectionFactory(agent_id=agent.id, url=receiver.url, encrypted_secret=b"other")

    assert agent_client.post("/me/crm/test").json["error"] == "secretUnreadable"


def test_send_test_after_disconnecting_is_refused(agent_client, receiver):
    save_connection(agent_client, receiver.url)
    agent_client.delete("/me/crm")

    assert agent_client.post("/me/crm/test").json["code"] == "crm_not_connected"
