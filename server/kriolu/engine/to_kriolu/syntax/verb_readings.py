"""Readings of a modal or a tense that English leaves open and Kriolu tells apart."""

from dataclasses import replace
from itertools import takewhile

from kriolu.engine.to_kriolu.syntax.clauses import find_clause_opener, find_previous_verb
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import PAUSE_CATEGORIES, WORD_CLASSES, Category, Inflection, Word

FORMER_ERA_ADVERBS = ("in my day", "in our day", "back then", "in those days", "in the old days", "in the past")
PLURAL_WEEKDAYS = frozenset(f"{weekday}s" for weekday in WORD_CLASSES["weekday"])


def get_modal(phrase: Phrase, verbs: list[Word], *, is_negative: bool) -> Word | None:
    """Return the modal with the text of its row in modals.tsv, which tells "must be tired" from "must go"."""
    modal = verbs[0]
    if modal.category is not Category.MODAL or modal.text in ("will", "shall", "would"):
        return None
    if modal.text == "must" and len(verbs) > 1 and _is_deduction(phrase, verbs):
        return replace(modal, text="must (deduction)")
    if modal.text == "must" and is_negative:
        return replace(modal, text="must (prohibition)")
    if len(verbs) != 2:
        return modal
    is_occasion = modal.text == "could" and phrase.previous.category is Category.CONJUNCTION
    if modal.text in ("can", "could") and _is_skill(phrase) and not is_occasion:
        return replace(modal, text="can (skill)")
    return replace(modal, text="could (failed)") if modal.text == "could" and is_negative else modal


def _is_deduction(phrase: Phrase, verbs: list[Word]) -> bool:
    """Tell "he must be at work" and "he must have left" from "you must be at work"."""
    if len(verbs) > 2:
        return verbs[1].lemma == "have" or verbs[2].inflection is Inflection.GERUND
    is_located = phrase.next.category is Category.PREPOSITION
    is_state = phrase.head.lemma.partition(" ")[0] == "be" and not phrase.head.lemma.endswith(
        ("careful", "patient", "quiet")
    )
    return is_state and not (is_located and phrase.previous.head.text in ("i", "you", "we"))


def _is_skill(phrase: Phrase) -> bool:
    """Recognize "I can't swim", where nothing ties the verb to one occasion."""
    is_request = phrase.is_in_question and phrase.previous.head.text in ("i", "we")
    is_general = phrase.next.category in (*PAUSE_CATEGORIES, Category.CONJUNCTION) or phrase.next.head.text == "well"
    is_main_clause = find_clause_opener(phrase).head.text not in ("so that", "if", "where", "when")
    has_cause = any(
        each.head.inflection is Inflection.PAST or each.first.text == "so" for each in phrase.list_preceding()
    )
    opener = find_clause_opener(phrase)
    follows_statement = opener.head.text == "," and any(each.is_finite for each in opener.list_preceding())
    is_prevented = (has_cause and opener.head.text in ("and", "so", "that")) or (
        follows_statement and phrase.head.lemma in ("cook", "drive")
    )
    return phrase.head.is_in("skill_verb") and is_general and is_main_clause and not is_request and not is_prevented


def is_past_habit(phrase: Phrase) -> bool:
    """Recognize "she swam every day" and "when we were little, we played outside"."""
    if any(word.lemma in ("be", "have") for word in phrase.words) or phrase.head.is_in("stative_verb", "mental_verb"):
        return False
    if phrase.head.lemma == "expect" or any(word.text in ("usually", "often", "sometimes") for word in phrase.words):
        return True
    if phrase.head.lemma.partition(" ")[0] not in WORD_CLASSES["habit_verb"] and phrase.head.lemma != "be late":
        return False
    if any(word.text == "always" for word in phrase.words):
        return True
    opener = find_clause_opener(phrase)
    follows_present_verb = (
        opener.is_subordinator_that and find_previous_verb(phrase).head.inflection is Inflection.PRESENT
    )
    complements = takewhile(lambda each: each.category is not Category.INFINITIVE, phrase.list_following_in_clause())
    if not follows_present_verb and any(map(_is_recurring_time, complements)):
        return True
    if opener.head.text == "while" or (phrase.head.lemma in ("work", "live") and opener.head.text == "when"):
        return True
    is_single_event = phrase.head.lemma.startswith(("get ", "go through", "come to")) or opener.head.text == "but"
    return not is_single_event and any(map(_sets_past_period, phrase.sentence))


def _sets_past_period(phrase: Phrase) -> bool:
    """Recognize "was little", "back then" and a fronted "on Sundays"."""
    is_childhood = phrase.head.is_in("childhood_word") and phrase.previous.head.text in ("was", "were")
    if is_childhood:
        return find_clause_opener(phrase.previous).head.text == "when"
    is_fronted = phrase.index <= 1 and _is_recurring_time(phrase)
    return is_fronted or phrase.head.source_text.lower() in FORMER_ERA_ADVERBS


def is_past_state(perfect: Phrase) -> bool:
    """Recognize "have never been" and "have never had", which do not describe the present."""
    adverbs = {word.text for word in perfect.words}
    is_experience = not adverbs.isdisjoint({"ever", "never"})
    if perfect.head.lemma == "be":
        is_lifelong = "always" in adverbs and perfect.next.category in (Category.NOUN, Category.ADJECTIVE)
        is_event = perfect.previous.head.text == "there" and perfect.next.head.is_in("event_noun")
        return (
            is_event
            or is_experience
            or is_lifelong
            or "already" in adverbs
            or find_clause_opener(perfect).head.text == "where"
        )
    is_lasting = any(each.head.text in ("for", "since", "in") for each in perfect.list_following_in_clause())
    is_negated = "not" in adverbs and not is_lasting
    return perfect.head.lemma == "have" and (
        is_experience or is_negated or (perfect.next.head.is_in("event_object", "event_noun") and not is_lasting)
    )


def is_continuing_activity(perfect: Phrase) -> bool:
    """Recognize "has worked here for ten years", which Kriolu says in the present tense."""
    if perfect.first.text not in ("have", "has") or not perfect.head.is_in("durative_verb"):
        return False
    return any(
        each.head.text == "since" or (each.head.text == "for" and each.next.head.is_in("time_noun"))
        for each in perfect.list_following_in_clause()
    )


def is_tenseless(verb: Phrase) -> bool:
    """Recognize "before I could explain" and "before he had eaten", since antis di and pa take no past marker."""
    return verb.first.text in ("could", "had") and find_clause_opener(verb).head.text in ("before", "so that")


def _is_recurring_time(phrase: Phrase) -> bool:
    """An idiom may have merged "every day" into one word."""
    texts = " ".join(word.text for word in phrase.words).split()
    if phrase.head.source_text.lower().removeprefix("on ") in PLURAL_WEEKDAYS:
        return True
    return texts[:1] == ["every"] and texts[-1] in WORD_CLASSES["time_noun"] | WORD_CLASSES["weekday"]
