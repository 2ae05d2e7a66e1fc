"""English word forms."""

import re
from collections.abc import Sequence
from functools import lru_cache

_SINGLE_SYLLABLE_WITH_SHORT_VOWEL = re.compile(r"(?:qu|[^aeiouy])*[aeiou][^aeiouwxy]")
_VOWEL_SOUND = re.compile(r"(?!eu|one|uni|u[bkrst][aeiou]|usb)[aeiou]|hour|honor")
_STRESSED_FINAL_SYLLABLES = (
    *("mit", "begin", "forget", "refer", "transfer", "reset", "repot", "debug", "format"),
    *("unplug", "unclog", "unwrap", "program", "control", "rerun"),
)


@lru_cache(maxsize=50_000)
def normalize_word(word: str) -> str:
    """Return the lookup key of `word`: lower case, singular and without a possessive ending."""
    key = word.lower().replace("’", "'").removesuffix("'s").rstrip("'.")
    if len(key) <= 3 or key.endswith("ss"):
        return key
    if key.endswith(("ches", "shes", "sses", "xes", "toes")):
        return key[:-2]
    # "cookie" and "cookies" must share a key, as must "battery" and "batteries".
    key = key.removesuffix("s")
    return key[:-2] + "y" if key.endswith("ie") else key


@lru_cache(maxsize=50_000)
def normalize_phrase(phrase: str) -> str:
    return " ".join(normalize_word(word) for word in phrase.split())


def is_plural(words: Sequence[str]) -> bool:
    """Whether the noun phrase in the lower-case `words` takes "them"."""
    if "and" in words:
        return True
    head = words[words.index("of") - 1 if "of" in words else -1] if words else ""
    return head.endswith("s") and not head.endswith(("ss", "us", "is", "ics"))


def build_gerund(verb: str) -> str:
    """Return the -ing form of the lower-case, single-word `verb`."""
    if verb.endswith("ie"):
        return verb[:-2] + "ying"
    if verb.endswith("e") and not verb.endswith(("ee", "ye")) and verb != "be":
        return verb[:-1] + "ing"
    is_stressed = verb.endswith(_STRESSED_FINAL_SYLLABLES) and verb != "limit"
    if is_stressed or _SINGLE_SYLLABLE_WITH_SHORT_VOWEL.fullmatch(verb):
        return verb + verb[-1] + "ing"
    return verb + "ing"


def choose_indefinite_article(word: str) -> str:
    """Return "a" or "an" by the first sound of `word`, which is spelled out if in capitals."""
    if word.isupper():
        return "an" if word[0] in "AEFHILMNORSX" else "a"
    return "an" if _VOWEL_SOUND.match(word.lower()) else "a"


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]
