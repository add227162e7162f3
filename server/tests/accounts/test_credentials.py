import pytest

from dormer.accounts import authentication
from dormer.accounts.passwords import check_password
from tests.accounts.codes import create_wrong_code, read_code
from tests.accounts.factories import PASSWORD, UserFactory

NEW_PASSWORD = "another good one"
NEW_PHONE = "+13125550142"


@pytest.fixture
def reset_confirmation(guest_client, buyer, outbox):
    account = {"email": buyer.email, "phone": buyer.phone}
    guest_client.post("/auth/password-resets", account)
    codes = {"emailCode": read_code(outbox, "mail"), "phoneCode": read_code(outbox)}
    return account | codes | {"newPassword": NEW_PASSWORD}


def test_reset_sets_the_password(guest_client, buyer, reset_confirmation):
    guest_client.post("/auth/password-resets/confirm", reset_confirmation)

    response = guest_client.post("/auth/login", {"email": buyer.email, "password": NEW_PASSWORD})
    assert response.status_code == 200


def test_reset_revokes_existing_sessions(guest_client, buyer_client, reset_confirmation):
    guest_client.post("/auth/password-resets/confirm", reset_confirmation)

    assert buyer_client.get("/me").status_code == 401


@pytest.mark.parametrize("field", ["emailCode", "phoneCode"])
def test_reset_needs_both_codes(guest_client, reset_confirmation, field):
    body = reset_confirmation | {field: create_wrong_code(reset_confirmation[field])}

    response = guest_client.post("/auth/password-resets/confirm", body)

    assert response.json["code"] == "reset_codes_invalid"


def test_reset_of_an_unknown_account_succeeds_and_sends_nothing(guest_client, outbox):
    body = {"email": "unknown@example.com", "phone": NEW_PHONE}

    assert guest_client.post("/auth/password-resets", body).status_code == 204
    assert outbox.entries == []


def test_password_change_revokes_only_other_sessions(buyer, buyer_client, sign_in):
    other_client = sign_in(buyer)

    buyer_client.put("/me/password", {"password": PASSWORD, "newPassword": NEW_PASSWORD})

    assert [c.get("/me").status_code for c in (buyer_client, other_client)] == [200, 401]


@pytest.mark.parametrize(
    ("method", "path", "fields"),
    [
        ("put", "/me/password", {"newPassword": NEW_PASSWORD}),
        ("put", "/me/email", {"email": "new@example.com"}),
        ("post", "/me/phone-changes", {"phone": NEW_PHONE}),
        ("post", "/me/export", {}),
        ("delete", "/me", {}),
    ],
)
def test_sensitive_route_refuses_a_wrong_password(buyer_client, method, path, fields):
    response = getattr(buyer_client, method)(path, fields | {"password": "wrong password"})

    assert (response.status_code, response.json["code"]) == (422, "password_incorrect")


def test_account_without_a_password_reauthenticates_by_code(sign_in, outbox):
    client = sign_in(UserFactory(password_hash=None))
    client.post("/me/reauthentication-codes")

    assert client.post("/me/export", {"code": read_code(outbox)}).status_code == 200


def test_phone_changes_only_after_its_code(buyer, buyer_client, outbox):
    buyer_client.post("/me/phone-changes", {"phone": NEW_PHONE, "password": PASSWORD})
    assert buyer.phone != NEW_PHONE

    buyer_client.post("/me/phone-changes/verify", {"phone": NEW_PHONE, "code": read_code(outbox)})
    assert buyer.phone == NEW_PHONE


def test_changed_email_is_unconfirmed(buyer_client):
    response = buyer_client.put("/me/email", {"email": "new@example.com", "password": PASSWORD})

    assert response.json["emailConfirmed"] is False


def test_confirming_an_email_takes_it_from_an_unconfirmed_account(sign_in, outbox):
    other_user, owner = UserFactory.create_batch(2, email="ana@example.com", email_confirmed=False)
    client = sign_in(owner)
    client.post("/me/email-codes")

    client.post("/me/email-codes/verify", {"code": read_code(outbox, "mail")})

    assert (owner.email_confirmed, other_user.email) == (True, None)


def test_account_without_an_email_cannot_set_a_password(sign_in, outbox):
    client = sign_in(UserFactory(email=None, email_confirmed=False, password_hash=None))
    client.post("/me/reauthentication-codes")

    response = client.put("/me/password", {"code": read_code(outbox), "newPassword": NEW_PASSWORD})

    assert response.json["code"] == "email_missing"


def test_sign_in_fails_if_the_password_changes_during_its_check(
    buyer, buyer_client, guest_client, monkeypatch
):
    def check_then_change_password(password_hash, password):
        body = {"password": PASSWORD, "newPassword": NEW_PASSWORD}
        buyer_client.request("PUT", "/me/password", body)
        return check_password(password_hash, password)

    monkeypatch.setattr(authentication, "check_password", check_then_change_password)

    response = guest_client.post("/auth/login", {"email": buyer.email, "password": PASSWORD})

    assert response.status_code == 422
