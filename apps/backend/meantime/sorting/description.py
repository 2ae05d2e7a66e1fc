"""Reads a thought's title, notes, deadline and duration."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from meantime.sorting.dates import (
    DatedClause,
    DatePhrase,
    Schedule,
    extract_schedule,
    find_date_phrases,
)
from meantime.sorting.durations import extract_duration
from meantime.sorting.language.phrases import PhraseSet
from meantime.sorting.language.tokens import DATE, has_word_class, tokenize
from meantime.sorting.language.topics import get_noun_stems
from meantime.sorting.splitting import Thought
from meantime.sorting.splitting.cues import CONTACT_VERBS, DATE_CORRECTION_WORDS, OCCASION_WORDS
from meantime.sorting.splitting.fragments import is_noun_phrase
from meantime.sorting.splitting.headings import is_generic_heading, is_label
from meantime.sorting.splitting.links import is_vague_action
from meantime.sorting.splitting.thought import Clause, Role
from meantime.sorting.titles import Title, build_title, convert_to_sentence_case, remove_fillers

DUE = re.compile(r"\bdue\b", re.IGNORECASE)
PAST_TENSE_WORDS = frozenset({"was", "were", "had", "did", "been", "since", "got", "said", "came"})
DECLINING_PHRASES = PhraseSet(["can't do", "can't make", "can't come", "can't go"])


@dataclass(frozen=True)
class Description:
    title: str
    notes: str | None
    heading: str | None
    """What the headings above the item say, less their dates."""
    schedule: Schedule
    is_date_from_context: bool
    """True when the date is that of an event which the item prepares for."""
    is_date_in_title: bool
    is_occasion: bool
    """True for a birthday or the like, which needs something done before its day."""
    stated_minutes: int | None


@dataclass(frozen=True)
class _Heading:
    text: str
    """The heading less its dates."""
    date: DatePhrase | None
    is_generic: bool
    is_label: bool


def describe_thoughts(
    thoughts: Sequence[Thought], now: datetime, locale: str | None
) -> list[Description]:
    heading_texts = {text for thought in thoughts for text in thought.headings}
    headings = {text: _read_heading(text, now, locale) for text in heading_texts}
    return [
        _describe_thought(thought, [headings[text] for text in thought.headings], now, locale)
        for thought in thoughts
    ]


def _read_heading(text: str, now: datetime, locale: str | None) -> _Heading:
    undated_text = extract_schedule(text, now, locale).text
    tokens = tokenize(undated_text)
    date = next(iter(find_date_phrases(text, now, locale)), None)
    return _Heading(undated_text, date, is_generic_heading(tokens), is_label(tokens))


def _describe_thought(
    thought: Thought, headings: Sequence[_Heading], now: datetime, locale: str | None
) -> Description:
    inherited_date = _find_inherited_date(thought, headings, now, locale)
    dated_clause = DatedClause(thought.clause.text, Schedule())
    if inherited_date or DATE in thought.clause.words:
        dated_clause = extract_schedule(thought.clause.text, now, locale, inherited_date)
    timed_clause = extract_duration(_restore_due(dated_clause.text, thought.clause))
    title = _choose_title(thought, timed_clause.text, now, locale)

    schedule = dated_clause.schedule
    dating_clause = _find_dating_clause(thought)
    if dating_clause:
        separator = ", actually " if _corrects_date(dating_clause) else ", "
        phrases = find_date_phrases(dating_clause.text, now, locale)
        phrase_text = " ".join(dating_clause.text[phrase.start : phrase.end] for phrase in phrases)
        joined_text = thought.clause.text + separator + phrase_text
        schedule = extract_schedule(joined_text, now, locale, inherited_date).schedule

    context_minutes = (
        extract_duration(clause.text).minutes
        for clause in thought.following_context
        if clause.role is Role.DETAIL
    )
    return Description(
        title=title.text,
        notes=_write_notes(thought, title, headings),
        heading=" ".join(heading.text for heading in headings if not heading.is_generic) or None,
        schedule=schedule,
        is_date_from_context=dating_clause is not None and dated_clause.schedule.deadline is None,
        is_date_in_title=DATE in thought.clause.words and dated_clause.text == thought.clause.text,
        is_occasion=_names_occasion(thought.clause),
        stated_minutes=timed_clause.minutes or next(filter(None, context_minutes), None),
    )


def _find_inherited_date(
    thought: Thought, headings: Sequence[_Heading], now: datetime, locale: str | None
) -> DatePhrase | None:
    """Return the day that opens the thought's sentence, or else the nearest heading's date."""
    phrases = find_date_phrases(thought.opening_date, now, locale) if thought.opening_date else []
    # The time in "at 3 call Jo and then pay the rent" belongs to the first action alone.
    opening_days = [phrase for phrase in phrases if phrase.reading.clock is None]
    heading_dates = [heading.date for heading in reversed(headings) if heading.date]
    return next(iter(opening_days + heading_dates), None)


def _names_occasion(clause: Clause) -> bool:
    return not OCCASION_WORDS.isdisjoint(clause.words) and CONTACT_VERBS.isdisjoint(clause.words)


def _restore_due(undated_text: str, clause: Clause) -> str:
    """Give "rent" back the "due" that left with the date phrase of "rent is due on Friday"."""
    tokens = tokenize(undated_text)
    if not tokens:
        return clause.text
    was_due = DUE.search(clause.text) and not DUE.search(undated_text)
    is_bare_subject = is_noun_phrase(tokens) and not has_word_class(tokens, "preposition")
    return f"{undated_text} due" if was_due and is_bare_subject else undated_text


def _choose_title(thought: Thought, clause_text: str, now: datetime, locale: str | None) -> Title:
    if thought.omitted_verb and not thought.preceding_context:
        return build_title(f"{thought.omitted_verb} {clause_text}")
    if not thought.preceding_context:
        return build_title(clause_text)
    statement = extract_schedule(thought.preceding_context[0].text, now, locale).text
    title = build_title(clause_text, statement)
    is_unresolved = title == build_title(clause_text) and is_vague_action(thought.clause)
    return Title(build_title(statement).text) if is_unresolved and statement else title


def _find_dating_clause(thought: Thought) -> Clause | None:
    """Return the context clause that corrects, completes or supplies the item's date."""
    dated_clauses = [
        clause
        for clause in (*thought.following_context, *thought.preceding_context)
        if DATE in clause.words and not (_looks_back(clause) or _declines_date(clause))
    ]
    if DATE not in thought.clause.words:
        return next(iter(dated_clauses), None)
    return next((c for c in dated_clauses if _corrects_date(c) or c.words == [DATE]), None)


