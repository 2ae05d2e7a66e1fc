"""Decides whether two neighbouring clauses are about the same item."""

import re
from collections.abc import Sequence
from itertools import pairwise

from meantime.sorting.language.tokens import (
    DATE,
    INTENT,
    LEAD_INS,
    LINK,
    MODIFIER_CLASSES,
    QUOTATION,
    Token,
    has_word_class,
)
from meantime.sorting.language.topics import get_noun_stems, get_topics
from meantime.sorting.language.word_classes import NOUN_CLASSES, PERSON_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.cues import (
    CLOSING_WORDS,
    COMPLETE_VERBS,
    REMEDY_OBJECTS,
    REMEDY_VERBS,
    TRANSFER_VERBS,
    VAGUE_ACTION_WORDS,
)
from meantime.sorting.splitting.dated_statements import states_obligation
from meantime.sorting.splitting.roles import reports_request
from meantime.sorting.splitting.thought import Clause, Role, Thought

BACK_REFERENCES = frozenset({"it", "them", "him", "her", "one", "ones", "that", "those", "they"})
DATING_WORDS = frozenset(
    {"latest", "earliest", "happen", "deadline", "done", "finished"} | {"aiming", "cutoff", "valid"}
)
CLOCK_TIME = re.compile(r"\d ?[ap]\.?m\b|\bat \d", re.IGNORECASE)
OBJECT_CLASSES = NOUN_CLASSES | {"gerund", "genitive", LINK, QUOTATION}
THING_CLASSES = OBJECT_CLASSES - PERSON_CLASSES


def answers_thought(clause: Clause, thought: Thought, next_clause: Clause | None) -> bool:
    """Return whether `clause` says what to do about `thought`, which so far has no action."""
    statement = thought.clause
    if _changes_subject(clause) or (statement.role is Role.ITEM and _has_action(statement)):
        return False
    if "stop" in clause.separator and any(map(_is_consequence, thought.following_context)):
        return False
    if DATE in statement.words and _is_separate_from_event(clause, statement):
        return False
    if clause.role is not Role.ITEM:
        is_own_plan = statement.tokens[0].word_class == "first_person_verb"
        return _admits_delay(clause, statement) and DATE in statement.words and not is_own_plan
    if _is_consequence(clause) or is_vague_action(clause) or _refers_back(clause):
        return True
    if statement.role is Role.FINISHED:
        is_retry = "again" in clause.words and not _get_objects(clause)
        return clause.tokens[0].word_class == "subject" or _is_bare_remedy(clause) or is_retry
    completes_sentence = _has_action(clause) and _is_whole_sentence(thought, clause, next_clause)
    if statement.role is not Role.ITEM:
        return (
            completes_sentence
            or "dash" in clause.separator
            or _is_bare_remedy(clause)
            or _shares_subject(clause.tokens, thought.tokens)
        )
    repeats_thing = get_noun_stems(thought.tokens) == get_noun_stems(clause.tokens) != set()
    is_pointed_to = "dash" in clause.separator and DATE not in statement.words
    needs_object = (completes_sentence and not _get_objects(clause)) or (
        clause.separator in ({"comma"}, {"dash"}) and _is_bare_remedy(clause)
    )
    return _has_action(clause) and (repeats_thing or is_pointed_to or needs_object)


def continues_thought(clause: Clause, thought: Thought, next_clause: Clause | None) -> bool:
    """Return whether `clause` only adds to `thought`."""
    leads_to_action = bool(
        next_clause and next_clause.role is Role.ITEM and _is_consequence(next_clause)
    )
    if clause.role is Role.DETAIL:
        return not (leads_to_action and "stop" in clause.separator and _get_objects(clause))
    if Role.FINISHED in (clause.role, thought.clause.role) or _changes_subject(clause):
        return False
    if not leads_to_action and _only_dates_thought(clause, thought):
        return True
    if clause.role is Role.ITEM:
        lacks_subject = clause.words[0] in ("need", "needs") and not get_noun_stems(clause.tokens)
        is_dependent = _refers_back(clause) or ("dash" in clause.separator and _has_action(clause))
        # In "read it and then reply to him by Friday" the date belongs to the reply alone.
        follows_dated_sentence = "stop" in clause.separator and DATE in thought.clause.words
        is_later_action = DATE in clause.words and (
            "then" in clause.separator or follows_dated_sentence
        )
        return (
            is_vague_action(clause)
            or (lacks_subject and "and" in clause.separator)
            or (is_dependent and not is_later_action and not _get_objects(clause))
        )
    if leads_to_action:
        return not _get_objects(clause)
    if clause.tokens[0].word_class in ("subject", "subject_verb", "subordinator"):
        return True
    if "and" in clause.separator and thought.clause.role is Role.ITEM:
        repeats_noun = bool(get_noun_stems(clause.tokens) & get_noun_stems(thought.tokens))
        return repeats_noun or (_refers_back(clause) and not _get_objects(clause))
    return (
        not clause.separator.isdisjoint(("dash", "but"))
        or clause.words[0] in ("it", "her", "his", "their")
        or _shares_subject(clause.tokens, thought.tokens)
    )


def is_vague_action(clause: Clause) -> bool:
    """Return whether `clause` is like "I really need to get that done by Friday"."""
    specific_words = [token.word for token in _remove_modifiers(clause.tokens)]
    has_lead_in = clause.tokens[0].word in LEAD_INS
    has_pronoun = "this" in specific_words or not BACK_REFERENCES.isdisjoint(specific_words)
    return VAGUE_ACTION_WORDS.issuperset(specific_words) and (
        has_lead_in or has_pronoun or specific_words == ["check"]
    )


