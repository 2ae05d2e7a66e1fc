import pytest

from meantime.sorting.classification import find_duplicate_ids
from tests.sorting.classification.builders import (
    build_saved_item,
    classify_title,
)


@pytest.mark.parametrize(
    ("title", "saved_title"),
    [
        ("renew my passport", "Renew passport"),
        ("Ring mom", "Call Mum"),
        ("Pick up the prescriptions", "Collect prescription"),
        ("Call the electrican", "Call the electrician"),
    ],
)
def test_reworded_title_is_a_duplicate(title, saved_title):
    saved_item = build_saved_item(saved_title)

    assert find_duplicate_ids([title], [saved_item]) == [saved_item.id]


@pytest.mark.parametrize(
    ("title", "saved_title"),
    [
        ("Call Anna", "Call Anne"),
        ("Read chapter 3", "Read chapter 4"),
        ("Cancel the dentist", "Book the dentist"),
        ("Buy milk and eggs", "Buy milk"),
        ("🎉", "🧹"),
    ],
)
def test_different_task_is_not_a_duplicate(title, saved_title):
    assert find_duplicate_ids([title], [build_saved_item(saved_title)]) == [None]


def test_finished_item_is_not_a_duplicate():
    assert find_duplicate_ids(["Buy milk"], [build_saved_item("Buy milk", is_open=False)]) == [None]


def test_classification_includes_the_duplicate():
    saved_item = build_saved_item("Buy milk")

    assert classify_title("Get milk", saved_items=[saved_item]).duplicate_of_id == saved_item.id
