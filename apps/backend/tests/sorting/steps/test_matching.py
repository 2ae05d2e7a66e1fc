import pytest

from tests.support.steps import build_step_texts


@pytest.mark.parametrize("keyword", ["photo", "form", "fee"])
def test_renewing_a_passport_covers_the_photo_the_form_and_the_fee(keyword):
    assert any(keyword in text for text in build_step_texts("Renew passport"))


@pytest.mark.parametrize(
    "title",
    [
        "Deep clean my kitchen",
        "Kitchen cleaning",
        "Cleaning the kitchen",
        "CLEAN THE KITCHEN",
        "Clean The Kitchen 🧽",
        "Clean the kitchen before the party",
        "Kitchen: clean",
        "Clean kitchne",
        "Need to clean the kitchen!!",
    ],
)
def test_rewording_a_title_selects_the_same_recipe(title):
    assert build_step_texts(title) == build_step_texts("Clean kitchen")


def test_only_the_head_noun_selects_a_recipe():
    assert build_step_texts("Clean kitchen sink") == ["Clean the kitchen sink"]


def test_a_recipe_for_one_noun_of_a_list_is_not_used():
    assert build_step_texts("Clean the easel and kitchen") == ["Clean the easel and kitchen"]


def test_an_excluded_word_rules_out_a_recipe():
    assert not any("lender" in text for text in build_step_texts("Build a bat house"))


def test_a_context_word_selects_a_recipe():
    assert "Get the leash or carrier ready" in build_step_texts("Take Biscuit to the vet")


def test_a_different_word_one_letter_away_is_not_treated_as_a_typo():
    assert "Buy batter" not in build_step_texts("Batter")


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Milk", "Buy milk"),
        ("Eggs, milk and bread", "Buy eggs, milk and bread"),
        ("Dentist", "Book an appointment with the dentist"),
        ("Q3 report", "Outline the Q3 report"),
        ("Bins out", "Take out the bins"),
    ],
)
def test_a_title_without_a_verb_gets_the_usual_action_for_its_noun(title, expected_text):
    assert expected_text in build_step_texts(title)


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Water bill", "Pay the water bill"),
        ("Water plants", "Water the plants"),
        ("Training video", "Watch the training video"),
        ("Phone charger", "Buy a phone charger"),
        ("Phone the dentist", "Phone the dentist"),
        ("Meeting with Bob", "Note your updates and questions for the meeting with Bob"),
    ],
)
def test_a_first_word_that_is_both_noun_and_verb_is_read_from_its_context(title, expected_text):
    assert expected_text in build_step_texts(title)


def test_a_title_with_two_commands_gets_the_steps_of_each_in_order():
    expected_texts = build_step_texts("Print the lease") + build_step_texts("Call the bank")

    assert build_step_texts("Print the lease and call the bank") == expected_texts


def test_two_verbs_share_one_object():
    assert build_step_texts("Print and fold the flyers")[-1] == "Fold the flyers"


def test_a_second_command_that_the_first_one_covers_adds_no_step():
    assert build_step_texts("Wash and fold laundry") == build_step_texts("Wash laundry")


def test_a_long_chain_of_verbs_stays_one_step():
    assert len(build_step_texts("Call and " * 15 + "wait")) == 1


def test_an_unlisted_verb_keeps_the_title_as_its_step():
    assert build_step_texts("Lacquer the canoe") == ["Lacquer the canoe"]


def test_an_unknown_noun_is_quoted_in_a_single_step():
    assert build_step_texts("Zorblat") == ["Look up “Zorblat” and decide what to do next"]


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Besan", "Buy besan"),
        ("Leetcode", "Work through Leetcode"),
    ],
)
def test_a_noun_without_a_recipe_gets_the_action_for_its_topic(title, expected_text):
    assert [text.lower() for text in build_step_texts(title)] == [expected_text.lower()]


def test_an_appliance_named_alone_is_looked_over_and_then_fixed():
    assert build_step_texts("Snowblower") == [
        "Look over the snowblower and note what needs doing",
        "Clean, fix or replace the snowblower",
    ]


def test_a_statement_does_not_get_the_steps_of_a_noun_in_it():
    assert build_step_texts("The oven is fine") == ["Decide what to do about “the oven is fine”"]


@pytest.mark.parametrize("title", ["Call the dentist", "Pay the water bill", "Cancel Netflix"])
def test_a_small_task_is_one_step(title):
    assert build_step_texts(title, gap_minutes=5) == [title]


@pytest.mark.parametrize("title", ["Dentist", "See the dentist", "Haircut", "Dress fitting"])
def test_a_scheduled_appointment_is_not_booked_again(title):
    assert not any("Book" in text for text in build_step_texts(title, is_scheduled=True))


