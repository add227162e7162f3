"""The network: per token, which attributes it expresses and how strongly a note asks for them.

Notes and listings each have their own network.
"""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from dormer.fit.scorer import ATTRIBUTE_COUNT
from training.carriers import STRENGTHS
from training.embeddings import EMBEDDING_SIZE
from training.labels import DETECTOR_INDEXES

HIDDEN_SIZE = 192
QUALIFIER_SIZE = 48
DROPOUT = 0.15


class TokenLogits(NamedTuple):
    """Each is [texts, tokens, classes]."""

    detectors: Tensor
    negation: Tensor
    strength: Tensor

    @property
    def is_negated(self) -> Tensor:
        return self.negation[..., 1] > self.negation[..., 0]


class Network(nn.Module):
    """A convolution reads each token's neighbors, and an LSTM its whole context.

    A negation swaps the detectors of each attribute and its opposite, and a dismissal ("we don't
    need") lowers both. What the network learns about either therefore holds for every attribute.
    """

    def __init__(self, embeddings: nn.Module) -> None:
        super().__init__()
        self.embeddings = embeddings
        self.neighbors = nn.Conv1d(EMBEDDING_SIZE, HIDDEN_SIZE, 3, padding=1)
        self.context = nn.LSTM(
            EMBEDDING_SIZE, HIDDEN_SIZE // 2, batch_first=True, bidirectional=True
        )
        self.detectors = nn.Linear(HIDDEN_SIZE + EMBEDDING_SIZE, len(DETECTOR_INDEXES))
        nn.init.constant_(self.detectors.bias, -6)
        # "no X is a dealbreaker" depends on both directions at once, which needs a hidden layer.
        self.qualifier = nn.Linear(HIDDEN_SIZE, QUALIFIER_SIZE)
        self.negation = nn.Linear(QUALIFIER_SIZE, 2)
        self.dismissal = nn.Linear(QUALIFIER_SIZE, 1)
        self.strength = nn.Linear(QUALIFIER_SIZE, len(STRENGTHS))

    def forward(self, token_ids: Tensor) -> TokenLogits:
        embeddings = self._drop_channels(self.embeddings(token_ids))
        neighbors = functional.relu(self.neighbors(embeddings.transpose(1, 2))).transpose(1, 2)
        context, _ = self.context(embeddings)
        qualifier = functional.relu(self.qualifier(context))
        negation = self.negation(qualifier)

        features = torch.cat([self._drop_channels(neighbors + context), embeddings], 2)
        present, opposite, others = self.detectors(features).split(ATTRIBUTE_COUNT, 2)
        exchange = negation.softmax(2)[..., 1:] * (opposite - present)
        dismissal = functional.softplus(self.dismissal(qualifier))
        detectors = [present + exchange - dismissal, opposite - exchange - dismissal, others]
        return TokenLogits(torch.cat(detectors, 2), negation, self.strength(qualifier))

    def _drop_channels(self, values: Tensor) -> Tensor:
        """One mask per text is far cheaper than one per token."""
        if not self.training:
            return values
        return values * functional.dropout(torch.ones(len(values), 1, values.shape[2]), DROPOUT)
