from typing import get_args

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from meantime.fields import (
    MAX_ESTIMATED_MINUTES,
    MAX_GAP_MINUTES,
    MAX_STEP_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_GAP_MINUTES,
    ItemKind,
)
from meantime.sorting.contract import StepsInput, SuggestedStep
from meantime.sorting.steps import build_steps, fit_steps_to_gap, load_library

LIBRARY = load_library()
words = st.one_of(
    st.sampled_from(sorted(LIBRARY.verbs)),
    st.sampled_from(sorted(LIBRARY.known_nouns)),
    st.sampled_from(["and", "of", "to", "for", "the", "my", "about", "up", ",", ":", "(", "Sam"]),
)
titles = st.one_of(
    st.text(min_size=1, max_size=MAX_TITLE_LENGTH),
    st.lists(words, min_size=1, max_size=8).map(" ".join),
)
gaps = st.integers(MIN_GAP_MINUTES, MAX_GAP_MINUTES)
steps_inputs = st.builds(
    StepsInput,
    title=titles,
    kind=st.sampled_from(get_args(ItemKind)),
    usual_gap_minutes=gaps,
    notes=st.none() | st.lists(titles.map("- {}".format), max_size=4).map("\n".join),
    is_scheduled=st.booleans(),
    estimated_minutes=st.none() | st.integers(1, MAX_ESTIMATED_MINUTES),
    kept_steps=st.lists(titles, max_size=2),
    replaced_steps=st.lists(titles, max_size=2),
)
step_lists = st.lists(st.builds(SuggestedStep, titles, st.integers(-5, 1_000)), max_size=12)


@seed(1)
@settings(max_examples=500, deadline=None)
@given(steps_inputs)
def test_any_input_gives_at_least_one_step_and_all_are_within_bounds(steps_input):
    steps = build_steps(steps_input)

    assert steps
    assert all(1 <= step.minutes <= steps_input.usual_gap_minutes for step in steps)
    assert all(1 <= len(step.text) <= MAX_STEP_LENGTH for step in steps)


@seed(1)
@settings(deadline=None)
@given(step_lists, gaps)
def test_fitting_is_idempotent(steps, gap_minutes):
    fitted_steps = fit_steps_to_gap(steps, gap_minutes)

    assert fit_steps_to_gap(fitted_steps, gap_minutes) == fitted_steps
