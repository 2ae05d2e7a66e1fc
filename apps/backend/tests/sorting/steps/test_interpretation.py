import pytest

from tests.support.steps import build_step_texts


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Squash old branches", "Squash the old branches"),
        ("Bolt a shelf to the wall", "Bolt a shelf to the wall"),
        ("Whittle down the shortlist", "Whittle down the shortlist"),
        ("Lazy load the images", "Lazy load the images"),
    ],
)
def test_an_unlisted_verb_is_recognized_by_the_words_after_it(title, expected_text):
    assert build_step_texts(title) == [expected_text]


@pytest.mark.parametrize("title", ["Shop: print labels", "[Shop] Print labels"])
def test_a_label_that_is_also_a_verb_is_not_the_command(title):
    assert build_step_texts(title) == ["Print the labels (shop)"]


@pytest.mark.parametrize("title", ["Start cleaning the kitchen", "Keep cleaning the kitchen"])
def test_starting_or_continuing_an_action_has_the_steps_of_that_action(title):
    assert build_step_texts(title) == build_step_texts("Clean the kitchen")


def test_finishing_an_action_does_not_repeat_its_preparation():
    assert build_step_texts("Finish painting hallway") == ["Finish painting the hallway"]


def test_a_recipe_without_an_object_does_not_drop_the_rest_of_the_title():
    assert build_step_texts("Walk around the venue") == ["Walk around the venue"]


@pytest.mark.parametrize("title", ["Outgrown clothes", "Crayon off wall", "Leaky hose"])
def test_a_product_that_is_already_owned_is_not_bought(title):
    assert not any(text.startswith("Buy") for text in build_step_texts(title))


def test_a_thing_with_a_fault_is_fixed():
    assert build_step_texts("Squeaky ceiling fan")[-1] == "Fix the squeaky ceiling fan"


def test_a_reported_fault_starts_with_its_cause():
    assert build_step_texts("Tooltip fails")[0].startswith("Find the cause of")


def test_a_how_to_title_without_a_recipe_starts_with_a_guide():
    assert build_step_texts("How to marble paper") == [
        "Find a short guide on how to marble paper",
        "Follow the guide to marble paper",
    ]


def test_a_how_to_title_with_a_recipe_gets_its_steps():
    assert build_step_texts("How to renew passport") == build_step_texts("Renew passport")


@pytest.mark.parametrize("kind", ["goal", "idea"])
def test_a_short_label_is_not_planned_as_a_goal_or_an_idea(kind):
    assert build_step_texts("Zorblat", kind) == build_step_texts("Zorblat")


def test_a_goal_does_not_get_the_steps_of_a_purchase():
    assert not any("order" in text for text in build_step_texts("A backpack for Peru", "goal"))


def test_a_goal_with_an_end_result_is_planned_as_a_project():
    assert build_step_texts("Win a medal", "goal") == build_step_texts("Win a medal", "project")


def test_an_ongoing_goal_ends_with_a_check_in():
    assert "progress" in build_step_texts("Be a better cook", "goal")[-1]


def test_a_project_at_hand_gets_the_longer_steps_of_its_verb():
    assert build_step_texts("Hang the bat house", "project")[0].startswith("Choose the spot")


def test_a_goal_that_names_a_plain_job_keeps_its_one_step():
    assert build_step_texts("Start the car", "goal") == ["Start the car"]


def test_a_thing_that_is_fetched_from_storage_is_not_bought():
    assert build_step_texts("Get box from attic") == ["Get the box from the attic"]


def test_a_likely_verb_starts_a_command():
    assert build_step_texts("Fletch arrows") == ["Fletch the arrows"]


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Chip fallen branches", "Chip the fallen branches"),
        ("Bait mouse traps", "Bait the mouse traps"),
        ("Quiz Eli on capitals", "Quiz Eli on capitals"),
        ("Pit cherries", "Pit the cherries"),
    ],
)
def test_a_possible_verb_starts_a_command_before_a_separate_object(title, expected_text):
    assert build_step_texts(title) == [expected_text]


def test_a_possible_verb_without_a_separate_object_is_a_modifier():
    assert build_step_texts("Chip clips") == ["Buy chip clips"]


def test_a_verb_that_cannot_act_on_the_head_noun_is_a_modifier():
    assert build_step_texts("Mulch delivery") == ["Book the mulch delivery"]


def test_an_action_noun_that_names_a_result_is_not_turned_into_a_command():
    assert build_step_texts("Camera uploads") == ["Do the camera uploads"]


def test_a_name_after_a_personal_title_takes_no_article():
    assert "the" not in build_step_texts("Call pastor Rick")[0].split()


def test_a_hyphenated_verb_starts_a_command():
    assert build_step_texts("Re-pot the fig") == ["Re-pot the fig"]


def test_a_new_furnishing_is_bought():
    assert build_step_texts("New curtains") == ["Buy new curtains"]


def test_a_verb_that_acts_on_few_things_is_a_modifier_before_any_other_noun():
    assert build_step_texts("Grill brush") == ["Buy a grill brush"]


def test_a_closed_spelling_that_starts_a_compound_is_not_split_into_a_verb():
    assert build_step_texts("Wash the pickup truck") == ["Wash the pickup truck"]


def test_choosing_and_ordering_one_thing_is_one_action():
    assert build_step_texts("Select and order the rings") == ["Select and order the rings"]


def test_a_selection_verb_before_a_second_verb_is_a_command():
    assert build_step_texts("Interview and book florist")[0].startswith("Interview and book")
