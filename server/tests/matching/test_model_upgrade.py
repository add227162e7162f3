import pytest

from dormer.core.database import db
from dormer.listings.tasks import refresh_outdated_encodings
from dormer.matching.models import MatchState
from dormer.matching.tasks import match_changed_listings, rematch_requested_sets
from tests.fit.fake_scorer import FakeFitScorer
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import run_task


class NewerFitScorer(FakeFitScorer):
    model_version = "newer"


@pytest.fixture
def home(app):
    return PropertyFactory(description="A private pool.")


@pytest.fixture
def outdated_set(home, create_set, replace_services):
    preference_set = create_set(lifestyle="private pool")
    replace_services(fit_scorer=NewerFitScorer())
    return preference_set


def run_periodic_tasks():
    for task in (refresh_outdated_encodings, rematch_requested_sets, match_changed_listings):
        run_task(task)


def test_notes_are_encoded_again_before_listings(outdated_set, home):
    run_periodic_tasks()

    assert db.session.get(MatchState, outdated_set.id).fit_model_version == "newer"
    assert home.fit_model_version != "newer"


def test_match_regains_its_quote_without_the_nightly_job(outdated_set, get_matches):
    run_periodic_tasks()
    run_periodic_tasks()

    assert "A private pool" in get_matches(outdated_set)[0]["reasons"][0]


def test_stored_matches_send_no_alert(outdated_set, buyer_client):
    run_periodic_tasks()
    run_periodic_tasks()

    assert buyer_client.get("/notifications").json["items"] == []
