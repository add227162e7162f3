"""Signed POST requests to addresses that users or operators configure."""

import hashlib
import hmac
import socket
import threading
import time
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from enum import StrEnum
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address
from typing import Any, Protocol

import requests
from requests.adapters import HTTPAdapter
from urllib3.exceptions import LocationParseError
from urllib3.util import parse_url

REQUEST_TIMEOUT_SECONDS = 10.0
DEFAULT_PORTS = {"http": 80, "https": 443}
GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")

IpAddress = IPv4Address | IPv6Address
Resolver = Callable[[str], Sequence[IpAddress]]


class FailureCause(StrEnum):
    INVALID_URL = "invalidUrl"
    HTTPS_REQUIRED = "httpsRequired"
    ADDRESS_NOT_ALLOWED = "addressNotAllowed"
    HOST_NOT_FOUND = "hostNotFound"
    CONNECTION_FAILED = "connectionFailed"
    TLS_FAILED = "tlsFailed"
    TIMEOUT = "timeout"
    REDIRECT = "redirect"
    ERROR_STATUS = "errorStatus"
    SECRET_UNREADABLE = "secretUnreadable"


class OutboundRequestError(Exception):
    """The message never holds the URL's path or query, which can be a credential."""

    def __init__(self, cause: FailureCause, detail: str, status_code: int | None = None) -> None:
        super().__init__(detail)
        self.cause = cause
        self.status_code = status_code


class AddressPolicy(Protocol):
    def resolve_host(self, host: str) -> Sequence[IpAddress]:
        """Return the addresses of `host`, or raise OSError."""

    def check_address(self, scheme: str, address: IpAddress) -> None:
        """Raise OutboundRequestError unless `address` may be called with `scheme`."""


def resolve_with_dns(host: str) -> list[IpAddress]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(record[4][0]) for record in records]


def is_public_address(address: IpAddress) -> bool:
    # `is_global` also holds for multicast, and for IPv6 forms that embed an IPv4 address.
    if isinstance(address, IPv6Address) and (
        address not in GLOBAL_UNICAST_NETWORK or address.sixtofour is not None
    ):
        return False
    return address.is_global and not address.is_multicast


class PublicHttpsPolicy:
    def __init__(self, resolver: Resolver = resolve_with_dns) -> None:
        self._resolver = resolver

    def resolve_host(self, host: str) -> Sequence[IpAddress]:
        return self._resolver(host)

    def check_address(self, scheme: str, address: IpAddress) -> None:
        if not is_public_address(address):
            raise OutboundRequestError(
                FailureCause.ADDRESS_NOT_ALLOWED, f"address={address} is not public"
            )
        if scheme != "https":
            raise OutboundRequestError(
                FailureCause.HTTPS_REQUIRED, f"scheme={scheme!r}, expected 'https'"
            )


def split_url(url: str) -> tuple[str, str, int]:
    """Return the scheme, host and port of an absolute HTTP or HTTPS URL."""
    try:
        parts = parse_url(url)
    except LocationParseError:
        raise OutboundRequestError(FailureCause.INVALID_URL, "url is malformed") from None
    if parts.scheme not in DEFAULT_PORTS or not parts.host:
        raise OutboundRequestError(
            FailureCause.INVALID_URL, "url needs a host and the scheme 'http' or 'https'"
        )
    return parts.scheme, parts.host.strip("[]"), parts.port or DEFAULT_PORTS[parts.scheme]


def resolve_allowed_addresses(
    url: str, policy: AddressPolicy, timeout_seconds: float = REQUEST_TIMEOUT_SECONDS
) -> Sequence[IpAddress]:
    """Resolve the URL's host once, and require that `policy` allows every address."""
    scheme, host, _ = split_url(url)
    # getaddrinfo has no timeout of its own.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        addresses = executor.submit(policy.resolve_host, host).result(timeout_seconds)
    except TimeoutError as error:
        raise OutboundRequestError(FailureCause.TIMEOUT, f"host={host!r} timed out") from error
    except (OSError, UnicodeError) as error:
        raise OutboundRequestError(
            FailureCause.HOST_NOT_FOUND, f"host={host!r} does not resolve"
        ) from error
    finally:
        executor.shutdown(wait=False)
    for address in addresses:
        policy.check_address(scheme, address)
    return addresses


