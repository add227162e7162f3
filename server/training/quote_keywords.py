"""Selects the keywords that dormer.fit.quote_check requires in a quoted sentence."""

from collections import Counter

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from training.concepts import UNQUALIFIED_POOL, Catalog, Form, Side
from training.text_rules import Words, split_words
from training.vocabulary import JOINING_WORDS, UNKNOWN_WORD, Vocabulary

STOP_WORDS = frozenset(
    [UNKNOWN_WORD, *JOINING_WORDS, *split_words("a an the of is are has this your our my it")]
)
KEYWORD_COUNT = 2


def select_keywords(catalog: Catalog, vocabulary: Vocabulary) -> dict[str, list[str]]:
    """Return, per attribute, the most specific stems of each phrase for it or for its opposite."""
    stems = dict(zip(vocabulary.words, vocabulary.stems, strict=True))
    phrases_by_key: dict[str, set[Words]] = {key: set() for key in ATTRIBUTE_INDEXES}
    for group in catalog.groups:
        if Side.LISTING not in group.sides or group.form in (None, Form.HINT):
            continue
        is_pool = group.concept_key == UNQUALIFIED_POOL
        keys = ["private_pool", "community_pool"] if is_pool else [group.concept_key.lstrip("-")]
        for key in phrases_by_key.keys() & keys:
            phrases_by_key[key] |= {
                tuple(stems[word] for word in phrase if word not in STOP_WORDS)
                for phrase in group.phrases
            }
    attribute_counts = Counter(
        stem for phrases in phrases_by_key.values() for stem in set().union(*phrases)
    )

    def join_keywords(phrase: Words) -> str:
        indexes = sorted(range(len(phrase)), key=lambda index: attribute_counts[phrase[index]])
        return " ".join(phrase[index] for index in sorted(indexes[:KEYWORD_COUNT]))

    return {
        key: sorted({join_keywords(phrase) for phrase in phrases if phrase})
        for key, phrases in phrases_by_key.items()
    }
