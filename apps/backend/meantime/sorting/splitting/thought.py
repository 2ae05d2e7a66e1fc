"""The units that the splitting stages produce."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from functools import cached_property

from meantime.sorting.language.tokens import Token
from meantime.sorting.language.word_classes import get_word_class
from meantime.sorting.language.words import split_words
from meantime.sorting.splitting.cues import UNDATED_PHRASES

MODIFIED_CLASSES = frozenset({"noun", "plural", "bare_noun", "gerund"})


class Role(StrEnum):
    ITEM = "item"
    SITUATION = "situation"
    """A problem or an event: context for a neighbouring item, or else an item by itself."""
    BACKGROUND = "background"
    """What happened or how things stand: a note on a neighbouring item."""
    DETAIL = "detail"
    """A comment on the item before it."""
    CHATTER = "chatter"
    FINISHED = "finished"
    RETRACTION = "retraction"
    """Withdraws the item before it."""


@dataclass(frozen=True)
class Clause:
    text: str
    tokens: list[Token]
    role: Role
    offset: int
    """Where `text` starts in its row, to which the positions of `tokens` refer."""
    full_text: str
    """`text` with its closing marks, and "so" where that ties it to the clause before."""

    @property
    def separator(self) -> frozenset[str]:
        return self.tokens[0].separator

    @cached_property
    def words(self) -> list[str]:
        return [token.word for token in self.tokens]

    @cached_property
    def is_undated(self) -> bool:
        """Whether the clause says "someday" or the like, but not as in "long term parking"."""
        words = split_words(self.text)
        return any(
            not _modifies_noun(words, start, end)
            for start, end in UNDATED_PHRASES.find_ranges(words)
        )


@dataclass(eq=False)
class Thought:
    """Everything that the capture says about one item."""

    clause: Clause
    preceding_context: list[Clause] = field(default_factory=list)
    following_context: list[Clause] = field(default_factory=list)
    background: list[Clause] = field(default_factory=list)
    """Nearby remarks with no clear tie to this item. They only go to its notes."""
    list_entries: list[str] = field(default_factory=list)
    """Rows that belong to this item and are no items themselves, as in a shopping list."""
    omitted_verb: str | None = None
    """The verb of the thought before, where `clause` is only another object of it."""
    opening_date: str | None = None
    """The date phrase that opens an earlier clause of the sentence and may date this one too."""
    headings: tuple[str, ...] = ()
    """Outermost first."""
    parent: "Thought | None" = None
    """The item under which this one was written."""

    @property
    def clauses(self) -> list[Clause]:
        return [*self.preceding_context, self.clause, *self.following_context]

    @property
    def tokens(self) -> list[Token]:
        return [token for clause in self.clauses for token in clause.tokens]

    @property
    def full_text(self) -> str:
        clause_texts = (clause.full_text for clause in (*self.background, *self.clauses))
        return ", ".join([*clause_texts, *self.list_entries])


def _modifies_noun(words: Sequence[str], start: int, end: int) -> bool:
    """Return whether `words[start:end]` stand before a noun, as in "the long term plan"."""
    if end == len(words):
        return False
    next_class = get_word_class(words[end])
    follows_article = start > 0 and get_word_class(words[start - 1]) == "article"
    return next_class in MODIFIED_CLASSES or (follows_article and next_class == "noun_or_verb")
