"""One linear model per field, over a shared feature space."""

from collections.abc import Mapping, Sequence
from itertools import chain
from math import exp

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_matrix
from sklearn.naive_bayes import MultinomialNB
from sklearn.svm import LinearSVC

from meantime.sorting.classification.examples import FIELDS, Example
from meantime.sorting.classification.features import extract_features
from meantime.sorting.classification.lexicon import ParsedTitle, parse_title
from meantime.sorting.feature_index import FeatureIndex

Scores = dict[str, float]
"""Unnormalized log-probabilities by label, so further evidence is simply added."""

_REGULARIZATION_C = 0.7
# Converts a support vector margin to a log-probability.
_MARGIN_SCALE = 2.5
# A support vector model learns nothing about a rare word from an example that its other words
# already explain. Naive Bayes counts every word, so a share of its coefficients is added.
_BLENDED_FIELDS = ("category", "energy")
_NAIVE_BAYES_WEIGHT = 0.05
_NAIVE_BAYES_SMOOTHING = 0.4


class TitleModel:
    def __init__(self, examples: Sequence[Example]) -> None:
        samples = [extract_features(parse_title(example.title)) for example in examples]
        self._feature_index = FeatureIndex(samples)
        features = self._build_matrix(samples)

        estimators = {}
        for field in FIELDS:
            rows = [index for index, example in enumerate(examples) if field in example.labels]
            labels = [examples[row].labels[field] for row in rows]
            weights = [examples[row].weight for row in rows]
            estimators[field] = _fit_estimator(features[rows], labels, weights, field)

        # The models are stacked so that one matrix product scores every field of every title.
        self._columns = [
            (field, str(label)) for field in FIELDS for label in estimators[field].classes_
        ]
        coefficients = np.vstack([estimators[field].coef_ for field in FIELDS])
        self._coefficients = np.ascontiguousarray(coefficients.T)
        self._intercepts = np.hstack([estimators[field].intercept_ for field in FIELDS])

    def score_titles(self, titles: Sequence[ParsedTitle]) -> list[dict[str, Scores]]:
        """Return the scores of each field for each of `titles`, which must not be empty."""
        features = self._build_matrix([extract_features(title) for title in titles])
        margins = features @ self._coefficients + self._intercepts
        return [self._group_by_field(row) for row in (margins * _MARGIN_SCALE).tolist()]

    def _build_matrix(self, samples: Sequence[Mapping[str, float]]) -> csr_matrix:
        values = chain.from_iterable(sample.values() for sample in samples)
        return self._feature_index.build_matrix(samples, values)

    def _group_by_field(self, row: Sequence[float]) -> dict[str, Scores]:
        scores: dict[str, Scores] = {field: {} for field in FIELDS}
        for (field, label), score in zip(self._columns, row, strict=True):
            scores[field][label] = score
        return scores


def _fit_estimator(
    features: csr_matrix, labels: Sequence[str], weights: Sequence[float], field: str
) -> LinearSVC:
    estimator = LinearSVC(C=_REGULARIZATION_C, tol=0.1, random_state=0)
    estimator.fit(features, labels, sample_weight=weights)
    if field in _BLENDED_FIELDS:
        estimator.coef_ += _NAIVE_BAYES_WEIGHT * _compute_log_ratios(features, labels)
    return estimator


def _compute_log_ratios(features: csr_matrix, labels: Sequence[str]) -> NDArray[np.float64]:
    """Return the naive Bayes coefficients by label and feature, which are 0 for an unseen one."""
    counts = MultinomialNB().fit(features, labels).feature_count_
    label_shares = counts.sum(axis=1, keepdims=True) / counts.sum()
    expected_counts = label_shares * (counts.sum(axis=0) + _NAIVE_BAYES_SMOOTHING)
    log_ratios: NDArray[np.float64] = np.log(
        (counts + label_shares * _NAIVE_BAYES_SMOOTHING) / expected_counts
    )
    return log_ratios


def compute_probabilities(scores: Mapping[str, float]) -> dict[str, float]:
    total = sum(map(exp, scores.values()))
    return {label: exp(score) / total for label, score in scores.items()}


def get_best_label(scores: Mapping[str, float]) -> str:
    return max(scores, key=scores.__getitem__)
