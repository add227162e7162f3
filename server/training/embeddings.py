"""Word embeddings, in their trainable and their exported form."""

import torch
from torch import Tensor, nn

from training.vocabulary import Vocabulary
from training.word_shares import WordShares

EMBEDDING_SIZE = 64
CUE_SIZE = 24
CONCEPTS_PER_WORD = 3
MAX_INT8 = 127


class TrainableEmbeddings(nn.Module):
    """A word's embedding is the sum of its own, its stem's and those of the concepts that use it.

    The concept term lets "zinnias" profit from every example with "tulips", so a rare word needs
    few examples of its own.
    """

    stem_ids: Tensor
    cue_ids: Tensor
    concept_columns: Tensor
    concept_shares: Tensor

    def __init__(self, vocabulary: Vocabulary, shares: WordShares) -> None:
        super().__init__()
        columns, values = shares.select_largest(CONCEPTS_PER_WORD)
        self.register_buffer("stem_ids", torch.tensor(vocabulary.stem_ids))
        self.register_buffer("cue_ids", torch.tensor(vocabulary.cue_ids))
        self.register_buffer("concept_columns", torch.from_numpy(columns))
        self.register_buffer("concept_shares", torch.from_numpy(values))
        self.words = nn.Embedding(len(vocabulary.words), EMBEDDING_SIZE)
        self.concepts = nn.Embedding(shares.values.shape[1], EMBEDDING_SIZE)
        self.cues = nn.Embedding(max(vocabulary.cue_ids) + 1, CUE_SIZE)
        nn.init.normal_(self.words.weight, std=0.1)
        nn.init.normal_(self.concepts.weight, std=0.4)
        nn.init.normal_(self.cues.weight, std=0.2)

    def forward(self, token_ids: Tensor) -> tuple[Tensor, Tensor]:
        """Return the embeddings for the convolutions and for the LSTM."""
        words = self.words(torch.stack([token_ids, self.stem_ids[token_ids]], -1)).sum(-2)
        concepts = self.concepts(self.concept_columns[token_ids])
        topics = (concepts * self.concept_shares[token_ids][..., None]).sum(-2)
        return words + topics, self.cues(self.cue_ids[token_ids])


class QuantizedEmbeddings(nn.Module):
    """The trained embeddings as one int8 table, with a scale per word."""

    table: Tensor
    scales: Tensor
    cue_ids: Tensor

    def __init__(self, trained: TrainableEmbeddings) -> None:
        super().__init__()
        embeddings = trained(torch.arange(len(trained.stem_ids)))[0].detach()
        scales = embeddings.abs().amax(1, keepdim=True) / MAX_INT8
        self.register_buffer("table", (embeddings / scales).round().to(torch.int8))
        self.register_buffer("scales", scales)
        self.register_buffer("cue_ids", trained.cue_ids.int())
        self.cues = trained.cues

    def forward(self, token_ids: Tensor) -> tuple[Tensor, Tensor]:
        embeddings = self.table[token_ids].float() * self.scales[token_ids]
        return embeddings, self.cues(self.cue_ids[token_ids].long())
