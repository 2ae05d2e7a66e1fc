"""Extends an opening date over the clauses after it: "tomorrow call the bank and pay the rent"."""

from collections.abc import Sequence

from meantime.sorting.language.tokens import COMPLAINT, DATE, LEAD_INS
from meantime.sorting.splitting.headings import is_label
from meantime.sorting.splitting.thought import Clause, Role
from meantime.sorting.splitting.venting import is_exclamation

CONTINUING_SEPARATORS = frozenset({"and", "comma", "then", "hesitation"})


def find_governing_dates(clauses: Sequence[Clause]) -> list[str | None]:
    """Return, for each of `clauses`, the date phrase of an earlier clause that also dates it."""
    governing_dates: list[str | None] = []
    date_text: str | None = None
    for index, clause in enumerate(clauses):
        follows_introduction = index > 0 and _introduces_list(clauses[index - 1])
        if not (follows_introduction or _continues_sentence(clause)):
            date_text = None
        governing_dates.append(date_text)
        if _introduces_list(clause) or (clause.role is Role.ITEM and clause.words[0] == DATE):
            date_text = _get_date_text(clause)
        elif DATE in clause.words:
            date_text = None
    return governing_dates


def _introduces_list(clause: Clause) -> bool:
    """Return whether `clause` is like "a few things for tomorrow"."""
    is_dated_label = DATE in clause.words and is_label(clause.tokens)
    is_venting = COMPLAINT in clause.separator or is_exclamation(clause.tokens)
    return clause.role is Role.CHATTER and is_dated_label and not is_venting


def _continues_sentence(clause: Clause) -> bool:
    has_own_lead_in = clause.words[0] in LEAD_INS and "then" not in clause.separator
    is_digression = clause.role is Role.SITUATION or clause.is_undated
    return clause.separator <= CONTINUING_SEPARATORS and not (has_own_lead_in or is_digression)


def _get_date_text(clause: Clause) -> str:
    date = clause.tokens[clause.words.index(DATE)]
    return clause.text[date.start - clause.offset : date.end - clause.offset]
