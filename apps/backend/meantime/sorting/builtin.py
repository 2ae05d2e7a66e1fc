"""The built-in sorter: a pipeline of pure stages that needs no download, key or network."""

import asyncio
from collections import Counter
from collections.abc import Sequence

from meantime.fields import MAX_PROPOSAL_COUNT, ItemKind
from meantime.sorting.classification import Classification, ItemText, get_item_classifier
from meantime.sorting.cleaning import clean_text
from meantime.sorting.contract import SortedItem, SortInput, StepsInput, SuggestedStep
from meantime.sorting.dates import Schedule, find_date_phrases
from meantime.sorting.description import Description, describe_thoughts
from meantime.sorting.language.tokens import Span
from meantime.sorting.normalization import PARENT_KINDS, DraftItem, normalize_items
from meantime.sorting.parent_links import find_parent_indexes
from meantime.sorting.splitting import Thought, get_splitter
from meantime.sorting.steps import build_steps, load_library


class BuiltinSorter:
    """The first instance in a process trains the models. Sorting runs in a worker thread."""

    def __init__(self) -> None:
        self._splitter = get_splitter()
        self._classifier = get_item_classifier()
        load_library()

    async def sort_capture(self, sort_input: SortInput) -> list[SortedItem]:
        return await asyncio.to_thread(self._run_pipeline, sort_input)

    async def suggest_steps(self, steps_input: StepsInput) -> list[SuggestedStep]:
        return await asyncio.to_thread(build_steps, steps_input)

    def _run_pipeline(self, sort_input: SortInput) -> list[SortedItem]:
        now, locale = sort_input.captured_at, sort_input.locale

        def find_date_spans(line: str) -> list[Span]:
            return [(phrase.start, phrase.end) for phrase in find_date_phrases(line, now, locale)]

        thoughts = self._splitter.split_capture(clean_text(sort_input.text), find_date_spans)
        thoughts, overflow = thoughts[:MAX_PROPOSAL_COUNT], thoughts[MAX_PROPOSAL_COUNT:]
        descriptions = describe_thoughts(thoughts, now, locale)
        item_texts = list(map(_build_item_text, thoughts, descriptions))
        classifications = self._classifier.classify_items(item_texts, sort_input)
        kinds = _resolve_kinds(thoughts, classifications)
        parent_indexes = find_parent_indexes(thoughts, kinds)
        drafts = list(map(_build_draft, descriptions, classifications, kinds, parent_indexes))
        # Normalization lists these in the notes of one last item, so they need no sorting.
        drafts += [DraftItem(thought.full_text) for thought in overflow]
        return normalize_items(drafts, sort_input.usual_gap_minutes)


def _build_item_text(thought: Thought, description: Description) -> ItemText:
    deadline = description.schedule.deadline
    clauses = [thought.clause, *thought.following_context, *thought.preceding_context]
    return ItemText(
        title=description.title,
        clause=", ".join([*(clause.full_text for clause in clauses), *thought.list_entries]),
        heading=description.heading,
        deadline_day=deadline.date() if deadline else None,
        has_deadline_time=description.schedule.has_clock_time,
    )


def _resolve_kinds(
    thoughts: Sequence[Thought], classifications: Sequence[Classification]
) -> list[ItemKind]:
    """Return each item's kind. One with several items written under it is at least a project."""
    child_counts = Counter(thought.parent for thought in thoughts)
    return [
        "project" if child_counts[thought] > 1 and result.kind not in PARENT_KINDS else result.kind
        for thought, result in zip(thoughts, classifications, strict=True)
    ]


def _build_draft(
    description: Description,
    classification: Classification,
    kind: ItemKind,
    parent_index: int | None,
) -> DraftItem:
    schedule = description.schedule
    # The "Sundays" of "maybe a class on Sundays" describes the idea, and nothing is due.
    if kind == "idea" and description.is_date_incidental:
        schedule = Schedule()
    is_preparation = description.is_date_from_context and not classification.is_fixed_to_day
    is_available_now = is_preparation or (description.is_occasion and not schedule.has_clock_time)
    return DraftItem(
        title=description.title,
        kind=kind,
        priority=classification.priority,
        energy=classification.energy,
        estimated_minutes=description.stated_minutes,
        notes=description.notes,
        category_id=classification.category_id,
        place_id=classification.place_id,
        parent_index=parent_index,
        deadline=schedule.deadline,
        deadline_date=schedule.deadline_date,
        postponed_until=(
            None
            if is_available_now
            else schedule.get_postponed_until(classification.is_fixed_to_day)
        ),
        duplicate_of_id=classification.duplicate_of_id,
        is_scheduled=classification.is_fixed_to_day,
        is_event=classification.is_event,
    )
