"""Groups the clauses of a row into thoughts, and discards chatter and finished things."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import zip_longest

from meantime.sorting.language.tokens import DATE, has_word_class
from meantime.sorting.language.topics import get_noun_stems
from meantime.sorting.splitting.date_scope import find_governing_dates
from meantime.sorting.splitting.ellipsis import find_omitted_verb
from meantime.sorting.splitting.links import answers_thought, continues_thought
from meantime.sorting.splitting.thought import Clause, Role, Thought


def group_clauses(clauses: Sequence[Clause]) -> list[Thought]:
    """Return the thoughts of `clauses`, in order. Some may be background: see `fold_background`."""
    thoughts: list[Thought] = []
    open_thought: Thought | None = None
    governing_dates = find_governing_dates(clauses)
    for clause, next_clause, date_text in zip_longest(clauses, clauses[1:], governing_dates):
        if clause.role is Role.CHATTER:
            continue
        if open_thought and (verb := find_omitted_verb(clause, open_thought)):
            item_clause = replace(clause, role=Role.ITEM)
            open_thought = Thought(item_clause, omitted_verb=verb, opening_date=date_text)
            thoughts.append(open_thought)
        elif clause.role is Role.RETRACTION:
            thoughts = [thought for thought in thoughts if thought is not open_thought]
            # The reason that often follows a retraction is discarded with it.
            open_thought = Thought(replace(clause, role=Role.FINISHED))
            thoughts.append(open_thought)
        elif open_thought and answers_thought(clause, open_thought, next_clause):
            open_thought.preceding_context = open_thought.clauses
            open_thought.clause = clause
            open_thought.following_context = []
        elif open_thought and continues_thought(clause, open_thought, next_clause):
            open_thought.following_context.append(clause)
        elif clause.role is not Role.DETAIL or get_noun_stems(clause.tokens):
            open_thought = Thought(clause, opening_date=date_text)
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


def promote_background(entry_thoughts: Sequence[Thought]) -> None:
    """Make an item of a bulleted entry that holds only background: it is no note on another."""
    if entry_thoughts and all(map(_is_background, entry_thoughts)):
        entry_thoughts[0].clause = replace(entry_thoughts[0].clause, role=Role.ITEM)


def _is_background(thought: Thought) -> bool:
    """Return whether nothing in `thought` asks for action, as a deadline in a detail would."""
    has_deadline = any(DATE in clause.words for clause in thought.following_context)
    has_deadline |= thought.clause.role is Role.DETAIL and DATE in thought.clause.words
    has_situation = any(clause.role is Role.SITUATION for clause in thought.clauses)
    has_action = any(map(_asks_for_action, thought.following_context))
    is_remark = thought.clause.role in (Role.BACKGROUND, Role.DETAIL)
    return is_remark and not (has_deadline or has_situation or has_action)


def _asks_for_action(clause: Clause) -> bool:
    """Accept an item, and a detail such as "needs replacing"."""
    states_need = clause.words[0] == "needs" and has_word_class(clause.tokens[1:2], "gerund")
    return clause.role is Role.ITEM or states_need
