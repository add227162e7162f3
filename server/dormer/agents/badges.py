"""Removes a client's badge once the agent has seen or answered what it stands for."""

from sqlalchemy import exists, select

from dormer.agents.models import AgentLink, ClientBadge
from dormer.core.database import db
from dormer.deals.models import Deal
from dormer.notifications.models import Notification, NotificationKind
from dormer.notifications.service import mark_read_where

NOTIFICATION_KINDS = {
    ClientBadge.PREFERENCES: NotificationKind.PREF_CHANGE,
    ClientBadge.SHOWINGS: NotificationKind.SHOWING,
    ClientBadge.OFFERS: NotificationKind.OFFER,
    ClientBadge.LETTER: NotificationKind.LETTER,
}


def clear_badge(link: AgentLink, badge: ClientBadge) -> None:
    """Remove `badge`, and mark the agent's notifications of the same kind and client as read."""
    _remove_badge(link, badge)
    mark_read_where(
        link.agent_id,
        Notification.client_id == link.buyer_id,
        Notification.kind == NOTIFICATION_KINDS[badge],
    )


def remove_badge_if_answered(link: AgentLink, badge: ClientBadge, model: type[Deal]) -> None:
    """Remove `badge` unless a deal of `model` on `link` is still in its UNANSWERED_STATE."""
    has_unanswered = exists().where(model.link_id == link.id, model.state == model.UNANSWERED_STATE)
    if not db.session.scalar(select(has_unanswered)):
        _remove_badge(link, badge)


def _remove_badge(link: AgentLink, badge: ClientBadge) -> None:
    link.badges = [other_badge for other_badge in link.badges if other_badge != badge]
