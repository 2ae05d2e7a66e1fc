"""Corrects single typing errors in words of the classifier's vocabulary."""

from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from meantime.sorting.language.word_statistics import is_english_word

# A shorter unknown word is more often a name or an abbreviation than a typing error.
_MIN_MISSPELLED_WORD_LENGTH = 6


class SpellingIndex:
    def __init__(self, vocabulary: Iterable[str]) -> None:
        self._vocabulary = set(vocabulary)
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(self._vocabulary):
            self._words_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        """Return the known word that is one edit from a non-English `word`, or else `word`."""
        if len(word) < _MIN_MISSPELLED_WORD_LENGTH or word in self._vocabulary:
            return word
        if is_english_word(word):
            return word
        candidates = self._words_by_initial.get(word[0], [])
        match = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=1)
        return match[0] if match else word
