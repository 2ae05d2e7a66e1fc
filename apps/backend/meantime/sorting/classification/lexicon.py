"""The vocabulary: which action a verb expresses, and which topic a noun belongs to."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from meantime.sorting.classification.data_files import read_sections
from meantime.sorting.language.phrases import PhraseIndex
from meantime.sorting.language.spelling import SpellingIndex
from meantime.sorting.language.word_statistics import is_english_word
from meantime.sorting.language.words import (
    Words,
    singularize_word,
    split_singulars,
    split_stems,
    split_words,
    stem_word,
)

NO_LABEL = "-"

# A shorter unknown word is more often a name or an abbreviation than a typing error.
_MIN_MISSPELLED_WORD_LENGTH = 6
_CAPITALIZED_AFTER_WORD = re.compile(r"(?<=[a-z] )[A-Z][a-z]{2,}")
_INFLECTED_WORD = re.compile(r".{3,}(?:ing|[^s]s)")
# What follows one of these is a purpose, a recipient or a reason, and not the title's object.
_OBJECT_TERMINATORS = frozenset(
    {"about", "after", "at", "because", "before", "for", "from", "in", "on", "re", "so", "that"}
    | {"to", "with"}
)


@dataclass(frozen=True)
class Topic:
    name: str
    category: str
    """Like `energy` and `place`: the label of a title that is one of `terms`, or `NO_LABEL`."""
    energy: str
    place: str
    terms: Sequence[str]


@dataclass(frozen=True)
class ParsedTitle:
    words: Words
    stems: Words
    action: str | None
    """The class of the leading verb: a section name in `actions.txt`."""
    later_actions: Sequence[str]
    topics: Sequence[str]
    """The topics of the words after the leading verb, in order of appearance."""
    object_topics: Sequence[str]
    """The topics of the object's last noun: "cake" in "order a birthday cake for Mum"."""
    head_stem: str | None
    """The last word of the object in a title with no verb: "soap" in "dish soap for the cabin"."""
    has_unknown_name: bool
    """Whether a capitalized word after the first is missing from the vocabulary."""
    has_abbreviation: bool
    """Whether a short word is neither English nor in the vocabulary, as in "update the wbs"."""


@cache
def load_topics() -> dict[str, Topic]:
    return {
        name: Topic(name, category, energy, place, body.split())
        for (name, category, energy, place), body in read_sections("topics/*.txt")
    }


@cache
def _build_topic_index() -> PhraseIndex:
    return PhraseIndex(
        (split_singulars(term), topic.name)
        for topic in load_topics().values()
        for term in topic.terms
    )


@cache
def _build_action_index() -> PhraseIndex:
    return PhraseIndex(
        (split_stems(verb), action)
        for (action,), body in read_sections("actions.txt")
        for verb in body.split()
    )


@cache
def _build_spelling_index() -> SpellingIndex:
    sections = [*read_sections("topics/*.txt"), *read_sections("actions.txt")]
    return SpellingIndex(word for _, body in sections for word in split_words(body))


@lru_cache(maxsize=50_000)
def _correct_spelling(word: str) -> str:
    """Return the vocabulary word that is one edit from a non-English `word`, or else `word`."""
    if len(word) < _MIN_MISSPELLED_WORD_LENGTH or is_english_word(word):
        return word
    return next(iter(_build_spelling_index().find_near_words(word)), word)


def parse_title(title: str) -> ParsedTitle:
    words = tuple(map(_correct_spelling, split_words(title)))
    stems = tuple(map(stem_word, words))
    singulars = tuple(map(singularize_word, words))
    verbs = _build_action_index().find_matches(stems)
    nouns = _build_topic_index().find_matches(singulars)

    known_indexes = {
        index for match in verbs + nouns for index in range(match.start_index, match.end_index)
    }
    unknown_words = {word for index, word in enumerate(words) if index not in known_indexes}
    names = split_words(" ".join(_CAPITALIZED_AFTER_WORD.findall(title)))

    leading_verb = verbs[0] if verbs and verbs[0].start_index == 0 else None
    if leading_verb and words[0].endswith("ation"):
        # The stemmer reduces "graduation" to the verb "graduate".
        leading_verb = None
    if leading_verb and nouns and nouns[0].start_index == 0:
        # "Book club" and "meeting prep" start with a noun phrase, "book flights" with a verb.
        if nouns[0].end_index > leading_verb.end_index or _INFLECTED_WORD.fullmatch(words[0]):
            leading_verb = None
        elif leading_verb.end_index < len(words):
            nouns = nouns[1:]

    object_end_index = next(
        (index for index, word in enumerate(words) if index and word in _OBJECT_TERMINATORS),
        len(words),
    )
    head_index = object_end_index - 1
    object_nouns = [noun for noun in nouns if noun.start_index < object_end_index]
    if not leading_verb and head_index not in known_indexes:
        # The known noun only modifies an unknown one: a "garden gala" is no part of a garden.
        object_nouns = []

    return ParsedTitle(
        words=words,
        stems=stems,
        action=leading_verb.labels[0] if leading_verb else None,
        later_actions=[verb.labels[0] for verb in verbs if verb.start_index > 0],
        topics=[topic for noun in nouns for topic in noun.labels],
        object_topics=object_nouns[-1].labels if object_nouns else [],
        head_stem=stems[head_index] if stems and not leading_verb else None,
        has_unknown_name=not unknown_words.isdisjoint(names),
        has_abbreviation=any(map(_is_abbreviation, unknown_words)),
    )


def _is_abbreviation(word: str) -> bool:
    return len(word) < _MIN_MISSPELLED_WORD_LENGTH and word.isalpha() and not is_english_word(word)
