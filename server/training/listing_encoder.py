"""The branch of the graph that turns a description and structured facts into evidence."""

import torch
from torch import Tensor, nn

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.scorer import FULL_EVIDENCE, VECTOR_SIZE
from training.carriers import Polarity
from training.concepts import UNQUALIFIED_POOL, Catalog, Form, Side
from training.negation import NegationCheck
from training.network import Network
from training.signals import Routing, SignalPooling, find_concept_key

# Probabilities are stretched so that this range covers 0 to 1.
MIN_PROBABILITY = 0.05
MAX_PROBABILITY = 1.0
# Showing evidence takes more certainty than ranking by it.
MIN_QUOTED_PROBABILITY = 0.95
MIN_STATED_CONFIDENCE = 0.9
# A statement gives this much evidence; related features fill part of the remainder.
STATED_EVIDENCE = 0.8
INFERRED_EVIDENCE = 0.8
HINT_SUPPORT = 0.45
# Beyond this many tokens, related features turn up by chance and count for less.
TYPICAL_TOKEN_COUNT = 150
LENGTH_EXPONENT = 0.35


class ListingEncoder(nn.Module):
    """Concepts are ordered: attributes, then their opposites, then situations."""

    def __init__(self, network: Network, catalog: Catalog, words: list[str]) -> None:
        super().__init__()
        self.negation_check = NegationCheck(words, Side.LISTING)
        self.network = network
        self.pooling = SignalPooling(catalog, Side.LISTING)
        signed_keys = [*ATTRIBUTE_INDEXES, *(f"-{key}" for key in ATTRIBUTE_INDEXES)]
        keys = list(dict.fromkeys([*signed_keys, *catalog.concepts]))
        self.concept_indexes = {key: index for index, key in enumerate(keys)}
        signal_count = len(self.pooling.signals)

        statements: dict[str, dict[int, float]] = {key: {} for key in keys}
        # Sources are the signals followed by the concepts.
        supports: dict[str, dict[int, float]] = {key: {} for key in signed_keys}
        for index, signal in enumerate(self.pooling.signals):
            if key := find_concept_key(signal, catalog):
                if signal.detector.form is Form.HINT or signal.polarity is Polarity.IGNORED:
                    supports[key][index] = HINT_SUPPORT
                else:
                    statements[key][index] = 1
        for concept in catalog.concepts.values():
            for key, weight in concept.implications.items():
                source_index = signal_count + self.concept_indexes[concept.key]
                supports[key if weight > 0 else f"-{key}"][source_index] = abs(weight)
        self.statements = Routing(list(statements.values()))
        self.supports = Routing(list(supports.values()))

    def forward(self, token_ids: Tensor, facts: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        logits = self.network(token_ids.long()[None], Side.LISTING)
        logits = self.negation_check(logits, token_ids.long())
        values, token_indexes, resident_probabilities = self.pooling(logits)

        described, columns = self.statements(values).max(1)
        focus_indexes = token_indexes[self.statements.indexes.gather(1, columns[:, None])[:, 0]]
        situations = torch.zeros(len(self.concept_indexes) - 2 * VECTOR_SIZE)
        listed = torch.cat([facts.relu(), (-facts).relu(), situations])
        described, focus_indexes = self._resolve_pool(described, focus_indexes, listed)
        concepts = torch.maximum(_stretch_probabilities(described), listed)
        stated = _subtract_opposites(concepts)

        support = 1 - (
            1 - self.supports(torch.cat([_stretch_probabilities(values), concepts]))
        ).prod(1)
        token_count = torch.ones_like(resident_probabilities).sum()
        length_factor = (TYPICAL_TOKEN_COUNT / token_count).clamp(max=1) ** LENGTH_EXPONENT
        inferred = INFERRED_EVIDENCE * length_factor * _subtract_opposites(support)
        evidence = STATED_EVIDENCE * stated + (1 - STATED_EVIDENCE * stated.abs()) * inferred

        is_quoted = described >= MIN_QUOTED_PROBABILITY
        certain_signs = _subtract_opposites(torch.maximum(is_quoted.float(), listed))
        focus_indexes = torch.where(is_quoted, focus_indexes, -1)
        for_attributes, for_opposites = focus_indexes[: 2 * VECTOR_SIZE].view(2, VECTOR_SIZE)
        return (
            (FULL_EVIDENCE * evidence).round().to(torch.int8),
            (stated * certain_signs >= MIN_STATED_CONFIDENCE).int(),
            torch.where(stated > 0, for_attributes, for_opposites).int(),
            (resident_probabilities > 0.5).int(),
        )

    def _resolve_pool(
        self, described: Tensor, focus_indexes: Tensor, listed: Tensor
    ) -> tuple[Tensor, Tensor]:
        """An unqualified "pool" is private, unless the home is a condo or has a shared pool."""
        indexes = self.concept_indexes
        pool_index = indexes[UNQUALIFIED_POOL]
        confidences = _stretch_probabilities(described)
        is_condo = torch.maximum(confidences, listed)[indexes["condo"]]
        is_shared = torch.maximum(is_condo, confidences[indexes["community_pool"]])
        positions = torch.arange(len(indexes))
        resolved = described[pool_index] * (
            (positions == indexes["private_pool"]) * (1 - is_shared)
            + (positions == indexes["community_pool"]) * is_condo
        )
        focus_indexes = torch.where(resolved > described, focus_indexes[pool_index], focus_indexes)
        return torch.maximum(described, resolved), focus_indexes


def _stretch_probabilities(values: Tensor) -> Tensor:
    return ((values - MIN_PROBABILITY) / (MAX_PROBABILITY - MIN_PROBABILITY)).clamp(0, 1)


def _subtract_opposites(values: Tensor) -> Tensor:
    return values[:VECTOR_SIZE] - values[VECTOR_SIZE : 2 * VECTOR_SIZE]
