"""Auxiliaries and verbs with special complements."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.linking_verbs import LINKING_VERB_RULES
from kriolu.engine.to_english.rules.modals import MODAL_RULES
from kriolu.engine.to_english.rules.motion_auxiliaries import MOTION_AUXILIARY_RULES
from kriolu.engine.to_english.rules.passives import PASSIVE_RULES
from kriolu.engine.to_english.rules.perfects import PERFECT_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import lacks_subject
from kriolu.engine.to_english.rules.wishes import DESIRE_RULES
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    COPULA,
    OBJECT_PARTS,
    PERFECT_MARKER,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

EVENT_NOUNS = SEMANTIC_CLASSES["sudden_event_noun"]
NEWBORN_NOUNS = frozenset({"baby", "girl", "boy", "child", "son", "daughter", "twin"})
COVERING_ADJECTIVES = {
    "wind": "windy",
    "rust": "rusty",
    "mold": "moldy",
    "dust": "dusty",
    "fog": "foggy",
    "mud": "muddy",
}
CUSTOM_FORMS = ("kustuma", "kostuma", "kustumá", "kostumá", "costuma", "custuma")


@define_rule(Category.COPULA)
def _convert_state_with_noun(cursor: Cursor) -> Rewrite:
    """sta ku febri -> have a fever; sta ku feruja -> be rusty"""
    noun = cursor[cursor.skip(2, *SPECIFIERS)]
    is_state = cursor[0].has(Feature.TEMPORARY) and cursor[1].english == "with"
    if not is_state or not noun.is_a(Category.NOUN) or noun.has(Feature.PERSON):
        return None
    if (
        noun.english in COVERING_ADJECTIVES
        and noun in (cursor[2], cursor[3])
        and cursor[2].lemma in ("txeu", noun.lemma)
    ):
        degree = [convert_word(cursor[2], Category.DEGREE, "very")] if cursor[2].lemma == "txeu" else []
        adjective = convert_word(noun, Category.ADJECTIVE, COVERING_ADJECTIVES[noun.english])
        return 3 + len(degree), [merge_sources(cursor[0], cursor[1]), *degree, adjective]
    return 2, [merge_sources(replace(cursor[0], category=Category.VERB, english="have"), cursor[1])]


@define_rule(Category.VERB, lemmas={"ten"})
def _convert_past_event(cursor: Cursor) -> Rewrite:
    """N ten un asidenti -> I had an accident; el ten un minina oji -> she had a girl today"""
    is_event = cursor[1].lemma == "un" and cursor[2].english.rpartition(" ")[2] in EVENT_NOUNS
    end = cursor.skip(1, *SPECIFIERS)
    is_dated = any(word.english.startswith(("today", "this ", "early today")) for word in cursor.list_clause_after())
    is_event |= cursor[end].english.rpartition(" ")[2] in NEWBORN_NOUNS and is_dated
    return (1, [cursor[0].add_features(Feature.PAST)]) if is_event and not cursor[-1].is_a(Category.MARKER) else None


@define_rule(Category.VERB, english={f"have a {noun}" for noun in ("stroke", "heart attack", "nightmare")})
def _convert_past_event_idiom(cursor: Cursor) -> Rewrite:
    """el ten un AVC -> he had a stroke"""
    is_unmarked = cursor[-1].is_a(Category.SUBJECT, Category.NOUN, Category.NAME)
    is_main = cursor.find_previous(Category.SUBORDINATOR, Category.PREPOSITION) is None
    return (1, [cursor[0].add_features(Feature.PAST)]) if is_unmarked and is_main else None


@define_rule(Category.MARKER)
def _convert_ongoing_perception(cursor: Cursor) -> Rewrite:
    """N sa ta obi-bu -> I can hear you; N ka ta atxa -> I can't find"""
    is_perceiving = cursor[0].has(Feature.PROGRESSIVE) and cursor[1].english in ("hear", "see")
    is_perceiving &= not cursor[1].lemma.startswith(("atende", "konsulta", "vizita"))
    is_searching = (
        cursor[-1].is_a(Category.NEGATION)
        and cursor[1].english.split(" ")[0] in ("find", "bear", "stand", "afford")
        and cursor[1].english not in ("find out", "stand up")
    )
    is_numb = cursor[-1].is_a(Category.NEGATION) and cursor[1].english == "feel" and cursor[2].is_a(Category.POSSESSIVE)
    if not (is_perceiving or is_searching or is_numb) or (
        cursor[1].is_a(Category.PARTICIPLE) and cursor[2].has(Feature.NEGATIVE)
    ):
        return None
    tense_features = (cursor[0].features | cursor[1].features) & {Feature.PAST}
    if tense_features and any(word.lemma == "sen" or word.has(Feature.CONDITIONAL) for word in cursor.words_before):
        return None
    return 1, [convert_word(cursor[0], Category.VERB, "can", Feature.MODAL, Feature.STATIVE, *tense_features)]


