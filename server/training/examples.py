"""Generates labelled notes and descriptions from whole sentences, phrases and carriers."""

from collections import Counter
from dataclasses import replace
from random import Random

from dormer.fit.scorer import Strength
from training.carriers import LIST_SLOT, STRENGTHS, Carrier, Polarity, select_headings
from training.concepts import RESIDENTS, Catalog, Form, PhraseGroup, Side
from training.labels import DETECTOR_INDEXES, UNSUPERVISED, Labeler, Segment
from training.negatives import NegativeGenerator
from training.sampling import WeightedItems, weigh_groups
from training.text_rules import Words, split_words
from training.vocabulary import GROUP_WORD, UNKNOWN_WORD

PLACE_WORDS = {"neighborhood", "area", "community", "street", "building"}
ADJECTIVES = split_words("beautiful nice lovely really very great wonderful pretty truly groupterm")
FUNCTION_WORDS = split_words("a the my our some really also just very all of and to for is")
CLAUSE_JOINS = {
    Side.NOTE: [".", ".", ".", ".", ",", ",", ",", "and", ", and", "but", "so", "with", "\n", ""],
    Side.LISTING: [".", ".", ".", ".", ",", ",", ",", "and", "and", "with", "with", "\n", "", ""],
}
# The share of clauses, and of a carrier's slots, that express nothing.
NEGATIVE_CLAUSE_SHARES = {Side.NOTE: 0.15, Side.LISTING: 0.25}
NEGATIVE_SLOT_SHARE = 0.08
TERSE_SEQUEL_SHARE = 0.25
SUBSTITUTION_SHARE = 0.25
MAX_CLAUSE_ATTEMPTS = 20
NEXT_HEADING_SHARE = 0.5
WHOLE_SENTENCE_SHARES = {Side.NOTE: 0.55, Side.LISTING: 0.42}


