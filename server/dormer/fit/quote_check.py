"""Confirms a sentence before it is quoted.

The network can be certain of an attribute because of one word ("cleaning station" as transit).
A sentence is quoted only if it also has the keywords of a training phrase of that attribute.
"""

from collections.abc import Mapping, Sequence
from itertools import combinations

# In tokens on each side of the focus, which is the receptive field of the convolutions.
WINDOW_RADIUS = 4


class QuoteCheck:
    def __init__(self, keywords_by_key: Mapping[str, Sequence[str]], stems: Sequence[str]) -> None:
        """A keywords entry is one stem, or two joined by a space. stems is indexed by token id."""
        self._keywords_by_key = {key: set(items) for key, items in keywords_by_key.items()}
        self._stems = stems

    def has_keywords(self, attribute_key: str, token_ids: Sequence[int], focus_index: int) -> bool:
        window = token_ids[max(0, focus_index - WINDOW_RADIUS) : focus_index + WINDOW_RADIUS + 1]
        stems = [self._stems[token_id] for token_id in window]
        candidates = [*stems, *map(" ".join, combinations(stems, 2))]
        return not self._keywords_by_key[attribute_key].isdisjoint(candidates)
