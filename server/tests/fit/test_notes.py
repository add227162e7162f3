import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dormer.fit.scorer import NEUTRAL_FIT, NEUTRAL_VECTOR, Strength
from tests.fit.helpers import compute_fit


@pytest.mark.parametrize(
    ("note", "sign", "strength"),
    [
        ("We want a basement", 1, Strength.NORMAL),
        ("A basement is a must", 1, Strength.ESSENTIAL),
        ("A basement would be nice", 1, Strength.NICE_TO_HAVE),
        ("A basement is a dealbreaker", -1, Strength.ESSENTIAL),
        ("No basement is a dealbreaker", 1, Strength.ESSENTIAL),
        ("Preferably no basement", -1, Strength.NICE_TO_HAVE),
    ],
)
def test_wording_sets_sign_and_strength(scorer, note, sign, strength):
    (preference,) = scorer.encode_note(note).preferences

    assert (preference.key, preference.sign, preference.strength) == ("basement", sign, strength)


def test_a_heading_applies_to_its_list(scorer):
    note = "Dealbreakers:\n- HOA\n- carpet\nNice to have:\n- porch\n- sauna"

    preferences = scorer.encode_note(note).preferences

    assert {(item.label, item.strength) for item in preferences} == {
        ("No HOA", Strength.ESSENTIAL),
        ("Hard floors", Strength.ESSENTIAL),
        ("Porch", Strength.NICE_TO_HAVE),
        ("Sauna", Strength.NICE_TO_HAVE),
    }


def test_a_dealbreaker_outweighs_two_nice_to_haves(scorer):
    note = "An HOA is a dealbreaker. A fireplace and a porch would be nice."

    fit = compute_fit(scorer, note, "Fireplace and front porch. HOA fees are $300.")

    assert fit < NEUTRAL_FIT


def test_a_removed_attribute_has_no_weight(scorer):
    encoding = scorer.encode_note("a fireplace and a porch", removed_keys=["porch"])

    assert encoding.vector == scorer.encode_note("a fireplace").vector


def test_a_typo_means_the_intended_word(scorer):
    assert scorer.encode_note("firepalce").vector == scorer.encode_note("fireplace").vector


@pytest.mark.parametrize(
    "note", ["", "   ", "🏡🐶❤️", "我们想要一个大院子", "Ищем дом", "Hi, we are moving in June."]
)
def test_a_note_without_a_known_need_is_neutral(scorer, note):
    assert scorer.encode_note(note).vector == NEUTRAL_VECTOR


def test_the_end_of_a_500_character_note_counts(scorer):
    note = ("We are moving in June. " * 21 + "Thanks. A sauna!").rjust(500)

    assert [item.key for item in scorer.encode_note(note).preferences] == ["sauna"]


@settings(max_examples=60, derandomize=True, deadline=None)
@given(note=st.text(max_size=500), description=st.text(max_size=500))
def test_any_text_gives_a_fit_from_0_to_1(scorer, note, description):
    assert 0 <= compute_fit(scorer, f"garage {note}", f"{description} garage") <= 1


def test_a_complaint_without_a_negation_asks_for_the_opposite(scorer):
    (preference,) = scorer.encode_note("traffic noise").preferences

    assert (preference.key, preference.sign) == ("quiet_street", 1)
