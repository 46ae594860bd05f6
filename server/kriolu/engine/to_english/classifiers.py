"""Linear classifiers that weigh a rule's choice against the usage in the sentence pairs.

`python -m training` writes their tables, which have one column of weights for each label.
"""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass

from kriolu.engine.to_english.words import GRAMMAR_DIRECTORY
from kriolu.tsv import read_rows

CLASSIFIER_DIRECTORY = GRAMMAR_DIRECTORY / "classifiers"
# Another label must outweigh the rule's by this much. Weights are log odds, in tenths.
RULE_MARGIN = 2


@dataclass(frozen=True, slots=True)
class Decision:
    """`words` holds the English words of the phrase, with the head last, and `labels` the grammatical choices."""

    words: Sequence[str]
    features: Sequence[str]
    labels: Sequence[str]
    rule_label: str
    margin: int = RULE_MARGIN


class Classifier:
    """Training sets `oracle`, which then chooses each label in place of the weights."""

    def __init__(self, name: str, labels: tuple[str, ...]) -> None:
        self.path = CLASSIFIER_DIRECTORY / f"{name}.tsv"
        self.labels = labels
        self.oracle: Callable[[Decision], str] | None = None
        self._weights = {
            row.get_required("feature"): tuple(int(row.get_required(label)) for label in labels)
            for row in read_rows(self.path, ("feature", *labels))
        }

    def choose_label(self, decision: Decision) -> str:
        return self.oracle(decision) if self.oracle else find_best_label(decision, self._weights, self.labels)

    def score_labels(self, features: Sequence[str]) -> dict[str, int]:
        return _sum_weights(features, self._weights, self.labels)


def find_best_label(decision: Decision, weights: Mapping[str, Sequence[int]], labels: Sequence[str]) -> str:
    """Return the allowed label with the highest total weight. `labels` names the columns of `weights`."""
    scores = _sum_weights(decision.features, weights, labels)
    return max(decision.labels, key=lambda label: scores[label] + decision.margin * (label == decision.rule_label))


def _sum_weights(
    features: Sequence[str], weights: Mapping[str, Sequence[int]], labels: Sequence[str]
) -> dict[str, int]:
    rows = [weights[feature] for feature in features if feature in weights]
    return dict(zip(labels, map(sum, zip([0] * len(labels), *rows, strict=True)), strict=True))


ARTICLE_CLASSIFIER = Classifier("articles", ("the", "a", "none", "possessive"))
NUMBER_CLASSIFIER = Classifier("numbers", ("singular", "plural"))
ANIMACY_CLASSIFIER = Classifier("animacy", ("person", "thing"))
# Trained on the arguments whose animacy is explicit. Its scores are features of ANIMACY_CLASSIFIER.
ARGUMENT_CLASSIFIER = Classifier("arguments", ("person", "thing"))
TENSE_CLASSIFIER = Classifier("tenses", ("present", "future"))
