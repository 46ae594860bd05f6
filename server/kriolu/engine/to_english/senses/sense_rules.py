"""Select a sense by the meaning of a related word, as sense_rules.tsv lists them: "perde" a bus is "miss"."""

import sys
from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import cache

from kriolu.engine.to_english.analysis.normalization import fold_typed_form
from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import convert_word, merge_sources
from kriolu.engine.to_english.senses.context import WordContext, get_typed_stem
from kriolu.engine.to_english.senses.frames import Frame
from kriolu.engine.to_english.senses.relations import Relation
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import PERSONAL_PRONOUNS, Category, Feature, Word, read_grammar_rows
from kriolu.tsv import LIST_SEPARATOR, Row

COLUMNS = ("kriolu", "category", "relation", "words", "english", "features", "english_category")
CONDITION_SEPARATOR = " & "
NEGATION_PREFIX = "not "
SENSE_FEATURES = frozenset({Feature.STATIVE, Feature.MASS, Feature.MODAL})
NOUN_FEATURES = frozenset({Feature.PERSON, Feature.PLURAL})
GRAMMATICAL_CLASSES: dict[str, Callable[[Word], bool]] = {
    "@person": lambda word: word.has(Feature.PERSON, Feature.FIRST, Feature.SECOND),
    "@pronoun": lambda word: word.is_a(*PERSONAL_PRONOUNS),
    "@thing": lambda word: word.is_a(Category.NOUN) and not (word.has(Feature.PERSON) or is_in_class(word, "duration")),
    "@adjective": lambda word: word.is_a(Category.ADJECTIVE, Category.PARTICIPLE),
    "@mass": lambda word: word.has(Feature.MASS),
    "@name": lambda word: word.is_a(Category.NAME),
    "@place_name": lambda word: word.is_a(Category.NAME) and word.entry is not None,
    "@number": lambda word: word.is_a(Category.NUMBER),
    "@verb": lambda word: word.is_a(Category.VERB, Category.COPULA),
}


@dataclass(frozen=True, slots=True)
class WordCondition:
    """`word_sets` holds the listed words and each named class, which is shared rather than copied."""

    relation: Relation
    word_sets: tuple[frozenset[str], ...]
    class_tests: tuple[Callable[[Word], bool], ...]

    def is_met(self, context: WordContext) -> bool:
        senses = context.get_related_senses(self.relation)
        return not all(map(senses.isdisjoint, self.word_sets)) or any(
            test(word) for test in self.class_tests for word in context.get_related_words(self.relation)
        )


@dataclass(frozen=True, slots=True)
class FrameCondition:
    frames: frozenset[Frame]

    def is_met(self, context: WordContext) -> bool:
        return not self.frames.isdisjoint(context.frames)


@dataclass(frozen=True, slots=True)
class NegatedCondition:
    condition: "Condition"

    def is_met(self, context: WordContext) -> bool:
        return not self.condition.is_met(context)


Condition = WordCondition | FrameCondition | NegatedCondition


@dataclass(frozen=True, slots=True)
class SenseRule:
    """A row joins several conditions with " & ", in the same order in `relation` and in `words`."""

    conditions: tuple[Condition, ...]
    category: Category
    english: str
    features: tuple[Feature, ...]
    english_category: Category | None  # Set when `english` is another part of speech than `category`.

    def is_met(self, context: WordContext) -> bool:
        return all(condition.is_met(context) for condition in self.conditions)


