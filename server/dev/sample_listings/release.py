"""`flask --app dev samples release`: market news for whoever is trying the app."""

from collections.abc import Iterator
from dataclasses import fields, replace
from random import Random

import click
from flask.cli import AppGroup
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from dev.sample_listings import catalog
from dev.sample_listings.feed import FEED_NAME
from dev.sample_listings.homes import create_home
from dev.sample_listings.locations import load_locations
from dev.sample_listings.records import build_record
from dormer.core.cli import require_database
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.geo import compute_distance_mi
from dormer.listings.commands import print_rejection
from dormer.listings.feed import ListingBatch, ListingRecord
from dormer.listings.importer import import_batch
from dormer.listings.models import IS_ACTIVE, Property
from dormer.listings.price_history import merge_price_events
from dormer.listings.tasks import process_imported_listings
from dormer.matching.models import Match
from dormer.triage.models import Triage, TriageState

PRICE_CUT_SHARE = 0.03
STYLES = catalog.HOUSES + catalog.TOWNHOUSES + catalog.DUPLEXES + catalog.CONDOS
IS_ACTIVE_SAMPLE = IS_ACTIVE & (Property.feed_name == FEED_NAME)

sample_commands = AppGroup("samples", help="Change the sample listings.")


@sample_commands.command("release")
def release_listings() -> None:
    """List a new home for each preference set, and cut a price for each buyer who saved one."""
    require_database()
    records = [*create_new_listings(Random()), *create_price_cuts()]
    if not records:
        raise click.ClickException("No preference set has a match yet: create one in the app.")
    result = import_batch(ListingBatch(FEED_NAME, "release", lambda: records), print_rejection)
    process_imported_listings()
    click.echo(
        f"Released {result.created_count} new listings and {result.updated_count} price cuts."
    )


def create_new_listings(random: Random) -> Iterator[ListingRecord]:
    best_matches = db.session.scalars(
        select(Property)
        .join(Match, Match.property_id == Property.id)
        .where(IS_ACTIVE_SAMPLE, Property.address.is_not(None))
        .ext(distinct_on(Match.set_id))
        .order_by(Match.set_id, Match.score.desc())
    )
    for listing in best_matches.unique():
        yield create_similar_listing(random, listing)


def create_similar_listing(random: Random, listing: Property) -> ListingRecord:
    """Invent a neighbor with the price, size and features of `listing`, so that it matches too."""
    location = min(
        load_locations()[listing.zip],
        key=lambda point: compute_distance_mi(
            point.lat, point.lng, listing.lat or 0, listing.lng or 0
        ),
    )
    number, street = location.street_address.split(" ", 1)
    address = f"{int(number) + 2 * random.randint(1, 40)} {street}"
    style = random.choice([style for style in STYLES if style.type is listing.type])
    home = replace(
        create_home(
            random, replace(location, street_address=address), style, style.photo, listing.features
        ),
        price=listing.price,
        beds=listing.beds or 1,
        baths=listing.baths or 1,
        sqft=(listing.sqft or 1000) + random.randrange(-60, 120, 5),
    )
    return build_record(random, home, f"SAMPLE-{random.getrandbits(32):08X}", get_now(), get_now())


def create_price_cuts() -> Iterator[ListingRecord]:
    latest_saved = db.session.scalars(
        select(Property)
        .join(Triage, Triage.property_id == Property.id)
        .where(IS_ACTIVE_SAMPLE, Triage.state != TriageState.DISMISSED)
        .ext(distinct_on(Triage.buyer_id))
        .order_by(Triage.buyer_id, Triage.at.desc())
    )
    for listing in latest_saved.unique():
        stored_values = {
            field.name: getattr(listing, field.name)
            for field in fields(ListingRecord)
            if hasattr(listing, field.name)
        }
        yield replace(
            ListingRecord(**stored_values),
            price=listing.price - max(int(round(listing.price * PRICE_CUT_SHARE, -3)), 1),
            price_history=merge_price_events(listing.feed_prices, []),
            updated_at=None,
        )
