"""The model-labelled training examples."""

from collections.abc import Mapping
from dataclasses import dataclass

from meantime.sorting.classification.data_files import read_sections, split_entries
from meantime.sorting.classification.lexicon import NO_LABEL, load_topics

FIELDS = ("kind", "category", "energy", "priority", "place")

# A lexicon term counts for less than a whole title: its labels are those of its topic.
_TERM_WEIGHT = 0.5
# The terms of a topic share its features, so a sample teaches as much and trains faster.
_TERM_STRIDE = 12


@dataclass(frozen=True)
class Example:
    title: str
    labels: Mapping[str, str]
    """The label of each field in `FIELDS` that this example teaches."""
    weight: float = 1.0


def load_examples() -> list[Example]:
    return _load_title_examples() + _load_term_examples() + _load_place_examples()


def _load_title_examples() -> list[Example]:
    return [
        Example(title, _drop_missing_labels(dict(zip(FIELDS, header, strict=True))))
        for header, body in read_sections("examples/*.txt")
        for title in split_entries(body)
    ]


def _load_place_examples() -> list[Example]:
    return [
        Example(title, {"place": place})
        for (place,), body in read_sections("place_examples/*.txt")
        for title in split_entries(body)
    ]


def _load_term_examples() -> list[Example]:
    """Return a sample of the lexicon terms as titles: a bare noun on a list is a task."""
    examples = []
    for topic in load_topics().values():
        if topic.category != NO_LABEL:
            labels = {
                "kind": "task",
                "category": topic.category,
                "energy": topic.energy,
                "place": topic.place,
            }
            examples += [
                Example(term, _drop_missing_labels(labels), _TERM_WEIGHT)
                for term in topic.terms[::_TERM_STRIDE]
            ]
    return examples


def _drop_missing_labels(labels: Mapping[str, str]) -> dict[str, str]:
    return {field: label for field, label in labels.items() if label != NO_LABEL}
