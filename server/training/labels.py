"""Turns a phrase's concepts into targets for the network's detectors."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from functools import cache

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.scorer import Strength
from training.carriers import STRENGTHS, Polarity
from training.concepts import RESIDENTS, UNQUALIFIED_POOL, Catalog, Concept, Form, PhraseGroup, Side
from training.sentences import Grade, Sentence, SentencePart
from training.text_rules import Words

SIGNED_KEYS = [*ATTRIBUTE_INDEXES, *(f"-{key}" for key in ATTRIBUTE_INDEXES)]
DETECTOR_INDEXES = {
    key: index for index, key in enumerate([*SIGNED_KEYS, UNQUALIFIED_POOL, RESIDENTS])
}
GRADE_TARGETS = {
    Side.NOTE: {Grade.PARTIAL: 0.5, Grade.PLAIN: 1.0, Grade.OUTSTANDING: 1.0},
    Side.LISTING: {Grade.PARTIAL: 0.45, Grade.PLAIN: 0.85, Grade.OUTSTANDING: 1.0},
}
# "Room to add a workshop" is partial evidence for these.
ADDABLE_KEYS = {"ev_charging", "fenced_yard", "generator", "guest_suite", "hot_tub", "workshop"}
POLARITY_MODIFIERS = {"no": Polarity.NEGATED, "any": Polarity.IGNORED, "shared": Polarity.SHARED}
STRENGTH_MODIFIERS = {"must": Strength.ESSENTIAL, "nice": Strength.NICE_TO_HAVE}
MAX_NESTED_PHRASE_LENGTH = 6
UNSUPERVISED = -1

# By detector index: from 0 to 1, or UNSUPERVISED. A detector that is not listed must stay silent.
Targets = dict[int, float]


@dataclass(frozen=True)
class Segment:
    """Consecutive words, and what the network should find in them."""

    words: Words
    targets: Targets = field(default_factory=dict)
    # 1, 0 or UNSUPERVISED.
    is_negated: int = UNSUPERVISED
    # An index into STRENGTHS, or UNSUPERVISED.
    strength: int = UNSUPERVISED


class Labeler:
    """Labels phrases for one side.

    A phrase often contains another concept's phrase ("walk to the beach bars"). That concept is
    left unsupervised, unless it lists the longer phrase as a look-alike.
    """

    def __init__(self, catalog: Catalog, side: Side) -> None:
        self._concepts = catalog.concepts
        self._side = side
        self._keys_by_phrase: dict[Words, set[str]] = defaultdict(set)
        self._look_alikes: dict[Words, set[str]] = defaultdict(set)
        self._find_nested_keys = cache(self._search_nested_keys)
        self._compute_concept_targets = cache(self._build_concept_targets)
        for group in catalog.groups:
            keys_by_phrase = self._keys_by_phrase if group.form else self._look_alikes
            for phrase in group.phrases if side in group.sides else ():
                keys_by_phrase[phrase].add(group.concept_key)

    def label_sentence(self, sentence: Sentence) -> list[Segment]:
        """The rest of a sentence may support a marked need: "we have a dog, so [a fence]"."""
        segments = list(map(self._label_part, sentence))
        indexes = {index for segment in segments for index in segment.targets}
        supported = dict.fromkeys(indexes - {DETECTOR_INDEXES[RESIDENTS]}, UNSUPERVISED)
        return [replace(segment, targets=supported | segment.targets) for segment in segments]

    def _label_part(self, part: SentencePart) -> Segment:
        if not part.concepts:
            return Segment(part.words)
        polarities = [value for key, value in POLARITY_MODIFIERS.items() if key in part.modifiers]
        strengths = [value for key, value in STRENGTH_MODIFIERS.items() if key in part.modifiers]
        polarity = next(iter(polarities), Polarity.PLAIN)
        # A plain mark can hold its own negation ("can't do stairs"), which reads either way.
        is_negated = 1 if polarity is Polarity.NEGATED else UNSUPERVISED
        strength = STRENGTHS.index(next(iter(strengths), Strength.NORMAL))
        return Segment(
            part.words, self._label_concepts(part.concepts, polarity), is_negated, strength
        )

    def _label_concepts(self, concepts: Iterable[tuple[str, Grade]], polarity: Polarity) -> Targets:
        targets: Targets = {}
        for key, grade in concepts:
            for index, target in self._compute_concept_targets(key, grade, polarity).items():
                targets[index] = max(target, targets.get(index, 0))
        return targets

    def label_context(self, words: Words) -> Targets:
        """Label words that are not meant to express anything, but may by chance."""
        return self._leave_unsupervised(self._find_nested_keys(words))

    def label_background(self, words: Words) -> Targets:
        return self._leave_unsupervised(self._keys_by_phrase.get(words, ()))

    def label_phrase(self, phrase: Words, group: PhraseGroup, polarity: Polarity) -> Targets:
        key = group.concept_key
        if group.form is None:
            return self._leave_unsupervised(self._find_nested_keys(phrase) - {key})
        if key == RESIDENTS:
            # Text about people must not express an attribute, whatever words it contains.
            return {DETECTOR_INDEXES[RESIDENTS]: 1}
        # In a note the longer name wins: "fenced yard" does not also ask for a big yard.
        is_request = self._side is Side.NOTE and group.form is Form.NAME
        nested_keys = self._find_nested_keys(phrase, 2 if is_request else 1)
        if is_request and polarity is Polarity.PLAIN and self._concepts[key].is_always_unwelcome:
            polarity = Polarity.NEGATED
        other_keys = (nested_keys | self._keys_by_phrase[phrase]) - {key}
        other_keys -= {self._concepts[key].opposite_key}
        grade = Grade.PARTIAL if group.form is Form.HINT else Grade.PLAIN
        own_targets = self._compute_concept_targets(key, grade, polarity)
        return self._leave_unsupervised(other_keys, polarity) | own_targets

    def _leave_unsupervised(
        self, keys: Iterable[str], polarity: Polarity = Polarity.PLAIN
    ) -> Targets:
        concepts = [(key, Grade.PLAIN) for key in keys]
        return dict.fromkeys(self._label_concepts(concepts, polarity), UNSUPERVISED)

    def _build_concept_targets(self, key: str, grade: Grade, polarity: Polarity) -> Targets:
        if key == RESIDENTS:
            return {DETECTOR_INDEXES[RESIDENTS]: 1}
        is_listing = self._side is Side.LISTING
        if is_listing and polarity is Polarity.IGNORED and key in ADDABLE_KEYS:
            grade, polarity = Grade.PARTIAL, Polarity.PLAIN
        concept = self._resolve_concept(self._concepts[key], polarity)
        if concept is None:
            return {}
        target = GRADE_TARGETS[self._side][grade]
        if is_listing and concept.key in DETECTOR_INDEXES:
            # The graph adds what this concept implies.
            return {DETECTOR_INDEXES[concept.key]: target}
        weights = concept.implications if is_listing else concept.preferences
        return {
            DETECTOR_INDEXES[name if weight > 0 else f"-{name}"]: target * abs(weight)
            for name, weight in weights.items()
        }

    def _resolve_concept(self, concept: Concept, polarity: Polarity) -> Concept | None:
        """Return the concept that a mention under polarity affirms, if any."""
        if polarity is Polarity.IGNORED:
            return None
        if polarity is Polarity.NEGATED:
            return self._concepts[concept.opposite_key] if concept.opposite_key else None
        if polarity is Polarity.SHARED:
            if concept.key in (UNQUALIFIED_POOL, "private_pool"):
                return self._concepts["community_pool"]
            if self._side is Side.LISTING and concept.is_private:
                return None
        return concept

    def _search_nested_keys(self, words: Words, min_length: int = 1) -> set[str]:
        """Return the concepts of the phrases in words that no look-alike covers."""
        keys: set[str] = set()
        look_alikes: list[tuple[int, int, str]] = []
        for length in range(min(len(words), MAX_NESTED_PHRASE_LENGTH), min_length - 1, -1):
            for start in range(len(words) - length + 1):
                end = start + length
                part = words[start:end]
                look_alikes += [(start, end, key) for key in self._look_alikes.get(part, ())]
                covered = {key for first, last, key in look_alikes if first <= start < end <= last}
                keys |= self._keys_by_phrase.get(part, set()) - covered
        return keys
