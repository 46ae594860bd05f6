"""Necessity, feasibility and effort with no subject."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import lacks_subject
from kriolu.engine.to_english.words import Category, Feature, Word


@define_rule(Category.VERB, english={"need", "have to"})
def _insert_subject_of_need(cursor: Cursor) -> Rewrite:
    """meste paga antis -> you need to pay before; ten ki ser oji -> it has to be today"""
    if cursor[1].is_a(Category.COPULA) and cursor[-1].is_a(Category.BOUNDARY, Category.SUBORDINATOR):
        return 1, [Word(Category.PRONOUN, "it"), cursor[0]]
    is_impersonal = cursor.index == 0 and cursor[1].is_a(Category.VERB) and cursor[0].english == "need"
    return (1, [Word(Category.SUBJECT, "you"), cursor[0]]) if is_impersonal else None


@define_rule(Category.NEGATION)
def _convert_absent_need(cursor: Cursor) -> Rewrite:
    """ka meste -> there is no need"""
    if cursor[1].english != "need" or not cursor[-1].is_a(Category.BOUNDARY, Category.COMPLEMENTIZER):
        return None
    if cursor[2].is_a(Category.SUBJECT) and cursor[3].is_a(Category.VERB):
        return 3, [cursor[2], cursor[0], cursor[1]]
    need = merge_sources(cursor[0], cursor[1])
    english = "there was no need" if cursor[1].has(Feature.PAST) else "there is no need"
    if cursor[2].is_a(Category.VERB):
        return 2, [replace(convert_word(need, Category.FIXED, f"{english} to", Feature.TAKES_VERB), lemma="")]
    is_whole_clause = cursor[-1].is_a(Category.BOUNDARY) and cursor[2].english in (",", ".", "!", "")
    return (2, [convert_word(need, Category.PHRASE, english)]) if is_whole_clause else None


@define_rule(Category.VERB, lemmas={"kusta"})
def _convert_effort(cursor: Cursor) -> Rewrite:
    """kusta-m kridita -> it is hard for me to believe"""
    if not cursor[1].is_a(Category.OBJECT) or not cursor[2].is_a(Category.VERB) or not lacks_subject(cursor):
        return None
    verb = convert_word(
        cursor[0],
        Category.VERB,
        "be hard for",
        Feature.STATIVE,
        Feature.IMPERSONAL,
        *cursor[0].features & {Feature.PAST},
    )
    return 2, [verb, cursor[1], Word(Category.PREPOSITION, "for", "pa")]


NECESSITY_RULES = (_convert_absent_need, _insert_subject_of_need, _convert_effort)
