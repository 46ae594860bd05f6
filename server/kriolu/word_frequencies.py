"""English word frequencies from wordfreq's large list, which its own lookup functions would hold in 33 MB."""

import re
from dataclasses import dataclass
from functools import cache
from itertools import islice

from wordfreq import available_languages, cB_to_freq, freq_to_zipf, read_cBpack

from kriolu.hashed_table import HashedTable

COMMON_WORD_COUNT = 40_000
TOKEN = re.compile(r"\w+(?:'\w+)*")


@dataclass(frozen=True, slots=True)
class WordFrequencies:
    """`common_words` starts with the most frequent word."""

    frequencies: HashedTable
    common_words: tuple[str, ...]


@cache
def load_word_frequencies() -> WordFrequencies:
    # The list at each index holds the words whose frequency is that many centibels below 1.
    word_lists = read_cBpack(available_languages("large")["en"])
    frequencies = [cB_to_freq(-index) for index in range(len(word_lists))]
    return WordFrequencies(
        HashedTable((word, frequencies[index]) for index, words in enumerate(word_lists) for word in words),
        tuple(islice((word for words in word_lists for word in words), COMMON_WORD_COUNT)),
    )


def get_zipf_frequency(text: str) -> float:
    """Return the base-10 logarithm of the occurrences of `text` in a billion words, or 0 for an unlisted word.

    The frequencies of several words combine as in wordfreq, so the rarest one dominates.
    """
    table = load_word_frequencies().frequencies
    frequencies = [table.get_value(token) for token in TOKEN.findall(text.lower())]
    if not frequencies or 0 in frequencies:
        return 0
    return round(float(freq_to_zipf(1 / sum(1 / frequency for frequency in frequencies))), 2)
