"""Decides what a clause does in a capture: state an item, add a detail, vent, and so on."""

import random
from collections.abc import Sequence
from itertools import pairwise

from meantime.sorting.language.tokens import (
    ASIDE,
    DATE,
    LEAD_INS,
    LINK,
    MODIFIER_CLASSES,
    QUOTATION,
    Token,
    get_opening_verb,
    has_word_class,
    is_english,
)
from meantime.sorting.language.topics import get_noun_stems, get_topics
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES, generalize_word_class
from meantime.sorting.language.words import stem_word
from meantime.sorting.splitting.cues import (
    AVAILABILITY_PHRASES,
    BOOKING_WORDS,
    CHATTER_VERBS,
    COMPLETION_WORDS,
    PLEASANTRIES,
    PRIORITY_WORDS,
    RETRACTION_WORDS,
    STATE_VERBS,
    TROUBLE_STEMS,
    WAIVER_PHRASES,
)
from meantime.sorting.splitting.dated_statements import states_obligation
from meantime.sorting.splitting.examples import (
    RANDOM_SEED,
    ExampleClause,
    StockPhrases,
    tokenize_example,
    vary_clause,
)
from meantime.sorting.splitting.logistic_model import LogisticModel
from meantime.sorting.splitting.thought import Role
from meantime.sorting.splitting.venting import is_appraisal, is_exclamation

ROLES = list(Role)
INVERSE_REGULARIZATION = 8.0
OPAQUE_CLASSES = NOUN_CLASSES | {"genitive", LINK, QUOTATION, ASIDE}
PREDICATE_CLASSES = frozenset({"gerund", "participle", "feeling", "adverb", "article", "negation"})
ACTION_CLASSES = VERB_CLASSES | {"gerund", "noun", "bare_noun", "article"}
"""After a lead-in, these start an action: "ski again", "running a marathon", "the will"."""
MAX_DISCARDED_TOKEN_COUNT = 16
MAX_PLEASANTRY_TOKEN_COUNT = 10
MIN_DISCARD_MARGIN = 1.0
"""A clause that names something is kept as background when its role wins by a smaller logit."""
PLAIN_STATEMENT_BIAS = 1.5
TROUBLE_BIAS = 0.5
"""An unwanted proposal costs one tap, and a lost one is not noticed."""


class RoleModel:
    def __init__(self, clauses: Sequence[ExampleClause]) -> None:
        generator = random.Random(RANDOM_SEED)
        examples = [(tokenize_example(vary_clause(c, generator)), c.role) for c in clauses]
        samples = [_extract_features(tokens) for tokens, _ in examples if tokens]
        labels = [ROLES.index(role) for tokens, role in examples if tokens]
        self._model = LogisticModel(samples, labels, INVERSE_REGULARIZATION)
        self._stock_phrases = StockPhrases(clauses)

    def classify_clause(self, tokens: Sequence[Token], item_bias: float = 0) -> Role:
        """Return the likeliest role, after adding `item_bias` to the logit of `Role.ITEM`."""
        if tokens in self._stock_phrases or is_exclamation(tokens):
            return Role.CHATTER
        if item_bias and _is_bare_entry(tokens):
            return Role.ITEM
        if fixed_role := _find_fixed_role(tokens):
            return fixed_role
        scores = dict(
            zip(ROLES, self._model.compute_scores(_extract_features(tokens)), strict=True)
        )
        scores[Role.ITEM] += item_bias
        if _mentions_trouble(tokens):
            scores[Role.SITUATION] += TROUBLE_BIAS
        elif _is_statement(tokens) and not has_word_class(tokens, DATE):
            scores[Role.BACKGROUND] += PLAIN_STATEMENT_BIAS
        ranking = (
            role
            for role in sorted(scores, key=scores.__getitem__, reverse=True)
            if _has_required_words(role, tokens)
        )
        role = next(ranking)
        if role in (Role.ITEM, Role.SITUATION) and not item_bias and is_appraisal(tokens):
            return Role.BACKGROUND
        if role in (Role.ITEM, Role.SITUATION, Role.DETAIL):
            return role
        if not _is_understood(tokens):
            return Role.ITEM
        margin = scores[role] - scores[next(ranking)]
        is_doubtful = margin < MIN_DISCARD_MARGIN and get_noun_stems(tokens)
        has_substance = len(tokens) > MAX_DISCARDED_TOKEN_COUNT or (
            role is Role.CHATTER and (get_topics(tokens) or _names_dated_thing(tokens))
        )
        return Role.BACKGROUND if is_doubtful or has_substance else role


