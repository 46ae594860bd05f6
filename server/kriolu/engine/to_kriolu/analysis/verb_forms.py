"""Predicates for whether a word has a verb reading, and how likely that reading is."""

from kriolu.engine.to_kriolu.analysis.tagging import OPEN_CATEGORIES, create_verb
from kriolu.engine.to_kriolu.words import Category, Inflection, Word

# How far, in nats, a word's verb reading may trail its best reading.
LIKELY_VERB_MARGIN = 2.5
USUAL_VERB_MARGIN = 1.25


def can_be_verb(word: Word) -> bool:
    is_retaggable = word.category in OPEN_CATEGORIES or word.text == "like"
    is_adverb = word.category is Category.ADVERB and word.inflection is Inflection.BASE and not is_likely_verb(word)
    return is_retaggable and Category.VERB in word.readings and not is_adverb


def is_likely_verb(word: Word, margin: float = LIKELY_VERB_MARGIN) -> bool:
    return Category.VERB in word.readings and word.readings[Category.VERB] >= max(word.readings.values()) - margin


def has_base_form(word: Word) -> bool:
    return create_verb(word.text).inflection is Inflection.BASE


def is_past_form(word: Word) -> bool:
    """Return whether the word spells a past tense, whatever its category."""
    return (
        Category.VERB in word.readings
        and (word.text.endswith("ed") or word.text in ("left", "lost"))
        and not has_base_form(word)
    )
