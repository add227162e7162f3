from uuid import UUID

from sqlalchemy import select

from dormer.accounts.models import Role, User
from dormer.core.database import db
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notifications


def notify_operators(ref_id: UUID, title: str, body: str = "") -> None:
    """Tell every operator that the agent, property or report `ref_id` needs a review."""
    operator_ids = db.session.scalars(select(User.id).where(User.role == Role.OPERATOR))
    create_notifications(
        [
            NewNotification(
                user_id=operator_id,
                kind=NotificationKind.ADMIN_REVIEW,
                ref_id=ref_id,
                title=title,
                body=body,
            )
            for operator_id in operator_ids
        ]
    )
