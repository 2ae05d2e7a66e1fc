"""Lists the ways to break a title into steps, best first, before they are fitted to a gap."""

from collections.abc import Iterator, Sequence

from meantime.fields import ItemKind
from meantime.sorting.contract import StepsInput
from meantime.sorting.steps.inflection import capitalize_first_letter
from meantime.sorting.steps.interpretation import interpret_event, interpret_title
from meantime.sorting.steps.library import RecipeStep, load_library
from meantime.sorting.steps.lists import build_list_steps, extract_list
from meantime.sorting.steps.matching import Interpretation, Match, extract_phrases, match_clause
from meantime.sorting.steps.parsing import Clause, parse_verb_clause, split_clauses
from meantime.sorting.steps.slots import build_slots, convert_to_second_person, fill_templates
from meantime.sorting.steps.spelling import is_surname, is_unlisted_common_word
from meantime.sorting.steps.tokens import Token, join_keys, join_tokens, tokenize_title
from meantime.sorting.steps.word_order import normalize_word_order

_MAX_COMBINED_STEP_COUNT = 7
_MAX_LABEL_WORD_COUNT = 3


def generate_candidates(steps_input: StepsInput) -> Iterator[list[RecipeStep]]:
    """Yield at least two non-empty lists of steps."""
    title, kind = steps_input.title, steps_input.kind
    title_tokens = tokenize_title(title)
    tokens = normalize_word_order(title_tokens)
    if not tokens or _is_foreign(tokens):
        yield from fill_fallbacks("foreign", {"title": title.strip() or "…"})
        return
    if len(title_tokens) > 2 and join_keys(title_tokens[:2]) == "how to":
        yield from _generate_how_to_candidates(title_tokens[2:])
        return
    heading, entries = extract_list(title, steps_input.notes)
    if entries and all(interpret_title(entry).clause.verb for entry in entries):
        yield [_summarize_clause(entry) for entry in entries]
    elif list_steps := build_list_steps(heading, entries):
        yield list_steps
    clauses = split_clauses(tokens)
    if len(clauses) > 1:
        yield _combine_clauses(clauses)
        title = join_tokens(tokens)
        yield from fill_fallbacks(f"{kind}_command", {"title": title, "action": title})
    else:
        yield from _generate_clause_candidates(tokens, kind, steps_input.is_scheduled)


def fill_fallbacks(name: str, slots: dict[str, str]) -> list[list[RecipeStep]]:
    return [fill_templates(templates, slots) for templates in load_library().fallbacks[name]]


def _generate_how_to_candidates(tokens: Sequence[Token]) -> Iterator[list[RecipeStep]]:
    """The user does not know how, so one step that repeats the title is no answer."""
    if clause := parse_verb_clause(normalize_word_order(tokens)):
        # As for an idea, only a recipe of several steps explains anything.
        yield from _fill_recipes(match_clause(clause), "idea")
    title = join_tokens(convert_to_second_person(tokens))
    yield from fill_fallbacks("how_to", {"title": title})


def _generate_clause_candidates(
    tokens: Sequence[Token], kind: ItemKind = "task", is_scheduled: bool = False
) -> Iterator[list[RecipeStep]]:
    interpretation = interpret_title(tokens)
    # Nobody has to look up how to finish what they have already begun.
    if _is_bare_label(interpretation, kind) or interpretation.clause.verb.startswith("finish "):
        kind = "task"
    if is_scheduled and _needs_booking(interpretation):
        yield from _fill_recipes(interpret_event(interpretation.clause), kind)
    if kind != "idea" or _is_concrete(interpretation):
        yield from _fill_recipes(interpretation, kind)
    if interpretation.clause.verb:
        is_project = kind == "goal" and _has_end_result(interpretation.clause)
        name = "project_command" if is_project else f"{kind}_command"
        yield from fill_fallbacks(name, build_slots(interpretation.clause))
        return
    slots = build_slots(interpretation.clause) | {"title": join_tokens(tokens)}
    if kind == "task":
        yield from fill_fallbacks(_choose_noun_fallback(interpretation.clause), slots)
    yield from fill_fallbacks(f"{kind}_noun", slots)


def _has_end_result(clause: Clause) -> bool:
    """Tell "open a shop", which needs a plan, from "be a better cook", which needs check-ins."""
    is_ongoing = clause.verb in load_library().grammar["ongoing_verbs"]
    return clause.has_indefinite_object and not is_ongoing


