"""Dates, weekdays and periods relative to today."""

import re
from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.prepositions.structures import RESCHEDULING_VERBS
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import (
    DAY_PART,
    DURATION_NOUNS,
    HOLIDAYS,
    MONTHS,
    MOTION_VERBS,
    PERIOD_NOUNS,
    WEEKDAYS,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

POSSESSOR_DAYS = WEEKDAYS | {"today", "yesterday", "tomorrow", "last night", "tonight"}
# Without "-fera", these are also ordinals.
SHORT_WEEKDAYS = {"sigunda": "Monday", "segunda": "Monday", "kuarta": "Wednesday", "kinta": "Thursday"}
IRREGULAR_ORDINALS = {
    "one": "first",
    "two": "second",
    "three": "third",
    "five": "fifth",
    "eight": "eighth",
    "nine": "ninth",
    "twelve": "twelfth",
    "twenty": "twentieth",
    "thirty": "thirtieth",
}
ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")
ROMAN_NUMERAL = re.compile(f"(?=.)(X{{0,2}})({'|'.join(ROMAN_UNITS)})")
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}


def _get_ordinal(number: str) -> str:
    if number.isdecimal():
        return f"{int(number)}{ORDINAL_SUFFIXES.get(int(number), 'th')}"
    tens, hyphen, units = number.rpartition("-")
    return tens + hyphen + IRREGULAR_ORDINALS.get(units, f"{units}th")


@define_rule(Category.NOUN, Category.NUMBER)
def _convert_date(cursor: Cursor) -> Rewrite:
    """(dia) 5 di julhu (di 1975) -> July 5 (1975)"""
    start = 1 if cursor[0].lemma == "dia" else 0
    day, month = cursor[start], cursor[start + 2]
    if not day.is_a(Category.NUMBER) or cursor[start + 1].lemma != "di" or month.english not in MONTHS:
        return None
    is_subject = cursor[-1].is_a(Category.BOUNDARY) and cursor[start + 3].lemma == "e"
    is_adjunct = start and not is_subject and not cursor[-1].is_a(Category.PREPOSITION, Category.COPULA)
    preposition = [Word(Category.FIXED, "on")] if is_adjunct else []
    day = day if day.copied_unit else convert_word(day, Category.NUMBER, _get_ordinal(day.english))
    day = replace(day, features=day.features - {Feature.PLURAL}) if is_subject else day
    has_year = cursor[start + 3].lemma == "di" and cursor[start + 4].is_a(Category.NUMBER)
    return start + 3 + has_year, [*preposition, month.add_features(Feature.TIME, Feature.SCHEDULED), day]


@define_rule(Category.NOUN, lemmas={"dia"})
def _convert_day_of_month(cursor: Cursor) -> Rewrite:
    """dia sinku -> on the fifth"""
    number = cursor[1]
    number = (
        convert_word(number, Category.NUMBER, "one")
        if number.lemma == "un" and (cursor[2].is_a(Category.BOUNDARY) or cursor[2].lemma == "ti")
        else number
    )
    is_specified = cursor[-1].is_a(*SPECIFIERS) and cursor[-2].english != "turn"
    if not number.is_a(Category.NUMBER) or is_specified or cursor[2].is_a(Category.NOUN):
        return None
    if number.copied_unit and not (number.english.isdecimal() and len(number.english) <= 2):
        return None
    day = f"the {_get_ordinal(number.english)}"
    is_event_date = cursor[-1].is_a(Category.COPULA) and cursor[-2].is_a(Category.NOUN)
    is_adjunct = is_event_date or not cursor[-1].is_a(Category.PREPOSITION, Category.COPULA)
    date = merge_sources(replace(cursor[0], english=f"on {day}" if is_adjunct else day), number)
    if cursor[-1].is_a(Category.BOUNDARY) and cursor[2].lemma == "e":
        return 2, [replace(convert_word(date, Category.PRONOUN, day), lemma="")]
    adverb = convert_word(date, Category.ADVERB, date.english, Feature.TIME, Feature.SCHEDULED)
    if cursor[2].lemma == "di" and not DAY_PART.fullmatch(cursor[3].english):
        return 3, [adverb, replace(convert_word(cursor[2], Category.PREPOSITION, "of"), lemma="")]
    return 2, [adverb]


