"""Decides which agent may see a buyer. Every agent read and event goes through this module."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select

from dormer.accounts.guards import require_agent
from dormer.agents.models import AgentLink, AgentProfile, AgentStatus, LinkState
from dormer.core.database import db
from dormer.core.errors import ForbiddenError, NotFoundError

# The access rule, as a condition on AgentLink: the link is active and its agent is approved.
GRANTS_ACCESS = and_(
    AgentLink.state == LinkState.ACTIVE,
    exists()
    .where(AgentProfile.user_id == AgentLink.agent_id, AgentProfile.status == AgentStatus.APPROVED)
    .correlate(AgentLink),
)

_select_link = select(AgentLink).where(AgentLink.buyer_id == bindparam("buyer_id"), GRANTS_ACCESS)
_lock_link = _select_link.with_only_columns(AgentLink.id).with_for_update(key_share=True)
_reload_link = _select_link.execution_options(populate_existing=True)


def find_active_link(buyer_id: UUID, *, lock: bool = False) -> AgentLink | None:
    """Return the link through which an agent may see `buyer_id`, if there is one.

    Pass `lock=True` before writing anything for that agent. Unlinking or pausing then waits for
    this transaction, and removes what it wrote.
    """
    parameters = {"buyer_id": buyer_id}
    if not lock:
        return db.session.scalar(_select_link, parameters)
    link_id = db.session.scalar(_lock_link, parameters)
    if link_id is None:
        return None
    # A statement that waited for the lock still sees the agent's status from before the wait.
    link = db.session.scalar(_reload_link, parameters)
    return link if link and link.id == link_id else None


def build_not_found_error(buyer_id: UUID) -> NotFoundError:
    return NotFoundError("client_not_found", f"buyerId {buyer_id} is not the caller's client")


def require_client(agent_id: UUID, buyer_id: UUID, *, lock: bool = False) -> AgentLink:
    """Return the link between the two, or raise the same 404 as for an unknown `buyer_id`."""
    link = find_active_link(buyer_id, lock=lock)
    if link is None or link.agent_id != agent_id:
        raise build_not_found_error(buyer_id)
    return link


def require_approved_agent() -> UUID:
    """A route guard that admits an agent whose license an operator has approved."""
    return require_approval(require_agent())


def require_approval(agent_id: UUID) -> UUID:
    status = db.session.scalar(select(AgentProfile.status).where(AgentProfile.user_id == agent_id))
    if status != AgentStatus.APPROVED:
        raise ForbiddenError("agent_not_approved", f"The agent's status is {status}, not approved")
    return agent_id
