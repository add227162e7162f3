"""Decides which detectors must fire on a phrase, and which the phrase says nothing about."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from training.concepts import RESIDENTS, Catalog, Detector, Form, PhraseGroup, Side
from training.text_rules import Words

MAX_NESTED_PHRASE_LENGTH = 6


@dataclass(frozen=True)
class Label:
    """Detector indexes. A detector in neither tuple must stay silent."""

    positive: tuple[int, ...] = ()
    unsupervised: tuple[int, ...] = ()


class Labeler:
    """Labels phrases for one side.

    A phrase often contains another concept's phrase ("walk to the beach bars"). The nested concept
    is left unsupervised, unless it is the opposite or lists the phrase as a look-alike.
    """

    def __init__(self, catalog: Catalog, side: Side) -> None:
        self._catalog = catalog
        self._indexes = {detector: index for index, detector in enumerate(catalog.detectors)}
        self._indexes_by_concept: dict[str, list[int]] = defaultdict(list)
        for detector, index in self._indexes.items():
            self._indexes_by_concept[detector.concept_key].append(index)
        self._detectors_by_phrase: dict[Words, set[Detector]] = defaultdict(set)
        self._look_alikes: dict[Words, set[str]] = defaultdict(set)
        for group in catalog.groups:
            for phrase in group.phrases if side in group.sides else ():
                if group.form:
                    self._detectors_by_phrase[phrase].add(Detector(group.concept_key, group.form))
                else:
                    self._look_alikes[phrase].add(group.concept_key)
        self.find_nested_concepts = cache(self._find_nested_concepts)

    def is_known_phrase(self, phrase: Words) -> bool:
        return phrase in self._detectors_by_phrase

    def get_index(self, detector: Detector) -> int:
        return self._indexes[detector]

    def label_context(self, words: Words) -> Label:
        """Label words that are not meant to express anything, but may by chance."""
        return self._build_label(set(), self.find_nested_concepts(words))

    def label_phrase(self, phrase: Words, group: PhraseGroup) -> Label:
        key = group.concept_key
        detectors = self._detectors_by_phrase.get(phrase, set())
        nested_keys = self.find_nested_concepts(phrase)
        if key == RESIDENTS:
            # Text about people must not express an attribute, whatever words it contains.
            if group.form:
                return self._build_label({Detector(key, group.form)}, {key})
            return self._build_label(detectors, nested_keys - {key})
        if group.form is None:
            return self._build_label(detectors, self._indexes_by_concept.keys() - {key})
        if group.form is not Form.IDIOM:
            nested_keys = nested_keys - self._find_contradicting_keys(key, nested_keys)
        return self._build_label(detectors, nested_keys | {key})

    def has_nested_opposite(self, phrase: Words, concept_key: str) -> bool:
        return bool(self._find_contradicting_keys(concept_key, self.find_nested_concepts(phrase)))

    def _find_contradicting_keys(self, concept_key: str, keys: set[str]) -> set[str]:
        return {key for key in keys if self._catalog.concepts[key].opposite_key == concept_key}

    def _find_nested_concepts(self, words: Words) -> set[str]:
        nested_keys: set[str] = set()
        look_alike_keys: set[str] = set()
        for start in range(len(words)):
            for end in range(start + 1, min(len(words), start + MAX_NESTED_PHRASE_LENGTH) + 1):
                part = words[start:end]
                detectors = self._detectors_by_phrase.get(part, ())
                nested_keys.update(detector.concept_key for detector in detectors)
                look_alike_keys.update(self._look_alikes.get(part, ()))
        return nested_keys - look_alike_keys

    def _build_label(self, detectors: set[Detector], unsupervised_keys: set[str]) -> Label:
        return Label(
            tuple(self._indexes[detector] for detector in detectors),
            tuple(index for key in unsupervised_keys for index in self._indexes_by_concept[key]),
        )
