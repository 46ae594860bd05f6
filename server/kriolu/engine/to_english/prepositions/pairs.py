"""Prepositions that depend on both the governor and the object, from preposition_pairs.tsv."""

import re
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto

from kriolu.engine.to_english.inflection import get_head_noun
from kriolu.engine.to_english.prepositions.contexts import (
    find_questioned_verb,
    get_verb_english,
    is_amount,
    is_human_object,
    is_place,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, MONTHS, WEEKDAYS, expand_classes
from kriolu.engine.to_english.words import Category, read_grammar_rows

WILDCARD = "*"
YEAR = re.compile(r"(19|20)\d\d|two thousand( and [a-z-]+)?")
# The "@name" values of the objects column that are not word classes.
OBJECT_TESTS: dict[str, Callable[[Chunk], bool]] = {
    "@person": is_human_object,
    "@pronoun": lambda chunk: chunk.is_a(Category.TONIC),
    "@thing": lambda chunk: chunk.is_a(Category.NOUN, Category.PRONOUN) and not is_human_object(chunk),
    "@place": is_place,
    "@name": lambda chunk: chunk.is_a(Category.NAME),
    "@duration": lambda chunk: chunk.head.english in DURATION_NOUNS,
    "@number": lambda chunk: chunk.is_a(Category.NUMBER),
    "@year": lambda chunk: YEAR.fullmatch(" ".join(word.english for word in chunk.words)) is not None,
    "@amount": is_amount,
    "@month": lambda chunk: chunk.head.english in MONTHS,
    "@time": lambda chunk: chunk.head.english in WEEKDAYS | {"day", "weekend", "holiday"},
}


class Trigger(StrEnum):
    GOVERNOR = auto()  # The word right before the preposition.
    OBJECT = auto()
    VERB = auto()  # The clause's verb, at any distance.


@dataclass(frozen=True, slots=True)
class PairRule:
    trigger: Trigger
    words: frozenset[str]
    objects: frozenset[str]
    object_tests: tuple[Callable[[Chunk], bool], ...]
    english: str

    def matches(self, governor: str, target: Chunk) -> bool:
        if governor not in self.words and WILDCARD not in self.words:
            return False
        is_listed = not self.objects.isdisjoint((target.head.english, get_head_noun(target.head.english), WILDCARD))
        return is_listed or any(test(target) for test in self.object_tests)


class PrepositionPairs:
    def __init__(self) -> None:
        self._rules: dict[str, list[PairRule]] = defaultdict(list)
        for row in read_grammar_rows("preposition_pairs.tsv", ("kriolu", "trigger", "words", "objects", "english")):
            objects = row.get_list("objects")
            rule = PairRule(
                row.get_choice("trigger", Trigger),
                expand_classes(row.get_list("words")),
                expand_classes(name for name in objects if name not in OBJECT_TESTS),
                tuple(OBJECT_TESTS[name] for name in objects if name in OBJECT_TESTS),
                row.get_required("english"),
            )
            for lemma in row.get_list("kriolu"):
                self._rules[lemma].append(rule)

    def choose_preposition(self, preposition: Chunk) -> str | None:
        """Return the English of the first matching row."""
        rules = self._rules.get(preposition.head.lemma, ())
        governors = {Trigger.VERB: get_verb_english(preposition), Trigger.GOVERNOR: preposition.before.head.english}
        if preposition.next.find_word(Category.QUESTION) and (verb := find_questioned_verb(preposition)):
            governors = dict.fromkeys(governors, verb.head.english)
        return next((rule.english for rule in rules if rule.matches(governors[rule.trigger], preposition.next)), None)
