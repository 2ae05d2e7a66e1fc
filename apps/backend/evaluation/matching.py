"""Pairs proposals with expected items."""

import re
from collections.abc import Sequence


def match_items(keyword_lists: Sequence[Sequence[str]], texts: Sequence[str]) -> dict[int, int]:
    """Return the largest one-to-one map from an index in `keyword_lists` to one in `texts`.

    A text matches when it contains every keyword as a whole word. Its first line is the title,
    and matches within a title are tried first.
    """
    candidates = [
        sorted(
            (index for index, text in enumerate(texts) if _contains_all(text, keywords)),
            key=lambda index: not _contains_all(texts[index].partition("\n")[0], keywords),
        )
        for keywords in keyword_lists
    ]
    expected_by_text: dict[int, int] = {}

    def assign_text(expected_index: int, visited: set[int]) -> bool:
        for text_index in sorted(candidates[expected_index], key=expected_by_text.__contains__):
            if text_index in visited:
                continue
            visited.add(text_index)
            holder = expected_by_text.get(text_index)
            if holder is None or assign_text(holder, visited):
                expected_by_text[text_index] = expected_index
                return True
        return False

    for expected_index in range(len(keyword_lists)):
        assign_text(expected_index, set())
    return {expected_index: index for index, expected_index in expected_by_text.items()}


def _contains_all(text: str, keywords: Sequence[str]) -> bool:
    return all(re.search(rf"(?<!\w){re.escape(word)}(?!\w)", text, re.I) for word in keywords)
