"""Selects the places that the server lists near a property."""

from typing import Any

from .sources import Sources


def build_nearby_place_rows(
    sources: Sources, chicago_points: list[dict[str, Any]]
) -> list[dict[str, Any]]:
    places = [point for point in chicago_points if point["kind"] != "neighborhood"]
    places += [airport | {"kind": "airport"} for airport in sources.read_airports()]
    places += [
        city | {"kind": "town"} for city in sources.read_cities() if not city["is_neighborhood"]
    ]
    return [
        {
            "kind": place["kind"],
            "name": place["name"],
            "lat": round(place["lat"], 4),
            "lng": round(place["lng"], 4),
        }
        for place in places
    ]
