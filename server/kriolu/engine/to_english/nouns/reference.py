"""Resolve the genderless third-person pronouns and possessives, and the relative pronoun for its antecedent."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import dropwhile, takewhile

from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.nouns.animacy import choose_pronoun
from kriolu.engine.to_english.nouns.antecedents import (
    find_subject,
    get_subject_pronoun,
    is_female,
    is_person,
    list_antecedents,
    may_be_antecedent,
)
from kriolu.engine.to_english.nouns.possessives import BUTCHERED_PARTS, INDEFINITE_PERSONS, RECIPIENT_VERBS
from kriolu.engine.to_english.nouns.pronouns import get_pronoun_forms
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import BODY_NOUNS, is_in_class
from kriolu.engine.to_english.words import CLAUSE_OPENERS, PERSONAL_PRONOUNS, VERBS, Category, Feature, Word

FEMALE_CUE = re.compile(
    "husband|boyfriend|pregnan|birth\\b|breastfe|C-section|miscarr|a baby|in labor|twin|maternity|^be due"
)
FEMININE_FORMS = {"he": "she", "him": "her", "his": "her", "himself": "herself"}
MASCULINE_PRONOUN = re.compile(rf"\b({'|'.join(FEMININE_FORMS)})\b")
THING_PRONOUNS = frozenset({"everything", "all", "something", "anything", "nothing"})
CAUSATIVE_VERBS = frozenset({"make", "let", "help", "tell", "order", "see", "teach"})


@dataclass(slots=True)
class Discourse:
    """What the earlier sentences of a text were about: the last topic, and "he" or "she" for the last person.

    Only training reads `last_chunks`, the chunks of the previous sentence.
    """

    last_chunks: Sequence[Chunk] = ()
    topic: Chunk | None = None
    person_pronoun: str = "he"


def resolve_references(chunks: Sequence[Chunk], model: EnglishModel, discourse: Discourse) -> None:
    """Resolve the pronouns of one sentence, and update `discourse` for the next."""
    default_person = "she" if _has_female_cue(chunks) else discourse.person_pronoun
    for chunk in chunks:
        if chunk.is_a(*PERSONAL_PRONOUNS) and chunk.head.english == "he":
            chunk.set_english(choose_pronoun(chunk, model, default_person, discourse.topic))
            if chunk.head.english == "they":
                chunk.head = chunk.head.add_features(Feature.PLURAL)
            chunk.is_hidden |= _is_resumptive(chunk)
        elif chunk.is_a(Category.RELATIVE) and chunk.head.english:
            chunk.set_english(_choose_relative_pronoun(chunk))
        elif chunk.is_a(Category.FIXED) and chunk.head.has(Feature.POSSESSOR):
            chunk.set_english(_choose_idiom_possessive(chunk))
        elif chunk.is_a(Category.PHRASE, Category.FIXED, Category.VERB) and MASCULINE_PRONOUN.search(
            chunk.head.english
        ):
            _agree_idiom_gender(chunk, default_person)
        chunk.is_hidden |= _is_possessive_dative(chunk)
        for phrase in filter(None, (chunk, chunk.possessor)):
            phrase.words = [_resolve_possessive(word, chunk, default_person) for word in phrase.words]
    _update_discourse(discourse, chunks)


def _agree_idiom_gender(idiom: Chunk, default_person: str) -> None:
    """txoma bu tia, oji el ta faze anu -> call your aunt, today is her birthday"""
    persons = map(get_subject_pronoun, filter(is_person, list_antecedents(idiom)))
    if next(persons, default_person) == "she":
        idiom.set_english(MASCULINE_PRONOUN.sub(lambda match: FEMININE_FORMS[match[0]], idiom.head.english))


def _choose_idiom_possessive(possessive: Chunk) -> str:
    """djuda bu irman faze trabadju di kaza -> help your sister do her homework"""
    causee = possessive.previous.previous
    is_causative = (
        causee.is_a(Category.OBJECT, Category.NOUN, Category.NAME) and causee.previous.head.english in CAUSATIVE_VERBS
    )
    owner = causee if is_causative else find_subject(possessive)
    if causee.head.lemma == "pa" and causee.previous.previous.head.english in ("take", "bring", "send", "tell", "ask"):
        owner = causee.previous if is_person(causee.previous) else owner
    if owner and (group := _find_group_pronoun(owner)):
        return get_pronoun_forms(group).possessive
    if not owner:
        owner = next((other for other in possessive.iterate_backward() if _is_addressee(other)), None)
    return get_pronoun_forms(get_subject_pronoun(owner) if owner else "you").possessive


def _find_group_pronoun(owner: Chunk) -> str:
    """kada un di nos -> "we"; tudu algen -> "they". Return "" for an owner that is one identified person."""
    english = owner.head.english
    if english.endswith((" of us", " of you")):
        return "we" if english.endswith("us") else "you"
    first_conjunct = owner.previous.previous
    if owner.previous.head.english == "and" and first_conjunct.is_subject:
        return "we" if owner.head.has(Feature.FIRST) or first_conjunct.head.has(Feature.FIRST) else "they"
    if english not in INDEFINITE_PERSONS:
        return ""
    return owner.next.next.head.english if owner.next.next.is_a(Category.TONIC) and owner.has_complement else "they"


def _is_addressee(chunk: Chunk) -> bool:
    """fla-l pa faze trabadju di kaza -> tell him to do his homework"""
    return chunk.is_nominal and is_person(chunk) and chunk.previous.head.english in ("tell", "ask", "remind")


def _update_discourse(discourse: Discourse, chunks: Sequence[Chunk]) -> None:
    discourse.last_chunks = chunks
    topics = [
        chunk
        for chunk in chunks
        if may_be_antecedent(chunk) and (is_person(chunk) or not chunk.before.is_a(Category.PREPOSITION))
    ]
    discourse.topic = max(topics, key=lambda chunk: (is_person(chunk), chunk.is_subject), default=discourse.topic)
    if discourse.topic and is_person(discourse.topic):
        discourse.person_pronoun = get_subject_pronoun(discourse.topic)


def _is_possessive_dative(pronoun: Chunk) -> bool:
    """perta-m mon -> squeeze my hand; pé ta due-m -> my foot hurts"""
    verb, following = pronoun.previous, pronoun.next
    possessive = verb.before.find_word(Category.POSSESSIVE)
    is_body_subject = (
        verb.before.head.english in BODY_NOUNS
        and verb.before.is_subject
        and (
            possessive is None
            or possessive.english == pronoun.head.english
            or not pronoun.has(Feature.FIRST, Feature.SECOND)
        )
        and not following.is_nominal
        and is_in_class(verb.head, "bodily_process_verb")
    )
    body_part = following.next if following.head.lemma in ("di", "na") and verb.head.english == "fall" else following
    is_body_part = body_part.is_a(Category.NOUN) and body_part.head.english in BODY_NOUNS
    has_body_object = is_body_part and not body_part.find_word(Category.POSSESSIVE, Category.DETERMINER)
    return pronoun.is_a(Category.OBJECT) and (
        is_body_subject or (has_body_object and verb.head.english not in RECIPIENT_VERBS)
    )


def _is_resumptive(pronoun: Chunk) -> bool:
    """faka ki N korta pon ku el -> the knife that I cut bread with"""
    opener = next((chunk for chunk in pronoun.iterate_backward() if chunk.is_a(*CLAUSE_OPENERS)), pronoun)
    is_oblique = pronoun.previous.is_a(Category.PREPOSITION) or pronoun.previous.head.lemma.endswith(
        (" na", " di", " ku")
    )
    earlier = takewhile(lambda chunk: chunk is not opener, pronoun.iterate_backward())
    has_main_verb = any(chunk.is_a(Category.COPULA) and not chunk.before.is_a(Category.SUBJECT) for chunk in earlier)
    has_gap = (opener.is_a(Category.RELATIVE) or opener.head.english == "who") and not has_main_verb
    has_gap &= not _has_object_gap(opener.previous, pronoun.previous)
    return has_gap and opener.after.is_subject and is_oblique and not opener.previous.is_a(Category.PREPOSITION)


def _has_object_gap(antecedent: Chunk, preposition: Chunk) -> bool:
    """tudu ki N faze pa el -> everything that I did for him, where `antecedent` is the object of the verb"""
    is_generic_thing = antecedent.head.english in THING_PRONOUNS | {"thing"}
    verb = preposition.previous.head
    if preposition.head.lemma == "pa":
        return is_generic_thing or (not is_person(antecedent) and is_in_class(verb, "preparation_verb"))
    return is_generic_thing and preposition.head.lemma == "ku" and verb.english in ("do", "learn", "live", "share")


def _has_female_cue(chunks: Sequence[Chunk]) -> bool:
    """Return whether a husband, a pregnancy or a feminine predicate follows the first genderless pronoun."""
    phrases = (chunk for chunk in chunks if not (chunk.before.is_a(Category.COPULA) and is_person(chunk)))
    words = dropwhile(
        lambda word: word.english != "he", (word for chunk in phrases for word in (chunk.possessor or chunk).words)
    )
    is_pitied = any(chunk.is_a(Category.PHRASE) and chunk.head.source.lower().endswith("oitada") for chunk in chunks)
    has_cue = is_pitied or any(FEMALE_CUE.search(word.english) for word in words)
    return has_cue or any(map(_has_feminine_predicate, chunks)) or any(map(_is_female_role, chunks))


def _is_female_role(chunk: Chunk) -> bool:
    """el ta trabadja komu prufesora -> she works as a teacher; el sa ta spera bebé -> she is expecting a baby"""
    governor = chunk.before.head.english
    is_expected = governor == "expect" and chunk.head.english in ("baby", "child")
    return is_expected or (governor == "as" and is_person(chunk) and is_female(chunk.head))


def _has_feminine_predicate(pronoun: Chunk) -> bool:
    """el é nóva -> she is young; el é sima un mai -> she is like a mother"""
    if not pronoun.is_subject or pronoun.head.english != "he":
        return False
    verb = pronoun.after
    while verb.is_a(Category.VERB, Category.PREPOSITION) and verb.head.lemma not in ("vira", "fika"):
        verb = verb.after
    if not verb.is_a(*VERBS):
        return False
    predicate = verb.after
    predicate = predicate.next if predicate.head.english == "like" else predicate
    return (predicate.is_a(Category.ADJECTIVE) or is_person(predicate)) and is_female(predicate.head)


def _resolve_possessive(word: Word, chunk: Chunk, default_person: str) -> Word:
    if not word.is_a(Category.POSSESSIVE) or word.english != "he":
        return word
    if chunk.head.english in ("wife", "girlfriend") and not any(map(is_person, list_antecedents(chunk))):
        return word
    if (chunk.possessor or chunk).head.english in ("husband", "boyfriend", "fiancé"):
        return replace(word, english="she")
    if chunk.before.head.english in ("give back", "return") and is_person(chunk.next.next):
        return replace(word, english="she" if is_female(chunk.next.next.head) else default_person)
    has_verb_before = any(other.is_a(*VERBS) for other in chunk.iterate_backward())
    is_personal = chunk.head.has(Feature.PERSON) or is_in_class(
        chunk.head, "belonging", "clothing", "business", "money", "owned_noun", "illness", "human_attribute"
    )
    is_personal |= is_in_class(chunk.head, "document", "journey")
    is_personal |= chunk.head.english in BODY_NOUNS and not any(
        is_in_class(other.head, "animal_noun", "furniture", "food") for other in chunk.iterate_backward()
    )
    is_personal |= chunk.previous.previous.is_a(Category.OBJECT) and is_person(chunk.previous.previous)
    is_personal |= chunk.head.english.endswith(("land", "birthday", "year"))
    subject = find_subject(chunk)
    is_distributive = subject is not None and subject.head.english in ("everyone", "everybody", "each one")
    if subject and is_distributive and not chunk.head.has(Feature.PERSON) and (group := _find_group_pronoun(subject)):
        return replace(word, english=group)
    has_place_subject = subject is not None and is_in_class(subject.head, "territory")
    may_have_thing_owner = has_verb_before and (has_place_subject or not is_personal)
    antecedents = [
        other
        for other in list_antecedents(chunk)
        if is_person(other)
        or (may_have_thing_owner and other.is_subject and other.head.english not in ("one", "this", "that"))
        or (chunk.head.english in BUTCHERED_PARTS and is_in_class(other.head, "food") and not other.is_plural)
    ]
    if word.source.startswith("-"):  # An object clitic denotes a possessor other than the subject: "laba-l ropa".
        antecedents = [other for other in antecedents if other is not subject]
    return replace(word, english=get_subject_pronoun(antecedents[0]) if antecedents else default_person)


def _choose_relative_pronoun(relative: Chunk) -> str:
    is_appositive = relative.previous.head.english == ","
    antecedent = relative.previous.before if is_appositive else relative.before
    if antecedent.head.english == "the one":
        nouns = (other for other in antecedent.iterate_backward() if other.is_a(Category.NOUN))
        is_identifying = antecedent.before.is_a(Category.COPULA) and antecedent.before.previous.head.english in (
            ",",
            "it",
        )
        antecedent = (next(nouns, None) if is_identifying else None) or find_subject(antecedent) or antecedent
    if is_in_class(antecedent.before.head, "thing_object_verb", "thing_patient_verb") and not is_person(antecedent):
        return "which" if is_appositive else "that"
    if antecedent.head.english in ("those", "the one") or (antecedent.is_nominal and is_person(antecedent)):
        return "who" if relative.after.is_a(*VERBS) or is_appositive else "that"
    return "which" if is_appositive else "that"
