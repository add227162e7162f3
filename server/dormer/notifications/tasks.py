"""Sends the pushes that inbox rows are waiting for."""

import logging
from datetime import timedelta

from sqlalchemy import Select, exists, select, update

from dormer.accounts.models import LoginSession
from dormer.accounts.sessions import compute_push_channel_id
from dormer.core.database import db
from dormer.core.services import SendError, get_now, get_services
from dormer.core.tasks import periodic_task
from dormer.notifications.models import Notification

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)
MAX_PUSH_AGE = timedelta(minutes=30)


@periodic_task(timedelta(seconds=5))
def send_due_pushes() -> None:
    """Hold no lock during a push, which would make unlinking wait for a slow gateway."""
    _skip_users_without_devices()
    db.session.commit()
    oldest_due = _select_due_notifications().order_by(Notification.push_due_at).limit(1)
    while notification := db.session.scalar(oldest_due):
        # The push is due again at this time if it fails or the worker dies.
        notification.push_due_at = get_now() + RETRY_DELAY
        channel_ids_by_token = _find_devices(notification)
        db.session.commit()

        accepted = [
            _send_push(notification, token, channel_id)
            for token, channel_id in channel_ids_by_token.items()
        ]

        # A retry after one device accepted would reach that device twice.
        has_failed = bool(accepted) and not any(accepted)
        if not has_failed or get_now() - notification.at >= MAX_PUSH_AGE:
            statement = update(Notification).where(Notification.id == notification.id)
            db.session.execute(statement.values(push_due_at=None))
            db.session.commit()


def _select_due_notifications() -> Select[Notification]:
    is_due = Notification.push_due_at <= get_now()
    return select(Notification).where(is_due).with_for_update(skip_locked=True)


def _skip_users_without_devices() -> None:
    has_device = exists().where(
        LoginSession.user_id == Notification.user_id, LoginSession.push_token.is_not(None)
    )
    ids = _select_due_notifications().with_only_columns(Notification.id).where(~has_device)
    db.session.execute(
        update(Notification)
        .where(Notification.id.in_(ids.correlate(None)))
        .values(push_due_at=None)
        .execution_options(synchronize_session=False)
    )


def _find_devices(notification: Notification) -> dict[str, str]:
    """Return the Android channel id for each push token that receives `notification`."""
    statement = select(LoginSession).where(LoginSession.user_id == notification.user_id)
    return {
        session.push_token: compute_push_channel_id(session)
        for session in db.session.scalars(statement)
        if session.push_token and notification.kind not in session.user.muted_notification_kinds
    }


def _send_push(notification: Notification, token: str, channel_id: str) -> bool:
    """Return whether the sender accepted the push."""
    data = {
        "id": str(notification.id),
        "userId": str(notification.user_id),
        "kind": notification.kind.value,
        "refId": notification.ref_id,
        "channelId": channel_id,
    }
    try:
        get_services().push_sender.send(token, notification.title, notification.body, data)
    except SendError as error:
        logger.warning("Push of notification %s failed: %s", notification.id, error)
        return False
    return True
