"""The network: per token, which concepts it names and how its sentence qualifies them."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.carriers import STRENGTHS, Polarity
from training.concepts import Side
from training.vocabulary import Vocabulary

EMBEDDING_SIZE = 64
HIDDEN_SIZE = 192
CUE_SIZE = 24
SUMMARY_SIZE = 16
SCOPE_SIZE = 48
QUALIFIER_SIZE = 64
EMBEDDING_NOISE = 0.12
DETECTOR_DROPOUT = 0.1


class TokenLogits(NamedTuple):
    """Each is [texts, tokens, classes]."""

    detectors: Tensor
    polarity: Tensor
    strength: Tensor


class Tower(nn.Module):
    """The part of the network that belongs to one side."""

    def __init__(self, detector_count: int) -> None:
        super().__init__()
        self.detectors = nn.Linear(HIDDEN_SIZE + EMBEDDING_SIZE, detector_count)
        nn.init.constant_(self.detectors.bias, -6)
        self.summary = nn.Linear(HIDDEN_SIZE, SUMMARY_SIZE)
        self.scope = nn.GRU(
            CUE_SIZE + SUMMARY_SIZE, SCOPE_SIZE, batch_first=True, bidirectional=True
        )
        # "no X is a dealbreaker" depends on both directions at once, which needs a hidden layer.
        self.qualifier = nn.Linear(2 * SCOPE_SIZE, QUALIFIER_SIZE)
        self.polarity = nn.Linear(QUALIFIER_SIZE, len(Polarity))
        self.strength = nn.Linear(QUALIFIER_SIZE, len(STRENGTHS))


class Network(nn.Module):
    """Two convolutions detect phrases within nine tokens; a GRU reads negation and emphasis.

    The GRU sees function words and only a narrow summary of the rest, so what it learns about
    "no" holds for every attribute.
    """

    stem_ids: Tensor
    cue_ids: Tensor

    def __init__(self, vocabulary: Vocabulary, detector_count: int) -> None:
        super().__init__()
        self.register_buffer("stem_ids", torch.tensor(vocabulary.stem_ids))
        self.register_buffer("cue_ids", torch.tensor(vocabulary.cue_ids))
        self.words = nn.Embedding(len(vocabulary.words), EMBEDDING_SIZE)
        self.stems = nn.Embedding(len(vocabulary.words), EMBEDDING_SIZE)
        self.cues = nn.Embedding(len(vocabulary.words), CUE_SIZE)
        for embedding in (self.words, self.stems, self.cues):
            nn.init.normal_(embedding.weight, std=0.2)
        self.narrow = nn.Conv1d(EMBEDDING_SIZE, HIDDEN_SIZE, 5, padding=2)
        self.wide = nn.Conv1d(HIDDEN_SIZE, HIDDEN_SIZE, 3, padding=2, dilation=2)
        self.towers = nn.ModuleDict({side.value: Tower(detector_count) for side in Side})

    def forward(
        self, token_ids: Tensor, side: Side, noise: torch.Generator | None = None
    ) -> TokenLogits:
        tower = self.towers[side.value]
        embeddings = self.words(token_ids) + self.stems(self.stem_ids[token_ids])
        if noise is not None:
            embeddings = embeddings + EMBEDDING_NOISE * torch.randn(
                embeddings.shape, generator=noise
            )
        hidden = functional.relu(self.narrow(embeddings.transpose(1, 2)))
        hidden = (hidden + functional.relu(self.wide(hidden))).transpose(1, 2)
        cues = torch.cat([self.cues(self.cue_ids[token_ids]), tower.summary(hidden).tanh()], 2)
        scope, _ = tower.scope(cues)
        qualifier = functional.relu(tower.qualifier(scope))
        features = torch.cat([hidden, embeddings], 2)
        if noise is not None:
            # functional.dropout draws from the global generator, which both threads would share.
            draws = torch.rand(len(features), 1, features.shape[2], generator=noise)
            features = features * ((draws > DETECTOR_DROPOUT) / (1 - DETECTOR_DROPOUT))
        return TokenLogits(
            tower.detectors(features),
            tower.polarity(qualifier),
            tower.strength(qualifier),
        )
