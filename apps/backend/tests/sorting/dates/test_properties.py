from datetime import datetime
from itertools import chain, pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from meantime.fields import MAX_CAPTURE_LENGTH
from meantime.sorting.dates import extract_schedule, find_date_phrases
from meantime.sorting.dates.rules import GRAMMAR

NUMBERS = (
    "0 1 3 12 24 31 60 930 2027 2199 9999 0th 1st 31st 99th twenty third 0/0 3/4 29/2 9.30 0.0 "
    "24:00 99:99 23:59:59 2027-02-29 1.1.70 ٣ ²"
)
PHRASES = (
    "in 9999 years|in 99 years|9999 Fridays from now|0 weeks on Friday|99th Monday after|"
    "before Diwali 2199|Passover 1900|UTC+14:99|no wait|end of|at midnight|\n"
)
FRAGMENTS = sorted(
    {*chain(*GRAMMAR.get_rules_by_prefix("phrase")), *NUMBERS.split(), *PHRASES.split("|")}
)

date_like_texts = st.lists(
    st.sampled_from(FRAGMENTS) | st.sampled_from(NUMBERS.split() + PHRASES.split("|")), max_size=40
).map(" ".join)
texts = date_like_texts | st.text(max_size=MAX_CAPTURE_LENGTH)
capture_times = st.datetimes(
    datetime.fromisoformat("2020-01-01"),
    datetime.fromisoformat("2040-01-01"),
    timezones=st.timezones(),
    allow_imaginary=False,
)


@settings(max_examples=300)
@given(texts, capture_times, st.none() | st.text(max_size=8))
def test_phrases_are_ordered_and_do_not_overlap(text, now, locale):
    phrases = find_date_phrases(text, now, locale)

    offsets = [0, *(offset for phrase in phrases for offset in (phrase.start, phrase.end))]
    assert all(first <= second for first, second in pairwise([*offsets, len(text)]))


@settings(max_examples=300)
@given(texts, capture_times)
def test_deadline_is_on_no_past_day_unless_the_text_says_due(text, now):
    deadline = extract_schedule(text, now, None).schedule.deadline

    says_due = "due" in text or "deadline" in text
    assert deadline is None or says_due or deadline.date() >= now.date()
