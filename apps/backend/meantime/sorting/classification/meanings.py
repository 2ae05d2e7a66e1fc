"""Interprets the names that users give to their categories and places."""

from collections.abc import Sequence
from dataclasses import dataclass

from meantime.sorting.classification.data_files import read_tables, split_entries
from meantime.sorting.language.phrases import PhraseIndex
from meantime.sorting.language.words import split_singulars


@dataclass(frozen=True)
class Meaning:
    names: str
    labels: Sequence[str] = ()
    """The model labels that an item of this category or place can have, the closest first."""
    topics: Sequence[str] = ()
    """If not empty, the item must also have one of these topics."""
    synonyms: Sequence[str] = ()
    """Words by which a capture can refer to a place of this type, whatever its name."""


class MeaningIndex:
    def __init__(self, file_name: str) -> None:
        self.meanings = read_tables(file_name, Meaning)
        self._name_index = PhraseIndex(
            (split_singulars(name), key)
            for key, meaning in self.meanings.items()
            for name in split_entries(meaning.names)
        )

    def find_meanings(self, name: str) -> list[Meaning]:
        """Return the meaning of each known phrase in `name`; "Kids & school" has two."""
        matches = self._name_index.find_matches(split_singulars(name))
        return [self.meanings[key] for match in matches for key in match.labels]

    def find_sole_meaning(self, name: str) -> Meaning | None:
        """Return the meaning of a name that is one known phrase; "Sam's house" has none."""
        words = tuple(word for word in split_singulars(name) if word not in ("the", "my", "our"))
        matches = self._name_index.find_matches(words)
        if matches and matches[0].end_index - matches[0].start_index == len(words):
            return self.meanings[matches[0].labels[0]]
        return None
