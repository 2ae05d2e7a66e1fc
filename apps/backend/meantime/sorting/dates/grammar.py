"""A small pattern grammar over tokens.

A pattern is a list of elements separated by spaces:

| Element     | Matches                                                           |
|-------------|-------------------------------------------------------------------|
| `by|before` | one token with either key                                         |
| `{weekday}` | a match of that symbol, whose value is passed to the action       |
| `{#number}` | one token of that kind, which is passed to the action             |
| `the?`      | the element or nothing; an absent `{symbol}?` is passed as `None` |

An action receives the `Context` and the values, and returns the value of the match, or `None` to
reject it. No symbol may refer to itself, directly or indirectly. A match therefore has a bounded
length, and parsing takes time linear in the number of tokens.
"""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple, TypeVar

from meantime.sorting.dates.reading import Context
from meantime.sorting.dates.tokens import Token

Action = Callable[..., object]
ActionT = TypeVar("ActionT", bound=Action)
Prefix = tuple[str, ...]
"""The first two keys of a match, or the only key of a match of one token."""


class Match(NamedTuple):
    end_index: int
    value: object


@dataclass(frozen=True)
class Element:
    keys: frozenset[str]
    symbol: str | None
    is_optional: bool


@dataclass(frozen=True)
class Rule:
    symbol: str
    elements: tuple[Element, ...]
    action: Action


class RuleSet:
    def __init__(self) -> None:
        self.rules: list[Rule] = []

    def define(self, symbol: str, *patterns: str) -> Callable[[ActionT], ActionT]:
        """Register the decorated function as the action of each pattern of `symbol`."""

        def register_action(action: ActionT) -> ActionT:
            for pattern in patterns:
                elements = tuple(map(_parse_element, pattern.split()))
                self.rules.append(Rule(symbol, elements, action))
            return action

        return register_action

    def define_constants(self, symbol: str, values_by_pattern: Mapping[str, object]) -> None:
        for pattern, value in values_by_pattern.items():
            self.define(symbol, pattern)(lambda _context, constant=value: constant)

    def define_aliases(self, symbol: str, *patterns: str) -> None:
        """Register patterns whose value is that of their only symbol."""
        self.define(symbol, *patterns)(lambda _context, value: value)


def _parse_element(source: str) -> Element:
    body = source.removesuffix("?")
    if body.startswith("{"):
        return Element(frozenset(), body[1:-1], is_optional=body != source)
    return Element(frozenset(body.split("|")), None, is_optional=body != source)


class Grammar:
    """Rules, indexed by their symbol and by the first two keys of their possible matches."""

    def __init__(self, rule_sets: Iterable[RuleSet]) -> None:
        self._rules_by_symbol: dict[str, list[Rule]] = {}
        self._index: dict[str, dict[Prefix, list[Rule]]] = {}
        for rule_set in rule_sets:
            for rule in rule_set.rules:
                self._rules_by_symbol.setdefault(rule.symbol, []).append(rule)
        for symbol in self._rules_by_symbol:
            self.get_rules_by_prefix(symbol)

    def find_rules(self, symbol: str, first_key: str, second_key: str) -> Sequence[Rule]:
        """Return the rules that can match at these keys, in the order of their definition."""
        rules_by_prefix = self._index[symbol]
        return rules_by_prefix.get((first_key, second_key)) or rules_by_prefix.get((first_key,), [])

    def get_rules_by_prefix(self, symbol: str) -> Mapping[Prefix, Sequence[Rule]]:
        if symbol not in self._index:
            self._index[symbol] = self._index_rules(self._rules_by_symbol[symbol])
        return self._index[symbol]

    def _index_rules(self, rules: Sequence[Rule]) -> dict[Prefix, list[Rule]]:
        """List under each prefix its own rules and those that can match its first key alone."""
        indexes_by_prefix: dict[Prefix, set[int]] = defaultdict(set)
        for index, rule in enumerate(rules):
            for prefix in self._find_prefixes(rule):
                indexes_by_prefix[prefix].add(index)
        return {
            prefix: [rules[i] for i in sorted(indexes.union(indexes_by_prefix.get(prefix[:1], ())))]
            for prefix, indexes in indexes_by_prefix.items()
        }

    def _find_prefixes(self, rule: Rule) -> set[Prefix]:
        prefixes: set[Prefix] = {()}
        for element in rule.elements:
            additions = self._find_element_prefixes(element)
            first_keys = {addition[:1] for addition in additions}
            extended: set[Prefix] = {prefix for prefix in prefixes if len(prefix) == 2}
            extended |= {head + tail for head in prefixes if len(head) == 1 for tail in first_keys}
            prefixes = extended | additions if () in prefixes else extended
        return prefixes

    def _find_element_prefixes(self, element: Element) -> set[Prefix]:
        prefixes: set[Prefix] = {()} if element.is_optional else set()
        if element.symbol is None:
            return prefixes | {(key,) for key in element.keys}
        if element.symbol.startswith("#"):
            return prefixes | {(element.symbol,)}
        return prefixes | set(self.get_rules_by_prefix(element.symbol))


class Parser:
    """Matches symbols in one list of tokens, each at most once at each index."""

    def __init__(self, grammar: Grammar, tokens: Sequence[Token], context: Context) -> None:
        self._grammar = grammar
        self._tokens = tokens
        self._keys = [*(token.key for token in tokens), "", ""]
        self._context = context
        self._matches: dict[tuple[str, int], Sequence[Match]] = {}

    def match_symbol(self, symbol: str, index: int) -> Sequence[Match]:
        """Return every match of `symbol` that starts at token `index`, in the order of rules."""
        key = self._keys[index]
        if symbol[0] == "#":
            return [Match(index + 1, self._tokens[index])] if key == symbol else ()
        rules = self._grammar.find_rules(symbol, key, self._keys[index + 1])
        if not rules:
            return ()
        if (symbol, index) not in self._matches:
            self._matches[symbol, index] = self._apply_rules(rules, index)
        return self._matches[symbol, index]

    def _apply_rules(self, rules: Sequence[Rule], index: int) -> Sequence[Match]:
        matches: list[Match] = []
        for rule in rules:
            for end_index, values in self._match_elements(rule.elements, index):
                value = rule.action(self._context, *values)
                if value is not None and (end_index, value) not in matches:
                    matches.append(Match(end_index, value))
        return matches

    def _match_elements(
        self, elements: Sequence[Element], start_index: int
    ) -> list[tuple[int, tuple[object, ...]]]:
        states: list[tuple[int, tuple[object, ...]]] = [(start_index, ())]
        for element in elements:
            next_states = []
            for index, values in states:
                if element.symbol is not None:
                    for end_index, value in self.match_symbol(element.symbol, index):
                        next_states.append((end_index, (*values, value)))
                elif self._keys[index] in element.keys:
                    next_states.append((index + 1, values))
                if element.is_optional:
                    next_states.append((index, (*values, None) if element.symbol else values))
            if not next_states:
                return []
            states = next_states
        return states
