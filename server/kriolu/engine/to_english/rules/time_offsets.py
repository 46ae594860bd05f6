"""Times given relative to another time: approximations, offsets and range starts."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.clock import SCHEDULED_VERBS
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_clause_start
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, PERIOD_NOUNS, RECURRING_NOUNS
from kriolu.engine.to_english.words import SPECIFIERS, Category, Feature, Word


@define_rule(lemmas={"volta"})
def _convert_approximate_time(cursor: Cursor) -> Rewrite:
    """djanta volta di oitu óra -> have dinner around eight o'clock"""
    is_time = cursor[1].lemma == "di" and cursor[2].is_a(Category.NUMBER) and cursor[3].lemma == "ora"
    if not is_time or cursor[-1].is_a(Category.SUBJECT, Category.MARKER, Category.NEGATION, *SPECIFIERS):
        return None
    preposition = replace(convert_word(cursor[0], Category.PREPOSITION, "around"), lemma="pa volta di")
    return 2, [merge_sources(preposition, cursor[1])]


@define_rule(Category.VERB, english={"be enough for"})
def _restore_arrival(cursor: Cursor) -> Rewrite:
    """txiga meia óra dipôs -> arrive half an hour later"""
    is_offset = any(
        word.english in ("then", "later", "after", "before", "earlier", "late") for word in cursor.list_words(2, 4)
    )
    return (1, [convert_word(cursor[0], Category.VERB, "arrive")]) if is_offset else None


@define_rule(Category.VERB, lemmas={"pasa"})
def _convert_time_since(cursor: Cursor) -> Rewrite:
    """dja pasa un anu desdi ki el móre -> it has been a year since he died"""
    is_impersonal = cursor[-1].has(Feature.PERFECT) and cursor[-2].is_a(Category.BOUNDARY)
    if not is_impersonal or cursor[2].english not in DURATION_NOUNS or cursor[3].english != "since":
        return None
    return 1, [replace(cursor[0], english="be")]


@define_rule(Category.VERB, english={"turn"})
def _restore_elapsed_years(cursor: Cursor) -> Rewrite:
    """ta faze dôs anu ki nu kaza: "faze dôs anu" is an elapsed time here, not the idiom for a birthday"""
    is_elapsed = cursor[1].is_a(Category.NUMBER) and cursor[2].is_a(Category.RELATIVE)
    if not is_elapsed or not cursor[0].source.lower().startswith("faz"):
        return None
    return 2, [replace(cursor[0], english="do", lemma="faze"), cursor[1], Word(Category.NOUN, "year", "anu")]


@define_rule(lemmas={"pa", "otu"})
def _convert_coming_period(cursor: Cursor) -> Rewrite:
    """pa anu é bu bês -> next year it is your turn; otu simana N ta paga -> next week I will pay"""
    if cursor[0].lemma == "pa":
        is_coming = cursor[1].lemma == "anu" and (cursor[-1].is_a(Category.BOUNDARY) or cursor[-1].lemma == "so")
    else:
        is_coming = (
            cursor[1].english in ("week", "month", "year") and cursor.index == 0 and cursor[3].has(Feature.IMPERFECTIVE)
        )
    if not is_coming or cursor[2].is_a(Category.ADJECTIVE, Category.RELATIVE):
        return None
    adverb = convert_word(cursor[0], Category.ADVERB, f"next {cursor[1].english}", Feature.TIME, Feature.FUTURE)
    return 2, [merge_sources(replace(adverb, lemma=""), cursor[1])]


@define_rule(Category.DETERMINER, lemmas={"kel"})
def _convert_distal_period(cursor: Cursor) -> Rewrite:
    """kel dia N ka staba dretu -> that day I was not well"""
    is_adjunct = is_clause_start(cursor) and cursor[1].english in RECURRING_NOUNS and cursor[2].is_a(Category.SUBJECT)
    return (1, [replace(cursor[0], english="that")]) if is_adjunct else None


@define_rule(Category.NUMBER, english={"five", "ten", "fifteen", "twenty"})
def _convert_minutes_before_hour(cursor: Cursor) -> Rewrite:
    """sai sinku pa oitu -> leave at five to eight"""
    end = 3 + (cursor[3].lemma == "ora")
    is_time = cursor[1].lemma == "pa" and cursor[2].is_a(Category.NUMBER) and not cursor[end].is_a(Category.NOUN)
    if not is_time or cursor[-1].lemma not in SCHEDULED_VERBS:
        return None
    english = f"{'' if cursor[-1].is_a(Category.COPULA) else 'at '}{cursor[0].english} to {cursor[2].english}"
    return end, [replace(convert_word(merge_sources(*cursor.list_words(0, end)), Category.ADVERB, english), lemma="")]


@define_rule(Category.NUMBER)
def _convert_period_after_number(cursor: Cursor) -> Rewrite:
    """kes dôs simana ki ta ben -> the next two weeks; paga mil es mês -> pay a thousand this month"""
    if cursor[1].english == "this" and cursor[2].english in PERIOD_NOUNS:
        period = convert_word(cursor[1], Category.ADVERB, f"this {cursor[2].english}", Feature.TIME)
        return 3, [cursor[0], merge_sources(replace(period, lemma=""), cursor[2])]
    if not cursor[-1].is_a(Category.DETERMINER) or not cursor[1].english.startswith("next "):
        return None
    unit = convert_word(cursor[1], Category.NOUN, cursor[1].english.removeprefix("next "))
    return 2, [Word(Category.DETERMINER, "next"), cursor[0], unit]


@define_rule(Category.NUMBER)
def _convert_elliptical_hour(cursor: Cursor) -> Rewrite:
    """entra séti óra y sai kuatu -> start at seven and leave at four"""
    is_scheduled = cursor[-1].is_a(Category.VERB) and cursor[-1].lemma in SCHEDULED_VERBS
    is_final = cursor[1].is_a(Category.BOUNDARY) and any(word.lemma == "ora" for word in cursor.words_before)
    return (1, [Word(Category.FIXED, "at"), cursor[0]]) if is_scheduled and is_final else None


TIME_OFFSET_RULES = (
    _convert_elliptical_hour,
    _restore_elapsed_years,
    _convert_approximate_time,
    _restore_arrival,
    _convert_time_since,
    _convert_minutes_before_hour,
    _convert_period_after_number,
    _convert_coming_period,
    _convert_distal_period,
)
