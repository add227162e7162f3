"""The graph that turns a description and structured facts into evidence."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from dormer.fit.scorer import ATTRIBUTE_COUNT, FULL_EVIDENCE
from dormer.fit.statements import STATEMENT_WEIGHTS, PhraseKind
from training.associations import Associations
from training.concepts import RESIDENTS, UNQUALIFIED_POOL, Catalog
from training.details import DetailEncoder
from training.labels import DETECTOR_INDEXES, SIGNED_KEYS
from training.network import Network

# Probabilities are stretched so that the first range covers 0 to a plain statement, and the second
# covers that to an outstanding example.
PLAIN_RANGE = (0.06, 0.78)
OUTSTANDING_RANGE = (0.9, 0.97)
# A known phrase is shown only if the network also finds its attribute, more than the opposite.
MIN_STATED_CONFIDENCE = 0.5
# What a detection without a known phrase counts, and a known phrase without a detection.
UNCONFIRMED_SHARE = 0.88
# Below this, a concept does not weaken a stronger opposite.
MIN_CONTRADICTION = 0.3
# A statement gives this much evidence; related features fill part of the remainder.
STATED_EVIDENCE = 0.7
INFERRED_EVIDENCE = 0.7
# Of an outstanding example, and of each further distinct statement.
STATEMENT_SUPPORT = 0.55
STRONG_COUNT = STATEMENT_WEIGHTS[PhraseKind.STRONG]
# Beyond this many tokens, related features turn up by chance and count for less.
TYPICAL_TOKEN_COUNT = 150
LENGTH_EXPONENT = 0.35
MIN_RESIDENT_PROBABILITY = 0.3


class ListingReading(NamedTuple):
    # Per attribute, from -1 to 1, before the associations.
    evidence: Tensor
    # From 0 to 1, and lower in a long description.
    concepts: Tensor
    # Per attribute: how surely the network or a fact states it (1) or its opposite (-1).
    certainty: Tensor


class ListingEncoder(nn.Module):
    """Vectors of concepts are in the order of DETECTOR_INDEXES."""

    source_indexes: Tensor
    source_weights: Tensor

    def __init__(self, network: Network, catalog: Catalog, words: list[str]) -> None:
        super().__init__()
        self.network = network
        self.detail_encoder = DetailEncoder(words)
        self.associations = Associations()
        sources: dict[str, list[tuple[int, float]]] = {key: [] for key in SIGNED_KEYS}
        for source_key, index in DETECTOR_INDEXES.items():
            for key, weight in catalog.concepts[source_key].implications.items():
                sources[key if weight > 0 else f"-{key}"].append((index, abs(weight)))
        # Row i holds the concepts that imply SIGNED_KEYS[i], padded with weight 0.
        width = max(map(len, sources.values()))
        table = torch.tensor([row + [(0, 0.0)] * (width - len(row)) for row in sources.values()])
        self.register_buffer("source_indexes", table[..., 0].long())
        self.register_buffer("source_weights", table[..., 1].contiguous())

    def forward(
        self, token_ids: Tensor, facts: Tensor, statement_counts: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        logits = self.network(token_ids.long()[None])
        token_logits = logits.detectors[0]
        resident_logits = token_logits[:, DETECTOR_INDEXES[RESIDENTS]]
        is_about_residents = resident_logits.sigmoid() > MIN_RESIDENT_PROBABILITY

        reading = self.read_listing(token_logits, facts, statement_counts)
        evidence = self.associations(reading.evidence, reading.concepts)
        certainty = reading.certainty
        is_stated = (certainty.abs() >= MIN_STATED_CONFIDENCE) & (certainty * evidence > 0)
        details = self.detail_encoder(token_ids.long(), ~logits.is_negated[0])
        return (
            torch.cat([(FULL_EVIDENCE * evidence).round(), details]).to(torch.int8),
            (certainty.sign() * is_stated).int(),
            is_about_residents.int(),
        )

    def read_listing(
        self, token_logits: Tensor, facts: Tensor, statement_counts: Tensor
    ) -> ListingReading:
        probabilities = token_logits.amax(0).sigmoid()
        padding = torch.zeros(len(DETECTOR_INDEXES) - len(SIGNED_KEYS))
        listed = torch.cat([facts.relu(), (-facts).relu(), padding])
        detected, counts = _resolve_pool(
            _stretch_values(probabilities, *PLAIN_RANGE),
            listed,
            torch.cat([statement_counts, padding]),
        )
        described = torch.maximum(
            detected * torch.where(counts > 0, 1, UNCONFIRMED_SHARE),
            (counts >= 1) * torch.where(detected >= MIN_STATED_CONFIDENCE, 1, UNCONFIRMED_SHARE),
        )
        concepts = torch.maximum(described, listed)
        stated = _resolve_contradictions(concepts)

        absence = (1 - concepts[self.source_indexes] * self.source_weights).prod(1)
        excellence = _stretch_values(probabilities, *OUTSTANDING_RANGE)
        extra_counts = (((counts - 1).relu() + excellence) * detected)[: len(SIGNED_KEYS)]
        support = 1 - absence * (1 - STATEMENT_SUPPORT) ** extra_counts
        token_count = torch.ones_like(token_logits[:, 0]).sum()
        length_factor = (TYPICAL_TOKEN_COUNT / token_count).clamp(max=1) ** LENGTH_EXPONENT
        inferred = INFERRED_EVIDENCE * length_factor * _subtract_opposites(support)
        return ListingReading(
            evidence=STATED_EVIDENCE * stated + (1 - STATED_EVIDENCE * stated.abs()) * inferred,
            concepts=length_factor * concepts,
            certainty=_subtract_opposites(torch.maximum(detected, listed.floor())),
        )


def _resolve_pool(detected: Tensor, listed: Tensor, counts: Tensor) -> tuple[Tensor, Tensor]:
    """In a condo or beside a shared pool, only a strong phrase makes a pool private."""
    indexes = DETECTOR_INDEXES
    is_condo = torch.maximum(detected, listed)[indexes["condo"]]
    is_shared = torch.maximum(is_condo, detected[indexes["community_pool"]])
    positions = torch.arange(len(indexes))
    is_private_pool = positions == indexes["private_pool"]
    resolved = detected[indexes[UNQUALIFIED_POOL]] * (
        is_private_pool * (1 - is_shared) + (positions == indexes["community_pool"]) * is_condo
    )
    trust = 1 - is_shared * (is_private_pool & (counts < STRONG_COUNT))
    return torch.maximum(detected * trust, resolved), counts * (trust > 0.5)


def _resolve_contradictions(concepts: Tensor) -> Tensor:
    present, opposite = concepts[: len(SIGNED_KEYS)].split(ATTRIBUTE_COUNT)
    weaker = torch.minimum(present, opposite)
    return (present - opposite).sign() * (
        torch.maximum(present, opposite) - weaker * (weaker >= MIN_CONTRADICTION)
    )


def _stretch_values(values: Tensor, low: float, high: float) -> Tensor:
    return ((values - low) / (high - low)).clamp(0, 1)


def _subtract_opposites(values: Tensor) -> Tensor:
    return values[:ATTRIBUTE_COUNT] - values[ATTRIBUTE_COUNT : 2 * ATTRIBUTE_COUNT]
