"""Negation of a verb group, including negative concord."""

from kriolu.engine.to_kriolu.syntax.clauses import find_subject
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import Category


def is_negated(phrase: Phrase) -> bool:
    """Kriolu also negates the verb whose subject or object is a negative word."""
    if any(word.category is Category.NEGATION or word.is_in("negative_word") for word in phrase.words):
        return True
    is_indirect = (
        phrase.next.category is Category.PREPOSITION and phrase.next.head.text not in ("for", "over", "from")
    ) or phrase.next.head.is_in("object_pronoun")
    complement = phrase.next.next if is_indirect or phrase.next.head.text == "almost" else phrase.next
    has_negative_complement = _is_negative_phrase(complement) and not complement.next.is_finite
    has_own_subject = phrase.previous.head.text == "what" or (
        phrase.previous.head.text == "who" and phrase.previous.previous.category is Category.VERB
    )
    subject = find_subject(phrase)
    is_earlier_object = phrase.previous.category is Category.CONJUNCTION and subject.previous.category is Category.VERB
    is_correlated = (
        subject.previous.head.text == "nor"
        and subject.next is phrase
        and subject.previous.previous.previous.head.text == "neither"
    )
    if phrase.index == 3 and phrase.previous.is_finite:
        subject = phrase.sentence[0]  # A relative clause follows the subject in "nothing I do works".
    has_negative_subject = (_is_negative_phrase(subject) and not is_earlier_object) or is_correlated
    return (
        has_negative_complement
        or phrase.next.head.text == "neither"
        or (phrase.is_finite and not has_own_subject and has_negative_subject)
    )


def _is_negative_phrase(phrase: Phrase) -> bool:
    first = phrase.head if phrase.first.text == "almost" else phrase.first
    return phrase.category in (Category.NOUN, Category.ADVERB) and first.is_in("negative_word")
