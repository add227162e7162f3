from datetime import datetime
from uuid import UUID

from pydantic import Field

from dormer.core.pagination import Page, PageQuery
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.listings.schemas import PropertySummary
from dormer.triage.models import TriageState

MAX_RANK = 1_000_000_000
MAX_ORDER_LENGTH = 2000


class TriagePath(RequestModel):
    property_id: UUID


class TriageQuery(PageQuery):
    state: TriageState | None = Field(default=None, description="Every state if omitted.")


class TriageRequest(RequestModel):
    state: TriageState
    set_id: UUID | None = None
    rank: int | None = Field(
        default=None,
        ge=-MAX_RANK,
        le=MAX_RANK,
        description="Restores a position on undo. By default a home goes to the end of View first "
        "and to the start of the other lists.",
    )


class TriageOrderRequest(RequestModel):
    property_ids: list[UUID] = Field(max_length=MAX_ORDER_LENGTH)


class TriageItem(ResponseModel):
    property: PropertySummary
    state: TriageState
    rank: int
    at: datetime


class TriageCounts(ResponseModel):
    view_first: int = 0
    saved: int = 0
    dismissed: int = 0


class TriagePage(Page[TriageItem]):
    counts: TriageCounts


class PropertyTriage(ResponseModel):
    state: TriageState | None = None
    rank: int | None = None
