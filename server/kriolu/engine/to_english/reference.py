"""Choose he, she or it for the genderless third-person pronouns, and the relative pronoun for its antecedent."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import dropwhile

from kriolu.engine.to_english.chunks import Chunk
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import inflect_verb, is_plural_noun
from kriolu.engine.to_english.pronouns import get_pronoun_forms
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.word_classes import BODY_NOUNS, PREPOSITIONS, RECURRING_NOUNS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, PERSONAL_PRONOUNS, VERBS, Category, Feature, Word

# "it" follows most verbs more often than "him", so "him" wins at this fraction of its count.
PERSON_OBJECT_RATIO = 0.5
INANIMATE_SUBJECT_VERBS = SEMANTIC_CLASSES["inanimate_subject_verb"]
FEMALE_CUE = re.compile("husband|boyfriend|pregnant|give birth|breastfeed")
THING_OBJECT_VERBS = SEMANTIC_CLASSES["thing_object_verb"]
PERSON_OBJECT_VERBS = SEMANTIC_CLASSES["person_object_verb"]
IMPERSONAL_ADJECTIVES = SEMANTIC_CLASSES["impersonal_adjective"]
THING_ADJECTIVES = IMPERSONAL_ADJECTIVES | SEMANTIC_CLASSES["thing_adjective"]


@dataclass(slots=True)
class Discourse:
    """What the earlier sentences of a text were about: the last topic, and "he" or "she" for the last person."""

    topic: Chunk | None = None
    person_pronoun: str = "he"


def resolve_references(chunks: Sequence[Chunk], model: EnglishModel, discourse: Discourse) -> None:
    """Resolve the pronouns of one sentence, and update `discourse` for the next."""
    default_person = "she" if _has_female_cue(chunks) else discourse.person_pronoun
    for chunk in chunks:
        if chunk.is_a(*PERSONAL_PRONOUNS) and chunk.head.english == "he":
            chunk.set_english(_choose_pronoun(chunk, model, default_person, discourse.topic))
            chunk.is_hidden |= _is_resumptive(chunk)
        elif chunk.is_a(Category.RELATIVE) and chunk.head.english:
            chunk.set_english(_choose_relative_pronoun(chunk))
        elif chunk.is_a(Category.FIXED) and chunk.head.has(Feature.POSSESSOR):
            subject = _find_subject(chunk)
            chunk.set_english(get_pronoun_forms(_get_pronoun(subject) if subject else "you").possessive)
        chunk.is_hidden |= _is_possessive_dative(chunk)
        for phrase in filter(None, (chunk, chunk.possessor)):
            phrase.words = [_resolve_possessive(word, chunk, default_person) for word in phrase.words]
    _update_discourse(discourse, chunks)


def _update_discourse(discourse: Discourse, chunks: Sequence[Chunk]) -> None:
    topics = [
        chunk
        for chunk in chunks
        if _may_be_antecedent(chunk) and (_is_person(chunk) or not chunk.before.is_a(Category.PREPOSITION))
    ]
    discourse.topic = max(topics, key=lambda chunk: (_is_person(chunk), chunk.is_subject), default=discourse.topic)
    if discourse.topic and _is_person(discourse.topic):
        discourse.person_pronoun = _get_pronoun(discourse.topic)


def _may_be_antecedent(chunk: Chunk) -> bool:
    is_time = chunk.has(Feature.TIME) or chunk.head.english in RECURRING_NOUNS
    return _is_third_person(chunk) and not _is_vocative(chunk) and not is_time


def _is_third_person(chunk: Chunk) -> bool:
    is_demonstrative = chunk.is_a(Category.PRONOUN) and chunk.head.english in ("this", "that")
    is_plural_in_english_only = (
        chunk.is_a(Category.NOUN) and is_plural_noun(chunk.head.english) and not _is_person(chunk)
    )
    return is_plural_in_english_only or (
        (is_demonstrative or chunk.is_a(Category.NOUN, Category.NAME, *PERSONAL_PRONOUNS))
        and _get_pronoun(chunk) in ("he", "she", "it")
    )


def _is_vocative(chunk: Chunk) -> bool:
    return (
        chunk.previous.is_a(Category.BOUNDARY, Category.PHRASE)
        and chunk.next.is_a(Category.BOUNDARY)
        and not chunk.is_subject
    )


def _is_possessive_dative(pronoun: Chunk) -> bool:
    """perta-m mon -> squeeze my hand; pé ta due-m -> my foot hurts"""
    verb, following = pronoun.previous, pronoun.next
    is_body_subject = (
        verb.before.head.english in BODY_NOUNS
        and verb.before.is_subject
        and not following.is_nominal
        and verb.head.english != "tell"
    )
    body_part = following.next if following.head.lemma in ("di", "na") and verb.head.english == "fall" else following
    has_body_object = body_part.head.english in BODY_NOUNS and not body_part.find_word(
        Category.POSSESSIVE, Category.DETERMINER
    )
    return pronoun.is_a(Category.OBJECT) and (is_body_subject or (has_body_object and verb.head.english != "give"))


def _is_resumptive(pronoun: Chunk) -> bool:
    """faka ki N korta pon ku el -> the knife that I cut bread with"""
    opener = next((chunk for chunk in pronoun.iterate_backward() if chunk.is_a(*CLAUSE_OPENERS)), pronoun)
    is_oblique = pronoun.previous.is_a(Category.PREPOSITION) or pronoun.previous.head.lemma.endswith(
        (" na", " di", " ku")
    )
    has_gap = opener.is_a(Category.RELATIVE) or opener.head.english == "who"
    return has_gap and opener.after.is_subject and is_oblique and not opener.previous.is_a(Category.PREPOSITION)


def _is_person(chunk: Chunk) -> bool:
    if chunk.is_a(Category.NAME):
        is_place = chunk.head.has(Feature.PLACE) or chunk.before.head.lemma in ("na", "di", "pa")
        return chunk.head.has(Feature.PERSON) or not (chunk.head.entry or is_place or chunk.head.english.isupper())
    return chunk.head.has(Feature.PERSON) or (chunk.is_a(*PERSONAL_PRONOUNS) and chunk.head.english != "it")


def _get_pronoun(chunk: Chunk) -> str:
    if chunk.is_a(*PERSONAL_PRONOUNS):
        return chunk.head.english
    if chunk.is_plural:
        return "they"
    if not _is_person(chunk):
        return "it"
    return "she" if chunk.head.has(Feature.FEMALE) else "he"


def _list_antecedents(chunk: Chunk) -> list[Chunk]:
    """Return the earlier third-person singular noun phrases, subjects first and otherwise nearest first."""
    earlier = chunk.iterate_backward()
    if _is_first_subject(chunk):
        earlier = (other for other in earlier if _is_person(other))
    candidates = [
        other
        for phrase in earlier
        for other in filter(None, (phrase.possessor, phrase))
        if _may_be_antecedent(other)
        and (_is_person(other) or not other.before.is_a(Category.PREPOSITION) or _is_described_thing(chunk))
    ]
    return sorted(
        candidates, key=lambda other: (not other.is_subject, not (chunk.is_subject and other.is_a(Category.OBJECT)))
    )


def _is_first_subject(pronoun: Chunk) -> bool:
    """ki trabadju ki el ta faze -> a thing before the first subject is its fronted object, not its antecedent"""
    has_earlier_verb = any(other.is_a(*VERBS) for other in pronoun.iterate_backward())
    return pronoun.is_a(Category.SUBJECT) and pronoun.previous.head.english != "," and not has_earlier_verb


def _is_described_thing(pronoun: Chunk) -> bool:
    """ka bu xinta na txon, el sta xuxu -> don't sit on the floor, it is dirty"""
    return (
        pronoun.is_subject
        and pronoun.after.is_a(Category.COPULA)
        and pronoun.after.after.head.english in THING_ADJECTIVES
    )


