"""Collect labelled decisions by translating the sentence pairs."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from functools import partial
from pathlib import Path

from kriolu.contracts import Dialect
from kriolu.engine.segmentation import split_sentences
from kriolu.engine.to_english.classifiers import ARGUMENT_CLASSIFIER, Classifier, Decision
from kriolu.engine.to_english.nouns.reference import Discourse
from kriolu.engine.to_english.translator import KrioluToEnglishTranslator
from kriolu.idioms import load_idioms
from kriolu.lexicon import Example, load_lexicon
from kriolu.sentence_pairs import load_sentence_pairs, read_sentence_pairs
from training.argument_samples import iterate_argument_samples
from training.fitting import Sample
from training.reference_labels import split_tokens

# Returns the label of a decision, given the lowercase tokens of the reference, or None when unsure.
LabelReader = Callable[[Decision, Sequence[str]], str | None]


def load_training_pairs() -> list[Example]:
    """Return the engine's sentence pairs followed by the rows of training/data, which the server does not load."""
    return [*load_sentence_pairs(), *read_sentence_pairs(Path(__file__).parent / "data")]


def collect_samples(
    pairs: Iterable[Example], label_readers: Mapping[Classifier, LabelReader]
) -> dict[Classifier, list[Sample]]:
    """Translate each pair and record its decisions. The reference's label replaces the classifier's."""
    translator = KrioluToEnglishTranslator(load_lexicon(), load_idioms())
    samples: dict[Classifier, list[Sample]] = {classifier: [] for classifier in (*label_readers, ARGUMENT_CLASSIFIER)}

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
            discourse = Discourse()
            for sentence in split_sentences(pair.kriolu):
                translator.translate_sentence(sentence.tokens, Dialect.SANTIAGO, discourse)
                samples[ARGUMENT_CLASSIFIER] += iterate_argument_samples(discourse.last_chunks)
    finally:
        for classifier in label_readers:
            classifier.oracle = None
    return samples
