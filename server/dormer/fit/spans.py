"""The stored form of the sentences that a listing's evidence came from.

Only an attribute that the listing states has a span. Inferred evidence (a condo probably has no
workshop) moves the fit but has none, so it is never shown.
"""

import struct
from collections.abc import Mapping
from typing import NamedTuple

_RECORD = struct.Struct("<BHHH")
# In characters from the focus. Even the shortest quote holds this many.
MAX_PHRASE_LENGTH = 52


class Span(NamedTuple):
    """Character offsets in a description: a sentence, and the start of its stating phrase."""

    start: int
    end: int
    focus: int


# For an attribute that is stated but has no sentence to quote, such as a structured feature.
NO_SENTENCE = Span(0, 0, 0)


def pack_spans(spans_by_attribute_index: Mapping[int, Span]) -> bytes:
    return b"".join(_RECORD.pack(index, *span) for index, span in spans_by_attribute_index.items())


def find_span(spans: bytes, attribute_index: int) -> Span | None:
    record_index = spans[:: _RECORD.size].find(attribute_index)
    if record_index < 0:
        return None
    return Span(*_RECORD.unpack_from(spans, record_index * _RECORD.size)[1:])
