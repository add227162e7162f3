from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from random import Random

import pytest

from dormer.core.database import db
from dormer.listings.enums import Feature, PropertyStatus
from dormer.listings.models import ListingChange
from dormer.matching import batch
from dormer.matching.rematch import refresh_matches
from dormer.matching.tasks import match_changed_listings, rematch_requested_sets
from tests.api_client import record_queries
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import (
    change_home,
    create_homes,
    load_stored_scores,
    release_home,
    run_task,
)

CIRCLE = {"zips": [], "center_lat": 41.9227, "center_lng": -87.6533, "radius_mi": 1}


@pytest.mark.parametrize("criteria", [{}, CIRCLE, CIRCLE | {"zips": ["60614"]}])
def test_new_listing_matches_a_set_of_its_area(create_set, criteria):
    preference_set = create_set(**criteria)

    home = release_home()

    assert load_stored_scores(preference_set) == {home.id: 80}


def test_listing_in_the_corner_of_a_circles_bounding_box_does_not_match(create_set):
    preference_set = create_set(**CIRCLE)

    release_home(lat=41.935, lng=-87.67)

    assert load_stored_scores(preference_set) == {}


def test_listing_that_leaves_the_price_range_loses_its_match(create_set):
    home = PropertyFactory()
    preference_set = create_set(price_max=450_000)

    change_home(home, price=460_000)

    assert load_stored_scores(preference_set) == {}


def test_listing_waits_in_the_queue_until_it_is_encoded(create_set):
    create_set()

    home = release_home(fit_vector=None)

    assert db.session.get(ListingChange, home.id) is not None


def test_new_listing_displaces_the_last_of_100_matches(create_set):
    homes = create_homes(100)
    preference_set = create_set()

    new_home = release_home()

    assert set(load_stored_scores(preference_set)) == {new_home.id, *(h.id for h in homes[:99])}


def test_full_list_is_refilled_when_a_match_is_sold(create_set):
    homes = create_homes(101)
    preference_set = create_set()

    change_home(homes[0], status=PropertyStatus.SOLD)
    run_task(rematch_requested_sets)

    assert set(load_stored_scores(preference_set)) == {home.id for home in homes[1:]}


def test_batches_give_the_same_matches_as_a_full_rematch(buyer_client, create_set, clock):
    random = Random(0)
    homes = create_homes(130, features=[Feature.GARAGE])
    sets = [
        create_set(),
        create_set(price_max=450_000, lifestyle="private pool", **CIRCLE),
        create_set(must_haves=[Feature.GARAGE, Feature.POOL], lifestyle="private pool"),
    ]

    for _ in range(15):
        release_home(
            features=random.sample([Feature.GARAGE, Feature.POOL], random.randint(0, 2)),
            description=random.choice(["A private pool.", "No private pool.", ""]),
            listed_at=clock.now - timedelta(days=random.uniform(0, 200)),
        )
        change_home(
            random.choice(homes),
            price=random.choice([300_000, 500_000]),
            status=random.choice([PropertyStatus.ACTIVE, PropertyStatus.PENDING]),
        )
    run_task(rematch_requested_sets)

    incremental_scores = [load_stored_scores(item) for item in sets]
    for item in sets:
        refresh_matches(item.id)
    assert incremental_scores == [load_stored_scores(item) for item in sets]


def test_batch_applies_what_a_set_has_learned(buyer_client, create_set):
    saved_home, _ = PropertyFactory(features=list(Feature)), PropertyFactory()
    preference_set = create_set()
    buyer_client.put(f"/triage/{saved_home.id}", {"state": "saved"})

    similar_home = release_home(features=list(Feature))

    scores = load_stored_scores(preference_set)
    assert scores[similar_home.id] == scores[saved_home.id] > 80


def test_set_edited_during_a_batch_keeps_the_edits_matches(buyer_client, create_set, monkeypatch):
    preference_set = create_set()
    path = f"/preference-sets/{preference_set.id}"
    body = {"name": "Main", "purpose": "home", "zips": ["92262"]}
    lock_match_states = batch.lock_match_states

    def edit_set_before_locking(set_ids):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(buyer_client.request, "PUT", path, body).result()
        return lock_match_states(set_ids)

    monkeypatch.setattr(batch, "lock_match_states", edit_set_before_locking)

    release_home()

    assert load_stored_scores(preference_set) == {}


def test_query_count_does_not_grow_with_sets_or_listings(create_set):
    def count_batch_queries(count):
        for _ in range(count):
            create_set(alerts_on=False)
        db.session.add_all(ListingChange(property_id=home.id) for home in create_homes(count))
        db.session.commit()
        with record_queries() as statements:
            match_changed_listings()
        return len(statements)

    assert count_batch_queries(1) == count_batch_queries(5)
