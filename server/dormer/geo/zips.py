"""The bundled ZIP table, loaded on first use."""

import math
import sys
from dataclasses import dataclass
from functools import cache

from dormer.geo.distance import compute_distance_mi
from dormer.geo.point_index import PointIndex
from dormer.geo.tables import read_table

MAX_ZIP_RADIUS_MI = 50.25


@dataclass(frozen=True, slots=True)
class ZipArea:
    """A ZIP code, modelled as two discs of `radius_mi`: at its postal and its Census point."""

    zip: str
    city: str
    state: str
    lat: float
    lng: float
    census_lat: float
    census_lng: float
    radius_mi: float
    time_zone: str


@cache
def load_zip_areas() -> dict[str, ZipArea]:
    return {
        row["zip"]: ZipArea(
            zip=row["zip"],
            city=sys.intern(row["city"]),
            state=sys.intern(row["state"]),
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            census_lat=float(row["census_lat"] or row["lat"]),
            census_lng=float(row["census_lng"] or row["lng"]),
            radius_mi=float(row["radius_mi"]),
            time_zone=sys.intern(row["time_zone"]),
        )
        for row in read_table("zips.csv")
    }


@cache
def load_zip_index() -> tuple[list[ZipArea], PointIndex]:
    """Return an index of both points of every ZIP, and the ZIP of each indexed point."""
    areas = list(load_zip_areas().values())
    postal_points = [(area.lat, area.lng) for area in areas]
    census_points = [(area.census_lat, area.census_lng) for area in areas]
    return areas + areas, PointIndex(postal_points + census_points)


def find_zip(zip_code: str) -> ZipArea | None:
    """Return the area of a five-digit `zip_code`, or None if the table lacks it."""
    return load_zip_areas().get(zip_code)


def is_geo_verified(zip_code: str | None, lat: float | None, lng: float | None) -> bool:
    """Return whether (lat, lng) lies within the extent of `zip_code`.

    An unknown ZIP and missing or non-finite coordinates are unverified.
    """
    area = find_zip(zip_code) if zip_code else None
    if area is None or lat is None or lng is None or not math.isfinite(lat + lng):
        return False
    return (
        compute_distance_mi(lat, lng, area.lat, area.lng) <= area.radius_mi
        or compute_distance_mi(lat, lng, area.census_lat, area.census_lng) <= area.radius_mi
    )


def list_zips_touching_circle(lat: float, lng: float, radius_mi: float) -> list[str]:
    """Return the ZIPs whose extent intersects the circle, nearest first.

    The result includes the ZIP of every geo-verified property inside the circle.
    """
    areas, index = load_zip_index()
    touching_zips = (
        areas[area_index].zip
        for area_index, distance_mi in index.find_within(lat, lng, radius_mi + MAX_ZIP_RADIUS_MI)
        if distance_mi <= radius_mi + areas[area_index].radius_mi
    )
    return list(dict.fromkeys(touching_zips))


def list_zips_centered_in_circle(lat: float, lng: float, radius_mi: float) -> list[str]:
    """Return the ZIPs whose postal or Census point is inside the circle, nearest first."""
    areas, index = load_zip_index()
    hits = index.find_within(lat, lng, radius_mi)
    return list(dict.fromkeys(areas[area_index].zip for area_index, _ in hits))
