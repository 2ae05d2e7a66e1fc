"""Brings a terse title into the order that the parser expects: verb, object, then the rest."""

from collections.abc import Sequence

from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.omissions import restore_omissions
from meantime.sorting.steps.parsing import has_gerund_complement, is_infinitive, parse_verb_clause
from meantime.sorting.steps.tokens import Token, enclose_tokens

_LABEL_SEPARATORS = (":", "-", "–", "—")


def normalize_word_order(tokens: Sequence[Token]) -> Sequence[Token]:
    command_tokens = _strip_aspect_verb(_strip_lead_in(tokens))
    if quantity_first := _move_quantity_to_front(command_tokens):
        return quantity_first
    has_one_word_label = len(tokens) > 3 and tokens[1].text == ":"
    if parse_verb_clause(command_tokens) and not has_one_word_label:
        return restore_omissions(command_tokens)
    return (
        _move_label_to_end(tokens) or _move_infinitive_to_front(tokens) or restore_omissions(tokens)
    )


def _strip_lead_in(tokens: Sequence[Token]) -> Sequence[Token]:
    """Turn "need to go buy milk" into "buy milk"."""
    grammar = load_library().grammar
    while len(tokens) > 1 and tokens[0].lower in grammar["lead_ins"]:
        tokens = tokens[1:]
    if len(tokens) > 1 and tokens[0].lower == "go" and tokens[1].lower in grammar["errand_verbs"]:
        return tokens[1:]
    return tokens


def _strip_aspect_verb(tokens: Sequence[Token]) -> Sequence[Token]:
    """Turn "start sorting the garage" into "sorting the garage", which parses as a command."""
    is_aspect_verb = bool(tokens) and tokens[0].lower in load_library().grammar["aspect_verbs"]
    return tokens[1:] if is_aspect_verb and has_gerund_complement(tokens) else tokens


def _move_quantity_to_front(tokens: Sequence[Token]) -> list[Token] | None:
    """Turn "mulch 6 bags" into "6 bags of mulch", in which "mulch" cannot be a verb."""
    if len(tokens) < 3:
        return None
    library = load_library()
    *product, count, unit = tokens
    is_quantity = count.key.isdigit() and unit.key in library.nouns["quantity"]
    is_command = len(product) > 1 and product[0].lower in library.verbs
    if is_quantity and product[-1].key in library.nouns["product"] and not is_command:
        return [count, unit, Token("of", "of"), *product]
    return None


def _move_label_to_end(tokens: Sequence[Token]) -> list[Token] | None:
    """Turn "kitchen: paint" into "paint kitchen", and "home: pay rent" into "pay rent (home)"."""
    for index in range(1, len(tokens)):
        label, action = tokens[:index], tokens[index + 1 :]
        if tokens[index].text in _LABEL_SEPARATORS and (clause := parse_verb_clause(action)):
            return [*action, *(enclose_tokens(label) if clause.complement_tokens else label)]
    return None


def _move_infinitive_to_front(tokens: Sequence[Token]) -> list[Token] | None:
    """Turn "forms to sign" into "sign forms"; "forms to mark" may name a person."""
    if len(tokens) < 3 or not is_infinitive(tokens[-2:]):
        return None
    *subject, _, verb = tokens
    grammar = load_library().grammar
    is_name = verb.text.capitalize() in grammar["common_word_names"]
    return None if is_name or verb.lower in grammar["noun_like_verbs"] else [verb, *subject]
