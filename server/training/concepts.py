"""Concepts, which the phrase files define, and their phrases.

A concept is an attribute ("basement"), an attribute's opposite ("-basement"), or a situation that
points to several attributes ("dog").
"""

from dataclasses import dataclass
from enum import IntEnum, StrEnum, auto
from functools import cache

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from training.phrase_files import PHRASE_DIRECTORY, Block, expand_pattern, read_blocks
from training.sentences import Sentence, read_sentences
from training.text_rules import Words, split_words

RESIDENTS = "residents"
UNQUALIFIED_POOL = "pool"
NEGATION_WORDS = frozenset(
    {
        "no",
        "not",
        "never",
        "without",
        "nobody",
        "nothing",
        "neither",
        "zero",
        "hate",
        "tired",
        "sick",
    }
)


class Side(StrEnum):
    NOTE = "note"
    LISTING = "listing"


class Form(IntEnum):
    """How a phrase behaves under negation."""

    NAME = auto()  # "no basement" means the opposite of "basement"
    STATEMENT = auto()  # "we don't play golf" means nothing
    IDIOM = auto()  # "can't climb stairs" holds its own negation
    HINT = auto()  # weak evidence, never quoted


# Field name -> the sides that learn it, and its form.
PHRASE_FIELDS = {
    "name": ((Side.NOTE, Side.LISTING), Form.NAME),
    "want": ((Side.NOTE,), Form.NAME),
    "note": ((Side.NOTE,), Form.STATEMENT),
    "listing": ((Side.NOTE, Side.LISTING), Form.STATEMENT),
    "hint": ((Side.LISTING,), Form.HINT),
}


@dataclass(frozen=True)
class Concept:
    key: str
    opposite_key: str | None
    preferences: dict[str, float]
    implications: dict[str, float]
    # Does not count for the home when the community has it.
    is_private: bool
    # Usually named in order to rule it out.
    is_unwelcome: bool
    # Never requested, so a note that names it without a negation also rules it out.
    is_always_unwelcome: bool


@dataclass(frozen=True)
class PhraseGroup:
    """The expansions of one pattern. form is None for look-alikes that must not be detected."""

    concept_key: str
    field_name: str
    form: Form | None
    sides: tuple[Side, ...]
    phrases: list[Words]

    @property
    def is_main_name(self) -> bool:
        """A name without variants is the usual one for its concept."""
        return self.field_name == "name" and len(self.phrases) == 1


@dataclass(frozen=True)
class Catalog:
    concepts: dict[str, Concept]
    groups: list[PhraseGroup]
    # Per side, the expansions of each pattern that expresses nothing.
    background: dict[Side, list[list[Words]]]
    sentences: dict[Side, list[Sentence]]


@cache
def load_catalog() -> Catalog:
    paths = sorted((PHRASE_DIRECTORY / "concepts").glob("*.txt"))
    blocks = [block for path in paths for block in read_blocks(path)]
    concepts = {block.header: _build_concept(block) for block in blocks}
    if len(concepts) < len(blocks):
        raise ValueError("Two blocks in phrases/concepts have the same header")
    for key in ATTRIBUTE_INDEXES:
        concepts.setdefault(f"-{key}", _build_concept(Block(f"-{key}", {})))
    groups = [group for block in blocks for group in _build_groups(block)]
    sentences = {side: read_sentences(side) for side in Side}
    parts = [part for lines in sentences.values() for line in lines for part in line]
    if unknown_keys := {key for part in parts for key, _ in part.concepts} - concepts.keys():
        raise ValueError(f"phrases/sentences names unknown concepts {sorted(unknown_keys)}")
    background = {
        Side(block.header): [expand_phrases(pattern) for pattern in block.get_patterns("text")]
        for block in read_blocks(PHRASE_DIRECTORY / "background.txt")
    }
    return Catalog(concepts, groups, background, sentences)


def expand_phrases(pattern: str) -> list[Words]:
    return [words for words in map(split_words, expand_pattern(pattern)) if words]


def _build_concept(block: Block) -> Concept:
    key = block.header
    attribute_key, sign = key.removeprefix("-"), -1 if key.startswith("-") else 1
    opposite_key = None
    preferences = _parse_weights(block, "means")
    if attribute_key in ATTRIBUTE_INDEXES:
        opposite_key = attribute_key if sign < 0 else f"-{key}"
        preferences = preferences or {attribute_key: sign}
    elif key == UNQUALIFIED_POOL:
        opposite_key = "-private_pool"
    return Concept(
        key,
        opposite_key,
        preferences,
        _parse_weights(block, "implies"),
        is_private="private" in block.fields,
        is_unwelcome="unwelcome" in block.fields,
        is_always_unwelcome="always" in block.get_patterns("unwelcome"),
    )


def _parse_weights(block: Block, field_name: str) -> dict[str, float]:
    items = [item.split() for line in block.get_patterns(field_name) for item in line.split(", ")]
    if unknown_keys := [key for key, _ in items if key not in ATTRIBUTE_INDEXES]:
        raise ValueError(f"[{block.header}] {field_name} names unknown attributes {unknown_keys}")
    return {key: float(weight) for key, weight in items}


def _build_groups(block: Block) -> list[PhraseGroup]:
    groups = [
        PhraseGroup(block.header, "unlike", None, tuple(Side), expand_phrases(pattern))
        for pattern in block.get_patterns("unlike")
    ]
    for field_name, (sides, form) in PHRASE_FIELDS.items():
        for pattern in block.get_patterns(field_name):
            phrases_by_form: dict[Form, list[Words]] = {}
            for phrase in expand_phrases(pattern):
                is_idiom = form is Form.STATEMENT and _holds_negation(phrase)
                phrases_by_form.setdefault(Form.IDIOM if is_idiom else form, []).append(phrase)
            groups += [
                PhraseGroup(block.header, field_name, phrase_form, sides, phrases)
                for phrase_form, phrases in phrases_by_form.items()
            ]
    return groups


def _holds_negation(phrase: Words) -> bool:
    return not NEGATION_WORDS.isdisjoint(phrase) and "not far" not in " ".join(phrase)
