"""Turn tagged Kriolu words into English output units, one grammatical concern at a time."""

from collections.abc import Sequence

from kriolu.engine.rendering import OutputUnit, capitalize_first_word
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.nouns.compounds import merge_complements
from kriolu.engine.to_english.nouns.noun_phrases import generate_phrase
from kriolu.engine.to_english.nouns.plurals import mark_number
from kriolu.engine.to_english.nouns.reference import Discourse, resolve_references
from kriolu.engine.to_english.prepositions.chooser import PrepositionChooser
from kriolu.engine.to_english.rules.adverb_order import ADVERB_ORDER_RULES
from kriolu.engine.to_english.rules.clefts import REFLEXIVE_CLEFT_RULES
from kriolu.engine.to_english.rules.conjunctive_ki import CONJUNCTIVE_KI_RULES
from kriolu.engine.to_english.rules.coordination import COORDINATION_RULES
from kriolu.engine.to_english.rules.copulas import COPULA_RULES
from kriolu.engine.to_english.rules.dates import DATE_RULES
from kriolu.engine.to_english.rules.datives import DATIVE_RULES
from kriolu.engine.to_english.rules.degrees import DEGREE_RULES
from kriolu.engine.to_english.rules.directives import DIRECTIVE_RULES, INSTRUCTION_RULES
from kriolu.engine.to_english.rules.durations import DURATION_RULES
from kriolu.engine.to_english.rules.exclamations import EXCLAMATION_RULES
from kriolu.engine.to_english.rules.focus import FLOATING_QUANTIFIER_RULES, FOCUS_RULES
from kriolu.engine.to_english.rules.fragments import FRAGMENT_RULES
from kriolu.engine.to_english.rules.impersonals import IMPERSONAL_RULES
from kriolu.engine.to_english.rules.in_situ_questions import IN_SITU_QUESTION_RULES
from kriolu.engine.to_english.rules.links import LINK_RULES
from kriolu.engine.to_english.rules.manner_questions import MANNER_QUESTION_RULES
from kriolu.engine.to_english.rules.measure_questions import MEASURE_QUESTION_RULES
from kriolu.engine.to_english.rules.moods import MOOD_RULES
from kriolu.engine.to_english.rules.nominals import NOMINAL_RULES
from kriolu.engine.to_english.rules.objects import OBJECT_RULES
from kriolu.engine.to_english.rules.purposes import PURPOSE_RULES
from kriolu.engine.to_english.rules.quantities import QUANTITY_RULES
from kriolu.engine.to_english.rules.question_words import QUESTION_WORD_RULES
from kriolu.engine.to_english.rules.relatives import RELATIVE_RULES
from kriolu.engine.to_english.rules.rewriting import RuleSet
from kriolu.engine.to_english.rules.run_ons import RUN_ON_RULES
from kriolu.engine.to_english.rules.subjects import SUBJECT_RULES
from kriolu.engine.to_english.rules.subordination import SUBORDINATION_RULES
from kriolu.engine.to_english.rules.times import TIME_RULES
from kriolu.engine.to_english.rules.topics import TOPIC_RULES
from kriolu.engine.to_english.rules.verbs import VERB_RULES
from kriolu.engine.to_english.syntax.chunks import build_chunks
from kriolu.engine.to_english.syntax.clauses import find_clauses
from kriolu.engine.to_english.syntax.frequency_adverbs import attach_frequency_adverbs
from kriolu.engine.to_english.syntax.questions import mark_inverted_clauses, order_chunks
from kriolu.engine.to_english.verbs.negation import resolve_negation
from kriolu.engine.to_english.verbs.verb_groups import agree_idiom_with_subject, generate_verb_group
from kriolu.engine.to_english.words import VERBS, Feature, Word

REWRITE_RULES = (
    *IN_SITU_QUESTION_RULES,
    *MEASURE_QUESTION_RULES,
    *FRAGMENT_RULES,
    *QUANTITY_RULES,
    *EXCLAMATION_RULES,
    *CONJUNCTIVE_KI_RULES,
    *SUBORDINATION_RULES,
    *INSTRUCTION_RULES,
    *RUN_ON_RULES,
    *DATE_RULES,
    *DURATION_RULES,
    *TIME_RULES,
    *TOPIC_RULES,
    *REFLEXIVE_CLEFT_RULES,
    *FOCUS_RULES,
    *RELATIVE_RULES,
    *COORDINATION_RULES,
    *NOMINAL_RULES,
    *SUBJECT_RULES,
    *IMPERSONAL_RULES,
    *DIRECTIVE_RULES,
    *MOOD_RULES,
    *PURPOSE_RULES,
    *FLOATING_QUANTIFIER_RULES,
    *MANNER_QUESTION_RULES,
    *QUESTION_WORD_RULES,
    *LINK_RULES,
    *VERB_RULES,
    *ADVERB_ORDER_RULES,
    *DEGREE_RULES,
    *DATIVE_RULES,
    *OBJECT_RULES,
    *COPULA_RULES,
)
OPENING_QUOTES = frozenset('"“«')


class GrammarTransfer:
    def __init__(self, model: EnglishModel) -> None:
        self._model = model
        self._rules = RuleSet(REWRITE_RULES)
        self._preposition_chooser = PrepositionChooser(model)

    def generate_units(self, words: Sequence[Word], discourse: Discourse) -> list[OutputUnit]:
        words = self._rules.rewrite_words(words)
        chunks = merge_complements(build_chunks(words), self._model)
        clauses = find_clauses(chunks)
        attach_frequency_adverbs(clauses)
        chunks = self._preposition_chooser.choose_prepositions(chunks)
        for chunk in chunks:
            mark_number(chunk)
            if chunk.has(Feature.SLOT_SUBJECT):
                chunk.is_subject = True
                agree_idiom_with_subject(chunk)
        resolve_negation(chunks, clauses)
        resolve_references(chunks, self._model, discourse)
        mark_inverted_clauses(words, clauses)
        for chunk in chunks:
            if not chunk.is_a(*VERBS):
                chunk.units = generate_phrase(chunk, self._model)
        for clause in clauses:
            generate_verb_group(clause, clauses)
        units = [unit for chunk in order_chunks(chunks, clauses) for unit in chunk.units if unit.text]
        return _capitalize_quotations(units)


def _capitalize_quotations(units: Sequence[OutputUnit]) -> list[OutputUnit]:
    result = list(units)
    for index in range(2, len(result)):
        if result[index - 2].text == ":" and result[index - 1].text in OPENING_QUOTES:
            result[index:] = capitalize_first_word(result[index:])
    return result
