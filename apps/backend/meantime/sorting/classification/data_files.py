"""Readers for the files in `data/`. Their formats are described in `data/README.md`."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from meantime.sorting.data_files import read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"

_SECTION_HEADER = re.compile(r"^\[(.+)\]$", re.MULTILINE)
_COMMENT_LINE = re.compile(r"^#.*$", re.MULTILINE)

Table = TypeVar("Table")


def read_sections(path_pattern: str) -> Iterator[tuple[list[str], str]]:
    """Yield the header fields and body of each `[field, field]` section in the matching files."""
    for path in sorted(DATA_DIRECTORY.glob(path_pattern)):
        text = _COMMENT_LINE.sub("", path.read_text(encoding="utf-8"))
        _, *parts = _SECTION_HEADER.split(text)
        for header, body in zip(parts[::2], parts[1::2], strict=True):
            yield header.split(", "), body


def read_tables(file_name: str, table_type: type[Table]) -> dict[str, Table]:
    """Return the top-level tables of a TOML file by name, validated as `table_type`."""
    tables = read_toml(DATA_DIRECTORY / file_name)
    adapter = TypeAdapter(table_type)
    return {name: adapter.validate_python(table) for name, table in tables.items()}


def split_entries(text: str) -> list[str]:
    """Split a list whose entries are separated by semicolons or line ends."""
    return [entry.strip() for entry in re.split(r"[;\n]", text) if entry.strip()]
