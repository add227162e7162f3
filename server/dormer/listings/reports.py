"""Buyers' reports of inaccurate listings."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.admin.alerts import notify_operators
from dormer.core.database import db
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.listings.addresses import format_address
from dormer.listings.models import Property, Report
from dormer.listings.schemas import ReportDetail, ReportRequest
from dormer.listings.service import get_property
from dormer.listings.summaries import INACCURATE_REPORT_COUNT, OPEN_REPORT_COUNT

REPORT_RATE_LIMIT = "20/hour;50/day"
# Operators hear of a listing's first report, and of the one that flags it.
ALERT_TITLES = {
    1: "A buyer reported a listing",
    INACCURATE_REPORT_COUNT: "A listing is now marked “Inaccurate?”",
}


def report_property(property_id: UUID, buyer_id: UUID, request: ReportRequest) -> ReportDetail:
    """Store a report. A buyer has one open report per listing, which a second one replaces."""
    enforce_rate_limit(REPORT_RATE_LIMIT, "report_property", buyer_id)
    listing = get_property(property_id)
    previous_count = count_open_reports(property_id)
    values = {"reason": request.reason, "note": request.note, "at": get_now()}
    report = db.session.scalars(
        insert(Report)
        .values(property_id=property_id, buyer_id=buyer_id, **values)
        .on_conflict_do_update(
            index_elements=[Report.property_id, Report.buyer_id],
            index_where=Report.closed_at.is_(None),
            set_=values,
        )
        .returning(Report)
    ).one()
    report_count = count_open_reports(property_id)
    if report_count != previous_count and report_count in ALERT_TITLES:
        address = format_address(listing.address, listing.city)
        notify_operators("listings", ALERT_TITLES[report_count], address)
    return ReportDetail.model_validate(report)


def count_open_reports(property_id: UUID) -> int:
    statement = select(OPEN_REPORT_COUNT).where(Property.id == property_id)
    return db.session.execute(statement).scalar_one()
