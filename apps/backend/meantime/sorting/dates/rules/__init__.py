"""The date grammar. Its top symbol is `phrase`, and each module defines one layer."""

from meantime.sorting.dates.grammar import Grammar, RuleSet
from meantime.sorting.dates.rules import (
    calendar_dates,
    clock_times,
    moments,
    month_parts,
    named_days,
    numeric_dates,
    offsets,
    relative_days,
)
from meantime.sorting.dates.vocabulary import TERMS


def _build_grammar() -> Grammar:
    term_rules = RuleSet()
    for symbol, values_by_pattern in TERMS.items():
        term_rules.define_constants(symbol, values_by_pattern)
    layers = (
        calendar_dates,
        numeric_dates,
        month_parts,
        relative_days,
        named_days,
        offsets,
        clock_times,
        moments,
    )
    return Grammar([term_rules, *(layer.rules for layer in layers)])


GRAMMAR = _build_grammar()
