"""The articles and prepositions that the English side of the sentence pairs uses with each noun."""

from collections import Counter
from collections.abc import Iterable, Sequence

from kriolu.lexicon import Example
from kriolu.ngrams import SENTENCE_BOUNDARY, split_words

ARTICLES = {"the": "the", "a": "a", "an": "a"}
OTHER_DETERMINERS = frozenset({"my", "your", "his", "her", "our", "their", "this", "that", "these", "those", "some"})


class NounUsage:
    def __init__(self, pairs: Iterable[Example]) -> None:
        self._article_counts: Counter[tuple[str, str, str]] = Counter()
        self._governor_counts: Counter[tuple[str, str]] = Counter()
        for pair in pairs:
            words = [SENTENCE_BOUNDARY, SENTENCE_BOUNDARY, *split_words(pair.english)]
            # Where Kriolu has "un", English "a" translates it and says nothing about a bare noun.
            skipped_words = OTHER_DETERMINERS | ({"a", "an"} if "un" in split_words(pair.kriolu) else set())
            for first, second, word in zip(words, words[1:], words[2:], strict=False):
                governor = first if second in ARTICLES or second in OTHER_DETERMINERS else second
                self._governor_counts[governor, word] += 1
                if second not in skipped_words:
                    self._article_counts[governor, ARTICLES.get(second, ""), word] += 1

    def choose_article(self, governor_forms: Sequence[str], noun: str) -> str | None:
        """Return "the", "a" or "" when most examples of `noun` after one of `governor_forms` agree."""
        counts = {
            article: sum(self._article_counts[governor, article, noun] for governor in governor_forms)
            for article in ("the", "a", "")
        }
        return _find_majority(counts)

    def choose_preposition(self, candidates: Sequence[str], noun: str) -> str | None:
        return _find_majority({candidate: self._governor_counts[candidate, noun] for candidate in candidates})


def _find_majority(counts: dict[str, int]) -> str | None:
    best = max(counts, key=lambda key: counts[key])
    return best if 2 * counts[best] > sum(counts.values()) else None
