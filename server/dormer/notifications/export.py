from uuid import UUID

from sqlalchemy import select

from dormer.core.exports import fetch_records
from dormer.notifications.models import Notification
from dormer.notifications.schemas import NotificationResponse


def export_user_data(user_id: UUID) -> dict[str, object]:
    columns = [getattr(Notification, name) for name in NotificationResponse.model_fields]
    statement = select(*columns).where(Notification.user_id == user_id)
    return {"notifications": fetch_records(statement.order_by(Notification.sequence))}
