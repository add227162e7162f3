"""Named places near a coordinate, from the bundled place table."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from dormer.geo.point_index import PointIndex
from dormer.geo.tables import read_table


class NearbyPlaceKind(StrEnum):
    STATION = "station"
    PARK = "park"
    COLLEGE = "college"
    MUSEUM = "museum"
    STADIUM = "stadium"
    TOWN = "town"
    AIRPORT = "airport"


@dataclass(frozen=True, slots=True)
class NearbyPlace:
    kind: NearbyPlaceKind
    name: str
    distance_mi: float


# (search radius in miles, maximum result count)
SEARCH_LIMITS = {
    NearbyPlaceKind.STATION: (1.5, 2),
    NearbyPlaceKind.PARK: (2.0, 2),
    NearbyPlaceKind.COLLEGE: (3.0, 1),
    NearbyPlaceKind.MUSEUM: (3.0, 1),
    NearbyPlaceKind.STADIUM: (3.0, 1),
    NearbyPlaceKind.TOWN: (25.0, 2),
    NearbyPlaceKind.AIRPORT: (75.0, 1),
}


@cache
def load_place_index(kind: NearbyPlaceKind) -> tuple[list[str], PointIndex]:
    rows = [row for row in read_table("places.csv") if row["kind"] == kind]
    points = [(float(row["lat"]), float(row["lng"])) for row in rows]
    return [row["name"] for row in rows], PointIndex(points)


def list_nearby_places(lat: float, lng: float) -> list[NearbyPlace]:
    """Return the nearest places of each kind within SEARCH_LIMITS, nearest first."""
    places: list[NearbyPlace] = []
    for kind, (radius_mi, max_count) in SEARCH_LIMITS.items():
        names, index = load_place_index(kind)
        nearest_by_name: dict[str, NearbyPlace] = {}
        for name_index, distance_mi in index.find_within(lat, lng, radius_mi):
            name = names[name_index]
            nearest_by_name.setdefault(name, NearbyPlace(kind, name, round(distance_mi, 2)))
            if len(nearest_by_name) == max_count:
                break
        places.extend(nearest_by_name.values())
    return sorted(places, key=lambda place: place.distance_mi)
