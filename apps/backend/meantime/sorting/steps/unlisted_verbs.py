"""Recognizes a verb that no recipe lists, by its form and by the words after it."""

from collections.abc import Sequence

from meantime.sorting.language.word_classes import get_word_class
from meantime.sorting.language.word_statistics import is_english_word
from meantime.sorting.steps.compounds import is_common_pair, is_compound_noun
from meantime.sorting.steps.inflection import build_gerund, is_plural
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.tokens import Token, join_keys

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
    return 1 if starts_with_leading_verb(tokens) or _has_verb_form(tokens[0]) else 0


def starts_with_leading_verb(tokens: Sequence[Token]) -> bool:
    """Whether `tokens` start with a word of leading_verbs.toml that is a verb in this title."""
    grammar = load_library().grammar
    if len(tokens) < 2 or tokens[1].lower == "of" or tokens[1].lower in grammar["clause_markers"]:
        return False
    if tokens[0].lower in grammar["likely_verbs"]:
        return not _is_compound(tokens[0], tokens[1])
    return tokens[0].lower in grammar["possible_verbs"] and has_separate_object(tokens)


def has_separate_object(tokens: Sequence[Token]) -> bool:
    """Tell "chip fallen branches" and "quiz Eli" from "chip clips" and "net income report"."""
    library = load_library()
    first, second = tokens[:2]
    is_name = second.text.istitle() or second.lower in library.nouns["named_person"]
    if is_name or second.lower in library.grammar["pronouns"]:
        return True
    if _is_compound(first, second) or is_common_pair(first.lower, second.lower):
        return False
    if len(tokens) == 2:
        return is_plural([second.lower]) and second.key in library.nouns["food"]
    third = tokens[2]
    if any(token.lower in library.grammar["prepositions"] for token in (second, third)):
        return False
    return (
        _is_adjective(second)
        or second.key in library.nouns["room"]
        or join_keys([second, third]) in library.known_nouns
        or is_common_pair(second.lower, third.lower)
    )


def _is_compound(first: Token, second: Token) -> bool:
    is_listed = join_keys([first, second]) in load_library().known_nouns
    return is_listed or is_compound_noun(first.lower, second.lower)


def _is_adjective(token: Token) -> bool:
    library = load_library()
    return (
        token.lower in library.grammar["modifiers"]
        or token.key in library.nouns["fault"]
        or get_word_class(token.lower) in ("participle", "genitive")
    ) and token.lower not in ("and", "or", "of")


def _can_start_command(token: Token) -> bool:
    library = load_library()
    function_classes = ("determiners", "prepositions", "lead_ins", "statement_markers")
    return (
        token.lower.replace("-", "").isalpha()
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
    is_label = any(tokens[0].key in library.nouns[name] for name in ("room", "person"))
    return tokens[1].lower in library.verbs and not is_label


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
