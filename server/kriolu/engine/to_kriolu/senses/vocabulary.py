"""Each word's translation: from the grammar tables, the lexicon or a derivation."""

from collections.abc import Sequence

from kriolu.contracts import Dialect, Language
from kriolu.engine.pair_index import load_pair_index
from kriolu.engine.rendering import WordStatus
from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.engine.to_kriolu.analysis.known_words import KnownWords
from kriolu.engine.to_kriolu.analysis.names import is_name_particle
from kriolu.engine.to_kriolu.analysis.numerals import is_number_word, parse_number_words
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, DialectGrammar
from kriolu.engine.to_kriolu.senses.derivation import SenseDeriver
from kriolu.engine.to_kriolu.senses.entries import (
    CATEGORY_PARTS_OF_SPEECH,
    create_sense,
    find_entries,
    select_neutral_entries,
)
from kriolu.engine.to_kriolu.words import NO_SENSE, Category, Inflection, Sense, Word
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.pronunciation.numbers import spell_number

# Chosen on sentence pairs that were held out from the statistics.
USAGE_WEIGHT = 2.0
INHERITED_TAGS = (Tag.PERSON, Tag.TEMPORARY)


class Vocabulary:
    def __init__(self, lexicon: Lexicon, known_words: KnownWords) -> None:
        self._lexicon = lexicon
        self._statistics = SenseStatistics(load_pair_index(), Language.ENGLISH, usage_weight=USAGE_WEIGHT)
        self._derivers = {dialect: SenseDeriver(lexicon, dialect) for dialect in Dialect}
        self._known_words = known_words

    def assign_senses(self, words: Sequence[Word], grammar: DialectGrammar) -> None:
        """Give a sense to each word that has none yet."""
        context = [word.text for word in words]
        for word in words:
            if not word.copied_unit and word.sense is NO_SENSE:
                word.sense = (
                    self._find_closed_class_sense(word, grammar)
                    or self._find_lexicon_sense(word, context, grammar.dialect)
                    or self._derive_or_copy_word(word, grammar.dialect)
                )

    def choose_entry(self, entries: Sequence[Entry], context: Sequence[str]) -> Entry:
        return self._statistics.choose_sense(select_neutral_entries(entries), context)

    def find_sense_by_form(self, word: Word, santiago_form: str, dialect: Dialect) -> Sense:
        """Return the sense of `word` that has `santiago_form`, or else that form under the word's present entry."""
        pos = CATEGORY_PARTS_OF_SPEECH[word.category]
        for entry in find_entries(self._lexicon, word.lemma, pos):
            if entry.santiago == santiago_form:
                return create_sense(self._lexicon, entry, dialect)
        form = self._lexicon.convert_form(santiago_form, dialect, is_verb=pos is PartOfSpeech.VERB)
        return Sense(form, word.sense.entry_id, tuple(tag for tag in word.sense.tags if tag in INHERITED_TAGS))

    def _find_closed_class_sense(self, word: Word, grammar: DialectGrammar) -> Sense | None:
        """Pronouns and modals get no text here, since their form depends on the clause."""
        if word.category is Category.NAME:
            keeps_case = word.is_capitalized or is_name_particle(word)
            return Sense(word.source_text[: len(word.text)] if keeps_case else word.text.title())
        if "-" in word.text and is_number_word(word.text):
            santiago_form = " ".join(spell_number(str(parse_number_words(word.text))))
            return Sense(self._lexicon.convert_form(santiago_form, grammar.dialect))
        form = grammar.function_words.get((word.text, word.category, ""))
        if form is None and word.text not in PRONOUN_PERSONS and word.category is not Category.MODAL:
            return None
        entries = find_entries(self._lexicon, word.text, CATEGORY_PARTS_OF_SPEECH.get(word.category))
        return Sense(form or "", entries[0].id if entries else None)

    def _find_lexicon_sense(self, word: Word, context: Sequence[str], dialect: Dialect) -> Sense | None:
        pos = CATEGORY_PARTS_OF_SPEECH.get(word.category)
        entries = find_entries(self._lexicon, word.lemma, pos)
        prefers_own_entry = not entries or word.is_in("lexical_plural", "irregular_comparative")
        if word.category is not Category.VERB and word.lemma != word.text and prefers_own_entry:
            own_entries = find_entries(self._lexicon, word.text, pos)
            if own_entries:
                entries, word.inflection = own_entries, Inflection.BASE
        if not entries:
            return None
        same_case_entries = [entry for entry in entries if entry.english[0].isupper() == word.is_capitalized]
        return create_sense(self._lexicon, self.choose_entry(same_case_entries or entries, context), dialect)

    def _derive_or_copy_word(self, word: Word, dialect: Dialect) -> Sense:
        """A Kriolu word, a letter and a unit symbol pass through without being reported as unknown."""
        is_foreign = self._known_words.is_kriolu_word(word.text) and not self._known_words.is_english_word(word.text)
        needs_translation = not (is_foreign or len(word.text) == 1 or word.is_in("unit_symbol"))
        sense = self._derivers[dialect].derive_sense(word) if needs_translation else None
        if sense:
            return sense
        if word.inflection in (Inflection.COMPARATIVE, Inflection.SUPERLATIVE):
            word.inflection = Inflection.BASE
        status = WordStatus.UNKNOWN if needs_translation and word.source_text else WordStatus.KNOWN
        return Sense(word.text, tags=(Tag.LOAN,), status=status)
