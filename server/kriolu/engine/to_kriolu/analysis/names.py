"""Recognition of proper names, which pass through untranslated."""

from collections.abc import Sequence
from itertools import groupby

from kriolu.engine.to_kriolu.analysis.tagging import OPEN_CATEGORIES, Tagger, set_category
from kriolu.engine.to_kriolu.grammar import FUNCTION_WORD_CATEGORIES
from kriolu.engine.to_kriolu.words import Category, Word, get_word
from kriolu.lexicon import Entry, Lexicon, Tag

SENTENCE_START_CATEGORIES = (Category.BOUNDARY, Category.PUNCTUATION, Category.LITERAL)


class NameRecognizer:
    def __init__(self, lexicon: Lexicon, tagger: Tagger) -> None:
        self._lexicon = lexicon
        self._tagger = tagger

    def mark_names(self, words: Sequence[Word]) -> None:
        """Decide which words are names, from their capitals and from what the lexicon knows."""
        for index, word in enumerate(words):
            if not _may_be_name(word):
                continue
            if self._is_name(word, get_word(words, index - 1), get_word(words, index + 1)):
                set_category(word, Category.NAME)
            elif word.category is Category.NAME:
                set_category(word, max(word.readings, key=word.readings.__getitem__, default=Category.NOUN))
        for is_capitalized, run in groupby(words, key=lambda word: word.is_capitalized and _may_be_name(word)):
            if is_capitalized:
                self._extend_name([word for word in run if word is not words[0] or word.category is Category.NAME])

    def _is_name(self, word: Word, previous: Word, following: Word) -> bool:
        senses, singular = self._find_senses(word), Word(word.text.removesuffix("s"), lemma=word.text)
        if _has_proper_sense(senses) or singular.is_in("title", "weekday", "month"):
            return False
        if (is_name_particle(word) and previous.is_capitalized) or (word.is_capitalized and not word.text.isascii()):
            return True
        if not senses and not word.readings:
            is_likely_name = self._tagger.is_likely_name(word.text) and not previous.is_in("article")
            return (
                word.is_capitalized
                or is_likely_name
                or (previous.category is Category.NAME and not previous.is_capitalized)
            )
        if not word.is_capitalized or word.is_in("address_noun"):
            return False
        is_tagged_name = word.category is Category.NAME
        if previous.category in SENTENCE_START_CATEGORIES and previous.text != ",":
            return is_tagged_name and (following.is_capitalized or self._tagger.is_likely_name(word.text))
        if any(Tag.PERSON in entry.tags for entry in senses):
            return False
        is_bare_adjective = Category.ADJECTIVE in word.readings and not following.is_capitalized
        modifies_noun = following.category is Category.NOUN and not following.is_in("deictic_time")
        if is_bare_adjective and previous.text in ("from", "in", "to") and not modifies_noun:
            return True
        return not senses or (is_tagged_name and self._tagger.is_likely_name(word.text))

    def _extend_name(self, run: Sequence[Word]) -> None:
        """Make "Grant" a name in "John Grant", but leave titles and the "Airport" of "Praia Airport"."""
        has_name = any(word.category is Category.NAME for word in run)
        if has_name and not run[-1].is_in("institution_noun"):
            for word in run:
                is_translatable = word.is_in("title", "institution_noun", "weekday", "month")
                if not is_translatable and not _has_proper_sense(self._find_senses(word)):
                    set_category(word, Category.NAME)

    def _find_senses(self, word: Word) -> list[Entry]:
        forms = (word.text, word.lemma, word.text.removesuffix("s"))
        return next(filter(None, map(self._lexicon.find_senses, forms)), [])


def is_name_particle(word: Word) -> bool:
    """Recognize the lower-case part of "Rua de Lisboa" and "Ponta d'Água"."""
    return word.text in ("de", "da", "dos", "das") or word.text.startswith("d'")


def _may_be_name(word: Word) -> bool:
    is_open = word.category in OPEN_CATEGORIES or word.category is Category.NAME
    return is_open and word.text not in FUNCTION_WORD_CATEGORIES and not word.is_in("auxiliary")


def _has_proper_sense(senses: Sequence[Entry]) -> bool:
    return any(entry.english[0].isupper() for entry in senses)
