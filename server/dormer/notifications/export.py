from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select

from dormer.core.database import db
from dormer.notifications.models import Notification
from dormer.notifications.schemas import NotificationResponse


def export_user_data(user_id: UUID) -> dict[str, JsonValue]:
    notifications = db.session.scalars(
        select(Notification).where(Notification.user_id == user_id).order_by(Notification.sequence)
    )
    return {
        "notifications": [
            NotificationResponse.model_validate(notification).model_dump(mode="json")
            for notification in notifications
        ]
    }
