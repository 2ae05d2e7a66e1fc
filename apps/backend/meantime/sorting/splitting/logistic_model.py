"""Logistic regression over named binary features."""

from collections.abc import Collection, Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.linear_model import LogisticRegression
from threadpoolctl import threadpool_limits

from meantime.sorting.feature_index import FeatureIndex


class LogisticModel:
    """Scores one sample without scikit-learn's per-call overhead, which exceeds the work itself.

    A sample is a collection of distinct feature names.
    """

    def __init__(
        self,
        samples: Sequence[Collection[str]],
        labels: Sequence[int],
        inverse_regularization: float,
    ) -> None:
        self._feature_index = FeatureIndex(samples)
        regression = LogisticRegression(C=inverse_regularization, solver="newton-cg", tol=1e-3)
        # The vectors are so short that more BLAS threads would only wait for each other.
        with threadpool_limits(1):
            regression.fit(self._feature_index.build_matrix(samples), labels)
        self._weights: NDArray[np.float64] = np.ascontiguousarray(regression.coef_.T)
        self._intercepts: NDArray[np.float64] = regression.intercept_

    def compute_scores(self, sample: Collection[str]) -> list[float]:
        """Return one logit per label, in label order; with two labels, only that of label 1."""
        weights = self._weights.take(self._feature_index.get_columns(sample), axis=0)
        scores: list[float] = (weights.sum(axis=0) + self._intercepts).tolist()
        return scores
