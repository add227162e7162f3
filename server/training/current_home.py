"""Marks a note's description of the buyer's current home."""

import torch
from torch import Tensor, nn

from training.concepts import Catalog

# One set of alternatives for each consecutive token, as in "our apartment has".
PATTERN = [
    {"our", "my"},
    {"apartment", "home", "house", "place", "rental"},
    {"has", "had", "does", "did", "lacks"},
]
MARKER_WORD = "current"


class CurrentHomeMarker(nn.Module):
    """Replaces the possessive with MARKER_WORD, which the carriers use for the current home.

    Without it, the network reads "our house has no pantry" as a refusal of pantries. An
    unwelcome concept after the negation ("our house has no stairs") prevents the replacement.
    """

    matches: Tensor

    def __init__(self, catalog: Catalog, words: list[str]) -> None:
        super().__init__()
        self.marker_id = words.index(MARKER_WORD)
        unwelcome_words = {
            phrase[0]
            for group in catalog.groups
            if group.form and catalog.concepts[group.concept_key].is_unwelcome
            for phrase in group.phrases
            if len(phrase) == 1
        }
        word_sets = [*PATTERN, unwelcome_words]
        matches = [[word in word_set for word_set in word_sets] for word in words]
        self.register_buffer("matches", torch.tensor(matches))

    def forward(self, token_ids: Tensor) -> Tensor:
        matches = self.matches[torch.cat([token_ids, token_ids.new_zeros(4)])]
        is_start = matches[:-4, 0] & matches[1:-3, 1] & matches[2:-2, 2] & ~matches[4:, 3]
        return torch.where(is_start, self.marker_id, token_ids)
