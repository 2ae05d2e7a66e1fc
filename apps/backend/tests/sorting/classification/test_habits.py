from tests.sorting.classification.builders import (
    CATEGORIES,
    CATEGORY_IDS,
    build_record,
    build_saved_item,
    classify_title,
)

HOME = build_record("Home")
STUDIO = build_record("Studio")


def test_similar_item_takes_the_saved_category_place_and_energy():
    saved_item = build_saved_item(
        "Water the big ferns", category_id=CATEGORY_IDS["Work"], place_id=STUDIO.id, energy="high"
    )

    result = classify_title("Water ferns", places=[HOME, STUDIO], saved_items=[saved_item])

    assert (result.category_id, result.place_id, result.energy) == (
        CATEGORY_IDS["Work"],
        STUDIO.id,
        "high",
    )


def test_place_that_the_user_cleared_stays_clear():
    saved_items = [build_saved_item("Clean the oven", place_id=None)]

    assert classify_title("Clean oven", places=[HOME], saved_items=saved_items).place_id is None


def test_most_recent_correction_wins():
    saved_items = [
        build_saved_item("Walk the dog", category_id=CATEGORY_IDS["Health"]),
        build_saved_item("Walk the dog", category_id=CATEGORY_IDS["Home"]),
    ]

    result = classify_title("Walk the dog", saved_items=saved_items)

    assert result.category_id == CATEGORY_IDS["Health"]


def test_another_action_on_the_same_subject_does_not_take_the_place():
    saved_items = [build_saved_item("Clean the pottery wheel", place_id=STUDIO.id)]

    result = classify_title("Order a pottery wheel", places=[STUDIO], saved_items=saved_items)

    assert result.place_id is None


def test_shared_verb_alone_teaches_nothing():
    saved_items = [build_saved_item("Call Acme", category_id=CATEGORY_IDS["Work"])]

    assert classify_title("Call Mum", saved_items=saved_items).category_id == CATEGORY_IDS["People"]


def test_name_that_the_user_always_files_in_one_category_decides():
    clients = build_record("Retainers")
    saved_items = [
        build_saved_item("Send Brightwell the March figures", category_id=clients.id),
        build_saved_item("Draft the Brightwell brochure text", category_id=clients.id),
    ]

    result = classify_title(
        "Ask Brightwell about parking", categories=[*CATEGORIES, clients], saved_items=saved_items
    )

    assert result.category_id == clients.id


def test_deleted_category_of_a_saved_item_is_not_taken():
    saved_items = [build_saved_item("Pay rent", category_id=build_record("Deleted").id)]

    assert classify_title("Pay rent", saved_items=saved_items).category_id == CATEGORY_IDS["Money"]


def test_deleted_place_of_a_saved_item_is_not_taken():
    saved_items = [build_saved_item("Sweep the floor", place_id=STUDIO.id)]

    assert classify_title("Sweep the floor", saved_items=saved_items).place_id is None
