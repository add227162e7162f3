"""Sends one body to an agent's CRM, signed with the secret that is stored encrypted."""

import base64
import hmac

from cryptography.fernet import Fernet, InvalidToken

from dormer.core.outbound import FailureCause, OutboundRequestError, post_signed_json
from dormer.core.services import get_services, get_settings
from dormer.crm.models import CrmConnection
from dormer.crm.schemas import CrmAttemptResult


def _create_cipher() -> Fernet:
    server_key = get_settings().secret_key.get_secret_value().encode()
    return Fernet(base64.urlsafe_b64encode(hmac.digest(server_key, b"crm-secret", "sha256")))


def encrypt_secret(secret: str) -> bytes:
    return _create_cipher().encrypt(secret.encode())


def send_payload(connection: CrmConnection, payload: str) -> CrmAttemptResult:
    try:
        secret = _create_cipher().decrypt(connection.encrypted_secret).decode()
        policy = get_services().address_policy
        status_code = post_signed_json(connection.url, payload.encode(), secret, policy)
    except InvalidToken:
        # SECRET_KEY has changed since the agent saved the secret.
        return CrmAttemptResult(ok=False, error=FailureCause.SECRET_UNREADABLE, status_code=None)
    except OutboundRequestError as error:
        return CrmAttemptResult(ok=False, error=error.cause, status_code=error.status_code)
    return CrmAttemptResult(ok=True, error=None, status_code=status_code)
