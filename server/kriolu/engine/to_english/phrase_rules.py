"""Rewrite rules inside noun and adjective phrases: demonstratives, numbers, dates, comparison and reflexives."""

import re
from dataclasses import replace
from itertools import pairwise, takewhile

from kriolu.engine.to_english.inflection import derive_adverb
from kriolu.engine.to_english.pronouns import get_reflexive_form, is_same_person
from kriolu.engine.to_english.rewriting import Cursor, Rewrite, Rule, merge_words
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    NOUN_PHRASE_STARTS,
    PERSONAL_PRONOUNS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

MAX_CONVERSATION_LENGTH = 10
NOUN_PHRASE_PARTS = (Category.NOUN, Category.ADJECTIVE, Category.NUMBER, Category.NAME)
DEMONSTRATIVES = {("li", False): "this", ("li", True): "these", ("la", False): "that", ("la", True): "those"}
COMPARATIVE_WORDS = frozenset({"more", "less", "better", "worse", "bigger", "larger", "smaller", "greater"})
MONTHS = frozenset(
    {"January", "February", "March", "April", "May", "June", "July", "August", "September", "October"}
    | {"November", "December"}
)
WEEKDAYS = frozenset({"Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"})
PERIOD_NOUNS = frozenset({"week", "month", "year", "weekend", "night", "summer", "winter", "time"}) | WEEKDAYS
EVERY_NOUNS = PERIOD_NOUNS | {"day", "morning", "afternoon"}
WHOLE_NOUNS = frozenset({"family", "world", "body", "house", "city", "life", "truth", "neighborhood", "planet"})
FAMILY_NAMES = {
    "mother": "Mom",
    "mom": "Mom",
    "father": "Dad",
    "dad": "Dad",
    "grandma": "Grandma",
    "grandpa": "Grandpa",
}
DURATION_NOUNS = frozenset({"minute", "hour", "day", "week", "month", "year", "time", "night", "century", "decade"})
RATE_NOUNS = DURATION_NOUNS | {"second", "person"}
PUNCTUAL_VERBS = frozenset(
    {"txiga", "sai", "kumesa", "abri", "fitxa", "korda", "ben", "deta", "kaba", "bai", "volta", "labanta", "txoma"}
    | {"kontra", "djanta", "almosa", "parti", "buska"}
)
ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")
ROMAN_NUMERAL = re.compile(f"(X{{0,2}})({'|'.join(ROMAN_UNITS)})")
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd"}
DAY_PART = re.compile("morning|afternoon|evening|night|dawn")
# With these verbs, a possessive and "kabésa" is the literal head.
BODY_VERBS = frozenset({"hurt", "wash", "hit", "raise", "lift", "shake", "turn", "lower", "cover", "scratch", "put"})


def _merge_demonstrative(cursor: Cursor) -> Rewrite:
    """kel kaza li -> this house"""
    if not cursor[0].is_a(Category.DETERMINER) or cursor[0].lemma not in ("kel", "kes", "es"):
        return None
    end = cursor.skip(1, *NOUN_PHRASE_PARTS)
    if cursor[end].lemma == "di" and cursor[end + 1].is_a(Category.NOUN) and cursor[end + 2].lemma in ("li", "la"):
        end += 2
    if end > 1 and cursor[end].lemma not in ("li", "la") and cursor[0].english == "the":
        # Unmodified "kel" points at something in conversation, and only refers back in longer prose.
        is_deictic = len(cursor.words) <= MAX_CONVERSATION_LENGTH and cursor[end].lemma not in ("ki", "di")
        is_deictic &= cursor[1].is_a(Category.NOUN) and not cursor[end].is_a(Category.DEGREE, Category.SUBJECT)
        return (
            (1, [replace(cursor[0], english=DEMONSTRATIVES["la", cursor[0].has(Feature.PLURAL)])])
            if is_deictic
            else None
        )
    if end == 1 or cursor[end].lemma not in ("li", "la"):
        return None
    english = DEMONSTRATIVES[cursor[end].lemma, cursor[0].has(Feature.PLURAL)]
    return end + 1, [merge_words(cursor[0], english, cursor[end]), *cursor.list_words(1, end)]


