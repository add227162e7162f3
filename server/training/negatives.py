"""Generates text that resembles the phrases but expresses nothing."""

from collections import Counter
from random import Random

from training.carriers import Polarity
from training.concepts import Catalog, Side
from training.labels import Labeler, Segment
from training.sampling import WeightedItems, weigh_groups
from training.vocabulary import UNKNOWN_WORD

# A word that this many concepts use means nothing outside their phrases.
MIN_GENERIC_CONCEPT_COUNT = 12
UNKNOWN_WORD_SHARE = 0.25


class NegativeGenerator:
    def __init__(self, side: Side, catalog: Catalog, labeler: Labeler, random: Random) -> None:
        background = catalog.background[side]
        self._labeler = labeler
        self._random = random
        groups = [group for group in catalog.groups if side in group.sides]
        self._look_alikes = weigh_groups([group for group in groups if not group.form], side)
        self._positives = weigh_groups([group for group in groups if group.form], side)
        self._background = WeightedItems(background, [len(p) ** 0.6 for p in background])
        concept_words = {(g.concept_key, w) for g in groups for p in g.phrases for w in p}
        self._concept_counts = Counter(word for _, word in concept_words)
        self._generic_words = sorted(
            word
            for word, count in self._concept_counts.items()
            if count >= MIN_GENERIC_CONCEPT_COUNT and word.isalpha()
        )
        shares = {
            self._choose_background: 45,
            self._choose_look_alike: 40,
            self._generate_near_miss: 15,
        }
        self._generators = WeightedItems(list(shares), list(shares.values()))

    def generate_segment(self) -> Segment:
        return self._generators.choose_item(self._random)()

    def _choose_background(self) -> Segment:
        words = self._random.choice(self._background.choose_item(self._random))
        return Segment(words, self._labeler.label_background(words))

    def _choose_look_alike(self) -> Segment:
        group = self._look_alikes.choose_item(self._random)
        phrase = self._random.choice(group.phrases)
        return Segment(phrase, self._labeler.label_phrase(phrase, group, Polarity.PLAIN))

    def _generate_near_miss(self) -> Segment:
        """Replace a phrase's most specific words, so that the common ones alone mean nothing."""
        phrase = self._random.choice(self._positives.choose_item(self._random).phrases)
        replaced = sorted(phrase, key=self._concept_counts.__getitem__)[: (len(phrase) + 1) // 2]
        words = tuple(self._choose_word() if word in replaced else word for word in phrase)
        return Segment(words, self._labeler.label_context(words))

    def _choose_word(self) -> str:
        is_unknown = self._random.random() < UNKNOWN_WORD_SHARE
        return UNKNOWN_WORD if is_unknown else self._random.choice(self._generic_words)
