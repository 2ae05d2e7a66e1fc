"""Detects proposals that are already on the user's open list."""

from collections.abc import Mapping, Sequence
from functools import lru_cache
from uuid import UUID

from rapidfuzz import process
from rapidfuzz.distance import OSA

from meantime.sorting.classification.keywords import extract_keywords
from meantime.sorting.contract import SavedItem

# Shorter words that differ by one letter are usually different words: "Anna" and "Anne".
_MIN_MISSPELLED_WORD_LENGTH = 7


def find_duplicate_ids(
    titles: Sequence[str], saved_items: Sequence[SavedItem]
) -> list[UUID | None]:
    """Return, for each title, the id of the most recent open item that says the same."""
    ids_by_signature = {
        _build_signature(item.title): item.id for item in reversed(saved_items) if item.is_open
    }
    ids_by_signature.pop("", None)
    signatures = list(ids_by_signature)
    return [_find_id(_build_signature(title), ids_by_signature, signatures) for title in titles]


@lru_cache(maxsize=50_000)
def _build_signature(title: str) -> str:
    return " ".join(sorted(extract_keywords(title)))


def _find_id(
    signature: str, ids_by_signature: Mapping[str, UUID], signatures: Sequence[str]
) -> UUID | None:
    if signature in ids_by_signature:
        return ids_by_signature[signature]
    for near_signature, _, _ in process.extract(
        signature, signatures, scorer=OSA.distance, score_cutoff=1
    ):
        different_words = set(signature.split()) ^ set(near_signature.split())
        if _is_misspelling(different_words):
            return ids_by_signature[near_signature]
    return None


def _is_misspelling(different_words: set[str]) -> bool:
    return (
        all(word.isalpha() for word in different_words)
        and max(map(len, different_words)) >= _MIN_MISSPELLED_WORD_LENGTH
    )
