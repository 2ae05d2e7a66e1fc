"""Runs the splitting stages over a capture's outline."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import cache

from meantime.sorting.language.tokens import Span, Token, tokenize
from meantime.sorting.language.word_classes import VERB_CLASSES, is_goods_word
from meantime.sorting.splitting.boundaries import BoundaryModel
from meantime.sorting.splitting.clauses import ClauseReader, Passage, build_clause
from meantime.sorting.splitting.corrections import apply_corrections
from meantime.sorting.splitting.cues import FINISHED_HEADINGS
from meantime.sorting.splitting.examples import compose_captures, load_example_clauses
from meantime.sorting.splitting.grouping import group_clauses
from meantime.sorting.splitting.headings import is_collection_heading, is_item_heading, is_label
from meantime.sorting.splitting.outline import Row, parse_outline
from meantime.sorting.splitting.roles import RoleModel
from meantime.sorting.splitting.thought import Clause, Role, Thought

DateSpanFinder = Callable[[str], Sequence[Span]]
TRAINING_PASS_COUNT = 1
MAX_LIST_ROW_TOKEN_COUNT = 12


class Splitter:
    """Construction trains the models. An instance is safe to share between threads."""

    def __init__(self) -> None:
        clauses = load_example_clauses()
        boundary_model = BoundaryModel(compose_captures(clauses, TRAINING_PASS_COUNT))
        self._clause_reader = ClauseReader(boundary_model, RoleModel(clauses))

    def split_capture(self, text: str, find_date_spans: DateSpanFinder) -> list[Thought]:
        """Return the thoughts in the cleaned `text`. No split falls inside a date span."""
        return _OutlineReader(self._clause_reader, find_date_spans).read_capture(text)


@cache
def get_splitter() -> Splitter:
    return Splitter()


@dataclass(frozen=True)
class _Scope:
    """What a row inherits from the rows above it."""

    headings: tuple[str, ...] = ()
    parent: Thought | None = None


class _OutlineReader:
    """Collects the thoughts of one capture."""

    def __init__(self, clause_reader: ClauseReader, find_date_spans: DateSpanFinder) -> None:
        self._clause_reader = clause_reader
        self._find_date_spans = find_date_spans
        self._thoughts: list[Thought] = []
        self._is_list = False

    def read_capture(self, text: str) -> list[Thought]:
        rows = parse_outline(text, lambda line: is_label(self._tokenize(line)))
        self._is_list = len(rows) > 1 or any(row.children for row in rows)
        for row in rows:
            self._read_row(row, _Scope())
        return self._thoughts

    def _tokenize(self, text: str) -> list[Token]:
        return tokenize(text, self._find_date_spans(text))

    def _read_row(self, row: Row, scope: _Scope) -> None:
        text = row.text.rstrip(": ")
        tokens = self._tokenize(text)
        if row.is_finished or not tokens or text.lower() in FINISHED_HEADINGS:
            child_rows = [] if text.lower() in FINISHED_HEADINGS else row.children
        elif row.children and _is_short_phrase(tokens):
            scope, child_rows = self._read_parent_row(
                row, build_clause(text, tokens, Role.ITEM), scope
            )
        else:
            self._read_text(text, tokens, scope, row.has_marker)
            child_rows = row.children
        for child_row in child_rows:
            self._read_row(child_row, scope)

    def _read_parent_row(self, row: Row, clause: Clause, scope: _Scope) -> tuple[_Scope, list[Row]]:
        """Return the scope for the children of `row`, and those children that are items."""
        open_rows = [child for child in row.children if not child.is_finished]
        is_item = is_item_heading(clause.tokens) or not (row.is_heading or is_label(clause.tokens))
        entry_rows = [child for child in open_rows if not self._starts_with_action(child)]
        is_collection = is_collection_heading(clause.tokens) and bool(entry_rows)
        if not (is_item or is_collection):
            return self._open_heading(clause, scope), row.children

        if row.is_heading and not is_collection:
            entry_rows = [child for child in entry_rows if _is_goods_row(child)]
        thought = Thought(clause, headings=scope.headings, parent=scope.parent)
        thought.list_entries = [text for child in entry_rows for text in _flatten_row(child)]
        self._thoughts.append(thought)
        item_rows = [child for child in open_rows if all(child is not row for row in entry_rows)]
        return (scope if is_collection else replace(scope, parent=thought)), item_rows

    def _open_heading(self, heading: Clause, scope: _Scope) -> _Scope:
        if not is_item_heading(heading.tokens):
            return replace(scope, headings=(*scope.headings, heading.text))
        thought = Thought(heading, headings=scope.headings, parent=scope.parent)
        self._thoughts.append(thought)
        return replace(scope, parent=thought)

    def _starts_with_action(self, row: Row) -> bool:
        tokens = tokenize(row.text)
        return (
            len(tokens) > 1
            and not _is_goods_row(row)
            and (tokens[0].word_class in VERB_CLASSES or is_item_heading(tokens))
        )

    def _read_text(self, text: str, tokens: list[Token], scope: _Scope, has_marker: bool) -> None:
        corrected_text = apply_corrections(text, tokens)
        if corrected_text != text:
            text, tokens = corrected_text, self._tokenize(corrected_text)
        is_list_row = has_marker or (self._is_list and len(tokens) <= MAX_LIST_ROW_TOKEN_COUNT)
        for passage in self._clause_reader.read_row(text, tokens, is_list_row):
            self._read_passage(passage, scope, is_whole_row=len(tokens) == _count_tokens(passage))

    def _read_passage(self, passage: Passage, scope: _Scope, is_whole_row: bool) -> None:
        if passage.heading:
            scope = self._open_heading(passage.heading, scope)
        thoughts = group_clauses(passage.clauses)
        if not thoughts and is_whole_row and all(c.role is Role.DETAIL for c in passage.clauses):
            if self._thoughts:
                self._thoughts[-1].following_context.extend(passage.clauses)
            else:
                thoughts = [Thought(passage.clauses[0], following_context=passage.clauses[1:])]
        for thought in thoughts:
            thought.headings, thought.parent = scope.headings, scope.parent
        self._thoughts.extend(thoughts)


def _count_tokens(passage: Passage) -> int:
    return sum(len(clause.tokens) for clause in passage.clauses)


def _is_short_phrase(tokens: Sequence[Token]) -> bool:
    has_stop = any("stop" in token.separator for token in tokens)
    return len(tokens) <= MAX_LIST_ROW_TOKEN_COUNT and not has_stop


def _is_goods_row(row: Row) -> bool:
    words = row.text.lower().split()
    return len(words) <= 3 and is_goods_word(words[-1]) and words[0] not in ("buy", "get", "order")


def _flatten_row(row: Row) -> list[str]:
    return [row.text, *(text for child in row.children for text in _flatten_row(child))]
