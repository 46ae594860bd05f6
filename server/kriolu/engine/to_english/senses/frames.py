"""The contexts that default_senses.tsv and sense_rules.tsv can require of a sense."""

import re
from collections.abc import Sequence
from enum import StrEnum, auto

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.senses.relations import (
    CLOCK_NOUNS,
    find_fronted_object,
    is_alone_adjunct,
    is_approximator,
    is_counted_adjunct,
    skip_backward,
)
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import (
    BOUNDARY,
    NOMINALS,
    NOUN_PHRASE_STARTS,
    OBJECT_PARTS,
    PERSONAL_PRONOUNS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
    get_word,
)
from kriolu.text import fold_text

COMPARISON_LINK = re.compile(r"\b(?:di ?ki|(?:mas|menus) ki)\b")
COUNTERS = (Category.NUMBER, Category.DETERMINER, Category.QUESTION)
CLAUSE_ENDS = (Category.BOUNDARY, Category.SUBORDINATOR, Category.CONJUNCTION, Category.NEGATION, Category.SUBJECT)
FINITE_COPULAS = frozenset({"é", "e", "éra", "era", "foi", "staba"})
PREVERBAL_PARTICLES = (Category.MARKER, Category.NEGATION, Category.RELATIVE)
OBJECT_QUESTIONS = frozenset({"what", "who", "how much"})
TEMPORAL_SUBORDINATORS = frozenset({"when", "after", "as soon as", "before", "since"})
ADJECTIVE_HEADS = (Category.NOUN, Category.SUBJECT, Category.TONIC)


class Frame(StrEnum):
    """The complement of a verb, the specifier of a noun, or the head of an adjective."""

    PERSON = auto()
    PRONOUN = auto()
    OBJECT = auto()
    ADJECTIVE = auto()
    VERB = auto()
    CAUSATIVE = auto()  # An object and then a verb.
    RESULTATIVE = auto()  # An object pronoun and then an adjective.
    OBSERVED = auto()  # An object and then "ta" with a verb.
    DITRANSITIVE = auto()  # An object pronoun and then a noun phrase.
    FRONTED = auto()  # The object precedes the verb, in a relative clause or a question.
    CLAUSE = auto()
    QUESTION = auto()
    END = auto()
    FINAL_OBJECT = auto()  # The object ends the clause.
    INTRANSITIVE = auto()
    RECIPROCAL = auto()  # No object, and a subject of several people.
    AFTER_MOTION = auto()  # The verb follows "bai" or "ben".
    QUANTITY = auto()
    INFINITIVE = auto()  # "di" or "pa" and then a verb.
    PASSIVE = auto()
    NEGATED = auto()
    COMMAND = auto()
    MARKED = auto()  # "ta" or another marker precedes the verb.
    PROGRESSIVE = auto()  # "sa ta" or another progressive marker precedes the verb.
    ANTERIOR = auto()  # The verb has the suffix "-ba", or follows a past marker such as "tava".
    TEMPORAL = auto()  # The unmarked verb follows "kantu" or "dipos ki" and its subject.
    CONDITIONAL = auto()  # The unmarked verb follows "si" and its subject.
    PURPOSE = auto()  # The unmarked verb follows "pa" or "sen" and any subject.
    COMPARED = auto()  # The verb ends a comparison, as in "más di ki N spera".
    LOCATION = auto()  # "na" or an adverb of place follows, after any object.
    DESTINATION = auto()  # "pa" follows, after any object.
    SOURCE = auto()  # "di" follows the object.
    DURATION = auto()
    BARE = auto()  # The noun is singular and has no specifier.
    POSSESSED = auto()
    STATE = auto()  # The noun is the subject of "sta".
    COUNTED = auto()
    PLURAL = auto()


