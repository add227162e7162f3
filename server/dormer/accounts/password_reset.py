"""Password reset by a mailed code and a phone code. No result reveals whether an account exists."""

from dormer.accounts.codes import CodeScope, check_code, delete_code, enforce_code_limit
from dormer.accounts.models import CodePurpose, LoginSession
from dormer.accounts.ownership import claim_email, find_phone_owner
from dormer.accounts.passwords import hash_password
from dormer.accounts.schemas import PasswordResetConfirmation, PasswordResetRequest
from dormer.accounts.sessions import create_session, revoke_sessions
from dormer.accounts.tasks import send_reset_codes
from dormer.core.errors import InvalidInputError
from dormer.core.tasks import enqueue_after_commit


def request_password_reset(reset: PasswordResetRequest) -> None:
    enforce_code_limit(reset.email)
    enforce_code_limit(reset.phone)
    enqueue_after_commit(send_reset_codes, reset.email, reset.phone)


def confirm_password_reset(reset: PasswordResetConfirmation) -> LoginSession:
    error = InvalidInputError("reset_codes_invalid", "emailCode or phoneCode is wrong or expired")
    user = find_phone_owner(reset.phone)
    if user is None or user.email != reset.email:
        raise error
    email_scope = CodeScope(CodePurpose.PASSWORD_RESET, reset.email, user.id)
    phone_scope = CodeScope(CodePurpose.PASSWORD_RESET, reset.phone, user.id)
    try:
        check_code(email_scope, reset.email_code)
        check_code(phone_scope, reset.phone_code)
    except InvalidInputError:
        raise error from None
    delete_code(email_scope)
    delete_code(phone_scope)
    user.password_hash = hash_password(reset.new_password)
    claim_email(user)
    revoke_sessions(LoginSession.user_id == user.id)
    return create_session(user)
