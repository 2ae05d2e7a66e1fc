"""Chooses the steps for an item, taking account of the steps that it already has."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from meantime.sorting.contract import StepsInput, SuggestedStep
from meantime.sorting.language.words import stem_word
from meantime.sorting.steps.candidates import fill_fallbacks, generate_candidates
from meantime.sorting.steps.fitting import SCHEDULING_PREFIX, fit_steps_to_gap
from meantime.sorting.steps.inflection import capitalize_first_letter
from meantime.sorting.steps.library import RecipeStep, load_library

_MIN_SHARED_STEM_RATIO = 0.75
_MAX_ROUNDING_MINUTES = 5
_WORD = re.compile(r"\w+")


@dataclass(frozen=True)
class Breakdown:
    steps: list[SuggestedStep]
    """At least one step, none of them longer than `usual_gap_minutes`."""
    total_minutes: int
    """The duration of the whole item, which `steps` can understate at a short gap."""


def build_steps(steps_input: StepsInput) -> list[SuggestedStep]:
    return build_breakdown(steps_input).steps


def build_breakdown(steps_input: StepsInput) -> Breakdown:
    candidates = generate_candidates(steps_input)
    best_steps = next(candidates)
    library_minutes = sum(step.minutes for step in best_steps)
    total_minutes = steps_input.estimated_minutes or library_minutes
    # An estimate that came from `best_steps` says nothing about how long other steps take.
    if total_minutes == library_minutes:
        steps_input = replace(steps_input, estimated_minutes=None)
    if steps_input.replaced_steps:
        steps = _build_replacement_steps(best_steps, candidates, steps_input)
    else:
        steps = _adapt_steps(best_steps, steps_input)
    return Breakdown(steps or _build_wrap_up_steps(steps_input), total_minutes)


def _build_replacement_steps(
    best_steps: list[RecipeStep],
    other_candidates: Iterable[list[RecipeStep]],
    steps_input: StepsInput,
) -> list[SuggestedStep]:
    # A one-step alternative only restates the title.
    useful_candidates = [best_steps, *(steps for steps in other_candidates if len(steps) > 1)]
    alternatives = [_adapt_steps(steps, steps_input) for steps in useful_candidates]
    return _select_next_alternative(alternatives, steps_input.replaced_steps)


def _build_wrap_up_steps(steps_input: StepsInput) -> list[SuggestedStep]:
    steps = fill_fallbacks("wrap_up", {"title": steps_input.title})[0]
    gap_minutes = steps_input.usual_gap_minutes
    return fit_steps_to_gap(_expand_stages(steps, gap_minutes), gap_minutes)


def _adapt_steps(steps: Sequence[RecipeStep], steps_input: StepsInput) -> list[SuggestedStep]:
    gap_minutes = steps_input.usual_gap_minutes
    if steps_input.estimated_minutes:
        steps = _scale_steps(steps, steps_input.estimated_minutes, steps_input.title)
    fitted_steps = fit_steps_to_gap(_expand_stages(steps, gap_minutes), gap_minutes)
    return _remove_kept_steps(fitted_steps, steps_input.kept_steps)


def _expand_stages(steps: Sequence[RecipeStep], gap_minutes: int) -> list[SuggestedStep]:
    """Replace each long step by its stages, and round one that is just over the gap down to it."""
    max_minutes = gap_minutes + min(gap_minutes // 3, _MAX_ROUNDING_MINUTES)
    stages = [
        stage
        for step in steps
        for stage in (step.stages if step.stages and step.minutes > gap_minutes else [step])
    ]
    return [
        SuggestedStep(
            stage.text, gap_minutes if gap_minutes < stage.minutes <= max_minutes else stage.minutes
        )
        for stage in stages
    ]


def _scale_steps(steps: Sequence[RecipeStep], total_minutes: int, title: str) -> list[RecipeStep]:
    """Make `steps` add up to `total_minutes`, or use `title` alone if they need far longer."""
    recipe_minutes = sum(step.minutes for step in steps)
    if len(steps) > 1 and total_minutes < max(recipe_minutes / 2, 2 * len(steps)):
        return [RecipeStep(capitalize_first_letter(title), total_minutes)]
    # Preparation takes as long as it does; extra time goes to the longest step.
    factor = min(total_minutes / recipe_minutes, 1)
    minutes = [max(int(step.minutes * factor), 1) for step in steps]
    minutes[minutes.index(max(minutes))] += total_minutes - sum(minutes)
    return [
        RecipeStep(step.text, value, step.stages and _scale_steps(step.stages, value, step.text))
        for step, value in zip(steps, minutes, strict=True)
    ]


def _remove_kept_steps(
    steps: Sequence[SuggestedStep], kept_texts: Sequence[str]
) -> list[SuggestedStep]:
    """Remove the step closest to each kept text, if it is close enough to be the same step."""
    # Setting time aside for a step does not complete it.
    completed_texts = [text for text in kept_texts if not text.startswith(SCHEDULING_PREFIX)]
    if not steps or not completed_texts:
        return [step for step in steps if step.text not in kept_texts]
    step_stems = [_extract_stems(step.text) for step in steps]
    kept_indexes = set()
    for kept_stems in map(_extract_stems, completed_texts):
        index = max(
            range(len(steps)),
            key=lambda index: (len(step_stems[index] & kept_stems), -len(step_stems[index])),
        )
        shared_count = len(step_stems[index] & kept_stems)
        smaller_count = min(len(step_stems[index]), len(kept_stems))
        if shared_count >= max(_MIN_SHARED_STEM_RATIO * smaller_count, 1):
            kept_indexes.add(index)
    return [
        step
        for index, step in enumerate(steps)
        if index not in kept_indexes and step.text not in kept_texts
    ]


def _extract_stems(text: str) -> set[str]:
    grammar = load_library().grammar
    stop_words = grammar["determiners"] | grammar["prepositions"] | {"and", "or", "of"}
    return {stem_word(word) for word in _WORD.findall(text.lower()) if word not in stop_words}


def _select_next_alternative(
    alternatives: list[list[SuggestedStep]], replaced_texts: Sequence[str]
) -> list[SuggestedStep]:
    """Return the alternative after the replaced one, so that repeated requests cycle."""
    replaced = set(replaced_texts)
    overlaps = [sum(step.text in replaced for step in steps) for steps in alternatives]
    start = overlaps.index(max(overlaps)) + 1 if any(overlaps) else 0
    for steps in alternatives[start:] + alternatives[:start]:
        if any(step.text not in replaced for step in steps):
            return steps
    return []
