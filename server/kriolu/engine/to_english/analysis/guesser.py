"""Readings for a word that the lexicon lacks, from its English cognate."""

import re
from collections.abc import Callable

from lemminflect import getAllInflections, getAllLemmas

from kriolu.engine.cognates import EnglishCognateIndex
from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.analysis.morphology import list_stems
from kriolu.engine.to_english.words import Category, Word
from kriolu.hashed_table import HashedTable
from kriolu.text import fold_text
from kriolu.word_frequencies import load_word_frequencies

COGNATE_SCORE = -7.0
MIN_COGNATE_LENGTH = 5
MAX_ABBREVIATION_LENGTH = 3
MIN_NAME_LENGTH = 7
KRIOLU_NAME_SPELLING = re.compile("(?:[káéíóúâêô].*ia|son|ismu|dadi|burgu|[áéíóú]\\w+ik[ua]|mentu)$")
NAME_SUFFIXES = ("ia", "ion", "ism", "ity", "burg", "burgh", "ic", "ical", "ment")
DERIVED_SUFFIXES = ("ly", "tion", "ic", "ical", "ism", "ist", "ity", "ive", "ous", "ble", "al", "ated", "ized", "ize")
CATEGORIES_BY_UPOS = {
    "NOUN": Category.NOUN,
    "VERB": Category.VERB,
    "ADJ": Category.ADJECTIVE,
    "ADV": Category.ADVERB,
}


class CognateGuesser:
    def __init__(self) -> None:
        words = [word for word in load_word_frequencies().common_words if word.isascii() and word.isalpha()]
        self._english_words = HashedTable((word, 1) for word in words)
        self._index = EnglishCognateIndex([word for word in words if len(word) > MAX_ABBREVIATION_LENGTH])

    def is_english_word(self, form: str) -> bool:
        return bool(self._english_words.get_value(form))

    def guess_words(self, form: str) -> list[Word]:
        """Return the readings that the cognate rules give, or else `form` itself when it is an English word or name."""
        if self.is_english_word(form):
            is_long = len(form) > MAX_ABBREVIATION_LENGTH
            if is_long and (getAllLemmas(form) or form.endswith(DERIVED_SUFFIXES)):
                return _create_words(form, form)
            return [Word(Category.NAME, form.capitalize() if is_long else form, score=COGNATE_SCORE)]
        return self._guess_inflected_words(form, self._index.find_words)

    def guess_similar_words(self, form: str) -> list[Word]:
        return self._guess_inflected_words(form, self._index.find_similar_words)

    def guess_name(self, form: str) -> str | None:
        """Return the English spelling of a long name in Kriolu spelling, such as "Kalifórnia"."""
        if len(form) < MIN_NAME_LENGTH or self.is_english_word(form) or not KRIOLU_NAME_SPELLING.search(form):
            return None
        english = next((word for word in self._index.find_words(form) if word.endswith(NAME_SUFFIXES)), None)
        return english.capitalize() if english and english != fold_text(form) else None

    def _guess_inflected_words(self, form: str, find_words: Callable[[str], list[str]]) -> list[Word]:
        folded_form = fold_text(form)
        if len(folded_form) < MIN_COGNATE_LENGTH:
            return []
        english = _find_common_word(find_words(folded_form))
        words = _create_words(english, folded_form) if english else []
        for stem, rule in list_stems(folded_form):
            stem_english = (
                _find_common_word(find_words(stem)) if rule.penalty <= 1 and len(stem) >= MIN_COGNATE_LENGTH else None
            )
            stem_words = _create_words(stem_english, stem) if stem_english else []
            words.extend(rule.inflect(word) for word in stem_words if word.is_a(*rule.categories))
        return words


def _find_common_word(candidates: list[str]) -> str | None:
    """The frequency list also holds names, which have neither inflections nor a derivational suffix."""
    return next((word for word in candidates if word.endswith(DERIVED_SUFFIXES) or getAllInflections(word)), None)


def _create_words(english: str, lemma: str) -> list[Word]:
    lemmas = getAllLemmas(english)
    if not lemmas:
        return [_create_word(category, english, lemma) for category in (Category.NOUN, Category.ADJECTIVE)]
    words = [
        _create_word(category, english, lemma)
        for upos, category in CATEGORIES_BY_UPOS.items()
        if upos in lemmas and (category is not Category.VERB or (english in lemmas[upos] and lemma[-1] in "aei"))
    ]
    is_participle = "VERB" in lemmas and english not in lemmas["VERB"] and english.endswith(("ed", "ing"))
    return words or ([_create_word(Category.ADJECTIVE, english, lemma)] if is_participle else [])


def _create_word(category: Category, english: str, lemma: str) -> Word:
    return Word(category, english, lemma, score=COGNATE_SCORE, status=WordStatus.GUESSED)
