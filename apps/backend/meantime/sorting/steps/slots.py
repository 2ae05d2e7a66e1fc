"""Fills the slots of step templates with the user's own words."""

from collections.abc import Mapping, Sequence
from functools import cache
from string import Formatter

from meantime.sorting.steps.inflection import (
    capitalize_first_letter,
    choose_indefinite_article,
    is_plural,
)
from meantime.sorting.steps.library import RecipeStep, load_library
from meantime.sorting.steps.parsing import ARTICLES, Clause, find_phrase_end, is_infinitive
from meantime.sorting.steps.spelling import is_count_noun, is_unlisted_common_word
from meantime.sorting.steps.tokens import Token, join_keys, join_tokens

_SECOND_PERSON_FORMS = {"my": "your", "our": "your", "myself": "yourself", "me": "you"}
_SINGULAR_SLOTS = {"it": "it", "is": "is", "s": "s"}
_PLURAL_SLOTS = {"it": "them", "is": "are", "s": ""}
_THE = Token("the", "the")
_YOUR = Token("your", "your")


def build_slots(clause: Clause, default_verb: str = "") -> dict[str, str]:
    """Return the value of every slot that `clause` can fill. See docs/steps.md for examples."""
    verb = clause.verb or default_verb
    object_tokens = _add_article_after_of(convert_to_second_person(clause.object_tokens))
    tail_tokens = convert_to_second_person(clause.tail_tokens)
    # The default verb of "bins out" is "take out", which already has the particle.
    has_particle = bool(tail_tokens) and verb.endswith(f" {tail_tokens[0].lower}")
    if not clause.verb and has_particle and tail_tokens[0].lower not in ("for", "to", "with", "on"):
        tail_tokens = tail_tokens[1:]
    # A user who writes one article has left out no other.
    has_articles = any(token.lower in ARTICLES for token in clause.complement_tokens)
    tail = join_tokens(tail_tokens) if has_articles else _format_tail(tail_tokens)
    plain_object = join_tokens(object_tokens)
    complement = _join_phrases(plain_object, tail)
    definite_object = _format_definite_object(object_tokens)
    is_name = len(object_tokens) == 1 and _is_possible_name(object_tokens[0])
    action_object = (
        plain_object if is_name or has_articles else join_tokens(_add_article(object_tokens))
    )
    is_lower_case_name = is_name and plain_object.islower()
    person = plain_object.capitalize() if is_lower_case_name else _format_person(object_tokens)
    slots = {
        "verb": verb,
        "title": _join_phrases(verb, complement),
        "action": verb and _join_phrases(verb, action_object, tail),
        "complement": complement,
        "purchase": _join_phrases(join_tokens(_add_indefinite_article(object_tokens)), tail),
        "object": definite_object,
        "full_object": definite_object and _join_phrases(definite_object, tail),
        "noun": join_tokens(_strip_modifiers(_strip_article(object_tokens))),
        "person": person,
        "full_person": person and _join_phrases(person, tail),
        "topic": _format_topic(tail_tokens),
        "destination": tail if _is_destination(tail_tokens) else "",
        "particle": tail if len(tail_tokens) == 1 else "",
        "question": tail if not object_tokens else "",
        "recipient": _format_recipient(object_tokens, tail_tokens),
    }
    object_words = [token.lower for token in object_tokens]
    agreement_slots = _PLURAL_SLOTS if is_plural(object_words) else _SINGULAR_SLOTS
    return {name: value for name, value in slots.items() if value} | agreement_slots


def fill_templates(templates: Sequence[RecipeStep], slots: Mapping[str, str]) -> list[RecipeStep]:
    """Return the filled steps, or an empty list if a template needs a slot not in `slots`."""
    if not all(_get_slot_names(step.text) <= slots.keys() for step in templates):
        return []
    return [
        RecipeStep(
            capitalize_first_letter(step.text.format_map(slots)),
            step.minutes,
            fill_templates(step.stages, slots),
        )
        for step in templates
    ]


@cache
def _get_slot_names(template: str) -> frozenset[str]:
    return frozenset(name for _, name, _, _ in Formatter().parse(template) if name)


