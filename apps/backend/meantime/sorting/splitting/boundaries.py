"""Finds where clauses start within a sentence, with or without punctuation."""

from collections.abc import Iterable, Sequence

from meantime.sorting.language.tokens import DATE, INTENT, MODAL, Token
from meantime.sorting.language.word_classes import NOUN_CLASSES, VERB_CLASSES
from meantime.sorting.splitting.boundary_features import (
    PADDING,
    ClauseState,
    extract_boundary_features,
    get_joined_token,
)
from meantime.sorting.splitting.boundary_priors import get_prior_logit
from meantime.sorting.splitting.dated_statements import (
    find_subject_starts,
    joins_chore_to_obligation,
)
from meantime.sorting.splitting.examples import ExampleCapture, StockPhrases
from meantime.sorting.splitting.logistic_model import LogisticModel
from meantime.sorting.splitting.retractions import find_retraction_boundaries

INCOMPLETE_CLASSES = frozenset({"article", "possessive", "of", "or", INTENT, MODAL, "first_person"})
"""No clause ends with a word of these classes."""
CONTINUING_CLASSES = frozenset({"to", "of", "particle", "preposition"})
"""No clause starts with a word of these classes, except after a separator."""
RELATIVE_PRONOUNS = frozenset({"where", "who", "whose"})
DETERMINED_CLASSES = frozenset(
    {"noun", "plural", "goods", "gerund", "adjective", "person", "bare_noun"}
)
DESTINATION_WORDS = frozenset({"work", "shop", "store", "park", "practice", "study", "sleep"})
AUXILIARIES = frozenset({"can", "can't", "will", "won't", "would", "did"})
OPEN_CLASSES = NOUN_CLASSES | VERB_CLASSES
INVERSE_REGULARIZATION = 1.0
MIN_STATEMENT_LOGIT = -2.0
"""A command and a dated statement are rarely one clause, so a weak boundary separates them."""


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
        self._model = LogisticModel(samples, labels, INVERSE_REGULARIZATION)

    def split_sentence(
        self, tokens: Sequence[Token], min_marked_logit: float, min_unmarked_logit: float
    ) -> list[list[Token]]:
        """Return the clauses of `tokens`.

        A split needs a logit above `min_marked_logit` where punctuation or a connector marks the
        gap, and above `min_unmarked_logit` elsewhere.
        """
        clauses: list[list[Token]] = [[]]
        state = ClauseState()
        retraction_indexes = find_retraction_boundaries(tokens)
        for index, token in enumerate(tokens):
            is_boundary = index in retraction_indexes or (
                token.word_class in (INTENT, MODAL, "verb")
                and len(clauses[-1]) > 1
                and clauses[-1] in self._stock_phrases
            )
            if not is_boundary and _can_start_clause(tokens, index, state):
                min_logit = min_marked_logit if token.separator else min_unmarked_logit
                logit = self._compute_logit(tokens, index, state)
                is_boundary = logit + get_prior_logit(tokens, index, state) > min_logit
            if is_boundary:
                clauses.append([])
                state = ClauseState()
            clauses[-1].append(token)
            state.add_token(token)
        return [part for clause in clauses for part in self._split_off_statement(clause)]

    def _split_off_statement(self, clause: list[Token]) -> list[list[Token]]:
        """Split "call the vet rent is due Friday" at the likeliest start of its subject."""
        subject_starts = find_subject_starts(clause)
        if not subject_starts:
            return [clause]
        logits: dict[int, float] = {}
        state = ClauseState()
        for index, token in enumerate(clause):
            if index in subject_starts:
                logits[index] = self._compute_logit(clause, index, state)
            state.add_token(token)
        start = max(logits, key=logits.__getitem__)
        is_boundary = logits[start] > MIN_STATEMENT_LOGIT or joins_chore_to_obligation(clause)
        return [clause[:start], clause[start:]] if is_boundary else [clause]

    def _compute_logit(self, tokens: Sequence[Token], index: int, state: ClauseState) -> float:
        return self._model.compute_scores(extract_boundary_features(tokens, index, state))[0]


def _can_start_clause(tokens: Sequence[Token], index: int, state: ClauseState) -> bool:
    previous, token = tokens[index - 1], tokens[index]
    if index == 0 or previous.word_class in INCOMPLETE_CLASSES or previous.word == "re":
        return False
    following = get_joined_token(tokens, index + 1)
    if token.separator:
        is_noun_pair = (
            token.separator == {"and"}
            and following is PADDING
            and {previous.word_class, token.word_class} <= NOUN_CLASSES | {"gerund"}
            and not state.has_comma
        )
        return not (token.word == "whether" or is_noun_pair or _pairs_verbs(tokens, index, state))
    is_lone_word = token.word_class in OPEN_CLASSES and following is PADDING
    dates_current_clause = (
        token.word == DATE
        and not state.has_date
        and (state.head_class in OPEN_CLASSES or previous.word_class == "participle")
        and following.word_class != "finite"
    )
    continues_subclause = (
        state.awaits_subclause
        and previous.word_class in NOUN_CLASSES
        and (token.word_class in NOUN_CLASSES or token.word == "still")
    )
    follows_determiner = previous.word in ("her", "this") or (
        previous.word == "that" and tokens[index - 2].word_class == "preposition"
    )
    is_determined_noun = follows_determiner and token.word_class in DETERMINED_CLASSES
    return not (
        token.word_class in CONTINUING_CLASSES
        or token.word in RELATIVE_PRONOUNS
        or is_lone_word
        or continues_subclause
        or is_determined_noun
        or dates_current_clause
        or _follows_auxiliary(tokens, index)
        or _starts_relative_clause(tokens, index)
        or _completes_passive(token, following, state)
    )


def _follows_auxiliary(tokens: Sequence[Token], index: int) -> bool:
    """Recognize "ask if she can | water the plants", but not "if I can | call the bank"."""
    subject, auxiliary = tokens[index - 2], tokens[index - 1]
    return auxiliary.word in AUXILIARIES and subject.word_class != "first_person"


def _starts_relative_clause(tokens: Sequence[Token], index: int) -> bool:
    """Recognize "sell the tent | we never used", whose last verb has no object."""
    if (
        tokens[index].word_class != "first_person"
        or tokens[index - 1].word_class not in NOUN_CLASSES
    ):
        return False
    following = [get_joined_token(tokens, index + offset) for offset in (1, 2, 3)]
    if following[0].word in ("never", "just", "haven't"):
        del following[0]
    return following[0].word_class == "participle" and following[1] is PADDING


def _completes_passive(token: Token, following: Token, state: ClauseState) -> bool:
    """Recognize "the forms | have to be signed" and "get the tap | fixed"."""
    if token.word == MODAL:
        return following.word == "be" and not state.has_predicate
    is_causative = state.head_word in ("get", "have")
    return is_causative and token.word_class == "participle" and following.word_class != "article"


def _pairs_verbs(tokens: Sequence[Token], index: int, state: ClauseState) -> bool:
    """Recognize "find someone to sand | and paint it", but not "drive to work | and call Jo"."""
    previous, token = tokens[index - 1], tokens[index]
    return (
        token.separator == {"and"}
        and state.length > 2
        and tokens[index - 2].word == "to"
        and {previous.word_class, token.word_class} <= VERB_CLASSES
        and previous.word not in DESTINATION_WORDS
    )
