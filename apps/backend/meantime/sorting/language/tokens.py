"""Turns a line into tokens. A date phrase, a link, a quotation or a lead-in is a single token."""

import re
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache
from typing import NamedTuple

from meantime.sorting.language.lead_ins import match_lead_in
from meantime.sorting.language.lexicon import (
    ABBREVIATIONS,
    COMPLAINTS,
    CONNECTOR_ACRONYMS,
    CONNECTORS,
    COPULAS,
    LOWERCASE_ABBREVIATIONS,
    SPELLINGS,
    TRANSITIONS,
)
from meantime.sorting.language.word_classes import VERB_CLASSES, get_word_class
from meantime.sorting.language.word_statistics import is_english_word

Span = tuple[int, int]

DATE = "@date"
LINK = "@link"
QUOTATION = "@quotation"
ASIDE = "@aside"
INTENT = "@intent"
"""A lead-in with its subject: "I need to"."""
MODAL = "@modal"
"""A lead-in with no subject: "need to"."""
COMPLAINT = "complaint"
"""The separator name of an interjection such as "ugh"."""
LEAD_INS = frozenset({INTENT, MODAL})
MODIFIER_CLASSES = LEAD_INS | {DATE, "adverb"}
"""Tokens of these classes say when or how firmly, and not what."""

LINK_PATTERN = r"(?:https?://|www\.)\S*[^\s.,;:!?)]|\b[\w.+-]{1,64}@[\w-]{1,64}(?:\.[\w-]+)+"
LEXEME = re.compile(
    rf"""
    (?P<link>{LINK_PATTERN})
    | (?P<quotation>"[^"]{{1,120}}")
    | (?P<aside>\([^()]{{1,200}}\))
    | (?P<word>
        (?:Ah\ (?=[A-Z][a-z]))?  # part of a name, as in "Ah Ma", and no interjection
        [$£€\#@]?\w+ (?: (?:['./&+-] | (?<=\d)[,:](?=\d)) \w+ )* (?:(?<=s)'|\+\+|[%\#]|(?<=\bw)/)?
        | [@$%] | [^\x00-\x7f\s•·→。、]+
    )
    | (?P<mark>\.{{2,}} | [-=]+> | [-.,;:!?&+/|•·→。、])
    """,
    re.VERBOSE,
)
DATE_VERB = re.compile(r"(?:(?:'s|is|are|was|were|due|deadline|expires|closes) )+", re.IGNORECASE)
MARK_NAMES = {
    **dict.fromkeys(".!?。", "stop"),
    **dict.fromkeys(";|•·", "semicolon"),
    **dict.fromkeys(",/、", "comma"),
    **dict.fromkeys("&+", "and"),
    ":": "colon",
    "...": "comma",
}
CLAUSE_PUNCTUATION = frozenset({"stop", "semicolon", "colon", "dash"})
GRAMMATICAL_CLASSES = VERB_CLASSES | {"possessive", "to", DATE, INTENT, MODAL}
COMPLEMENT_CLASSES = frozenset({"finite", "preposition", "of", "to", "subordinator", "question"})
NAME_LIKE_CLASSES = frozenset({"noun", "bare_noun", "unknown", "plural", "noun_or_verb"})


class Token(NamedTuple):
    word: str
    """The lowercase standard spelling, or a placeholder such as `DATE`."""
    word_class: str
    start: int
    end: int
    separator: frozenset[str] = frozenset()
    """Names of the punctuation and connectors between the previous token and this one."""


def tokenize(text: str, date_spans: Sequence[Span] = ()) -> list[Token]:
    """Return the tokens of the single line `text`. Each of `date_spans` becomes one `DATE`."""
    lexemes = list(_merge_lead_ins(text, list(_scan_line(text, date_spans))))
    lexemes = _read_lone_slash(text, lexemes)
    has_meaningful_capitals = not _is_title_case(text)
    tokens: list[Token] = []
    separator: set[str] = set()
    for lexeme in lexemes:
        if lexeme.word_class == "separator":
            separator.add(lexeme.word)
        elif lexeme.word == ASIDE and tokens and not separator:
            tokens[-1] = tokens[-1]._replace(end=lexeme.end)
        else:
            is_capitalized = has_meaningful_capitals and text[lexeme.start].isupper()
            word_class = _refine_word_class(
                lexeme, tokens[-1] if tokens else None, separator, is_capitalized
            )
            tokens.append(
                Token(lexeme.word, word_class, lexeme.start, lexeme.end, frozenset(separator))
            )
            separator = set()
    return tokens


