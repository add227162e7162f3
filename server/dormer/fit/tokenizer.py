"""Turns text into the model's token ids.

The app has a port in src/features/ranking/tokenizer.ts. Both read their rules from
model/tokenizer.json and are tested against the same vectors.
"""

import re
from bisect import bisect_right
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

UNKNOWN_ID = 0
SENTENCE_END_ID = 1
LINE_BREAK_ID = 2

# Shorter words have too many real words one edit away ("pool", "poll").
MIN_CORRECTED_LENGTH = 6
_INFLECTIONS = (("s", ""), ("es", ""), ("ing", ""), ("ing", "e"), ("", "s"))


@dataclass(frozen=True)
class TokenizerRules:
    pattern: str
    replacements: dict[str, str]
    # A number becomes number_words[i], where i counts the number_bounds that it reaches.
    number_bounds: list[float]
    number_words: list[str]

    def normalize_match(self, text: str) -> list[str]:
        """Return the words that one match of pattern stands for."""
        if re.fullmatch(r"[0-9.,]*[0-9]", text):
            value = float(text.replace(",", ""))
            return [self.number_words[bisect_right(self.number_bounds, value)]]
        word = text.lower().replace("\u2019", "'").rstrip(".") if text[0].isalnum() else text[0]
        if word not in self.replacements:
            word = word.replace("'", "")
        return self.replacements.get(word, word).split(" ")


class Tokens(NamedTuple):
    """Per token: its id, its normalized word, and the offset in the text at which it starts."""

    ids: list[int]
    words: list[str]
    offsets: list[int]

    def list_sentence_ends(self) -> list[int]:
        """Return the indexes of the tokens that end a sentence. The first token is one."""
        end_ids = (SENTENCE_END_ID, LINE_BREAK_ID)
        return [index for index, token_id in enumerate(self.ids) if token_id in end_ids]


class Tokenizer:
    def __init__(self, rules: TokenizerRules, vocabulary: list[str]) -> None:
        self._rules = rules
        self._pattern = re.compile(rules.pattern, re.ASCII)
        self._ids = {word: index for index, word in enumerate(vocabulary)}
        self._ids_by_deletion: dict[str, int] = {}
        for index, word in enumerate(vocabulary):
            for deletion in _list_deletions(word):
                self._ids_by_deletion.setdefault(deletion, index)
        self._encode_match = lru_cache(maxsize=50_000)(self._encode_uncached_match)

    def tokenize_note(self, note: str) -> Tokens:
        return self._tokenize_text(note, corrects_spelling=True)

    def tokenize_description(self, description: str) -> Tokens:
        """Leave spelling alone: most unknown words in a description are place names."""
        return _remove_repeated_sentences(self._tokenize_text(description, corrects_spelling=False))

    def _tokenize_text(self, text: str, corrects_spelling: bool) -> Tokens:
        ids, words, offsets = [SENTENCE_END_ID], ["."], [-1]
        for match in self._pattern.finditer(text):
            for token_id, word in self._encode_match(match[0], corrects_spelling):
                ids.append(token_id)
                words.append(word)
                offsets.append(match.start())
        if ids[-1] != SENTENCE_END_ID:
            ids.append(SENTENCE_END_ID)
            words.append(".")
            offsets.append(len(text))
        return Tokens(ids, words, offsets)

    def _encode_uncached_match(self, text: str, corrects_spelling: bool) -> list[tuple[int, str]]:
        words = self._rules.normalize_match(text)
        return [(self._find_id(word, corrects_spelling), word) for word in words]

    def _find_id(self, word: str, corrects_spelling: bool) -> int:
        for form in [word, *list_inflections(word)]:
            if form in self._ids:
                return self._ids[form]
        deletions = _list_deletions(word) if corrects_spelling else []
        candidates = [
            self._ids_by_deletion[key] for key in deletions if key in self._ids_by_deletion
        ]
        return min(candidates, default=UNKNOWN_ID)


def _remove_repeated_sentences(tokens: Tokens) -> Tokens:
    """Keep each sentence once, because the network takes repetition for emphasis."""
    kept_indexes = [0]
    seen_sentences = set()
    for previous_end, end in pairwise(tokens.list_sentence_ends()):
        sentence = tuple(tokens.words[previous_end + 1 : end])
        if not sentence or sentence not in seen_sentences:
            kept_indexes += range(previous_end + 1, end + 1)
        seen_sentences.add(sentence)
    return Tokens(
        [tokens.ids[index] for index in kept_indexes],
        [tokens.words[index] for index in kept_indexes],
        [tokens.offsets[index] for index in kept_indexes],
    )


def list_inflections(word: str) -> list[str]:
    """Return the possible singular, plural and base forms of word."""
    return [
        word.removesuffix(suffix) + ending
        for suffix, ending in _INFLECTIONS
        if word.endswith(suffix) and len(word) - len(suffix) >= 3
    ]


def _list_deletions(word: str) -> list[str]:
    """Return word and word without one letter. Two words one typo apart share an entry."""
    if len(word) < MIN_CORRECTED_LENGTH:
        return []
    return [word, *(word[:index] + word[index + 1 :] for index in range(2, len(word)))]
