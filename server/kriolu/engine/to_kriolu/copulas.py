"""The choice between the Kriolu verbs for "be" and "have"."""

from dataclasses import replace

from kriolu.engine.to_kriolu.clauses import find_subject, is_personal_pronoun, is_time_phrase
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.phrases import Phrase
from kriolu.engine.to_kriolu.words import CLAUSE_SEPARATORS, Category, Inflection, Sense, Word
from kriolu.lexicon import Tag

IDENTITY_COPULA = "ser"
EVENT_COPULA = "foi"
STATE_COPULA = "sta"
EXISTENTIAL_VERB = "ten"
TEMPORARY_POSSESSION_VERB = "tene"


def choose_verb_sense(phrase: Phrase, target: Target) -> Sense:
    verb = phrase.head
    if verb.lemma == "be":
        return replace(verb.sense, text=_choose_copula(phrase, target), tags=(Tag.STATIVE,))
    if verb.lemma == "have" and verb.sense.text == EXISTENTIAL_VERB:
        is_carried = phrase.next.next.head.text in ("with", "on") and is_personal_pronoun(phrase.next.next.next)
        text = TEMPORARY_POSSESSION_VERB if is_carried and not target.is_barlavento else EXISTENTIAL_VERB
        return replace(verb.sense, text=text, tags=(Tag.STATIVE,))
    if verb.is_in("stative_verb") and verb.lemma != "have":
        return replace(verb.sense, tags=(*verb.sense.tags, Tag.STATIVE))
    return verb.sense


def _choose_copula(phrase: Phrase, target: Target) -> str:
    if phrase.previous.head.category is Category.EXISTENTIAL:
        return EXISTENTIAL_VERB
    asks_about_event = phrase.next.category in CLAUSE_SEPARATORS and _describes_past_event(phrase)
    if _describes_state(phrase) and not asks_about_event:
        is_future = any(word.text == "will" for word in phrase.words) or phrase.first.text == "do"
        is_change = (
            is_future and phrase.next.category is Category.ADJECTIVE and not phrase.next.head.is_in("place_adverb")
        )
        return target.grammar.markers["change_of_state"] if is_change else STATE_COPULA
    return EVENT_COPULA if _describes_past_event(phrase) else IDENTITY_COPULA


def _describes_past_event(phrase: Phrase) -> bool:
    """Recognize "the trip was long" and "it was my father who came", which take foi and not éra."""
    subject = find_subject(phrase).head
    is_cleft = subject.text == "it" and (
        phrase.next.next.first.is_in("relative_word") or is_personal_pronoun(phrase.next)
    )
    is_event = subject.is_in("event_noun") or phrase.next.head.is_in("event_noun")
    is_evaluation = subject.text in ("it", "that") and phrase.next.category is Category.ADJECTIVE
    return phrase.head.inflection in (Inflection.PAST, Inflection.PARTICIPLE) and (
        is_cleft or is_event or is_evaluation
    )


def _describes_state(phrase: Phrase) -> bool:
    complement = phrase.next
    while complement.category is Category.ADVERB and not _is_place_adverb(complement.head):
        complement = complement.next
    head = complement.head
    question = next(
        (each.first for each in phrase.list_preceding_in_clause() if each.first.is_in("question_word")), None
    )
    if complement.category is Category.ADJECTIVE:
        is_wellbeing = head.is_in("wellbeing_adjective") and (
            find_subject(phrase).head.text in ("i", "we") or find_subject(phrase).head.is_in("state_noun")
        )
        is_evaluation = (
            complement.next.category is Category.INFINITIVE
            and find_subject(phrase).head.text == "it"
            and not head.is_in("weather_adjective")
        )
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


def _is_place_adverb(adverb: Word) -> bool:
    return (
        adverb.is_in("place_adverb")
        or adverb.text.startswith(("at ", "in ", "on ", "out "))
        and not adverb.is_in("sentence_adverb")
    )
