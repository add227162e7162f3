import pytest
from sqlalchemy import delete

from dormer.accounts.models import LoginSession
from dormer.accounts.sockets import close_revoked_sockets
from dormer.core.database import db
from tests.accounts.codes import read_code
from tests.accounts.factories import PASSWORD, UserFactory
from tests.api_client import ApiClient, issue_token


def test_password_signs_in(guest_client, buyer):
    response = guest_client.post(
        "/auth/login", {"email": buyer.email.upper(), "password": PASSWORD}
    )

    assert response.json["user"]["id"] == str(buyer.id)


@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com"])
def test_failed_sign_in_does_not_reveal_the_account(guest_client, email):
    UserFactory(email="known@example.com")

    response = guest_client.post("/auth/login", {"email": email, "password": "wrong password"})

    assert (response.status_code, response.json["code"]) == (422, "invalid_credentials")


def test_eleventh_sign_in_for_an_email_is_rate_limited(guest_client, buyer):
    for _ in range(10):
        guest_client.post("/auth/login", {"email": buyer.email, "password": "wrong password"})

    response = guest_client.post("/auth/login", {"email": buyer.email, "password": PASSWORD})

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_phone_code_signs_in_once(guest_client, buyer, outbox):
    guest_client.post("/auth/verification-codes", {"phone": buyer.phone})
    body = {"phone": buyer.phone, "code": read_code(outbox)}

    responses = [guest_client.post("/auth/verification-codes/verify", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 422]


def test_sign_out_revokes_the_token(buyer_client):
    buyer_client.delete("/auth/session")

    assert buyer_client.get("/me").status_code == 401


def test_token_with_another_signature_is_refused(app, buyer_client):
    session_id = buyer_client.token.partition(".")[0]

    assert ApiClient(app, f"{session_id}.forged").get("/me").status_code == 401


def test_session_expires(buyer_client, clock):
    clock.advance(days=180)

    assert buyer_client.get("/me").status_code == 401


@pytest.mark.parametrize("token", [None, "forged", 7])
def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    assert not connect_socket(token).is_connected()


def test_socket_of_an_unverified_account_is_refused(connect_socket):
    assert not connect_socket(issue_token(UserFactory(phone_verified=False))).is_connected()


def test_sign_out_closes_only_that_sessions_socket(buyer, buyer_client, connect_socket):
    sockets = [connect_socket(buyer_client.token), connect_socket(issue_token(buyer))]

    buyer_client.delete("/auth/session")

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_revocation_by_another_instance_closes_the_socket(buyer_client, connect_socket):
    socket = connect_socket(buyer_client.token)
    db.session.execute(delete(LoginSession))

    close_revoked_sockets()

    assert not socket.is_connected()
