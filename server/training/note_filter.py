"""Groups a note's tokens into clauses and sentences, and removes words from it."""

import torch
from torch import Tensor, nn

# Weakest first. Of those that end up side by side, only the strongest stays.
SEPARATORS = ["and", ",", "but", "\n", "."]
AND_RANK = SEPARATORS.index("and") + 1
HEADING_MARK = ":"
# The "and" of "55 and over" and of "55+" separates nothing.
AGE_LIMIT_WORD = "55"


class NoteFilter(nn.Module):
    separator_ranks: Tensor

    def __init__(self, words: list[str]) -> None:
        super().__init__()
        ranks = [SEPARATORS.index(word) + 1 if word in SEPARATORS else 0 for word in words]
        self.register_buffer("separator_ranks", torch.tensor(ranks, dtype=torch.int8))
        self.heading_id = words.index(HEADING_MARK)
        self.age_limit_id = words.index(AGE_LIMIT_WORD)

    def find_separators(self, token_ids: Tensor) -> Tensor:
        return self._rank_separators(token_ids) > 0

    def find_breaks(self, token_ids: Tensor) -> Tensor:
        """Mark the separators except "and", which often joins two words of one phrase."""
        return self._rank_separators(token_ids) > AND_RANK

    def compute_sentence_maxima(self, token_ids: Tensor, probabilities: Tensor) -> Tensor:
        """Return, per token, the highest probability in its sentence."""
        in_sentence = _compare_groups(self._rank_separators(token_ids) == len(SEPARATORS))
        return (in_sentence * probabilities).amax(1)

    def compute_clause_maxima(self, token_ids: Tensor, probabilities: Tensor) -> Tensor:
        """Return, per token, the highest probability in its clause."""
        return (self._compare_clauses(token_ids) * probabilities).amax(1)

    def compute_clause_means(self, token_ids: Tensor, values: Tensor) -> Tensor:
        """Return, per token, the mean of the rows of values over the words of its clause."""
        is_member = self._compare_clauses(token_ids) * ~self.find_separators(token_ids)
        return is_member @ values / is_member.sum(1, keepdim=True).clamp(min=1)

    def remove_words(self, token_ids: Tensor, is_removed: Tensor) -> Tensor:
        """Keep headings, which qualify the rest of their list, and drop doubled separators."""
        is_heading = self.compute_clause_maxima(token_ids, token_ids == self.heading_id) > 0
        ranks = self._rank_separators(token_ids)
        is_word = ranks == 0
        is_kept_word = is_word & (is_heading | ~is_removed)
        positions = torch.ones_like(ranks).cumsum(0)
        priorities = (ranks * positions.amax(0) + positions).float()
        is_strongest = priorities == (_compare_groups(is_kept_word) * priorities).amax(1)
        return token_ids[is_kept_word | (is_strongest & ~is_word)]

    def _rank_separators(self, token_ids: Tensor) -> Tensor:
        ranks = self.separator_ranks[token_ids].long()
        follows_age = torch.cat([token_ids[:1], token_ids[:-1]]) == self.age_limit_id
        return ranks * ~(follows_age & (ranks == AND_RANK))

    def _compare_clauses(self, token_ids: Tensor) -> Tensor:
        return _compare_groups(self.find_separators(token_ids) | (token_ids == self.heading_id))


def _compare_groups(is_group_end: Tensor) -> Tensor:
    """Return [tokens, tokens]: 1 where two tokens are in the same group, else 0."""
    ends = is_group_end.long()
    group_indexes = ends.cumsum(0) - ends
    return (group_indexes[:, None] == group_indexes[None, :]).float()
