"""Times of day and rates."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import choose_indefinite_article, get_head_noun
from kriolu.engine.to_english.prepositions.contexts import DURATIVE_VERBS, MEASURED_VERBS
from kriolu.engine.to_english.rules.clock import CLOCK_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import skip_noun_phrase
from kriolu.engine.to_english.word_classes import (
    DAY_PART,
    DURATION_NOUNS,
    HOLIDAYS,
    MONTHS,
    WEEKDAYS,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    OBJECT_PARTS,
    ONGOING_FEATURES,
    PERFECT_MARKER,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

RATE_NOUNS = DURATION_NOUNS | {"second", "person", "kilo", "liter", "meter"}
PERIOD_LIMITS = frozenset(
    f"{limit} of the {period}" for limit in ("end", "beginning") for period in ("day", "week", "month", "year")
) | {"end", "beginning"}
PERIOD_PREPOSITIONS = {
    **dict.fromkeys((*PERIOD_LIMITS, *HOLIDAYS, "night", "lunchtime", "dinnertime"), "at"),
    **dict.fromkeys(("Ash Wednesday", "Good Friday", "Mother's Day", "Father's Day", "All Souls' Day"), "on"),
    **dict.fromkeys((*MONTHS, "summer", "winter", "rainy season"), "in"),
}
TIME_OF_DAY_ADVERBS = {"morning": "in the morning", "noon": "at noon", "midnight": "at midnight"}


@define_rule(Category.ADVERB, english={"tonight", "then"})
def _convert_relative_adverb(cursor: Cursor) -> Rewrite:
    """N sunha es noti -> I dreamed last night; ti dipôs -> until later"""
    word = cursor[0]
    if (
        word.source.lower() in ("dipôs", "dipos", "dpos")
        and cursor.index > 0
        and cursor[1].is_a(Category.BOUNDARY)
        and cursor[-1].english != "and"
    ):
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
    is_counted |= cursor[-2].english == "half an"
    is_counted |= cursor[-2].lemma in ("di", "pa") and cursor[-4].is_a(Category.NUMBER) and cursor[2].lemma != "di"
    is_counted |= previous.english in ("once", "twice", "how many times") or previous.english.endswith("hundred")
    is_asked = any(word.english.startswith(("how m", "what time")) for word in cursor.words_before)
    is_rate = is_counted or (cursor[0].lemma == "pur" and (is_asked or not previous.is_a(*VERBS)))
    if not is_rate or unit not in RATE_NOUNS or cursor[2].lemma == "interu":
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
    verb_offset = 1 + len(cursor.list_words_until(1, Category.VERB, Category.BOUNDARY))
    verb, complement = cursor[verb_offset], cursor[verb_offset + 1]
    is_duration = any(word.lemma in ("pur", "dura", "dimora", "falta") for word in cursor.words_after)
    is_duration |= is_in_class(complement if verb.has(Feature.MODAL) else verb, "durative_verb", "timed_activity_verb")
    is_duration |= verb.lemma == "leba" and not complement.is_a(*OBJECT_PARTS)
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
    previous = cursor[-2] if cursor[-1].english in ("almost", "already", "still") else cursor[-1]
    is_governed = previous.is_a(Category.PREPOSITION, Category.COPULA, *SPECIFIERS) or previous.english in (
        "spend",
        "good",
    )
    is_modified = cursor[1].is_a(Category.ADJECTIVE, Category.COPULA, Category.RELATIVE) or cursor[1].lemma == "di"
    is_governed |= previous.english in WEEKDAYS or any(word.lemma == "entri" for word in cursor.list_words(-5, -1))
    if is_governed or is_modified or not any(word.is_a(*VERBS) for word in cursor.words):
        return None
    return 1, [convert_word(cursor[0], Category.ADVERB, TIME_OF_DAY_ADVERBS[cursor[0].english])]


@define_rule(Category.QUESTION, english={"how much"})
def _convert_time_limit_question(cursor: Cursor) -> Rewrite:
    """desdi kantu? -> since when?"""
    is_end = cursor[-1].lemma == "ti" and not any(word.english in ("pay", "spend", "give") for word in cursor.words)
    is_time = (is_end or cursor[-1].lemma == "desdi") and not cursor[1].is_a(Category.NOUN)
    return (1, [convert_word(cursor[0], Category.QUESTION, "when")]) if is_time else None


def _is_awaited(cursor: Cursor) -> bool:
    """Return whether the clause of "li" is a future event, so that a duration after "li" is a delay and not a stay."""
    clause = cursor.list_clause_before()
    verb = next((word for word in reversed(clause) if word.is_a(*VERBS)), None)
    if verb is None:
        return cursor[-1].is_a(Category.BOUNDARY) and cursor[4].has(Feature.IMPERFECTIVE)
    is_past = clause[0].is_a(Category.SUBJECT, Category.NOUN) and not any(
        word.has(Feature.IMPERFECTIVE, Feature.MODAL) or word.lemma == "pa" for word in clause
    )
    is_stay = verb.english in DURATIVE_VERBS | {"be", "spend", "have", "leave"} and not cursor[-1].has(Feature.PLACE)
    is_stay &= not cursor[-1].english.endswith("ready")
    if verb.lemma == "e":
        return cursor[-1] is verb and cursor[3].is_a(Category.BOUNDARY)
    has_demonstrative = cursor[-2].lemma in ("es", "kel", "kes") and cursor[-1].is_a(Category.NOUN)
    is_modified = cursor[3].lemma in ("pur", "di") or DAY_PART.search(cursor[3].english)
    return not (is_past or is_stay or has_demonstrative or is_modified)


@define_rule(english={"here"})
def _convert_delay_from_now(cursor: Cursor) -> Rewrite:
    """li a vinti minutu, ta volta li vinti minutu -> in twenty minutes"""
    end = 2 if cursor[1].lemma == "a" else 1
    is_short_delay = cursor[end].english in ("a while", "a little", "a little while", "a bit")
    is_counted = cursor[end].is_a(Category.NUMBER, Category.DETERMINER) and not cursor[end].has(Feature.DEFINITE)
    is_delay = is_short_delay or (is_counted and cursor[end + 1].english in DURATION_NOUNS - {"time", "night"})
    if not is_delay or cursor[end].english in ("every", "all", "each") or (end == 1 and not _is_awaited(cursor)):
        return None
    start = merge_sources(cursor[0], *cursor.list_words(1, end))
    if is_short_delay:
        adverb = convert_word(start, Category.ADVERB, "in a little while", Feature.FUTURE)
        return end + 1, [merge_sources(replace(adverb, lemma=""), cursor[end])]
    return end, [replace(convert_word(start, Category.PREPOSITION, "in", Feature.FUTURE), lemma="dali")]


@define_rule(english={"inside"})
def _convert_delay_adverb(cursor: Cursor) -> Rewrite:
    """(la) dentu sinku minutu -> (there) in five minutes"""
    if not cursor[1].is_a(Category.NUMBER) or get_head_noun(cursor[2].english) not in DURATION_NOUNS:
        return None
    place = [Word(Category.ADVERB, "there")] if cursor[0].source.lower().startswith("la ") else []
    return 1, [*place, convert_word(cursor[0], Category.PREPOSITION, "in", Feature.FUTURE)]


@define_rule(Category.DETERMINER, lemmas={"un"})
def _convert_indefinite_day(cursor: Cursor) -> Rewrite:
    """N kre bai la un dia -> I want to go there one day"""
    verb = cursor.find_previous(*VERBS)
    is_adjunct = cursor[-1].is_a(Category.ADVERB, Category.NOUN, Category.NAME, Category.OBJECT, Category.VERB)
    if cursor[1].english != "day" or not cursor[2].is_a(Category.BOUNDARY) or not is_adjunct or verb is None:
        return None
    is_measured = verb.english in DURATIVE_VERBS | MEASURED_VERBS | {"need", "have", "miss", "lose", "choose", "set"}
    if is_measured or cursor[-1].english in ("only", "more"):
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.ADVERB, "one day"), lemma=""), cursor[1])]


@define_rule(Category.NOUN, Category.NAME, english=PERIOD_PREPOSITIONS)
def _mark_period(cursor: Cursor) -> Rewrite:
    """fin di mês N ta paga -> at the end of the month I will pay; N ta kumesa janeru -> I will start in January"""
    period, end = cursor[0], skip_noun_phrase(cursor, 0)
    if period.english in ("end", "beginning") and cursor[end - 1].english not in MONTHS | DURATION_NOUNS:
        return None
    is_fronted = cursor[-1].is_a(Category.BOUNDARY) and cursor[end].is_a(Category.SUBJECT)
    is_final = cursor[-1].is_a(Category.OBJECT, Category.NOUN, Category.PRONOUN) and period.english in PERIOD_LIMITS
    is_final |= (
        is_in_class(cursor[-1], "scheduled_verb", "timetabled_verb", "clause_intransitive_verb")
        and period.english in MONTHS | PERIOD_LIMITS
    )
    if not is_fronted and not (is_final and cursor[end].is_a(Category.BOUNDARY)):
        return None
    preposition = PERIOD_PREPOSITIONS[period.english]
    is_bare = preposition != "in" and period.english not in PERIOD_LIMITS
    return 1, [Word(Category.FIXED, preposition), period.add_features(Feature.BARE) if is_bare else period]


@define_rule(Category.ADVERB, english={"often"})
def _convert_repetition(cursor: Cursor) -> Rewrite:
    """N liga txeu bês -> I called many times"""
    clause = cursor.list_clause_before()
    is_completed = any(word.is_a(Category.VERB) for word in clause) and not any(
        word.has(*ONGOING_FEATURES, Feature.PAST) for word in clause
    )
    return (1, [convert_word(cursor[0], Category.ADVERB, "many times")]) if is_completed else None


@define_rule(Category.ADVERB, english={"at noon", "at midnight"})
def _convert_current_time(cursor: Cursor) -> Rewrite:
    """dja é kuazi meiu-dia -> it is already almost noon"""
    is_current = cursor[-1].english == "almost" or (cursor[-1].lemma == "e" and cursor[-2].has(Feature.PERFECT))
    if not is_current or not any(word.lemma == "e" for word in cursor.list_words(-2, 0)):
        return None
    return 1, [replace(cursor[0], english=cursor[0].english.removeprefix("at "))]


@define_rule(Category.NOUN, english={"weekend"})
def _mark_weekend(cursor: Cursor) -> Rewrite:
    """ta txobe fin di simana -> it will rain on the weekend"""
    follows_predicate = is_in_class(cursor[-1], "clause_intransitive_verb", "durative_verb")
    follows_predicate |= cursor[-1].is_a(Category.NAME, Category.OBJECT)
    is_fronted = cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.SUBJECT)
    if not is_fronted and not (follows_predicate and cursor[1].is_a(Category.BOUNDARY)):
        return None
    return 1, [convert_word(cursor[0], Category.ADVERB, "on the weekend", Feature.TIME, Feature.SCHEDULED)]


@define_rule(Category.ADVERB, english={"almost"})
def _merge_near_frequency(cursor: Cursor) -> Rewrite:
    """el ta ben kuazi sénpri -> he almost always comes"""
    adverb = merge_sources(replace(cursor[1], english="almost always"), cursor[0])
    return (2, [adverb]) if cursor[1].english == "always" else None


@define_rule(Category.DETERMINER, english={"each"})
def _convert_interval(cursor: Cursor) -> Rewrite:
    """kada dôs mês -> every two months"""
    return (1, [replace(cursor[0], english="every")]) if cursor[1].is_a(Category.NUMBER) else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_repeated_interval(cursor: Cursor) -> Rewrite:
    """di dés en dés minutu -> every ten minutes"""
    if not cursor[1].is_a(Category.NUMBER) or cursor[2].english != "in" or cursor[3].english != cursor[1].english:
        return None
    every = replace(convert_word(cursor[0], Category.DETERMINER, "every", Feature.HABITUAL), lemma="kada")
    return 3, [merge_sources(every, cursor[1], cursor[2])]


TIME_RULES = (
    _convert_relative_adverb,
    _convert_delay_from_now,
    _convert_delay_adverb,
    _convert_indefinite_day,
    _mark_weekend,
    _mark_period,
    _merge_near_frequency,
    _convert_interval,
    _convert_repeated_interval,
    _convert_repetition,
    _convert_current_time,
    _convert_rate,
    *CLOCK_RULES,
    _convert_hours_question,
    _convert_time_limit_question,
    _convert_duration_preposition,
    _convert_only_now,
    _convert_time_of_day,
)
