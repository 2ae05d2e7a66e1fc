"""Applies self-corrections such as "email Sam, I mean Sarah". Dates have their own stage."""

from collections.abc import Sequence

from meantime.sorting.language.tokens import DATE, Token
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.cues import CORRECTION_MARKERS, DENIAL_MARKERS

MAX_CORRECTED_TOKEN_COUNT = 6
REPLACEABLE_CLASS_GROUPS = (NOUN_CLASSES, {"number"}, {"adjective"}, {"genitive"})


def apply_corrections(text: str, tokens: Sequence[Token]) -> str:
    """Return `text` without the corrected words and the markers that announce a correction."""
    words = [token.word for token in tokens]
    kept_parts = []
    kept_start = 0
    earliest_index = 0
    for index in range(1, len(tokens)):
        denial_length, repeated_count = _match_denial(tokens, words, index)
        replacement_index = index + (denial_length or CORRECTION_MARKERS.match_at(words, index))
        if index <= earliest_index or replacement_index in (index, len(tokens)):
            continue
        candidates = tokens[max(earliest_index, index - MAX_CORRECTED_TOKEN_COUNT) : index]
        is_apology = words[index:replacement_index] == ["sorry"]
        if is_apology and "comma" not in tokens[index].separator:
            continue
        corrected = _find_first_corrected_token(candidates, tokens[replacement_index:])
        if repeated_count and not corrected:
            corrected = candidates[-repeated_count:][0]
        if corrected:
            kept_parts.append(text[kept_start : corrected.start])
            kept_start = tokens[replacement_index].start
            if _is_enclosed_by_commas(tokens, index, replacement_index):
                kept_parts.append(text[kept_start : tokens[replacement_index].end] + " ")
                kept_start = tokens[replacement_index + 1].start
                replacement_index += 1
            earliest_index = replacement_index
    return "".join([*kept_parts, text[kept_start:]])


def _match_denial(tokens: Sequence[Token], words: Sequence[str], index: int) -> tuple[int, int]:
    """Return the word count of a denial such as "no not Nick", and of the words that it repeats."""
    marker_length = DENIAL_MARKERS.match_at(words, index)
    start_index = index + marker_length
    for count in range(min(index, MAX_CORRECTED_TOKEN_COUNT), 0, -1) if marker_length else ():
        end_index = start_index + count
        if words[start_index:end_index] != words[index - count : index] or words[index - 1] == DATE:
            continue
        # In "buy milk not milk powder" the repeated word only starts the thing that is denied.
        is_contrast = marker_length == 1 and any(
            token.word_class in NOUN_CLASSES and not token.separator
            for token in tokens[end_index : end_index + 1]
        )
        if not is_contrast:
            return marker_length + count, count
    return 0, 0


def _is_enclosed_by_commas(
    tokens: Sequence[Token], marker_index: int, replacement_index: int
) -> bool:
    """Return whether a one-word correction interrupts a clause: "send Sam, I mean Jo, the form"."""
    following = tokens[replacement_index + 1 : replacement_index + 2]
    return "comma" in tokens[marker_index].separator and any(
        token.separator == {"comma"} and token.word_class in ("article", "preposition")
        for token in following
    )


def _find_first_corrected_token(
    candidates: Sequence[Token], replacement: Sequence[Token]
) -> Token | None:
    """Return the token of `candidates` from which the speaker starts again, if that is clear."""
    first, last_candidate = replacement[0], candidates[-1]
    if first.word == DATE or first.word_class in ("first_person", "first_person_verb"):
        return None
    for candidate in reversed(candidates):
        if candidate.word == first.word:
            return candidate
        if "stop" in candidate.separator:
            break
    if len(replacement) > 1 and replacement[1].word == last_candidate.word:
        is_modified = len(candidates) > 1 and candidates[-2].word_class == first.word_class
        return candidates[-2] if is_modified else last_candidate
    if first.word_class in VERB_CLASSES:
        return None
    for group in REPLACEABLE_CLASS_GROUPS:
        if first.word_class in group and last_candidate.word_class in group:
            return last_candidate
    return None
