"""The archive of point labels. `min_zoom` and `max_zoom` are display zooms."""

from collections.abc import Iterator
from typing import Any

import numpy as np
import shapely

from .geometry import Feature
from .sources import Sources
from .tile_archive import Layers, Level, write_archive

# A label tile is 1,024 points wide, so it is displayed two zooms above its data zoom.
ZOOM_OFFSET = 2
MAX_DATA_ZOOM = 8
STREET_ZOOM = 11
MIN_POPULATION_BY_ZOOM = {
    3: 1_400_000,
    4: 500_000,
    5: 200_000,
    6: 80_000,
    7: 40_000,
    8: 20_000,
    9: 8_000,
    10: 0,
}
SHIELD_MIN_ZOOMS = {"interstate": 8, "us": 10, "state": 11}
SHIELD_SPACING_DEGREES = {"interstate": 0.07, "us": 0.14, "state": 0.2}
CHICAGO_POINT_MIN_ZOOMS = {"neighborhood": 13, "park": 13, "station": 15}
LANDMARK_MIN_ZOOM = 14


def create_label(row: dict[str, Any], name: str, min_zoom: int, **properties: Any) -> Feature:
    return shapely.Point(row["lng"], row["lat"]), {"name": name, "min_zoom": min_zoom, **properties}


def iterate_city_labels(sources: Sources) -> Iterator[Feature]:
    """Yield labels largest first, the order in which the renderer places them."""
    for city in sources.read_cities():
        population = city["population"]
        min_zoom = min(z for z, floor in MIN_POPULATION_BY_ZOOM.items() if population >= floor)
        size = "large" if population > 300_000 else "medium" if population > 60_000 else "small"
        if city["is_neighborhood"]:
            min_zoom, size = max(min_zoom, 11), "small"
        yield create_label(city, city["name"], min_zoom, kind=size)


def iterate_state_labels(states: dict[str, shapely.Geometry]) -> Iterator[Feature]:
    for state, outline in states.items():
        mainland = max(shapely.get_parts(outline), key=lambda part: part.area)
        yield mainland.centroid, {"name": state, "min_zoom": 4, "max_zoom": 6}


def iterate_shields(roads: list[Feature], street_coverage: shapely.Geometry) -> Iterator[Feature]:
    for route, road in roads:
        network = road["network"]
        if not network or not road["number"].isdigit():
            continue
        spacing = SHIELD_SPACING_DEGREES[network]
        shield = {"name": road["number"], "kind": network, "min_zoom": SHIELD_MIN_ZOOMS[network]}
        for line in shapely.get_parts(route):
            for point in line.interpolate(np.arange(spacing / 2, line.length, spacing)):
                # The street archive draws these roads in a different position.
                is_covered = street_coverage.contains(point)
                yield point, shield | ({"max_zoom": STREET_ZOOM - 1} if is_covered else {})


def iterate_street_shields(extract: dict[str, list[Feature]]) -> Iterator[Feature]:
    for geometry, road in extract["road_label"]:
        if road.get("shield") == "us-interstate" and road["class"] == "motorway":
            shield = {"name": road["ref"], "kind": "interstate", "min_zoom": STREET_ZOOM}
            yield geometry.representative_point(), shield


def write_label_archive(
    sources: Sources,
    zip_rows: list[dict[str, Any]],
    states: dict[str, shapely.Geometry],
    roads: list[Feature],
    extract: dict[str, list[Feature]],
    chicago_points: list[dict[str, Any]],
) -> None:
    street_coverage = shapely.union_all([outline for outline, _ in extract["coverage"]])
    layers: Layers = {
        "city": list(iterate_city_labels(sources)),
        "state": list(iterate_state_labels(states)),
        "airport": [create_label(row, row["code"], 9) for row in sources.read_airports()],
        "shield": [*iterate_shields(roads, street_coverage), *iterate_street_shields(extract)],
        "zip": [
            create_label(row, row["zip"], STREET_ZOOM)
            for row in zip_rows
            if row["census_lat"]
            and not shapely.contains_xy(street_coverage, row["lng"], row["lat"])
        ],
        "local": [
            create_label(
                point,
                point["name"],
                CHICAGO_POINT_MIN_ZOOMS.get(point["kind"], LANDMARK_MIN_ZOOM),
                kind=point["kind"],
            )
            for point in sorted(chicago_points, key=lambda point: point["rank"])
        ],
    }
    levels = []
    for zoom in range(1, MAX_DATA_ZOOM + 1):
        is_deepest = zoom == MAX_DATA_ZOOM
        visible_layers = {
            name: [
                (point, label)
                for point, label in labels
                if is_deepest or label["min_zoom"] <= zoom + ZOOM_OFFSET
            ]
            for name, labels in layers.items()
        }
        coverage = [point for labels in visible_layers.values() for point, _ in labels]
        levels.append(Level(zoom, visible_layers, coverage, extent=8192 if is_deepest else 1024))
    write_archive("labels", levels)
