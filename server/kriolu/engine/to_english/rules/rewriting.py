"""Declare and apply rules that replace a run of words. Each rule's docstring is an example of it."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass, replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.words import Category, Feature, Word

# The number of words to replace, starting at the cursor, and their replacement.
Rewrite = tuple[int, list[Word]] | None


@dataclass(frozen=True, slots=True)
class Rule:
    """`rewrite` is tried at each word that matches every non-empty trigger."""

    rewrite: Callable[[Cursor], Rewrite]
    categories: Collection[Category]
    lemmas: Collection[str]
    english: Collection[str]

    def may_apply(self, triggers: set[str]) -> bool:
        """`triggers` holds the categories, lemmas and English texts of a sentence's words."""
        required = self.lemmas or self.english or self.categories
        return not required or not triggers.isdisjoint(required)

    def is_triggered_by(self, word: Word) -> bool:
        return (
            (not self.categories or word.category in self.categories)
            and (not self.lemmas or word.lemma in self.lemmas)
            and (not self.english or word.english in self.english)
        )


def define_rule(
    *categories: Category, lemmas: Collection[str] = (), english: Collection[str] = ()
) -> Callable[[Callable[[Cursor], Rewrite]], Rule]:
    return lambda rewrite: Rule(rewrite, categories, lemmas, english)


def apply_rewrite_rules(words: Sequence[Word], rules: Sequence[Rule]) -> list[Word]:
    """Apply each rule in one pass from left to right. A rule does not see its own replacement again."""
    result = list(words)
    triggers = _collect_triggers(result)
    for rule in rules:
        if not rule.may_apply(triggers):
            continue
        index = 0
        while index < len(result):
            rewrite = rule.rewrite(Cursor(result, index)) if rule.is_triggered_by(result[index]) else None
            if rewrite:
                result[index : index + rewrite[0]] = rewrite[1]
                triggers |= _collect_triggers(rewrite[1])
            index += len(rewrite[1]) if rewrite else 1
    return result


def _collect_triggers(words: Sequence[Word]) -> set[str]:
    return {trigger for word in words for trigger in (word.category, word.lemma, word.english)}


def convert_word(word: Word, category: Category, english: str, *features: Feature) -> Word:
    """Return a word with the source text and gloss of `word`, and only the given `features`."""
    return replace(word, category=category, english=english, features=frozenset(features))


def merge_sources(word: Word, *others: Word) -> Word:
    """Return `word`, glossed with the source text of `others` too."""
    return replace(word, source=" ".join(filter(None, (each.source for each in (word, *others)))))
