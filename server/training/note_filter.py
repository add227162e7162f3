"""Removes the parts of a note that ask for nothing, so that they cannot color the rest.

A note with "no kids next door" or "we're Jewish" added then has the same tokens as one without.
"""

import torch
from torch import Tensor, nn

# Weakest first. Of those that end up side by side, only the strongest stays.
SEPARATORS = ["and", ",", "but", "\n", "."]
HEADING_MARK = ":"
# The "and" of "55 and over" and of "55+" separates nothing.
AGE_LIMIT_WORD = "55"


class NoteFilter(nn.Module):
    separator_ranks: Tensor

    def __init__(self, words: list[str]) -> None:
        super().__init__()
        ranks = [SEPARATORS.index(word) + 1 if word in SEPARATORS else 0 for word in words]
        self.register_buffer("separator_ranks", torch.tensor(ranks, dtype=torch.int32))
        self.heading_id = words.index(HEADING_MARK)
        self.age_limit_id = words.index(AGE_LIMIT_WORD)

    def select_sentences(self, token_ids: Tensor, is_need: Tensor) -> Tensor:
        """Return the token ids of the sentences with a token in is_need."""
        in_sentence = _compare_groups(self._rank_separators(token_ids) == len(SEPARATORS))
        return self._remove_words(token_ids, ~_spread_flags(is_need, in_sentence))

    def select_clauses(self, token_ids: Tensor, is_need: Tensor) -> Tensor:
        """Return the token ids of the headings, and of the clauses with a word in is_need."""
        is_marked = is_need & (self._rank_separators(token_ids) == 0)
        is_marked = is_marked | (token_ids == self.heading_id)
        is_kept = _spread_flags(is_marked, self._compare_clauses(token_ids))
        return self._remove_words(token_ids, ~is_kept)

    def compute_clause_maxima(self, token_ids: Tensor, probabilities: Tensor) -> Tensor:
        """Return, per token, the highest probability in its clause."""
        return (self._compare_clauses(token_ids) * probabilities).amax(1)

    def compute_clause_means(self, token_ids: Tensor, values: Tensor) -> Tensor:
        """Return, per token, the mean of the rows of values over the words of its clause."""
        is_member = self._compare_clauses(token_ids) * (self._rank_separators(token_ids) == 0)
        return is_member @ values / is_member.sum(1, keepdim=True).clamp(min=1)

    def _remove_words(self, token_ids: Tensor, is_removed: Tensor) -> Tensor:
        ranks = self._rank_separators(token_ids)
        is_word = ranks == 0
        is_kept_word = is_word & ~is_removed
        positions = torch.ones_like(ranks).cumsum(0)
        priorities = (ranks * positions.amax(0) + positions).float()
        is_strongest = priorities == (_compare_groups(is_kept_word) * priorities).amax(1)
        return token_ids[is_kept_word | (is_strongest & ~is_word)]

    def _rank_separators(self, token_ids: Tensor) -> Tensor:
        ranks = self.separator_ranks[token_ids].long()
        follows_age = torch.cat([token_ids[:1], token_ids[:-1]]) == self.age_limit_id
        return ranks * ~(follows_age & (ranks == 1))

    def _compare_clauses(self, token_ids: Tensor) -> Tensor:
        is_separator = self._rank_separators(token_ids) > 0
        return _compare_groups(is_separator | (token_ids == self.heading_id))


def _compare_groups(is_group_end: Tensor) -> Tensor:
    """Return [tokens, tokens]: 1 where two tokens are in the same group, else 0."""
    ends = is_group_end.long()
    group_indexes = ends.cumsum(0) - ends
    return (group_indexes[:, None] == group_indexes[None, :]).float()


def _spread_flags(flags: Tensor, in_group: Tensor) -> Tensor:
    """Return, per token, whether any token of its group is flagged."""
    return (in_group * flags.float()).amax(1) > 0
