import pytest

from dormer.core.database import db
from dormer.fit.scorer import NEUTRAL_VECTOR
from dormer.listings.enums import PropertyStatus
from dormer.listings.models import ListingChange
from dormer.matching.batch import match_listing_batch
from dormer.matching.tasks import match_changed_listings, send_held_alerts
from dormer.triage.models import TriageState
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import (
    change_home,
    create_homes,
    list_notifications,
    release_home,
    run_task,
)
from tests.triage.factories import TriageFactory


@pytest.fixture
def list_push_titles(buyer_client, outbox):
    buyer_client.patch("/me", {"pushToken": "device"})
    return lambda: [entry.body.splitlines()[0] for entry in outbox.list_entries("push")]


def test_new_match_reaches_the_inbox_without_a_push_token(buyer, create_set):
    preference_set = create_set()

    release_home(address="2140 N Seminary Ave")

    (alert,) = list_notifications()
    assert (alert.user_id, alert.ref_id) == (buyer.id, str(preference_set.id))
    assert (alert.title, alert.body) == ("New match for Main", "$400,000 · 2140 N Seminary Ave")


def test_each_set_gets_one_push_and_later_matches_wait_for_the_hour_to_end(
    create_set, clock, list_push_titles
):
    create_set(name="A")
    create_set(name="B", price_max=400_000)
    home = release_home()
    clock.advance(minutes=10)
    change_home(home, description="Freshly painted.")
    for minutes in (10, 20):
        clock.advance(minutes=minutes)
        release_home(price=500_000)
    clock.advance(minutes=19)
    run_task(send_held_alerts)
    assert sorted(list_push_titles()) == ["New match for A", "New match for B"]

    clock.advance(minutes=1)
    run_task(send_held_alerts)

    assert list_push_titles()[2:] == ["2 new matches for A"]


def test_import_that_is_matched_in_two_batches_sends_one_alert(create_set):
    create_set()
    unencoded_home = release_home(fit_vector=None)
    release_home()

    unencoded_home.fit_vector = NEUTRAL_VECTOR
    run_task(match_changed_listings)

    assert [alert.title for alert in list_notifications()] == ["2 new matches for Main"]


def test_alert_does_not_wait_for_the_end_of_a_long_import(create_set, clock):
    create_set()
    release_home(fit_vector=None)
    release_home()
    clock.advance(seconds=10)

    run_task(send_held_alerts)

    assert len(list_notifications()) == 1


def test_alert_that_a_finished_import_left_unsent_does_not_wait(create_set):
    create_set()
    db.session.add(ListingChange(property_id=PropertyFactory().id))
    run_task(match_listing_batch)

    run_task(send_held_alerts)

    assert len(list_notifications()) == 1


def test_set_with_alerts_off_sends_none(create_set):
    create_set(alerts_on=False)

    release_home()

    assert list_notifications() == []


def test_change_to_a_home_that_the_save_matched_sends_no_alert(create_set):
    home = PropertyFactory()
    create_set()

    change_home(home, price=390_000)

    assert list_notifications() == []


def test_price_drop_into_the_range_alerts(create_set):
    home = PropertyFactory(price=460_000)
    create_set(price_max=450_000)

    change_home(home, price=445_000)

    assert len(list_notifications()) == 1


def test_listing_that_matches_again_does_not_alert_again(create_set, clock):
    create_set()
    home = release_home()
    change_home(home, status=PropertyStatus.PENDING)
    clock.advance(hours=2)

    change_home(home, status=PropertyStatus.ACTIVE)

    assert len(list_notifications()) == 1


def test_dismissed_home_that_returns_to_the_market_sends_no_alert(buyer, create_set):
    home = PropertyFactory(status=PropertyStatus.OFF_MARKET)
    TriageFactory(buyer_id=buyer.id, property_id=home.id, state=TriageState.DISMISSED)
    create_set()

    change_home(home, status=PropertyStatus.ACTIVE)

    assert list_notifications() == []


def test_listing_below_the_top_100_sends_no_alert(create_set, clock):
    homes = create_homes(101)
    create_set()

    change_home(homes[-1], price=390_000)

    assert list_notifications() == []


def test_held_match_that_was_sold_meanwhile_is_not_announced(create_set, clock):
    create_set()
    release_home()
    change_home(release_home(), status=PropertyStatus.SOLD)
    clock.advance(hours=1)

    run_task(send_held_alerts)

    assert len(list_notifications()) == 1


def test_held_match_that_was_never_announced_alerts_when_it_returns(create_set, clock):
    create_set()
    release_home()
    home = release_home()
    change_home(home, status=PropertyStatus.PENDING)
    clock.advance(hours=1)
    run_task(send_held_alerts)

    change_home(home, status=PropertyStatus.ACTIVE)

    assert len(list_notifications()) == 2


def test_deleting_a_set_removes_only_its_alerts_from_the_inbox(buyer_client, create_set):
    deleted_set, kept_set = create_set(), create_set()
    release_home()

    buyer_client.delete(f"/preference-sets/{deleted_set.id}")

    assert [item.ref_id for item in list_notifications()] == [str(kept_set.id)]


def test_background_rematch_that_overtakes_the_batch_does_not_swallow_the_alert(
    buyer_client, create_set
):
    old_home = PropertyFactory()
    create_set()
    db.session.add(ListingChange(property_id=PropertyFactory().id))

    buyer_client.post("/interactions", {"propertyId": str(old_home.id), "kind": "open"})
    run_task(match_changed_listings)

    assert len(list_notifications()) == 1
