"""Value sets and field bounds shared by the tables, the HTTP contract and the AI components."""

from typing import Literal

ItemKind = Literal["task", "project", "goal", "idea"]
ItemStatus = Literal["open", "done", "archived"]
Energy = Literal["low", "medium", "high"]

MAX_CAPTURE_LENGTH = 5_000
MAX_TITLE_LENGTH = 140
MAX_NOTES_LENGTH = 10_000
MAX_STEP_LENGTH = 200
MAX_PROPOSAL_COUNT = 100

HIGHEST_PRIORITY = 1
LOWEST_PRIORITY = 4

MIN_GAP_MINUTES = 5
MAX_GAP_MINUTES = 240
DEFAULT_GAP_MINUTES = 15

MIN_STEP_MINUTES = 1
MAX_STEP_MINUTES = 240
MAX_ESTIMATED_MINUTES = 100_000
