"""Learns from the user's saved items: a new item follows those that it resembles."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from math import sqrt
from uuid import UUID

from meantime.sorting.classification.keywords import extract_keywords
from meantime.sorting.classification.lexicon import ParsedTitle, parse_title
from meantime.sorting.contract import SavedItem
from meantime.sorting.language.words import Words

_MIN_SAME_TASK_SIMILARITY = 0.7
_MIN_SAME_SUBJECT_SIMILARITY = 0.6
# The most recent items with a keyword stand for all of them, which bounds the cost of a lookup.
_MAX_ITEMS_PER_KEYWORD = 25
_MIN_KEYWORD_AGREEMENT = 0.8
_MIN_KEYWORD_ITEM_COUNT = 2


@dataclass(frozen=True)
class Habit:
    category_id: UUID | None = None
    """The category of the most similar saved item."""
    keyword_category_id: UUID | None = None
    """Weaker evidence: the usual category of one of the title's words, such as a client's name."""
    same_task: SavedItem | None = None
    """A saved item with the same action and subject, whose place and energy apply."""


class HabitIndex:
    def __init__(self, saved_items: Sequence[SavedItem]) -> None:
        self._saved_items = saved_items
        self._saved_keywords = [extract_keywords(item.title) for item in saved_items]
        self._indexes_by_keyword: dict[str, list[int]] = defaultdict(list)
        for index, keywords in enumerate(self._saved_keywords):
            for keyword in keywords:
                self._indexes_by_keyword[keyword].append(index)

    def find_habit(self, title: str, parsed_title: ParsedTitle) -> Habit:
        keywords = extract_keywords(title)
        subject = keywords[1:] if parsed_title.action and len(keywords) > 1 else keywords
        candidate_indexes = {
            index for keyword in subject for index in self._get_recent_indexes(keyword)
        }
        keyword_set = set(keywords)
        similarities = {
            index: _compute_similarity(keyword_set, self._saved_keywords[index])
            for index in sorted(candidate_indexes)
        }
        # Of equally similar items `max` returns the first, which is the most recent correction.
        nearest_index = max(similarities, key=similarities.__getitem__, default=None)
        if nearest_index is None or similarities[nearest_index] < _MIN_SAME_SUBJECT_SIMILARITY:
            return Habit(keyword_category_id=self._find_keyword_category(subject))

        nearest_item = self._saved_items[nearest_index]
        actions = {parsed_title.action, parse_title(nearest_item.title).action}
        is_same_task = len(actions) == 1 or (
            None in actions and similarities[nearest_index] >= _MIN_SAME_TASK_SIMILARITY
        )
        return Habit(nearest_item.category_id, same_task=nearest_item if is_same_task else None)

    def _get_recent_indexes(self, keyword: str) -> list[int]:
        return self._indexes_by_keyword.get(keyword, [])[:_MAX_ITEMS_PER_KEYWORD]

    def _find_keyword_category(self, subject: Words) -> UUID | None:
        """Return the category in which the user consistently files a word of `subject`."""
        votes: Counter[UUID] = Counter()
        for keyword in subject:
            items = (self._saved_items[index] for index in self._get_recent_indexes(keyword))
            counts = Counter(item.category_id for item in items if item.category_id)
            for category_id, count in counts.most_common(1):
                if count >= max(_MIN_KEYWORD_ITEM_COUNT, _MIN_KEYWORD_AGREEMENT * counts.total()):
                    votes[category_id] += count
        return max(votes, key=votes.__getitem__, default=None)


def _compute_similarity(keywords: set[str], saved_keywords: Words) -> float:
    """Return the cosine similarity of two non-empty keyword sets."""
    return len(keywords.intersection(saved_keywords)) / sqrt(len(keywords) * len(saved_keywords))