@define_rule(Category.PRONOUN, lemmas={"nada"})
def _convert_swim(cursor: Cursor) -> Rewrite:
    """el sabe nada -> he knows how to swim; as "nothing", the word needs a negation"""
    is_negated = any(
        word.is_a(Category.NEGATION)
        or word.has(Feature.NEGATIVE)
        or word.english == "without"
        or word.lemma.startswith("ka ")
        for word in cursor.words_before
    )
    governor = cursor[-2] if cursor[-1].lemma == "pa" and cursor[-2].is_a(Category.ADJECTIVE) else cursor[-1]
    is_negated |= cursor[1].is_a(Category.NEGATION)
    if is_negated or governor.lemma == "e" or not governor.is_a(*VERBS, Category.MARKER, Category.ADJECTIVE):
        return None
    return 1, [Word(Category.VERB, "swim", "nada", source=cursor[0].source)]


@define_rule(Category.NOUN, lemmas={"txuba"})
def _drop_cognate_subject(cursor: Cursor) -> Rewrite:
    """txuba sa ta txobe -> it is raining"""
    is_subject = any(
        word.english == "rain"
        for word in cursor.list_words_until(1, *CLAUSE_OPENERS, Category.NOUN, Category.CONJUNCTION, Category.SUBJECT)
    )
    return (1, []) if is_subject and not cursor[-1].is_a(*SPECIFIERS) else None


@define_rule(Category.VERB)
def _convert_custom(cursor: Cursor) -> Rewrite:
    """N (ta) kustuma bai -> I usually go"""
    if cursor[0].source.lower().removesuffix("ba") not in CUSTOM_FORMS:
        return None
    verb = next((reading for reading in (cursor[1], *cursor[1].alternatives) if reading.is_a(*VERBS)), None)
    if verb is None or cursor[1].is_a(Category.PREPOSITION):
        return None
    verb = replace(verb, source=cursor[1].source)
    is_pending = cursor[-1].is_a(Category.NEGATION) and any(word.lemma == "inda" for word in cursor.list_words(-3, 0))
    if is_pending or any(word.has(Feature.PERFECT) for word in cursor.list_words(-2, 0)):
        return 2, [replace(cursor[0], english="get used to"), verb]
    if cursor[0].has(Feature.PAST) and not cursor[-2].is_a(Category.NEGATION):
        return 2, [merge_sources(verb.add_features(Feature.IMPERFECTIVE, Feature.PAST), cursor[0])]
    usually = convert_word(cursor[0], Category.ADVERB, "usually", Feature.PREVERBAL, Feature.HABITUAL)
    return 2, [usually, verb.add_features(Feature.IMPERFECTIVE, *cursor[0].features & {Feature.PAST})]


