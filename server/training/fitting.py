"""Fit, evaluate and store the weights of a linear classifier."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from kriolu.engine.to_english.classifiers import Classifier, Decision, find_best_label

ITERATION_COUNT = 200
LEARNING_RATE = 0.5
L2_PENALTY = 0.6
# Sample weights by label and feature. False negatives of these labels cost more than false positives.
SAMPLE_WEIGHTS = {("plural", "determiner=bare body=False"): 1.6, ("person", "antecedent=none"): 1.4}
# Weights are stored as integers, in tenths. A feature with no weight of MIN_STORED_WEIGHT is dropped.
WEIGHT_SCALE = 10
MIN_STORED_WEIGHT = 2

Weights = dict[str, list[int]]


class Sample(NamedTuple):
    decision: Decision
    label: str


def fit_weights(samples: Sequence[Sample], labels: Sequence[str], min_feature_count: int = 1) -> Weights:
    """Fit all features, then refit only those that reach MIN_STORED_WEIGHT, so that they replace the dropped ones."""
    counts = Counter(feature for sample in samples for feature in sample.decision.features)
    features = sorted(feature for feature, count in counts.items() if count >= min_feature_count)
    return _fit_features(samples, labels, list(_fit_features(samples, labels, features)))


def _fit_features(samples: Sequence[Sample], labels: Sequence[str], features: Sequence[str]) -> Weights:
    """Fit a multinomial logistic regression with AdaGrad, over the labels that each decision allows."""
    feature_indexes = {feature: index for index, feature in enumerate(features)}
    rows, columns = np.array(
        [
            (row, feature_indexes[feature])
            for row, sample in enumerate(samples)
            for feature in sample.decision.features
            if feature in feature_indexes
        ]
    ).T
    targets = np.array([[sample.label == label for sample in samples] for label in labels])
    mask = np.array([[label in sample.decision.labels for sample in samples] for label in labels])
    sample_weights = np.array([_get_sample_weight(sample) for sample in samples])
    weights = np.zeros((len(labels), len(features)))
    squared_gradients = np.ones_like(weights)
    for _ in range(ITERATION_COUNT):
        odds = mask * np.exp([np.bincount(rows, each[columns], len(samples)) for each in weights])
        errors = sample_weights * (odds / odds.sum(axis=0) - targets)
        gradient = np.array([np.bincount(columns, each[rows], len(features)) for each in errors]) + L2_PENALTY * weights
        squared_gradients += gradient**2
        weights -= LEARNING_RATE * gradient / np.sqrt(squared_gradients)
    scaled_rows = np.rint(WEIGHT_SCALE * weights.T).astype(int).tolist()
    return {
        feature: row
        for feature, row in zip(features, scaled_rows, strict=True)
        if max(map(abs, row)) >= MIN_STORED_WEIGHT
    }


def _get_sample_weight(sample: Sample) -> float:
    return max(SAMPLE_WEIGHTS.get((sample.label, feature), 1) for feature in sample.decision.features)


def measure_accuracy(samples: Sequence[Sample], weights: Weights, labels: Sequence[str]) -> float:
    return sum(find_best_label(decision, weights, labels) == expected for decision, expected in samples) / len(samples)


def write_table(classifier: Classifier, weights: Weights) -> None:
    rows = [("feature", *classifier.labels), *((feature, *map(str, row)) for feature, row in weights.items())]
    classifier.path.write_text("".join("\t".join(row) + "\n" for row in rows), encoding="utf-8")
