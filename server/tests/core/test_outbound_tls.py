import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.address_policy import LoopbackAllowedPolicy
from dormer.core.outbound import FailureCause, OutboundRequestError, post_signed_json
from tests.core.receiver import run_receiver

CERTIFIED_HOST = "crm.test"


def build_certificate_pem():
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, CERTIFIED_HOST)])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(CERTIFIED_HOST)]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return certificate.public_bytes(Encoding.PEM) + key_pem


@pytest.fixture
def receiver(tmp_path, monkeypatch):
    certificate_path = tmp_path / "certificate.pem"
    certificate_path.write_bytes(build_certificate_pem())
    monkeypatch.setattr("requests.adapters.DEFAULT_CA_BUNDLE_PATH", str(certificate_path))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    with run_receiver(tls_context) as server:
        yield server


def post_to_host(host, receiver, **options):
    policy = LoopbackAllowedPolicy(lambda _: [ip_address("127.0.0.1")])
    url = f"https://{host}:{receiver.server_port}/events"
    return post_signed_json(url, b"{}", "a-shared-secret", policy, **options)


def test_certificate_for_the_host_is_accepted(receiver):
    assert post_to_host(CERTIFIED_HOST, receiver) == 200


def test_certificate_for_another_host_is_refused(receiver):
    with pytest.raises(OutboundRequestError) as failure:
        post_to_host("other.test", receiver)

    assert failure.value.cause == FailureCause.TLS_FAILED


def test_slow_headers_over_tls_time_out(receiver):
    receiver.mode = "slow_headers"

    with pytest.raises(OutboundRequestError) as failure:
        post_to_host(CERTIFIED_HOST, receiver, timeout_seconds=0.3)

    assert failure.value.cause == FailureCause.TIMEOUT