@define_rule(Category.VERB, lemmas={"torna"})
def _convert_repetition(cursor: Cursor) -> Rewrite:
    """torna ben -> come again"""
    again = convert_word(cursor[0], Category.ADVERB, "again")
    if cursor[1].has(Feature.PROGRESSIVE) and cursor[2].is_a(Category.VERB):
        return 3, [cursor[1], cursor[2], again]
    if not cursor[1].is_a(Category.VERB, Category.PARTICIPLE):
        return None
    is_transport = cursor[1].english in ("bring", "take") and cursor[1].lemma in ("traze", "leba")
    if is_transport and not cursor[2].is_a(Category.NOUN, Category.NUMBER):
        return 2, [merge_sources(replace(cursor[1], english=f"{cursor[1].english} back"), cursor[0])]
    return 2, [cursor[1].add_features(*cursor[0].features), again]


@define_rule(Category.VERB, lemmas={"kaba", "kaba di", "kaba di {verb}"})
def _convert_recent_past(cursor: Cursor) -> Rewrite:
    """N kaba di txiga -> I have just arrived"""
    verb_offset = 2 if cursor[1].lemma == "di" else 1
    is_marked = cursor[-1].is_a(Category.MARKER, Category.NEGATION)
    is_marked |= any(word.is_a(Category.SUBORDINATOR) and word.english != "every time" for word in cursor.words_before)
    is_governed = cursor[-2].is_a(Category.PREPOSITION) and cursor[-1].is_a(Category.SUBJECT)
    is_governed |= lacks_subject(cursor) and cursor[verb_offset].english not in ("arrive", "rain", "happen", "start")
    is_dated = any(word.is_a(Category.ADVERB) and word.has(Feature.PAST) for word in cursor.words)
    if (
        is_marked
        or is_governed
        or is_dated
        or not cursor[verb_offset].is_a(*VERBS)
        or (verb_offset == 1 and " " not in cursor[0].source)
    ):
        return None
    just = convert_word(cursor[0], Category.ADVERB, "just", Feature.PREVERBAL)
    if cursor[verb_offset + 1].english in ("now", "just now", "right now"):
        return verb_offset + 2, [PERFECT_MARKER, merge_sources(just, cursor[verb_offset + 1]), cursor[verb_offset]]
    return verb_offset, [PERFECT_MARKER, just]


@define_rule(Category.SUBJECT)
def _convert_introduction(cursor: Cursor) -> Rewrite:
    """N txoma Ana -> my name is Ana"""
    if cursor[1].lemma != "txoma" or not cursor[2].is_a(Category.NAME) or not cursor[3].is_a(Category.BOUNDARY):
        return None
    name = convert_word(cursor[1], Category.NOUN, "name")
    return 2, [replace(cursor[0], category=Category.POSSESSIVE), name, COPULA]


@define_rule(Category.VERB, lemmas={"txoma"})
def _convert_naming_verb(cursor: Cursor) -> Rewrite:
    """un lugar ki txoma Fonti -> a place that is called Fonti"""
    is_relative = any(word.is_a(Category.RELATIVE) for word in cursor.list_words(-2, 0))
    is_named = is_relative and cursor[1].is_a(Category.NAME, Category.SYMBOL) and not cursor[-1].is_a(Category.SUBJECT)
    is_named |= (
        cursor[-1].has(Feature.IMPERFECTIVE)
        and cursor[-2].english == "he"
        and cursor[1].is_a(Category.NAME)
        and cursor[2].is_a(Category.BOUNDARY)
    )
    is_named |= cursor[-1].is_a(Category.NOUN) and cursor[1].is_a(Category.NAME) and cursor[2].english == "."
    has_object = cursor[-2].is_a(Category.SUBJECT) and cursor[1].is_a(*OBJECT_PARTS, Category.OBJECT)
    if is_named or (not has_object and any(word.lemma == "modi" for word in cursor.words_before)):
        return 1, [replace(cursor[0], english="be called").add_features(Feature.STATIVE)]
    return None


