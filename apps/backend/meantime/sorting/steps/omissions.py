"""Restores the prepositions and punctuation that a terse title omits between its nouns."""

from collections.abc import Sequence

from meantime.sorting.language.word_statistics import is_english_word
from meantime.sorting.steps.inflection import is_plural
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.parsing import (
    CONJUNCTIONS,
    find_phrase_end,
    parse_noun_clause,
    parse_verb_clause,
)
from meantime.sorting.steps.tokens import Token, enclose_tokens, join_keys


def restore_omissions(tokens: Sequence[Token]) -> Sequence[Token]:
    tokens = _hyphenate_modifier(tokens)
    return _link_addressee_to_topic(tokens) or _enclose_final_qualifier(tokens) or tokens


def _hyphenate_modifier(tokens: Sequence[Token]) -> Sequence[Token]:
    """Turn "print sign in sheets" into "print sign-in sheets", in which "in" starts no phrase."""
    modifier_verbs = load_library().grammar["modifier_verbs"]
    for index in range(len(tokens) - 2):
        verb, particle, noun = tokens[index : index + 3]
        if f"{verb.lower} {particle.lower}" in modifier_verbs and _is_in(noun, "compound_head"):
            modifier = f"{verb.lower}-{particle.lower}"
            return [*tokens[:index], Token(modifier, modifier), *tokens[index + 2 :]]
    return tokens


def _link_addressee_to_topic(tokens: Sequence[Token]) -> list[Token] | None:
    """Insert the "about" of "call Mike roof" or the "to" of "ask Lisa babysit"."""
    if len(tokens) < 3:
        return None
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
    clause = parse_verb_clause(tokens) or parse_noun_clause(tokens)
    phrase = clause.object_tokens
    is_addressee = clause.verb in load_library().grammar["addressing_verbs"]
    if clause.is_statement or is_addressee or not _ends_with_qualifier(phrase):
        return None
    start = tokens.index(phrase[0])
    end = start + len(phrase)
    for index in range(end - 1, start, -1):
        if tokens[index].lower in ("of", *CONJUNCTIONS):
            break
        if _ends_with_head_noun(tokens[:index], tokens[index]):
            return [*tokens[:index], *enclose_tokens(tokens[index:end]), *tokens[end:]]
    return None


def _ends_with_qualifier(phrase: Sequence[Token]) -> bool:
    """Whether the last word says whose, where, which brand or which size."""
    if len(phrase) < 2:
        return False
    first, last = phrase[0], phrase[-1]
    # A user who writes "a paver patio" has left nothing out.
    if first.lower in load_library().grammar["bound_determiners"]:
        return _is_in(last, "strong_qualifier")
    is_unknown = not (is_english_word(last.lower) or last.key in load_library().known_nouns)
    is_name = last.text.isupper() or (is_unknown and not last.key.isdigit())
    return is_name or _is_in(last, "qualifier")


def _ends_with_head_noun(tokens: Sequence[Token], next_token: Token) -> bool:
    """Tell "shots" in "flu shots kids" from "laundry" in "laundry room", which is a modifier."""
    library = load_library()
    noun = tokens[-1]
    is_modifier = (
        noun.lower in library.grammar["attributive_plurals"]
        or noun.lower in library.grammar["personal_titles"]
        or join_keys([noun, next_token]) in library.known_nouns
    )
    if is_modifier or not noun.text.islower() or _is_in(noun, "person"):
        return False
    if len(tokens) > 1 and join_keys(tokens[-2:]) in library.recipes_by_object:
        return True
    is_complete = is_plural([noun.lower]) or _is_in(next_token, "strong_qualifier")
    return is_complete and noun.key in library.known_nouns


def _is_in(token: Token, noun_class: str) -> bool:
    return token.key in load_library().nouns[noun_class]
