"""Reads the street-level OpenStreetMap extract of Chicago."""

from collections.abc import Iterator
from typing import Any

import mapbox_vector_tile
import shapely
from shapely.geometry import shape

from .geometry import Feature, unproject_coordinates
from .sources import Sources

POINT_OF_INTEREST_KINDS = {"park", "college", "museum", "stadium"}


def read_extract(sources: Sources) -> dict[str, list[Feature]]:
    """Return features in (lng, lat) by layer, without the overlap between tiles.

    The layer `coverage` holds the outline of each source tile.
    """
    layers: dict[str, list[Feature]] = {}
    tile_directory = sources.node_modules / "@mapbox/mvt-fixtures/real-world/chicago"
    for tile_path in sorted(tile_directory.glob("*.mvt")):
        zoom, x, y = map(int, tile_path.stem.split("-"))
        for layer_name, geometry, properties in decode_tile(tile_path.read_bytes()):
            world_geometry = shapely.affinity.affine_transform(
                geometry, [2**-zoom, 0, 0, 2**-zoom, x / 2**zoom, y / 2**zoom]
            )
            feature = shapely.transform(world_geometry, unproject_coordinates), properties
            layers.setdefault(layer_name, []).append(feature)
    return layers


def decode_tile(tile_bytes: bytes) -> Iterator[tuple[str, shapely.Geometry, dict[str, Any]]]:
    """Yield (layer name, geometry in the unit square, properties)."""
    unit_square = shapely.box(0, 0, 1, 1)
    yield "coverage", unit_square, {}
    tile = mapbox_vector_tile.decode(tile_bytes, default_options={"y_coord_down": True})
    for layer_name, layer in tile.items():
        scale = 1 / layer["extent"]
        for feature in layer["features"]:
            geometry = shapely.affinity.scale(
                shape(feature["geometry"]), scale, scale, origin=(0, 0)
            )
            geometry = shapely.make_valid(geometry, method="structure") & unit_square
            if not geometry.is_empty:
                yield layer_name, geometry, feature["properties"]


def classify_label(layer_name: str, properties: dict[str, Any]) -> str | None:
    if layer_name == "rail_station_label":
        return "station"
    if layer_name == "place_label":
        return "neighborhood" if properties["type"] in ("neighbourhood", "suburb") else None
    return properties["maki"] if properties.get("maki") in POINT_OF_INTEREST_KINDS else None


def list_named_points(extract: dict[str, list[Feature]]) -> list[dict[str, Any]]:
    """Return the neighborhoods, stations, parks, colleges, museums and stadiums."""
    points = {}
    for layer_name in ("place_label", "rail_station_label", "poi_label"):
        for geometry, properties in extract[layer_name]:
            kind = classify_label(layer_name, properties)
            if kind and properties.get("name"):
                center = geometry.centroid
                # Stations on different lines share names, so their key includes the position.
                position = (round(center.x, 2), round(center.y, 2)) if kind == "station" else None
                points[kind, properties["name"], position] = {
                    "kind": kind,
                    "name": properties["name"],
                    "lat": round(center.y, 4),
                    "lng": round(center.x, 4),
                    "rank": properties.get("localrank", 1),
                }
    return list(points.values())
