"""The choice between the Kriolu verbs for "be" and "have"."""

from dataclasses import replace

from kriolu.engine.to_kriolu.clauses import find_subject, is_personal_pronoun, is_time_phrase
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.phrases import Phrase
from kriolu.engine.to_kriolu.words import Category, Sense
from kriolu.lexicon import Tag

IDENTITY_COPULA = "ser"
STATE_COPULA = "sta"
EXISTENTIAL_VERB = "ten"
TEMPORARY_POSSESSION_VERB = "tene"


def choose_verb_sense(phrase: Phrase, target: Target) -> Sense:
    verb = phrase.head
    if verb.lemma == "be":
        return replace(verb.sense, text=_choose_copula(phrase), tags=(Tag.STATIVE,))
    if verb.lemma == "have":
        is_carried = phrase.next.next.head.text in ("with", "on") and is_personal_pronoun(phrase.next.next.next)
        text = TEMPORARY_POSSESSION_VERB if is_carried and not target.is_barlavento else EXISTENTIAL_VERB
        return replace(verb.sense, text=text, tags=(Tag.STATIVE,))
    if verb.is_in("stative_verb"):
        return replace(verb.sense, tags=(*verb.sense.tags, Tag.STATIVE))
    return verb.sense


def _choose_copula(phrase: Phrase) -> str:
    if phrase.previous.head.category is Category.EXISTENTIAL:
        return EXISTENTIAL_VERB
    return STATE_COPULA if _describes_state(phrase) else IDENTITY_COPULA


def _describes_state(phrase: Phrase) -> bool:
    complement = phrase.next
    while complement.category is Category.ADVERB and not complement.head.is_in("place_adverb"):
        complement = complement.next
    head = complement.head
    question = next(
        (each.first for each in phrase.list_preceding_in_clause() if each.first.is_in("question_word")), None
    )
    if complement.category is Category.ADJECTIVE:
        is_wellbeing = head.is_in("wellbeing_adjective") and find_subject(phrase).head.text in ("i", "we")
        is_evaluation = complement.next.category is Category.INFINITIVE and find_subject(phrase).head.text == "it"
        is_comparison = complement.next.head.text == "than"
        return (head.has_tag(Tag.TEMPORARY) or head.is_in("temporary_adjective") or is_wellbeing) and not (
            is_evaluation or is_comparison
        )
    if complement.category is Category.ADVERB:
        return True
    if complement.category is Category.PREPOSITION and head.is_in("place_preposition"):
        is_time = is_time_phrase(complement.next) or complement.next.head.category is Category.NUMBER
        return not is_time
    if question and complement.category is not Category.NOUN:
        opener = next(each for each in phrase.list_preceding_in_clause() if each.first is question)
        return (
            question.text in ("where", "how")
            and opener.previous.head.text != "from"
            and opener.next.category is not Category.ADJECTIVE
            or opener.previous.head.text == "with"
        )
    return False
