import pytest

from tests.support.steps import build_step_texts


@pytest.mark.parametrize(
    ("title", "expected_step"),
    [
        ("Charge dad s phone", "Charge Dad’s phone"),
        ("Print SOP s", "Print the SOPs"),
        ("Print w 4", "Print the W-4"),
    ],
)
def test_stripped_punctuation_is_restored(title, expected_step):
    assert build_step_texts(title) == [expected_step]


@pytest.mark.parametrize(
    ("title", "expected_step"),
    [("Text uncle kwame", "Text Uncle Kwame"), ("Call wells fargo", "Call Wells Fargo")],
)
def test_a_name_is_capitalized(title, expected_step):
    assert build_step_texts(title) == [expected_step]


def test_a_final_w_and_digit_is_a_form_number():
    assert build_step_texts("Laminate w 3")[0].endswith("W-3")


def test_a_participle_is_not_corrected_to_its_verb():
    assert build_step_texts("Remove deprecated endpoints") == ["Remove the deprecated endpoints"]
