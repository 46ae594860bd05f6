"""Decide whether a coordinated verb with no subject shares the subject of the previous clause."""

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import (
    Clause,
    SubjectKind,
    is_bare_verb,
    is_possession_verb,
    is_subjectless_verb,
    may_be_command,
)
from kriolu.engine.to_english.word_classes import IMPERSONAL_VERBS, is_in_class
from kriolu.engine.to_english.words import Category, Feature, Word


def shares_subject(opener: Word, verb: Chunk, parent: Clause) -> bool:
    if is_in_class(verb.head, "clause_weather_verb") and not (parent.subject and parent.subject.is_a(Category.SUBJECT)):
        return False
    is_weather_onset = verb.after.is_a(Category.VERB) and verb.after.head.english in ("rain", "drizzle", "snow")
    is_outcome = opener.english in ("but", ",") and verb.has(Feature.IMPERFECTIVE)
    has_thing_object = parent.verb.next.is_a(Category.NOUN) and not parent.verb.next.has(Feature.PERSON)
    is_motion = verb.head.lemma in ("ben", "bai", "pasa", "nase") and verb.after.is_a(Category.BOUNDARY)
    is_outcome |= opener.english == "but" and (is_motion or verb.next.head.english == "the same")
    is_outcome |= verb.is_a(Category.COPULA) and verb.next.head.english == "the same"
    is_outcome |= verb.is_a(Category.COPULA) and verb.is_negated and verb.next.head.lemma in ("li", "la")
    has_pronoun_subject = parent.subject is not None and parent.subject.is_a(Category.SUBJECT)
    is_speech_participant = parent.subject is not None and parent.subject.head.has(Feature.FIRST, Feature.SECOND)
    is_comment = (
        opener.english == "," and verb.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE) and is_bare_verb(parent.verb)
    )
    if is_weather_onset or (is_outcome and is_speech_participant) or (is_comment and has_pronoun_subject):
        return False
    if (has_pronoun_subject and _is_impersonal_predicate(verb)) or _describes_situation(verb):
        return False
    if (has_pronoun_subject or (has_thing_object and not verb.is_a(Category.COPULA))) and _describes_object(
        opener, verb, parent
    ):
        return False
    if parent.subject_kind is SubjectKind.EXISTENTIAL and not is_bare_verb(verb):
        return False
    has_thing_subject = (
        parent.subject is not None and parent.subject.is_a(Category.NOUN) and not parent.subject.has(Feature.PERSON)
    )
    if is_subjectless_verb(verb) and not (has_thing_subject and opener.is_a(Category.CONJUNCTION)):
        return False
    is_asked = opener.english == "or" and any(chunk.head.english == "?" for chunk in verb.iterate_forward())
    if is_asked and has_thing_subject and not is_bare_verb(verb):
        return False
    if opener.is_a(Category.CONJUNCTION):
        is_missing = verb.after.has(Feature.NEGATIVE) or (
            parent.subject is not None
            and has_thing_subject
            and not is_in_class(parent.subject.head, "venue", "equipped")
        )
        is_missing |= parent.verb.head.english == "live" or verb.previous.head.english in ("here", "there")
        is_located = parent.verb.is_a(Category.COPULA) and parent.verb.next.head.lemma == "na"
        is_existential = verb.head.lemma in ("ten", "tinha") and (
            (verb.find_word(Category.NEGATION) and is_missing)
            or (is_located and has_pronoun_subject)
            or (is_speech_participant and not parent.verb.has(Feature.STATIVE))
            or parent.subject_kind is SubjectKind.EXPLETIVE
            or verb.after.head.lemma == "algen"
            or verb.head.source.lower() == "falta"
            or parent.verb.head.english == "run out"
        )
        starts_own_clause = opener.english == "or" or not parent.verb.is_a(Category.COPULA)
        return not is_existential and not (verb.head.lemma == "e" and starts_own_clause)
    is_coordinated = opener.has(Feature.COORDINATING) or (
        opener.english == "," and not parent.opener.is_a(Category.SUBORDINATOR, Category.PREPOSITION)
    )
    is_impersonal = verb.head.english in IMPERSONAL_VERBS or verb.head.english == "have" or verb.is_a(Category.COPULA)
    is_impersonal |= verb.head.english.startswith("belong") or (
        verb.head.english == "must" and verb.next.head.english == "have"
    )
    is_request = verb.next.is_a(Category.OBJECT) and verb.next.head.has(Feature.FIRST)
    is_request |= verb.head.english in ("go", "come") and verb.next.is_a(Category.VERB) and opener.english == ","
    is_listed = any(chunk.is_a(Category.CONJUNCTION) or chunk.head.english == "," for chunk in verb.iterate_forward())
    is_request |= opener.english == "," and not is_listed
    is_command = may_be_command(verb) and (
        is_request or not is_bare_verb(parent.verb) or parent.verb.has(Feature.STATIVE)
    )
    return is_coordinated and not is_impersonal and not is_command and parent.subject is not None


def _is_impersonal_predicate(verb: Chunk) -> bool:
    """N konta-l y sta sértu -> I counted it and it is right; y ta pasa -> and it will pass"""
    is_outcome = verb.is_a(Category.COPULA) and is_in_class(verb.next.head, "clause_outcome_adjective")
    is_passing = verb.head.english == "pass" and not is_bare_verb(verb) and verb.next.is_a(Category.BOUNDARY)
    return is_outcome or is_passing or verb.head.english in ("get dark", "be hard for", "rain", "get late")


def _describes_object(opener: Word, verb: Chunk, parent: Clause) -> bool:
    """N liga-l mas ka funsiona -> I turned it on but it didn't work; Kriolu repeats a pronoun subject that stays"""
    if parent.verb.is_a(Category.COPULA):
        return False
    if verb.is_a(Category.COPULA):
        is_personal = is_in_class(verb.next.head, "clause_personal_adjective")
        return verb.next.is_a(Category.ADJECTIVE) and verb.head.lemma != "ser" and not is_personal
    is_search = parent.verb.head.english in ("open", "go", "arrive", "look", "go in", "stop by", "check")
    if is_possession_verb(verb):
        return is_search and verb.is_negated
    return is_thing_outcome(opener, verb)


def is_thing_outcome(opener: Word, verb: Chunk) -> bool:
    """mas straga -> but it broke down"""
    is_intransitive = verb.after.is_a(Category.BOUNDARY, Category.SUBORDINATOR)
    is_thing_verb = is_in_class(verb.head, "clause_thing_verb", "clause_change_verb", "clause_damage_verb")
    is_failure = verb.is_negated or is_in_class(verb.head, "clause_change_verb", "clause_damage_verb")
    return (opener.english == "but" or (opener.english == "and" and is_failure)) and is_intransitive and is_thing_verb


def _describes_situation(verb: Chunk) -> bool:
    """y dja sta sukuru -> and it is already dark; y gósi sta difísil -> and now it is hard"""
    complement = verb.next.head.english if verb.is_a(Category.COPULA) else ""
    is_late = complement == "dark" or verb.next.head.lemma == "tardi"
    is_ambient = verb.head.has(Feature.IMPERSONAL) or verb.head.lemma in ("faze friu", "faze kalor")
    is_delay = verb.has(Feature.PROGRESSIVE) and verb.head.lemma.startswith(("dimora", "dura"))
    return (is_late and bool(complement)) or is_ambient or is_delay or complement in ("hard", "difficult", "easy")
