"""The word lists in `data/`."""

from pathlib import Path

from meantime.sorting.data_files import invert_word_lists, read_toml
from meantime.sorting.language.phrases import PhraseSet

DATA_DIRECTORY = Path(__file__).parent / "data"

_words = read_toml(DATA_DIRECTORY / "words.toml")
_verbs = read_toml(DATA_DIRECTORY / "verbs.toml")

ABBREVIATIONS = frozenset(_words["abbreviations"].split())
LOWERCASE_ABBREVIATIONS = frozenset(_words["lowercase_abbreviations"].split())
ACRONYMS = frozenset(_words["acronyms"].split())
SPELLINGS: dict[str, str] = _words["spellings"]
TRANSITIONS = PhraseSet(_words["transitions"])
CONNECTORS = invert_word_lists(_words["connectors"])
CONNECTOR_ACRONYMS = frozenset(_words["connector_acronyms"].split())
COMPLAINTS = frozenset(_words["complaints"].split())
COPULAS = frozenset(_words["copulas"]["words"].split())
CLOSED_CLASSES = invert_word_lists(_words["classes"])
VERBS = frozenset(_verbs["base_forms"].split())
IRREGULAR_VERB_FORMS = invert_word_lists(_verbs["irregular_forms"])
GOODS = frozenset(read_toml(DATA_DIRECTORY / "goods.toml")["words"].split())
