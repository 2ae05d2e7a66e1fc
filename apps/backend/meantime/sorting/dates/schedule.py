"""Reduces the date phrases of one clause to a single deadline."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime

from meantime.sorting.dates.phrases import DatePhrase, find_date_phrases
from meantime.sorting.dates.reading import DateRole, LeadIn
from meantime.sorting.dates.resolution import END_OF_DAY, build_instant, resolve_reading

SEPARATORS = " \t,;:-–—=>→"
DANGLING_WORD = re.compile(r" (?:is|are|to)$")
OPEN_REMARK = re.compile(r"\(\w[^()]*$")
CORRECTION_BEFORE_PHRASE = re.compile(
    r"\b(?:no,? wait|wait,? no|i mean|(?:actually,? |no,? )?make (?:that|it)|actually|sorry)"
    r"[ ,]{1,3}$",
    re.I,
)


@dataclass(frozen=True)
class Schedule:
    """`deadline` and `deadline_date` are as `SortedItem` takes them."""

    deadline: datetime | None = None
    deadline_date: date | None = None
    start_date: date | None = None
    """The day before which the task cannot start, if that is after today."""
    role: DateRole | None = None
    is_after_today: bool = False

    @property
    def has_clock_time(self) -> bool:
        return self.deadline is not None and self.deadline_date is None

    def get_postponed_until(self, is_appointment: bool) -> date | None:
        """Return the first day on which Pick may offer the item, or `None` for today."""
        is_fixed = self.role is DateRole.SET_DAY or (
            is_appointment and self.role is not DateRole.DUE_BY
        )
        if self.deadline and self.is_after_today and is_fixed:
            return self.deadline.date()
        return self.start_date


@dataclass(frozen=True)
class DatedClause:
    text: str
    """The clause without the phrases that `schedule` now holds."""
    schedule: Schedule


def extract_schedule(
    clause: str, now: datetime, locale: str | None, heading: DatePhrase | None = None
) -> DatedClause:
    """Read the deadline of `clause`. `heading` supplies the day where the clause names none."""
    phrases = _drop_corrected_phrases(clause, find_date_phrases(clause, now, locale))
    start_phrase = next((p for p in phrases.current if p.role is DateRole.NOT_BEFORE), None)
    deadline_phrases = _select_deadline_phrases(phrases.current)
    sources = [*deadline_phrases]
    if heading and heading.role is DateRole.NOT_BEFORE:
        start_phrase = start_phrase or heading
    elif heading and not any(phrase.reading.day for phrase in deadline_phrases):
        sources.append(heading)

    schedule = _build_schedule(sources, now)
    used_phrases = [*deadline_phrases, *phrases.corrected]
    if start_phrase and _is_valid_start(start_phrase.day, schedule, now):
        schedule = replace(
            schedule, start_date=start_phrase.day, role=schedule.role or DateRole.NOT_BEFORE
        )
        if start_phrase is not heading:
            used_phrases.append(start_phrase)
    return DatedClause(_remove_phrases(clause, used_phrases), schedule)


@dataclass(frozen=True)
class _ClausePhrases:
    current: list[DatePhrase]
    corrected: list[DatePhrase]


def _drop_corrected_phrases(clause: str, phrases: Sequence[DatePhrase]) -> _ClausePhrases:
    """Apply a correction that stands apart: "Tuesday with Sam, actually Wednesday"."""
    result = _ClausePhrases([], [])
    for phrase in phrases:
        previous = result.current[-1] if result.current else None
        marker = previous and CORRECTION_BEFORE_PHRASE.search(clause, previous.end, phrase.start)
        if previous and marker:
            result.corrected.append(result.current.pop())
            reading = phrase.reading.fill_from(previous.reading)
            phrase = replace(phrase, start=marker.start(), reading=reading, role=previous.role)
        result.current.append(phrase)
    return result


def _select_deadline_phrases(phrases: Sequence[DatePhrase]) -> list[DatePhrase]:
    """Return the phrase that states the deadline, and the one that supplies its time if apart."""
    candidates = sorted(
        (phrase for phrase in phrases if phrase.role is not DateRole.NOT_BEFORE), key=_rank_phrase
    )
    dated = next((phrase for phrase in candidates if phrase.reading.day), None)
    timed = next((phrase for phrase in candidates if phrase.reading.day is None), None)
    if dated and dated.reading.clock:
        return [dated]
    return [phrase for phrase in (dated, timed) if phrase]


def _rank_phrase(phrase: DatePhrase) -> tuple[bool, bool, date]:
    """Rank "by Thursday" first, and "for Saturday" or "Saturday's party" last."""
    is_topic = phrase.is_modifier or phrase.reading.lead_in is LeadIn.TOPIC
    return is_topic, not phrase.reading.is_due, phrase.day


def _build_schedule(sources: Sequence[DatePhrase], now: datetime) -> Schedule:
    if not sources:
        return Schedule()
    reading = sources[0].reading
    for source in sources[1:]:
        reading = reading.fill_from(source.reading)
    nearby_words = [word for source in sources for word in source.nearby_words]
    day, clock_time = resolve_reading(reading, now, nearby_words)
    is_due_by = any(source.role is DateRole.DUE_BY for source in sources)
    timed_source = next((source for source in sources if source.reading.clock), sources[0])
    return Schedule(
        deadline=build_instant(day, END_OF_DAY if clock_time is None else clock_time, now),
        deadline_date=day if clock_time is None else None,
        role=DateRole.DUE_BY if is_due_by else timed_source.role,
        is_after_today=day > now.date(),
    )


def _is_valid_start(day: date, schedule: Schedule, now: datetime) -> bool:
    return day > now.date() and (schedule.deadline is None or day <= schedule.deadline.date())


def _remove_phrases(clause: str, phrases: Sequence[DatePhrase]) -> str:
    removed = [phrase for phrase in phrases if not _stays_in_text(phrase, clause)]
    for phrase in sorted(removed, key=lambda phrase: -phrase.start):
        clause = _join_remainders(clause[: phrase.start], clause[phrase.end :])
    return clause.strip()


def _stays_in_text(phrase: DatePhrase, clause: str) -> bool:
    """A remark in brackets, such as "(her birthday is on the 14th)", needs its date."""
    return phrase.stays_in_title or bool(OPEN_REMARK.search(clause, 0, phrase.start))


def _join_remainders(before: str, after: str) -> str:
    """Join the text on both sides of a removed phrase, without the punctuation that set it off."""
    before, after = before.rstrip(), after.lstrip()
    if before.endswith(("(", "[")) and after.startswith((")", "]")):
        before, after = before[:-1], after[1:].lstrip()
    before = before.rstrip(SEPARATORS)
    if not after.strip(SEPARATORS + ".!"):
        before = DANGLING_WORD.sub("", before)
    if not before:
        return after.lstrip(SEPARATORS + ".")
    if not after.strip(SEPARATORS):
        return before
    return before + after if after[0] in ",;:.!?)" else f"{before} {after}"
