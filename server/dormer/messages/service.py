"""Sends, lists and reads the messages of one thread."""

from uuid import uuid4

from sqlalchemy import exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from dormer.accounts.models import User
from dormer.agents.activity import record_client_activity
from dormer.agents.models import ActivityKind, AgentLink
from dormer.core.database import db
from dormer.core.errors import ConflictError
from dormer.core.events import emit_after_commit
from dormer.core.pagination import fetch_page
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.listings.service import get_property
from dormer.messages.models import Message
from dormer.messages.schemas import (
    MessageListQuery,
    MessagePage,
    MessageRequest,
    MessageResponse,
    ThreadEvent,
)
from dormer.messages.threads import (
    build_message,
    build_not_found_error,
    build_thread,
    get_counterpart_id,
    is_unread_by,
    load_shared_summaries,
    require_thread_link,
    select_threads,
)
from dormer.notifications.models import NotificationKind
from dormer.notifications.schemas import ReadNotificationsRequest
from dormer.notifications.service import (
    NewNotification,
    create_notification,
    mark_notifications_read,
)

SEND_RATE_LIMIT = "60/minute;1000/day"
MAX_PREVIEW_LENGTH = 140


def list_messages(user: User, thread_id: str, query: MessageListQuery) -> MessagePage:
    link = require_thread_link(user, thread_id)
    statement = select(Message).where(Message.link_id == link.id)
    if query.after:
        # An id from an earlier link selects the whole thread.
        seen_sequence = statement.with_only_columns(Message.sequence).where(
            Message.id == query.after
        )
        statement = statement.where(
            Message.sequence > func.coalesce(seen_sequence.correlate(None).scalar_subquery(), 0)
        )
    rows, cursor = fetch_page(statement, query, [Message.sequence])
    thread_row = db.session.execute(select_threads(user).where(AgentLink.id == link.id)).first()
    if thread_row is None:
        raise build_not_found_error(thread_id)
    summaries = load_shared_summaries([thread_row.last_message, *(row.Message for row in rows)])
    return MessagePage(
        items=[build_message(row.Message, link, summaries) for row in rows],
        next_cursor=cursor,
        thread=build_thread(thread_row, summaries),
    )


def send_message(sender: User, thread_id: str, request: MessageRequest) -> MessageResponse:
    # The link's lock also serializes the thread's sequence numbers.
    link = require_thread_link(sender, thread_id, lock=True)
    enforce_rate_limit(SEND_RATE_LIMIT, "send_message", sender.id)
    if request.property_id:
        get_property(request.property_id)

    last_sequence = select(func.max(Message.sequence)).where(Message.link_id == link.id)
    message = db.session.scalar(
        insert(Message)
        .values(
            id=request.id or uuid4(),
            link_id=link.id,
            sequence=func.coalesce(last_sequence.scalar_subquery(), 0) + 1,
            sender_id=sender.id,
            text=request.text,
            property_id=request.property_id,
        )
        .on_conflict_do_nothing(index_elements=[Message.id])
        .returning(Message)
    )
    if message is None:
        raise ConflictError("message_id_taken", f"A message has the id {request.id}", field="id")

    response = build_message(message, link, load_shared_summaries([message]))
    _announce_message(response, sender, link)
    return response


def _format_preview(message: MessageResponse) -> str:
    text = " ".join(message.text.split())
    if not text and message.property:
        return f"Shared {message.property.address or 'a home'}"
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[: MAX_PREVIEW_LENGTH - 1]}…"


def _announce_message(message: MessageResponse, sender: User, link: AgentLink) -> None:
    recipient_id = get_counterpart_id(link, sender)
    is_from_buyer = sender.id == link.buyer_id
    # The sender's other devices need the event too.
    for user_id in (recipient_id, sender.id):
        emit_after_commit(user_id, "message.new", message)
    if is_from_buyer:
        record_client_activity(sender.id, ActivityKind.MESSAGE_SENT)
    create_notification(
        NewNotification(
            user_id=recipient_id,
            kind=NotificationKind.MESSAGE,
            ref_id=message.thread_id,
            title=sender.display_name,
            body=_format_preview(message),
            client_id=sender.id if is_from_buyer else None,
        )
    )


def mark_thread_read(reader: User, thread_id: str, through_sequence: int) -> None:
    link = require_thread_link(reader, thread_id, lock=True)
    unread_conditions = (Message.link_id == link.id, is_unread_by(reader))
    result = db.session.connection().execute(
        update(Message)
        .where(*unread_conditions, Message.sequence <= through_sequence)
        .values(read_at=get_now())
    )
    if result.rowcount == 0:
        return
    if not db.session.scalar(select(exists().where(*unread_conditions))):
        mark_notifications_read(reader.id, ReadNotificationsRequest(ref_id=thread_id))
    for user_id in (link.buyer_id, link.agent_id):
        emit_after_commit(user_id, "message.read", ThreadEvent(thread_id=thread_id))
