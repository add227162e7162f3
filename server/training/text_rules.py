"""The tokenizer's rules, which training writes to tokenizer.json for the server and the app."""

import re
from functools import cache, lru_cache
from pathlib import Path

from dormer.fit.tokenizer import TokenizerRules

Words = tuple[str, ...]

# Only syntax that Python and JavaScript read alike.
TOKEN_PATTERN = "|".join(
    [
        r"\b(?:[Ss][Qq]|[Aa]pprox|[Ii]ncl|Mt|Hwy)\.",
        r"\b(?:[Ff][Tt]|[Mm]ins?|mi|St|Ave|Dr|Rd|Blvd|etc)\.(?! *[A-Z])",
        r"\b(?:1[Ss][Tt]|2[Nn][Dd]|3[Rr][Dd])\b",
        "[A-Za-z]+(?:['\u2019][A-Za-z]+)*",
        r"[0-9]{1,3}(?:,[0-9]{3})+(?![0-9])",
        r"[0-9]+(?:\.[0-9]+)?",
        r"(?<![A-Za-z.])\.[0-9]+",
        r"[.!?;]+",
        "\n[-*\u2022 \t\r\n]*",
        "[,:&+()\u2013\u2014]|[*|\u2022]+|(?<= )-+(?= )",
    ]
)
PAUSE_MARKS = "()-*|\u2013\u2014\u2022"
SENTENCE_END_MARKS = "!?;"

# (exclusive upper bound, word). Buckets separate what matters: room counts, acres, years, areas.
NUMBER_BUCKETS = [
    *[(0.2, "0.1"), (1, "0.5"), (1.01, "1"), (2, "1.5"), (2.01, "2"), (3, "2.5"), (3.01, "3")],
    *[(4, "3.5"), (5, "4"), (6, "5"), (7, "6"), (10, "8"), (13, "10"), (55, "30"), (63, "55")],
    *[(100, "80"), (500, "200"), (1000, "800"), (1300, "1100"), (1700, "1500"), (1945, "1900")],
    *[(2000, "1970"), (2015, "2005"), (2040, "2020"), (2600, "2200"), (5000, "3000")],
    (10_000, "7000"),
]
LARGEST_NUMBER_WORD = "20000"


@cache
def load_rules() -> TokenizerRules:
    replacements = dict.fromkeys(PAUSE_MARKS, ",") | dict.fromkeys(SENTENCE_END_MARKS, ".")
    for line in read_lines(Path(__file__).with_name("lexicon.txt")):
        replacement, words = line.split(": ")
        replacements |= dict.fromkeys(words.split(), replacement)
    rules = TokenizerRules(
        TOKEN_PATTERN,
        replacements,
        [bound for bound, _ in NUMBER_BUCKETS],
        [*(word for _, word in NUMBER_BUCKETS), LARGEST_NUMBER_WORD],
    )
    # A number word takes the bucket of its digits: "seven" and "7" are one token.
    for word, replacement in replacements.items():
        if replacement.isdigit():
            replacements[word] = rules.normalize_match(replacement)[0]
    return rules


def read_lines(path: Path) -> list[str]:
    """Return the lines of path that are neither blank nor comments."""
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


@lru_cache(maxsize=1000)
def split_words(text: str) -> Words:
    matches = re.findall(TOKEN_PATTERN, text, re.ASCII)
    return tuple(word for match in matches for word in _normalize_match(match))


@cache
def _normalize_match(text: str) -> list[str]:
    return load_rules().normalize_match(text)
