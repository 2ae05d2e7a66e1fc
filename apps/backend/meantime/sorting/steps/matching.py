"""Finds the recipes that apply to a title, by its verb and the head noun of its object."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from meantime.sorting.language.word_statistics import get_association
from meantime.sorting.steps.library import ANY_OBJECT, NO_OBJECT, Recipe, load_library
from meantime.sorting.steps.parsing import (
    CONJUNCTIONS,
    Clause,
    parse_action_noun_clause,
    parse_noun_clause,
    parse_verb_clause,
)
from meantime.sorting.steps.tokens import Token, join_keys

_MAX_OBJECT_WORD_COUNT = 4
_MIN_COMPOUND_ASSOCIATION = 1.5
"""How much likelier a noun is after the first word of its compound, as a base-10 logarithm."""


@dataclass(frozen=True)
class Match:
    recipe: Recipe
    object_key: str
    """The recipe's object that the title's object ends with, or a wildcard."""

    @property
    def object_word_count(self) -> int:
        return 0 if self.object_key == ANY_OBJECT else len(self.object_key.split())

    @property
    def specificity(self) -> int:
        return self.object_word_count + bool(self.recipe.context)


@dataclass(frozen=True)
class Interpretation:
    clause: Clause
    matches: Sequence[Match]
    """Most specific first."""

    @property
    def specificity(self) -> int:
        return self.matches[0].specificity if self.matches else 0

    @property
    def object_word_count(self) -> int:
        return self.matches[0].object_word_count if self.matches else 0


def interpret_title(tokens: Sequence[Token]) -> Interpretation:
    """Choose between reading the title as a command ("water plants") or a noun ("water bill")."""
    as_noun = _match_clause(parse_noun_clause(tokens))
    action_noun_clause = parse_action_noun_clause(tokens)
    as_action = _match_clause(action_noun_clause) if action_noun_clause else None
    verb_clause = parse_verb_clause(tokens)
    if verb_clause:
        as_command = _match_clause(verb_clause)
        is_bare_pair = len(verb_clause.object_tokens) == 1 and not as_command.specificity
        is_action_noun = as_action and is_bare_pair and _can_be_noun(tokens[0])
        if not is_action_noun and not _is_noun_phrase(as_noun, as_command):
            return as_command
    if as_action and as_action.object_word_count >= as_noun.object_word_count:
        return as_action
    return as_noun


def interpret_event(clause: Clause) -> Interpretation:
    """Read `clause` as something already booked: "dentist" and "see dentist" are attended."""
    return _match_clause(replace(clause, verb="attend"))


def _can_be_noun(token: Token) -> bool:
    library = load_library()
    return (
        token.lower in library.grammar["noun_like_verbs"] or token.lower in library.verbs_by_gerund
    )


def _is_noun_phrase(as_noun: Interpretation, as_command: Interpretation) -> bool:
    noun_tokens, tail_tokens = as_noun.clause.object_tokens, as_noun.clause.tail_tokens
    library = load_library()
    if len(noun_tokens) > 1 and noun_tokens[0].lower in library.grammar["attributive_gerunds"]:
        return not as_command.object_word_count
    if _starts_with_compound_noun(noun_tokens) and not as_command.object_word_count:
        return True
    if not as_noun.matches or not noun_tokens:
        return False
    match = as_noun.matches[0]
    is_known_phrase = match.object_word_count == len(noun_tokens)
    if len(noun_tokens) == 1 and tail_tokens:
        # "Gift for Sam" and "meeting with Sam" are nouns; "pack for Lisbon" is a command.
        if noun_tokens[0].lower in library.verbs_by_gerund:
            return is_known_phrase and tail_tokens[0].key in ("for", "with", "about", "at", "on")
        if " " in as_command.clause.verb:
            return False
        return is_known_phrase and tail_tokens[0].key in ("for", "out")
    # "Scanning photos" is a command, although "photos" alone would mean "organize photos".
    is_compound = (
        len(noun_tokens) == 2
        and _can_be_noun(noun_tokens[0])
        and match.recipe.default_verb in library.grammar["compound_noun_verbs"]
        and as_noun.object_word_count > as_command.object_word_count
        and not _is_terse_command(noun_tokens[0], noun_tokens[1], match.recipe)
    )
    # "Shed door": the first word is mostly a noun, and no recipe has it as this object's verb.
    is_modifier = (
        len(noun_tokens) == 2
        and noun_tokens[0].lower in library.grammar["noun_like_verbs"]
        and noun_tokens[0].lower not in library.grammar["command_verbs"]
        and not as_command.matches
    )
    return is_known_phrase or is_compound or is_modifier


def _is_terse_command(verb: Token, noun: Token, noun_recipe: Recipe) -> bool:
    """Tell "file bills" and "program remote" from "audit report" and "oil filters"."""
    if verb.lower not in load_library().grammar["command_verbs"]:
        return False
    association = max(get_association(verb.lower, word) for word in (noun.lower, noun.key))
    is_plural = noun.lower.endswith("s") and noun.lower != noun.key
    is_likely_object = is_plural or noun_recipe.default_verb in ("buy", "get")
    return is_likely_object and association < _MIN_COMPOUND_ASSOCIATION


def _starts_with_compound_noun(tokens: Sequence[Token]) -> bool:
    """Whether a verb is only the first half of a modifier: "post office run"."""
    library = load_library()
    key = join_keys(tokens[:2])
    return len(tokens) > 2 and key in library.known_nouns and key not in library.verbs


def _match_clause(clause: Clause) -> Interpretation:
    if clause.has_coordinated_verb or _is_statement(clause):
        return Interpretation(clause, [])
    wildcard = ANY_OBJECT if clause.object_tokens else NO_OBJECT
    matches = _match_object(clause.object_tokens)
    wildcard_recipes = load_library().wildcard_recipes.get((wildcard, clause.verb), ())
    matches += [Match(recipe, wildcard) for recipe in wildcard_recipes]
    phrases = _extract_phrases(clause.complement_tokens)
    if _has_other_sense(clause):
        head_key = clause.object_tokens[-1].key
        matches = [match for match in matches if match.object_key != head_key]
        phrases.discard(head_key)
    applicable_matches = [match for match in matches if _is_applicable(match, clause, phrases)]
    # Between two context words, the head noun decides: "math tutor" is not about math.
    head_phrases = {join_keys(clause.object_tokens[-word_count:]) for word_count in (1, 2)}
    applicable_matches.sort(
        key=lambda match: (
            -match.specificity,
            match.object_key == ANY_OBJECT,
            head_phrases.isdisjoint(match.recipe.context),
        )
    )
    return Interpretation(clause, applicable_matches)


def _is_statement(clause: Clause) -> bool:
    """Whether `clause` is neither a command nor a noun phrase: "the boiler is leaking"."""
    markers = load_library().grammar["statement_markers"]
    has_marker = any(token.lower in markers for token in clause.complement_tokens)
    return not clause.verb and (has_marker or not clause.object_tokens)


def _has_other_sense(clause: Clause) -> bool:
    """Whether the word before an ambiguous head noun is not about the home: "pricing sheet"."""
    if clause.verb or len(clause.object_tokens) < 2:
        return False
    library = load_library()
    modifier, head = clause.object_tokens[-2:]
    is_neutral = (
        modifier.lower in library.grammar["determiners"] | library.grammar["modifiers"]
        or modifier.lower in CONJUNCTIONS
        or modifier.key.isdigit()
    )
    return head.key in library.nouns["ambiguous_head"] and not (
        is_neutral or modifier.key in library.nouns["household_modifier"]
    )


def _extract_phrases(tokens: Sequence[Token]) -> set[str]:
    """Return the lookup key of every run of up to `_MAX_OBJECT_WORD_COUNT` tokens."""
    units = {token.key.lstrip("0123456789.") for token in tokens}  # The "kg" of "10kg".
    return units | {
        join_keys(tokens[start : start + word_count])
        for start in range(len(tokens))
        for word_count in range(1, _MAX_OBJECT_WORD_COUNT + 1)
    }


def _is_applicable(match: Match, clause: Clause, phrases: set[str]) -> bool:
    recipe, verb = match.recipe, clause.verb
    if verb and verb not in recipe.verbs:
        return False
    if not verb and (not recipe.default_verb or match.object_key in recipe.verb_only_objects):
        return False
    modifiers = clause.object_tokens[: -max(1, match.object_word_count)]
    if not verb and any(token.key in recipe.modifier_exclusions for token in modifiers):
        return False
    if recipe.context and phrases.isdisjoint(recipe.context):
        return False
    return phrases.isdisjoint(recipe.exclusions)


def _match_object(tokens: Sequence[Token]) -> list[Match]:
    """Match the head noun. In a list ("kitchen and hall") a recipe must apply to both ends."""
    matches = _match_head_noun(tokens)
    conjunction_index = next(
        (index for index, token in enumerate(tokens) if token.lower in CONJUNCTIONS), None
    )
    if conjunction_index is None:
        return matches
    first_recipes = {match.recipe for match in _match_head_noun(tokens[:conjunction_index])}
    return [match for match in matches if match.recipe in first_recipes]


def _match_head_noun(tokens: Sequence[Token]) -> list[Match]:
    library = load_library()
    keys = [token.key for token in tokens]
    # The head of "top of the fridge" is "top", but that of "jar of garlic" is "garlic".
    if "of" in keys[1:] and " ".join(keys[-3:]) not in library.recipes_by_object:
        of_index = keys.index("of", 1)
        if keys[of_index - 1] not in library.nouns["quantity"]:
            keys = keys[:of_index]
    while keys and keys[-1][:1].isdigit() and keys[-1] not in library.recipes_by_object:
        keys.pop()
        # The head of "seating chart period 3" is "chart".
        if len(keys) > 1 and keys[-1] in library.grammar["numbered_divisions"]:
            keys.pop()
    suffixes = [" ".join(keys[start:]) for start in range(len(keys))][-_MAX_OBJECT_WORD_COUNT:]
    return [
        Match(recipe, suffix)
        for suffix in suffixes
        for recipe in library.recipes_by_object.get(suffix, ())
    ]
