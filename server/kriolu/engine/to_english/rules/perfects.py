"""The perfect tenses, and the states that result from an action."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.words import COPULA, PERFECT_MARKER, Category, Feature

RESULT_STATES = {"get up": "up", "wake up": "awake", "fall asleep": "asleep"}


@define_rule(Category.VERB, lemmas={"ten"})
def _convert_perfect_progressive(cursor: Cursor) -> Rewrite:
    """N ten stadu ta studa -> I have been studying"""
    marker_offset = 2 if cursor[1].source.lower() in ("stadu", "stód", "stod", "stad") else 1
    has_subject = cursor[-1 - cursor[-1].is_a(Category.NEGATION)].is_a(Category.SUBJECT, Category.NOUN, Category.NAME)
    has_duration = any(word.english == "how long" for word in cursor.words_before)
    is_marked = cursor[marker_offset].lemma == "ta" and cursor[marker_offset + 1].is_a(Category.VERB)
    if not (has_subject and is_marked and (marker_offset == 2 or has_duration)):
        return None
    marker = merge_sources(replace(PERFECT_MARKER, source=cursor[0].source), *cursor.list_words(1, marker_offset + 1))
    return marker_offset + 2, [marker, cursor[marker_offset + 1].add_features(Feature.PROGRESSIVE)]


@define_rule(Category.PARTICIPLE, english=RESULT_STATES)
def _convert_result_state(cursor: Cursor) -> Rewrite:
    """N sta labantadu -> I am up"""
    if not cursor[-1].has(Feature.TEMPORARY):
        return None
    return 1, [convert_word(cursor[0], Category.ADJECTIVE, RESULT_STATES[cursor[0].english])]


@define_rule(Category.VERB, english={"sleep"})
def _convert_reached_sleep(cursor: Cursor) -> Rewrite:
    """bebé dja durmi -> the baby is already asleep"""
    is_third_person = cursor[-2].is_a(Category.NOUN, Category.NAME)
    if not (is_third_person and cursor[-1].has(Feature.PERFECT) and cursor[1].is_a(Category.BOUNDARY)):
        return None
    return 1, [COPULA.add_features(*cursor[0].features), convert_word(cursor[0], Category.ADJECTIVE, "asleep")]


PERFECT_RULES = (_convert_perfect_progressive, _convert_result_state, _convert_reached_sleep)
