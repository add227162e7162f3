"""Generates text that resembles the phrases but expresses nothing."""

from collections import Counter
from random import Random

from training.concepts import NEGATION_WORDS, RESIDENTS, Catalog, Form, Side
from training.labels import SILENT, Labeler, Segment
from training.sampling import WeightedItems, weigh_groups
from training.text_rules import Words
from training.vocabulary import UNKNOWN_WORD, load_vocabulary
from training.word_shares import compute_word_shares

# A word that no concept has more than this share of means nothing outside its phrases.
MAX_GENERIC_SHARE = 0.25


class NegativeGenerator:
    """A wrong quote is worse than a missed one, so descriptions get the harder negatives."""

    def __init__(self, side: Side, catalog: Catalog, labeler: Labeler, random: Random) -> None:
        background = catalog.background[side]
        self._side = side
        self._labeler = labeler
        self._random = random
        groups = [group for group in catalog.groups if side in group.sides]
        self._look_alikes = weigh_groups([group for group in groups if not group.form], side)
        self._positives = weigh_groups([group for group in groups if group.form], side)
        self._idioms = [g for g in groups if g.form is Form.IDIOM and g.concept_key != RESIDENTS]
        self._foreign_groups = [group for group in catalog.groups if side not in group.sides]
        self._background = WeightedItems(background, [len(p) ** 0.6 for p in background])
        self._generic_words = _list_generic_words(catalog, side)
        concept_words = {(g.concept_key, w) for g in groups for p in g.phrases for w in p}
        self._concept_counts = Counter(word for _, word in concept_words)

        is_note = side is Side.NOTE
        shares = {
            self._choose_background: 46 if is_note else 30,
            self._choose_look_alike: 28 if is_note else 24,
            self._generate_word_salad: 12 if is_note else 10,
            self._generate_near_miss: 9 if is_note else 16,
            self._generate_fragment: 7 if is_note else 10,
            self._generate_affirmed_idiom: 4 if is_note else 1,
            self._choose_foreign_phrase: 1 if is_note else 6,
        }
        self._generators = WeightedItems(list(shares), list(shares.values()))

    def generate_segment(self) -> Segment:
        return self._generators.choose_item(self._random)()

    def _choose_background(self) -> Segment:
        words = self._random.choice(self._background.choose_item(self._random))
        is_known = self._labeler.is_known_phrase(words)
        return Segment(words, self._labeler.label_context(words) if is_known else SILENT)

    def _choose_look_alike(self) -> Segment:
        group = self._look_alikes.choose_item(self._random)
        phrase = self._random.choice(group.phrases)
        return Segment(phrase, self._labeler.label_phrase(phrase, group))

    def _choose_foreign_phrase(self) -> Segment:
        group = self._random.choice(self._foreign_groups)
        phrase = self._random.choice(group.phrases)
        if self._side is Side.LISTING and self._random.random() < 0.5:
            # One word of a note's phrase ("mower") says nothing about a home.
            return self._label_words((self._random.choice(phrase),))
        return Segment(phrase, self._labeler.label_foreign_phrase(phrase, group.concept_key))

    def _generate_affirmed_idiom(self) -> Segment:
        group = self._random.choice(self._idioms)
        phrase = self._random.choice(group.phrases)
        words = tuple(word for word in phrase if word not in NEGATION_WORDS) or (UNKNOWN_WORD,)
        return Segment(words, self._labeler.label_affirmed_idiom(words, group.concept_key))

    def _generate_word_salad(self) -> Segment:
        word_count = self._random.randint(1, 5)
        return self._label_words(tuple(self._choose_word() for _ in range(word_count)))

    def _generate_near_miss(self) -> Segment:
        """Replace a phrase's most specific words, so that the common ones alone mean nothing."""
        phrase = self._choose_phrase()
        replaced = self._rank_by_specificity(phrase)[: (len(phrase) + 1) // 2]
        if self._side is Side.LISTING and len(phrase) == 2:
            # Both words are required: "face lift" is not "car lift".
            replaced = [self._random.choice(phrase)]
        return self._label_words(tuple(self._choose_word() if w in replaced else w for w in phrase))

    def _generate_fragment(self) -> Segment:
        """Cut a phrase short. In a note, the part with its most specific word may still count."""
        phrase = self._choose_phrase()
        if self._side is Side.NOTE:
            index = phrase.index(self._rank_by_specificity(phrase)[0])
            fragment = self._random.choice([phrase[:index], phrase[index + 1 :]])[:3]
        else:
            start = self._random.randrange(len(phrase))
            fragment = phrase[start : start + self._random.randint(1, (len(phrase) + 1) // 2)]
        return self._label_words(fragment or (UNKNOWN_WORD,))

    def _label_words(self, words: Words) -> Segment:
        return Segment(words, self._labeler.label_context(words))

    def _rank_by_specificity(self, phrase: Words) -> list[str]:
        return sorted(phrase, key=self._concept_counts.__getitem__)

    def _choose_phrase(self) -> Words:
        return self._random.choice(self._positives.choose_item(self._random).phrases)

    def _choose_word(self) -> str:
        is_unknown = self._random.random() < 0.25
        return UNKNOWN_WORD if is_unknown else self._random.choice(self._generic_words)


def _list_generic_words(catalog: Catalog, side: Side) -> list[str]:
    vocabulary = load_vocabulary()
    shares = compute_word_shares(catalog, vocabulary, side).values.max(1)
    pairs = zip(vocabulary.words, shares, strict=True)
    return [word for word, share in pairs if share <= MAX_GENERIC_SHARE and word.isalpha()]
