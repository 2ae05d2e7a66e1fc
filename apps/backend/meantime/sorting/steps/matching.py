"""Finds the recipes that apply to a title, by its verb and the head noun of its object."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import takewhile

from meantime.sorting.language.word_statistics import is_english_word
from meantime.sorting.steps.compounds import is_common_pair, is_compound_noun
from meantime.sorting.steps.inflection import is_plural
from meantime.sorting.steps.library import ANY_OBJECT, NO_OBJECT, Recipe, load_library
from meantime.sorting.steps.parsing import (
    CONJUNCTIONS,
    Clause,
    parse_action_noun_clause,
    parse_noun_clause,
    parse_verb_clause,
)
from meantime.sorting.steps.tokens import Token, enclose_tokens, join_keys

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
    if not as_action:
        return as_noun if as_noun.matches else _match_before_qualifier(as_noun)
    # The head of "leaf pick up" is not "pick".
    has_particle = len(as_action.clause.tail_tokens) < len(as_noun.clause.tail_tokens)
    is_as_specific = as_action.object_word_count >= as_noun.object_word_count
    return as_action if has_particle or is_as_specific else as_noun


def interpret_event(clause: Clause) -> Interpretation:
    """Read `clause` as something already booked: "dentist" and "see dentist" are attended."""
    return _match_clause(replace(clause, verb="attend"))


def _match_before_qualifier(as_noun: Interpretation) -> Interpretation:
    """Read "flu shots kids" as "flu shots (kids)", or else return `as_noun`."""
    clause, nouns = as_noun.clause, load_library().nouns
    tokens = clause.object_tokens
    if clause.is_statement or not _is_qualifier(tokens[-1]):
        return as_noun
    for end in range(len(tokens) - 1, 0, -1):
        tail_tokens = [*enclose_tokens(tokens[end:]), *clause.tail_tokens]
        interpretation = _match_clause(Clause("", tokens[:end], tail_tokens))
        head = tokens[end - 1]
        # A singular noun before another is usually its modifier.
        is_complete = (
            is_plural([head.lower])
            or head.key in nouns["product"]
            or interpretation.object_word_count > 1
        )
        if interpretation.object_word_count and is_complete and head.key not in nouns["person"]:
            return interpretation
    return as_noun


def _is_qualifier(token: Token) -> bool:
    """Whether `token` says whose, where or which brand."""
    nouns = load_library().nouns
    is_listed = any(token.key in nouns[name] for name in ("person", "room", "proper_noun"))
    return is_listed or not is_english_word(token.lower)


def _can_be_noun(token: Token) -> bool:
    library = load_library()
    return (
        token.lower in library.grammar["noun_like_verbs"] or token.lower in library.verbs_by_gerund
    )


def _is_noun_phrase(as_noun: Interpretation, as_command: Interpretation) -> bool:
    """Whether a title that starts with a verb is better read as a noun phrase."""
    tokens = as_noun.clause.object_tokens
    next_words = [token.lower for token in as_noun.clause.tail_tokens[:1]]
    # Only a verb comes before an article: "potty train a toddler".
    if not tokens or next_words in (["a"], ["an"], ["the"]):
        return False
    if len(tokens) == 1:
        return _is_single_noun(as_noun, as_command)
    if tokens[0].lower in load_library().grammar["attributive_gerunds"]:
        return not as_command.object_word_count
    if _starts_with_compound_noun(tokens) and not as_command.object_word_count:
        return True
    if as_noun.object_word_count == len(tokens):
        return True
    return len(tokens) == 2 and _is_noun_pair(as_noun, as_command)


def _is_single_noun(as_noun: Interpretation, as_command: Interpretation) -> bool:
    """Tell "gift for Sam" and "meeting with Sam" from "pack for Lisbon"."""
    [word], tail_tokens = as_noun.clause.object_tokens, as_noun.clause.tail_tokens
    if not as_noun.object_word_count:
        return False
    if not tail_tokens:
        return True
    if word.lower in load_library().verbs_by_gerund:
        return tail_tokens[0].key in ("for", "with", "about", "at", "on")
    return " " not in as_command.clause.verb and tail_tokens[0].key in ("for", "out")


def _is_noun_pair(as_noun: Interpretation, as_command: Interpretation) -> bool:
    """Tell "shed door" and "oil filters" from "light candles" and "scanning photos"."""
    grammar = load_library().grammar
    first, second = as_noun.clause.object_tokens
    is_known_command = as_command.specificity or first.lower in grammar["imperative_verbs"]
    if not is_known_command and is_compound_noun(first.lower, second.lower):
        return True
    if not _can_be_noun(first):
        return False
    default_verb = as_noun.matches[0].recipe.default_verb if as_noun.matches else ""
    is_likely_object = is_plural([second.lower]) or default_verb in ("buy", "get")
    if first.lower in grammar["command_verbs"] or first.lower.endswith("ing"):
        if is_likely_object and not is_common_pair(first.lower, second.lower):
            return False
    elif first.lower in grammar["noun_like_verbs"] and not as_command.matches:
        return True
    return (
        default_verb in grammar["compound_noun_verbs"]
        and as_noun.object_word_count > as_command.object_word_count
    )


def _starts_with_compound_noun(tokens: Sequence[Token]) -> bool:
    """Whether a verb is only the first half of a modifier: "post office run"."""
    library = load_library()
    key = join_keys(tokens[:2])
    return len(tokens) > 2 and key in library.known_nouns and key not in library.verbs


def _match_clause(clause: Clause) -> Interpretation:
    if clause.has_coordinated_verb or clause.is_statement:
        return Interpretation(clause, [])
    phrases = _extract_phrases(clause.complement_tokens)
    head_phrases = _extract_head_phrases(clause.object_tokens)
    if _has_other_sense(clause):
        phrases.discard(head_phrases.pop())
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
    """Whether a modifier gives the head noun a sense that no recipe has: "pricing sheet"."""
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
    # "Glasses adjusted" is not about buying glasses.
    if clause.is_causative and not recipe.context:
        return False
    if recipe.context and phrases.isdisjoint(recipe.context):
        return False
    return phrases.isdisjoint(recipe.exclusions)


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
    library = load_library()
    keys = [token.key for token in tokens]
    # The head of "top of the fridge" is "top", but that of "jar of garlic" is "garlic".
    if "of" in keys[1:] and " ".join(keys[-3:]) not in library.recipes_by_object:
        of_index = keys.index("of", 1)
        if keys[of_index - 1] not in library.nouns["quantity"]:
            keys = keys[:of_index]
    # The head of "seating chart period 3" and of "seating chart v2" is "chart".
    while keys and _IDENTIFIER.fullmatch(keys[-1]) and keys[-1] not in library.recipes_by_object:
        keys.pop()
        if len(keys) > 1 and keys[-1] in library.grammar["numbered_divisions"]:
            keys.pop()
    return [" ".join(keys[start:]) for start in range(len(keys))][-_MAX_OBJECT_WORD_COUNT:]
