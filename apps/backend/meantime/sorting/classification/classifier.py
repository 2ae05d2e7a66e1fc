"""Combines the model, the cue phrases and the user's records into a classification."""

from collections.abc import Sequence
from functools import cache

from meantime.sorting.classification.attributes import (
    decide_kind,
    decide_priority,
    estimate_energy,
    find_stated_energy,
    is_event,
    is_fixed_to_day,
)
from meantime.sorting.classification.categories import CategoryChooser, score_categories
from meantime.sorting.classification.contract import Classification, ItemText
from meantime.sorting.classification.cues import find_cues
from meantime.sorting.classification.duplicates import find_duplicate_ids
from meantime.sorting.classification.evidence import Evidence, ScoredText
from meantime.sorting.classification.examples import load_examples
from meantime.sorting.classification.habits import HabitIndex
from meantime.sorting.classification.lexicon import parse_title
from meantime.sorting.classification.model import TitleModel
from meantime.sorting.classification.places import PlaceChooser
from meantime.sorting.contract import SortInput


class ItemClassifier:
    """Trains on construction, and is immutable and thread-safe afterwards."""

    def __init__(self) -> None:
        self._model = TitleModel(load_examples())

    def classify_items(
        self, items: Sequence[ItemText], sort_input: SortInput
    ) -> list[Classification]:
        """Classify all the items of one capture, each of which is context for the others."""
        if not items:
            return []
        evidences = self._collect_evidence(items)
        habits = HabitIndex(sort_input.saved_items)
        categories = CategoryChooser(sort_input.categories)
        places = PlaceChooser(sort_input.places)
        duplicate_ids = find_duplicate_ids([item.title for item in items], sort_input.saved_items)

        classifications = []
        for evidence, category_scores, duplicate_id in zip(
            evidences, score_categories(evidences), duplicate_ids, strict=True
        ):
            kind = decide_kind(evidence)
            habit = habits.find_habit(evidence.item.title, evidence.title.parsed)
            energy = habit.same_task.energy if habit.same_task else estimate_energy(evidence, kind)
            classifications.append(
                Classification(
                    kind=kind,
                    priority=decide_priority(evidence, kind, sort_input.captured_at.date()),
                    energy=find_stated_energy(evidence) or energy,
                    category_id=categories.choose_category(evidence, category_scores, habit),
                    place_id=places.choose_place(evidence, category_scores, habit),
                    is_fixed_to_day=is_fixed_to_day(evidence, kind),
                    is_event=is_event(evidence, kind),
                    duplicate_of_id=duplicate_id,
                )
            )
        return classifications

    def _collect_evidence(self, items: Sequence[ItemText]) -> list[Evidence]:
        parsed_texts = {
            text: parse_title(text)
            for item in items
            for text in (item.title, item.clause or item.title, item.heading or item.title)
        }
        all_scores = self._model.score_titles(list(parsed_texts.values()))
        scored_texts = {
            text: ScoredText(parsed, scores)
            for (text, parsed), scores in zip(parsed_texts.items(), all_scores, strict=True)
        }
        return [
            Evidence(
                item=item,
                title=scored_texts[item.title],
                clause=scored_texts[item.clause or item.title],
                heading=scored_texts[item.heading] if item.heading else None,
                cues=find_cues(item.clause or item.title, item.heading),
            )
            for item in items
        ]


@cache
def get_item_classifier() -> ItemClassifier:
    """Return the process-wide classifier, training it on the first call."""
    return ItemClassifier()
