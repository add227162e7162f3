from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from dormer.core.pagination import Page
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.crm.schemas import CrmProperty
from dormer.deals.schemas import DealNote, DealResponse, TimelineEntry
from dormer.showings.models import ShowingState


class ShowingPath(RequestModel):
    showing_id: UUID


class ShowingRequest(RequestModel):
    property_id: UUID
    set_id: UUID | None = None
    slots: list[AwareDatetime] = Field(min_length=1, max_length=3)
    note: DealNote = ""


class ShowingTransitionRequest(RequestModel):
    state: ShowingState
    confirmed_slot: AwareDatetime | None = None
    expected_state: ShowingState | None = Field(
        default=None, description="The state that the caller saw. Any other is a conflict."
    )


class ShowingTimelineEntry(TimelineEntry[ShowingState]):
    pass


class SlotOverlap(ResponseModel):
    """Another confirmed showing of the same agent that overlaps `slot`."""

    slot: datetime
    showing_id: UUID
    buyer_id: UUID
    buyer_name: str
    confirmed_slot: datetime


class ShowingResponse(DealResponse[ShowingState]):
    slots: list[datetime]
    confirmed_slot: datetime | None
    duration_minutes: int
    overlaps: list[SlotOverlap] = Field(description="Always empty for a buyer")
    timeline: list[ShowingTimelineEntry]


class ShowingPage(Page[ShowingResponse]):
    pass


class CrmShowing(ResponseModel):
    id: UUID
    slots: list[datetime]
    note: str


class ShowingRequestedData(ResponseModel):
    showing: CrmShowing
    property: CrmProperty
