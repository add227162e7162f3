import json

import pytest

from dormer.agents.models import LinkState
from dormer.core.pagination import PageQuery
from dormer.preferences.changes import FIELD_PHRASES, list_preference_changes
from dormer.preferences.export import export_user_data
from dormer.preferences.schemas import PreferenceValues
from tests.agents.factories import AgentFactory, AgentLinkFactory
from tests.api_client import issue_token
from tests.core.receiver import run_receiver
from tests.crm.factories import CrmConnectionFactory
from tests.matching.helpers import list_notifications
from tests.preferences.factories import PreferenceSetFactory

BODY = {"name": "Main", "purpose": "home", "zips": ["60614"], "priceMax": 450_000}
RAISED_BODY = BODY | {"priceMax": 500_000}


@pytest.fixture
def path(buyer):
    return f"/preference-sets/{PreferenceSetFactory(buyer_id=buyer.id, price_max=450_000).id}"


def list_changes(buyer):
    return list_preference_changes(buyer.id, PageQuery()).items


def test_edit_logs_the_changed_field_with_old_and_new_values(buyer, buyer_client, path):
    buyer_client.put(path, RAISED_BODY)

    (change,) = list_changes(buyer)
    assert change.changed_fields == ["priceMax"]
    assert (change.old_values.price_max, change.new_values.price_max) == (450_000, 500_000)


def test_save_without_a_difference_logs_nothing(buyer, buyer_client, path):
    buyer_client.put(path, BODY)

    assert list_changes(buyer) == []


def test_log_outlives_a_deleted_set(buyer, buyer_client):
    set_id = buyer_client.post("/preference-sets", BODY).json["id"]

    buyer_client.delete(f"/preference-sets/{set_id}")

    assert [change.kind for change in list_changes(buyer)] == ["deleted", "created"]


def test_edit_notifies_the_linked_agent(buyer, buyer_client, path):
    link = AgentLinkFactory(buyer_id=buyer.id)

    buyer_client.put(path, RAISED_BODY)

    (notification,) = list_notifications()
    assert (notification.user_id, notification.client_id) == (link.agent_id, buyer.id)
    assert (notification.kind, notification.body) == ("prefChange", "Main: max price")


def test_edit_reaches_the_agents_socket(buyer, buyer_client, path, connect_socket):
    agent = AgentFactory()
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
    socket = connect_socket(issue_token(agent))

    buyer_client.put(path, RAISED_BODY)

    events = {event["name"]: event["args"][0] for event in socket.get_received()}
    assert events["pref.changed"]["changedFields"] == ["priceMax"]


def test_edit_is_delivered_to_the_agents_crm(buyer, buyer_client, path):
    with run_receiver() as receiver:
        link = AgentLinkFactory(buyer_id=buyer.id)
        CrmConnectionFactory(agent_id=link.agent_id, url=receiver.url)

        buyer_client.put(path, RAISED_BODY)

    payload = json.loads(receiver.requests[0].body)
    assert payload["event"] == "preferences.changed"
    assert payload["data"]["change"]["newValues"]["priceMax"] == 500_000


def test_former_agent_is_not_notified(buyer, buyer_client, path):
    AgentLinkFactory(buyer_id=buyer.id, state=LinkState.ENDED)

    buyer_client.put(path, RAISED_BODY)

    assert list_notifications() == []


def test_every_editable_field_has_a_phrase():
    assert set(FIELD_PHRASES) == {field.alias for field in PreferenceValues.model_fields.values()}


def test_export_holds_sets_and_their_changes(buyer, buyer_client, path):
    buyer_client.put(path, RAISED_BODY)

    data = export_user_data(buyer.id)

    assert (data["preferenceSets"][0]["priceMax"], len(data["preferenceChanges"])) == (500_000, 1)
