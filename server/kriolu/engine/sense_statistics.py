"""Sense choice from the words that surround each entry in the project's own sentence pairs."""

import math
from collections.abc import Iterable, Sequence

from kriolu.contracts import Language
from kriolu.engine.pair_index import PairIndex, extract_stems
from kriolu.lexicon import Entry

# A word in a larger share of the sentences is a grammar word, which says little about a sense.
MAX_CONTEXT_WORD_SHARE = 0.015
MIN_GRAMMAR_WORD_COUNT = 20
# The evidence, in nats, that a candidate needs to overtake the candidate listed before it.
RANK_PENALTY = 3.5
MAX_WORD_EVIDENCE = 4.0
MAX_PENALIZED_RANK = 1.4


class SenseStatistics:
    """Counts the source-language words of the pairs in which both sides of an entry occur."""

    def __init__(self, pair_index: PairIndex, source_lang: Language, *, usage_weight: float = 0.0) -> None:
        """`usage_weight` scales the preference for an entry that the pairs use often, in any context."""
        self._pair_index = pair_index
        self._source_lang = source_lang
        self._usage_weight = usage_weight
        self._max_word_count = max(MIN_GRAMMAR_WORD_COUNT, MAX_CONTEXT_WORD_SHARE * pair_index.pair_count)

    def choose_sense(self, candidates: Sequence[Entry], context_words: Iterable[str]) -> Entry:
        """Return the first of `candidates` unless `context_words`, in the source language, favour a later one."""
        if len(candidates) == 1:
            return candidates[0]
        stems = extract_stems(" ".join(context_words), self._source_lang)
        scores = [
            self._score_context(entry, stems)
            + self._usage_weight * math.log1p(self.get_entry_count(entry))
            - RANK_PENALTY * min(rank, MAX_PENALIZED_RANK)
            for rank, entry in enumerate(candidates)
        ]
        return candidates[scores.index(max(scores))]

    def get_entry_count(self, entry: Entry) -> int:
        """Return the number of sentence pairs that use `entry`."""
        return len(self._pair_index.find_entry_pairs(entry))

    def _score_context(self, entry: Entry, stems: set[str]) -> float:
        """Sum the positive pointwise mutual information between `entry` and each content word in `stems`."""
        entry_pairs = set(self._pair_index.find_entry_pairs(entry))
        if not entry_pairs:
            return 0
        source_text = entry.english if self._source_lang is Language.ENGLISH else entry.santiago
        context_stems = sorted(stems - extract_stems(source_text, self._source_lang))
        pair_lists = (self._pair_index.get_stem_pairs(stem, self._source_lang) for stem in context_stems)
        ratios = (
            len(entry_pairs.intersection(pairs)) * self._pair_index.pair_count / (len(entry_pairs) * len(pairs))
            for pairs in pair_lists
            if 0 < len(pairs) <= self._max_word_count
        )
        return sum(min(math.log(ratio), MAX_WORD_EVIDENCE) for ratio in ratios if ratio > 1)
