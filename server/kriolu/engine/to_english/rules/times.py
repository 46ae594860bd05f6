"""Times of day and rates."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import choose_indefinite_article
from kriolu.engine.to_english.rules.clock import CLOCK_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
    WEEKDAYS,
)
from kriolu.engine.to_english.words import (
    ONGOING_FEATURES,
    PERFECT_MARKER,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

RATE_NOUNS = DURATION_NOUNS | {"second", "person"}
TIME_OF_DAY_ADVERBS = {"morning": "in the morning", "noon": "at noon", "midnight": "at midnight"}


@define_rule(Category.ADVERB, english={"tonight", "then"})
def _convert_relative_adverb(cursor: Cursor) -> Rewrite:
    """N sunha es noti -> I dreamed last night; ti dipôs -> until later"""
    word = cursor[0]
    if word.source.lower() in ("dipôs", "dipos", "dpos") and cursor.index > 0 and cursor[1].is_a(Category.BOUNDARY):
        return 1, [convert_word(word, Category.ADVERB, "later", Feature.SCHEDULED)]
    has_subject = any(each.is_a(Category.SUBJECT) for each in cursor.words)
    is_completed = has_subject and not any(each.has(*ONGOING_FEATURES) for each in cursor.words)
    if word.source.lower() == "es noti" and is_completed:
        return 1, [convert_word(word, Category.ADVERB, "last night", Feature.TIME, Feature.PAST)]
    return None


@define_rule(Category.PREPOSITION, lemmas={"pur", "pa"})
def _convert_rate(cursor: Cursor) -> Rewrite:
    """tres bês pur dia -> three times a day"""
    unit, previous = cursor[1].english, cursor[-1]
    is_counted = previous.is_a(Category.NOUN, Category.ADVERB) and cursor[-2].is_a(Category.NUMBER)
    is_counted |= previous.english in ("once", "twice", "how many times")
    is_asked = any(word.english.startswith(("how m", "what time")) for word in cursor.words_before)
    is_rate = is_counted or (cursor[0].lemma == "pur" and (is_asked or not previous.is_a(*VERBS)))
    if not is_rate or unit not in RATE_NOUNS:
        return None
    english = f"per {unit}" if unit in ("person", "night", "hour") else f"{choose_indefinite_article(unit)} {unit}"
    rate = replace(convert_word(cursor[0], Category.ADVERB, english, Feature.HABITUAL), lemma="pur")
    if previous.is_a(Category.QUESTION) and cursor[2].is_a(Category.RELATIVE):
        rest = cursor.list_words_until(2, Category.BOUNDARY)
        return 2 + len(rest), [*rest, merge_sources(rate, cursor[1])]
    return 2, [merge_sources(rate, cursor[1])]


@define_rule(Category.QUESTION, english={"what time"})
def _convert_hours_question(cursor: Cursor) -> Rewrite:
    """kantu óra ki bu ta trabadja pur dia? -> how many hours do you work a day?"""
    is_duration = any(word.lemma in ("pur", "dura", "dimora", "falta") for word in cursor.words_after)
    is_quantity = cursor[0].source.lower().startswith(("kant", "kont", "tont"))
    return (1, [replace(cursor[0], english="how many hours")]) if is_duration and is_quantity else None


@define_rule(Category.PREPOSITION, lemmas={"dentu di", "dali", "pur", "duranti"})
def _convert_duration_preposition(cursor: Cursor) -> Rewrite:
    """dentu di dos dia -> in two days; duranti dos dia -> for two days"""
    if not cursor[1].is_a(Category.NUMBER, Category.DETERMINER) or cursor[2].english not in DURATION_NOUNS:
        return None
    if cursor[0].lemma in ("dentu di", "dali"):
        return 1, [convert_word(cursor[0], Category.PREPOSITION, "in", Feature.FUTURE)]
    return (1, [replace(cursor[0], english="for")]) if not cursor[1].has(Feature.DEFINITE) else None


@define_rule(english={"only", "only now"})
def _convert_only_now(cursor: Cursor) -> Rewrite:
    """sô gósi ki N odja -> I have only just seen"""
    end = 1 if cursor[0].english == "only now" else 2
    start = cursor.skip(end, Category.RELATIVE)
    if (
        not cursor[end - 1].english.endswith("now")
        or not cursor[start].is_a(Category.SUBJECT)
        or not cursor[start + 1].is_a(*VERBS)
    ):
        return None
    adverb = merge_sources(
        convert_word(cursor[0], Category.ADVERB, "only just", Feature.PREVERBAL), *cursor.list_words(1, end)
    )
    return start + 1, [cursor[start], PERFECT_MARKER, adverb]


@define_rule(Category.NOUN, english=TIME_OF_DAY_ADVERBS)
def _convert_time_of_day(cursor: Cursor) -> Rewrite:
    """el ta volta meiudia -> he will come back at noon"""
    previous = cursor[-1]
    is_governed = previous.is_a(Category.PREPOSITION, Category.COPULA, *SPECIFIERS) or previous.english in (
        "spend",
        "good",
    )
    is_modified = cursor[1].is_a(Category.ADJECTIVE, Category.COPULA, Category.RELATIVE) or cursor[1].lemma == "di"
    if (
        is_governed
        or is_modified
        or previous.english in WEEKDAYS
        or not any(word.is_a(*VERBS) for word in cursor.words)
    ):
        return None
    return 1, [convert_word(cursor[0], Category.ADVERB, TIME_OF_DAY_ADVERBS[cursor[0].english])]


@define_rule(Category.NOUN, english={"kilo", "liter", "meter", "dozen", "night", "hour", "day", "month"})
def _convert_unit_price(cursor: Cursor) -> Rewrite:
    """duzentus skudu kilu -> two hundred escudos per kilo"""
    is_price = cursor[-1].english in ("escudo", "euro", "dollar") and cursor[1].is_a(Category.BOUNDARY)
    return (1, [convert_word(cursor[0], Category.ADVERB, f"per {cursor[0].english}")]) if is_price else None


@define_rule(Category.QUESTION, english={"how much"})
def _convert_time_limit_question(cursor: Cursor) -> Rewrite:
    """desdi kantu? -> since when?"""
    is_time = cursor[-1].lemma == "desdi" and not cursor[1].is_a(Category.NOUN)
    return (1, [convert_word(cursor[0], Category.QUESTION, "when")]) if is_time else None


@define_rule(english={"here"})
def _convert_delay_from_now(cursor: Cursor) -> Rewrite:
    """li a vinti minutu -> in twenty minutes"""
    if cursor[1].lemma != "a" or cursor[3].english not in DURATION_NOUNS:
        return None
    start = merge_sources(cursor[0], cursor[1])
    return 2, [replace(convert_word(start, Category.PREPOSITION, "in", Feature.FUTURE), lemma="dali")]


@define_rule(english={"inside"})
def _convert_delay_adverb(cursor: Cursor) -> Rewrite:
    """(la) dentu sinku minutu -> (there) in five minutes"""
    if not cursor[1].is_a(Category.NUMBER) or cursor[2].english not in DURATION_NOUNS:
        return None
    place = [Word(Category.ADVERB, "there")] if cursor[0].source.lower().startswith("la ") else []
    return 1, [*place, convert_word(cursor[0], Category.PREPOSITION, "in", Feature.FUTURE)]


TIME_RULES = (
    _convert_relative_adverb,
    _convert_delay_from_now,
    _convert_delay_adverb,
    _convert_rate,
    *CLOCK_RULES,
    _convert_hours_question,
    _convert_time_limit_question,
    _convert_duration_preposition,
    _convert_only_now,
    _convert_time_of_day,
    _convert_unit_price,
)