class SenseRules:
    """The first rule that is met wins. A rule for a verb with its preposition, such as "pasa na", replaces both."""

    def __init__(self) -> None:
        self._rules: dict[tuple[str, Category], list[SenseRule]] = defaultdict(list)
        for row in read_grammar_rows("sense_rules.tsv", COLUMNS):
            rule = _parse_rule(row)
            for lemma in row.get_list("kriolu"):
                self._rules[lemma, rule.category].append(rule)
        self._lemmas = {lemma for lemma, _ in self._rules}

    def override_senses(self, contexts: Sequence[WordContext], chosen_words: Sequence[Word]) -> list[Word]:
        """Return `chosen_words` with the senses that the rules find for the parallel `contexts`."""
        result: list[Word] = []
        index = 0
        while index < len(contexts):
            cursor, chosen = contexts[index].cursor, chosen_words[index]
            if rule := self._find_prepositional_rule(cursor):
                index += 1
                chosen = merge_sources(chosen, cursor[1]).add_features(Feature.IDIOMATIC)
            else:
                rule = self._find_rule(contexts[index])
            result.append(_apply_rule(rule, chosen, (cursor[0], *cursor[0].alternatives)) if rule else chosen)
            index += 1
        return result

    def _find_prepositional_rule(self, cursor: Cursor) -> SenseRule | None:
        if not cursor[1].is_a(Category.PREPOSITION):
            return None
        # Barlavento "ma" is the Santiago preposition "ku".
        lemma = f"{cursor[0].lemma} {'ku' if cursor[1].lemma == 'ma' else cursor[1].lemma}"
        if lemma not in self._lemmas:
            return None
        phrase = replace(cursor[0], source=lemma, lemma=lemma)
        words = [*cursor.words[: cursor.index], phrase, *cursor.words[cursor.index + 2 :]]
        return self._find_rule(WordContext(Cursor(words, cursor.index)))

    def _find_rule(self, context: WordContext) -> SenseRule | None:
        """The rules of the typed form precede those of the lemma, which can be a synonym: "baxa" for "dixi"."""
        word = context.cursor[0]
        if word.has(Feature.CAPITALIZED) and not word.has(Feature.PERSON):
            return None
        typed_form, lemma = fold_typed_form(word.source), word.lemma.partition(" {")[0]
        is_participle = word.is_a(Category.PARTICIPLE)
        category = Category.VERB if is_participle else word.category
        keys = ((form, category) for form in (typed_form, get_typed_stem(word), lemma))
        rules = next((self._rules[key] for key in keys if key in self._rules), [])
        adjective_rules = self._rules.get((typed_form, Category.ADJECTIVE), []) if is_participle else []
        return next((rule for rule in (*adjective_rules, *rules) if rule.is_met(context)), None)


def _parse_rule(row: Row) -> SenseRule:
    relations, item_lists = (row.get_required(column).split(CONDITION_SEPARATOR) for column in ("relation", "words"))
    if len(relations) != len(item_lists):
        raise row.create_error(f"column 'relation' has {len(relations)} conditions and 'words' has {len(item_lists)}")
    try:
        conditions = tuple(map(_parse_condition, relations, item_lists))
    except ValueError as error:
        raise row.create_error(str(error)) from error
    category = row.get_choice("category", Category)
    features = row.get_choices("features", Feature)
    english_category = next(iter(row.get_choices("english_category", Category)), None)
    return SenseRule(conditions, category, row.get_required("english"), features, english_category)


@cache
def _parse_condition(relation: str, item_list: str) -> Condition:
    """Cached, so that the rules with the same condition share its set of words."""
    if relation.startswith(NEGATION_PREFIX):
        return NegatedCondition(_parse_condition(relation.removeprefix(NEGATION_PREFIX), item_list))
    items = item_list.split(LIST_SEPARATOR)
    if relation == "frame":
        return FrameCondition(frozenset(map(Frame, items)))
    word_sets = [frozenset(sys.intern(item) for item in items if not item.startswith("@"))]
    class_tests = []
    for item in (item for item in items if item.startswith("@")):
        if item in GRAMMATICAL_CLASSES:
            class_tests.append(GRAMMATICAL_CLASSES[item])
        elif item[1:] in SEMANTIC_CLASSES:
            word_sets.append(SEMANTIC_CLASSES[item[1:]])
        else:
            raise ValueError(f"column 'words' has the undefined class {item!r}")
    return WordCondition(Relation(relation), tuple(word_sets), tuple(class_tests))


def _apply_rule(rule: SenseRule, word: Word, senses: Sequence[Word]) -> Word:
    if rule.english_category:
        return convert_word(word, rule.english_category, rule.english, *rule.features)
    if word.is_a(Category.PARTICIPLE) and rule.category is Category.ADJECTIVE:
        word = replace(word, category=Category.ADJECTIVE, features=word.features - {Feature.PASSIVE})
    sense = next((other for other in (word, *senses) if other.english == rule.english), None)
    dropped_features = SENSE_FEATURES | NOUN_FEATURES if sense and word.is_a(Category.NOUN) else SENSE_FEATURES
    features = (word.features - dropped_features).union(rule.features, sense.features if sense else ())
    return replace(word, english=rule.english, features=features, entry=(sense or word).entry)
