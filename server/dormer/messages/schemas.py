from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from dormer.accounts.models import Role
from dormer.core.pagination import Page, PageQuery
from dormer.core.schemas import QueryModel, RequestModel, ResponseModel
from dormer.listings.schemas import PropertySummary
from dormer.messages.models import ConductReason

MAX_TEXT_LENGTH = 2000
MAX_SEQUENCE = 2**31 - 1
UUID_PATTERN = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"


class ThreadPath(RequestModel):
    thread_id: str = Field(
        pattern=f"^{UUID_PATTERN}_{UUID_PATTERN}$", description="buyerId_agentId"
    )


class ThreadListQuery(PageQuery):
    search: str = Field(default="", max_length=100, description="Part of the other user's name")


class MessageListQuery(PageQuery):
    after: UUID | None = Field(default=None, description="Lists only messages newer than this id")


class ReadThreadQuery(QueryModel):
    through: int = Field(
        default=MAX_SEQUENCE, ge=1, le=MAX_SEQUENCE, description="The last sequence that was seen"
    )


class MessageRequest(RequestModel):
    id: UUID | None = Field(default=None, description="Lets the app match its pending message")
    text: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    property_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.property_id is None:
            raise PydanticCustomError("message_empty", "text or propertyId is required")
        return self


class ConductReportRequest(RequestModel):
    message_id: UUID | None = None
    reason: ConductReason
    note: str = Field(default="", max_length=500)


class Participant(ResponseModel):
    id: UUID
    role: Role
    display_name: str


class MessageResponse(ResponseModel):
    id: UUID
    thread_id: str
    sequence: int
    sender_id: UUID
    text: str
    property_id: UUID | None
    property: PropertySummary | None
    sent_at: datetime
    read_at: datetime | None


class ThreadResponse(ResponseModel):
    id: str
    link_id: UUID
    buyer_id: UUID
    since: datetime
    counterpart: Participant
    last_message: MessageResponse | None
    unread_count: int
    # The other user has read each of the caller's messages up to this sequence.
    receipt_sequence: int


class ThreadPage(Page[ThreadResponse]):
    unread_count: int


class MessagePage(Page[MessageResponse]):
    thread: ThreadResponse


class ThreadEvent(ResponseModel):
    thread_id: str


class ReportedUser(Participant):
    """With the details by which the operator contacts them."""

    phone: str
    email: str | None


class ConductReportResponse(ResponseModel):
    id: UUID
    reporter: Participant
    reported_user: ReportedUser
    message_text: str | None
    reason: ConductReason
    note: str
    at: datetime


class ConductReportPage(Page[ConductReportResponse]):
    pass
