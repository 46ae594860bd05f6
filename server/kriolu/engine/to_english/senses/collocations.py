"""Sense choice by example: how the sentence pairs translate a Kriolu word beside a given neighbor."""

import re
from collections.abc import Iterable, Sequence
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import inflect_word
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Word
from kriolu.lexicon import Example
from kriolu.ngrams import split_words

SUFFIX = re.compile(r"(?<=\w{2}[aeiou])(?:ba|s)$")
MAX_EXAMPLE_COUNT = 12
MAX_NEIGHBOR_DISTANCE = 3
# Measured leave-one-out on the sentence pairs, a lead of one example breaks twice as many choices as it corrects.
MIN_VOTE_LEAD = 2
LIGHT_VERBS = frozenset({"be", "do", "get", "have"})
BE_FORMS = frozenset({"be", "am", "is", "are", "was", "were", "been", "being"})
CONTENT_CATEGORIES = (Category.NOUN, Category.ADJECTIVE, Category.VERB, Category.PARTICIPLE)


class CollocationIndex:
    """Two words are collocated when only `grammar_words` lie between them."""

    def __init__(self, pairs: Iterable[Example], grammar_words: frozenset[str]) -> None:
        self._grammar_words = grammar_words
        self._english_by_stems: dict[str, tuple[str, ...]] = {}
        for pair in pairs:
            for stems in map(" ".join, pairwise(self._list_stems(pair.kriolu))):
                examples = self._english_by_stems.get(stems, ())
                if len(examples) < MAX_EXAMPLE_COUNT:
                    self._english_by_stems[stems] = (*examples, pair.english)

    def choose_sense(self, usual: Word, candidates: Sequence[Word], cursor: Cursor) -> Word:
        """Return `usual`, unless a majority of the collocation's examples use one of `candidates`, by a clear lead."""
        stems = self._list_stems(cursor[0].lemma)
        stems_before = self._list_neighbor_stems(cursor, -1)[-1:]
        stems_after = self._list_neighbor_stems(cursor, 1)[:1]
        keys = [*zip(stems_before, stems[:1], strict=False), *zip(stems[-1:], stems_after, strict=False)]
        examples = {english for key in keys for english in self._english_by_stems.get(" ".join(key), ())}
        # Every example of "have lunch" would also count for its complement, "lunch".
        candidates = [sense for sense in candidates if sense.english not in usual.english.split()[1:]]
        if len(examples) < MIN_VOTE_LEAD or not candidates:
            return usual
        sentences = [split_words(english) for english in examples]
        # Of "put" and "put out", which the same examples use, the longer is the real match.
        best = max(candidates, key=lambda sense: (_count_votes(sense, sentences), sense.english.count(" ")))
        vote_count = _count_votes(best, sentences)
        has_lead = vote_count - _count_votes(usual, sentences) >= MIN_VOTE_LEAD
        return best if has_lead and 2 * vote_count > len(sentences) else usual

    def _list_neighbor_stems(self, cursor: Cursor, step: int) -> list[str]:
        """Return the stems of the nearest content word of the same clause, in the direction of `step`."""
        for distance in range(1, MAX_NEIGHBOR_DISTANCE + 1):
            neighbor = cursor[step * distance]
            if neighbor.is_a(*CLAUSE_OPENERS, Category.CONJUNCTION):
                break
            if neighbor.is_a(*CONTENT_CATEGORIES):
                return self._list_stems(neighbor.lemma)
        return []

    def _list_stems(self, kriolu_text: str) -> list[str]:
        return [SUFFIX.sub("", word) for word in split_words(kriolu_text) if word not in self._grammar_words]


def _count_votes(sense: Word, sentences: Sequence[Sequence[str]]) -> int:
    """Count the `sentences` that use `sense`. A light verb occurs in too many sentences to be evidence."""
    if sense.english in LIGHT_VERBS:
        return 0
    first_word, *other_words = split_words(sense.english) or [""]
    tags = ("VBD", "VBN", "VBG", "VBZ") if sense.is_a(*VERBS) else ("NNS",)
    forms = BE_FORMS if first_word == "be" else {first_word, *(inflect_word(first_word, tag) for tag in tags)}
    return sum(not forms.isdisjoint(words) and all(word in words for word in other_words) for words in sentences)
