"""Chooses how to read a title: as a command, as a noun phrase or as a noun with its action."""

from collections.abc import Sequence
from dataclasses import replace

from meantime.sorting.steps.compounds import is_common_pair, is_compound_noun, is_usually_noun
from meantime.sorting.steps.inflection import is_plural
from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.matching import Interpretation, match_clause
from meantime.sorting.steps.parsing import (
    Clause,
    parse_action_noun_clause,
    parse_noun_clause,
    parse_verb_clause,
)
from meantime.sorting.steps.tokens import Token, join_keys
from meantime.sorting.steps.unlisted_verbs import has_separate_object, starts_with_leading_verb


def interpret_title(tokens: Sequence[Token]) -> Interpretation:
    """Choose between reading the title as a command ("water plants") or a noun ("water bill")."""
    as_noun = match_clause(parse_noun_clause(tokens))
    action_noun_clause = parse_action_noun_clause(tokens)
    as_action = match_clause(action_noun_clause) if action_noun_clause else None
    if verb_clause := parse_verb_clause(tokens):
        as_command = match_clause(verb_clause)
        is_bare_pair = len(verb_clause.object_tokens) == 1 and not as_command.specificity
        is_action_noun = as_action and is_bare_pair and _can_be_noun(tokens[0])
        if not is_action_noun and not _is_noun_phrase(as_noun, as_command):
            return as_command
    if as_action and not _names_result(as_noun, as_action):
        # The head of "leaf pick up" is not "pick".
        has_particle = len(as_action.clause.tail_tokens) < len(as_noun.clause.tail_tokens)
        if has_particle or as_action.object_word_count >= as_noun.object_word_count:
            return as_action
    return as_noun


def interpret_event(clause: Clause) -> Interpretation:
    """Read `clause` as something already booked: "dentist" and "see dentist" are attended."""
    return match_clause(replace(clause, verb="attend"))


def _names_result(as_noun: Interpretation, as_action: Interpretation) -> bool:
    """Whether the action noun is a thing, as in "camera uploads" and "market study"."""
    *_, modifier, head = as_noun.clause.object_tokens
    if as_action.specificity or head.key not in load_library().nouns["result_noun"]:
        return False
    return is_plural([head.lower]) or is_common_pair(modifier.lower, head.lower)


def _can_be_noun(token: Token) -> bool:
    library = load_library()
    return (
        token.lower in library.grammar["noun_like_verbs"] or token.lower in library.verbs_by_gerund
    )


def _is_noun_phrase(as_noun: Interpretation, as_command: Interpretation) -> bool:
    """Whether a title that starts with a verb is better read as a noun phrase."""
    tokens = as_noun.clause.object_tokens
    # Only a verb comes before an article: "potty train a toddler".
    if not tokens or as_noun.clause.is_followed_by_article:
        return False
    if len(tokens) == 1:
        return _is_single_noun(as_noun, as_command)
    library, first_pair = load_library(), join_keys(tokens[:2])
    command = as_command.clause
    if command.has_coordinated_verb and command.verb in library.grammar["selection_verbs"]:
        return False
    if tokens[0].lower in library.grammar["attributive_gerunds"]:
        return not as_command.object_word_count
    # "Post" is only the first half of a compound in "post office run".
    is_listed_compound = first_pair in library.known_nouns and first_pair not in library.verbs
    if is_listed_compound and not as_command.object_word_count:
        return True
    if as_noun.object_word_count == len(tokens) or _modifies_head(tokens):
        return True
    if starts_with_leading_verb(tokens):
        return False
    if not as_command.matches and _is_likely_noun(command.verb):
        is_command_verb = command.verb in library.grammar["command_verbs"]
        return not (is_command_verb or has_separate_object(tokens))
    if len(tokens) == 2:
        return _is_noun_pair(as_noun, as_command)
    first_word, second_word = tokens[0].lower, tokens[1].lower
    return not _is_known_command(first_word, as_command) and is_compound_noun(
        first_word, second_word
    )


def _modifies_head(tokens: Sequence[Token]) -> bool:
    """Whether the first word cannot act on the last: "mulch delivery", "knit hat pattern"."""
    library = load_library()
    return (
        tokens[0].lower in library.grammar["modifier_verbs"]
        and tokens[-1].key in library.nouns["compound_head"]
    )


def _is_likely_noun(verb: str) -> bool:
    """Whether `verb`, when no recipe applies, is more likely a modifier: "shift bid"."""
    grammar = load_library().grammar
    is_listed = verb in grammar["noun_like_verbs"] and verb not in grammar["command_verbs"]
    return is_listed or is_usually_noun(verb)


def _is_known_command(first_word: str, as_command: Interpretation) -> bool:
    is_imperative = first_word in load_library().grammar["imperative_verbs"]
    return is_imperative or " " in as_command.clause.verb or as_command.specificity > 0


def _is_single_noun(as_noun: Interpretation, as_command: Interpretation) -> bool:
    """Tell "gift for Sam" and "meeting with Sam" from "pack for Lisbon"."""
    [word], tail_tokens = as_noun.clause.object_tokens, as_noun.clause.tail_tokens
    if not as_noun.object_word_count:
        # "Training" is done; the command "train" would lack its object.
        is_activity = word.lower.endswith("ing") and word.key in load_library().nouns["activity"]
        return is_activity and not tail_tokens
    if not tail_tokens:
        return True
    if word.lower in load_library().verbs_by_gerund:
        return tail_tokens[0].key in ("for", "with", "about", "at", "on", "out")
    if " " in as_command.clause.verb:
        return False
    is_product = word.key in load_library().nouns["product"]
    return tail_tokens[0].key in (("for", "at", "from") if is_product else ("for", "out"))


def _is_noun_pair(as_noun: Interpretation, as_command: Interpretation) -> bool:
    """Tell "shed door" and "oil filters" from "light candles" and "scanning photos"."""
    grammar = load_library().grammar
    first, second = as_noun.clause.object_tokens
    if not _is_known_command(first.lower, as_command) and is_compound_noun(
        first.lower, second.lower
    ):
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
