import pytest

from tests.sorting.classification.builders import (
    build_record,
    classify_title,
)

PLACES = [
    build_record(name)
    for name in ("Home", "The Office", "PureGym", "Tesco Extra", "Library", "Mum's house")
]
PLACE_IDS = {place.name: place.id for place in PLACES}


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Clean the oven", "Home"),
        ("Print the meeting agenda", "The Office"),
        ("Leg day", "PureGym"),
        ("Buy eggs and spinach", "Tesco Extra"),
    ],
)
def test_item_gets_the_place_of_the_type_that_it_needs(title, expected_name):
    assert classify_title(title, places=PLACES).place_id == PLACE_IDS[expected_name]


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Print the tickets at work", "The Office"),
        ("Study in the library", "Library"),
        ("Clean Mum's house", "Mum's house"),
        ("Fix the tap at Mum's house", "Mum's house"),
    ],
)
def test_item_gets_the_place_that_its_title_names(title, expected_name):
    assert classify_title(title, places=PLACES).place_id == PLACE_IDS[expected_name]


def test_item_gets_the_place_that_its_heading_names():
    classification = classify_title("Call Sam", heading="At home", places=PLACES)

    assert classification.place_id == PLACE_IDS["Home"]


@pytest.mark.parametrize(
    "title",
    [
        "Call the plumber about the sink",
        "Cancel the gym membership",
        "Email the library",
        "Renew the home insurance",
        "Work on my Spanish",
        "Buy a drill",
        "Remind Tom to take the bins out",
    ],
)
def test_item_that_needs_none_of_the_places_has_no_place(title):
    assert classify_title(title, places=PLACES).place_id is None


@pytest.mark.parametrize(
    "title", ["Thaw the lamb", "Darn the mittens", "Inflate the paddling pool"]
)
def test_manual_work_on_belongings_is_done_at_home(title):
    assert classify_title(title, places=PLACES).place_id == PLACE_IDS["Home"]


def test_office_verb_with_an_unknown_abbreviation_is_done_at_work():
    assert classify_title("Review the qrx", places=PLACES).place_id == PLACE_IDS["The Office"]


def test_unknown_abbreviation_alone_has_no_place():
    assert classify_title("Qrx", places=PLACES).place_id is None


def test_household_word_before_an_unknown_noun_has_no_place():
    assert classify_title("Garden gala", places=PLACES).place_id is None


@pytest.mark.parametrize("title", ["Tidy my desk", "Sort the folders", "Fix the computer"])
def test_thing_that_is_both_at_home_and_at_work_has_no_place(title):
    assert classify_title(title, places=PLACES).place_id is None


@pytest.mark.parametrize("title", ["Duvet", "Juicer", "Bedside table"])
def test_bare_name_of_a_household_thing_is_not_tied_to_home(title):
    assert classify_title(title, places=PLACES).place_id != PLACE_IDS["Home"]


def test_chore_for_a_neighbor_is_not_tied_to_home():
    assert classify_title("Feed the neighbor's rabbit", places=PLACES).place_id is None


def test_another_persons_house_is_not_the_users_home():
    assert classify_title("Clean the oven", places=[build_record("Mum's house")]).place_id is None


def test_two_places_of_the_needed_type_give_no_place():
    places = [build_record("Aldi"), build_record("Lidl")]

    assert classify_title("Buy eggs", places=places).place_id is None
