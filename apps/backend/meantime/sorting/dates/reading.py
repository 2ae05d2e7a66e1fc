"""The values that grammar rules produce."""

from dataclasses import dataclass, replace
from datetime import date, datetime, tzinfo
from enum import Enum, IntEnum, StrEnum, auto


class DateRole(Enum):
    DUE_BY = auto()
    """The task can be done on any day up to the date: "by Friday", "this week"."""
    SET_DAY = auto()
    """The task is done on the date: "on Tuesday", "at 3pm", "every Tuesday"."""
    NOT_BEFORE = auto()
    """The task cannot start before the date: "after the 5th", "from Monday"."""
    UNMARKED = auto()
    """The wording does not say: "Friday", "tomorrow"."""


class LeadIn(StrEnum):
    """The meaning of the words that introduce a date. `terms.toml` lists those words."""

    DUE = "due"
    OVERDUE = "overdue"
    SET = "set"
    CLOCK = "clock"
    TOPIC = "topic"
    START = "start"
    AFTER = "after"
    HISTORY = "history"


class Evidence(IntEnum):
    """What the surrounding text must supply before a reading counts as a date."""

    NONE = 0
    """Nothing: "tomorrow", "3pm"."""
    BOUNDARY = 1
    """No noun follows: "the 5th", but not "the 5th floor"."""
    ISOLATION = 2
    """Also a lead-in, or no other word in its segment: "by Christmas", but not "plan Christmas"."""
    LEAD_IN = 3
    """Also a lead-in that takes a clock time: "at 5", but not "buy 5"."""


@dataclass(frozen=True)
class Context:
    now: datetime
    region: str | None
    is_month_first: bool

    @property
    def today(self) -> date:
        return self.now.date()


@dataclass(frozen=True)
class Clock:
    hour: int
    """From 0 to 24, where 24 is the midnight that ends the day."""
    minute: int = 0
    is_half_day_known: bool = True
    """False when `hour` is from 1 to 12 and the text gives no a.m. or p.m."""
    offset_minutes: int = 0
    """Added after the half of the day is known: -15 in "quarter to one"."""
    zone: tzinfo | None = None


@dataclass(frozen=True)
class Reading:
    """One interpretation of some tokens. With no day and no clock it only consumes them."""

    day: date | None = None
    clock: Clock | None = None
    day_part: str | None = None
    evidence: Evidence = Evidence.NONE
    lead_in: LeadIn | None = None
    is_period: bool = False
    """`day` is the end of a period, such as "this week"."""
    is_recurring: bool = False
    has_several_days: bool = False
    """`day` is the first of a range or a choice."""
    previous_day: date | None = None
    """The latest past occurrence of a day that repeats, such as "Friday"."""
    following_day: date | None = None
    """The occurrence after `day`, which applies when the clock time has passed."""

    @property
    def is_due(self) -> bool:
        """Whether the wording states a deadline: "by Friday", "was due on Monday"."""
        return self.lead_in in (LeadIn.DUE, LeadIn.OVERDUE)

    def fill_from(self, other: "Reading") -> "Reading":
        """Return this reading, with the day or the time that it lacks taken from `other`."""
        dated = self if self.day or not other.day else other
        return replace(
            dated,
            clock=self.clock or other.clock,
            day_part=self.day_part or other.day_part,
            evidence=self.evidence,
            lead_in=dated.lead_in or self.lead_in or other.lead_in,
            is_recurring=self.is_recurring or other.is_recurring,
        )
