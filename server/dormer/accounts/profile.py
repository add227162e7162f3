"""Updates and deletes the signed-in user's account."""

from sqlalchemy import delete, update

from dormer.accounts.credentials import reauthenticate_user
from dormer.accounts.models import LoginSession, User
from dormer.accounts.schemas import ReauthenticationRequest, UserUpdateRequest
from dormer.accounts.sessions import revoke_sessions
from dormer.agents.unlinking import end_user_links
from dormer.core.database import db


def update_user(session: LoginSession, changes: UserUpdateRequest) -> None:
    user = session.user
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.time_zone is not None:
        user.time_zone = changes.time_zone
    if changes.muted_notification_kinds is not None:
        user.muted_notification_kinds = sorted({k.value for k in changes.muted_notification_kinds})
    if "home_lat" in changes.model_fields_set:
        user.home_lat = changes.home_lat
    if "home_lng" in changes.model_fields_set:
        user.home_lng = changes.home_lng
    if "push_token" in changes.model_fields_set:
        _set_push_token(session, changes.push_token)


def _set_push_token(session: LoginSession, push_token: str | None) -> None:
    """Take the token from an earlier session on the device, which may have signed out offline."""
    if push_token is not None:
        db.session.execute(
            update(LoginSession)
            .where(LoginSession.push_token == push_token, LoginSession.id != session.id)
            .values(push_token=None)
        )
    session.push_token = push_token


def delete_user(user: User, proof: ReauthenticationRequest) -> None:
    """Every table with personal data cascades from users."""
    reauthenticate_user(user, proof)
    end_user_links(user)
    revoke_sessions(LoginSession.user_id == user.id)
    db.session.execute(delete(User).where(User.id == user.id))