def _find_subject(chunk: Chunk) -> Chunk | None:
    return next((other for other in chunk.iterate_backward() if other.is_subject), None)


def _choose_pronoun(pronoun: Chunk, model: EnglishModel, default_person: str, topic: Chunk | None) -> str:
    antecedents = _list_antecedents(pronoun)
    if topic and not antecedents and (not pronoun.is_subject or _is_described_thing(pronoun)):
        antecedents = [topic]
    if not pronoun.is_subject and not pronoun.before.is_a(Category.PREPOSITION):
        antecedents = [other for other in antecedents if other is not _find_subject(pronoun)]
    person = next((_get_pronoun(other) for other in antecedents if _is_person(other)), default_person)
    if pronoun.head.has(Feature.PERSON) or pronoun.previous.head.has(Feature.TAKES_PERSON):
        return person
    if pronoun.is_subject:
        return _choose_subject_pronoun(pronoun.after, antecedents, person, model)
    verb = pronoun.before.head.english
    has_second_object = pronoun.after.is_nominal or pronoun.after.is_a(Category.COMPLEMENTIZER, *VERBS)
    if not pronoun.before.is_a(*VERBS) or (has_second_object and not pronoun.after.is_a(Category.SUBJECT)):
        has_antecedent = antecedents and not has_second_object and pronoun.before.head.lemma != "pa"
        return _get_pronoun(antecedents[0]) if has_antecedent else person
    is_thing = verb in THING_OBJECT_VERBS or pronoun.next.head.english in IMPERSONAL_ADJECTIVES
    if is_thing and not (antecedents and antecedents[0].is_plural):
        return "it"
    prefers_person = model.get_count(verb, "him") > PERSON_OBJECT_RATIO * model.get_count(verb, "it")
    prefers_person |= not antecedents and verb.rpartition(" ")[2] in PREPOSITIONS - {"about", "of", "on"}
    if antecedents and (not prefers_person or verb not in PERSON_OBJECT_VERBS):
        return _get_pronoun(antecedents[0])
    return person if prefers_person or verb in PERSON_OBJECT_VERBS else "it"


