"""Cuts a row into sentences and clauses, and gives each clause its role."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from meantime.sorting.language.tokens import LEAD_INS, Token, is_english, is_only_dates
from meantime.sorting.language.word_classes import NOUN_CLASSES, PERSON_CLASSES
from meantime.sorting.splitting.boundaries import BoundaryModel
from meantime.sorting.splitting.fragments import (
    is_noun_phrase,
    join_bare_verbs,
    join_enumerations,
    join_opening_dates,
    join_opening_verb,
    join_second_objects,
    move_opening_adverbs,
)
from meantime.sorting.splitting.headings import (
    announces_list,
    is_collection_heading,
    is_idea_heading,
    is_item_heading,
    is_label,
    is_source_heading,
)
from meantime.sorting.splitting.remarks import resolve_remarks
from meantime.sorting.splitting.roles import RoleModel
from meantime.sorting.splitting.thought import Clause, Role
from meantime.sorting.splitting.venting import is_complaint_about_day

# A short row is usually one to-do, so splitting it or discarding it takes more evidence.
MAX_SHORT_ROW_TOKEN_COUNT = 7
SHORT_ROW_MIN_LOGIT = 2.0
LIST_ROW_MIN_LOGIT = 1.0
MAX_SINGLE_CHARACTER_SHARE = 0.75
WHOLE_ROW_ITEM_BIAS = 2.5
PUNCTUATED_SENTENCE_MIN_LOGIT = 1.5
MAX_INLINE_HEADING_TOKEN_COUNT = 7
CLOSING_MARKS = re.compile(r"[!?]*")
OPENING_MARKS = "([{\"'¿¡"
CLOSING_BRACKETS = re.compile(r"[)\]}\"'%]*")


@dataclass(frozen=True)
class Passage:
    """Consecutive clauses of a row, with the heading that a colon puts before them."""

    heading: Clause | None
    clauses: list[Clause]


class ClauseReader:
    def __init__(self, boundary_model: BoundaryModel, role_model: RoleModel) -> None:
        self._boundary_model = boundary_model
        self._role_model = role_model

    def read_row(self, text: str, tokens: Sequence[Token], is_list_row: bool) -> list[Passage]:
        """Return the passages of the row `text`, whose tokens are `tokens`."""
        sentences = _split_at(tokens, "stop")
        passages: list[Passage] = []
        for sentence in sentences:
            heading_tokens, groups = self._split_sentence(sentence, is_list_row, len(sentences) > 1)
            is_alone = is_list_row or len(sentences) == len(groups) == 1
            is_idea = bool(heading_tokens) and is_idea_heading(heading_tokens)
            clauses = [
                self._read_clause(
                    text,
                    group,
                    (is_alone and group[0] is tokens[0]) or (is_idea and group is groups[0]),
                )
                for group in groups
            ]
            clauses = resolve_remarks(clauses, is_list_row)
            if heading_tokens:
                passages.append(Passage(build_clause(text, heading_tokens, Role.ITEM), clauses))
            elif passages and (passages[-1].heading is None or clauses[0].role is Role.DETAIL):
                passages[-1].clauses.extend(clauses)
            else:
                passages.append(Passage(None, clauses))
        return passages

    def _split_sentence(
        self, sentence: list[Token], is_list_row: bool, is_in_prose: bool
    ) -> tuple[list[Token], list[list[Token]]]:
        """Return the tokens of the sentence's heading, if it has one, and those of each clause."""
        heading_tokens, body = _split_inline_heading(sentence)
        groups = [
            group
            for part in _split_at(body, "semicolon")
            for group in self._split_part(part, is_list_row, is_in_prose)
        ]
        if heading_tokens and is_idea_heading(heading_tokens):
            return heading_tokens, groups if any(map(_is_marked_as_new, groups[1:])) else [body]
        if not heading_tokens or is_label(heading_tokens) or is_source_heading(heading_tokens):
            return heading_tokens, groups
        # "From the school: sign the form" names a sender, and "From the shop: milk" a list.
        if heading_tokens[0].word == "from" and not all(map(_may_name_thing, groups)):
            return heading_tokens, groups
        lists_things = is_collection_heading(heading_tokens) or is_item_heading(heading_tokens)
        if len(groups) == 1 or (lists_things and all(map(_may_name_thing, groups))):
            return [], [sentence]
        if is_noun_phrase(heading_tokens) or is_item_heading(heading_tokens):
            return heading_tokens, groups
        return [], [heading_tokens, *groups]

    def _split_part(
        self, tokens: Sequence[Token], is_list_row: bool, is_in_prose: bool
    ) -> list[list[Token]]:
        if _is_spelled_out(tokens) or not is_english(tokens):
            return [list(tokens)]
        min_logit = LIST_ROW_MIN_LOGIT if is_list_row else 0.0
        if len(tokens) <= MAX_SHORT_ROW_TOKEN_COUNT:
            min_unmarked_logit = SHORT_ROW_MIN_LOGIT + min_logit
        elif is_in_prose or any("comma" in token.separator for token in tokens):
            min_unmarked_logit = PUNCTUATED_SENTENCE_MIN_LOGIT + min_logit
        else:
            min_unmarked_logit = 2 * min_logit
        groups = self._boundary_model.split_sentence(tokens, min_logit, min_unmarked_logit)
        groups = join_bare_verbs(join_opening_dates(move_opening_adverbs(groups)))
        return join_second_objects(join_enumerations(join_opening_verb(groups)))

    def _read_clause(self, text: str, tokens: list[Token], is_likely_item: bool) -> Clause:
        if is_complaint_about_day(text, tokens):
            return build_clause(text, tokens, Role.CHATTER)
        if is_only_dates(tokens):
            return build_clause(text, tokens, Role.DETAIL)
        if announces_list(tokens) and not is_likely_item:
            return build_clause(text, tokens, Role.CHATTER)
        role = self._role_model.classify_clause(tokens, WHOLE_ROW_ITEM_BIAS * is_likely_item)
        return build_clause(text, tokens, role)


