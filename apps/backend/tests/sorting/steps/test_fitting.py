import pytest

from meantime.fields import MAX_STEP_LENGTH
from meantime.sorting.contract import StepsInput, SuggestedStep
from meantime.sorting.steps import build_breakdown, build_steps, fit_steps_to_gap
from tests.support.steps import build_step_texts


def test_a_step_within_the_gap_is_unchanged():
    steps = [SuggestedStep("Sort the photos", 15)]

    assert fit_steps_to_gap(steps, 15) == steps


def test_a_long_only_step_becomes_the_stages_of_its_verb():
    assert fit_steps_to_gap([SuggestedStep("Mop the hall", 30)], 15) == [
        SuggestedStep("Pick up what is lying around the hall", 10),
        SuggestedStep("Mop the open areas of the hall", 10),
        SuggestedStep("Mop the edges and corners of the hall", 10),
    ]


def test_only_the_first_stage_repeats_the_words_after_the_object():
    steps = fit_steps_to_gap([SuggestedStep("Write the note for Sam", 15)], 5)

    assert [step.text.endswith("for Sam") for step in steps] == [True, False, False]


def test_a_long_step_among_others_is_done_in_its_natural_unit():
    steps = [SuggestedStep("Find the brief", 5), SuggestedStep("Draft the reply", 15)]

    assert fit_steps_to_gap(steps, 5)[1:] == [
        SuggestedStep("Draft the reply, one paragraph at a time", 5)
    ]


def test_a_word_in_the_step_selects_its_unit():
    assert fit_steps_to_gap([SuggestedStep("Vacuum the house", 45)], 15) == [
        SuggestedStep("Vacuum the house, one room at a time", 15)
    ]


def test_a_long_step_with_two_actions_becomes_one_step_for_each():
    assert fit_steps_to_gap([SuggestedStep("Trim the hedge and rake the lawn", 30)], 15) == [
        SuggestedStep("Trim the hedge", 15),
        SuggestedStep("Rake the lawn", 15),
    ]


def test_a_step_with_two_verbs_does_not_get_the_stages_of_the_first():
    steps = fit_steps_to_gap([SuggestedStep("Clean the grill and oil it", 15)], 5)

    assert [step.text for step in steps] == ["Clean the grill and oil it, 5 minutes at a time"]


def test_a_step_without_a_known_verb_is_done_in_units_of_the_gap():
    assert fit_steps_to_gap([SuggestedStep("Fotos sortieren", 30)], 15) == [
        SuggestedStep("Fotos sortieren, 15 minutes at a time", 15)
    ]


def test_work_too_long_for_its_stages_is_done_in_its_natural_unit():
    assert fit_steps_to_gap([SuggestedStep("Sort the photos", 240)], 15) == [
        SuggestedStep("Sort the photos, one batch at a time", 15)
    ]


def test_an_indivisible_step_is_scheduled_instead_of_split():
    assert fit_steps_to_gap([SuggestedStep("Attend the viewing", 60)], 5) == [
        SuggestedStep("Set aside an hour to attend the viewing", 2)
    ]


def test_a_purchase_that_does_not_fit_the_gap_joins_another_trip():
    assert build_step_texts("Milk", gap_minutes=5) == ["Buy milk when you are next at the store"]


@pytest.mark.parametrize("title", ["Groceries", "Grocery run", "Costco run"])
def test_a_shopping_trip_is_estimated_at_over_half_an_hour(title):
    assert build_breakdown(StepsInput(title, "task", 5)).total_minutes > 30


def test_a_blank_step_is_dropped():
    assert fit_steps_to_gap([SuggestedStep(" \n", 5)], 15) == []


def test_a_duration_below_one_minute_is_raised():
    assert fit_steps_to_gap([SuggestedStep("Call Sam", -3)], 15) == [SuggestedStep("Call Sam", 1)]


def test_a_long_text_is_truncated_at_a_word_boundary():
    [step] = fit_steps_to_gap([SuggestedStep("word " * MAX_STEP_LENGTH, 5)], 15)

    assert step.text.endswith(" word…")


def test_a_recipe_step_is_replaced_by_its_stages_at_a_short_gap():
    assert "Write the text of each slide" in build_step_texts("Prepare slides", gap_minutes=15)


def test_a_recipe_step_stays_whole_at_a_long_gap():
    assert "Build the slides" in build_step_texts("Prepare presentation", gap_minutes=30)


def test_steps_add_up_to_a_stated_duration():
    steps = build_steps(StepsInput("Clean kitchen", "task", 30, estimated_minutes=20))

    assert sum(step.minutes for step in steps) == 20


def test_a_stated_duration_too_short_for_the_recipe_gives_one_step():
    steps = build_steps(StepsInput("Clean the kitchen", "task", 30, estimated_minutes=5))

    assert steps == [SuggestedStep("Clean the kitchen", 5)]


def test_the_estimate_counts_work_that_does_not_fit_the_gap():
    assert build_breakdown(StepsInput("Visit Grandma", "task", 5)).total_minutes > 60


def test_a_step_twice_as_long_as_the_gap_is_not_cut_to_it():
    steps = build_steps(StepsInput("Renew the parking badge", "task", 5))

    assert sum(step.minutes for step in steps) == 10


def test_stages_are_kept_when_the_duration_is_stated():
    texts = build_step_texts("Clean kitchen", gap_minutes=5, estimated_minutes=30)

    assert texts == build_step_texts("Clean kitchen", gap_minutes=5)


@pytest.mark.parametrize(
    "title", ["Write chapter 3 of thesis", "Declutter the garage", "Write the quarterly report"]
)
def test_large_work_is_estimated_in_hours(title):
    assert build_breakdown(StepsInput(title, "task", 15)).total_minutes >= 120


def test_the_estimate_is_the_stated_duration():
    assert (
        build_breakdown(StepsInput("Stretch", "task", 5, estimated_minutes=45)).total_minutes == 45
    )


def test_clothes_are_hung_without_fixings():
    assert build_step_texts("Hang clothes", gap_minutes=5) == [
        "Hang the clothes, a few things at a time"
    ]
