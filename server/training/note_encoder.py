"""The graph that turns a note into a preference vector."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from dormer.fit.scorer import ATTRIBUTE_COUNT, NORMAL_WEIGHT, Strength
from training.carriers import STRENGTHS
from training.details import DetailEncoder
from training.guard import Guard
from training.labels import SIGNED_KEYS
from training.network import Network
from training.note_filter import NoteFilter
from training.remark_filter import RemarkFilter


class Threshold(NamedTuple):
    """A detection counts above the lower of the two, but never below `floor`."""

    probability: float
    # Of the note's most probable detection, so that a vague note still has a reading.
    share_of_best: float
    floor: float


class Reading(NamedTuple):
    """Each has one row per token."""

    need_probabilities: Tensor
    strength_factors: Tensor
    is_negated: Tensor


NEED_THRESHOLD = Threshold(probability=0.2, share_of_best=0.4, floor=0.12)
# A whole sentence needs more: a weak reading of one is often a euphemism about residents.
SENTENCE_THRESHOLD = Threshold(probability=0.5, share_of_best=0.6, floor=0.2)
# A detection has its full weight from here. Below, it is a lesser need or a less certain reading.
# In a note without one, the best detection has it, down to MIN_FULL_PROBABILITY.
CERTAIN_PROBABILITY = 0.85
MIN_FULL_PROBABILITY = 0.4
# A detection loses this share of its opposite's probability on the same token. A token that reads
# both ways then yields to a clearer one, as "second story" does to "can't climb".
OPPOSITE_DISCOUNT = 0.6
# A clause without a need above this probability is context. A note's context counts only if it
# moves a weight by MIN_CONTEXT_EFFECT, as "that's a must" does and "I'm a widow" does not.
MIN_CLAUSE_PROBABILITY = 0.2
MIN_CONTEXT_EFFECT = 0.5
STRENGTH_FACTORS = {Strength.NICE_TO_HAVE: 0.5, Strength.NORMAL: 1.0, Strength.ESSENTIAL: 2.0}
# Avoiding these would stand in for avoiding people with disabilities or with children.
FORBIDDEN_KEYS = {"-accessible", "-near_school"}


class NoteEncoder(nn.Module):
    """Finds the parts of a note that ask for nothing, and reads it again without them."""

    is_allowed: Tensor
    strength_factors: Tensor

    def __init__(self, network: Network, guard: Guard, words: list[str]) -> None:
        super().__init__()
        self.network = network
        self.note_filter = NoteFilter(words)
        self.remark_filter = RemarkFilter(guard, self.note_filter, words)
        self.detail_encoder = DetailEncoder(words)
        is_allowed = [float(key not in FORBIDDEN_KEYS) for key in SIGNED_KEYS]
        self.register_buffer("is_allowed", torch.tensor(is_allowed))
        factors = [STRENGTH_FACTORS[strength] for strength in STRENGTHS]
        self.register_buffer("strength_factors", torch.tensor(factors))

    def forward(self, token_ids: Tensor, attribute_mask: Tensor) -> tuple[Tensor, Tensor]:
        kept_ids, has_ignored_text = self.remark_filter(token_ids.long())
        return self._encode_needs(kept_ids, attribute_mask).to(torch.int8), has_ignored_text

    def _encode_needs(self, token_ids: Tensor, attribute_mask: Tensor) -> Tensor:
        """Read the note with and without its context, which would otherwise nudge every weight."""
        full_reading = self._read_note(token_ids)
        is_context = self._find_context(token_ids, full_reading)
        need_ids = self.note_filter.remove_words(token_ids, is_context)
        need_reading = self._read_note(need_ids)
        full_weights, need_weights = _compute_weights(full_reading), _compute_weights(need_reading)
        return torch.where(
            (full_weights - need_weights).abs().amax(0) >= MIN_CONTEXT_EFFECT,
            self._build_vector(token_ids, full_reading, full_weights * attribute_mask),
            self._build_vector(need_ids, need_reading, need_weights * attribute_mask),
        )

    def _find_context(self, token_ids: Tensor, reading: Reading) -> Tensor:
        """Mark the clauses and the sentences that ask for nothing."""
        is_word = ~self.note_filter.find_separators(token_ids)
        probabilities = reading.need_probabilities.amax(1)
        in_clause = self.note_filter.compute_clause_maxima(token_ids, probabilities * is_word)
        in_sentence = self.note_filter.compute_sentence_maxima(token_ids, probabilities)
        return ~(
            (in_clause > MIN_CLAUSE_PROBABILITY) & _find_counted(in_sentence, SENTENCE_THRESHOLD)
        )

    def _build_vector(self, token_ids: Tensor, reading: Reading, weights: Tensor) -> Tensor:
        weights = (NORMAL_WEIGHT * weights).round()
        return torch.cat([weights, self._encode_details(token_ids, reading, weights > 0)])

    def _encode_details(self, token_ids: Tensor, reading: Reading, is_requested: Tensor) -> Tensor:
        """Only a clause that asks for an attribute has details, so its chip removes them too."""
        probabilities = (reading.need_probabilities[:, :ATTRIBUTE_COUNT] * is_requested).amax(1)
        clause_probabilities = self.note_filter.compute_clause_maxima(token_ids, probabilities)
        is_request = clause_probabilities > NEED_THRESHOLD.probability
        details: Tensor = self.detail_encoder(token_ids, is_request & ~reading.is_negated)
        return details

    def _read_note(self, token_ids: Tensor) -> Reading:
        logits = self.network(token_ids[None])
        probabilities = logits.detectors[0, :, : len(SIGNED_KEYS)].sigmoid()
        requested, avoided = probabilities.split(ATTRIBUTE_COUNT, 1)
        opposites = torch.cat([avoided, requested], 1)
        return Reading(
            (probabilities - OPPOSITE_DISCOUNT * opposites).relu() * self.is_allowed,
            self.strength_factors[logits.strength[0].argmax(1)],
            logits.is_negated[0],
        )


def _compute_weights(reading: Reading) -> Tensor:
    """Return a signed weight per attribute, where a plain preference has 1."""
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
    return torch.where(is_positive, weights[:ATTRIBUTE_COUNT], -weights[ATTRIBUTE_COUNT:])


def _find_counted(probabilities: Tensor, threshold: Threshold) -> Tensor:
    relative_threshold = threshold.share_of_best * probabilities.amax(0)
    return probabilities > relative_threshold.clamp(threshold.floor, threshold.probability)
