"""Finds the phrases of a description that plainly state an attribute.

The network can be certain of an attribute because of one word ("cleaning station" as transit). A
whole known phrase confirms its detection, and only such a phrase is quoted.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise, takewhile
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.phrase_set import PhraseSet
from dormer.fit.scorer import ATTRIBUTE_COUNT
from dormer.fit.tokenizer import Tokens

# In a phrase, stands for up to MAX_GAP_LENGTH words.
GAP = "*"
MAX_GAP_LENGTH = 7
# In words before and after a phrase.
NEAR_RADIUS = 4
HYPOTHETICAL_RADIUS = 10
OPTION_RADIUS = 3
OPTION_LIST_RADIUS = 8
CLAUSE_SEPARATORS = frozenset([",", ":", "(", ")", "-", "\u2013", "\u2014", "and", "with"])
# Being near one of these states the attribute: "next to a golf course", unlike "next to a duplex".
AREA_ATTRIBUTE_KEYS = (
    "airport",
    "beach",
    "community_amenities",
    "community_pool",
    "downtown",
    "golf",
    "highway",
    "near_campus",
    "near_hospital",
    "near_school",
    "near_shopping",
    "parks_trails",
    "ski",
    "sport_courts",
    "transit",
    "walkable",
    "water_access",
)


class PhraseKind(StrEnum):
    PLAIN = "plain"
    STRONG = "strong"
    # Counts only in lower case: "a creek", but not "the Creek at Oak Hill".
    LOWERCASE = "lowercase"
    # Counts only after a negation: "no pool".
    NEGATED = "negated"
    # Confirms a detection, but is too loose to quote: "built in 1925" for period character.
    INDIRECT = "indirect"


STATEMENT_WEIGHTS = {
    PhraseKind.PLAIN: 1.0,
    PhraseKind.STRONG: 2.5,
    PhraseKind.LOWERCASE: 1.0,
    PhraseKind.NEGATED: 2.5,
    PhraseKind.INDIRECT: 0.6,
}


@dataclass(frozen=True)
class Rule:
    attribute_index: int
    sign: int
    exceptions: PhraseSet
    is_about_home: bool
    is_about_area: bool


class Statement(NamedTuple):
    attribute_index: int
    sign: int
    phrase: str
    # How many plain statements this one counts as.
    weight: float
    # False for a loose phrase, for one of several options, and where the feature may be
    # hypothetical, removed, or part of another property, the community or the area.
    is_quotable: bool
    first_token_index: int
    last_token_index: int

    def is_duplicate_of(self, other: "Statement") -> bool:
        """Return whether the two have the same words or share a token."""
        return self.phrase == other.phrase or (
            self.first_token_index <= other.last_token_index
            and other.first_token_index <= self.last_token_index
        )


class _Match(NamedTuple):
    rule: Rule
    kind: PhraseKind
    start: int
    end: int


class StatementFinder:
    def __init__(self, config: dict[str, Any]) -> None:
        """config is the content of model/statements.json, which training/statements.py writes."""
        self._context = {name: PhraseSet(items) for name, items in config["context"].items()}
        self._entries_by_phrase: dict[str, list[tuple[Rule, PhraseKind]]] = {}
        for key, item in config["rules"].items():
            index, sign = ATTRIBUTE_INDEXES[key.removeprefix("-")], -1 if key[0] == "-" else 1
            exceptions = PhraseSet(item["exceptions"])
            rule = Rule(index, sign, exceptions, item["isAboutHome"], key in AREA_ATTRIBUTE_KEYS)
            for kind in PhraseKind:
                for phrase in item[kind]:
                    self._entries_by_phrase.setdefault(phrase, []).append((rule, kind))
        self._prefixes = {
            phrase.rsplit(" ", count)[0]
            for phrase in self._entries_by_phrase
            for count in range(1, phrase.count(" ") + 1)
        }

    def find_statements(self, text: str, tokens: Tokens) -> list[Statement]:
        statements = []
        for previous_end, end in pairwise(tokens.list_sentence_ends()):
            start = previous_end + 1
            sentence = _Sentence(text, [*tokens.words[start:end], "."], tokens.offsets, start)
            for match in self._match_phrases(sentence.words):
                if statement := self._interpret_match(match, sentence):
                    statements.append(statement)
        return statements

    def _match_phrases(self, words: list[str]) -> Iterator[_Match]:
        for start, word in enumerate(words):
            if word not in self._prefixes and word not in self._entries_by_phrase:
                continue
            pending = [(word, start + 1)]
            while pending:
                phrase, end = pending.pop()
                for rule, kind in self._entries_by_phrase.get(phrase, ()):
                    yield _Match(rule, kind, start, end)
                if phrase in self._prefixes and end < len(words):
                    pending.append((f"{phrase} {words[end]}", end + 1))
                    if (gapped := f"{phrase} {GAP}") in self._prefixes:
                        last_end = min(end + MAX_GAP_LENGTH + 1, len(words))
                        pending += [(gapped, gap_end) for gap_end in range(end, last_end)]

    def _interpret_match(self, match: _Match, sentence: "_Sentence") -> Statement | None:
        rule, kind, start, end = match
        words, context = sentence.words, self._context
        if sentence.is_inside_fraction(start):
            return None
        if kind is PhraseKind.LOWERCASE and not sentence.is_lowercase(end - 1):
            return None
        if rule.exceptions.occurs_in(words[max(0, start - NEAR_RADIUS) : end + NEAR_RADIUS]):
            return None
        if context["contrast"].occurs_in(words[start:end]):
            return None
        # A phrase can end in punctuation, which has no bearing on what follows.
        end -= words[end - 1] in ",."
        negation_length = context["negation"].measure_suffix(words[:start])
        if kind is PhraseKind.NEGATED and not negation_length:
            return None
        start -= negation_length
        before, after = words[:start], words[end : end + NEAR_RADIUS]
        if context["before"].occurs_in(before[-HYPOTHETICAL_RADIUS:]):
            return None
        if context["after"].occurs_in(after) or context["name"].occurs_in(after[:1]):
            return None
        is_doubtful = (
            kind is PhraseKind.INDIRECT
            or _is_option(before, words[end:])
            or sentence.is_question
            or context["before"].occurs_in(before)
            or (rule.is_about_home and context["elsewhere"].occurs_in(before + after))
            or self._is_doubtful_in_clause(rule, words, start, end)
        )
        return Statement(
            rule.attribute_index,
            -rule.sign if negation_length else rule.sign,
            " ".join(words[start:end]),
            weight=STATEMENT_WEIGHTS[kind],
            is_quotable=not is_doubtful,
            first_token_index=sentence.first_token_index + start,
            last_token_index=sentence.first_token_index + end - 1,
        )

    def _is_doubtful_in_clause(self, rule: Rule, words: list[str], start: int, end: int) -> bool:
        """Return whether the adjacent words of its clause prevent quoting words[start:end]."""
        context = self._context
        before = _take_clause(words[:start][::-1])[::-1]
        return (
            # The first word of the phrase can be the article of "for a".
            context["doubt_before"].occurs_in([*before, words[start]])
            or context["doubt_after"].occurs_in(_take_clause(words[end:]))
            or (not rule.is_about_area and context["proximity"].occurs_in(before))
        )


def _take_clause(words: list[str]) -> list[str]:
    """Return up to NEAR_RADIUS leading words, stopping at the first of CLAUSE_SEPARATORS."""
    return list(takewhile(lambda word: word not in CLAUSE_SEPARATORS, words[:NEAR_RADIUS]))


def _is_option(before: list[str], after: list[str]) -> bool:
    """Return whether the phrase between before and after is in a list that "or" joins."""
    is_in_list = after[0] in (",", "or") and "or" in after[:OPTION_LIST_RADIUS]
    return is_in_list or "or" in before[-OPTION_RADIUS:]


def count_statements(statements: Sequence[Statement]) -> NDArray[np.float32]:
    """Count the distinct statements of each attribute, then those of each opposite."""
    counts = np.zeros(2 * ATTRIBUTE_COUNT, np.float32)
    counted: dict[int, list[Statement]] = {}
    for statement in sorted(statements, key=lambda item: -item.weight):
        index = statement.attribute_index + (ATTRIBUTE_COUNT if statement.sign < 0 else 0)
        others = counted.setdefault(index, [])
        if not any(statement.is_duplicate_of(other) for other in others):
            others.append(statement)
            counts[index] += statement.weight
    return counts


class _Sentence(NamedTuple):
    text: str
    words: list[str]
    # Of all tokens in text.
    offsets: list[int]
    first_token_index: int

    @property
    def is_question(self) -> bool:
        return self.text.startswith("?", self.offsets[self.first_token_index + len(self.words) - 1])

    def is_inside_fraction(self, word_index: int) -> bool:
        """The tokenizer drops "/", so "1/2 acre" holds the words "2 acre"."""
        offset = self.offsets[self.first_token_index + word_index]
        return self.words[word_index][0].isdigit() and self.text.endswith("/", 0, offset)

    def is_lowercase(self, word_index: int) -> bool:
        return self.text[self.offsets[self.first_token_index + word_index]].islower()
