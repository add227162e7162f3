"""The street-level archive of Chicago."""

import shapely

from .geometry import Feature
from .tile_archive import Level, write_archive

MIN_DATA_ZOOM, MAX_DATA_ZOOM = 10, 13
LANDUSE_KINDS = {
    "park": "park",
    "cemetery": "park",
    "grass": "park",
    "pitch": "park",
    "wood": "park",
    "scrub": "park",
    "school": "school",
    "hospital": "hospital",
    "sand": "sand",
}
# OpenStreetMap class: (kind in the archive, first data zoom that has it)
ROAD_KINDS = {
    "motorway": ("highway", 10),
    "trunk": ("highway", 10),
    "primary": ("major", 10),
    "secondary": ("major", 10),
    "tertiary": ("medium", 11),
    "link": ("medium", 12),
    "motorway_link": ("ramp", 11),
    "street": ("minor", 11),
    "street_limited": ("minor", 12),
    "major_rail": ("rail", 11),
}
MIN_STREET_NAME_ZOOM = 12


def select_roads(features: list[Feature], zoom: int) -> list[tuple[shapely.Geometry, str, str]]:
    """Return (line, kind, name) of the roads that data zoom `zoom` shows."""
    return [
        (line, ROAD_KINDS[road["class"]][0], road.get("name", ""))
        for line, road in features
        if road.get("class") in ROAD_KINDS
        and ROAD_KINDS[road["class"]][1] <= zoom
        and shapely.get_dimensions(line) == 1
    ]


def build_street_level(extract: dict[str, list[Feature]], zoom: int) -> Level:
    layers = {
        name: [(geometry, {}) for geometry, _ in extract[name]]
        for name in ("coverage", "water", "waterway")
    }
    for name, dimension in (("runway", 1), ("apron", 2)):
        layers[name] = [
            (geometry, {})
            for geometry, _ in extract["aeroway"]
            if shapely.get_dimensions(geometry) == dimension
        ]
    layers["landuse"] = [
        (polygon, {"kind": LANDUSE_KINDS[landuse["class"]]})
        for polygon, landuse in extract["landuse"]
        if landuse["class"] in LANDUSE_KINDS
    ]
    layers["road"] = [
        (line, {"kind": kind}) for line, kind, _ in select_roads(extract["road"], zoom)
    ]
    layers["street_name"] = [
        (line, {"kind": kind, "name": name})
        for line, kind, name in select_roads(extract["road_label"], zoom)
        if name and zoom >= MIN_STREET_NAME_ZOOM and (kind != "minor" or zoom == MAX_DATA_ZOOM)
    ]
    # The negative buffer leaves out tiles that only share an edge with the extract.
    coverage = [outline.buffer(-0.001) for outline, _ in extract["coverage"]]
    return Level(zoom, layers, coverage, tolerance=1.5 if zoom == MAX_DATA_ZOOM else 3)


def write_street_archive(extract: dict[str, list[Feature]]) -> None:
    zooms = range(MIN_DATA_ZOOM, MAX_DATA_ZOOM + 1)
    write_archive("streets", [build_street_level(extract, zoom) for zoom in zooms])
