"""Rules that edit a sentence in place, and the triggers that skip them."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from kriolu.engine.to_kriolu.words import WORD_CLASSES, Word

Rule = Callable[[list[Word], int], None]


@dataclass(frozen=True, slots=True)
class TriggeredRule:
    """A rule that changes nothing unless the text or lemma of some word of the sentence is in `triggers`."""

    rule: Rule
    triggers: frozenset[str]

    def __call__(self, words: list[Word], index: int) -> None:
        self.rule(words, index)


def triggered_by(*forms: str, classes: Sequence[str] = ()) -> Callable[[Rule], TriggeredRule]:
    """Make `apply_rules` skip the rule in a sentence with none of `forms` and no member of the word `classes`."""
    triggers = frozenset(forms).union(*(WORD_CLASSES[name] for name in classes))
    return lambda rule: TriggeredRule(rule, triggers)


def apply_rules(words: list[Word], rules: Sequence[Rule]) -> None:
    """Apply each rule at each index. A rule may change, insert, delete and move words."""
    forms: set[str] | None = None
    for rule in rules:
        if isinstance(rule, TriggeredRule):
            forms = forms or {word.text for word in words} | {word.lemma for word in words}
            if forms.isdisjoint(rule.triggers):
                continue
        index = 0
        while index < len(words):
            rule(words, index)
            index += 1
        forms = None