def _only_dates_thought(clause: Clause, thought: Thought) -> bool:
    """Return whether `clause` is like "needs to happen today" or "enrolment closes on Friday"."""
    if DATE not in clause.words or DATE in thought.clause.words or "and" in clause.separator:
        return False
    is_unrelated = not _shares_subject(clause.tokens, thought.tokens)
    if is_unrelated and states_obligation(clause.tokens):
        return False
    has_own_subject = (
        is_unrelated and "stop" in clause.separator and len(get_noun_stems(clause.tokens)) > 1
    )
    is_closing = not (has_own_subject or CLOSING_WORDS.isdisjoint(clause.words[1:]))
    names_nothing = COMPLETE_VERBS.isdisjoint(clause.words) and DATING_WORDS.issuperset(
        _get_objects(clause)
    )
    is_demand = any(
        verb in ("wants", "needs") and pronoun in ("it", "them")
        for verb, pronoun in pairwise(clause.words)
    )
    return is_closing or is_demand or (names_nothing and not _has_action(clause))


def _is_separate_from_event(clause: Clause, event: Clause) -> bool:
    """Return whether `clause` is a task of its own after a sentence that dates `event`."""
    shares_noun = bool(get_noun_stems(clause.tokens) & get_noun_stems(event.tokens))
    has_own_day = DATE in clause.words and reports_request(event.tokens)
    follows_appointment = CLOCK_TIME.search(event.text) and _get_objects(clause) and not shares_noun
    return "stop" in clause.separator and bool(
        clause.is_undated or has_own_day or follows_appointment
    )


def _is_consequence(clause: Clause) -> bool:
    return "so" in clause.separator or clause.text.lower().startswith(("which means", "that means"))


def _changes_subject(clause: Clause) -> bool:
    is_addition = clause.words[-1] == "too" or clause.words[-2:] == ["as", "well"]
    is_further_item = is_addition and bool(_get_objects(clause))
    follows_interjection = "oh" in clause.separator and "it" not in clause.words[:2]
    return is_further_item or follows_interjection or "also" in clause.separator


def _admits_delay(clause: Clause, statement: Clause) -> bool:
    """Accept "and I still haven't picked a plan", but not "and I haven't called Mum"."""
    is_own = clause.words[0] in ("i", "we", "still", "haven't")
    is_admission = clause.role is Role.SITUATION and is_own and "haven't" in clause.words
    has_name = has_word_class(clause.tokens, *PERSON_CLASSES)
    is_unrelated = has_name and not _shares_subject(clause.tokens, statement.tokens)
    return is_admission and "stop" not in clause.separator and not is_unrelated


def _is_whole_sentence(thought: Thought, clause: Clause, next_clause: Clause | None) -> bool:
    """Return whether the sentence is just `thought`, a comma and `clause`."""
    opening = thought.clause.separator
    ends_sentence = next_clause is None or "stop" in next_clause.separator
    starts_sentence = "stop" in opening or thought.clause.offset == 0
    return starts_sentence and clause.separator == {"comma"} and ends_sentence


def _remove_modifiers(tokens: Sequence[Token]) -> list[Token]:
    return [token for token in tokens if token.word_class not in MODIFIER_CLASSES]


def _get_predicate(clause: Clause) -> list[Token]:
    """Return the tokens from the clause's verb on: those after its lead-in, if it has one."""
    start_index = clause.words.index(INTENT) if INTENT in clause.words else 0
    tokens = _remove_modifiers(clause.tokens[start_index:])
    return tokens or clause.tokens


def _has_action(clause: Clause) -> bool:
    head, *rest = _get_predicate(clause)
    is_subject = head.word_class != "verb" and has_word_class(rest[:2], "finite")
    return (
        (head.word_class in VERB_CLASSES and not is_subject)
        or head.word == "have"
        or "need" in clause.words[:2]
    )


def _get_objects(clause: Clause) -> list[str]:
    predicate = _get_predicate(clause)
    tokens = predicate[1:] if predicate[0].word_class in VERB_CLASSES else predicate
    return [token.word for token in tokens if token.word_class in OBJECT_CLASSES]


def _refers_back(clause: Clause) -> bool:
    """Return whether a pronoun occurs in `clause` before any noun that it could stand for."""
    tokens = _get_predicate(clause)
    has_person = False
    for index, token in enumerate(tokens[1:], start=1):
        if token.word in BACK_REFERENCES:
            if has_person and token.word not in ("it", "them"):
                return False
            following_classes = {later.word_class for later in tokens[index + 1 : index + 2]}
            precedes_noun = following_classes & (OBJECT_CLASSES | {"adjective", "feeling"})
            return not (token.word in ("that", "those", "one") and precedes_noun)
        if token.word_class in THING_CLASSES or token.word_class == "subordinator":
            return False
        has_person |= token.word_class in PERSON_CLASSES
    return False


def _is_bare_remedy(clause: Clause) -> bool:
    """Return whether `clause` is like "need to renew", "buy more" or "get someone out"."""
    verb = _get_predicate(clause)[0].word
    if verb in TRANSFER_VERBS and len(_remove_modifiers(clause.tokens)) == 1:
        return True
    if verb not in REMEDY_VERBS and verb != "need":
        return False
    asks_for_help = not {"someone", "somebody"}.isdisjoint(clause.words)
    has_quality = has_word_class(clause.tokens[-1:], "adjective", "feeling")
    return asks_for_help or (REMEDY_OBJECTS.issuperset(_get_objects(clause)) and not has_quality)


def _shares_subject(tokens: Sequence[Token], other_tokens: Sequence[Token]) -> bool:
    return bool(
        get_noun_stems(tokens) & get_noun_stems(other_tokens)
        or get_topics(tokens) & get_topics(other_tokens)
    )
