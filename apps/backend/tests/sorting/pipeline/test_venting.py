import pytest

from tests.sorting.pipeline.captures import get_titles, sort_one


@pytest.mark.parametrize(
    "row", ["ta x", "thanks babe", "xoxo", "ughhh", "ffs", "ugh this week", "so tired"]
)
def test_sign_off_or_exclamation_in_a_list_is_dropped(row):
    assert get_titles(f"- cancel the gym\n- {row}") == ["Cancel the gym"]


@pytest.mark.parametrize(
    "remark",
    [
        "Skint again",
        "Investor call went meh",
        "Rough service tonight",
        "Had such a nice lunch with the cousins",
        "The site inspection was a mess",
        "I'm tired of living paycheque to paycheque",
    ],
)
def test_venting_before_an_action_is_no_item(remark):
    assert get_titles(f"{remark}. Cancel the gym.") == ["Cancel the gym"]


@pytest.mark.parametrize("row", ["Tia", "X", "Flurbo", "Traffic ticket", "Good knife"])
def test_entry_that_resembles_chatter_is_kept(row):
    assert get_titles(f"- cancel the gym\n- {row}") == ["Cancel the gym", row]


def test_verdict_inside_a_message_is_part_of_the_action():
    assert sort_one("text Mum the exam went well").title == "Text Mum the exam went well"


def test_company_name_after_a_sign_off_is_no_item():
    assert get_titles("Please sign the lease. Regards, Oak Lane Lettings") == ["Sign the lease"]


@pytest.mark.parametrize(
    "text", ["Leaves", "Will", "See Ty", "ACH file", "ER bill", "Dear john letter"]
)
def test_short_capture_that_resembles_chatter_is_an_item(text):
    assert get_titles(text) == [text]


@pytest.mark.parametrize("row", ["Fun run", "Tough talk with Sam"])
def test_row_that_resembles_an_appraisal_is_an_item(row):
    assert get_titles(f"cancel the gym\n{row}") == ["Cancel the gym", row]


@pytest.mark.parametrize(
    "sentence",
    [
        "Fun run registration",
        "Quiet dinner with Jo on Friday",
        "I'm sick of the leaking tap",
        "The MOT is looming on Friday",
        "Please text Mum the exam went well",
        "Interview went well send thank you note",
    ],
)
def test_appraisal_that_asks_for_action_is_an_item(sentence):
    assert len(get_titles(f"Cancel the gym. {sentence}.")) == 2
