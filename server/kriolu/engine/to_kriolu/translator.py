"""The pipeline that translates one English sentence into Kriolu."""

from collections.abc import Iterable, Sequence

from kriolu.contracts import Addressee, Dialect, TranslationResult
from kriolu.engine.rendering import render_sentence
from kriolu.engine.segmentation import Token
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, DialectGrammar, Target
from kriolu.engine.to_kriolu.idiom_rewriting import IdiomRewriter
from kriolu.engine.to_kriolu.names import NameRecognizer
from kriolu.engine.to_kriolu.normalization import split_words
from kriolu.engine.to_kriolu.patterns import PatternIndex
from kriolu.engine.to_kriolu.periphrases import RULES_AFTER_INVERSION, RULES_BEFORE_INVERSION, apply_rules
from kriolu.engine.to_kriolu.phrases import Phrase, chunk_words
from kriolu.engine.to_kriolu.sense_rules import SenseRules
from kriolu.engine.to_kriolu.tag_repair import repair_tags
from kriolu.engine.to_kriolu.tagging import Tagger
from kriolu.engine.to_kriolu.templates import TemplateAdapter
from kriolu.engine.to_kriolu.transfer import translate_phrases
from kriolu.engine.to_kriolu.typos import TypoCorrector
from kriolu.engine.to_kriolu.verb_groups import Mood, analyze_verb_group
from kriolu.engine.to_kriolu.vocabulary import Vocabulary
from kriolu.engine.to_kriolu.word_order import undo_inversions
from kriolu.engine.to_kriolu.words import Category, Word
from kriolu.idioms import Idiom, IdiomKind
from kriolu.lexicon import Lexicon


class EnglishToKrioluTranslator:
    def __init__(self, lexicon: Lexicon, idioms: Iterable[Idiom]) -> None:
        self._grammars = {dialect: DialectGrammar(dialect) for dialect in Dialect}
        self._vocabulary = Vocabulary(lexicon)
        self._tagger = Tagger(lexicon)
        self._name_recognizer = NameRecognizer(lexicon, self._tagger)
        self._sense_rules = SenseRules(self._vocabulary)
        self._typo_corrector = TypoCorrector(self._vocabulary.is_known_word)
        self._pattern_index = PatternIndex(lexicon, idioms)
        self._rewriter = IdiomRewriter(self._vocabulary, TemplateAdapter(lexicon, self._grammars))

    def translate_sentence(self, tokens: Sequence[Token], dialect: Dialect, addressee: Addressee) -> TranslationResult:
        target = Target(self._grammars[dialect], addressee)
        words = self._analyze_words(tokens)
        has_second_person = any(PRONOUN_PERSONS.get(word.text) == "you" for word in words)
        phrases = chunk_words(self._rewrite_words(words, target))
        self._sense_rules.refine_senses(phrases, dialect)
        has_addressee = has_second_person or any(map(_is_command, phrases))
        return render_sentence(translate_phrases(phrases, target), has_addressee=has_addressee)

    def _analyze_words(self, tokens: Sequence[Token]) -> list[Word]:
        words = split_words(tokens)
        for index, word in enumerate(words):
            may_be_name = (word.is_capitalized and index > 0) or self._vocabulary.is_kriolu_word(word.text)
            if not word.copied_unit and not may_be_name:
                word.text = self._typo_corrector.correct_word(word.text, is_capitalized=word.is_capitalized)
        words = self._tagger.tag_words(words)
        self._name_recognizer.mark_names(words)
        repair_tags(words)
        self._vocabulary.mark_adjectival_participles(words)
        return apply_rules(words, RULES_BEFORE_INVERSION)

    def _rewrite_words(self, words: list[Word], target: Target) -> list[Word]:
        """Match fixed clauses as they were typed, and the other patterns once questions are in declarative order."""
        self._vocabulary.assign_senses(words, target.grammar)
        clause_patterns = [each for each in self._pattern_index.find_candidates(words) if each.kind is IdiomKind.CLAUSE]
        words = self._rewriter.rewrite_patterns(words, clause_patterns, target)
        words = apply_rules(undo_inversions(words), RULES_AFTER_INVERSION)
        self._vocabulary.assign_senses(words, target.grammar)
        patterns = [each for each in self._pattern_index.find_candidates(words) if each.kind is not IdiomKind.CLAUSE]
        return self._rewriter.rewrite_patterns(words, patterns, target)


def _is_command(phrase: Phrase) -> bool:
    if phrase.category is Category.VERB:
        return analyze_verb_group(phrase).mood is Mood.IMPERATIVE
    return phrase.head.is_command
