"""A match of the grammar, with the words around it."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from meantime.sorting.dates.reading import Reading
from meantime.sorting.dates.tokens import Token
from meantime.sorting.dates.vocabulary import WORD_SETS

SENTENCE_BREAKS = frozenset("\n.;!?")
CLAUSE_BREAKS = SENTENCE_BREAKS | {",", "and", "then", "also", "but", "so"}
NEARBY_TOKEN_COUNT = 8
MAX_VERB_DISTANCE = 3


@dataclass(frozen=True)
class Candidate:
    """A reading of `tokens[start_index:end_index]`."""

    tokens: Sequence[Token]
    start_index: int
    end_index: int
    reading: Reading

    @property
    def own_tokens(self) -> Sequence[Token]:
        return self.tokens[self.start_index : self.end_index]

    @property
    def first_key(self) -> str:
        return self.tokens[self.start_index].key

    @property
    def previous_key(self) -> str:
        return self.get_key(self.start_index - 1)

    @property
    def next_key(self) -> str:
        return self.get_key(self.end_index)

    @property
    def is_current_day(self) -> bool:
        own_keys = {token.key for token in self.own_tokens}
        return "today" in own_keys or ("this" in own_keys and bool(self.reading.day_part))

    def get_key(self, index: int) -> str:
        return self.tokens[index].key if 0 <= index < len(self.tokens) else ""

    @cached_property
    def preceding_keys(self) -> list[str]:
        """The nearby words before the candidate in its clause, nearest first."""
        return self._list_keys(range(self.start_index - 1, -1, -1))

    @cached_property
    def following_keys(self) -> list[str]:
        """The nearby words after the candidate in its clause, nearest first."""
        return self._list_keys(range(self.end_index, len(self.tokens)))

    def list_nearby_keys(self) -> list[str]:
        return self.preceding_keys + self.following_keys[:3]

    def _list_keys(self, indexes: range) -> list[str]:
        keys = []
        for index in indexes[:NEARBY_TOKEN_COUNT]:
            if self.tokens[index].key in CLAUSE_BREAKS:
                break
            keys.append(self.tokens[index].key)
        return keys


def includes_word(keys: Sequence[str], word_set_name: str) -> bool:
    return not WORD_SETS[word_set_name].isdisjoint(keys)


def is_at_boundary(candidate: Candidate) -> bool:
    if candidate.end_index == len(candidate.tokens):
        return True
    following = candidate.tokens[candidate.end_index]
    if following.key in ("-", "/", ",") and following.start == candidate.own_tokens[-1].end:
        # "3-bed" and "1,000" continue the number.
        remainder = candidate.tokens[candidate.end_index + 1 : candidate.end_index + 2]
        return not remainder or remainder[0].start > following.end or remainder[0].key == "\n"
    if following.key in WORD_SETS["measures"] or following.key in ('"', "'s"):
        return False
    return following.is_punctuation or following.key in WORD_SETS["continuations"]
