"""Decides from the surrounding words whether a date lies in the past."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import pairwise, takewhile

from meantime.sorting.dates.candidate import (
    MAX_VERB_DISTANCE,
    Candidate,
    includes_word,
    is_at_boundary,
)
from meantime.sorting.dates.reading import LeadIn
from meantime.sorting.dates.vocabulary import WORD_SETS
from meantime.sorting.language.word_classes import (
    NOUN_CLASSES,
    PERSON_CLASSES,
    VERB_CLASSES,
    get_word_class,
)

MAX_RECORD_AGE = timedelta(days=60)


def is_in_past(candidate: Candidate, today: date) -> bool:
    """Whether the text looks back at the date, whichever day the phrase alone resolves to."""
    keys = candidate.preceding_keys
    if candidate.reading.lead_in is LeadIn.HISTORY or _is_origin(candidate):
        return True
    is_elapsed = candidate.first_key == "in" and includes_word(keys, "perfect_negations")
    if is_elapsed or _is_acknowledged(candidate):
        return True
    return _can_be_past(candidate) and (
        _precedes_past_copula(candidate)
        or _follows_past_verb(keys)
        or _is_recalled(candidate)
        or _dates_record(candidate, today)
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


def _follows_past_verb(keys: Sequence[str]) -> bool:
    """Recognize "the boiler packed in" and "Mum fell". `keys` are in reverse order."""
    opens_with_subject = includes_word(keys[-1:], "determiners")
    for index, (key, previous_key) in enumerate(pairwise([*keys, ""][: MAX_VERB_DISTANCE + 2])):
        if key in WORD_SETS["intent_words"] or key in WORD_SETS["arranging_verbs"]:
            return False
        if key in WORD_SETS["past_auxiliaries"]:
            return not includes_word(keys, "backshifting_verbs")
        if key in WORD_SETS["past_verbs"] and index < MAX_VERB_DISTANCE:
            return not _is_participle(keys, index, previous_key)
        if get_word_class(key) == "participle":
            follows_noun = opens_with_subject and get_word_class(previous_key) in NOUN_CLASSES
            return follows_noun or previous_key in WORD_SETS["subject_pronouns"]
    return False


def _is_participle(keys: Sequence[str], index: int, previous_key: str) -> bool:
    """Whether the past form `keys[index]` narrates nothing: "get paid", "ship sold items"."""
    previous_class = get_word_class(previous_key)
    follows_command = previous_class in VERB_CLASSES and index == len(keys) - 2
    opens_object = follows_command or previous_class in ("preposition", "particle")
    precedes_noun = index > 0 and get_word_class(keys[index - 1]) in NOUN_CLASSES - PERSON_CLASSES
    return previous_key in WORD_SETS["participle_markers"] or (opens_object and precedes_noun)


def _is_acknowledged(candidate: Candidate) -> bool:
    """Recognize "thank Jo for Saturday" and "thank Jo for the lift on Friday"."""
    keys = candidate.preceding_keys
    if candidate.reading.previous_day is None:
        return False
    if candidate.first_key == "for":
        is_repaid = keys[:1] == ["back"] and "pay" in keys
        return is_repaid or includes_word(keys[:2], "acknowledging_verbs")
    return (
        candidate.first_key == "on" and "for" in keys and includes_word(keys, "acknowledging_verbs")
    )


def _is_recalled(candidate: Candidate) -> bool:
    """Recognize "mark Monday's tests" and "I was supposed to call on Monday"."""
    keys = candidate.preceding_keys
    is_reviewed = candidate.next_key == "'s" and includes_word(keys, "retrospective_verbs")
    return is_reviewed or ("was" in keys and includes_word(keys, "missed_plan_words"))


def _continues_noun_phrase(key: str) -> bool:
    return get_word_class(key) not in ("preposition", "to", "of")


def _dates_record(candidate: Candidate, today: date) -> bool:
    """Recognize "Monday's receipts", "Monday meeting notes" and "the charge on 3 January"."""
    reading, following_keys = candidate.reading, candidate.following_keys
    if includes_word(candidate.preceding_keys[:1], "preparation_words"):
        return False
    if candidate.next_key == "'s":
        return includes_word(following_keys[1:2], "past_records") or includes_word(
            following_keys[1:3], "written_records"
        )
    if reading.lead_in is None and not is_at_boundary(candidate):
        # The record must end the phrase, as it does not in "Saturday dump run".
        nouns = list(takewhile(_continues_noun_phrase, following_keys))
        return len(nouns) <= 2 and includes_word(nouns[-1:], "written_records")
    if reading.previous_day is None or reading.day is None:
        return False
    has_just_passed = today - reading.previous_day <= MAX_RECORD_AGE < reading.day - today
    nouns = [key for key in candidate.preceding_keys if key != "of"]
    return has_just_passed and includes_word(nouns[:1], "dated_records")
