"""The analyzed word that every stage passes to the next."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from typing import Self

from kriolu.engine.rendering import OutputUnit, WordStatus
from kriolu.lexicon import Entry
from kriolu.tsv import DATA_DIRECTORY, Row, read_rows

GRAMMAR_DIRECTORY = DATA_DIRECTORY / "grammar" / "to_english"


class Category(StrEnum):
    BOUNDARY = auto()  # Punctuation between clauses, and both ends of the sentence.
    SYMBOL = auto()  # A quotation mark or emoji, which the grammar looks through.
    SUBJECT = auto()
    OBJECT = auto()  # A clitic object pronoun.
    TONIC = auto()  # A stressed personal pronoun.
    PRONOUN = auto()  # A demonstrative or indefinite pronoun.
    POSSESSIVE = auto()
    DETERMINER = auto()
    NUMBER = auto()
    NOUN = auto()
    NAME = auto()
    ADJECTIVE = auto()
    ADVERB = auto()
    DEGREE = auto()
    VERB = auto()
    PARTICIPLE = auto()
    COPULA = auto()
    MARKER = auto()  # A preverbal tense or aspect marker.
    NEGATION = auto()
    PREPOSITION = auto()
    CONJUNCTION = auto()
    SUBORDINATOR = auto()
    COMPLEMENTIZER = auto()
    RELATIVE = auto()
    QUESTION = auto()
    PHRASE = auto()  # An interjection or a whole clause.
    FIXED = auto()  # English text of an idiom, which no rule changes.


class Feature(StrEnum):
    FIRST = auto()
    SECOND = auto()
    POLITE = auto()
    PLURAL = auto()
    PLURAL_HEAD = auto()  # A possessive whose noun is plural.
    POSSESSOR = auto()  # A possessive pronoun such as "mine".
    PERSON = auto()
    FEMALE = auto()
    MASS = auto()
    DIMINUTIVE = auto()
    CAPITALIZED = auto()
    DEFINITE = auto()
    INDEFINITE = auto()
    BARE = auto()  # A noun that takes no article here.
    QUANTIFIER = auto()
    COMPARATIVE = auto()  # An adjective such as "midjor", which is "better" or "best".
    INTERROGATIVE = auto()  # A phrase that is a question.
    DURATION = auto()  # A preposition of elapsed time, which makes a present tense perfect.
    ORDINAL = auto()
    TENS = auto()
    SCALE = auto()
    NEGATIVE = auto()
    STATIVE = auto()
    TEMPORARY = auto()
    MODAL = auto()
    PAST = auto()
    FUTURE = auto()
    PERFECT = auto()
    IMPERFECTIVE = auto()
    PROGRESSIVE = auto()
    PASSIVE = auto()
    GERUND = auto()
    IMPERATIVE = auto()
    HABITUAL = auto()
    SCHEDULED = auto()  # A day or time that makes a marked verb future, unless it is habitual.
    TIME = auto()
    PLACE = auto()
    PREVERBAL = auto()  # An adverb that English puts before the main verb.
    EMPHATIC = auto()
    IRREALIS = auto()  # A subordinator after which a bare verb is not past.
    CONDITIONAL = auto()
    PURPOSE = auto()
    COORDINATING = auto()
    SUBORDINATING = auto()  # A preposition that can also introduce a clause.
    NOMINAL = auto()  # A question word that can be a subject.
    IMPERSONAL = auto()  # A verb whose subject is "it".
    IDIOMATIC = auto()  # A verb whose English is fixed by an idiom.
    TAKES_VERB = auto()  # An idiom that ends in a slot of this kind.
    TAKES_PERSON = auto()
    TAKES_OBJECT = auto()
    SLOT_SUBJECT = auto()  # A word in the subject slot of a clause idiom.
    SOTAVENTO = auto()
    ACCENTED = auto()  # A reading that requires the accent as written.


ONGOING_FEATURES = (Feature.STATIVE, Feature.IMPERFECTIVE, Feature.PROGRESSIVE)
PERSONAL_PRONOUNS = (Category.SUBJECT, Category.OBJECT, Category.TONIC)
NOMINALS = (*PERSONAL_PRONOUNS, Category.PRONOUN, Category.NOUN, Category.NAME, Category.NUMBER)
NOUN_PHRASE_STARTS = (*NOMINALS, Category.DETERMINER, Category.POSSESSIVE)
SPECIFIERS = (Category.DETERMINER, Category.POSSESSIVE, Category.NUMBER)
OBJECT_PARTS = (*(category for category in NOUN_PHRASE_STARTS if category is not Category.SUBJECT), Category.ADJECTIVE)
VERBS = (Category.VERB, Category.PARTICIPLE, Category.COPULA)
PREDICATE_STARTS = (*VERBS, Category.MARKER, Category.NEGATION)
CLAUSE_OPENERS = (
    Category.BOUNDARY,
    Category.SUBORDINATOR,
    Category.COMPLEMENTIZER,
    Category.RELATIVE,
    Category.QUESTION,
    Category.PHRASE,
)


@dataclass(frozen=True, slots=True)
class Word:
    """One reading of one or more source words. `lemma` is the Santiago form without accents."""

    category: Category
    english: str
    lemma: str = ""
    features: frozenset[Feature] = frozenset()
    entry: Entry | None = None
    score: float = 0.0
    source: str = ""
    status: WordStatus = WordStatus.KNOWN
    copied_unit: OutputUnit | None = None
    alternatives: tuple["Word", ...] = ()

    def is_a(self, *categories: Category) -> bool:
        return self.category in categories

    def has(self, *features: Feature) -> bool:
        """Return whether the word has any of `features`."""
        return not self.features.isdisjoint(features)

    def add_features(self, *features: Feature) -> Self:
        return self if self.features.issuperset(features) else replace(self, features=self.features.union(features))

    def create_unit(self, text: str | None = None) -> OutputUnit:
        if self.copied_unit:
            return self.copied_unit
        entry_id = self.entry.id if self.entry else None
        return OutputUnit(self.english if text is None else text, self.source, entry_id, self.status)


BOUNDARY = Word(Category.BOUNDARY, "")
COPULA = Word(Category.COPULA, "be", "sta", frozenset({Feature.STATIVE}))
PERFECT_MARKER = Word(Category.MARKER, "", "dja", frozenset({Feature.PERFECT}))


def get_word(words: Sequence[Word], index: int) -> Word:
    """Return `words[index]`, or a boundary outside the sentence."""
    return words[index] if 0 <= index < len(words) else BOUNDARY


def read_grammar_rows(file_name: str, columns: Sequence[str]) -> Iterator[Row]:
    return read_rows(GRAMMAR_DIRECTORY / file_name, columns)
