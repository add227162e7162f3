"""Weighted random choice of phrases."""

from itertools import accumulate
from random import Random
from typing import Generic, TypeVar

from training.concepts import PhraseGroup, Side

MAIN_NAME_WEIGHT = 14

Item = TypeVar("Item")


class WeightedItems(Generic[Item]):
    def __init__(self, items: list[Item], weights: list[float]) -> None:
        self._items = items
        self._cumulative_weights = list(accumulate(weights))

    def choose_item(self, random: Random) -> Item:
        return random.choices(self._items, cum_weights=self._cumulative_weights)[0]


def weigh_groups(groups: list[PhraseGroup], side: Side) -> WeightedItems[PhraseGroup]:
    """A pattern with more distinct words is drawn more often, though not in proportion."""
    weights = []
    for group in groups:
        word_count = len({word for phrase in group.phrases for word in phrase})
        weight = 2 + min(word_count, 45) ** 0.8
        if group.is_main_name:
            weight = MAIN_NAME_WEIGHT
        is_borrowed = side is Side.NOTE and group.field_name == "listing"
        weights.append(0.2 * weight if is_borrowed else weight)
    return WeightedItems(groups, weights)
