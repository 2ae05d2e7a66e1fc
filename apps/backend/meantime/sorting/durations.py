"""Finds how long the user says that an item takes."""

import re
from dataclasses import dataclass

AMOUNTS_BY_WORD = {
    "a": 1, "an": 1, "one": 1, "two": 2, "a couple": 2, "a couple of": 2, "three": 3, "a few": 3,
    "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "ten": 10, "fifteen": 15, "twenty": 20,
    "twenty five": 25, "thirty": 30, "forty": 40, "forty five": 45, "fifty": 50, "sixty": 60,
    "ninety": 90, "half a": 0.5, "half an": 0.5, "a half": 0.5, "a quarter of an": 0.25,
}  # fmt: skip
AMOUNT_WORDS = "|".join(sorted(AMOUNTS_BY_WORD, key=len, reverse=True)).replace(" ", "[ -]")
DURATION = re.compile(
    rf"""
    (?<![\w.:$£€])
    (?: (?:\d{{1,3}}-)? (?P<number>\d{{1,3}}(?:\.\d{{1,2}})?) [ -]?
      | (?P<words>{AMOUNT_WORDS}) [ -] )
    (?: (?P<hours>hours?|hrs?|h)
        (?: (?P<half>\ and\ a\ half) | \ ?(?P<extra>\d\d) (?:\ ?(?:minutes|mins?|m))? )?
      | minutes? | mins? | (?P<short_unit>m) )
    \b
    """,
    re.VERBOSE | re.IGNORECASE,
)
INTRODUCTION = re.compile(
    r"(?:\bfor |\b(?:(?:should|will) )?(?:only )?takes? |[(,-] ?|~)"
    r"(?:about |around |roughly |at least |approx |maybe |like |~)?$",
    re.IGNORECASE,
)
OFFSET_BEFORE = re.compile(
    r"\b(?:in|every|within|after|than|under|sub|to|by|been|been \w+ for) $", re.I
)
OFFSET_AFTER = re.compile(
    r" (?:ago|before|after|early|earlier|late|later|away|notice|of sleep)\b", re.I
)
MAX_STATED_MINUTES = 12 * 60


@dataclass(frozen=True)
class TimedClause:
    text: str
    """The clause, less the duration where that reads well without it."""
    minutes: int | None = None


def extract_duration(clause: str) -> TimedClause:
    """Return the stated duration of `clause`: 10 minutes for "stretch for 10 minutes"."""
    for match in DURATION.finditer(clause):
        before, after = clause[: match.start()], clause[match.end() :]
        introduction = INTRODUCTION.search(before[-40:])
        minutes = _count_minutes(match)
        is_offset = OFFSET_BEFORE.search(before[-40:]) or OFFSET_AFTER.match(after)
        may_be_metres = match["short_unit"] and not (introduction and after in ("", ")"))
        if is_offset or may_be_metres or not 1 <= minutes <= MAX_STATED_MINUTES:
            continue
        is_removable = introduction and after in ("", ")") and len(before) > len(introduction[0])
        if introduction and is_removable:
            return TimedClause(before.removesuffix(introduction[0]).rstrip(" ,-("), minutes)
        return TimedClause(clause, minutes)
    return TimedClause(clause)


def _count_minutes(match: re.Match[str]) -> int:
    words = (match["words"] or "").casefold().replace("-", " ")
    amount = float(match["number"]) if match["number"] else AMOUNTS_BY_WORD.get(words, 0)
    if not match["hours"]:
        return round(amount)
    return round((amount + (0.5 if match["half"] else 0)) * 60) + int(match["extra"] or 0)
