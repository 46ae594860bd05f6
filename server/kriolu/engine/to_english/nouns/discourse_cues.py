"""Decide between person and thing from how a pronoun's clause relates to the other clauses of the sentence."""

from collections.abc import Sequence

from kriolu.engine.to_english.nouns.animacy_cues import ARTIFACT_CLASSES, is_personal, is_stored
from kriolu.engine.to_english.nouns.antecedents import (
    THING_ADJECTIVES,
    find_subject,
    has_third_person_possessive,
    is_person,
    may_be_antecedent,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import PERSONAL_PRONOUNS, Category, Feature


def is_person_by_context(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """pika-l na piskos -> sting him on the neck; se maridu dexa-l -> her husband left her"""
    if pronoun.is_subject:
        is_giver = is_in_class(pronoun.after.head, "transfer_of_thing_verb") and any(map(is_person, antecedents))
        has_no_noun = not any(map(may_be_antecedent, filter(_is_noun, pronoun.iterate_backward())))
        is_sudden = has_no_noun and pronoun.after.head.english in ("show up", "come out of nowhere")
        adjunct = pronoun.after.after
        is_ordered_with_person = (
            has_no_noun and adjunct.head.english in ("before", "after") and adjunct.next.is_a(Category.TONIC)
        )
        if is_giver or is_sudden or is_ordered_with_person:
            return True
        return pronoun.previous.is_a(Category.RELATIVE) and pronoun.after.head.english in ("do", "make")
    subject = find_subject(pronoun)
    is_alone = pronoun.next.head.english == "alone" and pronoun.previous.head.lemma != "faze"
    if not antecedents and (is_alone or _find_next_object_verb(pronoun).head.english == "meet"):
        return True
    if not antecedents and is_personal(_find_next_predicate(pronoun)):
        return not is_in_class(pronoun.previous.head, "thing_patient_verb", "thing_object_verb")
    if not antecedents and pronoun.previous.head.lemma == "ku" and pronoun.previous.previous.head.english == "stay":
        return not pronoun.previous.previous.previous.is_a(Category.BOUNDARY)
    if not antecedents and pronoun.previous.head.english in ("than", "more than", "without", "be"):
        return True
    if pronoun.previous.head.english == "than" or pronoun.previous.is_a(Category.COPULA):
        return subject is not None and (is_person(subject) or subject.head.english in ("nobody", "no one"))
    if pronoun.previous.head.lemma == "pa" and is_in_class(pronoun.previous.previous.head, "preparation_verb"):
        return True
    is_touched = pronoun.next.head.lemma == "na" and is_in_class(pronoun.next.next.head, "body")
    is_touched &= pronoun.previous.head.english not in ("put", "apply", "rub", "pass", "hold", "keep", "have", "carry")
    is_touched |= pronoun.next.head.english == "by" and is_in_class(pronoun.next.next.head, "body")
    is_left = pronoun.previous.head.english in ("leave", "abandon") and not is_in_class(
        pronoun.next.next.head, "furniture"
    )
    is_registered = pronoun.previous.head.english == "register" and all(map(is_person, antecedents))
    is_registered &= subject is not None and subject.head.english in ("father", "mother")
    return is_touched or is_registered or (is_left and subject is not None and is_in_class(subject.head, "spouse"))


def is_thing_by_context(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    if not pronoun.is_subject:
        is_returned = is_in_class(pronoun.previous.head, "returning_verb") and not pronoun.next.is_nominal
        is_returned |= pronoun.previous.head.english == "see" and pronoun.next.head.english in ("again", ".", "anymore")
        is_packed = pronoun.previous.head.english == "put" and pronoun.next.is_a(Category.BOUNDARY)
        is_packed &= pronoun.previous.previous.head.lemma == "pa"
        is_replaced = pronoun.previous.head.english == "change" and not pronoun.next.is_nominal
        is_replaced &= not any(is_in_class(other.head, "minor") for other in antecedents)
        is_handled = is_in_class(_find_next_object_verb(pronoun).head, "thing_patient_verb", "thing_object_verb")
        is_handled &= pronoun.next.head.english == "and"
        is_posted = pronoun.previous.head.english == "send" and is_in_class(pronoun.next.next.head, "message_channel")
        return (
            is_packed
            or is_posted
            or (len(antecedents) == 1 and antecedents[0].is_subject and is_in_class(antecedents[0].head, "crop"))
            or is_handled
            or (pronoun.previous.head.english == "make" and is_in_class(pronoun.next.head, "inanimate_subject_verb"))
            or (not antecedents and _is_thing_predicate(_find_next_predicate(pronoun)))
            or is_replaced
            or (is_returned and _was_transferred(pronoun, antecedents))
        )
    verb = pronoun.after
    if _is_predicate_of_earlier_thing(pronoun) or _has_inanimate_verb(pronoun, antecedents):
        return True
    if is_personal(verb):
        return False
    is_artifact = verb.is_a(Category.COPULA) and is_in_class(
        verb.after.head, "building", "vehicle", "furniture", "dwelling"
    )
    if is_in_class(verb.head, "thing_subject_verb") or (is_artifact and verb.after.has(Feature.INDEFINITE)):
        return True
    if verb.head.lemma == "txiga" and _was_transferred(pronoun, antecedents, verbs=("send", "mail", "order")):
        return True
    if any(map(is_person, antecedents)):
        return False
    noun = pronoun.previous.previous
    is_explained = pronoun.previous.head.english == "," and noun.find_word(Category.DETERMINER) is not None
    if is_explained and is_in_class(noun.head, *ARTIFACT_CLASSES) and verb.head.english == "have":
        return True
    return verb.is_a(Category.COPULA) and _has_thing_predicate(pronoun, antecedents)


def _find_next_predicate(pronoun: Chunk) -> Chunk:
    """dexa-l, el sta kansadu -> "sta", whose subject has the same referent. Return `pronoun` when there is none."""
    subject = find_subject(pronoun)
    next_subject = next((other for other in pronoun.iterate_forward() if other.is_subject or _is_noun(other)), pronoun)
    is_coreferent = next_subject.is_subject and next_subject.head.english == "he"
    is_coreferent &= subject is None or subject.has(Feature.FIRST, Feature.SECOND)
    return next_subject.after if is_coreferent else pronoun


def _find_next_object_verb(pronoun: Chunk) -> Chunk:
    """linpa-l y korta-l -> "korta", whose object has the same referent. Return `pronoun` when there is none."""
    objects = (other for other in pronoun.iterate_forward() if other.is_a(Category.OBJECT, Category.NOUN))
    following = next(objects, pronoun)
    is_coreferent = following is not pronoun and following.head.english == "he"
    is_coreferent &= not following.next.is_a(Category.NOUN)
    return following.previous if is_coreferent else pronoun


def _is_thing_predicate(verb: Chunk) -> bool:
    if is_stored(verb):
        return True
    if verb.is_a(Category.COPULA):
        return is_in_class(verb.after.head, "thing_state") or verb.after.head.english in (
            "expensive",
            "cheap",
            "broken",
        )
    return is_in_class(verb.head, "inanimate_subject_verb", "thing_event_verb") and not verb.after.is_nominal


def _has_inanimate_verb(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """el ka sirbi-l -> it didn't fit her; modi ki el kore? -> how did it go?; fébri ... el subi -> it went up"""
    verb = pronoun.after
    if verb.head.english in ("fit", "suit"):
        return verb.next.is_a(Category.OBJECT)
    if is_in_class(verb.head, "fluctuation_verb"):
        class_names = ("quantity", "illness", "symptom_noun", "counted_ailment")
        return bool(antecedents) and is_in_class(antecedents[0].head, *class_names)
    if verb.is_a(Category.COPULA) and verb.after.head.english == "good" and verb.after.next.head.lemma == "pa":
        return is_in_class(verb.after.next.next.head, "illness", "symptom_noun", "body", "counted_ailment")
    if verb.head.english == "want":
        is_refusal = verb.is_negated and any(other.is_subject for other in antecedents)
        is_refusal &= not any(is_person(other) or has_third_person_possessive(other) for other in antecedents)
        return (
            is_refusal
            and verb.next.is_a(Category.VERB)
            and is_in_class(verb.next.head, "thing_event_verb", "machine_event_verb")
        )
    if verb.head.english == "help":
        return any(is_in_class(other.head, "medicine") or other.head.english == "tea" for other in antecedents)
    return verb.head.lemma == "kore" and verb.head.english == "go"


def _is_predicate_of_earlier_thing(pronoun: Chunk) -> bool:
    """bai banku antis di el fitxa -> before it closes; un karta ... kuzê ki el ta fla -> what it says"""
    verb = pronoun.after
    has_object = verb.after.is_nominal
    if verb.head.english in ("open", "close") and not has_object:
        class_names = ["venue", "business"]
    elif verb.head.english in ("say", "mean") and verb.has(Feature.IMPERFECTIVE):
        class_names = ["content_holder", "document"]
    elif verb.head.english == "pay" and verb.next.head.english in ("well", "badly", "little", "better"):
        class_names = ["task"]
    elif verb.has(Feature.PASSIVE) or verb.after.is_a(Category.PARTICIPLE):
        class_names = ["food", "drink", "fruit"]
    else:
        return False
    nouns = [other for other in pronoun.iterate_backward() if other.is_a(Category.NOUN, Category.NAME)]
    return not any(map(is_person, nouns)) and any(is_in_class(noun.head, *class_names) for noun in nouns)


def _is_noun(chunk: Chunk) -> bool:
    return chunk.is_a(Category.NOUN)


def _was_transferred(
    pronoun: Chunk, antecedents: Sequence[Chunk], verbs: Sequence[str] = ("lend", "give", "buy")
) -> bool:
    """N inprista-l nha karu y el traze-l -> I lent him my car and he brought it"""
    if pronoun.previous.head.english in ("when", "before", "after", "as soon as"):
        return False
    themes = (other for other in antecedents if other.is_a(Category.NOUN) and not is_person(other))
    return any(theme.before.is_a(Category.OBJECT) and theme.before.before.head.english in verbs for theme in themes)


def _has_thing_predicate(pronoun: Chunk, antecedents: Sequence[Chunk]) -> bool:
    """el sta kenti dimás -> it is too hot; el é bunitu, mas N ka ta kunpra-l -> it is nice, but I won't buy it"""
    predicate = pronoun.after.after
    is_excessive = predicate.head.english in THING_ADJECTIVES - {"good"} and predicate.words[0].english == "too"
    is_dish = any(is_in_class(other.head, "food", "drink") for other in antecedents)
    is_later_object = any(
        other.is_a(*PERSONAL_PRONOUNS)
        and other.head.english == "he"
        and not other.next.is_nominal
        and is_in_class(other.previous.head, "thing_patient_verb", "thing_object_verb")
        and not other.is_subject
        and (subject := find_subject(other)) is not None
        and subject.head.english != "he"
        for other in pronoun.iterate_forward()
    )
    is_tasty = is_dish and predicate.head.lemma == "sabi"
    is_priced = any(other.head.english in ("cheap", "expensive") for other in pronoun.iterate_backward())
    return predicate.is_a(Category.ADJECTIVE) and (is_excessive or is_tasty or is_priced or is_later_object)
