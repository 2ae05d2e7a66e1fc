import re

import pytest

from meantime.sorting.steps import load_library
from tests.support.steps import build_step_texts

DANGLING_DETERMINER = re.compile(r"\b(an?|the|your)( (an?|the|and|for|of|with|into)\b|,|$)")


@pytest.mark.parametrize("noun_phrase", ["an online course", "the to do list", "my signed copy"])
def test_no_verb_leaves_a_determiner_without_its_noun(noun_phrase):
    verbs = {verb for _, verb in load_library().wildcard_recipes if verb}

    texts = [
        text
        for verb in sorted(verbs)
        for text in build_step_texts(f"{verb} {noun_phrase}", gap_minutes=10)
    ]

    assert list(filter(DANGLING_DETERMINER.search, texts)) == []


def test_a_determiner_is_not_added_to_the_one_in_a_template():
    assert build_step_texts("Practice this saxophone")[0] == "Warm up on the saxophone"


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Buy presenter", "Buy a presenter"),
        ("Umbrella", "Buy an umbrella"),
        ("Order hdmi cable", "Order an HDMI cable"),
        ("Order usb cable", "Order a USB cable"),
        ("Jar of olives", "Buy a jar of olives"),
    ],
)
def test_a_singular_purchase_takes_an_indefinite_article(title, expected_text):
    assert build_step_texts(title) == [expected_text]


@pytest.mark.parametrize("title", ["Buy glue", "Buy batteries", "Buy oven cleaner", "Buy 2 rope"])
def test_a_mass_noun_a_plural_or_a_counted_purchase_takes_no_article(title):
    assert build_step_texts(title) == [title]


def test_a_name_with_a_bare_s_becomes_possessive():
    assert build_step_texts("Borrow daves ladder") == ["Borrow Dave’s ladder"]


@pytest.mark.parametrize("title", ["Email Mrs Dunn", "Email James today"])
def test_a_name_that_ends_in_s_does_not_become_possessive(title):
    assert build_step_texts(title) == [title]


def test_a_default_verb_does_not_absorb_the_preposition_of_the_tail():
    assert build_step_texts("Reference for Maria") == ["Ask for a reference for Maria"]


def test_a_part_of_the_body_takes_your():
    assert build_step_texts("Stretch hamstrings") == ["Stretch your hamstrings"]


def test_an_action_noun_after_a_determiner_is_not_turned_into_a_verb():
    assert build_step_texts("The download") != ["Download the"]


def test_a_make_of_car_takes_a_capital_and_an_article():
    assert build_step_texts("wash subaru") == ["Wash the Subaru"]


def test_a_compound_that_starts_with_a_gerund_takes_an_article():
    assert build_step_texts("Call moving company") == ["Call the moving company"]
