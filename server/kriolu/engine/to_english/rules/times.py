"""Clock times, times of day and rates."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import (
    DAY_PART,
    DURATION_NOUNS,
    WEEKDAYS,
)
from kriolu.engine.to_english.words import (
    COPULA,
    ONGOING_FEATURES,
    PERFECT_MARKER,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

RATE_NOUNS = DURATION_NOUNS | {"second", "person"}
DURATIVE_VERBS = frozenset(
    {"ten", "dura", "leba", "pasa", "falta", "meste", "trabadja", "spera", "fika", "anda", "durmi", "atraza", "studa"}
    | {"viaja", "dimora", "gasta", "papia", "txobe", "perde", "badja", "brinka", "kuzinha", "ferve"}
)
SCHEDULED_VERBS = frozenset({"e", "korda", "sai", "txiga", "ben", "bai", "kumesa", "kaba", "abri", "fitxa", "labanta"})
TIME_PREPOSITIONS = frozenset({"na", "a", "ti", "pa", "antis di", "dipos di", "desdi", "pa volta di"})
TIME_OF_DAY_ADVERBS = {"morning": "in the morning", "noon": "at noon", "midnight": "at midnight"}
MINUTES = {"meia": "thirty", "meiu": "thirty"}


@define_rule(Category.VERB, lemmas={"falta"})
def _convert_minutes_to_hour(cursor: Cursor) -> Rewrite:
    """falta dés (minutu) pa novi -> it is ten to nine"""
    offset = 3 if cursor[2].english == "minute" else 2
    if (
        not cursor[1].is_a(Category.NUMBER)
        or cursor[offset].lemma != "pa"
        or not cursor[offset + 1].is_a(Category.NUMBER)
    ):
        return None
    to = replace(convert_word(cursor[offset], Category.FIXED, "to"), lemma="")
    return offset + 1, [replace(COPULA, source=cursor[0].source), *cursor.list_words(1, offset), to]


@define_rule(lemmas={"di"})
def _convert_morning_hour(cursor: Cursor) -> Rewrite:
    """oitu óra di manhan -> eight o'clock in the morning"""
    if cursor[-1].lemma != "ora" or cursor[1].lemma != "manhan":
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "in the morning"), cursor[1])]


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


def _precedes_day_part(cursor: Cursor) -> bool:
    """sais di tardi -> six in the afternoon"""
    day_part = cursor[2] if cursor[1].lemma == "di" else cursor[1]
    is_adverbial = cursor[1].lemma == "di" or (
        day_part.is_a(Category.ADVERB) and day_part.source.lower().startswith("di ")
    )
    return cursor[0].is_a(Category.NUMBER) and is_adverbial and DAY_PART.search(day_part.english) is not None


@define_rule(Category.NUMBER, Category.DETERMINER)
def _convert_clock_time(cursor: Cursor) -> Rewrite:
    """(na) tres óra -> at three o'clock; tres (óra) y meia -> at three thirty"""
    hour, previous = cursor[0], cursor[-1]
    end = 2 if cursor[1].lemma == "ora" else 1
    minutes = MINUTES.get(cursor[end + 1].source.lower()) if cursor[end].lemma == "y" else None
    if not (hour.is_a(Category.NUMBER) or hour.lemma == "un") or (
        end == 1 and not minutes and not _precedes_day_part(cursor)
    ):
        return None
    has_day_part = any(DAY_PART.search(word.english) for word in cursor.list_words(2, 4))
    verb = cursor.find_previous(*VERBS)
    is_punctual = verb is not None and verb.lemma.partition(" ")[0].removesuffix("ba") not in DURATIVE_VERBS
    is_punctual |= verb is not None and verb.english == "have" and previous.is_a(Category.NOUN, Category.ADJECTIVE)
    is_punctual |= previous.lemma == "pasa" and cursor[end].is_a(Category.BOUNDARY)
    is_punctual &= cursor[2].lemma != "di" and hour.lemma != "un" and not cursor[2].english.startswith(("ago", "per "))
    is_adjunct = not previous.is_a(Category.PREPOSITION, Category.COPULA, Category.BOUNDARY, Category.CONJUNCTION)
    is_timed_event = is_adjunct and (has_day_part or is_punctual or previous.has(Feature.TIME))
    is_event_time = previous.lemma in ("e", "ser", "foi", "era") and cursor[-2].is_a(
        Category.NOUN, Category.NAME, Category.MARKER
    )
    is_event_time &= not cursor[-2].has(Feature.PERFECT)
    is_adjunct |= is_event_time
    is_range_start = (
        previous.lemma == "di" and cursor[end].lemma in ("ti", "pa") and cursor[end + 1].is_a(Category.NUMBER)
    )
    if not (
        is_timed_event
        or is_event_time
        or is_range_start
        or has_day_part
        or previous.lemma in (*TIME_PREPOSITIONS, "e")
        or end == 1
    ):
        return None
    hour = convert_word(hour, Category.NUMBER, "one" if hour.lemma == "un" else hour.english, Feature.TIME)
    suffix = Word(
        Category.FIXED,
        minutes or "o'clock",
        source=cursor[end - 1 + 2 * bool(minutes)].source if minutes or end > 1 else "",
    )
    return end + 2 * bool(minutes), [*([Word(Category.FIXED, "at")] if is_adjunct else []), hour, suffix]


