"""The analysed English word that every stage reads and annotates."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, StrEnum, auto

from kriolu.engine.rendering import OutputUnit, WordStatus
from kriolu.lexicon import Tag
from kriolu.tsv import DATA_DIRECTORY, read_rows

GRAMMAR_DIRECTORY = DATA_DIRECTORY / "grammar" / "to_kriolu"
WORD_CLASSES = {
    row["name"]: frozenset(row.get_list("words"))
    for row in read_rows(GRAMMAR_DIRECTORY / "word_classes.tsv", ("name", "words"))
}


class Category(StrEnum):
    NOUN = auto()
    NAME = auto()
    PRONOUN = auto()
    DETERMINER = auto()
    POSSESSIVE = auto()
    GENITIVE = auto()
    NUMBER = auto()
    ADJECTIVE = auto()
    ADVERB = auto()
    VERB = auto()
    MODAL = auto()
    NEGATION = auto()
    INFINITIVE = auto()
    EXISTENTIAL = auto()
    PREPOSITION = auto()
    CONJUNCTION = auto()
    SUBORDINATOR = auto()
    QUESTION_WORD = auto()
    INTERJECTION = auto()
    PUNCTUATION = auto()
    LITERAL = auto()  # A protected span, or Kriolu text that an idiom supplies.
    BOUNDARY = auto()  # The sentinel before the first word and after the last.


class Inflection(Enum):
    BASE = auto()
    PRESENT = auto()
    PAST = auto()
    PARTICIPLE = auto()
    GERUND = auto()
    BARE = auto()  # A verb in an idiom's {verb} slot, which takes no marker.
    PLURAL = auto()
    COMPARATIVE = auto()
    SUPERLATIVE = auto()


NOMINAL_CATEGORIES = frozenset({Category.NOUN, Category.NAME})
VERBAL_CATEGORIES = frozenset({Category.VERB, Category.MODAL})
CLAUSE_SEPARATORS = frozenset(
    {Category.BOUNDARY, Category.PUNCTUATION, Category.CONJUNCTION, Category.SUBORDINATOR, Category.INTERJECTION}
)


@dataclass(frozen=True, slots=True)
class Sense:
    """An uninflected translation in the requested dialect."""

    text: str
    entry_id: str | None = None
    tags: tuple[Tag, ...] = ()
    status: WordStatus = WordStatus.KNOWN


NO_SENSE = Sense("")


@dataclass(slots=True, eq=False)
class Word:
    """`text` is lower case, with contractions expanded and typos corrected. `source_text` is as typed."""

    text: str
    source_text: str = ""
    category: Category = Category.NOUN
    lemma: str = ""
    inflection: Inflection = Inflection.BASE
    is_capitalized: bool = False
    is_replacement: bool = False  # The word stands for a matched pattern.
    is_command: bool = False  # The word stands for a fixed clause that is a command.
    copied_unit: OutputUnit | None = None
    sense: Sense = NO_SENSE
    # The log probability of each open category that the word can have.
    readings: dict[Category, float] = field(default_factory=dict)

    def is_in(self, word_class: str) -> bool:
        """Test membership of a class in word_classes.tsv."""
        return self.text in WORD_CLASSES[word_class] or self.lemma in WORD_CLASSES[word_class]

    def has_tag(self, tag: Tag) -> bool:
        return tag in self.sense.tags

    def create_unit(self, text: str | None = None) -> OutputUnit:
        """Return the word's translation, or `text` glossed as its translation."""
        if self.copied_unit:
            return self.copied_unit
        target_text = self.sense.text if text is None else text
        return OutputUnit(target_text, self.source_text, self.sense.entry_id, self.sense.status)

    @property
    def is_person(self) -> bool:
        return (
            self.category is Category.NAME
            or self.is_in("human_pronoun")
            or self.has_tag(Tag.PERSON)
            or self.has_tag(Tag.FEMALE)
        )

    @property
    def is_finite(self) -> bool:
        finite_inflections = (Inflection.BASE, Inflection.PRESENT, Inflection.PAST)
        return self.category in VERBAL_CATEGORIES and self.inflection in finite_inflections


BOUNDARY_WORD = Word("", category=Category.BOUNDARY)


def get_word(words: Sequence[Word], index: int) -> Word:
    return words[index] if 0 <= index < len(words) else BOUNDARY_WORD


def skip_adverbs(words: Sequence[Word], index: int, step: int = 1) -> int:
    """Return the first index from `index`, in the direction of `step`, that holds no adverb or negation."""
    while get_word(words, index).category in (Category.ADVERB, Category.NEGATION):
        index += step
    return index


def starts_clause(words: Sequence[Word], index: int) -> bool:
    previous = get_word(words, index - 1)
    if previous.category is Category.ADVERB and previous.text in ("so", "then", "now", "just", "also"):
        return starts_clause(words, index - 1)
    return previous.category in CLAUSE_SEPARATORS or previous.category is Category.LITERAL


def join_source_text(words: Sequence[Word]) -> str:
    return " ".join(word.source_text for word in words if word.source_text)


def create_word(text: str, category: Category, source_words: Sequence[Word] = ()) -> Word:
    return Word(text, join_source_text(source_words), category, text)
