"""The app's ZIP and place table. src/features/places/placeTable.ts decodes it."""

import json
import math
import re
import statistics
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from .sources import REPOSITORY_ROOT, Sources
from .zip_table import measure_distance_mi

OUTPUT_PATH = REPOSITORY_ROOT / "assets/places/place-table.json"
COORDINATE_SCALE = 1000
POPULATION_UNIT = 100
MAX_ZIPS_WITHOUT_CIRCLE = 4
# A smaller ZCTA is a single office building.
MIN_ZCTA_AREA_SQUARE_MILES = 0.03
ESTIMATED_RESIDENTS_PER_ZIP = 500
ESTIMATED_RESIDENTS_PER_SQUARE_MILE = 2500
MAX_ESTIMATED_RADIUS_MI = 14
MAX_RADIUS_MI = 50
NEIGHBORHOOD_POPULATION = 20_000
POSTAL_NAMES = {"Washington, D.C.": "Washington", "Lexington-Fayette": "Lexington"}
ABBREVIATIONS = {"st": "saint", "ste": "sainte", "ft": "fort", "mt": "mount"}
TERRITORY_NAMES = {
    "AS": "American Samoa",
    "GU": "Guam",
    "MP": "Northern Mariana Islands",
    "PR": "Puerto Rico",
    "VI": "U.S. Virgin Islands",
}


@dataclass
class Place:
    name: str
    state: str
    population: int
    lat: float
    lng: float
    radius_mi: int  # 0 when the place's ZIPs are its area
    is_neighborhood: bool = False


def convert_to_ascii(name: str) -> str:
    """Hermes stores a string with any non-ASCII character at two bytes per character."""
    return unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()


def normalize_name(name: str) -> str:
    words = re.findall(r"[a-z0-9]+", convert_to_ascii(POSTAL_NAMES.get(name, name)).lower())
    return "".join(ABBREVIATIONS.get(word, word) for word in words)


def build_postal_place(zip_rows: list[dict[str, Any]], city: dict[str, Any] | None) -> Place:
    """Return a postal city. It is a circle if it has many ZCTAs or only PO box ZIPs."""
    zctas = [row for row in zip_rows if row["has_area"]]
    lat = statistics.median(row["lat"] for row in zctas or zip_rows)
    lng = statistics.median(row["lng"] for row in zctas or zip_rows)
    radius_mi = 0 if zctas else 2
    if len(zctas) > MAX_ZIPS_WITHOUT_CIRCLE:
        distances = [measure_distance_mi(lat, lng, row["lat"], row["lng"]) for row in zctas]
        radius_mi = round(statistics.quantiles(distances, n=10, method="inclusive")[-1]) + 1
    name = POSTAL_NAMES.get(city["name"], city["name"]) if city else zip_rows[0]["city"]
    population = city["population"] if city else len(zctas) ** 2 * ESTIMATED_RESIDENTS_PER_ZIP
    return Place(name, zip_rows[0]["state"], population, lat, lng, min(radius_mi, MAX_RADIUS_MI))


def build_non_postal_place(city: dict[str, Any]) -> Place:
    area_square_miles = city["population"] / ESTIMATED_RESIDENTS_PER_SQUARE_MILE
    radius_mi = min(math.ceil(math.sqrt(area_square_miles / math.pi)), MAX_ESTIMATED_RADIUS_MI)
    return Place(**city, radius_mi=1 if city["is_neighborhood"] else max(radius_mi, 1))


def encode_column(values: list[int]) -> str:
    """Encode differences between successive values as the Encoded Polyline Algorithm does."""
    characters = []
    for previous, value in zip([0, *values], values, strict=False):
        delta = value - previous
        remainder = ~(delta << 1) if delta < 0 else delta << 1
        while remainder >= 0x20:
            characters.append(chr((0x20 | remainder & 0x1F) + 63))
            remainder >>= 5
        characters.append(chr(remainder + 63))
    return "".join(characters)


def read_state_names(sources: Sources) -> dict[str, str]:
    names = sources.evaluate_node_module("zipcodes/lib/states.js", "data.abbr")
    return {code: name.title().replace(" Of ", " of ") for code, name in names.items()}


def write_place_table(
    sources: Sources, zip_rows: list[dict[str, Any]], chicago_points: list[dict[str, Any]]
) -> None:
    area_codes = {
        zcta["GEOID"]
        for zcta in sources.read_gazetteer("zcta")
        if float(zcta["ALAND_SQMI"]) >= MIN_ZCTA_AREA_SQUARE_MILES
    }
    zip_rows = [row | {"has_area": row["zip"] in area_codes} for row in zip_rows]
    neighborhoods = [
        {key: point[key] for key in ("name", "lat", "lng")}
        | {"state": "IL", "population": NEIGHBORHOOD_POPULATION, "is_neighborhood": True}
        for point in chicago_points
        if point["kind"] == "neighborhood"
    ]
    cities: dict[tuple[str, str], dict[str, Any]] = {}
    for city in sources.read_cities() + neighborhoods:
        cities.setdefault((normalize_name(city["name"]), city["state"]), city)
    rows_by_city = defaultdict(list)
    for row in zip_rows:
        rows_by_city[normalize_name(row["city"]), row["state"]].append(row)

    places = [build_postal_place(rows, cities.get(key)) for key, rows in rows_by_city.items()]
    non_postal_cities = [city for key, city in cities.items() if key not in rows_by_city]
    non_postal_cities.sort(key=lambda city: (city["state"], city["lat"]))
    places += map(build_non_postal_place, non_postal_cities)
    place_indexes = {
        row["zip"]: index for index, rows in enumerate(rows_by_city.values()) for row in rows
    }
    state_names = read_state_names(sources) | TERRITORY_NAMES
    state_codes = sorted({place.state for place in places})
    circles = [(index, place) for index, place in enumerate(places) if place.radius_mi]

    columns = {
        "placeStateIndex": [state_codes.index(place.state) for place in places],
        "placePopulation": [place.population // POPULATION_UNIT for place in places],
        "circlePlaceIndex": [index for index, _ in circles],
        "circleLat": [round(place.lat * COORDINATE_SCALE) for _, place in circles],
        "circleLng": [round(place.lng * COORDINATE_SCALE) for _, place in circles],
        "circleRadiusMi": [place.radius_mi for _, place in circles],
        "circleIsNeighborhood": [place.is_neighborhood for _, place in circles],
        "zipCode": [int(row["zip"]) for row in zip_rows],
        "zipPlaceIndex": [place_indexes[row["zip"]] for row in zip_rows],
        "zipLat": [round(row["lat"] * COORDINATE_SCALE) for row in zip_rows],
        "zipLng": [round(row["lng"] * COORDINATE_SCALE) for row in zip_rows],
        "zipHasArea": [row["has_area"] for row in zip_rows],
    }
    table = {
        "states": [{"code": code, "name": state_names.get(code, code)} for code in state_codes],
        "placeNames": "|".join(convert_to_ascii(place.name) for place in places),
        "circleCount": len(circles),
        "zipCount": len(zip_rows),
        "columns": {name: encode_column(values) for name, values in columns.items()},
    }
    OUTPUT_PATH.parent.mkdir(parents=True, exist_ok=True)
    OUTPUT_PATH.write_text(json.dumps(table, indent=2) + "\n")
