"""Exclamations with "ki" that contain a clause, and the nouns of sensation that English says with an adjective."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.words import (
    Category,
    Feature,
)

SENSATIONS = {
    "fomi": "hungry",
    "sedi": "thirsty",
    "sonu": "sleepy",
    "friu": "cold",
    "kalor": "hot",
    "medu": "scared",
    "raiba": "angry",
    "vergonha": "ashamed",
}


def _is_exclaimed(cursor: Cursor) -> bool:
    return (
        cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE) and not cursor.has_question_mark and cursor.has_final_mark
    )


@define_rule(lemmas={"ki"})
def _convert_exclaimed_gap(cursor: Cursor) -> Rewrite:
    """ki bunitu ki bu sta! -> how beautiful you are!; ki kaza ki nhos ten! -> what a house you have!"""
    end = cursor.skip(1, Category.NOUN, Category.ADJECTIVE, Category.DEGREE)
    start = cursor.skip(end, Category.RELATIVE)
    subject_end = skip_noun_phrase(cursor, start)
    if end == 1 or subject_end == start or not _is_exclaimed(cursor):
        return None
    verb_offset = skip_verb_particles(cursor, subject_end)
    has_noun = any(word.is_a(Category.NOUN) for word in cursor.list_words(1, end))
    has_gap = cursor[verb_offset + 1].is_a(Category.BOUNDARY) or cursor[verb_offset + 1].has(Feature.TIME)
    if not has_gap or not (
        has_noun or cursor[verb_offset].is_a(Category.COPULA) or cursor[verb_offset].lemma == "fika"
    ):
        return None
    if has_noun:
        return (start, [*cursor.list_words(0, end), replace(cursor[end], english="")]) if start > end else None
    adjective = convert_word(
        merge_sources(*cursor.list_words(0, start)), Category.SUBORDINATOR, f"how {cursor[end - 1].english}"
    )
    copula = replace(cursor[verb_offset], features=cursor[verb_offset].features - {Feature.TEMPORARY})
    return verb_offset + 1, [replace(adjective, lemma=""), *cursor.list_words(start, verb_offset), copula]


@define_rule(Category.PREPOSITION, lemmas={"ku"})
def _convert_coordinated_sensation(cursor: Cursor) -> Rewrite:
    """N sta ku fómi y ku sedi -> I am hungry and thirsty"""
    follows_state = cursor[-2].is_a(Category.ADJECTIVE) or cursor[-2].english.startswith("be ")
    is_coordinated = cursor[-1].is_a(Category.CONJUNCTION) and follows_state
    is_contrasted = cursor[-1].lemma == "so" and cursor[-2].english == ","
    if not (is_coordinated or is_contrasted) or cursor[1].lemma not in SENSATIONS:
        return None
    return 2, [merge_sources(convert_word(cursor[1], Category.ADJECTIVE, SENSATIONS[cursor[1].lemma]), cursor[0])]


EXCLAMATION_RULES = (
    _convert_exclaimed_gap,
    _convert_coordinated_sensation,
)
