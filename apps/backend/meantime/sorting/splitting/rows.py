"""Walks a capture's outline, and gives each thought the headings and the parent above it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from itertools import groupby

from meantime.sorting.language.tokens import (
    ASIDE,
    DATE,
    LINK,
    Span,
    Token,
    has_word_class,
    is_only_dates,
    tokenize,
)
from meantime.sorting.language.word_classes import (
    NOUN_CLASSES,
    PERSON_CLASSES,
    VERB_CLASSES,
    is_goods_word,
)
from meantime.sorting.splitting.clauses import ClauseReader, Passage, build_clause
from meantime.sorting.splitting.corrections import apply_corrections
from meantime.sorting.splitting.cues import (
    CONTACT_VERBS,
    FINISHED_HEADINGS,
    REMEDY_VERBS,
    SPEECH_VERBS,
    TRANSFER_VERBS,
)
from meantime.sorting.splitting.grouping import fold_background, group_clauses, promote_background
from meantime.sorting.splitting.headings import is_collection_heading, is_item_heading, is_label
from meantime.sorting.splitting.links import is_vague_action
from meantime.sorting.splitting.messages import split_message
from meantime.sorting.splitting.outline import EMOJI, Row, parse_outline
from meantime.sorting.splitting.roles import is_announcement
from meantime.sorting.splitting.thought import Clause, Role, Thought
from meantime.sorting.splitting.venting import is_complaint_about_day, is_exclamation

DateSpanFinder = Callable[[str], Sequence[Span]]
MAX_LIST_ROW_TOKEN_COUNT = 12
MAX_GOODS_ROW_WORD_COUNT = 3
MIN_SHOPPING_ROW_COUNT = 3
REMARK_OPENING_CLASSES = ("subject_verb", "subject", "subordinator", "or", ASIDE, LINK)


@dataclass(frozen=True)
class _Scope:
    """What a row inherits from the rows above it."""

    headings: tuple[str, ...] = ()
    parent: Thought | None = None


class RowReader:
    """Collects the thoughts of one capture."""

    def __init__(self, clause_reader: ClauseReader, find_date_spans: DateSpanFinder) -> None:
        self._clause_reader = clause_reader
        self._find_date_spans = find_date_spans
        self._thoughts: list[Thought] = []
        self._tokens_by_text: dict[str, list[Token]] = {}
        self._passages_by_row: dict[tuple[str, bool], list[Passage]] = {}
        self._is_list = False

    def read_capture(self, text: str) -> list[Thought]:
        message = split_message(text)
        rows = parse_outline(message.body, self._is_unmarked_heading)
        if not rows and EMOJI.search(text):
            return [_build_verbatim_thought(text, Role.ITEM)]
        self._is_list = len(rows) > 1 or any(row.children for row in rows)
        self._read_rows(rows, _Scope())
        if message.is_pasted:
            _demote_announcements(self._thoughts)
        context = [_build_verbatim_thought(line, Role.BACKGROUND) for line in message.context_lines]
        return fold_background([*context, *self._thoughts])

    def _tokenize(self, text: str) -> list[Token]:
        if text not in self._tokens_by_text:
            self._tokens_by_text[text] = tokenize(text, self._find_date_spans(text))
        return self._tokens_by_text[text]

    def _read_passages(self, text: str, is_list_row: bool) -> list[Passage]:
        key = (text, is_list_row)
        if key not in self._passages_by_row:
            tokens = self._tokenize(text)
            self._passages_by_row[key] = self._clause_reader.read_row(text, tokens, is_list_row)
        return self._passages_by_row[key]

    def _is_unmarked_heading(self, row: Row, next_row: Row) -> bool:
        tokens = self._tokenize(row.text)
        is_shopping_list = _names_collection(tokens) and _is_goods_row(next_row)
        return is_label(tokens) or (is_shopping_list and len(tokens) <= MAX_GOODS_ROW_WORD_COUNT)

    def _read_rows(self, rows: Sequence[Row], scope: _Scope) -> None:
        open_rows = [row for row in rows if row.text.rstrip(":").lower() not in FINISHED_HEADINGS]
        for are_goods, group in groupby(open_rows, key=_is_goods_row):
            run = list(group)
            if are_goods and len(run) >= MIN_SHOPPING_ROW_COUNT:
                text = ", ".join(row.text for row in run)
                self._add_thought(build_clause(text, self._tokenize(text), Role.ITEM), scope)
            else:
                for row in run:
                    self._read_row(row, scope)

    def _read_row(self, row: Row, scope: _Scope) -> None:
        text = row.text.rstrip(": ")
        tokens = self._tokenize(text)
        is_empty_heading = row.is_heading and not row.children and is_label(tokens)
        if row.is_finished or not tokens or is_empty_heading or _is_venting(row, tokens):
            self._read_rows(row.children, scope)
        elif row.children and _is_short_phrase(tokens):
            self._read_parent_row(row, build_clause(text, tokens, Role.ITEM), scope)
        else:
            self._read_text(text, tokens, scope, row.has_marker)
            self._read_rows(row.children, scope)

    def _read_parent_row(self, row: Row, clause: Clause, scope: _Scope) -> None:
        open_rows = [child for child in row.children if not child.is_finished]
        is_collection = is_collection_heading(clause.tokens) and any(
            map(self._is_collection_entry, open_rows)
        )
        is_nested_item = not row.is_heading and not is_label(clause.tokens)
        if clause.words[0] in CONTACT_VERBS and len(clause.words) > 1:
            entry_rows = [child for child in open_rows if _is_talking_point(child)]
        elif is_collection:
            entry_rows = list(filter(self._is_collection_entry, open_rows))
        elif is_nested_item:
            entry_rows = [child for child in open_rows if not _is_action(child)]
        else:
            self._read_rows(row.children, self._open_heading(clause, scope))
            return
        thought = self._add_thought(clause, scope)
        thought.list_entries = [text for child in entry_rows for text in _flatten_row(child)]
        item_rows = [child for child in open_rows if child not in entry_rows]
        self._read_rows(item_rows, scope if is_collection else replace(scope, parent=thought))

    def _is_collection_entry(self, row: Row) -> bool:
        """Accept "floss" and "contact solution", but not "return the drill" or "tax due Friday"."""
        tokens = self._tokenize(row.text)
        is_compound = (
            len(tokens) == 2
            and tokens[0].word_class != "verb"
            and tokens[0].word not in REMEDY_VERBS | TRANSFER_VERBS
            and tokens[1].word_class in NOUN_CLASSES - PERSON_CLASSES
        )
        has_deadline_word = not {"by", "due"}.isdisjoint(row.text.lower().split())
        has_deadline = has_deadline_word and has_word_class(tokens, DATE)
        return (is_compound or not _is_action(row)) and not has_deadline

    def _open_heading(self, heading: Clause, scope: _Scope) -> _Scope:
        if is_item_heading(heading.tokens):
            return replace(scope, parent=self._add_thought(heading, scope))
        return replace(scope, headings=(*scope.headings, heading.text))

    def _add_thought(self, clause: Clause, scope: _Scope) -> Thought:
        self._thoughts.append(Thought(clause, headings=scope.headings, parent=scope.parent))
        return self._thoughts[-1]

    def _read_text(self, text: str, tokens: list[Token], scope: _Scope, has_marker: bool) -> None:
        corrected_text = apply_corrections(text, tokens)
        if corrected_text != text:
            text, tokens = corrected_text, self._tokenize(corrected_text)
        is_list_row = has_marker or (self._is_list and len(tokens) <= MAX_LIST_ROW_TOKEN_COUNT)
        passages = self._read_passages(text, is_list_row)
        clauses = [clause for passage in passages for clause in passage.clauses]
        if not clauses or any(clause.role is not Role.DETAIL for clause in clauses):
            earlier_count = len(self._thoughts)
            for passage in passages:
                self._read_passage(passage, scope)
            if has_marker:
                promote_background(self._thoughts[earlier_count:])
        elif self._thoughts and not has_marker and _continues_previous_row(tokens):
            self._thoughts[-1].following_context.extend(clauses)
        else:
            self._add_thought(build_clause(text, tokens, Role.ITEM), scope)

    def _read_passage(self, passage: Passage, scope: _Scope) -> None:
        if passage.heading and passage.heading.text.lower() in FINISHED_HEADINGS:
            return
        if passage.heading:
            scope = self._open_heading(passage.heading, scope)
        for thought in group_clauses(passage.clauses):
            if self._thoughts and _only_points_back(thought):
                self._thoughts[-1].following_context += thought.clauses
                continue
            thought.headings = scope.headings
            thought.parent = scope.parent
            self._thoughts.append(thought)


def _only_points_back(thought: Thought) -> bool:
    """Return whether `thought` is like "do this", written under a pasted message."""
    clause = thought.clause
    has_pronoun = not {"this", "that", "it"}.isdisjoint(clause.words)
    return not thought.preceding_context and has_pronoun and is_vague_action(clause)


def _demote_announcements(thoughts: Sequence[Thought]) -> None:
    """Make background of what a sender only reports, which a user's own list would not hold."""
    reports = list(filter(_is_report, thoughts))
    if len(reports) < len(thoughts):
        for thought in reports:
            thought.clause = replace(thought.clause, role=Role.BACKGROUND)


