"""Invents the facts of a home that agree with its picture and its location."""

from collections.abc import Iterable
from dataclasses import dataclass
from random import Random

from dev.sample_listings import catalog
from dev.sample_listings.catalog import Style
from dev.sample_listings.locations import Location
from dormer.listings.enums import PropertyType

# The chance of each trait. A trait is a `Feature` value or a key of phrases.toml, mostly both.
# fmt: off
COMMON_TRAITS = {
    "centralAir": 0.72, "updatedKitchen": 0.72, "openFloorPlan": 0.4, "walkInCloset": 0.4,
    "homeOffice": 0.26, "naturalLight": 0.4, "highCeilings": 0.22, "soakingTub": 0.6,
    "quietStreet": 0.3, "walkable": 0.35,
}
CONDO_TRAITS = {
    "inUnitLaundry": 0.8, "elevator": 0.35, "garage": 0.5, "petsAllowed": 0.72, "gym": 0.28,
    "roofDeck": 0.25, "storage": 0.35, "fireplace": 0.15, "view": 0.22, "sharedPool": 0.08,
}
HOUSE_TRAITS = {
    "inUnitLaundry": 0.95, "basement": 0.6, "yard": 0.85, "deck": 0.45, "garden": 0.2,
    "solar": 0.1, "hotTub": 0.08, "guestSuite": 0.14, "newSystems": 0.3, "mudroom": 0.2,
    "petsAllowed": 1,
}
TOWNHOUSE_TRAITS = {
    "inUnitLaundry": 1, "garage": 0.7, "yard": 0.35, "privateRoofDeck": 0.4, "fireplace": 0.4,
    "basement": 0.25, "petsAllowed": 0.95, "newSystems": 0.2,
}
VACATION_TRAITS = {"furnished": 0.35, "rentalHistory": 0.35, "outdoorShower": 0.5}
# Trait, the trait that it needs, and its chance.
DEPENDENT_TRAITS = [
    ("fencedYard", "yard", 0.6), ("evCharging", "garage", 0.2), ("workshop", "basement", 0.2),
    ("finishedBasement", "basement", 0.5), ("accessible", "elevator", 0.45),
]
# What a description says when a home lacks a trait.
ABSENT_TRAITS = {
    "garage": "streetParking", "centralAir": "windowUnits", "inUnitLaundry": "sharedLaundry",
    "petsAllowed": "noPets",
}
RENOVATED_TRAITS = {
    "updatedKitchen", "soakingTub", "openFloorPlan", "walkInCloset", "newSystems", "solar",
    "finishedBasement", "evCharging", "hotTub", "guestSuite", "furnished", "rentalHistory",
}
# fmt: on
TYPE_TRAITS = {PropertyType.CONDO: CONDO_TRAITS, PropertyType.TOWNHOUSE: TOWNHOUSE_TRAITS}
FIXER_UPPER_SHARE = 0.15
# Chicago has few homes of this size and price, and most newcomers search for one.
STARTER_SHARE = 0.2
STARTER_PRICES = (305_000, 449_000)
NEAR_SHORE_MI = 0.5


@dataclass(frozen=True)
class Home:
    location: Location
    style: Style
    cover: str
    traits: frozenset[str]
    floor: int
    beds: int
    baths: float
    sqft: int
    year_built: int
    price: int


def create_home(
    random: Random, location: Location, style: Style, cover: str, features: Iterable[str] = ()
) -> Home:
    year_built = random.randint(*style.years)
    floor = random.randint(1, style.story_count) if style.type is PropertyType.CONDO else 1
    traits = choose_traits(random, location, style, floor, year_built)
    traits.update(catalog.CONDO_COVER_TRAITS.get(cover, "").split(), features)
    traits.update([absent for trait, absent in ABSENT_TRAITS.items() if trait not in traits])
    if floor > 1 and "elevator" not in traits:
        traits.add("walkUp")

    price_per_sqft = location.market.price_per_sqft * random.uniform(0.86, 1.14)
    price_per_sqft *= 0.7 if "fixerUpper" in traits else 1.45 if "waterfront" in traits else 1
    is_starter = location.area == "chicago" and random.random() < STARTER_SHARE
    if is_starter and style.type is not PropertyType.MULTI_FAMILY:
        beds, price = 3, random.uniform(*STARTER_PRICES)
        sqft = max(price / price_per_sqft, random.uniform(1120, 1380))
    else:
        beds = choose_beds(random, style)
        sqft = (330 + 400 * beds) * random.uniform(0.88, 1.2)
        sqft *= 1 if style.type is PropertyType.CONDO else 1.08
        price = sqft * price_per_sqft
    return Home(
        location=location,
        style=style,
        cover=cover,
        traits=frozenset(traits),
        floor=floor,
        beds=beds,
        baths=max(1, round(sqft / 750 * 2 + random.choice([0, 0, 0.6])) / 2),
        sqft=round(sqft / 5) * 5,
        year_built=year_built,
        price=round(price / 5000) * 5000 - random.choice([0, 100, 1000]),
    )


def choose_beds(random: Random, style: Style) -> int:
    if style.type is PropertyType.CONDO:
        return random.choice([1, 1, 2, 2, 2, 3])
    if style.type is PropertyType.MULTI_FAMILY:
        return random.choice([4, 6])
    return random.choice([2, 3, 3, 4] if style.story_count != 2 else [3, 3, 4, 4, 5])


def choose_traits(
    random: Random, location: Location, style: Style, floor: int, year_built: int
) -> set[str]:
    chances = COMMON_TRAITS | TYPE_TRAITS.get(style.type, HOUSE_TRAITS)
    if location.area == "cape_cod":
        chances = chances | VACATION_TRAITS | {"walkable": 0}
    traits = {trait for trait, chance in chances.items() if random.random() < chance}
    traits.update(style.traits.split())
    for trait, prerequisite, chance in DEPENDENT_TRAITS:
        if prerequisite in traits and random.random() < chance:
            traits.add(trait)

    if (
        style.type is PropertyType.HOUSE
        and year_built < 1970
        and random.random() < FIXER_UPPER_SHARE
    ):
        traits = traits - RENOVATED_TRAITS | {"fixerUpper"}
    else:
        traits.add("hardwoodFloors")
    if style.type is PropertyType.HOUSE:
        traits |= choose_house_traits(random, location, style, traits)
    if style.type is PropertyType.CONDO:
        traits.add("singleStory")
        if floor < 3:
            traits.discard("view")
    if style.type is PropertyType.MULTI_FAMILY:
        traits.add("twoUnits")
    if traits & {"balcony", "deck", "privateRoofDeck", "pool"}:
        traits.add("outdoorSpace")
    if location.shore_distance_mi <= NEAR_SHORE_MI and "waterfront" not in traits:
        traits.add("nearShore")
    return traits


def choose_house_traits(
    random: Random, location: Location, style: Style, traits: set[str]
) -> set[str]:
    added = set()
    if style.story_count == 1:
        added |= {"singleStory", "oneLevel"}
        if random.random() < 0.4:
            added.add("accessible")
    # The picture of the pool shows a two-story house.
    elif "fixerUpper" not in traits and random.random() < 0.07:
        added |= {"pool", "yard", "fencedYard"}
    if "waterfront" in traits or (location.area != "chicago" and random.random() < 0.25):
        added.add("view")
    return added
