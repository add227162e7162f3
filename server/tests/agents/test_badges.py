from dormer.offers.models import OfferState
from dormer.showings.models import ShowingState
from tests.letters.factories import ApprovalLetterFactory
from tests.listings.factories import PropertyFactory
from tests.offers.factories import OfferFactory, build_offer_body
from tests.showings.factories import SLOT, ShowingFactory


def list_badges(agent_client, link):
    return agent_client.get(f"/clients/{link.buyer_id}").json["badges"]


def test_answering_the_last_request_removes_the_badge(agent_client, link):
    link.badges = ["showings", "offers"]
    showing = ShowingFactory(link=link)

    agent_client.post(f"/showings/{showing.id}/transitions", {"state": "declined"})

    assert list_badges(agent_client, link) == ["offers"]


def test_badge_stays_while_another_request_is_unanswered(agent_client, link):
    link.badges = ["showings"]
    showing, _ = ShowingFactory.create_batch(2, link=link)

    agent_client.post(f"/showings/{showing.id}/transitions", {"state": "declined"})

    assert list_badges(agent_client, link) == ["showings"]


def test_buyers_cancellation_keeps_the_badge(buyer_client, agent_client, link):
    showing = ShowingFactory(link=link, state=ShowingState.CONFIRMED)

    buyer_client.post(f"/showings/{showing.id}/transitions", {"state": "cancelled"})

    assert list_badges(agent_client, link) == ["showings"]


def test_starting_an_offers_review_removes_the_badge(agent_client, link):
    link.badges = ["offers"]
    offer = OfferFactory(link=link, state=OfferState.SUBMITTED)

    agent_client.post(f"/offers/{offer.id}/transitions", {"state": "reviewing"})

    assert list_badges(agent_client, link) == []


def test_verifying_a_letter_removes_the_badge(agent_client, link):
    link.badges = ["letter"]
    letter = ApprovalLetterFactory(buyer_id=link.buyer_id)

    agent_client.post(f"/approval-letters/{letter.id}/transitions", {"state": "verified"})

    assert list_badges(agent_client, link) == []


def test_clearing_a_badge_marks_only_its_notifications_as_read(buyer_client, agent_client, link):
    home = PropertyFactory()
    buyer_client.post("/showings", {"propertyId": str(home.id), "slots": [SLOT.isoformat()]})
    buyer_client.post("/offers", build_offer_body(home))

    agent_client.delete(f"/clients/{link.buyer_id}/badges/showings")

    notifications = agent_client.get("/notifications").json["items"]
    assert {item["kind"]: item["read"] for item in notifications} == {
        "showing": True,
        "offer": False,
    }