@define_rule(Category.PREPOSITION, lemmas={"pur", "pa"})
def _convert_rate(cursor: Cursor) -> Rewrite:
    """tres bês pur dia -> three times per day"""
    is_rate = cursor[0].lemma == "pur" or cursor[-2].is_a(Category.NUMBER)
    if not is_rate or cursor[1].english not in RATE_NOUNS or not cursor[-1].is_a(Category.NOUN, Category.ADVERB):
        return None
    rate = convert_word(cursor[0], Category.ADVERB, f"per {cursor[1].english}", Feature.HABITUAL)
    return 2, [merge_sources(rate, cursor[1])]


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


@define_rule(Category.NUMBER)
def _convert_hour_less_minutes(cursor: Cursor) -> Rewrite:
    """kuatu (óra) ménus dés -> ten to four"""
    end = 2 if cursor[1].lemma == "ora" else 1
    minutes = cursor[end + 1]
    if (
        not cursor[end].source.lower().startswith(("ménus", "menus"))
        or not minutes.is_a(Category.NUMBER)
        or minutes.copied_unit
    ):
        return None
    preposition = (
        []
        if cursor[-1].is_a(Category.COPULA, Category.PREPOSITION, Category.BOUNDARY)
        else [Word(Category.FIXED, "at")]
    )
    return end + 2, [*preposition, minutes, convert_word(cursor[end], Category.FIXED, "to"), cursor[0]]


@define_rule(english={"inside"})
def _convert_delay_adverb(cursor: Cursor) -> Rewrite:
    """(la) dentu sinku minutu -> (there) in five minutes"""
    if not cursor[1].is_a(Category.NUMBER) or cursor[2].english not in DURATION_NOUNS:
        return None
    place = [Word(Category.ADVERB, "there")] if cursor[0].source.lower().startswith("la ") else []
    return 1, [*place, convert_word(cursor[0], Category.PREPOSITION, "in", Feature.FUTURE)]


@define_rule(lemmas={"un"})
def _convert_quarter_to_hour(cursor: Cursor) -> Rewrite:
    """sai un kuartu pa sais -> leave at a quarter to six; after other verbs, "kuartu" is a room"""
    verb = cursor.find_previous(*VERBS)
    is_hour = cursor[2].lemma == "pa" and cursor[3].is_a(Category.NUMBER) and not cursor[4].has(Feature.PERSON)
    if cursor[1].lemma != "kuartu" or not is_hour or verb is None or verb.lemma not in SCHEDULED_VERBS:
        return None
    english = "a quarter to" if cursor[-1].is_a(Category.COPULA, Category.PREPOSITION) else "at a quarter to"
    return 3, [merge_sources(convert_word(cursor[0], Category.FIXED, english), cursor[1], cursor[2])]


TIME_RULES = (
    _convert_minutes_to_hour,
    _convert_morning_hour,
    _convert_relative_adverb,
    _convert_hour_less_minutes,
    _convert_delay_adverb,
    _convert_quarter_to_hour,
    _convert_clock_time,
    _convert_rate,
    _convert_duration_preposition,
    _convert_only_now,
    _convert_time_of_day,
    _convert_unit_price,
)
