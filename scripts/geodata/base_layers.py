"""The nationwide map archives: land, water, borders, urban areas and highways."""

import itertools
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import Any

import shapefile
import shapely
from shapely.geometry import shape

from .geometry import Feature, repair_polygon
from .shoreline import WORLD_BOUNDS, Shoreline, read_gshhg
from .sources import Sources
from .tile_archive import Level, write_archive

INTERSTATE_RANK, FREEWAY_RANK, PRIMARY_RANK, SECONDARY_RANK = range(4)
ROUTE_NETWORKS = {"Interstate": "interstate", "Federal": "us", "State": "state"}
LOCAL_MARGIN_DEGREES = 0.2
BORDER_GAP_DEGREES = 0.003
# One square degree is about 9,500 km² at 40° north.
SQUARE_KM_PER_SQUARE_DEGREE = 9500


def read_natural_earth(sources: Sources, name: str) -> Iterator[tuple[shapely.Geometry, Any]]:
    directory = sources.conda_prefix / "share/cartopy/shapefiles/natural_earth"
    [path] = directory.glob(f"*/ne_10m_{name}.shp")
    with shapefile.Reader(path, encodingErrors="replace") as reader:
        for item in reader.iterShapeRecords(bbox=WORLD_BOUNDS):
            yield shape(item.shape), item.record


def rank_road(record: Any) -> int:
    if record["class"] == "Interstate":
        return INTERSTATE_RANK
    if record["type"] in ("Freeway", "Tollway"):
        return FREEWAY_RANK
    is_primary = record["type"] == "Primary" or record["class"] == "Federal"
    return PRIMARY_RANK if is_primary else SECONDARY_RANK


def read_roads(sources: Sources) -> list[Feature]:
    """Return one feature per route, state and rank, with `rank`, `network` and `number`."""
    lines_by_route = defaultdict(list)
    for line, record in read_natural_earth(sources, "roads_north_america"):
        is_open = record["type"] not in ("Ferry", "Trail") and record["class"] not in (
            "Closed",
            "U/C",
        )
        if record["country"] == "United States" and is_open:
            network = ROUTE_NETWORKS.get(record["class"])
            route = rank_road(record), network, record["number"], record["state"]
            lines_by_route[route].extend(shapely.get_parts(line))
    return [
        (
            shapely.line_merge(shapely.MultiLineString(lines)),
            {"rank": rank, "network": network, "number": number},
        )
        for (rank, network, number, _), lines in lines_by_route.items()
    ]


def build_state_lines(states: dict[str, shapely.Geometry]) -> list[shapely.Geometry]:
    """Return each border between two states once. Their outlines differ by small gaps."""
    margins = {code: outline.buffer(BORDER_GAP_DEGREES) for code, outline in states.items()}
    return [
        states[code].boundary & margins[other_code]
        for code, other_code in itertools.combinations(states, 2)
        if states[code].intersects(margins[other_code])
    ]


def read_urban_areas(
    sources: Sources, shoreline: Shoreline, state_index: shapely.STRtree
) -> list[shapely.Geometry]:
    """Return urban areas with rounded corners, cut back to the coast."""
    urban_areas = [
        polygon.buffer(0.004).buffer(-0.004).simplify(0.0005)
        for polygon, _ in read_natural_earth(sources, "urban_areas")
        if state_index.query(polygon, "intersects").size
    ]
    land_index = shapely.STRtree(shoreline.land)
    shapely.prepare(land_index.geometries)
    clipped_areas = []
    for area in urban_areas:
        nearby_land = land_index.geometries[land_index.query(area)]
        if not shapely.contains(nearby_land, area).any():
            local_land = shapely.clip_by_rect(nearby_land, *area.buffer(0.01).bounds)
            area &= shapely.union_all(repair_polygon(local_land))
        clipped_areas.append(area)
    return clipped_areas


def wrap_geometries(geometries: Iterable[shapely.Geometry]) -> list[Feature]:
    return [(geometry, {}) for geometry in geometries]


def select_shoreline(shoreline: Shoreline, min_area_km2: float) -> dict[str, list[Feature]]:
    """Return the shoreline layers. Lakes need ten times `min_area_km2` to stay legible."""
    min_area = min_area_km2 / SQUARE_KM_PER_SQUARE_DEGREE
    return {
        "land": wrap_geometries(part for part in shoreline.land if part.area > min_area),
        "lake": wrap_geometries(part for part in shoreline.lakes if part.area > 10 * min_area),
        "island": wrap_geometries(part for part in shoreline.islands if part.area > 5 * min_area),
    }


def select_roads(roads: list[Feature], max_rank: int) -> list[Feature]:
    return [(line, {"rank": road["rank"]}) for line, road in roads if road["rank"] <= max_rank]


def list_local_coverage(states: dict[str, shapely.Geometry]) -> list[shapely.Geometry]:
    parts = shapely.get_parts(list(states.values()))
    western_parts = [part for part in parts if part.bounds[0] < 0]
    return list(shapely.buffer(shapely.simplify(western_parts, 0.02), LOCAL_MARGIN_DEGREES))


def write_base_archives(
    sources: Sources,
    shoreline: Shoreline,
    states: dict[str, shapely.Geometry],
    roads: list[Feature],
) -> None:
    state_index = shapely.STRtree(list(states.values()))
    urban_areas = wrap_geometries(read_urban_areas(sources, shoreline, state_index))
    country_lines = read_natural_earth(sources, "admin_0_boundary_lines_land")
    borders = {
        "state": wrap_geometries(build_state_lines(states)),
        "country": wrap_geometries(line for line, _ in country_lines),
    }
    major_rivers = wrap_geometries(
        line
        for line, record in read_natural_earth(sources, "rivers_lake_centerlines")
        if record["scalerank"] <= 8
    )
    rivers = wrap_geometries(
        shapely.LineString(points)
        for *_, points in read_gshhg(sources, "rivers")
        if len(points) > 1
    )

    overview = select_shoreline(shoreline, 50) | borders
    overview["road"] = select_roads(roads, INTERSTATE_RANK)
    region = select_shoreline(shoreline, 1.2) | borders
    region |= {"urban": urban_areas, "river": major_rivers}
    region["road"] = select_roads(roads, PRIMARY_RANK)
    world = [shapely.box(*WORLD_BOUNDS)]
    # "ocean" hides the coarser region archive, which is painted first as the fallback abroad.
    local = select_shoreline(shoreline, 0) | borders
    local |= {"ocean": wrap_geometries(world), "urban": urban_areas, "river": rivers}
    local["road"] = select_roads(roads, SECONDARY_RANK)

    write_archive("overview", [Level(2, overview, world)])
    write_archive("region", [Level(5, region, world)])
    write_archive("local", [Level(8, local, list_local_coverage(states), extent=8192)])
