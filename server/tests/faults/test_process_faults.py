"""A worker or an API instance dies."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import pytest
import requests

from dev.cluster.process import wait_until


@contextmanager
def block_message_request(deployment, pair, text):
    """Yield the future of a request that has begun its transaction and cannot finish yet."""
    with ThreadPoolExecutor() as executor, psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE messages IN EXCLUSIVE MODE")
        future = executor.submit(pair.send_message, text, key=text)
        waiting_query = "SELECT 1 FROM pg_locks WHERE NOT granted"
        wait_until(lambda: connection.execute(waiting_query).rowcount)
        yield future


def test_delivery_of_a_killed_worker_is_sent_again_unchanged(deployment, pair, crm_receiver):
    crm_receiver.mode = "hang"
    pair.create_set()
    wait_until(lambda: crm_receiver.requests)

    deployment.worker.stop()
    crm_receiver.mode = "respond"
    deployment.start_all()

    wait_until(lambda: pair.agent.list_items("/me/crm/deliveries")[0]["state"] == "sent")
    first_request, second_request = crm_receiver.requests
    assert first_request.body == second_request.body


def test_request_of_a_killed_instance_is_stored_once_after_its_retry(deployment, pair):
    with block_message_request(deployment, pair, "Hello") as future:
        deployment.instances[0].stop()
    with pytest.raises(requests.ConnectionError):
        future.result()

    pair.send_message("Hello", key="Hello", instance=1)

    assert pair.list_texts() == ["Hello"]


def test_client_of_a_killed_instance_catches_up_on_the_other(deployment, pair, open_socket):
    socket = open_socket(pair.agent, instance=0)
    last_seen_id = pair.send_message("Seen").json()["id"]

    deployment.instances[0].stop()
    wait_until(lambda: not socket.client.connected)
    pair.send_message("Missed 1", instance=1)
    pair.send_message("Missed 2", instance=1)

    assert pair.list_texts(f"&after={last_seen_id}") == ["Missed 1", "Missed 2"]


def test_graceful_shutdown_finishes_the_running_request(deployment, pair):
    instance = deployment.instances[0]
    with ThreadPoolExecutor() as executor:
        with block_message_request(deployment, pair, "Hello") as future:
            exit_code = executor.submit(instance.stop, signal.SIGTERM)
            wait_until(lambda: "Handling signal: term" in instance.log_path.read_text())

        assert (future.result().status_code, exit_code.result()) == (201, 0)
