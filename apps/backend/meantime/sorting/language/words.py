"""Reduces text to words, stems or singulars, by which titles are compared."""

import re
import unicodedata
from functools import lru_cache

from Stemmer import Stemmer

Words = tuple[str, ...]

_APOSTROPHE_OR_ACCENT = re.compile(r"['’‘`\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+")
_PLURAL_ENDING = re.compile(r"(?:(?<=ch|sh|ss|to)es|(?<=x)es|(?<![su])s)$")
_MIN_PLURAL_LENGTH = 4


def split_words(text: str) -> Words:
    """Return the words of `text` in lower case, without accents or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return tuple(_WORD.findall(_APOSTROPHE_OR_ACCENT.sub("", decomposed_text)))


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A stemmer instance holds state, so threads cannot share one.
    return str(Stemmer("english").stemWord(word))


@lru_cache(maxsize=100_000)
def singularize_word(word: str) -> str:
    """Return a key shared by a noun's singular and plural; "training" and "train" stay apart."""
    if len(word) < _MIN_PLURAL_LENGTH:
        return word
    singular = _PLURAL_ENDING.sub("", word)
    return f"{singular[:-2]}y" if singular.endswith("ie") else singular


def split_stems(text: str) -> Words:
    return tuple(map(stem_word, split_words(text)))


def split_singulars(text: str) -> Words:
    return tuple(map(singularize_word, split_words(text)))
