"""Tells both sides of a link about a showing, an offer or a letter."""

from uuid import UUID

from dormer.accounts.models import Role
from dormer.agents.models import AgentLink
from dormer.core.events import EventName, emit_after_commit
from dormer.deals.schemas import DealEvent
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notification


def emit_deal_event(name: EventName, event: DealEvent, link: AgentLink | None) -> None:
    """The actor gets the event too, for their other devices."""
    emit_after_commit(event.buyer_id, name, event)
    if link:
        emit_after_commit(link.agent_id, name, event)


def notify_counterpart(
    link: AgentLink, actor_role: Role, kind: NotificationKind, ref_id: UUID, title: str, body: str
) -> None:
    is_for_agent = actor_role == Role.BUYER
    create_notification(
        NewNotification(
            user_id=link.agent_id if is_for_agent else link.buyer_id,
            client_id=link.buyer_id if is_for_agent else None,
            kind=kind,
            ref_id=ref_id,
            title=title,
            body=body,
        )
    )