def _join_phrases(*phrases: str) -> str:
    return join_tokens([Token(phrase, phrase) for phrase in phrases if phrase])


def _format_definite_object(tokens: Sequence[Token]) -> str:
    """Turn "a lamp" into "the lamp" and "Dad bill" into "Dad’s bill"."""
    bare_tokens = _strip_article(tokens)
    definite_tokens = _add_article(_add_possessive(bare_tokens))
    # "The Hobbit" takes no added article, so it keeps its own.
    return join_tokens(tokens if definite_tokens == bare_tokens else definite_tokens)


def _is_possible_name(token: Token) -> bool:
    is_common_word = token.key in load_library().common_words or is_unlisted_common_word(token.key)
    return not is_common_word and not token.lower.endswith("ing")


def convert_to_second_person(tokens: Sequence[Token]) -> list[Token]:
    """Turn "my Mom" into "your mom": after a possessive, a form of address is a common noun."""
    forms_of_address = load_library().nouns["form_of_address"]
    converted_tokens: list[Token] = []
    for token in tokens:
        follows_possessive = bool(converted_tokens) and converted_tokens[-1].text == "your"
        text = token.lower if follows_possessive and token.key in forms_of_address else token.text
        converted_tokens.append(Token(_SECOND_PERSON_FORMS.get(token.lower, text), token.key))
    return converted_tokens


def _strip_article(tokens: Sequence[Token]) -> Sequence[Token]:
    is_quantity = len(tokens) > 1 and tokens[1].key in ("few", "lot", "couple", "little", "bit")
    if len(tokens) > 1 and tokens[0].lower in (*ARTICLES, "some") and not is_quantity:
        return tokens[1:]
    return tokens


def _strip_modifiers(tokens: Sequence[Token]) -> Sequence[Token]:
    """Turn "your new sink" into "sink"."""
    modifiers = load_library().grammar["dispensable_modifiers"]
    while len(tokens) > 1 and tokens[0].lower in modifiers:
        tokens = tokens[1:]
    return tokens


def _is_destination(tail_tokens: Sequence[Token]) -> bool:
    return len(tail_tokens) > 1 and tail_tokens[0].lower == "to" and not is_infinitive(tail_tokens)


def _add_possessive(tokens: Sequence[Token]) -> Sequence[Token]:
    """Turn "Dad medicine" into "Dad’s medicine"."""
    library = load_library()
    if len(tokens) < 2 or tokens[0].lower not in library.nouns["named_person"]:
        return tokens
    if not tokens[1].text.islower() or tokens[1].key not in library.known_nouns:
        return tokens
    return [Token(f"{tokens[0].text}’s", tokens[0].key), *tokens[1:]]


def _add_article(tokens: Sequence[Token]) -> Sequence[Token]:
    """Prefix "the", unless the noun phrase is a name or already has a determiner."""
    if not tokens:
        return tokens
    library = load_library()
    first, last = tokens[0], tokens[-1]
    is_determined = (
        first.lower in library.grammar["determiners"]
        or first.lower in library.grammar["pronouns"]
        or first.lower in ("and", "or")
        or not (first.text[0].isalpha() or join_keys(tokens) in library.known_nouns)
        or any(token.lower.endswith(("'s", "’s")) for token in tokens[:2])
    )
    is_name = (
        first.key in library.nouns["first_name"]
        or first.key in library.nouns["form_of_address"]
        or (first.lower in library.grammar["personal_titles"] and last.text.istitle())
        or (first.key in library.nouns["relation"] and last.key in library.nouns["first_name"])
        or (first.text[0].isupper() and last.text.istitle() and not last.text[-1].isdigit())
        or (len(tokens) == 1 and not first.text.islower() and first.key not in library.common_words)
        or (len(tokens) > 1 and (last.text[0].isdigit() or tokens[1].text.isdigit()))
    )
    if first.key in library.nouns["vehicle"] and not is_determined:
        return [_THE, *tokens]
    if is_determined or is_name or join_keys(tokens) in library.nouns["zero_article"]:
        return tokens
    if len(tokens) == 1 and first.key in library.nouns["personal_noun"]:
        return [_YOUR, first]
    return [_THE, *tokens]


