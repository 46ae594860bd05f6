"""Find the earlier noun phrases that a third-person pronoun may refer to."""

import re

from kriolu.engine.to_english.inflection import is_plural_noun
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import PERSONAL_PRONOUNS, VERBS, Category, Feature, Word

FEMININE_ENDING = re.compile("(?<!ist)(?<!leg)(?<!guard)a$")
IMPERSONAL_ADJECTIVES = SEMANTIC_CLASSES["impersonal_adjective"]
THING_ADJECTIVES = IMPERSONAL_ADJECTIVES | SEMANTIC_CLASSES["thing_adjective"]
THING_CLASSES = (
    "machine",
    "light",
    "food",
    "drink",
    "clothing",
    "body",
    "medicine",
    "document",
    "event",
    "animal_noun",
)
THING_NOUNS = frozenset({"power", "door", "window", "rain"}).union(*(SEMANTIC_CLASSES[name] for name in THING_CLASSES))


def is_person(chunk: Chunk) -> bool:
    if chunk.is_a(Category.NAME):
        is_place = chunk.head.has(Feature.PLACE) or chunk.before.head.lemma in ("na", "di", "pa")
        return chunk.head.has(Feature.PERSON) or not (chunk.head.entry or is_place or chunk.head.english.isupper())
    if chunk.is_a(Category.PRONOUN) and is_in_class(chunk.head, "human_pronoun"):
        return True
    return chunk.head.has(Feature.PERSON) or (chunk.is_a(*PERSONAL_PRONOUNS) and chunk.head.english != "it")


def is_animate(chunk: Chunk) -> bool:
    return is_person(chunk) or is_in_class(chunk.head, "animal_noun")


def get_subject_pronoun(chunk: Chunk) -> str:
    if chunk.is_a(*PERSONAL_PRONOUNS):
        return chunk.head.english
    if chunk.is_plural and not (chunk.head.english == "fish" and chunk.is_bare and not chunk.is_subject):
        return "they"
    if not is_person(chunk):
        return "it"
    predicate = chunk.next.next if chunk.next.head.lemma == "e" and is_person(chunk.next.next) else chunk
    return "she" if is_female(chunk.head) or is_female(predicate.head) else "he"


def is_female(word: Word) -> bool:
    """A noun or adjective for a person is feminine when its ending has changed to -a: prima, infirmera, nóva."""
    has_feminine_ending = FEMININE_ENDING.search(word.source.lower()) is not None and not word.lemma.endswith("a")
    return word.has(Feature.FEMALE) or has_feminine_ending


def list_antecedents(chunk: Chunk) -> list[Chunk]:
    """Return the earlier third-person singular noun phrases, subjects first and otherwise nearest first."""
    earlier = chunk.iterate_backward()
    if _is_first_subject(chunk):
        earlier = (other for other in earlier if is_person(other))
    candidates = [
        other
        for phrase in earlier
        for other in filter(None, (phrase.possessor, phrase))
        if may_be_antecedent(other)
        and not _is_disjoint(other, chunk)
        and (is_animate(other) or not other.before.is_a(Category.PREPOSITION) or is_described_thing(chunk))
    ]
    return sorted(
        candidates, key=lambda other: (not other.is_subject, not (chunk.is_subject and other.is_a(Category.OBJECT)))
    )


def may_be_antecedent(chunk: Chunk) -> bool:
    is_time = chunk.has(Feature.TIME) or chunk.head.english in RECURRING_NOUNS
    is_referential = not is_time and not is_in_class(chunk.head, "non_referential_noun")
    return is_referential and _is_third_person(chunk) and not _is_vocative(chunk)


def is_described_thing(pronoun: Chunk) -> bool:
    """ka bu xinta na txon, el sta xuxu -> don't sit on the floor, it is dirty"""
    return (
        pronoun.is_subject
        and pronoun.after.is_a(Category.COPULA)
        and pronoun.after.after.head.english in THING_ADJECTIVES
    )