def _is_concrete(interpretation: Interpretation) -> bool:
    """Whether an idea is definite enough for a recipe: "sell a canoe", but not "sell things"."""
    clause = interpretation.clause
    return bool(clause.verb) and (clause.has_indefinite_object or interpretation.specificity > 0)


def _is_bare_label(interpretation: Interpretation, kind: ItemKind) -> bool:
    """Whether a verbless title says too little to be planned as a goal or weighed as an idea."""
    clause = interpretation.clause
    if clause.verb or kind not in ("goal", "idea"):
        return False
    is_short = len(clause.complement_tokens) <= _MAX_LABEL_WORD_COUNT
    return is_short and not _has_aspiration_cue(clause)


def _has_aspiration_cue(clause: Clause) -> bool:
    cues = load_library().grammar["aspiration_cues"]
    return any(token.lower in cues or token.text.isdigit() for token in clause.complement_tokens)


def _choose_noun_fallback(clause: Clause) -> str:
    """Return the name of the fallback for a task without a verb."""
    library = load_library()
    if any(token.lower in library.grammar["fault_markers"] for token in clause.complement_tokens):
        return "task_fault"
    if clause.is_statement or clause.is_followed_by_article:
        return "task_statement"
    *modifiers, head = clause.object_tokens
    if head.key in library.nouns["activity"]:
        return "task_activity"
    phrases = extract_phrases(modifiers)
    for domain, words in library.words_by_domain.items():
        if not words.isdisjoint(phrases):
            return f"task_{domain}"
    if head.text.isupper() or is_surname(head.lower):
        return "task_name"
    is_common_noun = head.key in library.known_nouns or is_unlisted_common_word(head.key)
    return "task_common_noun" if is_common_noun else "task_unknown"


def _needs_booking(interpretation: Interpretation) -> bool:
    """Whether the title names an event that, without a date, would be booked or planned."""
    grammar = load_library().grammar
    verb, matches = interpretation.clause.verb, interpretation.matches
    if not matches:
        return not verb and not interpretation.clause.is_statement
    is_event = not verb or verb in grammar["attending_verbs"]
    return is_event and matches[0].recipe.default_verb in grammar["booking_verbs"]


def _fill_recipes(interpretation: Interpretation, kind: ItemKind) -> Iterator[list[RecipeStep]]:
    for match in interpretation.matches:
        slots = build_slots(interpretation.clause, match.recipe.default_verb)
        for templates in match.recipe.plans:
            steps = fill_templates(templates, slots)
            if not steps:
                break
            if _suits_kind(match, len(steps), kind, interpretation.clause):
                yield steps


def _suits_kind(match: Match, step_count: int, kind: ItemKind, clause: Clause) -> bool:
    """A goal or an idea needs more than the steps of an errand that shares its verb."""
    is_plain_job = kind == "project" or (kind == "goal" and not _has_aspiration_cue(clause))
    if kind == "task" or (is_plain_job and match.specificity):
        return True
    # An errand's `alternative` suits "hang the bat house", but not "organize a conference".
    is_job_at_hand = kind == "project" and not clause.has_indefinite_object
    return step_count > 1 and (is_job_at_hand or len(match.recipe.plans[0]) > 1)


def _combine_clauses(clauses: Sequence[Sequence[Token]]) -> list[RecipeStep]:
    """Return the steps of every clause in turn, or one step a clause if they are too many."""
    steps: list[RecipeStep] = []
    for tokens in clauses:
        # "Wash and fold laundry": "Fold the laundry and put it away" covers "Fold the laundry".
        steps += [
            step
            for step in next(_generate_clause_candidates(tokens))
            if not any(f"{earlier.text} ".startswith(f"{step.text} ") for earlier in steps)
        ]
    if len(steps) <= _MAX_COMBINED_STEP_COUNT:
        return steps
    return [_summarize_clause(tokens) for tokens in clauses]


def _summarize_clause(tokens: Sequence[Token]) -> RecipeStep:
    """Return one step for the command in `tokens`, which takes as long as its recipe."""
    steps = next(_generate_clause_candidates(tokens))
    if len(steps) == 1:
        return steps[0]
    text = capitalize_first_letter(join_tokens(tokens))
    return RecipeStep(text, sum(step.minutes for step in steps))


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
