"""Word embeddings, in their trainable and their exported form."""

import torch
from torch import Tensor, nn

from dormer.fit.tokenizer import UNKNOWN_ID
from training.vocabulary import Vocabulary
from training.word_vectors import WORD_VECTOR_SIZE, load_word_vectors

EMBEDDING_SIZE = 96
# Hiding a word's learned embedding makes the network use its pretrained vector too.
LEARNED_DROPOUT = 0.35
PRETRAINED_SCALE = 5
MAX_INT8 = 127


class TrainableEmbeddings(nn.Module):
    """An embedding is a projection of the word's pretrained vector, plus one for its stem."""

    stem_ids: Tensor
    word_vectors: Tensor

    def __init__(self, vocabulary: Vocabulary, size: int = EMBEDDING_SIZE) -> None:
        super().__init__()
        self.register_buffer("stem_ids", torch.tensor(vocabulary.stem_ids))
        word_vectors = torch.from_numpy(load_word_vectors(vocabulary.words))
        self.register_buffer("word_vectors", PRETRAINED_SCALE * word_vectors)
        self.projection = nn.Linear(WORD_VECTOR_SIZE, size)
        self.stems = nn.Embedding(len(vocabulary.words), size)
        nn.init.normal_(self.stems.weight, std=0.05)

    def forward(self, token_ids: Tensor) -> Tensor:
        stem_ids, word_vectors = self.stem_ids[token_ids], self.word_vectors[token_ids]
        if self.training:
            is_hidden = (torch.rand(stem_ids.shape) < LEARNED_DROPOUT) & word_vectors.any(-1)
            stem_ids = stem_ids.masked_fill(is_hidden, UNKNOWN_ID)
        embeddings: Tensor = self.projection(word_vectors) + self.stems(stem_ids)
        return embeddings


class QuantizedEmbeddings(nn.Module):
    """The trained embeddings as one int8 table, with a scale per word."""

    table: Tensor
    scales: Tensor

    def __init__(self, trained: TrainableEmbeddings) -> None:
        super().__init__()
        embeddings = trained.eval()(torch.arange(len(trained.stem_ids))).detach()
        scales = embeddings.abs().amax(1, keepdim=True) / MAX_INT8
        self.register_buffer("table", (embeddings / scales).round().to(torch.int8))
        self.register_buffer("scales", scales)

    def forward(self, token_ids: Tensor) -> Tensor:
        return self.table[token_ids].float() * self.scales[token_ids]
