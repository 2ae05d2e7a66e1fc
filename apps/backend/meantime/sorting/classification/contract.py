"""Input and output of the item classifier."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from meantime.fields import Energy, ItemKind


@dataclass(frozen=True)
class ItemText:
    title: str
    clause: str = ""
    """The user's original words, with the lead-in, date phrase and remarks that `title` lacks."""
    heading: str | None = None
    deadline_day: date | None = None
    """The deadline's calendar day in the user's timezone."""
    has_deadline_time: bool = False


@dataclass(frozen=True)
class Classification:
    kind: ItemKind
    priority: int
    energy: Energy
    category_id: UUID | None
    place_id: UUID | None
    is_fixed_to_day: bool
    """True if the title names an appointment, or a task that cannot be done before its day."""
    is_event: bool
    """True if the user attends it at a clock time, so it lasts longer than its steps."""
    duplicate_of_id: UUID | None
