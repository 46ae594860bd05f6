"""Idioms and collocations with slots, read from data/idioms. docs/language-data.md describes the patterns."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from kriolu.tsv import DATA_DIRECTORY, Row, read_directory_rows

IDIOM_COLUMNS = ("english", "kind", "santiago", "barlavento", "direction")
SLOT_PATTERN = re.compile(r"\{([^{}]*)\}")


class IdiomKind(StrEnum):
    VERB = "verb"  # Both patterns start with a verb in its base form, which takes tense and negation.
    STATIVE = "stative"  # Like VERB, but the bare Kriolu verb is present tense.
    NOUN = "noun"
    ADJECTIVE = "adj"
    ADVERB = "adv"
    PREPOSITION = "prep"
    CONJUNCTION = "conj"
    CLAUSE = "clause"  # A whole clause, matched as written, with its contractions expanded.


class Slot(StrEnum):
    SUBJECT = "subject"  # A subject pronoun or noun phrase.
    PERSON = "person"  # An object pronoun, a name or a noun phrase for a human.
    OBJECT = "object"  # Any object pronoun or noun phrase.
    POSSESSIVE = "possessive"  # A possessive determiner. On one side only, it agrees with the subject.
    NUMBER = "number"
    VERB = "verb"  # The rest of the clause, starting with a base or -ing verb. Only at the end of a pattern.


SLOT_NAMES = frozenset(Slot)


class Direction(StrEnum):
    BOTH = "both"
    TO_KRIOLU = "to-kriolu"
    TO_ENGLISH = "to-english"


@dataclass(frozen=True, slots=True)
class Idiom:
    english: str
    kind: IdiomKind
    santiago: str
    barlavento: str | None
    direction: Direction


def read_idioms(directory: Path) -> tuple[Idiom, ...]:
    """Raise `DataError`, naming the file and line, for the first invalid row in `directory`."""
    return tuple(_parse_idiom(row) for row in read_directory_rows(directory, IDIOM_COLUMNS))


@cache
def load_idioms() -> tuple[Idiom, ...]:
    return read_idioms(DATA_DIRECTORY / "idioms")


def _parse_idiom(row: Row) -> Idiom:
    english_slots = _parse_slots(row, "english")
    for column in ("santiago", "barlavento"):
        if row[column] and _parse_slots(row, column) - {Slot.POSSESSIVE} != english_slots - {Slot.POSSESSIVE}:
            raise row.create_error(f"columns 'english' and {column!r} have different slots")
    return Idiom(
        english=row.get_required("english"),
        kind=row.get_choice("kind", IdiomKind),
        santiago=row.get_required("santiago"),
        barlavento=row["barlavento"] or None,
        direction=row.get_choice("direction", Direction) if row["direction"] else Direction.BOTH,
    )


def _parse_slots(row: Row, column: str) -> set[Slot]:
    names = SLOT_PATTERN.findall(row[column])
    if not SLOT_NAMES.issuperset(names) or len(set(names)) < len(names):
        raise row.create_error(f"column {column!r} has slots {names}; expected each of {', '.join(Slot)} at most once")
    return {Slot(name) for name in names}
