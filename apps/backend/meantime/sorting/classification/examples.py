"""The model-labelled training examples."""

from collections.abc import Mapping
from dataclasses import dataclass

from meantime.sorting.classification.data_files import read_sections, split_entries
from meantime.sorting.classification.lexicon import NO_LABEL, load_topics

FIELDS = ("kind", "category", "energy", "priority", "place")

# A lexicon term counts for less than a whole title: its labels are those of its topic.
_TERM_WEIGHT = 0.2


@dataclass(frozen=True)
class Example:
    title: str
    labels: Mapping[str, str]
    """The label of each field in `FIELDS` that this example teaches."""
    weight: float = 1.0


def load_title_examples() -> list[Example]:
    return [
        Example(title, _drop_missing_labels(dict(zip(FIELDS, header, strict=True))))
        for header, body in read_sections("examples/*.txt")
        for title in split_entries(body)
    ]


def load_term_examples() -> list[Example]:
    return [
        Example(term, labels, _TERM_WEIGHT)
        for topic in load_topics().values()
        if (labels := _drop_missing_labels({"category": topic.category, "place": topic.place}))
        for term in topic.terms
    ]


def _drop_missing_labels(labels: Mapping[str, str]) -> dict[str, str]:
    return {field: label for field, label in labels.items() if label != NO_LABEL}
