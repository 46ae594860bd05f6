"""Match the pattern of a multi-word form against the words of a sentence."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

from kriolu.engine.to_english.analysis.normalization import SourceWord, list_spellings
from kriolu.engine.to_english.analysis.readings import Reading
from kriolu.engine.to_english.analysis.vocabulary import Form
from kriolu.engine.to_english.phrases.intensifiers import IntensifierMatch, find_intensifiers
from kriolu.engine.to_english.phrases.slot_fillers import FillerFinder
from kriolu.engine.to_english.phrases.slots import ADVERB_SLOT, POSSESSIVE_SLOT
from kriolu.engine.to_english.words import Category, Feature, read_grammar_rows
from kriolu.spelling import KeyLevel, get_spelling_key
from kriolu.text import fold_text

CACHE_SIZE = 8192
WORD_CACHE_SIZE = 1024
FINAL_VOWEL = re.compile(r"(?<=\w[^aiu])[iu]$|(?<=^[dk])[iu]$")
MAX_LEMMA_SCORE_GAP = 1.0
INFLECTIONS = (Feature.PLURAL, Feature.PAST, Feature.PASSIVE, Feature.GERUND, Feature.DIMINUTIVE)
INDEFINITE_ARTICLE = re.compile(r" an? ")
FINAL_INTENSIFIERS = frozenset({"ninhun", "nenhun"})
COUNTED_NOUNS = frozenset({"anu", "on"})  # "Faze un anu" counts years, while "faze anu" is a birthday.
# A source word also matches a pattern that has one of its synonyms.
SYNONYMS = {
    fold_text(row.get_required("word")): fold_text(row.get_required("synonyms")).split()
    for row in read_grammar_rows("phrase_synonyms.tsv", ("word", "synonyms"))
}


@dataclass(frozen=True, slots=True)
class Pattern:
    """`keys` holds the phrase key of each word and the text of each slot, such as "{person}"."""

    keys: tuple[str, ...]
    parts: tuple[str, ...]
    form: Form

    @property
    def has_slot(self) -> bool:
        return "{" in self.form.text


class Match(NamedTuple):
    end: int
    allows_comma: bool
    fillers: tuple[tuple[str, Reading], ...] = ()
    literal_indexes: tuple[int, ...] = ()
    intensifier: IntensifierMatch | None = None


class Matcher:
    def __init__(
        self,
        sources: Sequence[SourceWord],
        readings: Sequence[Sequence[Reading]],
        lemmas: Sequence[set[str]],
        filler_finder: FillerFinder,
    ) -> None:
        self._sources = sources
        self._readings = readings
        self._filler_finder = filler_finder
        self._keys = [
            {*_list_word_keys(source.form), *map(get_phrase_key, word_lemmas)} if not source.copied_unit else set()
            for source, word_lemmas in zip(sources, lemmas, strict=True)
        ]
        self.sentence_keys: set[str] = set().union(*self._keys)

    def match(self, pattern: Pattern, start: int) -> Iterator[Match]:
        keys, allows_comma = pattern.keys, "," in pattern.form.text
        if keys[0].startswith("{"):
            return self._extend(keys, Match(start, allows_comma))
        match = Match(start + 1, allows_comma, literal_indexes=(start,))
        matches = [match, *self._skip_word_after_verb(pattern, match)]
        return (result for each in matches for result in self._extend(keys[1:], each))

    def _skip_word_after_verb(self, pattern: Pattern, match: Match) -> Iterator[Match]:
        """Extend `match` over the article of "pasa un mau bokadu" or the adverb of "ten sénpri présa"."""
        word, keys = pattern.form.word, pattern.keys
        if not word.is_a(Category.VERB) or len(keys) == 1 or keys[1].startswith("{") or match.end == len(self._sources):
            return
        is_article = self._sources[match.end].form in ("un", "um") and pattern.parts[1] not in COUNTED_NOUNS
        if is_article and INDEFINITE_ARTICLE.search(word.english):
            yield match._replace(end=match.end + 1)
        if word.has(Feature.IDIOMATIC) or (pattern.parts[0] not in ("ten", "tene") and len(pattern.parts[-1]) > 2):
            for end, filler in self._filler_finder.list_fillers(ADVERB_SLOT, match.end):
                yield match._replace(end=end, fillers=((ADVERB_SLOT, filler),))

    def _extend(self, keys: Sequence[str], match: Match) -> Iterator[Match]:
        index = match.end
        if not keys:
            yield match
            yield from self._skip_final_intensifier(match)
        elif index == len(self._sources):
            return
        elif keys[0].startswith("{"):
            for end, filler in self._filler_finder.list_fillers(keys[0], index):
                yield from self._extend(keys[1:], match._replace(end=end, fillers=(*match.fillers, (keys[0], filler))))
            if keys[0] == POSSESSIVE_SLOT:
                yield from self._skip_intensifier(keys, match)
        elif keys[0] in self._keys[index]:
            next_match = match._replace(end=index + 1, literal_indexes=(*match.literal_indexes, index))
            yield from self._extend(keys[1:], next_match)
        elif self._sources[index].form == "," and match.allows_comma:
            yield from self._extend(keys, match._replace(end=index + 1))
        else:
            yield from self._skip_intensifier(keys, match)

    def _skip_final_intensifier(self, match: Match) -> Iterator[Match]:
        """Extend `match` over the last word of "ka ten medu ninhun"."""
        if match.end + 1 >= len(self._sources) or self._sources[match.end].form not in FINAL_INTENSIFIERS:
            return
        ends_in_noun = any(word.is_a(Category.NOUN) for word, *_ in self._readings[match.end - 1])
        if ends_in_noun and not any(word.is_a(Category.NOUN) for word, *_ in self._readings[match.end + 1]):
            yield from self._skip_intensifier((), match)

    def _skip_intensifier(self, keys: Sequence[str], match: Match) -> Iterator[Match]:
        if match.literal_indexes and match.intensifier is None:
            for intensifier in find_intensifiers(self._sources, self._readings, match.end):
                yield from self._extend(keys, match._replace(end=intensifier.end, intensifier=intensifier))


def list_likely_lemmas(source: SourceWord, readings: Sequence[Reading]) -> set[str]:
    """A pattern also matches a variant of its word, such as "noite" for "noti", through the variant's lemma."""
    min_score = max(reading[0].score for reading in readings) - MAX_LEMMA_SCORE_GAP
    words = (reading[0] for reading in readings if len(reading) == 1 and reading[0].score >= min_score)
    lemmas = {
        word.lemma
        for word in words
        if word.is_a(Category.NOUN, Category.VERB) and word.lemma.isalpha() and not word.has(*INFLECTIONS)
    }
    return lemmas.union(SYNONYMS.get(fold_text(source.form), ()))


@lru_cache(WORD_CACHE_SIZE)
def _list_word_keys(form: str) -> tuple[str, ...]:
    is_plural = len(form) > 4 and form.endswith("s")
    return tuple(map(get_phrase_key, (*list_spellings(form), form[:-1] if is_plural else form)))


@lru_cache(CACHE_SIZE)
def get_phrase_key(form: str) -> str:
    """Return a key that also ignores the final vowels that Barlavento drops."""
    return shorten_key(get_spelling_key(form, KeyLevel.SOUND))


def shorten_key(sound_key: str) -> str:
    return re.sub("m$", "n", FINAL_VOWEL.sub("", sound_key))
