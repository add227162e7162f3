from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.accounts.factories import UserFactory

KEY_HEADER = {"Idempotency-Key": "key-1"}


def test_retry_with_the_same_key_repeats_no_write(buyer, buyer_client):
    buyer_client.patch("/me", {"displayName": "First"}, headers=KEY_HEADER)
    buyer_client.patch("/me", {"displayName": "Second"})

    response = buyer_client.patch("/me", {"displayName": "First"}, headers=KEY_HEADER)

    assert (response.json["displayName"], buyer.display_name) == ("First", "Second")


def test_concurrent_retries_run_the_write_once(buyer_client, outbox):
    def send_code(_index):
        return buyer_client.request("POST", "/me/reauthentication-codes", headers=KEY_HEADER)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(send_code, range(4)))

    assert [response.status_code for response in responses] == [204] * 4
    assert len(outbox.entries) == 1


def test_key_reused_for_another_body_is_refused(buyer_client):
    buyer_client.patch("/me", {"displayName": "First"}, headers=KEY_HEADER)

    response = buyer_client.patch("/me", {"displayName": "Second"}, headers=KEY_HEADER)

    assert response.json["code"] == "idempotency_key_reused"


def test_key_is_scoped_to_the_user(buyer_client, sign_in):
    other_user = UserFactory()
    buyer_client.patch("/me", {"displayName": "Ana"}, headers=KEY_HEADER)

    response = sign_in(other_user).patch("/me", {"displayName": "Ana"}, headers=KEY_HEADER)

    assert response.json["id"] == str(other_user.id)


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"{",
        b"\xff",
        b"[" * 100_000,
        b'{"displayName": "a\\u0000b"}',
        b'{"displayName": "\\ud800"}',
        b'{"homeLat": NaN}',
        b'{"homeLat": 1e999}',
    ],
    ids=lambda data: repr(data[:30]),
)
def test_malformed_body_is_a_validation_error(buyer_client, data):
    response = buyer_client.patch("/me", data=data, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_body_above_one_mebibyte_is_refused(buyer_client):
    assert buyer_client.patch("/me", {"displayName": "a" * 2**20}).status_code == 413


def test_validation_error_does_not_echo_the_input(guest_client):
    response = guest_client.post("/auth/login", {"password": "secret-value"})

    assert response.status_code == 422
    assert "secret-value" not in response.text


def test_error_is_a_problem_document_with_the_request_id(guest_client):
    response = guest_client.get("/unknown")

    assert response.mimetype == "application/problem+json"
    assert response.json["requestId"] == response.headers["X-Request-Id"]


def test_guard_runs_before_validation(guest_client):
    assert guest_client.patch("/me", {"homeLat": "north"}).status_code == 401
