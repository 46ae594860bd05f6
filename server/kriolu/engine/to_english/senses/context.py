"""The frames and related words of one word, each computed on first use."""

import re
from functools import cached_property

from kriolu.engine.to_english.analysis.normalization import fold_typed_form
from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.senses.frames import Frame, list_frames
from kriolu.engine.to_english.senses.relations import Relation, list_related_words
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word

# A related word also counts in its other senses, down to this far below its best score.
MAX_SCORE_GAP = 2.5
BARLAVENTO_PARTICIPLE = re.compile(r"od[eu]?$")
VERB_SUFFIX = re.compile(r"(?<=\w\w[aei])(?:ba|du)$")


class WordContext:
    def __init__(self, cursor: Cursor) -> None:
        self.cursor = cursor
        self._words_by_relation: dict[Relation, list[Word]] = {}
        self._senses_by_relation: dict[Relation, set[str]] = {}

    @cached_property
    def frames(self) -> set[Frame]:
        return list_frames(self.cursor.words, self.cursor.index)

    def get_related_words(self, relation: Relation) -> list[Word]:
        if relation not in self._words_by_relation:
            self._words_by_relation[relation] = list_related_words(self.cursor, relation)
        return self._words_by_relation[relation]

    def get_related_senses(self, relation: Relation) -> set[str]:
        if relation not in self._senses_by_relation:
            words = self.get_related_words(relation)
            self._senses_by_relation[relation] = {sense for word in words for sense in _list_likely_senses(word)}
        return self._senses_by_relation[relation]


def get_typed_stem(word: Word) -> str:
    """Return the sense tables' key for the typed form, without its suffix: "baxa" for "baxaba" and "baxadu"."""
    typed_form = fold_typed_form(word.source)
    if word.is_a(*VERBS, Category.PARTICIPLE) and word.has(Feature.PAST, Feature.PASSIVE):
        return VERB_SUFFIX.sub("", BARLAVENTO_PARTICIPLE.sub("a", typed_form))
    return typed_form


def _list_likely_senses(word: Word) -> list[str]:
    """A compound such as "test results" or "at night" also counts as its noun, and a clause idiom as its words."""
    senses = [sense.english for sense in (word, *word.alternatives) if sense.score >= word.score - MAX_SCORE_GAP]
    if word.is_a(Category.PHRASE):
        return word.english.split()
    is_compound = word.is_a(Category.NOUN, Category.ADVERB) and " " in word.english
    return [*senses, word.english.rpartition(" ")[2].removesuffix("s")] if is_compound else senses
