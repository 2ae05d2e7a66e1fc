import pytest

from tests.support.steps import build_step_texts


def test_a_noun_after_the_addressee_is_the_topic():
    assert build_step_texts("Call plumber leak") == ["Call the plumber about the leak"]


def test_a_verb_after_the_addressee_is_the_request():
    assert build_step_texts("Ask Lisa babysit") == ["Ask Lisa to babysit"]


def test_a_noun_that_continues_the_addressee_is_not_the_topic():
    assert build_step_texts("Call dentist office") == ["Call the dentist office"]


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Make vet appointment Luna", "Book the vet appointment (Luna)"),
        ("Hang pictures hallway", "Hang the pictures (hallway)"),
        ("Flu shots kids", "Book the flu shots (kids)"),
        ("Milk costco", "Buy milk (Costco)"),
        ("Batteries living room", "Buy batteries (living room)"),
    ],
)
def test_a_final_qualifier_is_not_the_head_noun(title, expected_text):
    assert build_step_texts(title) == [expected_text]


def test_a_two_word_verb_before_a_compound_head_is_a_modifier():
    assert build_step_texts("Check in form") == ["Fill in and submit the check-in form"]


def test_a_word_after_a_personal_title_is_not_the_topic():
    assert "about" not in build_step_texts("Call aunt peg")[0]


@pytest.mark.parametrize(
    "title", ["Mop laundry room", "Sweep a concrete patio", "Print photos of Mom"]
)
def test_a_noun_that_continues_the_object_is_not_a_qualifier(title):
    assert "(" not in " ".join(build_step_texts(title))


def test_a_two_word_modifier_after_the_verb_is_hyphenated():
    assert build_step_texts("Print sign in sheets") == ["Print the sign-in sheets"]


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [("call grandma jean", "Call Grandma Jean"), ("call bill", "Call Bill")],
)
def test_a_common_word_where_a_name_is_expected_is_a_name(title, expected_text):
    assert build_step_texts(title) == [expected_text]


def test_a_final_acronym_is_not_the_head_noun():
    assert build_step_texts("kb article vpn") == ["Update the KB article (VPN)"]


def test_photos_with_a_person_are_sent():
    assert build_step_texts("photos grandma") == ["Send the photos (Grandma)"]
