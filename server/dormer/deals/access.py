"""Reads and locks the showings and offers that a buyer or an agent may see.

Locks are taken in one order: the buyer's deals lock, the agent link, then the row.
"""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row, Select, inspect, select
from sqlalchemy.orm import aliased

from dormer.accounts.guards import get_current_user, require_user
from dormer.accounts.models import Role, User
from dormer.agents.access import (
    GRANTS_ACCESS,
    find_active_link,
    require_approval,
    require_client,
)
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.core.errors import ConflictError, NotFoundError
from dormer.core.locks import acquire_transaction_lock
from dormer.core.pagination import fetch_page
from dormer.deals.models import Deal
from dormer.deals.schemas import DealQuery, DealStage
from dormer.deals.transitions import build_state_conflict
from dormer.listings.enums import ON_MARKET_STATUSES
from dormer.listings.models import Property
from dormer.listings.summaries import load_summaries

DealModel = TypeVar("DealModel", bound=Deal)
# The deal, followed by `buyer_name`, `agent_id` and `agent_name`.
DealRow = Row[*tuple[Any, ...]]

Buyer = aliased(User, name="buyer")
Agent = aliased(User, name="agent")


def require_participant() -> UUID:
    """A route guard that admits a buyer or an approved agent."""
    user_id = require_user(Role.BUYER, Role.AGENT)
    return require_approval(user_id) if get_current_user().role == Role.AGENT else user_id


def select_deals(model: type[Deal], viewer: User) -> Select[*tuple[Any, ...]]:
    statement = (
        select(
            model,
            Buyer.display_name.label("buyer_name"),
            AgentLink.agent_id,
            Agent.display_name.label("agent_name"),
        )
        .join(Buyer, Buyer.id == model.buyer_id)
        .outerjoin(AgentLink, AgentLink.id == model.link_id)
        .outerjoin(Agent, Agent.id == AgentLink.agent_id)
    )
    if viewer.role == Role.BUYER:
        return statement.where(model.buyer_id == viewer.id)
    return statement.where(AgentLink.agent_id == viewer.id, GRANTS_ACCESS)


def get_deal_row(model: type[Deal], viewer: User, deal_id: UUID) -> DealRow:
    row = db.session.execute(select_deals(model, viewer).where(model.id == deal_id)).one_or_none()
    if row is None:
        name = model.__name__.lower()
        raise NotFoundError(f"{name}_not_found", f"The caller has no {name} with the id {deal_id}")
    return row


def fetch_deal_page(
    model: type[Deal], viewer: User, query: DealQuery, buyer_id: UUID | None
) -> tuple[Sequence[DealRow], str | None]:
    """Return open rows, then closed ones, each latest first. Only an agent passes `buyer_id`."""
    statement = select_deals(model, viewer)
    if buyer_id:
        statement = statement.where(model.link_id == require_client(viewer.id, buyer_id).id)
    if query.property_id:
        statement = statement.where(model.property_id == query.property_id)
    is_open = model.state.in_(model.OPEN_STATES)
    if query.stage:
        statement = statement.where(is_open if query.stage == DealStage.OPEN else ~is_open)
    return fetch_page(statement, query, [is_open, model.updated_at, model.id])


def load_response_fields(rows: Sequence[DealRow]) -> list[dict[str, Any]]:
    """Return each row's columns, participants and property card, by response field name."""
    summaries = load_summaries({row[0].property_id for row in rows})
    return [
        {**inspect(row[0]).dict, **row._asdict(), "property": summaries[row[0].property_id]}
        for row in rows
    ]


def lock_buyer_deals(buyer_id: UUID) -> None:
    """Serialize the buyer's writes that look for an existing row before they insert one."""
    acquire_transaction_lock(f"deals:{buyer_id}")


def lock_deal(
    model: type[DealModel], viewer: User, deal_id: UUID, expected_state: StrEnum | None = None
) -> tuple[DealModel, AgentLink | None]:
    """Lock a deal and its buyer's active link.

    Raise a conflict if the state is not `expected_state`, which defaults to the state before the
    wait for the locks. Of two simultaneous transitions, only the first therefore succeeds.
    """
    deal: DealModel = get_deal_row(model, viewer, deal_id)[0]
    expected_state = expected_state or deal.state
    if viewer.role == Role.AGENT:
        link: AgentLink | None = require_client(viewer.id, deal.buyer_id, lock=True)
    else:
        link = find_active_link(deal.buyer_id, lock=True)
    db.session.refresh(deal, with_for_update=True)
    if deal.state != expected_state:
        raise build_state_conflict(deal.state, f"state is {deal.state}, not {expected_state}")
    return deal, link


def require_agent_link(link: AgentLink | None) -> AgentLink:
    if link is None:
        raise ConflictError("agent_required", "The buyer has no active link to an approved agent")
    return link


def require_on_market(listing: Property) -> None:
    if listing.status not in ON_MARKET_STATUSES:
        raise ConflictError(
            "property_unavailable",
            f"The status of property {listing.id} is {listing.status}",
            parameters={"status": listing.status},
        )
