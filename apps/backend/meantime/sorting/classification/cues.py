"""Finds the phrases in a clause that state its kind, urgency or effort outright."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache

from meantime.fields import Energy, ItemKind
from meantime.sorting.classification.data_files import read_tables, split_entries
from meantime.sorting.language.phrases import PhraseIndex
from meantime.sorting.language.words import Words, split_words

_START_ANCHOR = "^"
_END_ANCHOR = "$"


@dataclass(frozen=True)
class Cue:
    phrases: str
    headings: str = ""
    """Further phrases that count only as a whole heading."""
    kind_scores: Mapping[ItemKind, float] = field(default_factory=dict)
    priority: int | None = None
    energy: Energy | None = None


def find_cues(clause: str, heading: str | None) -> list[Cue]:
    """Return the cues in `clause`, then those in `heading`, each in the order of `cues.toml`."""
    clause_cues = _match_cues(clause, _build_index(include_headings=False))
    heading_cues = _match_cues(heading or "", _build_index(include_headings=True))
    return clause_cues + [cue for cue in heading_cues if cue not in clause_cues]


def _match_cues(text: str, index: PhraseIndex) -> list[Cue]:
    matches = index.find_matches((_START_ANCHOR, *split_words(text), _END_ANCHOR))
    names = {name for match in matches for name in match.labels}
    if "!!" in text:
        names.add("important")
    return [cue for name, cue in _load_cues().items() if name in names]


@cache
def _load_cues() -> dict[str, Cue]:
    return read_tables("cues.toml", Cue)


@cache
def _build_index(*, include_headings: bool) -> PhraseIndex:
    labelled_phrases = []
    for name, cue in _load_cues().items():
        phrases = split_entries(cue.phrases)
        if include_headings:
            phrases += [f"^{heading}$" for heading in split_entries(cue.headings)]
        labelled_phrases += [(_split_anchored_phrase(phrase), name) for phrase in phrases]
    return PhraseIndex(labelled_phrases)


def _split_anchored_phrase(phrase: str) -> Words:
    prefix = (_START_ANCHOR,) if phrase.startswith(_START_ANCHOR) else ()
    suffix = (_END_ANCHOR,) if phrase.endswith(_END_ANCHOR) else ()
    return prefix + split_words(phrase) + suffix
