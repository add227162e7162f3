"""Reads the phrase files, whose format phrases/README.md describes."""

import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from random import Random

from training.text_rules import read_lines

PHRASE_DIRECTORY = Path(__file__).with_name("phrases")
MAX_EXPANSION_COUNT = 1200


@dataclass(frozen=True)
class Block:
    header: str
    fields: dict[str, list[str]]

    def get_patterns(self, field_name: str) -> list[str]:
        return self.fields.get(field_name, [])


def read_blocks(path: Path) -> list[Block]:
    blocks: list[Block] = []
    for line in read_lines(path):
        if line.startswith("["):
            blocks.append(Block(line.strip("[]"), defaultdict(list)))
        else:
            field_name, value = line.split(": ", 1)
            blocks[-1].fields[field_name] += value.split("; ")
    return blocks


@cache
def expand_pattern(pattern: str, max_count: int = MAX_EXPANSION_COUNT) -> list[str]:
    """Return the texts that pattern stands for, or a fixed sample of max_count of them."""
    texts = [""]
    for part in _split_parts(pattern):
        if part.startswith("{"):
            options = [expand_pattern(option) for option in _split_options(part[1:-1])]
        elif part.startswith("$") and len(part) > 1:
            options = [expand_pattern(option) for option in _load_word_classes()[part[1:]]]
        else:
            options = [[part]]
        texts = _append_options(texts, options, max_count, Random(pattern + part))
    return texts


def _append_options(
    prefixes: list[str], options: list[list[str]], max_count: int, random: Random
) -> list[str]:
    if len(prefixes) * sum(map(len, options)) <= max_count:
        return [prefix + text for prefix in prefixes for option in options for text in option]
    # Choosing the option first keeps a plain word as frequent as a whole word class beside it.
    return [
        random.choice(prefixes) + random.choice(random.choice(options)) for _ in range(max_count)
    ]


@cache
def _load_word_classes() -> dict[str, list[str]]:
    return dict(read_blocks(PHRASE_DIRECTORY / "word_classes.txt")[0].fields)


def _split_parts(pattern: str) -> list[str]:
    return re.findall(r"\{(?:[^{}]|\{[^{}]*\})*\}|\$[a-z]*|[^{$]+", pattern)


def _split_options(alternation: str) -> list[str]:
    return re.split(r"\|(?![^{]*\})", alternation)
