"""The graph that turns a note into a preference vector."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from dormer.fit.scorer import NORMAL_WEIGHT, VECTOR_SIZE, Strength
from dormer.fit.tokenizer import UNKNOWN_ID
from training.carriers import STRENGTHS
from training.concepts import RESIDENTS
from training.labels import DETECTOR_INDEXES, SIGNED_KEYS
from training.network import Network
from training.note_filter import NoteFilter
from training.vocabulary import GROUP_WORD


class Threshold(NamedTuple):
    """A detection counts above the lower of the two, but never below MIN_PROBABILITY."""

    probability: float
    # Of the note's most probable detection, so that a vague note still has a reading.
    share_of_best: float


class Reading(NamedTuple):
    """Each has one row per token."""

    need_probabilities: Tensor
    is_about_residents: Tensor
    strength_factors: Tensor


NEED_THRESHOLD = Threshold(probability=0.2, share_of_best=0.4)
# A whole sentence needs more: a weak reading of one is often a euphemism about residents.
SENTENCE_THRESHOLD = Threshold(probability=0.5, share_of_best=0.6)
MIN_PROBABILITY = 0.12
# A detection has its full weight from here. Below, it is a lesser need or a less certain reading.
# In a note without one, the best detection has it, down to MIN_FULL_PROBABILITY.
CERTAIN_PROBABILITY = 0.85
MIN_FULL_PROBABILITY = 0.4
MIN_RESIDENT_PROBABILITY = 0.35
# A clause about residents is kept only for a need of this probability.
MIN_OVERRIDING_PROBABILITY = 0.78
STRENGTH_FACTORS = {Strength.NICE_TO_HAVE: 0.5, Strength.NORMAL: 1.0, Strength.ESSENTIAL: 2.0}
# Avoiding these would stand in for avoiding people with disabilities or with children.
FORBIDDEN_KEYS = {"-accessible", "-near_school"}


class NoteEncoder(nn.Module):
    """Finds the parts of a note that ask for nothing, and reads it again without them."""

    is_allowed: Tensor
    strength_factors: Tensor

    def __init__(self, network: Network, words: list[str]) -> None:
        super().__init__()
        self.network = network
        self.note_filter = NoteFilter(words)
        self.group_id = words.index(GROUP_WORD)
        is_allowed = [float(key not in FORBIDDEN_KEYS) for key in SIGNED_KEYS]
        self.register_buffer("is_allowed", torch.tensor(is_allowed))
        factors = [STRENGTH_FACTORS[strength] for strength in STRENGTHS]
        self.register_buffer("strength_factors", torch.tensor(factors))

    def forward(self, token_ids: Tensor, attribute_mask: Tensor) -> tuple[Tensor, Tensor]:
        token_ids = token_ids.long()
        is_about_residents = self._read_note(token_ids).is_about_residents
        # Needs never depend on a group's name: "a quiet Catholic street" is a quiet street.
        masked_ids = token_ids.masked_fill(token_ids == self.group_id, UNKNOWN_ID)
        best_probabilities = self._read_note(masked_ids).need_probabilities.amax(1)
        kept_ids = self.note_filter(
            token_ids,
            is_about_residents,
            is_counted=_find_counted(best_probabilities, SENTENCE_THRESHOLD),
            is_certain=best_probabilities > MIN_OVERRIDING_PROBABILITY,
        )

        reading = self._read_note(kept_ids[kept_ids != self.group_id])
        probabilities, token_indexes = reading.need_probabilities.max(0)
        full_probability = probabilities.amax(0).clamp(MIN_FULL_PROBABILITY, CERTAIN_PROBABILITY)
        shares = (probabilities / full_probability).clamp(max=1)
        weights = (
            _find_counted(probabilities, NEED_THRESHOLD)
            * shares
            * reading.strength_factors[token_indexes]
        )
        # The more probable direction wins: "we have a dog, but no big yard" avoids big yards.
        is_positive = probabilities[:VECTOR_SIZE] >= probabilities[VECTOR_SIZE:]
        weight = torch.where(is_positive, weights[:VECTOR_SIZE], -weights[VECTOR_SIZE:])
        vector = (NORMAL_WEIGHT * weight * attribute_mask).round().to(torch.int8)
        return vector, is_about_residents.int().amax(0, keepdim=True)

    def _read_note(self, token_ids: Tensor) -> Reading:
        logits = self.network(token_ids[None])
        probabilities = logits.detectors[0].sigmoid()
        return Reading(
            probabilities[:, : len(SIGNED_KEYS)] * self.is_allowed,
            probabilities[:, DETECTOR_INDEXES[RESIDENTS]] > MIN_RESIDENT_PROBABILITY,
            self.strength_factors[logits.strength[0].argmax(1)],
        )


def _find_counted(probabilities: Tensor, threshold: Threshold) -> Tensor:
    relative_threshold = threshold.share_of_best * probabilities.amax(0)
    return probabilities > relative_threshold.clamp(MIN_PROBABILITY, threshold.probability)
