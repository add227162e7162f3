"""Links a buyer to an agent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from dormer.accounts.models import User
from dormer.agents.access import GRANTS_ACCESS
from dormer.agents.activity import record_client_activity
from dormer.agents.directory import AGENT_COLUMNS, get_agent_by_code, get_premium_agent
from dormer.agents.models import ActivityKind, AgentLink, AgentProfile, LinkSource, LinkState
from dormer.agents.schemas import (
    AgentLinkRequest,
    AgentLinkResponse,
    LeadDetails,
    LinkedAgent,
    LinkEvent,
)
from dormer.core.database import db
from dormer.core.errors import ConflictError, NotFoundError
from dormer.core.events import emit_after_commit
from dormer.core.idempotency import delete_responses_about
from dormer.core.rate_limits import enforce_rate_limit
from dormer.crm.events import queue_crm_event
from dormer.crm.models import CrmEvent
from dormer.notifications.models import Notification, NotificationKind
from dormer.notifications.service import NewNotification, create_notification

# Each link alerts an agent and posts a lead to their CRM.
LINK_LIMIT = "30/hour"
LEAD_DESCRIPTIONS = {
    LinkSource.CODE: "Linked with your agent code.",
    LinkSource.PREMIUM_MATCH: "Chose you from the premium agents in their area.",
}


def select_open_links() -> Select[AgentLink]:
    """Select the links that have not ended, paused ones included. This grants no access."""
    return select(AgentLink).where(AgentLink.state == LinkState.ACTIVE)


def lock_agent_links(agent_id: UUID) -> Sequence[AgentLink]:
    statement = select_open_links().where(AgentLink.agent_id == agent_id).order_by(AgentLink.id)
    return db.session.scalars(statement.with_for_update()).all()


def emit_link_event(link: AgentLink, *, has_access: bool) -> None:
    event = LinkEvent(buyer_id=link.buyer_id, agent_id=link.agent_id, has_access=has_access)
    emit_after_commit(link.buyer_id, "link.updated", event)
    emit_after_commit(link.agent_id, "link.updated", event)


def erase_client_copies(link: AgentLink) -> None:
    """Delete what the agent could read about the buyer without passing the access check."""
    db.session.execute(
        delete(Notification).filter_by(user_id=link.agent_id, client_id=link.buyer_id)
    )
    delete_responses_about(link.buyer_id, user_id=link.agent_id)


def build_no_link_error() -> NotFoundError:
    return NotFoundError("agent_link_not_found", "The buyer has no linked agent")


def describe_current_link(buyer_id: UUID) -> AgentLinkResponse:
    row = db.session.execute(
        select_open_links()
        .add_columns(*AGENT_COLUMNS, User.phone, User.email, GRANTS_ACCESS.label("has_access"))
        .join(User, User.id == AgentLink.agent_id)
        .join(AgentProfile)
        .where(AgentLink.buyer_id == buyer_id)
    ).first()
    if row is None:
        raise build_no_link_error()
    return AgentLinkResponse(
        id=row.AgentLink.id,
        buyer_id=buyer_id,
        agent_id=row.AgentLink.agent_id,
        source=row.AgentLink.source,
        state=row.AgentLink.state,
        since=row.AgentLink.since,
        is_paused=not row.has_access,
        agent=LinkedAgent.model_validate(row),
    )


def link_agent(buyer: User, request: AgentLinkRequest) -> AgentLinkResponse:
    """Link the agent that `request` names. Naming the current agent again changes nothing."""
    enforce_rate_limit(LINK_LIMIT, "link_agent", buyer.id)
    if request.agent_id:
        agent, source = get_premium_agent(buyer.id, request.agent_id), LinkSource.PREMIUM_MATCH
    else:
        agent, source = get_agent_by_code(buyer.id, request.agent_code or ""), LinkSource.CODE
    link_id = db.session.scalar(
        insert(AgentLink)
        .values(buyer_id=buyer.id, agent_id=agent.user_id, source=source)
        .on_conflict_do_nothing()
        .returning(AgentLink.id)
    )
    if link_id:
        # A status change in progress cannot see the new link, so wait for its outcome.
        profile = select(AgentProfile.user_id).where(AgentProfile.user_id == agent.user_id)
        db.session.execute(profile.with_for_update(read=True, key_share=True))
        _announce_lead(buyer)
    current_link = describe_current_link(buyer.id)
    if current_link.agent_id != agent.user_id:
        raise ConflictError("already_linked", "The buyer is linked to another agent; unlink first")
    return current_link


def _announce_lead(buyer: User) -> None:
    link = record_client_activity(buyer.id, ActivityKind.LINKED)
    if link is None:
        return
    create_notification(
        NewNotification(
            user_id=link.agent_id,
            client_id=buyer.id,
            kind=NotificationKind.NEW_CLIENT,
            ref_id=buyer.id,
            title=f"{buyer.display_name} is your new client",
            body=LEAD_DESCRIPTIONS[link.source],
        )
    )
    queue_crm_event(link, CrmEvent.LEAD_CREATED, LeadDetails(source=link.source))
    emit_link_event(link, has_access=True)
