"""Everything that is known about one item before its fields are decided."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from meantime.sorting.classification.contract import ItemText
from meantime.sorting.classification.cues import Cue
from meantime.sorting.classification.lexicon import ParsedTitle
from meantime.sorting.classification.model import Scores


@dataclass(frozen=True)
class ScoredText:
    parsed: ParsedTitle
    scores: Mapping[str, Scores]
    """The model's scores by field."""


@dataclass(frozen=True)
class Evidence:
    item: ItemText
    title: ScoredText
    clause: ScoredText
    heading: ScoredText | None
    cues: Sequence[Cue]
