import pytest

from tests.sorting.dates.clauses import build_now, read_deadline

WEDNESDAY = build_now("2027-01-13 10:00")


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("by Friday", "2027-01-15"),
        ("this Friday", "2027-01-15"),
        ("end of the week", "2027-01-15"),
        ("this week", "2027-01-15"),
        ("later this week", "2027-01-15"),
        ("Wednesday", "2027-01-13"),
        ("tonight", "2027-01-13"),
        ("this evening", "2027-01-13"),
        ("by end of day", "2027-01-13"),
        ("next Friday", "2027-01-22"),
        ("next week", "2027-01-22"),
        ("Friday of next week", "2027-01-22"),
        ("next week on Friday", "2027-01-22"),
        ("by end of next week", "2027-01-22"),
        ("this coming Wednesday", "2027-01-20"),
        ("next Wednesday", "2027-01-20"),
        ("this weekend", "2027-01-17"),
        ("over the weekend", "2027-01-17"),
        ("at the weekend", "2027-01-17"),
        ("next weekend", "2027-01-24"),
        ("Friday after next", "2027-01-29"),
        ("the week after next", "2027-01-29"),
        ("end of the month", "2027-01-31"),
        ("this month", "2027-01-31"),
        ("by month end", "2027-01-31"),
        ("next month", "2027-02-28"),
        ("before March", "2027-02-28"),
        ("by March", "2027-03-31"),
        ("by end of Q1", "2027-03-31"),
        ("tomorrow morning", "2027-01-14"),
        ("first thing tomorrow", "2027-01-14"),
        ("by end of tomorrow", "2027-01-14"),
        ("the day after tomorrow", "2027-01-15"),
        ("early next week", "2027-01-19"),
        ("first thing Monday", "2027-01-18"),
        ("Monday first thing", "2027-01-18"),
        ("this time next week", "2027-01-20"),
        ("Tuesday or Thursday", "2027-01-14"),
        ("by the end of the year", "2027-12-31"),
    ],
)
def test_relative_day_follows_the_conventions(phrase, expected):
    assert read_deadline(f"send the form {phrase}", WEDNESDAY) == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("tmrw", "2027-01-14"),
        ("2moro", "2027-01-14"),
        ("tommorow", "2027-01-14"),
        ("TOMORROW", "2027-01-14"),
        ("tomorow", "2027-01-14"),
        ("2nite", "2027-01-13"),
        ("eod", "2027-01-13"),
        ("by COB", "2027-01-13"),
        ("eow", "2027-01-15"),
        ("b4 fri", "2027-01-15"),
        ("by Fri.", "2027-01-15"),
        ("weds", "2027-01-13"),
        ("wendesday", "2027-01-13"),
        ("sat", "2027-01-16"),
        ("on sat", "2027-01-16"),
        ("sat am", "2027-01-16"),
        ("nxt tues", "2027-01-19"),
        ("by EOM", "2027-01-31"),
    ],
)
def test_shorthand_and_typos_are_read(phrase, expected):
    assert read_deadline(f"send the form {phrase}", WEDNESDAY) == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("the 15th", "2027-01-15"),
        ("on the 15", "2027-01-15"),
        ("Friday the 15th", "2027-01-15"),
        ("Fri 15", "2027-01-15"),
        ("Friday, January 15", "2027-01-15"),
        ("15th", "2027-01-15"),
        ("by the 5th", "2027-02-05"),
        ("the 5th of next month", "2027-02-05"),
        ("the first Friday of February", "2027-02-05"),
        ("3 March", "2027-03-03"),
        ("March 3rd", "2027-03-03"),
        ("3rd of March", "2027-03-03"),
        ("Mar. 3", "2027-03-03"),
        ("3mar", "2027-03-03"),
        ("3-Mar-27", "2027-03-03"),
        ("March, 3rd", "2027-03-03"),
        ("3. March 2027", "2027-03-03"),
        ("2027-03-03", "2027-03-03"),
        ("2027/3/3", "2027-03-03"),
        ("03.03.2027", "2027-03-03"),
        ("3 / 3 / 2027", "2027-03-03"),
        ("2027 March 3", "2027-03-03"),
        ("March 3-5", "2027-03-03"),
        ("3 to 5 March", "2027-03-03"),
        ("on the twenty third", "2027-01-23"),
        ("January twenty-third", "2027-01-23"),
        ("on the first", "2027-02-01"),
        ("start of next month", "2027-02-01"),
        ("9 January", "2028-01-09"),
        ("29 Feb", "2028-02-29"),
        ("June fifth twenty twenty eight", "2028-06-05"),
        ("June 5 next year", "2028-06-05"),
        ("the last Monday of May", "2027-05-31"),
        ("end of May", "2027-05-31"),
        ("mid February", "2027-02-15"),
    ],
)
def test_calendar_date_is_its_next_occurrence(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("in 3 days", "2027-01-13"),
        ("in a few days", "2027-01-13"),
        ("three days from now", "2027-01-13"),
        ("2 days after tomorrow", "2027-01-13"),
        ("in 2 weeks", "2027-01-24"),
        ("in a fortnight", "2027-01-24"),
        ("in two weeks' time", "2027-01-24"),
        ("within 2 wks", "2027-01-24"),
        ("a week on Friday", "2027-01-22"),
        ("Friday week", "2027-01-22"),
        ("a week from Friday", "2027-01-22"),
        ("2 Fridays from now", "2027-01-22"),
        ("a week tomorrow", "2027-01-18"),
        ("in a week or two", "2027-01-24"),
        ("in 5 business days", "2027-01-15"),
        ("in a month", "2027-02-10"),
        ("in 20 mins", "2027-01-10 10:20"),
        ("in half an hour", "2027-01-10 10:30"),
        ("in an hour and a half", "2027-01-10 11:30"),
        ("in 1.5h", "2027-01-10 11:30"),
        ("in 1h 30m", "2027-01-10 11:30"),
        ("in 1d, 2hr, and 5min", "2027-01-11 12:05"),
        ("the Friday before Easter", "2027-03-26"),
        ("two days before Easter", "2027-03-26"),
    ],
)
def test_offset_is_counted_from_its_base(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("by Christmas", "2027-12-25"),
        ("before xmas", "2027-12-25"),
        ("on New Year's Eve", "2027-12-31"),
        ("by Christmas Eve", "2027-12-24"),
        ("by Valentine’s Day", "2027-02-14"),
        ("before Easter", "2027-03-28"),
        ("by Thanksgiving", "2027-11-25"),
        ("before Chinese New Year", "2027-02-06"),
        ("by Yom Kippur", "2027-10-11"),
    ],
)
def test_holiday_after_a_lead_in_is_a_deadline(phrase, expected):
    assert read_deadline(f"send the form {phrase}") == expected


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        ("en-US", "2027-03-04"),
        ("en-GB", "2027-04-03"),
        ("en_AU", "2027-04-03"),
        ("de", "2027-04-03"),
    ],
)
def test_numeric_date_follows_the_locale(locale, expected):
    assert read_deadline("send the form by 3/4", locale=locale) == expected


@pytest.mark.parametrize(
    ("timezone", "expected"),
    [
        ("America/Chicago", "2027-03-04"),
        ("Europe/Dublin", "2027-04-03"),
    ],
)
def test_numeric_date_follows_the_timezone_without_a_locale(timezone, expected):
    assert read_deadline("pay by 3/4", build_now(timezone=timezone), locale=None) == expected


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        ("en-US", "2027-05-09"),
        ("en-GB", "2027-03-07"),
    ],
)
def test_holiday_follows_the_region(locale, expected):
    assert read_deadline("post the card by Mother's Day", locale=locale) == expected


def test_numeric_date_that_is_invalid_in_the_locale_is_read_in_the_other_order():
    assert read_deadline("send the form by 25/3", locale="en-US") == "2027-03-25"


def test_weekday_is_the_coming_one():
    assert read_deadline("send the form by Friday") == "2027-01-15"


def test_tomorrow_counts_from_the_capture_time():
    assert read_deadline("call Sam tomorrow", build_now("2027-01-11 09:00")) == "2027-01-12"


def test_lunar_holiday_beyond_the_known_years_is_no_date():
    assert read_deadline("send gifts by Diwali 2090") is None
