"""Word normalization and phrase lookup."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import lru_cache
from typing import NamedTuple

from Stemmer import Stemmer

Words = tuple[str, ...]

_APOSTROPHE_OR_ACCENT = re.compile(r"['’‘`\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+")
_PLURAL_ENDING = re.compile(r"(?:(?<=ch|sh|ss|to)es|(?<=x)es|(?<![su])s)$")
_MIN_PLURAL_LENGTH = 4


def split_words(text: str) -> Words:
    """Return the words of `text` in lower case, without accents or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return tuple(_WORD.findall(_APOSTROPHE_OR_ACCENT.sub("", decomposed_text)))


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A stemmer instance holds state, so threads cannot share one.
    return str(Stemmer("english").stemWord(word))


@lru_cache(maxsize=100_000)
def singularize_word(word: str) -> str:
    """Return a key shared by a noun's singular and plural; "training" and "train" stay apart."""
    if len(word) < _MIN_PLURAL_LENGTH:
        return word
    singular = _PLURAL_ENDING.sub("", word)
    return f"{singular[:-2]}y" if singular.endswith("ie") else singular


def split_stems(text: str) -> Words:
    return tuple(map(stem_word, split_words(text)))


def split_singulars(text: str) -> Words:
    return tuple(map(singularize_word, split_words(text)))


class PhraseMatch(NamedTuple):
    start_index: int
    end_index: int
    labels: Sequence[str]


class PhraseIndex:
    """Finds labelled phrases in a word sequence. At each position the longest phrase wins."""

    def __init__(self, labelled_phrases: Iterable[tuple[Words, str]]) -> None:
        self._labels_by_phrase: dict[Words, list[str]] = defaultdict(list)
        self._max_length_by_first_word: dict[str, int] = {}
        for phrase, label in labelled_phrases:
            if label not in self._labels_by_phrase[phrase]:
                self._labels_by_phrase[phrase].append(label)
            max_length = self._max_length_by_first_word.get(phrase[0], 0)
            self._max_length_by_first_word[phrase[0]] = max(max_length, len(phrase))

    def find_matches(self, words: Words) -> list[PhraseMatch]:
        matches: list[PhraseMatch] = []
        next_free_index = 0
        for index, word in enumerate(words):
            can_start_phrase = index >= next_free_index and word in self._max_length_by_first_word
            if can_start_phrase and (match := self._match_at(words, index)):
                matches.append(match)
                next_free_index = match.end_index
        return matches

    def _match_at(self, words: Words, start_index: int) -> PhraseMatch | None:
        max_length = self._max_length_by_first_word[words[start_index]]
        for end_index in range(min(start_index + max_length, len(words)), start_index, -1):
            if labels := self._labels_by_phrase.get(words[start_index:end_index]):
                return PhraseMatch(start_index, end_index, labels)
        return None