@lru_cache(maxsize=16)
def tokenize_with_cache(text: str) -> Sequence[Token]:
    """Most title stages leave their text unchanged, so the next stage can reuse its tokens."""
    return tokenize(text)


def _refine_word_class(
    lexeme: Token, previous: Token | None, separator: set[str], is_capitalized: bool
) -> str:
    """Use context: a capital marks a name, a verb follows "I need to" and none follows "the"."""
    if previous is None or not separator.isdisjoint(CLAUSE_PUNCTUATION):
        return lexeme.word_class
    may_start_action = bool(separator) and lexeme.word_class in VERB_CLASSES
    if is_capitalized and lexeme.word_class in NAME_LIKE_CLASSES and not may_start_action:
        return "name"
    if previous.word == INTENT and lexeme.word_class == "unknown":
        return "verb"
    follows_determiner = previous.word_class in ("article", "possessive") and not separator
    is_verb = lexeme.word_class in VERB_CLASSES or lexeme.word in ("can", "will")
    return "noun" if follows_determiner and is_verb else lexeme.word_class


def is_english(tokens: Sequence[Token]) -> bool:
    """Return whether enough of `tokens` are known words for the English models to judge them."""
    unknown_count = sum(
        not is_english_word(token.word)
        for token in tokens
        if token.word_class in ("unknown", "name")
    )
    has_grammar = any(token.word_class in GRAMMATICAL_CLASSES for token in tokens)
    return unknown_count <= (0.5 if has_grammar else 0.25) * len(tokens)


def has_word_class(tokens: Iterable[Token], *word_classes: str) -> bool:
    return any(token.word_class in word_classes for token in tokens)


def get_opening_verb(tokens: Sequence[Token]) -> str | None:
    """Return the verb with which `tokens` start, after any lead-in, date or adverb."""
    head = next((token for token in tokens if token.word_class not in MODIFIER_CLASSES), None)
    return head.word if head and head.word_class in VERB_CLASSES else None


def is_only_dates(tokens: Iterable[Token]) -> bool:
    return all(token.word == DATE for token in tokens)


def _is_title_case(text: str) -> bool:
    words = text.split()
    return sum(word[0].isupper() for word in words) > 0.7 * len(words)


def _scan_line(text: str, date_spans: Sequence[Span]) -> Iterator[Token]:
    position = 0
    for phrase_start, end in date_spans:
        # The verb in "rent is due on Friday" shows the clause's shape, so it stays a word.
        verb = DATE_VERB.match(text, phrase_start, end)
        start = verb.end() if verb else phrase_start
        yield from _scan_range(text, position, start)
        # In "Monday's meeting" the date determines the noun after it, as "my" would.
        is_possessive = text[end : end + 2].lower() == "'s"
        position = end + 2 if is_possessive else end
        yield Token(DATE, "possessive" if is_possessive else DATE, start, position)
    yield from _scan_range(text, position, len(text))


def _scan_range(text: str, start: int, end: int) -> Iterator[Token]:
    previous_word = ""
    for match in LEXEME.finditer(text, start, end):
        lexeme, kind = match[0], match.lastgroup
        if lexeme in ("IT", "US") and not text.isupper():
            yield Token(lexeme, "name", *match.span())
        elif kind == "word":
            yield Token(*_read_word(lexeme), *match.span())
        elif kind != "mark":
            yield Token(f"@{kind}", f"@{kind}", *match.span())
        elif lexeme != "." or not _is_abbreviation(previous_word, text[match.end() :][:2]):
            yield Token(MARK_NAMES.get(lexeme, "dash"), "separator", *match.span())
        previous_word = lexeme