class ExampleGenerator:
    def __init__(
        self, side: Side, catalog: Catalog, carriers: list[Carrier], random: Random
    ) -> None:
        self.side = side
        self._catalog = catalog
        self._random = random
        self._labeler = Labeler(catalog, side)
        self._groups = [group for group in catalog.groups if side in group.sides]
        side_carriers = [carrier for carrier in carriers if carrier.side is side]
        self._carriers = self._weigh_carriers(side_carriers)
        self._headings = self._weigh_carriers(select_headings(side_carriers))
        # Each side's first carrier holds plain names.
        self._plain_names = side_carriers[0], self._select_fillers(side_carriers[0])
        self._negatives = NegativeGenerator(side, catalog, self._labeler, random)
        self._sentences = list(map(self._labeler.label_sentence, catalog.sentences[side]))
        # A clause that did not fit in one text starts the next.
        self._deferred_clause: list[Segment] = []

    def generate_text(self, max_length: int) -> list[Segment]:
        """Return segments with exactly max_length words, starting and ending at a sentence end."""
        segments = [Segment((".",))]
        length = 1
        previous_is_heading = False
        for _ in range(MAX_CLAUSE_ATTEMPTS):
            clause = self._deferred_clause or self.generate_clause(previous_is_heading)
            self._deferred_clause = []
            is_heading = any(":" in segment.words for segment in clause)
            join = self._random.choice(CLAUSE_JOINS[self.side])
            if is_heading:
                join = self._random.choice([".", "\n"])
            elif previous_is_heading:
                join = "."
            if segments[-1].words[-1] == ".":
                join = ""
            joined = [Segment(split_words(join)), *clause] if join else clause
            clause_length = sum(len(segment.words) for segment in joined)
            if length + clause_length < max_length:
                segments += joined
                length += clause_length
                previous_is_heading = is_heading
            elif length > max_length // 2:
                self._deferred_clause = clause
                break
        segments.append(Segment((".",) * (max_length - length)))
        return [segment for segment in segments if segment.words]

    def generate_clause(self, follows_heading: bool = False) -> list[Segment]:
        # A heading ends the reach of the one before it.
        if follows_heading and self._flip_coin(NEXT_HEADING_SHARE):
            return self._fill_carrier(*self._headings.choose_item(self._random))
        if self._flip_coin(WHOLE_SENTENCE_SHARES[self.side]):
            return self._random.choice(self._sentences)
        if self._flip_coin(NEGATIVE_CLAUSE_SHARES[self.side]):
            return [self._negatives.generate_segment()]
        return self.generate_carrier_clause()

    def generate_carrier_clause(self) -> list[Segment]:
        return self._fill_carrier(*self._carriers.choose_item(self._random))

    def _fill_carrier(self, carrier: Carrier, fillers: WeightedItems[PhraseGroup]) -> list[Segment]:
        segments = []
        frame = self._random.choice(self._random.choice(carrier.frames_by_pattern))
        for part in frame:
            if isinstance(part, tuple):
                words = self._insert_word(part, FUNCTION_WORDS) if self._flip_coin(0.08) else part
                segments.append(Segment(words, self._labeler.label_context(words)))
            else:
                segments += self._fill_slot(part, carrier, fillers)
        if carrier.polarity is not Polarity.PLAIN and LIST_SLOT not in frame:
            segments += self._generate_terse_sequel()
        return [segment for segment in segments if segment.words]

    def _generate_terse_sequel(self) -> list[Segment]:
        """Sometimes continue as in "no HOA, big yard", where the negation ends at the comma."""
        if not self._flip_coin(TERSE_SEQUEL_SHARE):
            return []
        carrier, fillers = self._plain_names
        join = Segment(split_words(self._random.choice([",", ",", ",", "and a", "with", "\n"])))
        group = fillers.choose_item(self._random)
        return [join, self._generate_phrase(group, carrier.polarity, carrier.strength)]

    def _fill_slot(
        self, slot: str, carrier: Carrier, fillers: WeightedItems[PhraseGroup]
    ) -> list[Segment]:
        if slot == LIST_SLOT:
            count = self._random.randint(1, 5)
            separator = self._random.choice([",", ",", ",", "\n"])
            last_separator = self._random.choice([separator, "and", ", and"])
        else:
            count = 1 if carrier.filler == "statements" else self._random.choice([1] * 4 + [2])
            # Only "no a, b or c" carries a frame's meaning across a comma.
            if carrier.polarity is Polarity.NEGATED and self._flip_coin(0.06):
                count = 3
            separator = ","
            is_positive = carrier.polarity in (Polarity.PLAIN, Polarity.SHARED)
            last_separator = self._random.choice(
                ["and", "and a", "or"] if is_positive else ["or", "or a"]
            )
        segments = []
        for index in range(count):
            if index:
                join = last_separator if index == count - 1 else separator
                segments.append(Segment(split_words(join)))
            if self._flip_coin(NEGATIVE_SLOT_SHARE):
                segments.append(self._negatives.generate_segment())
            else:
                group = fillers.choose_item(self._random)
                segments.append(self._generate_phrase(group, carrier.polarity, carrier.strength))
        return segments

    def _generate_phrase(
        self, group: PhraseGroup, polarity: Polarity, strength: Strength
    ) -> Segment:
        phrase = self._random.choice(group.phrases)
        targets = self._labeler.label_phrase(phrase, group, polarity)
        is_negated = int(polarity is Polarity.NEGATED)
        # An idiom ("can't climb stairs") and a complaint ("traffic noise") read either way.
        is_complaint = self._catalog.concepts[group.concept_key].is_always_unwelcome
        if group.form is Form.IDIOM or is_complaint or group.concept_key == RESIDENTS:
            is_negated = UNSUPERVISED
        return self._vary_segment(Segment(phrase, targets, is_negated, STRENGTHS.index(strength)))

    def _vary_segment(self, segment: Segment) -> Segment:
        words = segment.words
        if self.side is Side.NOTE and words[-1] in PLACE_WORDS and self._flip_coin(0.25):
            # "quiet Christian neighborhood" is still a quiet neighborhood.
            targets = segment.targets | {DETECTOR_INDEXES[RESIDENTS]: 1}
            return replace(segment, words=(*words[:-1], GROUP_WORD, words[-1]), targets=targets)
        if len(words) > 1 and self._flip_coin(0.22) and PLACE_WORDS.isdisjoint(words):
            is_adjective = self._flip_coin(0.6)
            words = self._insert_word(words, ADJECTIVES if is_adjective else FUNCTION_WORDS)
            if self.side is Side.NOTE and len(words) > 3 and self._flip_coin(0.4):
                words = self._insert_word(words, FUNCTION_WORDS)
        elif len(words) > 3 and self._flip_coin(0.15):
            index = self._random.randrange(len(words))
            if words[index] in FUNCTION_WORDS:
                words = words[:index] + words[index + 1 :]
        elif self.side is Side.NOTE and self._flip_coin(SUBSTITUTION_SHARE):
            words = self._substitute_function_word(words)
        return replace(segment, words=words)

    def _substitute_function_word(self, words: Words) -> Words:
        """Vary an article or preposition, so that detection depends on the content words."""
        indexes = [index for index, word in enumerate(words) if word in FUNCTION_WORDS]
        if len(words) < 4 or not indexes:
            return words
        index = self._random.choice(indexes)
        word = self._random.choice([*FUNCTION_WORDS, UNKNOWN_WORD])
        return (*words[:index], word, *words[index + 1 :])

    def _insert_word(self, words: Words, candidates: Words) -> Words:
        if len(words) < 2:
            return words
        index = self._random.randrange(1, len(words))
        word = UNKNOWN_WORD if self._flip_coin(0.3) else self._random.choice(candidates)
        return (*words[:index], word, *words[index:])

    def _weigh_carriers(
        self, carriers: list[Carrier]
    ) -> WeightedItems[tuple[Carrier, WeightedItems[PhraseGroup]]]:
        return WeightedItems(
            [(carrier, self._select_fillers(carrier)) for carrier in carriers],
            [carrier.weight for carrier in carriers],
        )

    def _select_fillers(self, carrier: Carrier) -> WeightedItems[PhraseGroup]:
        groups = [group for group in self._groups if self._fits_carrier(group, carrier)]
        if not carrier.concept_keys:
            return weigh_groups(groups, self.side)
        # Each listed concept gets the same share, however many patterns it has.
        groups = [g for key in carrier.concept_keys for g in groups if g.concept_key == key]
        group_counts = Counter(group.concept_key for group in groups)
        shares = Counter(carrier.concept_keys)
        return WeightedItems(
            groups, [shares[g.concept_key] / group_counts[g.concept_key] for g in groups]
        )

    def _fits_carrier(self, group: PhraseGroup, carrier: Carrier) -> bool:
        if group.form is None:
            return False
        if carrier.filler == "statements":
            is_plain = carrier.polarity is Polarity.PLAIN
            return group.form is not Form.NAME and (is_plain or group.form is Form.STATEMENT)
        if carrier.filler == "main":
            return group.is_main_name
        if carrier.filler == "names":
            return group.form is Form.NAME or (group.form is Form.HINT and not carrier.concept_keys)
        is_unwelcome = self._catalog.concepts[group.concept_key].is_unwelcome
        return group.form is Form.NAME and is_unwelcome == (carrier.filler == "unwelcome")

    def _flip_coin(self, probability: float) -> bool:
        return self._random.random() < probability
