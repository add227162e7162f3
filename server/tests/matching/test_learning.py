from datetime import timedelta

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from benchmarks.simulated_buyers import measure_mean_precision
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.listings.enums import Feature
from dormer.listings.models import Property
from dormer.matching.enums import InteractionKind
from dormer.matching.interactions import record_interaction
from dormer.matching.learning import build_trait_matrix, compute_learned_weights, fit_learned_model
from dormer.matching.tasks import rematch_requested_sets
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import (
    change_home,
    create_homes,
    load_stored_scores,
    release_home,
    run_task,
)
from tests.preferences.factories import PreferenceSetFactory

rated_homes = st.lists(
    st.tuples(st.integers(0, 2**24), st.integers(0, 10**9), st.sampled_from([-2, 0.5, 2, 3, 4])),
    min_size=1,
    max_size=30,
)


@pytest.fixture
def porch_set(buyer_client, create_set):
    """A set of 15 plain homes and 3 older ones with a porch, two of which the buyer saved."""
    porch_homes = create_homes(3, features=[Feature.PORCH])
    PropertyFactory.create_batch(15)
    preference_set = create_set()
    for home in porch_homes[:2]:
        buyer_client.put(f"/triage/{home.id}", {"state": "saved"})
    return preference_set


def get_learning(client, preference_set):
    return client.get(f"/preference-sets/{preference_set.id}/learning").json


def open_home(client, preference_set, home):
    body = {"setId": str(preference_set.id), "propertyId": str(home.id), "kind": "open"}
    return client.post("/interactions", body)


def test_precision_at_10_rises_by_30_percent_after_20_interactions():
    assert measure_mean_precision(200, 20) >= 1.3 * measure_mean_precision(200, 0)


@given(rated_homes)
def test_learned_weight_stays_between_0_and_1(homes):
    masks, prices, rewards = map(np.array, zip(*homes, strict=True))
    traits = build_trait_matrix(masks, prices)

    model = fit_learned_model(traits, rewards, traits[:3])

    weights = compute_learned_weights(traits, model.coefficients, model.intercept)
    assert ((weights >= 0) & (weights <= 1)).all()


def test_saves_move_a_similar_home_ahead_of_newer_ones(porch_set, get_matches):
    features = [match["property"]["features"] for match in get_matches(porch_set)]

    assert features[:4] == [["porch"], ["porch"], ["porch"], []]


def test_only_the_unseen_home_that_learning_lifted_is_labelled(porch_set, get_matches):
    (match,) = [match for match in get_matches(porch_set) if match["explanation"]["liftedBy"]]

    assert (match["triageState"], match["reasons"]) == (None, ["Has a porch, like homes you save"])


def test_lifted_home_keeps_its_label_after_a_price_cut(porch_set, get_matches):
    def list_lifted_ids():
        matches = get_matches(porch_set)
        return [match["property"]["id"] for match in matches if match["explanation"]["liftedBy"]]

    (lifted_id,) = list_lifted_ids()
    home = db.session.get(Property, lifted_id)

    change_home(home, price=home.price - 1000)

    assert list_lifted_ids() == [lifted_id]


def test_new_listing_that_learning_lifts_to_the_top_is_labelled(porch_set, get_matches):
    home = release_home(features=[Feature.PORCH], listed_at=get_now() - timedelta(days=30))

    run_task(rematch_requested_sets)

    (match,) = [item for item in get_matches(porch_set) if item["property"]["id"] == str(home.id)]
    assert match["explanation"]["liftedBy"]["feature"] == "porch"


def test_buyer_sees_the_tendency(buyer_client, porch_set):
    assert get_learning(buyer_client, porch_set) == {
        "homeCount": 2,
        "tendencies": [
            {"direction": "saves", "feature": "porch", "priceMin": None, "priceMax": None}
        ],
    }


def test_dismissals_in_one_price_band_become_a_tendency(buyer_client, create_set):
    expensive_homes = create_homes(2, price=700_000)
    create_homes(5)
    preference_set = create_set()

    for home in expensive_homes:
        buyer_client.put(f"/triage/{home.id}", {"state": "dismissed"})

    assert get_learning(buyer_client, preference_set)["tendencies"] == [
        {"direction": "dismisses", "feature": None, "priceMin": 650_000, "priceMax": 800_000}
    ]


def test_reset_restores_neutral_scores(buyer_client, porch_set, get_matches):
    buyer_client.delete(f"/preference-sets/{porch_set.id}/learning")

    assert {match["score"] for match in get_matches(porch_set)} == {80}
    assert get_learning(buyer_client, porch_set) == {"homeCount": 0, "tendencies": []}


def test_repeated_opens_count_once(buyer_client, create_set):
    home, _ = PropertyFactory(features=list(Feature)), PropertyFactory()
    preference_set = create_set()
    open_home(buyer_client, preference_set, home)
    scores = load_stored_scores(preference_set)

    open_home(buyer_client, preference_set, home)

    assert load_stored_scores(preference_set) == scores
    assert scores[home.id] > 80


def test_stronger_interaction_raises_the_score_more(buyer, create_set):
    home, _ = PropertyFactory(features=list(Feature)), PropertyFactory()
    preference_set = create_set()
    scores = []

    for kind in (InteractionKind.OFFER, InteractionKind.SAVE, InteractionKind.OPEN):
        other_set = create_set()
        record_interaction(buyer.id, home.id, kind, other_set.id)
        db.session.commit()
        scores.append(load_stored_scores(other_set)[home.id])

    assert scores[0] > scores[1] > scores[2] > load_stored_scores(preference_set)[home.id]


def test_interaction_without_a_set_teaches_every_set_that_the_home_passes(buyer_client, create_set):
    sets = [create_set(), create_set(beds_min=3), create_set(beds_min=4)]

    buyer_client.post("/interactions", {"propertyId": str(PropertyFactory().id), "kind": "open"})

    assert [get_learning(buyer_client, item)["homeCount"] for item in sets] == [1, 1, 0]


def test_open_in_another_buyers_set_is_not_found(buyer_client):
    assert open_home(buyer_client, PreferenceSetFactory(), PropertyFactory()).status_code == 404
