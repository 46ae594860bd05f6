"""The pipeline that translates one English sentence into Kriolu."""

from collections.abc import Iterable, Sequence

from kriolu.contracts import Addressee, Dialect, TranslationResult
from kriolu.engine.rendering import render_sentence, restore_dropped_words
from kriolu.engine.segmentation import Token
from kriolu.engine.to_kriolu.analysis.analyzer import EnglishAnalyzer
from kriolu.engine.to_kriolu.analysis.known_words import KnownWords
from kriolu.engine.to_kriolu.generation.transfer import translate_phrases
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, DialectGrammar, Target
from kriolu.engine.to_kriolu.rewriting.adverbial_rewrites import ADVERBIAL_RULES
from kriolu.engine.to_kriolu.rewriting.argument_rewrites import ARGUMENT_RULES
from kriolu.engine.to_kriolu.rewriting.clause_rewrites import CLAUSE_RULES
from kriolu.engine.to_kriolu.rewriting.comparisons import COMPARISON_RULES
from kriolu.engine.to_kriolu.rewriting.complement_rewrites import COMPLEMENT_RULES
from kriolu.engine.to_kriolu.rewriting.connectives import CONNECTIVE_RULES
from kriolu.engine.to_kriolu.rewriting.ellipses import ELLIPSIS_RULES
from kriolu.engine.to_kriolu.rewriting.emphasis import EMPHASIS_RULES
from kriolu.engine.to_kriolu.rewriting.idiom_rewriting import IdiomRewriter
from kriolu.engine.to_kriolu.rewriting.modality import MODALITY_RULES
from kriolu.engine.to_kriolu.rewriting.nominal_rewrites import NOMINAL_RULES
from kriolu.engine.to_kriolu.rewriting.noun_modifiers import NOUN_MODIFIER_RULES
from kriolu.engine.to_kriolu.rewriting.patterns import PatternIndex
from kriolu.engine.to_kriolu.rewriting.periphrases import PERIPHRASIS_RULES
from kriolu.engine.to_kriolu.rewriting.predicates import PREDICATE_RULES
from kriolu.engine.to_kriolu.rewriting.speech_acts import SPEECH_ACT_RULES
from kriolu.engine.to_kriolu.rewriting.templates import TemplateAdapter
from kriolu.engine.to_kriolu.rewriting.voice import VOICE_RULES
from kriolu.engine.to_kriolu.rewriting.word_order import undo_inversion
from kriolu.engine.to_kriolu.rules import apply_rules
from kriolu.engine.to_kriolu.senses.sense_rules import SenseRules
from kriolu.engine.to_kriolu.senses.vocabulary import Vocabulary
from kriolu.engine.to_kriolu.syntax.addressees import infer_addressee
from kriolu.engine.to_kriolu.syntax.phrases import Phrase, chunk_words
from kriolu.engine.to_kriolu.syntax.verb_groups import Mood, analyze_verb_group
from kriolu.engine.to_kriolu.words import Category, Word
from kriolu.idioms import Idiom, IdiomKind
from kriolu.lexicon import Lexicon


class EnglishToKrioluTranslator:
    def __init__(self, lexicon: Lexicon, idioms: Iterable[Idiom]) -> None:
        known_words = KnownWords(lexicon)
        self._grammars = {dialect: DialectGrammar(dialect) for dialect in Dialect}
        self._analyzer = EnglishAnalyzer(lexicon, known_words)
        self._vocabulary = Vocabulary(lexicon, known_words)
        self._sense_rules = SenseRules(self._vocabulary)
        self._pattern_index = PatternIndex(lexicon, idioms)
        self._rewriter = IdiomRewriter(self._vocabulary, TemplateAdapter(lexicon, self._grammars))

    def translate_sentence(self, tokens: Sequence[Token], dialect: Dialect, addressee: Addressee) -> TranslationResult:
        words = self._analyzer.analyze_tokens(tokens)
        has_second_person = any(PRONOUN_PERSONS.get(word.text) == "you" for word in words)
        apply_rules(words, NOMINAL_RULES)
        target = Target(self._grammars[dialect], infer_addressee(words, addressee))
        self._rewrite_words(words, target)
        phrases = chunk_words(words)
        self._sense_rules.refine_senses(phrases, dialect)
        has_addressee = has_second_person or any(map(_is_command, phrases))
        units = restore_dropped_words(translate_phrases(phrases, target), tokens)
        return render_sentence(units, has_addressee=has_addressee)

    def _rewrite_words(self, words: list[Word], target: Target) -> None:
        """Match fixed clauses as they were typed, and the other patterns once questions are in declarative order."""
        apply_rules(words, (*ADVERBIAL_RULES, *ELLIPSIS_RULES, *CLAUSE_RULES, *CONNECTIVE_RULES, *ARGUMENT_RULES))
        apply_rules(words, (*COMPLEMENT_RULES, *EMPHASIS_RULES, *COMPARISON_RULES, *NOUN_MODIFIER_RULES))
        self._vocabulary.assign_senses(words, target.grammar)
        clauses = [each for each in self._pattern_index.find_candidates(words) if each.kind is IdiomKind.CLAUSE]
        self._rewriter.rewrite_patterns(words, clauses, target)
        apply_rules(
            words,
            (undo_inversion, *PREDICATE_RULES, *MODALITY_RULES, *PERIPHRASIS_RULES, *SPEECH_ACT_RULES, *VOICE_RULES),
        )
        self._vocabulary.assign_senses(words, target.grammar)
        phrases = [each for each in self._pattern_index.find_candidates(words) if each.kind is not IdiomKind.CLAUSE]
        self._rewriter.rewrite_patterns(words, phrases, target)


def _is_command(phrase: Phrase) -> bool:
    if phrase.category is Category.VERB:
        return analyze_verb_group(phrase).mood is Mood.IMPERATIVE
    return phrase.head.is_command
