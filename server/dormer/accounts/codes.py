"""One-time codes: hashed, single-use, and limited in lifetime and attempts."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from dormer.accounts.fields import CODE_LENGTH
from dormer.accounts.models import CodePurpose, VerificationCode
from dormer.core.database import db
from dormer.core.errors import InvalidInputError, UnavailableError
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import SendError, get_now, get_services, get_settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
CODE_LIMIT_PER_DESTINATION = "5/10minutes;20/day"


@dataclass(frozen=True)
class CodeScope:
    """What a code proves. It is accepted for no other purpose, destination or account."""

    purpose: CodePurpose
    destination: str
    user_id: UUID | None = None

    def compute_hash(self, code: str = "") -> str:
        key = get_settings().secret_key.get_secret_value().encode()
        message = f"{self.purpose}\n{self.destination}\n{self.user_id}\n{code}"
        return hmac.new(key, message.encode(), "sha256").hexdigest()


def enforce_code_limit(destination: str) -> None:
    enforce_rate_limit(CODE_LIMIT_PER_DESTINATION, "send_code", destination)


def _generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def _store_code(scope: CodeScope, code: str) -> None:
    values = {
        "code_hash": scope.compute_hash(code),
        "attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(VerificationCode)
        .values(scope_hash=scope.compute_hash(), **values)
        .on_conflict_do_update(index_elements=[VerificationCode.scope_hash], set_=values)
    )


def issue_code(scope: CodeScope) -> str:
    """Store a new code, replacing the scope's earlier one."""
    code = _generate_code()
    _store_code(scope, code)
    return code


def format_code_message(code: str) -> str:
    return f"{code} is your Dormer code. It expires in {CODE_LIFETIME_MINUTES} minutes."


def send_sms_code(scope: CodeScope, *, commits: bool = True) -> None:
    """Send a new code, and store it once the gateway has accepted it.

    Commits the session first, so that a slow gateway holds no connection. A write that must
    depend on the gateway's answer therefore comes after this call. A route that honors
    Idempotency-Key passes `commits=False`, because a commit would release the key's lock.
    """
    enforce_code_limit(scope.destination)
    if commits:
        db.session.commit()
    code = _generate_code()
    try:
        get_services().sms_sender.send(scope.destination, format_code_message(code))
    except SendError as error:
        raise UnavailableError("sms_unavailable", "The SMS gateway refused the code") from error
    _store_code(scope, code)


def check_code(scope: CodeScope, code: str) -> None:
    """Use one attempt. A wrong code commits the session, so call this before any other write."""
    stored_code = db.session.scalar(
        update(VerificationCode)
        .where(
            VerificationCode.scope_hash == scope.compute_hash(),
            VerificationCode.expires_at > get_now(),
            VerificationCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode)
    )
    if stored_code is None:
        raise InvalidInputError(
            "code_expired", "code has expired, was used or has no attempts left", field="code"
        )
    if not hmac.compare_digest(stored_code.code_hash, scope.compute_hash(code)):
        db.session.commit()
        raise InvalidInputError(
            "code_incorrect",
            "code does not match the one that was sent",
            field="code",
            parameters={"attemptsLeft": MAX_ATTEMPT_COUNT - stored_code.attempt_count},
        )


def delete_code(scope: CodeScope) -> None:
    db.session.execute(
        delete(VerificationCode).where(VerificationCode.scope_hash == scope.compute_hash())
    )


def consume_code(scope: CodeScope, code: str) -> None:
    check_code(scope, code)
    delete_code(scope)
