"""Reads All: every active listing in a set's area."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Boolean, any_, bindparam, func, or_, select

from dormer.core.database import db
from dormer.core.pagination import fetch_page
from dormer.listings.models import Property
from dormer.listings.summaries import SUMMARY_COLUMNS, build_summary
from dormer.matching.bulk_rows import ID_ARRAY
from dormer.matching.filters import PASSES_FACT_FILTERS, Criteria, bind_area, select_area_listings
from dormer.matching.schemas import AreaItem, AreaPage, AreaQuery
from dormer.preferences.lookup import get_preference_set
from dormer.triage.models import Triage, is_triage_of

PASSES_NARROWING = or_(~bindparam("is_narrowed", type_=Boolean), PASSES_FACT_FILTERS)

_listings = select_area_listings(
    Property.id, Property.listed_at, condition=PASSES_NARROWING
).subquery()
_count_listings = select(func.count()).select_from(_listings)
_select_items = (
    select(*SUMMARY_COLUMNS, Triage.state.label("triage_state"))
    .outerjoin_from(Property, Triage, is_triage_of(bindparam("buyer_id")))
    .where(Property.id == any_(ID_ARRAY))
    .order_by(Property.listed_at.desc(), Property.id.desc())
)


def bind_narrowed_area(criteria: Criteria, is_narrowed: bool) -> dict[str, object]:
    return bind_area(criteria) | {"is_narrowed": is_narrowed}


def count_area_listings(parameters: Mapping[str, object]) -> int:
    return db.session.connection().execute(_count_listings, parameters).scalar_one()


def list_area_listings(buyer_id: UUID, set_id: UUID, query: AreaQuery) -> AreaPage:
    """List the newest first. Only the ids of one page are looked up outside the covering index."""
    parameters = bind_narrowed_area(get_preference_set(buyer_id, set_id), query.narrowed)
    id_rows, cursor = fetch_page(
        select(_listings.c.id).params(parameters), query, [_listings.c.listed_at, _listings.c.id]
    )
    rows = db.session.connection().execute(
        _select_items, {"buyer_id": buyer_id, "ids": [row.id for row in id_rows]}
    )
    return AreaPage(
        items=[
            AreaItem(property=build_summary(row), triage_state=row.triage_state) for row in rows
        ],
        next_cursor=cursor,
        total_count=None if query.cursor else count_area_listings(parameters),
    )
