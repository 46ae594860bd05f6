"""Sense choice from the words that surround each entry in the project's own sentence pairs."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

from kriolu.contracts import Language
from kriolu.lexicon import Entry, Example, Lexicon
from kriolu.ngrams import split_words

ENGLISH_SUFFIX = re.compile(r"(?<=\w{3})(?:ing|ed|es|e|s)$")
KRIOLU_SUFFIX = re.compile(r"(?<=\w{2}[aeiou])(?:ba|du|s)$")
# A word in a larger share of the sentences is a grammar word, which says little about a sense.
MAX_CONTEXT_WORD_SHARE = 0.015
MIN_GRAMMAR_WORD_COUNT = 20
# The evidence, in nats, that a candidate needs to overtake the candidate listed before it.
RANK_PENALTY = 3.5
MAX_WORD_EVIDENCE = 4.0
MAX_PENALIZED_RANK = 1.4


class SenseStatistics:
    """Counts the source-language words of the pairs in which both sides of an entry occur."""

    def __init__(
        self, lexicon: Lexicon, pairs: Iterable[Example], source_lang: Language, *, usage_weight: float = 0.0
    ) -> None:
        """`usage_weight` scales the preference for an entry that the pairs use often, in any context."""
        self._usage_weight = usage_weight
        self._suffix = ENGLISH_SUFFIX if source_lang is Language.ENGLISH else KRIOLU_SUFFIX
        self._word_counts: Counter[str] = Counter()
        self._entry_counts: Counter[str] = Counter()
        self._context_counts: dict[str, Counter[str]] = defaultdict(Counter)
        self._pair_count = 0
        entries_by_stem: dict[str, list[tuple[Entry, set[str], set[str]]]] = defaultdict(list)
        for entry in lexicon.entries:
            english_stems = _extract_stems(entry.english, ENGLISH_SUFFIX)
            signature = (entry, english_stems, _extract_stems(entry.santiago, KRIOLU_SUFFIX))
            entries_by_stem[max(sorted(english_stems), key=len, default="")].append(signature)
        for pair in pairs:
            english, kriolu = _extract_stems(pair.english, ENGLISH_SUFFIX), _extract_stems(pair.kriolu, KRIOLU_SUFFIX)
            context = english if source_lang is Language.ENGLISH else kriolu
            self._pair_count += 1
            self._word_counts.update(context)
            for stem in english:
                for entry, english_stems, kriolu_stems in entries_by_stem.get(stem, ()):
                    if english_stems <= english and kriolu_stems <= kriolu:
                        own_stems = english_stems if source_lang is Language.ENGLISH else kriolu_stems
                        self._entry_counts[entry.id] += 1
                        self._context_counts[entry.id].update(context - own_stems)

    def choose_sense(self, candidates: Sequence[Entry], context_words: Iterable[str]) -> Entry:
        """Return the first of `candidates` unless `context_words`, in the source language, favour a later one."""
        if len(candidates) == 1:
            return candidates[0]
        stems = _extract_stems(" ".join(context_words), self._suffix)
        scores = [
            self._score_context(entry, stems)
            + self._usage_weight * math.log1p(self._entry_counts[entry.id])
            - RANK_PENALTY * min(rank, MAX_PENALIZED_RANK)
            for rank, entry in enumerate(candidates)
        ]
        return candidates[scores.index(max(scores))]

    def get_entry_count(self, entry: Entry) -> int:
        """Return the number of sentence pairs that use `entry`."""
        return self._entry_counts[entry.id]

    def _score_context(self, entry: Entry, stems: set[str]) -> float:
        """Sum the positive pointwise mutual information between `entry` and each content word in `stems`."""
        context_counts = self._context_counts.get(entry.id, Counter())
        max_word_count = max(MIN_GRAMMAR_WORD_COUNT, MAX_CONTEXT_WORD_SHARE * self._pair_count)
        ratios = (
            context_counts[stem] * self._pair_count / (self._entry_counts[entry.id] * self._word_counts[stem])
            for stem in sorted(stems & context_counts.keys())
            if self._word_counts[stem] <= max_word_count
        )
        return sum(min(math.log(ratio), MAX_WORD_EVIDENCE) for ratio in ratios if ratio > 1)


def _extract_stems(text: str, suffix: re.Pattern[str]) -> set[str]:
    return {suffix.sub("", word) for word in split_words(text)}
