"""Route guards, and the caller that they identify."""

from typing import cast
from uuid import UUID

from flask import g, request

from dormer.accounts.models import LoginSession, Role, User
from dormer.accounts.sessions import find_session
from dormer.core.errors import ForbiddenError, UnauthorizedError


def find_request_session() -> LoginSession | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_session(authorization.token)


def require_session() -> UUID:
    """Admit any session, also one whose phone is not verified yet."""
    session = find_request_session()
    if session is None:
        raise UnauthorizedError("unauthorized", "The bearer token is missing, expired or revoked")
    g.login_session = session
    return session.user_id


def require_user(*roles: Role) -> UUID:
    """Admit a user with a verified phone and, if `roles` are given, one of them."""
    require_session()
    user = get_current_user()
    if not user.phone_verified:
        raise ForbiddenError("phone_not_verified", "The account's phone number is not verified")
    if roles and user.role not in roles:
        raise ForbiddenError("wrong_role", f"The route is not open to the role {user.role}")
    return user.id


def require_buyer() -> UUID:
    return require_user(Role.BUYER)


def require_agent() -> UUID:
    return require_user(Role.AGENT)


def require_operator() -> UUID:
    return require_user(Role.OPERATOR)


def get_current_session() -> LoginSession:
    return cast(LoginSession, g.login_session)


def get_current_user() -> User:
    return get_current_session().user
