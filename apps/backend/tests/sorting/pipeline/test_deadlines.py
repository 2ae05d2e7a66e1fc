from datetime import date

import pytest

from tests.sorting.pipeline.captures import sort_one, sort_text


@pytest.mark.parametrize(
    "text",
    [
        "dentist Tuesday, no wait, Wednesday",
        "Dentist on Tuesday. Actually it's Wednesday.",
        "send the budget by Tuesday actually no make that Wednesday",
    ],
)
def test_corrected_date_is_the_deadline(text):
    assert sort_one(text).deadline_date == date(2027, 1, 13)


def test_deadline_in_a_remark_dates_the_item():
    assert sort_one("Finish the essay. It's due Friday.").deadline_date == date(2027, 1, 15)


def test_event_date_does_not_postpone_its_preparation():
    item = sort_one("Mum's birthday is on Friday, need to get her a present")

    assert (item.deadline_date, item.postponed_until) == (date(2027, 1, 15), None)


def test_appointment_is_postponed_until_its_day():
    assert sort_one("dentist Thursday 3pm").postponed_until == date(2027, 1, 14)


def test_opening_date_covers_the_actions_joined_to_it():
    items = sort_text("tomorrow I need to call the bank and pay the gardener")

    assert [item.deadline_date for item in items] == [date(2027, 1, 11)] * 2


@pytest.mark.parametrize(
    "text",
    [
        "tomorrow call the bank and at some point fix the shelf and pay the gardener",
        "by Friday call the bank and the car is filthy wash it",
    ],
)
def test_opening_date_ends_at_a_digression(text):
    assert sort_text(text)[-1].deadline is None


def test_closing_date_covers_only_its_own_action():
    items = sort_text("call the bank tomorrow and pay the gardener")

    assert [item.deadline_date for item in items] == [date(2027, 1, 11), None]


def test_occasion_is_not_postponed_until_its_day():
    assert sort_one("Mum's birthday is on the 24th").postponed_until is None


def test_action_for_an_occasion_is_not_postponed():
    item = sort_one("mum's birthday is on the 24th I have to get her something")

    assert item.postponed_until is None


@pytest.mark.parametrize(
    "text",
    [
        "call the inspector, needs to happen by Friday",
        "compare insurers and switch by Friday",
        "choose a pension fund enrolment closes on Friday",
    ],
)
def test_closing_fragment_dates_the_action_before_it(text):
    assert sort_one(text).deadline_date == date(2027, 1, 15)


def test_date_of_an_earlier_event_is_no_deadline():
    assert sort_one("Following today's call, I need to send the notes").deadline is None


def test_date_of_a_later_action_stays_with_it():
    items = sort_text("I need to check the quote carefully and then write to her by Friday")

    assert [item.deadline_date for item in items] == [None, date(2027, 1, 15)]


def test_reported_deadline_dates_the_item():
    assert sort_one("Send the form, they said by Friday").deadline_date == date(2027, 1, 15)


def test_declined_day_is_no_deadline():
    assert sort_one("reschedule the dentist, I can't do Thursday").deadline is None


def test_opening_time_covers_only_its_own_action():
    items = sort_text("in ten minutes call the bank then pay the gardener")

    assert [item.deadline is not None for item in items] == [True, False]


@pytest.mark.parametrize(
    "text",
    [
        "email Bo, he's back on Monday",
        "reply to Bo, who wrote before Easter",
        "Wash the car. It's supposed to rain tomorrow.",
        "Book a haircut. The garden centre sale ends on Friday.",
        "Clean the oven. The shop closes at 6 so get bread.",
    ],
)
def test_date_of_an_unrelated_remark_is_no_deadline(text):
    assert sort_text(text)[0].deadline is None


def test_opening_date_skips_an_action_with_a_vague_time():
    items = sort_text("tomorrow call the bank and at some point sort the garage")

    assert [item.deadline_date for item in items] == [date(2027, 1, 11), None]


def test_date_after_a_passive_verb_stays_with_it():
    items = sort_text("quick one the forms have to be signed by Friday I also want to buy a lamp")

    assert [item.deadline_date for item in items] == [date(2027, 1, 15), None]


