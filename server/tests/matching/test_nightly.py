from concurrent.futures import ThreadPoolExecutor

import pytest

from dormer.core.database import db
from dormer.fit.fallback import FallbackFitScorer
from dormer.matching import nightly
from dormer.matching.models import MatchState
from dormer.matching.tasks import rematch_requested_sets, start_nightly_rematch
from tests.fit.fake_scorer import FailingFitScorer, FakeFitScorer
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import load_stored_scores, release_home, run_task


class ScoringFailureFitScorer(FakeFitScorer):
    def score_pairs(self, preference_vectors, listing_vectors):
        raise RuntimeError("model failure")


class NewerFitScorer(FakeFitScorer):
    model_version = "newer"


@pytest.fixture
def learning_set(buyer_client, create_set, clock):
    preference_set = create_set()
    buyer_client.put(f"/triage/{PropertyFactory().id}", {"state": "saved"})
    clock.advance(hours=1)
    return preference_set


def is_rematched_at_night(preference_set):
    state = db.session.get(MatchState, preference_set.id)
    revision = state.revision
    run_task(start_nightly_rematch)
    return state.revision > revision


def test_set_that_has_learned_is_rematched_after_its_area_changed(learning_set):
    release_home()

    assert is_rematched_at_night(learning_set)


def test_set_in_an_unchanged_area_is_skipped(learning_set):
    release_home(zip="92262")

    assert not is_rematched_at_night(learning_set)


def test_set_without_interactions_is_skipped(create_set, clock):
    preference_set = create_set()
    clock.advance(hours=1)
    release_home()

    assert not is_rematched_at_night(preference_set)


def test_set_is_rematched_under_a_new_model(create_set, replace_services):
    preference_set = create_set()

    replace_services(fit_scorer=NewerFitScorer())

    assert is_rematched_at_night(preference_set)


def test_sets_are_split_into_chunks(create_set, replace_services, monkeypatch):
    for _ in range(3):
        create_set()
    replace_services(fit_scorer=NewerFitScorer())
    monkeypatch.setattr(nightly, "CHUNK_SIZE", 2)

    assert [len(chunk) for chunk in nightly.list_nightly_chunks()] == [2, 1]


@pytest.mark.parametrize("failing_scorer", [FailingFitScorer(), ScoringFailureFitScorer()])
def test_set_saved_while_the_model_failed_is_scored_once_it_works(
    create_set, replace_services, failing_scorer
):
    home = PropertyFactory(description="A private pool.")
    replace_services(fit_scorer=FallbackFitScorer(failing_scorer, ThreadPoolExecutor(1)))
    preference_set = create_set(lifestyle="private pool")
    replace_services(fit_scorer=FakeFitScorer())

    run_task(rematch_requested_sets)

    assert load_stored_scores(preference_set) == {home.id: 93}


def test_listing_matched_while_the_model_failed_is_scored_once_it_works(
    create_set, replace_services
):
    preference_set = create_set(lifestyle="private pool")
    replace_services(fit_scorer=FallbackFitScorer(ScoringFailureFitScorer(), ThreadPoolExecutor(1)))
    home = release_home(description="A private pool.")
    replace_services(fit_scorer=FakeFitScorer())

    run_task(rematch_requested_sets)

    assert load_stored_scores(preference_set) == {home.id: 93}
