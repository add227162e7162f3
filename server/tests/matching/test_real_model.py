import pytest

from dormer.fit.onnx_scorer import OnnxFitScorer
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import load_stored_scores, release_home

DESCRIPTION = "Unwind beside your own heated saltwater pool. The kitchen was updated last year."


@pytest.fixture(scope="module")
def scorer():
    return OnnxFitScorer()


@pytest.fixture(autouse=True)
def _use_real_model(replace_services, scorer):
    replace_services(fit_scorer=scorer)


@pytest.mark.parametrize("note", ["", "🏡🐕", "静かな家が欲しい", "a" * 500])
def test_note_that_the_model_cannot_read_scores_as_neutral(buyer_client, note):
    PropertyFactory(description=DESCRIPTION)
    body = {"name": "Main", "purpose": "home", "zips": ["60614"], "lifestyle": note}

    set_id = buyer_client.post("/preference-sets", body).json["id"]

    assert buyer_client.get(f"/preference-sets/{set_id}/matches").json["items"][0]["score"] == 80


def test_reason_quotes_the_listing(create_set, get_matches):
    PropertyFactory(description=DESCRIPTION)

    (match,) = get_matches(create_set(lifestyle="we want our own pool"))

    assert "heated saltwater pool" in match["reasons"][0]


def test_every_met_attribute_is_a_reason(create_set, get_matches):
    PropertyFactory(description="Relax by the private pool. Enjoy stunning mountain views.")

    (match,) = get_matches(create_set(lifestyle="we want our own pool and mountain views"))

    assert "private pool" in " ".join(match["reasons"])
    assert "mountain views" in " ".join(match["reasons"])


def test_batch_and_save_give_one_listing_the_same_score(create_set):
    saved_home = PropertyFactory(description=DESCRIPTION)
    preference_set = create_set(lifestyle="we want our own pool and a garage")

    released_home = release_home(description=DESCRIPTION)

    scores = load_stored_scores(preference_set)
    assert scores[released_home.id] == scores[saved_home.id] > 80
