"""Turn tagged Kriolu words into English output units, one grammatical concern at a time."""

from collections.abc import Sequence

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_english.articles import is_implicitly_plural
from kriolu.engine.to_english.chunks import build_chunks
from kriolu.engine.to_english.clause_rules import CLAUSE_RULES
from kriolu.engine.to_english.clauses import find_clauses
from kriolu.engine.to_english.compounds import merge_complements
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.negation import resolve_negation
from kriolu.engine.to_english.noun_phrases import generate_phrase
from kriolu.engine.to_english.phrase_rules import PHRASE_RULES
from kriolu.engine.to_english.prepositions import PrepositionChooser
from kriolu.engine.to_english.questions import is_question, mark_inverted_clause, order_chunks
from kriolu.engine.to_english.reference import resolve_references
from kriolu.engine.to_english.rewriting import apply_rewrite_rules
from kriolu.engine.to_english.verb_groups import agree_idiom_with_subject, generate_verb_group
from kriolu.engine.to_english.words import VERBS, Feature, Word


class GrammarTransfer:
    def __init__(self, model: EnglishModel) -> None:
        self._model = model
        self._preposition_chooser = PrepositionChooser(model)

    def generate_units(self, words: Sequence[Word]) -> list[OutputUnit]:
        words = apply_rewrite_rules(words, (*PHRASE_RULES, *CLAUSE_RULES))
        chunks = merge_complements(build_chunks(words), self._model)
        clauses = find_clauses(chunks)
        chunks = self._preposition_chooser.choose_prepositions(chunks)
        for chunk in chunks:
            if is_implicitly_plural(chunk):
                chunk.head = chunk.head.add_features(Feature.PLURAL)
            if chunk.has(Feature.SLOT_SUBJECT):
                chunk.is_subject = True
                agree_idiom_with_subject(chunk)
        resolve_negation(chunks, clauses)
        resolve_references(chunks, self._model)
        inverted_clause = mark_inverted_clause(clauses) if is_question(words) else None
        for chunk in chunks:
            if not chunk.is_a(*VERBS):
                chunk.units = generate_phrase(chunk, self._model)
        for clause in clauses:
            generate_verb_group(clause, clauses)
        return [unit for chunk in order_chunks(chunks, clauses, inverted_clause) for unit in chunk.units]
