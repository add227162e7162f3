from dataclasses import replace
from datetime import date, timedelta

import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.listings.enums import ModerationAction, PriceEventKind, PropertyStatus
from dormer.listings.feed import FeedError, ListingBatch, PriceEvent
from dormer.listings.importer import import_batch
from dormer.listings.models import ListingChange
from dormer.listings.moderation import moderate_property
from tests.listings.factories import ListingRecordFactory, PropertyFactory
from tests.listings.queries import get_listing, get_statuses


def store_without_processing(*records):
    import_batch(ListingBatch("default", "key", lambda: records), print)
    db.session.commit()


def test_new_listing_is_verified_encoded_and_in_its_zips_time_zone(import_rows):
    import_rows(ListingRecordFactory(source_id="A", zip="98109", lat=47.63, lng=-122.35))

    listing = get_listing("A")
    assert (listing.geo_verified, listing.time_zone) == (True, "America/Los_Angeles")
    assert listing.fit_vector is not None


@pytest.mark.parametrize("point", [{"lat": None, "lng": None}, {"lat": 41.5}])
def test_listing_without_a_point_in_its_zip_is_active_but_unverified(import_rows, point):
    import_rows(ListingRecordFactory(source_id="A", **point))

    assert (get_listing("A").status, get_listing("A").geo_verified) == ("active", False)


def test_second_import_changes_nothing(import_rows, clock):
    record = ListingRecordFactory(source_id="A", days_on_market=3)
    import_rows(record)
    first_import_at = clock.now
    clock.advance(days=1)

    result = import_rows(record)

    assert (result.unchanged_count, get_listing("A").updated_at) == (1, first_import_at)


def test_days_on_market_date_a_new_listing(import_rows, clock):
    import_rows(ListingRecordFactory(source_id="A", days_on_market=3))

    assert get_listing("A").listed_at == clock.now - timedelta(days=3)


def test_same_id_in_two_systems_is_two_listings(import_rows):
    records = [ListingRecordFactory(source_id="1", source_system=name) for name in ("east", "west")]

    assert import_rows(*records).created_count == 2


def test_repeated_row_keeps_the_last(import_rows):
    record = ListingRecordFactory(source_id="A")

    import_rows(record, replace(record, price=390_000))

    assert get_listing("A").price == 390_000


def test_batch_without_a_valid_listing_is_refused(import_rows):
    with pytest.raises(FeedError, match="no valid listing"):
        import_rows()


def test_price_change_is_added_to_the_history(import_rows, clock, buyer_client):
    record = ListingRecordFactory(source_id="A")
    import_rows(record)
    clock.advance(days=2)

    import_rows(replace(record, price=380_000))

    detail = buyer_client.get(f"/properties/{get_listing('A').id}").json
    assert detail["previousPrice"] == 400_000
    assert detail["priceHistory"] == [
        {"occurredOn": "2027-03-10", "kind": "listed", "price": 400_000},
        {"occurredOn": "2027-03-12", "kind": "priceChange", "price": 380_000},
    ]


def test_price_that_the_feeds_history_states_is_listed_once(import_rows, buyer_client):
    history = [
        PriceEvent(date(2027, 1, 5), PriceEventKind.LISTED, 425_000),
        PriceEvent(date(2027, 2, 9), PriceEventKind.PRICE_CHANGE, 400_000),
    ]

    import_rows(ListingRecordFactory(source_id="A", price_history=history))

    detail = buyer_client.get(f"/properties/{get_listing('A').id}").json
    assert [entry["price"] for entry in detail["priceHistory"]] == [425_000, 400_000]
    assert detail["previousPrice"] == 425_000


def test_queued_change_keeps_the_values_that_matching_last_saw(app):
    PropertyFactory(source_id="A", price=400_000)

    store_without_processing(ListingRecordFactory(source_id="A", price=390_000))
    store_without_processing(ListingRecordFactory(source_id="A", price=380_000))

    change = db.session.scalars(select(ListingChange)).one()
    assert (change.previous_price, change.previous_status) == (400_000, PropertyStatus.ACTIVE)


@pytest.mark.parametrize(
    ("changes", "is_encoded"), [({"price": 1}, True), ({"description": "A new pool."}, False)]
)
def test_encoding_is_dropped_only_when_its_input_changes(import_rows, changes, is_encoded):
    record = ListingRecordFactory(source_id="A")
    import_rows(record)

    store_without_processing(replace(record, **changes))

    assert (get_listing("A").fit_vector is not None) is is_encoded


def test_import_does_not_undo_a_hide(import_rows):
    record = ListingRecordFactory(source_id="A")
    import_rows(record)
    moderate_property(get_listing("A").id, ModerationAction.HIDE)

    import_rows(replace(record, price=390_000))

    assert get_statuses() == {"A": "hidden"}


def test_withheld_address_is_not_stored(import_rows):
    import_rows(ListingRecordFactory(source_id="A", is_address_withheld=True))

    listing = get_listing("A")
    assert (listing.address, listing.lat, listing.lng) == (None, 41.92, -87.65)
    assert listing.geo_verified


def test_new_listing_without_display_consent_is_not_stored(import_rows):
    import_rows(ListingRecordFactory(status=PropertyStatus.HIDDEN))

    assert get_statuses() == {}


def test_withdrawn_display_consent_erases_photos_and_text(import_rows):
    record = ListingRecordFactory(source_id="A")
    import_rows(record)

    import_rows(replace(record, status=PropertyStatus.HIDDEN))

    listing = get_listing("A")
    assert (listing.status, listing.address) == ("hidden", None)
    assert (listing.photos, listing.description) == ([], "")
