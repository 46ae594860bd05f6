"""Translate one Kriolu sentence into English."""

from collections.abc import Iterable, Sequence

from kriolu.contracts import Dialect, Language, TranslationResult
from kriolu.engine.pair_index import load_pair_index
from kriolu.engine.rendering import render_sentence, restore_dropped_words
from kriolu.engine.segmentation import Token, split_sentences
from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.engine.to_english.analysis.normalization import SourceWord, split_source_words
from kriolu.engine.to_english.analysis.reading_rules import ReadingRules
from kriolu.engine.to_english.analysis.readings import WordReader
from kriolu.engine.to_english.analysis.tagger import Tagger
from kriolu.engine.to_english.analysis.vocabulary import list_forms
from kriolu.engine.to_english.analysis.word_index import WordIndex
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.nouns.reference import Discourse
from kriolu.engine.to_english.phrases.phrase_index import PhraseIndex
from kriolu.engine.to_english.senses.sense_chooser import SenseChooser
from kriolu.engine.to_english.transfer import GrammarTransfer
from kriolu.engine.to_english.words import Word
from kriolu.idioms import Idiom
from kriolu.lexicon import Lexicon

# The text's own dialect replaces the selected one when it has this many more words of its own.
MIN_DIALECT_EVIDENCE = 1
# lemminflect loads its tables on first use, which must not happen during a request.
WARM_UP_TEXT = "Mininus kalibraba spektrómetrus."


class KrioluToEnglishTranslator:
    def __init__(self, lexicon: Lexicon, idioms: Iterable[Idiom]) -> None:
        statistics = SenseStatistics(load_pair_index(), Language.KRIOLU)
        english_model = EnglishModel()
        forms = list_forms(lexicon, idioms)
        self._word_index = WordIndex([form for form in forms if not form.is_phrase], statistics)
        self._phrase_index = PhraseIndex([form for form in forms if form.has_several_parts], self._word_index)
        self._word_reader = WordReader(self._word_index)
        self._reading_rules = ReadingRules()
        self._tagger = Tagger()
        self._sense_chooser = SenseChooser(lexicon, statistics, english_model)
        self._transfer = GrammarTransfer(english_model)
        self.translate_sentence(split_sentences(WARM_UP_TEXT)[0].tokens, Dialect.SANTIAGO)

    def translate_sentence(
        self, tokens: Sequence[Token], dialect: Dialect, discourse: Discourse | None = None
    ) -> TranslationResult:
        """Pass the same `discourse` for each sentence of a text, so that pronouns refer to earlier sentences."""
        words = self.analyze_sentence(tokens, dialect)
        units = self._transfer.generate_units(words, discourse or Discourse())
        return render_sentence(restore_dropped_words(units, tokens))

    def analyze_sentence(self, tokens: Sequence[Token], dialect: Dialect) -> list[Word]:
        """Return the sentence's words, each with its category and English sense."""
        sources = split_source_words(tokens, self._word_index.is_known)
        dialect = self._detect_dialect(sources, dialect)
        shortened = self._word_index.drop_silent_vowels(sources) if dialect is Dialect.BARLAVENTO else sources
        readings = [self._word_reader.list_readings(source, dialect) for source in shortened]
        edges = [self._tagger.create_edge(index, reading) for index, each in enumerate(readings) for reading in each]
        edges += self._phrase_index.find_edges(sources, readings, dialect)
        edges = self._reading_rules.rescore_edges(edges, shortened, readings)
        may_be_question = not any(source.text in (".", "!") for source in sources[-2:])
        words = self._tagger.find_best_words(edges, len(sources), is_question=may_be_question)
        return self._sense_chooser.choose_senses(words)

    def _detect_dialect(self, sources: Sequence[SourceWord], selected: Dialect) -> Dialect:
        # A Barlavento verb that is typed without its accent is spelled as in Santiago.
        endings = ("a", "e") if selected is Dialect.BARLAVENTO else ()
        forms = [source.form for source in sources if not source.copied_unit and not source.form.endswith(endings)]
        dialect_sets = [self._word_index.list_dialects(form) for form in forms]
        barlavento_count = sum(dialects == {Dialect.BARLAVENTO} for dialects in dialect_sets)
        sotavento_count = sum(
            bool(dialects) and dialects <= {Dialect.SANTIAGO, Dialect.FOGO} for dialects in dialect_sets
        )
        if barlavento_count - sotavento_count >= MIN_DIALECT_EVIDENCE:
            return Dialect.BARLAVENTO
        if selected is Dialect.BARLAVENTO and sotavento_count - barlavento_count > MIN_DIALECT_EVIDENCE:
            return Dialect.SANTIAGO
        return selected
