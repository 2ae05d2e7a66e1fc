import pytest

from tests.sorting.pipeline.captures import get_titles, sort_one, sort_text


def test_remark_goes_to_the_notes_of_the_item_before_it():
    assert sort_one("Call Jo back, she rang twice.").notes == "She rang twice"


def test_opening_remark_goes_to_the_item_after_it():
    items = sort_text("Buy wipes. No rush, but sell the pram.")

    assert [item.notes for item in items] == [None, "No rush"]


def test_numbered_entry_is_never_a_note_on_another():
    titles = get_titles("1. Pay the gardener\n2. Someday: sabbatical in Peru")

    assert titles == ["Pay the gardener", "Sabbatical in Peru"]


def test_narrative_is_a_note_and_not_an_item():
    item = sort_one("I bumped into Noor at the gym. Need to renew my railcard.")

    assert (item.title, item.notes) == ("Renew my railcard", "I bumped into Noor at the gym")


def test_plain_statement_is_no_item():
    assert get_titles("The allotment is thriving. Order more netting.") == ["Order more netting"]


@pytest.mark.parametrize(
    "remark", ["which I can't face", "could be a nice job for the twins", "from top to bottom"]
)
def test_dependent_fragment_is_a_note(remark):
    assert sort_one(f"We should repaint the whole stairwell, {remark}").title == (
        "Repaint the whole stairwell"
    )


def test_opening_adverbial_is_no_item():
    assert get_titles("Longer term, we should rebuild the website.") == ["Rebuild the website"]


def test_remark_in_brackets_keeps_its_date():
    assert sort_one("call Gran (her party is on the 14th)").notes == "Her party is on the 14th"


def test_opening_condition_is_a_note():
    item = sort_one("after the kids are in bed, do the ironing")

    assert item.notes == "After the kids are in bed"


@pytest.mark.parametrize(
    "opening", ["garden wise I need to", "long term,", "Reminder,", "and then ähm"]
)
def test_opening_remark_is_no_item(opening):
    assert get_titles(f"{opening} sell the mower") == ["Sell the mower"]


def test_statement_that_nothing_is_needed_is_no_item():
    assert get_titles("Ring the insurer. They said there's no need to make a report.") == [
        "Ring the insurer"
    ]
