"""Lookup of lexicon entries for an English word in either of its spellings."""

import re
from collections.abc import Sequence
from itertools import chain

from kriolu.contracts import Dialect
from kriolu.engine.to_kriolu.analysis.tagging import OPEN_CATEGORIES
from kriolu.engine.to_kriolu.words import GRAMMAR_DIRECTORY, Category, Sense
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.tsv import read_rows

CATEGORY_PARTS_OF_SPEECH = OPEN_CATEGORIES | {
    Category.MODAL: PartOfSpeech.VERB,
    Category.DETERMINER: PartOfSpeech.ADJECTIVE,
    Category.POSSESSIVE: PartOfSpeech.ADJECTIVE,
    Category.NUMBER: PartOfSpeech.ADJECTIVE,
    Category.PRONOUN: PartOfSpeech.PRONOUN,
    Category.PREPOSITION: PartOfSpeech.PREPOSITION,
    Category.CONJUNCTION: PartOfSpeech.CONJUNCTION,
    Category.SUBORDINATOR: PartOfSpeech.CONJUNCTION,
    Category.INTERJECTION: PartOfSpeech.INTERJECTION,
}
SPELLING_VARIANT_RULES = tuple(
    (re.compile(row["pattern"]), row["replacement"])
    for row in read_rows(GRAMMAR_DIRECTORY / "english_spelling_variants.tsv", ("pattern", "replacement"))
)


def find_entries(lexicon: Lexicon, english: str, pos: PartOfSpeech | None) -> list[Entry]:
    """Return the senses as `pos`, or as any part of speech. Slang and vulgar senses count only if alone."""
    variants = (
        pattern.sub(replacement, english) for pattern, replacement in SPELLING_VARIANT_RULES if pattern.search(english)
    )
    for spelling in chain((english, english.replace("-", " ")), variants):
        entries = [entry for entry in lexicon.find_senses(spelling) if pos in (None, entry.pos)]
        if entries:
            return select_neutral_entries(entries)
    return []


def select_neutral_entries(entries: Sequence[Entry]) -> list[Entry]:
    inoffensive_entries = [entry for entry in entries if Tag.VULGAR not in entry.tags]
    neutral_entries = [entry for entry in inoffensive_entries if Tag.SLANG not in entry.tags]
    return neutral_entries or inoffensive_entries or list(entries)


def create_sense(lexicon: Lexicon, entry: Entry, dialect: Dialect) -> Sense:
    return Sense(lexicon.get_form(entry, dialect), entry.id, entry.tags)
