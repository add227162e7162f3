"""Cuts layers into vector tiles and writes them as a chunked PMTiles archive."""

import base64
import gzip
import io
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

import mapbox_vector_tile
import numpy as np
import shapely
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import Writer

from .geometry import Feature, project_coordinates, repair_polygon
from .sources import REPOSITORY_ROOT

TILE_DIRECTORY = REPOSITORY_ROOT / "public/map/tiles"
# Must equal CHUNK_BYTE_COUNT in src/features/map/canvas/ScriptChunkSource.ts.
CHUNK_BYTE_COUNT = 96 * 1024
BUFFER_FRACTION = 1 / 128
POLYGON_DIMENSION = 2

Layers = dict[str, list[Feature]]


@dataclass(frozen=True)
class Level:
    """The content of one data zoom. `tolerance` is in tile units, of which a side has `extent`."""

    zoom: int
    layers: Layers
    # Tiles that do not intersect any of these (lng, lat) geometries are left out.
    coverage: list[shapely.Geometry]
    extent: int = 4096
    tolerance: float = 1.2


def clip_layers(layers: Layers, bounds: tuple[float, float, float, float]) -> Layers:
    clipped_layers = {}
    for name, features in layers.items():
        geometries = shapely.clip_by_rect([geometry for geometry, _ in features], *bounds)
        kept_indexes = np.flatnonzero(~shapely.is_empty(geometries))
        if kept_indexes.size:
            clipped_layers[name] = [(geometries[i], features[i][1]) for i in kept_indexes]
    return clipped_layers


def iterate_tiles(
    layers: Layers, coverage: shapely.STRtree, target_zoom: int, zoom: int, x: int, y: int
) -> Iterator[tuple[int, int, Layers]]:
    """Descend the quadtree, so that each clip works on its parent's smaller geometries."""
    size = 2**-zoom
    tile_box = shapely.box(x * size, y * size, (x + 1) * size, (y + 1) * size)
    if not coverage.query(tile_box, "intersects").size:
        return
    low, high = -BUFFER_FRACTION, 1 + BUFFER_FRACTION
    layers = clip_layers(
        layers, ((x + low) * size, (y + low) * size, (x + high) * size, (y + high) * size)
    )
    if zoom == target_zoom:
        yield x, y, layers
        return
    for dx, dy in ((0, 0), (1, 0), (0, 1), (1, 1)):
        yield from iterate_tiles(layers, coverage, target_zoom, zoom + 1, 2 * x + dx, 2 * y + dy)


def merge_features(features: list[Feature], tolerance: float) -> Iterator[Feature]:
    """Join features with equal properties and snap them to integer tile units."""
    groups = defaultdict(list)
    for geometry, properties in features:
        dimension = shapely.get_dimensions(geometry)
        if dimension == 0:
            yield geometry, properties
        else:
            # Clipping can leave lower-dimensional fragments where a shape touches the edge.
            parts = shapely.get_parts(geometry)
            parts = parts[shapely.get_dimensions(parts) == dimension]
            groups[dimension, tuple(properties.items())].extend(parts)
    for (dimension, properties), parts in groups.items():
        if dimension == POLYGON_DIMENSION:
            merged = shapely.union_all(repair_polygon(parts), grid_size=1)
        else:
            lines = shapely.set_precision(shapely.MultiLineString(parts), 1)
            merged = shapely.line_merge(lines)
        if not merged.is_empty:
            yield shapely.simplify(merged, tolerance), dict(properties)


def encode_tile(level: Level, x: int, y: int, layers: Layers) -> bytes:
    def convert_to_tile_units(coordinates: np.ndarray) -> np.ndarray:
        return (coordinates * 2**level.zoom - (x, y)) * level.extent

    encoded_layers = []
    for name, features in layers.items():
        scaled_features = [
            (shapely.transform(geometry, convert_to_tile_units), properties)
            for geometry, properties in features
        ]
        merged_features = [
            {"geometry": geometry, "properties": properties}
            for geometry, properties in merge_features(scaled_features, level.tolerance)
        ]
        encoded_layers.append({"name": name, "features": merged_features})
    tile = mapbox_vector_tile.encode(
        encoded_layers, default_options={"extents": level.extent, "y_coord_down": True}
    )
    return gzip.compress(tile, mtime=0)


def encode_level(level: Level) -> Iterator[tuple[int, bytes]]:
    """Yield (PMTiles tile id, gzipped tile)."""
    half_unit = 0.5 / (level.extent * 2**level.zoom)
    projected_layers = {
        name: [
            (shapely.transform(geometry, project_coordinates).simplify(half_unit), properties)
            for geometry, properties in features
        ]
        for name, features in level.layers.items()
        if features
    }
    coverage = shapely.STRtree(shapely.transform(level.coverage, project_coordinates))
    for x, y, layers in iterate_tiles(projected_layers, coverage, level.zoom, 0, 0, 0):
        yield zxy_to_tileid(level.zoom, x, y), encode_tile(level, x, y, layers)


def write_archive(name: str, levels: list[Level]) -> None:
    """Write the archive as scripts, because a WebView cannot fetch from file:// URLs."""
    archive = io.BytesIO()
    writer = Writer(archive)
    for tile_id, tile in sorted(tile for level in levels for tile in encode_level(level)):
        writer.write_tile(tile_id, tile)
    writer.finalize({"tile_type": TileType.MVT, "tile_compression": Compression.GZIP}, {})

    TILE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for stale_path in TILE_DIRECTORY.glob(f"{name}-*.js"):
        stale_path.unlink()
    archive_bytes = archive.getvalue()
    for index, offset in enumerate(range(0, len(archive_bytes), CHUNK_BYTE_COUNT)):
        chunk = base64.b64encode(archive_bytes[offset : offset + CHUNK_BYTE_COUNT]).decode()
        script = f'document.currentScript.dataset.chunk = "{chunk}";\n'
        (TILE_DIRECTORY / f"{name}-{index}.js").write_text(script)
    print(f"{name}: {writer.addressed_tiles} tiles, {len(archive_bytes)} bytes")