def test_a_scheduled_command_to_book_is_still_booked():
    assert build_step_texts("Book haircut", is_scheduled=True) == ["Book the haircut appointment"]


@pytest.mark.parametrize("title", ["Llamar al médico", "Steuererklärung machen", "买牛奶"])
def test_a_title_in_another_language_is_its_own_step(title):
    assert build_step_texts(title) == [title]


def test_a_goal_without_a_recipe_gets_a_first_action():
    expected_text = "Choose one thing to do this week to worry less, and put it in your calendar"

    assert expected_text in build_step_texts("Worry less", "goal")


def test_an_idea_without_a_recipe_ends_in_a_decision():
    assert build_step_texts("App that splits bills", "idea")[-1].startswith("Decide whether")


def test_a_project_does_not_get_the_single_step_of_its_verb():
    assert len(build_step_texts("Move the studio", "project")) > 2


@pytest.mark.parametrize(
    ("title", "expected_step"),
    [("Towels in dryer", "Put the towels in the dryer"), ("Copy shop", "Go to the copy shop")],
)
def test_the_shape_of_a_verbless_title_implies_its_verb(title, expected_step):
    assert build_step_texts(title) == [expected_step]


@pytest.mark.parametrize(
    ("title", "expected_step"),
    [("File bills", "File the bills"), ("Test batteries", "Test the batteries")],
)
def test_a_verb_and_a_noun_that_form_no_compound_are_a_command(title, expected_step):
    assert build_step_texts(title) == [expected_step]


@pytest.mark.parametrize(
    ("title", "unexpected_word"),
    [("Pricing sheet", "bed"), ("Shed door", "Weigh"), ("Sick leave", "Rake")],
)
def test_an_ambiguous_word_does_not_select_the_recipe_of_another_sense(title, unexpected_word):
    assert not any(unexpected_word in text for text in build_step_texts(title))


@pytest.mark.parametrize("title", ["Basement boxes", "OSHA binder", "Jira board"])
def test_buying_is_not_assumed_when_a_modifier_contradicts_it(title):
    assert not any("Buy" in text for text in build_step_texts(title))


def test_picking_up_clothing_is_not_shopping():
    assert build_step_texts("Pick up dress") == ["Pick up the dress"]


def test_an_ambiguous_head_after_an_unrelated_modifier_stays_in_the_words_of_the_title():
    assert build_step_texts("Office pool") == [
        "Decide the next action for the office pool and do it"
    ]


def test_an_ambiguous_head_after_an_unrelated_modifier_takes_the_recipe_of_its_synonym():
    assert build_step_texts("Blog photos") == ["Go through the blog photos"]


def test_the_topic_of_a_modifier_does_not_outrank_the_head_noun():
    assert build_step_texts("Museum trustees") == ["Call or message museum trustees"]


def test_an_unlisted_head_noun_gets_the_steps_for_the_domain_of_its_modifier():
    assert (
        build_step_texts("Pension transition")[-1] == "Log in or call about the pension transition"
    )


def test_a_damaged_part_is_replaced_without_redoing_the_whole_floor():
    assert build_step_texts("Replace the cracked tile")[0].startswith("Get a matching replacement")


def test_a_recipe_without_slots_does_not_drop_the_rest_of_the_title():
    assert build_step_texts("Clear leaves from the drain") == ["Clear leaves from the drain"]


def test_an_unknown_acronym_is_followed_up():
    assert build_step_texts("Zqx") == ["Follow up on ZQX"]


def test_a_product_before_a_quantity_is_bought_even_if_it_is_also_a_verb():
    assert build_step_texts("Paint 2 gallons") == ["Buy 2 gallons of paint"]


def test_a_participle_after_a_noun_is_what_to_get_done():
    assert build_step_texts("Glasses adjusted") == ["Get the glasses adjusted"]


@pytest.mark.parametrize("title", ["Control panel", "Bake sale", "Score sheets"])
def test_a_common_compound_that_starts_with_a_verb_is_not_a_command(title):
    assert title.lower() in build_step_texts(title)[0]


@pytest.mark.parametrize(
    ("title", "expected_step"),
    [("Heat soup", "Heat the soup"), ("Empty boxes", "Empty the boxes")],
)
def test_a_terse_command_is_not_a_compound(title, expected_step):
    assert build_step_texts(title) == [expected_step]


@pytest.mark.parametrize(
    ("title", "expected_step"),
    [
        ("Permits to print", "Print the permits"),
        ("Cat litter Tesco", "Buy cat litter (Tesco)"),
        ("Tarp down", "Put the tarp down"),
        ("Tent down", "Take down the tent"),
    ],
)
def test_the_words_of_a_terse_title_are_put_in_order(title, expected_step):
    assert build_step_texts(title) == [expected_step]


def test_an_unmatched_activity_is_done():
    assert build_step_texts("Vendor recon") == ["Do the vendor recon"]
