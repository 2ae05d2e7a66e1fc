"""Reads a thought's title, notes, deadline and duration."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from meantime.sorting.dates import (
    DatePhrase,
    Schedule,
    extract_schedule,
    find_date_phrases,
)
from meantime.sorting.deadlines import only_states_date, read_deadline
from meantime.sorting.durations import extract_duration
from meantime.sorting.language.tokens import has_word_class, tokenize, tokenize_with_cache
from meantime.sorting.splitting import Thought
from meantime.sorting.splitting.cues import CONTACT_VERBS, OCCASION_WORDS
from meantime.sorting.splitting.fragments import is_noun_phrase
from meantime.sorting.splitting.headings import is_generic_heading, is_label
from meantime.sorting.splitting.links import is_vague_action
from meantime.sorting.splitting.thought import Clause, Role
from meantime.sorting.titles import Title, build_title, convert_to_sentence_case, remove_fillers

DUE = re.compile(r"\bdue\b", re.IGNORECASE)


@dataclass(frozen=True)
class Description:
    title: str
    notes: str | None
    heading: str | None
    """What the headings above the item say, less their dates."""
    schedule: Schedule
    is_date_from_context: bool
    is_date_incidental: bool
    """True when the date stays in the title, or comes from a heading or an earlier action."""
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
    heading_dates = [heading.date for heading in headings if heading.date]
    dated = read_deadline(thought, heading_dates, now, locale)
    timed_clause = extract_duration(_restore_due(dated.undated_text, thought.clause))
    title = _choose_title(thought, timed_clause.text, now, locale)
    context_minutes = (
        extract_duration(clause.text).minutes
        for clause in thought.following_context
        if clause.role is Role.DETAIL
    )
    is_text_unchanged = dated.undated_text == thought.clause.text
    return Description(
        title=title.text,
        notes=_write_notes(thought, title, headings),
        heading=" ".join(heading.text for heading in headings if not heading.is_generic) or None,
        schedule=dated.schedule,
        is_date_from_context=dated.is_date_from_context,
        is_date_incidental=is_text_unchanged and not dated.is_date_from_context,
        is_occasion=_names_occasion(thought.clause),
        stated_minutes=timed_clause.minutes or next(filter(None, context_minutes), None),
    )


def _names_occasion(clause: Clause) -> bool:
    return not OCCASION_WORDS.isdisjoint(clause.words) and CONTACT_VERBS.isdisjoint(clause.words)


def _restore_due(undated_text: str, clause: Clause) -> str:
    """Give "rent" back the "due" that left with the date phrase of "rent is due on Friday"."""
    tokens = tokenize_with_cache(undated_text)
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
            if not only_states_date(clause)
        ),
        *(f"- {entry}" for entry in thought.list_entries),
    ]
    return "\n".join(line for line in dict.fromkeys(lines) if line != title.text) or None


def _format_context(clause: Clause) -> str:
    return convert_to_sentence_case(remove_fillers(clause.full_text))
