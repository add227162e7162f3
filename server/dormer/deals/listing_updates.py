"""Tells buyers and agents when a home with an open showing or offer changes status."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, select, union

from dormer.accounts.models import User
from dormer.agents.access import GRANTS_ACCESS
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.listings.addresses import format_address
from dormer.listings.enums import PropertyStatus
from dormer.listings.models import Property
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notifications
from dormer.offers.models import Offer
from dormer.showings.models import Showing

STATUS_PHRASES = {
    PropertyStatus.ACTIVE: "is back on the market",
    PropertyStatus.PENDING: "is under contract",
    PropertyStatus.SOLD: "has sold",
    PropertyStatus.OFF_MARKET: "is off the market",
    PropertyStatus.HIDDEN: "is no longer listed",
}


def notify_deal_participants(property_ids: Collection[UUID]) -> set[tuple[UUID, UUID]]:
    """Announce the current status of `property_ids`. Return (user id, property id) pairs."""
    if not property_ids:
        return set()
    open_deals = union(
        *(
            select(model.buyer_id, model.property_id).where(
                model.property_id.in_(property_ids), model.state.in_(model.OPEN_STATES)
            )
            for model in (Showing, Offer)
        )
    ).subquery()
    rows = db.session.execute(
        select(open_deals, User.display_name, Property.address, Property.city, Property.status)
        .join(User, User.id == open_deals.c.buyer_id)
        .join(Property, Property.id == open_deals.c.property_id)
    ).all()
    agent_ids = _lock_agent_ids(property_ids)

    notifications = []
    for row in rows:
        recipients = [(row.buyer_id, None, "You have a showing or an offer for this home.")]
        if agent_id := agent_ids.get((row.buyer_id, row.property_id)):
            body = f"{row.display_name} has a showing or an offer for this home."
            recipients.append((agent_id, row.buyer_id, body))
        notifications += [
            NewNotification(
                user_id=user_id,
                client_id=client_id,
                kind=NotificationKind.LISTING_UPDATE,
                ref_id=row.property_id,
                title=f"{format_address(row.address, row.city)} {STATUS_PHRASES[row.status]}",
                body=body,
            )
            for user_id, client_id, body in recipients
        ]
    create_notifications(notifications)
    return {(item.user_id, UUID(str(item.ref_id))) for item in notifications}


def _lock_agent_ids(property_ids: Collection[UUID]) -> dict[tuple[UUID, UUID], UUID]:
    """Return the agent who may see each open deal, by buyer id and property id."""
    agent_ids: dict[tuple[UUID, UUID], UUID] = {}
    for model in (Showing, Offer):
        statement = (
            select(model.buyer_id, model.property_id, AgentLink.agent_id)
            .join(AgentLink, and_(AgentLink.id == model.link_id, GRANTS_ACCESS))
            .where(model.property_id.in_(property_ids), model.state.in_(model.OPEN_STATES))
            .with_for_update(of=AgentLink, read=True)
        )
        # Only a second run sees an agent who was paused while the first waited for the lock.
        is_locked = db.session.execute(statement).first() is not None
        rows = db.session.execute(statement).all() if is_locked else []
        agent_ids |= {(row.buyer_id, row.property_id): row.agent_id for row in rows}
    return agent_ids
