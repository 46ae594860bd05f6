"""Prepositions that depend on both the governor and the object, from preposition_pairs.tsv."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from kriolu.engine.to_english.prepositions.contexts import get_verb_english, is_amount, is_human_object, is_place
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import MONTHS, SEMANTIC_CLASSES, WEEKDAYS
from kriolu.engine.to_english.words import Category, read_grammar_rows

WILDCARD = "*"
# The "@name" values of the objects column that are not word classes.
OBJECT_TESTS: dict[str, Callable[[Chunk], bool]] = {
    "@person": is_human_object,
    "@pronoun": lambda chunk: chunk.is_a(Category.TONIC),
    "@thing": lambda chunk: chunk.is_a(Category.NOUN, Category.PRONOUN) and not is_human_object(chunk),
    "@place": is_place,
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
    words: tuple[str, ...]
    objects: tuple[str, ...]
    english: str

    def matches(self, preposition: Chunk) -> bool:
        governor = get_verb_english(preposition) if self.trigger is Trigger.VERB else preposition.before.head.english
        if not _is_listed(governor, self.words):
            return False
        target = preposition.next
        return _is_listed(target.head.english, (name for name in self.objects if name not in OBJECT_TESTS)) or any(
            OBJECT_TESTS[name](target) for name in self.objects if name in OBJECT_TESTS
        )


def _is_listed(english: str, names: Iterable[str]) -> bool:
    return any(
        english in SEMANTIC_CLASSES[name[1:]] if name.startswith("@") else name in (english, WILDCARD) for name in names
    )


class PrepositionPairs:
    def __init__(self) -> None:
        self._rules: dict[str, list[PairRule]] = defaultdict(list)
        for row in read_grammar_rows("preposition_pairs.tsv", ("kriolu", "trigger", "words", "objects", "english")):
            words, objects = tuple(row.get_list("words")), tuple(row.get_list("objects"))
            rule = PairRule(row.get_choice("trigger", Trigger), words, objects, row.get_required("english"))
            self._rules[row.get_required("kriolu")].append(rule)

    def choose_preposition(self, preposition: Chunk) -> str | None:
        """Return the English of the first matching row."""
        rules = self._rules.get(preposition.head.lemma, ())
        return next((rule.english for rule in rules if rule.matches(preposition)), None)
