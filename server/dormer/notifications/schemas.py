from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from dormer.core.pagination import Page
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.notifications.models import NotificationKind


class NotificationResponse(ResponseModel):
    id: UUID
    user_id: UUID
    client_id: UUID | None
    kind: NotificationKind
    ref_id: str
    title: str
    body: str
    at: datetime
    read: bool


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class ReadNotificationsRequest(RequestModel):
    """Selects the notifications that meet every given condition; none selects all."""

    ids: list[UUID] | None = Field(default=None, max_length=100)
    ref_id: str | None = Field(default=None, max_length=100)
    until: AwareDatetime | None = None
