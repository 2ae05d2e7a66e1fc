"""Corrects the boundary model where its examples hold far more exceptions than captures do."""

from collections.abc import Sequence

from meantime.sorting.language.tokens import Token
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.boundary_features import (
    FINITE_CLASSES,
    ClauseState,
    get_joined_token,
    name_verb_pair,
)
from meantime.sorting.splitting.cues import (
    ADJUNCT_OPENERS,
    COMPLETION_PHRASES,
    CONTACT_VERBS,
    ERRAND_DESTINATIONS,
    MESSAGE_VERBS,
    MOTION_VERBS,
    TRANSFER_VERBS,
)

PRIOR_LOGIT = 1.5


def get_prior_logit(tokens: Sequence[Token], index: int, state: ClauseState) -> float:
    """Return the amount to add to the model's logit for a boundary before `tokens[index]`."""
    previous, token = tokens[index - 1], tokens[index]
    following, third = (get_joined_token(tokens, index + offset) for offset in (1, 2))
    has_particle = following.word_class == "particle" or (
        following.word == "in" and token.word in TRANSFER_VERBS
    )
    object_start = third if has_particle else following
    if _gives_purpose_of_trip(previous, token, state) or _only_resembles_command(
        previous, token, following
    ):
        return -2 * PRIOR_LOGIT
    if (
        _follows_completion(tokens[index - 2], previous, token)
        or _refers_to_new_person(token, following, third, state)
        or _starts_commitment(token, following, third, state)
    ):
        return 2 * PRIOR_LOGIT
    if _starts_action(previous, token, object_start, state):
        return PRIOR_LOGIT
    if _continues_compound(previous, token, following) or _pairs_names(previous, token, following):
        return -PRIOR_LOGIT
    return 0.0


def _starts_action(previous: Token, token: Token, following: Token, state: ClauseState) -> bool:
    """Recognize "ring the vet | pay the rent", with or without "and"."""
    return (
        state.head_class in VERB_CLASSES
        and previous.word_class in NOUN_CLASSES
        and token.separator <= {"and"}
        and name_verb_pair(state, token, following) == "separate"
        and (
            following.word_class in ("article", "possessive")
            or (token.word_class == "verb" and following.word_class in ("genitive", "name"))
        )
    )


def _starts_commitment(token: Token, following: Token, third: Token, state: ClauseState) -> bool:
    """Recognize "call the bank | I have the dentist", whose own object rules out a relative."""
    is_statement = (token.word, following.word, third.word_class) == ("i", "have", "article")
    is_reported = state.awaits_subclause or state.head_word in MESSAGE_VERBS
    return is_statement and state.head_class in VERB_CLASSES and not is_reported


def _refers_to_new_person(token: Token, following: Token, third: Token, state: ClauseState) -> bool:
    """Recognize "wash the car | and call her about it", where "her" is nobody in the clause."""
    is_action = token.separator == {"and"} and token.word_class in VERB_CLASSES
    has_pronoun = following.word in ("him", "her") and third.word_class not in NOUN_CLASSES
    return is_action and has_pronoun and not (state.has_person or state.head_word in CONTACT_VERBS)


def _continues_compound(previous: Token, token: Token, following: Token) -> bool:
    """Recognize "leftover | wedding food" and "the sales | report before lunch"."""
    lacks_object = following.word in ADJUNCT_OPENERS
    is_noun = token.word_class in (NOUN_CLASSES - {"noun_or_verb"}) | {"gerund"} or (
        token.word_class in VERB_CLASSES - {"verb"} and lacks_object
    )
    return not token.separator and previous.word_class in NOUN_CLASSES and is_noun


def _pairs_names(previous: Token, token: Token, following: Token) -> bool:
    """Recognize "talk to Liam | and Beth about it"."""
    are_names = previous.word_class == token.word_class == "name"
    return token.separator == {"and"} and are_names and following.word_class not in FINITE_CLASSES


def _gives_purpose_of_trip(previous: Token, token: Token, state: ClauseState) -> bool:
    """Recognize "stop by the bank | and ask about the fee"."""
    is_errand = previous.word in ERRAND_DESTINATIONS and token.word not in CONTACT_VERBS
    is_purpose = token.word == "ask" or (is_errand and token.word_class in VERB_CLASSES)
    return state.head_word in MOTION_VERBS and is_purpose and token.separator == {"and"}


def _only_resembles_command(previous: Token, token: Token, following: Token) -> bool:
    """Recognize "a flat | close to work" and "who offered to help | load the van"."""
    is_complement = previous.word == "help" and token.word_class in VERB_CLASSES
    return not token.separator and (
        is_complement or (token.word, following.word) == ("close", "to")
    )


def _follows_completion(verb: Token, pronoun: Token, token: Token) -> bool:
    """Recognize "no I did that | pay the rent", whose action would be discarded if joined."""
    is_completion = COMPLETION_PHRASES.occurs_in([verb.word, pronoun.word])
    return is_completion and token.word_class in VERB_CLASSES
