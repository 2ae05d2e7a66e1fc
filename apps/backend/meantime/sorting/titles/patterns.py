"""The statement patterns of `data/rewrites.toml`."""

import re
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

from meantime.sorting.data_files import read_toml
from meantime.sorting.language.lexicon import VERBS
from meantime.sorting.language.word_classes import (
    NOUN_CLASSES,
    VERB_CLASSES,
    get_base_verb,
    get_word_class,
)
from meantime.sorting.language.word_statistics import get_association

NOUN_PHRASE = r"\S+(?:(?<!:) \S+){0,4}?"
SLOTS = {
    "{thing}": rf"(?P<thing>{NOUN_PHRASE})",
    "{person}": rf"(?P<person>{NOUN_PHRASE})",
    "{verb}": r"(?P<verb>[a-z-]+)\b",
    "{rest}": r"(?P<rest>.*?)",
}
MAX_STATEMENT_LENGTH = 160
CLAUSE_CLASSES = frozenset(
    {"finite", "need", "first_person", "first_person_verb", "subject", "subject_verb"}
    | {"subordinator", "question", "existential", "pronoun", "verb"}
)
NAME_CLASSES = frozenset({"bare_noun", "unknown", "genitive"})


@dataclass(frozen=True)
class Rewrite:
    pattern: re.Pattern[str]
    title: str
    keeps_original: bool


def _compile_pattern(pattern: str) -> re.Pattern[str]:
    for slot, expression in SLOTS.items():
        pattern = pattern.replace(slot, expression)
    # A lookbehind needs one width, so each alternative becomes a lookbehind of its own.
    pattern = re.sub(
        r"\(\?<=([a-z|]+)\)",
        lambda match: "(?:" + "|".join(f"(?<={end})" for end in match[1].split("|")) + ")",
        pattern,
    )
    return re.compile(pattern, re.IGNORECASE)


_data = read_toml(Path(__file__).parent / "data" / "rewrites.toml")
REWRITES = [
    Rewrite(_compile_pattern(row["pattern"]), row["title"], row.get("keeps_original", False))
    for row in _data["rewrites"]
]
ANTECEDENT_PATTERNS = [_compile_pattern(pattern) for pattern in _data["antecedents"]]


def rewrite_statement(text: str) -> tuple[str, bool] | None:
    """Return `text` as an imperative and whether notes should keep the original, or None."""
    for rewrite in REWRITES:
        if slots := _match_slots(rewrite.pattern, text):
            return rewrite.title.format(**slots), rewrite.keeps_original
    return None


def find_subject(statement: str) -> str | None:
    """Return the thing that `statement` is about: "the tap" in "the tap is leaking"."""
    for pattern in ANTECEDENT_PATTERNS:
        if slots := _match_slots(pattern, statement):
            return slots["thing"]
    return None


def lowercase_first_word(phrase: str) -> str:
    """Undo the capital that `phrase` had at the start of a sentence, unless it starts a name."""
    first_word = phrase.split()[0]
    word = first_word.lower()
    word_class = get_word_class(word)
    is_name = word_class in NAME_CLASSES or (
        word_class == "person" and get_association("the", word) < 0
    )
    return phrase[0].lower() + phrase[1:] if first_word.istitle() and not is_name else phrase


def _match_slots(pattern: re.Pattern[str], text: str) -> dict[str, str] | None:
    match = pattern.fullmatch(text) if len(text) <= MAX_STATEMENT_LENGTH else None
    if match is None:
        return None
    slots = match.groupdict(default="")
    for name in filter(slots.get, ("thing", "person")):
        if not _is_noun_phrase(slots[name]):
            return None
        is_single_name = name == "person" and get_word_class(slots[name].lower()) == "noun"
        slots[name] = slots[name] if is_single_name else lowercase_first_word(slots[name])
    if "verb" in slots:
        verb = slots["verb"].lower()
        base_verb = verb if verb in VERBS else get_base_verb(verb)
        if base_verb is None:
            return None
        slots["verb"] = base_verb
    return slots


def _is_noun_phrase(phrase: str) -> bool:
    words = phrase.lower().split()
    starts_with_action = len(words) > 1 and get_word_class(words[0]) == "verb_or_noun"
    classes = list(map(get_word_class, words))
    has_second_phrase = any(
        word_class in ("article", "possessive") and previous_class in NOUN_CLASSES | VERB_CLASSES
        for previous_class, word_class in pairwise(classes)
    )
    return not (
        starts_with_action
        or has_second_phrase
        or words in (["that"], ["this"], ["someone"], ["somebody"])
        or not CLAUSE_CLASSES.isdisjoint(classes)
    )
