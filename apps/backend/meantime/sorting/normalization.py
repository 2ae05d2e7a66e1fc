"""The last stage of every sorter: it brings raw fields within the bounds in `meantime.fields`."""

import textwrap
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import get_args
from uuid import UUID

from meantime.fields import (
    HIGHEST_PRIORITY,
    LOWEST_PRIORITY,
    MAX_ESTIMATED_MINUTES,
    MAX_NOTES_LENGTH,
    MAX_PROPOSAL_COUNT,
    MAX_TITLE_LENGTH,
    Energy,
    ItemKind,
)
from meantime.sorting.contract import SortedItem, StepsInput, SuggestedStep
from meantime.sorting.steps import build_breakdown, fit_steps_to_gap

KINDS_BY_NAME: dict[str, ItemKind] = {kind: kind for kind in get_args(ItemKind)}
ENERGIES_BY_NAME: dict[str, Energy] = {energy: energy for energy in get_args(Energy)}
PARENT_KINDS = ("project", "goal")
DEFAULT_PRIORITY = 3
MIN_EVENT_MINUTES = 30


@dataclass(frozen=True)
class DraftItem:
    """A `SortedItem` before normalization: any field may be out of range."""

    title: str
    kind: str = "task"
    priority: int = DEFAULT_PRIORITY
    energy: str = "medium"
    estimated_minutes: int | None = None
    steps: Sequence[SuggestedStep] = ()
    """When empty, the steps come from the built-in library."""
    notes: str | None = None
    category_id: UUID | None = None
    place_id: UUID | None = None
    parent_index: int | None = None
    deadline: datetime | None = None
    deadline_date: date | None = None
    postponed_until: date | None = None
    duplicate_of_id: UUID | None = None
    is_scheduled: bool = False
    """True for an appointment with a date, whose library steps must not book it."""
    is_event: bool = False
    """True for an item that the user attends, whose steps only prepare for it."""


def normalize_items(drafts: Sequence[DraftItem], usual_gap_minutes: int) -> list[SortedItem]:
    """Return at most `MAX_PROPOSAL_COUNT` valid items. Drafts with no text are omitted."""
    source_indexes = [index for index, draft in enumerate(drafts) if _get_text(draft)]
    overflow: list[SortedItem] = []
    if len(source_indexes) > MAX_PROPOSAL_COUNT:
        remainder = [drafts[index] for index in source_indexes[MAX_PROPOSAL_COUNT - 1 :]]
        source_indexes = source_indexes[: MAX_PROPOSAL_COUNT - 1]
        overflow = [_normalize_item(_merge_drafts(remainder), None, usual_gap_minutes)]

    parent_indexes = _resolve_parent_indexes(drafts, source_indexes)
    items = [
        _normalize_item(drafts[source_index], parent_index, usual_gap_minutes)
        for source_index, parent_index in zip(source_indexes, parent_indexes, strict=True)
    ]
    return items + overflow


def normalize_steps(steps: Sequence[SuggestedStep], usual_gap_minutes: int) -> list[SuggestedStep]:
    """Return the non-blank `steps`, each on one line and within `usual_gap_minutes`."""
    single_line_steps = [SuggestedStep(_collapse_spaces(step.text), step.minutes) for step in steps]
    return fit_steps_to_gap([step for step in single_line_steps if step.text], usual_gap_minutes)


def _normalize_item(
    draft: DraftItem, parent_index: int | None, usual_gap_minutes: int
) -> SortedItem:
    kind = _normalize_kind(draft.kind)
    title, notes = _fit_title_and_notes(draft)
    stated_minutes = draft.estimated_minutes
    if stated_minutes is not None:
        stated_minutes = min(stated_minutes, MAX_ESTIMATED_MINUTES) if stated_minutes > 0 else None
    steps = normalize_steps(draft.steps, usual_gap_minutes)
    total_minutes = sum(step.minutes for step in steps)
    if not steps:
        steps_input = StepsInput(
            title, kind, usual_gap_minutes, notes, stated_minutes, is_scheduled=draft.is_scheduled
        )
        breakdown = build_breakdown(steps_input)
        steps, total_minutes = breakdown.steps, breakdown.total_minutes
    if draft.is_event:
        total_minutes = max(total_minutes, MIN_EVENT_MINUTES)
    return SortedItem(
        kind=kind,
        title=title,
        priority=max(HIGHEST_PRIORITY, min(LOWEST_PRIORITY, draft.priority)),
        energy=ENERGIES_BY_NAME.get(draft.energy.strip().lower(), "medium"),
        estimated_minutes=stated_minutes or total_minutes,
        steps=steps,
        notes=notes,
        category_id=draft.category_id,
        place_id=draft.place_id,
        parent_index=parent_index,
        deadline=draft.deadline,
        deadline_date=draft.deadline_date,
        postponed_until=draft.postponed_until,
        duplicate_of_id=draft.duplicate_of_id,
    )


def _normalize_kind(kind: str) -> ItemKind:
    return KINDS_BY_NAME.get(kind.strip().lower(), "task")


def _collapse_spaces(text: str) -> str:
    """Return `text` on one line. NUL counts as a space because PostgreSQL cannot store it."""
    return " ".join(text.replace("\0", " ").split())


def _get_text(draft: DraftItem) -> str:
    return _collapse_spaces(draft.title) or _collapse_spaces(draft.notes or "")


def _fit_title_and_notes(draft: DraftItem) -> tuple[str, str | None]:
    """Shorten an over-long title at a word boundary and keep its full text in the notes."""
    title = _get_text(draft)
    notes = (draft.notes or "").replace("\0", " ").strip()
    if _collapse_spaces(notes) == title:
        notes = ""
    if len(title) > MAX_TITLE_LENGTH:
        notes = f"{title}\n{notes}".strip()
        title = textwrap.wrap(title, MAX_TITLE_LENGTH - 1, break_on_hyphens=False)[0] + "…"
    return title, notes[:MAX_NOTES_LENGTH] or None


def _merge_drafts(drafts: Sequence[DraftItem]) -> DraftItem:
    """Return one item whose notes list `drafts`, so that the proposal cap loses no text."""
    lines = [_describe_draft(draft) for draft in drafts]
    return DraftItem(
        title=f"Sort the remaining {len(drafts)} thoughts",
        energy="low",
        notes="\n".join(lines),
        steps=[SuggestedStep("Copy this item's notes into Capture and sort them", 2)],
    )


def _describe_draft(draft: DraftItem) -> str:
    line = _collapse_spaces(f"{draft.title} {draft.notes or ''}")
    if draft.deadline_date:
        return f"{line} by {draft.deadline_date:%Y-%m-%d}"
    if draft.deadline:
        return f"{line} by {draft.deadline:%Y-%m-%d %H:%M}"
    return line


def _resolve_parent_indexes(
    drafts: Sequence[DraftItem], source_indexes: Sequence[int]
) -> list[int | None]:
    """Map each kept draft's parent to its output index, without links that would form a cycle."""
    output_indexes = {
        source_index: output_index
        for output_index, source_index in enumerate(source_indexes)
        if _normalize_kind(drafts[source_index].kind) in PARENT_KINDS
    }
    parent_indexes: list[int | None] = [None] * len(source_indexes)
    for output_index, source_index in enumerate(source_indexes):
        source_parent_index = drafts[source_index].parent_index
        candidate = None if source_parent_index is None else output_indexes.get(source_parent_index)
        ancestor = candidate
        while ancestor is not None and ancestor != output_index:
            ancestor = parent_indexes[ancestor]
        if ancestor is None:
            parent_indexes[output_index] = candidate
    return parent_indexes
