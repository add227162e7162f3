"""Pins and clusters of All inside a viewport. The app draws Matched from its list."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from sqlalchemy import and_, any_, bindparam, func, select

from dormer.core.bulk_rows import ID_ARRAY
from dormer.core.database import db
from dormer.listings.models import Property
from dormer.matching import packed_columns
from dormer.matching.area_lists import PASSES_NARROWING, bind_narrowed_area
from dormer.matching.filters import select_area_listings
from dormer.matching.map_grid import compute_bounds, group_points
from dormer.matching.schemas import MapBounds, MapCluster, MapPin, MapQuery, MapView
from dormer.preferences.lookup import get_preference_set
from dormer.triage.models import Triage, is_triage_of

MAX_UNCLUSTERED_COUNT = 150

_is_in_viewport = and_(
    Property.lat.between(bindparam("south"), bindparam("north")),
    Property.lng.between(bindparam("west"), bindparam("east")),
)
_select_pins = (
    select(
        Property.id.label("property_id"),
        Property.lat,
        Property.lng,
        Property.price,
        Triage.state.label("triage_state"),
    )
    .outerjoin_from(Property, Triage, is_triage_of(bindparam("buyer_id")))
    .where(Property.id == any_(ID_ARRAY))
)
_points = select_area_listings(
    Property.id,
    Property.lat,
    Property.lng,
    Property.geo_verified,
    condition=and_(PASSES_NARROWING, _is_in_viewport),
).subquery()
_select_points = select(
    packed_columns.pack_column(func.uuid_send(_points.c.id)),
    packed_columns.pack_column(func.point_send(func.point(_points.c.lat, _points.c.lng))),
    packed_columns.pack_column(func.boolsend(_points.c.geo_verified)),
)


def get_map_view(buyer_id: UUID, set_id: UUID, query: MapQuery) -> MapView:
    preference_set = get_preference_set(buyer_id, set_id)
    viewport = MapBounds.model_validate(query)
    packed_ids, packed_points, packed_flags = packed_columns.fetch_packed_columns(
        _select_points, bind_narrowed_area(preference_set, query.narrowed) | dict(viewport)
    )
    ids = packed_columns.unpack_ids(packed_ids)
    lats, lngs = packed_columns.unpack_floats(packed_points).reshape(-1, 2).T
    # An unverified point can be anywhere on Earth.
    is_verified = np.frombuffer(packed_flags, np.bool_)
    bounds = compute_bounds(lats[is_verified], lngs[is_verified]) if is_verified.any() else None

    clusters: list[MapCluster] = []
    pin_ids = ids
    if len(ids) > MAX_UNCLUSTERED_COUNT:
        is_unbounded = viewport == MapBounds.model_validate(MapQuery())
        clusters, indexes = group_points(
            lats, lngs, bounds if is_unbounded and bounds else viewport
        )
        pin_ids = ids[indexes]
    pins = _load_pins(buyer_id, packed_columns.decode_ids(pin_ids))
    return MapView(pins=pins, clusters=clusters, total_count=len(ids), bounds=bounds)


def _load_pins(buyer_id: UUID, property_ids: Sequence[UUID]) -> list[MapPin]:
    parameters = {"buyer_id": buyer_id, "ids": property_ids}
    rows = db.session.connection().execute(_select_pins, parameters)
    return [MapPin.model_validate(row) for row in rows if row.lat is not None]
