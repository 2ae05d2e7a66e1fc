"""Finds the recipes that apply to a title, by its verb and the head noun of its object."""

from collections.abc import Sequence
from dataclasses import dataclass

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


@dataclass(frozen=True)
class Match:
    recipe: Recipe
    object_word_count: int
    """The number of the object's last words that the recipe names; 0 for a verb-level recipe."""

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


def interpret_title(tokens: Sequence[Token]) -> Interpretation:
    """Choose between reading the title as a command ("water plants") or a noun ("water bill")."""
    as_noun = _match_clause(parse_noun_clause(tokens))
    if verb_clause := parse_verb_clause(tokens):
        as_command = _match_clause(verb_clause)
        return as_noun if _is_noun_phrase(as_noun, as_command) else as_command
    if action_noun_clause := parse_action_noun_clause(tokens):
        as_action = _match_clause(action_noun_clause)
        if as_action.specificity >= as_noun.specificity:
            return as_action
    return as_noun


def _is_noun_phrase(as_noun: Interpretation, as_command: Interpretation) -> bool:
    noun_tokens = as_noun.clause.object_tokens
    if not as_noun.matches or not noun_tokens:
        return False
    is_known_phrase = as_noun.matches[0].object_word_count == len(noun_tokens)
    if len(noun_tokens) == 1 and as_noun.clause.tail_tokens:
        is_known_phrase = as_noun.clause.tail_tokens[0].key == "for" and is_known_phrase
        return is_known_phrase and " " not in as_command.clause.verb
    library = load_library()
    first_word = noun_tokens[0].lower
    is_ambiguous = (
        first_word in library.grammar["noun_like_verbs"] or first_word in library.verbs_by_gerund
    )
    return is_known_phrase or (is_ambiguous and as_noun.specificity > as_command.specificity)


def _match_clause(clause: Clause) -> Interpretation:
    library = load_library()
    keys = f" {join_keys(clause.complement_tokens)} "
    matches = _match_object(clause.object_tokens)
    wildcard = ANY_OBJECT if clause.object_tokens else NO_OBJECT
    matches += [Match(recipe, 0) for recipe in library.recipes_by_object.get(wildcard, ())]
    applicable_matches = [
        match
        for match in matches
        if (clause.verb in match.recipe.verbs if clause.verb else match.recipe.default_verb)
        and (not match.recipe.context or any(f" {word} " in keys for word in match.recipe.context))
    ]
    return Interpretation(clause, sorted(applicable_matches, key=lambda match: -match.specificity))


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
    while keys and keys[-1][:1].isdigit() and keys[-1] not in library.recipes_by_object:
        keys.pop()
    # The head of "top of the fridge" is "top", but that of "jar of garlic" is "garlic".
    if "of" in keys[1:] and " ".join(keys[-3:]) not in library.recipes_by_object:
        of_index = keys.index("of", 1)
        if keys[of_index - 1] not in library.nouns["quantity"]:
            keys = keys[:of_index]
    return [
        Match(recipe, word_count)
        for word_count in range(min(len(keys), _MAX_OBJECT_WORD_COUNT), 0, -1)
        for recipe in library.recipes_by_object.get(" ".join(keys[-word_count:]), ())
    ]
