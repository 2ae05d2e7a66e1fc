"""Decides from the surrounding words how a real date relates to the task."""

from collections.abc import Sequence
from itertools import pairwise

from meantime.sorting.dates.candidate import (
    MAX_VERB_DISTANCE,
    Candidate,
    includes_word,
    is_at_boundary,
)
from meantime.sorting.dates.past import is_in_past
from meantime.sorting.dates.vocabulary import TERMS, WORD_SETS


def is_about_another_time(candidate: Candidate) -> bool:
    """Whether a real date is the task's subject, not its deadline: "notes from Monday"."""
    if candidate.reading.is_due:
        return False
    return (
        is_in_past(candidate)
        or _is_rescheduled(candidate)
        or _describes_current_state(candidate)
        or _is_subject_matter(candidate)
        or _describes_routine(candidate)
        or _is_label(candidate)
        or _is_reported(candidate)
    )


def _is_rescheduled(candidate: Candidate) -> bool:
    """Recognize both days of "move the dentist from Tuesday to Thursday"."""
    is_endpoint = candidate.first_key == "from" or candidate.previous_key == "to"
    return is_endpoint and includes_word(candidate.preceding_keys, "rescheduling_verbs")


def _is_reported(candidate: Candidate) -> bool:
    """Recognize "ask Jo if Tuesday works" and "tell Bo the party is on Friday"."""
    keys = candidate.preceding_keys
    asks_about_schedule = includes_word(keys[:1], "schedule_words")
    for index, key in enumerate(keys):
        earlier_keys = keys[index + 1 :]
        if key in WORD_SETS["statement_words"] and _informs_someone(earlier_keys):
            return True
        opens_clause = key in WORD_SETS["reported_clause_openers"] or (
            asks_about_schedule and key in WORD_SETS["question_words"]
        )
        if opens_clause and includes_word(earlier_keys[:MAX_VERB_DISTANCE], "reporting_verbs"):
            return True
    return False


def _informs_someone(keys: Sequence[str]) -> bool:
    """Accept "remind Jo" and "let Jo know", but not "remind me"."""
    return includes_word(keys, "informing_verbs") and "me" not in keys


def _describes_current_state(candidate: Candidate) -> bool:
    """Recognize "great session today", "Dad's better today" and "glad it's Friday"."""
    keys = candidate.preceding_keys
    is_short = len(keys) <= MAX_VERB_DISTANCE or keys[1:2] == ["with"]
    is_appraisal = is_short and includes_word(keys[-1:], "appraisals")
    is_state = includes_word(keys[:3], "state_words") and includes_word(keys, "state_verbs")
    names_current_day = candidate.is_current_day or keys[:1] in (["its"], ["'s"])
    return (is_appraisal or is_state) and names_current_day


def _is_subject_matter(candidate: Candidate) -> bool:
    """Recognize "ask Jo about Saturday" and "a post about the 4th of July"."""
    keys = [key for key in candidate.preceding_keys[:2] if key != "the"]
    has_topic_word = includes_word(keys[:1], "subject_prepositions")
    return has_topic_word and not (candidate.reading.lead_in or candidate.reading.clock)


def _describes_routine(candidate: Candidate) -> bool:
    """Recognize "a gym that opens at 5am", "stop snacking at 10pm" and "I usually go on Friday"."""
    keys = candidate.preceding_keys
    if len(keys) < 2:
        return False
    is_time_of_day = candidate.reading.day is None
    is_opening_time = keys[0] == "open" and (is_time_of_day or "that" in keys)
    is_in_subclause = "why" in keys or keys[1] in ("that", "which")
    is_habit = any(key.endswith("ing") and verb == "stop" for key, verb in pairwise(keys))
    return (
        includes_word(keys, "frequency_adverbs")
        or is_opening_time
        or (is_time_of_day and (is_habit or (is_in_subclause and keys[0].endswith("s"))))
    )


def _is_label(candidate: Candidate) -> bool:
    """Recognize "swap my Saturday shift" and "fix the 6am alarm", but not "join the 3pm call"."""
    reading, keys = candidate.reading, candidate.preceding_keys
    is_bare_weekday = len(candidate.own_tokens) == 1 and candidate.first_key in TERMS["weekday"]
    is_bare_time = reading.day is None and reading.lead_in is None and len(keys) > 1
    describes_noun = candidate.next_key != "'s" and not is_at_boundary(candidate)
    is_owned = candidate.previous_key in WORD_SETS["determiners"] or keys[:1] == ["new"]
    # "The Friday quiz" recurs, so "for" alone does not make the next one a deadline.
    other_keys = [key for key in keys if key != "for"] if is_bare_weekday else keys
    is_upcoming = includes_word(other_keys, "preparation_words") or includes_word(
        keys, "attending_verbs"
    )
    return (is_bare_weekday or is_bare_time) and describes_noun and is_owned and not is_upcoming


def is_modifier(candidate: Candidate) -> bool:
    """Whether the date is the task's topic: "Friday's meeting", "keep Friday free"."""
    if candidate.next_key in WORD_SETS["modifier_suffixes"]:
        return True
    if candidate.previous_key in ("the", "my", "our"):
        return True
    if candidate.previous_key in WORD_SETS["topic_words"] and candidate.reading.lead_in is None:
        return True
    return candidate.previous_key in WORD_SETS["determiners"] and not is_at_boundary(candidate)


def is_preparation(candidate: Candidate) -> bool:
    """Whether the date is that of an event which the task comes before."""
    return includes_word(candidate.preceding_keys, "preparation_words")


def is_end_of_wait(candidate: Candidate) -> bool:
    """Recognize "wait until Friday" and "don't call until Monday"."""
    return candidate.first_key == "until" and includes_word(
        candidate.preceding_keys, "waiting_words"
    )
