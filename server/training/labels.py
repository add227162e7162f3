"""Decides which detectors must fire on a phrase, and which the phrase says nothing about."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from training.concepts import RESIDENTS, Catalog, Detector, Form, PhraseGroup, Side
from training.text_rules import Words

MAX_NESTED_PHRASE_LENGTH = 6
# The other detectors of its concept that a phrase may fire. An idiom counts under any polarity, so
# firing it on a name would turn "no basement" into a request for one.
EQUIVALENT_FORMS = {
    Form.NAME: (Form.NAME, Form.STATEMENT),
    Form.STATEMENT: (Form.NAME, Form.STATEMENT, Form.IDIOM),
    Form.IDIOM: (Form.NAME, Form.STATEMENT, Form.IDIOM),
    Form.HINT: (),
}


@dataclass(frozen=True)
class Label:
    """Detector indexes. A detector in neither tuple must stay silent."""

    positive: tuple[int, ...] = ()
    unsupervised: tuple[int, ...] = ()


SILENT = Label()
UNSUPERVISED = -1


@dataclass(frozen=True)
class Segment:
    """Consecutive words with one label, and the classes of Polarity and Strength that apply."""

    words: Words
    label: Label = SILENT
    polarity: int = UNSUPERVISED
    strength: int = UNSUPERVISED


class Labeler:
    """Labels phrases for one side.

    A phrase often contains another concept's phrase ("walk to the beach bars"). The nested
    detector is left unsupervised, unless its concept is the opposite or lists a look-alike.
    """

    def __init__(self, catalog: Catalog, side: Side) -> None:
        self._catalog = catalog
        self._side = side
        self._indexes = {d: index for index, d in enumerate(catalog.detectors[side])}
        self._detectors_by_phrase: dict[Words, set[Detector]] = defaultdict(set)
        self._look_alikes: dict[Words, set[str]] = defaultdict(set)
        self._find_nested_detectors = cache(self._search_nested_detectors)
        for group in catalog.groups:
            for phrase in group.phrases if side in group.sides else ():
                if group.form:
                    self._detectors_by_phrase[phrase].add(Detector(group.concept_key, group.form))
                else:
                    self._look_alikes[phrase].add(group.concept_key)

    def is_known_phrase(self, phrase: Words) -> bool:
        return phrase in self._detectors_by_phrase

    def get_index(self, detector: Detector) -> int:
        return self._indexes[detector]

    def label_context(self, words: Words) -> Label:
        """Label words that are not meant to express anything, but may by chance."""
        return self._build_label(set(), self._find_nested_detectors(words))

    def label_foreign_phrase(self, phrase: Words, concept_key: str) -> Label:
        """Label a phrase that only the other side learns. It expresses at most its own concept."""
        own_detectors = {Detector(concept_key, form) for form in Form}
        return self._build_label(set(), self._find_nested_detectors(phrase) | own_detectors)

    def label_affirmed_idiom(self, words: Words, concept_key: str) -> Label:
        """Label an idiom without its negation: "very handy" is not "not very handy"."""
        opposite_key = self._catalog.concepts[concept_key].opposite_key or concept_key
        related = {Detector(key, form) for key in (concept_key, opposite_key) for form in Form}
        unsupervised = related | self._find_nested_detectors(words)
        return self._build_label(set(), unsupervised - {Detector(concept_key, Form.IDIOM)})

    def label_phrase(self, phrase: Words, group: PhraseGroup) -> Label:
        key = group.concept_key
        positives = self._detectors_by_phrase.get(phrase, set())
        if group.form is None:
            others = {d for d in self._find_nested_detectors(phrase) if d.concept_key != key}
            return self._build_label(positives, others)

        equivalents = {Detector(key, form) for form in EQUIVALENT_FORMS[group.form]}
        if key == RESIDENTS:
            # Text about people must not express an attribute, whatever words it contains.
            return self._build_label({Detector(key, group.form)}, equivalents)
        if group.form is Form.IDIOM:
            return self._build_label(positives, equivalents | self._find_nested_detectors(phrase))
        # In a note the longer phrase wins: "fenced yard" does not also ask for a big yard.
        is_request = self._side is Side.NOTE and group.form is Form.NAME
        nested = self._find_nested_detectors(phrase, 2 if is_request else 1)
        compatible = {detector for detector in nested if not self._is_opposite(detector, key)}
        return self._build_label(positives, equivalents | compatible)

    def has_nested_opposite(self, phrase: Words, concept_key: str) -> bool:
        return any(self._is_opposite(d, concept_key) for d in self._find_nested_detectors(phrase))

    def _is_opposite(self, detector: Detector, concept_key: str) -> bool:
        return self._catalog.concepts[detector.concept_key].opposite_key == concept_key

    def _search_nested_detectors(self, words: Words, min_length: int = 1) -> set[Detector]:
        """Return the detectors of the phrases in words that no look-alike covers."""
        detectors: set[Detector] = set()
        look_alikes: list[tuple[int, int, str]] = []
        for length in range(min(len(words), MAX_NESTED_PHRASE_LENGTH), min_length - 1, -1):
            for start in range(len(words) - length + 1):
                end = start + length
                part = words[start:end]
                look_alikes += [(start, end, key) for key in self._look_alikes.get(part, ())]
                for detector in self._detectors_by_phrase.get(part, ()):
                    keys = [key for first, last, key in look_alikes if first <= start < end <= last]
                    if detector.concept_key not in keys:
                        detectors.add(detector)
        return detectors

    def _build_label(self, positives: set[Detector], unsupervised: set[Detector]) -> Label:
        return Label(
            tuple(self._indexes[detector] for detector in positives),
            tuple(self._indexes[d] for d in unsupervised if d in self._indexes),
        )
