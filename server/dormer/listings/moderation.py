"""The operator's queue of reported and suspicious listings, and the actions on it."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import desc, exists, func, null, select, union_all, update

from dormer.core.database import db
from dormer.core.pagination import KeysetStatement, PageQuery
from dormer.core.services import get_now
from dormer.listings.changes import build_change_insert, build_stale_zip_insert
from dormer.listings.enums import ModerationAction, PropertyStatus, SuspicionReason
from dormer.listings.models import Property, Report, Suspicion
from dormer.listings.schemas import ModerationItem, ModerationPage, ReportDetail
from dormer.listings.service import build_not_found_error
from dormer.listings.summaries import OPEN_REPORT_COUNT, SUMMARY_COLUMNS, build_summary

MAX_REPORTS_PER_ITEM = 10

_open_entries = union_all(
    select(Report.property_id, Report.at, Report.id.label("report_id")).where(
        Report.closed_at.is_(None)
    ),
    select(Suspicion.property_id, Suspicion.at, null()).where(Suspicion.closed_at.is_(None)),
).subquery()
_is_hidden = Property.hidden_at.is_not(None)
_open_listings = (
    select(
        _open_entries.c.property_id,
        func.count(_open_entries.c.report_id).label("report_count"),
        func.max(_open_entries.c.at).label("at"),
    )
    .where(~exists().where(Property.id == _open_entries.c.property_id, _is_hidden))
    .group_by(_open_entries.c.property_id)
    # In the queue's order already, so that only one page of listings is read.
    .order_by(desc("report_count"), desc("at"), _open_entries.c.property_id.desc())
    .subquery()
)
_select_open_listings = KeysetStatement(
    select(*SUMMARY_COLUMNS, _open_listings.c.report_count, _open_listings.c.at).join_from(
        _open_listings, Property, Property.id == _open_listings.c.property_id
    ),
    [_open_listings.c.report_count, _open_listings.c.at, _open_listings.c.property_id],
)
_select_hidden_listings = KeysetStatement(
    select(
        *SUMMARY_COLUMNS,
        OPEN_REPORT_COUNT.label("report_count"),
        Property.hidden_at.label("at"),
    ).where(_is_hidden),
    [Property.hidden_at, Property.id],
)


def count_moderation_queue() -> int:
    return db.session.execute(select(func.count()).select_from(_open_listings)).scalar_one()


def list_moderation_queue(query: PageQuery, *, hidden: bool = False) -> ModerationPage:
    """List the listings that await a decision, most reported first, or else the hidden ones."""
    statement = _select_hidden_listings if hidden else _select_open_listings
    rows, cursor = statement.fetch_page(db.session(), query)
    property_ids = [row.id for row in rows]
    reports = load_open_reports(property_ids)
    suspicions = load_open_suspicions(property_ids)
    items = [
        ModerationItem(
            property=build_summary(row, is_for_operator=True),
            report_count=row.report_count,
            reports=reports[row.id][:MAX_REPORTS_PER_ITEM],
            suspicions=suspicions[row.id],
            at=row.at,
        )
        for row in rows
    ]
    return ModerationPage(items=items, next_cursor=cursor)


def load_open_reports(property_ids: Collection[UUID]) -> dict[UUID, list[ReportDetail]]:
    reports = defaultdict(list)
    for report in db.session.scalars(
        select(Report)
        .where(Report.property_id.in_(property_ids), Report.closed_at.is_(None))
        .order_by(Report.at.desc())
    ):
        reports[report.property_id].append(ReportDetail.model_validate(report))
    return reports


def load_open_suspicions(property_ids: Collection[UUID]) -> dict[UUID, list[SuspicionReason]]:
    reasons = defaultdict(list)
    for property_id, reason in db.session.execute(
        select(Suspicion.property_id, Suspicion.reason)
        .where(Suspicion.property_id.in_(property_ids), Suspicion.closed_at.is_(None))
        .order_by(Suspicion.reason)
    ):
        reasons[property_id].append(reason)
    return reasons


def moderate_property(property_id: UUID, action: ModerationAction) -> Property:
    """Hide a listing, clear its reports and suspicions, or restore it, which also clears them."""
    listing = db.session.get(
        Property, property_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if listing is None:
        raise build_not_found_error(property_id)
    if action is not ModerationAction.HIDE:
        close_entries(property_id)
    if action is not ModerationAction.CLEAR:
        set_hidden(listing, is_hidden=action is ModerationAction.HIDE)
    return listing


def close_entries(property_id: UUID) -> None:
    for model in (Report, Suspicion):
        db.session.execute(
            update(model)
            .where(model.property_id == property_id, model.closed_at.is_(None))
            .values(closed_at=get_now())
        )


def set_hidden(listing: Property, *, is_hidden: bool) -> None:
    if is_hidden == (listing.hidden_at is not None):
        return
    is_listing = Property.id == listing.id
    previous_values = select(Property.id, Property.price, Property.status).where(is_listing)
    db.session.execute(build_change_insert(previous_values))
    db.session.execute(build_stale_zip_insert(select(Property.zip).where(is_listing)))
    listing.hidden_at = get_now() if is_hidden else None
    listing.status = PropertyStatus.HIDDEN if is_hidden else listing.feed_status
