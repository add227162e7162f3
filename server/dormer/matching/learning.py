"""The learned weight: a ridge regression of interaction rewards on the traits of homes.

A trait is a price band or a feature. Location is deliberately not one (fair housing).
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

PRICE_BAND_EDGES = (
    150_000,
    200_000,
    250_000,
    300_000,
    400_000,
    500_000,
    650_000,
    800_000,
    1_000_000,
    1_500_000,
    2_500_000,
)
PRICE_BAND_COUNT = len(PRICE_BAND_EDGES) + 1
# The bits of one trait mask: the price bands, then the features. Unused bits learn nothing.
TRAIT_COUNT = 64

NEUTRAL_LEARNED_WEIGHT = 0.5
RIDGE_PENALTY = 8.0
# The mean reward is computed as if there were this many more homes with reward 0, so that a buyer
# who has only saved homes still teaches something.
REWARD_PRIOR_COUNT = 2

MIN_TENDENCY_COEFFICIENT = 0.1
MIN_TENDENCY_HOME_COUNT = 2
MAX_TENDENCY_COUNT = 6
# An open alone (0.5) is too weak to tell the buyer about.
MIN_TENDENCY_REWARD = 2.0


@dataclass(frozen=True)
class LearnedModel:
    coefficients: NDArray[np.float32]
    intercept: float
    # The traits with enough evidence to show to the buyer, the strongest first.
    tendency_indexes: list[int]


def build_trait_matrix(feature_masks: ArrayLike, prices: ArrayLike) -> NDArray[np.uint8]:
    """Return one row of TRAIT_COUNT zeros and ones for each home."""
    band_indexes = np.searchsorted(PRICE_BAND_EDGES, prices, side="right")
    trait_masks = np.left_shift(feature_masks, PRICE_BAND_COUNT) | np.left_shift(1, band_indexes)
    trait_bytes = trait_masks.astype("<i8").view(np.uint8)
    return np.unpackbits(trait_bytes, bitorder="little").reshape(-1, TRAIT_COUNT)


def fit_learned_model(
    rated_traits: NDArray[np.uint8],
    rewards: NDArray[np.float64],
    candidate_traits: NDArray[np.uint8],
) -> LearnedModel:
    """Fit rewards on rated_traits, centred on the mean of the set's candidates.

    Centring gives the average candidate the neutral weight, so learning reorders homes without
    raising or lowering all of them.
    """
    reference_traits = candidate_traits if len(candidate_traits) else rated_traits
    trait_means = reference_traits.sum(axis=0, dtype=np.int32) / len(reference_traits)
    centered_traits = rated_traits - trait_means
    centered_rewards = rewards - rewards.sum() / (len(rewards) + REWARD_PRIOR_COUNT)
    coefficients = np.linalg.solve(
        centered_traits.T @ centered_traits + RIDGE_PENALTY * np.eye(TRAIT_COUNT),
        centered_traits.T @ centered_rewards,
    ).astype(np.float32)
    return LearnedModel(
        coefficients=coefficients,
        intercept=-float(trait_means @ coefficients),
        tendency_indexes=select_tendency_indexes(coefficients, rated_traits, rewards),
    )


def select_tendency_indexes(
    coefficients: NDArray[np.float32], rated_traits: NDArray[np.uint8], rewards: NDArray[np.float64]
) -> list[int]:
    """Return the traits whose coefficient is large and agrees with several rated homes."""
    liked_counts = rated_traits[rewards >= MIN_TENDENCY_REWARD].sum(axis=0)
    dismissed_counts = rated_traits[rewards <= -MIN_TENDENCY_REWARD].sum(axis=0)
    home_counts = np.where(coefficients > 0, liked_counts, dismissed_counts)
    magnitudes = np.abs(coefficients)
    indexes = np.flatnonzero(
        (magnitudes >= MIN_TENDENCY_COEFFICIENT) & (home_counts >= MIN_TENDENCY_HOME_COUNT)
    )
    strongest_indexes = indexes[np.argsort(-magnitudes[indexes], kind="stable")]
    return [int(index) for index in strongest_indexes[:MAX_TENDENCY_COUNT]]


def compute_learned_weights(
    traits: NDArray[np.uint8], coefficients: NDArray[np.float32], intercepts: ArrayLike
) -> NDArray[np.float64]:
    """Return weights from 0 to 1. coefficients is one row for all homes, or one row per home."""
    products = np.einsum("ij,ij->i", traits, np.broadcast_to(coefficients, traits.shape))
    weights: NDArray[np.float64] = 0.5 + 0.5 * np.tanh(products.astype(np.float64) + intercepts)
    return weights
