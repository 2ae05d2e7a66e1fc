import pytest

from meantime.sorting.classification import ItemText
from meantime.sorting.contract import NamedRecord
from tests.sorting.classification.builders import (
    CATEGORIES,
    CATEGORY_IDS,
    build_record,
    classify_items,
    classify_title,
)


def rename_category(old_name, new_name):
    return [
        NamedRecord(category.id, new_name) if category.name == old_name else category
        for category in CATEGORIES
    ]


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Send the forecast to the CFO", "Work"),
        ("Clean the glasswasher", "Work"),
        ("Email the consignee", "Work"),
        ("Cancel my phone contract", "Money"),
        ("Descale the shower head", "Home"),
        ("Buy halloumi", "Errands"),
        ("Book the osteopath", "Health"),
        ("Pay the overdraft fee", "Money"),
        ("Ring Abuela", "People"),
        ("Revise thermodynamics", "Learning"),
        ("Book a pedicure", "Personal"),
    ],
)
def test_title_gets_its_default_category(title, expected_name):
    assert classify_title(title).category_id == CATEGORY_IDS[expected_name]


def test_heading_that_names_a_category_decides():
    assert classify_title("Buy milk", heading="work").category_id == CATEGORY_IDS["Work"]


def test_ambiguous_item_follows_its_neighbors():
    titles = ["Email Dana", "Finish the board deck", "Review the vendor contract", "Update Jira"]

    classifications = classify_items([ItemText(title) for title in titles])

    assert classifications[0].category_id == CATEGORY_IDS["Work"]


@pytest.mark.parametrize("new_name", ["Finances", "Dosh", "💰"])
def test_renamed_default_category_keeps_its_meaning(new_name):
    categories = rename_category("Money", new_name)

    assert classify_title("Pay rent", categories=categories).category_id == CATEGORY_IDS["Money"]


def test_default_category_renamed_to_another_subject_loses_its_meaning():
    categories = rename_category("Money", "Garden")

    assert classify_title("Pay rent", categories=categories).category_id != CATEGORY_IDS["Money"]


def test_deleted_category_is_never_returned():
    categories = [category for category in CATEGORIES if category.name != "Money"]

    assert classify_title("Pay rent", categories=categories).category_id != CATEGORY_IDS["Money"]


def test_user_without_categories_gets_none():
    assert classify_title("Pay rent", categories=[]).category_id is None


@pytest.mark.parametrize(
    ("name", "title"),
    [
        ("Garden", "Prune the roses"),
        ("Kids", "Sign the permission slip"),
        ("Uni", "Finish the sociology essay"),
        ("Side project", "Edit the podcast episode"),
        ("Car & bike", "Book the MOT"),
        ("Falcon", "Write the Falcon report"),
    ],
)
def test_added_category_matches_by_name_or_meaning(name, title):
    added = build_record(name)

    assert classify_title(title, categories=[*CATEGORIES, added]).category_id == added.id


def test_added_category_leaves_other_subjects_alone():
    categories = [*CATEGORIES, build_record("Garden")]

    classification = classify_title("Clean the oven", categories=categories)

    assert classification.category_id == CATEGORY_IDS["Home"]


def test_text_with_no_known_word_is_personal():
    assert classify_title("Zapłacić rachunek").category_id == CATEGORY_IDS["Personal"]
