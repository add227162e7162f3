"""The fair-housing guard: a small network that tells what each word of a note is about.

It knows no attributes, so a word such as "pool" in "a pool of young families" misleads it less
than the notes' network. It has its own sentences, which leave the ranking networks unchanged.
"""

from random import Random

import torch
from torch import Tensor, nn
from torch.nn import functional

from dormer.fit.tokenizer import UNKNOWN_ID
from training.embeddings import QuantizedEmbeddings, TrainableEmbeddings
from training.guard_examples import GuardExampleGenerator, Topic
from training.labels import UNSUPERVISED
from training.note_filter import NoteFilter
from training.optimization import TEXT_COUNT, TEXT_LENGTH, minimize_losses
from training.vocabulary import load_vocabulary

EMBEDDING_SIZE = 32
FIRST_LAYER_SIZE = 96
SECOND_LAYER_SIZE = 64
COMBINATION_SIZE = 48
DROPOUT = 0.15
# Saturates a gate whatever the other inputs are, so training cannot open it either.
RESET_INPUT = 1000.0


class ClauseLstm(nn.Module):
    """A bidirectional LSTM whose state is 0 at each break, so no context crosses one."""

    def __init__(self, input_size: int, output_size: int) -> None:
        super().__init__()
        self.lstm = nn.LSTM(input_size + 1, output_size // 2, batch_first=True, bidirectional=True)
        for name in ("weight_ih_l0", "weight_ih_l0_reverse"):
            # The extra input closes the input and forget gates, which are the first half.
            closed_gates, other_gates = self.lstm.get_parameter(name).data[:, -1].chunk(2)
            closed_gates.fill_(-1)
            other_gates.zero_()

    def forward(self, values: Tensor, is_break: Tensor) -> Tensor:
        resets = RESET_INPUT * is_break[..., None].float()
        states: Tensor = self.lstm(torch.cat([values, resets], 2))[0]
        return states


class Guard(nn.Module):
    """Text behind punctuation or "but" cannot change the topic of a word."""

    def __init__(self, embeddings: nn.Module) -> None:
        super().__init__()
        self.embeddings = embeddings
        self.first_layer = ClauseLstm(EMBEDDING_SIZE, FIRST_LAYER_SIZE)
        self.second_layer = ClauseLstm(FIRST_LAYER_SIZE, SECOND_LAYER_SIZE)
        self.combination = nn.Linear(SECOND_LAYER_SIZE, COMBINATION_SIZE)
        self.topics = nn.Linear(COMBINATION_SIZE, len(Topic))

    def forward(self, token_ids: Tensor, is_break: Tensor) -> Tensor:
        """Take two of [texts, tokens], and return logits of shape [texts, tokens, topics]."""
        embeddings = functional.dropout(self.embeddings(token_ids), DROPOUT, self.training)
        states = self.second_layer(self.first_layer(embeddings, is_break), is_break)
        logits: Tensor = self.topics(functional.relu(self.combination(states)))
        return logits


def train_guard(seed: int, step_count: int) -> Guard:
    """Return the trained guard, ready for export."""
    torch.manual_seed(seed)
    vocabulary = load_vocabulary()
    word_ids = {word: index for index, word in enumerate(vocabulary.words)}
    embeddings = TrainableEmbeddings(vocabulary, EMBEDDING_SIZE)
    guard = Guard(embeddings)
    generator = GuardExampleGenerator(Random(f"guard {seed}"))
    note_filter = NoteFilter(vocabulary.words)

    def compute_batch_loss() -> Tensor:
        words = [word for _ in range(TEXT_COUNT) for word in generator.generate_text(TEXT_LENGTH)]
        token_ids = torch.tensor([word_ids.get(word, UNKNOWN_ID) for word, _ in words])
        is_separator = note_filter.find_separators(token_ids)
        topics = torch.tensor([topic for _, topic in words]).masked_fill(is_separator, UNSUPERVISED)
        is_break = note_filter.find_breaks(token_ids)
        logits = guard(token_ids.view(TEXT_COUNT, -1), is_break.view(TEXT_COUNT, -1))
        return functional.cross_entropy(logits.flatten(0, 1), topics, ignore_index=UNSUPERVISED)

    minimize_losses("guard", guard, compute_batch_loss, step_count)
    guard.embeddings = QuantizedEmbeddings(embeddings)
    guard.eval().requires_grad_(False)
    return guard
