from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dormer.agents.models import ActivityKind
from dormer.messages import service
from tests.accounts.factories import UserFactory
from tests.listings.factories import PropertyFactory


def list_texts(client, thread_path):
    return [item["text"] for item in client.get(f"{thread_path}/messages").json["items"]]


def test_both_users_see_the_messages_newest_first(
    buyer_client, agent_client, thread_path, send_text
):
    send_text(buyer_client, "Is it still available?")
    send_text(agent_client, "It is.")

    expected = ["It is.", "Is it still available?"]
    assert list_texts(buyer_client, thread_path) == expected
    assert list_texts(agent_client, thread_path) == expected


@pytest.mark.parametrize("client_name", ["buyer_client", "agent_client"])
def test_either_user_can_share_a_home_without_text(request, client_name, thread_path):
    listing = PropertyFactory()

    response = request.getfixturevalue(client_name).post(
        f"{thread_path}/messages", {"propertyId": str(listing.id)}
    )

    assert response.status_code == 201
    assert response.json["property"]["price"] == listing.price


def test_sharing_an_unknown_home_is_refused(buyer_client, thread_path):
    response = buyer_client.post(f"{thread_path}/messages", {"propertyId": str(uuid4())})

    assert response.json["code"] == "property_not_found"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" \n ", "message_empty"), ("a" * 2001, "string_too_long"), ("a\0", "invalid_character")],
)
def test_invalid_text_is_refused_with_its_cause(buyer_client, send_text, text, expected_code):
    response = send_text(buyer_client, text)

    assert response.status_code == 422
    assert response.json["errors"][0]["code"] == expected_code


def test_retry_after_a_lost_response_gives_one_message_and_one_notification(
    buyer_client, agent_client, thread_path, send_text
):
    first = send_text(buyer_client, "Hello", headers={"Idempotency-Key": "key-1"})
    retry = send_text(buyer_client, "Hello", headers={"Idempotency-Key": "key-1"})

    assert retry.json == first.json
    assert list_texts(agent_client, thread_path) == ["Hello"]
    assert len(agent_client.get("/notifications").json["items"]) == 1


def test_same_text_with_a_new_key_is_a_second_message(buyer_client, thread_path, send_text):
    send_text(buyer_client, "Hello", headers={"Idempotency-Key": "key-1"})
    send_text(buyer_client, "Hello", headers={"Idempotency-Key": "key-2"})

    assert list_texts(buyer_client, thread_path) == ["Hello", "Hello"]


def test_reusing_a_message_id_changes_nothing(buyer_client, agent_client, thread_path, send_text):
    message_id = send_text(buyer_client, "Original").json["id"]

    response = agent_client.post(f"{thread_path}/messages", {"id": message_id, "text": "Other"})

    assert response.status_code == 409
    assert list_texts(buyer_client, thread_path) == ["Original"]


def test_simultaneous_messages_get_consecutive_sequences(buyer_client, agent_client, thread_path):
    def send(client):
        return client.request("POST", f"{thread_path}/messages", {"text": "Hi"}).json["sequence"]

    with ThreadPoolExecutor(6) as executor:
        sequences = list(executor.map(send, [buyer_client, agent_client] * 3))

    assert sorted(sequences) == [1, 2, 3, 4, 5, 6]


def test_recipient_gets_a_socket_event(buyer_client, agent_client, connect_socket, send_text):
    socket = connect_socket(agent_client.token)

    message = send_text(buyer_client, "Hello").json

    events = [event for event in socket.get_received() if event["name"] == "message.new"]
    assert [event["args"][0] for event in events] == [message]


def test_notification_names_the_sender_and_shortens_the_text(
    buyer, buyer_client, agent_client, send_text
):
    message = send_text(buyer_client, "word\n" * 100).json

    [notification] = agent_client.get("/notifications").json["items"]
    assert notification["title"] == buyer.display_name
    assert notification["body"] == ("word " * 28)[:139] + "…"
    assert notification["refId"] == message["threadId"]
    assert notification["clientId"] == str(buyer.id)


def test_buyers_message_counts_as_client_activity(buyer_client, link, send_text):
    send_text(buyer_client, "Hello")

    assert link.last_activity_kind is ActivityKind.MESSAGE_SENT


def test_sending_is_rate_limited(buyer_client, send_text, monkeypatch):
    monkeypatch.setattr(service, "SEND_RATE_LIMIT", "2/minute")

    status_codes = [send_text(buyer_client, "Hello").status_code for _ in range(3)]

    assert status_codes == [201, 201, 429]


def test_push_token_that_moved_to_another_account_gets_nothing_for_the_first(
    buyer_client, agent_client, sign_in, outbox, send_text
):
    buyer_client.patch("/me", {"pushToken": "shared-phone"})
    send_text(agent_client, "Before")
    sign_in(UserFactory()).patch("/me", {"pushToken": "shared-phone"})

    send_text(agent_client, "After")

    assert [entry.body.splitlines()[-1] for entry in outbox.list_entries("push")] == ["Before"]
