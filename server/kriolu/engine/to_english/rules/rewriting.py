"""Declare and apply rules that replace a run of words. Each rule's docstring is an example of it."""

from collections import defaultdict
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


class RuleSet:
    """Rules in their order of application, indexed by trigger, since a sentence triggers few of them."""

    def __init__(self, rules: Sequence[Rule]) -> None:
        self._rules = rules
        self._ranks_by_trigger: dict[str, list[int]] = defaultdict(list)
        for rank, rule in enumerate(rules):
            for trigger in rule.lemmas or rule.english or rule.categories or Category:
                self._ranks_by_trigger[trigger].append(rank)

    def rewrite_words(self, words: Sequence[Word]) -> list[Word]:
        """Apply each rule in one pass from left to right. A rule does not see its own replacement again."""
        result = list(words)
        indexes_by_rank = self._find_triggers(result)
        for rank, rule in enumerate(self._rules):
            if rank in indexes_by_rank and _apply_rule(rule, result, indexes_by_rank[rank]):
                indexes_by_rank = self._find_triggers(result)
        return result

    def _find_triggers(self, words: Sequence[Word]) -> dict[int, list[int]]:
        """Map the rank of each rule that may apply to the indexes of the words that may trigger it."""
        indexes_by_rank: dict[int, list[int]] = defaultdict(list)
        for index, word in enumerate(words):
            for trigger in {word.category, word.lemma, word.english}:
                for rank in self._ranks_by_trigger.get(trigger, ()):
                    indexes_by_rank[rank].append(index)
        return indexes_by_rank


def _apply_rule(rule: Rule, words: list[Word], indexes: Sequence[int]) -> bool:
    """Rewrite `words` in place at `indexes`, which refer to the unchanged list. Return whether the rule applied."""
    end, shift = 0, 0
    for original_index in indexes:
        index = original_index + shift
        is_triggered = original_index >= end and rule.is_triggered_by(words[index])
        if is_triggered and (rewrite := rule.rewrite(Cursor(words, index))):
            replaced_count, replacement = rewrite
            words[index : index + replaced_count] = replacement
            end = original_index + max(replaced_count, 1)
            shift += len(replacement) - replaced_count
    return end > 0


def convert_word(word: Word, category: Category, english: str, *features: Feature) -> Word:
    """Return a word with the source text and gloss of `word`, and only the given `features`."""
    return replace(word, category=category, english=english, features=frozenset(features))


def merge_sources(word: Word, *others: Word) -> Word:
    """Return `word`, glossed with the source text of `others` too."""
    return replace(word, source=" ".join(filter(None, (each.source for each in (word, *others)))))
