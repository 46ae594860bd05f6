"""Clock times."""

import re
from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import (
    DAY_PART,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    COPULA,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

DURATIVE_LEMMAS = SEMANTIC_CLASSES["durative_lemma"]
SCHEDULED_VERBS = frozenset({"e", "korda", "sai", "txiga", "ben", "bai", "kumesa", "kaba", "abri", "fitxa", "labanta"})
# After other verbs, "un óra" is a duration.
ONE_O_CLOCK_VERBS = frozenset({"close", "open", "start", "begin", "end", "finish", "arrive", "leave", "have lunch"})
TIME_PREPOSITIONS = frozenset({"na", "a", "ti", "pa", "antis di", "dipos di", "desdi", "pa volta di"})
BOOKING_VERBS = frozenset({"marka", "muda", "adia", "konbina", "rizerva", "pasa", "poi"})
WRITTEN_TIME = re.compile(r"(quarter|half) past|\d\d?(h|[h:]\d\d)")
HALF_HOUR_FORMS = frozenset({"meia", "meiu", "mea", "meio", "mei"})
MINUTE_DIGITS = {"oh five": "05", "ten": "10", "fifteen": "15", "twenty": "20", "thirty": "30"}
DAY_PARTS = {
    **dict.fromkeys(("manhan", "palmanhan", "sedu", "madrugada"), "in the morning"),
    "tardi": "in the afternoon",
    "noti": "at night",
}
# A number of hours before these words is a duration.
DURATION_HEAD_NOUNS = frozenset(
    {"difference", "trip", "flight", "delay", "work", "wait", "sleep", "way", "road", "class"}
)
MEASURED_WORDS = ("ago", "late", "earlier", "before", "after", "ahead", "behind", "more", "less")


@define_rule(Category.VERB, lemmas={"falta"})
def _convert_minutes_to_hour(cursor: Cursor) -> Rewrite:
    """falta dés (minutu) pa novi -> it is ten to nine"""
    if (cursor[1].lemma, cursor[2].lemma, cursor[3].lemma) == ("un", "kuartu", "pa"):
        return 1, [replace(COPULA, lemma="e", source=cursor[0].source)]
    offset = 3 if cursor[2].english == "minute" else 2
    if (
        not cursor[1].is_a(Category.NUMBER)
        or cursor[offset].lemma != "pa"
        or not cursor[offset + 1].is_a(Category.NUMBER)
    ):
        return None
    to = replace(convert_word(cursor[offset], Category.FIXED, "to"), lemma="")
    return offset + 1, [replace(COPULA, source=cursor[0].source), *cursor.list_words(1, offset), to]


def _read_minutes(cursor: Cursor, offset: int) -> tuple[str, int]:
    """Return the minutes of "y meia", "y un kuartu" or "y dés" at `offset`, and their word count."""
    first, second = cursor[offset + 1], cursor[offset + 2]
    if cursor[offset].lemma != "y":
        return "", 0
    if first.source.lower() in HALF_HOUR_FORMS:
        return "thirty", 2
    if first.lemma == "un" and second.lemma == "kuartu" and (offset > 1 or cursor[offset + 3].lemma == "di"):
        return "fifteen", 3
    has_unit = offset > 1 and second.english == "minute"
    is_minutes = (offset > 1 or _is_timetabled(cursor)) and first.is_a(Category.NUMBER)
    is_minutes &= has_unit or not second.is_a(Category.NOUN)
    return ("oh five" if first.english in ("five", "5") else first.english, 2 + has_unit) if is_minutes else ("", 0)


def _is_timetabled(cursor: Cursor) -> bool:
    """sai dés y vinti -> leave at ten twenty"""
    is_hour = not cursor[0].has(Feature.TENS, Feature.SCALE) and "hundred" not in cursor[0].english
    verb = cursor[-1 - cursor[-1].is_a(Category.ADVERB)]
    is_stated = verb.lemma != "e" or (cursor.index == 1 and cursor[3].is_a(Category.BOUNDARY))
    is_stated |= is_in_class(cursor[-2], "timetabled_noun", "event")
    return is_hour and is_stated and verb.lemma.partition(" ")[0] in SCHEDULED_VERBS | {"pasa"}


def _read_day_part(cursor: Cursor, offset: int) -> tuple[list[Word], int]:
    """Return the adverb for "di tardi" at `offset`, and its word count."""
    word, following = cursor[offset], cursor[offset + 1]
    if word.lemma == "di" and following.lemma in DAY_PARTS:
        adverb = replace(convert_word(word, Category.ADVERB, DAY_PARTS[following.lemma]), lemma="")
        return [merge_sources(adverb, following)], 2
    is_adverb = word.is_a(Category.ADVERB) and DAY_PART.search(word.english) and "di" in word.source.lower().split()
    return ([word], 1) if is_adverb else ([], 0)


def _is_punctual(cursor: Cursor, end: int) -> bool:
    """Return whether the verb before the cursor names an event, so that the hours up to `end` are a clock time."""
    verb, previous = cursor.find_previous(*VERBS), cursor[-1]
    if verb is None or cursor[2].lemma == "di":
        return False
    if cursor[0].lemma == "un":
        return (previous is verb and verb.english in ONE_O_CLOCK_VERBS) or previous.english.endswith("ready")
    is_waiting = (
        previous.english in ("wait", "waiting") or "stuck" in verb.english or verb.english in ("hold", "detain")
    )
    if is_waiting or (previous is verb and verb.english in ("take", "last")):
        return False
    return (
        verb.lemma.partition(" ")[0].removesuffix("ba") not in DURATIVE_LEMMAS
        or verb.english.startswith(("get ", "be ready", "be on ", "come by"))
        or (verb.english in ("have", "need") and previous.is_a(Category.NOUN, Category.ADJECTIVE))
        or (previous.lemma == "pasa" and cursor[end].is_a(Category.BOUNDARY))
    )


def _is_governed_time(cursor: Cursor, end: int) -> bool:
    """ti três óra; di dôs óra ti kuatu; entri dôs y três óra"""
    previous = cursor[-1]
    if previous.lemma in ("pa", "na") and cursor[0].lemma == "un":
        return any(word.lemma in BOOKING_VERBS or word.english in ONE_O_CLOCK_VERBS for word in cursor.words_before)
    verb = cursor.find_previous(*VERBS)
    if previous.lemma == "na" and verb and is_in_class(verb, "accomplishment_verb"):
        return False
    if previous.lemma == "pa" and (cursor[-2].lemma == "so" or (verb and is_in_class(verb, "clause_lasting_verb"))):
        return False
    has_end = cursor[end + 1].is_a(Category.NUMBER) or cursor[end + 1].english.endswith(("noon", "midnight"))
    is_range_start = previous.lemma == "di" and cursor[end].lemma in ("ti", "pa") and has_end
    is_bound = previous.lemma == "entri" or (
        previous.lemma == "y" and any(word.lemma == "entri" for word in cursor.list_words(-4, -1))
    )
    is_bound &= not (verb and verb.lemma in DURATIVE_LEMMAS)
    return is_range_start or is_bound or previous.lemma in (*TIME_PREPOSITIONS, "e")


def _is_scheduled(cursor: Cursor, end: int) -> bool:
    """misa é dés óra; dés óra N ta sai; dia duzi, nóvi óra. The time and its day part end at offset `end`."""
    previous, subject = cursor[-1], cursor[-2]
    if previous.lemma in ("e", "ser", "foi", "era"):
        return subject.is_a(Category.NOUN, Category.NAME, Category.MARKER) and not subject.has(Feature.PERFECT)
    start = cursor[end + (cursor[end].english in ("on the dot", "sharp"))]
    is_fronted = start.is_a(Category.SUBJECT) or (start.lemma in ("dja", "inda") and cursor[end + 1].lemma != "pasa")
    follows_date = previous.english == "," and subject.has(Feature.SCHEDULED, Feature.TIME)
    return ((is_fronted and previous.is_a(Category.BOUNDARY)) or follows_date) and cursor[0].lemma != "un"


def _is_elapsed(cursor: Cursor, end: int) -> bool:
    """durmi so kuatu óra; di li pa Praia é dôs óra. The hours end at offset `end`."""
    previous = cursor[-1]
    is_route = cursor[-3].lemma in ("pa", "ti") and cursor[-5].lemma == "di"
    is_route |= cursor[end].lemma == "di" and is_in_class(cursor[end + 1], "vehicle")
    is_activity = is_in_class(cursor[-1 - (previous.lemma == "so")], "durative_verb", "timed_activity_verb")
    is_activity &= not previous.is_a(Category.NOUN)
    is_activity &= not any(word.english in ("start", "begin", "stop") for word in cursor.list_words(-4, -1))
    is_route &= previous.is_a(Category.COPULA)
    is_length = cursor[0].has(Feature.TENS) or previous.lemma == "falta" or cursor[-2].english == "difference"
    is_length |= previous.lemma == "so" and cursor[-2].lemma == "e" and cursor[-3].is_a(Category.BOUNDARY)
    return is_route or previous.english.startswith("let it ") or ((is_activity or is_length) and end == 2)


@define_rule(Category.NUMBER, Category.DETERMINER)
def _convert_clock_time(cursor: Cursor) -> Rewrite:
    """(na) tres óra -> at three o'clock; tres (óra) y meia -> at three thirty"""
    hour, previous = cursor[0], cursor[-1]
    if (not hour.is_a(Category.NUMBER) and hour.lemma != "un") or " than " in hour.english:
        return None
    hour_end = 2 if cursor[1].lemma == "ora" else 1
    minutes, minute_count = _read_minutes(cursor, hour_end)
    end = hour_end + minute_count
    day_part, day_part_count = _read_day_part(cursor, end)
    is_short = hour_end == 1
    if (is_short and not minutes and not (day_part and hour.is_a(Category.NUMBER))) or _is_measure(cursor, end):
        return None
    if not day_part and _is_elapsed(cursor, end):
        return None
    if hour.lemma == "un" and previous.lemma == "na" and cursor[end].lemma in ("sima", "asi"):
        return 2, [hour, replace(cursor[1], english="moment", lemma="")]
    time = _format_time(cursor.list_words(0, end), minutes or ("" if day_part else "o'clock"))
    if cursor.index == 0 and cursor[end + 1].english.startswith(("work for", "good", "fine", "late", "early")):
        subject = convert_word(merge_sources(*time), Category.PRONOUN, " ".join(word.english for word in time))
        return end, [replace(subject, lemma="", copied_unit=None)]
    has_day_part = bool(day_part) or any(DAY_PART.search(word.english) for word in cursor.list_words(2, 4))
    is_adjunct = not previous.is_a(Category.PREPOSITION, Category.COPULA, Category.BOUNDARY, Category.CONJUNCTION)
    is_timed_event = is_adjunct and (_is_punctual(cursor, hour_end) or previous.has(Feature.TIME))
    is_scheduled = _is_scheduled(cursor, end + day_part_count)
    if not (is_timed_event or is_scheduled or has_day_part or is_short or _is_governed_time(cursor, hour_end)):
        return None
    is_goal = previous.english.endswith(" to")
    preposition = [Word(Category.FIXED, "at")] if (is_adjunct or is_scheduled) and not is_goal else []
    return end + day_part_count, [*preposition, *time, *day_part]


def _format_time(words: list[Word], suffix: str) -> list[Word]:
    """três óra y sinku -> three oh five; 3 óra y 5 -> 3:05"""
    hour, *rest = words
    english, minutes = re.sub(r"\ban?$", "one", hour.english), MINUTE_DIGITS.get(suffix, suffix)
    if english.isdigit() and minutes.isdigit():
        hour, english, suffix = replace(hour, copied_unit=None), f"{english}:{minutes:0>2}", ""
    return [
        convert_word(hour, Category.NUMBER, english, Feature.TIME),
        merge_sources(Word(Category.FIXED, suffix), *rest),
    ]


def _is_measure(cursor: Cursor, end: int) -> bool:
    """três óra antis di vôu -> three hours before the flight"""
    following = cursor[end]
    is_clausal = following.english in ("before", "after") and cursor[end + 1].is_a(Category.SUBJECT, Category.VERB)
    is_measured = following.english.startswith(MEASURED_WORDS) or following.lemma == "pur"
    is_measured |= following.lemma == "di" and cursor[end + 1].english in DURATION_HEAD_NOUNS
    return is_measured and not is_clausal and not cursor[-1].is_a(Category.PREPOSITION)


@define_rule(Category.NOUN)
def _convert_timetabled_noun(cursor: Cursor) -> Rewrite:
    """misa di séti óra -> the seven o'clock mass"""
    is_timed = cursor[1].lemma == "di" and cursor[2].is_a(Category.NUMBER) and cursor[3].lemma == "ora"
    is_timed &= cursor[0].english not in ("flight", "class", "shift") or cursor[-1].lemma in ("na", "panha", "perde")
    if not is_timed or not is_in_class(cursor[0], "timetabled_noun", "vehicle") or cursor[-1].is_a(*SPECIFIERS):
        return None
    time = replace(convert_word(cursor[2], Category.DETERMINER, f"the {cursor[2].english} o'clock"), copied_unit=None)
    return 4, [merge_sources(time, cursor[3]), cursor[0]]


@define_rule(Category.NUMBER)
def _convert_hour_less_minutes(cursor: Cursor) -> Rewrite:
    """kuatu (óra) ménus dés -> ten to four"""
    end = 2 if cursor[1].lemma == "ora" else 1
    is_quarter = cursor[end + 1].lemma == "un" and cursor[end + 2].lemma == "kuartu"
    quarter = convert_word(merge_sources(cursor[end + 1], cursor[end + 2]), Category.FIXED, "a quarter")
    minutes = replace(quarter, lemma="") if is_quarter else cursor[end + 1]
    if (
        not cursor[end].source.lower().startswith(("ménus", "menus"))
        or not (is_quarter or minutes.is_a(Category.NUMBER))
        or (minutes.copied_unit and end == 1)
    ):
        return None
    preposition = (
        []
        if cursor[-1].is_a(Category.COPULA, Category.PREPOSITION, Category.BOUNDARY)
        else [Word(Category.FIXED, "at")]
    )
    return end + 2 + is_quarter, [*preposition, minutes, convert_word(cursor[end], Category.FIXED, "to"), cursor[0]]


@define_rule(lemmas={"un"})
def _convert_quarter_to_hour(cursor: Cursor) -> Rewrite:
    """sai un kuartu pa sais -> leave at a quarter to six; after other verbs, "kuartu" is a room"""
    verb = cursor.find_previous(*VERBS)
    is_hour = cursor[2].lemma == "pa" and cursor[3].is_a(Category.NUMBER) and not cursor[4].has(Feature.PERSON)
    if cursor[1].lemma != "kuartu" or not is_hour or verb is None or verb.lemma not in SCHEDULED_VERBS:
        return None
    english = "a quarter to" if cursor[-1].is_a(Category.COPULA, Category.PREPOSITION) else "at a quarter to"
    return 3, [merge_sources(convert_word(cursor[0], Category.FIXED, english), cursor[1], cursor[2])]


@define_rule(english={"noon", "midnight", "at noon", "at midnight"})
def _convert_twelve(cursor: Cursor) -> Rewrite:
    """meiudia y meia -> twelve thirty"""
    if cursor[1].lemma != "y" or cursor[2].source.lower() not in HALF_HOUR_FORMS:
        return None
    return 1, [convert_word(cursor[0], Category.NUMBER, "twelve")]


@define_rule(Category.CONJUNCTION, lemmas={"y"})
def _convert_added_half(cursor: Cursor) -> Rewrite:
    """un kilu y meiu -> a kilo and a half; dura dôs óra y meia -> last two hours and a half"""
    is_measured = cursor[-1].is_a(Category.NOUN) and cursor[-2].is_a(Category.NUMBER, Category.DETERMINER)
    is_sock = cursor[1].source.lower() == "meia" and is_in_class(cursor[-1], "clothing")
    if cursor[1].source.lower() not in HALF_HOUR_FORMS or is_sock or not is_measured:
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "and a half"), cursor[1])]


