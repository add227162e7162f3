from uuid import UUID

from sqlalchemy import select

from dormer.core.exports import fetch_records
from dormer.listings.addresses import format_address
from dormer.listings.models import Property
from dormer.triage.models import Triage


def export_user_data(user_id: UUID) -> dict[str, object]:
    records = fetch_records(
        select(Triage.property_id, Property.address, Property.city, Triage.state, Triage.at)
        .join_from(Triage, Property)
        .where(Triage.buyer_id == user_id)
        .order_by(Triage.state, Triage.rank)
    )
    for record in records:
        record["address"] = format_address(record["address"], record.pop("city"))
    return {"triage": records}
