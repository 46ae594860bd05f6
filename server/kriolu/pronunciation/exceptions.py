"""The pronunciation lexicon: words whose sound the spelling rules do not give."""

from dataclasses import dataclass
from pathlib import Path

from kriolu.contracts import Dialect
from kriolu.pronunciation.phonemes import split_phonemes
from kriolu.tsv import DATA_DIRECTORY, read_rows

EXCEPTIONS_PATH = DATA_DIRECTORY / "pronunciation.tsv"


@dataclass(frozen=True, slots=True)
class LexiconItem:
    grapheme: str
    phoneme: str
    dialect: Dialect


def read_exceptions(path: Path) -> list[LexiconItem]:
    """Return one item for each dialect that a row lists; a row that lists none holds for all three."""
    items: list[LexiconItem] = []
    for row in read_rows(path, ("grapheme", "phoneme", "dialects")):
        # Keyboards have the ASCII letter and apostrophe, not their IPA counterparts.
        ipa = row.get_required("phoneme").replace("g", "ɡ").replace("'", "ˈ")
        try:
            phoneme = " ".join("".join(split_phonemes(word)) for word in ipa.split())
        except ValueError as error:
            raise row.create_error(str(error)) from error
        dialects = row.get_choices("dialects", Dialect) or tuple(Dialect)
        items += [LexiconItem(row.get_required("grapheme").lower(), phoneme, dialect) for dialect in dialects]
    return items
