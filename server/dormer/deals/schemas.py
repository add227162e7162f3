from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Generic
from uuid import UUID

from pydantic import Field

from dormer.accounts.models import Role
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseModel
from dormer.deals.transitions import State
from dormer.listings.schemas import PropertySummary

MAX_AMOUNT = 1_000_000_000

DealNote = Annotated[str, Field(max_length=1000)]
PositiveAmount = Annotated[int, Field(ge=1, le=MAX_AMOUNT)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class DealStage(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class DealQuery(PageQuery):
    stage: DealStage | None = None
    property_id: UUID | None = None


class TimelineEntry(ResponseModel, Generic[State]):
    state: State
    role: Role | None = Field(description="Null when unlinking caused the change")
    at: datetime


class DealResponse(ResponseModel, Generic[State]):
    id: UUID
    buyer_id: UUID
    buyer_name: str
    agent_id: UUID | None
    agent_name: str | None
    property_id: UUID
    property: PropertySummary
    note: str
    state: State
    next_states: list[State] = Field(description="The states that the caller may set")
    updated_at: datetime


class DealEvent(ResponseModel):
    id: UUID
    buyer_id: UUID
    state: str


class UnlinkEffects(ResponseModel):
    open_showing_count: int
    open_offer_count: int
    draft_offer_count: int
    resets_letter_verification: bool
