"""Recognizes a verb that the library does not list, by its form and by the words after it."""

from collections.abc import Sequence

from meantime.sorting.language.word_classes import get_word_class
from meantime.sorting.language.word_statistics import is_english_word
from meantime.sorting.steps.inflection import build_gerund
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.tokens import Token

PARTICLES = ("up", "down", "out", "off", "back")

_VERB_PREFIXES = ("re", "un", "de")
_MIN_PREFIXED_VERB_LENGTH = 6


def count_unlisted_verb_words(tokens: Sequence[Token]) -> int:
    """Return the number of words in the verb that starts `tokens`, or 0 if there is no verb."""
    if len(tokens) < 2 or not _can_start_command(tokens[0]):
        return 0
    if _precedes_object(tokens[0], tokens[1]):
        return 1
    if _is_two_word_verb(tokens):
        return 2
    return 1 if _has_verb_form(tokens[0]) else 0


def _can_start_command(token: Token) -> bool:
    library = load_library()
    function_classes = ("determiners", "prepositions", "lead_ins", "statement_markers")
    return (
        token.lower.isalpha()
        and token.key not in library.nouns["named_person"]
        and not any(token.lower in library.grammar[name] for name in function_classes)
    )


def _precedes_object(token: Token, next_token: Token) -> bool:
    """Whether `next_token` starts a new phrase: "regrout the shower", "squash old branches"."""
    library = load_library()
    if next_token.lower in ("the", "my", "our", "your"):
        return True
    if next_token.lower in ("a", "an", "all", "it"):
        return token.key not in library.known_nouns or _is_conjugable(token.lower)
    starts_noun_phrase = next_token.lower in library.grammar["leading_adjectives"] or (
        next_token.key in library.nouns["named_person"] and token.key not in library.known_nouns
    )
    is_modifier = token.lower in library.grammar["modifiers"] or token.key in library.nouns["room"]
    return starts_noun_phrase and not is_modifier and _is_conjugable(token.lower)


def _is_two_word_verb(tokens: Sequence[Token]) -> bool:
    """Tell "pare down the list" and "lazy load the images" from "crayon off the wall"."""
    library = load_library()
    if len(tokens) < 4 or tokens[2].lower not in library.grammar["bound_determiners"]:
        return False
    if tokens[1].lower in PARTICLES:
        return tokens[0].key not in library.nouns["product"] and _is_conjugable(tokens[0].lower)
    return tokens[1].lower in library.verbs and tokens[0].key not in library.known_nouns


def _has_verb_form(token: Token) -> bool:
    library = load_library()
    word = token.lower
    has_prefix = word.startswith(_VERB_PREFIXES) and len(word) >= _MIN_PREFIXED_VERB_LENGTH
    return token.key not in library.known_nouns and (
        word.endswith(("ize", "ify"))
        or get_word_class(word) == "verb"
        or (get_word_class(word) == "verb_or_noun" and _is_conjugable(word))
        or (has_prefix and word[2:] in library.verbs)
    )


def _is_conjugable(word: str) -> bool:
    return is_english_word(build_gerund(word))