def _merge_tens_and_units(cursor: Cursor) -> Rewrite:
    """vinti y dos -> twenty-two"""
    offset = 2 if cursor[1].lemma == "y" else 1
    units = cursor[offset]
    is_unit = units.is_a(Category.NUMBER) and not units.copied_unit and not units.has(Feature.TENS, Feature.SCALE)
    if cursor[0].has(Feature.TENS) and (is_unit or units.lemma == "un"):
        english = f"{cursor[0].english}-{'one' if units.lemma == 'un' else units.english}"
        return offset + 1, [merge_words(cursor[0], english, *cursor.list_words(1, offset + 1))]
    if cursor[0].has(Feature.SCALE) and not cursor[-1].is_a(Category.NUMBER, Category.DETERMINER):
        is_plural = "s" in cursor[0].source.partition(" ")[0][-1:]
        return 1, [replace(cursor[0], english=f"{cursor[0].english}s of" if is_plural else f"a {cursor[0].english}")]
    return None


def _convert_clock_time(cursor: Cursor) -> Rewrite:
    """(na) tres óra (y meia) -> at three o'clock, at three thirty"""
    is_number = cursor[0].is_a(Category.NUMBER) or cursor[0].lemma == "un"
    if not is_number or cursor[1].lemma != "ora":
        return None
    previous = cursor[-1]
    has_day_part = any(DAY_PART.search(word.english) for word in cursor.list_words(2, 4))
    has_preposition = previous.lemma in ("na", "a", "ti", "pa", "antis di", "dipos di", "desdi")
    follows_event = previous.is_a(Category.VERB, Category.ADVERB, Category.OBJECT, Category.NOUN, Category.NAME)
    is_punctual = any(word.lemma in PUNCTUAL_VERBS for word in cursor.words_before) and cursor[2].lemma != "di"
    if not (has_preposition or previous.lemma == "e" or (follows_event and (has_day_part or is_punctual))):
        return None
    has_half = cursor[2].lemma == "y" and cursor[3].source.lower() in ("meia", "meiu")
    hour = replace(cursor[0], category=Category.NUMBER, english=cursor[0].english if cursor[0].lemma != "un" else "one")
    suffix = replace(merge_words(cursor[1], "thirty" if has_half else "o'clock"), category=Category.FIXED)
    preposition = [Word(Category.FIXED, "at")] if follows_event else []
    return 4 if has_half else 2, [*preposition, hour.add_features(Feature.TIME), suffix]


def _convert_date(cursor: Cursor) -> Rewrite:
    """(dia) 5 di julhu (di 1975) -> July 5 (1975)"""
    start = 1 if cursor[0].lemma == "dia" else 0
    day, month = cursor[start], cursor[start + 2]
    if day.is_a(Category.NUMBER) and cursor[start + 1].lemma == "di" and month.english in MONTHS:
        needs_preposition = start and not cursor[-1].is_a(Category.PREPOSITION, Category.COPULA)
        preposition = [Word(Category.FIXED, "on")] if needs_preposition else []
        has_year = cursor[start + 3].lemma == "di" and cursor[start + 4].is_a(Category.NUMBER)
        return start + 3 + has_year, [*preposition, month.add_features(Feature.TIME), day]
    if cursor[0].english.lower() == "century" and (century := _read_century(cursor[1])):
        return 2, [
            replace(cursor[1], category=Category.ADJECTIVE, english=century).add_features(Feature.ORDINAL),
            cursor[0],
        ]
    if cursor[0].english in MONTHS and cursor[1].lemma == "di" and cursor[2].is_a(Category.NUMBER):
        return 2, [cursor[0]]
    return None


def _read_century(numeral: Word) -> str | None:
    """XIX -> 19th"""
    match = ROMAN_NUMERAL.fullmatch(numeral.source)
    if not match or not numeral.source:
        return None
    number = 10 * len(match[1]) + ROMAN_UNITS.index(match[2])
    return f"{number}{'th' if number in (11, 12, 13) else ORDINAL_SUFFIXES.get(number % 10, 'th')}"


