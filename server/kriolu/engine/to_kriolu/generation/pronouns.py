"""Generation of the pronouns that a verb group does not render itself."""

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, Target
from kriolu.engine.to_kriolu.syntax.clauses import (
    find_clause_opener,
    is_negative_context,
    is_personal_pronoun,
    is_subject_pronoun,
)
from kriolu.engine.to_kriolu.syntax.complements import is_clitic_object, is_infinitive_subject
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import analyze_verb_group
from kriolu.engine.to_kriolu.words import Category


def translate_pronoun(phrase: Phrase, target: Target) -> list[OutputUnit]:
    pronoun = phrase.head
    if pronoun.category is Category.EXISTENTIAL or is_subject_pronoun(phrase) or is_clitic_object(phrase):
        return []
    if (
        pronoun.text == "it"
        and phrase.previous.head.lemma == "be"
        and phrase.previous.previous.first.is_in("question_word")
    ):
        return []
    if pronoun.text not in PRONOUN_PERSONS:
        is_question = phrase.is_in_question or find_clause_opener(
            phrase.previous if phrase.previous.is_finite else phrase
        ).head.text in ("if", "as soon as", "in case", "when", "before")
        is_negated_subject = phrase.next.is_finite and analyze_verb_group(phrase.next).is_negative
        conditions = {
            "negative": is_negative_context(phrase)
            or is_negated_subject
            or phrase.previous.previous.head.text == "nor",
            "question": is_question,
            "specific": is_clitic_object(phrase.previous) and phrase.previous.previous.head.is_in("speech_verb"),
        }
        return [target.translate_in_context(pronoun, conditions)]
    forms = target.get_pronoun(pronoun.text)
    if pronoun.is_in("independent_possessive"):
        if phrase.previous.head.text == "of":
            return [pronoun.create_unit(forms.independent.removeprefix(target.grammar.markers["genitive"]).strip())]
        return [pronoun.create_unit(forms.independent)]
    if pronoun.is_in("reflexive_pronoun"):
        return [pronoun.create_unit(_translate_reflexive(phrase, target))]
    return [pronoun.create_unit(forms.subject if is_infinitive_subject(phrase) else forms.stressed)]


def _translate_reflexive(phrase: Phrase, target: Target) -> str:
    """Give "my head" for an object, "I alone" after "by", and "I myself" for emphasis."""
    forms, markers = target.get_pronoun(phrase.head.text), target.grammar.markers
    if phrase.previous.head.text == "by":
        return f"{forms.stressed} {markers['alone']}"
    if is_personal_pronoun(phrase.previous) and not is_clitic_object(phrase.previous):
        return markers["self"]
    if phrase.previous.category not in (Category.VERB, Category.PREPOSITION):
        return f"{forms.stressed} {markers['self']}"
    if " " in forms.possessive:
        return f"{markers['reflexive']} {forms.possessive}"
    return f"{forms.possessive} {markers['reflexive']}"
