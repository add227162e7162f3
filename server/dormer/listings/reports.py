"""Buyers' reports of inaccurate listings."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from dormer.core.database import db
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.listings.models import Report
from dormer.listings.schemas import ReportDetail, ReportRequest
from dormer.listings.service import get_property

REPORT_RATE_LIMIT = "20/hour;50/day"


def report_property(property_id: UUID, buyer_id: UUID, request: ReportRequest) -> ReportDetail:
    """Store a report. A buyer has one open report per listing, which a second one replaces."""
    enforce_rate_limit(REPORT_RATE_LIMIT, "report_property", buyer_id)
    get_property(property_id)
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
    return ReportDetail.model_validate(report)
