"""Trains the clause models and runs the splitting stages."""

from functools import cache

from meantime.sorting.splitting.boundaries import BoundaryModel
from meantime.sorting.splitting.clauses import ClauseReader
from meantime.sorting.splitting.examples import StockPhrases, compose_captures, load_example_clauses
from meantime.sorting.splitting.roles import RoleModel
from meantime.sorting.splitting.rows import DateSpanFinder, RowReader
from meantime.sorting.splitting.thought import Thought


class Splitter:
    """Construction trains the models. An instance is safe to share between threads."""

    def __init__(self) -> None:
        clauses = load_example_clauses()
        boundary_model = BoundaryModel(compose_captures(clauses), StockPhrases(clauses))
        self._clause_reader = ClauseReader(boundary_model, RoleModel(clauses))

    def split_capture(self, text: str, find_date_spans: DateSpanFinder) -> list[Thought]:
        """Return the thoughts in the cleaned `text`. No split falls inside a date span."""
        return RowReader(self._clause_reader, find_date_spans).read_capture(text)


@cache
def get_splitter() -> Splitter:
    return Splitter()
