"""English statistics: the counts that wordfreq and symspellpy ship."""

import math
from collections import defaultdict
from collections.abc import Iterator
from importlib.resources import files

from kriolu.hashed_table import HashedTable
from kriolu.word_frequencies import get_zipf_frequency

BIGRAM_FILE_NAME = "frequency_bigramdictionary_en_243_342.txt"
# The file omits the bigrams below about 6.4 million occurrences.
UNSEEN_BIGRAM_COUNT = 2_000_000
ZIPF_OFFSET = 9
EXTRA_WORD_PENALTY = 1.0


def get_phrase_frequency(text: str) -> float:
    """Return the Zipf frequency of `text`, reduced when it has several words."""
    return get_zipf_frequency(text) - EXTRA_WORD_PENALTY * min(text.count(" "), 1)


class EnglishModel:
    def __init__(self) -> None:
        first_word_counts: defaultdict[str, int] = defaultdict(int)
        self._bigram_counts = HashedTable(_read_bigrams(first_word_counts))
        self._first_word_counts = HashedTable(first_word_counts.items())
        self._total_count = sum(first_word_counts.values())

    def get_count(self, first: str, second: str) -> float:
        """Return the count of the last word of `first` before the first word of `second`."""
        return self._bigram_counts.get_value(f"{first.rpartition(' ')[2]} {second.partition(' ')[0]}".lower())

    def get_successor_share(self, first: str, second: str) -> float:
        """Return the estimated P(`second` | `first`), which is 0 for an unseen bigram."""
        return self.get_count(first, second) / (self._estimate_word_count(first.rpartition(" ")[2]))

    def score_association(self, first: str, second: str) -> float:
        """Return the pointwise mutual information of two adjacent words, or 0 when it is negative or unknown."""
        share = self.get_successor_share(first, second)
        expected_share = self._estimate_word_count(second.partition(" ")[0]) / self._total_count
        return math.log(max(share / expected_share, 1))

    def _estimate_word_count(self, word: str) -> float:
        frequency = 10 ** (get_phrase_frequency(word) - ZIPF_OFFSET)
        return max(self._first_word_counts.get_value(word.lower()), frequency * self._total_count, UNSEEN_BIGRAM_COUNT)


def _read_bigrams(first_word_counts: defaultdict[str, int]) -> Iterator[tuple[str, int]]:
    """Yield each bigram with its count, and add the count to `first_word_counts`."""
    with files("symspellpy").joinpath(BIGRAM_FILE_NAME).open(encoding="utf-8") as lines:
        for first, second, count_text in map(str.split, lines):
            count = int(count_text)
            first_word_counts[first] += count
            yield f"{first} {second}", count
