"""English statistics: the counts that wordfreq and symspellpy ship, and noun usage in the sentence pairs."""

import math
from array import array
from collections import Counter
from collections.abc import Iterable
from importlib.resources import files

import numpy as np
from wordfreq import zipf_frequency

from kriolu.engine.to_english.noun_usage import NounUsage
from kriolu.lexicon import Example

BIGRAM_FILE_NAME = "frequency_bigramdictionary_en_243_342.txt"
# The file omits the bigrams below about 6.4 million occurrences.
UNSEEN_BIGRAM_COUNT = 2_000_000
ZIPF_OFFSET = 9
EXTRA_WORD_PENALTY = 1.0


def get_zipf_frequency(text: str) -> float:
    """Return the base-10 logarithm of the occurrences of `text` in a billion words."""
    return float(zipf_frequency(text, "en")) - EXTRA_WORD_PENALTY * min(text.count(" "), 1)


class EnglishModel:
    def __init__(self, pairs: Iterable[Example]) -> None:
        self.noun_usage = NounUsage(pairs)
        self._first_word_counts: Counter[str] = Counter()
        hashes, counts = array("q"), array("q")
        with files("symspellpy").joinpath(BIGRAM_FILE_NAME).open(encoding="utf-8") as lines:
            for line in lines:
                first, second, count_text = line.split()
                hashes.append(hash((first, second)))
                counts.append(int(count_text))
                self._first_word_counts[first] += counts[-1]
        # Sorted arrays of hashes and counts take a tenth of the memory of a dictionary of bigrams.
        order = np.argsort(hashes)
        self._bigram_hashes, self._bigram_counts = np.asarray(hashes)[order], np.asarray(counts)[order]
        self._total_count = self._first_word_counts.total()

    def get_count(self, first: str, second: str) -> int:
        """Return the count of the last word of `first` before the first word of `second`."""
        bigram_hash = hash((first.rpartition(" ")[2].lower(), second.partition(" ")[0].lower()))
        index = min(int(self._bigram_hashes.searchsorted(bigram_hash)), len(self._bigram_hashes) - 1)
        return int(self._bigram_counts[index]) if self._bigram_hashes[index] == bigram_hash else 0

    def get_successor_share(self, first: str, second: str) -> float:
        """Return the estimated P(`second` | `first`), which is 0 for an unseen bigram."""
        return self.get_count(first, second) / (self._estimate_word_count(first.rpartition(" ")[2]))

    def get_predecessor_share(self, first: str, second: str) -> float:
        """Return the estimated share of the occurrences of `second` that follow `first`."""
        return self.get_count(first, second) / (self._estimate_word_count(second.partition(" ")[0]))

    def score_association(self, first: str, second: str) -> float:
        """Return the pointwise mutual information of two adjacent words, or 0 when it is negative or unknown."""
        share = self.get_successor_share(first, second)
        expected_share = self._estimate_word_count(second.partition(" ")[0]) / self._total_count
        return math.log(max(share / expected_share, 1))

    def _estimate_word_count(self, word: str) -> float:
        frequency = 10 ** (get_zipf_frequency(word) - ZIPF_OFFSET)
        return max(self._first_word_counts[word.lower()], frequency * self._total_count, UNSEEN_BIGRAM_COUNT)
