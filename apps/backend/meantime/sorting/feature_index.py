"""Numbers the named features of the sorter's linear models."""

from collections.abc import Collection, Iterable, Sequence
from itertools import accumulate, chain, repeat

import numpy as np
from scipy.sparse import csr_matrix


class FeatureIndex:
    """Replaces scikit-learn's vectorizers, whose loops and checks take longer than the models."""

    def __init__(self, samples: Iterable[Iterable[str]]) -> None:
        names = dict.fromkeys(chain.from_iterable(samples))
        self._columns = {name: column for column, name in enumerate(names)}

    def get_columns(self, names: Iterable[str]) -> list[int]:
        """Return the column of each of `names`. All unknown names share one last column."""
        return list(map(self._columns.get, names, repeat(len(self._columns))))

    def build_matrix(
        self, samples: Sequence[Collection[str]], values: Iterable[float] | None = None
    ) -> csr_matrix:
        """Return one row per sample. `values` has one entry per name, and defaults to ones."""
        columns = self.get_columns(chain.from_iterable(samples))
        data = np.ones(len(columns)) if values is None else np.fromiter(values, dtype=float)
        row_starts = [0, *accumulate(map(len, samples))]
        return csr_matrix((data, columns, row_starts), (len(samples), len(self._columns) + 1))
