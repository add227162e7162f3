from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from dormer.admin.models import AdminActionKind
from dormer.agents.models import AgentStatus
from dormer.agents.schemas import AgentProfileDetails
from dormer.core.pagination import Page, PageQuery
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.listings.enums import ModerationAction

MAX_NOTE_LENGTH = 300


class AdminAgentQuery(PageQuery):
    status: AgentStatus | None = None
    search: str = Field(default="", max_length=100, description="A name, license or brokerage.")


class AdminAgentPath(RequestModel):
    user_id: UUID


class AdminAgentUpdate(RequestModel):
    status: AgentStatus | None = None
    reject_reason: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    premium: bool | None = None
    submitted_at: AwareDatetime | None = Field(
        default=None, description="The submission that was reviewed. A newer one gives a 409."
    )


class AdminAgent(AgentProfileDetails):
    display_name: str
    phone: str
    email: str | None
    is_license_shared: bool = Field(description="Another account claims the same license.")


class AdminAgentPage(Page[AdminAgent]):
    pass


class ModerationQuery(PageQuery):
    hidden: bool = Field(default=False, description="List the hidden listings instead.")


class ModerationPath(RequestModel):
    id: UUID


class ModerationRequest(RequestModel):
    action: ModerationAction


class ResolutionRequest(RequestModel):
    note: str = Field(default="", max_length=MAX_NOTE_LENGTH)


class AdminActionResponse(ResponseModel):
    id: UUID
    operator_name: str
    kind: AdminActionKind
    subject_name: str | None = Field(description="A name or an address; null once deleted.")
    note: str | None
    at: datetime


class AdminActionPage(Page[AdminActionResponse]):
    pass


class AdminQueueCounts(ResponseModel):
    agents: int
    listings: int
    conduct: int
