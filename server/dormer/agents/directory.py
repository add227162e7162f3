"""Finds an approved agent for a buyer: by code, or among the premium agents of an area."""

import random
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select, update

from dormer.accounts.models import User
from dormer.agents.models import AgentProfile, AgentStatus
from dormer.agents.schemas import AgentSummary
from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.core.rate_limits import enforce_rate_limit
from dormer.matching.filters import list_searched_zips
from dormer.preferences.lookup import get_preference_set
from dormer.preferences.models import PreferenceSet

CODE_ATTEMPT_LIMITS = "10/minute;30/hour;60/day"
PREMIUM_AGENT_COUNT = 3

AGENT_COLUMNS = (
    AgentProfile.user_id,
    User.display_name,
    AgentProfile.brokerage,
    AgentProfile.license_no,
    AgentProfile.license_state,
    AgentProfile.premium,
)


def _select_approved_agents() -> Select[UUID, str, str, str, str, bool]:
    return (
        select(*AGENT_COLUMNS)
        .join_from(AgentProfile, User)
        .where(AgentProfile.status == AgentStatus.APPROVED)
    )


def get_agent_by_code(buyer_id: UUID, agent_code: str) -> AgentSummary:
    enforce_rate_limit(CODE_ATTEMPT_LIMITS, "enter_agent_code", buyer_id)
    statement = _select_approved_agents().where(AgentProfile.agent_code == agent_code)
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError(
            "agent_code_not_found", "No approved agent has this agentCode", field="agentCode"
        )
    return AgentSummary.model_validate(row)


def _build_premium_condition(buyer_id: UUID, set_id: UUID | None = None) -> ColumnElement[bool]:
    own_sets = select(PreferenceSet).where(PreferenceSet.buyer_id == buyer_id)
    sets = [get_preference_set(buyer_id, set_id)] if set_id else db.session.scalars(own_sets).all()
    zips = [zip_code for criteria in sets for zip_code in list_searched_zips(criteria)]
    return and_(AgentProfile.premium, AgentProfile.service_zips.overlap(zips))


def get_premium_agent(buyer_id: UUID, agent_id: UUID) -> AgentSummary:
    statement = _select_approved_agents().where(
        User.id == agent_id, _build_premium_condition(buyer_id)
    )
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError(
            "premium_agent_not_found",
            f"agentId {agent_id} is not a premium agent who serves one of the caller's sets",
        )
    return AgentSummary.model_validate(row)


def rotate_premium_agents(buyer_id: UUID, set_id: UUID | None) -> list[AgentSummary]:
    """Return the agents of the area who were offered longest ago, and move them to the end."""
    statement = (
        _select_approved_agents()
        .where(_build_premium_condition(buyer_id, set_id))
        .order_by(AgentProfile.rotation_index, AgentProfile.user_id)
        .limit(PREMIUM_AGENT_COUNT)
    )
    agents = [AgentSummary.model_validate(row) for row in db.session.execute(statement)]
    last_index = db.session.scalar(
        select(func.max(AgentProfile.rotation_index)).where(AgentProfile.premium)
    )
    indexes = {agent.user_id: index for index, agent in enumerate(agents, (last_index or 0) + 1)}
    # Rows are updated in key order, so that concurrent rotations cannot deadlock.
    for agent_id, index in sorted(indexes.items()):
        db.session.execute(
            update(AgentProfile)
            .where(AgentProfile.user_id == agent_id)
            .values(rotation_index=index)
        )
    # Buyers choose the first card most often.
    return random.sample(agents, len(agents))
