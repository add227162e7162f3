"""Points for sample homes. Those in Chicago lie beside real streets."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from random import Random

from dev.sample_listings.catalog import INVENTED_STREETS, MARKETS, Market

LOCATIONS_PATH = Path(__file__).parents[1] / "data" / "sample_locations.csv"


@dataclass(frozen=True)
class Location:
    area: str
    zip: str
    street_address: str
    lat: float
    lng: float
    shore_distance_mi: float

    @property
    def market(self) -> Market:
        return MARKETS[self.zip]


@cache
def load_locations() -> dict[str, list[Location]]:
    """Return the locations of each ZIP, each with an address of its own."""
    random = Random(0)
    locations: dict[str, dict[str, Location]] = {}
    with LOCATIONS_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            area = row["area"]
            number = row["house_number"] or random.randint(3, 4800 if area == "seattle" else 240)
            address = f"{number} {row['street'] or random.choice(INVENTED_STREETS[area])}"
            locations.setdefault(row["zip"], {})[address] = Location(
                area=area,
                zip=row["zip"],
                street_address=address,
                lat=float(row["lat"]),
                lng=float(row["lng"]),
                shore_distance_mi=float(row["shore_distance_mi"]),
            )
    return {zip_code: list(by_address.values()) for zip_code, by_address in locations.items()}
