"""Find the words that are grammatically related to a word, before the sentence is parsed."""

import re
from collections.abc import Callable
from enum import StrEnum, auto

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import NOMINALS, PERSONAL_PRONOUNS, SPECIFIERS, VERBS, Category, Feature, Word
from kriolu.text import fold_text

NOUN_PREFIXES = (*SPECIFIERS, Category.ADJECTIVE, Category.DEGREE)
PREDICATE_PREFIXES = (Category.MARKER, Category.NEGATION, Category.ADVERB, Category.DEGREE, Category.COPULA)
PREVERBAL_WORDS = (Category.MARKER, Category.ADVERB, Category.NEGATION)
MODAL_VERBS = frozenset({"pode", "podeba", "kre", "kreba", "konsigi", "debe", "debeba", "meste", "ten ki", "tenba ki"})
AUXILIARY_VERBS = MODAL_VERBS | {"torna", "kumesa", "bai", "kaba", "kaba di", "para", "kontinua", "fika"}
PRO_FORMS = frozenset({"another", "another one", "the other one"})
CLOCK_NOUNS = frozenset({"noon", "midnight"})
TIME_UNIT = re.compile(r"(?:[bv]e[sz]|oras?)\b")
CAUSATIVE_LEMMAS = frozenset({"dexa", "djuda", "nxina", "odja", "obi"})
INANIMATE_SUBJECT_CLASSES = ("vehicle", "machine", "supply", "food")
REFERENT_CLASSES = (
    "vehicle",
    "machine",
    "light",
    "clothing",
    "food",
    "drink",
    "document",
    "computing",
    "belonging",
    "furniture",
    "money",
    "household_object",
)
OBJECTS = (Category.OBJECT, Category.TONIC, Category.PRONOUN, Category.NOUN, Category.NAME, Category.QUESTION)


class Relation(StrEnum):
    OBJECT = auto()  # Also an object that precedes its verb, in a relative clause, question or passive.
    SUBJECT = auto()  # The subject of a verb, or the noun that an adjective describes.
    INTRANSITIVE_SUBJECT = auto()
    GOVERNOR = auto()  # The verb before a noun phrase, or the noun before its "di".
    MODIFIER = auto()  # The adjective or "di" phrase after a noun.
    PREDICATE = auto()  # The verb whose subject is the noun.
    COMPLEMENT = auto()  # The head of the prepositional phrase after a word and its object.
    PREVIOUS = auto()
    NEXT = auto()
    ANTECEDENT = auto()  # An earlier noun for a thing.
    SENTENCE = auto()


def list_related_words(cursor: Cursor, relation: Relation) -> list[Word]:
    return FINDERS[relation](cursor)


def find_fronted_object(cursor: Cursor) -> Word | None:
    """bolu ki bu faze -> bolu; ki ropa bu kre bisti -> ropa"""
    offset = skip_backward(cursor, -2 if cursor[-1].lemma in MODAL_VERBS else -1, Category.MARKER, Category.NEGATION)
    if not (cursor[offset].is_a(Category.SUBJECT) or cursor[offset].has(Feature.PERSON)):
        return None
    offset = skip_backward(cursor, offset - 1, Category.POSSESSIVE, *PREVERBAL_WORDS) + 1
    antecedent_offset = skip_backward(cursor, offset - 1, Category.RELATIVE)
    antecedent = cursor[antecedent_offset]
    is_fronted = antecedent_offset < offset - 1 or cursor[antecedent_offset - 1].is_a(Category.QUESTION)
    if antecedent.is_a(Category.ADJECTIVE):
        antecedent = cursor[antecedent_offset - 1]
    return antecedent if is_fronted and antecedent.is_a(Category.NOUN, Category.PRONOUN) else None


def is_alone_adjunct(cursor: Cursor) -> bool:
    """Of "bisti el so", the pronoun means "by himself" and is no object."""
    return cursor[1].is_a(Category.TONIC) and cursor[2].lemma == "so"


def is_counted_adjunct(cursor: Cursor) -> bool:
    """Of "labanta dos bes", "labanta kuatu óra di madrugada" and "labanta kuatu i meia", the number is no object."""
    is_half_hour = cursor[2].is_a(Category.CONJUNCTION) and cursor[3].source == "meia"
    return cursor[1].is_a(Category.NUMBER) and (is_half_hour or bool(TIME_UNIT.match(fold_text(cursor[2].source))))


