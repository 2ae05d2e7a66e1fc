"""Loads the word lists in the `data` directory."""

import tomllib
from importlib.resources import files

from pydantic import TypeAdapter


def read_data_file(name: str) -> dict[str, object]:
    return tomllib.loads((files(__package__) / "data" / f"{name}.toml").read_text("utf-8"))


def read_word_sets(table: object) -> dict[str, frozenset[str]]:
    """Split each value of a TOML table at whitespace."""
    texts = TypeAdapter(dict[str, str]).validate_python(table)
    return {name: frozenset(text.split()) for name, text in texts.items()}


WORD_SETS = read_word_sets(read_data_file("word_sets"))

TERMS = TypeAdapter(dict[str, dict[str, int | float | str]]).validate_python(
    read_data_file("terms")
)
"""For each grammar symbol, its patterns and the constant that each pattern stands for."""

CANONICAL_WORDS = {
    variant: word
    for word, variants in read_word_sets(read_data_file("spellings")).items()
    for variant in variants
}

NUMBER_WORDS = TypeAdapter(dict[str, dict[str, int]]).validate_python(read_data_file("numbers"))
