from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dormer.core.schemas import RequestModel, ResponseModel
from dormer.deals.schemas import CalendarDate, PositiveAmount
from dormer.letters.images import MAX_BASE64_LENGTH
from dormer.letters.models import LetterState

ImageData = Annotated[
    str, Field(max_length=MAX_BASE64_LENGTH, description="Base64 of a JPEG, PNG or WebP image")
]
LenderName = Annotated[str, Field(min_length=1, max_length=100)]


class LetterPath(RequestModel):
    letter_id: UUID


class LetterRequest(RequestModel):
    image_data: ImageData
    lender: LenderName
    amount: PositiveAmount
    expires_on: CalendarDate


class LetterChanges(RequestModel):
    image_data: ImageData | None = None
    lender: LenderName | None = None
    amount: PositiveAmount | None = None
    expires_on: CalendarDate | None = None


class LetterTransitionRequest(RequestModel):
    state: LetterState
    reject_reason: str | None = Field(default=None, max_length=500)


class LetterSummary(ResponseModel):
    id: UUID
    buyer_id: UUID
    lender: str
    amount: int
    expires_on: date
    state: LetterState
    reject_reason: str | None
    verified_by: UUID | None
    uploaded_at: datetime
    reviewed_at: datetime | None


class LetterResponse(LetterSummary):
    image_data: str = Field(description="Base64 of a JPEG image")


class LetterSummaryResponse(ResponseModel):
    letter: LetterSummary | None
