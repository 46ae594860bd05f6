"""Generation of adjectives and adverbs with their degree words."""

from collections.abc import Sequence
from dataclasses import replace

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, Target
from kriolu.engine.to_kriolu.morphology import feminize
from kriolu.engine.to_kriolu.syntax.clauses import (
    find_previous_verb,
    find_subject,
    is_companion_conjunction,
    is_female,
    is_negative_context,
    is_personal_pronoun,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import Category, Inflection, Word
from kriolu.lexicon import Tag

# After these verbs the particle only marks completion, as in "burn out", or repeats what the verb says.
COMPLETIVE_VERB_CLASSES = {"up": "verb_before_up", "out": "verb_before_out", "off": "verb_before_off"}


def translate_graded_word(
    words: Sequence[Word], target: Target, *, is_feminine: bool = False, is_compared: bool = False
) -> list[OutputUnit]:
    """Translate an adjective or adverb, the last of `words`, with the degree words before it."""
    *degree_words, head = words
    is_comparative = (
        head.inflection is Inflection.COMPARATIVE
        or words[-2:][0].text in ("more", "less")
        or head.is_in("irregular_comparative")
    )
    conditions = {"result": is_compared, "concession": not is_comparative, "degree": True}
    leading = [target.translate_in_context(word, conditions) for word in degree_words if word.text not in ("too", "as")]
    trailing = [target.translate_in_context(word, conditions) for word in degree_words if word.text == "too"]
    text = head.sense.text
    intensifier, companion = target.grammar.markers["intensifier"], target.grammar.markers["attribute"]
    if degree_words and degree_words[-1].is_in("intensifier") and text.partition(" ")[0] in (companion, intensifier):
        leading, trailing = [], []
        text = text.replace(f"{companion} ", f"{companion} {intensifier} ", 1)
    elif degree_words and degree_words[-1].text == "more" and text.startswith(f"{companion} "):
        leading.pop()
        text = text.replace(f"{companion} ", f"{companion} {target.grammar.markers['comparative']} ", 1)
    if is_feminine and head.has_tag(Tag.GENDERED):
        text = feminize(text, target.grammar.dialect)
    if head.inflection in (Inflection.COMPARATIVE, Inflection.SUPERLATIVE):
        text = f"{target.grammar.markers['comparative']} {text}"
    return [*leading, head.create_unit(text), *trailing]


def translate_adjective_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    if phrase.first.text == "alone":
        return _translate_alone(phrase, target)
    verb = find_previous_verb(phrase)
    is_feminine = verb.head.is_in("linking_verb") and is_female(find_subject(verb))
    units = translate_graded_word(phrase.words, target, is_feminine=is_feminine, is_compared=_implies_standard(phrase))
    if phrase.previous.head.lemma == "feel":  # "Feel afraid" is "feel fear", with no "with".
        units[0] = replace(units[0], text=units[0].text.removeprefix(f"{target.grammar.markers['attribute']} "))
    return units


def translate_adverb_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    adverb, previous = phrase.head, phrase.previous
    if len(phrase.words) > 1 or adverb.inflection is not Inflection.BASE:
        return translate_graded_word(phrase.words, target, is_compared=_implies_standard(phrase))
    if adverb.text == "alone":
        return _translate_alone(phrase, target)
    verb = find_previous_verb(phrase).head
    if adverb.text in COMPLETIVE_VERB_CLASSES and verb.is_in(COMPLETIVE_VERB_CLASSES[adverb.text]):
        return []
    has_verb = any(each.category is Category.VERB for each in phrase.list_preceding_in_clause())
    conditions = {
        "negative": is_negative_context(phrase),
        "question": has_verb and not is_negative_context(phrase),
        "superlative": any(
            word.inflection is Inflection.SUPERLATIVE or word.text in ("best", "worst") for word in previous.words
        ),
        "exact": (phrase.next.first.is_in("word_after_right") or phrase.next.first.text.startswith("at "))
        and previous.head.lemma not in ("turn", "go", "keep"),
        "concession": phrase.next.category is not Category.NOUN and phrase.next.category is not Category.VERB,
        "inference": (phrase.index == 0 or (previous.head.text == "," and phrase.next.head.text == "."))
        and phrase.next.category is not Category.BOUNDARY,
        "leisure": is_time_phrase(previous),
        "sequence": previous.head.text == "and",
        "direction": verb.category is Category.VERB and not verb.is_in("position_verb"),
        "goal": previous.category is Category.PREPOSITION or previous.head.lemma in ("go", "come"),
        "destination": verb.is_in("motion_verb") or previous.head.text.endswith(("back", "way")),
        "distance": phrase.next.first.text.startswith(("far ", "close ")),
        "number": phrase.next.first.category is Category.NUMBER,
    }
    return [target.translate_in_context(adverb, conditions)]


def _implies_standard(phrase: Phrase) -> bool:
    """Recognize the "so" of "so hot that" and "why so early", which does not mean "very"."""
    following = phrase.next.next if phrase.next.head.is_in("place_adverb", "present_adverb") else phrase.next
    return following.is_subordinator_that or phrase.is_in_question or is_negative_context(phrase)


def _translate_alone(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Repeat the subject as a pronoun, as in "el so", since so by itself means "only"."""
    verb = find_previous_verb(phrase)
    subject_phrase = find_subject(verb)
    subject = subject_phrase.head
    describes_subject = verb.category is Category.VERB and verb.head.lemma != "leave" and subject.text != "it"
    if not describes_subject or is_personal_pronoun(phrase.previous):
        return [phrase.head.create_unit()]
    pronoun = PRONOUN_PERSONS.get(subject.text or "you", "they" if subject.is_plural else "he")
    if subject_phrase.previous.head.text == "and" and is_companion_conjunction(subject_phrase.previous):
        pronoun = "we" if pronoun == "i" else "they"
    return [OutputUnit(target.get_pronoun(pronoun).stressed), phrase.head.create_unit()]
