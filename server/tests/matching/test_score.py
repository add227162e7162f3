import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dormer.matching.score import compute_must_have_shares, compute_scores, select_top_indexes

unit_floats = st.floats(0, 1)
masks = st.integers(0, 2**30)


@pytest.mark.parametrize(
    ("share", "fit", "learned_weight", "expected_score"),
    [(1, 0.5, 0.5, 80), (3 / 4, 0.5, 0.5, 65), (2 / 3, 0.5, 0.5, 60), (1, 1, 1, 100), (0, 0, 0, 0)],
)
def test_score_weighs_its_parts_60_25_and_15(share, fit, learned_weight, expected_score):
    assert compute_scores(share, fit, learned_weight) == expected_score


def test_half_a_point_rounds_up():
    assert compute_scores(1, 0.5, 0) == 73


@given(unit_floats, unit_floats, unit_floats)
def test_score_is_within_half_a_point_of_the_formula(share, fit, learned_weight):
    exact_score = 60 * share + 25 * fit + 15 * learned_weight

    assert abs(compute_scores(share, fit, learned_weight) - exact_score) <= 0.5 + 1e-9


@given(st.lists(st.tuples(unit_floats, unit_floats), min_size=3, max_size=3))
def test_raising_parts_never_lowers_the_score(part_pairs):
    assert compute_scores(*map(max, part_pairs)) >= compute_scores(*map(min, part_pairs))


@given(masks)
def test_share_is_1_without_must_haves(feature_mask):
    assert compute_must_have_shares(feature_mask, 0) == 1


@given(masks, masks.filter(bool))
def test_share_is_the_fraction_of_must_haves_present(feature_mask, must_have_mask):
    expected_share = (feature_mask & must_have_mask).bit_count() / must_have_mask.bit_count()

    assert compute_must_have_shares(feature_mask, must_have_mask) == expected_share


@given(
    st.lists(
        st.tuples(st.integers(78, 81), st.sampled_from([-(10**15), 0, 10**15]), st.uuids()),
        min_size=1,
        max_size=40,
    ),
    st.integers(1, 20),
)
def test_top_homes_are_ordered_by_score_then_listing_time_then_id(homes, limit):
    scores, listed_times, ids = zip(*homes, strict=True)
    id_array = np.array([home_id.bytes for home_id in ids], "S16")

    indexes = select_top_indexes(np.array(scores), np.array(listed_times), id_array, limit)

    assert [homes[index] for index in indexes] == sorted(homes, reverse=True)[:limit]
