"""Reduces a title to the words by which it is compared with the user's saved items."""

from functools import cache, lru_cache

from meantime.sorting.classification.data_files import read_sections
from meantime.sorting.language.phrases import PhraseIndex
from meantime.sorting.language.words import Words, split_stems

_IGNORED_LABEL = "ignored"


@cache
def _build_synonym_index() -> PhraseIndex:
    return PhraseIndex(
        (split_stems(phrase), keyword)
        for (keyword,), body in read_sections("synonyms.txt")
        for phrase in body.split()
    )


@lru_cache(maxsize=50_000)
def extract_keywords(title: str) -> Words:
    """Return the stems of `title`, with synonyms unified and function words removed."""
    stems = split_stems(title)
    keywords = list(stems)
    for match in reversed(_build_synonym_index().find_matches(stems)):
        keyword = match.labels[0]
        keywords[match.start_index : match.end_index] = (
            [] if keyword == _IGNORED_LABEL else [keyword]
        )
    return tuple(dict.fromkeys(keywords))