def test_date_of_meeting_notes_is_no_deadline():
    assert sort_one("Meeting notes 12 Jan\n- send Bo the deck").deadline is None


def test_time_of_an_attended_event_is_its_deadline():
    assert sort_one("join the 3pm call").deadline.hour == 15


@pytest.mark.parametrize(
    "text",
    [
        "remind me that the dentist is on Friday",
        "I booked the dentist for Friday",
        "Finish the essay. Prof wants it Friday.",
    ],
)
def test_reported_date_of_the_users_own_item_is_its_deadline(text):
    assert sort_one(text).deadline_date == date(2027, 1, 15)


@pytest.mark.parametrize("text", ["Ask for Friday off", "Move my 3pm"])
def test_date_that_is_the_object_stays_in_the_title(text):
    assert sort_one(text).title == text


@pytest.mark.parametrize(
    "text",
    [
        "So tired today, need to call the vet",
        "What a week this week. Call the vet.",
        "ugh this week\ncall the vet",
        "Monday thoughts:\n- call the vet",
        "call the vet, doesn't have to be this week",
        "Slow day at the shop today so I should call the vet at some point",
    ],
)
def test_date_in_venting_or_a_waiver_is_no_deadline(text):
    assert sort_one(text).deadline is None


@pytest.mark.parametrize(
    "action", ["I need to collect her tablets", "Long term I'd love to take her to Rome"]
)
def test_appointment_does_not_date_the_next_sentence(action):
    items = sort_text(f"Gran has the optician on Friday at 11am. {action}.")

    assert [item.deadline is not None for item in items] == [True, False]


def test_idea_takes_no_date_from_its_heading():
    assert sort_one("Tomorrow:\n- idea: a podcast about bees").deadline is None


def test_deadline_does_not_pass_to_an_unrelated_admission():
    items = sort_text("Rent is due Friday and I haven't called Mum in ages")

    assert [item.deadline_date for item in items] == [date(2027, 1, 15), None]


@pytest.mark.parametrize(
    "text",
    [
        "call the vet rent is due Friday",
        "call the vet, rent is due Friday",
        "call mum report due Friday",
        "call the vet my essay's due Friday",
        "call the bank I have the dentist on Friday",
        "wash the car gas bill is due Friday",
        "mow the lawn Jo's party is Friday",
    ],
)
def test_command_takes_no_deadline_from_an_unrelated_statement(text):
    assert [item.deadline_date for item in sort_text(text)] == [None, date(2027, 1, 15)]


@pytest.mark.parametrize(
    "text",
    [
        "pay the electric bill due Friday",
        "pay the gas bill is due Friday",
        "buy school uniform due Friday",
        "book club meeting is on Friday",
        "pick up mum, flight lands on Friday",
    ],
)
def test_statement_about_the_object_dates_the_item(text):
    assert sort_one(text).deadline_date == date(2027, 1, 15)


@pytest.mark.parametrize(
    "text", ["dentist ugh Friday", "Tax return. Ugh, Friday", "ugh Friday:\n- call the bank"]
)
def test_date_after_an_interjection_is_a_deadline(text):
    assert sort_one(text).deadline_date == date(2027, 1, 15)


def test_long_term_before_a_noun_keeps_the_date_of_the_heading():
    assert sort_one("Friday:\n- book long term parking").deadline_date == date(2027, 1, 15)


def test_deadline_does_not_pass_to_an_unpaid_bill():
    items = sort_text("The library books are due Friday, and the rugby subs haven't been paid")

    assert [item.deadline_date for item in items] == [date(2027, 1, 15), None]


def test_request_keeps_its_day_before_a_dated_action():
    items = sort_text("Jo asked me to do the reading on Friday. I need to practise it tomorrow.")

    assert [item.deadline_date for item in items] == [date(2027, 1, 15), date(2027, 1, 11)]


def test_long_term_after_an_article_keeps_the_date_of_the_heading():
    assert sort_one("Friday:\n- finish the long term plan").deadline_date == date(2027, 1, 15)
