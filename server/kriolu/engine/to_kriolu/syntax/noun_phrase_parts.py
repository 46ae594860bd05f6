"""The division of an English noun phrase into specifiers, modifiers and nouns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    SPECIFIER_CATEGORIES,
    Category,
    Word,
    get_neighbors,
    get_word,
)

YEAR = re.compile(r"(?:1[5-9]|20)\d\d")


@dataclass(slots=True)
class NounPhraseParts:
    """Each modifier is a number, a conjunction, or an adjective with its degree words."""

    specifiers: list[Word] = field(default_factory=list)
    modifiers: list[list[Word]] = field(default_factory=list)
    nouns: list[Word] = field(default_factory=list)
    trailing_names: list[Word] = field(default_factory=list)
    years: list[Word] = field(default_factory=list)

    @property
    def head(self) -> Word:
        return get_word(self.nouns, len(self.nouns) - 1)

    @property
    def is_counted(self) -> bool:
        return any(group[-1].category is Category.NUMBER for group in self.modifiers)


def split_parts(words: Sequence[Word]) -> NounPhraseParts:
    """Split a phrase that has no genitive. The "one" of "the red one" is dropped."""
    parts = NounPhraseParts()
    degree_words: list[Word] = []
    has_pro_form = len(words) > 1 and words[-1].text in ("one", "ones") and words[-2].text != "more"
    for index, word in enumerate(words[:-1] if has_pro_form else words):
        if _is_degree_word(words, index):
            degree_words.append(word)
        elif word.category in SPECIFIER_CATEGORIES:
            parts.specifiers.append(word)
        elif word.category in (*NOMINAL_CATEGORIES, Category.PRONOUN):
            parts.nouns.append(word)
        elif _is_year(word, words):
            parts.years.append(word)
        else:
            parts.modifiers.append([*degree_words, word])
            degree_words = []
    if any(word.category is Category.NOUN for word in parts.nouns):
        while parts.head.category is Category.NAME:
            parts.trailing_names.insert(0, parts.nouns.pop())
    return parts


def _is_degree_word(words: Sequence[Word], index: int) -> bool:
    _, word, following = get_neighbors(words, index)
    is_comparison = word.text in ("more", "less", "as") or (word.text in ("most", "least") and index > 0)
    return following.category is Category.ADJECTIVE and (word.category is Category.ADVERB or is_comparison)


def _is_year(word: Word, words: Sequence[Word]) -> bool:
    """Tell the year of "the 2008 election" from the count of "2000 escudos"."""
    head = words[-1]
    is_count = head.is_plural and (word is words[0] or head.is_in("collective_noun"))
    return bool(YEAR.fullmatch(word.text)) and head.category is Category.NOUN and not is_count
