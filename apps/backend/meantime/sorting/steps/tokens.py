"""Splits a title into words with lookup keys, correcting case, abbreviations and typos."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property, lru_cache
from itertools import pairwise

from meantime.sorting.language.word_statistics import is_english_word
from meantime.sorting.steps.inflection import normalize_phrase, normalize_word
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.spelling import (
    correct_typo,
    is_surname,
    is_unlisted_acronym,
    is_unlisted_common_word,
    restore_brand_case,
    restore_possessives,
    restore_punctuation,
)

_TYPED_ACRONYM_LENGTH = 3
_TOKEN = re.compile(r'"[^"]+"|“[^”]+”|' + r"(?:[^\s(),:;]|[,:](?=[\d/]))+|[(),:;]")
_BRACKETED_LABEL = re.compile(r"^\[([^]]+)\] (?=\S)")
_SPACE_INSIDE_PUNCTUATION = re.compile(r" (?=[),:;])|(?<=\() ")


@dataclass(frozen=True)
class Token:
    text: str
    """The word as it is shown in a step."""
    key: str

    @cached_property
    def lower(self) -> str:
        return self.text.lower()


def tokenize_title(title: str) -> list[Token]:
    text = "".join(char for char in title if unicodedata.category(char) not in ("So", "Cf"))
    text = text.replace("\ufe0f", "").replace(" re: ", " re ").strip().rstrip(".!?…")
    # "Manuscript due" is about the manuscript, and "due" would be read as "dues".
    text = text.removesuffix(" due")
    text = _BRACKETED_LABEL.sub(r"\1: ", text)
    words = [
        expanded_word
        for word, next_word in pairwise([*_TOKEN.findall(restore_punctuation(text)), ""])
        for expanded_word in _expand_abbreviation(word, next_word).split()
    ]
    words = restore_brand_case(_capitalize_names(_normalize_case(restore_possessives(words))))
    return [_build_token(word) for word in words]


def join_tokens(tokens: Sequence[Token]) -> str:
    return _SPACE_INSIDE_PUNCTUATION.sub("", " ".join(token.text for token in tokens))


def enclose_tokens(tokens: Sequence[Token]) -> list[Token]:
    return [Token("(", "("), *tokens, Token(")", ")")]


def join_keys(tokens: Sequence[Token]) -> str:
    return " ".join(token.key for token in tokens)


def _expand_abbreviation(word: str, next_word: str) -> str:
    """Turn the "pickup" of "pickup milk" into "pick up", but not that of "pickup truck"."""
    library = load_library()
    is_modifier = normalize_phrase(f"{word} {next_word}") in library.nouns["verb_initial_compound"]
    return word if is_modifier else library.abbreviations.get(word.lower(), word)


def _normalize_case(words: Sequence[str]) -> list[str]:
    """Lower the common words that only sentence case, title case or caps lock capitalized."""
    if not words or not _is_common_word(words[0]):
        return _lower_unlisted_first_word(words)
    if any(word.islower() for word in words if len(word) > 3):
        return [_lower_first_word(words[0]), *words[1:]]
    if all(word.upper() == word for word in words):
        return [word.lower() if _is_common_word(word) else word for word in words]
    names = load_library().grammar["common_word_names"]
    return [_lower_first_word(words[0])] + [
        word.lower() if word.istitle() and _is_common_word(word) and word not in names else word
        for word in words[1:]
    ]


def _lower_first_word(word: str) -> str:
    is_mixed_case = word[0].islower()  # "iPad"
    return word if is_mixed_case or _is_typed_acronym(word) else word.lower()


def _lower_unlisted_first_word(words: Sequence[str]) -> list[str]:
    """Turn "Boardroom chairs" into "boardroom chairs"; "Henderson quote" is unchanged."""
    if len(words) < 2 or not words[0].istitle() or not words[1].islower():
        return list(words)
    is_name = normalize_word(words[0]) in load_library().nouns["proper_noun"]
    is_participle = words[0].endswith(("ed", "ing")) and is_english_word(words[0].lower())
    if is_name or not (is_participle or is_unlisted_common_word(words[0])):
        return list(words)
    return [words[0].lower(), *words[1:]]


def _capitalize_names(words: Sequence[str]) -> list[str]:
    return [
        word.capitalize() if word.islower() and _is_name(word, previous.lower()) else word
        for previous, word in pairwise(["", *words])
    ]


def _is_name(word: str, previous: str) -> bool:
    """Recognize a surname, and a name by the word before it: "dr okafor", "grandma jean"."""
    grammar = load_library().grammar
    if word.capitalize() in grammar["common_word_names"]:
        return previous in grammar["words_before_name"] or previous in grammar["personal_titles"]
    is_after_title = previous in grammar["personal_titles"] and not is_unlisted_common_word(word)
    return not _is_common_word(word) and (is_surname(word) or is_after_title)


def _is_typed_acronym(word: str) -> bool:
    """Whether `word` is like "SOW" or "KPIs", and not a verb in capitals such as "PAY"."""
    letters = word.removesuffix("s")
    is_noun = normalize_word(word) in load_library().known_nouns
    return len(letters) == _TYPED_ACRONYM_LENGTH and letters.isupper() and is_noun


@lru_cache(maxsize=50_000)
def _is_common_word(word: str) -> bool:
    library = load_library()
    key = normalize_word(word)
    return (
        key in library.common_words
        or word.lower() in library.verbs_by_gerund
        or (key not in library.nouns["proper_noun"] and correct_typo(key) in library.common_words)
    )


@lru_cache(maxsize=50_000)
def _build_token(word: str) -> Token:
    library = load_library()
    key = normalize_word(word)
    is_listed_acronym = word.lower().replace("-", "") in library.grammar["acronyms"]
    if is_listed_acronym or is_unlisted_acronym(word):
        is_typed_plural = word[:-1].isupper() and word.endswith("s") and len(word) > 2
        return Token(word if is_typed_plural else word.upper(), key)
    if word.islower() and key in library.nouns["proper_noun"]:
        return Token(word.capitalize(), key)
    if key in library.common_words or key in library.nouns["proper_noun"]:
        return Token(word, key)
    corrected_key = correct_typo(key)
    if corrected_key == key:
        return Token(word, key)
    # "Deprecated" is no misspelling of "deprecate".
    is_base_form = key == word.lower() and key not in (f"{corrected_key}d", f"{corrected_key}r")
    is_verb = corrected_key in library.verbs and is_base_form
    return Token(corrected_key if is_verb else word, corrected_key)
