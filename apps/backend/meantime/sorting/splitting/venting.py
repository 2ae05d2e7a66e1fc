"""Recognizes venting, small talk and sign-offs whose words the role model cannot judge."""

import re
from collections.abc import Sequence

from meantime.sorting.language.tokens import COMPLAINT, DATE, LEAD_INS, Token, has_word_class
from meantime.sorting.language.word_classes import VERB_CLASSES
from meantime.sorting.splitting.cues import (
    ADDRESS_WORDS,
    APPRAISAL_OPENERS,
    APPRAISAL_WORDS,
    EXCLAMATION_OPENERS,
    EXPERIENCE_NOUNS,
    SOCIAL_WORDS,
    VERDICT_PHRASES,
)

STRETCH = re.compile(r"(\w)\1{2,}")
MOOD_CLASSES = frozenset({"period", "feeling", "adjective", DATE})


def is_exclamation(tokens: Sequence[Token]) -> bool:
    """Return whether the clause names nothing to do: "ta x", "ughhh", "ugh this week"."""
    words = [token.word for token in tokens]
    if COMPLAINT in tokens[0].separator and words in ([DATE], [DATE, "again"]):
        return True
    opener_length = EXCLAMATION_OPENERS.match_at(words, 0)
    if 0 < opener_length < len(words):
        return all(token.word_class in MOOD_CLASSES for token in tokens[opener_length:])
    short_words = {word if word in SOCIAL_WORDS else STRETCH.sub(r"\1", word) for word in words}
    return short_words <= SOCIAL_WORDS | ADDRESS_WORDS and not short_words <= ADDRESS_WORDS


def is_appraisal(tokens: Sequence[Token]) -> bool:
    """Return whether the clause only says how something went: "lovely walk with Jo"."""
    if has_word_class(tokens, *LEAD_INS):
        return False
    words = [token.word for token in tokens]
    if verdict_ranges := VERDICT_PHRASES.find_ranges(words):
        # In "text Mum the exam went well" the verdict is the message.
        return verdict_ranges[0][0] <= 1 or tokens[0].word_class not in VERB_CLASSES
    opener_length = APPRAISAL_OPENERS.match_at(words, 0)
    phrase = tokens[opener_length:]
    if len(phrase) < 2 or phrase[1].word not in EXPERIENCE_NOUNS:
        return False
    # "Nice dinner on Saturday" may be a plan.
    is_plan = DATE in words and not opener_length
    return phrase[0].word_class == "feeling" or (phrase[0].word in APPRAISAL_WORDS and not is_plan)
