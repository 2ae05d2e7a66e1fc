"""Tells a compound noun ("heat pump") from a terse command ("heat soup") by word statistics.

Every threshold is a base-10 logarithm of a ratio of probabilities in the trigram model.
"""

from meantime.sorting.language.word_statistics import (
    get_association,
    get_log_probability,
    is_english_word,
)

_MIN_PAIR_ASSOCIATION = 1.5
_MIN_LEAD_OVER_COMMAND = 0.7
_MIN_POSSIBLE_NOUN_RATIO = -0.35
_MIN_USUAL_NOUN_RATIO = 0.3
_MIN_GAIN_FROM_ARTICLE = 0.5


def is_common_pair(first_word: str, second_word: str) -> bool:
    """Whether `second_word`, or its singular, often follows `first_word`."""
    return _get_best_association([first_word], second_word) >= _MIN_PAIR_ASSOCIATION


def is_usually_noun(word: str) -> bool:
    return is_english_word(word) and _get_noun_to_verb_ratio(word) >= _MIN_USUAL_NOUN_RATIO


def is_compound_noun(first_word: str, second_word: str) -> bool:
    """Whether "the heat pump" is likelier than "heat the pump"."""
    if not is_english_word(first_word) or not is_english_word(second_word):
        return False
    as_pair = _get_best_association([first_word], second_word)
    as_noun = max(
        _get_best_association([article, first_word], second_word) for article in ("a", "the")
    )
    as_command = get_association(first_word, "the", second_word)
    if as_noun < max(_MIN_PAIR_ASSOCIATION, as_command + _MIN_LEAD_OVER_COMMAND):
        return False
    # "Give notice" passes so far, because an unseen "the give notice" backs off to the pair.
    can_be_noun = _get_noun_to_verb_ratio(first_word) >= _MIN_POSSIBLE_NOUN_RATIO
    return can_be_noun or as_noun - as_pair >= _MIN_GAIN_FROM_ARTICLE


def _get_noun_to_verb_ratio(word: str) -> float:
    return get_log_probability("the", word) - get_log_probability("to", word)


def _get_best_association(preceding_words: list[str], noun: str) -> float:
    forms = filter(is_english_word, (noun, noun.removesuffix("s")))
    return max((get_association(*preceding_words, form) for form in forms), default=0)
