"""Assigns a word its grammatical class, without context."""

from functools import lru_cache

from meantime.sorting.language.lexicon import CLOSED_CLASSES, GOODS, IRREGULAR_VERB_FORMS, VERBS
from meantime.sorting.language.word_statistics import get_association, is_english_word

VERB_CLASSES = frozenset({"verb", "verb_or_noun", "noun_or_verb"})
NOUN_CLASSES = frozenset(
    {"noun", "plural", "bare_noun", "goods", "person", "name", "unknown", "noun_or_verb"}
)
PERSON_CLASSES = frozenset({"name", "person"})
DETERMINER_CLASSES = frozenset({"article", "possessive", "demonstrative", "quantifier"})

# Bounds on how much more a word follows "to" than "the", as a base-10 logarithm.
MIN_VERB_PREFERENCE = 0.9
MIN_AMBIGUOUS_VERB_PREFERENCE = 0.0
MIN_UNLISTED_VERB_PREFERENCE = 1.3


@lru_cache(maxsize=50_000)
def get_word_class(word: str) -> str:
    """Return the class of the lowercase `word`: a closed class of words.toml, or an open one."""
    if word in CLOSED_CLASSES:
        return CLOSED_CLASSES[word]
    if word in VERBS:
        return _get_verb_class(word)
    if any(character.isdigit() for character in word):
        return "number"
    if word.endswith(("'s", "s'")):
        return "genitive"
    if is_goods_word(word):
        return "goods"
    if word in IRREGULAR_VERB_FORMS or (word.endswith("ed") and not word.endswith("eed")):
        return "participle" if len(word) > 4 or get_base_verb(word) else "noun"
    if word.endswith("ing") and (len(word) > 5 or get_base_verb(word)):
        return "gerund"
    if word.startswith(("re-", "de-", "un-")) and word[3:] in VERBS:
        return "verb"
    return _get_unlisted_class(word)


@lru_cache(maxsize=50_000)
def is_goods_word(word: str) -> bool:
    singular_forms = (word, word.removesuffix("s"), word.removesuffix("es"), word[:-3] + "y")
    return not GOODS.isdisjoint(singular_forms if word.endswith("s") else (word,))


def get_base_verb(word: str) -> str | None:
    """Return the listed verb of which the lowercase `word` is the -ing or past form."""
    if word in IRREGULAR_VERB_FORMS:
        return IRREGULAR_VERB_FORMS[word]
    stem = word.removesuffix("ing") if word.endswith("ing") else word.removesuffix("ed")
    if stem == word or len(stem) < 2:
        return None
    candidates = [stem + "e", stem] if stem not in ("bath", "be") else [stem]
    if stem[-1] == stem[-2]:
        candidates.append(stem[:-1])
    if stem.endswith("i"):
        candidates.append(stem[:-1] + "y")
    return next((candidate for candidate in candidates if candidate in VERBS), None)


def _get_verb_preference(word: str) -> float:
    return get_association("to", word) - get_association("the", word)


def _get_verb_class(verb: str) -> str:
    if not is_english_word(verb):
        return "verb"
    preference = _get_verb_preference(verb)
    if preference >= MIN_VERB_PREFERENCE:
        return "verb"
    return "verb_or_noun" if preference >= MIN_AMBIGUOUS_VERB_PREFERENCE else "noun_or_verb"


def _get_unlisted_class(word: str) -> str:
    if not is_english_word(word):
        return "unknown"
    if word.endswith("ly") and get_association("the", word) < 0:
        return "adverb"
    if _get_verb_preference(word) >= MIN_UNLISTED_VERB_PREFERENCE:
        return "verb_or_noun"
    if word.endswith("s") and not word.endswith("ss") and is_english_word(word[:-1]):
        return "plural"
    return "noun" if get_association("the", word) > 0 else "bare_noun"


def generalize_word_class(word_class: str) -> str:
    """Return one name for all verb classes and one for all noun classes."""
    if word_class in VERB_CLASSES:
        return "any_verb"
    return "any_noun" if word_class in NOUN_CLASSES else word_class
