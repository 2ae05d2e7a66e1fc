"""The categories that every account starts with.

The ids are the same for every user, so records merged from two accounts never duplicate them.
"""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class DefaultCategory:
    id: UUID
    name: str
    color_hex: str


DEFAULT_CATEGORIES = (
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000001"), "Work", "#3B82F6"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000002"), "Home", "#10B981"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000003"), "Errands", "#F59E0B"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000004"), "Health", "#EF4444"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000005"), "Money", "#84CC16"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000006"), "People", "#EC4899"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000007"), "Learning", "#8B5CF6"),
    DefaultCategory(UUID("00000000-0000-4000-8000-000000000008"), "Personal", "#06B6D4"),
)
