"""Nouns that Kriolu and English count differently: "six bread rolls", "a pair of shoes"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

COUNTED_FORMS = {
    "bread": "bread roll",
    "soap": "bar of soap",
    **{noun: f"piece of {noun}" for noun in ("advice", "furniture", "news", "luggage")},
    **{noun: f"pair of {noun}" for noun in ("pants", "shorts", "jeans", "glasses", "scissors")},
}
PAIR_VERBS = frozenset({"buy", "get", "order", "choose", "want", "need", "send", "bring", "give", "look for"})


@define_rule(Category.NOUN, english=COUNTED_FORMS)
def _convert_counted_mass_noun(cursor: Cursor) -> Rewrite:
    """sais pon -> six bread rolls"""
    noun = cursor[0]
    if not cursor[-1].is_a(Category.NUMBER) or cursor[1].lemma == "di":
        return None
    return 1, [replace(noun, english=COUNTED_FORMS[noun.english], features=noun.features - {Feature.MASS})]


@define_rule(Category.NOUN, english={"interest"})
def _convert_financial_interest(cursor: Cursor) -> Rewrite:
    """jurus sta altu -> the interest is high"""
    noun = cursor[0]
    features = (noun.features - {Feature.PLURAL}) | {Feature.MASS}
    return (1, [replace(noun, features=features)]) if noun.lemma.startswith("jur") else None


@define_rule(Category.DETERMINER, english={"a"})
def _convert_single_paper(cursor: Cursor) -> Rewrite:
    """skrebe na un papel -> write on a piece of paper"""
    is_document = cursor[2].is_a(Category.ADJECTIVE, Category.RELATIVE) or cursor[2].lemma in ("di", "pa")
    return (1, [replace(cursor[0], english="a piece of")]) if cursor[1].english == "paper" and not is_document else None


@define_rule(Category.DETERMINER, english={"a little"})
def _convert_small_count(cursor: Cursor) -> Rewrite:
    """un poku di mankara -> some peanuts"""
    if not is_in_class(cursor[1], "usually_plural") or cursor[1].english in ("onion", "tomato"):
        return None
    return 2, [replace(cursor[0], english="some"), cursor[1].add_features(Feature.PLURAL)]


@define_rule(Category.DETERMINER, english={"a"})
def _convert_single_pair(cursor: Cursor) -> Rewrite:
    """kunpra un sapatu -> buy a pair of shoes"""
    verb = cursor[-2] if cursor[-1].is_a(Category.OBJECT) else cursor[-1]
    is_pair = is_in_class(cursor[1], "paired") and is_in_class(cursor[1], "clothing")
    if not is_pair or verb.english not in PAIR_VERBS:
        return None
    return 2, [
        convert_word(cursor[0], Category.FIXED, "a pair of"),
        cursor[1].add_features(Feature.PLURAL, Feature.BARE),
    ]


COUNTABILITY_RULES = (
    _convert_counted_mass_noun,
    _convert_financial_interest,
    _convert_single_paper,
    _convert_small_count,
    _convert_single_pair,
)
