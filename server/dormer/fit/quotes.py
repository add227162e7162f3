"""Chooses the sentence to quote for each attribute that a description states."""

from bisect import bisect_left
from collections.abc import Sequence

from dormer.fit.spans import MAX_PHRASE_LENGTH, NO_SENTENCE, Span
from dormer.fit.statements import Statement
from dormer.fit.tokenizer import Tokens


def select_spans(
    statements: Sequence[Statement], tokens: Tokens, resident_token_indexes: Sequence[int]
) -> dict[int, Span]:
    """Return a span per attribute index. A sentence about residents is never quoted."""
    offsets = tokens.offsets
    boundaries = tokens.list_sentence_ends()
    resident_sentence_indexes = {bisect_left(boundaries, i) for i in resident_token_indexes}
    spans: dict[int, Span] = {}
    for statement in sorted(statements, key=lambda item: -item.weight):
        focus = offsets[statement.first_token_index]
        phrase_length = offsets[statement.last_token_index + 1] - focus
        if not statement.is_quotable or phrase_length > MAX_PHRASE_LENGTH:
            continue
        index = bisect_left(boundaries, statement.first_token_index)
        if index in resident_sentence_indexes:
            spans.setdefault(statement.attribute_index, NO_SENTENCE)
        elif spans.get(statement.attribute_index, NO_SENTENCE) == NO_SENTENCE:
            start, end = offsets[boundaries[index - 1] + 1], offsets[boundaries[index]]
            spans[statement.attribute_index] = Span(start, end, focus)
    return spans
