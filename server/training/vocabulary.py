"""The model's vocabulary: every word of the phrase files."""

from collections import Counter
from dataclasses import dataclass
from functools import cache

from dormer.fit.tokenizer import list_inflections
from training.carriers import list_carrier_words, load_carriers
from training.concepts import load_catalog
from training.text_rules import load_rules

# The phrase files write this for a place name or any other word outside the vocabulary.
UNKNOWN_WORD = "propername"
GROUP_WORD = "groupterm"
# In the order of UNKNOWN_ID, SENTENCE_END_ID and LINE_BREAK_ID.
RESERVED_WORDS = [UNKNOWN_WORD, ".", "\n"]
# A word that one sentence has is usually a name or a typo, unless a mark gives it a meaning.
MIN_UNMARKED_COUNT = 2
DERIVATIONS = (("ed", ""), ("ed", "e"), ("er", ""), ("er", "e"), ("ly", ""), ("ies", "y"))
MIN_STEM_LENGTH = 4


@dataclass(frozen=True)
class Vocabulary:
    # Frequent words come first, so spelling correction prefers them.
    words: list[str]
    # Per word, the id of its base form, whose embedding it shares.
    stem_ids: list[int]


@cache
def load_vocabulary() -> Vocabulary:
    catalog = load_catalog()
    counts = Counter({*list_carrier_words(load_carriers()), *load_rules().number_words})
    background = [phrases for patterns in catalog.background.values() for phrases in patterns]
    for phrases in [*(group.phrases for group in catalog.groups), *background]:
        counts.update({word for phrase in phrases for word in phrase})
    parts = [part for lines in catalog.sentences.values() for line in lines for part in line]
    counts.update(word for part in parts if part.concepts for word in part.words)
    unmarked_counts = Counter(word for part in parts if not part.concepts for word in part.words)
    counts.update({word: n for word, n in unmarked_counts.items() if n >= MIN_UNMARKED_COUNT})

    ranked_words = sorted(counts, key=lambda word: (-counts[word], word))
    words = list(dict.fromkeys([*RESERVED_WORDS, *ranked_words]))
    ids = {word: index for index, word in enumerate(words)}
    stem_ids = [next(ids[stem] for stem in _list_stems(word) if stem in ids) for word in words]
    return Vocabulary(words, stem_ids)


def _list_stems(word: str) -> list[str]:
    """Return the possible base forms of word, ending with itself."""
    stems = [form for form in list_inflections(word) if len(form) < len(word)]
    stems += [
        word.removesuffix(suffix) + ending
        for suffix, ending in DERIVATIONS
        if word.endswith(suffix) and len(word) - len(suffix) >= MIN_STEM_LENGTH
    ]
    return [*stems, word]
