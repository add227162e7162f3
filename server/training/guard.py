"""The fair-housing guard: a small network that tells what each token of a note is about.

It knows no attributes, so a word such as "pool" in "a pool of young families" misleads it less
than the notes' network. It has its own sentences, which leave the ranking networks unchanged.
"""

from enum import IntEnum
from random import Random

import torch
from torch import Tensor, nn
from torch.nn import functional

from dormer.fit.tokenizer import UNKNOWN_ID
from training.carriers import load_carriers
from training.concepts import RESIDENTS, Side, load_catalog
from training.embeddings import QuantizedEmbeddings, TrainableEmbeddings
from training.examples import CLAUSE_JOINS, ExampleGenerator
from training.labels import DETECTOR_INDEXES, UNSUPERVISED, Labeler, Segment
from training.optimization import TEXT_COUNT, TEXT_LENGTH, minimize_losses
from training.sentences import read_sentences
from training.text_rules import split_words
from training.vocabulary import GROUP_WORD, load_vocabulary

EMBEDDING_SIZE = 32
HIDDEN_SIZE = 96
DROPOUT = 0.15
# The other clauses are those that the notes' network learns from.
OWN_SENTENCE_SHARE = 0.2
RESIDENT_INDEX = DETECTOR_INDEXES[RESIDENTS]


class Topic(IntEnum):
    NEED = 0
    RESIDENTS = 1
    # Includes who the buyer is.
    OTHER = 2


class Guard(nn.Module):
    def __init__(self, embeddings: nn.Module) -> None:
        super().__init__()
        self.embeddings = embeddings
        self.context = nn.LSTM(
            EMBEDDING_SIZE, HIDDEN_SIZE // 2, batch_first=True, bidirectional=True
        )
        self.combination = nn.Linear(HIDDEN_SIZE, HIDDEN_SIZE // 2)
        self.topics = nn.Linear(HIDDEN_SIZE // 2, len(Topic))

    def forward(self, token_ids: Tensor) -> Tensor:
        """Return logits of shape [texts, tokens, topics]."""
        context, _ = self.context(
            functional.dropout(self.embeddings(token_ids), DROPOUT, self.training)
        )
        logits: Tensor = self.topics(functional.relu(self.combination(context)))
        return logits


class GuardExampleGenerator:
    def __init__(self, random: Random) -> None:
        catalog = load_catalog()
        self._random = random
        self._notes = ExampleGenerator(Side.NOTE, catalog, load_carriers(), random)
        labeler = Labeler(catalog, Side.NOTE)
        self._sentences = list(map(labeler.label_sentence, read_sentences("guard")))

    def generate_text(self, length: int) -> list[tuple[str, int]]:
        """Return length words, each with its Topic or UNSUPERVISED."""
        labelled_words = [(".", UNSUPERVISED)]
        while len(labelled_words) < length:
            if self._random.random() < OWN_SENTENCE_SHARE:
                labelled_words += _label_words(self._random.choice(self._sentences))
            else:
                labelled_words += _label_words(self._notes.generate_clause())
            join = split_words(self._random.choice(CLAUSE_JOINS[Side.NOTE]))
            if labelled_words[-1][0] != ".":
                labelled_words += [(word, UNSUPERVISED) for word in join]
        return labelled_words[:length]


def _find_topic(segment: Segment) -> Topic:
    indexes = {index for index, target in segment.targets.items() if target > 0}
    if indexes - {RESIDENT_INDEX}:
        return Topic.NEED
    return Topic.RESIDENTS if indexes else Topic.OTHER


def _label_words(clause: list[Segment]) -> list[tuple[str, int]]:
    """Unmarked words take their clause's lowest Topic, as "is a must" belongs to its need."""
    clause_topic = min(map(_find_topic, clause))
    labelled_words: list[tuple[str, int]] = []
    for segment in clause:
        topic = _find_topic(segment)
        topic = clause_topic if topic is Topic.OTHER else topic
        # In "a quiet Catholic street", only the group's name is about residents.
        group_topic = Topic.RESIDENTS if segment.targets.get(RESIDENT_INDEX) == 1 else topic
        labelled_words += [
            (word, group_topic if word == GROUP_WORD else topic) for word in segment.words
        ]
    return labelled_words


def train_guard(seed: int, step_count: int) -> Guard:
    """Return the trained guard, ready for export."""
    torch.manual_seed(seed)
    vocabulary = load_vocabulary()
    word_ids = {word: index for index, word in enumerate(vocabulary.words)}
    embeddings = TrainableEmbeddings(vocabulary, EMBEDDING_SIZE)
    guard = Guard(embeddings)
    generator = GuardExampleGenerator(Random(f"guard {seed}"))

    def compute_batch_loss() -> Tensor:
        texts = [generator.generate_text(TEXT_LENGTH) for _ in range(TEXT_COUNT)]
        token_ids = [[word_ids.get(word, UNKNOWN_ID) for word, _ in text] for text in texts]
        topics = [topic for text in texts for _, topic in text]
        logits = guard(torch.tensor(token_ids)).flatten(0, 1)
        return functional.cross_entropy(logits, torch.tensor(topics), ignore_index=UNSUPERVISED)

    minimize_losses("guard", guard, compute_batch_loss, step_count)
    guard.embeddings = QuantizedEmbeddings(embeddings)
    guard.eval().requires_grad_(False)
    return guard
