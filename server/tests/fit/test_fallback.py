from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from dormer.fit.fallback import LISTING_BATCH_SIZE, FallbackFitScorer
from dormer.fit.scorer import NEUTRAL_FIT, NEUTRAL_VECTOR, ListingInput
from tests.fit.fake_scorer import FailingFitScorer, FakeFitScorer
from tests.fit.helpers import build_explanation, compute_fit


@pytest.fixture
def executor():
    with ThreadPoolExecutor(1) as executor:
        yield executor


def test_a_working_scorer_is_unchanged(executor):
    scorer = FallbackFitScorer(FakeFitScorer(), executor)
    listings = [ListingInput("porch")] * LISTING_BATCH_SIZE + [ListingInput("sauna")]

    assert scorer.encode_listings(listings) == FakeFitScorer().encode_listings(listings)


def test_an_error_gives_a_neutral_fit_and_no_reason(executor):
    scorer = FallbackFitScorer(FailingFitScorer(), executor)

    assert compute_fit(scorer, "porch", "porch") == NEUTRAL_FIT
    assert build_explanation(scorer, "porch", "porch").reason is None


def test_an_error_gives_every_pair_a_neutral_fit(executor):
    scorer = FallbackFitScorer(FailingFitScorer(), executor)

    fits = scorer.score_pairs(NEUTRAL_VECTOR * 2, NEUTRAL_VECTOR * 2)

    assert fits.values.tolist() == [NEUTRAL_FIT] * 2


def test_a_failed_encoding_is_marked_as_outdated(executor):
    scorer = FallbackFitScorer(FailingFitScorer(), executor)

    (encoding,) = scorer.encode_listings([ListingInput("porch")])

    assert scorer.model_version not in (
        encoding.model_version,
        scorer.encode_note("").model_version,
    )


def test_a_timeout_gives_a_neutral_fit(executor):
    is_released = Event()
    executor.submit(is_released.wait)
    scorer = FallbackFitScorer(FakeFitScorer(), executor, timeout_seconds=0.01)

    fit = compute_fit(scorer, "porch", "porch")
    is_released.set()

    assert fit == NEUTRAL_FIT
