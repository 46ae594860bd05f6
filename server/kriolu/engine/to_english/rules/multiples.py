"""Multiples of a degree or a quantity."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.words import Category, Feature

MULTIPLIERS = {"twice": "twice", "double": "twice", "triple": "three times"}


@define_rule(english={"twice"})
def _convert_doubled_degree(cursor: Cursor) -> Rewrite:
    """dôs bês más karu ki -> twice as expensive as"""
    if cursor[1].english != "more" or not cursor[2].is_a(Category.ADJECTIVE):
        return None
    standard = [replace(convert_word(cursor[3], Category.PREPOSITION, "as"), lemma="")]
    standard = standard if cursor[3].lemma in ("ki", "di ki") else []
    return 3 + len(standard), [cursor[0], replace(cursor[1], english="as", lemma=""), cursor[2], *standard]


@define_rule(english={"twice"})
def _convert_doubled_quantity(cursor: Cursor) -> Rewrite:
    """dôs bês más trabadju -> twice as much work"""
    if cursor[1].english != "more" or not cursor[2].is_a(Category.NOUN):
        return None
    is_plural = cursor[2].has(Feature.PLURAL, Feature.PERSON)
    english, number = ("twice as many", Feature.PLURAL) if is_plural else ("twice as much", Feature.MASS)
    quantifier = merge_sources(convert_word(cursor[0], Category.DETERMINER, english, Feature.QUANTIFIER), cursor[1])
    return 3, [quantifier, cursor[2].add_features(number)]


@define_rule(english=MULTIPLIERS)
def _convert_multiple(cursor: Cursor) -> Rewrite:
    """dôs bês más di ki mi -> twice as much as me; dobru di kel ki el kustaba -> twice what it cost"""
    multiplier = convert_word(cursor[0], Category.ADVERB, MULTIPLIERS[cursor[0].english])
    if cursor[1].english == "more than":
        return 2, [multiplier, replace(cursor[1], english="as much as")]
    if cursor[0].english == "double" and cursor[1].lemma == "di ki":
        return 2, [multiplier, replace(convert_word(cursor[1], Category.SUBORDINATOR, "as much as"), lemma="")]
    is_clausal = cursor[1].lemma == "di" and (cursor[2].english == "what" or cursor[3].is_a(Category.RELATIVE))
    return (2, [merge_sources(multiplier, cursor[1])]) if is_clausal and cursor[0].is_a(Category.NOUN) else None


MULTIPLE_RULES = (
    _convert_doubled_quantity,
    _convert_doubled_degree,
    _convert_multiple,
)
