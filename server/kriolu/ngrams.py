"""A bigram language model."""

import math
import sys
from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import pairwise

from kriolu.hashed_table import HashedTable
from kriolu.text import WORD, fold_text

SENTENCE_BOUNDARY = ""
# The number of pseudo-observations that the unigram distribution adds to each word's successors.
SMOOTHING_COUNT = 8


def split_words(text: str) -> list[str]:
    """Return the runs of letters in `text`, without case or accents."""
    # Interned, because the count tables hold each word many times over.
    return [sys.intern(word) for word in WORD.findall(fold_text(text))]


class BigramModel:
    """A bigram model with Dirichlet smoothing over words as `split_words` returns them."""

    def __init__(self, sentences: Iterable[str]) -> None:
        self._word_counts: Counter[str] = Counter()
        bigram_counts: Counter[tuple[str, str]] = Counter()
        for sentence in sentences:
            words = [SENTENCE_BOUNDARY, *split_words(sentence)]
            self._word_counts.update(words)
            bigram_counts.update(pairwise([*words, SENTENCE_BOUNDARY]))
        self._bigram_counts = HashedTable(bigram_counts.items())
        self._total_count = self._word_counts.total() + len(self._word_counts) + 1

    def score_bigram(self, previous_word: str, word: str) -> float:
        """Return the natural logarithm of P(`word` | `previous_word`). Either may be `SENTENCE_BOUNDARY`."""
        unigram_probability = (self._word_counts[word] + 1) / self._total_count
        smoothed_count = self._bigram_counts.get_value((previous_word, word)) + SMOOTHING_COUNT * unigram_probability
        return math.log(smoothed_count / (self._word_counts[previous_word] + SMOOTHING_COUNT))

    def score_words(self, words: Sequence[str]) -> float:
        """Return the log probability of `words[1:]` after `words[0]`."""
        return sum(self.score_bigram(previous_word, word) for previous_word, word in pairwise(words))
