"""Generates the guard's training texts: words, each with the topic that it belongs to."""

from enum import IntEnum
from itertools import groupby
from random import Random
from typing import NamedTuple

from training.carriers import load_carriers
from training.concepts import RESIDENTS, Side, load_catalog
from training.examples import CLAUSE_JOINS, ExampleGenerator
from training.labels import DETECTOR_INDEXES, UNSUPERVISED, Segment
from training.note_filter import SEPARATORS
from training.sentences import Sentence, read_sentences
from training.text_rules import Words, split_words
from training.vocabulary import GROUP_WORD

# The mark for a self-description, which only the guard's own sentences have.
IDENTITY = "identity"
# The other clauses are those that the notes' network learns from: sentences, or filled carriers.
OWN_SENTENCE_SHARE = 0.45
CARRIER_SHARE = 0.5
# Of the clauses with a need, this share gets a remark from another sentence between its words.
INSERTION_SHARE = 0.2
OPENING_REMARK_SHARE = 0.25
# A longer unmarked clause often gives the reason for a need, and can imply one by itself.
MAX_CONTEXT_WORD_COUNT = 2
# A clause of only these words is CONTEXT, also inside a mark.
ANSWER_WORDS = set(split_words("no nope yes please thanks thank you way never again"))
RESIDENT_INDEX = DETECTOR_INDEXES[RESIDENTS]


class Topic(IntEnum):
    NEED = 0
    RESIDENTS = 1
    # Includes who the buyer is.
    OTHER = 2
    # A clause that only qualifies its neighbor, such as "no thanks".
    CONTEXT = 3


class Span(NamedTuple):
    words: Words
    # None outside a mark.
    topic: Topic | None
    # In "a quiet Catholic street", only the group's name is about residents.
    names_residents: bool = False


REMARK_TOPICS = {RESIDENTS: Topic.RESIDENTS, IDENTITY: Topic.OTHER}
# A word and its Topic or UNSUPERVISED.
LabelledWord = tuple[str, int]


class GuardExampleGenerator:
    def __init__(self, random: Random) -> None:
        catalog = load_catalog()
        self._random = random
        self._notes = ExampleGenerator(Side.NOTE, catalog, load_carriers(), random)
        self._note_sentences = list(map(_convert_sentence, catalog.sentences[Side.NOTE]))
        own_sentences = [*read_sentences("guard"), *read_sentences("corrections/note")]
        self._own_sentences = list(map(_convert_sentence, own_sentences))
        mixed = [spans for spans in self._own_sentences if _has_need(spans)]
        self._opening_remarks = [spans[0] for spans in mixed if _is_remark(spans[0])]
        self._later_remarks = [span for spans in mixed for span in spans[1:] if _is_remark(span)]

    def generate_text(self, length: int) -> list[LabelledWord]:
        labelled_words: list[LabelledWord] = [(".", UNSUPERVISED)]
        while len(labelled_words) < length:
            spans = self._generate_clause()
            if _has_need(spans) and self._random.random() < INSERTION_SHARE:
                spans = self._insert_remark(spans)
            labelled_words += _label_words(spans)
            join = split_words(self._random.choice(CLAUSE_JOINS[Side.NOTE]))
            if labelled_words[-1][0] != ".":
                labelled_words += [(word, UNSUPERVISED) for word in join]
        return labelled_words[:length]

    def _generate_clause(self) -> list[Span]:
        if self._random.random() < OWN_SENTENCE_SHARE:
            return self._random.choice(self._own_sentences)
        if self._random.random() < CARRIER_SHARE:
            spans = list(map(_convert_segment, self._notes.generate_carrier_clause()))
            # Otherwise the carrier holds a look-alike, which the notes' network tells apart.
            if any(span.topic is not None for span in spans):
                return spans
        return self._random.choice(self._note_sentences)

    def _insert_remark(self, spans: list[Span]) -> list[Span]:
        """Insert at the start, after a need or at the end."""
        if self._random.random() < OPENING_REMARK_SHARE:
            return [self._random.choice(self._opening_remarks), *spans]
        need_ends = [index + 1 for index, span in enumerate(spans) if span.topic is Topic.NEED]
        index = self._random.choice([*need_ends, len(spans)])
        return [*spans[:index], self._random.choice(self._later_remarks), *spans[index:]]


def _has_need(spans: list[Span]) -> bool:
    return any(span.topic is Topic.NEED for span in spans)


def _is_remark(span: Span) -> bool:
    return span.topic in REMARK_TOPICS.values()


def _convert_sentence(sentence: Sentence) -> list[Span]:
    spans = []
    for part in sentence:
        topics = [REMARK_TOPICS.get(key, Topic.NEED) for key, _ in part.concepts]
        spans.append(Span(part.words, min(topics, default=None), Topic.RESIDENTS in topics))
    return spans


def _convert_segment(segment: Segment) -> Span:
    """A dismissed need ("don't need a pool") has a strength but no target, and counts as NEED."""
    if segment.strength == UNSUPERVISED:
        return Span(segment.words, None)
    indexes = {index for index, target in segment.targets.items() if target > 0}
    topic = Topic.RESIDENTS if indexes == {RESIDENT_INDEX} else Topic.NEED
    return Span(segment.words, topic, RESIDENT_INDEX in indexes)


def _label_words(spans: list[Span]) -> list[LabelledWord]:
    if all(span.topic is None for span in spans):
        return [(word, Topic.OTHER) for span in spans for word in span.words]
    words = [(word, span) for span in spans for word in span.words]
    clauses = groupby(words, key=lambda item: item[0] in SEPARATORS)
    return [item for _, clause in clauses for item in _label_clause(list(clause))]


def _label_clause(words: list[tuple[str, Span]]) -> list[LabelledWord]:
    """Unmarked words take their clause's lowest Topic, as "is a must" belongs to its need."""
    if ANSWER_WORDS.issuperset(word for word, _ in words):
        return [(word, Topic.CONTEXT) for word, _ in words]
    marked_topics = [span.topic for _, span in words if span.topic is not None]
    is_short = len(words) <= MAX_CONTEXT_WORD_COUNT
    clause_topic = min(marked_topics, default=Topic.CONTEXT if is_short else Topic.NEED)
    return [(word, _label_word(word, span, clause_topic)) for word, span in words]


def _label_word(word: str, span: Span, clause_topic: Topic) -> int:
    if word == GROUP_WORD and span.names_residents:
        return Topic.RESIDENTS
    if span.topic is not None:
        return span.topic
    if GROUP_WORD in span.words:
        # An unmarked self-description, whose extent is unknown.
        return Topic.OTHER if word == GROUP_WORD else UNSUPERVISED
    return clause_topic
