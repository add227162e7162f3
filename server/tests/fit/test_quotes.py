import json

import pytest

from dormer.fit.onnx_scorer import MODEL_DIRECTORY, STATEMENTS_FILE_NAME
from tests.fit.helpers import build_explanation, compute_fit
from training.statements import build_statement_config


@pytest.mark.parametrize(
    ("note", "description"),
    [
        ("one level", "There are no two-story homes around."),
        ("near transit", "Fish cleaning station on the side."),
        ("a workshop", "Plenty of room for a workshop."),
        ("a home office", "The den could be a home office."),
        ("a media room", "A third bedroom or media room."),
        ("an in-law suite", "In-law suite potential downstairs."),
        ("a fire pit", "The community has a fire pit."),
        ("a fireplace", "Outdoor fireplace on the terrace."),
        ("a hot tub", "The hot tub is not included."),
        ("a fenced yard", "Partially fenced yard."),
        ("a creek", "Located in the Creek at Oak Hill."),
        ("acreage", "Set on a 1/2 acre lot."),
        ("an old house with character", "Built in 1925."),
        ("EV charging", "Conduit has been run for a car charger."),
        ("a sauna", "Seller is taking the sauna."),
        ("a duplex", "Originally a duplex, now a single home."),
        ("off-street parking", "Carport was enclosed for living space."),
        ("a dining room", "The dining room is now a bedroom."),
        ("seller financing", "Seller financing unavailable."),
        ("a gated community", "Next to a gated community."),
        ("a big yard", "The house next door has a huge yard."),
        ("an art studio", "Steps from a pottery studio."),
        ("near the highway", "Close to town yet far from the highway."),
        ("near shops", "Close to nature, far from shopping."),
        ("near a college", "Close to College Street."),
        ("an updated bathroom", "Updated bath fixtures."),
        ("a kitchen island", "Dressing room with center island."),
    ],
)
def test_a_sentence_that_does_not_state_the_attribute_gives_no_reason(scorer, note, description):
    assert scorer.encode_note(note).preferences
    assert build_explanation(scorer, note, description).reason is None


@pytest.mark.parametrize(
    ("note", "description"),
    [
        ("a gated community", "Close to shops, in a gated community."),
        ("a pantry", "Walk-in pantry, and the old carport was enclosed."),
        ("a sauna", "Bring your towel and enjoy the sauna."),
    ],
)
def test_a_word_in_another_clause_does_not_prevent_the_quote(scorer, note, description):
    assert build_explanation(scorer, note, description).reason.quote == description.rstrip(".")


def test_proximity_states_an_attribute_of_the_area(scorer):
    reason = build_explanation(scorer, "golf", "Next to a golf course.").reason

    assert reason.quote == "Next to a golf course"


def test_the_sentence_that_states_the_attribute_is_quoted(scorer):
    description = "The den could be a home office. There is a dedicated office upstairs."

    reason = build_explanation(scorer, "a home office", description).reason

    assert reason.quote == "There is a dedicated office upstairs"


def test_a_negated_phrase_is_quoted_for_the_opposite(scorer):
    reason = build_explanation(scorer, "no HOA", "Lovely home. There is no HOA here.").reason

    assert reason.text == "No HOA: “There is no HOA here”"


def test_a_shortened_quote_holds_the_whole_phrase(scorer):
    phrase = "close to parks, shops, theaters and the airport"
    padding = "so very nice and lovely " * 4

    reason = build_explanation(scorer, "near the airport", f"{padding}{phrase} {padding}").reason

    assert phrase in reason.quote


def test_a_strong_phrase_ranks_above_a_plain_one(scorer):
    strong_fit = compute_fit(scorer, "golf", "This home is on the golf course.")

    assert strong_fit > compute_fit(scorer, "golf", "A golf course is nearby.")


def test_the_bundled_statements_match_their_source():
    bundled = json.loads((MODEL_DIRECTORY / STATEMENTS_FILE_NAME).read_text(encoding="utf-8"))

    assert bundled == build_statement_config()


def test_a_water_supply_is_not_quoted_as_being_near_the_water(scorer):
    explanation = build_explanation(scorer, "lake access", "A tank ensures reliable water access.")

    assert explanation.reason is None
