import re
from datetime import datetime
from functools import cache
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from dormer.agents.models import ActivityKind, AgentStatus, ClientBadge, LinkSource, LinkState
from dormer.core.pagination import Page, PageQuery
from dormer.core.schemas import QueryModel, RequestModel, ResponseModel
from dormer.geo import load_zip_areas
from dormer.listings.schemas import PropertySummary
from dormer.preferences.schemas import Unique, Zip

MAX_SERVICE_ZIP_COUNT = 500


@cache
def list_states() -> frozenset[str]:
    return frozenset(area.state for area in load_zip_areas().values())


def normalize_state(value: str) -> str:
    if value.upper() not in list_states():
        raise PydanticCustomError("unknown_state", "Not the postal code of a United States state")
    return value.upper()


def normalize_license_no(value: str) -> str:
    license_no = value.removeprefix("#").strip().upper()
    if not re.fullmatch(r"(?=.*[0-9])[A-Z0-9][A-Z0-9 ./-]{2,}", license_no):
        raise PydanticCustomError(
            "invalid_license_no", "Expected 3 or more letters, digits or . / -, with a digit"
        )
    return license_no


def normalize_agent_code(value: str) -> str:
    return re.sub(r"[\s-]", "", value).upper()


AgentCode = Annotated[
    str, StringConstraints(min_length=1, max_length=20), AfterValidator(normalize_agent_code)
]


class AgentProfileRequest(RequestModel):
    license_no: Annotated[str, Field(max_length=30), AfterValidator(normalize_license_no)]
    license_state: Annotated[str, Field(max_length=2), AfterValidator(normalize_state)]
    brokerage: str = Field(min_length=1, max_length=100)
    service_zips: Annotated[list[Zip], Unique] = Field(
        min_length=1, max_length=MAX_SERVICE_ZIP_COUNT
    )


class AgentProfileDetails(ResponseModel):
    user_id: UUID
    license_no: str
    license_state: str
    brokerage: str
    service_zips: list[str]
    status: AgentStatus
    reject_reason: str | None
    submitted_at: datetime
    premium: bool
    agent_code: str
    client_count: int


class AgentProfileResponse(AgentProfileDetails):
    crm_url: str | None


class AgentSummary(ResponseModel):
    """What a buyer sees of an agent before linking."""

    user_id: UUID
    display_name: str
    brokerage: str
    license_no: str
    license_state: str
    premium: bool


class LinkedAgent(AgentSummary):
    phone: str
    email: str | None


class PremiumAgentQuery(QueryModel):
    set_id: UUID | None = Field(default=None, description="Every set of the buyer if omitted.")


class PremiumAgentPage(Page[AgentSummary]):
    pass


class AgentCodeRequest(RequestModel):
    agent_code: AgentCode


class AgentLinkRequest(RequestModel):
    agent_code: AgentCode | None = None
    agent_id: UUID | None = Field(default=None, description="A premium agent.")

    @model_validator(mode="after")
    def require_one_identifier(self) -> Self:
        if (self.agent_code is None) == (self.agent_id is None):
            raise PydanticCustomError("agent_required", "Send either agentCode or agentId")
        return self


class AgentLinkResponse(ResponseModel):
    id: UUID
    buyer_id: UUID
    agent_id: UUID
    source: LinkSource
    state: LinkState
    since: datetime
    is_paused: bool = Field(description="The agent is no longer approved, and sees nothing.")
    agent: LinkedAgent


class LinkEvent(ResponseModel):
    buyer_id: UUID
    agent_id: UUID
    has_access: bool


class LeadDetails(ResponseModel):
    source: LinkSource


class ClientPath(RequestModel):
    buyer_id: UUID


class ClientBadgePath(ClientPath):
    badge: ClientBadge


class ClientQuery(PageQuery):
    search: str = Field(default="", max_length=100, description="Part of a name, email or phone.")
    badge: ClientBadge | None = None


class ClientMatchQuery(PageQuery):
    set_id: UUID | None = Field(default=None, description="The client's first set if omitted.")


class ClientSearchSummary(ResponseModel):
    name: str
    area_label: str | None
    price_min: int | None
    price_max: int | None


class Client(ResponseModel):
    buyer_id: UUID
    display_name: str
    phone: str
    email: str | None
    source: LinkSource
    since: datetime
    badges: list[ClientBadge]
    last_activity_at: datetime
    last_activity_kind: ActivityKind
    last_activity_address: str | None
    first_set: ClientSearchSummary | None


class BadgeCounts(ResponseModel):
    preferences: int
    showings: int
    offers: int
    letter: int


class ClientPage(Page[Client]):
    """The counts cover the whole pipeline, whatever the filters."""

    client_count: int
    badged_client_count: int
    badge_counts: BadgeCounts


class ClientIds(ResponseModel):
    buyer_ids: list[UUID]


class ClientActivityItem(ResponseModel):
    id: UUID
    kind: ActivityKind
    at: datetime
    property: PropertySummary | None


class ClientActivityPage(Page[ClientActivityItem]):
    pass
