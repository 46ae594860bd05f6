"""Generation of prepositions, whose form depends on their complement, and of clock times."""

from dataclasses import replace

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.analysis.numerals import is_whole_number
from kriolu.engine.to_kriolu.generation.preposition_contexts import CONTEXTS, is_clock_time, is_stranded
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.syntax.complements import absorbs_preposition
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import Category

CLOCK_PREPOSITIONS = frozenset({"at", "by", "until", "till", "before", "after", "since"})


def translate_preposition(phrase: Phrase, target: Target) -> list[OutputUnit]:
    preposition = phrase.head
    is_partitive = preposition.text == "of" and phrase.previous.head.text in ("all", "both")
    is_reflexive = preposition.text == "by" and phrase.next.head.is_in("reflexive_pronoun")
    if absorbs_preposition(phrase.previous) or is_partitive or is_reflexive:
        return []
    forms = target.grammar.function_words
    conditions = {
        name: test(phrase) for name, test in CONTEXTS.items() if (preposition.text, preposition.category, name) in forms
    }
    unit = target.translate_in_context(preposition, conditions)
    if phrase.next.category is Category.CONJUNCTION and " " in unit.text:
        return [replace(unit, text=unit.text.rpartition(" ")[0])]  # "Before or after" says di only once.
    if not is_stranded(phrase):
        return [unit]
    antecedent = phrase.previous.previous.previous
    antecedent = antecedent.previous if antecedent.first.is_in("relative_word") else antecedent
    return [unit, OutputUnit(target.get_pronoun("they" if antecedent.head.is_plural else "it").stressed)]


def list_hour_units(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Return the "o'clock" that Kriolu needs after a bare hour."""
    is_bare_hour = (
        is_clock_time(phrase) and is_whole_number(phrase.head) and phrase.next.category is not Category.LITERAL
    )
    return [target.create_marker("hour")] if is_bare_hour and phrase.previous.head.text in CLOCK_PREPOSITIONS else []
