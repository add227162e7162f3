"""Redis or PostgreSQL goes away and comes back."""

import signal
from uuid import uuid4

import redis
import requests
from celery import Celery

from dev.cluster.process import wait_until
from tests.faults.clients import list_payloads


def list_push_kinds(push_receiver, user):
    payloads = list_payloads(push_receiver)
    return [payload["data"]["kind"] for payload in payloads if payload["token"] == user.id]


def import_listing(deployment):
    source_id = uuid4().hex
    path = deployment.directory / f"{source_id}.csv"
    path.write_text(
        "ListingKey,StandardStatus,PropertySubType,UnparsedAddress,City,StateOrProvince,"
        "PostalCode,Latitude,Longitude,ListPrice\n"
        f"{source_id},Active,Condominium,1 {source_id} St,Chicago,IL,60614,41.922,-87.65,400000\n"
    )
    deployment.run_flask("listings", "import", str(path))


def test_flushed_task_queue_loses_no_crm_event_or_push(
    deployment, pair, crm_receiver, push_receiver
):
    deployment.worker.stop()
    pair.create_set()

    redis.Redis.from_url(deployment.redis_url).flushall()
    deployment.start_all()

    wait_until(lambda: crm_receiver.requests and list_push_kinds(push_receiver, pair.agent))
    assert [payload["event"] for payload in list_payloads(crm_receiver)] == ["preferences.changed"]
    assert list_push_kinds(push_receiver, pair.agent).count("prefChange") == 1


def test_write_without_redis_succeeds_and_its_crm_event_follows(deployment, pair, crm_receiver):
    deployment.redis.stop()
    pair.create_set()

    deployment.start_all()

    wait_until(lambda: crm_receiver.requests)
    assert [payload["event"] for payload in list_payloads(crm_receiver)] == ["preferences.changed"]


def test_worker_that_holds_a_task_survives_a_redis_restart(deployment, pair, crm_receiver):
    with Celery(broker=deployment.redis_url, set_as_current=False) as celery:
        celery.send_task("dormer.crm.tasks.enqueue_due_deliveries", countdown=3600)
    wait_until(lambda: redis.Redis.from_url(deployment.redis_url).exists("unacked"))

    deployment.redis.stop()
    deployment.start_all()
    pair.create_set()

    wait_until(lambda: crm_receiver.requests)
    assert [payload["event"] for payload in list_payloads(crm_receiver)] == ["preferences.changed"]


def test_open_socket_receives_events_again_after_a_redis_restart(deployment, pair, open_socket):
    socket = open_socket(pair.agent, instance=1)
    deployment.redis.stop()
    deployment.start_all()

    def announce_change():
        pair.buyer.call("DELETE", f"/preference-sets/{pair.create_set()['id']}")
        return "pref.changed" in socket.events

    assert wait_until(announce_change)


def test_instance_is_live_but_not_ready_without_postgres(deployment):
    deployment.postgres.stop(signal.SIGQUIT)

    url = deployment.instance_urls[0]
    statuses = [requests.get(f"{url}/health/{probe}").status_code for probe in ("live", "ready")]

    assert statuses == [200, 503]


def test_writes_around_a_postgres_crash_exist_once(deployment, pair):
    pair.send_message("Acknowledged", key="first")
    deployment.postgres.stop(signal.SIGQUIT)
    assert pair.send_message("Refused", key="second").status_code == 503

    deployment.start_all()
    pair.send_message("Acknowledged", key="first")
    pair.send_message("Refused", key="second")

    assert pair.list_texts() == ["Acknowledged", "Refused"]


def test_alert_that_was_due_at_a_postgres_crash_goes_out_once(deployment, pair, push_receiver):
    pair.create_set()
    deployment.worker.stop()
    import_listing(deployment)

    deployment.postgres.stop(signal.SIGQUIT)
    deployment.start_all()

    assert wait_until(lambda: list_push_kinds(push_receiver, pair.buyer)) == ["newMatch"]
    assert [item["kind"] for item in pair.buyer.list_items("/notifications")] == ["newMatch"]
