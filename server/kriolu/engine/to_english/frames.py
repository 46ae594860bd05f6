"""The contexts that data/grammar/to_english/default_senses.tsv can require of a sense."""

from collections.abc import Sequence
from enum import StrEnum, auto

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, FOOD_NOUNS, RECURRING_NOUNS
from kriolu.engine.to_english.words import (
    NOUN_PHRASE_STARTS,
    PERSONAL_PRONOUNS,
    VERBS,
    Category,
    Feature,
    Word,
    get_word,
)

COUNTERS = (Category.NUMBER, Category.DETERMINER, Category.QUESTION)
ADJECTIVE_HEADS = (Category.NOUN, Category.SUBJECT, Category.TONIC)
EMOTION_ADJECTIVES = frozenset(
    {"glad", "happy", "sad", "surprised", "calm", "quiet", "still", "pleased", "satisfied", "shocked", "grateful"}
)
TASK_NOUNS = frozenset(
    {"homework", "work", "job", "exercise", "shopping", "favor", "thing", "business", "research", "test", "housework"}
)
TIME_NOUNS = DURATION_NOUNS | RECURRING_NOUNS | {"Christmas", "vacation", "holiday", "life", "Easter"}
MONEY_WORDS = frozenset({"money", "escudo", "dollar", "euro", "salary", "how much", "month"})


class Frame(StrEnum):
    """The complement of a verb, the specifier of a noun, or the head of an adjective."""

    PERSON = auto()
    PRONOUN = auto()
    OBJECT = auto()
    ADJECTIVE = auto()
    VERB = auto()
    CAUSATIVE = auto()  # An object and then a verb.
    CLAUSE = auto()
    QUESTION = auto()
    END = auto()
    INTRANSITIVE = auto()
    AFTER_MOTION = auto()  # The verb follows "bai" or "ben".
    TASK = auto()  # An object that English "does" rather than "makes".
    MONEY = auto()
    MASS_SUBJECT = auto()
    APPEARANCE = auto()
    TIME = auto()
    QUANTITY = auto()
    EMOTION = auto()  # An adjective of feeling.
    INFINITIVE = auto()  # "di" or "pa" and then a verb.
    PASSIVE = auto()
    POSSESSED = auto()
    STATE = auto()  # The noun is the subject of "sta".
    COUNTED = auto()
    PLURAL = auto()
    FOOD = auto()


SYNTACTIC_FRAMES = frozenset(
    {
        Frame.PERSON,
        Frame.ADJECTIVE,
        Frame.VERB,
        Frame.CAUSATIVE,
        Frame.CLAUSE,
        Frame.POSSESSED,
        Frame.PLURAL,
        Frame.QUANTITY,
        Frame.END,
        Frame.INTRANSITIVE,
        Frame.PRONOUN,
        Frame.APPEARANCE,
        Frame.EMOTION,
    }
)


def list_frames(words: Sequence[Word], index: int) -> set[Frame]:
    word, previous = words[index], get_word(words, index - 1)
    has_infinitive = get_word(words, index + 1).lemma in ("di", "pa") and get_word(words, index + 2).is_a(*VERBS)
    if word.is_a(Category.NOUN):
        conditions = {
            Frame.POSSESSED: previous.is_a(Category.POSSESSIVE) or _has_personal_possessor(Cursor(words, index)),
            Frame.STATE: get_word(words, index + 1).has(Feature.TEMPORARY) or previous.has(Feature.TEMPORARY),
            Frame.QUANTITY: previous.has(Feature.QUANTIFIER),
            Frame.COUNTED: previous.has(Feature.INDEFINITE) or previous.is_a(Category.NUMBER),
            Frame.PLURAL: word.has(Feature.PLURAL) or (previous.has(Feature.PLURAL) and previous.is_a(*COUNTERS)),
            Frame.INFINITIVE: has_infinitive and not previous.is_a(*COUNTERS),
        }
    elif word.is_a(Category.ADJECTIVE):
        head = next((other for other in reversed(words[:index]) if other.is_a(*ADJECTIVE_HEADS)), word)
        conditions = {
            Frame.PERSON: (head.has(Feature.PERSON) or head.is_a(*PERSONAL_PRONOUNS)) and head is not previous,
            Frame.FOOD: head.english in FOOD_NOUNS,
        }
    else:
        conditions = _test_verb_frames(words, index)
        conditions |= {
            Frame.INFINITIVE: has_infinitive,
            Frame.PASSIVE: word.has(Feature.PASSIVE),
            Frame.AFTER_MOTION: previous.lemma in ("bai", "ben"),
        }
    return {frame for frame, is_met in conditions.items() if is_met}


