"""Decides each item's kind, priority, energy, category and place, and detects duplicates."""

from meantime.sorting.classification.classifier import ItemClassifier, get_item_classifier
from meantime.sorting.classification.contract import Classification, ItemText
from meantime.sorting.classification.duplicates import find_duplicate_ids

__all__ = [
    "Classification",
    "ItemClassifier",
    "ItemText",
    "find_duplicate_ids",
    "get_item_classifier",
]
