"""Changes of password, phone number and email address."""

from dormer.accounts.codes import CodeScope, consume_code, enforce_code_limit, send_sms_code
from dormer.accounts.models import CodePurpose, LoginSession, User
from dormer.accounts.ownership import (
    claim_email,
    claim_phone,
    require_available_email,
    require_available_phone,
)
from dormer.accounts.passwords import check_password, hash_password
from dormer.accounts.schemas import (
    EmailChangeRequest,
    PasswordChangeRequest,
    PhoneChangeRequest,
    ReauthenticationRequest,
)
from dormer.accounts.sessions import revoke_sessions
from dormer.accounts.tasks import mail_confirmation_code
from dormer.core.errors import ConflictError, InvalidInputError
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.tasks import enqueue_after_commit

REAUTHENTICATION_LIMIT = "10/15minutes"


def send_reauthentication_code(user: User) -> None:
    send_sms_code(CodeScope(CodePurpose.REAUTHENTICATION, user.phone, user.id), commits=False)


def reauthenticate_user(user: User, proof: ReauthenticationRequest) -> None:
    """Require the password, or a fresh phone code from an account that has none."""
    enforce_rate_limit(REAUTHENTICATION_LIMIT, "reauthenticate", user.id)
    if user.password_hash:
        if not check_password(user.password_hash, proof.password or ""):
            raise InvalidInputError("password_incorrect", "password is wrong", field="password")
    elif proof.code:
        consume_code(CodeScope(CodePurpose.REAUTHENTICATION, user.phone, user.id), proof.code)
    else:
        raise InvalidInputError("missing", "code is required without a password", field="code")


def change_password(session: LoginSession, change: PasswordChangeRequest) -> None:
    """Revoke every session but the one that made the change."""
    reauthenticate_user(session.user, change)
    if not session.user.has_password:
        # Without an address, the password could neither sign in nor be reset.
        _require_email(session.user)
    session.user.password_hash = hash_password(change.new_password)
    revoke_sessions(LoginSession.user_id == session.user_id, LoginSession.id != session.id)


def start_phone_change(user: User, change: PhoneChangeRequest) -> None:
    reauthenticate_user(user, change)
    require_available_phone(change.phone)
    send_sms_code(CodeScope(CodePurpose.PHONE_CHANGE, change.phone, user.id))


def finish_phone_change(user: User, phone: str, code: str) -> None:
    consume_code(CodeScope(CodePurpose.PHONE_CHANGE, phone, user.id), code)
    claim_phone(user, phone)


def change_email(user: User, change: EmailChangeRequest) -> None:
    reauthenticate_user(user, change)
    if change.email == user.email:
        return
    require_available_email(change.email)
    user.email = change.email
    user.email_confirmed = False
    send_email_code(user)


def _require_email(user: User) -> str:
    if user.email is None:
        raise ConflictError("email_missing", "The account has no email address")
    return user.email


def send_email_code(user: User) -> None:
    enforce_code_limit(_require_email(user))
    enqueue_after_commit(mail_confirmation_code, user.id)


def confirm_email(user: User, code: str) -> None:
    consume_code(CodeScope(CodePurpose.EMAIL_CONFIRMATION, _require_email(user), user.id), code)
    claim_email(user)
