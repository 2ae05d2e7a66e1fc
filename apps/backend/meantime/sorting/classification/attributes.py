"""Decides the fields that do not depend on the user's records."""

from datetime import date

from meantime.fields import HIGHEST_PRIORITY, LOWEST_PRIORITY, Energy, ItemKind
from meantime.sorting.classification.evidence import Evidence
from meantime.sorting.classification.lexicon import parse_title
from meantime.sorting.classification.model import compute_probabilities

_HIGH_PRIORITY = 2
_NORMAL_PRIORITY = 3

# Tasks outnumber the other kinds among the examples. Pick offers a project too, so a wrong
# "project" costs less than a wrong "goal".
_KIND_BIASES: dict[ItemKind, float] = {"task": 0.0, "project": 0.9, "goal": 0.5, "idea": 0.3}
# One of these verbs names a single act, however unfamiliar its object is.
_ERRAND_ACTIONS = frozenset({"call", "cancel", "collect", "message", "order", "return", "submit"})
_ERRAND_BIAS = 1.5
# These usually do too, as does a title with no verb.
_ONE_OFF_ACTIONS = frozenset({"buy", "finish", "fix", None})
_ONE_OFF_BIAS = 0.8
_TERSE_ENTRY_BIAS = 2.5
_MAX_TERSE_WORD_COUNT = 5
_HABIT_TOPICS = frozenset({"comparative", "frequency", "invention", "whole"})
# Pick never offers a goal or an idea, so a dated item is rarely either.
_DEADLINE_PENALTIES: dict[ItemKind, float] = {"idea": 3.0, "goal": 0.7}

_MIN_LOW_ENERGY_PROBABILITY = 0.42
_MIN_HIGH_ENERGY_PROBABILITIES: dict[ItemKind, float] = {
    "task": 0.45,
    "project": 0.2,
    "goal": 0.1,
    "idea": 0.3,
}
_MIN_HIGH_PRIORITY_PROBABILITY = 0.2
_MIN_LOWEST_PRIORITY_PROBABILITY = 0.55
# Money, health, a home or a child's essentials are at stake, whatever the wording.
_HIGH_STAKES_TOPICS = frozenset(
    {"baby_goods", "banking", "care", "clinician", "housing", "trade_work", "tradesperson"}
)

_IMMINENT_DEADLINE_DAYS = 3
_NEAR_DEADLINE_DAYS = 31
# Little is lost if one of these slips past its day.
_CHORE_ACTIONS = frozenset({"clean", "declutter", "exercise", "garden", "relax", "tend"})

# Work that leads up to its date, and so can be done on any earlier day.
_PREPARATORY_ACTIONS = frozenset(
    {"book", "buy", "cancel", "compose", "finish", "fix", "form", "learn", "order", "pack", "pay"}
    | {"plan", "prepare", "renew", "research", "return", "review", "send", "study", "submit"}
)
_DELIVERABLE_TOPICS = frozenset({"bill", "coursework", "deliverable", "paperwork", "tax"})
_APPOINTMENT_ACTIONS = frozenset({"attend", "meet"})
_APPOINTMENT_TOPICS = frozenset(
    {"celebration", "class", "clinician", "exam", "grooming", "journey", "meeting"}
    | {"appointment", "ensemble", "outing", "school_event", "sport", "vet"}
)


def decide_kind(evidence: Evidence) -> ItemKind:
    scores = {
        kind: evidence.title.scores["kind"][kind] + bias for kind, bias in _KIND_BIASES.items()
    }
    if not evidence.cues and _is_terse_entry(evidence):
        scores["task"] += _TERSE_ENTRY_BIAS
    elif evidence.title.parsed.action in _ERRAND_ACTIONS:
        scores["task"] += _ERRAND_BIAS
    elif evidence.title.parsed.action in _ONE_OFF_ACTIONS and not evidence.cues:
        scores["task"] += _ONE_OFF_BIAS
    for cue in evidence.cues:
        for kind, score in cue.kind_scores.items():
            scores[kind] += score
    if evidence.item.deadline_day:
        for kind, penalty in _DEADLINE_PENALTIES.items():
            scores[kind] -= penalty
    return max(scores, key=scores.__getitem__)


def _is_terse_entry(evidence: Evidence) -> bool:
    """Return True for a few words with no verb, unless they resemble "a tool library"."""
    title = evidence.title.parsed
    has_article = evidence.item.title.lower().startswith(("a ", "an "))
    is_habit = not _HABIT_TOPICS.isdisjoint(title.topics)
    is_short = len(title.words) <= _MAX_TERSE_WORD_COUNT
    return title.action is None and is_short and not (has_article or is_habit)