def has_thing_in_idiom(pronoun: Chunk) -> bool:
    """N toma ramédi, mas el ka faze nada -> the antecedent is the noun inside the idiom for taking medicine"""
    idioms = (other.head for other in pronoun.iterate_backward() if other.is_a(Category.VERB, Category.PHRASE))
    return any(
        " " in idiom.source and not THING_NOUNS.isdisjoint(idiom.english.lower().split()[1:]) for idiom in idioms
    )


def has_third_person_possessive(chunk: Chunk) -> bool:
    return any(word.is_a(Category.POSSESSIVE) and word.english in ("he", "she") for word in chunk.words)


def find_subject(chunk: Chunk) -> Chunk | None:
    return next((other for other in chunk.iterate_backward() if other.is_subject), None)


def find_clause_subject(chunk: Chunk) -> Chunk | None:
    """Return the nearest earlier subject, or None when a comma and a command separate it from `chunk`.

    The pronoun before an infinitive is its subject: "wants me to help her".
    """
    follows_verb = False
    for other in chunk.iterate_backward():
        is_controller = follows_verb and other.is_a(*PERSONAL_PRONOUNS) and other.before.head.english != "let"
        is_controller |= follows_verb and other.head.english in ("nobody", "anyone", "someone")
        if other.is_subject or is_controller:
            return other
        follows_verb |= other.is_a(*VERBS)
        link = other.previous.previous if other.previous.head.english in ("so", "then", "but") else other.previous
        if other.is_a(Category.VERB) and link.head.english == ",":
            break
    return None


def _is_disjoint(candidate: Chunk, pronoun: Chunk) -> bool:
    """un mudjer pa kuida di el -> a woman to take care of him; se mai ka sabe ma el ta fuma -> that he smokes"""
    if not pronoun.is_a(*PERSONAL_PRONOUNS):
        return False
    if pronoun.is_subject:
        is_relative_head = pronoun.previous.is_a(Category.RELATIVE) and pronoun.previous.previous is candidate
        is_owned = has_third_person_possessive(candidate) and is_person(candidate)
        is_unaware = candidate.after.head.english == "know" and candidate.after.next.next is pronoun
        return is_relative_head or (is_owned and is_unaware)
    verb = pronoun.previous.previous if pronoun.previous.is_a(Category.PREPOSITION) else pronoun.previous
    if verb is candidate and pronoun.previous.is_a(Category.PREPOSITION):
        return pronoun.previous.head.english != "like" and not pronoun.is_a(Category.SUBJECT)
    if verb.is_a(Category.COPULA) and verb.before is candidate and verb is not pronoun.previous:
        return True
    return (
        verb.previous.head.lemma == "pa" and verb.previous.previous is candidate and candidate.has(Feature.INDEFINITE)
    )


def _is_third_person(chunk: Chunk) -> bool:
    is_demonstrative = chunk.is_a(Category.PRONOUN) and chunk.head.english in ("this", "that", "the little one")
    specifier = chunk.find_word(Category.NUMBER, Category.DETERMINER)
    is_unmarked = not chunk.head.source.endswith("s") and (specifier is None or specifier.lemma in ("es", "kel"))
    is_plural_in_english_only = is_plural_noun(chunk.head.english) or (chunk.is_plural and is_unmarked)
    is_plural_in_english_only &= chunk.is_a(Category.NOUN) and not is_person(chunk)
    return is_plural_in_english_only or (
        (is_demonstrative or chunk.is_a(Category.NOUN, Category.NAME, *PERSONAL_PRONOUNS))
        and get_subject_pronoun(chunk) in ("he", "she", "it")
    )


def _is_vocative(chunk: Chunk) -> bool:
    return (
        chunk.previous.is_a(Category.BOUNDARY, Category.PHRASE)
        and not chunk.previous.has(Feature.TAKES_OBJECT)
        and chunk.next.is_a(Category.BOUNDARY)
        and not (chunk.is_subject or chunk.find_word(Category.DETERMINER))
    )


def _is_first_subject(pronoun: Chunk) -> bool:
    """ki trabadju ki el ta faze -> a thing before the first subject is its fronted object, not its antecedent"""
    has_earlier_verb = any(other.is_a(*VERBS) for other in pronoun.iterate_backward())
    return pronoun.is_a(Category.SUBJECT) and pronoun.previous.head.english != "," and not has_earlier_verb
