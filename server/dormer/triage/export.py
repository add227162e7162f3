from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select

from dormer.core.database import db
from dormer.listings.addresses import format_address
from dormer.listings.models import Property
from dormer.triage.models import Triage


def export_user_data(user_id: UUID) -> dict[str, JsonValue]:
    rows = db.session.execute(
        select(Triage, Property.address, Property.city)
        .join(Property)
        .where(Triage.buyer_id == user_id)
        .order_by(Triage.state, Triage.rank)
    )
    return {
        "triage": [
            {
                "propertyId": str(triage.property_id),
                "address": format_address(address, city),
                "state": triage.state.value,
                "at": triage.at.isoformat(),
            }
            for triage, address, city in rows
        ]
    }
