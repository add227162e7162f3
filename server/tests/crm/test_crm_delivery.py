import json
from functools import partial

import pytest

from dormer.agents.models import AgentProfile, AgentStatus
from dormer.core.database import db
from dormer.core.outbound import compute_signature, post_signed_json
from dormer.crm.events import queue_crm_event
from dormer.crm.models import CrmEvent
from dormer.crm.tasks import attempt_delivery, delete_old_deliveries, enqueue_due_deliveries
from tests.agents.factories import AgentFactory
from tests.crm.factories import CRM_SECRET, CrmConnectionFactory
from tests.offers.factories import build_offer_body

RETRY_DELAYS_SECONDS = (30, 300, 1800, 7200)


@pytest.fixture(autouse=True)
def connection(agent, receiver):
    return CrmConnectionFactory(agent_id=agent.id, url=receiver.url)


def queue_event(link):
    queue_crm_event(link, CrmEvent.LEAD_CREATED)
    db.session.commit()


def run_beat_after(clock, seconds):
    clock.advance(seconds=seconds)
    enqueue_due_deliveries()


def exhaust_attempts(link, receiver, clock):
    receiver.status_code = 500
    queue_event(link)
    for delay_seconds in RETRY_DELAYS_SECONDS:
        run_beat_after(clock, delay_seconds)


def get_delivery(agent_client):
    [delivery] = agent_client.get("/me/crm/deliveries").json["items"]
    return delivery


def test_event_is_signed_with_the_agents_secret(link, receiver):
    queue_event(link)

    [request] = receiver.requests
    assert request.headers["X-Signature"] == compute_signature(request.body, CRM_SECRET)


def test_showing_request_names_the_client_home_and_slots(buyer, buyer_client, link, home, receiver):
    slots = ["2027-03-13T16:00:00Z"]
    buyer_client.post("/showings", {"propertyId": str(home.id), "slots": slots})

    body = json.loads(receiver.requests[0].body)
    assert list(body) == ["id", "event", "occurredAt", "data"]
    assert body["event"] == "showing.requested"
    assert body["data"]["client"]["phone"] == buyer.phone
    assert body["data"]["property"]["address"] == "12 Elm St"
    assert body["data"]["showing"]["slots"] == slots


def test_offer_started_is_sent_once_per_offer(buyer_client, link, home, receiver):
    body = build_offer_body(home, financing="cash")
    offer_id = buyer_client.post("/offers", body).json["id"]

    buyer_client.put(f"/offers/{offer_id}", body)
    buyer_client.post(f"/offers/{offer_id}/transitions", {"state": "submitted"})

    assert [json.loads(request.body)["event"] for request in receiver.requests] == ["offer.started"]


def test_rolled_back_event_is_not_sent(link, receiver, clock):
    queue_crm_event(link, CrmEvent.LEAD_CREATED)
    db.session.rollback()

    run_beat_after(clock, 60)

    assert receiver.requests == []


def test_delivery_fails_after_five_attempts(agent_client, link, receiver, clock):
    exhaust_attempts(link, receiver, clock)
    run_beat_after(clock, 86_400)

    delivery = get_delivery(agent_client)
    assert (delivery["state"], delivery["attempts"], len(receiver.requests)) == ("failed", 5, 5)
    assert (delivery["lastError"], delivery["lastStatusCode"]) == ("errorStatus", 500)


def test_every_attempt_sends_the_same_bytes(link, receiver, clock):
    exhaust_attempts(link, receiver, clock)

    assert len({request.body for request in receiver.requests}) == 1


def test_each_retry_waits_for_its_delay(link, receiver, clock):
    receiver.status_code = 500
    queue_event(link)

    for attempt_count, delay_seconds in enumerate(RETRY_DELAYS_SECONDS, 1):
        run_beat_after(clock, delay_seconds - 1)
        assert len(receiver.requests) == attempt_count
        run_beat_after(clock, 1)


def test_redirect_counts_as_a_failed_attempt(agent_client, link, receiver):
    receiver.status_code = 302

    queue_event(link)

    delivery = get_delivery(agent_client)
    assert (delivery["state"], delivery["lastError"]) == ("pending", "redirect")


def test_hanging_receiver_counts_as_a_failed_attempt(agent_client, link, receiver, monkeypatch):
    post_with_short_timeout = partial(post_signed_json, timeout_seconds=0.2)
    monkeypatch.setattr("dormer.crm.sending.post_signed_json", post_with_short_timeout)
    receiver.mode = "hang"

    queue_event(link)

    assert get_delivery(agent_client)["lastError"] == "timeout"


def test_duplicate_task_message_sends_nothing(agent_client, link, receiver):
    queue_event(link)

    attempt_delivery(get_delivery(agent_client)["id"])

    assert len(receiver.requests) == 1


def test_attempt_that_crashed_is_repeated_after_its_lease(agent_client, link, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("dormer.crm.tasks.send_payload", None)
        queue_event(link)

    run_beat_after(clock, 15)

    delivery = get_delivery(agent_client)
    assert (delivery["state"], delivery["attempts"]) == ("sent", 1)


def test_agent_under_review_receives_no_retry(agent, link, receiver, clock):
    receiver.status_code = 500
    queue_event(link)
    db.session.get(AgentProfile, agent.id).status = AgentStatus.PENDING
    db.session.commit()

    run_beat_after(clock, 30)

    assert len(receiver.requests) == 1


def test_failed_delivery_is_counted_on_the_connection(agent_client, link, receiver, clock):
    exhaust_attempts(link, receiver, clock)

    assert agent_client.get("/me/crm").json["failedDeliveryCount"] == 1


def test_retry_sends_a_failed_delivery(agent_client, link, receiver, clock):
    exhaust_attempts(link, receiver, clock)
    receiver.status_code = 200

    agent_client.post(f"/me/crm/deliveries/{get_delivery(agent_client)['id']}/retry")

    assert get_delivery(agent_client)["state"] == "sent"


def test_sent_delivery_cannot_be_retried(agent_client, link):
    queue_event(link)

    response = agent_client.post(f"/me/crm/deliveries/{get_delivery(agent_client)['id']}/retry")

    assert response.json["code"] == "delivery_not_failed"


def test_another_agent_cannot_retry_a_delivery(agent_client, sign_in, link, receiver, clock):
    exhaust_attempts(link, receiver, clock)

    path = f"/me/crm/deliveries/{get_delivery(agent_client)['id']}/retry"

    assert sign_in(AgentFactory()).post(path).status_code == 404


def test_sent_delivery_is_deleted_after_30_days(agent, sign_in, link, clock):
    queue_event(link)
    clock.advance(days=31)

    delete_old_deliveries()

    assert sign_in(agent).get("/me/crm/deliveries").json["items"] == []


def test_delivery_log_takes_a_fixed_number_of_queries(agent_client, link):
    for _ in range(3):
        queue_event(link)

    assert agent_client.get("/me/crm/deliveries").query_count == 3
