"""Details: allow-listed words that are finer than an attribute, such as "ocean" for a water view.

A detail's code is one signed byte, and 0 marks an unused position.
"""

from functools import cache

import torch
from torch import Tensor, nn

from dormer.fit.scorer import ATTRIBUTE_COUNT, DETAIL_COUNT
from dormer.fit.tokenizer import list_inflections
from training.phrase_files import PHRASE_DIRECTORY
from training.text_rules import Words, read_lines, split_words

MIN_CODE = -128
CODES = [code for code in range(MIN_CODE, -MIN_CODE) if code != 0]


@cache
def load_detail_words() -> list[Words]:
    lines = read_lines(PHRASE_DIRECTORY / "details.txt")
    if len(lines) > len(CODES):
        raise ValueError(f"details.txt has {len(lines)} details, but there are {len(CODES)} codes")
    return [split_words(line) for line in lines]


class DetailEncoder(nn.Module):
    word_codes: Tensor
    codes: Tensor

    def __init__(self, words: list[str]) -> None:
        super().__init__()
        codes_by_word = {
            word: code
            for code, detail_words in zip(CODES, load_detail_words(), strict=False)
            for word in detail_words
        }
        word_codes = [_find_code(word, codes_by_word) for word in words]
        self.register_buffer("word_codes", torch.tensor(word_codes, dtype=torch.int8))
        self.register_buffer("codes", torch.tensor(CODES, dtype=torch.float32))

    def forward(self, token_ids: Tensor, is_counted: Tensor) -> Tensor:
        """Return the codes of the counted tokens' details, the first DETAIL_COUNT in the file."""
        token_codes = self.word_codes[token_ids].float() * is_counted
        is_named = (token_codes[:, None] == self.codes).float().amax(0)
        indexes = (is_named * len(CODES) - torch.arange(len(CODES))).topk(DETAIL_COUNT).indices
        return (self.codes * is_named)[indexes]


def _find_code(word: str, codes_by_word: dict[str, int]) -> int:
    forms = [word, *(form for form in list_inflections(word) if len(form) < len(word))]
    return next((codes_by_word[form] for form in forms if form in codes_by_word), 0)


def count_shared_details(preference_vectors: Tensor, listing_vectors: Tensor) -> Tensor:
    """Take [groups, size] and [groups, rows, size], and return [groups, rows]."""
    requested_codes = preference_vectors[:, ATTRIBUTE_COUNT:].long()
    is_requested = torch.zeros(preference_vectors.size(0), len(CODES) + 1).scatter(
        1, requested_codes - MIN_CODE, (requested_codes != 0).float()
    )
    indexes = listing_vectors[:, :, ATTRIBUTE_COUNT:].long() - MIN_CODE
    return is_requested.gather(1, indexes.flatten(1)).view_as(indexes).sum(2)
