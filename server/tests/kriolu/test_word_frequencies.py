import pytest
from wordfreq import zipf_frequency

from kriolu.word_frequencies import get_zipf_frequency, load_word_frequencies


@pytest.mark.parametrize("text", ["the", "Grandmother", "don't", "archipelago", "ice cream", "son-in-law", "zzqxk", ""])
def test_frequency_equals_that_of_wordfreq(text):
    assert get_zipf_frequency(text) == pytest.approx(zipf_frequency(text, "en"), abs=0.01)


def test_common_words_start_with_the_most_frequent():
    assert load_word_frequencies().common_words[0] == "the"
