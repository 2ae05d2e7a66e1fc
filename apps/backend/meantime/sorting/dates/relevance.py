"""Decides from the surrounding words how a real date relates to the task."""

from collections.abc import Sequence
from datetime import date
from itertools import pairwise

from meantime.sorting.dates.candidate import (
    MAX_VERB_DISTANCE,
    Candidate,
    includes_word,
    is_at_boundary,
)
from meantime.sorting.dates.past import is_in_past
from meantime.sorting.dates.reading import LeadIn
from meantime.sorting.dates.vocabulary import TERMS, WORD_SETS
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES, get_word_class

NOUN_PHRASE_CLASSES = NOUN_CLASSES | {"gerund", "verb_or_noun"}


def is_about_another_time(candidate: Candidate, today: date) -> bool:
    """Whether a real date is the task's subject, not its deadline: "notes from Monday"."""
    if candidate.reading.is_due:
        return False
    return (
        is_in_past(candidate, today)
        or _is_rescheduled(candidate)
        or _describes_current_state(candidate)
        or _is_subject_matter(candidate)
        or _describes_routine(candidate)
        or _is_label(candidate)
        or _is_reported(candidate)
    )


def _is_rescheduled(candidate: Candidate) -> bool:
    """Recognize both days of "move it from Tuesday to Thursday", and "set the timer to 6am"."""
    keys = candidate.preceding_keys
    if candidate.previous_key == "to" and "set" in keys:
        return True
    is_endpoint = candidate.first_key == "from" or candidate.previous_key == "to"
    return is_endpoint and includes_word(keys, "rescheduling_verbs")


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
    """Recognize "a gym that opens at 5am", "stop snacking at 10pm" and "a sitter for Fridays"."""
    reading, keys = candidate.reading, candidate.preceding_keys
    if len(keys) < 2:
        return False
    if _follows_frequency_adverb(keys) or (keys[0] == "open" and "that" in keys):
        return True
    if reading.is_recurring or reading.has_several_days:
        is_qualifier = reading.lead_in is LeadIn.TOPIC or includes_word(keys, "qualifier_openers")
        is_plural = any(token.key in TERMS["plural_weekday"] for token in candidate.own_tokens)
        # The clause's first word is its verb: "open the shop every Monday".
        return includes_word(keys[:-1][:2], "opening_words") or (is_plural and is_qualifier)
    is_in_subclause = ("why" in keys or keys[1] in ("that", "which")) and keys[0].endswith("s")
    is_habit = not includes_word(keys, "task_gerunds") and any(
        key.endswith("ing") and verb in WORD_SETS["habit_verbs"] for key, verb in pairwise(keys)
    )
    return reading.day is None and (keys[0] == "open" or is_habit or is_in_subclause)


def _follows_frequency_adverb(keys: Sequence[str]) -> bool:
    """Accept "I usually go", but not "pay Always Fresh". `keys` are in reverse order."""
    is_command = get_word_class(keys[-1]) == "verb" and not includes_word(keys, "subject_pronouns")
    return includes_word(keys, "frequency_adverbs") and not is_command


def _is_label(candidate: Candidate) -> bool:
    """Recognize "iron Sunday clothes" and "fix the 6am alarm", but not "join the 3pm call"."""
    if not _is_attributive(candidate):
        return False
    keys, nouns = candidate.preceding_keys, candidate.following_keys[:2]
    if includes_word(nouns, "deadline_nouns"):
        return False
    if candidate.reading.lead_in is LeadIn.TOPIC:
        return includes_word(nouns, "series_nouns") and includes_word(keys, "enrolling_verbs")
    if candidate.first_key in TERMS["weekday"]:
        # "The Friday quiz" recurs, so "for" alone does not make the next one a deadline.
        keys = [key for key in keys if key != "for"]
    is_destination = keys[1:2] in (["to"], ["into"]) and includes_word(keys[:1], "determiners")
    is_attended = is_destination or includes_word(keys, "attending_verbs")
    is_delivered = includes_word(keys[:1], "delivering_verbs")
    return not (is_attended or is_delivered or includes_word(keys, "preparation_words"))


def _is_attributive(candidate: Candidate) -> bool:
    """Whether the date stands inside a noun phrase, before its noun: "type up Monday notes"."""
    reading, keys = candidate.reading, candidate.preceding_keys
    if candidate.next_key == "'s" or is_at_boundary(candidate) or not keys:
        return False
    is_determined = includes_word(keys[:1], "determiners") or keys[0] == "new"
    if reading.day is None:
        return is_determined and reading.lead_in is None and len(keys) > 1
    is_day_name = reading.previous_day and not (
        reading.clock or reading.day_part or reading.is_recurring
    )
    is_specific = any(token.key in ("this", "next") for token in candidate.own_tokens)
    if not is_day_name or is_specific or reading.lead_in not in (None, LeadIn.TOPIC):
        return False
    opens_noun_phrase = (
        reading.lead_in is LeadIn.TOPIC or candidate.first_key == "the" or _lacks_object(keys)
    )
    precedes_noun = get_word_class(candidate.next_key) in NOUN_PHRASE_CLASSES
    return is_determined or (opens_noun_phrase and precedes_noun)


def _lacks_object(keys: Sequence[str]) -> bool:
    """Accept "iron" and "need to look into", but not "ring the vet". `keys` are in reverse."""
    if get_word_class(keys[0]) in ("particle", "preposition"):
        keys = keys[1:]
    opens_clause = len(keys) == 1 or includes_word(keys[1:2], "intent_words")
    if not opens_clause or keys[0] in WORD_SETS["objectless_words"]:
        return False
    return get_word_class(keys[0]) in VERB_CLASSES


def is_modifier(candidate: Candidate) -> bool:
    """Whether the date is the task's topic: "Friday's meeting", "keep Friday free"."""
    if candidate.next_key in WORD_SETS["modifier_suffixes"] or _is_attributive(candidate):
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
