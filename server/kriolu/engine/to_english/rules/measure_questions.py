"""Questions about age, size, distance, duration and frequency."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
)
from kriolu.text import fold_text

MEASURE_QUESTIONS = {
    "idadi": "how old",
    "anu": "how old",
    "altura": "how tall",
    "kunprimentu": "how long",
    "largura": "how wide",
    "distansia": "how far",
}
# The words that form one English question word, by their folded source text.
COMPOUND_QUESTIONS = {
    "di kantu en kantu tenpu": "how often",
    "ku ki frekuensia": "how often",
    "ku kantu anu": "at what age",
    "ku ki idadi": "at what age",
    "a ki distansia": "how far",
    "a kantu": "how much",
    "ti undi": "how far",
    "undi mas": "where else",
}


@define_rule(lemmas={"di", "ku", "a", "ti", "undi"})
def _merge_compound_question(cursor: Cursor) -> Rewrite:
    """di kantu en kantu ténpu -> how often; ku kantu anu -> at what age"""
    if not cursor[-1].is_a(Category.BOUNDARY, Category.CONJUNCTION) or not cursor.has_question_mark:
        return None
    for end in range(5, 1, -1):
        phrase = merge_sources(*cursor.list_words(0, end))
        if english := COMPOUND_QUESTIONS.get(fold_text(phrase.source).removesuffix(" ki")):
            return end, [replace(convert_word(phrase, Category.QUESTION, english), lemma="")]
    return None


@define_rule(english={"how old", "how much", "what"})
def _convert_measure_question(cursor: Cursor) -> Rewrite:
    """kantu anu bu fidju ten gosi -> how old is your son now; ki altura ki bu ten? -> how tall are you?"""
    is_split = cursor[0].english != "how old"
    english = MEASURE_QUESTIONS.get(cursor[1].lemma) if is_split else "how old"
    if english is None or (cursor[0].english, cursor[1].lemma) == ("what", "anu"):
        return None
    start = cursor.skip(1 + is_split, Category.RELATIVE)
    subject_end = cursor.skip(skip_noun_phrase(cursor, start), Category.DEGREE, Category.ADJECTIVE)
    end = skip_verb_particles(cursor, subject_end)
    question = replace(convert_word(merge_sources(*cursor.list_words(0, start)), Category.QUESTION, english), lemma="")
    if english == "how far":
        return start, [question]
    if not is_split and is_in_class(cursor[end], "durative_verb", "clause_located_verb"):
        return start, [replace(question, english="how many years")]
    following = cursor[cursor.skip(end + 1, Category.ADVERB)]
    is_final = following.is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) and not following.is_a(Category.RELATIVE)
    is_final &= cursor[end + 1].lemma not in ("li", "la")
    if subject_end == start or not is_final:
        return None
    if cursor[end].lemma == "faze" and english == "how old":
        return end + 1, [question, *cursor.list_words(start, end), replace(cursor[end], english="turn", lemma="")]
    copula = replace(cursor[end], category=Category.COPULA, english="be", lemma="e")
    return (end + 1, [question, *cursor.list_words(start, end), copula]) if cursor[end].english == "have" else None


@define_rule(Category.NOUN, Category.NAME, *SPECIFIERS)
def _front_distance_question(cursor: Cursor) -> Rewrite:
    """ilha sta a ki distánsia? -> how far is the island?"""
    end = cursor.skip(cursor.skip(0, *OBJECT_PARTS), Category.MARKER, *VERBS)
    phrase = cursor.list_words(end, end + 3)
    if not phrase[1].is_a(Category.QUESTION) or phrase[2].english != "distance" or not cursor[end - 1].is_a(*VERBS):
        return None
    question = merge_sources(convert_word(phrase[0], Category.QUESTION, "how far"), *phrase[1:])
    return end + 3, [question, *cursor.list_words(0, end)]


@define_rule(Category.QUESTION, english={"how many times"})
def _merge_asked_rate(cursor: Cursor) -> Rewrite:
    """kantu bês pur dia ki bu ta kume? -> how many times a day do you eat?"""
    if cursor[1].lemma not in ("pur", "pa") or cursor[2].english not in ("day", "week", "month", "year"):
        return None
    return 3, [replace(merge_sources(*cursor.list_words(0, 3)), english=f"how many times a {cursor[2].english}")]


@define_rule(Category.QUESTION, english={"how long"})
def _merge_further_duration(cursor: Cursor) -> Rewrite:
    """kantu ténpu más -> how much longer"""
    is_further = cursor[1].english == "more" and not cursor[2].is_a(Category.CONJUNCTION)
    return (2, [merge_sources(replace(cursor[0], english="how much longer"), cursor[1])]) if is_further else None


@define_rule(Category.QUESTION, english={"when", "how long"})
def _specify_time_question(cursor: Cursor) -> Rewrite:
    """ki dia ki é oji? -> what day is it today?; kantu ténpu ki bu sta li? -> how long have you been here?"""
    start = cursor.skip(1, Category.RELATIVE)
    if cursor[0].english == "when":
        is_date = cursor[start].is_a(Category.COPULA) and cursor[start + 1].english in ("today", "tomorrow")
        return (1, [replace(cursor[0], english="what day")]) if is_date else None
    verb_offset = skip_verb_particles(cursor, skip_noun_phrase(cursor, start))
    verb = cursor[verb_offset]
    is_elapsed = (
        "ten" in cursor[0].lemma.split()
        and is_bare_dynamic_verb(verb)
        and not cursor[verb_offset - 1].is_a(Category.MARKER, Category.NEGATION)
    )
    if is_elapsed and not is_in_class(verb, "durative_verb"):
        return 1, [convert_word(cursor[0], Category.QUESTION, "how long ago")]
    is_ongoing = (
        verb.has(Feature.TEMPORARY)
        or verb.english in ("live", "know")
        or cursor[verb_offset - 1].has(Feature.PROGRESSIVE)
    )
    is_ongoing |= any(word.is_a(Category.NEGATION) for word in cursor.list_words(start, verb_offset))
    is_past = any(word.has(Feature.PAST) for word in cursor.list_words(verb_offset - 1, verb_offset + 1))
    is_bare = verb.english == "live" and not cursor[verb_offset - 1].is_a(Category.MARKER)
    return (1, [cursor[0].add_features(Feature.DURATION)]) if is_ongoing and not is_past and not is_bare else None


MEASURE_QUESTION_RULES = (
    _front_distance_question,
    _merge_compound_question,
    _convert_measure_question,
    _merge_asked_rate,
    _merge_further_duration,
    _specify_time_question,
)
