"""Details rank listings that have the same attribute."""

import pytest

from dormer.fit.scorer import NEUTRAL_FIT, NEUTRAL_VECTOR
from tests.fit.helpers import compute_fit


@pytest.mark.parametrize(
    ("note", "matching_description", "other_description"),
    [
        ("a view of the sea", "Ocean views.", "Lake views."),
        ("a lake view", "Lake views.", "Ocean views."),
        ("a heated garage", "Heated garage.", "Attached garage."),
        ("a studio for my pottery", "Studio with a kiln.", "Music studio."),
    ],
)
def test_the_requested_detail_ranks_higher(scorer, note, matching_description, other_description):
    matching_fit = compute_fit(scorer, note, matching_description)

    assert matching_fit > compute_fit(scorer, note, other_description)


def test_a_detail_without_the_attribute_leaves_the_fit_neutral(scorer):
    fit = compute_fit(scorer, "a heated garage", "Seller will leave the heated blanket.")

    assert fit == NEUTRAL_FIT


def test_a_detail_that_the_note_rules_out_does_not_raise_the_fit(scorer):
    note = "a big yard, no carpet"

    fit = compute_fit(scorer, note, "Big yard. New carpet.")

    assert fit < compute_fit(scorer, note, "Big yard.")


def test_removing_an_attribute_removes_its_details(scorer):
    note = "an ocean view"
    keys = [preference.key for preference in scorer.encode_note(note).preferences]

    assert scorer.encode_note(note, keys).vector == NEUTRAL_VECTOR


def test_text_about_residents_adds_no_detail(scorer):
    encoding = scorer.encode_note("A big kitchen. No neighbors on welfare with pickup trucks.")

    assert encoding.vector == scorer.encode_note("A big kitchen.").vector
