"""Two instances behave as one."""

import json

from dev.cluster.process import wait_until
from tests.faults.clients import HttpUser
from tests.faults.conftest import CRM_SECRET


def test_event_reaches_a_socket_on_the_other_instance(pair, open_socket):
    socket = open_socket(pair.agent, instance=1)

    pair.send_message("Hello", instance=0)

    assert wait_until(lambda: "message.new" in socket.events)


def test_sign_out_closes_the_socket_on_the_other_instance(pair, open_socket):
    socket = open_socket(pair.agent, instance=1)

    pair.agent.call("DELETE", "/auth/session", instance=0)

    assert wait_until(lambda: not socket.client.connected)


def test_rate_limit_is_shared(deployment):
    user = HttpUser(deployment)

    responses = [
        user.request("POST", "/auth/verification-codes", {"phone": user.phone}, instance=index % 2)
        for index in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_request_log_is_json_with_the_request_id(deployment, pair):
    request_id = pair.send_message("Hello").headers["X-Request-Id"]

    lines = deployment.instances[0].log_path.read_text().splitlines()
    [record] = [json.loads(line) for line in lines if request_id in line]

    assert (record["request_id"], record["status"]) == (request_id, 201)


def test_logs_hold_no_code_token_or_secret(deployment, pair, crm_receiver, open_socket):
    open_socket(pair.buyer, instance=0)
    pair.create_set()
    wait_until(lambda: crm_receiver.requests)

    processes = [*deployment.instances, deployment.worker]
    logs = "".join(process.log_path.read_text() for process in processes)
    secrets = [pair.buyer.token, f"{pair.buyer.code} is", CRM_SECRET, pair.buyer.phone]

    assert [secret for secret in secrets if secret in logs] == []
