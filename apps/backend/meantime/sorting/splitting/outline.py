"""Reads the layout of a capture: rows, bullets, checkboxes, headings and indentation."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import pairwise

from meantime.sorting.language.lexicon import ACRONYMS, VERBS
from meantime.sorting.language.word_classes import get_word_class

BULLET = re.compile(
    r"(?:[-*+>~•·◦▪▫‣●○■→➤»]+|\(?\d{1,3}[.)](?!\d)|\d{1,2} ?- (?!\d)|\(?[a-z]\)|[a-h]\. )\s*"
)
OPEN_CHECKBOX = re.compile(r"(?:\[ ?\]|\( \)|[☐□◻⬜🔲])\s*")
TICKED_CHECKBOX = re.compile(r"(?:\[[xX✓✔]\]|\([xX]\)|[☑☒])\s*")
TICK = re.compile(r"[✓✔✅]")
STRUCK_THROUGH = re.compile(r"~~.+~~(?:\W*done\W*)?$", re.IGNORECASE)
WHOLE_QUOTATION = re.compile(r'"([^"]+)",?')
FINISHED_PART = re.compile(
    r"(?:^|(?<=[.,;!?✓✔✅]))[^.,;!?✓✔✅]*(?:[✓✔✅]|(?:- done|[(\[]done[)\]])[.!]*$)", re.IGNORECASE
)
MARKDOWN_HEADING = re.compile(r"#{1,6} +|={2,} *")
BARE_NUMBER = re.compile(r"^(\d{1,2}) ([A-Za-z]+)")
INLINE_MARKER = re.compile(r"(?<!\S)\(?(\d{1,2})[.)] ")
EMOJI = re.compile(
    "[\u2600-\u27bf\u2b00-\u2bff\u23e9-\u23fa\U0001f000-\U0001faff\ufe0f\u20e3]\u200d?"
)
DANGLING_CLASSES = ("article", "possessive", "to", "of", "or")
MIN_WRAPPED_LINE_LENGTH = 50
MAX_HEADING_WORD_COUNT = 5
MAX_NESTING_DEPTH = 6


@dataclass(eq=False)
class Row:
    text: str
    indentation: int = 0
    has_marker: bool = False
    is_finished: bool = False
    is_heading: bool = False
    follows_blank_line: bool = False
    children: list["Row"] = field(default_factory=list)


def parse_outline(text: str, is_unmarked_heading: Callable[[Row, Row], bool]) -> list[Row]:
    """Return the top-level rows of the cleaned `text`.

    `is_unmarked_heading` takes a row and the next, and says whether the first is a heading by its
    words alone, as "Tomorrow" is.
    """
    rows = _read_rows(text)
    for row, next_row in pairwise(rows):
        # Once the first row is a heading in capitals, the later ones need no blank line.
        follows_pattern = rows[0].is_heading and rows[0].text.isupper()
        row.is_heading = (
            row.is_heading
            or _is_heading(row, next_row, is_unmarked_heading)
            or (follows_pattern and _is_capitalized_alone(row, next_row))
        )
    return _nest_rows(rows)


def _read_rows(text: str) -> list[Row]:
    lines = _punctuate_row_numbers(text.split("\n"))
    lines = list(_split_inline_lists(_join_wrapped_lines(lines)))
    filled_lines = [line for line in lines if line.strip()]
    are_ticks_bullets = len(filled_lines) > 1 and all(
        TICK.match(line.lstrip()) or line.endswith(":") for line in filled_lines
    )
    rows = []
    follows_blank_line = True
    for line in lines:
        row = _read_row(line, are_ticks_bullets)
        if any(character.isalnum() for character in row.text):
            row.follows_blank_line = follows_blank_line
            rows.append(row)
        follows_blank_line = not line.strip()
    return rows


def _read_row(line: str, are_ticks_bullets: bool) -> Row:
    text = line.lstrip()
    row = Row("", indentation=len(line) - len(text))
    if heading_marker := MARKDOWN_HEADING.match(text):
        row.is_heading = True
        text = text[heading_marker.end() :].rstrip("=# ")
    for pattern in (BULLET, OPEN_CHECKBOX, TICKED_CHECKBOX):
        if not STRUCK_THROUGH.match(text) and (marker := pattern.match(text)):
            row.has_marker = True
            row.is_finished |= pattern is TICKED_CHECKBOX
            text = text[marker.end() :]
    if TICK.match(text):
        row.has_marker, row.is_finished = True, not are_ticks_bullets
    else:
        open_text = FINISHED_PART.sub("", text)
        row.is_finished |= open_text != text and not any(map(str.isalnum, open_text))
        text = text if row.is_finished else open_text
    row.text = " ".join(EMOJI.sub(" ", text).split())
    if quotation := WHOLE_QUOTATION.fullmatch(row.text):
        row.text = quotation[1].strip()
    row.is_finished |= bool(STRUCK_THROUGH.match(row.text))
    return row


def _punctuate_row_numbers(lines: Sequence[str]) -> list[str]:
    """Turn "1 call Jo", "2 pay rent" into "1. call Jo", "2. pay rent". "1 egg", "2 leeks" stay."""
    matches = [match for line in lines if (match := BARE_NUMBER.match(line))]
    is_sequence = [int(match[1]) for match in matches] == list(range(1, len(matches) + 1))
    verb_count = sum(match[2].lower() in VERBS for match in matches)
    if is_sequence and len(matches) > 1 and verb_count >= len(matches) / 2:
        return [BARE_NUMBER.sub(r"\1. \2", line) for line in lines]
    return list(lines)


def _join_wrapped_lines(lines: Sequence[str]) -> list[str]:
    """Rejoin the lines of a paragraph that a mail program or an editor wrapped."""
    joined_lines: list[str] = []
    previous_line = ""
    for line in lines:
        if _is_wrapped(previous_line, line.lstrip()):
            joined_lines[-1] += f" {line.lstrip()}"
        else:
            joined_lines.append(line)
        previous_line = line
    return joined_lines


def _is_wrapped(line: str, next_line: str) -> bool:
    if len(line.strip()) < MIN_WRAPPED_LINE_LENGTH or not next_line or BULLET.match(next_line):
        return False
    is_unfinished_prose = ". " in line and line[-1] not in ".!?:" and next_line[0].islower()
    last_word = line.split()[-1].lower()
    return (
        is_unfinished_prose or last_word == "and" or get_word_class(last_word) in DANGLING_CLASSES
    )


def _split_inline_lists(lines: Sequence[str]) -> Iterator[str]:
    """Give each entry of "1. this 2. that" a line of its own."""
    for line in lines:
        offsets: list[int] = []
        for marker in INLINE_MARKER.finditer(line):
            if int(marker[1]) == len(offsets) + 1:
                offsets.append(marker.start())
        if len(offsets) < 2:
            yield line
            continue
        for start, end in zip([0, *offsets], [*offsets, len(line)], strict=True):
            yield line[start:end].rstrip(" ,;")


def _is_heading(row: Row, next_row: Row, is_unmarked_heading: Callable[[Row, Row], bool]) -> bool:
    if row.text.endswith(":"):
        return True
    if row.has_marker or len(row.text.split()) > MAX_HEADING_WORD_COUNT:
        return False
    starts_paragraph = row.follows_blank_line and not next_row.follows_blank_line
    return (
        next_row.has_marker
        or (_is_capitalized_alone(row, next_row) and starts_paragraph)
        or is_unmarked_heading(row, next_row)
    )


def _is_capitalized_alone(row: Row, next_row: Row) -> bool:
    first_word, *other_words = row.text.lower().split()
    is_to_do = first_word in ACRONYMS or (first_word in VERBS and bool(other_words))
    return row.text.isupper() and not (next_row.text.isupper() or is_to_do or row.has_marker)


def _nest_rows(rows: Sequence[Row]) -> list[Row]:
    top_rows: list[Row] = []
    ancestors: list[Row] = []
    for row in rows:
        while ancestors and not _contains(ancestors[-1], row):
            ancestors.pop()
        (ancestors[-1].children if ancestors else top_rows).append(row)
        if len(ancestors) < MAX_NESTING_DEPTH:
            ancestors.append(row)
    return top_rows


def _contains(parent: Row, row: Row) -> bool:
    if row.indentation > parent.indentation + 1:
        return True
    if not parent.is_heading or row.indentation < parent.indentation:
        return False
    if row.is_heading or parent.has_marker:
        return False
    if not parent.children:
        return True
    first_child = parent.children[0]
    ends_list = first_child.has_marker and not row.has_marker
    ends_indented_block = first_child.indentation > row.indentation + 1
    return not (row.follows_blank_line or ends_list or ends_indented_block)
