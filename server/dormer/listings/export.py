from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.listings.models import Report
from dormer.listings.schemas import ReportDetail


def export_user_data(user_id: UUID) -> dict[str, object]:
    reports = db.session.scalars(
        select(Report).where(Report.buyer_id == user_id).order_by(Report.at)
    )
    return {
        "listingReports": [
            ReportDetail.model_validate(report).model_dump(mode="json") for report in reports
        ]
    }
