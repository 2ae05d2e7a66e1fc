"""Makes steps fit the user's gap without misstating how long the work takes."""

import math
from collections.abc import Sequence

from meantime.fields import MAX_STEP_LENGTH, MIN_STEP_MINUTES
from meantime.sorting.contract import SuggestedStep
from meantime.sorting.steps.inflection import capitalize_first_letter
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.splits import build_stage_texts, find_shortcut, find_unit

SCHEDULING_PREFIX = "Set aside "

_SCHEDULING_MINUTES = 2
_SHORTCUT_MINUTES = 5
_MAX_STAGE_OVERRUN = 4 / 3
"""A stage's share of the minutes is rounded down to the gap if it is at most this many gaps."""


def fit_steps_to_gap(steps: Sequence[SuggestedStep], gap_minutes: int) -> list[SuggestedStep]:
    """Return the non-blank `steps`, with none longer than `gap_minutes` or `MAX_STEP_LENGTH`."""
    clean_steps = [
        SuggestedStep(" ".join(step.text.split()), max(step.minutes, MIN_STEP_MINUTES))
        for step in steps
        if step.text.strip()
    ]
    # A step among others is already one stage of the work, so generic stages would not suit it.
    if len(clean_steps) == 1 and clean_steps[0].minutes > gap_minutes:
        clean_steps = _split_only_step(clean_steps[0], gap_minutes)
    return [
        SuggestedStep(_truncate_text(fitted_step.text), fitted_step.minutes)
        for step in clean_steps
        for fitted_step in _fit_step(step, gap_minutes)
    ]


def _split_only_step(step: SuggestedStep, gap_minutes: int) -> list[SuggestedStep]:
    """Return the shortcut or the stages for the verb of `step` if they fit, or else `step`."""
    text = step.text.rstrip(".")
    if shortcut := find_shortcut(text):
        return [SuggestedStep(shortcut, min(_SHORTCUT_MINUTES, gap_minutes))]
    stage_texts = build_stage_texts(text)
    if step.minutes > len(stage_texts) * gap_minutes * _MAX_STAGE_OVERRUN:
        return [step]
    stage_minutes = min(math.ceil(step.minutes / len(stage_texts)), gap_minutes)
    return [SuggestedStep(stage_text, stage_minutes) for stage_text in stage_texts]


def _fit_step(step: SuggestedStep, gap_minutes: int) -> list[SuggestedStep]:
    if step.minutes <= gap_minutes:
        return [step]
    text = step.text.rstrip(".")
    unit = find_unit(text)
    if not unit and _is_indivisible(text):
        action = text[0].lower() + text[1:]
        scheduling_text = f"{SCHEDULING_PREFIX}{_format_duration(step.minutes)} to {action}"
        return [SuggestedStep(scheduling_text, min(_SCHEDULING_MINUTES, gap_minutes))]
    actions = _split_actions(text)
    if len(actions) == 2 and step.minutes <= 2 * gap_minutes:
        return [SuggestedStep(action, math.ceil(step.minutes / 2)) for action in actions]
    return [
        SuggestedStep(f"{text}, {unit or _format_duration(gap_minutes)} at a time", gap_minutes)
    ]


def _is_indivisible(text: str) -> bool:
    words = text.lower().split()
    grammar = load_library().grammar
    phrases = {" ".join(words[:1]), " ".join(words[:2])}
    return bool(phrases & grammar["indivisible_verbs"]) and not phrases & grammar["divisible_verbs"]


def _split_actions(text: str) -> list[str]:
    """Split "Trim the hedge and rake the lawn" in two, if each half has its own verb and object."""
    library = load_library()
    first_action, _, second_action = text.partition(" and ")
    first_words, second_words = first_action.lower().split(), second_action.split()
    is_independent = (
        len(first_words) > 2
        and len(second_words) > 2
        and "," not in first_action
        and {first_words[0], second_words[0]} <= library.verbs
        and second_words[1] in ("a", "an", "the", "your")
        and library.grammar["pronouns"].isdisjoint(second_words)
    )
    return [first_action, capitalize_first_letter(second_action)] if is_independent else [text]


def _format_duration(minutes: int) -> str:
    if minutes == 60:
        return "an hour"
    if minutes > 60 and minutes % 60 == 0:
        return f"{minutes // 60} hours"
    return f"{minutes} minutes"


def _truncate_text(text: str) -> str:
    if len(text) <= MAX_STEP_LENGTH:
        return text
    return text[: MAX_STEP_LENGTH - 1].rsplit(" ", 1)[0] + "…"
