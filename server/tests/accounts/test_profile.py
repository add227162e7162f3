from tests.accounts.codes import read_code
from tests.accounts.factories import PASSWORD


def test_update_keeps_omitted_fields(buyer_client):
    buyer_client.patch("/me", {"homeLat": 41.9, "homeLng": -87.6})

    response = buyer_client.patch("/me", {"displayName": "Ana"})

    assert (response.json["displayName"], response.json["homeLat"]) == ("Ana", 41.9)


def test_unknown_time_zone_is_refused(buyer_client):
    response = buyer_client.patch("/me", {"timeZone": "Chicago"})

    assert response.json["errors"][0]["code"] == "invalid_time_zone"


def test_export_omits_the_password_hash(buyer, buyer_client):
    response = buyer_client.post("/me/export", {"password": PASSWORD})

    assert response.json["data"]["user"]["email"] == buyer.email
    assert buyer.password_hash not in response.text


def test_deleted_account_cannot_sign_in(buyer, buyer_client, guest_client):
    credentials = {"email": buyer.email, "password": PASSWORD}

    buyer_client.delete("/me", {"password": PASSWORD})

    assert guest_client.post("/auth/login", credentials).json["code"] == "invalid_credentials"


def test_create_operator_makes_a_verified_operator(app, guest_client, outbox):
    arguments = ["users", "create-operator", "--phone", "(312) 555-0100", "--name", "Operator"]
    app.test_cli_runner().invoke(args=arguments)
    guest_client.post("/auth/verification-codes", {"phone": "3125550100"})

    body = {"phone": "3125550100", "code": read_code(outbox)}
    response = guest_client.post("/auth/verification-codes/verify", body)

    assert response.json["user"]["role"] == "operator"


def test_create_operator_names_an_invalid_option(app):
    arguments = ["users", "create-operator", "--phone", "12", "--name", "Operator"]

    assert "Invalid value for --phone" in app.test_cli_runner().invoke(args=arguments).output
