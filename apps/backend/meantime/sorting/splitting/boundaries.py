"""Finds where clauses start within a sentence, with or without punctuation."""

from collections.abc import Iterable, Sequence

from meantime.sorting.language.tokens import DATE, INTENT, MODAL, Token
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.boundary_features import (
    PADDING,
    ClauseState,
    extract_boundary_features,
    get_joined_token,
    name_verb_pair,
)
from meantime.sorting.splitting.cues import RETRACTION_PHRASES
from meantime.sorting.splitting.examples import ExampleCapture, StockPhrases
from meantime.sorting.splitting.linear_model import LinearModel

INCOMPLETE_CLASSES = frozenset({"article", "possessive", "of", "or", INTENT, MODAL, "first_person"})
"""No clause ends with a word of these classes."""
CONTINUING_CLASSES = frozenset({"to", "of", "particle"})
"""No clause starts with a word of these classes, except after a separator."""
RELATIVE_PRONOUNS = frozenset({"where", "who", "whose"})
POSSESSED_CLASSES = frozenset({"noun", "plural", "goods", "gerund", "adjective", "person"})
OPEN_CLASSES = NOUN_CLASSES | VERB_CLASSES
INVERSE_REGULARIZATION = 1.0
NEW_ITEM_PRIOR_LOGIT = 1.5


class BoundaryModel:
    def __init__(self, captures: Iterable[ExampleCapture], stock_phrases: StockPhrases) -> None:
        self._stock_phrases = stock_phrases
        samples: list[list[str]] = []
        labels: list[int] = []
        for capture in captures:
            state = ClauseState()
            for index, token in enumerate(capture.tokens):
                is_boundary = index in capture.boundary_indexes
                if _can_start_clause(capture.tokens, index, state):
                    samples.append(extract_boundary_features(capture.tokens, index, state))
                    labels.append(is_boundary)
                if is_boundary:
                    state = ClauseState()
                state.add_token(token)
        self._model = LinearModel(samples, labels, INVERSE_REGULARIZATION)

    def split_sentence(
        self, tokens: Sequence[Token], min_marked_logit: float, min_unmarked_logit: float
    ) -> list[list[Token]]:
        """Return the clauses of `tokens`.

        A split needs a logit above `min_marked_logit` where punctuation or a connector marks the
        gap, and above `min_unmarked_logit` elsewhere.
        """
        clauses: list[list[Token]] = [[]]
        state = ClauseState()
        retraction_indexes = _find_retraction_indexes(tokens)
        for index, token in enumerate(tokens):
            is_boundary = index in retraction_indexes or (
                token.word in (INTENT, MODAL)
                and len(clauses[-1]) > 1
                and clauses[-1] in self._stock_phrases
            )
            if not is_boundary and _can_start_clause(tokens, index, state):
                features = extract_boundary_features(tokens, index, state)
                min_logit = min_marked_logit if token.separator else min_unmarked_logit
                logit = self._model.compute_scores(features)[0]
                is_boundary = logit + _get_prior_logit(tokens, index, state) > min_logit
            if is_boundary:
                clauses.append([])
                state = ClauseState()
            clauses[-1].append(token)
            state.add_token(token)
        return clauses


def _get_prior_logit(tokens: Sequence[Token], index: int, state: ClauseState) -> float:
    """Favour two patterns to which the examples hold far more exceptions than captures do.

    One is a verb with its object after a complete action: "ring the vet | pay the rent". The
    other is a comma between things that are not goods: "collect prescription, | gym".
    """
    if tokens[index].separator == {"comma"}:
        nearby_classes = {token.word_class for token in tokens[index - 1 : index + 2]}
        is_thing = tokens[index].word_class in NOUN_CLASSES - {"name", "person"}
        return NEW_ITEM_PRIOR_LOGIT * (
            is_thing and not state.has_goods and "goods" not in nearby_classes
        )
    follows_action = (
        state.head_class in VERB_CLASSES and tokens[index - 1].word_class in NOUN_CLASSES
    )
    has_object = get_joined_token(tokens, index + 1).word_class in ("article", "possessive")
    is_independent = (
        not tokens[index].separator and name_verb_pair(state, tokens[index]) == "separate"
    )
    return NEW_ITEM_PRIOR_LOGIT if follows_action and has_object and is_independent else 0.0


def _find_retraction_indexes(tokens: Sequence[Token]) -> set[int]:
    """Return the indexes, other than 0, at which a phrase such as "never mind" starts."""
    words = [token.word for token in tokens]
    indexes = set()
    index = 0
    while index < len(words):
        length = RETRACTION_PHRASES.match_at(words, index)
        if length and index:
            indexes.add(index)
        index += length or 1
    return indexes


def _can_start_clause(tokens: Sequence[Token], index: int, state: ClauseState) -> bool:
    previous, token = tokens[index - 1], tokens[index]
    if index == 0 or previous.word_class in INCOMPLETE_CLASSES or previous.word == "re":
        return False
    following = get_joined_token(tokens, index + 1)
    if token.separator:
        is_noun_pair = (
            token.separator == {"and"}
            and following is PADDING
            and {previous.word_class, token.word_class} <= NOUN_CLASSES
            and not state.has_comma
        )
        return token.word != "whether" and not is_noun_pair
    is_lone_word = token.word_class in OPEN_CLASSES and following is PADDING
    dates_current_clause = (
        token.word == DATE
        and not state.has_date
        and state.head_class in OPEN_CLASSES
        and following.word_class != "finite"
    )
    return not (
        token.word_class in CONTINUING_CLASSES
        or token.word in RELATIVE_PRONOUNS
        or is_lone_word
        or (previous.word == "her" and token.word_class in POSSESSED_CLASSES)
        or dates_current_clause
    )
