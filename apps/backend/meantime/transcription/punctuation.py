"""Joins recognized phrases into a transcript, turning the pauses between them into punctuation."""

import calendar
import re
from collections.abc import Iterable
from dataclasses import dataclass

SENTENCE_PAUSE_SECONDS = 0.9
MAX_TRAILING_PHRASE_WORDS = 3

FILLER_WORDS = frozenset({"ah", "er", "hm", "hmm", "huh", "mm", "uh", "uhm", "um"})
# What the recognizer hears in a breath or a gust of wind.
NOISE_PHRASES = frozenset({"", "a", "and", "but", "if", "it", "of", "oh", "that", "the", "up"})
PROPER_WORDS = frozenset(
    {"i", "i'd", "i'll", "i'm", "i've"}
    | {name.lower() for name in (*calendar.day_name, *calendar.month_name[1:])}
) - {"march", "may"}

_UNFINISHED_ENDING = re.compile(
    r"\b(a|an|the|my|our|your|his|their|some|to|of|for|with|about|at|by|from|into|before|after"
    r"|until|next|every|and|or|but|also|because|if|i|need|should|must|have|is|are|maybe"
    r"|(?<!the )(?<!a )(buy|call|email|get|pay|send|ask|tell|take|make|pick up|drop off))$"
)
_CONTINUING_START = re.compile(
    r"(about|of|for|with|to|from|into|because|at|by|on|in|before|after|until)\b"
)
_LIST_START = re.compile(r"(and|or)\b")


@dataclass(frozen=True)
class Phrase:
    text: str
    preceding_pause_seconds: float


def join_phrases(phrases: Iterable[Phrase]) -> str:
    """A long pause ends a sentence and a short one is a comma. A hesitation leaves no mark."""
    sentences: list[str] = []
    pause_seconds = 0.0
    for phrase in phrases:
        pause_seconds += phrase.preceding_pause_seconds
        # The recognizer's vocabulary has abbreviations such as "p.m.".
        words = [word for word in phrase.text.replace(".", "").split() if word not in FILLER_WORDS]
        text = " ".join(words)
        if text in NOISE_PHRASES:
            continue
        separator = _choose_separator(sentences[-1], text, pause_seconds) if sentences else None
        if separator is None:
            sentences.append(text)
        else:
            sentences[-1] += separator + text
        pause_seconds = 0.0
    return " ".join(_format_sentence(sentence) for sentence in sentences)


def _choose_separator(sentence: str, text: str, pause_seconds: float) -> str | None:
    """Return what joins `text` to `sentence`, or None if it starts a new sentence."""
    if pause_seconds == 0 or _UNFINISHED_ENDING.search(sentence):
        return " "
    is_short_pause = pause_seconds < SENTENCE_PAUSE_SECONDS
    # "By Friday" completes the previous sentence; "on Friday call the bank" starts its own.
    is_short_phrase = len(text.split()) <= MAX_TRAILING_PHRASE_WORDS
    if _CONTINUING_START.match(text) and (is_short_pause or is_short_phrase):
        return " "
    if is_short_pause:
        return " " if _LIST_START.match(text) else ", "
    return None


def _format_sentence(sentence: str) -> str:
    text = " ".join(
        word.capitalize() if word.rstrip(",") in PROPER_WORDS else word for word in sentence.split()
    )
    return f"{text[0].upper()}{text[1:]}."
