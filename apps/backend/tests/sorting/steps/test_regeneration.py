import pytest

from tests.support.steps import build_step_texts


def test_a_kept_step_is_not_suggested_again():
    first_text, *other_texts = build_step_texts("Renew passport")

    assert build_step_texts("Renew passport", kept_steps=[first_text]) == other_texts


def test_a_kept_step_in_other_words_is_not_suggested_again():
    texts = build_step_texts("Renew passport", kept_steps=["got passport photos taken"])

    assert not any("photo" in text for text in texts)


def test_an_unrelated_kept_step_removes_nothing():
    texts = build_step_texts("Renew passport", kept_steps=["Ask Dana for a lift"])

    assert texts == build_step_texts("Renew passport")


def test_a_kept_stage_leaves_the_remaining_stages():
    first_text, *other_texts = build_step_texts("Mop the hall", gap_minutes=5)

    assert build_step_texts("Mop the hall", gap_minutes=5, kept_steps=[first_text]) == other_texts


def test_time_set_aside_for_a_step_does_not_complete_it():
    kept_texts = build_step_texts("Walk the dog", gap_minutes=5)

    assert build_step_texts("Walk the dog", kept_steps=kept_texts) == ["Walk the dog"]


def test_an_item_whose_steps_are_all_kept_gets_a_final_check():
    texts = build_step_texts("Renew passport", kept_steps=build_step_texts("Renew passport"))

    assert texts == ["Check that nothing is left to do for “Renew passport”"]


@pytest.mark.parametrize(
    ("title", "kind"),
    [
        ("Renew passport", "task"),
        ("Milk", "task"),
        ("Zorblat", "task"),
        ("Llamar al médico", "task"),
        ("Plan garden", "project"),
        ("Learn Spanish", "goal"),
        ("Podcast about old buildings", "idea"),
    ],
)
def test_regeneration_gives_a_new_step(title, kind):
    texts = build_step_texts(title, kind)

    assert set(build_step_texts(title, kind, replaced_steps=texts)) - set(texts)


def test_regeneration_offers_the_alternative_of_the_recipe():
    texts = build_step_texts("Do taxes", replaced_steps=build_step_texts("Do taxes"))

    assert "Ask two tax preparers for a price" in texts


def test_the_estimate_of_the_replaced_steps_does_not_shorten_their_alternative():
    texts = build_step_texts(
        "Call the dentist", estimated_minutes=5, replaced_steps=["Call the dentist"]
    )

    assert texts == [
        "Find the number for the dentist and note what you need to ask",
        "Call the dentist",
    ]


def test_a_second_regeneration_does_not_return_to_the_first_steps():
    first_texts = build_step_texts("Renew passport")
    second_texts = build_step_texts("Renew passport", replaced_steps=first_texts)

    assert build_step_texts("Renew passport", replaced_steps=second_texts) != first_texts


def test_regeneration_does_not_reduce_several_steps_to_the_title():
    texts = build_step_texts("Clean kitchen", replaced_steps=build_step_texts("Clean kitchen"))

    assert len(texts) > 1
