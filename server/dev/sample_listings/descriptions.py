"""Writes a sample home's description from its traits and its real surroundings."""

import tomllib
from pathlib import Path
from random import Random

from dev.sample_listings.homes import Home
from dormer.geo import NearbyPlaceKind, list_nearby_places
from dormer.listings.enums import PropertyType

PHRASES = tomllib.loads((Path(__file__).parent / "phrases.toml").read_text(encoding="utf-8"))
PARAGRAPHS = ("inside", "outside", "building", "surroundings")
NUMBER_WORDS = ("zero", "one", "two", "three", "four", "five", "six")
FLOOR_WORDS = ("ground", "first", "second", "third", "fourth", "fifth")
SHORE_NAMES = {"chicago": "the lakefront", "seattle": "the water", "cape_cod": "the beach"}
WALKING_DISTANCE_MI = 0.55
WALKING_MINUTES_PER_MI = 22
# A trait whose sentence would repeat that of a more specific one.
SUPERSEDED_TRAITS = {
    "fencedYard": "yard",
    "finishedBasement": "basement",
    "evCharging": "garage",
    "waterfront": "view",
}


def write_description(random: Random, home: Home) -> str:
    values = {
        "beds": NUMBER_WORDS[home.beds],
        "style": home.style.name,
        "floor": FLOOR_WORDS[home.floor],
        "year": home.year_built,
        "sqft": f"{home.sqft:,}",
        "neighborhood": home.location.market.neighborhood,
        "shore": SHORE_NAMES[home.location.area],
    }
    traits = set(home.traits) - {SUPERSEDED_TRAITS.get(trait) for trait in home.traits}
    if "view" in traits:
        traits.add(f"view_{home.location.area}")
    if "garage" in traits and home.style.type is PropertyType.CONDO:
        traits = traits - {"garage"} | {"garageSpace"}
    if home.style.type not in (PropertyType.CONDO, PropertyType.TOWNHOUSE):
        traits.discard("petsAllowed")
    for place in reversed(list_nearby_places(home.location.lat, home.location.lng)):
        is_described = place.kind in (NearbyPlaceKind.STATION, NearbyPlaceKind.PARK)
        if is_described and place.distance_mi <= WALKING_DISTANCE_MI:
            traits.add(place.kind)
            values[place.kind] = place.name
            minutes = max(2, round(place.distance_mi * WALKING_MINUTES_PER_MI))
            values[f"{place.kind}_minutes"] = minutes

    sentences = {
        name: [random.choice(options) for key, options in PHRASES[name].items() if key in traits]
        for name in PARAGRAPHS
    }
    paragraphs = [
        [random.choice(PHRASES["openings"][choose_opening(home)]), *sentences["inside"]],
        sentences["outside"] + sentences["building"],
        sentences["surroundings"],
    ]
    return "\n\n".join(" ".join(paragraph) for paragraph in paragraphs if paragraph).format(
        **values
    )


def choose_opening(home: Home) -> str:
    if "fixerUpper" in home.traits:
        return "fixerUpper"
    if home.style.type is PropertyType.CONDO:
        return "condo"
    if home.year_built < 1945:
        return "vintage"
    return "recent" if home.year_built >= 2012 else "established"
