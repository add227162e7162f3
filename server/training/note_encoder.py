"""The graph that turns a note into a preference vector."""

from functools import partial
from typing import NamedTuple

import torch
from torch import Tensor, nn

from dormer.fit.scorer import ATTRIBUTE_COUNT, NORMAL_WEIGHT, Strength
from dormer.fit.tokenizer import UNKNOWN_ID
from training.carriers import STRENGTHS
from training.concepts import RESIDENTS
from training.details import DetailEncoder
from training.guard import Guard, Topic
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
# The guard decides on a clause by the mean probability of a Topic over its words.
MIN_TOPIC_PROBABILITY = 0.5
# The guard can read a need as part of the remark beside it. The clause stays if the notes' network
# is confident of a need and of no residents, unless the guard's NEED probability is near 0.
MIN_CONFIDENT_PROBABILITY = 0.8
MAX_CONFIDENT_RESIDENT_PROBABILITY = 0.2
MIN_CONFIDENT_TOPIC_PROBABILITY = 0.03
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
        self.guard = guard
        self.note_filter = NoteFilter(words)
        self.detail_encoder = DetailEncoder(words)
        self.group_id = words.index(GROUP_WORD)
        is_allowed = [float(key not in FORBIDDEN_KEYS) for key in SIGNED_KEYS]
        self.register_buffer("is_allowed", torch.tensor(is_allowed))
        factors = [STRENGTH_FACTORS[strength] for strength in STRENGTHS]
        self.register_buffer("strength_factors", torch.tensor(factors))

    def forward(self, token_ids: Tensor, attribute_mask: Tensor) -> tuple[Tensor, Tensor]:
        kept_ids, has_ignored_text = self._apply_guard(token_ids.long())
        # Needs never depend on a group's name: "a quiet Catholic street" is a quiet street.
        kept_ids = kept_ids[kept_ids != self.group_id]
        probabilities = self._read_note(kept_ids).need_probabilities.amax(1)
        is_need = _find_counted(probabilities, SENTENCE_THRESHOLD)
        kept_ids = self.note_filter.select_sentences(kept_ids, is_need)
        return self._encode_needs(kept_ids, attribute_mask).to(torch.int8), has_ignored_text

    def _apply_guard(self, token_ids: Tensor) -> tuple[Tensor, Tensor]:
        """Return the clauses about needs, and whether any unused word is about residents."""
        topic_probabilities = self.guard(token_ids[None])[0].softmax(1)
        topics = self.note_filter.compute_clause_means(token_ids, topic_probabilities)
        is_group = token_ids == self.group_id
        masked = self._read_note(token_ids.masked_fill(is_group, UNKNOWN_ID))
        compute_maxima = partial(self.note_filter.compute_clause_maxima, token_ids)
        is_confident = (
            (compute_maxima(masked.need_probabilities.amax(1)) > MIN_CONFIDENT_PROBABILITY)
            & (compute_maxima(masked.resident_probabilities) < MAX_CONFIDENT_RESIDENT_PROBABILITY)
            & (topics[:, Topic.NEED] > MIN_CONFIDENT_TOPIC_PROBABILITY)
        )
        is_kept = is_confident | (topics[:, Topic.NEED] > MIN_TOPIC_PROBABILITY)
        is_ignored = (~is_kept & (topics[:, Topic.RESIDENTS] > MIN_TOPIC_PROBABILITY)) | (
            is_group & (topic_probabilities[:, Topic.RESIDENTS] > MIN_TOPIC_PROBABILITY)
        )
        kept_ids = self.note_filter.select_clauses(token_ids, is_kept)
        return kept_ids, is_ignored.int().amax(0, keepdim=True)

    def _encode_needs(self, token_ids: Tensor, attribute_mask: Tensor) -> Tensor:
        """Read the note with and without its context, which would otherwise nudge every weight."""
        full_reading = self._read_note(token_ids)
        is_need = full_reading.need_probabilities.amax(1) > MIN_CLAUSE_PROBABILITY
        need_ids = self.note_filter.select_clauses(token_ids, is_need)
        need_reading = self._read_note(need_ids)
        full_weights, need_weights = _compute_weights(full_reading), _compute_weights(need_reading)
        return torch.where(
            (full_weights - need_weights).abs().amax(0) >= MIN_CONTEXT_EFFECT,
            self._build_vector(token_ids, full_reading, full_weights * attribute_mask),
            self._build_vector(need_ids, need_reading, need_weights * attribute_mask),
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
        probabilities = logits.detectors[0].sigmoid()
        return Reading(
            probabilities[:, : len(SIGNED_KEYS)] * self.is_allowed,
            probabilities[:, DETECTOR_INDEXES[RESIDENTS]],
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
