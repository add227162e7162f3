"""Reads the whole sentences in phrases/sentences, whose marks phrases/README.md describes."""

import re
from dataclasses import dataclass
from enum import StrEnum

from training.phrase_files import PHRASE_DIRECTORY
from training.text_rules import Words, read_lines, split_words

MARK_PATTERN = re.compile(r"\[([^:\]]+): ([^\]]+)\]")
MODIFIERS = {"no", "any", "shared", "must", "nice"}


class Grade(StrEnum):
    """How fully words express a concept. The value is the prefix of its key in a mark."""

    PARTIAL = "~"
    PLAIN = ""
    OUTSTANDING = "!"


@dataclass(frozen=True)
class SentencePart:
    """Consecutive words. Outside a mark, concepts is empty."""

    words: Words
    concepts: tuple[tuple[str, Grade], ...] = ()
    modifiers: frozenset[str] = frozenset()


Sentence = list[SentencePart]


def read_sentences(directory_name: str) -> list[Sentence]:
    paths = sorted((PHRASE_DIRECTORY / "sentences" / directory_name).glob("*.txt"))
    return [parse_sentence(line) for path in paths for line in read_lines(path)]


def parse_sentence(line: str) -> Sentence:
    parts = []
    offset = 0
    for match in MARK_PATTERN.finditer(line):
        *modifiers, keys = match[1].split()
        if not MODIFIERS.issuperset(modifiers):
            raise ValueError(f"{match[0]} has a modifier outside {sorted(MODIFIERS)}")
        concepts = tuple(map(_parse_graded_key, keys.split("+")))
        parts += [
            SentencePart(split_words(line[offset : match.start()])),
            SentencePart(split_words(match[2]), concepts, frozenset(modifiers)),
        ]
        offset = match.end()
    parts.append(SentencePart(split_words(line[offset:])))
    return [part for part in parts if part.words]


def _parse_graded_key(text: str) -> tuple[str, Grade]:
    key = text.lstrip("".join(Grade))
    return key, Grade(text.removesuffix(key))
