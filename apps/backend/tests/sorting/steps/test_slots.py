import pytest

from tests.support.steps import build_step_texts


def test_an_email_names_its_topic_and_its_recipient():
    assert build_step_texts("Email landlord about lease") == ["Email the landlord about the lease"]


def test_a_numbered_part_takes_its_article_after_of():
    assert build_step_texts("Write chapter 3 of thesis")[0] == "Outline chapter 3 of the thesis"


def test_a_recipe_is_skipped_when_the_title_cannot_fill_one_of_its_slots():
    assert build_step_texts("Email landlord") == ["Email the landlord"]


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("Call sarah", "Call Sarah"),
        ("Call Okonkwo", "Call Okonkwo"),
        ("Call okonkwo", "Call Okonkwo"),
        ("Call Bill", "Call Bill"),
        ("Call my mom", "Call your mom"),
        ("Call sister", "Call your sister"),
        ("Call bank", "Call the bank"),
        ("Charge my laptop", "Charge your laptop"),
        ("Charge Ben's laptop", "Charge Ben's laptop"),
        ("Print 3 maps", "Print 3 maps"),
        ("Print the map for tomorrow", "Print the map for tomorrow"),
    ],
)
def test_an_article_is_added_only_to_an_undetermined_common_noun(title, expected_text):
    assert build_step_texts(title) == [expected_text]


def test_a_separated_particle_joins_its_verb():
    assert build_step_texts("Take trash out") == ["Take out the trash"]


def test_an_indirect_object_is_not_taken_for_the_object():
    assert build_step_texts("Send Maria the contract") == ["Send the contract to Maria"]


def test_a_name_before_a_noun_becomes_possessive():
    assert "Pay Dad’s bill" in build_step_texts("Dad bill")


def test_a_pronoun_agrees_with_a_plural_object():
    assert build_step_texts("Set up phones")[0] == "Unpack the phones and plug them in"


def test_a_quotation_stays_whole():
    assert "Finish “Learn by Doing”" in build_step_texts("Finish “Learn by Doing”")


def test_braces_in_a_title_stay_text():
    assert build_step_texts("Print {object} {0}") == ["Print {object} {0}"]
