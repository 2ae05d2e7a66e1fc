"""The three formats of labelled cases. Each file has one JSON object a line."""

from datetime import date, time
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, NaiveDatetime, ValidationError
from pydantic.alias_generators import to_camel


class Case(BaseModel):
    """Fields may be spelled in camelCase or snake_case. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class ExpectedItem(Case):
    keywords: list[str]
    kinds: list[str]
    deadline_date: date | None
    deadline_time: time | None
    priorities: list[int]
    energies: list[str]
    categories: list[str]


class CaptureCase(Case):
    id: str
    text: str
    now: NaiveDatetime
    timezone: str = "UTC"
    locale: str | None = None
    usual_gap_minutes: int
    items: list[ExpectedItem]


class DateCase(Case):
    id: str
    text: str
    now: NaiveDatetime
    timezone: str = "UTC"
    locale: str = "en-US"
    expected_date: date
    expected_time: time | None


class TitleCase(Case):
    id: str
    text: str
    mentions_date: bool
    location: str | None = None
    """One of "home", "work" and "public", where it is labelled."""


CaseT = TypeVar("CaseT", bound=Case)


def load_cases(directory: Path, file_name: str, case_type: type[CaseT]) -> list[CaseT]:
    """Return the cases of every file named `file_name` in or below `directory`."""
    cases = []
    for path in sorted(directory.rglob(file_name)):
        for line_number, line in enumerate(path.read_text("utf-8-sig").split("\n"), start=1):
            try:
                if line.strip():
                    cases.append(case_type.model_validate_json(line))
            except ValidationError as error:
                raise SystemExit(f"{path}, line {line_number}: {error}") from None
    return cases
