"""Sense choice by example: how the sentence pairs translate a Kriolu word beside a given neighbor."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import pairwise

from kriolu.engine.to_english.inflection import inflect_word
from kriolu.engine.to_english.words import VERBS, Category, Word
from kriolu.lexicon import Example
from kriolu.ngrams import split_words

SUFFIX = re.compile(r"(?<=\w{2}[aeiou])(?:ba|s)$")
MAX_EXAMPLE_COUNT = 12
CONTENT_CATEGORIES = (Category.NOUN, Category.ADJECTIVE, Category.VERB, Category.PARTICIPLE)


class CollocationIndex:
    """Two words are collocated when only `grammar_words` lie between them."""

    def __init__(self, pairs: Iterable[Example], grammar_words: frozenset[str]) -> None:
        self._grammar_words = grammar_words
        self._english_by_stems: dict[tuple[str, str], list[str]] = defaultdict(list)
        for pair in pairs:
            for stems in pairwise(self._list_stems(pair.kriolu)):
                if len(self._english_by_stems[stems]) < MAX_EXAMPLE_COUNT:
                    self._english_by_stems[stems].append(pair.english)

    def choose_sense(self, candidates: Sequence[Word], words: Sequence[Word], index: int) -> Word | None:
        """Return the candidate that most examples of the collocations of `words[index]` use, if any does."""
        stems = self._list_stems(words[index].lemma)
        stems_before = self._list_neighbor_stems(words[:index][-3:])[-1:]
        stems_after = self._list_neighbor_stems(words[index + 1 : index + 4])[:1]
        keys = [*zip(stems_before, stems[:1], strict=False), *zip(stems[-1:], stems_after, strict=False)]
        sentences = [split_words(english) for key in keys for english in self._english_by_stems.get(key, ())]
        if not sentences or not candidates:
            return None
        votes = [sum(_uses_sense(sentence, candidate) for sentence in sentences) for candidate in candidates]
        # Of "put" and "put out", which the same examples use, the longer is the real match.
        best_index = max(range(len(candidates)), key=lambda each: (votes[each], candidates[each].english.count(" ")))
        return candidates[best_index] if votes[best_index] else None

    def _list_neighbor_stems(self, words: Sequence[Word]) -> list[str]:
        return self._list_stems(" ".join(word.lemma for word in words if word.is_a(*CONTENT_CATEGORIES)))

    def _list_stems(self, kriolu_text: str) -> list[str]:
        return [SUFFIX.sub("", word) for word in split_words(kriolu_text) if word not in self._grammar_words]


def _uses_sense(sentence_words: Sequence[str], sense: Word) -> bool:
    first_word, *other_words = split_words(sense.english) or [""]
    tags = ("VBD", "VBN", "VBG", "VBZ") if sense.is_a(*VERBS) else ("NNS",)
    forms = {first_word, *(inflect_word(first_word, tag) for tag in tags)}
    is_auxiliary = first_word in ("be", "do", "have") and not other_words
    is_present = not forms.isdisjoint(sentence_words) and all(word in sentence_words for word in other_words)
    return is_present and not is_auxiliary
