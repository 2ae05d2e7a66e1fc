"""Chooses among the user's places. A wrong place hides an item from Pick, so doubt means none."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from meantime.sorting.classification.evidence import Evidence, ScoredText
from meantime.sorting.classification.habits import Habit
from meantime.sorting.classification.lexicon import ParsedTitle
from meantime.sorting.classification.meanings import Meaning, MeaningIndex
from meantime.sorting.classification.model import Scores, compute_probabilities, get_best_label
from meantime.sorting.contract import NamedRecord
from meantime.sorting.language.phrases import PhraseIndex
from meantime.sorting.language.words import Words, split_singulars

_ANYWHERE_LABEL = "anywhere"
_MIN_PLACE_PROBABILITY = 0.43
# Private plans, lists and forms are worded like office work, so Work needs more evidence.
_MIN_WORK_PLACE_PROBABILITY = 0.7
# Bounds on the probability of the category Work, which includes the heading and the neighbors.
_MAX_HOME_JOB_PROBABILITY = 0.5
_MIN_JOB_PROBABILITY = 0.25
_MIN_REMOTE_JOB_PROBABILITY = 0.8

# The labels of the places where the user lives and works. Their names are common words, and
# "bring the charger to work" is done elsewhere, so fewer phrases count as a mention of them.
_BASE_LABELS = frozenset({"home", "work"})
_PRESENCE_WORDS = frozenset({"at", "in", "inside", "around"})
_TRIP_WORDS = frozenset({"to", "from", "by"})
_DETERMINERS = frozenset({"the", "my", "our"})
_REMOTE_ACTIONS = frozenset(
    {"book", "call", "cancel", "message", "order", "pay", "renew", "research", "send"}
)
_ON_SITE_ACTIONS = frozenset({"build", "clean", "declutter", "fix", "garden", "organize", "tend"})
# Words that can follow a place name without making it part of another noun, as in "home insurance".
_NAME_FOLLOWERS = frozenset(
    {"and", "after", "at", "before", "by", "for", "if", "next", "on", "run", "then", "this", "to"}
    | {"trip", "when", "with"}
)


@dataclass(frozen=True)
class _Place:
    id: UUID
    meaning: Meaning | None
    names: Sequence[Words]

    @property
    def is_base(self) -> bool:
        return bool(self.meaning and _BASE_LABELS.intersection(self.meaning.labels))


@cache
def _load_meanings() -> MeaningIndex:
    return MeaningIndex("places.toml")


def _split_name(name: str) -> Words:
    return tuple(word for word in split_singulars(name) if word not in _DETERMINERS)


def _interpret_place(record: NamedRecord) -> _Place:
    names = [_split_name(record.name)]
    meaning = _load_meanings().find_sole_meaning(record.name)
    if meaning is None:
        # "Tesco Extra" is a supermarket, but "Mum's house" is not the user's home.
        meanings = _load_meanings().find_meanings(record.name)
        meaning = next((each for each in meanings if _BASE_LABELS.isdisjoint(each.labels)), None)
    if meaning:
        names += map(_split_name, meaning.synonyms)
    return _Place(record.id, meaning, [name for name in names if name])


def _infer_place_label(title: ScoredText, category_scores: Scores) -> str | None:
    """Return the type of place that the item needs, or None if any doubt remains."""
    probabilities = compute_probabilities(title.scores["place"])
    del probabilities[_ANYWHERE_LABEL]
    label = get_best_label(probabilities)
    job_probability = compute_probabilities(category_scores)["Work"]
    if label == "work":
        is_certain = probabilities[label] >= _MIN_WORK_PLACE_PROBABILITY
        return label if is_certain and _is_office_work(title.parsed, job_probability) else None
    if probabilities[label] < _MIN_PLACE_PROBABILITY or title.parsed.action in _REMOTE_ACTIONS:
        return None
    return None if label == "home" and job_probability > _MAX_HOME_JOB_PROBABILITY else label


def _is_office_work(title: ParsedTitle, job_probability: float) -> bool:
    if "job_search" in title.topics:
        return False
    is_remote = title.action in _REMOTE_ACTIONS
    return job_probability >= (_MIN_REMOTE_JOB_PROBABILITY if is_remote else _MIN_JOB_PROBABILITY)


class PlaceChooser:
    def __init__(self, places: Sequence[NamedRecord]) -> None:
        self._places = {str(record.id): _interpret_place(record) for record in places}
        self._name_index = PhraseIndex(
            (name, key) for key, place in self._places.items() for name in place.names
        )

    def choose_place(
        self, evidence: Evidence, category_scores: Scores, habit: Habit
    ) -> UUID | None:
        if named_place_id := self._find_named_place(evidence):
            return named_place_id
        if habit.same_task:
            place_id = habit.same_task.place_id
            return place_id if str(place_id) in self._places else None
        return self._find_place_by_type(evidence, category_scores)

    def _find_named_place(self, evidence: Evidence) -> UUID | None:
        """Return the place at which the title or its heading says that the item is done."""
        action = evidence.title.parsed.action
        texts = (evidence.item.title, evidence.item.heading or "")
        return next(filter(None, (self._find_mention(text, action) for text in texts)), None)

    def _find_mention(self, text: str, action: str | None) -> UUID | None:
        is_remote = action in _REMOTE_ACTIONS
        words = _split_name(text)
        for match in self._name_index.find_matches(words):
            place = self._places[match.labels[0]]
            previous_word = words[match.start_index - 1] if match.start_index else None
            ends_phrase = match.end_index == len(words) or words[match.end_index] in _NAME_FOLLOWERS
            if previous_word in _PRESENCE_WORDS and ends_phrase:
                is_named = place.is_base or not is_remote
            elif action in _ON_SITE_ACTIONS and match.start_index == 1:
                is_named = ends_phrase
            elif place.is_base or is_remote:
                is_named = False
            elif previous_word is None:
                is_named = ends_phrase or ":" in text
            else:
                is_named = ends_phrase and previous_word in _TRIP_WORDS
            if is_named:
                return place.id
        return None

    def _find_place_by_type(self, evidence: Evidence, category_scores: Scores) -> UUID | None:
        """Return the user's only place of the type that the item needs."""
        title = evidence.title.parsed
        label = _infer_place_label(evidence.title, category_scores)
        place_ids = [
            place.id
            for place in self._places.values()
            if place.meaning
            and label in place.meaning.labels
            and (not place.meaning.topics or set(place.meaning.topics).intersection(title.topics))
        ]
        return place_ids[0] if len(place_ids) == 1 else None