def _choose_subject_pronoun(verb: Chunk, antecedents: list[Chunk], person: str, model: EnglishModel) -> str:
    complement = verb.after
    if verb.head.english in INANIMATE_SUBJECT_VERBS or (
        complement.head.english == "ready" and verb.head.lemma == "fika"
    ):
        return "it"
    if verb.is_a(Category.COPULA) and complement.is_a(Category.NOUN, Category.ADJECTIVE):
        has_feminine_ending = complement.head.source.endswith("a") and not complement.head.lemma.endswith("a")
        if complement.head.has(Feature.FEMALE) or (has_feminine_ending and complement.head.has(Feature.PERSON)):
            return "she"
        is_thing = complement.is_a(Category.NOUN) and complement.head.entry and not _is_person(complement)
        if (
            is_thing and complement.head.english not in RECURRING_NOUNS
        ) or complement.head.english in IMPERSONAL_ADJECTIVES:
            return "it"
    inflected_verbs = [inflect_verb(verb.head.english, tag) for tag in ("VBZ", "VBD")] if verb.is_a(*VERBS) else []
    person_count, thing_count = (sum(model.get_count(each, form) for form in inflected_verbs) for each in ("he", "it"))
    may_be_thing = person_count < 2 * thing_count or verb.is_a(Category.COPULA)
    may_be_thing &= verb.after.head.english not in ("breathe", "walk", "talk", "speak", "sleep", "eat")
    if antecedents and (_is_person(antecedents[0]) or antecedents[0].is_subject or may_be_thing):
        return _get_pronoun(antecedents[0])
    is_general_passive = verb.has(Feature.PASSIVE) and verb.has(Feature.IMPERFECTIVE)
    return "it" if is_general_passive and verb.head.english not in PERSON_OBJECT_VERBS else person


def _has_female_cue(chunks: Sequence[Chunk]) -> bool:
    """Return whether a husband or a pregnancy follows the first genderless pronoun or possessive."""
    words = dropwhile(lambda word: word.english != "he", (word for chunk in chunks for word in chunk.words))
    return any(FEMALE_CUE.search(word.english) for word in words)


def _resolve_possessive(word: Word, chunk: Chunk, default_person: str) -> Word:
    if not word.is_a(Category.POSSESSIVE) or word.english != "he":
        return word
    has_verb_before = any(other.is_a(*VERBS) for other in chunk.iterate_backward())
    antecedents = [
        other
        for other in _list_antecedents(chunk)
        if _is_person(other) or (has_verb_before and not chunk.head.has(Feature.PERSON))
    ]
    return replace(word, english=_get_pronoun(antecedents[0]) if antecedents else default_person)


def _choose_relative_pronoun(relative: Chunk) -> str:
    is_appositive = relative.previous.head.english == ","
    antecedent = relative.previous.before if is_appositive else relative.before
    if antecedent.head.english == "the one":
        antecedent = _find_subject(antecedent) or antecedent
    if antecedent.head.english in ("those", "the one") or (antecedent.is_nominal and _is_person(antecedent)):
        return "who" if relative.after.is_a(*VERBS) or is_appositive else "that"
    return "which" if is_appositive else "that"