def _convert_manner(cursor: Cursor) -> Rewrite:
    """di manera kláru -> clearly"""
    end = cursor.skip(2, Category.DEGREE)
    if (
        cursor[0].lemma == "di"
        and cursor[1].lemma in ("manera", "forma", "modu")
        and cursor[end].is_a(Category.ADJECTIVE)
    ):
        adverb = replace(cursor[end], category=Category.ADVERB, english=derive_adverb(cursor[end].english))
        return end + 1, [*cursor.list_words(2, end), adverb]
    return None


def _convert_quantifier(cursor: Cursor) -> Rewrite:
    """tudu dia -> every day; tudu família -> the whole family; so un -> only one"""
    is_floating = cursor[-1].is_a(Category.COPULA) and not cursor[cursor.skip(1, Category.ADJECTIVE)].is_a(
        *NOUN_PHRASE_STARTS
    )
    if cursor[0].english == "all" and cursor[0].is_a(Category.DETERMINER) and is_floating:
        return 1, [replace(cursor[0], category=Category.ADVERB)]
    if cursor[0].english == "all" and cursor[0].is_a(Category.DETERMINER) and not cursor[1].has(Feature.PLURAL):
        singular = replace(cursor[0], features=frozenset({Feature.QUANTIFIER}))
        if cursor[1].english in EVERY_NOUNS or cursor[1].english in WHOLE_NOUNS:
            return 1, [replace(singular, english="every" if cursor[1].english in EVERY_NOUNS else "the whole")]
    if cursor[0].english == "all" and cursor[0].is_a(Category.DETERMINER) and cursor[1].is_a(Category.POSSESSIVE):
        return 1, [replace(cursor[0], features=frozenset({Feature.QUANTIFIER}))]
    if cursor[0].english == "more" and cursor[1].is_a(Category.NUMBER) and cursor[2].is_a(Category.NOUN):
        return 2, [cursor[1], replace(cursor[0], category=Category.DETERMINER)]
    if cursor[0].english == "how much" and cursor[1].is_a(Category.NOUN) and not cursor[1].has(Feature.MASS):
        return 1, [cursor[0].add_features(Feature.PLURAL)]
    if cursor[0].english == "only" and cursor[1].lemma == "un" and not cursor[-1].is_a(Category.COPULA):
        return 2, [cursor[0], replace(cursor[1], category=Category.NUMBER, english="one", features=frozenset())]
    return None


def _convert_relative_period(cursor: Cursor) -> Rewrite:
    """simana pasadu -> last week; mes ki ta ben -> next month; sábadu -> on Saturday"""
    start = 1 if cursor[0].lemma == "na" else 0
    noun = cursor[start]
    if noun.english not in PERIOD_NOUNS or cursor[-1].is_a(Category.DETERMINER, Category.POSSESSIVE):
        return None
    following = [word.lemma for word in cursor.list_words(start + 1, start + 4)]
    adverb = replace(noun, category=Category.ADVERB)
    if cursor[start + 1].source.lower().startswith(("pasad", "pasód", "passad")):
        words = [
            merge_words(adverb, f"last {noun.english}", cursor[start + 1]).add_features(Feature.TIME, Feature.PAST)
        ]
        return start + 2, words
    if following == ["ki", "ta", "ben"]:
        word = merge_words(adverb, f"next {noun.english}", *cursor.list_words(start + 1, start + 4))
        return start + 4, [word.add_features(Feature.TIME, Feature.FUTURE)]
    is_adjunct = not cursor[-1].is_a(Category.PREPOSITION, Category.COPULA, Category.CONJUNCTION, Category.ADJECTIVE)
    if noun.english in WEEKDAYS and not start and is_adjunct and not cursor[1].is_a(Category.COPULA):
        day_part = DAY_PART.search(
            " ".join(word.english for word in cursor.list_words(1, 2 + (cursor[1].lemma == "di")))
        )
        day = replace(adverb, english=f"on {noun.english} {day_part[0] if day_part else ''}".strip())
        return 1 + (1 + (cursor[1].lemma == "di") if day_part else 0), [
            day.add_features(Feature.TIME, Feature.SCHEDULED)
        ]
    return None


