import base64
from datetime import UTC, datetime

import pytest

from dormer.letters.images import MAX_BASE64_LENGTH
from dormer.letters.models import LetterState
from tests.accounts.factories import UserFactory
from tests.deals.helpers import list_inbox_titles
from tests.letters.factories import ApprovalLetterFactory, build_image_data, build_letter_body


@pytest.fixture
def verified_letter_id(buyer):
    return str(ApprovalLetterFactory(buyer_id=buyer.id, review_state=LetterState.VERIFIED).id)


def test_upload_alerts_the_agent(buyer, buyer_client, agent_client, link):
    buyer_client.put("/approval-letter", build_letter_body())

    assert list_inbox_titles(agent_client) == [f"{buyer.display_name} added an approval letter"]


def test_agent_gets_the_image_and_may_not_cache_it(buyer, buyer_client, agent_client, link):
    buyer_client.put("/approval-letter", build_letter_body())

    response = agent_client.get(f"/clients/{buyer.id}/approval-letter")

    assert base64.b64decode(response.json["imageData"]).startswith(b"\xff\xd8")
    assert response.headers["Cache-Control"] == "no-store"


def test_unlinked_agent_gets_no_letter(buyer, agent_client, verified_letter_id):
    assert agent_client.get(f"/clients/{buyer.id}/approval-letter").status_code == 404


def test_summary_holds_no_image(buyer_client, verified_letter_id):
    assert "imageData" not in buyer_client.get("/approval-letter/summary").json["letter"]


def test_oversized_image_is_refused_at_its_field(buyer_client):
    body = build_letter_body(imageData="A" * (MAX_BASE64_LENGTH + 4))

    [error] = buyer_client.put("/approval-letter", body).json["errors"]

    assert (error["field"], error["code"]) == ("imageData", "string_too_long")


def test_refused_image_leaves_the_earlier_letter(buyer_client, verified_letter_id):
    buyer_client.put("/approval-letter", build_letter_body(imageData="AAAA"))

    assert buyer_client.get("/approval-letter").json["id"] == verified_letter_id


@pytest.mark.parametrize(
    "changes",
    [
        {"imageData": build_image_data("gray")},
        {"lender": "Another Bank"},
        {"amount": 400_000},
        {"expiresOn": "2027-07-01"},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_change_makes_a_new_unreviewed_letter(buyer_client, verified_letter_id, changes):
    letter = buyer_client.patch("/approval-letter", changes).json

    assert letter["id"] != verified_letter_id
    assert letter["state"] == "uploaded"


def test_earlier_expiry_keeps_the_verification(buyer_client, verified_letter_id):
    letter = buyer_client.patch("/approval-letter", {"expiresOn": "2027-06-29"}).json

    assert (letter["id"], letter["state"]) == (verified_letter_id, "verified")


def test_repeated_upload_keeps_the_letter(buyer_client):
    first, second = (buyer_client.put("/approval-letter", build_letter_body()) for _ in range(2))

    assert first.json["id"] == second.json["id"]


def test_expiry_of_yesterday_shows_as_expired(buyer_client, verified_letter_id):
    letter = buyer_client.patch("/approval-letter", {"expiresOn": "2027-03-09"}).json

    assert letter["state"] == "expired"


@pytest.mark.parametrize(("utc_hour", "expected_state"), [(1, "uploaded"), (7, "expired")])
def test_letter_is_valid_through_its_last_day_in_the_buyers_zone(
    sign_in, clock, utc_hour, expected_state
):
    clock.now = datetime(2027, 7, 1, utc_hour, tzinfo=UTC)
    client = sign_in(UserFactory(time_zone="America/Los_Angeles"))

    letter = client.put("/approval-letter", build_letter_body(expiresOn="2027-06-30")).json

    assert (letter["expiresOn"], letter["state"]) == ("2027-06-30", expected_state)


def test_changing_a_missing_letter_is_not_found(buyer_client):
    assert buyer_client.patch("/approval-letter", {"amount": 1}).status_code == 404


def test_deleted_letter_is_gone(buyer_client, verified_letter_id):
    buyer_client.delete("/approval-letter")

    assert buyer_client.get("/approval-letter/summary").json == {"letter": None}
