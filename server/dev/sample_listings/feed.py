"""The sample `ListingFeed`. The same homes come out on every run; only their dates move."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from dev.sample_listings.catalog import WATERFRONT_HOUSES
from dev.sample_listings.homes import create_home
from dev.sample_listings.locations import Location, load_locations
from dev.sample_listings.photos import cycle_covers
from dev.sample_listings.records import build_record
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings.enums import PropertyStatus
from dormer.listings.feed import ListingBatch, ListingRecord
from dormer.listings.polling import import_new_batches
from dormer.listings.review import review_stale_zips
from dormer.listings.tasks import process_imported_listings

FEED_NAME = "sample"
HOMES_PER_ZIP = {"chicago": 96, "seattle": 24, "cape_cod": 28}
HOMES_PER_DOWNTOWN_ZIP = 50
MAX_AGE_DAYS = 75
WATERFRONT_DISTANCES_MI = {"seattle": 0.1, "cape_cod": 0.2}


class SampleListingFeed:
    def list_batches(self) -> list[ListingBatch]:
        return [ListingBatch(FEED_NAME, "initial", lambda: generate_records(get_now()))]


def seed_sample_listings() -> None:
    import_new_batches(SampleListingFeed())
    process_imported_listings()
    # The first screen lists the cities, which the workers would count only after matching.
    while review_stale_zips():
        db.session.commit()


def count_homes(location: Location) -> int:
    return HOMES_PER_DOWNTOWN_ZIP if location.market.is_downtown else HOMES_PER_ZIP[location.area]


def generate_records(now: datetime) -> Iterator[ListingRecord]:
    serial_number = 0
    for zip_code, locations in load_locations().items():
        random = Random(zip_code)
        covers = cycle_covers(random, locations[0])
        home_count = count_homes(locations[0])
        # Listing dates follow the order of the covers, so adjacent cards differ.
        for index, location in enumerate(locations[:home_count]):
            style, cover = next(covers)
            if location.shore_distance_mi <= WATERFRONT_DISTANCES_MI.get(location.area, -1):
                style = WATERFRONT_HOUSES[index % 2]
                cover = style.photo
            home = create_home(random, location, style, cover)
            age = timedelta(days=MAX_AGE_DAYS * (index + random.uniform(0.2, 1)) / home_count)
            serial_number += 1
            record = build_record(random, home, f"SAMPLE-{serial_number:04}", now - age, now)
            add_irregularity(record, serial_number)
            yield record


def add_irregularity(record: ListingRecord, serial_number: int) -> None:
    """Give a few listings the states and faults that real feeds have."""
    if serial_number % 29 == 0:
        record.status = PropertyStatus.PENDING
    elif serial_number % 97 == 0:
        record.status = PropertyStatus.SOLD
    elif serial_number % 251 == 0 and record.lat is not None:
        record.lat -= 0.25
    elif serial_number % 313 == 0:
        record.photos = []
    elif serial_number % 433 == 0:
        record.is_address_withheld = True
    elif serial_number % 601 == 0:
        record.lat = record.lng = None
    elif serial_number % 877 == 0:
        # A price that lost its last digit.
        record.price //= 10
        record.price_history = []
