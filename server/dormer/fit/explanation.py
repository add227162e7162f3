"""Explains a fit from stored encodings, without running the model."""

import re
from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.scorer import NEUTRAL_FIT, Preference
from dormer.fit.spans import MAX_PHRASE_LENGTH, NO_SENTENCE, Span, find_span

MAX_QUOTE_LENGTH = 220
MAX_REASON_QUOTE_LENGTH = 70
_WORD_PATTERN = re.compile(r"[$\d][\d.,/]*\d|[\w'\u2019]+")


class EvidenceStatus(StrEnum):
    MET = "met"
    CONTRADICTED = "contradicted"
    NOT_MENTIONED = "notMentioned"


class Evidence(NamedTuple):
    """What a listing says about one preference. quote is None for a structured fact."""

    preference: Preference
    status: EvidenceStatus
    quote: str | None


class Reason(NamedTuple):
    preference: Preference
    quote: str | None

    @property
    def text(self) -> str:
        return format_reason(self.preference.label, self.quote)


class FitExplanation(NamedTuple):
    evidence: list[Evidence]
    reason: Reason | None


def format_reason(label: str, quote: str | None) -> str:
    return f"{label}: “{quote}”" if quote else label


def explain_fit(
    preferences: Sequence[Preference], fit: float, vector: bytes, spans: bytes, description: str
) -> FitExplanation:
    """Explain one listing. preferences are ordered as list_preferences returns them.

    A fit that is neutral or worse has no reason, which covers the fallback after a model failure.
    """
    values = memoryview(vector).cast("b")
    evidence = []
    met: list[tuple[Preference, Span]] = []
    for preference in preferences:
        index = ATTRIBUTE_INDEXES[preference.key]
        span = find_span(spans, index) if values[index] else None
        if span is None:
            evidence.append(Evidence(preference, EvidenceStatus.NOT_MENTIONED, None))
            continue
        is_met = values[index] * preference.sign > 0
        status = EvidenceStatus.MET if is_met else EvidenceStatus.CONTRADICTED
        quote = extract_quote(description, span, MAX_QUOTE_LENGTH)
        evidence.append(Evidence(preference, status, quote))
        if is_met:
            met.append((preference, span))

    if not met or fit <= NEUTRAL_FIT:
        return FitExplanation(evidence, None)
    preference, span = next((item for item in met if item[1] != NO_SENTENCE), met[0])
    quote = extract_quote(description, span, MAX_REASON_QUOTE_LENGTH)
    return FitExplanation(evidence, Reason(preference, quote))


def extract_quote(description: str, span: Span, max_length: int) -> str | None:
    """Return the span's sentence, cut at word boundaries to max_length around its phrase."""
    if span == NO_SENTENCE:
        return None
    if span.end - span.start <= max_length:
        return _trim_quote(description[span.start : span.end])
    lead_length = min(max_length // 2, max_length - MAX_PHRASE_LENGTH)
    start = max(span.start, min(span.focus - lead_length, span.end - max_length))
    end = min(span.end, start + max_length)
    is_start_cut, is_end_cut = start > span.start, end < span.end
    if is_start_cut:
        start = _align_quote_start(description, start, span.focus)
    if is_end_cut:
        end = _align_quote_end(description, end, span)
    text = _trim_quote(description[start:end])
    return f"{'…' if is_start_cut else ''}{text}{'…' if is_end_cut else ''}"


def _trim_quote(text: str) -> str:
    return " ".join(text.split()).strip(" ,;:-/")


def _align_quote_start(description: str, start: int, focus: int) -> int:
    """Advance start past a comma, where a cut reads best, or a space, but not beyond focus."""
    if (comma_offset := description.rfind(", ", start, focus)) >= 0:
        return comma_offset + 2
    space_offset = description.find(" ", start - 1, focus)
    return space_offset + 1 if space_offset >= 0 else focus


def _align_quote_end(description: str, end: int, span: Span) -> int:
    """Move end back to the start of the word or number that it splits, if any."""
    words = _WORD_PATTERN.finditer(description, span.focus, span.end)
    return next((word.start() for word in words if word.start() < end < word.end()), end)
