"""Decide whether a genderless third-person pronoun stands for a person or a thing."""

from collections.abc import Sequence

from kriolu.engine.to_english.classifiers import ANIMACY_CLASSIFIER, Decision
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.nouns.animacy_cues import is_personal, requires_person, requires_thing
from kriolu.engine.to_english.nouns.antecedents import (
    IMPERSONAL_ADJECTIVES,
    find_clause_subject,
    get_subject_pronoun,
    has_third_person_possessive,
    is_described_thing,
    is_female,
    is_person,
    list_antecedents,
)
from kriolu.engine.to_english.nouns.discourse_cues import (
    is_person_by_context,
    is_thing_by_context,
)
from kriolu.engine.to_english.nouns.pronoun_features import list_pronoun_features
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import PREPOSITIONS, RECURRING_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature

# "it" follows most verbs more often than "him", so "him" wins at this fraction of its count.
PERSON_OBJECT_RATIO = 0.5
INANIMATE_SUBJECT_VERBS = SEMANTIC_CLASSES["inanimate_subject_verb"]
INTERACTION_VERBS = SEMANTIC_CLASSES["interaction_verb"]
CARE_NOUNS = SEMANTIC_CLASSES["care"]
THING_OBJECT_VERBS = SEMANTIC_CLASSES["thing_object_verb"]
PERSON_OBJECT_VERBS = SEMANTIC_CLASSES["person_object_verb"]


def choose_pronoun(pronoun: Chunk, model: EnglishModel, default_person: str, topic: Chunk | None) -> str:
    antecedents = _rank_antecedents(pronoun, topic)
    if _has_hidden_thing(pronoun):
        return "it"
    person = next((get_subject_pronoun(other) for other in antecedents if is_person(other)), default_person)
    is_cleft = pronoun.before.is_a(Category.COPULA) and pronoun.next.is_a(Category.RELATIVE)
    is_cleft &= all(map(is_person, antecedents))
    if "buska" in pronoun.previous.head.lemma and antecedents and all(map(_is_portable, antecedents)):
        return _get_thing_pronoun(antecedents)
    has_collective_antecedent = [other.head.english for other in antecedents] == ["family"]
    if pronoun.is_a(Category.OBJECT) and has_collective_antecedent and not has_third_person_possessive(antecedents[0]):
        return "they"
    if is_cleft or pronoun.head.has(Feature.PERSON) or pronoun.previous.head.has(Feature.TAKES_PERSON):
        return person
    if required_animacy := _find_required_animacy(pronoun, antecedents):
        return person if required_animacy == "person" else _get_thing_pronoun(antecedents)
    if pronoun.is_subject:
        rule_choice = _choose_subject_pronoun(pronoun.after, antecedents, person, model)
    else:
        rule_choice = _choose_object_pronoun(pronoun, antecedents, person, model)
    rule_label = "person" if rule_choice in ("he", "she") else "thing"
    describes_thing = bool(antecedents) and rule_label == "thing" and pronoun.after.is_a(Category.COPULA)
    continues_person = rule_label == "person" and any(each.is_subject and is_person(each) for each in antecedents[:1])
    continues_plural = rule_choice == "they" and len(antecedents) == 1 and antecedents[0].is_subject
    continues_topic = continues_person or continues_plural
    if pronoun.is_subject and (describes_thing or continues_topic or _is_thing_event(pronoun.after)):
        return rule_choice
    features = list_pronoun_features(pronoun, rule_label, antecedents)
    label = ANIMACY_CLASSIFIER.choose_label(Decision(["he"], features, ANIMACY_CLASSIFIER.labels, rule_label))
    if label == rule_label:
        return rule_choice
    return person if label == "person" else _get_thing_pronoun(antecedents)


def _find_required_animacy(pronoun: Chunk, antecedents: Sequence[Chunk]) -> str | None:
    """Return "person" or "thing" when a cue overrides the classifier, otherwise None."""
    if is_thing_by_context(pronoun, antecedents):
        return "thing"
    if is_person_by_context(pronoun, antecedents) or requires_person(pronoun, antecedents):
        return "person"
    return "thing" if requires_thing(pronoun, antecedents) else None


def _rank_antecedents(pronoun: Chunk, topic: Chunk | None) -> list[Chunk]:
    antecedents = list_antecedents(pronoun)
    is_dish = topic is not None and is_in_class(topic.head, "food", "drink") and pronoun.after.is_a(Category.COPULA)
    is_vehicle = topic is not None and topic.is_subject and is_in_class(topic.head, "vehicle", "luggage_noun")
    is_vehicle &= pronoun.after.head.english in ("arrive", "leave", "come", "pass", "stop")
    if topic and not antecedents and (not pronoun.is_subject or is_described_thing(pronoun) or is_dish or is_vehicle):
        antecedents = [topic]
    is_disjoint = not pronoun.before.is_a(Category.PREPOSITION) or pronoun.before.head.english == "than"
    if not pronoun.is_subject and (is_disjoint or sum(map(is_person, antecedents)) > 1):
        antecedents = _drop_clause_subject(pronoun, antecedents)
        antecedents.sort(key=lambda other: not (other.is_a(Category.OBJECT) or _is_new_person(other)))
    elif pronoun.is_subject and pronoun.previous.head.english == ",":
        antecedents.sort(key=lambda other: not (_is_new_person(other) and other.before.head.english == "have"))
    return antecedents