def _test_verb_frames(words: Sequence[Word], index: int) -> dict[Frame, bool]:
    following = [word for word in words[index + 1 : index + 6] if not word.is_a(Category.ADVERB, Category.SYMBOL)]
    first, second = get_word(following, 0), get_word(following, 1)
    head = second if first.is_a(Category.POSSESSIVE, Category.DETERMINER) else first
    after_head = get_word(following, 2 if head is second else 1)
    has_object = first.is_a(*NOUN_PHRASE_STARTS) and not first.is_a(Category.SUBJECT)
    is_person = (
        head.is_a(Category.OBJECT, Category.TONIC)
        or (head.has(Feature.PERSON) and (head.english.islower() or head.is_a(Category.NAME)))
        or (head.is_a(Category.NAME) and not head.entry)
    )
    return {
        Frame.PERSON: has_object and is_person,
        Frame.PRONOUN: first.is_a(Category.PRONOUN, *PERSONAL_PRONOUNS)
        and not after_head.is_a(*VERBS, *NOUN_PHRASE_STARTS),
        Frame.OBJECT: has_object,
        Frame.TIME: any(word.english in TIME_NOUNS for word in following[:3]),
        Frame.FOOD: head.english.rpartition(" ")[2] in FOOD_NOUNS,
        Frame.APPEARANCE: any(word.english in ("beautiful", "pretty", "ugly") for word in (first, second)),
        Frame.MASS_SUBJECT: not has_object
        and any(word.has(Feature.MASS) or word.english in FOOD_NOUNS for word in words[:index][-2:]),
        Frame.TASK: head.english in TASK_NOUNS,
        Frame.MONEY: any(word.english in MONEY_WORDS for word in words),
        Frame.QUANTITY: first.is_a(Category.NUMBER) or first.has(Feature.INDEFINITE, Feature.QUANTIFIER),
        Frame.INTRANSITIVE: not has_object
        and not _has_relativized_object(words, index)
        and not words[index].has(Feature.PASSIVE)
        and not first.is_a(Category.ADJECTIVE, Category.COMPLEMENTIZER),
        Frame.EMOTION: any(word.english in EMOTION_ADJECTIVES for word in (first, second)),
        Frame.ADJECTIVE: first.is_a(Category.ADJECTIVE, Category.DEGREE, Category.PARTICIPLE),
        Frame.VERB: first.is_a(Category.VERB, Category.COPULA, Category.MARKER),
        Frame.CAUSATIVE: first.is_a(*NOUN_PHRASE_STARTS) and after_head.is_a(Category.VERB, Category.COPULA),
        Frame.CLAUSE: first.is_a(Category.COMPLEMENTIZER, Category.RELATIVE) or first.has(Feature.CONDITIONAL),
        Frame.QUESTION: any(word.is_a(Category.QUESTION) and word.english == "what" for word in words),
        Frame.END: first.is_a(Category.BOUNDARY, Category.SUBORDINATOR, Category.NEGATION, Category.SUBJECT),
    }


def _has_personal_possessor(cursor: Cursor) -> bool:
    """anu di nha pai -> my father's birthday"""
    possessor = cursor[cursor.skip(2, Category.POSSESSIVE)]
    is_specific = cursor[2].is_a(Category.POSSESSIVE, Category.NAME) and possessor.has(Feature.PERSON)
    return cursor[1].lemma == "di" and is_specific and not cursor[-1].is_a(*COUNTERS)


def _has_relativized_object(words: Sequence[Word], verb_index: int) -> bool:
    """bolu ki bu faze -> the cake that you made"""
    cursor = Cursor(words, verb_index)
    offset = -1
    while cursor[offset].is_a(Category.MARKER, Category.NEGATION):
        offset -= 1
    is_relative = cursor[offset].is_a(Category.SUBJECT) and cursor[offset - 1].is_a(Category.RELATIVE)
    return is_relative and cursor[offset - 2].is_a(Category.NOUN) and cursor[offset - 2].lemma != "kuza"
