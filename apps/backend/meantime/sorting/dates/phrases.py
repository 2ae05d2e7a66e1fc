"""Finds the date phrases in a text."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from meantime.sorting.dates.candidate import Candidate
from meantime.sorting.dates.grammar import Parser
from meantime.sorting.dates.plausibility import is_plausible
from meantime.sorting.dates.reading import Context, DateRole, Evidence, LeadIn, Reading
from meantime.sorting.dates.relevance import (
    is_about_another_time,
    is_end_of_wait,
    is_modifier,
    is_preparation,
)
from meantime.sorting.dates.resolution import resolve_reading
from meantime.sorting.dates.rules import GRAMMAR
from meantime.sorting.dates.tokens import Token, tokenize_text
from meantime.sorting.dates.vocabulary import WORD_SETS

LOCALE_REGION = re.compile(r"[-_]([A-Za-z]{2})(?![A-Za-z])")
PAUSES = frozenset({",", "-", "…", ".", "(", "!", "?", "um", "uh", "er"})
MAX_PAUSE_COUNT = 2


@dataclass(frozen=True)
class DatePhrase:
    start: int
    end: int
    """`start` and `end` are character offsets, and include a lead-in such as "by"."""
    day: date
    role: DateRole
    is_modifier: bool
    """The phrase is part of what the task is about: "Friday's meeting"."""
    stays_in_title: bool
    """The deadline cannot replace the phrase: "every Tuesday", "3-5 March", "wait until May 1"."""
    reading: Reading
    nearby_words: tuple[str, ...]


def find_date_phrases(text: str, now: datetime, locale: str | None) -> list[DatePhrase]:
    """Return the phrases in text order, resolved against the timezone-aware `now`.

    A date and its correction ("Tuesday, no wait, Wednesday") are one phrase. A past date is
    left out unless the text says that something was due then.
    """
    tokens = tokenize_text(text)
    parser = Parser(GRAMMAR, tokens, _build_context(now, locale))
    phrases = (_build_phrase(candidate, now) for candidate in _scan_tokens(parser, tokens))
    return [phrase for phrase in phrases if phrase]


def _build_context(now: datetime, locale: str | None) -> Context:
    region_match = LOCALE_REGION.search(locale or "")
    if region_match:
        region = region_match.group(1).upper()
        return Context(now, region, region in WORD_SETS["month_first_regions"])
    if locale and locale.lower() != "en":
        return Context(now, None, is_month_first=False)
    # With no region in the locale, the timezone is the best evidence of the order.
    is_day_first_zone = str(now.tzinfo).startswith(tuple(WORD_SETS["day_first_zone_prefixes"]))
    return Context(now, None, is_month_first=not is_day_first_zone)


def _scan_tokens(parser: Parser, tokens: Sequence[Token]) -> Iterator[Candidate]:
    index = 0
    while index < len(tokens):
        candidate = next(filter(is_plausible, _list_candidates(parser, tokens, index)), None)
        if candidate is None:
            index += 1
            continue
        while corrected := _apply_correction(parser, candidate):
            candidate = corrected
        yield candidate
        index = candidate.end_index


def _list_candidates(parser: Parser, tokens: Sequence[Token], index: int) -> list[Candidate]:
    """Return the readings that start at `index`, longest first."""
    matches = parser.match_symbol("phrase", index)
    if not matches:
        return []
    return [
        Candidate(tokens, index, end_index, reading)
        for end_index, reading in sorted(matches, key=lambda match: -match.end_index)
        if isinstance(reading, Reading)
    ]


def _apply_correction(parser: Parser, original: Candidate) -> Candidate | None:
    """Extend `original` over a correction that follows it, which replaces the parts it names."""
    markers = parser.match_symbol("correction", _skip_pauses(original, original.end_index))
    for end_index in sorted((marker.end_index for marker in markers), reverse=True):
        index = _skip_pauses(original, end_index)
        for candidate in _list_candidates(parser, original.tokens, index):
            reading = candidate.reading
            if reading.evidence > Evidence.BOUNDARY and (reading.day or original.reading.clock):
                reading = replace(reading, evidence=Evidence.BOUNDARY)
            if is_plausible(replace(candidate, reading=reading)):
                corrected = reading.fill_from(original.reading)
                return replace(original, end_index=candidate.end_index, reading=corrected)
    return None


def _skip_pauses(candidate: Candidate, index: int) -> int:
    limit = index + MAX_PAUSE_COUNT
    while index < limit and candidate.get_key(index) in PAUSES:
        index += 1
    return index


def _build_phrase(candidate: Candidate, now: datetime) -> DatePhrase | None:
    reading = candidate.reading
    is_empty = reading.day is None and reading.clock is None
    if is_empty or is_about_another_time(candidate, now.date()):
        return None
    if reading.lead_in is LeadIn.AFTER and reading.day is None:
        # "After 5pm" is no deadline, and the title is the only field that can hold it.
        return None
    nearby_words = tuple(candidate.list_nearby_keys())
    day, clock_time = resolve_reading(reading, now, nearby_words)
    is_due = reading.lead_in is LeadIn.OVERDUE or any(
        token.key in ("due", "deadline") for token in candidate.own_tokens
    )
    if day < now.date() and not is_due:
        return None
    if reading.lead_in is LeadIn.AFTER and clock_time is None:
        day += timedelta(days=1)
    return DatePhrase(
        start=candidate.own_tokens[0].start,
        end=candidate.own_tokens[-1].end,
        day=day,
        role=_determine_role(candidate),
        is_modifier=is_modifier(candidate),
        stays_in_title=(
            reading.is_recurring
            or reading.has_several_days
            or is_modifier(candidate)
            or is_end_of_wait(candidate)
        ),
        reading=reading,
        nearby_words=nearby_words,
    )


def _determine_role(candidate: Candidate) -> DateRole:
    reading = candidate.reading
    is_start = reading.lead_in in (LeadIn.START, LeadIn.AFTER) or is_end_of_wait(candidate)
    if is_start and reading.clock is None:
        return DateRole.NOT_BEFORE
    if reading.is_due or reading.lead_in is LeadIn.TOPIC:
        return DateRole.DUE_BY
    if reading.is_period and reading.clock is None:
        return DateRole.DUE_BY
    if is_modifier(candidate) or is_preparation(candidate):
        return DateRole.UNMARKED
    if reading.lead_in is not None or reading.clock is not None or reading.is_recurring:
        return DateRole.SET_DAY
    return DateRole.UNMARKED
