"""ZIP codes, distances and nearby places. Needs no application context or database."""

from dormer.geo.distance import (
    MILES_PER_DEGREE,
    BoundingBox,
    compute_bounding_box,
    compute_distance_mi,
    compute_inscribed_box,
)
from dormer.geo.nearby import NearbyPlace, NearbyPlaceKind, list_nearby_places
from dormer.geo.zips import (
    ZipArea,
    find_zip,
    is_geo_verified,
    list_zips_centered_in_circle,
    list_zips_touching_circle,
    load_zip_areas,
)

__all__ = [
    "MILES_PER_DEGREE",
    "BoundingBox",
    "NearbyPlace",
    "NearbyPlaceKind",
    "ZipArea",
    "compute_bounding_box",
    "compute_distance_mi",
    "compute_inscribed_box",
    "find_zip",
    "is_geo_verified",
    "list_nearby_places",
    "list_zips_centered_in_circle",
    "list_zips_touching_circle",
    "load_zip_areas",
]