def compute_signature(body: bytes, secret: str) -> str:
    return hmac.new(secret.encode(), body, hashlib.sha256).hexdigest()


def post_signed_json(
    url: str,
    body: bytes,
    secret: str,
    policy: AddressPolicy,
    timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
) -> int:
    """POST `body` with its HMAC-SHA256 in X-Signature and return the 2xx status code.

    `timeout_seconds` bounds the whole call. Every other outcome raises OutboundRequestError.
    """
    deadline = time.monotonic() + timeout_seconds
    _, _, port = split_url(url)
    addresses = resolve_allowed_addresses(url, policy, timeout_seconds)
    headers = {"Content-Type": "application/json", "X-Signature": compute_signature(body, secret)}
    with _open_socket(addresses, port, deadline) as connection, _abort_at(deadline, connection):
        status_code = _send_post(connection, url, body, headers)
    if not 200 <= status_code < 300:
        cause = FailureCause.REDIRECT if 300 <= status_code < 400 else FailureCause.ERROR_STATUS
        raise OutboundRequestError(cause, f"status_code={status_code}, expected 2xx", status_code)
    return status_code


def _open_socket(addresses: Sequence[IpAddress], port: int, deadline: float) -> socket.socket:
    cause = FailureCause.CONNECTION_FAILED
    for index, address in enumerate(addresses):
        # An address that drops packets must leave time for the remaining ones.
        timeout_seconds = max(deadline - time.monotonic(), 0.001) / (len(addresses) - index)
        try:
            return socket.create_connection((str(address), port), timeout_seconds)
        except TimeoutError:
            cause = FailureCause.TIMEOUT
        except OSError:
            continue
    raise OutboundRequestError(cause, f"no address accepted a connection on port={port}")


@contextmanager
def _abort_at(deadline: float, connection: socket.socket) -> Iterator[None]:
    """Shut `connection` down at `deadline`: a socket timeout restarts with every byte."""
    expired = threading.Event()
    connection.settimeout(None)
    # The TLS handshake detaches the original socket object from its descriptor.
    duplicate = connection.dup()

    def abort_connection() -> None:
        expired.set()
        with suppress(OSError):
            duplicate.shutdown(socket.SHUT_RDWR)

    timer = threading.Timer(deadline - time.monotonic(), abort_connection)
    timer.start()
    try:
        yield
    finally:
        timer.cancel()
        timer.join()
        duplicate.close()
        # A response that the shutdown truncated can still parse as a success.
        if expired.is_set():
            raise OutboundRequestError(FailureCause.TIMEOUT, "no response before the deadline")


class _PinnedAdapter(HTTPAdapter):
    """Sends over an open socket, so the host is not resolved again. TLS still verifies it."""

    def __init__(self, connection: socket.socket) -> None:
        super().__init__()
        self._connection = connection

    def get_connection_with_tls_context(self, *args: Any, **kwargs: Any) -> Any:
        pool: Any = super().get_connection_with_tls_context(*args, **kwargs)
        overrides = {"_new_conn": lambda _: self._connection}
        pool.ConnectionCls = type("PinnedConnection", (pool.ConnectionCls,), overrides)
        return pool


def _send_post(connection: socket.socket, url: str, body: bytes, headers: dict[str, str]) -> int:
    # An adapter, unlike a session, follows no redirect, reads no response body and ignores the
    # environment's proxies and .netrc.
    adapter = _PinnedAdapter(connection)
    try:
        request = requests.Request("POST", url, data=body, headers=headers).prepare()
        with adapter.send(request, stream=True) as response:
            return response.status_code
    except UnicodeEncodeError:
        detail = "url has credentials that are not Latin-1"
        raise OutboundRequestError(FailureCause.INVALID_URL, detail) from None
    except requests.exceptions.SSLError:
        raise OutboundRequestError(FailureCause.TLS_FAILED, "TLS handshake failed") from None
    except requests.RequestException as error:
        raise OutboundRequestError(FailureCause.CONNECTION_FAILED, type(error).__name__) from None
    finally:
        adapter.close()
