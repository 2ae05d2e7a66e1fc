"""Recognizes venting, small talk and sign-offs whose words the role model cannot judge."""

import re
from collections.abc import Sequence

from meantime.sorting.language.tokens import (
    COMPLAINT,
    DATE,
    LEAD_INS,
    Token,
    get_opening_verb,
    has_word_class,
)
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.language.words import stem_word
from meantime.sorting.splitting.cues import (
    ADDRESS_WORDS,
    APPRAISAL_OPENERS,
    APPRAISAL_WORDS,
    COMPLAINT_DATES,
    EXCLAMATION_OPENERS,
    EXPERIENCE_NOUNS,
    SOCIAL_WORDS,
    TROUBLE_STEMS,
    VERDICT_PHRASES,
)

STRETCH = re.compile(r"(\w)\1{2,}")
MOOD_CLASSES = frozenset({"period", "feeling", "adjective", DATE})


def is_exclamation(tokens: Sequence[Token]) -> bool:
    """Return whether the clause names nothing to do: "ta x", "ughhh", "so tired"."""
    words = [token.word for token in tokens]
    opener_length = EXCLAMATION_OPENERS.match_at(words, 0)
    if 0 < opener_length < len(words):
        return all(token.word_class in MOOD_CLASSES for token in tokens[opener_length:])
    short_words = {word if word in SOCIAL_WORDS else STRETCH.sub(r"\1", word) for word in words}
    return short_words <= SOCIAL_WORDS | ADDRESS_WORDS and not short_words <= ADDRESS_WORDS


def is_complaint_about_day(text: str, tokens: Sequence[Token]) -> bool:
    """Accept "ugh this week", but not "ugh tomorrow at 3". `tokens` are a clause of `text`."""
    first, *rest = tokens
    if first.word != DATE or COMPLAINT not in first.separator:
        return False
    if rest:
        return [token.word for token in rest] == ["again"]
    return text[first.start : first.end].lower() in COMPLAINT_DATES


def is_appraisal(tokens: Sequence[Token]) -> bool:
    """Return whether the clause only says how something went: "lovely walk with Jo"."""
    if has_word_class(tokens, *LEAD_INS):
        return False
    return _gives_verdict(tokens) or _describes_experience(tokens)


def _gives_verdict(tokens: Sequence[Token]) -> bool:
    """Accept "the exam went well", but not "text Mum it went well" or "I'm sick of the leak"."""
    verdict_ranges = VERDICT_PHRASES.find_ranges([token.word for token in tokens])
    if not verdict_ranges:
        return False
    start, end = verdict_ranges[0]
    is_message = start > 1 and get_opening_verb(tokens) is not None
    asks_for_action = has_word_class(tokens[end:-1], "verb") or any(
        token.word == DATE or stem_word(token.word) in TROUBLE_STEMS for token in tokens[end:]
    )
    return not (is_message or asks_for_action)


def _describes_experience(tokens: Sequence[Token]) -> bool:
    """Accept "had a fun run", but not "fun run registration" or "nice dinner for Jo"."""
    opener_length = APPRAISAL_OPENERS.match_at([token.word for token in tokens], 0)
    if len(tokens) < opener_length + 2:
        return False
    adjective, noun, *rest = tokens[opener_length:]
    is_rating = adjective.word_class == "feeling" or adjective.word in APPRAISAL_WORDS
    # "Nice dinner tonight" may be a plan, but nobody plans a "rough shift tonight".
    is_plan = (adjective.word in APPRAISAL_WORDS and has_word_class(rest, DATE)) or any(
        token.word == "for" or token.word_class in NOUN_CLASSES | VERB_CLASSES | {"gerund"}
        for token in rest[:1]
    )
    return is_rating and noun.word in EXPERIENCE_NOUNS and (opener_length > 0 or not is_plan)
