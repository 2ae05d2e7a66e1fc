"""Runs the title stages over one clause."""

from dataclasses import dataclass, field

from meantime.sorting.language.word_classes import VERB_CLASSES, get_word_class, is_goods_word
from meantime.sorting.titles.casing import convert_to_sentence_case
from meantime.sorting.titles.details import extract_details
from meantime.sorting.titles.patterns import rewrite_statement
from meantime.sorting.titles.pronouns import resolve_pronouns
from meantime.sorting.titles.trimming import (
    move_opening_adverbial,
    remove_fillers,
    remove_lead_in,
    remove_trailing_phrases,
    split_explanation,
)

EDGE_PUNCTUATION = " .,;:!?-"


@dataclass(frozen=True)
class Title:
    text: str
    notes: list[str] = field(default_factory=list)
    """What the clause said that the title leaves out."""


def build_title(clause: str, preceding_statement: str | None = None) -> Title:
    """Return the title for `clause`, which has no date phrase.

    A pronoun in `clause` may refer to something that `preceding_statement` names.
    """
    # A long quotation is split like other text, which leaves its opening mark in the first clause.
    if clause.count('"') == 1:
        clause = clause.removeprefix('"')
    text, notes = extract_details(remove_fillers(clause))
    text, explanation = split_explanation(
        remove_lead_in(move_opening_adverbial(remove_lead_in(text)))
    )
    text = remove_trailing_phrases(text.strip(EDGE_PUNCTUATION))
    if rewrite := rewrite_statement(convert_to_sentence_case(text) if text.isupper() else text):
        rewritten_text, keeps_original = rewrite
        if keeps_original:
            notes.insert(0, text)
        text = rewritten_text
    elif _is_shopping_list(text):
        text = f"Buy {text[0].lower()}{text[1:]}"
    if preceding_statement:
        text = resolve_pronouns(text, remove_lead_in(remove_fillers(preceding_statement)))
    if explanation:
        notes.append(explanation)
    return Title(
        convert_to_sentence_case(text.strip(EDGE_PUNCTUATION) or clause),
        [convert_to_sentence_case(note) for note in notes],
    )


def _is_shopping_list(text: str) -> bool:
    """Return whether `text` is only goods, as "eggs, milk and bread" is."""
    words = text.lower().replace(",", " ").split()
    goods_count = sum(is_goods_word(word) for word in words)
    if goods_count < 2 or goods_count < len(words) / 2 or ":" in text:
        return False
    starts_with_verb = get_word_class(words[0]) in VERB_CLASSES and not is_goods_word(words[0])
    is_enumeration = "," in text or " and " in text.lower() or goods_count > 2
    return is_enumeration and not starts_with_verb
