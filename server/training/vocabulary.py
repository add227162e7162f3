"""The model's vocabulary: every word of the phrase files."""

from collections import Counter
from dataclasses import dataclass
from functools import cache

from dormer.fit.tokenizer import UNKNOWN_ID, list_inflections
from training.carriers import list_carrier_words, load_carriers
from training.concepts import Catalog, load_catalog
from training.text_rules import load_rules

# The phrase files write this for a place name or any other word outside the vocabulary.
UNKNOWN_WORD = "propername"
GROUP_WORD = "groupterm"
# In the order of UNKNOWN_ID, SENTENCE_END_ID and LINE_BREAK_ID.
RESERVED_WORDS = [UNKNOWN_WORD, ".", "\n"]
JOINING_WORDS = [",", "and", "or", "but", "so", "with"]
MIN_CONTEXT_WORD_COUNT = 3


@dataclass(frozen=True)
class Vocabulary:
    # Frequent words come first, so spelling correction prefers them.
    words: list[str]
    # Per word, the id of its base form, whose embedding it shares.
    stem_ids: list[int]
    # Per word, its index among the words that can mark negation or emphasis, else UNKNOWN_ID.
    cue_ids: list[int]


@cache
def load_vocabulary() -> Vocabulary:
    catalog = load_catalog()
    carrier_words = list_carrier_words(load_carriers())
    cue_words = dict.fromkeys(
        [*RESERVED_WORDS, *JOINING_WORDS, *carrier_words, *_list_context_words(catalog)]
    )
    background = [phrases for patterns in catalog.background.values() for phrases in patterns]
    counts: Counter[str] = Counter(list(cue_words) + load_rules().number_words)
    for phrases in [*(group.phrases for group in catalog.groups), *background]:
        counts.update({word for phrase in phrases for word in phrase})
    ranked_words = sorted(counts, key=lambda word: (-counts[word], word))
    words = list(dict.fromkeys([*RESERVED_WORDS, *ranked_words]))
    ids = {word: index for index, word in enumerate(words)}

    def find_stem_id(word: str) -> int:
        stems = [form for form in list_inflections(word) if len(form) < len(word)]
        return next((ids[stem] for stem in stems if stem in ids), ids[word])

    cue_indexes = {word: index for index, word in enumerate(cue_words)}
    cue_ids = [cue_indexes.get(word, UNKNOWN_ID) for word in words]
    return Vocabulary(words, [find_stem_id(word) for word in words], cue_ids)


def _list_context_words(catalog: Catalog) -> list[str]:
    """Return the frequent words outside the marks of whole sentences."""
    parts = [part for lines in catalog.sentences.values() for line in lines for part in line]
    counts = Counter(word for part in parts if not part.concept_keys for word in part.words)
    return [word for word, count in counts.items() if count >= MIN_CONTEXT_WORD_COUNT]
