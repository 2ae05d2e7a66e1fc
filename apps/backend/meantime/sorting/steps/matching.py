"""Finds the recipes that apply to a title, by its verb and the head noun of its object."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from meantime.sorting.steps.library import ANY_OBJECT, NO_OBJECT, Recipe, load_library
from meantime.sorting.steps.parsing import CONJUNCTIONS, Clause
from meantime.sorting.steps.tokens import Token, join_keys

_MAX_OBJECT_WORD_COUNT = 4
_IDENTIFIER = re.compile(r"[#v]?\d.*|[a-z]")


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
        return self.object_word_count + bool(self.recipe.context or self.recipe.heads)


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


def match_clause(clause: Clause) -> Interpretation:
    if clause.has_coordinated_verb or clause.is_statement:
        return Interpretation(clause, [])
    phrases = extract_phrases(clause.complement_tokens)
    head_phrases = _extract_head_phrases(clause.object_tokens)
    if _has_other_sense(clause):
        head = head_phrases.pop()
        phrases.discard(head)
        head_phrases += load_library().synonyms_by_ambiguous_head.get(head, [])
    wildcard = ANY_OBJECT if clause.object_tokens else NO_OBJECT
    matches = _match_object(clause.object_tokens, head_phrases) + [
        Match(recipe, wildcard)
        for recipe in load_library().wildcard_recipes.get((wildcard, clause.verb), ())
        if not recipe.heads or not recipe.heads.isdisjoint(head_phrases)
    ]
    applicable_matches = [match for match in matches if _is_applicable(match, clause, phrases)]
    applicable_matches.sort(key=lambda match: (-match.specificity, match.object_key == ANY_OBJECT))
    return Interpretation(clause, applicable_matches)


def _has_other_sense(clause: Clause) -> bool:
    """Whether a modifier gives the head noun a sense that its recipes lack: "pricing sheet"."""
    if clause.verb or len(clause.object_tokens) < 2:
        return False
    library = load_library()
    modifier, head = clause.object_tokens[-2:]
    supporting_modifiers = library.modifiers_by_ambiguous_head.get(head.key)
    is_neutral = (
        modifier.lower in library.grammar["determiners"]
        or modifier.lower in library.grammar["modifiers"]
        or modifier.lower in CONJUNCTIONS
        or modifier.key.isdigit()
    )
    return not (supporting_modifiers is None or is_neutral or modifier.key in supporting_modifiers)


def extract_phrases(tokens: Sequence[Token]) -> set[str]:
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
    if recipe.context and phrases.isdisjoint(recipe.context):
        return False
    modifiers = clause.object_tokens[: -max(1, match.object_word_count)]
    if not verb and any(token.key in recipe.modifier_exclusions for token in modifiers):
        return False
    # "Glasses adjusted" is not about buying glasses.
    if not recipe.context and clause.is_causative:
        return False
    return not _ignores_tail(recipe, clause) and phrases.isdisjoint(recipe.exclusions)


def _ignores_tail(recipe: Recipe, clause: Clause) -> bool:
    """Whether the steps for "clear leaves" would lose the point of "clear leaves off the roof"."""
    has_slots = any("{" in step.text for step in recipe.plans[0])
    is_neutral = not clause.tail_tokens or (
        clause.tail_tokens[0].lower in load_library().grammar["circumstance_words"]
    )
    return not (has_slots or recipe.context or is_neutral)


def _match_object(tokens: Sequence[Token], head_phrases: Sequence[str]) -> list[Match]:
    """Match the head noun. In a list ("kitchen and hall") a recipe must apply to both ends."""
    matches = _match_phrases(head_phrases)
    first_entry = list(takewhile(lambda token: token.lower not in CONJUNCTIONS, tokens))
    if len(first_entry) == len(tokens):
        return matches
    first_recipes = {match.recipe for match in _match_phrases(_extract_head_phrases(first_entry))}
    return [match for match in matches if match.recipe in first_recipes]


def _match_phrases(phrases: Sequence[str]) -> list[Match]:
    recipes_by_object = load_library().recipes_by_object
    return [
        Match(recipe, phrase) for phrase in phrases for recipe in recipes_by_object.get(phrase, ())
    ]


def _extract_head_phrases(tokens: Sequence[Token]) -> list[str]:
    """Return the lookup keys that end with the head noun, longest first: "water bill", "bill"."""
    keys = _strip_identifiers(_strip_of_phrase([token.key for token in tokens]))
    return [" ".join(keys[start:]) for start in range(len(keys))][-_MAX_OBJECT_WORD_COUNT:]


def _strip_of_phrase(keys: list[str]) -> list[str]:
    """The head of "top of the fridge" is "top", but that of "jar of garlic" is "garlic"."""
    library = load_library()
    if "of" not in keys[1:] or " ".join(keys[-3:]) in library.recipes_by_object:
        return keys
    of_index = keys.index("of", 1)
    return keys if keys[of_index - 1] in library.nouns["quantity"] else keys[:of_index]


def _strip_identifiers(keys: list[str]) -> list[str]:
    """The head of "chart period 3" and "chart v2" is "chart", but "windows 10" is one name."""
    library = load_library()
    while keys and _IDENTIFIER.fullmatch(keys[-1]):
        if not library.recipes_by_object.keys().isdisjoint([keys[-1], " ".join(keys[-2:])]):
            break
        has_division = len(keys) > 2 and keys[-2] in library.grammar["numbered_divisions"]
        keys = keys[:-2] if has_division else keys[:-1]
    return keys
