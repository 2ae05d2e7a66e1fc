import pytest

from tests.sorting.pipeline.captures import get_titles, sort_one, sort_text


def test_finished_thing_is_dropped():
    assert get_titles("I already paid the gardener. Need to book the sweep.") == ["Book the sweep"]


def test_intention_after_a_finished_thing_is_kept():
    assert get_titles("I've done the slides, just need to rehearse them") == ["Rehearse the slides"]


def test_retraction_withdraws_only_the_item_before_it():
    text = "water the ferns and call Omar no never mind he already called and pay the gardener"

    assert get_titles(text) == ["Water the ferns", "Pay the gardener"]


def test_action_that_resembles_a_retraction_is_an_item():
    assert get_titles("Water the ferns. Delete that old account.") == [
        "Water the ferns",
        "Delete that old account",
    ]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("email Sam, I mean Sarah, the invoice", "Email Sarah the invoice"),
        ("buy milk no wait oat milk", "Buy oat milk"),
        ("call the dentist no wait call the doctor", "Call the doctor"),
        ("book a table for 4, no wait, 5 people", "Book a table for 5 people"),
        ("send it to Nick no not Nick to Nat", "Send it to Nat"),
        ("email Tom sorry not Tom Tim about the rent", "Email Tim about the rent"),
    ],
)
def test_self_correction_replaces_the_earlier_words(text, expected_title):
    assert sort_one(text).title == expected_title


def test_statement_after_no_wait_withdraws_the_action():
    text = "book the taxi no wait Dad's doing that and pay the gardener"

    assert get_titles(text) == ["Pay the gardener"]


@pytest.mark.parametrize(
    "text",
    [
        "paid rent but not the electric",
        "sent the email but forgot the attachment",
        "I started the essay but it's not finished",
    ],
)
def test_partly_finished_thing_is_kept(text):
    assert sort_text(text)


def test_action_directly_after_a_retraction_is_kept():
    assert "Feed the cat" in get_titles("email the bank wait no I did that feed the cat")


def test_plan_that_someone_else_carried_out_is_dropped():
    assert sort_text("I was going to do the ironing but Dave's done it") == []


def test_plan_that_nobody_carried_out_is_kept():
    assert get_titles("I was going to do the ironing but I haven't done it") == ["Do the ironing"]


def test_retraction_that_names_the_item_withdraws_it():
    text = "pick up stamps actually no forget the stamps and pay the gardener"

    assert get_titles(text) == ["Pay the gardener"]


def test_reminder_that_names_the_item_does_not_withdraw_it():
    assert "Pack the tent and pegs" in get_titles("pack the tent and pegs, don't forget the pegs")


def test_denial_of_a_longer_phrase_is_no_correction():
    assert get_titles("buy milk not milk powder") == ["Buy milk not milk powder"]
