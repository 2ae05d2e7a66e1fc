"""Lists the ways to break a title into steps, best first, before they are fitted to a gap."""

from collections.abc import Iterator, Sequence

from meantime.fields import ItemKind
from meantime.sorting.contract import SuggestedStep
from meantime.sorting.steps.inflection import capitalize_first_letter
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.matching import Interpretation, interpret_title
from meantime.sorting.steps.parsing import move_verb_to_front, split_clauses
from meantime.sorting.steps.slots import build_slots, fill_templates
from meantime.sorting.steps.tokens import Token, join_tokens, tokenize_title

_MAX_COMBINED_STEP_COUNT = 7
_CLAUSE_STEP_MINUTES = 15


def generate_candidates(title: str, kind: ItemKind) -> Iterator[list[SuggestedStep]]:
    """Yield at least two non-empty lists of steps."""
    tokens = move_verb_to_front(tokenize_title(title))
    if not tokens or _is_foreign(tokens):
        yield from fill_fallbacks("foreign", {"title": title.strip() or "…"})
        return
    interpretation = interpret_title(tokens)
    clauses = split_clauses(tokens)
    if len(clauses) > 1:
        yield _combine_clauses(clauses)
    elif interpretation.specificity or kind != "idea":
        for steps in _fill_recipes(interpretation):
            if len(steps) > 1 or interpretation.specificity or kind == "task":
                yield steps
    slots = {**build_slots(interpretation.clause), "typed_title": join_tokens(tokens)}
    is_command = bool(interpretation.clause.verb) or _starts_with_unknown_verb(tokens)
    yield from fill_fallbacks(f"{kind}_{'command' if is_command else 'noun'}", slots)


def fill_fallbacks(name: str, slots: dict[str, str]) -> list[list[SuggestedStep]]:
    return [fill_templates(templates, slots) for templates in load_library().fallbacks[name]]


def _fill_recipes(interpretation: Interpretation) -> Iterator[list[SuggestedStep]]:
    for match in interpretation.matches:
        slots = build_slots(interpretation.clause, match.recipe.default_verb)
        if steps := fill_templates(match.recipe.steps, slots):
            yield steps


def _combine_clauses(clauses: Sequence[Sequence[Token]]) -> list[SuggestedStep]:
    """Return the steps of every clause in turn, or one step a clause if they are too many."""
    steps_by_clause = [next(generate_candidates(join_tokens(tokens), "task")) for tokens in clauses]
    if sum(map(len, steps_by_clause)) <= _MAX_COMBINED_STEP_COUNT:
        return list(dict.fromkeys(step for steps in steps_by_clause for step in steps))
    return [
        SuggestedStep(capitalize_first_letter(join_tokens(tokens)), _CLAUSE_STEP_MINUTES)
        for tokens in clauses
    ]


def _is_foreign(tokens: Sequence[Token]) -> bool:
    library = load_library()
    foreign_count = sum(
        token.lower in library.grammar["foreign_words"]
        or any(char.isalpha() and not char.isascii() for char in token.text)
        for token in tokens
    )
    english_count = sum(token.key in library.common_words for token in tokens)
    return (
        foreign_count > 0
        and foreign_count >= english_count
        and tokens[0].lower not in library.verbs
    )


def _starts_with_unknown_verb(tokens: Sequence[Token]) -> bool:
    """Whether the first word is followed or formed as only a verb is: "regrout the shower"."""
    if len(tokens) < 2:
        return False
    library = load_library()
    first_word = tokens[0].lower
    return (
        tokens[1].lower in library.grammar["verb_followers"]
        or first_word.endswith(("ize", "ify"))
        or (first_word[:2] in ("re", "un", "de") and first_word[2:].lstrip("-") in library.verbs)
    )
