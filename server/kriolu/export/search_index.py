"""The app's precomputed search keys and browse order. src/dictionary/keyTable.ts reads the key tables."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

from lemminflect import getAllInflections

from kriolu.contracts import Dialect
from kriolu.export.dictionary import get_display_form
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.spelling import KeyLevel, get_spelling_key, load_spelling_rules
from kriolu.text import fold_text
from kriolu.word_frequencies import get_zipf_frequency

INFLECTED_CLASSES = {PartOfSpeech.NOUN: "NOUN", PartOfSpeech.VERB: "VERB", PartOfSpeech.ADJECTIVE: "ADJ"}
# In Zipf units: a step of 1 is a tenfold difference in frequency.
LATER_SENSE_PENALTY = 0.7
EXTRA_WORD_PENALTY = 1.2
VULGAR_PENALTY = 10

KeyRow = tuple[str, int]


def build_search_index(entries: Sequence[Entry], lexicon: Lexicon) -> dict[str, object]:
    """Return the key tables, which list the most common entries first, and each letter's entry indexes."""
    ranked = [(index, entries[index]) for index in _rank_entries(entries)]
    english_rows = [(_make_search_key(entry.english), index) for index, entry in ranked]
    inflection_rows = [(form, index) for index, entry in ranked for form in _list_inflections(entry)]
    headwords = {dialect.value: [get_display_form(entry, dialect, lexicon) for entry in entries] for dialect in Dialect}
    headwords["en"] = [entry.english for entry in entries]
    kriolu_rows = [
        *((_make_search_key(headwords[dialect][index]), index) for dialect in Dialect for index, _ in ranked),
        *((_make_search_key(variant), index) for index, entry in ranked for variant in entry.variants),
    ]
    return {
        "keys": {"en": _format_key_table(english_rows), "kea": _format_key_table(kriolu_rows)},
        "looseKeys": {
            "en": _format_key_table((_remove_separators(key), index) for key, index in english_rows + inflection_rows),
            "kea": _format_key_table((_make_loose_kriolu_key(key), index) for key, index in kriolu_rows),
        },
        "spellingRules": [[pattern.pattern, text] for pattern, text in load_spelling_rules(KeyLevel.SOUND)],
        "letters": {name: _group_by_letter(words) for name, words in headwords.items()},
    }


def _make_search_key(text: str) -> str:
    """Fold `text` and drop its punctuation, except apostrophes and hyphens inside a word."""
    return " ".join(re.findall("[a-z0-9]+(?:['-][a-z0-9]+)*", fold_text(text)))


def _rank_entries(entries: Sequence[Entry]) -> list[int]:
    sense_counts: Counter[str] = Counter()
    scores = []
    for entry in entries:
        headword = fold_text(entry.english)
        penalty = LATER_SENSE_PENALTY * sense_counts[headword] + EXTRA_WORD_PENALTY * len(re.findall("[ -]", headword))
        scores.append(get_zipf_frequency(headword) - penalty - VULGAR_PENALTY * (Tag.VULGAR in entry.tags))
        sense_counts[headword] += 1
    return sorted(range(len(entries)), key=lambda index: -scores[index])


def _list_inflections(entry: Entry) -> list[str]:
    """Inflect a phrasal verb's first word, and any other headword's last word."""
    if entry.pos not in INFLECTED_CLASSES:
        return []
    words = _make_search_key(entry.english).split()
    head_index = 0 if entry.pos is PartOfSpeech.VERB else len(words) - 1
    inflections = getAllInflections(words[head_index], upos=INFLECTED_CLASSES[entry.pos])
    forms = sorted({form for tag_forms in inflections.values() for form in tag_forms})
    return [" ".join([*words[:head_index], form, *words[head_index + 1 :]]) for form in forms]


def _remove_separators(key: str) -> str:
    return re.sub("[ '-]", "", key)


def _make_loose_kriolu_key(key: str) -> str:
    return _remove_separators(get_spelling_key(key, KeyLevel.SOUND))


def _format_key_table(rows: Iterable[KeyRow]) -> str:
    return "".join(f"\n{key}\t{index}" for key, index in dict.fromkeys(rows)) + "\n"


def _group_by_letter(headwords: Sequence[str]) -> dict[str, list[int]]:
    keys = [_make_search_key(headword) for headword in headwords]
    indexes_by_letter: dict[str, list[int]] = defaultdict(list)
    for index in sorted(range(len(keys)), key=keys.__getitem__):
        if keys[index][:1].isalpha():
            indexes_by_letter[keys[index][0]].append(index)
    return indexes_by_letter
