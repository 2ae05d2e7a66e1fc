"""Corrects clause roles that depend on the neighbouring clauses of a sentence."""

import re
from collections.abc import Sequence
from dataclasses import replace

from meantime.sorting.language.tokens import INTENT, LEAD_INS, MODAL, has_word_class
from meantime.sorting.language.topics import get_noun_stems
from meantime.sorting.language.word_classes import PERSON_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.cues import COMPLETION_PHRASES, GREETINGS, SIGN_OFFS
from meantime.sorting.splitting.dated_statements import states_obligation
from meantime.sorting.splitting.links import BACK_REFERENCES
from meantime.sorting.splitting.retractions import is_explained_retraction
from meantime.sorting.splitting.thought import Clause, Role

WEAK_SEPARATORS = frozenset({"comma", "dash", "colon", "but", "hesitation"})
OPENING_SEPARATORS = frozenset({"stop", "semicolon", "and", "also", "oh", "then"})
SALUTATIONS = GREETINGS | SIGN_OFFS
MAX_NAME_TOKEN_COUNT = 3
NEGATION = re.compile(r"n'?t\b|\b(?:not|never|nobody)\b", re.IGNORECASE)
ADVERBIAL_PHRASE = re.compile(r"(in the )?(long|longer|short)[ -]term|\w+[ -]wise", re.IGNORECASE)
ADVERBIAL_OPENERS = frozenset({"following", "after", "given", "regarding", "besides"})
PRONOUN_SUBJECT_CLASSES = ("subject", "subject_verb", "pronoun", "demonstrative", "first_person")


def resolve_remarks(clauses: Sequence[Clause], is_list_row: bool) -> list[Clause]:
    """Return the `clauses` of one sentence with each remark after the item that it is about."""
    resolved: list[Clause] = []
    for clause in clauses:
        previous = resolved[-1] if resolved else None
        if previous and len(resolved) == 1 and _is_opening_adverbial(previous, clause):
            previous = resolved[0] = replace(previous, role=Role.DETAIL)
        if previous and is_explained_retraction(previous.words, clause.tokens):
            resolved[-1] = replace(previous, role=Role.RETRACTION)
        elif previous and _withdraws_item(previous, clause):
            resolved.append(replace(clause, role=Role.RETRACTION))
        elif previous and _introduces_item(previous, clause, is_first=len(resolved) == 1):
            first_token = clause.tokens[0]._replace(separator=previous.separator)
            resolved.insert(-1, replace(clause, tokens=[first_token, *clause.tokens[1:]]))
        elif previous and _comments_on_item(clause, previous, is_list_row):
            resolved.append(replace(clause, role=Role.DETAIL))
        elif previous and _reopens_finished(previous, clause):
            resolved[-1:] = [
                replace(previous, role=Role.SITUATION),
                replace(clause, role=Role.DETAIL),
            ]
        elif previous and _gives_reason(previous, clause):
            resolved[-1:] = [replace(previous, role=Role.BACKGROUND), clause]
        elif previous and _states_remedy(previous, clause):
            resolved.append(replace(clause, role=Role.ITEM))
        elif _is_addressee(clause, previous):
            resolved.append(replace(clause, role=Role.CHATTER))
        elif _has_own_subject(clause):
            is_personal = clause.tokens[0].word_class == "first_person"
            resolved.append(
                replace(clause, role=Role.SITUATION if is_personal else Role.BACKGROUND)
            )
        else:
            resolved.append(clause)
    return resolved


def _has_pronoun_subject(clause: Clause) -> bool:
    return clause.tokens[0].word_class in PRONOUN_SUBJECT_CLASSES


def _is_opening_adverbial(opening: Clause, clause: Clause) -> bool:
    """Return whether `opening` is like the first words of "After the audit, we should hire"."""
    if clause.role is not Role.ITEM:
        return False
    is_condition = opening.tokens[0].word_class == "subordinator"
    is_adverbial = ADVERBIAL_PHRASE.fullmatch(opening.text)
    if (is_condition or is_adverbial) and not has_word_class(opening.tokens, *LEAD_INS, "verb"):
        return clause.separator <= {"comma"}
    is_fragment = opening.words[0] in ADVERBIAL_OPENERS
    return is_fragment and clause.words[0] in LEAD_INS and clause.separator == {"comma"}


def _introduces_item(remark: Clause, clause: Clause, is_first: bool) -> bool:
    """Return whether `remark` opens `clause`, as in "and no rush, but sell the pram"."""
    is_opening = is_first or not remark.separator.isdisjoint(OPENING_SEPARATORS)
    return (
        remark.role is Role.DETAIL
        and clause.role is Role.ITEM
        and is_opening
        and clause.separator <= WEAK_SEPARATORS
        and not _has_pronoun_subject(remark)
    )


