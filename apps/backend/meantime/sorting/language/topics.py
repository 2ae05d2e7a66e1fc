"""Decides whether two clauses are about the same subject."""

from collections.abc import Iterable

from meantime.sorting.data_files import read_toml
from meantime.sorting.language.lexicon import DATA_DIRECTORY
from meantime.sorting.language.tokens import Token
from meantime.sorting.language.word_classes import NOUN_CLASSES
from meantime.sorting.language.words import stem_word

SUBJECT_CLASSES = NOUN_CLASSES | {"genitive"}
GENERIC_NOUNS = frozenset({"work", "home", "house", "people", "book", "books"})


def _load_topics_by_stem() -> dict[str, set[str]]:
    topics_by_stem: dict[str, set[str]] = {}
    for topic, words in read_toml(DATA_DIRECTORY / "topics.toml").items():
        for word in words.split():
            topics_by_stem.setdefault(stem_word(word), set()).add(topic)
    return topics_by_stem


TOPICS_BY_STEM = _load_topics_by_stem()


def get_noun_stems(tokens: Iterable[Token]) -> set[str]:
    return {
        stem_word(token.word)
        for token in tokens
        if token.word_class in SUBJECT_CLASSES and token.word not in GENERIC_NOUNS
    }


def get_topics(tokens: Iterable[Token]) -> set[str]:
    """Return the names of the topics in topics.toml to which a word of `tokens` belongs."""
    return {topic for token in tokens for topic in TOPICS_BY_STEM.get(stem_word(token.word), ())}
