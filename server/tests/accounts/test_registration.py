import pytest
from sqlalchemy import select, update

from dormer.accounts.models import User, VerificationCode
from dormer.accounts.tasks import delete_expired_rows
from dormer.core.database import db
from dormer.core.services import SendError
from tests.accounts.codes import create_wrong_code, read_code
from tests.accounts.factories import PASSWORD, UserFactory
from tests.api_client import ApiClient

PHONE = "+13125550142"
REGISTRATION = {"role": "buyer", "displayName": "Ana", "phone": PHONE}


class FailingSmsSender:
    def send(self, phone, body):
        raise SendError


@pytest.fixture
def register(app, guest_client):
    def register_user(**fields):
        response = guest_client.post("/auth/register", REGISTRATION | fields)
        return ApiClient(app, response.json["token"])

    return register_user


def verify_code(client, code, phone=PHONE):
    return client.post("/auth/verification-codes/verify", {"phone": phone, "code": code})


def test_sent_code_verifies_the_account(register, outbox):
    response = verify_code(register(), read_code(outbox))

    assert response.json["user"]["phoneVerified"] is True


@pytest.mark.parametrize("phone", ["(312) 555-0142", "+1 312 555 0142", "312.555.0142", PHONE])
def test_phone_is_stored_in_e164(register, phone):
    assert register(phone=phone).get("/me").json["phone"] == PHONE


def test_email_is_trimmed_and_lowercased(register):
    assert register(email=" Ana@Example.com ").get("/me").json["email"] == "ana@example.com"


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"phone": "555-0142"}, ("phone", "invalid_phone")),
        ({"email": "ana@"}, ("email", "invalid_email")),
        ({"email": "ana@example.com", "password": "short"}, ("password", "string_too_short")),
        ({"password": PASSWORD}, ("email", "missing")),
        ({"displayName": "  "}, ("displayName", "string_too_short")),
        ({"role": "operator"}, ("role", "literal_error")),
    ],
)
def test_invalid_field_is_named(guest_client, fields, expected_error):
    errors = guest_client.post("/auth/register", REGISTRATION | fields).json["errors"]

    assert [(error["field"], error["code"]) for error in errors] == [expected_error]


@pytest.mark.parametrize("typed_code", ["048213", "048 213", " 048-213 "])
def test_code_keeps_its_leading_zero_and_ignores_separators(register, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 48213)

    assert verify_code(register(), typed_code).status_code == 200


def test_wrong_code_uses_one_attempt(register, outbox):
    response = verify_code(register(), create_wrong_code(read_code(outbox)))

    assert response.json["parameters"] == {"attemptsLeft": 4}


def test_correct_code_is_refused_after_five_wrong_ones(register, outbox):
    client = register()
    for _ in range(5):
        verify_code(client, create_wrong_code(read_code(outbox)))

    assert verify_code(client, read_code(outbox)).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(register, outbox, clock):
    client = register()
    clock.advance(minutes=10)

    assert verify_code(client, read_code(outbox)).json["code"] == "code_expired"


def test_code_is_stored_hashed(register, outbox):
    register()

    assert read_code(outbox) != db.session.scalar(select(VerificationCode.code_hash))


def test_sixth_code_for_a_number_is_rate_limited(guest_client):
    statuses = [guest_client.post("/auth/register", REGISTRATION).status_code for _ in range(6)]

    assert statuses == [201] * 5 + [429]


def test_unverified_session_opens_no_other_route(register):
    assert register().get("/notifications").json["code"] == "phone_not_verified"


def test_unverified_registration_does_not_block_the_owner(register, outbox):
    register(displayName="Other")

    assert verify_code(register(), read_code(outbox)).json["user"]["displayName"] == "Ana"


def test_unverified_registration_does_not_capture_a_phone_sign_in(register, guest_client, outbox):
    register()
    guest_client.post("/auth/verification-codes", {"phone": PHONE})

    assert verify_code(guest_client, read_code(outbox)).json["code"] == "account_not_found"


def test_second_registration_to_verify_a_number_is_refused(register, outbox):
    first_client = register()
    first_code = read_code(outbox)
    verify_code(register(), read_code(outbox))

    assert verify_code(first_client, first_code).json["code"] == "phone_taken"


def test_mistyped_number_can_be_corrected(register, outbox):
    client = register(phone="312 555 0199")
    client.post("/auth/verification-codes", {"phone": PHONE})

    assert verify_code(client, read_code(outbox)).json["user"]["phone"] == PHONE


@pytest.mark.parametrize("field", ["phone", "email"])
def test_verified_contact_of_another_account_is_refused(guest_client, field):
    fields = {field: getattr(UserFactory(), field)}

    response = guest_client.post("/auth/register", REGISTRATION | fields)

    assert response.json["code"] == f"{field}_taken"


def test_unverified_account_is_deleted_after_a_day(register, clock, buyer):
    register()
    clock.advance(hours=24)

    delete_expired_rows()

    assert db.session.scalars(select(User.id)).all() == [buyer.id]


def test_sms_failure_creates_no_account(guest_client, replace_services):
    replace_services(sms_sender=FailingSmsSender())

    assert guest_client.post("/auth/register", REGISTRATION).json["code"] == "sms_unavailable"
    assert db.session.scalar(select(User)) is None


def test_failed_resend_keeps_the_earlier_code(register, outbox, replace_services):
    client = register()
    replace_services(sms_sender=FailingSmsSender())

    client.post("/auth/verification-codes", {"phone": PHONE})

    assert verify_code(client, read_code(outbox)).json["user"]["phoneVerified"]


def test_request_holds_no_connection_while_the_sms_is_sent(register, replace_services):
    transaction_states = []

    class RecordingSmsSender:
        def send(self, phone, body):
            transaction_states.append(db.session().in_transaction())

    replace_services(sms_sender=RecordingSmsSender())

    register()

    assert transaction_states == [False]


def test_number_verified_during_a_correction_is_kept(register, replace_services):
    class VerifyingSmsSender:
        def send(self, phone, body):
            with db.engine.begin() as connection:
                connection.execute(update(User).values(phone_verified=True))

    client = register()
    replace_services(sms_sender=VerifyingSmsSender())

    client.post("/auth/verification-codes", {"phone": "312 555 0199"})

    assert client.get("/me").json["phone"] == PHONE


def test_registration_records_when_the_terms_were_accepted(register, clock):
    register()

    assert db.session.scalar(select(User.terms_accepted_at)) == clock.now
