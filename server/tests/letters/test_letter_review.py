from datetime import date
from itertools import product

import pytest

from dormer.accounts.models import Role
from dormer.letters.models import LetterState
from tests.deals.helpers import list_event_names, post_concurrently
from tests.letters.factories import ApprovalLetterFactory

EXPECTED_TRANSITIONS = {("uploaded", "agent", "verified"), ("uploaded", "agent", "rejected")}
REJECTION = {"state": "rejected", "rejectReason": "The amount is cut off"}


@pytest.fixture
def review_path(buyer, link):
    return f"/approval-letters/{ApprovalLetterFactory(buyer_id=buyer.id).id}/transitions"


@pytest.mark.parametrize(
    ("state", "role", "next_state"),
    list(product(LetterState, [Role.BUYER, Role.AGENT], LetterState)),
)
def test_only_listed_transitions_succeed(buyer, agent, sign_in, link, state, role, next_state):
    is_expired = state == LetterState.EXPIRED
    values = {"expires_on": date(2027, 3, 9)} if is_expired else {"review_state": state}
    letter = ApprovalLetterFactory(buyer_id=buyer.id, **values)

    response = sign_in(buyer if role == Role.BUYER else agent).post(
        f"/approval-letters/{letter.id}/transitions", REJECTION | {"state": next_state}
    )

    is_listed = (state, role, next_state) in EXPECTED_TRANSITIONS
    assert response.status_code in ({200} if is_listed else {403, 409})


def test_buyer_sees_who_verified_the_letter(agent, buyer_client, agent_client, review_path):
    agent_client.post(review_path, {"state": "verified"})

    letter = buyer_client.get("/approval-letter").json
    assert (letter["state"], letter["verifiedBy"]) == ("verified", str(agent.id))


def test_review_emits_an_event_to_the_buyer(
    buyer_client, agent_client, review_path, connect_socket
):
    socket = connect_socket(buyer_client.token)

    agent_client.post(review_path, {"state": "verified"})

    assert "letter.updated" in list_event_names(socket)


def test_rejection_alert_gives_the_reason(buyer_client, agent_client, review_path):
    agent_client.post(review_path, REJECTION)

    [alert] = buyer_client.get("/notifications").json["items"]
    assert alert["body"] == REJECTION["rejectReason"]


def test_rejection_needs_a_reason(agent_client, review_path):
    response = agent_client.post(review_path, {"state": "rejected", "rejectReason": " "})

    assert response.json["errors"][0]["field"] == "rejectReason"


def test_letter_that_changed_since_it_was_opened_cannot_be_verified(
    buyer_client, agent_client, review_path
):
    buyer_client.patch("/approval-letter", {"amount": 900_000})

    response = agent_client.post(review_path, {"state": "verified"})

    assert (response.status_code, response.json["code"]) == (409, "letter_changed")


def test_simultaneous_reviews_have_one_winner(agent_client, review_path):
    responses = post_concurrently(
        (agent_client, review_path, {"state": "verified"}), (agent_client, review_path, REJECTION)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