def build_clause(text: str, tokens: Sequence[Token], role: Role) -> Clause:
    """Return the clause that `tokens` cover in the row `text`."""
    start, end = tokens[0].start, tokens[-1].end
    if start and text[start - 1] in OPENING_MARKS:
        start -= 1
    brackets = CLOSING_BRACKETS.match(text, end)
    end = brackets.end() if brackets else end
    marks = CLOSING_MARKS.match(text, end)
    prefix = "so " if role is Role.DETAIL and "so" in tokens[0].separator else ""
    full_text = prefix + text[start : marks.end() if marks else end]
    return Clause(text[start:end], list(tokens), role, start, full_text)


def _is_spelled_out(tokens: Sequence[Token]) -> bool:
    """Return whether `tokens` are mostly single characters, which form no clauses."""
    return sum(len(token.word) == 1 for token in tokens) > MAX_SINGLE_CHARACTER_SHARE * len(tokens)


def _may_name_thing(tokens: Sequence[Token]) -> bool:
    """Accept a noun phrase, also one whose first word can be a verb: "stock cubes"."""
    return is_noun_phrase(tokens) or all(
        token.word_class in NOUN_CLASSES - PERSON_CLASSES for token in tokens
    )


def _is_marked_as_new(tokens: Sequence[Token]) -> bool:
    return tokens[0].word in LEAD_INS or "semicolon" in tokens[0].separator


def _split_at(tokens: Sequence[Token], separator_name: str) -> list[list[Token]]:
    parts: list[list[Token]] = []
    for token in tokens:
        if not parts or separator_name in token.separator:
            parts.append([])
        parts[-1].append(token)
    return parts


def _split_inline_heading(tokens: list[Token]) -> tuple[list[Token], list[Token]]:
    """Return the tokens before and after the sentence's colon; without one, none and all.

    A dash after one or two words, as in "Garden - mow the lawn", counts as a colon.
    """
    for index, token in enumerate(tokens[1 : MAX_INLINE_HEADING_TOKEN_COUNT + 1], start=1):
        if "semicolon" in token.separator or tokens[index - 1].word == "re":
            break
        follows_name = index <= 2 and (is_noun_phrase(tokens[:index]) or is_label(tokens[:index]))
        if "colon" in token.separator or ("dash" in token.separator and follows_name):
            is_dated_item = is_only_dates(tokens[index:])
            return ([], tokens) if is_dated_item else (tokens[:index], tokens[index:])
    return [], tokens