def decide_priority(evidence: Evidence, kind: ItemKind, today: date) -> int:
    """Return the priority that the user stated, or else the one that kind and stakes imply."""
    stated_priority = next((cue.priority for cue in evidence.cues if cue.priority), None)
    if stated_priority in (HIGHEST_PRIORITY, LOWEST_PRIORITY):
        return stated_priority
    if kind == "idea":
        return LOWEST_PRIORITY

    priority = stated_priority or _estimate_priority(evidence, kind)
    if evidence.item.deadline_day is None or kind == "goal":
        return priority
    remaining_days = (evidence.item.deadline_day - today).days
    is_chore = (
        evidence.title.parsed.action in _CHORE_ACTIONS or "bins" in evidence.title.parsed.topics
    )
    is_routine = is_chore or is_fixed_to_day(evidence, kind)
    if remaining_days <= 0 and priority == _NORMAL_PRIORITY and not is_routine:
        return HIGHEST_PRIORITY
    if remaining_days <= _IMMINENT_DEADLINE_DAYS and priority == _HIGH_PRIORITY:
        return HIGHEST_PRIORITY
    if remaining_days <= _NEAR_DEADLINE_DAYS:
        return max(priority - 1, _HIGH_PRIORITY)
    return min(priority, _NORMAL_PRIORITY)


def _estimate_priority(evidence: Evidence, kind: ItemKind) -> int:
    if kind == "goal":
        return _NORMAL_PRIORITY
    if not _HIGH_STAKES_TOPICS.isdisjoint(evidence.title.parsed.topics):
        return _HIGH_PRIORITY
    probabilities = compute_probabilities(evidence.title.scores["priority"])
    if probabilities[str(_HIGH_PRIORITY)] >= _MIN_HIGH_PRIORITY_PROBABILITY:
        return _HIGH_PRIORITY
    if probabilities[str(LOWEST_PRIORITY)] >= _MIN_LOWEST_PRIORITY_PROBABILITY:
        return LOWEST_PRIORITY
    return _NORMAL_PRIORITY


def find_stated_energy(evidence: Evidence) -> Energy | None:
    return next((cue.energy for cue in evidence.cues if cue.energy), None)


def estimate_energy(evidence: Evidence, kind: ItemKind) -> Energy:
    probabilities = compute_probabilities(evidence.title.scores["energy"])
    if probabilities["high"] >= _MIN_HIGH_ENERGY_PROBABILITIES[kind]:
        return "high"
    if kind in ("project", "idea"):
        return "medium"
    return "low" if probabilities["low"] >= _MIN_LOW_ENERGY_PROBABILITY else "medium"


def is_fixed_to_day(evidence: Evidence, kind: ItemKind) -> bool:
    """Return whether the title names something that happens on its day and not before.

    The wording of the date ("by Friday", "on Friday") is judged by `sorting.dates`.
    """
    title = evidence.title.parsed
    if evidence.item.deadline_day is None or kind != "task":
        return False
    if title.action in _PREPARATORY_ACTIONS:
        return False
    if title.action in _APPOINTMENT_ACTIONS or "bins" in title.topics:
        return True
    if _DELIVERABLE_TOPICS.intersection(title.topics) and "meeting" not in title.topics:
        return False
    has_appointment_topic = not _APPOINTMENT_TOPICS.isdisjoint(title.topics)
    if "for" in title.words and title.action != "escort":
        # In "cake for the party Saturday" the date belongs to the party.
        purpose = parse_title(" ".join(title.words[title.words.index("for") :]))
        if not _APPOINTMENT_TOPICS.isdisjoint(purpose.topics):
            return False
    if evidence.item.has_deadline_time:
        return True
    return has_appointment_topic and title.action in (None, "collect", "escort", "exercise", "go")


def is_event(evidence: Evidence, kind: ItemKind) -> bool:
    """Return whether the user attends the item at a set time, as in "dentist at 3"."""
    title = evidence.title.parsed
    is_attended = title.action in _APPOINTMENT_ACTIONS or (
        title.action in (None, "escort", "go") and not _APPOINTMENT_TOPICS.isdisjoint(title.topics)
    )
    return is_attended and evidence.item.has_deadline_time and is_fixed_to_day(evidence, kind)