def _is_report(thought: Thought) -> bool:
    text = thought.clause.text
    is_sender_task = text.startswith(("I'll ", "I will ", "We'll ", "We will "))
    is_reported = is_announcement(thought.clause.tokens) or (is_sender_task and "need" not in text)
    return is_reported and not thought.preceding_context


def _build_verbatim_thought(text: str, role: Role) -> Thought:
    return Thought(build_clause(text, [Token(text, "unknown", 0, len(text))], role))


def _is_venting(row: Row, tokens: Sequence[Token]) -> bool:
    """Accept "ugh this week", unless a colon makes it the heading of the rows under it."""
    is_complaint = is_complaint_about_day(row.text, tokens) and not row.text.endswith(":")
    return is_complaint or is_exclamation(tokens)


def _is_short_phrase(tokens: Sequence[Token]) -> bool:
    has_stop = any("stop" in token.separator for token in tokens)
    return len(tokens) <= MAX_LIST_ROW_TOKEN_COUNT and not has_stop


def _names_collection(tokens: Sequence[Token]) -> bool:
    """Accept "Aldi run" and "buy today", but not "order toner", whose verb has its object."""
    has_object = has_word_class(tokens[:1], *VERB_CLASSES) and not (
        is_label(tokens[1:]) or is_collection_heading(tokens[1:])
    )
    return is_collection_heading(tokens[-2:]) and not has_object


def _is_action(row: Row) -> bool:
    tokens = tokenize(row.text)
    starts_with_verb = len(tokens) > 1 and (
        tokens[0].word_class in VERB_CLASSES or is_item_heading(tokens)
    )
    return starts_with_verb and not (is_goods_word(tokens[0].word) and _ends_with_goods(row))


def _is_talking_point(row: Row) -> bool:
    return row.text.split()[0].lower() in SPEECH_VERBS or not _is_action(row)


def _ends_with_goods(row: Row) -> bool:
    words = row.text.lower().split()
    return len(words) <= MAX_GOODS_ROW_WORD_COUNT and is_goods_word(words[-1])


def _is_goods_row(row: Row) -> bool:
    return not (row.children or row.is_finished) and _ends_with_goods(row) and not _is_action(row)


def _continues_previous_row(tokens: Sequence[Token]) -> bool:
    first = tokens[0]
    return is_only_dates(tokens) or first.word_class in REMARK_OPENING_CLASSES or first.word == "it"


def _flatten_row(row: Row) -> list[str]:
    return [row.text, *(text for child in row.children for text in _flatten_row(child))]
