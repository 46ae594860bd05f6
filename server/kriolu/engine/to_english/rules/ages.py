"""Ages of people."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature, Word


@define_rule(Category.PREPOSITION, lemmas={"ku", "di", "desdi"})
def _convert_age(cursor: Cursor) -> Rewrite:
    """kaza ku vinti anu -> marry at twenty; un minina di sais anu -> a girl aged six"""
    limit = {"less than": "under", "more than": "over"}.get(cursor[1].english)
    if limit and cursor[-1].has(Feature.PERSON) and cursor[2].is_a(Category.NUMBER) and cursor[3].lemma == "anu":
        return 4, [convert_word(cursor[1], Category.PREPOSITION, limit), merge_sources(cursor[2], cursor[3])]
    is_age = cursor[1].is_a(Category.NUMBER) and cursor[2].lemma == "anu" and cursor[3].lemma != "di"
    if is_age and cursor[0].lemma == "di" and cursor[-1].english.endswith("party"):
        occasion = replace(convert_word(cursor[0], Category.FIXED, "for turning"), lemma="")
        return 3, [occasion, merge_sources(cursor[1], cursor[2])]
    if not is_age or (cursor[0].lemma == "di" and not cursor[-1].has(Feature.PERSON)):
        return None
    english = "aged" if cursor[-1].has(Feature.PERSON) else "at the age of"
    if cursor[0].lemma == "desdi":
        return 3, [replace(cursor[0], english="since the age of"), merge_sources(cursor[1], cursor[2])]
    return 3, [
        replace(convert_word(cursor[0], Category.PREPOSITION, english), lemma=""),
        merge_sources(cursor[1], cursor[2]),
    ]


@define_rule(Category.VERB, english={"have"})
def _convert_stated_age(cursor: Cursor) -> Rewrite:
    """el tinha dozi anu -> he was twelve years old; bebé ten sais mês -> the baby is six months old"""
    start = 1 + (cursor[1].english in ("about", "more than", "less than", "almost"))
    count, noun = cursor[start], cursor[start + 1]
    count = convert_word(count, Category.NUMBER, "one") if count.lemma == "un" else count
    unit = "year" if noun.lemma == "anu" else noun.english
    subject = cursor[-2] if cursor[-1].is_a(Category.VERB, Category.MARKER) else cursor[-1]
    is_age = is_in_class(subject, "infant") and unit in ("year", "month", "week", "day")
    is_age |= unit == "year" and (subject.is_a(Category.SUBJECT) or subject.has(Feature.PERSON))
    is_age |= unit == "year" and is_in_class(subject, "building", "vehicle", "machine", "furniture")
    if not is_age or not count.is_a(Category.NUMBER) or not cursor[start + 2].is_a(Category.BOUNDARY):
        return None
    english = f"{unit} old" if count.english in ("1", "one") else f"{unit}s old"
    return start + 2, [
        replace(cursor[0], english="be"),
        *cursor.list_words(1, start),
        count,
        convert_word(noun, Category.FIXED, english),
    ]


@define_rule(english={"years old"})
def _singularize_age_unit(cursor: Cursor) -> Rewrite:
    """ten 1 anu -> is 1 year old"""
    return (1, [replace(cursor[0], english="year old")]) if cursor[-1].english in ("1", "one") else None


@define_rule(Category.VERB)
def _restore_age_preposition(cursor: Cursor) -> Rewrite:
    """kaza ku trinta anu: "ku" introduces an age here, and is not part of the verb"""
    stem, _, preposition = cursor[0].source.rpartition(" ")
    if preposition != "ku" or not cursor[1].is_a(Category.NUMBER) or cursor[2].lemma != "anu":
        return None
    return 1, [replace(cursor[0], source=stem), Word(Category.PREPOSITION, "with", "ku", source=preposition)]


AGE_RULES = (
    _restore_age_preposition,
    _convert_age,
    _convert_stated_age,
    _singularize_age_unit,
)
