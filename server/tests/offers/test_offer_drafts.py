from uuid import uuid4

import pytest

from dormer.offers.models import OfferState
from tests.agents.factories import AgentLinkFactory
from tests.deals.helpers import list_inbox_titles, post_concurrently
from tests.offers.factories import OfferFactory, build_offer_body


def test_draft_needs_neither_agent_nor_letter(buyer_client, home):
    offer = buyer_client.post("/offers", build_offer_body(home)).json

    assert (offer["state"], offer["agentId"]) == ("draft", None)


def test_closing_date_is_returned_unchanged(buyer_client, home):
    offer = buyer_client.post("/offers", build_offer_body(home, closingDate="2027-06-30")).json

    assert buyer_client.get(f"/offers/{offer['id']}").json["closingDate"] == "2027-06-30"


def test_agent_sees_a_draft_as_a_draft(buyer, buyer_client, agent_client, link, home):
    buyer_client.post("/offers", build_offer_body(home))

    [offer] = agent_client.get(f"/clients/{buyer.id}/offers").json["items"]
    assert (offer["state"], offer["nextStates"]) == ("draft", [])


def test_saving_a_draft_again_alerts_once(buyer, buyer_client, agent_client, link, home):
    offer = buyer_client.post("/offers", build_offer_body(home)).json

    buyer_client.put(f"/offers/{offer['id']}", build_offer_body(home, price=470_000))

    assert list_inbox_titles(agent_client) == [f"{buyer.display_name} started an offer"]


def test_earlier_draft_reaches_the_agent_when_next_saved(
    buyer, buyer_client, agent, agent_client, home
):
    offer = buyer_client.post("/offers", build_offer_body(home)).json
    AgentLinkFactory(buyer_id=buyer.id, agent_id=agent.id)
    assert agent_client.get("/offers").json["items"] == []

    buyer_client.put(f"/offers/{offer['id']}", build_offer_body(home))

    assert len(agent_client.get("/offers").json["items"]) == 1


def test_posting_a_known_id_updates_that_draft(buyer_client, home):
    offer_id = str(uuid4())
    buyer_client.post("/offers", build_offer_body(home, id=offer_id))

    buyer_client.post("/offers", build_offer_body(home, id=offer_id, price=470_000))

    [offer] = buyer_client.get("/offers").json["items"]
    assert (offer["id"], offer["price"]) == (offer_id, 470_000)


def test_posting_the_id_of_another_buyers_draft_changes_nothing(buyer_client, home):
    offer = OfferFactory(price=300_000)

    response = buyer_client.post("/offers", build_offer_body(home, id=str(offer.id)))

    assert (response.status_code, offer.price) == (404, 300_000)


@pytest.mark.parametrize("identity", [{}, {"id": str(uuid4())}], ids=["without_id", "with_id"])
def test_double_tap_creates_one_offer(buyer_client, home, identity):
    call = (buyer_client, "/offers", build_offer_body(home, **identity))

    first, second = post_concurrently(call, call)

    assert first.json["id"] == second.json["id"]


def test_submitted_offer_cannot_be_edited(buyer_client, link, home):
    offer = OfferFactory(link=link, state=OfferState.SUBMITTED)

    response = buyer_client.put(f"/offers/{offer.id}", build_offer_body(home))

    assert response.json["code"] == "state_conflict"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("price", 0),
        ("price", 10**12),
        ("earnest", 480_001),
        ("financing", "barter"),
        ("closingDate", "9999-01-01"),
        ("note", "x" * 1001),
    ],
)
def test_invalid_term_is_reported_at_its_field(buyer_client, home, field, value):
    response = buyer_client.post("/offers", build_offer_body(home, **{field: value}))

    assert [error["field"] for error in response.json["errors"]] == [field]


def test_offer_list_takes_a_fixed_number_of_queries(buyer_client, link):
    OfferFactory.create_batch(3, link=link)

    assert buyer_client.get("/offers").query_count == 3
