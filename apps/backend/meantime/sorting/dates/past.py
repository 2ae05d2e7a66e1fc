"""Decides from the surrounding words whether a date lies in the past."""

from collections.abc import Sequence
from itertools import pairwise

from meantime.sorting.dates.candidate import MAX_VERB_DISTANCE, Candidate, includes_word
from meantime.sorting.dates.reading import LeadIn
from meantime.sorting.dates.vocabulary import WORD_SETS
from meantime.sorting.language.word_classes import NOUN_CLASSES, get_word_class


def is_in_past(candidate: Candidate) -> bool:
    """Whether the text looks back at the date, whichever day the phrase alone resolves to."""
    keys = candidate.preceding_keys
    if candidate.reading.lead_in is LeadIn.HISTORY or _is_origin(candidate):
        return True
    if candidate.first_key == "in" and includes_word(keys, "perfect_negations"):
        return True
    return _can_be_past(candidate) and (
        _precedes_past_copula(candidate)
        or _follows_past_clause(keys)
        or _follows_past_verb(keys)
        or _is_recalled(candidate)
    )


def _can_be_past(candidate: Candidate) -> bool:
    reading = candidate.reading
    is_ambiguous = bool(reading.previous_day) or not reading.day or candidate.is_current_day
    return is_ambiguous and reading.lead_in in (None, LeadIn.SET, LeadIn.CLOCK)


def _is_origin(candidate: Candidate) -> bool:
    """Recognize "notes from Monday" and "per our call on Monday"."""
    keys = candidate.preceding_keys
    if candidate.first_key == "from" and not candidate.reading.clock:
        return includes_word(keys[:1], "records")
    is_reference = includes_word(keys[-1:], "reference_openers")
    return is_reference and includes_word(keys[:2], "records")


def _precedes_past_copula(candidate: Candidate) -> bool:
    """Recognize "the call on Monday went well" and "Monday's call was useless"."""
    offsets = (2, 3) if candidate.next_key == "'s" else (0,)
    keys = [candidate.get_key(candidate.end_index + offset) for offset in offsets]
    return includes_word(keys, "past_copulas")


def _follows_past_clause(keys: Sequence[str]) -> bool:
    """Recognize "the boiler packed in" and "I couldn't park". `keys` are in reverse order."""
    opens_with_subject = includes_word(keys[-1:], "determiners")
    for key, previous_key in pairwise([*keys, ""][: MAX_VERB_DISTANCE + 2]):
        if key in WORD_SETS["intent_words"] or key in WORD_SETS["arranging_verbs"]:
            return False
        if key in WORD_SETS["past_negations"]:
            return True
        if get_word_class(key) == "participle":
            follows_noun = opens_with_subject and get_word_class(previous_key) in NOUN_CLASSES
            return follows_noun or previous_key in WORD_SETS["subject_pronouns"]
    return False


def _follows_past_verb(keys: Sequence[str]) -> bool:
    """Recognize "the parcel came" and "Mum fell". `keys` are in reverse order."""
    for key, previous_key in pairwise([*keys, ""][: MAX_VERB_DISTANCE + 1]):
        if key in WORD_SETS["intent_words"]:
            return False
        if key in WORD_SETS["past_verbs"]:
            return previous_key not in WORD_SETS["participle_markers"]
    return False


def _is_recalled(candidate: Candidate) -> bool:
    """Recognize "thanks for helping on Saturday" and "Monday's notes"."""
    keys = candidate.preceding_keys
    is_reason = (
        candidate.first_key == "on" and "for" in keys and includes_word(keys, "acknowledging_verbs")
    )
    is_record = candidate.next_key == "'s" and (
        candidate.get_key(candidate.end_index + 1) in WORD_SETS["past_records"]
        or includes_word(keys, "retrospective_verbs")
    )
    is_missed = "was" in keys and includes_word(keys, "missed_plan_words")
    return is_record or is_reason or is_missed