def _looks_back(clause: Clause) -> bool:
    """Return whether `clause` is like "it was on Monday" or "following today's meeting"."""
    is_past = not PAST_TENSE_WORDS.isdisjoint(clause.words[:3])
    reports_deadline = "said" in clause.words and "by" in clause.text.split()
    return clause.words[0] == "following" or (is_past and not reports_deadline)


def _declines_date(clause: Clause) -> bool:
    """Return whether `clause` is like "I can't do Thursday"."""
    return DECLINING_PHRASES.occurs_in(clause.words)


def _corrects_date(clause: Clause) -> bool:
    return clause.role is Role.DETAIL and not DATE_CORRECTION_WORDS.isdisjoint(clause.words)


def _only_states_date(clause: Clause) -> bool:
    is_bare_correction = _corrects_date(clause) and not get_noun_stems(clause.tokens)
    return clause.words == [DATE] or (DATE in clause.words and is_bare_correction)


def _write_notes(thought: Thought, title: Title, headings: Sequence[_Heading]) -> str | None:
    """Return everything that the thought says beyond its title and deadline."""
    subjects = [heading.text for heading in headings if not heading.is_label]
    lines = [
        *map(convert_to_sentence_case, subjects),
        *map(_format_context, [*thought.background, *thought.preceding_context]),
        *title.notes,
        *(
            _format_context(clause)
            for clause in thought.following_context
            if not _only_states_date(clause)
        ),
        *(f"- {entry}" for entry in thought.list_entries),
    ]
    return "\n".join(line for line in dict.fromkeys(lines) if line != title.text) or None


def _format_context(clause: Clause) -> str:
    return convert_to_sentence_case(remove_fillers(clause.full_text))
