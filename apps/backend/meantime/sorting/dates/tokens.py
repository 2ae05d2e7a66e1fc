"""Splits text into the tokens that the date grammar reads."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from itertools import groupby
from typing import NamedTuple

from meantime.sorting.dates.vocabulary import CANONICAL_WORDS, NUMBER_WORDS, WORD_SETS
from meantime.sorting.language.spelling import SpellingIndex

NUMBER = "#number"
ORDINAL = "#ordinal"
OPAQUE = "#opaque"
"""A link, price, version, phone number or other code. No rule matches it."""

TYPO_TOLERANT_WORDS = SpellingIndex(WORD_SETS["typo_tolerant"])
MAX_CHUNK_LENGTH = 60
MAX_NUMBER_RUN_LENGTH = 5
CHUNK = re.compile(r"\S+|\n")
ADDRESS = re.compile(r"://|^www\.|\w@[a-z][\w-]*\.|\w\.(?:com|org|net|io|pdf|docx?|xlsx?)\b", re.I)
PIECE = re.compile(
    r"""
      (?P<price>[$£€¥₹#]\d[\d.,]*)
    | (?P<ordinal>\d{1,2}(?:st|nd|rd|th)(?![a-z]))
    | (?P<digits>\d+(?:[:./-]\d+)*)
    | (?P<word>[ap]\.m\b | ['’]s\b | [^\W\d_]+(?:['’](?!s\b)[^\W\d_]+)*)
    | (?P<symbol>\.{2,}|[\s\S])
    """,
    re.I | re.X,
)
DIGIT_FORMATS = {
    NUMBER: re.compile(r"\d{1,4}"),
    "#clock": re.compile(r"\d{1,2}:\d\d(?::\d\d(?:\.\d{1,6})?)?"),
    "#decimal": re.compile(r"\d{1,2}\.\d{1,2}"),
    "#fraction": re.compile(r"\d{1,2}/\d{1,2}"),
    "#full_date": re.compile(r"\d{1,4}([./-])\d{1,2}\1\d{1,4}"),
}
DIGIT_RANGE = re.compile(r"(\d{1,2}(?:[:./]\d{1,2}){0,2})-(\d{1,4}(?:[:./]\d{1,2}){0,2})")


class Token(NamedTuple):
    key: str
    """The canonical lower-case word or symbol, or a kind that starts with `#`."""
    text: str
    start: int
    end: int
    numbers: tuple[int, ...] = ()

    @property
    def value(self) -> int:
        return self.numbers[0]

    @property
    def is_spelled(self) -> bool:
        return self.text[0].isalpha()

    @property
    def is_punctuation(self) -> bool:
        return self.key != OPAQUE and not self.text[-1].isalnum() and not self.key.isalpha()


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    for chunk in CHUNK.finditer(text):
        for token in _split_chunk(text, chunk):
            _append_token(tokens, token, text)
    return _absorb_abbreviation_dots(_mask_number_runs(tokens))


def _split_chunk(text: str, chunk: re.Match[str]) -> Iterator[Token]:
    if len(chunk.group()) > MAX_CHUNK_LENGTH or ADDRESS.search(chunk.group()):
        yield Token(OPAQUE, chunk.group(), *chunk.span())
        return
    for piece in PIECE.finditer(text, *chunk.span()):
        if piece.lastgroup == "price":
            yield Token(OPAQUE, piece.group(), *piece.span())
        elif piece.lastgroup == "ordinal":
            yield Token(ORDINAL, piece.group(), *piece.span(), (int(piece.group()[:-2]),))
        elif piece.lastgroup == "digits":
            yield from _read_digits(piece.group(), piece.start())
        elif unicodedata.category(piece.group()[0]) != "Cf":
            yield _read_word(piece.group(), piece.start())


def _read_digits(digits: str, start: int) -> list[Token]:
    end = start + len(digits)
    for key, digit_format in DIGIT_FORMATS.items():
        if digit_format.fullmatch(digits):
            return [Token(key, digits, start, end, tuple(map(int, re.findall(r"\d+", digits))))]
    if digit_range := DIGIT_RANGE.fullmatch(digits):
        first, second = digit_range.groups()
        hyphen_index = start + len(first)
        hyphen = Token("-", "-", hyphen_index, hyphen_index + 1)
        return [*_read_digits(first, start), hyphen, *_read_digits(second, hyphen.end)]
    return [Token(OPAQUE, digits, start, end)]


def _read_word(word: str, start: int) -> Token:
    key = _get_canonical_word(word.lower())
    end = start + len(word)
    for kind, values in ((NUMBER, NUMBER_WORDS["cardinal"]), (ORDINAL, NUMBER_WORDS["ordinal"])):
        if key in values:
            return Token(kind, word, start, end, (values[key],))
    return Token(key, word, start, end)


@lru_cache(maxsize=10_000)
def _get_canonical_word(word: str) -> str:
    if word in ("'s", "’s"):
        return "'s"
    if word.startswith(".."):
        return "…"
    if word[0].isalpha():
        word = re.sub(r"['’.]", "", word)
    if word in CANONICAL_WORDS:
        return CANONICAL_WORDS[word]
    near_words = TYPO_TOLERANT_WORDS.find_near_words(word)
    return next((near_word for near_word in near_words if word != f"{near_word}s"), word)


def _append_token(tokens: list[Token], token: Token, text: str) -> None:
    """Append `token`, or merge it into the tokens before it where they form one word."""
    first_index = len(tokens) - (2 if len(tokens) > 1 and tokens[-1].key == "-" else 1)
    if tokens and _is_compound_number(tokens[first_index], token):
        tens = tokens[first_index]
        words = text[tens.start : token.end]
        total = (tens.value + token.value,)
        tokens[first_index:] = [Token(token.key, words, tens.start, token.end, total)]
    elif tokens and _is_code(tokens[-1], token):
        code = text[tokens[-1].start : token.end]
        key = CANONICAL_WORDS.get(code.lower(), OPAQUE)
        tokens[-1] = Token(key, code, tokens[-1].start, token.end)
    else:
        tokens.append(token)


def _is_compound_number(tens: Token, units: Token) -> bool:
    if tens.key != NUMBER or units.key not in (NUMBER, ORDINAL):
        return False
    is_tens = tens.value >= 20 and tens.value % 10 == 0
    return is_tens and 1 <= units.value <= 9 and tens.is_spelled and units.is_spelled


def _is_code(first: Token, second: Token) -> bool:
    """Whether touching letters and digits are one word, as in "mp3", "5k" and "2nite"."""
    if first.end != second.start or not (first.text[-1].isalnum() and second.text[0].isalnum()):
        return False
    if (first.text + second.text).lower() in CANONICAL_WORDS:
        return True
    if first.numbers:
        return second.key not in WORD_SETS["number_suffixes"] | WORD_SETS["calendar_names"]
    return first.key not in WORD_SETS["number_prefixes"] | WORD_SETS["calendar_names"]


def _mask_number_runs(tokens: list[Token]) -> list[Token]:
    """Replace more consecutive numbers than any date has, as in a dictated phone number."""
    result: list[Token] = []
    for is_numeric, group in groupby(tokens, key=lambda token: bool(token.numbers)):
        run = list(group)
        if is_numeric and len(run) > MAX_NUMBER_RUN_LENGTH:
            run = [Token(OPAQUE, token.text, token.start, token.end) for token in run]
        result += run
    return result


def _absorb_abbreviation_dots(tokens: list[Token]) -> list[Token]:
    """Make the dot of "Jan. 5" or "3 p.m. today" part of its word, unless it ends a sentence."""
    result: list[Token] = []
    for index, token in enumerate(tokens):
        is_inner_dot = token.key == "." and 0 < index < len(tokens) - 1
        if is_inner_dot and _is_abbreviation(result[-1]) and _continues_sentence(tokens[index + 1]):
            result[-1] = result[-1]._replace(end=token.end)
        else:
            result.append(token)
    return result


def _is_abbreviation(token: Token) -> bool:
    is_short_name = token.key in WORD_SETS["calendar_names"] and len(token.text) < len(token.key)
    return is_short_name or token.key == "saint" or token.text.lower() in ("a.m", "p.m")


def _continues_sentence(token: Token) -> bool:
    return token.key in WORD_SETS["calendar_names"] or not token.text.istitle()
