"""The stems that an inflected Kriolu word may have."""

import re
from dataclasses import dataclass, replace

from kriolu.engine.to_english.words import Category, Feature, Word

VERB = (Category.VERB,)
NOMINAL = (Category.NOUN, Category.ADJECTIVE, Category.NAME)


@dataclass(frozen=True, slots=True)
class SuffixRule:
    """`pattern` matches the end of a folded word, and each of `endings` replaces it to give a stem."""

    pattern: re.Pattern[str]
    endings: tuple[str, ...]
    categories: tuple[Category, ...]
    features: tuple[Feature, ...]
    penalty: float

    def inflect(self, word: Word) -> Word:
        category = Category.PARTICIPLE if Feature.PASSIVE in self.features else word.category
        features = word.features.union(self.features)
        return replace(word, category=category, features=features, score=word.score - self.penalty)


def _create_rule(
    pattern: str, endings: str, categories: tuple[Category, ...], *features: Feature, penalty: float = 0.5
) -> SuffixRule:
    return SuffixRule(re.compile(f"(?<=\\w)(?:{pattern})$"), tuple(endings.split("|")), categories, features, penalty)


SUFFIX_RULES = (
    _create_rule("(?<=[aeioun])ba", "", VERB, Feature.PAST),
    _create_rule("(?<=a)va", "", VERB, Feature.PAST, Feature.IMPERFECTIVE, penalty=1),
    _create_rule("ia", "e|i", VERB, Feature.PAST, Feature.IMPERFECTIVE, penalty=4),
    _create_rule("(?<=[aeiou])d[uo]s?", "", VERB, Feature.PASSIVE),
    _create_rule("(?<=[aeiou])das?", "", VERB, Feature.PASSIVE, penalty=2.5),
    _create_rule("id[uo]?s?", "e|i", VERB, Feature.PASSIVE, penalty=1),
    _create_rule("[oa]de?", "a", VERB, Feature.PASSIVE, penalty=1),
    _create_rule(r"(?<=\w\w[aeio])nd[uo]?", "", VERB, Feature.GERUND, penalty=1),
    _create_rule("(?<=[aei])r", "", VERB, penalty=3),
    _create_rule("[sz]", "", NOMINAL, Feature.PLURAL),
    _create_rule("(?<=[rszl])[ie]s", "", NOMINAL, Feature.PLURAL),
    _create_rule("(?<=[aeou])is", "l", NOMINAL, Feature.PLURAL, penalty=1),
    _create_rule("o[ei]s", "on", NOMINAL, Feature.PLURAL, penalty=1),
    _create_rule("a", "u|", (Category.ADJECTIVE,), Feature.FEMALE, penalty=1.5),
    _create_rule("as", "u|", (Category.ADJECTIVE,), Feature.FEMALE, Feature.PLURAL, penalty=1.5),
    _create_rule("a", "u|", (Category.NOUN,), Feature.FEMALE, penalty=2.5),
    _create_rule("as", "u|", (Category.NOUN,), Feature.FEMALE, Feature.PLURAL, penalty=3.5),
    _create_rule(r"(?<=\w\w)inhu", "u", NOMINAL, Feature.DIMINUTIVE, penalty=3),
    _create_rule(r"(?<=\w\w)inha", "a", NOMINAL, Feature.DIMINUTIVE, penalty=3),
    _create_rule(r"(?<=\w\w)(?:z?inh[ua]|z?in)", "|u|a|i", NOMINAL, Feature.DIMINUTIVE, penalty=4.5),
    _create_rule(r"(?<=\w\w)inhus", "u", NOMINAL, Feature.DIMINUTIVE, Feature.PLURAL, penalty=3.5),
    _create_rule(r"(?<=\w\w)inhas", "a", NOMINAL, Feature.DIMINUTIVE, Feature.PLURAL, penalty=3.5),
)
IRREGULAR_PARTICIPLE_RULE = _create_rule("", "", VERB, Feature.PASSIVE, penalty=2)
IRREGULAR_PARTICIPLE_STEMS = {"fet": "fazê", "dit": "dzê", "vist": "odja", "post": "pô", "bind": "ben", "vind": "ben"}
IRREGULAR_PARTICIPLE_STEMS |= {"bindu": "ben", "vindu": "ben"}


def list_stems(folded_form: str) -> list[tuple[str, SuffixRule]]:
    if stem := IRREGULAR_PARTICIPLE_STEMS.get(folded_form):
        return [(stem, IRREGULAR_PARTICIPLE_RULE)]
    return [
        (folded_form[: match.start()] + ending, rule)
        for rule in SUFFIX_RULES
        if (match := rule.pattern.search(folded_form))
        for ending in rule.endings
    ]
