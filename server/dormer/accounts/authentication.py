"""Registration and sign-in."""

from uuid import uuid4

from sqlalchemy import select, update

from dormer.accounts.codes import CodeScope, consume_code, send_sms_code
from dormer.accounts.models import CodePurpose, LoginSession, Role, User
from dormer.accounts.ownership import (
    claim_phone,
    find_phone_owner,
    require_available_email,
    require_available_phone,
)
from dormer.accounts.passwords import check_password, hash_password
from dormer.accounts.schemas import RegistrationRequest
from dormer.accounts.sessions import create_session, is_registration_expired, revoke_sessions
from dormer.accounts.tasks import mail_confirmation_code
from dormer.core.database import db
from dormer.core.errors import InvalidInputError
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.core.tasks import enqueue_after_commit

SIGN_IN_LIMIT_PER_EMAIL = "10/15minutes"
# Several accounts can hold an address until one confirms it, and each costs a hash to check.
MAX_ACCOUNT_COUNT_PER_SIGN_IN = 3


def register_user(registration: RegistrationRequest) -> LoginSession:
    if registration.password and not registration.email:
        raise InvalidInputError("missing", "email is required with password", field="email")
    password_hash = hash_password(registration.password) if registration.password else None
    require_available_phone(registration.phone)
    if registration.email:
        require_available_email(registration.email)
    user = User(
        id=uuid4(),
        role=Role(registration.role),
        display_name=registration.display_name,
        phone=registration.phone,
        email=registration.email,
        password_hash=password_hash,
        terms_accepted_at=get_now(),
    )
    send_sms_code(CodeScope(CodePurpose.REGISTRATION, user.phone, user.id))
    return create_session(user)


def resend_registration_code(user: User, phone: str) -> None:
    """A different `phone` corrects the number of the unverified account."""
    require_available_phone(phone)
    send_sms_code(CodeScope(CodePurpose.REGISTRATION, phone, user.id))
    # Another request may have verified the earlier number while the gateway answered.
    db.session.execute(
        update(User).where(User.id == user.id, ~User.phone_verified).values(phone=phone)
    )


def verify_registration(session: LoginSession, phone: str, code: str) -> LoginSession:
    user = session.user
    consume_code(CodeScope(CodePurpose.REGISTRATION, phone, user.id), code)
    claim_phone(user, phone)
    revoke_sessions(LoginSession.user_id == user.id, LoginSession.id != session.id)
    if user.email:
        enqueue_after_commit(mail_confirmation_code, user.id)
    return session


def send_sign_in_code(phone: str) -> None:
    """Send a code whether or not the number has an account, so that the result reveals nothing."""
    send_sms_code(CodeScope(CodePurpose.SIGN_IN, phone))


def sign_in_with_code(phone: str, code: str) -> LoginSession:
    consume_code(CodeScope(CodePurpose.SIGN_IN, phone), code)
    user = find_phone_owner(phone)
    if user is None:
        raise InvalidInputError("account_not_found", "No account has verified phone", field="phone")
    return create_session(user)


def sign_in_with_password(email: str, password: str) -> LoginSession:
    enforce_rate_limit(SIGN_IN_LIMIT_PER_EMAIL, "sign_in", email)
    users = db.session.scalars(
        select(User)
        .where(User.email == email, User.password_hash.is_not(None))
        .order_by(User.phone_verified.desc(), User.created_at)
        .limit(MAX_ACCOUNT_COUNT_PER_SIGN_IN)
    ).all()
    # Returns the connection to the pool for the duration of the hashing.
    db.session.commit()
    if not users:
        # An unknown address takes as long as a wrong password.
        hash_password(password)
    for user in users:
        is_correct = user.password_hash and check_password(user.password_hash, password)
        if is_correct and not is_registration_expired(user) and _lock_password(user):
            return create_session(user)
    raise InvalidInputError("invalid_credentials", "email and password match no account")


def _lock_password(user: User) -> bool:
    """Return whether `user.password_hash` is still current, and keep it so until the commit.

    A password change then revokes the new session too.
    """
    statement = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    return db.session.scalar(statement.with_for_update(read=True)) is not None
