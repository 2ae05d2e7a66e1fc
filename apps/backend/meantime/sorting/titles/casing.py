"""Gives titles and notes sentence case."""

import re

from meantime.sorting.language.lexicon import ACRONYMS, VERBS
from meantime.sorting.language.word_statistics import is_english_word

CAPITALIZED_WORD = re.compile(r"\b[A-Z][A-Z']*\b")
PRONOUN_I = re.compile(r"(?<![\w./-])i(?=(?:'(?:m|ve|ll|d))?(?: |$))")
MIN_SHOUTED_WORD_LENGTH = 5


def convert_to_sentence_case(text: str) -> str:
    """Return `text` with a capital first letter, and without capitals used only for emphasis."""
    is_shouted = text.isupper()

    def lowercase_word(match: re.Match[str]) -> str:
        word = match[0].lower()
        if word in ACRONYMS:
            return match[0]
        is_long_word = len(word) >= MIN_SHOUTED_WORD_LENGTH
        is_emphasis = (is_shouted or word in VERBS) and (is_english_word(word) or is_long_word)
        return word if is_emphasis else match[0]

    text = PRONOUN_I.sub("I", CAPITALIZED_WORD.sub(lowercase_word, text))
    first_word = text.partition(" ")[0]
    if first_word in ACRONYMS:
        return first_word.upper() + text[len(first_word) :]
    keeps_own_case = first_word[1:] != first_word[1:].lower() or re.search(r"[@/]|\.\w", first_word)
    return text if keeps_own_case else text[:1].upper() + text[1:]