def _is_bare_entry(tokens: Sequence[Token]) -> bool:
    """Accept "tax stuff", and a lone word that needs a subject to be a verb: "leaves", "will"."""
    if len(tokens) == 1 and tokens[0].word_class == "finite":
        return True
    return tokens[0].word_class in NOUN_CLASSES and tokens[-1].word == "stuff"


def _find_fixed_role(tokens: Sequence[Token]) -> Role | None:
    """Return the role of a clause whose words leave no doubt."""
    words = [token.word for token in tokens]
    if PRIORITY_WORDS.issuperset(words):
        return Role.DETAIL
    if has_word_class(tokens, *LEAD_INS):
        is_waiver = WAIVER_PHRASES.occurs_in(words) and not get_opening_verb(tokens)
        return Role.BACKGROUND if is_waiver else None
    if PLEASANTRIES.match_at(words, 0) and len(tokens) <= MAX_PLEASANTRY_TOKEN_COUNT:
        return Role.CHATTER
    if all(token.word_class in NOUN_CLASSES for token in tokens) or words[:2] == ["how", "to"]:
        return Role.ITEM
    if _names_move(tokens):
        return Role.ITEM
    if states_obligation(tokens):
        return Role.SITUATION
    is_availability = AVAILABILITY_PHRASES.occurs_in(words) and (
        _is_statement(tokens) or tokens[0].word_class == "first_person_verb" or words[0] == "fyi"
    )
    return Role.BACKGROUND if is_availability else None


def _names_move(tokens: Sequence[Token]) -> bool:
    """Return whether the clause is like "tree down from loft", which omits its verb."""
    classes = [generalize_word_class(token.word_class) for token in tokens]
    return classes == ["any_noun", "particle", "preposition", "any_noun"]


def is_announcement(tokens: Sequence[Token]) -> bool:
    """Return whether the clause is an undated statement of no problem: "enrolment is open"."""
    is_narrative = tokens[0].word_class in ("article", "possessive") and has_word_class(
        tokens[2:4], "participle"
    )
    is_statement = _is_statement(tokens) or (is_narrative and not has_word_class(tokens, *LEAD_INS))
    return is_statement and not (_mentions_trouble(tokens) or has_word_class(tokens, DATE))


def _has_required_words(role: Role, tokens: Sequence[Token]) -> bool:
    """Return whether the words of `tokens` allow `role`, whatever the model's score for it."""
    words = {token.word for token in tokens}
    opening = [token for token in tokens if token.word_class != "adverb"][:2]
    is_done = not words.isdisjoint(("did", "done", "already"))
    if role is Role.RETRACTION:
        names_something = DATE in words or bool(get_noun_stems(tokens))
        return not RETRACTION_WORDS.isdisjoint(words) and (is_done or not names_something)
    if role is Role.FINISHED:
        has_participle = has_word_class(tokens, "participle")
        has_completion = has_participle or not COMPLETION_WORDS.isdisjoint(words)
        has_exception = any("but" in token.separator for token in tokens[1:])
        is_open = has_exception or _states_intention(tokens) or reports_request(tokens)
        is_booking = DATE in words and not is_done and not words.isdisjoint(BOOKING_WORDS)
        return has_completion and not (is_open or is_booking)
    if role in (Role.DETAIL, Role.BACKGROUND):
        return not (_states_intention(opening) or _is_imperative(tokens) or reports_request(tokens))
    if role is Role.CHATTER:
        is_vague = has_word_class(tokens, "feeling", "abstraction") and not (
            _states_intention(opening) and get_noun_stems(tokens[2:])
        )
        is_command = tokens[0].word_class in VERB_CLASSES and tokens[0].word not in CHATTER_VERBS
        return is_vague or not (is_command or _states_intention(opening) or reports_request(tokens))
    return True