def _convert_comparison(cursor: Cursor) -> Rewrite:
    """más grandi ki -> bigger than; tan grandi sima -> as big as"""
    word = cursor[0]
    if word.english == "so" and word.is_a(Category.DEGREE) and cursor[2].lemma in ("sima", "komu", "kantu"):
        return 3, [replace(word, english="as"), cursor[1], replace(cursor[2], category=Category.FIXED, english="as")]
    if word.lemma not in ("ki", "di ki") and word.source.lower() != "k":
        return None
    has_comparative = any(each.english in COMPARATIVE_WORDS for each in cursor.list_words(-5, 0))
    is_standard = not cursor[cursor.skip(1, *NOUN_PHRASE_STARTS)].is_a(*PREDICATE_STARTS) or word.lemma == "di ki"
    if has_comparative and is_standard:
        return 1 + (cursor[1].lemma == "di"), [
            replace(word, category=Category.PREPOSITION, english="than", lemma="di ki")
        ]
    if word.english == "than":
        return 1, [replace(word, category=Category.COMPLEMENTIZER, english="that")]
    return None


def _convert_reflexive(cursor: Cursor) -> Rewrite:
    """el mata se kabésa -> he killed himself; mi própi -> myself"""
    word = cursor[0]
    if word.is_a(Category.POSSESSIVE) and cursor[1].lemma == "kabesa" and not cursor[2].is_a(*PREDICATE_STARTS):
        verb = next((each for each in reversed(cursor.words_before) if each.is_a(*VERBS)), None)
        subject = next((each for each in reversed(cursor.words_before) if each.is_a(Category.SUBJECT)), word)
        if verb and verb.english not in BODY_VERBS and is_same_person(subject, word) and cursor[-1].lemma != "na":
            return 2, [replace(merge_words(word, get_reflexive_form(word), cursor[1]), category=Category.PRONOUN)]
    if (
        word.is_a(*PERSONAL_PRONOUNS)
        and cursor[1].lemma == "so"
        and cursor[-1].is_a(*VERBS, Category.ADVERB, Category.NOUN, Category.CONJUNCTION, Category.NAME)
    ):
        if not word.is_a(Category.OBJECT) and not cursor[2].is_a(*PREDICATE_STARTS):
            return 2, [replace(merge_words(word, "alone", cursor[1]), category=Category.ADVERB)]
    if word.lemma == "so" and cursor[-1].is_a(*VERBS) and cursor[1].is_a(Category.BOUNDARY):
        return 1, [replace(word, english="alone", features=frozenset())]
    if word.is_a(*PERSONAL_PRONOUNS) and cursor[1].lemma in ("me", "propi", "mesmu"):
        reflexive = replace(cursor[1], category=Category.ADVERB, english=get_reflexive_form(word), features=frozenset())
        return 2, [word, reflexive] if cursor[-1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) else [reflexive]
    return None


def _convert_exclamation(cursor: Cursor) -> Rewrite:
    """ki kaza bunitu! -> what a beautiful house!; ki sabi! -> how nice!"""
    if (
        cursor[0].lemma != "ki"
        or not cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE)
        or cursor.words[-1].english[:1] == "?"
    ):
        return None
    end = cursor.skip(1, Category.NOUN, Category.ADJECTIVE, Category.DEGREE)
    if end == 1 or not cursor[end].is_a(Category.BOUNDARY):
        return None
    noun = next((word for word in cursor.list_words(1, end) if word.is_a(Category.NOUN)), None)
    opener = replace(cursor[0], category=Category.FIXED, english="what" if noun else "how")
    needs_article = noun is not None and not noun.has(Feature.MASS, Feature.PLURAL)
    return 1, [
        opener,
        *([Word(Category.DETERMINER, "a", features=frozenset({Feature.INDEFINITE}))] if needs_article else []),
    ]


def _convert_day_possessor(cursor: Cursor) -> Rewrite:
    """jornal di onti -> yesterday's newspaper"""
    is_bare_noun = cursor[0].is_a(Category.NOUN) and not cursor[-1].is_a(
        Category.DETERMINER, Category.POSSESSIVE, Category.NUMBER, Category.ADJECTIVE
    )
    if is_bare_noun and cursor[1].lemma == "di" and cursor[2].english in ("today", "yesterday", "tomorrow"):
        day = replace(cursor[2], category=Category.DETERMINER, english=f"{cursor[2].english}'s", features=frozenset())
        return 3, [day, cursor[0]]
    return None


