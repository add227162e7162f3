from datetime import UTC, datetime
from itertools import islice, pairwise

import pytest
from sqlalchemy import select

from dev.sample_listings.feed import FEED_NAME, generate_records
from dev.sample_listings.photos import PHOTO_DIRECTORY, PHOTO_URL_PATH
from dev.sample_listings.release import release_listings
from dormer.core.database import db
from dormer.geo import is_geo_verified
from dormer.listings.enums import Feature
from dormer.notifications.models import Notification
from tests.listings.queries import get_listing
from tests.preferences.factories import PreferenceSetFactory

NOW = datetime(2027, 3, 10, 15, tzinfo=UTC)


@pytest.fixture(scope="module")
def records():
    return list(generate_records(NOW))


def test_feed_is_deterministic(records):
    assert list(islice(generate_records(NOW), 100)) == records[:100]


def test_every_picture_is_used_and_exists(records):
    used_photos = {photo for record in records for photo in record.photos}

    assert used_photos == {
        f"{PHOTO_URL_PATH}/{path.name}" for path in PHOTO_DIRECTORY.glob("*.webp")
    }


def test_consecutive_chicago_listings_have_different_covers(records):
    homes = [record for record in records if record.city == "Chicago" and record.photos]

    assert not [
        first.source_id
        for first, second in pairwise(homes)
        if first.zip == second.zip and first.photos[0] == second.photos[0]
    ]


def test_every_chicago_zip_has_three_bed_homes_from_300k_to_450k(records):
    homes = [record for record in records if record.city == "Chicago"]

    starter_zips = {
        home.zip for home in homes if 300_000 <= home.price <= 450_000 and home.beds >= 3
    }

    assert starter_zips == {home.zip for home in homes}


def test_description_mentions_a_fireplace_exactly_when_there_is_one(records):
    assert all(
        ("fireplace" in record.description) == (Feature.FIREPLACE in record.features)
        for record in records
    )


def test_a_few_listings_have_bad_coordinates(records):
    unverified = [home for home in records if not is_geo_verified(home.zip, home.lat, home.lng)]

    assert 3 <= len(unverified) <= 20


def test_release_alerts_a_buyer_to_a_match_and_a_price_cut(
    app, records, import_rows, buyer, buyer_client
):
    homes = [record for record in records if record.zip == "60614"][:5]
    import_rows(*homes, feed_name=FEED_NAME)
    PreferenceSetFactory(buyer_id=buyer.id)
    buyer_client.put(f"/triage/{get_listing(homes[0].source_id).id}", {"state": "saved"})

    app.test_cli_runner().invoke(release_listings, catch_exceptions=False)

    assert set(db.session.scalars(select(Notification.kind))) == {"newMatch", "listingUpdate"}
