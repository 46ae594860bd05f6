"""Train the classifiers on the sentence pairs, rewrite their tables and print their validation accuracy.

Run `python -m training [NAME ...]` after changing the pairs, the features or the rules that a classifier corrects.
The features of `animacy` use the committed `arguments` table, so run it twice after changing that table's features.
"""

import argparse
from collections.abc import Sequence
from functools import partial

from kriolu.engine.to_english.classifiers import (
    ANIMACY_CLASSIFIER,
    ARGUMENT_CLASSIFIER,
    ARTICLE_CLASSIFIER,
    NUMBER_CLASSIFIER,
    TENSE_CLASSIFIER,
    Classifier,
)
from kriolu.engine.to_english.prepositions.classifier import PREPOSITION_CLASSIFIER
from training.fitting import Sample, fit_weights, measure_accuracy, write_table
from training.preposition_labels import read_preposition_label
from training.reference_labels import read_animacy_label, read_article_label, read_number_label
from training.samples import LabelReader, collect_samples, load_training_pairs
from training.tense_labels import read_tense_label

LABEL_READERS: dict[Classifier, LabelReader] = {
    ARTICLE_CLASSIFIER: read_article_label,
    NUMBER_CLASSIFIER: read_number_label,
    ANIMACY_CLASSIFIER: read_animacy_label,
    PREPOSITION_CLASSIFIER: read_preposition_label,
    TENSE_CLASSIFIER: read_tense_label,
}
# Rarer features are dropped, which keeps the table of the largest sample set quick to load.
MIN_FEATURE_COUNTS = {ARGUMENT_CLASSIFIER: 6}
VALIDATION_INTERVAL = 5


def train_classifier(classifier: Classifier, samples: Sequence[Sample]) -> None:
    fit_samples = partial(
        fit_weights, labels=classifier.labels, min_feature_count=MIN_FEATURE_COUNTS.get(classifier, 1)
    )
    validation = samples[::VALIDATION_INTERVAL]
    training = [sample for index, sample in enumerate(samples) if index % VALIDATION_INTERVAL]
    accuracy = measure_accuracy(validation, fit_samples(training), classifier.labels)
    rule_accuracy = sum(sample.label == sample.decision.rule_label for sample in validation) / len(validation)
    write_table(classifier, fit_samples(samples))
    print(f"{classifier.path.name}: rules {rule_accuracy:.1%}, classifier {accuracy:.1%} of {len(validation)}")


def main() -> None:
    classifiers = {classifier.path.stem: classifier for classifier in (*LABEL_READERS, ARGUMENT_CLASSIFIER)}
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("names", nargs="*", metavar="NAME", help=f"one of {', '.join(classifiers)} (default: all)")
    names = parser.parse_args().names or list(classifiers)
    if unknown_names := [name for name in names if name not in classifiers]:
        parser.error(f"unknown classifier: {', '.join(unknown_names)}")
    samples = collect_samples(load_training_pairs(), LABEL_READERS)
    for name in names:
        train_classifier(classifiers[name], samples[classifiers[name]])


if __name__ == "__main__":
    main()
