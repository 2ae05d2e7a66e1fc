"""Loads the model-labelled example clauses and composes training captures from them."""

import random
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from meantime.sorting.data_files import read_toml
from meantime.sorting.language.tokens import DATE, Token, tokenize
from meantime.sorting.splitting.thought import Role

DATA_DIRECTORY = Path(__file__).parent / "data"
JOINERS: dict[str, list[str]] = read_toml(DATA_DIRECTORY / "joiners.toml")
ROLES_BY_FILE_NAME = {
    "actions.txt": Role.ITEM,
    "entries.txt": Role.ITEM,
    "situations.txt": Role.SITUATION,
    "background.txt": Role.BACKGROUND,
    "details.txt": Role.DETAIL,
    "chatter.txt": Role.CHATTER,
    "finished.txt": Role.FINISHED,
    "retractions.txt": Role.RETRACTION,
}
RANDOM_SEED = 1
CLAUSES_PER_CAPTURE = 6
SPOKEN_SHARE = 0.6
ACTION_CHAIN_COUNT = 150
ENTRY_LIST_COUNT = 60
LEAD_IN_SHARE = 0.35
TRAILING_DATE_SHARE = 0.25
LEADING_DATE_SHARE = 0.03
ENDING_SHARE = 0.1
HESITATION_SHARE = 0.05


@dataclass(frozen=True)
class ExampleClause:
    text: str
    role: Role
    is_action: bool


@dataclass(frozen=True)
class ExampleCapture:
    tokens: list[Token]
    boundary_indexes: set[int]
    """Indexes of the tokens that start a clause."""


class StockPhrases:
    """The chatter examples, for recognizing one word for word."""

    def __init__(self, clauses: Sequence[ExampleClause]) -> None:
        self._texts = {clause.text.lower() for clause in clauses if clause.role is Role.CHATTER}

    def __contains__(self, tokens: Sequence[Token]) -> bool:
        return " ".join(token.word for token in tokens) in self._texts


def load_example_clauses() -> list[ExampleClause]:
    return [
        ExampleClause(text, role, is_action=file_name == "actions.txt")
        for file_name, role in ROLES_BY_FILE_NAME.items()
        for line in (DATA_DIRECTORY / "examples" / file_name).read_text("utf-8").splitlines()
        if not line.startswith("#")
        for text in line.split(" | ")
    ]


def tokenize_example(text: str) -> list[Token]:
    return tokenize(text, [match.span() for match in re.finditer(DATE, text)])


def vary_clause(clause: ExampleClause, generator: random.Random) -> str:
    """Return the clause's text; an action may gain a lead-in, a date and an ending."""
    text = clause.text
    if not clause.is_action:
        return text
    has_lead_in = generator.random() < LEAD_IN_SHARE
    if has_lead_in:
        text = f"{generator.choice(JOINERS['lead_ins'])} {text}"
    if DATE not in text and generator.random() < TRAILING_DATE_SHARE:
        return f"{text} {DATE}"
    if DATE not in text and generator.random() < LEADING_DATE_SHARE * (1 + 2 * has_lead_in):
        return f"{DATE} {text}"
    if generator.random() < ENDING_SHARE:
        return f"{text} {generator.choice(JOINERS['endings'])}"
    return text


def compose_captures(clauses: Sequence[ExampleClause]) -> Iterator[ExampleCapture]:
    """Yield run-on sentences that together use every one of `clauses`, and each action twice."""
    generator = random.Random(RANDOM_SEED)
    actions = [clause for clause in clauses if clause.is_action]
    pool = [*clauses, *actions]
    generator.shuffle(pool)
    for start in range(0, len(pool), CLAUSES_PER_CAPTURE):
        style = "spoken" if generator.random() < SPOKEN_SHARE else "written"
        yield _compose_capture(pool[start : start + CLAUSES_PER_CAPTURE], style, generator)
    for _ in range(ACTION_CHAIN_COUNT):
        yield _compose_capture(generator.sample(actions, CLAUSES_PER_CAPTURE), "chained", generator)
    entries = [c for c in clauses if c.role is Role.ITEM and len(c.text.split()) <= 3]
    for _ in range(ENTRY_LIST_COUNT):
        yield _compose_capture(generator.sample(entries, CLAUSES_PER_CAPTURE), "listed", generator)


def _compose_capture(
    clauses: Sequence[ExampleClause], style: str, generator: random.Random
) -> ExampleCapture:
    """Join `clauses` with the joiners that joiners.toml lists under `style`."""
    text = ""
    clause_offsets = set()
    for clause in clauses:
        clause_text = vary_clause(clause, generator)
        if style in ("spoken", "chained"):
            clause_text = _convert_to_speech(clause_text, generator)
        joiners = JOINERS[f"{style}_before_detail" if clause.role is Role.DETAIL else style]
        text += f" {generator.choice(joiners)} " if text else ""
        clause_offsets.add(len(text))
        text += clause_text
    tokens = tokenize_example(text)
    boundaries = {index for index, token in enumerate(tokens) if token.start in clause_offsets}
    return ExampleCapture(tokens, boundaries)


def _convert_to_speech(text: str, generator: random.Random) -> str:
    words = text.lower().replace(",", "").split()
    if len(words) > 1 and generator.random() < HESITATION_SHARE:
        words.insert(generator.randrange(1, len(words)), generator.choice(JOINERS["hesitations"]))
    return " ".join(words)
