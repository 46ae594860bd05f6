"""Move a frequency adverb from the end of its clause into the verb group."""

from collections.abc import Sequence
from itertools import takewhile

from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category

CLAUSE_ENDS = (*CLAUSE_OPENERS, Category.SUBJECT, Category.CONJUNCTION, *VERBS)
FREQUENCY_ADVERBS = frozenset({"always", "almost always", "usually", "still", "ever"})


def attach_frequency_adverbs(clauses: Sequence[Clause]) -> None:
    """el ta odja jogu senpri -> he always watches the game"""
    for clause in clauses:
        for chunk in takewhile(lambda chunk: not chunk.is_a(*CLAUSE_ENDS), clause.verb.iterate_forward()):
            is_frequency_adverb = chunk.head.english in FREQUENCY_ADVERBS and len(chunk.words) == 1
            if is_frequency_adverb and clause.form is VerbForm.FINITE and not clause.verb.find_word(Category.NEGATION):
                clause.verb.words.append(chunk.head)
                chunk.is_hidden = True
