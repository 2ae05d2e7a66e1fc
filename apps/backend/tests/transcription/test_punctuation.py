import pytest

from meantime.transcription.punctuation import Phrase, join_phrases

SHORT_PAUSE = 0.5
LONG_PAUSE = 1.5


def join_with_pause(pause_seconds, *texts):
    return join_phrases(Phrase(text, pause_seconds) for text in texts)


def test_long_pause_ends_a_sentence():
    assert join_with_pause(LONG_PAUSE, "buy milk", "walk the dog") == "Buy milk. Walk the dog."


def test_short_pause_is_a_comma():
    assert join_with_pause(SHORT_PAUSE, "buy milk", "eggs", "and tea") == "Buy milk, eggs and tea."


def test_cut_in_unbroken_speech_leaves_no_mark():
    assert join_with_pause(0, "clean the kitchen", "floor") == "Clean the kitchen floor."


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("call the", "plumber"),
        ("call", "the plumber"),
        ("remember to", "water the plants"),
        ("email the landlord", "about the lease"),
        ("send the form", "by tomorrow"),
    ],
)
def test_hesitation_does_not_cut_a_sentence(first, second):
    assert join_with_pause(LONG_PAUSE, first, second) == f"{first.capitalize()} {second}."


def test_date_that_leads_a_whole_task_starts_a_sentence():
    transcript = join_with_pause(LONG_PAUSE, "buy milk", "on friday call the bank")

    assert transcript == "Buy milk. On Friday call the bank."


def test_pauses_around_a_filler_add_up():
    assert join_with_pause(SHORT_PAUSE, "buy milk", "um", "uh pay rent") == "Buy milk. Pay rent."


def test_lone_function_word_is_taken_for_noise():
    assert join_with_pause(LONG_PAUSE, "the", "if") == ""


def test_abbreviation_keeps_no_full_stops():
    assert join_with_pause(0, "i may go at three p.m.") == "I may go at three pm."
