"""Train the article, number and animacy classifiers on the sentence pairs, and rewrite their tables.

Run `python -m training.noun_classifiers` after changing the pairs, the features or the rules that they correct.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from unittest.mock import patch

import numpy as np

from kriolu.contracts import Dialect, Language, TranslationRequest
from kriolu.engine.model import BuiltInTranslationModel
from kriolu.engine.to_english.classifiers import (
    ANIMACY_CLASSIFIER,
    ARTICLE_CLASSIFIER,
    NUMBER_CLASSIFIER,
    Classifier,
    Decision,
    find_best_label,
)
from kriolu.lexicon import Example
from kriolu.sentence_pairs import load_sentence_pairs
from training.reference_labels import read_animacy_label, read_article_label, read_number_label, split_tokens

LABEL_READERS = {
    ARTICLE_CLASSIFIER: read_article_label,
    NUMBER_CLASSIFIER: read_number_label,
    ANIMACY_CLASSIFIER: read_animacy_label,
}
ITERATION_COUNT = 200
LEARNING_RATE = 0.5
L2_PENALTY = 0.6
# Weights are stored as integers, in tenths. A feature with no weight of MIN_STORED_WEIGHT is dropped.
WEIGHT_SCALE = 10
MIN_STORED_WEIGHT = 2
VALIDATION_INTERVAL = 5

Weights = dict[str, list[int]]


class Sample(NamedTuple):
    decision: Decision
    label: str


def collect_samples(pairs: Iterable[Example]) -> dict[Classifier, list[Sample]]:
    """Translate each pair and record its decisions. The reference's label replaces the classifier's."""
    model = BuiltInTranslationModel()
    samples: dict[Classifier, list[Sample]] = defaultdict(list)
    tokens: list[str] = []

    def record_decision(classifier: Classifier, decision: Decision) -> str:
        label = LABEL_READERS[classifier](decision, tokens)
        if label is None or label not in decision.labels:
            return decision.rule_label
        samples[classifier].append(Sample(decision, label))
        return label

    with patch.object(Classifier, "choose_label", record_decision):
        for pair in pairs:
            tokens[:] = split_tokens(pair.english)
            model.translate(TranslationRequest(pair.kriolu, Language.KRIOLU, Dialect.SANTIAGO))
    return samples


def fit_weights(samples: Sequence[Sample], labels: Sequence[str]) -> Weights:
    """Fit a multinomial logistic regression with AdaGrad, over the labels that each decision allows."""
    features = sorted({feature for sample in samples for feature in sample.decision.features})
    feature_indexes = {feature: index for index, feature in enumerate(features)}
    rows, columns = np.array(
        [(row, feature_indexes[feature]) for row, sample in enumerate(samples) for feature in sample.decision.features]
    ).T
    targets = np.array([[sample.label == label for sample in samples] for label in labels])
    mask = np.array([[label in sample.decision.labels for sample in samples] for label in labels])
    weights = np.zeros((len(labels), len(features)))
    squared_gradients = np.ones_like(weights)
    for _ in range(ITERATION_COUNT):
        odds = mask * np.exp([np.bincount(rows, each[columns], len(samples)) for each in weights])
        errors = odds / odds.sum(axis=0) - targets
        gradient = np.array([np.bincount(columns, each[rows], len(features)) for each in errors]) + L2_PENALTY * weights
        squared_gradients += gradient**2
        weights -= LEARNING_RATE * gradient / np.sqrt(squared_gradients)
    scaled_rows = np.rint(WEIGHT_SCALE * weights.T).astype(int).tolist()
    return {
        feature: row
        for feature, row in zip(features, scaled_rows, strict=True)
        if max(map(abs, row)) >= MIN_STORED_WEIGHT
    }


def measure_accuracy(samples: Sequence[Sample], weights: Weights, labels: Sequence[str]) -> float:
    return sum(find_best_label(decision, weights, labels) == expected for decision, expected in samples) / len(samples)


def write_table(classifier: Classifier, weights: Weights) -> None:
    rows = [("feature", *classifier.labels), *((feature, *map(str, row)) for feature, row in weights.items())]
    classifier.path.write_text("".join("\t".join(row) + "\n" for row in rows), encoding="utf-8")


def main() -> None:
    for classifier, samples in collect_samples(load_sentence_pairs()).items():
        validation = samples[::VALIDATION_INTERVAL]
        training = [sample for index, sample in enumerate(samples) if index % VALIDATION_INTERVAL]
        accuracy = measure_accuracy(validation, fit_weights(training, classifier.labels), classifier.labels)
        rule_accuracy = sum(sample.label == sample.decision.rule_label for sample in validation) / len(validation)
        write_table(classifier, fit_weights(samples, classifier.labels))
        print(f"{classifier.path.name}: rules {rule_accuracy:.1%}, classifier {accuracy:.1%} of {len(validation)}")


if __name__ == "__main__":
    main()
