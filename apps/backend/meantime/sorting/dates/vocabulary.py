"""The word lists in `data/`."""

from pathlib import Path

from meantime.sorting.data_files import invert_word_lists, read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"

WORD_SETS: dict[str, frozenset[str]] = {
    name: frozenset(words.split())
    for name, words in read_toml(DATA_DIRECTORY / "word_sets.toml").items()
}
TERMS: dict[str, dict[str, int | float | str]] = read_toml(DATA_DIRECTORY / "terms.toml")
"""For each grammar symbol, its patterns and the constant that each pattern stands for."""
CANONICAL_WORDS = invert_word_lists(read_toml(DATA_DIRECTORY / "spellings.toml"))
NUMBER_WORDS: dict[str, dict[str, int]] = read_toml(DATA_DIRECTORY / "numbers.toml")
