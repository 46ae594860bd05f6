"""Adjust the tagger's edges with the rules of reading_rules.tsv, which test more context than the previous word.

A rule adds `weight` to a reading in `category` whose lower-case source text, lemma or English is in `words`, or to any
reading in it if `words` is empty, when the patterns `before` and `after` match the neighboring source words.
An upper-case category in `words` names every single word that also has a reading in that category.
A rule that names the English of an alternative sense selects that sense when `weight` lifts it above the best one.
A rule without `words` matches `after` from the second word of an idiom, so that it favors no verb over its idioms.

A pattern is a space-separated sequence of tests, in text order. A test lists alternative labels with "|", is negated
by a leading "!" and matches zero or more words with a trailing "*". A word's labels are its form without accents, and
the lemmas and the upper-case categories and features of its likely readings. A category after "=" matches only
the likeliest reading: "kaza" is a VERB but no =VERB. Outside the sentence is a BOUNDARY and a ".".
"""

import re
import sys
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cache, cached_property

from kriolu.engine.to_english.analysis.normalization import SourceWord
from kriolu.engine.to_english.analysis.readings import Reading, get_best_word
from kriolu.engine.to_english.analysis.tagger import Edge
from kriolu.engine.to_english.words import Category, Feature, read_grammar_rows
from kriolu.text import fold_text

COLUMNS = ("category", "words", "before", "after", "weight", "example")
# A reading is likely when its score is within this distance of the word's best reading.
MAX_SCORE_GAP = 3.2
# Messages often omit the final period.
BOUNDARY_LABELS = frozenset({Category.BOUNDARY, "."})
UPPER_CASE_LABEL = re.compile("[A-Z_]+")
GRAMMAR_LABELS = frozenset({*Category.__members__, *Feature.__members__})


@dataclass(frozen=True, slots=True)
class _WordTest:
    labels: frozenset[str]
    is_negated: bool
    is_repeated: bool


@dataclass(frozen=True, slots=True, eq=False)
class _ReadingRule:
    """Both patterns start with the test of the nearest word."""

    before: tuple[_WordTest, ...]
    after: tuple[_WordTest, ...]
    weight: float
    is_lexical: bool


@dataclass
class _SourceReadings:
    source: SourceWord
    readings: Sequence[Reading]

    @cached_property
    def labels(self) -> set[str]:
        best_word = get_best_word([self.readings], 0)
        min_score = best_word.score - MAX_SCORE_GAP
        labels = {fold_text(self.source.form), f"={best_word.category}"}
        if self.source.is_capitalized and not self.source.is_initial:
            labels.add(Feature.CAPITALIZED)
        for word, *_ in self.readings:
            if word.score >= min_score:
                labels.update((word.lemma, word.category), word.features)
        return labels


class ReadingRules:
    def __init__(self) -> None:
        self._rules: dict[Category, dict[str | None, list[_ReadingRule]]] = {each: {} for each in Category}
        for row in read_grammar_rows("reading_rules.tsv", COLUMNS):
            before, after = _parse_pattern(row["before"])[::-1], _parse_pattern(row["after"])
            rule = _ReadingRule(before, after, float(row["weight"]), is_lexical=bool(row["words"]))
            for word in row.get_list("words") or (None,):
                for category in row.get_choices("category", Category):
                    self._rules[category].setdefault(word, []).append(rule)

    def rescore_edges(
        self, edges: Sequence[Edge], sources: Sequence[SourceWord], readings: Sequence[Sequence[Reading]]
    ) -> list[Edge]:
        sentence = [_SourceReadings(*pair) for pair in zip(sources, readings, strict=True)]
        edge_counts = Counter(edge.start for edge in edges)
        covered_indexes = {index for edge in edges for index in range(edge.start + 1, edge.end)}
        return [
            self._rescore_edge(edge, sentence)
            if edge_counts[edge.start] > 1 or edge.start in covered_indexes or edge.words[0].alternatives
            else edge
            for edge in edges
        ]

    def _rescore_edge(self, edge: Edge, sentence: Sequence[_SourceReadings]) -> Edge:
        word = edge.words[0]
        rules_by_word = self._rules[edge.first_category]
        for sense in word.alternatives:
            rules = rules_by_word.get(sense.english)
            if rules and sense.score + _sum_weights(rules, edge, sentence) > word.score:
                edge = replace(edge, words=(sense, *edge.words[1:]), score=edge.score + sense.score - word.score)
                word = sense
                break
        names = [None, word.source.lower(), word.lemma, word.english]
        if edge.end == edge.start + 1:
            first = sentence[edge.start]
            names += (first.source.form, *(reading[0].category.name for reading in first.readings))
        keys = rules_by_word.keys() & names
        if not keys:
            return edge
        bonus = _sum_weights({rule for key in keys for rule in rules_by_word[key]}, edge, sentence)
        return replace(edge, score=edge.score + bonus) if bonus else edge


def _sum_weights(rules: Iterable[_ReadingRule], edge: Edge, sentence: Sequence[_SourceReadings]) -> float:
    return sum(
        rule.weight
        for rule in rules
        if _match_pattern(rule.before, sentence, edge.start - 1, -1)
        and _match_pattern(rule.after, sentence, edge.end if rule.is_lexical else edge.start + 1, 1)
    )


def _parse_pattern(pattern: str) -> tuple[_WordTest, ...]:
    if unknown_labels := set(UPPER_CASE_LABEL.findall(pattern)) - GRAMMAR_LABELS:
        raise ValueError(f"Pattern {pattern!r} has labels that are no Category or Feature: {sorted(unknown_labels)}")
    return tuple(map(_parse_test, pattern.lower().split()))


@cache
def _parse_test(text: str) -> _WordTest:
    return _WordTest(frozenset(map(sys.intern, text.strip("!*").split("|"))), text.startswith("!"), text.endswith("*"))


def _match_pattern(tests: Sequence[_WordTest], sentence: Sequence[_SourceReadings], index: int, step: int) -> bool:
    """Return whether `tests` match the words from `index` on, in the direction of `step`."""
    for test_index, test in enumerate(tests):
        if test.is_repeated:
            while 0 <= index < len(sentence) and test.labels.isdisjoint(sentence[index].labels) == test.is_negated:
                if _match_pattern(tests[test_index + 1 :], sentence, index, step):
                    return True
                index += step
            continue
        labels = sentence[index].labels if 0 <= index < len(sentence) else BOUNDARY_LABELS
        if test.labels.isdisjoint(labels) != test.is_negated:
            return False
        index += step
    return True
