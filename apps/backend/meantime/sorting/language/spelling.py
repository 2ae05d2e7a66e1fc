"""Finds the words of a vocabulary that a typing error may stand for."""

from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA


class SpellingIndex:
    def __init__(self, vocabulary: Iterable[str]) -> None:
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(set(vocabulary)):
            self._words_by_initial[word[0]].append(word)

    def find_near_words(self, word: str) -> list[str]:
        """Return the words within one edit of `word` that share its initial, nearest first."""
        candidates = self._words_by_initial.get(word[:1], [])
        matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=1)
        return [near_word for near_word, _, _ in matches]
