"""Measures how specific the words around a note's signal are to the signal's concept.

The network can be certain of a concept because of a common word ("go") in an unfamiliar sentence.
Word counts from the phrase files are an independent check on it.
"""

from collections import Counter

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.concepts import Catalog, Side
from training.signals import Signal
from training.text_rules import Words
from training.vocabulary import Vocabulary

# In tokens on each side of the signal, which is the receptive field of the convolutions.
WINDOW_RADIUS = 4
MAX_CONCEPTS_PER_WORD = 12
# The least support of a complete name ("level lot"), however common its words are.
MIN_NAME_SUPPORT = 0.4


class WordSupport(nn.Module):
    """A concept and its opposite share a column, since both use the same words."""

    word_columns: Tensor
    word_shares: Tensor
    signal_columns: Tensor

    def __init__(self, catalog: Catalog, vocabulary: Vocabulary, signals: list[Signal]) -> None:
        super().__init__()
        keys = dict.fromkeys(key.removeprefix("-") for key in catalog.concepts)
        indexes = {key: index for index, key in enumerate(keys)}
        columns = {key: indexes[key.removeprefix("-")] for key in catalog.concepts}
        shares = _compute_shares(catalog, vocabulary, columns)
        word_shares, word_columns = shares.sort(dim=1, descending=True, stable=True)
        self.register_buffer("word_columns", word_columns[:, :MAX_CONCEPTS_PER_WORD].int())
        self.register_buffer("word_shares", word_shares[:, :MAX_CONCEPTS_PER_WORD].clone())
        signal_columns = [columns[signal.detector.concept_key] for signal in signals]
        self.register_buffer("signal_columns", torch.tensor(signal_columns, dtype=torch.int32))

    def forward(self, token_ids: Tensor, token_indexes: Tensor) -> Tensor:
        """Return the support, from 0 to 1, of each signal at its token in token_indexes."""
        is_match = self.word_columns[token_ids][None] == self.signal_columns[:, None, None]
        shares = (is_match * self.word_shares[token_ids]).sum(2)
        window_size = 2 * WINDOW_RADIUS + 1
        means = functional.avg_pool1d(shares[None], window_size, 1, WINDOW_RADIUS)[0]
        return (window_size * means.gather(1, token_indexes[:, None])[:, 0]).clamp(max=1)


def _compute_shares(catalog: Catalog, vocabulary: Vocabulary, columns: dict[str, int]) -> Tensor:
    """Return [words, columns]: the share of a word's use in note patterns that each concept has."""
    stem_ids = dict(zip(vocabulary.words, vocabulary.stem_ids, strict=True))
    groups = [group for group in catalog.groups if group.form and Side.NOTE in group.sides]
    background_column = max(columns.values()) + 1
    patterns: list[tuple[int, list[Words]]] = [
        *((columns[group.concept_key], group.phrases) for group in groups),
        *((background_column, phrases) for phrases in catalog.background[Side.NOTE]),
    ]
    counts = np.zeros((len(stem_ids), background_column + 1), np.float32)
    for column, phrases in patterns:
        phrase_counts = Counter(stem_ids[word] for phrase in phrases for word in set(phrase))
        for stem_id, phrase_count in phrase_counts.items():
            # The root keeps one option of a long alternation from vanishing.
            counts[stem_id, column] += (phrase_count / len(phrases)) ** 0.5
    shares = counts[:, :background_column] / counts.sum(1, keepdims=True).clip(min=1e-6)

    for group in groups:
        for phrase in group.phrases if group.is_main_name else ():
            for word in phrase:
                cell = stem_ids[word], columns[group.concept_key]
                shares[cell] = max(shares[cell], MIN_NAME_SUPPORT / len(phrase))
    return torch.from_numpy(shares[vocabulary.stem_ids])
