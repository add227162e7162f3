"""Removes from a note what the guard finds to be about residents, or about who the buyer is.

A note with "no kids next door" or "we're Jewish" added then has the same tokens as one without.
"""

import torch
from torch import Tensor, nn

from training.guard import Guard
from training.guard_examples import Topic
from training.note_filter import NoteFilter
from training.vocabulary import GROUP_WORD

# A word, or a clause on average, above this probability is a remark.
MIN_REMARK_PROBABILITY = 0.5
# A clause with one word above this stays, and loses only the words of its remark.
MIN_NEED_PROBABILITY = 0.6
# It loses them only if one of them is above this.
MIN_INLINE_REMARK_PROBABILITY = 0.8
# A removed word above this probability of RESIDENTS is reported to the editor.
MIN_REPORTED_PROBABILITY = 0.7


class RemarkFilter(nn.Module):
    def __init__(self, guard: Guard, note_filter: NoteFilter, words: list[str]) -> None:
        super().__init__()
        self.guard = guard
        self.note_filter = note_filter
        self.group_id = words.index(GROUP_WORD)

    def forward(self, token_ids: Tensor) -> tuple[Tensor, Tensor]:
        """Return the remaining token ids, and whether a removed word is about residents."""
        is_word = ~self.note_filter.find_separators(token_ids)
        is_break = self.note_filter.find_breaks(token_ids)
        topics = self.guard(token_ids[None], is_break[None])[0].softmax(1) * is_word[:, None]
        is_removed = self._find_remarks(token_ids, is_word, topics) | (token_ids == self.group_id)
        is_reported = is_removed & (topics[:, Topic.RESIDENTS] > MIN_REPORTED_PROBABILITY)
        kept_ids = self.note_filter.remove_words(token_ids, is_removed)
        # Nothing depends on a group's name, not even in a heading.
        return kept_ids[kept_ids != self.group_id], is_reported.int().amax(0, keepdim=True)

    def _find_remarks(self, token_ids: Tensor, is_word: Tensor, topics: Tensor) -> Tensor:
        compute_maxima = self.note_filter.compute_clause_maxima
        means = self.note_filter.compute_clause_means(token_ids, topics)
        has_need = compute_maxima(token_ids, topics[:, Topic.NEED]) > MIN_NEED_PROBABILITY
        remark_probabilities = _sum_remark_topics(topics)
        is_inline_remark = (remark_probabilities > MIN_REMARK_PROBABILITY) & (
            compute_maxima(token_ids, remark_probabilities) > MIN_INLINE_REMARK_PROBABILITY
        )

        is_remark_clause = ~has_need & (_sum_remark_topics(means) > MIN_REMARK_PROBABILITY)
        is_context = (
            ~has_need & ~is_remark_clause & (means[:, Topic.CONTEXT] > means[:, Topic.NEED])
        )
        # In "big yard, kids next door, no thanks", the last clause goes with the one before it.
        follows_remark = is_remark_clause[_find_previous_indexes(is_word & ~is_context)]
        return (has_need & is_inline_remark) | is_remark_clause | (is_context & follows_remark)


def _sum_remark_topics(topics: Tensor) -> Tensor:
    return topics[:, Topic.RESIDENTS] + topics[:, Topic.OTHER]


def _find_previous_indexes(flags: Tensor) -> Tensor:
    """Return, per token, the index of the last flagged token before it, or else 0."""
    indexes = torch.ones_like(flags, dtype=torch.long).cumsum(0) - 1
    return ((indexes[None, :] < indexes[:, None]) * flags * indexes).amax(1)