@lru_cache(maxsize=50_000)
def _read_word(lexeme: str) -> tuple[str, str]:
    """Return the standard spelling of `lexeme` and its class."""
    word = SPELLINGS.get(lexeme.lower().removesuffix("/"), lexeme.lower())
    return word, get_word_class(word)


def _is_abbreviation(word: str, following_text: str) -> bool:
    """Return whether the full stop between `word` and `following_text` belongs to `word`."""
    if word.lower() in ("etc", "a.m", "p.m", "appt", "min", "mins", "hr", "hrs"):
        return not following_text.strip().isupper()
    if word.lower() == "no":
        return following_text.strip()[:1].isdigit()
    is_initial = len(word) == 1 and word.isupper() and word != "I"
    return word.lower() in ABBREVIATIONS or word in LOWERCASE_ABBREVIATIONS or is_initial


def _read_lone_slash(text: str, lexemes: list[Token]) -> list[Token]:
    """Read the only slash of "delete old branches / tags" as "or". Several slashes make a list."""
    indexes = [index for index, lexeme in enumerate(lexemes) if text[lexeme.start] == "/"]
    if len(indexes) != 1 or not get_opening_verb(lexemes):
        return lexemes
    [index] = indexes
    following = lexemes[index + 1 :]
    if not following or has_word_class(following[:1], *VERB_CLASSES):
        return lexemes
    follows_person = lexemes[index - 1].word_class == "person"
    if follows_person or has_word_class(following, DATE, "finite", "separator", "to"):
        return lexemes
    return [*lexemes[:index], lexemes[index]._replace(word="or", word_class="or"), *following]


def _merge_lead_ins(text: str, lexemes: Sequence[Token]) -> Iterator[Token]:
    """Yield `lexemes` with each lead-in merged into one and connectors marked as separators."""
    words = ["" if lexeme.word_class == "separator" else lexeme.word for lexeme in lexemes]
    index = 0
    while index < len(lexemes):
        lexeme = lexemes[index]
        if length := _match_transition(words, index):
            yield Token("also", "separator", lexeme.start, lexemes[index + length - 1].end)
            index += length
            continue
        if lead_in := match_lead_in(words, index):
            word = INTENT if lead_in.has_subject else MODAL
            yield Token(word, word, lexeme.start, lexemes[lead_in.end_index - 1].end)
            index = lead_in.end_index
            continue
        is_acronym = text[lexeme.start : lexeme.end] in CONNECTOR_ACRONYMS and not text.isupper()
        if words[index] in CONNECTORS and not (is_acronym or _is_ordinary_word(words, index)):
            yield Token(CONNECTORS[lexeme.word], "separator", lexeme.start, lexeme.end)
            if lexeme.word in COMPLAINTS:
                yield Token(COMPLAINT, "separator", lexeme.start, lexeme.end)
        else:
            yield lexeme
        index += 1


def _match_transition(words: Sequence[str], index: int) -> int:
    """Return the length of the transition at `index`; 0 where it is part of a longer clause."""
    length = TRANSITIONS.match_at(words, index)
    next_word = words[index + length] if length and index + length < len(words) else ""
    return 0 if next_word and get_word_class(next_word) in COMPLEMENT_CLASSES else length


def _is_ordinary_word(words: Sequence[str], index: int) -> bool:
    """Return whether the connector at `index` joins nothing, as in "so tired" and "by then"."""
    previous_word = words[index - 1] if index else ""
    next_word = words[index + 1] if index + 1 < len(words) else ""
    match words[index]:
        case "so":
            is_graded = get_word_class(next_word) in ("adjective", "feeling")
            return previous_word in COPULAS or next_word in ("much", "many") or is_graded
        case "ok" | "okay" | "alright" | "meh":
            return (
                previous_word in COPULAS or previous_word == "went" or previous_word.endswith("'s")
            )
        case "then":
            return previous_word in ("by", "before", "until", "till", "for")
        case "also":
            is_before_verb = get_word_class(next_word) == "finite" or previous_word in COPULAS
            return is_before_verb or previous_word in ("i", "we", "i've", "we've")
        case "em":
            return bool(previous_word) and previous_word not in CONNECTORS
        case "er" | "um" | "mm":
            return get_word_class(previous_word) in ("preposition", "number") and not next_word
    return False
