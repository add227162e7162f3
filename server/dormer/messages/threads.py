"""Finds and lists threads. A thread exists for as long as its link grants access."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select, true
from sqlalchemy.orm import aliased

from dormer.accounts.models import Role, User
from dormer.agents.access import GRANTS_ACCESS, find_active_link
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.core.pagination import fetch_page
from dormer.listings.schemas import PropertySummary
from dormer.listings.summaries import load_summaries
from dormer.messages.models import Message
from dormer.messages.schemas import (
    MessageResponse,
    Participant,
    ThreadListQuery,
    ThreadPage,
    ThreadResponse,
)

LastMessage = aliased(
    Message,
    select(Message)
    .where(Message.link_id == AgentLink.id)
    .order_by(Message.sequence.desc())
    .limit(1)
    .lateral(),
    name="last_message",
)


def format_thread_id(link: AgentLink) -> str:
    return f"{link.buyer_id}_{link.agent_id}"


def get_counterpart_id(link: AgentLink, user: User) -> UUID:
    return link.agent_id if user.id == link.buyer_id else link.buyer_id


def build_not_found_error(thread_id: str) -> NotFoundError:
    return NotFoundError("thread_not_found", f"The caller has no thread {thread_id}")


def require_thread_link(user: User, thread_id: str, *, lock: bool = False) -> AgentLink:
    buyer_id, agent_id = map(UUID, thread_id.split("_"))
    link = find_active_link(buyer_id, lock=lock) if user.id in {buyer_id, agent_id} else None
    if link is None or link.agent_id != agent_id:
        raise build_not_found_error(thread_id)
    return link


def is_participant(user: User) -> ColumnElement[bool]:
    """Return the condition on AgentLink that selects the threads of `user`."""
    column = AgentLink.buyer_id if user.role is Role.BUYER else AgentLink.agent_id
    return and_(column == user.id, GRANTS_ACCESS)


def is_unread_by(user: User) -> ColumnElement[bool]:
    return and_(Message.read_at.is_(None), Message.sender_id != user.id)


def build_message(
    message: Message, link: AgentLink, summaries: dict[UUID, PropertySummary]
) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        thread_id=format_thread_id(link),
        sequence=message.sequence,
        sender_id=message.sender_id,
        text=message.text,
        property_id=message.property_id,
        property=summaries.get(message.property_id) if message.property_id else None,
        sent_at=message.sent_at,
        read_at=message.read_at,
    )


def load_shared_summaries(messages: list[Message | None]) -> dict[UUID, PropertySummary]:
    return load_summaries({item.property_id for item in messages if item and item.property_id})


def select_threads(user: User) -> Select[*tuple[Any, ...]]:
    in_thread = Message.link_id == AgentLink.id
    unread_count = select(func.count()).where(in_thread, is_unread_by(user))
    first_unreceipted_sequence = select(func.min(Message.sequence)).where(
        in_thread, Message.read_at.is_(None), Message.sender_id == user.id
    )
    counterpart_id = AgentLink.agent_id if user.role is Role.BUYER else AgentLink.buyer_id
    return (
        select(
            AgentLink,
            User,
            LastMessage,
            unread_count.scalar_subquery().label("unread_count"),
            func.coalesce(
                first_unreceipted_sequence.scalar_subquery() - 1, LastMessage.sequence, 0
            ).label("receipt_sequence"),
        )
        .join_from(AgentLink, User, User.id == counterpart_id)
        .outerjoin(LastMessage, true())
        .where(is_participant(user))
    )


def build_thread(
    row: Row[*tuple[Any, ...]], summaries: dict[UUID, PropertySummary]
) -> ThreadResponse:
    link, message = row.AgentLink, row.last_message
    return ThreadResponse(
        id=format_thread_id(link),
        link_id=link.id,
        buyer_id=link.buyer_id,
        since=link.since,
        counterpart=Participant.model_validate(row.User),
        last_message=message and build_message(message, link, summaries),
        unread_count=row.unread_count,
        receipt_sequence=row.receipt_sequence,
    )


def list_threads(user: User, query: ThreadListQuery) -> ThreadPage:
    statement = select_threads(user)
    if query.search:
        statement = statement.where(User.display_name.icontains(query.search, autoescape=True))
    last_activity_at = func.coalesce(LastMessage.sent_at, AgentLink.since)
    rows, cursor = fetch_page(statement, query, [last_activity_at, AgentLink.id])
    summaries = load_shared_summaries([row.last_message for row in rows])
    unread_count = db.session.execute(
        select(func.count())
        .join_from(AgentLink, Message)
        .where(is_participant(user), is_unread_by(user))
    ).scalar_one()
    return ThreadPage(
        items=[build_thread(row, summaries) for row in rows],
        next_cursor=cursor,
        unread_count=unread_count,
    )
