"""Keeps saves and imports working when the model fails or is slow."""

import logging
from collections.abc import Collection, Sequence
from concurrent.futures import Executor, Future
from typing import TypeVar

import numpy as np

from dormer.fit.scorer import (
    NEUTRAL_FIT,
    NEUTRAL_VECTOR,
    VECTOR_SIZE,
    Fits,
    FitScorer,
    ListingEncoding,
    ListingInput,
    NoteEncoding,
)

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 5.0
# The timeout applies to each batch, so a large import does not reach it.
LISTING_BATCH_SIZE = 32
# Bounded, so that a buyer's note never waits in the executor behind a whole import.
CONCURRENT_BATCH_COUNT = 4
# Matches no model, so a vector stored after a failure is encoded again.
FALLBACK_MODEL_VERSION = ""

Item = TypeVar("Item")
Result = TypeVar("Result")


class FallbackFitScorer:
    """Runs scorer on executor, and returns neutral results after an error or a timeout.

    Under gevent, executor must use native threads: gevent.threadpool.ThreadPoolExecutor.
    """

    def __init__(
        self, scorer: FitScorer, executor: Executor, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._scorer = scorer
        self._executor = executor
        self._timeout_seconds = timeout_seconds

    @property
    def model_version(self) -> str:
        return self._scorer.model_version

    def encode_listings(self, listings: Sequence[ListingInput]) -> list[ListingEncoding]:
        neutral = ListingEncoding(NEUTRAL_VECTOR, b"", FALLBACK_MODEL_VERSION)
        batches = _split_sequence(listings, LISTING_BATCH_SIZE)
        encodings = []
        for group in _split_sequence(batches, CONCURRENT_BATCH_COUNT):
            futures = [self._executor.submit(self._scorer.encode_listings, b) for b in group]
            for batch, future in zip(group, futures, strict=True):
                encodings += self._await_result(future, [neutral] * len(batch))
        return encodings

    def encode_note(self, note: str, removed_keys: Collection[str] = ()) -> NoteEncoding:
        neutral = NoteEncoding(NEUTRAL_VECTOR, False, FALLBACK_MODEL_VERSION)
        future = self._executor.submit(self._scorer.encode_note, note, removed_keys)
        return self._await_result(future, neutral)

    def score_listings(self, preference_vector: bytes, listing_vectors: bytes) -> Fits:
        future = self._executor.submit(
            self._scorer.score_listings, preference_vector, listing_vectors
        )
        return self._await_result(future, _build_neutral_fits(listing_vectors))

    def score_pairs(self, preference_vectors: bytes, listing_vectors: bytes) -> Fits:
        future = self._executor.submit(
            self._scorer.score_pairs, preference_vectors, listing_vectors
        )
        return self._await_result(future, _build_neutral_fits(listing_vectors))

    def _await_result(self, future: Future[Result], fallback: Result) -> Result:
        try:
            return future.result(self._timeout_seconds)
        except Exception:
            future.cancel()
            logger.exception("FitScorer failed or exceeded %s s", self._timeout_seconds)
            return fallback


def _build_neutral_fits(listing_vectors: bytes) -> Fits:
    values = np.full(len(listing_vectors) // VECTOR_SIZE, NEUTRAL_FIT, np.float32)
    return Fits(values, is_fallback=True)


def _split_sequence(items: Sequence[Item], size: int) -> list[Sequence[Item]]:
    return [items[start : start + size] for start in range(0, len(items), size)]
