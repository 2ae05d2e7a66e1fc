"""Keeps a dated statement apart from the command before it: "call the vet rent is due Friday"."""

from collections.abc import Sequence

from meantime.sorting.language.tokens import DATE, Token, get_opening_verb, has_word_class
from meantime.sorting.language.word_classes import NOUN_CLASSES, PERSON_CLASSES
from meantime.sorting.splitting.boundary_features import NOUN_PHRASE_CLASSES, REPORTING_VERBS
from meantime.sorting.splitting.cues import CHORE_VERBS, MESSAGE_VERBS, OBLIGATION_NOUNS

OBJECT_OPENING_CLASSES = PERSON_CLASSES | {"article", "possessive"}
COMMAND_CLASSES = (NOUN_PHRASE_CLASSES - {"demonstrative"}) | {"preposition", "particle", DATE}
"""Any other word between the verb and the predicate can open a subordinate clause."""


def states_obligation(tokens: Sequence[Token]) -> bool:
    """Return whether the clause is like "rent is due Friday" or "my essay's due Friday"."""
    words = [token.word for token in tokens]
    if len(words) < 3 or words[-2:] != ["due", DATE] or tokens[0].word_class == "verb":
        return False
    if words[-3].endswith("'s"):
        return words[-3].removesuffix("'s") in OBLIGATION_NOUNS
    return words[-3] in ("is", "are") and not OBLIGATION_NOUNS.isdisjoint(words[-4:-3])


def joins_chore_to_obligation(tokens: Sequence[Token]) -> bool:
    """Accept "call the vet rent's due Friday", but not "call about the gas bill is due Friday"."""
    is_chore = get_opening_verb(tokens) in CHORE_VERBS and not has_word_class(tokens, "preposition")
    return is_chore and states_obligation(tokens[1:])


def find_subject_starts(tokens: Sequence[Token]) -> list[int]:
    """Return the indexes at which the statement can start; none if `tokens` are one clause."""
    verb = get_opening_verb(tokens)
    if verb is None or verb in REPORTING_VERBS | MESSAGE_VERBS:
        return []
    verb_index = [token.word for token in tokens].index(verb)
    predicate_index = _find_dated_predicate(tokens, verb_index)
    if predicate_index is None or not _is_command(*tokens[verb_index : verb_index + 2]):
        return []
    return [
        index
        for index in range(verb_index + 2, predicate_index)
        if tokens[index - 1].word_class in NOUN_CLASSES | {"verb_or_noun", DATE}
        and tokens[index].word_class in NOUN_PHRASE_CLASSES - {"of", "period"}
    ]


def _find_dated_predicate(tokens: Sequence[Token], verb_index: int) -> int | None:
    """Return the index of "is due Friday" or "expires Friday", if only objects precede it."""
    for index, token in enumerate(tokens[verb_index + 1 :], start=verb_index + 1):
        if token.separator:
            return None
        # In "pay the gas bill due Friday" it is the object that is due.
        is_due = token.word == "due" and (
            tokens[verb_index].word in CHORE_VERBS or tokens[index - 1].word_class == "genitive"
        )
        if is_due or token.word_class == "finite":
            is_dated = any(later.word == DATE for later in tokens[index + 1 : index + 3])
            return index if is_dated else None
        if token.word_class not in COMMAND_CLASSES:
            return None
    return None


def _is_command(verb: Token, following: Token) -> bool:
    """Accept "book the van", but not the subject of "book club meeting is on Friday"."""
    is_only_verb = verb.word_class == "verb" or verb.word in CHORE_VERBS
    has_object = following.word_class in OBJECT_OPENING_CLASSES
    return has_object or (is_only_verb and following.word_class != "preposition")
