"""Restores the prepositions and punctuation that a terse title omits between its nouns."""

from collections.abc import Sequence

from meantime.sorting.steps.inflection import is_plural
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.parsing import find_phrase_end, parse_verb_clause
from meantime.sorting.steps.tokens import Token, enclose_tokens, join_keys


def restore_omissions(tokens: Sequence[Token]) -> Sequence[Token]:
    if len(tokens) < 3:
        return tokens
    return (
        _hyphenate_modifier(tokens)
        or _link_addressee_to_topic(tokens)
        or _enclose_final_qualifier(tokens)
        or tokens
    )


def _hyphenate_modifier(tokens: Sequence[Token]) -> list[Token] | None:
    """Turn "move out checklist" into "move-out checklist", in which "move" cannot be a verb."""
    library = load_library()
    words = [token.lower for token in tokens[:2]]
    is_modifier = " ".join(words) in library.grammar["modifier_verbs"]
    if is_modifier and tokens[2].key in library.nouns["compound_head"]:
        return [Token("-".join(words), "-".join(words)), *tokens[2:]]
    return None


def _link_addressee_to_topic(tokens: Sequence[Token]) -> list[Token] | None:
    """Insert the "about" of "call Mike roof" or the "to" of "ask Lisa babysit"."""
    library = load_library()
    verb, addressee, *topic = tokens
    if verb.lower not in library.grammar["addressing_verbs"] or not _is_in(addressee, "addressee"):
        return None
    first = topic[0]
    is_possessive = addressee.lower.endswith(("'s", "’s"))
    is_compound = (
        join_keys(tokens[1:3]) in library.known_nouns
        or _is_in(first, "addressee_head")
        or addressee.lower in library.grammar["personal_titles"]
    )
    if is_possessive or is_compound or not first.text.islower() or not find_phrase_end(topic):
        return None
    if first.lower in library.verbs and first.key not in library.known_nouns:
        return [verb, addressee, Token("to", "to"), *topic]
    if first.key in library.known_nouns and first.lower not in library.grammar["adverbs"]:
        return [verb, addressee, Token("about", "about"), *topic]
    return None


def _enclose_final_qualifier(tokens: Sequence[Token]) -> list[Token] | None:
    """Turn "return shoes Kohls" into "return shoes (Kohls)", so that "shoes" is the head noun."""
    *leading_tokens, noun, qualifier = tokens
    if not _is_qualifier_of(qualifier, noun):
        return None
    clause = parse_verb_clause(tokens)
    phrase = clause.object_tokens if clause else tokens[: find_phrase_end(tokens)]
    is_in_phrase = list(phrase[-2:]) == [noun, qualifier]
    return [*leading_tokens, noun, *enclose_tokens([qualifier])] if is_in_phrase else None


def _is_qualifier_of(qualifier: Token, noun: Token) -> bool:
    library = load_library()
    # A singular noun before a common noun is usually its modifier: "laundry room".
    is_qualifier = _is_in(qualifier, "name_qualifier") or (
        _is_in(qualifier, "common_qualifier")
        and is_plural([noun.lower])
        and noun.lower not in library.grammar["attributive_plurals"]
    )
    return (
        is_qualifier
        and noun.key in library.known_nouns
        and noun.text.islower()
        and not _is_in(noun, "addressee_head")
        and join_keys([noun, qualifier]) not in library.known_nouns
    )


def _is_in(token: Token, noun_class: str) -> bool:
    return token.key in load_library().nouns[noun_class]
