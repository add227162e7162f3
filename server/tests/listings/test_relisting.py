from dataclasses import replace

import pytest
from sqlalchemy import func, select

from dormer.core.database import db
from dormer.listings.addresses import build_address_key
from dormer.listings.enums import PropertyStatus
from dormer.notifications.models import Notification
from tests.listings.factories import ListingRecordFactory
from tests.listings.queries import get_listing, get_statuses
from tests.preferences.factories import PreferenceSetFactory

FIRST = ListingRecordFactory(source_id="S1", address="2140 N Seminary Ave #2")
RELISTED = replace(FIRST, source_id="S2", address="2140 North Seminary Avenue, Unit 2")
OTHER_UNIT = replace(FIRST, source_id="S3", address="2140 N Seminary Ave #3")


def count_notifications():
    return db.session.scalar(select(func.count(Notification.id)))


def list_matched_ids(client, preference_set):
    items = client.get(f"/preference-sets/{preference_set.id}/matches").json["items"]
    return [item["property"]["sourceId"] for item in items]


@pytest.mark.parametrize("address", [None, "Hilltop Plan", "0 County Road 9", "Lot 4 Elm St"])
def test_address_without_a_house_number_identifies_no_home(address):
    assert build_address_key(address, "60614") is None


def test_listing_that_appears_twice_is_one_property_with_one_alert(import_rows, buyer):
    PreferenceSetFactory(buyer_id=buyer.id)

    import_rows(FIRST, FIRST)

    assert (get_statuses(), count_notifications()) == ({"S1": "active"}, 1)


def test_relisted_home_stays_dismissed_and_sends_no_alert(import_rows, buyer, buyer_client, clock):
    import_rows(FIRST)
    preference_set = PreferenceSetFactory(buyer_id=buyer.id)
    buyer_client.put(f"/triage/{get_listing('S1').id}", {"state": "dismissed"})
    clock.advance(hours=2)

    import_rows(RELISTED)

    assert (list_matched_ids(buyer_client, preference_set), count_notifications()) == ([], 0)


def test_relisted_home_keeps_its_id(import_rows):
    import_rows(FIRST)
    first_id = get_listing("S1").id

    import_rows(replace(FIRST, status=PropertyStatus.OFF_MARKET), RELISTED)

    assert (get_listing("S2").id, get_statuses()) == (first_id, {"S2": "active"})


def test_home_that_returns_to_the_market_gets_a_new_listing_date(import_rows, clock):
    import_rows(replace(FIRST, status=PropertyStatus.SOLD))
    clock.advance(days=400)

    import_rows(RELISTED)

    assert get_listing("S2").listed_at == clock.now


def test_other_unit_is_a_separate_home(import_rows):
    import_rows(FIRST)

    import_rows(RELISTED, OTHER_UNIT)

    assert get_statuses() == {"S2": "active", "S3": "active"}


def test_listing_that_is_still_in_the_batch_keeps_its_row(import_rows):
    import_rows(FIRST)

    import_rows(FIRST, RELISTED)

    assert get_statuses() == {"S1": "active", "S2": "active"}


def test_active_listing_of_another_feed_keeps_its_row(import_rows):
    import_rows(FIRST, feed_name="east")

    import_rows(RELISTED, feed_name="west")

    assert get_statuses() == {"S1": "active", "S2": "active"}
