"""The word lists of `data/cues.toml`."""

from pathlib import Path

from meantime.sorting.language.lexicon import PhraseSet, read_toml

_cues = read_toml(Path(__file__).parent / "data" / "cues.toml")

GENERIC_HEADING_WORDS = frozenset(_cues["generic_heading_words"].split())
LABEL_WORDS = frozenset(_cues["label_words"].split())
COLLECTION_WORDS = frozenset(_cues["collection_words"].split())
FINISHED_HEADINGS = frozenset(_cues["finished_headings"])
CORRECTION_MARKERS = PhraseSet(_cues["correction_markers"])
DATE_CORRECTION_WORDS = frozenset(_cues["date_correction_words"])
VAGUE_ACTION_WORDS = frozenset(_cues["vague_action_words"].split())
REMEDY_VERBS = frozenset(_cues["remedy_verbs"].split())
REMEDY_OBJECTS = frozenset(_cues["remedy_objects"].split())