@define_rule(Category.ADVERB, Category.NUMBER)
def _mark_written_time(cursor: Cursor) -> Rewrite:
    """sai sinku y un kuartu -> leave at quarter past five; txiga 7h30 -> arrive at 7h30"""
    if not WRITTEN_TIME.fullmatch(cursor[0].english) or cursor[-1].lemma in ("dura", "leba", "falta", "ten", "spera"):
        return None
    is_adjunct = cursor[-1].is_a(Category.VERB, Category.NOUN, Category.OBJECT, Category.ADVERB)
    return (1, [Word(Category.FIXED, "at"), cursor[0]]) if is_adjunct else None


@define_rule(english={"near", "get close to"})
def _convert_approximate_time(cursor: Cursor) -> Rewrite:
    """(txiga) pértu di dés óra -> (arrive) around ten o'clock; dura pértu di dés óra -> take around ten hours"""
    is_hour = cursor[1].is_a(Category.NUMBER) and cursor[2].lemma == "ora"
    lemma = "" if cursor[-1].is_a(Category.VERB, Category.OBJECT) and not _is_punctual(cursor, 3) else "pa volta di"
    verb = [replace(cursor[0], english="arrive", lemma="txiga")] if cursor[0].is_a(Category.VERB) else []
    preposition = Word(Category.PREPOSITION, "around", lemma, source="" if verb else cursor[0].source)
    return (1, [*verb, preposition]) if is_hour else None


CLOCK_RULES = (
    _convert_approximate_time,
    _convert_minutes_to_hour,
    _convert_hour_less_minutes,
    _convert_quarter_to_hour,
    _convert_timetabled_noun,
    _mark_written_time,
    _convert_twelve,
    _convert_clock_time,
    _convert_added_half,
)