def is_approximator(cursor: Cursor) -> bool:
    """Of "más di vinti algen", the preposition belongs to the noun phrase."""
    return cursor[0].english in ("more than", "less than") and cursor[1].is_a(Category.NUMBER)


def _list_objects(cursor: Cursor) -> list[Word]:
    if cursor[0].has(Feature.PASSIVE):
        return _list_subjects(cursor)
    has_clitic = cursor[1].is_a(Category.OBJECT)
    if cursor[1].english in PRO_FORMS and not cursor[2].is_a(Category.NOUN):
        return _list_antecedents(cursor)
    start = 1 + has_clitic + is_approximator(Cursor(cursor.words, cursor.index + 1 + has_clitic))
    head = cursor[cursor.skip(start, Category.ADVERB, *NOUN_PREFIXES)]
    is_time = head.has(Feature.TIME) or head.english in CLOCK_NOUNS or (has_clitic and is_in_class(head, "duration"))
    is_time |= head.lemma == "bes"
    if head.is_a(*OBJECTS) and not is_time and not is_alone_adjunct(cursor):
        return [head]
    if fronted_object := find_fronted_object(cursor):
        return [fronted_object]
    return [cursor[1], *_list_referents(cursor, cursor[1])] if has_clitic else []


def _list_referents(cursor: Cursor, pronoun: Word) -> list[Word]:
    """Of "es mala é lebi, N pode karega-l", the object pronoun refers to "mala"."""
    if pronoun.has(Feature.FIRST, Feature.SECOND):
        return []
    return [word for word in _list_antecedents(cursor) if is_in_class(word, *REFERENT_CLASSES)][:1]


def _list_antecedents(cursor: Cursor) -> list[Word]:
    """Return the earlier nouns that a pronoun can refer to, unless one of them denotes a person."""
    nouns = [word for word in cursor.words_before if word.is_a(Category.NOUN, Category.NAME)]
    return [] if any(word.has(Feature.PERSON) for word in nouns) else nouns


def _list_subjects(cursor: Cursor) -> list[Word]:
    """Of "présu di arôs subi", the subject is the first noun, as it is of "bolu ki bu faze dja kaba"."""
    if cursor[0].is_a(Category.ADJECTIVE) and cursor[1].is_a(Category.NOUN):
        return [cursor[1]]
    offset = skip_backward(cursor, -1, *PREDICATE_PREFIXES, Category.RELATIVE, Category.ADJECTIVE)
    if cursor[offset].is_a(Category.PARTICIPLE) and not cursor[offset + 1].is_a(Category.ADJECTIVE):
        offset = skip_backward(cursor, offset - 1, *PREDICATE_PREFIXES, Category.RELATIVE)
    is_caused = offset == -1 and cursor[-2].lemma in CAUSATIVE_LEMMAS
    if cursor[offset].is_a(Category.OBJECT) and cursor[offset - 1].is_a(Category.VERB) and not is_caused:
        antecedent = find_fronted_object(Cursor(cursor.words, cursor.index + offset - 1))
        if antecedent:
            return [antecedent]
    if cursor[offset].lemma == "di" and cursor[offset - 1].lemma in AUXILIARY_VERBS:
        offset -= 1
    if cursor[offset].is_a(*VERBS) and cursor[offset].lemma.removesuffix(" di {verb}") in AUXILIARY_VERBS:
        offset = skip_backward(cursor, offset - 1, *PREDICATE_PREFIXES)
    elif cursor[offset].is_a(Category.VERB):
        antecedent = find_fronted_object(Cursor(cursor.words, cursor.index + offset))
        return [antecedent] if antecedent else []
    return _list_subject_heads(cursor, offset)


