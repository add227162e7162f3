"""An agent's license details and their review status."""

import secrets
from uuid import UUID

from sqlalchemy import func, select

from dormer.accounts.models import User
from dormer.admin.alerts import notify_operators
from dormer.agents.access import GRANTS_ACCESS
from dormer.agents.links import emit_link_event, erase_client_copies, lock_agent_links
from dormer.agents.models import AgentLink, AgentProfile, AgentStatus
from dormer.agents.schemas import AgentProfileRequest, AgentProfileResponse
from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.crm.models import CrmConnection

# Without 0, 1, I, L and O, which people confuse when a code is read aloud or printed.
AGENT_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
AGENT_CODE_LENGTH = 8
REVIEW_REQUEST_LIMITS = "10/hour"

CLIENT_COUNT = (
    select(func.count(AgentLink.id))
    .where(AgentLink.agent_id == AgentProfile.user_id, GRANTS_ACCESS)
    .correlate(AgentProfile)
    .scalar_subquery()
)


def generate_agent_code() -> str:
    return "".join(secrets.choice(AGENT_CODE_ALPHABET) for _ in range(AGENT_CODE_LENGTH))


def get_profile(agent_id: UUID, *, lock: bool = False) -> AgentProfile:
    profile = db.session.get(AgentProfile, agent_id, with_for_update=lock or None)
    if profile is None:
        raise NotFoundError("agent_profile_not_found", f"userId {agent_id} has no agent profile")
    return profile


def describe_profile(profile: AgentProfile) -> AgentProfileResponse:
    statement = select(
        *AgentProfile.__table__.columns,
        CLIENT_COUNT.label("client_count"),
        CrmConnection.url.label("crm_url"),
    ).outerjoin_from(AgentProfile, CrmConnection, CrmConnection.agent_id == AgentProfile.user_id)
    row = db.session.execute(statement.where(AgentProfile.user_id == profile.user_id)).one()
    return AgentProfileResponse.model_validate(row)


def save_profile(agent: User, request: AgentProfileRequest) -> AgentProfile:
    """Create or update the profile. A new license, or any save after a rejection, is reviewed."""
    # The user's row stands in as the lock while no profile exists.
    db.session.refresh(agent, with_for_update={"key_share": True})
    profile = db.session.get(AgentProfile, agent.id, with_for_update=True)
    if profile is None:
        profile = AgentProfile(user_id=agent.id, agent_code=generate_agent_code())
    needs_review = (
        profile.status == AgentStatus.REJECTED
        or profile.license_no != request.license_no
        or profile.license_state != request.license_state
    )
    profile.license_no = request.license_no
    profile.license_state = request.license_state
    profile.brokerage = request.brokerage
    profile.service_zips = request.service_zips
    db.session.add(profile)
    if needs_review:
        _request_review(agent, profile)
    db.session.flush()
    return profile


def _request_review(agent: User, profile: AgentProfile) -> None:
    enforce_rate_limit(REVIEW_REQUEST_LIMITS, "request_license_review", agent.id)
    profile.submitted_at = get_now()
    set_status(profile, AgentStatus.PENDING)
    notify_operators("agents", "An agent is waiting for review", f"{profile.license_state} license")


def set_status(
    profile: AgentProfile, status: AgentStatus, reject_reason: str | None = None
) -> None:
    """Change the review status. The agent's links are paused unless it is approved."""
    had_access = profile.status == AgentStatus.APPROVED
    has_access = status == AgentStatus.APPROVED
    profile.status = status
    profile.reject_reason = reject_reason if status == AgentStatus.REJECTED else None
    if had_access == has_access:
        return
    for link in lock_agent_links(profile.user_id):
        emit_link_event(link, has_access=has_access)
        if not has_access:
            erase_client_copies(link)
