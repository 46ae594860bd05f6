"""Collect labelled decisions by translating the sentence pairs."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from functools import partial

from kriolu.contracts import Dialect, Language, TranslationRequest
from kriolu.engine.model import BuiltInTranslationModel
from kriolu.engine.to_english.classifiers import Classifier, Decision
from kriolu.lexicon import Example
from training.fitting import Sample
from training.reference_labels import split_tokens

# Returns the label of a decision, given the lowercase tokens of the reference, or None when unsure.
LabelReader = Callable[[Decision, Sequence[str]], str | None]


def collect_samples(
    pairs: Iterable[Example], label_readers: Mapping[Classifier, LabelReader]
) -> dict[Classifier, list[Sample]]:
    """Translate each pair and record its decisions. The reference's label replaces the classifier's."""
    model = BuiltInTranslationModel()
    samples: dict[Classifier, list[Sample]] = {classifier: [] for classifier in label_readers}

    def record_decision(classifier: Classifier, tokens: Sequence[str], decision: Decision) -> str:
        label = label_readers[classifier](decision, tokens)
        if label is None or label not in decision.labels:
            return decision.rule_label
        samples[classifier].append(Sample(decision, label))
        return label

    try:
        for pair in pairs:
            tokens = split_tokens(pair.english)
            for classifier in label_readers:
                classifier.oracle = partial(record_decision, classifier, tokens)
            model.translate(TranslationRequest(pair.kriolu, Language.KRIOLU, Dialect.SANTIAGO))
    finally:
        for classifier in label_readers:
            classifier.oracle = None
    return samples
