"""Tells people when a home that they follow changes its price or status."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, select

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.deals.listing_updates import notify_deal_participants
from dormer.listings.addresses import format_address
from dormer.listings.enums import PropertyStatus
from dormer.listings.models import Property
from dormer.notifications.models import NotificationKind
from dormer.notifications.service import NewNotification, create_notifications
from dormer.triage.models import Triage, TriageState

STATUS_TITLES = {
    PropertyStatus.ACTIVE: "A home you saved is back on the market",
    PropertyStatus.PENDING: "A home you saved is under contract",
    PropertyStatus.SOLD: "A home you saved has sold",
    PropertyStatus.OFF_MARKET: "A home you saved is off the market",
    PropertyStatus.HIDDEN: "A home you saved is no longer listed",
}


class ClaimedChange(NamedTuple):
    property_id: UUID
    previous_price: int | None
    previous_status: PropertyStatus | None


def notify_listing_updates(changes: Sequence[ClaimedChange]) -> None:
    changes_by_id = {change.property_id: change for change in changes if change.previous_status}
    listings = db.session.execute(
        select(Property.id, Property.status, Property.price, Property.address, Property.city).where(
            Property.id == any_(ID_ARRAY)
        ),
        {"ids": list(changes_by_id)},
    )
    texts: dict[UUID, tuple[str, str]] = {}
    changed_status_ids = []
    for property_id, status, price, address, city in listings:
        _, previous_price, previous_status = changes_by_id[property_id]
        body = format_address(address, city)
        is_repriced = status is PropertyStatus.ACTIVE and price != previous_price
        is_cheaper = price < (previous_price or 0)
        if is_repriced:
            body += f" is now ${price:,}, {'down' if is_cheaper else 'up'} from ${previous_price:,}"
        if status is not previous_status:
            changed_status_ids.append(property_id)
            texts[property_id] = (STATUS_TITLES[status], body)
        elif is_repriced:
            title = f"Price {'drop' if is_cheaper else 'rise'} on a home you saved"
            texts[property_id] = (title, body)
    if not texts:
        return

    notified_pairs = notify_deal_participants(changed_status_ids)
    saved_homes = db.session.execute(
        select(Triage.buyer_id, Triage.property_id).where(
            Triage.property_id == any_(ID_ARRAY), Triage.state != TriageState.DISMISSED
        ),
        {"ids": list(texts)},
    )
    create_notifications(
        [
            NewNotification(
                user_id=buyer_id,
                kind=NotificationKind.LISTING_UPDATE,
                ref_id=property_id,
                title=texts[property_id][0],
                body=texts[property_id][1],
            )
            for buyer_id, property_id in saved_homes
            if (buyer_id, property_id) not in notified_pairs
        ]
    )
