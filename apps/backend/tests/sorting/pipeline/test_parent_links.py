from tests.sorting.pipeline.captures import sort_text


def get_parent_indexes(text):
    return [item.parent_index for item in sort_text(text)]


def test_rows_under_an_item_heading_are_its_children():
    assert get_parent_indexes("Plan the reunion:\n- book a hall\n- order food") == [None, 0, 0]


def test_item_with_rows_under_it_is_a_project():
    assert sort_text("- fix the gate\n  - buy hinges\n  - borrow a drill")[0].kind == "project"


def test_first_step_belongs_to_the_goal_before_it():
    assert get_parent_indexes("I want to get fit, so first I need to find a coach") == [None, 0]


def test_task_that_names_a_project_belongs_to_it():
    text = "Renovate the kitchen. Call Gran. Measure the kitchen window."

    assert get_parent_indexes(text) == [None, None, 0]


def test_steps_announced_together_share_their_goal():
    text = "I want to run a marathon. To get there I need to buy shoes and find a coach."

    assert get_parent_indexes(text) == [None, 0, 0]
