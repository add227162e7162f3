"""Stand-ins for the SMS gateway, the push gateway and the mail server."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass, field
from ipaddress import ip_address
from typing import Literal

from flask import Blueprint, Response, abort, jsonify, request

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OutboxEntry:
    channel: Literal["sms", "push", "mail"]
    to: str
    body: str


@dataclass
class Outbox:
    entries: list[OutboxEntry] = field(default_factory=list)

    def record_entry(self, entry: OutboxEntry) -> None:
        logger.info("%s to %s: %s", entry.channel, entry.to, entry.body)
        self.entries.append(entry)

    def list_entries(self, channel: str) -> list[OutboxEntry]:
        return [entry for entry in self.entries if entry.channel == channel]


@dataclass
class FakeSmsSender:
    outbox: Outbox

    def send(self, phone: str, body: str) -> None:
        self.outbox.record_entry(OutboxEntry("sms", phone, body))


@dataclass
class FakePushSender:
    outbox: Outbox

    def send(self, token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        self.outbox.record_entry(OutboxEntry("push", token, f"{title}\n{body}".strip()))


@dataclass
class FakeMailer:
    outbox: Outbox

    def send(self, address: str, subject: str, body: str) -> None:
        self.outbox.record_entry(OutboxEntry("mail", address, f"{subject}\n{body}"))


def create_outbox_blueprint(outbox: Outbox) -> Blueprint:
    blueprint = Blueprint("outbox", __name__)

    @blueprint.get("/dev/outbox")
    def list_outbox_entries() -> Response:
        if not ip_address(request.remote_addr or "0.0.0.0").is_loopback:
            abort(404)
        return jsonify(outbox.entries)

    return blueprint
