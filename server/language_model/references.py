"""The language data that goes into a prompt. The limits keep it within Ollama's default context of 4,096 tokens."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import asdict

from rapidfuzz import fuzz, process

from kriolu.contracts import Dialect, Language
from kriolu.lexicon import Entry, load_lexicon
from kriolu.ngrams import split_words
from kriolu.sentence_pairs import load_sentence_pairs
from kriolu.text import fold_text

MAX_ENTRY_COUNT = 30
MAX_EXAMPLE_COUNT = 5


class ReferenceIndex:
    def __init__(self) -> None:
        self._lexicon = load_lexicon()
        self._pairs = load_sentence_pairs()
        self._sentences = {
            Language.ENGLISH: [fold_text(pair.english) for pair in self._pairs],
            Language.KRIOLU: [fold_text(pair.kriolu) for pair in self._pairs],
        }
        self._entries_by_id = {entry.id: entry for entry in self._lexicon.entries}
        self._entry_ids_by_headword: dict[tuple[Language, str], list[str]] = defaultdict(list)
        for entry in self._lexicon.entries:
            self._entry_ids_by_headword[Language.ENGLISH, fold_text(entry.english)].append(entry.id)
            for form in {fold_text(self._lexicon.get_form(entry, dialect)) for dialect in Dialect}:
                self._entry_ids_by_headword[Language.KRIOLU, form].append(entry.id)
        kriolu_forms = [form for language, form in self._entry_ids_by_headword if language is Language.KRIOLU]
        self._kriolu_words = frozenset(split_words(" ".join([*kriolu_forms, *self._sentences[Language.KRIOLU]])))

    def is_kriolu_word(self, folded_word: str) -> bool:
        return folded_word in self._kriolu_words

    def find_entries(
        self, text: str, language: Language, dialect: Dialect, *, used_entry_ids: Iterable[str] = ()
    ) -> list[dict[str, str]]:
        """Return the entries that the draft used, then the other senses of the words of `text`."""
        entry_ids = list(used_entry_ids)
        for word in split_words(text):
            entry_ids += self._entry_ids_by_headword.get((language, word), [])
        entries = [self._entries_by_id[entry_id] for entry_id in dict.fromkeys(entry_ids)]
        return [self._describe_entry(entry, dialect) for entry in entries[:MAX_ENTRY_COUNT]]

    def find_examples(self, text: str, language: Language) -> list[dict[str, str]]:
        matches = process.extract(
            fold_text(text), self._sentences[language], scorer=fuzz.token_sort_ratio, limit=MAX_EXAMPLE_COUNT
        )
        return [asdict(self._pairs[index]) for _, _, index in matches]

    def _describe_entry(self, entry: Entry, dialect: Dialect) -> dict[str, str]:
        return {"english": entry.english, "kriolu": self._lexicon.get_form(entry, dialect), "pos": entry.pos}
