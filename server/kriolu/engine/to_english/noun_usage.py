"""The prepositions that the English side of the sentence pairs uses with each noun."""

from collections import Counter
from collections.abc import Iterable, Sequence

from kriolu.lexicon import Example
from kriolu.ngrams import SENTENCE_BOUNDARY, split_words

DETERMINERS = frozenset(
    {"the", "a", "an", "my", "your", "his", "her", "our", "their", "this", "that", "these", "those", "some"}
)


class NounUsage:
    def __init__(self, pairs: Iterable[Example]) -> None:
        self._governor_counts: Counter[tuple[str, str]] = Counter()
        for pair in pairs:
            words = [SENTENCE_BOUNDARY, SENTENCE_BOUNDARY, *split_words(pair.english)]
            for first, second, word in zip(words, words[1:], words[2:], strict=False):
                governor = first if second in DETERMINERS else second
                self._governor_counts[governor, word] += 1

    def choose_preposition(self, candidates: Sequence[str], noun: str) -> str | None:
        return _find_majority({candidate: self._governor_counts[candidate, noun] for candidate in candidates})


def _find_majority(counts: dict[str, int]) -> str | None:
    best = max(counts, key=lambda key: counts[key])
    return best if 2 * counts[best] > sum(counts.values()) else None
