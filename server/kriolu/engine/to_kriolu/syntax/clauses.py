"""Predicates and searches for a phrase's role in its clause."""

from kriolu.engine.to_kriolu.syntax.phrases import BOUNDARY_PHRASE, Phrase
from kriolu.engine.to_kriolu.words import CLAUSE_SEPARATORS, Category, Inflection
from kriolu.lexicon import Tag


def is_personal_pronoun(phrase: Phrase) -> bool:
    is_pronoun = len(phrase.words) == 1 and phrase.head.category is Category.PRONOUN
    return is_pronoun and phrase.head.is_in("subject_pronoun", "object_pronoun")


def is_subject_pronoun(phrase: Phrase) -> bool:
    """Return whether the pronoun is the subject of the next phrase, which then renders it."""
    pronoun, verb = phrase.head, phrase.next
    if not is_personal_pronoun(phrase) or not pronoun.is_in("subject_pronoun") or verb.category is not Category.VERB:
        return False
    ends_gerund_subject = phrase.index <= 2 and phrase.sentence[0].head.inflection is Inflection.GERUND
    if phrase.previous.head.text in ("of", "without") or (
        ends_gerund_subject and pronoun.text == "you" and verb.head.inflection is Inflection.PRESENT
    ):
        return False
    if phrase.previous.head.text == "and" and is_companion_conjunction(phrase.previous):
        return False
    if pronoun.is_in("nominative_pronoun"):
        return verb.is_finite or verb.head.inflection is Inflection.BARE
    return verb.is_finite and not is_causative_infinitive(verb)


def is_causative_infinitive(verb: Phrase) -> bool:
    """Recognize "sleep" in "let him sleep"."""
    is_base_form = (
        len(verb.words) == 1 and verb.head.category is Category.VERB and verb.head.inflection is Inflection.BASE
    )
    governor = verb.previous.previous
    return is_base_form and governor.category is Category.VERB and governor.head.is_in("causative_verb")


def is_companion_conjunction(conjunction: Phrase) -> bool:
    """Return whether "and" joins two people, or two nouns of a fragment, which Kriolu joins with "with"."""
    left, right = conjunction.previous, conjunction.next
    if left.category is not Category.NOUN or right.category is not Category.NOUN:
        return False
    has_verb_before = any(phrase.category is Category.VERB for phrase in conjunction.list_preceding_in_clause())
    predicate = right.next.next if right.next.head.text in ("all", "both") else right.next
    if has_verb_before and predicate.is_finite:
        return False
    is_fragment = len(conjunction.sentence) <= 4 and not any(phrase.is_finite for phrase in conjunction.sentence)
    is_pair = left.previous.head.text != ","
    are_people = (
        left.head.is_person and right.head.is_person and {left.head.category, right.head.category} != {Category.NAME}
    )
    return is_pair and (are_people or is_fragment)


def introduces_clause(phrase: Phrase) -> bool:
    """Return whether a subject and a finite verb follow `phrase`."""
    subject = phrase.next
    while subject.category is Category.NOUN and subject.next.head.text == "of":
        subject = subject.next.next
    return subject.category is Category.NOUN and subject.next.is_finite


def find_subject(verb: Phrase) -> Phrase:
    """Return the nearest earlier noun phrase that is not the object of a preposition."""
    for phrase in verb.list_preceding():
        governor = phrase.previous
        is_clause_subject = governor.head.is_in("clausal_preposition") and introduces_clause(governor)
        is_governed = governor.category is Category.PREPOSITION and not is_clause_subject
        if phrase.category is Category.NOUN and (not is_governed or phrase.head.is_in("nominative_pronoun")):
            return phrase
        if phrase.category in CLAUSE_SEPARATORS and phrase.head.text not in ("that", "and"):
            break
    return BOUNDARY_PHRASE


def find_clause_opener(phrase: Phrase) -> Phrase:
    """Return the conjunction, question word or punctuation mark that starts the clause of `phrase`."""
    for earlier in phrase.list_preceding():
        if earlier.head.text == "and" and is_companion_conjunction(earlier):
            continue
        is_conjunction = (
            earlier.category is Category.PREPOSITION
            and introduces_clause(earlier)
            and earlier.head.text not in ("of", "in", "to")
        )
        if earlier.category in CLAUSE_SEPARATORS or earlier.first.is_in("question_word") or is_conjunction:
            return earlier
        if earlier.is_finite:
            break
    return BOUNDARY_PHRASE


def find_previous_verb(phrase: Phrase) -> Phrase:
    return next((each for each in phrase.list_preceding() if each.category is Category.VERB), BOUNDARY_PHRASE)


def is_female(phrase: Phrase) -> bool:
    head = phrase.head
    is_female_name = phrase.first.category is Category.NAME and (
        phrase.first.text.endswith("a") or phrase.first.is_in("female_name")
    )
    return head.text == "she" or head.has_tag(Tag.FEMALE) or (is_female_name and head.category is Category.NAME)


def is_negative_context(phrase: Phrase) -> bool:
    """Return whether a negation earlier in the clause turns "any" into "no"."""
    return any(
        word.category is Category.NEGATION or word.is_in("negative_word") or word.text == "without"
        for earlier in phrase.list_preceding_in_clause()
        for word in earlier.words
    )


def is_time_phrase(phrase: Phrase) -> bool:
    return phrase.head.is_in("time_noun", "weekday", "month")


def is_time_adverbial(phrase: Phrase) -> bool:
    """Recognize "next week" and "all night", which follow a verb without being its object."""
    is_anchored = phrase.first.is_in("deictic_time") or phrase.first.text == "all"
    return (is_time_phrase(phrase) and is_anchored) or phrase.first.text == "what time"


def is_indefinite_pronoun(phrase: Phrase) -> bool:
    return phrase.head.category is Category.PRONOUN and phrase.head.text.startswith(("some", "any"))
