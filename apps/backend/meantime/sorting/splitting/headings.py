"""Tells the kinds of heading apart."""

from collections.abc import Sequence

from meantime.sorting.language.tokens import DATE, INTENT, LEAD_INS, MODAL, Token
from meantime.sorting.language.word_classes import VERB_CLASSES
from meantime.sorting.splitting.cues import (
    COLLECTION_WORDS,
    GENERIC_HEADING_WORDS,
    LABEL_WORDS,
    MESSAGE_NOUNS,
)

LIST_NOUNS = ("things", "stuff", "jobs", "tasks", "reminder")
PROJECT_LABELS = ("project", "goal")


def is_generic_heading(tokens: Sequence[Token]) -> bool:
    """Return whether the heading says nothing about its rows, as "Jobs to do" does."""
    return GENERIC_HEADING_WORDS.issuperset(_get_words(tokens))


def is_label(tokens: Sequence[Token]) -> bool:
    """Return whether the heading only files its rows, as "Work stuff" and "Urgent" do."""
    return all(word in GENERIC_HEADING_WORDS or word in LABEL_WORDS for word in _get_words(tokens))


def announces_list(tokens: Sequence[Token]) -> bool:
    """Return whether a spoken clause is like "things for today" or "three jobs for the shop"."""
    words = [token.word for token in tokens]
    if tokens[0].word_class == "number" and words[2:3] == ["for"]:
        return words[1] in LIST_NOUNS
    return any(word in LIST_NOUNS for word in words) and is_generic_heading(tokens)


def is_idea_heading(tokens: Sequence[Token]) -> bool:
    """Return whether the heading announces one idea, as "Business idea" does."""
    return tokens[-1].word in ("idea", "thought")


def is_source_heading(tokens: Sequence[Token]) -> bool:
    """Return whether the heading introduces a quoted message, as "Email from the school" does."""
    return len(tokens) > 2 and tokens[0].word in MESSAGE_NOUNS and tokens[1].word == "from"


def is_collection_heading(tokens: Sequence[Token]) -> bool:
    """Return whether the heading introduces things to buy or to pack."""
    return not COLLECTION_WORDS.isdisjoint(_get_words(tokens))


def is_item_heading(tokens: Sequence[Token]) -> bool:
    """Return whether the heading is itself an item, as "Plan Dad's 70th" is."""
    if is_label(tokens):
        return False
    starts_with_action = len(tokens) > 1 and (
        tokens[0].word in LEAD_INS
        or tokens[0].word_class in VERB_CLASSES - {"noun_or_verb"}
        or tokens[0].word == "plan"
        or (tokens[0].word_class == "noun_or_verb" and tokens[1].word_class == "article")
    )
    return starts_with_action or any(token.word in PROJECT_LABELS for token in tokens)


def _get_words(tokens: Sequence[Token]) -> list[str]:
    return [token.word for token in tokens if token.word not in (DATE, INTENT, MODAL)]
