"""The contexts that make a third-person pronoun a person or a thing, whatever the classifier's weights."""

from collections.abc import Sequence

from kriolu.engine.to_english.nouns.antecedents import has_thing_in_idiom, is_person
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.words import VERBS, Category, Feature

TRANSFER_VERBS = SEMANTIC_CLASSES["transfer_of_thing_verb"]
# With a thing as subject, these mean "turn on", "move" and "work".
MACHINE_VERB_LEMMAS = frozenset({"liga", "anda", "trabadja"})


def requires_person(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """inskrebe-l na skóla -> enroll him in school; leba-l ôspital -> take him to the hospital"""
    if any(_is_concrete_thing(other) for other in antecedents) or has_thing_in_idiom(pronoun):
        return False
    if pronoun.is_subject:
        verb = pronoun.after
        return verb.is_a(Category.COPULA) and verb.next.head.english == "at home"
    governor = pronoun.previous
    verb = governor.previous if governor.is_a(Category.PREPOSITION) else governor
    is_moved = verb.head.english in ("take", "leave", "send", "bring", "drop off")
    has_person_goal = any(is_in_class(other.head, "person_destination") for other in pronoun.iterate_forward())
    has_earlier_noun = any(other.is_a(Category.NOUN) for other in pronoun.iterate_backward())
    if verb.head.english == "think about" and has_earlier_noun:
        return False
    return is_in_class(verb.head, "human_patient_verb") or (is_moved and has_person_goal)


def requires_thing(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """fila é grandi y el ka ta anda -> the line is long and it doesn't move"""
    has_thing_topic = bool(antecedents) and antecedents[0].is_subject and all(map(_is_concrete_thing, antecedents))
    if not pronoun.is_subject:
        takes_person = is_in_class(pronoun.before.head, "person_object_verb", "interaction_verb")
        is_direct_object = pronoun.before.is_a(*VERBS) and not pronoun.after.is_nominal
        return _is_thing_object(pronoun) or (has_thing_topic and is_direct_object and not takes_person)
    verb = pronoun.after
    if has_thing_topic and verb.head.lemma in MACHINE_VERB_LEMMAS:
        return True
    is_located = verb.head.lemma == "fika" and verb.has(Feature.IMPERFECTIVE)
    is_located &= verb.next.head.english in ("between", "behind", "in front of", "next to", "near", "opposite")
    return not antecedents and (is_located or (has_thing_in_idiom(pronoun) and not is_personal(verb)))


def is_personal(verb: Chunk) -> bool:
    """Return whether only a person can be the subject of `verb`: "think", "can walk", "be sad"."""
    predicate = verb.after if verb.has(Feature.MODAL) or verb.is_a(Category.COPULA) else verb
    return is_in_class(predicate.head, "person_only_verb", "person_adjective") or predicate.head.has(Feature.PERSON)


def _is_concrete_thing(antecedent: Chunk) -> bool:
    is_owned = any(word.is_a(Category.POSSESSIVE) and word.english in ("he", "she") for word in antecedent.words)
    is_abstract = is_in_class(antecedent.head, "illness", "emotion", "abstract", "duration")
    return not (is_person(antecedent) or is_owned or is_abstract)


def _is_thing_object(pronoun: Chunk) -> bool:
    """da-m el -> give it to me; lê-l pa mi -> read it to me"""
    previous = pronoun.previous
    if previous.is_a(Category.OBJECT, Category.NOUN) and previous.previous.head.english in TRANSFER_VERBS:
        return not pronoun.next.is_a(*VERBS)
    return previous.head.english in ("read", "write") and pronoun.next.head.lemma == "pa"
