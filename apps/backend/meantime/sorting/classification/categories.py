"""Chooses among the user's own categories."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from math import log
from uuid import UUID

from meantime.default_categories import DEFAULT_CATEGORIES
from meantime.sorting.classification.evidence import Evidence
from meantime.sorting.classification.habits import Habit
from meantime.sorting.classification.meanings import Meaning, MeaningIndex
from meantime.sorting.classification.model import Scores, compute_probabilities, get_best_label
from meantime.sorting.contract import NamedRecord
from meantime.sorting.language.phrases import PhraseIndex
from meantime.sorting.language.words import split_singulars

_DEFAULT_LABELS = {category.id: category.name for category in DEFAULT_CATEGORIES}
_FALLBACK_LABEL = "Personal"

_CLAUSE_WEIGHT = 0.3
_HEADING_WEIGHT = 0.7
_NEIGHBOR_WEIGHT = 0.75
# The number of imaginary, evenly spread neighbors that dampens the vote of a few real ones.
_NEIGHBOR_SMOOTHING = 3.0
# Without it, text with no known word would get the category that has the most examples.
_UNKNOWN_TITLE_BONUS = 2.0
_MIN_SUBSTITUTE_PROBABILITY = 0.15
_MIN_HABIT_PROBABILITY = 0.03


@dataclass(frozen=True)
class _CustomCategory:
    id: UUID
    meaning: Meaning


def score_categories(evidences: Sequence[Evidence]) -> list[Scores]:
    """Score the default categories for each item, given its heading and its neighbors."""
    own_scores = [_combine_scores(evidence) for evidence in evidences]
    probabilities = [compute_probabilities(scores) for scores in own_scores]
    totals = {label: sum(row[label] for row in probabilities) for label in own_scores[0]}
    prior_count = _NEIGHBOR_SMOOTHING / len(totals)
    return [
        {
            label: score + _NEIGHBOR_WEIGHT * log(prior_count + totals[label] - row[label])
            for label, score in scores.items()
        }
        for scores, row in zip(own_scores, probabilities, strict=True)
    ]


def _combine_scores(evidence: Evidence) -> Scores:
    weighted_texts = [(1 - _CLAUSE_WEIGHT, evidence.title), (_CLAUSE_WEIGHT, evidence.clause)]
    if evidence.heading and evidence.heading.parsed.topics:
        weighted_texts.append((_HEADING_WEIGHT, evidence.heading))
    scores = {
        label: sum(weight * text.scores["category"][label] for weight, text in weighted_texts)
        for label in evidence.title.scores["category"]
    }
    if not (evidence.title.parsed.action or evidence.clause.parsed.topics):
        scores[_FALLBACK_LABEL] += _UNKNOWN_TITLE_BONUS
    return scores


@cache
def _load_meanings() -> MeaningIndex:
    return MeaningIndex("categories.toml")


class CategoryChooser:
    def __init__(self, categories: Sequence[NamedRecord]) -> None:
        self._category_ids = {category.id for category in categories}
        self._ids_by_label: dict[str, UUID] = {}
        self._custom_categories: list[_CustomCategory] = []
        self._ids_by_name = {split_singulars(record.name): record.id for record in categories}
        mentionable_names = []
        for category in categories:
            default_label = _DEFAULT_LABELS.get(category.id)
            meanings = _load_meanings().find_meanings(category.name)
            if default_label and _keeps_default_label(default_label, meanings):
                self._ids_by_label[default_label] = category.id
            if category.name == default_label:
                continue
            self._custom_categories += [_CustomCategory(category.id, each) for each in meanings]
            name = split_singulars(category.name)
            if name and all(meaning.topics for meaning in meanings):
                mentionable_names.append((name, str(category.id)))
        self._name_index = PhraseIndex(mentionable_names)

    def choose_category(self, evidence: Evidence, scores: Scores, habit: Habit) -> UUID | None:
        probabilities = compute_probabilities(scores)
        return (
            self._find_named_category(evidence)
            or self._find_habitual_category(habit, probabilities)
            or self._find_category_by_meaning(evidence, probabilities)
        )

    def _find_named_category(self, evidence: Evidence) -> UUID | None:
        """Return the category that is the item's heading, or a custom one that the text names."""
        heading = split_singulars(evidence.item.heading or "")
        if heading and heading in self._ids_by_name:
            return self._ids_by_name[heading]
        matches = self._name_index.find_matches(split_singulars(evidence.item.title) + heading)
        return UUID(matches[0].labels[0]) if matches else None

    def _find_habitual_category(self, habit: Habit, probabilities: Scores) -> UUID | None:
        if habit.category_id in self._category_ids:
            return habit.category_id
        category_id = habit.keyword_category_id
        if category_id is None or category_id not in self._category_ids:
            return None
        # One shared word does not outweigh a title that clearly means another default category.
        default_label = _DEFAULT_LABELS.get(category_id)
        if default_label and probabilities[default_label] < _MIN_HABIT_PROBABILITY:
            return None
        return category_id

    def _find_category_by_meaning(self, evidence: Evidence, probabilities: Scores) -> UUID | None:
        best_label = get_best_label(probabilities)
        heading_topics = evidence.heading.parsed.topics if evidence.heading else []
        for topic in [*evidence.title.parsed.topics, *heading_topics]:
            for category in self._custom_categories:
                if topic in category.meaning.topics and best_label in category.meaning.labels:
                    return category.id

        for label in sorted(probabilities, key=probabilities.__getitem__, reverse=True):
            if label != best_label and probabilities[label] < _MIN_SUBSTITUTE_PROBABILITY:
                break
            if category_id := self._find_category_for_label(label):
                return category_id
        return self._find_category_for_label(_FALLBACK_LABEL)

    def _find_category_for_label(self, label: str) -> UUID | None:
        synonym_ids = (
            category.id
            for category in self._custom_categories
            if label in category.meaning.labels and not category.meaning.topics
        )
        return next(synonym_ids, self._ids_by_label.get(label))


def _keeps_default_label(default_label: str, meanings: Sequence[Meaning]) -> bool:
    """Return False for a default category that was renamed to a different subject."""
    return not meanings or any(meaning.labels[0] == default_label for meaning in meanings)
