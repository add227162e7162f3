from datetime import datetime
from uuid import UUID

from pydantic import Field, JsonValue

from dormer.core.outbound import FailureCause
from dormer.core.pagination import Page
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.crm.models import CrmEvent, DeliveryState


class CrmConnectionRequest(RequestModel):
    crm_url: str = Field(min_length=1, max_length=2000)
    crm_secret: str | None = Field(
        default=None, min_length=1, max_length=200, description="Omit it to keep the stored one"
    )


class CrmConnectionResponse(ResponseModel):
    crm_url: str | None
    failed_delivery_count: int
    max_attempts: int


class CrmAttemptResult(ResponseModel):
    ok: bool
    error: FailureCause | None
    status_code: int | None


class CrmDeliveryPath(RequestModel):
    delivery_id: UUID


class CrmDeliveryEvent(ResponseModel):
    id: UUID
    state: DeliveryState


class CrmDeliveryResponse(ResponseModel):
    id: UUID
    agent_id: UUID
    client_name: str
    event: CrmEvent
    payload: str
    state: DeliveryState
    attempts: int
    next_attempt_at: datetime | None
    last_attempt_at: datetime | None
    last_error: FailureCause | None
    last_status_code: int | None
    created_at: datetime


class CrmDeliveryPage(Page[CrmDeliveryResponse]):
    pass


class CrmClient(ResponseModel):
    id: UUID
    display_name: str
    phone: str
    email: str | None


class CrmProperty(ResponseModel):
    id: UUID
    source_id: str
    address: str | None
    city: str
    state: str
    zip: str
    price: int
    time_zone: str


class CrmPayload(ResponseModel):
    id: UUID
    event: str
    occurred_at: datetime
    data: dict[str, JsonValue]