def _convert_title(cursor: Cursor) -> Rewrite:
    """tia Ana -> Aunt Ana; mai sta dretu -> Mom is fine"""
    word = cursor[0]
    if not word.is_a(Category.NOUN) or not word.has(Feature.PERSON) or word.has(Feature.PLURAL):
        return None
    if cursor[-1].is_a(Category.POSSESSIVE, Category.DETERMINER, Category.NUMBER, Category.ADJECTIVE, Category.COPULA):
        return None
    if cursor[1].is_a(Category.NAME) and not cursor[1].entry:
        return 1, [replace(word, category=Category.NAME, english=word.english.title())]
    is_unmodified = not cursor[1].is_a(Category.ADJECTIVE) and cursor[1].lemma not in ("di", "ki")
    if word.english in FAMILY_NAMES and is_unmodified and cursor[-1].english not in ("have", "without", "as", "like"):
        return 1, [replace(word, category=Category.NAME, english=FAMILY_NAMES[word.english])]
    return None


def _convert_correlative(cursor: Cursor) -> Rewrite:
    """kantu más sedu, midjor -> the earlier, the better"""
    is_comparative = cursor[1].english in COMPARATIVE_WORDS
    has_opener = any(
        first.lemma == "kantu" and second.english in COMPARATIVE_WORDS
        for first, second in pairwise(cursor.words_before)
    )
    if is_comparative and cursor[0].lemma == "kantu":
        return 1, [replace(cursor[0], category=Category.FIXED, english="the")]
    return (
        (1, [cursor[0], Word(Category.FIXED, "the")])
        if is_comparative and has_opener and cursor[0].english == ","
        else None
    )


def _convert_comitative(cursor: Cursor) -> Rewrite:
    """mi ku bo -> you and I; nha mai ku nha pai -> my mother and my father"""
    if cursor[0].english != "with" or not cursor[-1].is_a(Category.NOUN, Category.NAME, Category.TONIC):
        return None
    end = cursor.skip(1, Category.POSSESSIVE, Category.DETERMINER, Category.NOUN, Category.NAME, Category.TONIC)
    sides = (cursor[-1], cursor[end - 1])
    are_people = all(side.has(Feature.PERSON) or side.is_a(Category.NAME, Category.TONIC) for side in sides)
    start = -2 if cursor[-2].is_a(Category.POSSESSIVE, Category.DETERMINER) else -1
    is_subject = cursor[start - 1].is_a(*CLAUSE_OPENERS) and cursor[end].is_a(*PREDICATE_STARTS, Category.SUBJECT)
    are_people |= is_subject and sides[0].is_a(Category.TONIC)
    is_parallel = cursor[-2].is_a(Category.POSSESSIVE) and cursor[-2].lemma == cursor[1].lemma
    is_pair = cursor[-3].lemma == "entri" or cursor[-2].lemma == "entri" or sides[0].category is sides[1].category
    are_bare = end == 2 and start == -1 and not any(side.has(Feature.PERSON) for side in sides)
    if (
        ((are_people or are_bare) and is_subject)
        or is_parallel
        or (is_pair and are_people)
        or cursor[start - 1].lemma == "entri"
    ):
        return 1, [replace(cursor[0], category=Category.CONJUNCTION, english="and", lemma="y")]
    return None


def _convert_elapsed_time(cursor: Cursor) -> Rewrite:
    """dentu di dos dia, dali dos dia -> in two days"""
    has_duration = cursor[1].is_a(Category.NUMBER, Category.DETERMINER) and cursor[2].english in DURATION_NOUNS
    if cursor[0].lemma in ("pur", "pa") and cursor[1].english in RATE_NOUNS and cursor[-1].is_a(Category.NOUN):
        if cursor[0].lemma == "pur" or cursor[-2].is_a(Category.NUMBER):
            rate = merge_words(cursor[0], f"per {cursor[1].english}", cursor[1])
            return 2, [replace(rate, category=Category.ADVERB).add_features(Feature.HABITUAL)]
    if has_duration and cursor[0].lemma in ("dentu di", "dali"):
        return 1, [replace(cursor[0], english="in").add_features(Feature.FUTURE)]
    if has_duration and cursor[0].lemma in ("pur", "duranti") and cursor[1].is_a(Category.NUMBER):
        return 1, [replace(cursor[0], english="for")]
    return None


