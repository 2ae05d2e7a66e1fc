"""Makes steps fit the user's gap without misstating how long the work takes."""

import math
from collections.abc import Sequence
from itertools import pairwise

from meantime.fields import MAX_STEP_LENGTH, MIN_STEP_MINUTES
from meantime.sorting.contract import SuggestedStep
from meantime.sorting.steps.inflection import build_gerund, capitalize_first_letter, normalize_word
from meantime.sorting.steps.library import load_library

MAX_STEP_COUNT = 8
SITTING_PREFIXES = ("Start ", "Continue ", "Set aside ")

_MAX_SITTING_COUNT = 3
_SCHEDULING_MINUTES = 2


def fit_steps_to_gap(steps: Sequence[SuggestedStep], gap_minutes: int) -> list[SuggestedStep]:
    """Return `steps` with none longer than `gap_minutes` or `MAX_STEP_LENGTH`.

    A long step becomes its two actions, up to three sittings, or one repeatable sitting if it needs
    more or the result would exceed `MAX_STEP_COUNT`. A long step that cannot be interrupted, such
    as an appointment, becomes a step that reserves time for it. Blank steps are dropped.
    """
    clean_steps = [
        SuggestedStep(" ".join(step.text.split()), max(step.minutes, MIN_STEP_MINUTES))
        for step in steps
        if step.text.strip()
    ]
    spare_step_count = max(MAX_STEP_COUNT - len(clean_steps), 0)
    fitted_steps = []
    for step in clean_steps:
        sittings = _fit_step(step, gap_minutes, min(_MAX_SITTING_COUNT, spare_step_count + 1))
        spare_step_count -= len(sittings) - 1
        fitted_steps += sittings
    return [SuggestedStep(_truncate_text(step.text), step.minutes) for step in fitted_steps]


def _fit_step(step: SuggestedStep, gap_minutes: int, max_sitting_count: int) -> list[SuggestedStep]:
    if step.minutes <= gap_minutes:
        return [step]
    text = step.text.rstrip(".")
    if _is_indivisible(text):
        scheduling_text = (
            f"Set aside {_format_duration(step.minutes)} to {text[0].lower()}{text[1:]}"
        )
        return [SuggestedStep(scheduling_text, min(_SCHEDULING_MINUTES, gap_minutes))]
    sitting_count = math.ceil(step.minutes / gap_minutes)
    if sitting_count > max_sitting_count:
        return [SuggestedStep(f"{text}, {_format_duration(gap_minutes)} at a time", gap_minutes)]
    actions = _split_actions(text)
    *leading_texts, last_text = (
        actions if len(actions) == sitting_count else _build_sitting_texts(text, sitting_count)
    )
    minutes = min(math.ceil(step.minutes / sitting_count / 5) * 5, gap_minutes)
    last_step = SuggestedStep(last_text, step.minutes - minutes * len(leading_texts))
    return [*(SuggestedStep(text, minutes) for text in leading_texts), last_step]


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


def _build_sitting_texts(text: str, sitting_count: int) -> list[str]:
    if activity := _convert_to_gerund(text):
        texts = [f"Start {activity}", f"Continue {activity}", f"Finish {activity}"]
    else:
        stages = ("make a start", "pick up where you stopped", "finish the rest")
        texts = [f"{text}: {stage}" for stage in stages]
    return [*texts[: sitting_count - 1], texts[-1]]


def _convert_to_gerund(text: str) -> str | None:
    """Turn "Wash and dry the car" into "washing and drying the car"; None if that is unsafe."""
    library = load_library()
    words = text.split()
    first_word = words[0].lower() if words else ""
    if first_word not in library.verbs or first_word in library.grammar["aspect_verbs"]:
        return None
    if any(
        word.endswith(",") and next_word in library.verbs for word, next_word in pairwise(words)
    ):
        return None
    words[0] = build_gerund(first_word)
    for index in range(1, len(words)):
        if words[index - 1] not in ("and", "or", "then") or words[index] not in library.verbs:
            continue
        next_word = words[index + 1] if index + 1 < len(words) else ""
        is_verb = index == 2 or next_word in library.grammar["verb_followers"]
        if not is_verb and normalize_word(words[index]) in library.known_nouns:
            return None
        words[index] = build_gerund(words[index])
    return " ".join(words)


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
