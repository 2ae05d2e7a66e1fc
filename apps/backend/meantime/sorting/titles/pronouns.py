"""Replaces a pronoun in an action with the thing or person that the clause before names."""

from collections.abc import Sequence

from meantime.sorting.classification.lexicon import load_topics
from meantime.sorting.language.tokens import Token, tokenize
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES, get_word_class
from meantime.sorting.titles.patterns import find_subject, lowercase_first_word

THING_PRONOUNS = frozenset({"it", "them", "that", "those", "this", "one", "ones"})
PERSON_PRONOUNS = frozenset({"him", "her"})
QUANTITY_WORDS = frozenset({"more", "some", "another"})
OBJECT_TAKING_VERBS = frozenset(
    {"cancel", "chase", "collect", "fix", "pay", "pick up", "refill", "renew", "reorder"}
    | {"mail", "post", "replace", "return", "send"}
)
NAME_CLASSES = frozenset({"name", "unknown", "genitive", "bare_noun", "plural"})
MAX_BARE_ANTECEDENT_TOKEN_COUNT = 4


def resolve_pronouns(action: str, statement: str) -> str:
    """Return `action` with its first pronoun replaced by what `statement` names, if it is clear."""
    tokens = tokenize(action)
    thing = _find_thing(statement)
    if action.lower() in OBJECT_TAKING_VERBS and thing:
        return f"{action} {thing}"
    for index, token in enumerate(tokens[1:], start=1):
        if token.word_class in NOUN_CLASSES:
            break
        if replacement := _get_replacement(tokens, index, thing, statement):
            return action[: token.start] + replacement + action[token.end :]
    return action


def _get_replacement(
    tokens: Sequence[Token], index: int, thing: str | None, statement: str
) -> str | None:
    word = tokens[index].word
    following_class = tokens[index + 1].word_class if index + 1 < len(tokens) else None
    is_determiner = following_class in NOUN_CLASSES | {"adjective"}
    if word in PERSON_PRONOUNS:
        person = _find_person(statement)
        is_possessive = word == "her" and (is_determiner or following_class in VERB_CLASSES)
        return f"{person}'s" if person and is_possessive else person
    if thing is None or (is_determiner and word not in ("it", "them")):
        return None
    if word in QUANTITY_WORDS and following_class is None:
        return f"{word} {_remove_determiner(thing)}"
    if word in ("one", "ones") and tokens[index - 1].word_class in ("adjective", "quantifier"):
        return _remove_determiner(thing)
    return thing if word in THING_PRONOUNS else None


def _find_thing(statement: str) -> str | None:
    tokens = tokenize(statement)
    is_bare_phrase = 0 < len(tokens) <= MAX_BARE_ANTECEDENT_TOKEN_COUNT and all(
        token.word_class in NOUN_CLASSES | {"article", "possessive", "adjective", "genitive"}
        or token.word == "for"
        for token in tokens
    )
    return find_subject(statement) or (lowercase_first_word(statement) if is_bare_phrase else None)


def _find_person(statement: str) -> str | None:
    """Return the first person in `statement`, who may be a possessor: "moms bday" gives "mom"."""
    tokens = tokenize(statement)
    for index, token in enumerate(tokens):
        if name := _read_person(statement[token.start : token.end], token.word_class):
            has_determiner = index > 0 and tokens[index - 1].word_class in ("article", "possessive")
            start = tokens[index - 1].start if has_determiner else token.start
            return lowercase_first_word(statement[start : token.start] + name)
    return None


def _read_person(text: str, word_class: str) -> str | None:
    """Return `text` without a possessive ending, or None if it may name a thing."""
    topics = load_topics()
    name = text.removesuffix("'s")
    forms = (name, name.removesuffix("s"))
    for form in forms:
        if get_word_class(form.lower()) == "person":
            return form
        if word_class in NAME_CLASSES and form.lower() in topics["first_name"].terms:
            return form[0].upper() + form[1:]
    is_thing = any(form.lower() in topic.terms for topic in topics.values() for form in forms)
    return name if word_class in NAME_CLASSES and name.istitle() and not is_thing else None


def _remove_determiner(phrase: str) -> str:
    first_word, _, rest = phrase.partition(" ")
    return rest if rest and first_word.lower() in ("the", "a", "an", "my", "our", "any") else phrase