def _convert_time_since(cursor: Cursor) -> Rewrite:
    """N mora li dja ten dos anu -> I have lived here for two years; el bai dja ten dos anu -> he went two years ago"""
    if cursor[0].english.endswith(" ago") and cursor[1].is_a(Category.RELATIVE):
        rest = list(takewhile(lambda word: not word.is_a(Category.BOUNDARY), cursor.words_after[1:]))
        duration = replace(
            cursor[0], english=f"for {cursor[0].english.removesuffix(' ago')}", features=frozenset({Feature.DURATION})
        )
        return 2 + len(rest), [*rest, duration]
    start = 1 if cursor[0].has(Feature.PERFECT) else 0
    verb, unit = cursor[start], cursor[start + 2]
    is_age = unit.english.endswith(" old")
    has_duration = cursor[start + 1].is_a(Category.NUMBER, Category.DETERMINER) and unit.english in DURATION_NOUNS
    if not verb.source.lower().startswith(("ten", "tem", "faze")) or not (is_age or has_duration):
        return None
    if is_age:
        unit = replace(unit, category=Category.NOUN, english=unit.english.removesuffix(" old").removesuffix("s"))
    amount = [cursor[start + 1], unit]
    clause = list(
        takewhile(lambda word: not word.is_a(*CLAUSE_OPENERS, Category.CONJUNCTION), cursor.words_before[::-1])
    )
    main_verb = next((word for word in clause if word.is_a(*VERBS)), None)
    if main_verb is None and not clause and cursor[start + 3].is_a(Category.RELATIVE):
        since = replace(
            verb, category=Category.PREPOSITION, english="for", lemma="", features=frozenset({Feature.DURATION})
        )
        rest = list(takewhile(lambda word: not word.is_a(Category.BOUNDARY), cursor.words_after[start + 3 :]))
        return start + 4 + len(rest), [*rest, since, *amount]
    if main_verb is None or cursor[-1].is_a(Category.SUBJECT, Category.MARKER):
        return None
    if any(
        word.has(Feature.STATIVE, Feature.IMPERFECTIVE, Feature.PROGRESSIVE) or word.lemma == "ka" for word in clause
    ):
        since = replace(
            verb, category=Category.PREPOSITION, english="for", lemma="", features=frozenset({Feature.DURATION})
        )
        return start + 3, [since, *amount]
    return start + 3, [
        *amount,
        replace(verb, category=Category.ADVERB, english="ago", features=frozenset({Feature.PAST})),
    ]


def _convert_excess(cursor: Cursor) -> Rewrite:
    """kenti dimás -> too hot; fáxi fáxi -> very fast"""
    if cursor[0].is_a(Category.ADJECTIVE, Category.ADVERB) and not cursor[-1].is_a(Category.DEGREE):
        if cursor[1].english == "too much" or (cursor[1].english == "a lot" and cursor[0].is_a(Category.ADJECTIVE)):
            english = "too" if cursor[1].english == "too much" else "very"
            return 2, [replace(cursor[1], category=Category.DEGREE, english=english), cursor[0]]
        if cursor[0].source == cursor[1].source:
            return 2, [replace(cursor[0], category=Category.DEGREE, english="very"), cursor[0]]
    return None


PHRASE_RULES: tuple[Rule, ...] = (
    _merge_tens_and_units,
    _convert_time_since,
    _convert_excess,
    _convert_manner,
    _convert_quantifier,
    _convert_date,
    _convert_clock_time,
    _convert_relative_period,
    _convert_elapsed_time,
    _merge_demonstrative,
    _convert_comparison,
    _convert_reflexive,
    _convert_comitative,
    _convert_title,
    _convert_exclamation,
    _convert_day_possessor,
    _convert_correlative,
)
