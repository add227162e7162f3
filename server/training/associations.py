"""Learned associations: how each concept in a listing shifts the evidence for each attribute.

A listing that does not mention walkability is more likely walkable if it is a condo near transit.
The `implies` lines in phrases/concepts set the strong cases. The weak ones are fitted to grades.
"""

import torch
from torch import Tensor, nn

from dormer.fit.scorer import ATTRIBUTE_COUNT
from training.concepts import RESIDENTS
from training.graded_notes import GradedNotes
from training.labels import DETECTOR_INDEXES
from training.network import Network

# The weights from these concepts are 0, so they never count against a listing by association.
EXCLUDED_KEYS = {RESIDENTS, "accessible", "-accessible", "near_school", "-near_school"}
STEP_COUNT = 100
LEARNING_RATE = 0.006
# On the squared weights, against the sum of the notes' losses.
L2_PENALTY_WEIGHT = 8
READING_BATCH_SIZE = 256


class Associations(nn.Module):
    """Leaves the evidence unchanged until it is fitted."""

    def __init__(self) -> None:
        super().__init__()
        self.weights = nn.Parameter(torch.zeros(len(DETECTOR_INDEXES), ATTRIBUTE_COUNT))

    def forward(self, evidence: Tensor, concepts: Tensor) -> Tensor:
        """The shift is proportional to 1 - |evidence|, so the result stays within -1 to 1."""
        return evidence + (1 - evidence.abs()) * (concepts @ self.weights).tanh()


def fit_associations(
    notes: GradedNotes, note_network: Network, evidence: Tensor, concepts: Tensor
) -> Associations:
    """evidence and concepts have a row for each of notes.descriptions."""
    with torch.no_grad():
        batches = notes.split_batches(READING_BATCH_SIZE)
        note_weights = torch.cat([batch.estimate_weights(note_network.eval()) for batch in batches])
    # An excluded concept gets no gradient, so its weights stay 0.
    sources = concepts * torch.tensor([key not in EXCLUDED_KEYS for key in DETECTOR_INDEXES])
    associations = Associations()
    optimizer = torch.optim.Adam(associations.parameters(), LEARNING_RATE)
    schedule = torch.optim.lr_scheduler.LinearLR(optimizer, 1, 0, STEP_COUNT)
    for _ in range(STEP_COUNT):
        loss = len(note_weights) * notes.compute_loss(note_weights, associations(evidence, sources))
        optimizer.zero_grad()
        (loss + L2_PENALTY_WEIGHT * associations.weights.square().sum()).backward()
        optimizer.step()
        schedule.step()
    associations.requires_grad_(False)
    return associations
