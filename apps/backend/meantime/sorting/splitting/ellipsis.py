"""Finds the verb that a clause omits: "pay the nanny on Friday and the cleaner on Monday"."""

from meantime.sorting.language.tokens import DATE, MODIFIER_CLASSES, has_word_class
from meantime.sorting.language.word_classes import VERB_CLASSES
from meantime.sorting.splitting.boundary_features import FINITE_CLASSES
from meantime.sorting.splitting.thought import Clause, Role, Thought

DETERMINERS = ("the", "my", "our")


def find_omitted_verb(clause: Clause, previous: Thought) -> str | None:
    """Return the verb of `previous` if `clause` is a second object with the same structure."""
    if previous.clause.role is not Role.ITEM or clause.words[0] not in DETERMINERS:
        return None
    if has_word_class(clause.tokens, *FINITE_CLASSES, "participle", "genitive"):
        return None
    shares_structure = bool(_get_markers(clause) & _get_markers(previous.clause))
    if not ("then" in clause.separator or ("and" in clause.separator and shares_structure)):
        return None
    tokens = [token for token in previous.clause.tokens if token.word_class not in MODIFIER_CLASSES]
    is_action = (
        len(tokens) > 1 and tokens[0].word_class in VERB_CLASSES and tokens[1].word in DETERMINERS
    )
    return tokens[0].word if is_action else previous.omitted_verb


def _get_markers(clause: Clause) -> set[str]:
    return {token.word for token in clause.tokens if token.word_class in (DATE, "preposition")}
