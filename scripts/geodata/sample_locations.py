"""Coordinates for the development server's sample listings."""

import math
import random
import re
from collections.abc import Iterator
from typing import Any

import numpy as np
import shapely

from .geometry import Feature, repair_polygon
from .shoreline import Shoreline
from .zip_table import MILES_PER_DEGREE, measure_distance_mi

RANDOM_SEED = 1
CHICAGO_LOCATIONS_PER_ZIP = 160
OTHER_LOCATIONS_PER_ZIP = 40
ZIPS_BY_AREA = {
    "chicago": "60605 60607 60608 60610 60611 60612 60613 60614 60615 60616 60618 60622 60639"
    " 60641 60642 60647 60654 60657",
    "seattle": "98102 98103 98105 98107 98109 98112 98115 98116 98117 98119 98122 98199",
    "cape_cod": "02631 02633 02642 02646 02653 02657 02666 02667",
}
STREET_NAME_PATTERN = re.compile(r"[NSEW] .+ (St|Ave|Blvd|Pl|Pkwy|Rd)")
STREET_CLASSES = {"street", "tertiary", "secondary"}
LOT_SPACING_DEGREES = 0.0005
SETBACK_DEGREES = 0.00025
# State and Madison, the origin of Chicago's address grid of 800 numbers per mile.
GRID_ORIGIN_LAT, GRID_ORIGIN_LNG = 41.882, -87.6278
# South of Madison the first three miles have 1,200, 1,000 and 900 numbers.
SOUTH_GRID_MILES, SOUTH_GRID_NUMBERS = (0, 1, 2, 3, 13), (0, 1200, 2200, 3100, 11100)

Location = tuple[shapely.Point, int | None, str | None]


def compute_house_number(street: str, point: shapely.Point) -> int:
    if street[0] in "EW":
        miles_per_lng_degree = MILES_PER_DEGREE * math.cos(math.radians(point.y))
        return round(abs(point.x - GRID_ORIGIN_LNG) * miles_per_lng_degree * 800) + 1
    miles = abs(point.y - GRID_ORIGIN_LAT) * MILES_PER_DEGREE
    number = (
        miles * 800 if street[0] == "N" else np.interp(miles, SOUTH_GRID_MILES, SOUTH_GRID_NUMBERS)
    )
    return round(number) + 1


def iterate_street_lots(extract: dict[str, list[Feature]]) -> Iterator[Location]:
    """Yield one lot per address along named streets, outside parks, campuses and water."""
    obstacles = shapely.STRtree([polygon for polygon, _ in extract["landuse"] + extract["water"]])
    addresses = set()
    for line, properties in extract["road_label"]:
        street = properties.get("name", "")
        if properties["class"] not in STREET_CLASSES or not STREET_NAME_PATTERN.fullmatch(street):
            continue
        if shapely.get_dimensions(line) != 1:
            continue
        frontage = shapely.offset_curve(line, SETBACK_DEGREES)
        for distance in np.arange(0, frontage.length, LOT_SPACING_DEGREES):
            point = frontage.interpolate(distance)
            address = compute_house_number(street, point), street
            is_free = not obstacles.query(point, "dwithin", SETBACK_DEGREES).size
            if is_free and address not in addresses:
                addresses.add(address)
                yield point, *address


def iterate_land_points(
    land: shapely.Geometry, zip_rows: list[dict[str, Any]], generator: random.Random
) -> Iterator[Location]:
    """Yield random points near each ZIP, clear of the shoreline's positional error."""
    inland = land.buffer(-0.002)
    shapely.prepare(inland)
    for row in zip_rows:
        spread = row["radius_mi"] / 3 / MILES_PER_DEGREE
        for _ in range(OTHER_LOCATIONS_PER_ZIP * 8):
            point = shapely.Point(
                row["census_lng"] + generator.uniform(-spread, spread),
                row["census_lat"] + generator.uniform(-spread, spread),
            )
            if inland.contains(point):
                yield point, None, None


def find_zip_code(zip_rows: list[dict[str, Any]], point: shapely.Point) -> str | None:
    """Return the ZIP whose Census point is nearest relative to its radius, if within it."""

    def measure_relative_distance(row: dict[str, Any]) -> float:
        miles = measure_distance_mi(point.y, point.x, row["census_lat"], row["census_lng"])
        return float(miles / row["radius_mi"])

    nearest_row = min(zip_rows, key=measure_relative_distance)
    return nearest_row["zip"] if measure_relative_distance(nearest_row) < 0.9 else None


def build_sample_location_rows(
    zip_rows: list[dict[str, Any]], shoreline: Shoreline, extract: dict[str, list[Feature]]
) -> list[dict[str, Any]]:
    generator = random.Random(RANDOM_SEED)
    zctas = [row for row in zip_rows if row["census_lat"]]
    rows = []
    for area, zip_codes in ZIPS_BY_AREA.items():
        area_zctas = [row for row in zctas if row["zip"] in zip_codes.split()]
        box = shapely.MultiPoint([(row["lng"], row["lat"]) for row in area_zctas]).buffer(0.2)
        candidates = [row for row in zctas if shapely.contains_xy(box, row["lng"], row["lat"])]
        land = repair_polygon(shoreline.clip_dry_land(box))
        is_chicago = area == "chicago"
        locations = list(
            iterate_street_lots(extract)
            if is_chicago
            else iterate_land_points(land, area_zctas, generator)
        )
        generator.shuffle(locations)
        limit = CHICAGO_LOCATIONS_PER_ZIP if is_chicago else OTHER_LOCATIONS_PER_ZIP
        counts = dict.fromkeys(zip_codes.split(), 0)
        shore = land.boundary
        for point, house_number, street in locations:
            zip_code = find_zip_code(candidates, point)
            if zip_code not in counts or counts[zip_code] == limit:
                continue
            counts[zip_code] += 1
            rows.append(
                {
                    "area": area,
                    "zip": zip_code,
                    "house_number": house_number,
                    "street": street,
                    "lat": round(point.y, 5),
                    "lng": round(point.x, 5),
                    "shore_distance_mi": round(shore.distance(point) * MILES_PER_DEGREE, 1),
                }
            )
    return rows
