"""Looks up how the work in a step's text can be divided, in `data/splits.toml`."""

from itertools import pairwise

from meantime.sorting.steps.inflection import capitalize_first_letter, is_plural, normalize_word
from meantime.sorting.steps.library import Split, load_library

_MAX_PHRASE_WORD_COUNT = 6
_NO_SPLIT = Split()


def find_unit(text: str) -> str:
    """Return the natural unit of the work in `text` ("one shelf"), or "" if there is none."""
    words = text.split()
    split, verb_word_count = _find_split(words)
    return "" if _has_second_command(words[verb_word_count:]) else split.unit


def find_shortcut(text: str) -> str:
    """Return a way to do `text` that takes a few minutes, or "" if there is none."""
    words = text.split()
    split, verb_word_count = _find_split(words)
    slots = _build_slots(words[:verb_word_count], words[verb_word_count:])
    return capitalize_first_letter(split.shortcut.format_map(slots)) if slots else ""


def build_stage_texts(text: str) -> list[str]:
    """Return the stages of the work in `text`; none unless it is one verb and its object."""
    words = text.split()
    split, verb_word_count = _find_split(words)
    slots = _build_slots(words[:verb_word_count], words[verb_word_count:])
    if not slots:
        return []
    return [capitalize_first_letter(stage.format_map(slots)) for stage in split.stages]


def _find_split(words: list[str]) -> tuple[Split, int]:
    """Return the split for the longest phrase that starts `words`, and that phrase's word count."""
    keys = [normalize_word(word.rstrip(",")) for word in words]
    phrases = {*keys, *map(" ".join, pairwise(keys))}
    for word_count in range(min(len(words), _MAX_PHRASE_WORD_COUNT), 0, -1):
        for split in load_library().splits_by_verb.get(" ".join(words[:word_count]).lower(), ()):
            if not split.context or phrases & split.context:
                return split, word_count
    return _NO_SPLIT, 0


def _build_slots(verb_words: list[str], other_words: list[str]) -> dict[str, str]:
    """Return no slots if `other_words` do not start with an object or contain a second command."""
    object_words = other_words[: _find_object_end(other_words)]
    if not object_words or object_words[0] in ("and", "or") or _has_second_command(other_words):
        return {}
    return {
        "verb": " ".join(verb_words).lower(),
        "object": " ".join(object_words).rstrip(","),
        "full_object": " ".join(other_words),
        "it": "them" if is_plural([word.lower() for word in object_words]) else "it",
    }


def _find_object_end(words: list[str]) -> int:
    """Return the index of the first word after the object. "The to do list" is one object."""
    grammar = load_library().grammar
    boundaries = grammar["prepositions"] | grammar["clause_markers"]
    for index, (previous, word) in enumerate(pairwise(["", *map(str.lower, words)])):
        if word in boundaries and previous not in grammar["bound_determiners"]:
            return index
    return len(words)


def _has_second_command(words: list[str]) -> bool:
    verbs = load_library().verbs
    return any(
        word in ("and", "or", "then") and next_word in verbs for word, next_word in pairwise(words)
    )
