"""Rejoins fragments that are no clauses by themselves."""

from collections.abc import Sequence
from itertools import pairwise

from meantime.sorting.language.tokens import (
    DATE,
    MODIFIER_CLASSES,
    Token,
    get_opening_verb,
    has_word_class,
    is_only_dates,
)
from meantime.sorting.language.word_classes import VERB_CLASSES
from meantime.sorting.splitting.boundary_features import FINITE_CLASSES, NOUN_PHRASE_CLASSES
from meantime.sorting.splitting.cues import (
    COMPLETE_VERBS,
    CONTACT_VERBS,
    SELECTION_VERBS,
    SUMMARY_PHRASES,
    TRANSFER_VERBS,
)

ENUMERATION_SEPARATORS = frozenset({"comma", "and", "hesitation"})


def join_opening_dates(groups: Sequence[list[Token]]) -> list[list[Token]]:
    """Join a lone date that opens a clause, as in "and tomorrow, call the bank", to that clause."""
    joined_groups: list[list[Token]] = []
    for group in groups:
        previous = joined_groups[-1] if joined_groups else []
        is_lone_date = bool(previous) and is_only_dates(previous)
        opens_clause = is_lone_date and (
            len(joined_groups) == 1 or bool(previous[0].separator - {"comma", "dash"})
        )
        if opens_clause and group[0].separator <= {"comma", "hesitation"}:
            previous.extend(group)
        else:
            joined_groups.append(list(group))
    return joined_groups


def move_opening_adverbs(groups: Sequence[list[Token]]) -> list[list[Token]]:
    """Move the adverb of "pay rent and eventually | I want to travel" to the clause after it."""
    moved_groups = [list(group) for group in groups]
    for group, next_group in pairwise(moved_groups):
        is_stranded = group[-1].word_class == "adverb" and "and" in group[-1].separator
        if is_stranded and len(group) > 1 and not next_group[0].separator:
            next_group.insert(0, group.pop())
    return moved_groups


def join_bare_verbs(groups: Sequence[list[Token]]) -> list[list[Token]]:
    """Join a verb that borrows its object to the action before: "compare insurers and switch"."""
    joined_groups: list[list[Token]] = []
    for first, *rest in groups:
        borrows_object = (
            first.separator in ({"and"}, {"then"}, {"and", "then"}, {"comma", "then"})
            and first.word_class in VERB_CLASSES - {"noun_or_verb"}
            and first.word not in COMPLETE_VERBS
            and (_are_all_modifiers(rest) or _lacks_object(first, rest))
        )
        if joined_groups and borrows_object and joined_groups[-1][-1].word != DATE:
            joined_groups[-1] += [first, *rest]
        else:
            joined_groups.append([first, *rest])
    return joined_groups


def join_opening_verb(groups: list[list[Token]]) -> list[list[Token]]:
    """Join a lone verb to the action whose object it shares: "interview and hire a nanny"."""
    if len(groups) < 2:
        return groups
    first, second, *rest = groups
    is_pair = len(first) == 1 and {first[0].word, second[0].word} <= SELECTION_VERBS
    return [first + second, *rest] if is_pair and second[0].separator == {"and"} else groups


def _are_all_modifiers(tokens: Sequence[Token]) -> bool:
    return all(token.word_class in MODIFIER_CLASSES for token in tokens)


def _lacks_object(verb: Token, rest: Sequence[Token]) -> bool:
    """Return whether the action is like "send back to legal", unlike "send back the shoes"."""
    following_classes = (token.word_class for token in rest if token.word_class != "particle")
    return verb.word in TRANSFER_VERBS and next(following_classes, "to") == "to"


def join_enumerations(groups: Sequence[list[Token]]) -> list[list[Token]]:
    """Join a run of noun phrases that closes with "and" to the clause whose objects they are.

    "Email Bo about the rent, the keys and the bins" is one clause.
    """
    joined_groups: list[list[Token]] = []
    pending_groups: list[list[Token]] = []
    for group in groups:
        if joined_groups and _takes_objects(joined_groups[-1]) and _is_enumerated_phrase(group):
            pending_groups.append(group)
            if _closes_enumeration(pending_groups):
                joined_groups[-1].extend(token for pending in pending_groups for token in pending)
                pending_groups = []
        else:
            joined_groups += [*pending_groups, list(group)]
            pending_groups = []
    return joined_groups + pending_groups


def join_second_objects(groups: Sequence[list[Token]]) -> list[list[Token]]:
    """Join a second object to its action: "cancel lawn service and pest control".

    In a longer run-on the phrase is more often an entry of its own, unless the action is to buy.
    """
    joined_groups: list[list[Token]] = []
    for group in groups:
        action = joined_groups[-1] if joined_groups else []
        is_object = group[0].separator == {"and"} and is_noun_phrase(group)
        if is_object and _takes_second_object(action, is_only_action=len(groups) == 2):
            action += group
        else:
            joined_groups.append(list(group))
    return joined_groups


def _takes_second_object(action: Sequence[Token], is_only_action: bool) -> bool:
    verb = get_opening_verb(action)
    if verb is None or has_word_class(action, DATE, "preposition"):
        return False
    return verb not in CONTACT_VERBS if is_only_action else verb == "buy"


def is_noun_phrase(tokens: Sequence[Token]) -> bool:
    """Return whether `tokens` name a thing, with no verb of their own and no date."""
    starts_with_verb = tokens[0].word_class in VERB_CLASSES and len(tokens) > 1
    return (
        tokens[0].word_class in NOUN_PHRASE_CLASSES
        and not starts_with_verb
        and all(token.word_class not in FINITE_CLASSES and token.word != DATE for token in tokens)
    )


def _takes_objects(tokens: Sequence[Token]) -> bool:
    has_preposition = has_word_class(tokens, "preposition")
    return tokens[-1].word != DATE and (has_preposition or not is_noun_phrase(tokens))


def _is_enumerated_phrase(tokens: Sequence[Token]) -> bool:
    separator = tokens[0].separator
    is_object = is_noun_phrase(tokens) or _is_summary(tokens)
    return bool(separator) and separator <= ENUMERATION_SEPARATORS and is_object


def _is_summary(tokens: Sequence[Token]) -> bool:
    return " ".join(token.word for token in tokens) in SUMMARY_PHRASES


def _closes_enumeration(groups: Sequence[Sequence[Token]]) -> bool:
    """Return whether `groups` start after a comma alone and end with "and …" or "the lot"."""
    is_closed = any("and" in token.separator for token in groups[-1]) or _is_summary(groups[-1])
    return is_closed and "and" not in groups[0][0].separator
