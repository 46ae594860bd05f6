"""The contexts that make a third-person pronoun a person or a thing, whatever the classifier's weights."""

from collections.abc import Sequence

from kriolu.engine.to_english.nouns.antecedents import (
    find_subject,
    has_thing_in_idiom,
    has_third_person_possessive,
    is_person,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature

TRANSFER_VERBS = SEMANTIC_CLASSES["transfer_of_thing_verb"]
# With a thing as subject, these mean "turn on", "move" and "work".
MACHINE_VERB_LEMMAS = frozenset({"liga", "anda", "trabadja"})
ARTIFACT_CLASSES = ("vehicle", "machine", "household_object", "belonging", "clothing", "furniture", "food", "building")
NONHUMAN_AGENT_CLASSES = ("animal_noun", "machine", "vehicle", "organization", "business", "light")
# `is_personal` accepts these words, but they also occur with a thing as subject.
SHARED_PREDICATES = frozenset({"better", "fine", "busy", "let", "pay", "wash"})
PHASE_VERBS = frozenset({"start", "begin", "keep", "continue", "go", "stop", "have to"})


def requires_person(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """inskrebe-l na skóla -> enroll him in school; leba-l ôspital -> take him to the hospital"""
    is_wearer = not pronoun.is_subject and pronoun.previous.head.english in ("fit", "suit")
    is_addressee = pronoun.is_a(Category.OBJECT) and is_in_class(pronoun.previous.head, "addressing_verb")
    subject = find_subject(pronoun)
    has_nonhuman_antecedent = any(is_in_class(other.head, *NONHUMAN_AGENT_CLASSES) for other in antecedents)
    is_agent = pronoun.is_subject and is_personal(pronoun.after) and not has_nonhuman_antecedent
    is_agent &= {pronoun.after.head.english, pronoun.after.after.head.english}.isdisjoint(SHARED_PREDICATES)
    if is_wearer or is_addressee or is_agent:
        return True
    things = [other for other in antecedents if _is_concrete_thing(other) and not is_in_class(other.head, "vehicle")]
    if things or has_thing_in_idiom(pronoun):
        return False
    if pronoun.is_subject:
        verb = find_main_verb(pronoun.after)
        return verb.is_a(Category.COPULA) and verb.next.head.english == "at home"
    governor = pronoun.previous
    verb = governor.previous if governor.is_a(Category.PREPOSITION) else governor
    is_moved = verb.head.english in ("take", "leave", "send", "bring", "drop off", "put")
    has_person_goal = any(is_in_class(other.head, "person_destination") for other in pronoun.iterate_forward())
    has_earlier_noun = any(other.is_a(Category.NOUN) for other in pronoun.iterate_backward())
    if verb.head.english == "think about" and has_earlier_noun:
        return False
    if is_moved and subject is not None and is_in_class(subject.head, "symptom_noun"):
        return True
    is_controller = pronoun.next.is_a(Category.VERB) and (is_moved or is_personal(pronoun.next))
    is_controller &= verb.head.english != "leave" or is_personal(pronoun.next)
    is_possessor = subject is not None and is_person(subject) and has_third_person_possessive(subject)
    has_authority = subject is not None and is_in_class(subject.head, "authority") and governor is verb
    if is_controller or ((is_possessor or has_authority) and not is_in_class(verb.head, "thing_patient_verb")):
        return True
    is_addressed = (verb.head.english == "answer" and not has_earlier_noun) or verb.head.lemma == "akuza"
    return is_addressed or is_in_class(verb.head, "human_patient_verb") or (is_moved and has_person_goal)


def requires_thing(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """fila é grandi y el ka ta anda -> the line is long and it doesn't move"""
    has_thing_topic = bool(antecedents) and antecedents[0].is_subject and all(map(_is_concrete_thing, antecedents))
    if not pronoun.is_subject:
        has_theme = pronoun.after.is_nominal and not is_in_class(pronoun.after.head, "duration")
        is_returned = pronoun.before.head.english == "give" and pronoun.next.head.english == "back"
        if is_returned or (is_in_class(pronoun.before.head, "thing_patient_verb") and not has_theme):
            return True
        has_only_pronouns = bool(antecedents) and all(other.is_a(Category.PRONOUN) for other in antecedents)
        if pronoun.before.head.lemma.endswith("buska") and has_only_pronouns:
            return True
        is_container = pronoun.previous.head.english in ("in", "on", "inside", "under", "without")
        if is_container and any(other.is_a(Category.NOUN) and _is_concrete_thing(other) for other in antecedents):
            return not any(other.is_a(Category.NOUN, Category.NAME) and is_person(other) for other in antecedents)
        if pronoun.previous.head.english == "drive" and any(is_in_class(each.head, "vehicle") for each in antecedents):
            return True
        takes_person = is_in_class(pronoun.before.head, "person_object_verb", "interaction_verb")
        takes_person &= not (pronoun.before.head.english in ("know", "visit") and _are_places(antecedents))
        is_direct_object = pronoun.before.is_a(*VERBS) and not pronoun.after.is_nominal
        has_only_things = has_thing_topic or _follows_thing_object(pronoun, antecedents)
        return _is_thing_object(pronoun) or (has_only_things and is_direct_object and not takes_person)
    verb = pronoun.after
    if has_thing_topic and (verb.after if verb.head.lemma == "kre" else verb).head.lemma in MACHINE_VERB_LEMMAS:
        return True
    if is_stored(verb) or _has_flavor(pronoun):
        return True
    is_located = verb.head.lemma == "fika" and verb.has(Feature.IMPERFECTIVE)
    is_located &= verb.next.head.english in ("between", "behind", "in front of", "next to", "near", "opposite")
    return not antecedents and (is_located or (has_thing_in_idiom(pronoun) and not is_personal(verb)))


def is_personal(verb: Chunk) -> bool:
    """Return whether only a person can be the subject of `verb`: "think", "can walk", "be sad"."""
    verb = find_main_verb(verb)
    predicate = verb.after if _is_linking(verb) else verb
    is_age = verb.head.english == "turn" and verb.next.find_word(Category.NUMBER) is not None
    is_listed = is_in_class(predicate.head, "person_only_verb", "person_adjective", "human_action")
    is_listed |= verb.head.english.startswith(("say ", "tell ", "ask ", "call "))
    return is_age or is_listed or predicate.head.has(Feature.PERSON)


def find_main_verb(verb: Chunk) -> Chunk:
    """tevi ki deta -> "deta"; kumesa sua -> "sua" """
    while verb.after.is_a(*VERBS) and (verb.has(Feature.MODAL) or verb.head.english in PHASE_VERBS):
        verb = verb.after
    return verb


def _follows_thing_object(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """N dexa karu na rua y pulísia leba-l -> I left the car on the street and the police took it"""
    is_artifact = bool(antecedents) and is_in_class(antecedents[0].head, *ARTIFACT_CLASSES)
    is_final = not pronoun.next.is_a(Category.COMPLEMENTIZER, *VERBS)
    return is_artifact and is_final and all(map(_is_concrete_thing, antecedents))


def _is_linking(verb: Chunk) -> bool:
    return verb.is_a(Category.COPULA) or (verb.head.lemma in ("fika", "bira") and verb.after.is_a(Category.ADJECTIVE))


def _are_places(antecedents: Sequence[Chunk]) -> bool:
    return any(is_in_class(other.head, "venue", "territory") for other in antecedents)


def is_stored(verb: Chunk) -> bool:
    """el debe sta na gavéta -> it must be in the drawer"""
    copula = verb.after if verb.has(Feature.MODAL) else verb
    preposition = copula.after
    is_located = copula.head.english == "be" and preposition.head.english in ("in", "on", "inside", "under")
    return is_located and is_in_class(preposition.after.head, "thing_location")


def _has_flavor(pronoun: Chunk) -> bool:
    """kume un bokadu, el sta sabi -> eat some, it is great"""
    verb = pronoun.after
    is_praised = verb.is_a(Category.COPULA) and verb.after.head.lemma == "sabi"
    is_tasted = any(other.head.english in ("eat", "taste", "try", "drink") for other in pronoun.iterate_backward())
    is_served = verb.head.lemma.startswith("ben") and verb.next.head.english == "with"
    return (is_praised and is_tasted) or (is_served and is_in_class(verb.next.next.head, "food", "accessory"))


def _is_concrete_thing(antecedent: Chunk) -> bool:
    is_owned = has_third_person_possessive(antecedent)
    is_abstract = is_in_class(antecedent.head, "illness", "emotion", "abstract", "duration", "symptom_noun")
    return not (is_person(antecedent) or is_owned or is_abstract)


def _is_thing_object(pronoun: Chunk) -> bool:
    """da-m el -> give it to me; lê-l pa mi -> read it to me"""
    previous = pronoun.previous
    if previous.is_a(Category.OBJECT, Category.NOUN, Category.PRONOUN) and is_in_class(
        previous.previous.head, "transfer_of_thing_verb", "thing_object_verb", "thing_patient_verb"
    ):
        return not pronoun.next.is_a(*VERBS)
    is_contained = "inside" in (previous.head.english, previous.previous.head.english)
    return is_contained or (previous.head.english in ("read", "write", "show") and pronoun.next.head.lemma == "pa")
