"""The model's vocabulary: every word of the phrase files."""

from collections import Counter
from dataclasses import dataclass

from dormer.fit.tokenizer import UNKNOWN_ID, list_inflections
from training.carriers import Carrier, list_carrier_words
from training.concepts import Catalog
from training.text_rules import Words, load_rules

# The phrase files write this for a place name or any other word outside the vocabulary.
UNKNOWN_WORD = "propername"
GROUP_WORD = "groupterm"
# In the order of UNKNOWN_ID, SENTENCE_END_ID and LINE_BREAK_ID.
RESERVED_WORDS = [UNKNOWN_WORD, ".", "\n"]
JOINING_WORDS = [",", "and", "or", "but", "so", "with"]


@dataclass(frozen=True)
class Vocabulary:
    # Frequent words come first, so spelling correction prefers them.
    words: list[str]
    # Per word, the id of its base form, whose embedding it shares.
    stem_ids: list[int]
    # Per word, its own id if it can mark negation or emphasis, else UNKNOWN_ID.
    cue_ids: list[int]

    @property
    def stems(self) -> list[str]:
        return [self.words[stem_id] for stem_id in self.stem_ids]


def build_vocabulary(
    catalog: Catalog, carriers: list[Carrier], background: list[list[Words]]
) -> Vocabulary:
    cue_words = dict.fromkeys([*RESERVED_WORDS, *JOINING_WORDS, *list_carrier_words(carriers)])
    counts: Counter[str] = Counter(list(cue_words) + load_rules().number_words)
    for phrases in [*(group.phrases for group in catalog.groups), *background]:
        counts.update({word for phrase in phrases for word in phrase})
    ranked_words = sorted(counts, key=lambda word: (-counts[word], word))
    words = list(dict.fromkeys([*RESERVED_WORDS, *ranked_words]))
    ids = {word: index for index, word in enumerate(words)}

    def find_stem_id(word: str) -> int:
        stems = [form for form in list_inflections(word) if len(form) < len(word)]
        return next((ids[stem] for stem in stems if stem in ids), ids[word])

    cue_ids = [ids[word] if word in cue_words else UNKNOWN_ID for word in words]
    return Vocabulary(words, [find_stem_id(word) for word in words], cue_ids)
