"""Ends a link, and removes everything about the buyer from the former agent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from dormer.accounts.models import User
from dormer.agents.links import (
    build_no_link_error,
    emit_link_event,
    erase_client_copies,
    lock_agent_links,
    select_open_links,
)
from dormer.agents.models import AgentLink, ClientActivity, LinkState
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.deals.schemas import UnlinkEffects
from dormer.deals.unlinking import close_link_deals, preview_unlink
from dormer.messages.threads import format_thread_id
from dormer.notifications.models import Notification, NotificationKind
from dormer.notifications.service import NewNotification, create_notifications


def list_unlink_effects(buyer_id: UUID) -> UnlinkEffects:
    link = db.session.scalar(select_open_links().where(AgentLink.buyer_id == buyer_id))
    if link is None:
        raise build_no_link_error()
    return preview_unlink(link)


def unlink_agent(buyer_id: UUID) -> None:
    """End the buyer's link, if there is one."""
    statement = select_open_links().where(AgentLink.buyer_id == buyer_id).with_for_update()
    if link := db.session.scalar(statement):
        _end_links([link])
        erase_client_copies(link)


def end_user_links(user: User) -> None:
    """End every link of a buyer or an agent whose account is about to be deleted."""
    unlink_agent(user.id)
    # An agent's own copies are deleted with the account.
    links = lock_agent_links(user.id)
    _end_links(links)
    create_notifications(
        [
            NewNotification(
                user_id=link.buyer_id,
                kind=NotificationKind.AGENT_STATUS,
                ref_id=user.id,
                title="Your agent has left Dormer",
                body="Open showings and offers were closed. Link another agent to continue.",
            )
            for link in links
        ]
    )
    db.session.flush()


def _end_links(links: Sequence[AgentLink]) -> None:
    close_link_deals(*links)
    for link in links:
        link.state = LinkState.ENDED
        link.ended_at = get_now()
        link.last_activity_property_id = None
        link.badges = []
        emit_link_event(link, has_access=False)
    link_ids = [link.id for link in links]
    db.session.execute(delete(ClientActivity).where(ClientActivity.link_id.in_(link_ids)))
    # These quote the agent's messages, and open a thread that has ended.
    db.session.execute(
        delete(Notification).where(
            Notification.user_id.in_([link.buyer_id for link in links]),
            Notification.ref_id.in_([format_thread_id(link) for link in links]),
        )
    )
