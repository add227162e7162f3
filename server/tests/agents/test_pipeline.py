import pytest

from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind
from tests.accounts.factories import UserFactory
from tests.agents.factories import AgentLinkFactory
from tests.listings.factories import PropertyFactory

SET = {"name": "Main", "purpose": "home", "zips": ["60614"], "priceMax": 450_000}


def add_client(agent, display_name, **user_values):
    buyer = UserFactory(display_name=display_name, **user_values)
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
    return buyer


def list_names(agent_client, **query):
    clients = agent_client.get("/clients", query=query).json["items"]
    return [client["displayName"] for client in clients]


def test_pipeline_holds_only_the_agents_own_clients(agent, agent_client):
    add_client(agent, "Ana")
    AgentLinkFactory()

    assert list_names(agent_client) == ["Ana"]


def test_latest_activity_comes_first(agent, agent_client, clock):
    ana = add_client(agent, "Ana")
    clock.advance(minutes=1)
    add_client(agent, "Ben")
    clock.advance(minutes=1)

    record_client_activity(ana.id, ActivityKind.MESSAGE_SENT)

    assert list_names(agent_client) == ["Ana", "Ben"]


def test_pages_cover_every_client_once(agent, agent_client):
    for name in "ABC":
        add_client(agent, name)

    cursor = agent_client.get("/clients", query={"limit": 2}).json["nextCursor"]

    names = list_names(agent_client, limit=2) + list_names(agent_client, cursor=cursor)
    assert sorted(names) == ["A", "B", "C"]


def test_pipeline_takes_four_queries(agent, agent_client):
    for name in "ABC":
        record_client_activity(add_client(agent, name).id, ActivityKind.SAVED, PropertyFactory().id)

    assert agent_client.get("/clients").query_count == 4


@pytest.mark.parametrize("search", ["ruiz ana", "ANA.R@", "(312) 555-0142", "0142"])
def test_search_finds_a_name_email_or_phone(agent, agent_client, search):
    add_client(agent, "Ana Ruiz", email="ana.r@example.com", phone="+13125550142")
    add_client(agent, "Ben Okafor", phone="+13125559999")

    assert list_names(agent_client, search=search) == ["Ana Ruiz"]


def test_search_treats_wildcards_as_text(agent, agent_client):
    add_client(agent, "Ana")

    assert list_names(agent_client, search="%") == []


@pytest.mark.parametrize(
    ("kind", "badge"),
    [
        (ActivityKind.PREFERENCES_CHANGED, "preferences"),
        (ActivityKind.SHOWING_REQUESTED, "showings"),
        (ActivityKind.OFFER_STARTED, "offers"),
        (ActivityKind.LETTER_UPLOADED, "letter"),
    ],
)
def test_action_sets_its_badge(buyer, agent, agent_client, link, kind, badge):
    add_client(agent, "Idle")

    record_client_activity(buyer.id, kind)

    page = agent_client.get("/clients", query={"badge": badge}).json
    assert [client["badges"] for client in page["items"]] == [[badge]]
    assert (page["clientCount"], page["badgedClientCount"], page["badgeCounts"][badge]) == (2, 1, 1)


def test_clearing_one_badge_keeps_the_others(buyer, agent_client, link):
    record_client_activity(buyer.id, ActivityKind.PREFERENCES_CHANGED)
    record_client_activity(buyer.id, ActivityKind.OFFER_STARTED)

    agent_client.delete(f"/clients/{buyer.id}/badges/preferences")

    assert agent_client.get(f"/clients/{buyer.id}").json["badges"] == ["offers"]


def test_client_summary_names_the_first_set_and_latest_home(
    buyer, buyer_client, agent_client, link
):
    buyer_client.post("/preference-sets", SET)
    buyer_client.post("/preference-sets", SET | {"name": "Cabin"})
    buyer_client.put(f"/triage/{PropertyFactory(address='12 Elm St').id}", {"state": "saved"})

    client = agent_client.get(f"/clients/{buyer.id}").json

    assert (client["firstSet"]["name"], client["lastActivityAddress"]) == ("Main", "12 Elm St")


def test_feed_lists_each_action_once_with_the_latest_first(buyer, agent_client, link):
    home = PropertyFactory()
    for kind in (ActivityKind.OPENED, ActivityKind.SAVED, ActivityKind.OPENED):
        record_client_activity(buyer.id, kind, home.id)

    response = agent_client.get(f"/clients/{buyer.id}/activity")

    entries = [(item["kind"], item["property"]["id"]) for item in response.json["items"]]
    assert entries == [("opened", str(home.id)), ("saved", str(home.id))]
    assert response.query_count == 5


def test_action_reaches_the_agents_socket(buyer, buyer_client, agent_client, link, connect_socket):
    socket = connect_socket(agent_client.token)

    buyer_client.put(f"/triage/{PropertyFactory().id}", {"state": "dismissed"})

    [event] = socket.get_received()
    assert (event["name"], event["args"]) == ("client.updated", [{"buyerId": str(buyer.id)}])


def test_change_log_starts_at_the_link(buyer, buyer_client, agent, agent_client, clock):
    set_id = buyer_client.post("/preference-sets", SET).json["id"]
    clock.advance(days=1)
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
    buyer_client.put(f"/preference-sets/{set_id}", SET | {"priceMax": 500_000})

    [change] = agent_client.get(f"/clients/{buyer.id}/preference-changes").json["items"]

    assert (change["oldValues"]["priceMax"], change["newValues"]["priceMax"]) == (450_000, 500_000)


def test_agent_sees_the_same_matches_as_the_client(buyer, buyer_client, agent_client, link):
    PropertyFactory(zip="60614", price=400_000)
    set_id = buyer_client.post("/preference-sets", SET).json["id"]

    page = agent_client.get(f"/clients/{buyer.id}/matches").json

    assert page["totalCount"] == 1
    assert page == buyer_client.get(f"/preference-sets/{set_id}/matches").json


def test_client_without_sets_has_no_matches(buyer, agent_client, link):
    assert agent_client.get(f"/clients/{buyer.id}/matches").json["items"] == []


def test_strangers_set_is_not_found_through_a_client(buyer, agent_client, link, sign_in):
    set_id = sign_in(UserFactory()).post("/preference-sets", SET).json["id"]

    response = agent_client.get(f"/clients/{buyer.id}/matches", query={"setId": set_id})

    assert response.status_code == 404
