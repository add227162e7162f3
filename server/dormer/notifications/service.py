"""The inbox. Its rows are the record; socket events and pushes only announce them."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Text,
    and_,
    bindparam,
    cast,
    delete,
    func,
    insert,
    select,
    sql,
)

from dormer.core.database import db
from dormer.core.events import emit_after_commit
from dormer.core.pagination import PageQuery, fetch_page
from dormer.core.services import get_now
from dormer.core.tasks import enqueue_after_commit
from dormer.notifications.models import Notification, NotificationKind, UnreadNotification
from dormer.notifications.schemas import (
    NotificationPage,
    NotificationResponse,
    ReadNotificationsRequest,
)
from dormer.notifications.tasks import send_due_pushes

_INSERTED_COLUMNS = [column for column in Notification.__table__.c if column.key != "sequence"]
# One statement inserts any number of notifications and their rows in unread_notifications.
_new_rows = (
    func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
    .table_valued(*(sql.column(column.key, column.type) for column in _INSERTED_COLUMNS))
    .render_derived(with_types=True)
)
_inserted_keys = (
    insert(Notification)
    .from_select(_INSERTED_COLUMNS, select(_new_rows))
    .returning(Notification.user_id, Notification.sequence)
    .cte()
)
_insert_unread_notifications = insert(UnreadNotification).from_select(
    ["user_id", "sequence"], select(_inserted_keys)
)
_IS_SAME_NOTIFICATION = and_(
    UnreadNotification.user_id == Notification.user_id,
    UnreadNotification.sequence == Notification.sequence,
)


@dataclass(frozen=True, kw_only=True)
class NewNotification:
    user_id: UUID
    kind: NotificationKind
    ref_id: UUID | str
    title: str
    body: str = ""
    client_id: UUID | None = None
    send_push: bool = True


def create_notification(notification: NewNotification) -> None:
    create_notifications([notification])


def create_notifications(notifications: Sequence[NewNotification]) -> None:
    """Add inbox rows to the current transaction, and announce them after it commits."""
    if not notifications:
        return
    now = get_now()
    rows = [
        {
            "id": uuid4(),
            "user_id": notification.user_id,
            "client_id": notification.client_id,
            "kind": notification.kind,
            "ref_id": str(notification.ref_id),
            "title": notification.title,
            "body": notification.body,
            "at": now,
            "read": False,
            "push_due_at": now if notification.send_push else None,
        }
        for notification in notifications
    ]
    db.session.connection().execute(
        _insert_unread_notifications, {"rows_json": to_json(rows).decode()}
    )
    for row in rows:
        payload = NotificationResponse.model_validate(row)
        emit_after_commit(payload.user_id, "notification.new", payload)
    if any(notification.send_push for notification in notifications):
        enqueue_after_commit(send_due_pushes)


def delete_notifications(user_id: UUID, kind: NotificationKind, ref_id: UUID) -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.user_id == user_id,
            Notification.kind == kind,
            Notification.ref_id == str(ref_id),
        )
    )


def list_notifications(user_id: UUID, query: PageQuery) -> NotificationPage:
    is_own = Notification.user_id == user_id
    rows, cursor = fetch_page(select(Notification).where(is_own), query, [Notification.sequence])
    unread_count = db.session.execute(
        select(func.count()).where(is_own, _IS_SAME_NOTIFICATION)
    ).scalar_one()
    return NotificationPage(
        items=[NotificationResponse.model_validate(row.Notification) for row in rows],
        next_cursor=cursor,
        unread_count=unread_count,
    )


def mark_notifications_read(user_id: UUID, selection: ReadNotificationsRequest) -> None:
    conditions: list[ColumnElement[bool]] = []
    if selection.ids is not None:
        conditions.append(Notification.id.in_(selection.ids))
    if selection.ref_id is not None:
        conditions.append(Notification.ref_id == selection.ref_id)
    if selection.until is not None:
        conditions.append(Notification.at <= selection.until)
    mark_read_where(user_id, *conditions)


def mark_read_where(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """`conditions` refer to the columns of Notification."""
    statement = delete(UnreadNotification).where(
        _IS_SAME_NOTIFICATION, Notification.user_id == user_id, *conditions
    )
    # Through the session, the statement would return the key of every row.
    db.session.connection().execute(statement)
