"""The branch of the graph that turns a description and structured facts into evidence."""

import torch
from torch import Tensor, nn

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.scorer import FULL_EVIDENCE, VECTOR_SIZE
from dormer.fit.statements import STATEMENT_WEIGHTS, PhraseKind
from training.carriers import Polarity
from training.concepts import UNQUALIFIED_POOL, Catalog, Form, Side
from training.negation import NegationCheck
from training.network import Network
from training.signals import Routing, SignalPooling, find_concept_key

# Probabilities are stretched so that this range covers 0 to 1.
MIN_PROBABILITY = 0.05
MAX_PROBABILITY = 1.0
# A known phrase is shown only if the network also finds its attribute, more than the opposite.
MIN_STATED_CONFIDENCE = 0.4
# What a detection without a known phrase counts, and a known phrase without a detection.
UNCONFIRMED_SHARE = 0.8
UNDETECTED_SHARE = 0.88
# A statement gives this much evidence; related features fill part of the remainder.
STATED_EVIDENCE = 0.7
INFERRED_EVIDENCE = 0.8
HINT_SUPPORT = 0.45
# Of each further distinct statement.
STATEMENT_SUPPORT = 0.4
STRONG_COUNT = STATEMENT_WEIGHTS[PhraseKind.STRONG]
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

    def forward(
        self, token_ids: Tensor, facts: Tensor, statement_counts: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        logits = self.network(token_ids.long()[None])
        logits = self.negation_check(logits, token_ids.long())
        values, _, resident_probabilities = self.pooling(logits)
        values = _stretch_probabilities(values)

        situations = torch.zeros(len(self.concept_indexes) - 2 * VECTOR_SIZE)
        listed = torch.cat([facts.relu(), (-facts).relu(), situations])
        detected, counts = self._resolve_pool(
            self.statements(values).amax(1), listed, torch.cat([statement_counts, situations])
        )
        described = torch.maximum(
            detected * torch.where(counts > 0, 1, UNCONFIRMED_SHARE),
            (counts >= 1) * UNDETECTED_SHARE,
        )
        concepts = torch.maximum(described, listed)
        stated = _subtract_opposites(concepts)

        absence = (1 - self.supports(torch.cat([values, concepts]))).prod(1)
        extra_counts = (statement_counts - 1).relu() * detected[: 2 * VECTOR_SIZE]
        support = 1 - absence * (1 - STATEMENT_SUPPORT) ** extra_counts
        token_count = torch.ones_like(resident_probabilities).sum()
        length_factor = (TYPICAL_TOKEN_COUNT / token_count).clamp(max=1) ** LENGTH_EXPONENT
        inferred = INFERRED_EVIDENCE * length_factor * _subtract_opposites(support)
        evidence = STATED_EVIDENCE * stated + (1 - STATED_EVIDENCE * stated.abs()) * inferred

        certainty = _subtract_opposites(torch.maximum(detected, listed.floor()))
        is_stated = (certainty.abs() >= MIN_STATED_CONFIDENCE) & (certainty * evidence > 0)
        return (
            (FULL_EVIDENCE * evidence).round().to(torch.int8),
            (certainty.sign() * is_stated).int(),
            (resident_probabilities > 0.5).int(),
        )

    def _resolve_pool(
        self, detected: Tensor, listed: Tensor, counts: Tensor
    ) -> tuple[Tensor, Tensor]:
        """In a condo or beside a shared pool, only a strong phrase makes a pool private."""
        indexes = self.concept_indexes
        is_condo = torch.maximum(detected, listed)[indexes["condo"]]
        is_shared = torch.maximum(is_condo, detected[indexes["community_pool"]])
        positions = torch.arange(len(indexes))
        is_private_pool = positions == indexes["private_pool"]
        resolved = detected[indexes[UNQUALIFIED_POOL]] * (
            is_private_pool * (1 - is_shared) + (positions == indexes["community_pool"]) * is_condo
        )
        trust = 1 - is_shared * (is_private_pool & (counts < STRONG_COUNT))
        return torch.maximum(detected * trust, resolved), counts * (trust > 0.5)


def _stretch_probabilities(values: Tensor) -> Tensor:
    return ((values - MIN_PROBABILITY) / (MAX_PROBABILITY - MIN_PROBABILITY)).clamp(0, 1)


def _subtract_opposites(values: Tensor) -> Tensor:
    return values[:VECTOR_SIZE] - values[VECTOR_SIZE : 2 * VECTOR_SIZE]
