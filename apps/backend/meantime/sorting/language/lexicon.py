"""The word lists in `data/`, and phrase lookup."""

import tomllib
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


class PhraseSet:
    """Phrases of one or more words, matched against a word sequence."""

    def __init__(self, phrases: Iterable[str]) -> None:
        self._phrases_by_first_word: dict[str, list[list[str]]] = {}
        for words in sorted((phrase.split() for phrase in phrases), key=len, reverse=True):
            self._phrases_by_first_word.setdefault(words[0], []).append(words)

    @property
    def first_words(self) -> frozenset[str]:
        return frozenset(self._phrases_by_first_word)

    def match_at(self, words: Sequence[str], index: int) -> int:
        """Return the word count of the longest phrase that starts at `index`, or 0."""
        if index >= len(words):
            return 0
        for phrase in self._phrases_by_first_word.get(words[index], ()):
            if list(words[index : index + len(phrase)]) == phrase:
                return len(phrase)
        return 0

    def occurs_in(self, words: Sequence[str]) -> bool:
        return any(self.match_at(words, index) for index in range(len(words)))


def _invert_word_lists(word_lists: dict[str, str]) -> dict[str, str]:
    """Map each word to the name of the first list that contains it."""
    return {word: name for name, words in reversed(word_lists.items()) for word in words.split()}


_words = read_toml(DATA_DIRECTORY / "words.toml")
_verbs = read_toml(DATA_DIRECTORY / "verbs.toml")

ABBREVIATIONS = frozenset(_words["abbreviations"].split())
ACRONYMS = frozenset(_words["acronyms"].split())
SPELLINGS: dict[str, str] = _words["spellings"]
TRANSITIONS = PhraseSet(_words["transitions"])
CONNECTORS = _invert_word_lists(_words["connectors"])
COPULAS = frozenset(_words["copulas"]["words"].split())
CLOSED_CLASSES = _invert_word_lists(_words["classes"])
VERBS = frozenset(_verbs["base_forms"].split())
IRREGULAR_VERB_FORMS = _invert_word_lists(_verbs["irregular_forms"])
GOODS = frozenset(read_toml(DATA_DIRECTORY / "goods.toml")["words"].split())
