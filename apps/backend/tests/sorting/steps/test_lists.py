from tests.support.steps import build_step_texts


def test_things_to_buy_in_the_notes_are_named_in_the_step():
    texts = build_step_texts("Groceries", notes="- eggs\n- milk\n- rice")

    assert texts == ["Buy eggs, milk and rice"]


def test_a_list_after_a_colon_in_the_title_is_named_in_the_step():
    assert build_step_texts("Pack for camp: tent, torch") == ["Pack tent and torch"]


def test_a_long_list_is_divided_among_steps():
    notes = "\n".join(f"- {count} eggs" for count in range(2, 12))

    assert len(build_step_texts("Groceries", notes=notes)) == 2


def test_a_ticked_entry_is_left_out():
    notes = "- [x] eggs\n- [ ] milk\n- [ ] rice"

    assert build_step_texts("Groceries", notes=notes) == ["Buy milk and rice"]


def test_each_command_in_the_notes_becomes_a_step():
    texts = build_step_texts("Get ready for Friday", notes="1. print map\n2. call sister")

    assert texts == ["Print the map", "Call your sister"]


def test_entries_without_a_verb_are_not_made_into_commands():
    texts = build_step_texts("Clean kitchen", notes="- sink\n- oven")

    assert texts == build_step_texts("Clean kitchen")


def test_notes_in_prose_do_not_change_the_steps():
    texts = build_step_texts("Groceries", notes="The shop closes early, so go at lunch")

    assert texts == build_step_texts("Groceries")
