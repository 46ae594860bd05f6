import pytest

from kriolu.engine.to_english.classifiers import RULE_MARGIN, Decision, find_best_label
from kriolu.engine.to_english.syntax.chunks import Chunk, link_chunks
from kriolu.engine.to_english.words import Category, Word
from training.argument_samples import iterate_argument_samples
from training.fitting import Sample, fit_weights
from training.reference_labels import read_animacy_label, read_article_label, read_number_label, split_tokens
from training.tense_labels import read_tense_label

LABELS = ("the", "a", "none")


def create_decision(noun="bus", labels=LABELS, rule_label="the"):
    return Decision([noun], [f"noun={noun}"], labels, rule_label)


@pytest.mark.parametrize(("weight", "expected"), [(RULE_MARGIN - 1, "the"), (RULE_MARGIN + 1, "a")])
def test_label_must_outweigh_the_rule_margin(weight, expected):
    assert find_best_label(create_decision(), {"noun=bus": [0, weight, 0]}, LABELS) == expected


def test_disallowed_label_is_never_chosen():
    assert find_best_label(create_decision(labels=("the", "a")), {"noun=bus": [0, 0, 99]}, LABELS) == "the"


def test_training_learns_the_label_of_each_noun():
    samples = [Sample(create_decision("bus"), "the"), Sample(create_decision("pen"), "a")] * 5
    assert find_best_label(create_decision("pen"), fit_weights(samples, LABELS), LABELS) == "a"


def test_training_drops_features_below_the_minimum_count():
    samples = [Sample(create_decision("bus"), "the")] * 3 + [Sample(create_decision("pen"), "a")] * 2
    assert list(fit_weights(samples, LABELS, min_feature_count=3)) == ["noun=bus"]


def test_argument_samples_skip_the_genderless_pronoun():
    words = [Word(Category.SUBJECT, "I"), Word(Category.VERB, "give"), Word(Category.OBJECT, "he")]
    words += [Word(Category.CONJUNCTION, "and"), Word(Category.VERB, "buy"), Word(Category.NOUN, "bread")]
    chunks = link_chunks([Chunk([word], word, is_subject=word.is_a(Category.SUBJECT)) for word in words])

    samples = [(sample.decision.words, sample.label) for sample in iterate_argument_samples(chunks)]

    assert samples == [(["I"], "person"), (["bread"], "thing")]


@pytest.mark.parametrize(
    ("english", "expected"),
    [("I took the bus.", "the"), ("Go by bus.", "none"), ("Take a late bus.", None), ("I walked.", None)],
)
def test_article_label_is_read_from_the_reference(english, expected):
    assert read_article_label(create_decision(), split_tokens(english)) == expected


def test_number_label_is_read_from_the_reference():
    assert read_number_label(create_decision("pen"), split_tokens("We sell pens.")) == "plural"


@pytest.mark.parametrize(("english", "expected"), [("Call her.", "person"), ("Give it to her.", None)])
def test_animacy_label_requires_one_kind_of_pronoun(english, expected):
    assert read_animacy_label(create_decision("he"), split_tokens(english)) == expected


@pytest.mark.parametrize(
    ("english", "expected"),
    [
        ("I won't pay.", "future"),
        ("We are going to pay.", "future"),
        ("I'm paying tomorrow.", "future"),
        ("I will go if he pays.", "present"),
        ("I'm paying.", None),
        ("I can pay.", None),
    ],
)
def test_tense_label_is_read_from_the_auxiliary(english, expected):
    assert read_tense_label(create_decision("pay"), split_tokens(english)) == expected
