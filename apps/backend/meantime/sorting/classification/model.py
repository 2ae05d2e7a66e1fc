"""One linear model per field, over a shared feature space."""

from collections.abc import Mapping, Sequence
from itertools import chain
from math import exp

import numpy as np
from scipy.sparse import csr_matrix
from sklearn.svm import LinearSVC

from meantime.sorting.classification.examples import FIELDS, Example
from meantime.sorting.classification.features import extract_features
from meantime.sorting.classification.lexicon import ParsedTitle, parse_title
from meantime.sorting.feature_index import FeatureIndex

Scores = dict[str, float]
"""Unnormalized log-probabilities by label, so further evidence is simply added."""

_REGULARIZATION_C = 0.4
# Converts a support vector margin to a log-probability.
_MARGIN_SCALE = 2.5


class TitleModel:
    def __init__(self, examples: Sequence[Example]) -> None:
        samples = [extract_features(parse_title(example.title)) for example in examples]
        self._feature_index = FeatureIndex(samples)
        features = self._build_matrix(samples)

        estimators = {}
        for field in FIELDS:
            rows = [index for index, example in enumerate(examples) if field in example.labels]
            estimators[field] = LinearSVC(C=_REGULARIZATION_C, tol=0.1, random_state=0).fit(
                features[rows],
                [examples[row].labels[field] for row in rows],
                sample_weight=[examples[row].weight for row in rows],
            )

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


def compute_probabilities(scores: Mapping[str, float]) -> dict[str, float]:
    total = sum(map(exp, scores.values()))
    return {label: exp(score) / total for label, score in scores.items()}


def get_best_label(scores: Mapping[str, float]) -> str:
    return max(scores, key=scores.__getitem__)
