"""Counts how specific each word is to each concept in the phrase files."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from training.concepts import Catalog, Side
from training.text_rules import Words
from training.vocabulary import Vocabulary

# Background use that is assumed of a word which is no phrase by itself. Without it, "dying" would
# mean quiet because its only use is "dying for quiet".
PRIOR_COUNT = 1.0


@dataclass(frozen=True)
class WordShares:
    # By concept key. A concept and its opposite share a column, since both use the same words.
    columns: dict[str, int]
    # [words, columns]: the share of a word's use that each concept has. Background has the rest.
    values: NDArray[np.float32]

    def select_largest(self, count: int) -> tuple[NDArray[np.int64], NDArray[np.float32]]:
        """Return the columns and the values of each word's count largest shares."""
        columns = np.argsort(-self.values, axis=1, kind="stable")[:, :count].copy()
        return columns, np.take_along_axis(self.values, columns, 1)


def compute_word_shares(catalog: Catalog, vocabulary: Vocabulary, side: Side) -> WordShares:
    keys = dict.fromkeys(key.removeprefix("-") for key in catalog.concepts)
    indexes = {key: index for index, key in enumerate(keys)}
    columns = {key: indexes[key.removeprefix("-")] for key in catalog.concepts}
    background_column = len(indexes)
    groups = [group for group in catalog.groups if group.form and side in group.sides]
    patterns: list[tuple[int, list[Words]]] = [
        *((columns[group.concept_key], group.phrases) for group in groups),
        *((background_column, phrases) for phrases in catalog.background[side]),
    ]
    stem_ids = dict(zip(vocabulary.words, vocabulary.stem_ids, strict=True))
    counts = np.zeros((len(stem_ids), background_column + 1), np.float32)
    for column, phrases in patterns:
        word_counts = Counter(word for phrase in phrases for word in phrase)
        for word, word_count in word_counts.items():
            # The root keeps one option of a long alternation from vanishing.
            counts[stem_ids[word], column] += (word_count / len(phrases)) ** 0.5
    standalone_words = {phrase[0] for g in groups for phrase in g.phrases if len(phrase) == 1}
    prior_counts = np.full(len(counts), PRIOR_COUNT, np.float32)
    prior_counts[[stem_ids[word] for word in standalone_words]] = 0
    counts[:, background_column] += prior_counts
    shares = counts[:, :background_column] / counts.sum(1, keepdims=True).clip(min=1e-6)
    return WordShares(columns, shares[vocabulary.stem_ids])
