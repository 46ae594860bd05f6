"""Durations of a state or activity that continues, which English says with the perfect and "for"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    COPULA,
    ONGOING_FEATURES,
    VERBS,
    Category,
    Feature,
    Word,
)


def read_duration(quantity: Word, unit: Word) -> list[Word]:
    """Return `quantity` and `unit` as a duration, or []. `unit` may come from the age idiom "years old"."""
    if unit.english.endswith(" old"):
        unit = convert_word(unit, Category.NOUN, unit.english.removesuffix(" old").removesuffix("s"))
    if unit.lemma == "tenpu":
        unit = replace(unit, english="time")
    is_duration = quantity.is_a(Category.NUMBER, Category.DETERMINER) and unit.english in DURATION_NOUNS
    length = {"many": "a long", "few": "a short"}.get(quantity.english) if unit.english == "time" else None
    return [convert_word(quantity, Category.DETERMINER, length) if length else quantity, unit] if is_duration else []


def is_ongoing(clause: list[Word]) -> bool:
    return any(
        word.has(*ONGOING_FEATURES)
        or word.is_a(Category.NEGATION)
        or (word.is_a(Category.ADJECTIVE) and not any(each.is_a(Category.VERB) for each in clause[:index]))
        for index, word in enumerate(clause)
    )


@define_rule(Category.ADVERB)
def _convert_time_without_event(cursor: Cursor) -> Rewrite:
    """dja ten txeu ténpu ki N ka odja-bu -> I have not seen you for a long time"""
    if not cursor[0].english.endswith(" ago"):
        return None
    english = f"for {cursor[0].english.removesuffix(' ago')}".replace("for long", "for a long time")
    duration = convert_word(cursor[0], Category.ADVERB, english, Feature.DURATION)
    if any(word.has(Feature.PROGRESSIVE) and not word.has(Feature.PAST) for word in cursor.list_clause_before()):
        return 1, [duration]
    start = cursor.skip(1, Category.RELATIVE)
    clause = cursor.list_words_until(start, Category.BOUNDARY)
    if start == 1 and not (cursor[1].is_a(Category.SUBJECT) and any(word.is_a(Category.NEGATION) for word in clause)):
        return None
    return start + len(clause), [*clause, duration if is_ongoing(clause) else cursor[0]]


@define_rule(*VERBS)
def _convert_ongoing_duration(cursor: Cursor) -> Rewrite:
    """dja N ten dos óra ta spera -> I have been waiting for two hours"""
    amount, following = read_duration(cursor[1], cursor[2]), cursor[3]
    is_perfect = cursor[-1].has(Feature.PERFECT)
    has_subject = cursor[-1 - is_perfect].is_a(Category.SUBJECT, Category.NOUN, Category.NAME)
    has_subject &= not cursor[-2 - is_perfect].is_a(Category.PREPOSITION)
    is_activity = following.has(Feature.IMPERFECTIVE) and cursor[4].is_a(Category.VERB)
    is_stay = following.lemma in ("na", "li", "la") and (
        cursor[-2].has(Feature.PERFECT) or is_perfect or cursor[2].english.startswith("year")
    )
    is_stay |= following.english == "in front of" or (following.lemma == "ku" and is_in_class(cursor[4], "illness"))
    is_stay |= following.lemma == "li" and cursor[4].is_a(Category.BOUNDARY) and cursor[2].english != "hour"
    is_single_period = cursor[1].lemma == "un" and cursor[2].english in ("day", "week")
    is_state = following.english.endswith("ed") and not is_single_period
    is_stay |= following.is_a(Category.ADJECTIVE) and (is_state or is_in_class(following, "clause_depictive_adjective"))
    is_elapsed = cursor[0].source.lower().startswith(("ten", "tem")) or (cursor[0].source == "sta" and is_activity)
    if not amount or not has_subject or not is_elapsed or not (is_activity or is_stay):
        return None
    predicate = cursor.list_words_until(3 + is_activity, Category.BOUNDARY, Category.SUBORDINATOR, Category.CONJUNCTION)
    auxiliary = convert_word(following, Category.MARKER, "", Feature.PROGRESSIVE) if is_activity else COPULA
    duration = replace(convert_word(cursor[0], Category.PREPOSITION, "for", Feature.DURATION), lemma="")
    return 3 + is_activity + len(predicate), [auxiliary, *predicate, duration, *amount]


@define_rule(Category.VERB, lemmas={"ten"})
def _convert_subject_duration(cursor: Cursor) -> Rewrite:
    """el ten dôs mês ki (el) ka paga -> he has not paid for two months"""
    amount = read_duration(cursor[1], cursor[2])
    start = cursor.skip(4, Category.SUBJECT)
    has_subject = cursor[-1].is_a(Category.SUBJECT, Category.NOUN, Category.NAME)
    if not amount or not has_subject or not cursor[3].is_a(Category.RELATIVE):
        return None
    if not cursor[start].is_a(Category.NEGATION):
        return None
    predicate = cursor.list_words_until(start, Category.BOUNDARY, Category.CONJUNCTION)
    duration = replace(convert_word(cursor[0], Category.PREPOSITION, "for", Feature.DURATION), lemma="")
    return start + len(predicate), [*predicate, duration, *amount]


@define_rule(Category.VERB, Category.COPULA, lemmas={"ten", "sta"})
def _convert_deprivation(cursor: Cursor) -> Rewrite:
    """N sta três dia sen durmi -> I haven't slept for three days; ten dôs dia sen agu -> there has been no water"""
    amount = read_duration(cursor[1], cursor[2])
    is_present = not cursor[0].has(Feature.PAST) and not cursor[-1].has(Feature.IMPERFECTIVE)
    follows_verb_or_negation = any(word.is_a(*VERBS, Category.NEGATION) for word in cursor.list_clause_before())
    if not amount or cursor[3].lemma != "sen" or not is_present or follows_verb_or_negation:
        return None
    rest = cursor.list_words_until(4, *CLAUSE_OPENERS, Category.CONJUNCTION)
    verb = [] if cursor[4].is_a(*VERBS) else [convert_word(cursor[0], Category.VERB, "have", Feature.STATIVE)]
    negation = replace(convert_word(cursor[3], Category.NEGATION, "not"), lemma="ka")
    duration = Word(Category.PREPOSITION, "for", features=frozenset({Feature.DURATION}))
    return 4 + len(rest), [negation, *(replace(word, lemma="ten") for word in verb), *rest, duration, *amount]


ONGOING_DURATION_RULES = (
    _convert_time_without_event,
    _convert_ongoing_duration,
    _convert_subject_duration,
    _convert_deprivation,
)
