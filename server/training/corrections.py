"""A short second stage that teaches each network its sentences in sentences/corrections.

It starts from the trained network at a low learning rate. A new correction therefore leaves most
readings as they are, whereas any edit to the first stage's text gives a different network.
"""

from random import Random

import torch
from torch import Tensor

from dormer.fit.scorer import ATTRIBUTE_COUNT
from dormer.fit.tokenizer import Tokenizer
from training.carriers import load_carriers
from training.concepts import Side, load_catalog
from training.examples import ExampleGenerator
from training.graded_notes import GradedNotes
from training.labels import SIGNED_KEYS, Segment
from training.network import Network
from training.optimization import train_network
from training.sentences import read_sentences
from training.text_rules import load_rules
from training.vocabulary import load_vocabulary

# The other clauses are those of the first stage, so that the network does not forget them.
CORRECTION_SHARES = {Side.NOTE: 0.25, Side.LISTING: 0.3}
LEARNING_RATE_FACTORS = {Side.NOTE: 0.08, Side.LISTING: 0.12}
# A wrong sign ranks the worst homes first, and takes the most steps to unlearn.
REVERSED_REPEAT_COUNT = 2
# Each step of the notes' network also ranks the candidates of this many graded notes.
GRADED_NOTE_COUNT = 24
RANKING_LOSS_WEIGHT = 5


class CorrectionGenerator(ExampleGenerator):
    def __init__(self, side: Side, seed: int) -> None:
        super().__init__(side, load_catalog(), load_carriers(), Random(f"corrections {seed}"))
        sentences = read_sentences(f"corrections/{side}")
        self._corrections = list(map(self._labeler.label_sentence, sentences))

    def repeat_reversed_corrections(self, network: Network) -> None:
        """Draw a correction more often if network finds the opposite of one of its attributes."""
        tokenizer = Tokenizer(load_rules(), load_vocabulary().words)
        reversed_corrections = [
            segments for segments in self._corrections if _is_reversed(network, tokenizer, segments)
        ]
        self._corrections += REVERSED_REPEAT_COUNT * reversed_corrections

    def generate_clause(self, follows_heading: bool = False) -> list[Segment]:
        if self._flip_coin(CORRECTION_SHARES[self.side]):
            return self._random.choice(self._corrections)
        return super().generate_clause(follows_heading)


def _is_reversed(network: Network, tokenizer: Tokenizer, segments: list[Segment]) -> bool:
    note = " ".join(word for segment in segments for word in segment.words)
    token_ids = torch.tensor([tokenizer.tokenize_note(note).ids])
    logits = network(token_ids).detectors[0, :, : len(SIGNED_KEYS)].detach().amax(0)
    is_weaker = logits < logits.roll(ATTRIBUTE_COUNT)
    return any(
        target == 1 and index < len(SIGNED_KEYS) and is_weaker[index]
        for segment in segments
        for index, target in segment.targets.items()
    )


def correct_listing_network(network: Network, seed: int, step_count: int) -> None:
    torch.manual_seed(seed)
    generator = CorrectionGenerator(Side.LISTING, seed)
    factor = LEARNING_RATE_FACTORS[Side.LISTING]
    train_network(network, generator, load_vocabulary().words, step_count, factor)


def correct_note_network(
    network: Network, seed: int, step_count: int, notes: GradedNotes, evidence: Tensor
) -> None:
    """evidence has a row for each of notes.descriptions."""
    torch.manual_seed(seed)
    batches = notes.split_batches(GRADED_NOTE_COUNT)
    random = Random(f"grades {seed}")

    def compute_ranking_loss() -> Tensor:
        batch = random.choice(batches)
        return RANKING_LOSS_WEIGHT * batch.compute_loss(batch.estimate_weights(network), evidence)

    generator = CorrectionGenerator(Side.NOTE, seed)
    generator.repeat_reversed_corrections(network.eval())
    words, factor = load_vocabulary().words, LEARNING_RATE_FACTORS[Side.NOTE]
    train_network(network.train(), generator, words, step_count, factor, compute_ranking_loss)
