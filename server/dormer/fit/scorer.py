"""The FitScorer protocol and the values that cross it.

A vector holds one signed byte per attribute. In a listing's vector it is the evidence (positive:
present, negative: contradicted, 0: not mentioned); in a preference vector it is the weight. The
last DETAIL_COUNT bytes are codes of the details that the text names (training/details.py).
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from dormer.fit.attributes import ATTRIBUTES

ATTRIBUTE_COUNT = len(ATTRIBUTES)
DETAIL_COUNT = 12
VECTOR_SIZE = ATTRIBUTE_COUNT + DETAIL_COUNT
NEUTRAL_VECTOR = bytes(VECTOR_SIZE)
NEUTRAL_FIT = 0.5
FULL_EVIDENCE = 100

# The weight of a plain preference. A nice-to-have weighs half of it and a dealbreaker double.
NORMAL_WEIGHT = 30


class Strength(StrEnum):
    NICE_TO_HAVE = "niceToHave"
    NORMAL = "normal"
    ESSENTIAL = "essential"


@dataclass(frozen=True)
class Preference:
    key: str
    label: str
    sign: int
    strength: Strength


@dataclass(frozen=True)
class ListingInput:
    description: str
    features: Collection[str] = ()
    property_type: str | None = None
    beds: int | None = None
    year_built: int | None = None
    lot_size_sqft: float | None = None
    hoa_fee: float | None = None


@dataclass(frozen=True)
class ListingEncoding:
    vector: bytes
    spans: bytes
    model_version: str


@dataclass(frozen=True)
class NoteEncoding:
    vector: bytes
    has_ignored_text: bool
    model_version: str

    @property
    def preferences(self) -> list[Preference]:
        return list_preferences(self.vector)


@dataclass(frozen=True)
class Fits:
    values: NDArray[np.float32]
    # True if the model failed, so that every value is NEUTRAL_FIT.
    is_fallback: bool = False


class FitScorer(Protocol):
    @property
    def model_version(self) -> str:
        """Identify the model. A stored vector with another version must be encoded again."""

    def encode_listings(self, listings: Sequence[ListingInput]) -> list[ListingEncoding]: ...

    def encode_note(self, note: str, removed_keys: Collection[str] = ()) -> NoteEncoding:
        """Encode note, giving no weight to the attributes in removed_keys."""

    def score_listings(self, preference_vector: bytes, listing_vectors: bytes) -> Fits:
        """Return the fit (0-1) of each of the concatenated listing_vectors."""

    def score_pairs(self, preference_vectors: bytes, listing_vectors: bytes) -> Fits:
        """Return the fit (0-1) of row i of preference_vectors with row i of listing_vectors."""


def unpack_vectors(vectors: bytes) -> NDArray[np.int8]:
    """View concatenated vectors as a matrix with one row per vector."""
    return np.frombuffer(vectors, np.int8).reshape(-1, VECTOR_SIZE)


def classify_strength(weight: int) -> Strength:
    if abs(weight) > 1.4 * NORMAL_WEIGHT:
        return Strength.ESSENTIAL
    return Strength.NORMAL if abs(weight) > 0.6 * NORMAL_WEIGHT else Strength.NICE_TO_HAVE


def list_preferences(preference_vector: bytes) -> list[Preference]:
    """Return the attributes that preference_vector weighs, the heaviest first."""
    weights: list[int] = unpack_vectors(preference_vector)[0, :ATTRIBUTE_COUNT].tolist()
    indexes = [index for index, weight in enumerate(weights) if weight]
    preferences = []
    for index in sorted(indexes, key=lambda index: -abs(weights[index])):
        attribute, sign = ATTRIBUTES[index], 1 if weights[index] > 0 else -1
        strength = classify_strength(weights[index])
        preferences.append(Preference(attribute.key, attribute.get_label(sign), sign, strength))
    return preferences
