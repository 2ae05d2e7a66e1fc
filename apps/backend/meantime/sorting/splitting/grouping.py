"""Groups the clauses of a row into thoughts, and discards chatter and finished things."""

from collections.abc import Sequence
from dataclasses import replace

from meantime.sorting.language.tokens import DATE, INTENT, MODAL, Token
from meantime.sorting.language.topics import get_noun_stems, get_topics
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.cues import REMEDY_OBJECTS, REMEDY_VERBS, VAGUE_ACTION_WORDS
from meantime.sorting.splitting.date_scope import find_governing_dates
from meantime.sorting.splitting.thought import Clause, Role, Thought

BACK_REFERENCES = frozenset({"it", "them", "him", "her", "one", "ones", "that", "those", "they"})
NEW_SUBJECT_SEPARATORS = frozenset({"also", "oh"})
UNSPECIFIC_CLASSES = frozenset({INTENT, MODAL, DATE, "adverb"})


def group_clauses(clauses: Sequence[Clause]) -> list[Thought]:
    """Return the thoughts of `clauses`, in order. Some may be background: see `fold_background`."""
    thoughts: list[Thought] = []
    open_thought: Thought | None = None
    for clause, date_text in zip(clauses, find_governing_dates(clauses), strict=True):
        if clause.role is Role.CHATTER:
            continue
        if clause.role is Role.RETRACTION:
            thoughts = [thought for thought in thoughts if thought is not open_thought]
            # The reason that often follows a retraction is discarded with it.
            open_thought = Thought(replace(clause, role=Role.FINISHED))
            thoughts.append(open_thought)
        elif open_thought and _answers_situation(clause, open_thought):
            open_thought.preceding_context = open_thought.clauses
            open_thought.clause = clause
            open_thought.following_context = []
        elif open_thought and _continues_thought(clause, open_thought):
            open_thought.following_context.append(clause)
        elif clause.role is not Role.DETAIL or _names_something(clause):
            open_thought = Thought(clause, headings=(date_text,) if date_text else ())
            thoughts.append(open_thought)
    return [thought for thought in thoughts if thought.clause.role is not Role.FINISHED]


def fold_background(thoughts: Sequence[Thought]) -> list[Thought]:
    """Move each background thought into the notes of the next item, or else of the last one.

    With no item to hold it, background stays as an item, so that its text is not lost.
    """
    items: list[Thought] = []
    background: list[Clause] = []
    for thought in thoughts:
        if _is_background(thought):
            background += thought.clauses
        else:
            thought.background, background = background, []
            items.append(thought)
    if not items:
        return list(thoughts)
    items[-1].background += background
    return items


def _is_background(thought: Thought) -> bool:
    """Return whether nothing in `thought` asks for action, as a deadline in a detail would."""
    has_deadline = any(DATE in clause.words for clause in thought.following_context)
    has_situation = any(clause.role is Role.SITUATION for clause in thought.clauses)
    is_remark = thought.clause.role in (Role.BACKGROUND, Role.DETAIL)
    return is_remark and not has_deadline and not has_situation


def _answers_situation(clause: Clause, thought: Thought) -> bool:
    """Return whether `clause` says what to do about a thought that so far has no action."""
    if clause.role is not Role.ITEM or not _lacks_action(thought):
        return False
    if not clause.separator.isdisjoint(NEW_SUBJECT_SEPARATORS):
        return False
    if is_vague_action(clause) or _refers_back(clause):
        return True
    if thought.clause.role is Role.ITEM:
        repeats_thing = get_noun_stems(thought.tokens) == get_noun_stems(clause.tokens) != set()
        is_pointed_to = "dash" in clause.separator and DATE not in thought.clause.words
        return "so" in clause.separator or (
            _has_action(clause) and (repeats_thing or is_pointed_to)
        )
    if thought.clause.role is Role.FINISHED:
        return (
            "so" in clause.separator
            or clause.tokens[0].word_class == "subject"
            or _is_bare_remedy(clause)
        )
    return (
        "so" in clause.separator
        or "dash" in clause.separator
        or _is_bare_remedy(clause)
        or _shares_subject(clause.tokens, thought.tokens)
    )


def _continues_thought(clause: Clause, thought: Thought) -> bool:
    if clause.role is Role.DETAIL:
        return True
    is_finished = Role.FINISHED in (clause.role, thought.clause.role)
    if is_finished or not clause.separator.isdisjoint(NEW_SUBJECT_SEPARATORS):
        return False
    if clause.role is Role.ITEM:
        is_same_matter = _refers_back(clause) and not _names_something(clause)
        return is_vague_action(clause) or is_same_matter
    if "and" in clause.separator and thought.clause.role is Role.ITEM:
        return bool(get_noun_stems(clause.tokens) & get_noun_stems(thought.tokens))
    return (
        not clause.separator.isdisjoint(("dash", "but"))
        or clause.tokens[0].word_class in ("subject", "subject_verb", "subordinator")
        or clause.words[0] in ("it", "her", "his", "their")
        or _shares_subject(clause.tokens, thought.tokens)
    )


def _lacks_action(thought: Thought) -> bool:
    return thought.clause.role is not Role.ITEM or not _has_action(thought.clause)


def _get_head(clause: Clause) -> Token:
    specific_tokens = (
        token for token in clause.tokens if token.word_class not in UNSPECIFIC_CLASSES
    )
    return next(specific_tokens, clause.tokens[0])


def _has_action(clause: Clause) -> bool:
    head = _get_head(clause)
    return head.word_class in VERB_CLASSES or head.word == "have" or "need" in clause.words[:2]


def is_vague_action(clause: Clause) -> bool:
    """Return whether `clause` is like "I really need to get that done by Friday"."""
    specific_words = [t.word for t in clause.tokens if t.word_class not in UNSPECIFIC_CLASSES]
    has_lead_in = clause.tokens[0].word in (INTENT, MODAL)
    return VAGUE_ACTION_WORDS.issuperset(specific_words) and (
        has_lead_in or not BACK_REFERENCES.isdisjoint(specific_words)
    )


def _refers_back(clause: Clause) -> bool:
    """Return whether a pronoun occurs in `clause` before any noun that it could stand for."""
    head = _get_head(clause)
    for index, token in enumerate(clause.tokens):
        if token.word in BACK_REFERENCES and token is not head:
            following = clause.tokens[index + 1 : index + 2]
            is_determiner = token.word in ("that", "those", "one") and any(
                next_token.word_class in NOUN_CLASSES | {"adjective"} for next_token in following
            )
            return not is_determiner
        if token.word_class in NOUN_CLASSES | {"subordinator"} and token is not head:
            return False
    return False


def _names_something(clause: Clause) -> bool:
    head = _get_head(clause)
    return bool(
        get_noun_stems(
            token
            for token in clause.tokens
            if token is not head or token.word_class not in VERB_CLASSES
        )
    )


def _is_bare_remedy(clause: Clause) -> bool:
    """Return whether `clause` is like "need to renew" or "buy more"."""
    head = _get_head(clause)
    if head.word not in REMEDY_VERBS and head.word != "need":
        return False
    nouns = [t.word for t in clause.tokens if t is not head and t.word_class in NOUN_CLASSES]
    return REMEDY_OBJECTS.issuperset(nouns) or not {"someone", "somebody"}.isdisjoint(clause.words)


def _shares_subject(tokens: Sequence[Token], other_tokens: Sequence[Token]) -> bool:
    return bool(
        get_noun_stems(tokens) & get_noun_stems(other_tokens)
        or get_topics(tokens) & get_topics(other_tokens)
    )
