"""Describes the gap before a token, for the model that decides whether a clause starts there."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cache

from meantime.sorting.language.tokens import DATE, INTENT, MODAL, MODIFIER_CLASSES, Token
from meantime.sorting.language.word_classes import (
    DETERMINER_CLASSES,
    NOUN_CLASSES,
    PERSON_CLASSES,
    VERB_CLASSES,
    generalize_word_class,
    is_goods_word,
)
from meantime.sorting.language.word_statistics import (
    SENTENCE_END,
    SENTENCE_START,
    get_association,
    is_common_word,
    is_english_word,
)
from meantime.sorting.splitting.cues import CONTACT_VERBS, MOTION_VERBS, SPEECH_VERBS

NOUN_PHRASE_CLASSES = (
    NOUN_CLASSES
    | DETERMINER_CLASSES
    | {"adjective", "genitive", "number", "gerund", "of", "verb_or_noun", "indefinite"}
    | {"period", "abstraction"}
)
FINITE_CLASSES = frozenset({"finite", "need", MODAL, "subject_verb", "first_person_verb", INTENT})
SUBJECT_CLASSES = frozenset({"first_person", "subject", "existential"})
CONTRACTED_VERB_FOLLOWERS = frozenset(
    {"gerund", "article", "participle", "adverb", "particle", "negation", "preposition", DATE}
)
REPORTING_VERBS = frozenset(
    {"tell", "know", "sure", "say", "said", "says", "think", "confirm", "check", "remind", "told"}
    | {"promised"}
)
CAUSATIVE_VERBS = frozenset({"help", "let", "make", "have", "watch", "see", "go", "come"})
DEPENDENT_OBJECT_WORDS = frozenset(
    {"it", "them", "him", "her", "if", "whether", "about", "they", "she"}
)
SEPARATOR_PRECEDENCE = ("also", "oh", "then", "so", "but", "dash", "colon", "and", "comma")
ASSOCIATION_THRESHOLDS = (-0.6, -0.2, 0.2, 0.6, 1.2, 2.0)
MAX_NOUN_PHRASE_LENGTH = 5
PADDING = Token("@none", "@none", 0, 0)


@dataclass
class ClauseState:
    """What has been read of the current clause."""

    length: int = 0
    opening_class: str = ""
    head_word: str = ""
    """The first word after any lead-in, date or adverb."""
    head_class: str = ""
    words_after_head: int = 0
    has_predicate: bool = False
    awaits_subclause: bool = False
    has_date: bool = False
    has_comma: bool = False
    has_goods: bool = False
    has_person: bool = False
    prepositions: set[str] = field(default_factory=set)

    def add_token(self, token: Token) -> None:
        self.length += 1
        self.opening_class = self.opening_class or token.word_class
        if self.head_word:
            self.words_after_head += 1
        elif token.word_class not in MODIFIER_CLASSES:
            self.head_word, self.head_class = token.word, token.word_class
            self.has_predicate |= token.word_class in VERB_CLASSES
        if token.word_class in FINITE_CLASSES:
            self.has_predicate = True
            self.awaits_subclause = False
        if token.word_class in VERB_CLASSES and self.words_after_head > 1:
            self.awaits_subclause = False
        opens_subclause = self.length > 1 and (
            token.word_class == "question" or (token.word == "that" and self.words_after_head != 1)
        )
        if token.word_class == "subordinator" or opens_subclause or token.word in REPORTING_VERBS:
            self.awaits_subclause = True
        self.has_date |= token.word == DATE
        self.has_comma |= self.length > 1 and "comma" in token.separator
        self.has_goods |= is_goods_word(token.word)
        self.has_person |= token.word_class in (*PERSON_CLASSES, "unknown", "genitive", "pronoun")
        if token.word_class == "preposition":
            self.prepositions.add(token.word)


def extract_boundary_features(tokens: Sequence[Token], index: int, state: ClauseState) -> list[str]:
    """Return the features of the gap before `tokens[index]`; `state` describes what precedes it."""
    before_last = tokens[index - 2] if state.length > 1 else PADDING
    last, first = tokens[index - 1], tokens[index]
    second, third = (get_joined_token(tokens, index + offset) for offset in (1, 2))
    gap = _name_separator(first.separator)
    left, right = last.word_class, first.word_class
    right_pair = f"{right} {second.word_class}"
    upcoming = _describe_upcoming_clause(tokens, index)
    progress = f"{_generalize(state.head_class)} {min(state.words_after_head, 3)}"
    predicate = f"{state.has_predicate} {state.awaits_subclause}"
    is_possessive = second.word == "her" and third.word_class in NOUN_CLASSES | {"gerund"}
    refers_back = not (
        is_possessive or DEPENDENT_OBJECT_WORDS.isdisjoint((second.word, third.word))
    )
    verb_pair = name_verb_pair(state, first, second)
    second_group = _generalize(second.word_class)
    object_shape = f"{second_group} {refers_back} {state.words_after_head > 0}"
    goods = f"{state.has_goods} {is_goods_word(first.word) or is_goods_word(second.word)}"
    features = [
        f"gap {gap}",
        f"gap,right {gap} {right}",
        f"gap,left {gap} {left}",
        f"gap,left,right {gap} {_generalize(left)} {_generalize(right)}",
        f"gap,right_pair {gap} {right_pair}",
        f"gap,upcoming {gap} {upcoming}",
        f"gap,upcoming,predicate {bool(first.separator)} {upcoming} {predicate}",
        f"gap,upcoming,progress {gap} {upcoming} {progress}",
        f"gap,goods {gap} {goods}",
        f"gap,refers_back {gap} {refers_back} {_generalize(right)}",
        f"gap,verbs {gap} {verb_pair}",
        f"verbs,object {bool(first.separator)} {verb_pair} {object_shape}",
        f"gap,first {gap} {right if right in VERB_CLASSES else first.word}",
        f"verb,object {bool(first.separator)} {right} {second_group}",
        f"gap,groups {gap} {_generalize(left)} {_generalize(right)} {second_group}",
        f"gap,comma {gap} {state.has_comma} {upcoming}",
        f"left_pair {before_last.word_class} {left}",
        f"left,right {left} {right}",
        f"left,upcoming {left} {upcoming}",
        f"right_pair {right_pair}",
        f"right_triple {right_pair} {third.word_class}",
        f"progress {progress}",
        f"opening {state.opening_class} {min(state.length, 4)} {state.has_predicate}",
        f"date {state.has_date} {upcoming}",
        f"last {last.word}",
        f"first {first.word}",
        f"second {second.word}",
        f"last,right {last.word} {_generalize(right)}",
        f"left,first {_generalize(left)} {first.word}",
        f"first,second_class {first.word} {second.word_class}",
        f"last_pair {before_last.word} {last.word}",
        f"first_pair {first.word} {second.word}",
        f"across {last.word} {first.word}",
    ]
    return features + _extract_statistical_features(before_last, last, first, second)


def _extract_statistical_features(
    before_last: Token, last: Token, first: Token, second: Token
) -> list[str]:
    """Return how well the words fit a sentence's end, a sentence's start and each other."""
    associations: dict[str, float] = {}
    is_last_known, is_first_known = is_common_word(last.word), is_english_word(first.word)
    if is_last_known:
        associations["ends"] = get_association(before_last.word, last.word, SENTENCE_END)
    if is_first_known:
        associations["starts"] = get_association(SENTENCE_START, first.word)
    if is_first_known and is_last_known:
        name = "joined" if first.separator else "adjacent"
        joiner = ["and"] if "and" in first.separator else []
        associations[name] = get_association(before_last.word, last.word, *joiner, first.word)
    if is_first_known and is_english_word(second.word) and first.word_class in VERB_CLASSES:
        associations["as_verb"] = get_association("to", first.word, second.word)
    return [
        feature
        for name, association in associations.items()
        for feature in _name_levels(name, bisect_left(ASSOCIATION_THRESHOLDS, association))
    ]


@cache
def _name_levels(name: str, level_count: int) -> list[str]:
    """Return one feature for the association `name`, and one for each threshold that it exceeds."""
    thresholds = ASSOCIATION_THRESHOLDS[:level_count]
    return [f"{name} known", *(f"{name} above {threshold}" for threshold in thresholds)]


def get_joined_token(tokens: Sequence[Token], index: int) -> Token:
    """Return `tokens[index]`, or padding if it is absent or a separator precedes it."""
    if index >= len(tokens) or tokens[index].separator - {"hesitation"}:
        return PADDING
    return tokens[index]


@cache
def _name_separator(separator: frozenset[str]) -> str:
    if separator >= {"comma", "and"} and separator.isdisjoint(("also", "oh", "then")):
        return "comma_and"
    return next(
        (name for name in SEPARATOR_PRECEDENCE if name in separator), "+".join(sorted(separator))
    )


def name_verb_pair(state: ClauseState, first: Token, second: Token) -> str:
    """Name how a verb at `first` may depend on the clause so far, as in "call ... and ask"."""
    if first.word_class not in VERB_CLASSES:
        return "none"
    if not first.separator:
        if state.head_word in CAUSATIVE_VERBS and state.words_after_head <= 2:
            return "causative"
        return "subordinate" if state.awaits_subclause else "separate"
    # One can "get a quote" during a call, but not "get the papers".
    is_fetching = first.word == "get" and (
        second.word in ("the", "my", "new", "more") or second.word_class == "goods"
    )
    # Once "about" has given the purpose of a call, a verb with its own object is another task.
    has_own_object = second.word in ("the", "my") and first.word not in ("ask", "tell")
    is_separate = is_fetching or (has_own_object and "about" in state.prepositions)
    if state.head_word in CONTACT_VERBS and first.word in SPEECH_VERBS and not is_separate:
        return f"contact {first.word}"
    return "motion" if state.head_word in MOTION_VERBS else "separate"


@cache
def _generalize(word_class: str) -> str:
    return "determiner" if word_class in DETERMINER_CLASSES else generalize_word_class(word_class)


def _describe_upcoming_clause(tokens: Sequence[Token], index: int) -> str:
    """Name the construction that would start at `index`, such as a subject with its verb."""
    first = tokens[index]
    following = get_joined_token(tokens, index + 1)
    if first.word_class in VERB_CLASSES and following.word_class not in FINITE_CLASSES:
        return f"{first.word_class}:{_generalize(following.word_class)}"
    if first.word_class in SUBJECT_CLASSES:
        return "pronoun_subject"
    if first.word_class not in NOUN_PHRASE_CLASSES:
        return first.word_class
    kind = "definite" if first.word_class in ("article", "possessive") else "bare"
    previous = first
    for offset in range(1, MAX_NOUN_PHRASE_LENGTH + 1):
        token = get_joined_token(tokens, index + offset)
        is_contracted_verb = (
            previous.word_class == "genitive" and token.word_class in CONTRACTED_VERB_FOLLOWERS
        )
        if token.word_class in ("finite", MODAL, "need") or is_contracted_verb:
            return f"{kind}_subject"
        starts_new_phrase = token.word_class in DETERMINER_CLASSES and previous.word_class != "of"
        if starts_new_phrase or token.word_class not in NOUN_PHRASE_CLASSES:
            is_informative = token.word_class in (DATE, PADDING.word_class, "preposition")
            return f"{kind}_phrase:{token.word_class if is_informative else 'other'}"
        previous = token
    return f"{kind}_phrase:other"
