"""Restores the punctuation, case and spelling that a hastily typed or exported title lost."""

import re
from collections.abc import Sequence
from functools import cache
from itertools import pairwise

from meantime.sorting.language.word_statistics import (
    get_association,
    get_log_probability,
    is_english_word,
)
from meantime.sorting.steps.library import load_library

_DETACHED_S = re.compile(r"\b([A-Za-z][A-Za-z\d-]+) s\b(?![-/.'’&])")
_FINAL_FORM_NUMBER = re.compile(r"(?<= )w (\d)$", re.IGNORECASE)
_ACRONYM_SHAPE = re.compile(r"[a-z]{2,3}|[b-df-hj-np-tv-xz]{4}")
_REPEATED_LETTER = re.compile(r"(.)\1")
_MIN_TYPO_LENGTH = 5
_MIN_LONG_WORD_LENGTH = 7
_MIN_SURNAME_ASSOCIATION = 1.0
_MIN_COUNT_NOUN_MARGIN = 0.29
# "The" needs more evidence because it also precedes names: "the Edinburgh office".
_MIN_ASSOCIATIONS_BY_ARTICLE = {"a": 0.0, "an": 0.0, "the": 0.25}


def restore_punctuation(title: str) -> str:
    """Turn "dad s w 2" into "dad’s W-2"."""
    spellings = load_library().phrase_spellings
    title = _compile_phrase_pattern().sub(lambda match: spellings[match[0].casefold()], title)
    return _DETACHED_S.sub(_attach_s, _FINAL_FORM_NUMBER.sub(r"W-\1", title))


def restore_possessives(words: Sequence[str]) -> list[str]:
    """Turn "moms gift" into "mom’s gift", but not "James" into "Jame’s"."""
    return [
        f"{word[:-1]}’s" if _is_possessive(word.lower(), next_word.lower()) else word
        for word, next_word in pairwise([*words, ""])
    ]


def restore_brand_case(words: Sequence[str]) -> list[str]:
    """Capitalize each two-word brand name in `words`, as "home depot"."""
    restored_words = list(words)
    for index, pair in enumerate(pairwise(words)):
        name = " ".join(map(str.capitalize, pair))
        if name in load_library().grammar["brand_names"]:
            restored_words[index : index + 2] = name.split()
    return restored_words


def is_unlisted_acronym(word: str) -> bool:
    """Whether `word` is not English, and is very short or has no vowel: "msa", "nctm"."""
    word = word.lower()
    if not _ACRONYM_SHAPE.fullmatch(word):
        return False
    return not is_english_word(word) and word not in load_library().grammar["short_words"]


def is_unlisted_common_word(word: str) -> bool:
    """Whether `word` often follows an article, unlike a name."""
    word = word.lower()
    return is_english_word(word) and any(
        get_association(article, word) > min_association
        for article, min_association in _MIN_ASSOCIATIONS_BY_ARTICLE.items()
    )


def is_count_noun(word: str) -> bool:
    """Whether `word` follows "a" much more readily than "some" or "of": "key", but not "glue"."""
    if not is_english_word(word):
        return False
    after_article = max(get_association("a", word), get_association("an", word))
    after_quantity = max(get_association("some", word), get_association("of", word), 0)
    return after_article - after_quantity >= _MIN_COUNT_NOUN_MARGIN


def is_surname(word: str) -> bool:
    return (
        is_english_word(word)
        and get_association("mr", word) > _MIN_SURNAME_ASSOCIATION
        and not is_unlisted_common_word(word)
    )


def correct_typo(key: str) -> str:
    """Return the library word that `key` is a misspelling of, or else `key`."""
    if len(key) < _MIN_TYPO_LENGTH or (len(key) == _MIN_TYPO_LENGTH and is_english_word(key)):
        return key
    near_words = load_library().spelling_index.find_near_words(key)
    return next((word for word in near_words if _is_likely_typo(key, word)), key)


def _is_possessive(word: str, next_word: str) -> bool:
    library = load_library()
    name = word.removesuffix("s")
    return (
        name in library.nouns["named_person"]
        and word not in library.grammar["personal_titles"]
        and get_log_probability(name) > get_log_probability(word)
        and next_word.isalpha()
        and next_word not in library.grammar["prepositions"]
    )


def _is_likely_typo(word: str, spelling: str) -> bool:
    """Tell a typo from a different word ("batter", "butter") at an edit distance of one."""
    is_transposition = sorted(word) == sorted(spelling)
    is_doubling = _REPEATED_LETTER.sub(r"\1", word) == _REPEATED_LETTER.sub(r"\1", spelling)
    is_long_non_word = len(spelling) >= _MIN_LONG_WORD_LENGTH and not is_english_word(word)
    return is_transposition or is_doubling or is_long_non_word


@cache
def _compile_phrase_pattern() -> re.Pattern[str]:
    phrases = "|".join(map(re.escape, load_library().phrase_spellings))
    return re.compile(rf"(?<!\S)(?:{phrases})(?!\S)", re.IGNORECASE | re.ASCII)


def _attach_s(match: re.Match[str]) -> str:
    """Return a plural for an acronym and a possessive for any other word."""
    word = match[1]
    is_acronym = word.lower().replace("-", "") in load_library().grammar["acronyms"]
    return f"{word.upper()}s" if is_acronym else f"{word}’s"
