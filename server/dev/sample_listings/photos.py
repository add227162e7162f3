"""Chooses the pictures of sample homes, and serves them."""

from collections.abc import Iterator
from itertools import cycle
from pathlib import Path
from random import Random

from flask import Blueprint

from dev.sample_listings import catalog
from dev.sample_listings.catalog import Style
from dev.sample_listings.homes import Home
from dev.sample_listings.locations import Location
from dormer.listings.enums import PropertyType

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
# A path without a host, so that a phone loads it from the address at which it reaches the API.
PHOTO_URL_PATH = "/dev/photos"


class PhotoBlueprint(Blueprint):
    def get_send_file_max_age(self, filename: str | None) -> int:
        return 24 * 60 * 60


def create_photo_blueprint() -> Blueprint:
    return PhotoBlueprint(
        "sample_photos", __name__, static_folder=PHOTO_DIRECTORY, static_url_path=PHOTO_URL_PATH
    )


def cycle_covers(random: Random, location: Location) -> Iterator[tuple[Style, str]]:
    """Yield each building and cover that suits the ZIP before any of them repeats."""
    styles = catalog.CONDOS + catalog.TOWNHOUSES + catalog.DUPLEXES + catalog.HOUSES
    room_covers = list(catalog.CONDO_COVER_TRAITS)
    if location.market.is_downtown:
        styles = catalog.CONDOS + catalog.TOWNHOUSES
    elif location.area == "cape_cod":
        styles, room_covers = catalog.HOUSES + catalog.CABINS + catalog.CONDOS[-1:], []
    covers = [(style, style.photo) for style in styles]
    covers += [(random.choice(catalog.CONDOS), photo) for photo in room_covers]
    random.shuffle(covers)
    return cycle(covers)


def choose_photos(random: Random, home: Home) -> list[str]:
    """Return the cover, then one picture of each room that the home's traits agree with."""
    traits = home.traits
    has_two_stories = home.style.type is PropertyType.HOUSE and home.style.story_count == 2
    rooms = [
        (catalog.FIREPLACE_ROOM_PHOTOS, "fireplace" in traits),
        (catalog.LIVING_ROOM_PHOTOS, "fireplace" not in traits),
        (catalog.KITCHEN_PHOTOS, "updatedKitchen" in traits),
        (catalog.DINING_ROOM_PHOTOS, home.sqft > 900),
        (catalog.BEDROOM_PHOTOS, True),
        (catalog.BATHROOM_PHOTOS, "soakingTub" in traits),
        (catalog.OFFICE_PHOTOS, "homeOffice" in traits),
        ([catalog.POOL_PHOTO], "pool" in traits),
        (
            catalog.DECK_PHOTOS,
            has_two_stories and {"deck", "fencedYard"} <= traits and "pool" not in traits,
        ),
    ]
    # Every interior picture shows a renovated room.
    names = [
        random.choice(photos)
        for photos, is_shown in rooms
        if is_shown and home.cover not in photos and "fixerUpper" not in traits
    ]
    return [
        f"{PHOTO_URL_PATH}/{name}.webp"
        for name in dict.fromkeys([home.cover, *names, home.style.photo])
    ]
