"""Finds where clauses start within a sentence, with or without punctuation."""

from collections.abc import Iterable, Sequence

from meantime.sorting.language.tokens import INTENT, MODAL, Token
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.boundary_features import (
    PADDING,
    ClauseState,
    extract_boundary_features,
    get_joined_token,
)
from meantime.sorting.splitting.examples import ExampleCapture
from meantime.sorting.splitting.linear_model import LinearModel

INCOMPLETE_CLASSES = frozenset({"article", "possessive", "of", "or", INTENT, MODAL, "first_person"})
"""No clause ends with a word of these classes."""
CONTINUING_CLASSES = frozenset({"to", "of", "particle"})
"""No clause starts with a word of these classes, except after a separator."""
OPEN_CLASSES = NOUN_CLASSES | VERB_CLASSES
INVERSE_REGULARIZATION = 0.7


class BoundaryModel:
    def __init__(self, captures: Iterable[ExampleCapture]) -> None:
        samples: list[list[str]] = []
        labels: list[int] = []
        for capture in captures:
            state = ClauseState()
            for index, token in enumerate(capture.tokens):
                is_boundary = index in capture.boundary_indexes
                if _can_start_clause(capture.tokens, index):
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
        for index, token in enumerate(tokens):
            if _can_start_clause(tokens, index):
                features = extract_boundary_features(tokens, index, state)
                min_logit = min_marked_logit if token.separator else min_unmarked_logit
                if self._model.compute_scores(features)[0] > min_logit:
                    clauses.append([])
                    state = ClauseState()
            clauses[-1].append(token)
            state.add_token(token)
        return clauses


def _can_start_clause(tokens: Sequence[Token], index: int) -> bool:
    if index == 0 or tokens[index - 1].word_class in INCOMPLETE_CLASSES:
        return False
    token = tokens[index]
    is_lone_word = (
        token.word_class in OPEN_CLASSES and get_joined_token(tokens, index + 1) is PADDING
    )
    return bool(token.separator) or not (token.word_class in CONTINUING_CLASSES or is_lone_word)
