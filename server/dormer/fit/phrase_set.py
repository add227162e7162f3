"""A set of short phrases that is searched for in a list of words."""

from collections.abc import Iterable, Sequence


class PhraseSet:
    def __init__(self, phrases: Iterable[str]) -> None:
        self._phrases = {tuple(phrase.split(" ")) for phrase in phrases}
        self._first_words = {phrase[0] for phrase in self._phrases}
        self._lengths = sorted({len(phrase) for phrase in self._phrases}, reverse=True)

    def occurs_in(self, words: Sequence[str]) -> bool:
        return not self._first_words.isdisjoint(words) and any(
            tuple(words[start : start + length]) in self._phrases
            for start, word in enumerate(words)
            if word in self._first_words
            for length in self._lengths
        )

    def measure_suffix(self, words: Sequence[str]) -> int:
        """Return the word count of the longest phrase that words end in, or 0."""
        for length in self._lengths:
            if length <= len(words) and tuple(words[-length:]) in self._phrases:
                return length
        return 0
