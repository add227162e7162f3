"""Reads All: every active listing in a set's area."""

from datetime import datetime
from uuid import UUID

import numpy as np
from sqlalchemy import Boolean, DateTime, Uuid, any_, bindparam, func, or_, select, tuple_

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.core.pagination import decode_cursor, encode_cursor
from dormer.listings.models import Property
from dormer.listings.summaries import SUMMARY_COLUMNS, build_summary
from dormer.matching import packed_columns
from dormer.matching.filters import PASSES_FACT_FILTERS, Criteria, bind_area, select_area_listings
from dormer.matching.schemas import AreaItem, AreaPage, AreaQuery
from dormer.matching.score import select_top_indexes
from dormer.preferences.lookup import get_preference_set
from dormer.triage.models import Triage, is_triage_of

PASSES_NARROWING = or_(~bindparam("is_narrowed", type_=Boolean), PASSES_FACT_FILTERS)

_listings = select_area_listings(
    Property.id, Property.listed_at, condition=PASSES_NARROWING
).subquery()
# One scan gives both the page and the count. Sorting and counting in SQL take one each.
_select_keys = select(
    packed_columns.pack_column(func.uuid_send(_listings.c.id)),
    packed_columns.pack_column(func.timestamptz_send(_listings.c.listed_at)),
)
_select_later_keys = _select_keys.where(
    tuple_(_listings.c.listed_at, _listings.c.id)
    < tuple_(
        bindparam("last_listed_at", type_=DateTime(timezone=True)), bindparam("last_id", type_=Uuid)
    )
)
_select_items = (
    select(*SUMMARY_COLUMNS, Triage.state.label("triage_state"))
    .outerjoin_from(Property, Triage, is_triage_of(bindparam("buyer_id")))
    .where(Property.id == any_(ID_ARRAY))
    .order_by(Property.listed_at.desc(), Property.id.desc())
)


def bind_narrowed_area(criteria: Criteria, is_narrowed: bool) -> dict[str, object]:
    return bind_area(criteria) | {"is_narrowed": is_narrowed}


def list_area_listings(buyer_id: UUID, set_id: UUID, query: AreaQuery) -> AreaPage:
    """List the newest first. Only the ids of one page are looked up outside the covering index."""
    parameters = bind_narrowed_area(get_preference_set(buyer_id, set_id), query.narrowed)
    if query.cursor:
        last_listed_at, last_id = decode_cursor(query.cursor, [datetime, UUID])
        parameters |= {"last_listed_at": last_listed_at, "last_id": last_id}
    packed_ids, packed_times = packed_columns.fetch_packed_columns(
        _select_later_keys if query.cursor else _select_keys, parameters
    )
    ids = packed_columns.unpack_ids(packed_ids)
    listed_times = packed_columns.unpack_integers(packed_times, 8)
    indexes = select_top_indexes(np.zeros_like(listed_times), listed_times, ids, query.limit)
    page_ids = packed_columns.decode_ids(ids[indexes])

    next_cursor = None
    if len(ids) > query.limit:
        page_times = packed_columns.decode_times(listed_times[indexes])
        next_cursor = encode_cursor([page_times[-1], page_ids[-1]])
    rows = db.session.connection().execute(_select_items, {"buyer_id": buyer_id, "ids": page_ids})
    return AreaPage(
        items=[
            AreaItem(property=build_summary(row), triage_state=row.triage_state) for row in rows
        ],
        next_cursor=next_cursor,
        total_count=None if query.cursor else len(ids),
    )
