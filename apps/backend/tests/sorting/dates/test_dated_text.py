import pytest

from meantime.sorting.dates import extract_schedule
from tests.sorting.dates.clauses import NOW


@pytest.mark.parametrize("clause", ["buy a cake for Saturday party", "cook Sunday lunch"])
def test_date_that_describes_a_coming_event_stays_in_the_text(clause):
    dated_clause = extract_schedule(clause, NOW, "en-US")

    assert dated_clause.text == clause
    assert dated_clause.schedule.deadline is not None


@pytest.mark.parametrize(
    "clause",
    [
        "ship sold items Friday",
        "see physio about hurt knee Friday",
        "pick up lost wallet Friday",
        "Saturday dump run",
        "Thursday last minute shopping",
        "Thursday lecture notes due",
        "set up meeting from 3pm",
        "pay Always Fresh on Friday",
        "keep working on the essay at 3pm",
        "open shop every Monday",
        "email Monday landlord",
        "send Friday invoice",
        "pack kit for Saturday club",
    ],
)
def test_date_that_only_resembles_a_description_is_a_deadline(clause):
    assert extract_schedule(clause, NOW, "en-US").schedule.deadline is not None
