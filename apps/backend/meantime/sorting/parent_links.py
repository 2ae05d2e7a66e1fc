"""Links each item to the project or goal of the same capture that the text ties it to."""

from collections.abc import Sequence

from meantime.fields import ItemKind
from meantime.sorting.language.phrases import PhraseSet
from meantime.sorting.language.topics import get_noun_stems, get_topics
from meantime.sorting.normalization import PARENT_KINDS
from meantime.sorting.splitting import Thought

LINKING_PHRASES = PhraseSet(["for that", "for this", "for it", "towards that", "as part of"])
LINKING_OPENERS = (
    "first",
    "start by",
    "step one",
    "the first step",
    "which means",
    "to get there",
    "to do that",
    "for that",
    "that means",
)


def find_parent_indexes(thoughts: Sequence[Thought], kinds: Sequence[ItemKind]) -> list[int | None]:
    """Return, for each of `thoughts`, the index of its parent or None. `kinds` are theirs."""
    indexes = {thought: index for index, thought in enumerate(thoughts)}
    subjects = [get_noun_stems(thought.tokens) | _name_topics(thought) for thought in thoughts]
    candidates = [index for index, kind in enumerate(kinds) if kind in PARENT_KINDS]
    parent_indexes: list[int | None] = []
    for index, thought in enumerate(thoughts):
        if thought.parent:
            parent_indexes.append(indexes[thought.parent])
        elif kinds[index] != "task":
            parent_indexes.append(None)
        elif index - 1 in candidates and _announces_step(thought):
            parent_indexes.append(index - 1)
        elif index - 2 in candidates and _continues_steps(thought, thoughts[index - 1]):
            parent_indexes.append(index - 2)
        else:
            related = [other for other in candidates if subjects[other] & subjects[index]]
            parent_indexes.append(min(related, key=lambda other: abs(other - index), default=None))
    return parent_indexes


def _name_topics(thought: Thought) -> set[str]:
    return {f"topic:{topic}" for topic in get_topics(thought.tokens)}


def _announces_step(thought: Thought) -> bool:
    clause = thought.clause
    return (
        "so" in clause.separator
        or clause.text.lower().startswith(LINKING_OPENERS)
        or LINKING_PHRASES.occurs_in(clause.words)
    )


def _continues_steps(thought: Thought, previous: Thought) -> bool:
    separator = thought.clause.separator
    return bool(separator) and separator <= {"and", "comma", "then"} and _announces_step(previous)
