"""Reads the whole sentences in phrases/sentences, whose marks phrases/README.md describes."""

import re
from dataclasses import dataclass

from training.phrase_files import PHRASE_DIRECTORY
from training.text_rules import Words, read_lines, split_words

MARK_PATTERN = re.compile(r"\[([^:\]]+): ([^\]]+)\]")
MODIFIERS = {"no", "any", "shared", "must", "nice", "hint"}


@dataclass(frozen=True)
class SentencePart:
    """Consecutive words. Outside a mark, concept_keys is empty."""

    words: Words
    concept_keys: tuple[str, ...] = ()
    modifiers: frozenset[str] = frozenset()


Sentence = list[SentencePart]


def read_sentences(file_name: str) -> list[Sentence]:
    return list(map(parse_sentence, read_lines(PHRASE_DIRECTORY / "sentences" / file_name)))


def parse_sentence(line: str) -> Sentence:
    parts = []
    offset = 0
    for match in MARK_PATTERN.finditer(line):
        *modifiers, keys = match[1].split()
        if not MODIFIERS.issuperset(modifiers):
            raise ValueError(f"{match[0]} has a modifier outside {sorted(MODIFIERS)}")
        parts += [
            SentencePart(split_words(line[offset : match.start()])),
            SentencePart(split_words(match[2]), tuple(keys.split("+")), frozenset(modifiers)),
        ]
        offset = match.end()
    parts.append(SentencePart(split_words(line[offset:])))
    return [part for part in parts if part.words]
