from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from dormer.core.pagination import Page
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.crm.schemas import CrmProperty
from dormer.deals.schemas import (
    MAX_AMOUNT,
    CalendarDate,
    DealNote,
    DealResponse,
    PositiveAmount,
    TimelineEntry,
)
from dormer.offers.models import Contingency, Financing, OfferState
from dormer.preferences.schemas import Unique


class OfferPath(RequestModel):
    offer_id: UUID


class OfferTerms(RequestModel):
    price: PositiveAmount
    earnest: int = Field(ge=0, le=MAX_AMOUNT)
    financing: Financing
    closing_date: CalendarDate
    contingencies: Annotated[list[Contingency], Unique] = Field(
        default=[], max_length=len(Contingency)
    )
    note: DealNote = ""

    @field_validator("earnest")
    @classmethod
    def check_earnest(cls, earnest: int, info: ValidationInfo) -> int:
        if earnest > info.data.get("price", MAX_AMOUNT):
            raise PydanticCustomError("earnest_above_price", "earnest must not exceed price")
        return earnest


class OfferRequest(OfferTerms):
    id: UUID | None = Field(
        default=None,
        description="Lets an offline client name its draft. A known id updates that draft.",
    )
    property_id: UUID
    set_id: UUID | None = None


class OfferTransitionRequest(RequestModel):
    state: OfferState
    expected_state: OfferState | None = Field(
        default=None, description="The state that the caller saw. Any other is a conflict."
    )


class OfferTimelineEntry(TimelineEntry[OfferState]):
    pass


class OfferTermsResponse(ResponseModel):
    id: UUID
    price: int
    earnest: int
    financing: Financing
    closing_date: date
    contingencies: list[Contingency]
    note: str


class OfferResponse(DealResponse[OfferState], OfferTermsResponse):
    timeline: list[OfferTimelineEntry]


class OfferPage(Page[OfferResponse]):
    pass


class OfferStartedData(ResponseModel):
    offer: OfferTermsResponse
    property: CrmProperty
