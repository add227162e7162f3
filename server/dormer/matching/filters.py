"""The hard filters as SQL.

Each condition is written once and used in both directions: with one set's criteria as bound
parameters to search listings, and with the columns of preference_sets to search sets.
"""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Double,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    union_all,
)

from dormer.core.bulk_rows import declare_array
from dormer.geo import (
    MILES_PER_DEGREE,
    BoundingBox,
    compute_bounding_box,
    compute_inscribed_box,
    list_zips_centered_in_circle,
    list_zips_touching_circle,
)
from dormer.listings.models import IS_ACTIVE, Property
from dormer.matching.schemas import HardFilter
from dormer.preferences.models import PreferenceSet
from dormer.preferences.schemas import SearchCriteria

Criteria = PreferenceSet | SearchCriteria
CriteriaColumns = Mapping[str, ColumnElement[Any]]

CRITERIA_NAMES = (
    "zips",
    "center_lat",
    "center_lng",
    "radius_mi",
    "price_min",
    "price_max",
    "beds_min",
    "baths_min",
    "types",
)
SET_COLUMNS: CriteriaColumns = {name: PreferenceSet.__table__.c[name] for name in CRITERIA_NAMES}
BOUND_CRITERIA: CriteriaColumns = {
    name: cast(bindparam(name), column.type) for name, column in SET_COLUMNS.items()
}

# Paging and panning ask about one circle again and again, and a large one takes milliseconds.
_list_touching_zips = lru_cache(maxsize=1024)(list_zips_touching_circle)
_list_centered_zips = lru_cache(maxsize=1024)(list_zips_centered_in_circle)


def _build_circle_condition(criteria: CriteriaColumns) -> ColumnElement[bool]:
    """Compare squared flat distances, which agree with the sphere to a few feet at 50 mi."""
    lat_delta = Property.lat - criteria["center_lat"]
    lng_delta = Property.lng - criteria["center_lng"]
    lng_scale = func.cos(func.radians(Property.lat)) * func.cos(
        func.radians(criteria["center_lat"])
    )
    radius = criteria["radius_mi"] / literal_column(repr(MILES_PER_DEGREE), Double)
    return lat_delta * lat_delta + lng_delta * lng_delta * lng_scale <= radius * radius


def build_filter_conditions(criteria: CriteriaColumns) -> dict[HardFilter, ColumnElement[bool]]:
    """Return a condition on Property for each filter. An unknown fact gives NULL, which fails."""
    return {
        HardFilter.AREA: or_(
            Property.zip == any_(criteria["zips"]), _build_circle_condition(criteria)
        ),
        HardFilter.PRICE: and_(
            or_(criteria["price_min"].is_(None), Property.price >= criteria["price_min"]),
            or_(criteria["price_max"].is_(None), Property.price <= criteria["price_max"]),
        ),
        HardFilter.BEDS: _build_minimum_condition(Property.beds, criteria["beds_min"]),
        HardFilter.BATHS: _build_minimum_condition(Property.baths, criteria["baths_min"]),
        HardFilter.TYPE: or_(
            func.cardinality(criteria["types"]) == 0, Property.type == any_(criteria["types"])
        ),
    }


def _build_minimum_condition(
    value: SQLColumnExpression[Any], minimum: ColumnElement[Any]
) -> ColumnElement[bool]:
    # A minimum of 0 asks for nothing, so an unknown value passes it.
    return or_(func.coalesce(minimum, 0) == 0, value >= minimum)


def _build_box_condition(name: str) -> ColumnElement[bool]:
    return and_(
        Property.lat.between(bindparam(f"{name}_south"), bindparam(f"{name}_north")),
        Property.lng.between(bindparam(f"{name}_west"), bindparam(f"{name}_east")),
    )


def _bind_box(name: str, box: BoundingBox | None) -> dict[str, object]:
    return {f"{name}_{side}": box and getattr(box, side) for side in BoundingBox._fields}


_bound_conditions = build_filter_conditions(BOUND_CRITERIA)
# The box inside the circle spares most homes the distance, which costs as much as reading them.
_is_in_area = or_(_build_box_condition("inner"), _bound_conditions[HardFilter.AREA])
_is_in_searched_zip = Property.zip == any_(declare_array("searched_zips", Text()))

SET_PASSES_FILTERS = and_(*build_filter_conditions(SET_COLUMNS).values())
PASSES_FACT_FILTERS = and_(
    *(condition for name, condition in _bound_conditions.items() if name is not HardFilter.AREA)
)
IS_MATCHABLE = and_(IS_ACTIVE, Property.geo_verified)
# Searching by ZIP reads only the area's part of the covering index, whatever the table's size.
IS_CANDIDATE = and_(IS_MATCHABLE, _is_in_searched_zip, PASSES_FACT_FILTERS, _is_in_area)


def select_area_listings(
    *columns: SQLColumnExpression[Any], condition: ColumnElement[bool]
) -> CompoundSelect[*tuple[Any, ...]]:
    """Select the active listings in the area that meet `condition`.

    Either the ZIP or the point of an unverified listing may be wrong or missing, so a circle
    holds it if it holds one of them.
    """
    listings = select(*columns).where(IS_ACTIVE, condition)
    is_unverified = ~Property.geo_verified
    is_zip_in_circle = Property.zip == any_(declare_array("centered_zips", Text()))
    return union_all(
        listings.where(
            _is_in_searched_zip,
            or_(_is_in_area, and_(is_unverified, is_zip_in_circle)),
        ),
        listings.where(
            is_unverified,
            _build_box_condition("outer"),
            _build_circle_condition(BOUND_CRITERIA),
            ~_is_in_searched_zip,
        ),
    )


def get_circle(criteria: Criteria) -> tuple[float, float, float] | None:
    if criteria.center_lat is None or criteria.center_lng is None or criteria.radius_mi is None:
        return None
    return criteria.center_lat, criteria.center_lng, criteria.radius_mi


def list_searched_zips(criteria: Criteria) -> list[str]:
    """Return every ZIP in which a verified home of the area can be."""
    circle = get_circle(criteria)
    return [*criteria.zips, *(_list_touching_zips(*circle) if circle else [])]


def bind_criteria(criteria: Criteria) -> dict[str, object]:
    """Return the parameters of IS_CANDIDATE."""
    circle = get_circle(criteria)
    return {
        **{name: getattr(criteria, name) for name in CRITERIA_NAMES},
        **_bind_box("inner", circle and compute_inscribed_box(*circle)),
        "searched_zips": list_searched_zips(criteria),
    }


def bind_area(criteria: Criteria) -> dict[str, object]:
    """Return the parameters of select_area_listings and PASSES_FACT_FILTERS."""
    circle = get_circle(criteria)
    return {
        **bind_criteria(criteria),
        **_bind_box("outer", circle and compute_bounding_box(*circle)),
        "centered_zips": _list_centered_zips(*circle) if circle else [],
    }
