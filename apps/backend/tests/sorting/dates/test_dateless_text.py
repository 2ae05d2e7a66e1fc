import pytest

from meantime.sorting.dates import DatedClause, Schedule, extract_schedule
from tests.sorting.dates.clauses import NOW


@pytest.mark.parametrize(
    "clause",
    [
        "I may repaint the hall",
        "check money",
        "buy sun cream",
        "get some sun",
        "grill corn on the cob",
        "study for the SAT",
        "SAT prep",
        "fix the sat nav",
        "march in the parade",
        "call April",
        "email Jan",
        "these 2 may be broken",
        "read the second one",
        "do this first",
        "wait a second",
        "sit in the sun",
        "print it in 3D",
        "call the first 3 people",
        "take a day off",
        "plan the weekend",
        "weekend bag",
        "pack for the weekend trip",
        "fix the first thing on the list",
        "first thing is the dentist",
        "fix the gate first thing",
        "ask Jo if Tuesday works",
        "the call on Tuesday was useful",
        "check whether the pool is open on Saturday",
        "tell Bo I can't come on Friday",
        "I haven't been running in a week",
        "sat review book",
        "buy night cream",
        "update the BOM",
        "write the month end checklist",
        "buy an ice cream sundae",
    ],
)
def test_ordinary_word_is_no_date(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "read The 5th Wave",
        "Black Friday deals",
        "Sunday roast recipe",
        "buy beef for Sunday roast",
        "cancel USA Today",
        "watch Saturday Night Live",
        "buy Christmas presents",
        "plan Thanksgiving",
        "decorate for Halloween",
        "set up monday.com",
        "go for a Sunday walk",
        "swap my Saturday shift",
        "hire a new Friday cleaner",
        "delete the 6am alarm",
        "design a logo for the Friday club",
        "give April 2 options",
        "stream 6 Months Later",
        "read Gone in 60 Minutes",
        "order a 5th of November mask",
        "read up on Sunday league rules",
        "plan Mia's 5th",
        "visit the shop on 5th Avenue",
        "fix the light on the 3rd floor",
        "help with 4th grade maths",
        "go to 7/11",
    ],
)
def test_name_that_contains_a_date_word_is_no_date(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "buy 3/4 inch screws",
        "buy 10/3 cable",
        "add 1/2 cup of sugar",
        "cut 1 1/2",
        "read chapter 3/4",
        "stretch for 10 minutes",
        "meal prep (~2h)",
        "buy 2 tickets",
        "pay $9.30",
        "pay 12.50",
        "upgrade to 3.11",
        "install version 2.10.12",
        "call 555-1234",
        "call Sam at five five five one two three four",
        "call Sam at 020 7946 0958",
        "call Sam on 07700 900123",
        "open https://example.com/2027/03/04",
        "read John 3:16",
        "look at 3 flats",
        "meet at 10 Downing Street",
        "bake at 350",
        "bake at 220 for 20 minutes",
        "increase the budget by 5",
        "do exercises 3-5",
        "run 5k",
        "buy 2 by 4",
        "taxes for 2015",
        "retire by 2030",
        "compare prices at 3 shops",
        "set the oven on 5",
        "run a 5k in 30 minutes",
        "book a table for 4",
        "find a 9 to 5 job",
        "watch episode 5",
        "buy 50p stamps",
        "mix at 3:1",
        "export at 16:10 ratio",
        "one on one with Sam",
    ],
)
def test_number_is_no_date(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "type up yesterday's meeting notes",
        "file the receipt from last Friday",
        "send the notes from Monday",
        "chase the order from 3 weeks ago",
        "return the shoes I bought on Saturday",
        "Mum fell again today",
        "answer the text Bo sent this morning",
        "thank Bo for the lift on Saturday",
        "type up Monday's notes",
        "Tuesday's lesson was hard",
        "great session today",
        "the fridge packed in on Sunday",
        "query the bill dated 4 Feb",
        "mark Monday's essays",
        "per our call on Monday",
        "I was supposed to ring Bo on Monday",
        "I couldn't park this morning",
        "Gran is feeling better today",
        "sort the photos of 3 March 2020",
        "it has leaked since Tuesday",
        "the baby was up at 3am",
        "pay Bo back for Friday",
        "reply to Friday's email",
        "query the charge on 3 January",
    ],
)
def test_past_date_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "call the bank asap",
        "learn Spanish someday",
        "visit Japan next year",
        "redo the kitchen in a few months",
        "paint the fence in the fall",
        "plan a trip in March",
        "call Sam after 5pm",
        "stretch every morning",
    ],
)
def test_vague_time_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "move the dentist from Tuesday to Thursday",
        "reschedule the call to Friday",
        "see Sam but not on Friday",
    ],
)
def test_date_that_the_task_changes_or_rules_out_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "pay on 31/31/2027",
        "pay at 25:61",
        "pay by 30 February",
    ],
)
def test_impossible_date_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "ask Bo about Saturday's match",
        "let Bo know I'll be late tomorrow",
        "tell the tenants the water is off on Friday",
        "find out when the pool opens on Sunday",
    ],
)
def test_date_inside_a_message_or_question_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "find a pool that opens at 6am",
        "work out why the job fails at midnight",
        "stop snacking at 10pm",
        "I usually swim on Friday",
        "find a cleaner for Fridays",
        "the library is shut on Mondays",
    ],
)
def test_time_of_a_routine_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())


@pytest.mark.parametrize(
    "clause",
    [
        "iron Sunday clothes",
        "type up Monday standup actions",
        "look into Thursday pottery classes",
        "sign Bo up for Saturday swimming lessons",
        "dispute the 3 March charge",
        "Monday meeting notes",
        "year end review",
    ],
)
def test_date_that_describes_a_noun_is_no_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US") == DatedClause(clause, Schedule())
