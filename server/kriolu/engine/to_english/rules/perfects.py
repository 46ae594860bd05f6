"""The perfect tenses, and the states that result from an action."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.words import COPULA, PERFECT_MARKER, Category, Feature

IMMINENT_EVENTS = frozenset({"arrive", "get there", "come back", "finish", "end", "start"})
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


@define_rule(Category.VERB, english={"have"})
def _convert_compound_perfect(cursor: Cursor) -> Rewrite:
    """N ten oiód bo irmãu -> I have seen your brother"""
    participle = cursor[1]
    if participle.is_a(Category.PARTICIPLE) and participle.english == "be":
        marker = replace(PERFECT_MARKER, source=cursor[0].source)
        return 2, [marker, convert_word(participle, Category.VERB, "be", *cursor[0].features & {Feature.PAST})]
    is_modified = cursor[-1].is_a(Category.NEGATION) or cursor[-1].english == "still"
    if not participle.is_a(Category.PARTICIPLE) or not cursor[-1 - is_modified].is_a(Category.SUBJECT):
        return None
    verb = convert_word(participle, Category.VERB, participle.english, *cursor[0].features & {Feature.PAST})
    if any(word.english == "still" for word in cursor.words_before) and not cursor[-1].is_a(Category.NEGATION):
        return 2, [merge_sources(verb.add_features(Feature.STATIVE), cursor[0])]
    return 2, [replace(PERFECT_MARKER, source=cursor[0].source), verb]


@define_rule(Category.MARKER, lemmas={"dja"})
def _convert_imminent_event(cursor: Cursor) -> Rewrite:
    """dja el ta txiga -> he will arrive soon"""
    end = cursor.skip(1, Category.SUBJECT) + 2
    marker, verb = cursor[end - 2], cursor[end - 1]
    is_imminent = marker.has(Feature.IMPERFECTIVE) and verb.english in IMMINENT_EVENTS and not verb.has(Feature.PAST)
    if not is_imminent or not cursor[end].is_a(Category.BOUNDARY) or cursor.has_question_mark:
        return None
    return end, [*cursor.list_words(1, end), convert_word(cursor[0], Category.ADVERB, "soon", Feature.FUTURE)]


@define_rule(Category.VERB, english={"wear"})
def _convert_dressing(cursor: Cursor) -> Rewrite:
    """N sa ta kalsa sapatu -> I am putting on my shoes"""
    is_action = cursor[-1].has(Feature.PROGRESSIVE) and cursor[0].lemma in ("kalsa", "bisti")
    return (1, [replace(cursor[0], english="put on")]) if is_action else None


@define_rule(Category.VERB, english={"know"})
def _convert_first_meeting(cursor: Cursor) -> Rewrite:
    """dia ki nu konxe kunpanheru -> the day that we met; nu konxe kunpanheru na skóla -> we met at school"""
    is_occasion = any(word.english in ("day", "where", "when", "year", "since") for word in cursor.list_words(-3, -1))
    is_occasion |= cursor[2].lemma == "na"
    has_subject = cursor[-1].is_a(Category.SUBJECT, Category.NOUN, Category.NAME)
    if cursor[1].english != "each other" or not has_subject or not is_occasion:
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.VERB, "meet"), cursor[1])]


PERFECT_RULES = (
    _convert_perfect_progressive,
    _convert_compound_perfect,
    _convert_result_state,
    _convert_reached_sleep,
    _convert_imminent_event,
    _convert_dressing,
    _convert_first_meeting,
)
