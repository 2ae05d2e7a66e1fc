"""Logistic regression over named binary features."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression
from threadpoolctl import threadpool_limits


class LinearModel:
    """Scores one sample without scikit-learn's per-call overhead, which exceeds the work itself."""

    def __init__(
        self,
        samples: Sequence[Sequence[str]],
        labels: Sequence[int],
        inverse_regularization: float,
    ) -> None:
        vectorizer = CountVectorizer(analyzer=list, binary=True, dtype=np.float64)
        regression = LogisticRegression(C=inverse_regularization, solver="newton-cg", tol=1e-3)
        # The vectors are so short that more BLAS threads would only wait for each other.
        with threadpool_limits(1):
            regression.fit(vectorizer.fit_transform(samples), labels)
        self._feature_indexes: dict[str, int] = vectorizer.vocabulary_
        self._weights: NDArray[np.float64] = np.ascontiguousarray(regression.coef_.T)
        self._intercepts: NDArray[np.float64] = regression.intercept_

    def compute_scores(self, features: Sequence[str]) -> NDArray[np.float64]:
        """Return one logit per label, in label order; with two labels, only that of label 1."""
        indexes = {self._feature_indexes.get(feature, -1) for feature in features} - {-1}
        scores: NDArray[np.float64] = self._weights[list(indexes)].sum(axis=0) + self._intercepts
        return scores
