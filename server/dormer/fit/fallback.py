"""Keeps saves and imports working when the model fails or is slow."""

import logging
from collections.abc import Callable, Collection, Sequence
from concurrent.futures import Executor
from functools import partial
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray

from dormer.fit.scorer import (
    NEUTRAL_FIT,
    NEUTRAL_VECTOR,
    VECTOR_SIZE,
    FitScorer,
    ListingEncoding,
    ListingInput,
    NoteEncoding,
)

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 5.0
# The timeout applies to each batch, so a large import does not reach it.
LISTING_BATCH_SIZE = 64
# Matches no model, so a vector stored after a failure is encoded again.
FALLBACK_MODEL_VERSION = ""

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
        encodings = []
        for start in range(0, len(listings), LISTING_BATCH_SIZE):
            batch = listings[start : start + LISTING_BATCH_SIZE]
            call = partial(self._scorer.encode_listings, batch)
            encodings += self._run_call(call, [neutral] * len(batch))
        return encodings

    def encode_note(self, note: str, removed_keys: Collection[str] = ()) -> NoteEncoding:
        neutral = NoteEncoding(NEUTRAL_VECTOR, False, FALLBACK_MODEL_VERSION)
        return self._run_call(partial(self._scorer.encode_note, note, removed_keys), neutral)

    def score_listings(
        self, preference_vector: bytes, listing_vectors: bytes
    ) -> NDArray[np.float32]:
        call = partial(self._scorer.score_listings, preference_vector, listing_vectors)
        return self._run_call(call, _build_neutral_fits(listing_vectors))

    def score_pairs(self, preference_vectors: bytes, listing_vectors: bytes) -> NDArray[np.float32]:
        call = partial(self._scorer.score_pairs, preference_vectors, listing_vectors)
        return self._run_call(call, _build_neutral_fits(listing_vectors))

    def _run_call(self, call: Callable[[], Result], fallback: Result) -> Result:
        future = self._executor.submit(call)
        try:
            return future.result(self._timeout_seconds)
        except Exception:
            future.cancel()
            logger.exception("FitScorer failed or exceeded %s s", self._timeout_seconds)
            return fallback


def _build_neutral_fits(listing_vectors: bytes) -> NDArray[np.float32]:
    return np.full(len(listing_vectors) // VECTOR_SIZE, NEUTRAL_FIT, np.float32)
