"""Decides from the surrounding words how a real date relates to the task."""

from collections.abc import Sequence
from itertools import pairwise

from meantime.sorting.dates.candidate import Candidate, includes_word, is_at_boundary
from meantime.sorting.dates.reading import LeadIn
from meantime.sorting.dates.vocabulary import TERMS, WORD_SETS
from meantime.sorting.language.word_classes import NOUN_CLASSES, get_word_class

MAX_VERB_DISTANCE = 3


def is_about_another_time(candidate: Candidate) -> bool:
    """Whether a real date is the task's subject, not its deadline: "notes from Monday"."""
    preceding_keys = candidate.preceding_keys
    is_from = candidate.first_key == "from"
    is_moved = (is_from or candidate.previous_key == "to") and includes_word(
        preceding_keys, "rescheduling_verbs"
    )
    is_origin = (
        is_from and not candidate.reading.clock and includes_word(preceding_keys[:1], "records")
    )
    is_history = candidate.reading.lead_in is LeadIn.HISTORY
    return (
        is_moved
        or is_origin
        or is_history
        or _is_narrated(candidate)
        or _is_recalled(candidate)
        or _describes_current_state(candidate)
        or _is_subject_matter(candidate)
        or _describes_routine(candidate)
        or _is_label(candidate)
        or _is_reported(candidate)
    )


def _is_reported(candidate: Candidate) -> bool:
    """Recognize "ask Jo if Tuesday works" and "tell Bo the party is on Friday"."""
    if candidate.reading.lead_in in (LeadIn.DUE, LeadIn.OVERDUE):
        return False
    keys = candidate.preceding_keys
    asks_about_schedule = includes_word(keys[:1], "schedule_words")
    for index, key in enumerate(keys):
        earlier_keys = keys[index + 1 :]
        if key in WORD_SETS["statement_words"] and _informs_someone(earlier_keys):
            return True
        opens_clause = key in WORD_SETS["reported_clause_openers"] or (
            asks_about_schedule and key in ("what", "when", "who", "whos")
        )
        if opens_clause and includes_word(earlier_keys[:MAX_VERB_DISTANCE], "reporting_verbs"):
            return True
    return False


def _informs_someone(keys: Sequence[str]) -> bool:
    """Accept "remind Jo" and "let Jo know", but not "remind me"."""
    return includes_word(keys, "informing_verbs") and "me" not in keys


def _is_narrated(candidate: Candidate) -> bool:
    """Recognize "the parcel came on Friday", "Mum fell today" and "I haven't run in a week"."""
    if candidate.first_key == "in" and includes_word(candidate.preceding_keys, "perfect_negations"):
        return True
    if not _can_be_past(candidate):
        return False
    if _precedes_past_copula(candidate) or _follows_past_clause(candidate.preceding_keys):
        return True
    for key, previous_key in pairwise([*candidate.preceding_keys, ""][: MAX_VERB_DISTANCE + 1]):
        if key in WORD_SETS["intent_words"]:
            return False
        if key in WORD_SETS["past_verbs"]:
            # "When I get paid", "to be sent" and "return the borrowed tent" narrate nothing.
            return previous_key not in ("get", "be", "to", "the", "my")
    return False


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


def _describes_current_state(candidate: Candidate) -> bool:
    """Recognize "great session today", "Dad's better today" and "glad it's Friday"."""
    keys = candidate.preceding_keys
    is_short = len(keys) <= MAX_VERB_DISTANCE or keys[1:2] == ["with"]
    is_appraisal = is_short and includes_word(keys[-1:], "appraisals")
    is_state = includes_word(keys[:3], "state_words") and includes_word(keys, "state_verbs")
    names_current_day = _is_current_day(candidate) or keys[:1] in (["its"], ["'s"])
    return (is_appraisal or is_state) and names_current_day


def _is_subject_matter(candidate: Candidate) -> bool:
    """Recognize "ask Jo about Saturday" and "a post about the 4th of July"."""
    keys = [key for key in candidate.preceding_keys[:2] if key != "the"]
    has_topic_word = keys[:1] in (["about"], ["re"], ["regarding"])
    return has_topic_word and not (candidate.reading.lead_in or candidate.reading.clock)


def _describes_routine(candidate: Candidate) -> bool:
    """Recognize "a gym that opens at 5am", "stop snacking at 10pm" and "I usually go on Friday"."""
    keys = candidate.preceding_keys
    if len(keys) < 2 or candidate.reading.lead_in in (LeadIn.DUE, LeadIn.OVERDUE):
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


def _is_recalled(candidate: Candidate) -> bool:
    """Recognize "thanks for helping on Saturday", "Monday's notes" and "per our call on Monday"."""
    keys = candidate.preceding_keys
    if includes_word(keys[-1:], "reference_openers"):
        is_due = candidate.reading.lead_in in (LeadIn.DUE, LeadIn.OVERDUE)
        return includes_word(keys[:2], "records") and not is_due
    is_reason = (
        candidate.first_key == "on" and "for" in keys and includes_word(keys, "acknowledging_verbs")
    )
    is_record = candidate.next_key == "'s" and (
        candidate.get_key(candidate.end_index + 1) in WORD_SETS["past_records"]
        or includes_word(keys, "retrospective_verbs")
    )
    is_missed = "was" in keys and includes_word(keys, "missed_plan_words")
    return _can_be_past(candidate) and (is_record or is_reason or is_missed)


def _can_be_past(candidate: Candidate) -> bool:
    reading = candidate.reading
    is_ambiguous = bool(reading.previous_day) or not reading.day or _is_current_day(candidate)
    return is_ambiguous and reading.lead_in in (None, LeadIn.SET, LeadIn.CLOCK)


def _is_current_day(candidate: Candidate) -> bool:
    own_keys = {token.key for token in candidate.own_tokens}
    return "today" in own_keys or ("this" in own_keys and bool(candidate.reading.day_part))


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
    if candidate.next_key in ("'s", "off", "mornings", "afternoons", "evenings", "nights"):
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
