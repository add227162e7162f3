"""Sends the pushes that inbox rows are waiting for."""

import logging
from datetime import timedelta

from sqlalchemy import select

from dormer.accounts.models import LoginSession
from dormer.core.database import db
from dormer.core.services import SendError, get_now, get_services
from dormer.core.tasks import periodic_task
from dormer.notifications.models import Notification

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
RETRY_DELAY = timedelta(minutes=1)
MAX_PUSH_AGE = timedelta(minutes=30)


@periodic_task(timedelta(seconds=5))
def send_due_pushes() -> None:
    while notifications := _claim_due_notifications():
        sessions = db.session.scalars(
            select(LoginSession).where(
                LoginSession.user_id.in_({notification.user_id for notification in notifications}),
                LoginSession.push_token.is_not(None),
            )
        ).all()
        for notification in notifications:
            _send_push(notification, [s for s in sessions if s.user_id == notification.user_id])
        db.session.commit()


def _claim_due_notifications() -> list[Notification]:
    statement = (
        select(Notification)
        .where(Notification.push_due_at <= get_now())
        .order_by(Notification.push_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return list(db.session.scalars(statement))


def _send_push(notification: Notification, sessions: list[LoginSession]) -> None:
    """Push to each device. Retry later only if none accepted it, so that none gets it twice."""
    tokens = [
        session.push_token
        for session in sessions
        if session.push_token and notification.kind not in session.user.muted_notification_kinds
    ]
    data = {
        "id": str(notification.id),
        "userId": str(notification.user_id),
        "kind": notification.kind.value,
        "refId": notification.ref_id,
    }
    failure_count = 0
    for token in tokens:
        try:
            get_services().push_sender.send(token, notification.title, notification.body, data)
        except SendError as error:
            failure_count += 1
            logger.warning("Push of notification %s failed: %s", notification.id, error)

    has_failed = failure_count > 0 and failure_count == len(tokens)
    should_retry = has_failed and get_now() - notification.at < MAX_PUSH_AGE
    notification.push_due_at = get_now() + RETRY_DELAY if should_retry else None
