"""Issues, finds and revokes login sessions. A token is a signed session id."""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import ColumnElement, bindparam, delete, select

from dormer.accounts.models import LoginSession, User
from dormer.accounts.socket_registry import close_sockets
from dormer.core.after_commit import run_after_commit
from dormer.core.database import db
from dormer.core.services import get_now, get_settings

SESSION_LIFETIME = timedelta(days=180)
UNVERIFIED_ACCOUNT_LIFETIME = timedelta(hours=24)

# Built once, because every request runs it.
_select_session = select(LoginSession).where(LoginSession.id == bindparam("id"))


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="session")


def create_session(user: User) -> LoginSession:
    session = LoginSession(user=user, expires_at=get_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return session


def encode_token(session: LoginSession) -> str:
    return _create_serializer().dumps(session.id.hex)


def compute_push_channel_id(session: LoginSession) -> str:
    """Return the Android notification channel that the app creates for `session`.

    The app derives the same id from its token, and blocks the channel when it signs out.
    """
    return f"session-{sha256(encode_token(session).encode()).hexdigest()[:16]}"


def is_registration_expired(user: User) -> bool:
    return not user.phone_verified and user.created_at + UNVERIFIED_ACCOUNT_LIFETIME <= get_now()


def find_session(token: str) -> LoginSession | None:
    try:
        session_id = UUID(_create_serializer().loads(token))
    except BadData:
        return None
    session = db.session.scalar(_select_session, {"id": session_id})
    if session is None or session.expires_at <= get_now() or is_registration_expired(session.user):
        return None
    return session


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    session_ids = set(
        db.session.scalars(delete(LoginSession).where(*conditions).returning(LoginSession.id))
    )
    run_after_commit(lambda: close_sockets(session_ids))
