"""The branch of the graph that turns a note into a preference vector."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.scorer import NORMAL_WEIGHT, Strength
from training.carriers import STRENGTHS, Polarity
from training.concepts import Catalog, Form, Side
from training.current_home import CurrentHomeMarker
from training.negation import NegationCheck
from training.network import Network
from training.note_filter import NoteFilter
from training.signals import Routing, Signal, SignalPooling, find_concept_key
from training.vocabulary import Vocabulary
from training.word_support import WordSupport

# A signal's score is its probability times its word support. It counts above SUFFICIENT_SCORE. In a
# note without such a signal, the best ones count down to MIN_SCORE, so a vague note gets a guess.
SUFFICIENT_SCORE = 0.1
MIN_RELATIVE_SCORE = 0.6
MIN_SCORE = 0.02
# Any other signal weighs less, so a misreading does not rank as high as a clear need.
CERTAIN_PROBABILITY = 0.85
CERTAIN_SCORE = 0.25
UNCERTAIN_FACTOR = 0.5
MAX_SECOND_READING_PROBABILITY = 0.6
# Losing a need is worse than keeping one that the buyer shrugged at.
IGNORED_PENALTY = 1.5
# Scaling the logits makes the most likely polarity nearly certain.
POLARITY_SHARPNESS = 8
MIN_RESIDENT_PROBABILITY = 0.6
STRENGTH_FACTORS = {Strength.NICE_TO_HAVE: 0.5, Strength.NORMAL: 1.0, Strength.ESSENTIAL: 2.0}
# Avoiding these would stand in for avoiding people with disabilities or with children.
UNAVOIDABLE_KEYS = {"accessible", "near_school"}


class Reading(NamedTuple):
    """One value per signal, except that is_about_residents has one per token."""

    probabilities: Tensor
    token_indexes: Tensor
    is_counted: Tensor
    is_certain: Tensor
    is_second_reading: Tensor
    strength_factors: Tensor
    is_about_residents: Tensor


class NoteEncoder(nn.Module):
    """Reads a note twice: to find the parts that ask for nothing, and again without them."""

    polarity_penalties: Tensor
    strength_factors: Tensor

    def __init__(self, network: Network, catalog: Catalog, vocabulary: Vocabulary) -> None:
        super().__init__()
        self.negation_check = NegationCheck(vocabulary.words, Side.NOTE)
        penalties = [IGNORED_PENALTY * (polarity is Polarity.IGNORED) for polarity in Polarity]
        self.register_buffer("polarity_penalties", torch.tensor(penalties))
        self.current_home_marker = CurrentHomeMarker(catalog, vocabulary.words)
        self.note_filter = NoteFilter(vocabulary.words)
        self.network = network
        self.pooling = SignalPooling(catalog, Side.NOTE)
        self.word_support = WordSupport(catalog, vocabulary, self.pooling.signals)
        sources: dict[str, dict[int, float]] = {attribute.key: {} for attribute in ATTRIBUTES}
        for index, signal in enumerate(self.pooling.signals):
            if concept_key := _find_requested_key(signal, catalog):
                for key, weight in catalog.concepts[concept_key].preferences.items():
                    if weight > 0 or key not in UNAVOIDABLE_KEYS:
                        sources[key][index] = weight * NORMAL_WEIGHT
        self.routing = Routing(list(sources.values()))
        factors = [STRENGTH_FACTORS[strength] for strength in STRENGTHS]
        self.register_buffer("strength_factors", torch.tensor(factors))

    def forward(self, token_ids: Tensor, attribute_mask: Tensor) -> tuple[Tensor, Tensor]:
        token_ids = token_ids.long()
        first = self._read_note(token_ids)
        is_focus = first.token_indexes == torch.ones_like(token_ids).cumsum(0)[:, None] - 1
        is_counted = (is_focus * first.is_counted.float()).amax(1) > 0
        is_certain = (is_focus * first.is_certain.float()).amax(1) > 0
        reading = self._read_note(
            self.note_filter(token_ids, first.is_about_residents, is_counted, is_certain)
        )

        certainty_factors = torch.where(reading.is_certain, 1, UNCERTAIN_FACTOR)
        factors = reading.is_counted * reading.strength_factors * certainty_factors
        # A second reading of a word adds no weight, but can decide the direction.
        weights = self.routing(factors * ~reading.is_second_reading)
        # The stronger and more probable direction wins: "we have a dog, but no big yard" avoids
        # big yards. Squaring keeps several implied needs from outweighing a stated one.
        expected_weights = self.routing(factors * reading.probabilities)
        balance = (expected_weights * expected_weights.abs()).sum(1)
        weight = (balance > 0) * weights.amax(1) + (balance < 0) * weights.amin(1)
        vector = (weight * attribute_mask).round().to(torch.int8)
        return vector, first.is_about_residents.int().amax(0, keepdim=True)

    def _read_note(self, token_ids: Tensor) -> Reading:
        logits = self.network(self.current_home_marker(token_ids)[None])
        logits = self.negation_check(logits, token_ids)
        polarity = POLARITY_SHARPNESS * (logits.polarity - self.polarity_penalties)
        values, token_indexes, resident_probabilities = self.pooling(
            logits._replace(polarity=polarity)
        )
        scores = values * self.word_support(token_ids, token_indexes)
        threshold = (MIN_RELATIVE_SCORE * scores.amax(0)).clamp(MIN_SCORE, SUFFICIENT_SCORE)
        return Reading(
            probabilities=values,
            token_indexes=token_indexes,
            is_counted=scores > threshold,
            is_certain=(values > CERTAIN_PROBABILITY) & (scores > CERTAIN_SCORE),
            is_second_reading=self._find_second_readings(logits.detectors[0], token_indexes),
            strength_factors=self.strength_factors[logits.strength[0].argmax(1)][token_indexes],
            is_about_residents=resident_probabilities > MIN_RESIDENT_PROBABILITY,
        )

    def _find_second_readings(self, detector_logits: Tensor, token_indexes: Tensor) -> Tensor:
        """Mark the signals that are unlikely at a token where another detector is certain."""
        probabilities = detector_logits[token_indexes].sigmoid()
        own = probabilities.gather(1, self.pooling.detector_indexes[:, None])[:, 0]
        best = probabilities.amax(1)
        return (own < MAX_SECOND_READING_PROBABILITY) & (best > CERTAIN_PROBABILITY)


def _find_requested_key(signal: Signal, catalog: Catalog) -> str | None:
    """Return the concept that signal asks for. "Traffic noise" asks for a quiet street."""
    concept = catalog.concepts[signal.detector.concept_key]
    if concept.is_always_unwelcome and signal.detector.form is Form.NAME:
        return concept.opposite_key
    return find_concept_key(signal, catalog)
