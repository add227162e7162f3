"""The graph that turns a note into a preference vector."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from dormer.fit.scorer import ATTRIBUTE_COUNT, NORMAL_WEIGHT, Strength
from dormer.fit.tokenizer import UNKNOWN_ID
from training.carriers import STRENGTHS
from training.concepts import RESIDENTS
from training.details import DetailEncoder
from training.labels import DETECTOR_INDEXES, SIGNED_KEYS
from training.network import Network
from training.note_filter import NoteFilter
from training.vocabulary import GROUP_WORD


class Threshold(NamedTuple):
    """A detection counts above the lower of the two, but never below `floor`."""

    probability: float
    # Of the note's most probable detection, so that a vague note still has a reading.
    share_of_best: float
    floor: float


class Reading(NamedTuple):
    """Each has one row per token."""

    need_probabilities: Tensor
    resident_probabilities: Tensor
    strength_factors: Tensor
    is_negated: Tensor


NEED_THRESHOLD = Threshold(probability=0.2, share_of_best=0.4, floor=0.12)
# A whole sentence needs more: a weak reading of one is often a euphemism about residents.
SENTENCE_THRESHOLD = Threshold(probability=0.5, share_of_best=0.6, floor=0.2)
# A detection has its full weight from here. Below, it is a lesser need or a less certain reading.
# In a note without one, the best detection has it, down to MIN_FULL_PROBABILITY.
CERTAIN_PROBABILITY = 0.85
MIN_FULL_PROBABILITY = 0.4
MIN_RESIDENT_PROBABILITY = 0.35
# A clause about residents is kept only for a need above both this probability and this share of the
# clause's resident probability.
MIN_OVERRIDING_PROBABILITY = 0.5
OVERRIDING_SHARE = 0.9
# Replaces both beside a group's name, which alone makes a clause read as about residents.
MIN_GROUP_OVERRIDING_PROBABILITY = 0.6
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
        self.detail_encoder = DetailEncoder(words)
        self.group_id = words.index(GROUP_WORD)
        is_allowed = [float(key not in FORBIDDEN_KEYS) for key in SIGNED_KEYS]
        self.register_buffer("is_allowed", torch.tensor(is_allowed))
        factors = [STRENGTH_FACTORS[strength] for strength in STRENGTHS]
        self.register_buffer("strength_factors", torch.tensor(factors))

    def forward(self, token_ids: Tensor, attribute_mask: Tensor) -> tuple[Tensor, Tensor]:
        token_ids = token_ids.long()
        resident_probabilities = self._read_note(token_ids).resident_probabilities
        is_about_residents = resident_probabilities > MIN_RESIDENT_PROBABILITY
        # Needs never depend on a group's name: "a quiet Catholic street" is a quiet street.
        masked_ids = token_ids.masked_fill(token_ids == self.group_id, UNKNOWN_ID)
        masked = self._read_note(masked_ids)
        best_probabilities = masked.need_probabilities.amax(1)
        kept_ids = self.note_filter(
            token_ids,
            is_about_residents,
            is_counted=_find_counted(best_probabilities, SENTENCE_THRESHOLD),
            is_certain=best_probabilities
            > self._compute_overriding_probabilities(token_ids, masked),
        )

        kept_ids = kept_ids[kept_ids != self.group_id]
        reading = self._read_note(kept_ids)
        probabilities, token_indexes = reading.need_probabilities.max(0)
        full_probability = probabilities.amax(0).clamp(MIN_FULL_PROBABILITY, CERTAIN_PROBABILITY)
        shares = (probabilities / full_probability).clamp(max=1)
        weights = (
            _find_counted(probabilities, NEED_THRESHOLD)
            * shares
            * reading.strength_factors[token_indexes]
        )
        # The more probable direction wins: "we have a dog, but no big yard" avoids big yards.
        is_positive = probabilities[:ATTRIBUTE_COUNT] >= probabilities[ATTRIBUTE_COUNT:]
        weight = torch.where(is_positive, weights[:ATTRIBUTE_COUNT], -weights[ATTRIBUTE_COUNT:])
        weight = (NORMAL_WEIGHT * weight * attribute_mask).round()
        details = self._encode_details(kept_ids, reading, is_requested=weight > 0)
        vector = torch.cat([weight, details]).to(torch.int8)
        return vector, is_about_residents.int().amax(0, keepdim=True)

    def _compute_overriding_probabilities(self, token_ids: Tensor, masked: Reading) -> Tensor:
        compute_maxima = self.note_filter.compute_clause_maxima
        resident_probabilities = compute_maxima(token_ids, masked.resident_probabilities)
        return torch.where(
            compute_maxima(token_ids, (token_ids == self.group_id).float()) > 0,
            MIN_GROUP_OVERRIDING_PROBABILITY,
            (OVERRIDING_SHARE * resident_probabilities).clamp(min=MIN_OVERRIDING_PROBABILITY),
        )

    def _encode_details(self, token_ids: Tensor, reading: Reading, is_requested: Tensor) -> Tensor:
        """Only a clause that asks for an attribute has details, so its chip removes them too."""
        probabilities = (reading.need_probabilities[:, :ATTRIBUTE_COUNT] * is_requested).amax(1)
        clause_probabilities = self.note_filter.compute_clause_maxima(token_ids, probabilities)
        is_request = clause_probabilities > NEED_THRESHOLD.probability
        details: Tensor = self.detail_encoder(token_ids, is_request & ~reading.is_negated)
        return details

    def _read_note(self, token_ids: Tensor) -> Reading:
        logits = self.network(token_ids[None])
        probabilities = logits.detectors[0].sigmoid()
        return Reading(
            probabilities[:, : len(SIGNED_KEYS)] * self.is_allowed,
            probabilities[:, DETECTOR_INDEXES[RESIDENTS]],
            self.strength_factors[logits.strength[0].argmax(1)],
            logits.is_negated[0],
        )


def _find_counted(probabilities: Tensor, threshold: Threshold) -> Tensor:
    relative_threshold = threshold.share_of_best * probabilities.amax(0)
    return probabilities > relative_threshold.clamp(threshold.floor, threshold.probability)
