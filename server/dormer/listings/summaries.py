"""Loads property cards from plain columns, which costs half the time of ORM objects."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Row, ScalarSelect, SQLColumnExpression, any_, func, select

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.listings.enums import PropertyStatus
from dormer.listings.features import decode_features
from dormer.listings.models import Property, Report
from dormer.listings.schemas import PropertySummary

CARD_PHOTO_COUNT = 5
INACCURATE_REPORT_COUNT = 3

OPEN_REPORT_COUNT: ScalarSelect[int] = (
    select(func.count())
    .where(Report.property_id == Property.id, Report.closed_at.is_(None))
    .correlate(Property)
    .scalar_subquery()
)

SUMMARY_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    Property.id,
    Property.source_id,
    Property.status,
    Property.type,
    Property.address,
    Property.city,
    Property.state,
    Property.zip,
    Property.lat,
    Property.lng,
    Property.time_zone,
    Property.price,
    Property.previous_price,
    Property.beds,
    Property.baths,
    Property.sqft,
    Property.lot_sqft,
    Property.year_built,
    Property.hoa_monthly,
    Property.feature_mask,
    Property.photos[1:CARD_PHOTO_COUNT].label("photos"),
    func.cardinality(Property.photos).label("photo_count"),
    Property.list_office,
    Property.listed_at,
    Property.geo_verified,
    (OPEN_REPORT_COUNT >= INACCURATE_REPORT_COUNT).label("flagged_inaccurate"),
)
_select_summaries = select(*SUMMARY_COLUMNS).where(Property.id == any_(ID_ARRAY))
_SUMMARY_NAMES = _select_summaries.selected_columns.keys()


def build_summary(row: Row[*tuple[Any, ...]], *, is_for_operator: bool = False) -> PropertySummary:
    """Build a card from a row that starts with `SUMMARY_COLUMNS`."""
    values = dict(zip(_SUMMARY_NAMES, row, strict=False))
    values["features"] = decode_features(values["feature_mask"])
    summary = PropertySummary.model_validate(values)
    if summary.status is PropertyStatus.HIDDEN and not is_for_operator:
        summary.photos, summary.photo_count = [], 0
    return summary


def load_summaries(property_ids: Collection[UUID]) -> dict[UUID, PropertySummary]:
    if not property_ids:
        return {}
    rows = db.session.connection().execute(_select_summaries, {"ids": list(property_ids)})
    return {row.id: build_summary(row) for row in rows}
