"""The branch of the graph that turns a note into a preference vector."""

import torch
from torch import Tensor, nn

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.scorer import NORMAL_WEIGHT, Strength
from training.carriers import STRENGTHS, Polarity
from training.concepts import Catalog, Side
from training.negation import NegationCheck
from training.network import Network
from training.signals import Routing, SignalPooling, find_concept_key

# A signal counts above this share of the note's strongest one, so a vague note gets the model's
# best guess while a clear one gains no doubtful attribute.
MIN_RELATIVE_PROBABILITY = 0.6
MIN_PROBABILITY = 0.3
# Losing a need is worse than keeping one that the buyer shrugged at.
IGNORED_PENALTY = 1.5
# Scaling the logits makes the most likely polarity nearly certain.
POLARITY_SHARPNESS = 8
MIN_RESIDENT_PROBABILITY = 0.6
STRENGTH_FACTORS = {Strength.NICE_TO_HAVE: 0.5, Strength.NORMAL: 1.0, Strength.ESSENTIAL: 2.0}
# Avoiding these would stand in for avoiding people with disabilities or with children.
UNAVOIDABLE_KEYS = {"accessible", "near_school"}


class NoteEncoder(nn.Module):
    """Each signal either counts or does not, so text that is not recognized changes no weight."""

    polarity_penalties: Tensor
    strength_factors: Tensor

    def __init__(self, network: Network, catalog: Catalog, words: list[str]) -> None:
        super().__init__()
        self.negation_check = NegationCheck(words, Side.NOTE)
        penalties = [IGNORED_PENALTY * (polarity is Polarity.IGNORED) for polarity in Polarity]
        self.register_buffer("polarity_penalties", torch.tensor(penalties))
        self.network = network
        self.pooling = SignalPooling(catalog, Side.NOTE)
        sources: dict[str, dict[int, float]] = {attribute.key: {} for attribute in ATTRIBUTES}
        for index, signal in enumerate(self.pooling.signals):
            if concept_key := find_concept_key(signal, catalog):
                for key, weight in catalog.concepts[concept_key].preferences.items():
                    if weight > 0 or key not in UNAVOIDABLE_KEYS:
                        sources[key][index] = weight * NORMAL_WEIGHT
        self.routing = Routing(list(sources.values()))
        factors = [STRENGTH_FACTORS[strength] for strength in STRENGTHS]
        self.register_buffer("strength_factors", torch.tensor(factors))

    def forward(self, token_ids: Tensor, attribute_mask: Tensor) -> tuple[Tensor, Tensor]:
        logits = self.network(token_ids.long()[None], Side.NOTE)
        logits = self.negation_check(logits, token_ids.long())
        polarity = POLARITY_SHARPNESS * (logits.polarity - self.polarity_penalties)
        values, token_indexes, resident_probabilities = self.pooling(
            logits._replace(polarity=polarity)
        )
        threshold = (MIN_RELATIVE_PROBABILITY * values.amax(0)).clamp(min=MIN_PROBABILITY)
        factors = self.strength_factors[logits.strength[0].argmax(1)][token_indexes]
        weights = self.routing((values > threshold) * factors)
        largest, smallest = weights.amax(1), weights.amin(1)
        # The stronger direction wins: "we have a dog, but no big yard" avoids big yards.
        balance = largest + smallest
        weight = (balance > 0) * largest + (balance < 0) * smallest
        vector = (weight * attribute_mask).round().to(torch.int8)
        has_ignored_text = resident_probabilities.amax(0, keepdim=True) > MIN_RESIDENT_PROBABILITY
        return vector, has_ignored_text.int()
