"""Word normalization and phrase lookup."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache

import snowballstemmer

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
    return str(snowballstemmer.stemmer("english").stemWord(word))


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


@dataclass(frozen=True)
class PhraseMatch:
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
        start_index = 0
        while start_index < len(words):
            match = self._match_at(words, start_index)
            if match:
                matches.append(match)
            start_index = match.end_index if match else start_index + 1
        return matches

    def _match_at(self, words: Words, start_index: int) -> PhraseMatch | None:
        max_length = self._max_length_by_first_word.get(words[start_index], 0)
        for end_index in range(min(start_index + max_length, len(words)), start_index, -1):
            if labels := self._labels_by_phrase.get(words[start_index:end_index]):
                return PhraseMatch(start_index, end_index, labels)
        return None
