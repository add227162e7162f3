import hashlib
import hmac
import socket
import threading
from ipaddress import ip_address

import pytest

from dev.address_policy import LoopbackAllowedPolicy
from dormer.core.outbound import (
    FailureCause,
    OutboundRequestError,
    PublicHttpsPolicy,
    post_signed_json,
    resolve_allowed_addresses,
)
from tests.core.receiver import run_receiver

BODY = b'{"event":"test"}'
SECRET = "a-shared-secret"
PUBLIC_ADDRESS = "93.184.216.34"


@pytest.fixture
def receiver():
    with run_receiver() as server:
        yield server


def build_resolver(*addresses):
    return lambda host: [ip_address(address) for address in addresses]


def get_policy_failure(url, policy, **options):
    """Only resolves and checks, so no test can send to the addresses that it names."""
    with pytest.raises(OutboundRequestError) as failure:
        resolve_allowed_addresses(url, policy, **options)
    return failure.value.cause


def get_delivery_failure(url, **options):
    with pytest.raises(OutboundRequestError) as failure:
        post_signed_json(url, BODY, SECRET, LoopbackAllowedPolicy(), **options)
    return failure.value


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.0.0.8",
        "172.16.0.8",
        "192.168.0.8",
        "100.64.0.8",
        "169.254.0.8",
        "224.0.1.1",
        "::1",
        "fe80::1",
        "fd00::1",
        "ff0e::1",
        "::ffff:10.0.0.8",
        "64:ff9b::a00:8",
        "2002:a00:8::1",
    ],
)
def test_non_public_address_is_refused(address):
    policy = PublicHttpsPolicy(build_resolver(address))

    assert get_policy_failure("https://crm.test", policy) == FailureCause.ADDRESS_NOT_ALLOWED


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:220:1::1"])
def test_public_https_address_is_allowed(address):
    policy = PublicHttpsPolicy(build_resolver(address))

    assert resolve_allowed_addresses("https://crm.test", policy) == [ip_address(address)]


def test_host_with_one_private_address_is_refused():
    policy = PublicHttpsPolicy(build_resolver(PUBLIC_ADDRESS, "10.0.0.8"))

    assert get_policy_failure("https://crm.test", policy) == FailureCause.ADDRESS_NOT_ALLOWED


def test_public_address_without_tls_is_refused():
    policy = PublicHttpsPolicy(build_resolver(PUBLIC_ADDRESS))

    assert get_policy_failure("http://crm.test", policy) == FailureCause.HTTPS_REQUIRED


def test_development_policy_still_refuses_private_networks():
    policy = LoopbackAllowedPolicy(build_resolver("10.0.0.8"))

    assert get_policy_failure("https://crm.test", policy) == FailureCause.ADDRESS_NOT_ALLOWED


@pytest.mark.parametrize("url", ["", "crm.test", "ftp://crm.test", "https://", "https://a:port"])
def test_malformed_url_is_refused(url):
    policy = PublicHttpsPolicy(build_resolver(PUBLIC_ADDRESS))

    assert get_policy_failure(url, policy) == FailureCause.INVALID_URL


def test_unknown_host_is_reported():
    def raise_lookup_error(host):
        raise socket.gaierror

    policy = PublicHttpsPolicy(raise_lookup_error)

    assert get_policy_failure("https://crm.test", policy) == FailureCause.HOST_NOT_FOUND


def test_hanging_resolver_times_out():
    released = threading.Event()
    policy = PublicHttpsPolicy(lambda host: released.wait())

    cause = get_policy_failure("https://crm.test", policy, timeout_seconds=0.05)
    released.set()

    assert cause == FailureCause.TIMEOUT


def test_request_carries_the_body_and_its_signature(receiver):
    post_signed_json(receiver.url, BODY, SECRET, LoopbackAllowedPolicy())

    [request] = receiver.requests
    expected_signature = hmac.new(SECRET.encode(), BODY, hashlib.sha256).hexdigest()
    assert (request.body, request.headers["X-Signature"]) == (BODY, expected_signature)


def test_request_uses_the_one_checked_resolution(receiver):
    resolved_hosts = []

    def resolve_to_loopback(host):
        resolved_hosts.append(host)
        return [ip_address("127.0.0.1")]

    authority = f"crm.test:{receiver.server_port}"
    policy = LoopbackAllowedPolicy(resolve_to_loopback)
    post_signed_json(f"http://{authority}/events", BODY, SECRET, policy)

    assert resolved_hosts == ["crm.test"]
    assert receiver.requests[0].headers["Host"] == authority


def test_error_status_is_reported_with_its_code(receiver):
    receiver.status_code = 500

    failure = get_delivery_failure(receiver.url)

    assert (failure.cause, failure.status_code) == (FailureCause.ERROR_STATUS, 500)


@pytest.mark.parametrize("status_code", [302, 307])
def test_redirect_fails_and_is_not_followed(receiver, status_code):
    receiver.status_code = status_code

    assert get_delivery_failure(receiver.url).cause == FailureCause.REDIRECT
    assert [request.path for request in receiver.requests] == ["/events"]


@pytest.mark.parametrize("mode", ["hang", "slow_headers"])
def test_incomplete_response_times_out(receiver, mode):
    receiver.mode = mode

    assert get_delivery_failure(receiver.url, timeout_seconds=0.2).cause == FailureCause.TIMEOUT


def test_closed_port_is_a_connection_failure():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        failure = get_delivery_failure(f"http://127.0.0.1:{reserved_socket.getsockname()[1]}")

    assert failure.cause == FailureCause.CONNECTION_FAILED


def test_url_password_that_http_cannot_encode_is_an_invalid_url(receiver):
    url = receiver.url.replace("://", "://ana:\N{CHECK MARK}@")

    assert get_delivery_failure(url).cause == FailureCause.INVALID_URL
