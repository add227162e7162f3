"""Distances and bounding boxes on a spherical Earth."""

import math
from typing import NamedTuple

EARTH_RADIUS_MI = 3958.8
MILES_PER_DEGREE = math.radians(EARTH_RADIUS_MI)


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def compute_distance_mi(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the great-circle distance in miles between two points given in degrees."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_MI * math.asin(math.sqrt(min(max(haversine, 0), 1)))


def compute_bounding_box(lat: float, lng: float, radius_mi: float) -> BoundingBox:
    """Return a box that contains the circle. It is not wrapped at the antimeridian."""
    lat_delta = radius_mi / MILES_PER_DEGREE
    if abs(lat) + lat_delta >= 90:
        return BoundingBox(max(lat - lat_delta, -90), -180, min(lat + lat_delta, 90), 180)
    lng_delta = math.degrees(
        math.asin(math.sin(math.radians(lat_delta)) / math.cos(math.radians(lat)))
    )
    return BoundingBox(lat - lat_delta, lng - lng_delta, lat + lat_delta, lng + lng_delta)


def compute_inscribed_box(lat: float, lng: float, radius_mi: float) -> BoundingBox:
    """Return a box that the circle contains."""
    # Slightly less than the half side of the inscribed square, which is radius / sqrt(2).
    lat_delta = 0.7 * radius_mi / MILES_PER_DEGREE
    # A degree of longitude is longest at the edge that faces the equator.
    lng_delta = lat_delta / math.cos(math.radians(max(abs(lat) - lat_delta, 0)))
    return BoundingBox(lat - lat_delta, lng - lng_delta, lat + lat_delta, lng + lng_delta)
