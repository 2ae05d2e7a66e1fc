from datetime import date

import pytest

from tests.sorting.pipeline.captures import get_titles, sort_one, sort_text

TITLES = ["Call the bank", "Water the plants"]


@pytest.mark.parametrize(
    "text",
    [
        "call the bank\nwater the plants",
        "- call the bank\n- water the plants",
        "•call the bank\n•water the plants",
        "1. call the bank\n2. water the plants",
        "1) call the bank 2) water the plants",
        "1 call the bank\n2 water the plants",
        "1- call the bank\n2- water the plants",
        "a) call the bank\nb) water the plants",
        "- [ ] call the bank\n- [ ] water the plants",
        "☐ call the bank\n☐ water the plants",
        "✅ call the bank\n✅ water the plants",
        "call the bank; water the plants",
        "call the bank | water the plants",
        "To do:\n\ncall the bank\n---\nwater the plants",
        "## Things to do\n* call the bank\n* water the plants",
        "Errands: call the bank, water the plants",
    ],
)
def test_each_list_style_gives_one_item_a_row(text):
    assert get_titles(text) == TITLES


@pytest.mark.parametrize(
    "text",
    [
        "call the bank\r\nwater the plants\r\n",
        "\ufeffcall the bank\rwater the plants",
        "call\u00a0the\u00a0bank\u2028water the\u200b plants",
        "\x1b[32m- call the bank\x1b[0m\n- water the plants",
        "CALL THE BANK\nWATER THE PLANTS",
        "📞 call the bank\nwater the plants 🌱",
        "**call the bank**\n\twater   the plants",
        "I\u2019ve got to call the bank\ndon\u2019t forget to water the plants",
        '"call the bank"\n"water the plants"',
    ],
)
def test_pasted_text_sorts_like_clean_text(text):
    assert get_titles(text) == TITLES


@pytest.mark.parametrize(
    "row", ["[x] pay rent", "- [X] pay rent", "pay rent ✓", "~~pay rent~~", "pay rent - done"]
)
def test_ticked_row_is_dropped(row):
    assert get_titles(f"call the bank\n{row}\nwater the plants") == TITLES


def test_rows_under_a_done_heading_are_dropped():
    assert get_titles("Done:\n- pay rent\nTo do:\n- call the bank\n- water the plants") == TITLES


def test_date_heading_dates_each_row_under_it():
    items = sort_text("Tomorrow\ncall the bank\nwater the plants\nFriday\npay rent")

    assert [item.deadline_date.day for item in items] == [11, 11, 15]


def test_blank_line_ends_a_heading():
    assert sort_text("Tomorrow:\n- call the bank\n\nlearn to juggle")[1].deadline is None


def test_row_date_overrides_its_heading():
    assert sort_one("Tomorrow:\n- pay rent by Friday").deadline_date == date(2027, 1, 15)


def test_subject_heading_goes_to_the_notes():
    assert sort_one("For the wedding:\n- order the cake").notes == "For the wedding"


def test_shopping_list_is_one_item_with_its_rows_in_the_notes():
    item = sort_one("Shopping:\n- eggs\n- light bulbs")

    assert (item.title, item.notes) == ("Shopping", "- eggs\n- light bulbs")


def test_consecutive_rows_of_goods_are_one_item():
    assert get_titles("milk\neggs\nbread\ncall the bank") == ["Buy milk, eggs, bread", TITLES[0]]


def test_points_under_a_call_are_its_notes():
    assert sort_one("- call Jo\n  - ask about the keys").notes == "- ask about the keys"


def test_wrapped_line_is_rejoined():
    text = "Ask the council whether we need a permit for the skip on the\nroad outside"

    assert sort_one(text).title.endswith("on the road outside")


def test_tick_inside_a_paragraph_drops_only_its_own_part():
    assert get_titles("Call the bank. Water the plants. Pay rent ✅") == TITLES


@pytest.mark.parametrize("text", ["Learn C++", "Learn C#", "Pay Jo 20 €", "दवा लेना"])
def test_closing_symbol_stays_in_the_title(text):
    assert get_titles(text) == [text]


def test_quantities_that_count_up_are_no_row_numbers():
    assert get_titles("1 leek\n2 onions\n3 carrots") == ["Buy 1 leek, 2 onions, 3 carrots"]


def test_order_with_an_object_is_no_shopping_heading():
    assert get_titles("order contacts\nlightbulbs") == ["Order contacts", "Lightbulbs"]


def test_row_with_a_deadline_is_no_entry_of_a_shopping_list():
    assert get_titles("Shop:\n- milk\n- sales tax due the 20th")[1] == "Pay sales tax"


def test_compound_noun_is_an_entry_of_a_shopping_list():
    assert sort_one("Pharmacy:\n- floss\n- contact solution").notes == "- floss\n- contact solution"


def test_struck_through_row_marked_as_done_is_dropped():
    assert get_titles("- ~~get tape~~ done\n- book the hotel") == ["Book the hotel"]
