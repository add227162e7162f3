from datetime import date
from itertools import product

import pytest

from dormer.accounts.models import Role
from dormer.letters.models import LetterState
from dormer.listings.enums import PropertyStatus
from dormer.offers.models import Financing, OfferState
from tests.deals.helpers import list_inbox_titles, post_concurrently
from tests.letters.factories import ApprovalLetterFactory
from tests.listings.factories import PropertyFactory
from tests.offers.factories import OfferFactory, build_offer_body

EXPECTED_NEXT_STATES = {
    ("draft", "buyer"): {"submitted", "withdrawn"},
    ("submitted", "buyer"): {"withdrawn"},
    ("reviewing", "buyer"): {"withdrawn"},
    ("sent", "buyer"): {"withdrawn"},
    ("submitted", "agent"): {"reviewing", "sent", "accepted", "rejected"},
    ("reviewing", "agent"): {"sent", "accepted", "rejected"},
    ("sent", "agent"): {"accepted", "rejected"},
}


def transition_offer(client, offer_id, state="submitted"):
    return client.post(f"/offers/{offer_id}/transitions", {"state": state})


@pytest.mark.parametrize(("state", "role"), list(product(OfferState, [Role.BUYER, Role.AGENT])))
def test_only_listed_transitions_succeed(buyer_client, agent_client, link, home, state, role):
    client = buyer_client if role == Role.BUYER else agent_client
    for next_state in OfferState:
        offer = OfferFactory(link=link, property_id=home.id, state=state)

        response = transition_offer(client, offer.id, next_state)

        is_listed = next_state in EXPECTED_NEXT_STATES.get((state, role), ())
        assert response.status_code in ({200} if is_listed else {403, 409}), next_state
        assert offer.state == (next_state if is_listed else state)


def test_submitting_without_an_agent_is_refused(buyer_client, home):
    offer = buyer_client.post("/offers", build_offer_body(home, financing="cash")).json

    assert transition_offer(buyer_client, offer["id"]).json["code"] == "agent_required"


@pytest.mark.parametrize("financing", sorted(set(Financing) - {Financing.CASH}))
def test_financed_offer_needs_a_letter(buyer_client, link, financing):
    offer = OfferFactory(link=link, financing=financing)

    assert transition_offer(buyer_client, offer.id).json["code"] == "letter_required"


@pytest.mark.parametrize(
    ("letter_values", "expected_code"),
    [
        ({"amount": 479_999}, "letter_amount_too_low"),
        ({"expires_on": date(2027, 3, 9)}, "letter_expired"),
        ({"review_state": LetterState.REJECTED}, "letter_rejected"),
    ],
)
def test_unusable_letter_is_named(buyer, buyer_client, link, letter_values, expected_code):
    ApprovalLetterFactory(buyer_id=buyer.id, **letter_values)
    offer = OfferFactory(link=link, price=480_000, financing=Financing.CONVENTIONAL)

    assert transition_offer(buyer_client, offer.id).json["code"] == expected_code


@pytest.mark.parametrize("review_state", [LetterState.UPLOADED, LetterState.VERIFIED])
def test_letter_for_the_exact_price_is_enough(buyer, buyer_client, link, review_state):
    ApprovalLetterFactory(buyer_id=buyer.id, amount=480_000, review_state=review_state)
    offer = OfferFactory(link=link, price=480_000, financing=Financing.CONVENTIONAL)

    assert transition_offer(buyer_client, offer.id).json["state"] == "submitted"


def test_offer_on_a_sold_home_is_refused_with_its_status(buyer_client, link):
    offer = OfferFactory(link=link, property_id=PropertyFactory(status=PropertyStatus.SOLD).id)

    problem = transition_offer(buyer_client, offer.id).json

    assert (problem["code"], problem["parameters"]) == ("property_unavailable", {"status": "sold"})


def test_closing_date_in_the_past_is_refused(buyer_client, link):
    offer = OfferFactory(link=link, closing_date=date(2027, 3, 9))

    assert transition_offer(buyer_client, offer.id).json["code"] == "closing_date_passed"


def test_submitting_alerts_the_agent_again(buyer, buyer_client, agent_client, link, home):
    offer = buyer_client.post("/offers", build_offer_body(home, financing="cash")).json

    transition_offer(buyer_client, offer["id"])

    assert list_inbox_titles(agent_client) == [
        f"{buyer.display_name} submitted an offer",
        f"{buyer.display_name} started an offer",
    ]


def test_discarding_an_unshared_draft_tells_the_agent_nothing(buyer_client, agent_client, link):
    offer = OfferFactory(link=link, link_id=None)

    transition_offer(buyer_client, offer.id, "withdrawn")

    assert list_inbox_titles(agent_client) == []


def test_acceptance_alerts_the_buyer(buyer_client, agent_client, link):
    transition_offer(agent_client, OfferFactory(link=link, state=OfferState.SENT).id, "accepted")

    assert list_inbox_titles(buyer_client) == ["Your offer was accepted"]


def test_simultaneous_transitions_have_one_winner(buyer_client, agent_client, link):
    path = f"/offers/{OfferFactory(link=link, state=OfferState.SENT).id}/transitions"

    responses = post_concurrently(
        (agent_client, path, {"state": "accepted"}), (buyer_client, path, {"state": "withdrawn"})
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
