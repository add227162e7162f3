"""Predictable scorers for tests that are not about the model."""

import re

import numpy as np

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.scorer import (
    FULL_EVIDENCE,
    NORMAL_WEIGHT,
    VECTOR_SIZE,
    Fits,
    ListingEncoding,
    NoteEncoding,
    unpack_vectors,
)
from dormer.fit.spans import Span, pack_spans

PATTERNS = [
    re.compile(rf"\b(no )?{attribute.key.replace('_', ' ')}\b", re.IGNORECASE)
    for attribute in ATTRIBUTES
]


def find_mentions(text):
    """Yield (attribute index, sign, offset) for each key written out, as in "no private pool"."""
    for index, pattern in enumerate(PATTERNS):
        if match := pattern.search(text):
            yield index, -1 if match[1] else 1, match.start()


class FakeFitScorer:
    """Recognizes attribute keys written with spaces. "neighbors" counts as ignored text."""

    model_version = "fake"

    def encode_listings(self, listings):
        return [self._encode_description(listing.description) for listing in listings]

    def encode_note(self, note, removed_keys=()):
        vector = np.zeros(VECTOR_SIZE, np.int8)
        for index, sign, _ in find_mentions(note):
            if ATTRIBUTES[index].key not in removed_keys:
                vector[index] = sign * NORMAL_WEIGHT
        return NoteEncoding(vector.tobytes(), "neighbors" in note, self.model_version)

    def score_listings(self, preference_vector, listing_vectors):
        return self.score_pairs(preference_vector, listing_vectors)

    def score_pairs(self, preference_vectors, listing_vectors):
        weights = unpack_vectors(preference_vectors).astype(np.float32)
        agreement = (weights * unpack_vectors(listing_vectors)).sum(axis=1) / FULL_EVIDENCE
        return Fits(0.5 + 0.5 * agreement / np.maximum(np.abs(weights).sum(axis=1), NORMAL_WEIGHT))

    def _encode_description(self, description):
        vector = np.zeros(VECTOR_SIZE, np.int8)
        spans = {}
        for index, sign, offset in find_mentions(description):
            vector[index] = sign * FULL_EVIDENCE
            start = description.rfind(".", 0, offset) + 1
            end = (description + ".").index(".", offset)
            spans[index] = Span(start, end, offset)
        return ListingEncoding(vector.tobytes(), pack_spans(spans), self.model_version)


class FailingFitScorer:
    model_version = "fake"

    def _raise_error(self, *arguments):
        raise RuntimeError("model failure")

    encode_listings = encode_note = score_listings = score_pairs = _raise_error