def list_frames(words: Sequence[Word], index: int) -> set[Frame]:
    word, previous = words[index], get_word(words, index - 1)
    has_infinitive = get_word(words, index + 1).lemma in ("di", "pa") and get_word(words, index + 2).is_a(*VERBS)
    if word.is_a(Category.NOUN):
        cursor = Cursor(words, index)
        is_group = word.has(Feature.PERSON) and previous.is_a(Category.POSSESSIVE) and cursor[1].source == "tudu"
        is_counted = previous.has(Feature.PLURAL) or previous.english == "how much"
        conditions = {
            Frame.POSSESSED: previous.is_a(Category.POSSESSIVE) or _has_personal_possessor(cursor),
            Frame.STATE: cursor[cursor.skip(1, Category.MARKER)].has(Feature.TEMPORARY)
            or previous.has(Feature.TEMPORARY),
            Frame.BARE: not previous.is_a(*SPECIFIERS) and not word.has(Feature.PLURAL),
            Frame.QUANTITY: previous.has(Feature.QUANTIFIER),
            Frame.COUNTED: previous.has(Feature.INDEFINITE) or previous.is_a(Category.NUMBER),
            Frame.PLURAL: word.has(Feature.PLURAL)
            or previous.has(Feature.PLURAL_HEAD)
            or is_group
            or (is_counted and previous.is_a(*COUNTERS)),
            Frame.INFINITIVE: has_infinitive and not previous.is_a(*COUNTERS),
        }
    elif word.is_a(Category.ADJECTIVE):
        head = next((other for other in reversed(words[:index]) if other.is_a(*ADJECTIVE_HEADS)), word)
        conditions = {
            Frame.PERSON: (head.has(Feature.PERSON) or head.is_a(*PERSONAL_PRONOUNS)) and head is not previous,
        }
    else:
        conditions = _test_verb_frames(words, index) | _test_clause_frames(Cursor(words, index))
        conditions |= {
            Frame.INFINITIVE: has_infinitive,
            Frame.PASSIVE: word.has(Feature.PASSIVE),
            Frame.AFTER_MOTION: previous.lemma in ("bai", "ben"),
        }
    return {frame for frame, is_met in conditions.items() if is_met}


def _test_verb_frames(words: Sequence[Word], index: int) -> dict[Frame, bool]:
    following = [word for word in words[index + 1 : index + 6] if not word.is_a(Category.ADVERB, Category.SYMBOL)]
    following = following[1:] if is_approximator(Cursor(following, 0)) else following
    first, second = get_word(following, 0), get_word(following, 1)
    head = second if first.is_a(Category.POSSESSIVE, Category.DETERMINER) else first
    after_head = get_word(following, 2 if head is second else 1)
    is_time_specifier = first.is_a(Category.NUMBER) or first.english in ("this", "another")
    is_time_adjunct = is_time_specifier and (second.english in DURATION_NOUNS or is_in_class(second, "duration"))
    is_time_adjunct |= first.english in CLOCK_NOUNS or (first.is_a(Category.NAME) and is_in_class(first, "duration"))
    cursor = Cursor(words, index)
    is_adjunct = is_time_adjunct or is_alone_adjunct(cursor) or is_counted_adjunct(cursor)
    has_object = first.is_a(*NOUN_PHRASE_STARTS) and not first.is_a(Category.SUBJECT) and not is_adjunct
    is_person = (
        head.is_a(Category.OBJECT, Category.TONIC)
        or head.has(Feature.PERSON)
        or (head.is_a(Category.NAME) and not head.entry)
    )
    fronted_object = find_fronted_object(cursor)
    is_intransitive = not (
        has_object
        or (fronted_object and fronted_object.is_a(Category.NOUN) and fronted_object.lemma != "kuza")
        or cursor[0].has(Feature.PASSIVE)
        or first.is_a(Category.ADJECTIVE, Category.COMPLEMENTIZER)
    )
    return {
        Frame.PERSON: has_object and is_person,
        Frame.PRONOUN: first.is_a(Category.PRONOUN, *PERSONAL_PRONOUNS)
        and not after_head.is_a(*VERBS, *NOUN_PHRASE_STARTS),
        Frame.OBJECT: has_object,
        Frame.QUANTITY: first.is_a(Category.NUMBER) or first.has(Feature.INDEFINITE, Feature.QUANTIFIER),
        Frame.INTRANSITIVE: is_intransitive,
        Frame.FRONTED: not has_object and (fronted_object is not None or _follows_object_question(cursor)),
        Frame.RECIPROCAL: not has_object and _has_plural_subject(cursor),
        Frame.ADJECTIVE: first.is_a(Category.ADJECTIVE, Category.DEGREE, Category.PARTICIPLE),
        Frame.VERB: first.is_a(Category.VERB, Category.COPULA, Category.MARKER) and first.source not in FINITE_COPULAS,
        Frame.CAUSATIVE: first.is_a(*NOUN_PHRASE_STARTS)
        and not is_adjunct
        and after_head.is_a(Category.VERB, Category.COPULA)
        and not after_head.has(Feature.GERUND)
        and after_head.source not in FINITE_COPULAS
        and not (fronted_object and after_head.is_a(Category.COPULA)),
        Frame.CLAUSE: first.is_a(Category.COMPLEMENTIZER, Category.RELATIVE) or first.has(Feature.CONDITIONAL),
        Frame.QUESTION: any(word.is_a(Category.QUESTION) and word.english == "what" for word in words)
        and not has_object,
        Frame.END: first.is_a(*CLAUSE_ENDS) or is_adjunct,
    }