def _list_subject_heads(cursor: Cursor, offset: int) -> list[Word]:
    """Return the head of the subject phrase that ends at `offset`, and the things that "el" can refer to."""
    if not cursor[offset].is_a(*NOMINALS, Category.QUESTION):
        return []
    if cursor[offset].is_a(Category.NOUN) and (antecedent := _find_relative_subject(cursor, offset)):
        return [antecedent]
    if cursor[offset].is_a(Category.SUBJECT) and cursor[offset].english == "he":
        things = [word for word in _list_antecedents(cursor) if is_in_class(word, *INANIMATE_SUBJECT_CLASSES)]
        return [cursor[offset], *things]
    link_offset = skip_backward(cursor, offset - 1, *SPECIFIERS)
    starts_clause = cursor[skip_backward(cursor, link_offset - 2, *SPECIFIERS)].is_a(Category.BOUNDARY)
    links = ("di", "na", "pa") if starts_clause else ("di",)
    has_head = cursor[link_offset].lemma in links and cursor[link_offset - 1].is_a(Category.NOUN)
    return [cursor[link_offset - 1] if has_head and not cursor[offset].is_a(*PERSONAL_PRONOUNS) else cursor[offset]]


def _find_relative_subject(cursor: Cursor, noun_offset: int) -> Word | None:
    """Of "ómi ki ta bende pon muda", the noun at `noun_offset` is an object, and the subject is "ómi"."""
    verb_offset = skip_backward(cursor, noun_offset - 1, *SPECIFIERS, Category.PREPOSITION)
    relative_offset = skip_backward(cursor, verb_offset - 1, Category.MARKER, Category.NEGATION)
    is_relative = cursor[verb_offset].is_a(*VERBS) and cursor[relative_offset].is_a(Category.RELATIVE)
    is_relative &= cursor[verb_offset].lemma not in CAUSATIVE_LEMMAS
    antecedent = cursor[relative_offset - 1]
    return antecedent if is_relative and cursor[0].is_a(Category.VERB) and antecedent.is_a(Category.NOUN) else None


def _list_intransitive_subjects(cursor: Cursor) -> list[Word]:
    has_object = any(not is_in_class(word, "duration") for word in _list_objects(cursor))
    return [] if has_object else _list_subjects(cursor)


def _list_governors(cursor: Cursor) -> list[Word]:
    governor = cursor[skip_backward(cursor, -1, *NOUN_PREFIXES, Category.OBJECT, Category.PREPOSITION)]
    return [governor] if governor.is_a(*VERBS, Category.NOUN) else []


def _list_modifiers(cursor: Cursor) -> list[Word]:
    if cursor[1].lemma == "di":
        return [cursor[cursor.skip(2, *SPECIFIERS)]]
    adjective = cursor[cursor.skip(1, *PREDICATE_PREFIXES)]
    return [adjective] if adjective.is_a(Category.ADJECTIVE, Category.PARTICIPLE) else []


def _list_complements(cursor: Cursor) -> list[Word]:
    """mete dimás na nos vida -> vida"""
    offset = cursor.skip(1, *NOUN_PREFIXES, Category.ADVERB, Category.OBJECT, Category.NOUN)
    return [cursor[cursor.skip(offset + 1, *NOUN_PREFIXES)]] if cursor[offset].is_a(Category.PREPOSITION) else []


def _list_predicates(cursor: Cursor) -> list[Word]:
    """Of "ténpu ta bai midjora", the predicate is the verb after the auxiliary."""
    offset = cursor.skip(1, *PREDICATE_PREFIXES)
    verb, main_verb = cursor[offset], cursor[cursor.skip(offset + 1, Category.MARKER)]
    if verb.lemma in AUXILIARY_VERBS and main_verb.is_a(Category.VERB):
        return [main_verb]
    return [verb] if verb.is_a(*VERBS) else []


def skip_backward(cursor: Cursor, offset: int, *categories: Category) -> int:
    while cursor[offset].is_a(*categories):
        offset -= 1
    return offset


FINDERS: dict[Relation, Callable[[Cursor], list[Word]]] = {
    Relation.OBJECT: _list_objects,
    Relation.SUBJECT: _list_subjects,
    Relation.INTRANSITIVE_SUBJECT: _list_intransitive_subjects,
    Relation.GOVERNOR: _list_governors,
    Relation.MODIFIER: _list_modifiers,
    Relation.PREDICATE: _list_predicates,
    Relation.COMPLEMENT: _list_complements,
    Relation.PREVIOUS: lambda cursor: [cursor[-1]],
    Relation.NEXT: lambda cursor: [cursor[1]],
    Relation.ANTECEDENT: _list_antecedents,
    Relation.SENTENCE: lambda cursor: [*cursor.words_before, *cursor.words_after],
}
