"""The analysed English word that every stage reads and annotates."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, StrEnum, auto

from kriolu.engine.rendering import OutputUnit, WordStatus
from kriolu.engine.segmentation import TokenKind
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
SPECIFIER_CATEGORIES = frozenset({Category.DETERMINER, Category.POSSESSIVE})
OBJECT_START_CATEGORIES = SPECIFIER_CATEGORIES | {Category.PRONOUN}
PAUSE_CATEGORIES = frozenset({Category.BOUNDARY, Category.PUNCTUATION})
PAST_INFLECTIONS = frozenset({Inflection.PAST, Inflection.PARTICIPLE})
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
    is_inverted: bool = False  # The auxiliary preceded its subject, as in a question.
    ends_phrase: bool = False  # No noun phrase continues after the word.
    is_command: bool = False  # The word stands for a fixed clause that is a command.
    copied_unit: OutputUnit | None = None
    sense: Sense = NO_SENSE
    # The log probability of each open category that the word can have.
    readings: dict[Category, float] = field(default_factory=dict)

    def is_in(self, *word_classes: str) -> bool:
        """Test membership of any of the classes in word_classes.tsv."""
        for name in word_classes:
            members = WORD_CLASSES[name]
            if self.text in members or self.lemma in members:
                return True
        return False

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
    def has_gerund_suffix(self) -> bool:
        """The -ing of "sing" and "bring" is no suffix, since no vowel precedes it."""
        return self.text.endswith("ing") and not set(self.text.removesuffix("ing")).isdisjoint("aeiouy")

    @property
    def is_plural(self) -> bool:
        return self.inflection is Inflection.PLURAL

    @property
    def is_finite_auxiliary(self) -> bool:
        return self.is_finite and (self.category is Category.MODAL or self.is_in("auxiliary"))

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


def get_neighbors(words: Sequence[Word], index: int) -> tuple[Word, Word, Word]:
    """Return the words before, at and after `index`."""
    previous = words[index - 1] if index > 0 else BOUNDARY_WORD
    following = words[index + 1] if index + 1 < len(words) else BOUNDARY_WORD
    return previous, words[index], following


def find_clause_start(words: Sequence[Word], index: int) -> int:
    return next(start for start in range(index, -1, -1) if starts_clause(words, start))


def find_clause_end(words: Sequence[Word], index: int) -> int:
    while get_word(words, index).category not in CLAUSE_SEPARATORS:
        index += 1
    return index


def find_earlier_verb(words: Sequence[Word], index: int) -> Word:
    return next((word for word in reversed(words[:index]) if word.category in VERBAL_CATEGORIES), BOUNDARY_WORD)


def has_finite_verb(words: Sequence[Word]) -> bool:
    return any(word.is_finite and get_word(words, index - 1).text != "to" for index, word in enumerate(words))


def ends_with_question_mark(words: Sequence[Word]) -> bool:
    return "?" in words[-1].text and words[-1].category is Category.PUNCTUATION


def join_source_text(words: Sequence[Word]) -> str:
    return " ".join(word.source_text for word in words if word.source_text)


def create_word(text: str, category: Category, source_words: Sequence[Word] = ()) -> Word:
    return Word(text, join_source_text(source_words), category, text)


def replace_verb(words: list[Word], index: int, lemma: str, inflection: Inflection) -> None:
    words[index] = Word(lemma, words[index].source_text, Category.VERB, lemma, inflection)


def create_comma() -> Word:
    unit = OutputUnit(",", kind=TokenKind.PUNCTUATION, has_space_before=False)
    return Word(",", "", Category.PUNCTUATION, ",", copied_unit=unit)


def matches_texts(words: Sequence[Word], index: int, *texts: str) -> bool:
    if get_word(words, index).text != texts[0]:
        return False
    return all(get_word(words, index + offset).text == text for offset, text in enumerate(texts))


def is_verb_modifier(word: Word) -> bool:
    """Return whether the word can stand inside a verb group, as "not", "still" and "quickly" can."""
    is_modifier = word.is_in("fronted_adverb", "preverbal_adverb") or word.text.endswith("ly")
    return word.category is Category.NEGATION or (word.category is Category.ADVERB and is_modifier)