def _comments_on_item(clause: Clause, previous: Clause, is_list_row: bool) -> bool:
    """Return whether `clause` explains the action before it: "ring Jo, I was rude"."""
    if previous.role is not Role.ITEM or not clause.separator & {"comma", "dash"}:
        return False
    if not clause.separator <= WEAK_SEPARATORS:
        return False
    if _cannot_stand_alone(clause):
        return INTENT not in clause.words
    if clause.role is Role.CHATTER:
        has_feeling = has_word_class(clause.tokens, "feeling")
        return clause.tokens[0].word_class == "first_person" and not has_feeling
    names_something = get_noun_stems(clause.tokens) or states_obligation(clause.tokens)
    if clause.role is Role.SITUATION and not names_something:
        return True
    is_statement = clause.role in (Role.SITUATION, Role.BACKGROUND) or "due" in clause.words
    is_reason = is_list_row or not {"was", "were"}.isdisjoint(clause.words)
    return is_reason and is_statement and previous.tokens[0].word_class in VERB_CLASSES


def _cannot_stand_alone(clause: Clause) -> bool:
    """Return whether `clause` is like "which I dread", "could be fun" or "from start to end"."""
    is_appraisal = clause.text.lower().startswith(("could be ", "might be ", "would be "))
    is_prepositional = clause.tokens[0].word_class == "preposition" and not has_word_class(
        clause.tokens, INTENT, MODAL, "verb", "verb_or_noun"
    )
    return clause.words[0] in ("which", "who") or is_appraisal or is_prepositional


def _withdraws_item(item: Clause, clause: Clause) -> bool:
    """Recognize "buy stamps, | no forget the stamps" and "I was going to iron | but Bo did it"."""
    if "forget" in clause.words[:3] and not NEGATION.search(clause.text):
        nouns = get_noun_stems(clause.tokens[clause.words.index("forget") + 1 :])
        is_order = not has_word_class(clause.tokens, "first_person", "to")
        return is_order and bool(nouns) and nouns <= get_noun_stems(item.tokens)
    was_planned = item.text.lower().startswith(("i was going to ", "i was gonna "))
    is_done = COMPLETION_PHRASES.occurs_in(clause.words) and not NEGATION.search(clause.text)
    return was_planned and is_done and "but" in clause.separator


def _gives_reason(remark: Clause, clause: Clause) -> bool:
    """Return whether `remark` only looked like chatter: "Friday is photo day, so iron a top"."""
    has_feeling = has_word_class(remark.tokens, "feeling")
    is_consequence = clause.role is Role.ITEM and clause.separator - {"comma"} == {"so"}
    names_something = bool(get_noun_stems(remark.tokens))
    return remark.role is Role.CHATTER and is_consequence and names_something and not has_feeling


def _states_remedy(previous: Clause, clause: Clause) -> bool:
    """Return whether `clause` is like the end of "the kids broke it, so we need a new one"."""
    follows_statement = previous.role in (Role.SITUATION, Role.BACKGROUND)
    return follows_statement and "so" in clause.separator and "need" in clause.words[:2]


def _reopens_finished(previous: Clause, clause: Clause) -> bool:
    """Return whether `clause` is like the end of "sent the form but forgot the photo"."""
    is_exception = "but" in clause.separator or "haven't" in clause.words
    is_remark = clause.role not in (Role.ITEM, Role.SITUATION)
    return previous.role is Role.FINISHED and is_exception and is_remark


def _is_addressee(clause: Clause, previous: Clause | None) -> bool:
    """Return whether `clause` is a pasted message's "Hi Sam", or the name in "Thanks, Ana"."""
    if previous and " ".join(previous.words) in SALUTATIONS:
        name_tokens = clause.tokens
    elif previous is None and clause.words[0] in SALUTATIONS:
        name_tokens = clause.tokens[1:]
    else:
        return False
    is_name = all(
        token.word_class in PERSON_CLASSES or token.word in ("all", "everyone")
        for token in name_tokens
    )
    is_short = 0 < len(name_tokens) <= MAX_NAME_TOKEN_COUNT
    is_capitalized = clause.text.istitle() and not has_word_class(name_tokens, "verb")
    is_group = clause.words[0] == "dear" and clause.tokens[-1].word_class in ("plural", "person")
    return is_short and (is_name or is_capitalized or is_group)


def _has_own_subject(clause: Clause) -> bool:
    """Return whether a detail has a subject of its own: "also Gran turns 90 soon"."""
    return (
        clause.role is Role.DETAIL
        and ("also" in clause.separator or clause.separator >= {"stop", "and"})
        and clause.tokens[0].word_class not in ("subject", "subject_verb")
        and BACK_REFERENCES.isdisjoint(clause.words)
        and bool(get_noun_stems(clause.tokens))
    )
