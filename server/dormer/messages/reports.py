"""Reports about a message or a user, and the operator's queue of them."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from dormer.accounts.models import User
from dormer.admin.alerts import notify_operators
from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.core.pagination import PageQuery, fetch_page
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now
from dormer.messages.models import ConductReport, Message
from dormer.messages.schemas import (
    ConductReportPage,
    ConductReportRequest,
    ConductReportResponse,
    Participant,
    ReportedUser,
)
from dormer.messages.threads import get_counterpart_id, require_thread_link

REPORT_RATE_LIMIT = "10/hour"
IS_OPEN = ConductReport.closed_at.is_(None)


def create_report(reporter: User, thread_id: str, request: ConductReportRequest) -> None:
    """Report the other user or one of their messages. A repeat of an open report does nothing."""
    link = require_thread_link(reporter, thread_id)
    reported_user_id = get_counterpart_id(link, reporter)
    is_reportable = exists().where(
        Message.id == request.message_id,
        Message.link_id == link.id,
        Message.sender_id == reported_user_id,
    )
    if request.message_id and not db.session.scalar(select(is_reportable)):
        raise NotFoundError(
            "message_not_found", f"The other user sent no message {request.message_id}"
        )
    enforce_rate_limit(REPORT_RATE_LIMIT, "report_conduct", reporter.id)

    report_id = db.session.scalar(
        insert(ConductReport)
        .values(reporter_id=reporter.id, reported_user_id=reported_user_id, **request.model_dump())
        .on_conflict_do_nothing()
        .returning(ConductReport.id)
    )
    if report_id:
        title = "A message was reported" if request.message_id else "A user was reported"
        notify_operators("conduct", title, "Review it in the Admin tab.")


def list_open_reports(query: PageQuery) -> ConductReportPage:
    """List open reports, oldest first. The operator sees only the message that was reported."""
    reporter, reported_user = aliased(User, name="reporter"), aliased(User, name="reported_user")
    statement = (
        select(ConductReport, reporter, reported_user, Message.text)
        .join(reporter, reporter.id == ConductReport.reporter_id)
        .join(reported_user, reported_user.id == ConductReport.reported_user_id)
        .outerjoin(Message, Message.id == ConductReport.message_id)
        .where(IS_OPEN)
    )
    sort_keys = [ConductReport.at, ConductReport.id]
    rows, cursor = fetch_page(statement, query, sort_keys, descending=False)
    items = [
        ConductReportResponse(
            id=row.ConductReport.id,
            reporter=Participant.model_validate(row.reporter),
            reported_user=ReportedUser.model_validate(row.reported_user),
            message_text=row.text,
            reason=row.ConductReport.reason,
            note=row.ConductReport.note,
            at=row.ConductReport.at,
        )
        for row in rows
    ]
    return ConductReportPage(items=items, next_cursor=cursor)


def count_open_reports() -> int:
    return db.session.execute(select(func.count()).where(IS_OPEN)).scalar_one()


def resolve_report(report_id: UUID) -> ConductReport:
    report = db.session.get(ConductReport, report_id)
    if report is None:
        raise NotFoundError("report_not_found", f"No report has the id {report_id}")
    report.closed_at = report.closed_at or get_now()
    return report
