"""A sorter in which a self-hosted language model splits and describes the items.

The model only quotes date phrases and names categories and places. Dates, ids, duplicates and
field bounds come from the same code as in the built-in sorter.
"""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import replace
from importlib.resources import files
from typing import Annotated, get_args
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from meantime.fields import MAX_CAPTURE_LENGTH, Energy, ItemKind
from meantime.language_model.client import LanguageModelClient, LanguageModelError, ReplyT
from meantime.sorting.classification import find_duplicate_ids
from meantime.sorting.contract import (
    NamedRecord,
    SortedItem,
    SortingError,
    SortInput,
    StepsInput,
    SuggestedStep,
)
from meantime.sorting.dates import Schedule, extract_schedule
from meantime.sorting.normalization import DraftItem, normalize_items, normalize_steps
from meantime.sorting.steps import build_steps

PROMPTS = files(__package__) / "prompts"
SORT_PROMPT = (PROMPTS / "sort_capture.md").read_text("utf-8")
STEPS_PROMPT = (PROMPTS / "suggest_steps.md").read_text("utf-8")


class StepReply(BaseModel):
    text: str
    minutes: int


class StepsReply(BaseModel):
    steps: list[StepReply] = Field(min_length=1)


class ItemReply(BaseModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
    notes: str | None
    # The schema lists the values, but validation accepts any: normalization replaces the rest.
    kind: str = Field(json_schema_extra={"enum": list(get_args(ItemKind))})
    priority: int
    energy: str = Field(json_schema_extra={"enum": list(get_args(Energy))})
    estimated_minutes: int | None
    date_phrase: str | None
    is_appointment: bool
    category: str | None
    place: str | None
    parent_number: int | None
    steps: list[StepReply]


class SortReply(BaseModel):
    items: list[ItemReply]


class LanguageModelSorter:
    def __init__(self, client: LanguageModelClient) -> None:
        self._client = client

    async def sort_capture(self, sort_input: SortInput) -> list[SortedItem]:
        user_data = {
            "capture": sort_input.text,
            "gap_minutes": sort_input.usual_gap_minutes,
            "categories": [category.name for category in sort_input.categories],
            "places": [place.name for place in sort_input.places],
        }
        reply = await self._request_reply(SORT_PROMPT, user_data, SortReply)
        return await asyncio.to_thread(_build_items, reply.items, sort_input)

    async def suggest_steps(self, steps_input: StepsInput) -> list[SuggestedStep]:
        user_data = {
            "title": steps_input.title,
            "kind": steps_input.kind,
            "notes": steps_input.notes,
            "estimated_minutes": steps_input.estimated_minutes,
            "gap_minutes": steps_input.usual_gap_minutes,
            "kept_steps": list(steps_input.kept_steps),
            "replaced_steps": list(steps_input.replaced_steps),
        }
        reply = await self._request_reply(STEPS_PROMPT, user_data, StepsReply)
        kept_texts = {_fold_text(text) for text in steps_input.kept_steps}
        new_steps = [step for step in reply.steps if _fold_text(step.text) not in kept_texts]
        steps = normalize_steps(_convert_steps(new_steps), steps_input.usual_gap_minutes)
        return steps or await asyncio.to_thread(build_steps, steps_input)

    async def _request_reply(
        self, prompt: str, user_data: Mapping[str, object], reply_type: type[ReplyT]
    ) -> ReplyT:
        try:
            return await self._client.request_json(prompt, user_data, reply_type)
        except LanguageModelError as error:
            raise SortingError(str(error)) from error


def _build_items(replies: Sequence[ItemReply], sort_input: SortInput) -> list[SortedItem]:
    duplicate_ids = find_duplicate_ids([reply.title for reply in replies], sort_input.saved_items)
    drafts = [
        replace(_build_draft(reply, sort_input), duplicate_of_id=duplicate_id)
        for reply, duplicate_id in zip(replies, duplicate_ids, strict=True)
    ]
    return normalize_items(drafts, sort_input.usual_gap_minutes)


def _build_draft(reply: ItemReply, sort_input: SortInput) -> DraftItem:
    date_phrase = (reply.date_phrase or "")[:MAX_CAPTURE_LENGTH].strip()
    schedule = extract_schedule(date_phrase, sort_input.captured_at, sort_input.locale).schedule
    # A phrase that gives no date, such as "in the fall", is kept as a note.
    unresolved_phrase = date_phrase if schedule == Schedule() else None
    return DraftItem(
        title=reply.title,
        notes="\n".join(filter(None, (reply.notes, unresolved_phrase))),
        kind=reply.kind,
        priority=reply.priority,
        energy=reply.energy,
        estimated_minutes=reply.estimated_minutes,
        steps=_convert_steps(reply.steps),
        category_id=_find_record_id(reply.category, sort_input.categories),
        place_id=_find_record_id(reply.place, sort_input.places),
        parent_index=None if reply.parent_number is None else reply.parent_number - 1,
        deadline=schedule.deadline,
        deadline_date=schedule.deadline_date,
        postponed_until=schedule.get_postponed_until(reply.is_appointment),
        is_scheduled=reply.is_appointment and schedule.deadline is not None,
    )


def _convert_steps(steps: Sequence[StepReply]) -> list[SuggestedStep]:
    return [SuggestedStep(step.text, step.minutes) for step in steps]


def _find_record_id(name: str | None, records: Sequence[NamedRecord]) -> UUID | None:
    ids_by_name = {_fold_text(record.name): record.id for record in reversed(records)}
    return ids_by_name.get(_fold_text(name)) if name else None


def _fold_text(text: str) -> str:
    return text.strip(" .").casefold()
