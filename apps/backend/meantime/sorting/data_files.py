"""Readers for the TOML files in the stages' `data` directories."""

import tomllib
from collections.abc import Mapping
from pathlib import Path
from typing import Any


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def invert_word_lists(word_lists: Mapping[str, str]) -> dict[str, str]:
    """Map each whitespace-separated word to the name of the first list that contains it."""
    return {word: name for name, words in reversed([*word_lists.items()]) for word in words.split()}
