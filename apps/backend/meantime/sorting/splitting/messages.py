"""Separates the body of a pasted mail or chat from the lines around it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from meantime.sorting.classification.lexicon import load_topics
from meantime.sorting.language.lexicon import VERBS
from meantime.sorting.language.word_classes import get_word_class
from meantime.sorting.splitting.cues import GREETINGS, MESSAGE_FOOTERS, SIGN_OFFS

_TIME = r"\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]m)?"
_DATE = r"\d{1,4}[./-]\d{1,2}(?:[./-]\d{2,4})?"
CHAT_PREFIX = re.compile(
    rf"(?:\[(?:{_DATE},? )?{_TIME}(?:, {_DATE})?\]|{_DATE}, {_TIME} -) [^:]{{1,30}}: ", re.I
)
SPEAKER_LINE = re.compile(rf"([A-Z]\w+(?: [A-Z][\w'-]+)?) (?i:{_TIME})")
SPEAKER_PREFIX = re.compile(r"([A-Z]\w+(?: [A-Z]\w+)?): ")
SHORT_REPLY = re.compile(r"Me: (?:ok|okay|yes|yeah|no|sure|almost|nearly|will do)\W*", re.I)
REQUEST = re.compile(r"\?|(?<!\S)@\w|\b(?:please|pls|can you|could you)\b", re.I)
HEADER_LINE = re.compile(r"(?:from|to|cc|bcc|date|present): \S", re.I)
UNAMBIGUOUS_HEADER_LINE = re.compile(
    r"(?:sent|subject|fwd?|attendees|participants): \S|on .{6,120} wrote:$"
    r"|[- ]*(?:begin )?(?:forwarded|original) message[-: ]*$",
    re.I,
)
MINUTES_TITLE = re.compile(r"(?:\w+ ){0,2}(?:notes|minutes)\b(?! by | due ).{0,40}$", re.I)
NAME = re.compile(r"[A-Z]\w+(?: [A-Z][\w'-]+)?")
CONTACT_LINE = re.compile(r" \| |@|www\.|\d{3}[ -]\d{3}")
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
    is_pasted: bool
    """Whether a header, a greeting or a sign-off shows that someone else wrote the text."""


def split_message(text: str) -> Message:
    """Return the parts of the cleaned `text`. Text that is no message is all body."""
    lines = [_remove_footer(_remove_chat_prefix(line)) for line in text.split("\n")]
    lines = _remove_speaker_prefixes(_remove_speaker_lines(lines))
    header_lines = _find_header_lines(lines)
    lines = lines[len(header_lines) :]
    body_lines = _remove_greetings(lines)
    has_opening = bool(header_lines) or len(body_lines) < len(lines)
    end_index = _find_sign_off_index(body_lines)
    signature_lines = body_lines[end_index + 1 :]
    if has_opening and end_index == len(body_lines):
        end_index = _find_signature_index(body_lines)
        signature_lines = body_lines[end_index:]
    signature = ", ".join(line.strip() for line in signature_lines if line.strip())
    return Message(
        body="\n".join(body_lines[:end_index]),
        context_lines=[*header_lines, *filter(None, [signature])],
        is_pasted=has_opening or end_index < len(body_lines),
    )


def _remove_chat_prefix(line: str) -> str:
    """Remove "[17:41] Dana: ", whose time says when the line was sent and is no deadline."""
    prefix = CHAT_PREFIX.match(line)
    return line[prefix.end() :] if prefix else line


def _remove_speaker_lines(lines: list[str]) -> list[str]:
    """Remove each "Ana Silva 1:02 PM" above a chat message. "Dentist 2:30 PM" is an item."""
    names = [match[1] if (match := SPEAKER_LINE.fullmatch(line)) else None for line in lines]
    if not names[0] or len(names) == 1 or names[1]:
        return lines
    if names.count(names[0]) > 1 or (_is_person(names[0]) and any(map(REQUEST.search, lines[1:3]))):
        return [line for line, name in zip(lines, names, strict=True) if not name]
    return lines


def _is_person(name: str) -> bool:
    first_word = name.split()[0].lower()
    is_listed = first_word in load_topics()["first_name"].terms
    return is_listed or get_word_class(first_word) in ("unknown", "bare_noun", "person")


def _remove_speaker_prefixes(lines: list[str]) -> list[str]:
    """Remove each "Ana: " of a chat. In a list, the name says whose task it is."""
    prefixes = [SPEAKER_PREFIX.match(line) for line in lines]
    names = [prefix[1] for prefix in prefixes if prefix]
    is_monologue = len(set(names)) == 1 and all(prefixes) and _is_person(names[0])
    has_turns = ("Me" in names or is_monologue) and len(set(names)) < len(names)
    if not (has_turns and any(map(REQUEST.search, lines))):
        return lines
    return [
        line[prefix.end() :] if prefix else line
        for line, prefix in zip(lines, prefixes, strict=True)
        if not SHORT_REPLY.fullmatch(line)
    ]


def _remove_footer(line: str) -> str:
    """Remove a last sentence such as "Sent from my phone"."""
    last_sentence = SENTENCE_END.split(line)[-1]
    is_footer = last_sentence.lower().startswith(MESSAGE_FOOTERS)
    return line.removesuffix(last_sentence).rstrip() if is_footer else line


def _find_header_lines(lines: Sequence[str]) -> list[str]:
    title_lines = lines[:1] if _starts_with_minutes_title(lines) else []
    header_lines = list(takewhile(_is_header_line, lines[len(title_lines) :]))
    is_certain = any(map(UNAMBIGUOUS_HEADER_LINE.match, header_lines))
    has_headers = is_certain or len(header_lines) >= MIN_HEADER_LINE_COUNT
    return [*title_lines, *(header_lines if has_headers else [])]


def _is_header_line(line: str) -> bool:
    return bool(HEADER_LINE.match(line) or UNAMBIGUOUS_HEADER_LINE.match(line))


def _starts_with_minutes_title(lines: Sequence[str]) -> bool:
    """Recognize "Meeting notes 12 Jan" above bullets or attendees. Its date is no deadline."""
    if len(lines) < 2 or not MINUTES_TITLE.match(lines[0]):
        return False
    is_action = get_word_class(lines[0].split()[0].lower()) in ("verb", "verb_or_noun")
    return not is_action and (_is_header_line(lines[1]) or lines[1].startswith(("- ", "* ", "• ")))


def _remove_greetings(lines: Sequence[str]) -> list[str]:
    """Remove "Dear all," anywhere, and a name such as "Ana," that opens a letter."""
    filled_lines = [line for line in lines if line.strip()]
    is_letter = len(filled_lines) > 1 and _is_prose(filled_lines[1])
    salutation = filled_lines[0] if is_letter and _is_salutation(filled_lines[0]) else None
    return [line for line in lines if line != salutation and not _is_greeting(line)]


def _is_salutation(line: str) -> bool:
    return line.endswith(",") and _is_name(line.removesuffix(","))


def _is_name(text: str) -> bool:
    return bool(NAME.fullmatch(text)) and _is_person(text)


def _is_prose(line: str) -> bool:
    return len(line.split()) >= MIN_PROSE_WORD_COUNT and line.rstrip().endswith((".", "!", "?"))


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


def _find_signature_index(lines: Sequence[str]) -> int:
    """Return the index of a signature that follows the last sentence directly, or `len(lines)`."""
    prose_indexes = [index for index, line in enumerate(lines) if _is_prose(line)]
    if not prose_indexes:
        return len(lines)
    last_lines = [line for line in lines[prose_indexes[-1] + 1 :] if line.strip()]
    is_signature = (
        0 < len(last_lines) <= MAX_SIGNATURE_LINE_COUNT
        and all(map(_is_signature_line, last_lines))
        and (_is_name(last_lines[0]) or any(map(CONTACT_LINE.search, last_lines)))
    )
    return prose_indexes[-1] + 1 if is_signature else len(lines)


def _is_signature_line(line: str) -> bool:
    """Return whether `line` is like a name, a job title, a phone number or an address."""
    words = line.split()
    name_words = [word for word in words if word not in ("of", "and")]
    has_lowercase_word = any(word.isalpha() and word.islower() for word in name_words[:2])
    starts_with_verb = len(words) > 1 and get_word_class(words[0].lower()) == "verb"
    return not (has_lowercase_word or starts_with_verb or line.startswith(("PS", "P.S", "-")))