def _test_clause_frames(cursor: Cursor) -> dict[Frame, bool]:
    before = cursor.list_clause_before()
    object_end = cursor.skip(1, *OBJECT_PARTS)
    link = cursor[object_end]
    is_prohibition = cursor[-2].is_a(Category.NEGATION) and cursor[-1].has(Feature.SECOND)
    is_clause_initial = all(word.is_a(Category.ADVERB) for word in before) and not cursor[-1].is_a(Category.RELATIVE)
    complement = cursor[cursor.skip(1, *SPECIFIERS, Category.OBJECT, Category.ADVERB, Category.DEGREE)]
    has_clitic = cursor[1].is_a(Category.OBJECT)
    marker = cursor[-1] if cursor[-1].is_a(Category.MARKER) else BOUNDARY
    opener = cursor[skip_backward(cursor, -1, *NOMINALS, Category.POSSESSIVE)]
    return {
        Frame.TEMPORAL: opener.is_a(Category.SUBORDINATOR) and opener.english in TEMPORAL_SUBORDINATORS,
        Frame.PURPOSE: opener.lemma in ("pa", "sen"),
        Frame.CONDITIONAL: opener.has(Feature.CONDITIONAL),
        Frame.RESULTATIVE: has_clitic and complement.is_a(Category.ADJECTIVE) and not cursor[2].is_a(*SPECIFIERS),
        Frame.OBSERVED: object_end > 1 and link.is_a(Category.MARKER),
        Frame.DITRANSITIVE: has_clitic and complement.is_a(Category.NOUN) and not is_in_class(complement, "duration"),
        Frame.NEGATED: any(word.is_a(Category.NEGATION) or word.has(Feature.NEGATIVE) for word in before),
        Frame.COMMAND: is_prohibition or is_clause_initial,
        Frame.MARKED: marker is not BOUNDARY and not marker.has(Feature.PERFECT),
        Frame.PROGRESSIVE: marker.has(Feature.PROGRESSIVE),
        Frame.ANTERIOR: cursor[0].has(Feature.PAST) or marker.has(Feature.PAST),
        Frame.COMPARED: cursor[1].is_a(Category.BOUNDARY) and _follows_comparison(cursor),
        Frame.FINAL_OBJECT: object_end > 1 and link.is_a(*CLAUSE_ENDS),
        Frame.LOCATION: link.lemma == "na" or link.has(Feature.PLACE),
        Frame.DESTINATION: link.lemma == "pa",
        Frame.SOURCE: object_end > 1 and link.lemma == "di",
        Frame.DURATION: complement.english in DURATION_NOUNS or is_in_class(cursor[1], "time_span"),
    }


def _follows_object_question(cursor: Cursor) -> bool:
    """kuzé ki bu sa ta djobe"""
    before = [word for word in cursor.list_words(-6, 0) if not word.is_a(*PREVERBAL_PARTICLES)]
    return len(before) > 1 and before[-1].is_a(Category.SUBJECT) and before[-2].english in OBJECT_QUESTIONS


def _follows_comparison(cursor: Cursor) -> bool:
    """más di ki N staba ta spera"""
    before = " ".join(word.source for word in cursor.list_words(-7, 0))
    return bool(COMPARISON_LINK.search(fold_text(before)))


def _has_personal_possessor(cursor: Cursor) -> bool:
    """anu di nha pai -> my father's birthday"""
    possessor = cursor[cursor.skip(2, Category.POSSESSIVE)]
    is_specific = cursor[2].is_a(Category.POSSESSIVE, Category.NAME) and possessor.has(Feature.PERSON)
    return cursor[1].lemma == "di" and is_specific and not cursor[-1].is_a(*COUNTERS)


def _has_plural_subject(cursor: Cursor) -> bool:
    """nu konxe; nha pai ku nha mai konxe"""
    is_coordinated = cursor[-1].has(Feature.PERSON) and any(
        word.lemma in ("ku", "y") for word in cursor.list_words(-3, -1)
    )
    return is_coordinated or (cursor[-1].is_a(Category.SUBJECT) and cursor[-1].has(Feature.PLURAL))