@define_rule(english=MONTHS | {"month"})
def _shorten_month(cursor: Cursor) -> Rewrite:
    """mes di agostu -> August; agostu di 2004 -> August 2004"""
    if cursor[1].lemma == "di" and cursor[0].english == "month" and cursor[2].english in MONTHS:
        return 3, [cursor[2]]
    is_year = cursor[0].english in MONTHS and cursor[1].lemma == "di" and cursor[2].is_a(Category.NUMBER)
    return (2, [cursor[0]]) if is_year else None


@define_rule(english={"century", "Century"})
def _convert_century(cursor: Cursor) -> Rewrite:
    """sékulu XIX -> 19th century"""
    match = ROMAN_NUMERAL.fullmatch(cursor[1].source)
    if not match:
        return None
    number = 10 * len(match[1]) + ROMAN_UNITS.index(match[2])
    ordinal = f"{number}{ORDINAL_SUFFIXES.get(number, 'th')}"
    return 2, [convert_word(cursor[1], Category.ADJECTIVE, ordinal, Feature.ORDINAL), cursor[0]]


@define_rule(Category.PREPOSITION, Category.NOUN, Category.NAME)
def _convert_relative_period(cursor: Cursor) -> Rewrite:
    """(na) simana pasadu -> last week; mes ki ta ben -> next month"""
    start = 1 if cursor[0].lemma == "na" else 0
    noun, following = cursor[start], cursor.list_words(start + 1, start + 4)
    if noun.english not in PERIOD_NOUNS | HOLIDAYS or cursor[-1].is_a(Category.DETERMINER, Category.POSSESSIVE):
        return None
    has_passed = (following[0].lemma, following[1].lemma) == ("ki", "pasa") and noun.english != "time"
    if has_passed or following[0].source.lower().startswith(("pasad", "pasód", "passad")):
        adverb = convert_word(noun, Category.ADVERB, f"last {noun.english}", Feature.TIME, Feature.PAST)
        return start + 2 + has_passed, [merge_sources(adverb, *following[: 1 + has_passed])]
    following = following if following[1].is_a(Category.MARKER) else following[:2]
    if (following[0].lemma, following[-1].lemma) == ("ki", "ben"):
        adverb = convert_word(noun, Category.ADVERB, f"next {noun.english}", Feature.TIME, Feature.FUTURE)
        return start + 1 + len(following), [merge_sources(adverb, *following)]
    return None


@define_rule(english=WEEKDAYS)
def _convert_weekday(cursor: Cursor) -> Rewrite:
    """sábadu (di noti) -> on Saturday (night)"""
    governors = (Category.PREPOSITION, Category.CONJUNCTION, Category.DETERMINER, Category.POSSESSIVE)
    if cursor[-1].is_a(Category.NUMBER) and cursor[-2].english != "turn":
        return None
    if (
        cursor[-1].english in ("first", "second", "third", "fourth", "last")
        and cursor[1].lemma == "di"
        and cursor[2].english in MONTHS
    ):
        return None
    if cursor[-1].is_a(Category.ADJECTIVE) and not cursor[-2].is_a(Category.NOUN, Category.COPULA):
        return None
    is_predicate = cursor[-1].lemma == "e" and not cursor[-2].is_a(Category.NOUN)
    is_predicate |= cursor[-1].english.endswith((" to", " for", " until", "spend"))
    is_predicate |= cursor[-1].english == "," and cursor[1].english == "or"
    if cursor[-1].is_a(*governors) or is_predicate or cursor[1].lemma == "e" or len(cursor.words) <= 2:
        return None
    day_part, end = _read_day_part(cursor)
    english = f"on {cursor[0].english} {day_part}".strip()
    early_end = 2 + (cursor[1].lemma == "di")
    if not day_part and (cursor[early_end - 1].english in ("early", "dawn", "at dawn")):
        english, end = f"early {english}", early_end
    adverb = convert_word(cursor[0], Category.ADVERB, english, Feature.TIME, Feature.SCHEDULED)
    return end, [merge_sources(adverb, *cursor.list_words(1, end))]


