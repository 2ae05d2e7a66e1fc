"""The word lists of `data/cues.toml`."""

from pathlib import Path

from meantime.sorting.data_files import read_toml
from meantime.sorting.language.phrases import PhraseSet
from meantime.sorting.language.words import stem_word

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
CONTACT_VERBS = frozenset(_cues["contact_verbs"].split())
MOTION_VERBS = frozenset(_cues["motion_verbs"].split())
SPEECH_VERBS = frozenset(_cues["speech_verbs"].split())
RETRACTION_WORDS = frozenset(_cues["retraction_words"].split())
COMPLETION_WORDS = frozenset(_cues["completion_words"].split())
COMPLETION_PHRASES = PhraseSet(_cues["completion_phrases"])
OBJECTLESS_WORDS = frozenset(_cues["objectless_words"].split())
RETRACTION_PHRASES = PhraseSet(_cues["retraction_phrases"])
OCCASION_WORDS = frozenset(_cues["occasion_words"].split())
TROUBLE_STEMS = frozenset(map(stem_word, _cues["trouble_words"].split()))
COMPLETE_VERBS = frozenset(_cues["complete_verbs"].split())
CLOSING_WORDS = frozenset(_cues["closing_words"].split())
TRANSFER_VERBS = frozenset(_cues["transfer_verbs"].split())
GREETINGS = frozenset(_cues["greetings"].split())
SIGN_OFFS = frozenset(_cues["sign_offs"])
MESSAGE_FOOTERS = tuple(_cues["message_footers"])
RETRACTION_MARKERS = PhraseSet(_cues["retraction_markers"])
PAST_TENSE_WORDS = frozenset(_cues["past_tense_words"].split())
DECLINING_PHRASES = PhraseSet(_cues["declining_phrases"])
DEADLINE_WORDS = frozenset(_cues["deadline_words"].split())
AVAILABILITY_PHRASES = PhraseSet(_cues["availability_phrases"])
UNDATED_PHRASES = PhraseSet(_cues["undated_phrases"])
PRIORITY_WORDS = frozenset(_cues["priority_words"].split())
PLEASANTRIES = PhraseSet(_cues["pleasantries"])
ERRAND_DESTINATIONS = frozenset(_cues["errand_destinations"].split())
