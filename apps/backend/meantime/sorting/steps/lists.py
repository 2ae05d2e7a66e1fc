"""Reads the list in an item's notes or title, and writes steps that name its entries."""

import re
from collections.abc import Sequence
from dataclasses import replace

from meantime.sorting.steps.interpretation import interpret_title
from meantime.sorting.steps.library import RecipeStep, load_library
from meantime.sorting.steps.tokens import Token, join_tokens, tokenize_title

_MIN_ENTRY_COUNT = 2
_MAX_ENTRY_COUNT = 30
_ENTRIES_PER_STEP = 6
_STEP_MINUTES = 5
_STORE_TRIP_MINUTES = 10
_LIST_LINE = re.compile(r"^[ \t]*(?:[-*•]|\d+[.)])[ \t]+(?:\[ \] )?(?!\[)(\S.*)", re.MULTILINE)
_ENTRY_SEPARATOR = re.compile(r",(?: and)? ")


def extract_list(title: str, notes: str | None) -> tuple[list[Token], list[list[Token]]]:
    """Return the heading and the unticked entries of a list; no entries if there is no list."""
    heading, _, inline_list = title.replace(" - ", ": ").partition(": ")
    lines = _LIST_LINE.findall(notes or "") or _ENTRY_SEPARATOR.split(inline_list)
    if not _MIN_ENTRY_COUNT <= len(lines) <= _MAX_ENTRY_COUNT:
        return [], []
    return tokenize_title(heading), [tokens for tokens in map(tokenize_title, lines) if tokens]


def build_list_steps(
    heading: Sequence[Token], entries: Sequence[Sequence[Token]]
) -> list[RecipeStep]:
    """Return steps such as "Buy eggs, milk and rice", if `heading` is about buying or packing."""
    verb = _find_list_verb(heading) if heading else None
    if not verb:
        return []
    names = [join_tokens(entry) for entry in entries]
    groups = [names[i : i + _ENTRIES_PER_STEP] for i in range(0, len(names), _ENTRIES_PER_STEP)]
    steps = [RecipeStep(f"{verb} {_join_names(group)}", _STEP_MINUTES) for group in groups]
    if verb == "Buy":
        steps[0] = replace(steps[0], minutes=_STEP_MINUTES + _STORE_TRIP_MINUTES)
    return steps


def _find_list_verb(heading: Sequence[Token]) -> str | None:
    """Return the verb for the entries, by a word of `heading` or by the usual verb of its noun."""
    words = [token.lower for token in heading]
    default_verbs = [match.recipe.default_verb for match in interpret_title(heading).matches[:1]]
    list_verbs = load_library().list_verbs
    return next((list_verbs[word] for word in words + default_verbs if word in list_verbs), None)


def _join_names(names: Sequence[str]) -> str:
    *leading_names, last_name = names
    if not leading_names or " and " in last_name:
        return ", ".join(names)
    return f"{', '.join(leading_names)} and {last_name}"
