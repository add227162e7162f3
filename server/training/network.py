"""The network: per token, which concepts it names and how its sentence qualifies them.

Notes and listings each have their own network.
"""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.carriers import STRENGTHS, Polarity
from training.embeddings import CUE_SIZE, EMBEDDING_SIZE

HIDDEN_SIZE = 160
SUMMARY_SIZE = 16
SCOPE_SIZE = 32
QUALIFIER_SIZE = 64
EMBEDDING_NOISE = 0.12
DETECTOR_DROPOUT = 0.1


class TokenLogits(NamedTuple):
    """Each is [texts, tokens, classes]."""

    detectors: Tensor
    polarity: Tensor
    strength: Tensor


class Network(nn.Module):
    """Two convolutions detect phrases within nine tokens; an LSTM reads negation and emphasis.

    The LSTM sees function words and only a narrow summary of the rest, so what it learns about
    "no" holds for every attribute.
    """

    def __init__(self, embeddings: nn.Module, detector_count: int) -> None:
        super().__init__()
        self.embeddings = embeddings
        # Conv2d with a height of 1 accepts channels-last input, which Conv1d would copy.
        self.narrow = nn.Conv2d(EMBEDDING_SIZE, HIDDEN_SIZE, (1, 5), padding=(0, 2))
        self.wide = nn.Conv2d(HIDDEN_SIZE, HIDDEN_SIZE, (1, 3), padding=(0, 2), dilation=(1, 2))
        self.detectors = nn.Linear(HIDDEN_SIZE + EMBEDDING_SIZE, detector_count)
        nn.init.constant_(self.detectors.bias, -6)
        self.summary = nn.Linear(HIDDEN_SIZE, SUMMARY_SIZE)
        self.scope = nn.LSTM(
            CUE_SIZE + SUMMARY_SIZE, SCOPE_SIZE, batch_first=True, bidirectional=True
        )
        # "no X is a dealbreaker" depends on both directions at once, which needs a hidden layer.
        self.qualifier = nn.Linear(2 * SCOPE_SIZE, QUALIFIER_SIZE)
        self.polarity = nn.Linear(QUALIFIER_SIZE, len(Polarity))
        self.strength = nn.Linear(QUALIFIER_SIZE, len(STRENGTHS))

    def forward(self, token_ids: Tensor) -> TokenLogits:
        features, polarity, strength = self.encode_tokens(token_ids)
        return TokenLogits(self.detectors(features), polarity, strength)

    def encode_tokens(self, token_ids: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return the input of the detectors, and the logits of polarity and strength."""
        embeddings, cues = self.embeddings(token_ids)
        if self.training:
            embeddings = embeddings + EMBEDDING_NOISE * torch.randn(embeddings.shape)
        hidden = functional.relu(self.narrow(embeddings[:, None].permute(0, 3, 1, 2)))
        hidden = (hidden + functional.relu(self.wide(hidden))).permute(0, 2, 3, 1).squeeze(1)
        scope, _ = self.scope(torch.cat([cues, self.summary(hidden).tanh()], 2))
        qualifier = functional.relu(self.qualifier(scope))
        features = torch.cat([hidden, embeddings], 2)
        if self.training:
            # One mask per text is far cheaper than one per token.
            mask = torch.ones(len(features), 1, features.shape[2])
            features = features * functional.dropout(mask, DETECTOR_DROPOUT)
        return features, self.polarity(qualifier), self.strength(qualifier)
