from typing import get_args

import pytest

from meantime.fields import Energy, ItemKind
from meantime.sorting.classification.examples import load_examples
from meantime.sorting.classification.lexicon import load_topics
from meantime.sorting.classification.meanings import MeaningIndex
from tests.sorting.classification.builders import CATEGORY_IDS


@pytest.mark.parametrize(
    ("field", "expected_labels"),
    [
        ("kind", get_args(ItemKind)),
        ("category", CATEGORY_IDS),
        ("energy", get_args(Energy)),
        ("priority", ["2", "3", "4"]),
        ("place", ["home", "work", "shop", "gym", "anywhere"]),
    ],
)
def test_examples_use_exactly_the_documented_labels(field, expected_labels):
    examples = load_examples()

    labels = {example.labels[field] for example in examples if field in example.labels}

    assert labels == set(expected_labels)


@pytest.mark.parametrize("file_name", ["categories.toml", "places.toml"])
def test_meanings_refer_only_to_existing_topics(file_name):
    meanings = MeaningIndex(file_name).meanings.values()

    assert {topic for meaning in meanings for topic in meaning.topics} <= load_topics().keys()
