"""Finds listed phrases in a sequence of words. At each index the longest phrase wins."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from meantime.sorting.language.words import Words


class PhraseSet:
    def __init__(self, phrases: Iterable[str]) -> None:
        """Index `phrases`, each of which is one or more words separated by spaces."""
        self._phrases = {tuple(phrase.split()) for phrase in phrases}
        self._max_lengths_by_first_word = {
            words[0]: len(words) for words in sorted(self._phrases, key=len)
        }
        self.first_words = frozenset(self._max_lengths_by_first_word)

    def match_at(self, words: Sequence[str], index: int) -> int:
        """Return the word count of the longest phrase that starts at `index`, or 0."""
        if index >= len(words) or words[index] not in self.first_words:
            return 0
        candidate = tuple(words[index : index + self._max_lengths_by_first_word[words[index]]])
        while candidate and candidate not in self._phrases:
            candidate = candidate[:-1]
        return len(candidate)

    def find_ranges(self, words: Sequence[str]) -> list[tuple[int, int]]:
        """Return the start and end index of each phrase in `words`, without overlaps."""
        ranges = []
        end_index = 0
        for index, word in enumerate(words):
            can_start_phrase = word in self.first_words and index >= end_index
            if can_start_phrase and (length := self.match_at(words, index)):
                end_index = index + length
                ranges.append((index, end_index))
        return ranges

    def occurs_in(self, words: Sequence[str]) -> bool:
        return bool(self.find_ranges(words))


class PhraseMatch(NamedTuple):
    start_index: int
    end_index: int
    labels: Sequence[str]


class PhraseIndex:
    """A `PhraseSet` in which each phrase has one or more labels."""

    def __init__(self, labelled_phrases: Iterable[tuple[Words, str]]) -> None:
        self._labels_by_phrase: dict[Words, list[str]] = defaultdict(list)
        for phrase, label in dict.fromkeys(labelled_phrases):
            self._labels_by_phrase[phrase].append(label)
        self._phrase_set = PhraseSet(map(" ".join, self._labels_by_phrase))

    def find_matches(self, words: Words) -> list[PhraseMatch]:
        return [
            PhraseMatch(start, end, self._labels_by_phrase[words[start:end]])
            for start, end in self._phrase_set.find_ranges(words)
        ]
