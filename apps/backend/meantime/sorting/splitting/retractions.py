"""Recognizes the words with which a speaker withdraws the action before."""

from collections.abc import Sequence

from meantime.sorting.language.tokens import DATE, Token
from meantime.sorting.splitting.cues import RETRACTION_MARKERS, RETRACTION_PHRASES

REASON_OPENING_LENGTH = 5


def find_retraction_boundaries(tokens: Sequence[Token]) -> set[int]:
    """Return the indexes, other than 0, at which a retraction or its reason starts."""
    words = [token.word for token in tokens]
    indexes = {start_index for start_index, _ in RETRACTION_PHRASES.find_ranges(words)}
    for start_index, end_index in RETRACTION_MARKERS.find_ranges(words):
        if _opens_reason(tokens[end_index : end_index + REASON_OPENING_LENGTH]):
            indexes |= {start_index, end_index}
    return indexes - {0}


def is_explained_retraction(words: Sequence[str], next_tokens: Sequence[Token]) -> bool:
    """Return whether the clause `words` is like "no wait", before "Jo's doing that"."""
    is_marker = RETRACTION_MARKERS.match_at(words, 0) == len(words)
    return is_marker and _opens_reason(next_tokens[:REASON_OPENING_LENGTH])


def _opens_reason(opening: Sequence[Token]) -> bool:
    """Accept "Jo's doing that" and "I can walk", but not "it's on Friday" or "I need milk"."""
    classes = [token.word_class for token in opening]
    is_statement = classes[:2] in (["genitive", "gerund"], ["first_person", "finite"])
    return (is_statement or classes[1:3] == ["finite", "gerund"]) and DATE not in classes
