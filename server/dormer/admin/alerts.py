from typing import Literal

from sqlalchemy import select

from dormer.accounts.models import Role, User
from dormer.core.database import db
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notifications


def notify_operators(
    queue: Literal["agents", "listings", "conduct"], title: str, body: str = ""
) -> None:
    """Tell every operator that `queue` of the Admin tab has a new entry."""
    operator_ids = db.session.scalars(select(User.id).where(User.role == Role.OPERATOR))
    create_notifications(
        [
            NewNotification(
                user_id=operator_id,
                kind=NotificationKind.ADMIN_REVIEW,
                ref_id=queue,
                title=title,
                body=body,
            )
            for operator_id in operator_ids
        ]
    )
