"""The searches for the related word that a sense rule tests, such as a verb's object."""

from collections.abc import Callable
from dataclasses import replace
from enum import StrEnum, auto

from kriolu.engine.to_kriolu.syntax.clauses import (
    find_previous_verb,
    find_subject,
    introduces_clause,
    is_time_adverbial,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.phrases import BOUNDARY_PHRASE, Phrase
from kriolu.engine.to_kriolu.words import Category, Inflection, Word, create_word, get_word

DEGREE_PHRASES = frozenset({"a lot", "so much", "too much", "very much"})


class Relation(StrEnum):
    """Selects the neighbouring word that a rule tests."""

    OBJECT = auto()
    REQUESTED_OBJECT = auto()  # The object of a command, a future or a modal, or a counted drink.
    RECIPIENT = auto()  # The person in "leave me the house" and "leave the house to me".
    SUBJECT = auto()
    INTRANSITIVE_SUBJECT = auto()  # The subject of a verb that has no object.
    ADJECTIVE = auto()  # The adjective that complements a verb.
    NEXT = auto()  # The first word of the next phrase, or of the one after an object.
    CLAUSE = auto()  # The start of a complement clause.
    NOUN = auto()  # The noun that an adjective describes.
    MODIFIED = auto()  # The noun that an adjective precedes.
    MODIFIER = auto()  # The word directly before a noun.
    OWNER = auto()  # A noun's possessive, genitive or verb "have".
    COMPLEMENT = auto()  # The noun after the preposition that follows the word or its object.
    PREVIOUS = auto()  # The head of the preceding phrase, such as the preposition that governs a noun.
    CONTEXT = auto()  # Any word of the sentence.
    FORM = auto()  # The word itself, as inflected.
    VERB = auto()  # The nearest earlier verb, such as the one whose object a noun is.


def _find_object_phrase(verb: Phrase) -> Phrase:
    """Return the direct object, which follows a recipient and may have been fronted in a question."""
    is_approximate = verb.next.head.text in ("about", "around", "almost") and (
        is_time_phrase(verb.next.next) or verb.next.next.first.text in ("all", "everything")
    )
    complement = verb.next.next if is_approximate else verb.next
    if complement.category is not Category.NOUN or introduces_clause(verb):
        return _find_fronted_object(verb)
    if complement.head.is_person and complement.next.category is Category.NOUN:
        is_adverbial = is_time_adverbial(complement.next) or complement.next.head.text in DEGREE_PHRASES
        return complement if is_adverbial else complement.next
    return BOUNDARY_PHRASE if is_time_adverbial(complement) else complement


def _find_fronted_object(verb: Phrase) -> Phrase:
    """Find the object in "which papers do I have to take" and in "the promise that you made"."""
    finite_verb = verb
    while not finite_verb.is_finite:
        governor = finite_verb.previous
        governor = governor.previous if governor.category is Category.INFINITIVE else governor
        if governor.category is not Category.VERB:
            break
        finite_verb = governor
    subject, fronted = finite_verb.previous, finite_verb.previous.previous
    if subject.category is not Category.NOUN or subject.head.text in ("all", "both"):
        return BOUNDARY_PHRASE
    antecedent = fronted.previous.head
    if fronted.head.text in ("that", "which") and antecedent.category is Category.NOUN:
        is_object = not antecedent.is_in("complement_noun", "time_noun", "adverbial_antecedent")
        is_object = is_object and not (antecedent.is_person and fronted.previous.previous.head.is_in("informing_verb"))
        return fronted.previous if is_object else BOUNDARY_PHRASE
    is_specified = (
        fronted.first.is_in("question_word")
        or fronted.first.text in ("the", "people")
        or fronted.first.text.startswith(("any", "every", "some"))
    )
    is_governed = fronted.previous.category is Category.PREPOSITION
    has_gap = verb.next.head.text in ("", ".", "?") and antecedent.text in ("with", "to", "for", "about", "from")
    is_object = fronted.category is Category.NOUN and is_specified and (has_gap or not is_governed)
    return fronted if is_object and not is_time_adverbial(fronted) else BOUNDARY_PHRASE


def _find_object(_: Word, verb: Phrase) -> Word | None:
    phrase = _find_object_phrase(verb)
    return None if phrase is BOUNDARY_PHRASE else phrase.head


def _find_requested_object(word: Word, verb: Phrase) -> Word | None:
    is_request = verb.first.category is Category.MODAL or verb.previous.category is not Category.NOUN
    is_consumed = (
        word.inflection is Inflection.PAST
        and (verb.next.first.text == "a" or verb.next.first.category is Category.NUMBER)
        and verb.next.head.is_in("drink")
    )
    return _find_object(word, verb) if is_request or is_consumed else None


def _find_recipient(_: Word, verb: Phrase) -> Word | None:
    first, second = verb.next, verb.next.next
    if first.category is not Category.NOUN:
        return None
    if second.head.text == "to" and second.category is Category.PREPOSITION and second.next.head.is_person:
        return second.next.head
    return first.head if first.head.is_person and _find_object_phrase(verb) is second else None


def _find_main_subject(verb: Phrase) -> Phrase:
    """Skip the relative clause in "the charger that you bought does not work"."""
    subject = find_subject(verb)
    if not (verb.is_finite and subject.next.is_finite and subject.next is not verb):
        return subject
    antecedent = subject.previous.previous if subject.previous.first.is_in("relative_word") else subject.previous
    is_coordinated = verb.previous.category is Category.CONJUNCTION
    return antecedent if antecedent.category is Category.NOUN and not is_coordinated else subject


def _find_agent(_: Word, verb: Phrase) -> Word:
    """In "she left school to work", the infinitive's agent is the subject of the earlier verb."""
    subject = _find_main_subject(verb)
    if subject.head.text == "it" and verb.previous.previous.category is Category.ADJECTIVE:
        return create_word("someone", Category.PRONOUN)  # "It is too hot to work."
    is_purpose = verb.previous.category is Category.INFINITIVE and subject.previous.category is Category.VERB
    is_inanimate = subject.head.category is Category.NOUN and not subject.head.is_person
    if (
        is_purpose
        and is_inanimate
        and not subject.previous.head.is_in("directive_verb")
        and subject.previous.head.lemma != "get"
    ):
        return find_subject(subject.previous).head
    return subject.head


def _find_intransitive_subject(word: Word, verb: Phrase) -> Word | None:
    is_passive = word.inflection is Inflection.PARTICIPLE and not any(each.lemma == "have" for each in verb.words)
    relative = verb.previous.previous
    is_complement = relative.is_subordinator_that and (
        relative.previous.category is not Category.NOUN
        or relative.previous.head.is_in("complement_noun", "object_pronoun")
        or (relative.previous.head.is_person and relative.previous.previous.head.is_in("informing_verb"))
    )
    has_gap = relative.first.is_in("relative_word") and verb.previous.category is Category.NOUN and not is_complement
    return None if is_passive or has_gap or _find_object(word, verb) else _find_main_subject(verb).head


def _find_adjective(_: Word, verb: Phrase) -> Word | None:
    complement = verb.next
    is_participle = complement.category is Category.VERB and not complement.is_finite
    return complement.head if complement.category is Category.ADJECTIVE or is_participle else None


def _skip_object(phrase: Phrase) -> Phrase:
    """Return the next phrase, or for a verb the one after its object and the object's "of" phrases."""
    following = phrase.next
    if phrase.category is not Category.VERB or following.category is not Category.NOUN:
        return following
    while following.next.head.text == "of" and following.next.next.category is Category.NOUN:
        following = following.next.next
    return following.next


def _find_complement(_: Word, phrase: Phrase) -> Word | None:
    preposition = _skip_object(phrase)
    return preposition.next.head if preposition.category is Category.PREPOSITION else None


def find_referent(_: Word, verb: Phrase) -> Word | None:
    """Return the noun that an object "it" or "them" stands for, or that a measure such as "two kilos of" counts."""
    phrase = _find_object_phrase(verb)
    if phrase.head.is_in("measure_noun") and phrase.next.head.text == "of":
        return phrase.next.next.head
    if phrase.head.text not in ("it", "them"):
        return None
    subject = find_subject(verb)
    heads = (
        each.head
        for each in verb.list_preceding()
        if each is not subject and each.previous.category is not Category.PREPOSITION and not is_time_phrase(each)
    )
    is_plural = phrase.head.text == "them"
    nouns = (head for head in heads if head.category is Category.NOUN and head.is_plural == is_plural)
    return next((noun for noun in nouns if is_plural or not noun.is_person), None)


def _find_clause_start(_: Word, verb: Phrase) -> Word | None:
    has_clause = introduces_clause(verb) or verb.next.is_subordinator_that
    return verb.next.first if has_clause else None


def _find_described_noun(_: Word, phrase: Phrase) -> Word:
    if phrase.category is Category.NOUN:
        return phrase.head
    return phrase.previous.head if phrase.previous.head.is_in("appliance") else _find_main_subject(phrase).head


def _find_owner(noun: Word, phrase: Phrase) -> Word | None:
    verbs = (
        (phrase.previous.head, phrase.next.next.head) if phrase.first.text == "how many" else (phrase.previous.head,)
    )
    owners = [
        word
        for word in phrase.words[: phrase.words.index(noun)]
        if word.category in (Category.POSSESSIVE, Category.GENITIVE)
    ]
    return next(iter([*owners, *(verb for verb in verbs if verb.lemma == "have")]), None)


RELATED_WORD_FINDERS: dict[Relation, Callable[[Word, Phrase], Word | None]] = {
    Relation.OBJECT: _find_object,
    Relation.REQUESTED_OBJECT: _find_requested_object,
    Relation.RECIPIENT: _find_recipient,
    Relation.SUBJECT: _find_agent,
    Relation.INTRANSITIVE_SUBJECT: _find_intransitive_subject,
    Relation.ADJECTIVE: _find_adjective,
    Relation.NEXT: lambda _, phrase: _skip_object(phrase).first,
    Relation.COMPLEMENT: _find_complement,
    Relation.PREVIOUS: lambda _, phrase: phrase.previous.head,
    Relation.CLAUSE: _find_clause_start,
    Relation.NOUN: _find_described_noun,
    Relation.MODIFIED: lambda _, phrase: phrase.head if phrase.category is Category.NOUN else None,
    Relation.MODIFIER: lambda noun, phrase: get_word(phrase.words, phrase.words.index(noun) - 1),
    Relation.OWNER: _find_owner,
    Relation.FORM: lambda word, _: replace(word, lemma=word.text),
    Relation.VERB: lambda _, phrase: find_previous_verb(phrase).head,
}
