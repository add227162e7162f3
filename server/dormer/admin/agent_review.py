"""The operator's review of agents' licenses, and the premium status."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select
from sqlalchemy.orm import aliased

from dormer.accounts.models import User
from dormer.admin.audit import record_action
from dormer.admin.models import AdminActionKind
from dormer.admin.schemas import AdminAgent, AdminAgentPage, AdminAgentQuery, AdminAgentUpdate
from dormer.agents.models import AgentProfile, AgentStatus
from dormer.agents.profiles import CLIENT_COUNT, get_profile, set_status
from dormer.core.database import db
from dormer.core.errors import ConflictError
from dormer.core.pagination import fetch_page
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notification

STATUS_ACTIONS = {
    AgentStatus.APPROVED: AdminActionKind.AGENT_APPROVED,
    AgentStatus.REJECTED: AdminActionKind.AGENT_REJECTED,
    AgentStatus.PENDING: AdminActionKind.AGENT_SET_PENDING,
}
NOTIFICATION_TITLES = {
    AdminActionKind.AGENT_APPROVED: "Your license is approved",
    AdminActionKind.AGENT_REJECTED: "We couldn’t verify your license",  # noqa: RUF001
    AdminActionKind.AGENT_SET_PENDING: "Your license is under review",
    AdminActionKind.PREMIUM_GRANTED: "You are now a premium agent",
    AdminActionKind.PREMIUM_REVOKED: "Your premium status has ended",
}


def _select_agents() -> Select[*tuple[Any, ...]]:
    other = aliased(AgentProfile)
    is_license_shared = exists().where(
        other.license_no == AgentProfile.license_no,
        other.license_state == AgentProfile.license_state,
        other.user_id != AgentProfile.user_id,
    )
    return select(
        *AgentProfile.__table__.columns,
        User.display_name,
        User.phone,
        User.email,
        CLIENT_COUNT.label("client_count"),
        is_license_shared.label("is_license_shared"),
    ).join_from(AgentProfile, User)


def count_pending_agents() -> int:
    statement = select(func.count()).where(AgentProfile.status == AgentStatus.PENDING)
    return db.session.execute(statement).scalar_one()


def list_agents(query: AdminAgentQuery) -> AdminAgentPage:
    """List pending agents by longest wait, and the others by newest submission."""
    statement = _select_agents()
    if query.status:
        statement = statement.where(AgentProfile.status == query.status)
    searched_columns = (User.display_name, AgentProfile.license_no, AgentProfile.brokerage)
    for word in query.search.split():
        matches = (column.icontains(word, autoescape=True) for column in searched_columns)
        statement = statement.where(or_(*matches))
    rows, cursor = fetch_page(
        statement,
        query,
        [AgentProfile.submitted_at, AgentProfile.user_id],
        descending=query.status != AgentStatus.PENDING,
    )
    items = [AdminAgent.model_validate(row) for row in rows]
    return AdminAgentPage(items=items, next_cursor=cursor)


def update_agent(operator: User, agent_id: UUID, changes: AdminAgentUpdate) -> AdminAgent:
    """Apply `changes`. A value that is already set is neither recorded nor announced."""
    profile = get_profile(agent_id, lock=True)
    if changes.submitted_at and changes.submitted_at != profile.submitted_at:
        raise ConflictError("license_changed", "The agent sent another license after submittedAt")
    if changes.status and changes.status != profile.status:
        set_status(profile, changes.status, changes.reject_reason)
        _announce_action(operator, agent_id, STATUS_ACTIONS[changes.status], profile.reject_reason)
    if changes.premium is not None and changes.premium != profile.premium:
        profile.premium = changes.premium
        kind = (
            AdminActionKind.PREMIUM_GRANTED if changes.premium else AdminActionKind.PREMIUM_REVOKED
        )
        _announce_action(operator, agent_id, kind)
    db.session.flush()
    row = db.session.execute(_select_agents().where(AgentProfile.user_id == agent_id)).one()
    return AdminAgent.model_validate(row)


def _announce_action(
    operator: User, agent_id: UUID, kind: AdminActionKind, note: str | None = None
) -> None:
    record_action(operator, kind, user_id=agent_id, note=note)
    create_notification(
        NewNotification(
            user_id=agent_id,
            kind=NotificationKind.AGENT_STATUS,
            ref_id=agent_id,
            title=NOTIFICATION_TITLES[kind],
            body=note or "",
        )
    )
