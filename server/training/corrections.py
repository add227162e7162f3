"""A short second stage that teaches the notes' network the sentences in sentences/corrections.

It starts from the trained network at a low learning rate. A new correction therefore leaves most
readings as they are, whereas any edit to the first stage's text gives a different network.
"""

from random import Random

import torch

from training.carriers import load_carriers
from training.concepts import Side, load_catalog
from training.examples import ExampleGenerator
from training.labels import Segment
from training.network import Network
from training.optimization import train_network
from training.sentences import read_sentences
from training.vocabulary import load_vocabulary

# The other clauses are those of the first stage, so that the network does not forget them.
CORRECTION_SHARE = 0.15
LEARNING_RATE_FACTOR = 0.06


class CorrectionGenerator(ExampleGenerator):
    def __init__(self, random: Random) -> None:
        super().__init__(Side.NOTE, load_catalog(), load_carriers(), random)
        self._corrections = list(map(self._labeler.label_sentence, read_sentences("corrections")))

    def generate_clause(self, follows_heading: bool = False) -> list[Segment]:
        if self._flip_coin(CORRECTION_SHARE):
            return self._random.choice(self._corrections)
        return super().generate_clause(follows_heading)


def train_corrections(network: Network, seed: int, step_count: int) -> None:
    torch.manual_seed(seed)
    generator = CorrectionGenerator(Random(f"corrections {seed}"))
    train_network(network, generator, load_vocabulary().words, step_count, LEARNING_RATE_FACTOR)
