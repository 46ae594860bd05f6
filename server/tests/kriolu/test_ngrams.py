import math

import pytest

from kriolu.ngrams import SENTENCE_BOUNDARY, BigramModel

MODEL = BigramModel(["N ta bai kaza.", "N ta kume pexi.", "El é di Fogu."])


def test_seen_word_order_outscores_its_reverse():
    assert MODEL.score_words(["n", "ta", "bai"]) > MODEL.score_words(["bai", "ta", "n"])


def test_training_ignores_case_and_accents():
    assert MODEL.score_bigram("el", "e") == MODEL.score_bigram("di", "fogu")


def test_sentence_boundaries_are_counted():
    assert MODEL.score_bigram(SENTENCE_BOUNDARY, "n") > MODEL.score_bigram(SENTENCE_BOUNDARY, "ta")


def test_probabilities_of_all_successors_and_one_unseen_word_sum_to_one():
    vocabulary = [SENTENCE_BOUNDARY, "n", "ta", "bai", "kaza", "kume", "pexi", "el", "e", "di", "fogu", "unseen"]

    assert sum(math.exp(MODEL.score_bigram("ta", word)) for word in vocabulary) == pytest.approx(1)
