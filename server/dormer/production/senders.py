"""SMS and push through the operator's own gateway, and mail through SMTP."""

import json
import smtplib
import ssl
from collections.abc import Mapping
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from pydantic import AnyUrl

from dormer.core.outbound import (
    IpAddress,
    OutboundRequestError,
    post_signed_json,
    resolve_with_dns,
)
from dormer.core.services import SendError
from dormer.production.settings import is_loopback_host

SMTP_SUBMISSION_PORT = 587
SMTP_TIMEOUT_SECONDS = 10


class GatewayAddressPolicy:
    """Allows any address: the operator sets the gateway's URL, and it may be a private one."""

    def resolve_host(self, host: str) -> list[IpAddress]:
        return resolve_with_dns(host)

    def check_address(self, scheme: str, address: IpAddress) -> None:
        pass


@dataclass(frozen=True)
class Gateway:
    url: str
    secret: str = field(repr=False)

    def post_payload(self, payload: Mapping[str, object]) -> None:
        body = json.dumps(payload).encode()
        try:
            post_signed_json(self.url, body, self.secret, GatewayAddressPolicy())
        except OutboundRequestError as error:
            raise SendError(f"The gateway request failed: {error}") from error


@dataclass(frozen=True)
class GatewaySmsSender:
    gateway: Gateway

    def send(self, phone: str, body: str) -> None:
        self.gateway.post_payload({"to": phone, "body": body})


@dataclass(frozen=True)
class GatewayPushSender:
    """Without a gateway, notifications reach the inbox only."""

    gateway: Gateway | None

    def send(self, token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        if self.gateway:
            self.gateway.post_payload({"token": token, "title": title, "body": body, "data": data})


@dataclass(frozen=True)
class SmtpMailer:
    """Requires STARTTLS from every server that is not on loopback."""

    url: AnyUrl = field(repr=False)
    from_address: str

    def send(self, address: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = f"Dormer <{self.from_address}>"
        message["To"] = address
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.from_address.partition("@")[2])
        message.set_content(body)

        host, port = self.url.host or "", self.url.port or SMTP_SUBMISSION_PORT
        try:
            with smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS) as connection:
                if not is_loopback_host(host):
                    connection.starttls(context=ssl.create_default_context())
                if self.url.username:
                    connection.login(unquote(self.url.username), unquote(self.url.password or ""))
                connection.send_message(message)
        except OSError as error:
            raise SendError(f"SMTP server {host}:{port} failed: {type(error).__name__}") from None
