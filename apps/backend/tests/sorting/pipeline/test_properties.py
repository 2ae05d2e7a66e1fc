from hypothesis import given, settings
from hypothesis import strategies as st

from meantime import fields
from meantime.sorting.splitting.examples import JOINERS, load_example_clauses
from tests.sorting.pipeline.captures import sort_text

CLAUSES = [clause.text.replace("@date", "on Friday") for clause in load_example_clauses()]
MARKS = [*'\n\n\n.,;:!?-()"', "\n- ", "\n  - ", "\n[x] ", ":\n", " 1. ", " 2. ", "🎉", "\r\n", "\0"]
CONNECTORS = [*JOINERS["spoken"], *JOINERS["lead_ins"], "no wait", "I mean", "for 10 minutes"]
WORDS = sorted({word for clause in CLAUSES for word in clause.split()})

fragments = st.one_of(
    *map(st.sampled_from, (CLAUSES, MARKS, CONNECTORS, WORDS)), st.text(max_size=4)
)
capture_like_texts = st.lists(fragments, max_size=40).map(" ".join)
long_texts = capture_like_texts.map(lambda text: (text * 200)[: fields.MAX_CAPTURE_LENGTH])
texts = capture_like_texts | st.text(max_size=fields.MAX_CAPTURE_LENGTH)
gaps = st.integers(fields.MIN_GAP_MINUTES, fields.MAX_GAP_MINUTES)


def assert_valid_items(items, gap_minutes):
    assert len(items) <= fields.MAX_PROPOSAL_COUNT
    for index, item in enumerate(items):
        assert 1 <= len(item.title.strip()) <= fields.MAX_TITLE_LENGTH
        assert item.notes is None or 1 <= len(item.notes) <= fields.MAX_NOTES_LENGTH
        assert "\0" not in f"{item.title}{item.notes}"
        assert fields.HIGHEST_PRIORITY <= item.priority <= fields.LOWEST_PRIORITY
        assert 1 <= item.estimated_minutes <= fields.MAX_ESTIMATED_MINUTES
        assert item.parent_index in {None, *range(len(items))} - {index}
        assert item.steps
        for step in item.steps:
            assert 1 <= len(step.text) <= fields.MAX_STEP_LENGTH
            assert fields.MIN_STEP_MINUTES <= step.minutes <= gap_minutes


@settings(max_examples=200)
@given(texts, gaps)
def test_any_text_gives_valid_items_with_steps_within_the_gap(text, gap_minutes):
    assert_valid_items(sort_text(text, gap_minutes=gap_minutes), gap_minutes)


@settings(max_examples=20)
@given(long_texts, gaps)
def test_text_of_the_maximum_length_gives_valid_items(text, gap_minutes):
    assert_valid_items(sort_text(text, gap_minutes=gap_minutes), gap_minutes)


@settings(max_examples=50)
@given(st.lists(st.sampled_from(CLAUSES), min_size=1, max_size=8).map("\n".join))
def test_windows_line_ends_and_typographic_characters_change_nothing(text):
    pasted_text = text.replace("\n", "\r\n").replace("'", "\u2019").replace(" ", "\u00a0")

    assert sort_text(pasted_text) == sort_text(text)


@settings(max_examples=50)
@given(st.lists(st.text("абвгдеж", min_size=2, max_size=9), min_size=1, max_size=30))
def test_no_word_of_another_language_is_lost(words):
    kept_text = " ".join(f"{item.title} {item.notes}" for item in sort_text(" ".join(words)))

    assert all(word in kept_text.lower() for word in words)
