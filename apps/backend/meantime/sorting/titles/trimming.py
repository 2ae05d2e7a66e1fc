"""Removes the words around a to-do: lead-ins, fillers, urgency and explanations."""

import re
from collections.abc import Sequence
from pathlib import Path

from meantime.sorting.data_files import read_toml
from meantime.sorting.language.lexicon import VERBS
from meantime.sorting.language.phrases import PhraseSet
from meantime.sorting.language.tokens import (
    INTENT,
    LEAD_INS,
    Token,
    has_word_class,
    tokenize_with_cache,
)
from meantime.sorting.language.word_classes import VERB_CLASSES, get_base_verb

_phrases = read_toml(Path(__file__).parent / "data" / "trimming.toml")
LEADING_PHRASES = PhraseSet(_phrases["leading"])
LABELS = PhraseSet(_phrases["labels"] + _phrases["priority_labels"])
TRAILING_LABEL = re.compile(rf"(?:,| -) (?:{'|'.join(_phrases['priority_labels'])})$", re.I)
REVERSED_TRAILING_PHRASES = PhraseSet(" ".join(p.split()[::-1]) for p in _phrases["trailing"])
MODIFYING_LABELS = frozenset(_phrases["modifying_labels"].split())
EXPLANATIONS = PhraseSet(_phrases["explanations"])
QUALIFIERS = PhraseSet(_phrases["qualifiers"])
FILLER = re.compile(rf",? (?:{'|'.join(_phrases['fillers'])}),?(?= )")
FILLER_LIKE = re.compile(r"(?:(?<=\bto)|(?<=\bthe)|(?<=\ba)|,) like,?(?= )")
STUTTER = re.compile(r"\b(the|a|to|my|and|for|i|of|with|about)(?:,? \1\b)+", re.IGNORECASE)
WORD = re.compile(r"[\w']+")
SUBJECT_OPENING_CLASSES = frozenset({"article", "possessive", "first_person", "first_person_verb"})
LONG_TITLE_LENGTH = 60
MIN_ACTION_TOKEN_COUNT = 2


def remove_fillers(text: str) -> str:
    return STUTTER.sub(r"\1", FILLER_LIKE.sub("", FILLER.sub("", text)))


def remove_lead_in(text: str) -> str:
    """Return `text` from its first meaningful word, with a verb after a lead-in in base form."""
    tokens = tokenize_with_cache(text)
    words = [token.word for token in tokens]
    index = 0
    while (length := _count_leading_tokens(tokens, words, index)) and index + length < len(tokens):
        index += length
    if index == 0:
        has_connector = bool(tokens) and bool(tokens[0].separator)
        return text[tokens[0].start :] if has_connector else text
    first = tokens[index]
    if first.word == "not":
        return "don't" + text[first.end :]
    if words[index - 1] in LEAD_INS and first.word not in VERBS:
        base_verb = get_base_verb(first.word)
        if base_verb:
            return base_verb + text[first.start + len(first.word) :]
    return text[first.start :]


def move_opening_adverbial(text: str) -> str:
    """Turn "after work I need to call Jo" into "I need to call Jo after work"."""
    tokens = tokenize_with_cache(text)
    if not tokens or tokens[0].word_class not in ("preposition", "subordinator"):
        return text
    for index, token in enumerate(tokens[2:-1], start=2):
        starts_imperative = "comma" in token.separator and token.word in VERBS
        if token.word in LEAD_INS or starts_imperative:
            adverbial = text[tokens[0].start : tokens[index - 1].end]
            return f"{text[token.start :]} {adverbial[0].lower()}{adverbial[1:]}"
    return text


def remove_trailing_phrases(text: str) -> str:
    text = TRAILING_LABEL.sub("", text)
    matches = list(WORD.finditer(text))[::-1]
    words = [match[0].lower() for match in matches]
    index = 0
    while 0 < (length := REVERSED_TRAILING_PHRASES.match_at(words, index)) < len(words) - index:
        index += length
    return text[: matches[index - 1].start()].rstrip(" ,-:(") if index else text


def split_explanation(text: str) -> tuple[str, str]:
    """Return the action in `text` and the explanation that follows it, which may be empty."""
    tokens = tokenize_with_cache(text)
    words = [token.word for token in tokens]
    is_long = len(text) > LONG_TITLE_LENGTH
    for index, token in enumerate(tokens[MIN_ACTION_TOKEN_COUNT:], MIN_ACTION_TOKEN_COUNT):
        starts_qualifier = QUALIFIERS.match_at(words, index) or token.separator & {"dash", "colon"}
        if EXPLANATIONS.match_at(words, index) or (is_long and index > 2 and starts_qualifier):
            return text[: tokens[index - 1].end], text[token.start :]
    return text, ""


def _count_leading_tokens(tokens: Sequence[Token], words: Sequence[str], index: int) -> int:
    if index >= len(tokens):
        return 0
    if words[index] in LEAD_INS:
        return 1
    if length := LEADING_PHRASES.match_at(words, index):
        return length
    if words[index].startswith("@") and words[index + 1 : index + 2] in (["please"], [INTENT]):
        return 1
    if words[index] == "to" and index + 1 < len(words) and words[index + 1] in VERBS:
        return 1
    length = LABELS.match_at(words, index)
    if not length or index + length >= len(tokens):
        return 0
    following = tokens[index + length]
    starts_clause = _starts_clause(words[index], tokens[index + length :])
    starts_opener = LEADING_PHRASES.match_at(words, index + length) > 1
    return length if following.separator or starts_clause or starts_opener else 0


def _starts_clause(label: str, tokens: Sequence[Token]) -> bool:
    """Return whether `tokens`, which follow `label`, open a clause."""
    if label in MODIFYING_LABELS and tokens[0].word_class == "verb_or_noun":
        return has_word_class(tokens[1:2], "article", "possessive", "person", "name", "particle")
    if label == "well" and tokens[0].word_class in SUBJECT_OPENING_CLASSES:
        return True
    action_classes = VERB_CLASSES if label == "urgent" else VERB_CLASSES - {"noun_or_verb"}
    return tokens[0].word_class in action_classes | LEAD_INS