def _drop_clause_subject(pronoun: Chunk, antecedents: list[Chunk]) -> list[Chunk]:
    """nha pai ten un bóti, el ta uza-l -> the object refers neither to "el" nor to its antecedent, "pai" """
    subject = find_clause_subject(pronoun)
    preverbal = pronoun.previous.previous if pronoun.previous.is_a(Category.VERB) else None
    is_conjunct = preverbal is not None and preverbal.previous.is_a(Category.CONJUNCTION)
    others = [other for other in antecedents if other is not subject and not (is_conjunct and other is preverbal)]
    if subject is None or not subject.is_a(Category.SUBJECT) or subject.head.english not in ("he", "she"):
        return others
    coreferents = [other for other in others if other.is_subject and get_subject_pronoun(other) == subject.head.english]
    has_nonhuman_antecedent = len(coreferents) < len(others) or any(map(has_third_person_possessive, coreferents))
    return [other for other in others if other not in coreferents] if has_nonhuman_antecedent else others


def _is_new_person(chunk: Chunk) -> bool:
    return chunk.has(Feature.INDEFINITE) and is_person(chunk) and not chunk.is_subject


def _has_hidden_thing(pronoun: Chunk) -> bool:
    """el sukundi xokolati pa es ka atxa-l -> he hid the chocolate so that they wouldn't find it"""
    if not pronoun.is_a(Category.OBJECT) or pronoun.previous.head.english not in ("find", "see"):
        return False
    objects = (other for other in pronoun.iterate_backward() if other.before.head.english in ("hide", "lose", "keep"))
    return any(other.is_a(Category.NOUN) and not is_person(other) and not other.is_plural for other in objects)


def _is_portable(chunk: Chunk) -> bool:
    return chunk.head.english == "it" or is_in_class(
        chunk.head, "belonging", "clothing", "document", "container", "luggage_noun"
    )


def _get_thing_pronoun(antecedents: Sequence[Chunk]) -> str:
    return next((get_subject_pronoun(each) for each in antecedents if not is_person(each)), "it")


def _choose_object_pronoun(pronoun: Chunk, antecedents: list[Chunk], person: str, model: EnglishModel) -> str:
    verb = pronoun.before.head.english
    if verb.partition(" ")[0] in INTERACTION_VERBS or (
        verb in ("to", "with") and pronoun.before.before.head.english in INTERACTION_VERBS
    ):
        return person
    has_second_object = pronoun.after.is_nominal or pronoun.after.is_a(Category.COMPLEMENTIZER, *VERBS)
    if not pronoun.before.is_a(*VERBS) or (has_second_object and not pronoun.after.is_a(Category.SUBJECT)):
        has_antecedent = antecedents and not has_second_object and pronoun.before.head.lemma != "pa"
        return get_subject_pronoun(antecedents[0]) if has_antecedent else person
    is_thing = verb in THING_OBJECT_VERBS or pronoun.next.head.english in IMPERSONAL_ADJECTIVES
    if is_thing and not (antecedents and antecedents[0].is_plural):
        return "it"
    prefers_person = model.get_count(verb, "him") > PERSON_OBJECT_RATIO * model.get_count(verb, "it")
    prefers_person |= not antecedents and verb.rpartition(" ")[2] in PREPOSITIONS - {"about", "of", "on"}
    if not antecedents and pronoun.after.after.head.english in CARE_NOUNS:
        return person
    if antecedents and (not prefers_person or verb not in PERSON_OBJECT_VERBS):
        return get_subject_pronoun(antecedents[0])
    return person if prefers_person or verb in PERSON_OBJECT_VERBS else "it"


def _choose_subject_pronoun(verb: Chunk, antecedents: list[Chunk], person: str, model: EnglishModel) -> str:
    complement = verb.after
    is_getting_ready = complement.head.english == "ready" and verb.head.lemma == "fika"
    is_thing_state = verb.is_a(Category.COPULA) and is_in_class(complement.head, "thing_state")
    if verb.head.english in INANIMATE_SUBJECT_VERBS or _is_thing_event(verb) or is_getting_ready or is_thing_state:
        return _get_thing_pronoun(antecedents)
    has_animal = bool(antecedents) and is_in_class(antecedents[0].head, "animal_noun")
    if is_personal(verb) and not has_animal:
        return person
    if verb.is_a(Category.COPULA) and complement.is_a(Category.NOUN, Category.ADJECTIVE):
        if complement.head.has(Feature.FEMALE, Feature.PERSON) and is_female(complement.head):
            return "she"
        is_thing = complement.is_a(Category.NOUN) and complement.head.entry and not is_person(complement)
        if (
            is_thing and complement.head.english not in RECURRING_NOUNS
        ) or complement.head.english in IMPERSONAL_ADJECTIVES:
            return "it"
    inflected_verbs = [inflect_verb(verb.head.english, tag) for tag in ("VBZ", "VBD")] if verb.is_a(*VERBS) else []
    person_count, thing_count = (sum(model.get_count(each, form) for form in inflected_verbs) for each in ("he", "it"))
    may_be_thing = person_count < 2 * thing_count or verb.is_a(Category.COPULA)
    if antecedents and (is_person(antecedents[0]) or antecedents[0].is_subject or may_be_thing or has_animal):
        return get_subject_pronoun(antecedents[0])
    is_general_passive = verb.has(Feature.PASSIVE) and verb.has(Feature.IMPERFECTIVE)
    return "it" if is_general_passive and verb.head.english not in PERSON_OBJECT_VERBS else person


def _is_thing_event(verb: Chunk) -> bool:
    """Return whether `verb` has no object and then happens only to things: "dry", "break"."""
    is_thing_verb = is_in_class(verb.head, "thing_event_verb") or verb.head.lemma == "funsiona"
    return is_thing_verb and not (verb.after.is_nominal or verb.after.is_a(Category.FIXED))
