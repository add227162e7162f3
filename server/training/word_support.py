"""Measures how specific the words around a note's signal are to the signal's concept.

The network can be certain of a concept because of a common word ("go") in an unfamiliar sentence.
Word counts from the phrase files are an independent check on it.
"""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.concepts import Catalog, Side
from training.signals import Signal
from training.vocabulary import Vocabulary
from training.word_shares import WordShares, compute_word_shares

# In tokens on each side of the signal, which is the receptive field of the convolutions.
WINDOW_RADIUS = 4
MAX_CONCEPTS_PER_WORD = 12
# The least support of a complete name ("level lot"), however common its words are.
MIN_NAME_SUPPORT = 0.4


class WordSupport(nn.Module):
    word_columns: Tensor
    word_shares: Tensor
    signal_columns: Tensor

    def __init__(self, catalog: Catalog, vocabulary: Vocabulary, signals: list[Signal]) -> None:
        super().__init__()
        shares = compute_word_shares(catalog, vocabulary, Side.NOTE)
        _raise_name_shares(shares, catalog, vocabulary)
        word_columns, word_shares = shares.select_largest(MAX_CONCEPTS_PER_WORD)
        self.register_buffer("word_columns", torch.from_numpy(word_columns).int())
        self.register_buffer("word_shares", torch.from_numpy(word_shares))
        signal_columns = [shares.columns[signal.detector.concept_key] for signal in signals]
        self.register_buffer("signal_columns", torch.tensor(signal_columns, dtype=torch.int32))

    def forward(self, token_ids: Tensor, token_indexes: Tensor) -> Tensor:
        """Return the support, from 0 to 1, of each signal at its token in token_indexes."""
        is_match = self.word_columns[token_ids][None] == self.signal_columns[:, None, None]
        shares = (is_match * self.word_shares[token_ids]).sum(2)
        window_size = 2 * WINDOW_RADIUS + 1
        means = functional.avg_pool1d(shares[None], window_size, 1, WINDOW_RADIUS)[0]
        return (window_size * means.gather(1, token_indexes[:, None])[:, 0]).clamp(max=1)


def _raise_name_shares(shares: WordShares, catalog: Catalog, vocabulary: Vocabulary) -> None:
    word_ids = {word: index for index, word in enumerate(vocabulary.words)}
    stem_ids = np.array(vocabulary.stem_ids)
    for group in catalog.groups:
        for phrase in group.phrases if group.is_main_name else ():
            for word in phrase:
                cells = stem_ids == stem_ids[word_ids[word]], shares.columns[group.concept_key]
                shares.values[cells] = shares.values[cells].clip(min=MIN_NAME_SUPPORT / len(phrase))
