"""Sense choice from a word's syntactic context, such as "leave" with and without an object."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from kriolu.contracts import Dialect
from kriolu.engine.to_kriolu.senses.relations import RELATED_WORD_FINDERS, Relation, find_referent
from kriolu.engine.to_kriolu.senses.vocabulary import Vocabulary
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import GRAMMAR_DIRECTORY, WORD_CLASSES, Category, Inflection, Word
from kriolu.tsv import Row, read_rows

WORD_CLASS_PREFIX = "@"
CONDITION_SEPARATOR = "&"
WORD_SEPARATOR = ";"
# An idiom in these roles also matches by its first word: "at night" as "at", and "talk to" as "talk".
FIRST_WORD_MATCHES = frozenset({(Relation.NEXT, Category.ADVERB), (Relation.VERB, Category.VERB)})
COMPUTED_CLASSES: dict[str, Callable[[Word], bool]] = {
    "@person": lambda word: word.is_person,
    "@thing": lambda word: word.category is Category.NOUN and not word.is_person,
    "@name": lambda word: (
        word.category is Category.NAME
        or (word.is_capitalized and not word.is_person and not word.is_in("question_word"))
    ),
    "@number": lambda word: word.category is Category.NUMBER,
    "@adjective": lambda word: word.category is Category.ADJECTIVE,
    "@infinitive": lambda word: word.category is Category.INFINITIVE,
    "@gerund": lambda word: word.inflection is Inflection.GERUND,
    "@none": lambda word: word.category in (Category.BOUNDARY, Category.PUNCTUATION),
}


@dataclass(frozen=True, slots=True)
class Condition:
    """Holds when the related word exists and is among `words`, or `words` is empty."""

    relation: Relation
    words: frozenset[str]

    def is_met(self, word: Word, phrase: Phrase) -> bool:
        if self.relation is Relation.CONTEXT:
            words = (each for other in phrase.sentence for each in other.words if each is not word)
            return any(self._accepts_word(each) or not self.words.isdisjoint(each.text.split()) for each in words)
        related = RELATED_WORD_FINDERS[self.relation](word, phrase)
        if related is None:
            return False
        referent = find_referent(word, phrase) if self.relation is Relation.OBJECT else None
        return self._accepts_word(related) or (referent is not None and referent.lemma in self.words)

    def _accepts_word(self, related: Word) -> bool:
        if not self.words or related.lemma in self.words or related.text in self.words:
            return True
        is_compound = related.is_replacement and related.category is Category.NOUN and " of " not in related.text
        if is_compound and related.text.rpartition(" ")[2] in self.words:
            return True
        is_matched_by_first_word = related.is_replacement and (self.relation, related.category) in FIRST_WORD_MATCHES
        if is_matched_by_first_word and related.text.partition(" ")[0] in self.words:
            return True
        return any(name in self.words and is_member(related) for name, is_member in COMPUTED_CLASSES.items())


@dataclass(frozen=True, slots=True)
class SenseRule:
    conditions: tuple[Condition, ...]
    santiago: str

    def is_applicable(self, word: Word, phrase: Phrase) -> bool:
        return all(condition.is_met(word, phrase) for condition in self.conditions)


class SenseRules:
    def __init__(self, vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._rules: dict[tuple[str, Category], list[SenseRule]] = defaultdict(list)
        columns = ("english", "category", "relation", "words", "santiago")
        for row in read_rows(GRAMMAR_DIRECTORY / "sense_rules.tsv", columns):
            rule = SenseRule(parse_conditions(row), row.get_required("santiago"))
            self._rules[row["english"], row.get_choice("category", Category)].append(rule)

    def refine_senses(self, phrases: Sequence[Phrase], dialect: Dialect) -> None:
        """Give each word the sense of its first applicable rule, if any."""
        for phrase in phrases:
            for word in phrase.words:
                is_settled = word.is_in("irregular_comparative") or (word.is_replacement and " " not in word.lemma)
                rules = () if is_settled else self._rules.get((word.lemma, word.category), ())
                rule = next((rule for rule in rules if rule.is_applicable(word, phrase)), None)
                if rule:
                    word.sense = self._vocabulary.find_sense_by_form(word, rule.santiago, dialect)


def parse_conditions(row: Row) -> tuple[Condition, ...]:
    """Pair the relations and word lists of `row`, which are both joined by `CONDITION_SEPARATOR`."""
    relations, word_lists = row["relation"].split(CONDITION_SEPARATOR), row["words"].split(CONDITION_SEPARATOR)
    if len(relations) != len(word_lists) or not set(relations) <= set(Relation):
        raise row.create_error(f"column 'relation' needs one of {', '.join(Relation)} for each list in 'words'")
    return tuple(
        Condition(Relation(relation), _expand_word_list(word_list))
        for relation, word_list in zip(relations, word_lists, strict=True)
    )


def _expand_word_list(word_list: str) -> frozenset[str]:
    return frozenset(word for item in word_list.split(WORD_SEPARATOR) if item for word in _expand_word_class(item))


def _expand_word_class(item: str) -> frozenset[str]:
    if item in COMPUTED_CLASSES or not item.startswith(WORD_CLASS_PREFIX):
        return frozenset({item})
    return WORD_CLASSES[item.removeprefix(WORD_CLASS_PREFIX)]
