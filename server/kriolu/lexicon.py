"""The lexicon: one entry for each sense, read from data/lexicon and shared by the dictionary and the engine."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from itertools import product
from pathlib import Path

from kriolu.contracts import Dialect
from kriolu.sound_rules import derive_form
from kriolu.text import OBJECT_CLITICS, fold_text
from kriolu.tsv import DATA_DIRECTORY, Row, read_directory_rows

LEXICON_COLUMNS = (
    "id",
    "english",
    "pos",
    "santiago",
    "barlavento",
    "fogo",
    "variants",
    "tags",
    "notes",
    "example_english",
    "example_kriolu",
    "attested",
)
# A word of a multi-word form, other than a slot name or a hyphenated object pronoun.
PHRASE_WORD = re.compile(rf"(?<![\w{{])(?!(?<=-)(?:{OBJECT_CLITICS})\b)[^\W\d_]+")


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adj"
    ADVERB = "adv"
    PRONOUN = "pron"
    PREPOSITION = "prep"
    CONJUNCTION = "conj"
    INTERJECTION = "interj"
    PHRASE = "phrase"


CLOSED_CLASSES = frozenset({PartOfSpeech.PRONOUN, PartOfSpeech.PREPOSITION, PartOfSpeech.CONJUNCTION})


class Tag(StrEnum):
    VULGAR = "vulgar"
    SLANG = "slang"
    FORMAL = "formal"
    STATIVE = "stative"  # A verb whose bare form is present tense.
    PERSON = "person"  # A noun for a human.
    FEMALE = "female"  # A noun for a woman or girl.
    GENDERED = "gendered"  # An adjective or noun that takes -a for a woman.
    TEMPORARY = "temporary"  # An adjective that takes the copula sta.
    MASS = "mass"  # An English noun that takes no indefinite article.
    LOAN = "loan"  # A form in foreign spelling, to which no sound rule applies.


class Provenance(StrEnum):
    ATTESTED = "attested"
    DERIVED = "derived"
    MODEL_WRITTEN = "model-written"


@dataclass(frozen=True, slots=True)
class Example:
    english: str
    kriolu: str


@dataclass(frozen=True, slots=True)
class Entry:
    """One sense. `barlavento` and `fogo` hold only the forms written in the data file."""

    id: str
    english: str
    pos: PartOfSpeech
    santiago: str
    barlavento: str | None
    fogo: str | None
    variants: tuple[str, ...]
    tags: tuple[Tag, ...]
    notes: str
    example: Example | None
    attested: tuple[Dialect, ...]

    def get_written_form(self, dialect: Dialect) -> str | None:
        if dialect is Dialect.SANTIAGO:
            return self.santiago
        return self.fogo if dialect is Dialect.FOGO else self.barlavento


class Lexicon:
    """Entries in file order, which lists a headword's most common sense first."""

    def __init__(self, entries: Iterable[Entry]) -> None:
        self.entries = tuple(entries)
        self._entries_by_english: dict[str, list[Entry]] = defaultdict(list)
        for entry in self.entries:
            self._entries_by_english[fold_text(entry.english)].append(entry)
        verbs = [entry for entry in self.entries if entry.pos is PartOfSpeech.VERB]
        non_verbs = [entry for entry in self.entries if entry.pos is not PartOfSpeech.VERB]
        self._non_verb_words = {entry.santiago for entry in non_verbs}
        self._verb_forms = _index_written_forms(verbs)
        self._non_verb_forms = _index_written_forms(non_verbs)
        self._function_word_forms = _index_written_forms(entry for entry in non_verbs if entry.pos in CLOSED_CLASSES)

    def find_senses(self, english: str) -> list[Entry]:
        return self._entries_by_english.get(fold_text(english), [])

    def get_form(self, entry: Entry, dialect: Dialect) -> str:
        """Return the written form, or else the one derived from the Santiago form, which may equal it."""
        written_form = entry.get_written_form(dialect)
        if written_form:
            return written_form
        if Tag.LOAN in entry.tags:
            return entry.santiago
        return self.convert_form(entry.santiago, dialect, is_verb=entry.pos is PartOfSpeech.VERB)

    def get_provenance(self, entry: Entry, dialect: Dialect) -> Provenance | None:
        """Return None when `dialect` has no form of its own."""
        is_written = entry.get_written_form(dialect) is not None
        if not is_written and self.get_form(entry, dialect) == entry.santiago:
            return None
        if dialect in entry.attested:
            return Provenance.ATTESTED
        return Provenance.MODEL_WRITTEN if is_written else Provenance.DERIVED

    def convert_form(self, santiago_form: str, dialect: Dialect, *, is_verb: bool = False) -> str:
        """Convert a form word by word, by another entry's written form or else by sound rule.

        With `is_verb`, the first word is a verb. In a form of several words, a function word takes precedence over
        its homographs. Slots such as {object} are left as they are.
        """

        def convert_word(match: re.Match[str]) -> str:
            word, is_head_verb = match[0], is_verb and match.start() == 0
            if is_head_verb or (match.start() > 0 and word not in self._non_verb_words):
                written_forms = self._verb_forms
            elif " " in santiago_form and (word, dialect) in self._function_word_forms:
                written_forms = self._function_word_forms
            else:
                written_forms = self._non_verb_forms
            return written_forms.get((word, dialect)) or derive_form(word, dialect, is_verb=is_head_verb)

        return santiago_form if dialect is Dialect.SANTIAGO else PHRASE_WORD.sub(convert_word, santiago_form)


def _index_written_forms(entries: Iterable[Entry]) -> dict[tuple[str, Dialect], str]:
    """Map (Santiago word, dialect) to the single-word form that most of `entries` write for it."""
    counts: dict[tuple[str, Dialect], Counter[str]] = defaultdict(Counter)
    for entry, dialect in product(entries, (Dialect.FOGO, Dialect.BARLAVENTO)):
        form = entry.santiago if Tag.LOAN in entry.tags else entry.get_written_form(dialect)
        if form and " " not in form and " " not in entry.santiago:
            counts[entry.santiago, dialect][form] += 1
    return {key: form_counts.most_common(1)[0][0] for key, form_counts in counts.items()}


def read_lexicon(directory: Path) -> Lexicon:
    """Raise `DataError`, naming the file and line, for the first invalid row in `directory`."""
    entries: dict[str, Entry] = {}
    for row in read_directory_rows(directory, LEXICON_COLUMNS):
        entry_id = row.get_unique("id", entries)
        entries[entry_id] = _parse_entry(row)
    return Lexicon(entries.values())


@cache
def load_lexicon() -> Lexicon:
    return read_lexicon(DATA_DIRECTORY / "lexicon")


def _parse_entry(row: Row) -> Entry:
    has_example = row["example_english"] or row["example_kriolu"]
    example = Example(row.get_required("example_english"), row.get_required("example_kriolu")) if has_example else None
    return Entry(
        id=row["id"],
        english=row.get_required("english"),
        pos=row.get_choice("pos", PartOfSpeech),
        santiago=row.get_required("santiago"),
        barlavento=row["barlavento"] or None,
        fogo=row["fogo"] or None,
        variants=row.get_list("variants"),
        tags=row.get_choices("tags", Tag),
        notes=row.get_required("notes"),
        example=example,
        attested=row.get_choices("attested", Dialect),
    )
