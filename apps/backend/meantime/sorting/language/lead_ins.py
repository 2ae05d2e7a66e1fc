"""Recognizes the words with which people introduce an intention, such as "I really need to"."""

from collections.abc import Sequence
from dataclasses import dataclass

from meantime.sorting.data_files import read_toml
from meantime.sorting.language.lexicon import DATA_DIRECTORY, VERBS
from meantime.sorting.language.phrases import PhraseSet

_phrases = read_toml(DATA_DIRECTORY / "lead_ins.toml")
SUBJECTS = PhraseSet(_phrases["subjects"])
ADVERBS = PhraseSet(_phrases["adverbs"])
MODALS = PhraseSet(_phrases["modals"])
MODALS_AFTER_SUBJECT = PhraseSet(_phrases["modals"] + _phrases["subject_modals"])
OPENERS = PhraseSet(_phrases["openers"])
PREFIXES = PhraseSet(_phrases["hedges"] + ["maybe", "perhaps", "really", "still", "probably"])
FIRST_WORDS = SUBJECTS.first_words | MODALS.first_words | OPENERS.first_words | PREFIXES.first_words
OBJECT_OPENERS = frozenset({"a", "an", "her", "him", "it", "my", "our", "some", "the", "them"})
MAX_MODIFIER_COUNT = 4


@dataclass(frozen=True)
class LeadIn:
    end_index: int
    has_subject: bool
    """False for a bare "need to", whose subject may precede it: "the invites need to go out"."""


def match_lead_in(words: Sequence[str], index: int) -> LeadIn | None:
    """Return the longest chain of lead-ins that starts at `words[index]`."""
    if words[index] not in FIRST_WORDS:
        return None
    first = _match_single(words, index) or _match_single(words, _skip(PREFIXES, words, index))
    if first is None:
        return None
    end_index = first.end_index
    while following := _match_single(words, end_index):
        end_index = following.end_index
    if _is_main_verb(words, end_index) or _is_comparative(words, index, end_index):
        return None
    return LeadIn(end_index, first.has_subject)


def _is_comparative(words: Sequence[str], start_index: int, end_index: int) -> bool:
    """Return True for the "better" of "better sleep habits", and False for "better call a vet"."""
    if list(words[start_index:end_index]) != ["better"]:
        return False
    following = words[end_index : end_index + 2]
    return not (len(following) == 2 and following[0] in VERBS and following[1] in OBJECT_OPENERS)


def _is_main_verb(words: Sequence[str], index: int) -> bool:
    """Return whether the match ending at `index` is complete in itself.

    Examples are "going to [a place]", "could use" and "which I keep putting off and".
    """
    next_word = words[index] if index < len(words) else ""
    follows_going_to = list(words[index - 2 : index]) == ["going", "to"]
    is_wish = words[index - 1] == "could" and next_word == "use"
    return is_wish or next_word == "and" or (follows_going_to and next_word not in VERBS)


def _match_single(words: Sequence[str], index: int) -> LeadIn | None:
    if subject_length := SUBJECTS.match_at(words, index):
        modal_end = _match_modal(MODALS_AFTER_SUBJECT, words, index + subject_length)
        opener_end = index + OPENERS.match_at(words, index)
        if modal_end and modal_end > opener_end:
            return LeadIn(_skip(ADVERBS, words, modal_end), has_subject=True)
    if opener_length := OPENERS.match_at(words, index):
        return LeadIn(_skip(ADVERBS, words, index + opener_length), has_subject=True)
    if modal_length := MODALS.match_at(words, index):
        return LeadIn(_skip(ADVERBS, words, index + modal_length), has_subject=False)
    return None


def _match_modal(modals: PhraseSet, words: Sequence[str], index: int) -> int | None:
    """Return the index after the modal that follows any adverbs at `index`."""
    for _ in range(MAX_MODIFIER_COUNT):
        if modal_length := modals.match_at(words, index):
            return index + modal_length
        index += ADVERBS.match_at(words, index)
    return None


def _skip(phrases: PhraseSet, words: Sequence[str], index: int) -> int:
    for _ in range(MAX_MODIFIER_COUNT):
        length = phrases.match_at(words, index)
        if not length or words[index : index + 2] == ["like", "to"]:
            break
        index += length
    return index
