"""The closed-class forms of each dialect, read from data/grammar/to_kriolu."""

from collections.abc import Mapping
from dataclasses import dataclass

from kriolu.contracts import Addressee, Dialect
from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.words import GRAMMAR_DIRECTORY, Category, Word
from kriolu.tsv import Row, read_rows

EMPTY_FORM = "-"
DIALECT_COLUMNS = ("santiago", "barlavento", "fogo")
KRIOLU_PRONOUN_ROLES = ("subject", "stressed", "object", "possessive", "independent")
ENGLISH_PRONOUN_ROLES = ("subject", "object", "possessive", "independent", "reflexive")
VERB_FORMS = ("infinitive", "present", "past", "participle")

FUNCTION_WORD_ROWS = tuple(
    read_rows(GRAMMAR_DIRECTORY / "function_words.tsv", ("english", "category", "context", *DIALECT_COLUMNS))
)
FUNCTION_WORD_CATEGORIES = {
    english: [row.get_choice("category", Category) for row in FUNCTION_WORD_ROWS if row["english"] == english]
    for english in {row["english"] for row in FUNCTION_WORD_ROWS if not row["context"]}
}
PRONOUN_PERSONS = {
    row[role]: row["person"]
    for row in read_rows(GRAMMAR_DIRECTORY / "english_pronouns.tsv", ("person", *ENGLISH_PRONOUN_ROLES))
    for role in ENGLISH_PRONOUN_ROLES
}


@dataclass(frozen=True, slots=True)
class PronounForms:
    """A clitic `object` starts with a hyphen, and a `possessive` of two words follows its noun.

    `plural_possessive` is empty where the noun carries the plural.
    """

    subject: str
    stressed: str
    object: str
    possessive: str
    independent: str
    plural_possessive: str


@dataclass(frozen=True, slots=True)
class IrregularVerb:
    infinitive: str
    present: str
    past: str
    participle: str


class DialectGrammar:
    def __init__(self, dialect: Dialect) -> None:
        self.dialect = dialect
        self.function_words = {
            (row["english"], row.get_choice("category", Category), row["context"]): self._get_form(row)
            for row in FUNCTION_WORD_ROWS
        }
        self.markers = {
            row["name"]: self._get_form(row)
            for row in read_rows(GRAMMAR_DIRECTORY / "markers.tsv", ("name", *DIALECT_COLUMNS))
        }
        self.modals = {
            row["english"]: self._get_form(row)
            for row in read_rows(GRAMMAR_DIRECTORY / "modals.tsv", ("english", "santiago", "barlavento"))
        }
        self.pronouns = {
            row["person"]: PronounForms(
                **{role: row.get_required(role) for role in KRIOLU_PRONOUN_ROLES},
                plural_possessive=row["plural_possessive"],
            )
            for row in self._read_dialect_rows(
                "kriolu_pronouns.tsv", ("person", *KRIOLU_PRONOUN_ROLES, "plural_possessive")
            )
        }
        self.irregular_verbs = {
            row["verb"]: IrregularVerb(*(row.get_required(form) for form in VERB_FORMS))
            for row in self._read_dialect_rows("irregular_verbs.tsv", ("verb", *VERB_FORMS))
        }

    def _get_form(self, row: Row) -> str:
        form = row.cells.get(self.dialect.value) or row.get_required("santiago")
        return "" if form == EMPTY_FORM else form

    def _read_dialect_rows(self, file_name: str, columns: tuple[str, ...]) -> list[Row]:
        rows = read_rows(GRAMMAR_DIRECTORY / file_name, ("dialects", *columns))
        return [row for row in rows if self.dialect in row.get_choices("dialects", Dialect)]


@dataclass(frozen=True, slots=True)
class Target:
    """The dialect and the addressee of one translation."""

    grammar: DialectGrammar
    addressee: Addressee

    @property
    def is_barlavento(self) -> bool:
        return self.grammar.dialect is Dialect.BARLAVENTO

    def create_marker(self, name: str, source_text: str = "") -> OutputUnit:
        return OutputUnit(self.grammar.markers[name], source_text)

    def get_pronoun(self, english_pronoun: str) -> PronounForms:
        person = PRONOUN_PERSONS[english_pronoun]
        return self.grammar.pronouns[self.addressee.value if person == "you" else person]

    def translate_in_context(self, word: Word, conditions: Mapping[str, bool]) -> OutputUnit:
        """Use the row of function_words.tsv for the first true context in `conditions`, else the sense."""
        for context, is_true in conditions.items():
            form = self.grammar.function_words.get((word.text, word.category, context))
            if is_true and form is not None:
                return word.create_unit(form)
        return word.create_unit()