@define_rule(Category.COPULA)
def _convert_imminence(cursor: Cursor) -> Rewrite:
    """N staba pa liga-u -> I was about to call you"""
    if not cursor[0].has(Feature.TEMPORARY) or cursor[1].lemma != "pa" or not cursor[2].is_a(Category.VERB):
        return None
    return 2, [merge_sources(replace(cursor[0], category=Category.VERB, english="be about to"), cursor[1])]


@define_rule(Category.VERB, english={"do"})
def _convert_causative(cursor: Cursor) -> Rewrite:
    """faze-m kontenti -> make me happy"""
    has_result = cursor[1].is_a(Category.OBJECT) and cursor[cursor.skip(2, Category.DEGREE)].is_a(Category.ADJECTIVE)
    is_person = cursor[1].has(Feature.FIRST, Feature.SECOND)
    is_effect = cursor[2].english in ("good", "bad", "well")
    return (1, [replace(cursor[0], english="make")]) if has_result and is_person and not is_effect else None


@define_rule(Category.VERB, english={"remember", "remember to"})
def _convert_remembered_task(cursor: Cursor) -> Rewrite:
    """bu lenbra di fitxa porta? -> did you remember to close the door?"""
    has_task = cursor[1 + (cursor[1].lemma == "di")].is_a(Category.VERB)
    start = -1 - cursor[-1].is_a(Category.NEGATION)
    is_unmarked = cursor[start].is_a(Category.SUBJECT, Category.PRONOUN, Category.NOUN, Category.NAME)
    is_unmarked &= not cursor[start - 1].is_a(Category.SUBORDINATOR, Category.PREPOSITION)
    return (1, [cursor[0].add_features(Feature.PAST)]) if has_task and is_unmarked else None


@define_rule(Category.MARKER, lemmas={"ta"})
def _convert_accompanying_action(cursor: Cursor) -> Rewrite:
    """N ka durmi, ta pensa na bo -> I didn't sleep, thinking about you"""
    has_subject = any(word.is_a(Category.SUBJECT) for word in cursor.words_before)
    is_marked = any(word.is_a(Category.MARKER, Category.SUBORDINATOR) for word in cursor.words_before)
    follows_comma = cursor[-1 - (cursor[-1].english == "only")].english == ","
    is_concurrent = cursor[-1].english.startswith("stay ") or (
        cursor[-1].english in DURATION_NOUNS and cursor[-3].english == "after"
    )
    if not (is_concurrent or (follows_comma and has_subject and not is_marked)) or not is_in_class(
        cursor[1], "accompanying_verb"
    ):
        return None
    return 2, [merge_sources(cursor[1].add_features(Feature.GERUND), cursor[0])]


@define_rule(Category.VERB, english={"know"})
def _convert_discovery(cursor: Cursor) -> Rewrite:
    """N sabe onti -> I found out yesterday; só oji ki N sabe -> only today I found out"""
    is_bare = cursor[-1].is_a(Category.SUBJECT) and not cursor[0].has(Feature.PAST) and cursor[0].lemma == "sabe"
    words = [word.english for word in (*cursor.words_before, cursor[1])]
    is_dated = "yesterday" in words[-3:] or any(each in " ".join(words) for each in ("only today", "only now"))
    is_dated |= cursor[1].english == "only" and cursor[2].lemma == "kantu"
    return (1, [convert_word(cursor[0], Category.VERB, "find out")]) if is_bare and is_dated else None


VERB_RULES = (
    _convert_state_with_noun,
    _convert_past_event,
    _convert_past_event_idiom,
    *LINKING_VERB_RULES,
    *MODAL_RULES,
    *PERFECT_RULES,
    _convert_discovery,
    _convert_accompanying_action,
    _convert_ongoing_perception,
    _convert_swim,
    *DESIRE_RULES,
    _drop_cognate_subject,
    _convert_custom,
    _convert_repetition,
    _convert_recent_past,
    *MOTION_AUXILIARY_RULES,
    *PASSIVE_RULES,
    _convert_introduction,
    _convert_naming_verb,
    _convert_imminence,
    _convert_causative,
    _convert_remembered_task,
)
