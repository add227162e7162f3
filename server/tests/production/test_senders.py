import json
import socket
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from dormer.core.outbound import compute_signature
from dormer.core.services import SendError
from dormer.production.senders import Gateway, GatewayPushSender, GatewaySmsSender, SmtpMailer
from tests.core.receiver import run_receiver


class RecordingSmtpHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mailer(smtp_server):
    return SmtpMailer(AnyUrl(f"smtp://127.0.0.1:{smtp_server.port}"), "no-reply@example.com")


@pytest.fixture
def receiver():
    with run_receiver() as running_receiver:
        yield running_receiver


def test_mail_reaches_the_smtp_server(mailer, smtp_server):
    mailer.send("ana@example.com", "Reset your Dormer password", "048213")

    [envelope] = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["ana@example.com"]
    assert message_from_bytes(envelope.content).get_payload().strip() == "048213"


def test_refused_mail_raises(mailer, smtp_server):
    smtp_server.handler.reply = "550 Refused"

    with pytest.raises(SendError):
        mailer.send("ana@example.com", "Subject", "Body")


def test_sms_is_a_signed_post(receiver):
    GatewaySmsSender(Gateway(receiver.url, "secret")).send("+13125550142", "048213")

    [request] = receiver.requests
    assert json.loads(request.body) == {"to": "+13125550142", "body": "048213"}
    assert request.headers["X-Signature"] == compute_signature(request.body, "secret")


def test_gateway_error_raises(receiver):
    receiver.status_code = 500

    with pytest.raises(SendError):
        GatewayPushSender(Gateway(receiver.url, "secret")).send("device", "Title", "Body", {})
