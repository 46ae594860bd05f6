"""Lexicon entries as the app's `DictionaryEntry` records."""

from collections.abc import Iterable
from dataclasses import asdict

from kriolu.contracts import Dialect
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.pronunciation.transcriber import Transcriber
from kriolu.text import fold_text

REGISTER_TAGS = (Tag.VULGAR, Tag.SLANG, Tag.FORMAL)


def sort_entries(entries: Iterable[Entry]) -> list[Entry]:
    """Sort by English headword, keeping the order of each headword's senses."""
    return sorted(entries, key=lambda entry: fold_text(entry.english))


def get_display_form(entry: Entry, dialect: Dialect, lexicon: Lexicon) -> str:
    """Join an elided word to the next: the data files write d' as a word of its own, for the engine."""
    return lexicon.get_form(entry, dialect).replace("' ", "'")


def serialize_entry(entry: Entry, lexicon: Lexicon, transcriber: Transcriber) -> dict[str, object]:
    forms = {dialect: get_display_form(entry, dialect, lexicon) for dialect in Dialect}
    provenances = {dialect: lexicon.get_provenance(entry, dialect) for dialect in Dialect}
    is_verb = entry.pos is PartOfSpeech.VERB
    return {
        "id": entry.id,
        "english": entry.english,
        "englishNorm": fold_text(entry.english),
        "kriolu": {dialect: form if provenances[dialect] else None for dialect, form in forms.items()},
        "krioluNorm": list(dict.fromkeys(map(fold_text, [*forms.values(), *entry.variants]))),
        "pos": entry.pos,
        "register": next((tag for tag in REGISTER_TAGS if tag in entry.tags), None),
        "notes": entry.notes,
        "variants": [variant for variant in entry.variants if variant not in forms.values()],
        "example": asdict(entry.example) if entry.example else None,
        "provenance": provenances,
        "ipa": {
            dialect: transcriber.transcribe_form(form, dialect, is_verb=is_verb) for dialect, form in forms.items()
        },
    }
