"""The match score and the order of matches, on arrays of homes that passed the hard filters."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

MUST_HAVE_POINTS = 60
LIFESTYLE_POINTS = 25
LEARNED_POINTS = 15

MIN_MATCH_SCORE = 60
MAX_MATCH_COUNT = 100


def compute_must_have_shares(
    feature_masks: ArrayLike, must_have_masks: ArrayLike
) -> NDArray[np.float64]:
    """Return the share of must-haves that each home has; 1 where there are no must-haves."""
    required_counts = np.bitwise_count(must_have_masks).astype(np.float64)
    met_counts = np.bitwise_count(np.bitwise_and(feature_masks, must_have_masks))
    return np.where(required_counts > 0, met_counts / np.maximum(required_counts, 1), 1.0)


def compute_scores(
    must_have_shares: ArrayLike, fits: ArrayLike, learned_weights: ArrayLike
) -> NDArray[np.int64]:
    """Return scores from 0 to 100, rounded half up in float64 as the app's offline ranking does."""
    points = (
        MUST_HAVE_POINTS * np.asarray(must_have_shares, np.float64)
        + LIFESTYLE_POINTS * np.asarray(fits, np.float64)
        + LEARNED_POINTS * np.asarray(learned_weights, np.float64)
    )
    return np.floor(points + 0.5).astype(np.int64)


def select_top_indexes(
    scores: NDArray[np.int64], listed_times: NDArray[np.int64], ids: NDArray[np.bytes_], limit: int
) -> NDArray[np.intp]:
    """Return the indexes of the best `limit` homes: by score, listing time and id, descending."""
    indexes = np.arange(len(scores))
    if len(scores) > limit:
        # Sorting byte strings is slow, so only homes that can reach the top are fully sorted.
        # listed_times are microseconds, which stay within 56 signed bits for 1,000 years.
        keys = (scores << 56) + listed_times
        indexes = np.flatnonzero(keys >= np.partition(keys, -limit)[-limit])
    order = np.lexsort((ids[indexes], listed_times[indexes], scores[indexes]))
    return indexes[order[::-1][:limit]]
