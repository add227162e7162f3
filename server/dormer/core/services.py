"""The interfaces to the outside world. An entry point chooses their implementations."""

from collections.abc import Mapping
from concurrent.futures import Executor
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TYPE_CHECKING, Protocol, cast

from flask import current_app

from dormer.core.settings import Settings

if TYPE_CHECKING:
    from dormer.core.outbound import AddressPolicy
    from dormer.fit.scorer import FitScorer
    from dormer.listings.feed import ListingFeed


class SendError(Exception):
    """An SMS, push or mail was not accepted for delivery."""


class SmsSender(Protocol):
    def send(self, phone: str, body: str) -> None:
        """Send `body` to an E.164 number, or raise SendError."""


class PushSender(Protocol):
    def send(self, token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        """Send a notification to a device token, or raise SendError."""


class Mailer(Protocol):
    def send(self, address: str, subject: str, body: str) -> None:
        """Send a plain-text mail, or raise SendError."""


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


@dataclass(frozen=True)
class Services:
    sms_sender: SmsSender
    push_sender: PushSender
    mailer: Mailer
    listing_feed: "ListingFeed | None"
    fit_scorer: "FitScorer"
    clock: Clock
    address_policy: "AddressPolicy"
    # Runs CPU-bound calls that release the GIL, so that they block no other request.
    cpu_executor: Executor


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_now() -> datetime:
    return get_services().clock.get_now()
