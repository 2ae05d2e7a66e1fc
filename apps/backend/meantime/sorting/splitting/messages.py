"""Separates the body of a pasted mail or chat from the lines around it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from meantime.sorting.language.lexicon import VERBS
from meantime.sorting.language.word_classes import get_word_class
from meantime.sorting.splitting.cues import GREETINGS, MESSAGE_FOOTERS, SIGN_OFFS

_TIME = r"\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]m)?"
_DATE = r"\d{1,4}[./-]\d{1,2}(?:[./-]\d{2,4})?"
CHAT_PREFIX = re.compile(
    rf"(?:\[(?:{_DATE},? )?{_TIME}(?:, {_DATE})?\]|{_DATE}, {_TIME} -) [^:]{{1,30}}: ", re.I
)
SPEAKER_LINE = re.compile(rf"([A-Z]\w+ [A-Z][\w'-]+) (?i:{_TIME})")
HEADER_LINE = re.compile(r"(?:from|to|cc|bcc|sent|date|subject|fwd?): \S", re.I)
SENTENCE_END = re.compile(r"[.!?] ")
MIN_HEADER_LINE_COUNT = 2
MAX_GREETING_WORD_COUNT = 5
MAX_SIGNATURE_LINE_COUNT = 5
MIN_PROSE_WORD_COUNT = 4


@dataclass(frozen=True)
class Message:
    body: str
    context_lines: list[str]
    """The headers and the signature, which are worth a note but are no items."""


def split_message(text: str) -> Message:
    """Return the parts of the cleaned `text`. Text that is no message is all body."""
    lines = [_remove_footer(_remove_chat_prefix(line)) for line in text.split("\n")]
    lines = _remove_speaker_lines(lines)
    header_lines = _find_header_lines(lines)
    lines = lines[len(header_lines) :]
    sign_off_index = _find_sign_off_index(lines)
    body_lines = [line for line in lines[:sign_off_index] if not _is_greeting(line)]
    signature = ", ".join(line.strip() for line in lines[sign_off_index + 1 :] if line.strip())
    return Message("\n".join(body_lines), [*header_lines, *filter(None, [signature])])


def _remove_chat_prefix(line: str) -> str:
    """Remove "[17:41] Dana: ", whose time says when the line was sent and is no deadline."""
    prefix = CHAT_PREFIX.match(line)
    return line[prefix.end() :] if prefix else line


def _remove_speaker_lines(lines: list[str]) -> list[str]:
    """Remove each "Ana Silva 1:02 PM" above a chat message. A single one may be an appointment."""
    names = [match[1] if (match := SPEAKER_LINE.fullmatch(line)) else None for line in lines]
    if names[0] and names.count(names[0]) > 1 and not names[1]:
        return [line for line, name in zip(lines, names, strict=True) if not name]
    return lines


def _remove_footer(line: str) -> str:
    """Remove a last sentence such as "Sent from my phone"."""
    last_sentence = SENTENCE_END.split(line)[-1]
    is_footer = last_sentence.lower().startswith(MESSAGE_FOOTERS)
    return line.removesuffix(last_sentence).rstrip() if is_footer else line


def _find_header_lines(lines: Sequence[str]) -> list[str]:
    header_lines = list(takewhile(HEADER_LINE.match, lines))
    is_forwarded = lines[0].lower().startswith(("fwd:", "fw:"))
    return header_lines if is_forwarded or len(header_lines) >= MIN_HEADER_LINE_COUNT else []


def _is_greeting(line: str) -> bool:
    """Return whether `line` is like "Dear Parents and Carers,"."""
    words = line.lower().split()
    is_short = 1 < len(words) <= MAX_GREETING_WORD_COUNT
    return is_short and words[0] in GREETINGS and line.endswith(",") and VERBS.isdisjoint(words)


def _find_sign_off_index(lines: Sequence[str]) -> int:
    """Return the index of a line such as "Kind regards," above a signature, or `len(lines)`."""
    for index in range(max(1, len(lines) - MAX_SIGNATURE_LINE_COUNT - 1), len(lines)):
        is_sign_off = lines[index].lower().strip(" ,.!") in SIGN_OFFS
        if is_sign_off and all(map(_is_signature_line, lines[index + 1 :])):
            # In a list of names, "Cheers" and "Love" are entries like the others.
            has_prose = any(len(line.split()) >= MIN_PROSE_WORD_COUNT for line in lines[:index])
            return index if has_prose else len(lines)
    return len(lines)


def _is_signature_line(line: str) -> bool:
    """Return whether `line` is like a name, a job title, a phone number or an address."""
    words = line.split()
    has_lowercase_word = any(word.isalpha() and word.islower() for word in words[:2])
    starts_with_verb = len(words) > 1 and get_word_class(words[0].lower()) == "verb"
    return not (has_lowercase_word or starts_with_verb or line.startswith(("PS", "P.S", "-")))
