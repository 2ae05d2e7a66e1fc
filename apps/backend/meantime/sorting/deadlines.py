"""Reads a thought's deadline from its clause, the remarks around it and the headings above it."""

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
from meantime.sorting.language.tokens import DATE, has_word_class
from meantime.sorting.language.topics import get_noun_stems
from meantime.sorting.splitting import Thought
from meantime.sorting.splitting.cues import (
    DATE_CORRECTION_WORDS,
    DEADLINE_WORDS,
    DECLINING_PHRASES,
    PAST_TENSE_WORDS,
)
from meantime.sorting.splitting.thought import Clause, Role
from meantime.sorting.splitting.venting import is_appraisal

COPULA_CLASSES = ("finite", "subject_verb", "genitive")


@dataclass(frozen=True)
class DatedThought:
    undated_text: str
    """The thought's own clause, less the phrases that `schedule` holds."""
    schedule: Schedule
    is_date_from_context: bool
    """True when the date is that of an event which the item prepares for."""


def read_deadline(
    thought: Thought, heading_dates: Sequence[DatePhrase], now: datetime, locale: str | None
) -> DatedThought:
    """Return the thought's schedule. `heading_dates` are those of its headings, outermost first."""
    text = thought.clause.text
    inherited_dates = [*heading_dates, *_find_opening_days(thought, now, locale)]
    is_undated = any(clause.is_undated for clause in thought.clauses)
    inherited_date = inherited_dates[-1] if inherited_dates and not is_undated else None
    own = DatedClause(text, Schedule())
    if inherited_date or DATE in thought.clause.words:
        own = extract_schedule(text, now, locale, inherited_date)

    remark = _find_dating_remark(thought)
    if remark is None:
        return DatedThought(own.text, own.schedule, is_date_from_context=False)
    # The remark's phrases are read as if they ended the clause, so that one can correct the other.
    separator = ", actually " if _corrects_date(remark) else ", "
    phrases = find_date_phrases(remark.text, now, locale)
    phrase_text = " ".join(remark.text[phrase.start : phrase.end] for phrase in phrases)
    joined = extract_schedule(text + separator + phrase_text, now, locale, inherited_date)
    return DatedThought(own.text, joined.schedule, own.schedule.deadline is None)


def only_states_date(clause: Clause) -> bool:
    """Return whether `clause` is like "Friday", "due Friday" or "actually it's on Friday"."""
    is_bare_correction = _corrects_date(clause) and not get_noun_stems(clause.tokens)
    return clause.words in ([DATE], ["due", DATE]) or (DATE in clause.words and is_bare_correction)


def _find_opening_days(thought: Thought, now: datetime, locale: str | None) -> list[DatePhrase]:
    phrases = find_date_phrases(thought.opening_date, now, locale) if thought.opening_date else []
    # The time in "at 3 call Jo and then pay the rent" belongs to the first action alone.
    return [phrase for phrase in phrases if phrase.reading.clock is None]


def _find_dating_remark(thought: Thought) -> Clause | None:
    """Return the context clause that corrects, completes or supplies the item's date."""
    has_own_date = DATE in thought.clause.words
    following_context = filter(_states_deadline, thought.following_context)
    preceding_context = [] if thought.clause.is_undated else thought.preceding_context
    for clause in (*following_context, *preceding_context):
        if DATE not in clause.words or _looks_back(clause) or _declines_date(clause):
            continue
        if is_appraisal(clause.tokens):
            continue
        if not has_own_date or _corrects_date(clause) or clause.words == [DATE]:
            return clause
    return None


def _states_deadline(clause: Clause) -> bool:
    """Accept "she needs it by Friday" and "the party is on Friday", but not "it rains Friday"."""
    if DATE not in clause.words:
        return False
    leading_tokens = clause.tokens[: clause.words.index(DATE)]
    leading_tokens = [token for token in leading_tokens if token.word_class != "adverb"]
    is_predicate = not leading_tokens or has_word_class(leading_tokens[-1:], *COPULA_CLASSES)
    has_deadline_word = not DEADLINE_WORDS.isdisjoint(clause.text.lower().split())
    return is_predicate or has_deadline_word or _corrects_date(clause)


def _looks_back(clause: Clause) -> bool:
    """Return whether `clause` is like "it was on Monday" or "following today's meeting"."""
    is_relative = clause.words[0] in ("who", "which", "it")
    is_past = not PAST_TENSE_WORDS.isdisjoint(clause.words[:3]) or (
        is_relative
        and has_word_class(clause.tokens[1:2], "participle")
        and "moved" not in clause.words
    )
    reports_deadline = "said" in clause.words and "by" in clause.text.split()
    return clause.words[0] == "following" or (is_past and not reports_deadline)


def _declines_date(clause: Clause) -> bool:
    return DECLINING_PHRASES.occurs_in(clause.words)


def _corrects_date(clause: Clause) -> bool:
    return clause.role is Role.DETAIL and not DATE_CORRECTION_WORDS.isdisjoint(clause.words)