def _add_indefinite_article(tokens: Sequence[Token]) -> Sequence[Token]:
    """Prefix "a" or "an" to a singular count noun: "a charger", but "glue" and "batteries"."""
    words = [token.lower for token in tokens]
    if not tokens or _add_article(tokens)[0] is not _THE or is_plural(words):
        return tokens
    if not all(word.replace("-", "").isalpha() for word in words):
        return tokens
    nouns = load_library().nouns
    if "of" in words:
        is_countable = tokens[words.index("of") - 1].key in nouns["quantity"]
    else:
        head = tokens[-1]
        is_listed = head.key in nouns["count_noun"]
        is_countable = head.key not in nouns["mass_noun"] and (is_listed or is_count_noun(head.key))
    if not is_countable:
        return tokens
    article = choose_indefinite_article(tokens[0].text)
    return [Token(article, article), *tokens]


def _add_article_after_of(tokens: Sequence[Token]) -> Sequence[Token]:
    """Turn "chapter 3 of thesis" into "chapter 3 of the thesis"; "jar of garlic" is unchanged."""
    parts = load_library().nouns["part"]
    for index in range(1, len(tokens) - 1):
        if tokens[index].lower == "of" and any(token.key in parts for token in tokens[:index]):
            return [*tokens[: index + 1], *_add_article(tokens[index + 1 :])]
    return tokens


def _add_article_to_known_noun(tokens: Sequence[Token]) -> Sequence[Token]:
    library = load_library()
    if not tokens or tokens[-1].key not in library.known_nouns:
        return tokens
    is_compound = len(tokens) == 1 or join_keys(tokens) in library.known_nouns
    starts_with_gerund = not is_compound and tokens[0].lower in library.verbs_by_gerund
    is_idiom = join_keys(tokens) in library.nouns["zero_article_after_preposition"]
    return tokens if starts_with_gerund or is_idiom else _add_article(tokens)


def _format_person(tokens: Sequence[Token]) -> str:
    """Return "the landlord", "your sister" or "Sam". An unknown word is taken for a name."""
    return join_tokens(_add_article_to_known_noun(tokens))


def _format_tail(tokens: Sequence[Token]) -> str:
    """Return the tail, with an article added after its first preposition where that is safe."""
    library = load_library()
    if len(tokens) > 2 and join_keys(tokens[:2]) == "out of":
        tokens = [Token("out of", "out of"), *tokens[2:]]
    if len(tokens) < 2 or tokens[0].lower not in library.grammar["article_prepositions"]:
        return join_tokens(tokens)
    if is_infinitive(tokens):
        return join_tokens(tokens)
    end = 1 + find_phrase_end(tokens[1:])
    if tokens[0].lower == "for" and tokens[end - 1].lower.endswith("s"):
        return join_tokens(tokens)
    return _join_phrases(tokens[0].lower, _format_person(tokens[1:end]), join_tokens(tokens[end:]))


def _format_topic(tail_tokens: Sequence[Token]) -> str:
    if len(tail_tokens) < 2 or tail_tokens[0].lower not in ("about", "regarding"):
        return ""
    return _format_tail(tail_tokens).partition(" ")[2]


def _format_recipient(object_tokens: Sequence[Token], tail_tokens: Sequence[Token]) -> str:
    """Return the person in "gift for Sam" or "Sam's gift"."""
    people = load_library().nouns["person"]
    if tail_tokens and tail_tokens[0].lower in ("for", "to", "with"):
        tokens = tail_tokens[1 : 1 + find_phrase_end(tail_tokens[1:])]
        if tokens and (tokens[-1].key in people or tokens[-1].text.istitle()):
            return _format_person(tokens)
    if object_tokens and object_tokens[0].key in people:
        name = object_tokens[0].text.removesuffix("'s").removesuffix("’s")
        return _format_person([Token(name, object_tokens[0].key)])
    return ""
