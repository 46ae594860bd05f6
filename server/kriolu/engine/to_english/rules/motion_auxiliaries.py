"""The uses of "bai", "ben" and "anda" as auxiliaries of tense and aspect."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import OBJECT_PARTS, PERFECT_MARKER, VERBS, Category, Feature, Word


@define_rule(Category.VERB, lemmas={"ben"})
def _convert_prospective(cursor: Cursor) -> Rewrite:
    """sa ta ben txobe -> it is going to rain; the second verb cannot be the purpose of a motion"""
    verb = cursor[1]
    if not cursor[-1].has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE) or not verb.is_a(*VERBS):
        return None
    is_purposeless = is_in_class(verb, "involuntary_verb", "nonprogressive_verb", "purposeless_verb")
    is_purposeless &= verb.english not in ("know", "have") or verb.lemma == "ten"
    is_purposeless |= verb.english == "miss"
    is_institution = is_in_class(cursor[-2 - cursor[-2].is_a(Category.NEGATION)], "governing_body")
    if not (is_purposeless or is_institution):
        return None
    return 1, [replace(cursor[0], english="go", lemma="bai")]


@define_rule(Category.VERB, lemmas={"bai", "ben"})
def _convert_motion_future(cursor: Cursor) -> Rewrite:
    """ta ba kume -> be going to eat; ta ben txobe -> will rain"""
    is_suggestion = cursor[-2].is_a(Category.NEGATION) and cursor[-4].english == "why"
    if is_suggestion or not cursor[-1].has(Feature.IMPERFECTIVE) or not cursor[1].is_a(*VERBS):
        return None
    words = (*cursor.list_clause_before(), *cursor.list_clause_after())
    is_habit = any(word.has(Feature.HABITUAL) or word.english in ("every", "at night", "per") for word in words)
    is_habit |= cursor[-len(cursor.list_clause_before()) - 1].lemma in ("oras ki", "timenti")
    is_conditional = cursor[-1].has(Feature.PAST) and any(word.has(Feature.CONDITIONAL) for word in cursor.words)
    if (is_habit and not any(word.has(Feature.FUTURE) for word in words)) or is_conditional:
        return None
    has_personal_subject = any(
        word.is_a(Category.SUBJECT) or word.has(Feature.PERSON) or word.english in ("how many people", "everyone")
        for word in cursor.words_before
    )
    has_personal_subject |= cursor[1].lemma.startswith("buska")
    if cursor[0].lemma == "bai" or (
        has_personal_subject and cursor[1].is_a(Category.VERB) and not cursor[0].has(Feature.PAST)
    ):
        return 1, [cursor[0].add_features(Feature.PROGRESSIVE, *cursor[1].features & {Feature.PAST})]
    return 1, [convert_word(cursor[0], Category.MARKER, "", Feature.FUTURE)]


@define_rule(Category.MARKER)
def _convert_gradual_action(cursor: Cursor) -> Rewrite:
    """N ta ba ta paga -> I will keep paying; bu sa ta anda ta briga -> you have been fighting"""
    is_recent = cursor[1].lemma == "anda" or (cursor[1].lemma == "ben" and cursor[0].has(Feature.PROGRESSIVE))
    if not (is_recent or cursor[1].lemma == "bai") or cursor[2].lemma != "ta" or not cursor[3].is_a(Category.VERB):
        return None
    if cursor[0].has(Feature.PAST, Feature.PERFECT) or cursor[1].has(Feature.PAST):
        return None
    if is_in_class(cursor[3], "motion_manner_verb"):
        return None
    if is_recent:
        marker = merge_sources(replace(PERFECT_MARKER, source=cursor[0].source), cursor[1], cursor[2])
        return 4, [replace(marker, lemma="anda"), cursor[3].add_features(Feature.PROGRESSIVE)]
    if cursor[0].has(Feature.PROGRESSIVE):
        return 3, [merge_sources(cursor[0], cursor[1], cursor[2])]
    return 2, [cursor[0].add_features(Feature.FUTURE), replace(cursor[1], english="keep", lemma="kontinua")]


@define_rule(Category.VERB, english={"run", "hurry", "come down", "go down", "get up"})
def _coordinate_motion_command(cursor: Cursor) -> Rewrite:
    """kore bai txoma bu pai -> run and call your father"""
    has_errand = cursor[1].lemma in ("bai", "ben") and cursor[2].is_a(Category.VERB)
    if not has_errand or not cursor[-1].is_a(Category.BOUNDARY):
        return None
    conjunction = replace(convert_word(cursor[1], Category.CONJUNCTION, "and"), lemma="y")
    return 3, [cursor[0].add_features(Feature.IMPERATIVE), conjunction, cursor[2].add_features(Feature.IMPERATIVE)]


@define_rule(Category.VERB, lemmas={"bai"})
def _convert_caused_motion(cursor: Cursor) -> Rewrite:
    """leba papá ba odja mar -> take Dad to see the sea"""
    governor = cursor.find_previous(*VERBS)
    if (
        governor is None
        or governor.lemma != "leba"
        or not cursor[-1].is_a(*OBJECT_PARTS)
        or not cursor[1].is_a(Category.VERB)
    ):
        return None
    return 1, [Word(Category.PREPOSITION, "for", "pa", source=cursor[0].source)]


MOTION_AUXILIARY_RULES = (
    _coordinate_motion_command,
    _convert_caused_motion,
    _convert_prospective,
    _convert_motion_future,
    _convert_gradual_action,
)