def _states_intention(tokens: Sequence[Token]) -> bool:
    """Return whether a lead-in that no negation precedes introduces an action."""
    for token, next_token in pairwise(tokens):
        if token.word in ("no", "not", "don't"):
            return False
        is_action = next_token.word_class in ACTION_CLASSES and next_token.word not in STATE_VERBS
        if token.word in LEAD_INS and is_action:
            return True
    return False


def _is_imperative(tokens: Sequence[Token]) -> bool:
    """Return whether the clause is a verb with an object of its own: "roll over my pension"."""
    if len(tokens) > 2 and (tokens[0].word, tokens[1].word) == ("i", "can"):
        tokens = tokens[2:]
    classes = [token.word_class for token in tokens]
    has_object = any(word_class in ("article", "possessive") for word_class in classes[1:3])
    return classes[0] in VERB_CLASSES and has_object and tokens[0].word not in STATE_VERBS


def reports_request(tokens: Sequence[Token]) -> bool:
    """Return whether the clause is like "she wants me to call" or "they need the form signed"."""
    text = " ".join(token.word for token in tokens)
    is_needed = (
        text.startswith(("they need ", "she needs ", "he needs "))
        and tokens[-1].word_class == "participle"
        and len(tokens) > 4
    )
    return is_needed or any(
        f"{verb} me to " in text for verb in ("wants", "asked", "needs", "told")
    )


def _is_statement(tokens: Sequence[Token]) -> bool:
    """Return whether a subject and its verb open the clause: "the shop is quiet"."""
    if tokens[0].word_class in VERB_CLASSES or any(t.word in LEAD_INS for t in tokens):
        return False
    return has_word_class(tokens[1:5], "finite") or any(
        token.word_class == "genitive" and next_token.word_class in PREDICATE_CLASSES
        for token, next_token in pairwise(tokens[:5])
    )


def _mentions_trouble(tokens: Sequence[Token]) -> bool:
    is_venting = has_word_class(tokens, "feeling")
    return not is_venting and any(stem_word(token.word) in TROUBLE_STEMS for token in tokens)


def _names_dated_thing(tokens: Sequence[Token]) -> bool:
    is_venting = has_word_class(tokens, "feeling", "abstraction")
    return has_word_class(tokens, DATE) and bool(get_noun_stems(tokens)) and not is_venting


def _is_understood(tokens: Sequence[Token]) -> bool:
    is_only_nouns = all(token.word_class in OPAQUE_CLASSES for token in tokens)
    return is_english(tokens) and not is_only_nouns


def _extract_features(tokens: Sequence[Token]) -> list[str]:
    words = ["^", *(token.word for token in tokens), "$"]
    classes = ["^", *(generalize_word_class(token.word_class) for token in tokens), "$"]
    head = next(
        (token for token in tokens if token.word_class not in MODIFIER_CLASSES),
        tokens[0],
    )
    noun_count = sum(token.word_class in NOUN_CLASSES for token in tokens)
    is_statement, has_trouble = _is_statement(tokens), _mentions_trouble(tokens)
    features = [
        f"head {head.word}",
        f"head_class {head.word_class}",
        f"head_group {generalize_word_class(head.word_class)}",
        f"length {min(len(tokens), 6)}",
        f"noun_count {min(noun_count, 3)}",
        f"opening {' '.join(classes[1:4])}",
        f"opening_pair {' '.join(classes[1:3])}",
        f"whole {' '.join(words)}",
        f"statement {is_statement} {has_trouble} {DATE in words}",
        f"statement,subject {is_statement} {has_trouble} {classes[1]}",
        *(f"word {word}" for word in words[1:-1]),
        *(f"class {token.word_class}" for token in tokens),
        *(f"words {left} {right}" for left, right in pairwise(words)),
        *(f"classes {left} {right}" for left, right in pairwise(classes)),
        *(f"word,class {word} {name}" for word, name in zip(words, classes[1:], strict=False)),
    ]
    return list(dict.fromkeys(features))
