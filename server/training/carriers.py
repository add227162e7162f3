"""Carriers: the sentence frames that put a phrase in context and decide what it means there."""

import re
from dataclasses import dataclass, replace
from enum import IntEnum
from functools import cache

from dormer.fit.scorer import Strength
from training.concepts import Side
from training.phrase_files import PHRASE_DIRECTORY, expand_pattern, read_blocks
from training.text_rules import Words, split_words

SLOT = "@"
LIST_SLOT = "@@"
STRENGTHS = list(Strength)


class Polarity(IntEnum):
    PLAIN = 0
    NEGATED = 1
    # "don't need a pool", "room to add a garage"
    IGNORED = 2
    # "the community has a pool"
    SHARED = 3


# Fixed words alternate with slots.
Frame = list[Words | str]


@dataclass(frozen=True)
class Carrier:
    side: Side
    polarity: Polarity
    strength: Strength
    filler: str
    concept_keys: list[str]
    weight: float
    frames_by_pattern: list[list[Frame]]


@cache
def load_carriers() -> list[Carrier]:
    carriers = []
    for block in read_blocks(PHRASE_DIRECTORY / "carriers.txt"):
        side, polarity, strength, filler = block.header.split()
        carriers.append(
            Carrier(
                Side(side),
                Polarity[polarity.upper()],
                Strength(strength),
                filler,
                " ".join(block.get_patterns("from")).split(),
                float(block.get_patterns("weight")[0]),
                [_expand_frames(pattern) for pattern in block.get_patterns("text")],
            )
        )
    return carriers


def select_headings(carriers: list[Carrier]) -> list[Carrier]:
    """Return the carriers that can head a list ("Dealbreakers: ..."), with only those frames."""
    headings = []
    for carrier in carriers:
        frames = [
            frame
            for frames in carrier.frames_by_pattern
            for frame in frames
            if LIST_SLOT in frame and ":" in frame[0]
        ]
        if frames:
            headings.append(replace(carrier, weight=1, frames_by_pattern=[frames]))
    return headings


def list_carrier_words(carriers: list[Carrier]) -> list[str]:
    frames = [frame for c in carriers for frames in c.frames_by_pattern for frame in frames]
    parts = [part for frame in frames for part in frame if isinstance(part, tuple)]
    return [word for part in parts for word in part]


def _expand_frames(pattern: str) -> list[Frame]:
    return [
        [part if part.startswith(SLOT) else split_words(part) for part in re.split("(@+)", text)]
        for text in expand_pattern(pattern)
    ]
