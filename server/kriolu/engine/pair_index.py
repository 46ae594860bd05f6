"""An inverted index of the sentence pairs, by the word stems of each language."""

import re
from array import array
from collections import defaultdict
from collections.abc import Sequence
from functools import cache

from kriolu.contracts import Language
from kriolu.lexicon import Entry, Example
from kriolu.sentence_pairs import load_sentence_pairs
from kriolu.text import WORD, fold_text

SUFFIXES = {
    Language.ENGLISH: re.compile(r"(?<=\w{3})(?:ing|ed|es|e|s)\b"),
    Language.KRIOLU: re.compile(r"(?<=\w{2}[aeiou])(?:ba|du|s)\b"),
}


class PairIndex:
    """A pair is identified by its index in `pairs`."""

    def __init__(self, pairs: Sequence[Example]) -> None:
        self.pair_count = len(pairs)
        self._pairs_by_stem: dict[Language, dict[str, array[int]]] = {
            each: defaultdict(lambda: array("I")) for each in Language
        }
        self._pairs_by_entry_id: dict[str, tuple[int, ...]] = {}
        for index, pair in enumerate(pairs):
            for language, text in ((Language.ENGLISH, pair.english), (Language.KRIOLU, pair.kriolu)):
                for stem in extract_stems(text, language):
                    self._pairs_by_stem[language][stem].append(index)

    def get_stem_pairs(self, stem: str, language: Language) -> Sequence[int]:
        return self._pairs_by_stem[language].get(stem, ())

    def find_entry_pairs(self, entry: Entry) -> Sequence[int]:
        """Return the pairs in which both sides of `entry` occur."""
        if entry.id not in self._pairs_by_entry_id:
            sides = ((Language.ENGLISH, entry.english), (Language.KRIOLU, entry.santiago))
            pair_lists = [self.get_stem_pairs(stem, each) for each, text in sides for stem in extract_stems(text, each)]
            shortest_list, *other_lists = sorted(pair_lists, key=len) or [()]
            self._pairs_by_entry_id[entry.id] = tuple(set(shortest_list).intersection(*other_lists))
        return self._pairs_by_entry_id[entry.id]


@cache
def load_pair_index() -> PairIndex:
    return PairIndex(load_sentence_pairs())


def extract_stems(text: str, language: Language) -> set[str]:
    return set(WORD.findall(SUFFIXES[language].sub("", fold_text(text))))
