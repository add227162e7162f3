"""Pools the network's token outputs into signals, and routes signals to concepts or attributes."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from training.carriers import Polarity
from training.concepts import RESIDENTS, UNQUALIFIED_POOL, Catalog, Detector, Form, Side
from training.network import TokenLogits

# "Room to add a workshop" is weak evidence for these.
ADDABLE_KEYS = {"ev_charging", "fenced_yard", "generator", "guest_suite", "hot_tub", "workshop"}


class Signal(NamedTuple):
    """A detector that fired under one polarity."""

    detector: Detector
    polarity: Polarity


class Routing(nn.Module):
    """A sparse matrix product without the sum: row i holds the weighted sources of target i."""

    indexes: Tensor
    weights: Tensor

    def __init__(self, sources_by_target: list[dict[int, float]]) -> None:
        super().__init__()
        width = max(map(len, sources_by_target))
        rows = [[*row.items(), *[(0, 0.0)] * (width - len(row))] for row in sources_by_target]
        self.register_buffer("indexes", torch.tensor([[i for i, _ in row] for row in rows]))
        self.register_buffer("weights", torch.tensor([[float(w) for _, w in row] for row in rows]))

    def forward(self, values: Tensor) -> Tensor:
        return values[self.indexes] * self.weights


class SignalPooling(nn.Module):
    detector_indexes: Tensor
    gates: Tensor
    resident_indexes: Tensor

    def __init__(self, catalog: Catalog, side: Side) -> None:
        super().__init__()
        detectors = catalog.detectors[side]
        self.signals = [
            Signal(detector, polarity)
            for detector in detectors
            for polarity in _list_polarities(detector, side)
        ]
        indexes = [detectors.index(signal.detector) for signal in self.signals]
        gates = [_build_gate(signal, catalog, side) for signal in self.signals]
        resident_indexes = [detectors.index(d) for d in detectors if d.concept_key == RESIDENTS]
        self.register_buffer("detector_indexes", torch.tensor(indexes))
        self.register_buffer("gates", torch.tensor(gates))
        self.register_buffer("resident_indexes", torch.tensor(resident_indexes))

    def forward(self, logits: TokenLogits) -> tuple[Tensor, Tensor, Tensor]:
        """Return each signal's probability and best token, and residents' per token."""
        probabilities = logits.detectors[0].transpose(0, 1).sigmoid()
        gates = self.gates @ logits.polarity[0].softmax(1).transpose(0, 1)
        values, token_indexes = (probabilities[self.detector_indexes] * gates).max(1)
        return values, token_indexes, probabilities[self.resident_indexes].amax(0)


def _list_polarities(detector: Detector, side: Side) -> list[Polarity]:
    if detector.concept_key == RESIDENTS:
        return []
    polarities = [Polarity.PLAIN]
    if detector.form is Form.NAME:
        polarities.append(Polarity.NEGATED)
        if side is Side.LISTING and detector.concept_key in ADDABLE_KEYS:
            polarities.append(Polarity.IGNORED)
    if detector.concept_key == UNQUALIFIED_POOL:
        polarities.append(Polarity.SHARED)
    return polarities


def _build_gate(signal: Signal, catalog: Catalog, side: Side) -> list[float]:
    """Return 1 for each polarity under which signal counts."""
    concept = catalog.concepts[signal.detector.concept_key]
    counted = {signal.polarity}
    is_private = concept.is_private if side is Side.LISTING else concept.key == UNQUALIFIED_POOL
    if signal.detector.form is Form.IDIOM:
        counted = set(Polarity)
    elif signal.polarity is Polarity.PLAIN and not is_private:
        counted.add(Polarity.SHARED)
    return [float(polarity in counted) for polarity in Polarity]


def find_concept_key(signal: Signal, catalog: Catalog) -> str | None:
    """Return the concept that signal affirms, if any."""
    concept = catalog.concepts[signal.detector.concept_key]
    if signal.polarity is Polarity.NEGATED:
        return concept.opposite_key
    return "community_pool" if signal.polarity is Polarity.SHARED else concept.key