def _read_day_part(cursor: Cursor) -> tuple[str, int]:
    """Return the part of the day after the weekday at the cursor, or "", and the word count with the weekday."""
    end = 3 if cursor[1].lemma == "di" else 2
    day_part = cursor[end - 1].english.removeprefix("at ").removeprefix("in the ")
    day_part = "morning" if end == 3 and cursor[2].lemma == "sedu" else day_part
    return (day_part, end) if DAY_PART.fullmatch(day_part) and day_part != "dawn" else ("", 1)


@define_rule(english=WEEKDAYS)
def _merge_day_part(cursor: Cursor) -> Rewrite:
    """pa sésta-fera di tardi -> for Friday afternoon"""
    day_part, end = _read_day_part(cursor)
    if not cursor[-1].is_a(Category.PREPOSITION) or not day_part:
        return None
    day = replace(cursor[0], english=f"{cursor[0].english} {day_part}").add_features(Feature.TIME)
    return end, [merge_sources(day, *cursor.list_words(1, end))]


@define_rule(Category.ADVERB, english={"next week"})
def _restore_new_date(cursor: Cursor) -> Rewrite:
    """muda runion pa simana ki ta ben -> move the meeting to next week"""
    verb = cursor.find_previous(*VERBS)
    if not cursor[0].source.lower().startswith("pa ") or verb is None:
        return None
    if verb.english in RESCHEDULING_VERBS:
        return 1, [replace(cursor[0], english="to next week")]
    is_booking = cursor[-1].is_a(Category.NOUN, Category.OBJECT) or is_in_class(verb, "booking_verb")
    return (1, [replace(cursor[0], english="for next week")]) if is_booking else None


@define_rule(Category.NOUN, Category.DETERMINER)
def _convert_day_possessor(cursor: Cursor) -> Rewrite:
    """jornal di onti -> yesterday's newspaper"""
    start = 1 if cursor[0].has(Feature.DEFINITE) else 0
    noun, day = cursor[start], cursor[start + 2]
    is_bare = noun.is_a(Category.NOUN) and not cursor[-1].is_a(*SPECIFIERS, Category.ADJECTIVE)
    if is_bare and cursor[start + 1].lemma == "di" and day.english in POSSESSOR_DAYS and noun.english != "day":
        number_features = cursor[0].features & {Feature.PLURAL}
        return start + 3, [convert_word(day, Category.DETERMINER, f"{day.english}'s", *number_features), noun]
    return None


@define_rule(Category.POSSESSIVE, lemmas={"nos", "bu", "nhos"})
def _convert_pronoun_before_time(cursor: Cursor) -> Rewrite:
    """ku nos dumingu -> with us on Sunday"""
    is_time = cursor[1].english in WEEKDAYS or (cursor[1].is_a(*SPECIFIERS) and cursor[2].english in DURATION_NOUNS)
    is_goal = cursor[1].is_a(Category.NAME) or (cursor[0].source == "bo" and is_in_class(cursor[1], "destination"))
    is_place = is_goal and cursor[-2].english in MOTION_VERBS
    is_object = cursor[-1].english == "with" and (is_time or is_place)
    return (1, [replace(cursor[0], category=Category.TONIC)]) if is_object else None


@define_rule(Category.NOUN, lemmas={"dia"})
def _convert_recurring_weekday(cursor: Cursor) -> Rewrite:
    """dia (di) sábadu -> on Saturdays"""
    end = 3 if cursor[1].lemma == "di" else 2
    weekday = cursor[end - 1]
    if weekday.source.lower() in SHORT_WEEKDAYS:
        weekday = convert_word(weekday, Category.NAME, SHORT_WEEKDAYS[weekday.source.lower()], Feature.TIME)
    if weekday.english not in WEEKDAYS or cursor[-1].is_a(*SPECIFIERS):
        return None
    is_habit = end == 3 or any(word.has(Feature.IMPERFECTIVE) for word in cursor.words)
    if not is_habit or cursor[-1].is_a(Category.PREPOSITION):
        return end, [weekday]
    return end, [convert_word(weekday, Category.ADVERB, f"on {weekday.english}s", Feature.HABITUAL)]


@define_rule(english=WEEKDAYS)
def _merge_weekday_pair(cursor: Cursor) -> Rewrite:
    """térsa ku kinta -> on Tuesday and Thursday"""
    if cursor[1].english not in ("with", "and") or cursor[2].english not in WEEKDAYS:
        return None
    preposition = "" if cursor[-1].is_a(Category.PREPOSITION, Category.DETERMINER) else "on "
    english = f"{preposition}{cursor[0].english} and {cursor[2].english}"
    category = Category.NAME if cursor[-1].is_a(Category.DETERMINER) else Category.ADVERB
    return 3, [merge_sources(convert_word(cursor[0], category, english, Feature.TIME), cursor[1], cursor[2])]


@define_rule(Category.ADJECTIVE, english={"next"})
def _convert_next_period(cursor: Cursor) -> Rewrite:
    """viaja prósimu mês -> travel next month"""
    is_adjunct = not cursor[-1].is_a(Category.PREPOSITION, *SPECIFIERS) and not cursor[2].is_a(Category.COPULA)
    is_adjunct |= cursor[-1].lemma == "na" and cursor[1].english != "time"
    if not is_adjunct or cursor[1].english not in PERIOD_NOUNS - {"night"} or cursor[1].has(Feature.PLURAL):
        return None
    adverb = convert_word(cursor[0], Category.ADVERB, f"next {cursor[1].english}", Feature.TIME, Feature.FUTURE)
    return 2, [merge_sources(adverb, cursor[1])]


@define_rule(Category.PRONOUN, lemmas={"kel", "kes"})
def _convert_elliptical_possessor(cursor: Cursor) -> Rewrite:
    """kel di ónti -> yesterday's"""
    time = cursor[2]
    is_time = time.english in POSSESSOR_DAYS or (time.has(Feature.TIME) and time.english.startswith(("last ", "next ")))
    if cursor[1].lemma != "di" or not is_time:
        return None
    return 3, [merge_sources(replace(cursor[0], english=f"{time.english}'s", lemma=""), cursor[1], time)]


@define_rule(lemmas={"di"})
def _convert_calendar_range(cursor: Cursor) -> Rewrite:
    """di sigunda a sábadu -> from Monday to Saturday; di 10 a 15 di agostu -> from August 10 to 15"""
    start, end, month = cursor[1], cursor[3], cursor[5]
    if cursor[2].lemma not in ("a", "ti", "pa"):
        return None
    if start.is_a(Category.NUMBER) and end.is_a(Category.NUMBER) and month.english in MONTHS:
        english = f"from the {_get_ordinal(start.english)} to the {_get_ordinal(end.english)} of {month.english}"
        adverb = convert_word(cursor[0], Category.ADVERB, english, Feature.SCHEDULED)
        return 6, [merge_sources(replace(adverb, lemma=""), *cursor.list_words(1, 6))]
    if not {start.english, end.english} <= WEEKDAYS | MONTHS:
        return None
    adverb = convert_word(cursor[0], Category.ADVERB, f"from {start.english} to {end.english}", Feature.HABITUAL)
    return 4, [merge_sources(replace(adverb, lemma=""), *cursor.list_words(1, 4))]


DATE_RULES = (
    _convert_calendar_range,
    _convert_date,
    _convert_day_of_month,
    _shorten_month,
    _convert_century,
    _convert_relative_period,
    _convert_pronoun_before_time,
    _convert_next_period,
    _convert_elliptical_possessor,
    _merge_weekday_pair,
    _convert_recurring_weekday,
    _convert_weekday,
    _merge_day_part,
    _restore_new_date,
    _convert_day_possessor,
)
