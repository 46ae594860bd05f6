"""Decide whether a verb with "ta" is future or present. Explicit cues decide first, then a classifier."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.classifiers import TENSE_CLASSIFIER, Decision
from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.clause_tests import is_indirect_question, is_state
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.mood_cues import sends_greeting
from kriolu.engine.to_english.verbs.tense_features import list_tense_features
from kriolu.engine.to_english.verbs.time_cues import has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import HOLIDAYS, MONTHS, PERIOD_NOUNS, RECURRING_NOUNS, is_in_class
from kriolu.engine.to_english.words import ONGOING_FEATURES, Category, Feature

FUTURE_SPANS = ("in a little while", "in a few ", "in a moment", "in a bit", "forever", "never again")
RATE = re.compile(r"\b(every|hardly|(once|twice|times) a)\b")
ATTITUDE_VERBS = frozenset({"prefer", "mind", "seem", "care", "care about", "plan", "intend"})
# These events happen once, so a clause that depends on one is not a habit.
MILESTONE_VERBS = ("grow up", "retire", "graduate", "get old", "get married")
ARRIVAL_VERBS = ("arrive", "come back", "go back", "finish")
# The present must outweigh the future by these margins, in tenths of log odds. "Will" is nearly always a possible
# reading of a dynamic verb, whereas the present turns a promise into a habit.
WEAK_FUTURE_MARGIN = 5  # The clause follows a command, or has "I" or "we" and no verb of routine.
STRONG_FUTURE_MARGIN = 17  # The clause names a date or depends on an arrival.


def is_future(clause: Clause, clauses: Sequence[Clause]) -> bool:
    if _is_present_attitude(clause):
        return False
    words = list_clause_words(clause)
    is_dated = has_time_cue(clause, Feature.FUTURE) or any(word.english.startswith(FUTURE_SPANS) for word in words)
    if is_dated or _is_promised(clause):
        return True
    rule_label = "future" if has_future_context(clause, clauses) else "present"
    if _is_recurring(clause) or (rule_label == "present" and _is_declaration(clause)):
        return False
    if _is_parallel(clause) and clause.parent:
        return is_future(clause.parent, clauses)
    if any(other.opener.english == "every time" for other in clauses):
        return False
    if _is_consequence(clause, clauses) or _is_vow(clause) or _is_anticipated(clause, clauses):
        return True
    features = [f"rule={rule_label}", *list_tense_features(clause, clauses)]
    decision = Decision([clause.verb.head.english], features, TENSE_CLASSIFIER.labels, rule_label)
    if margin := _get_future_margin(clause, clauses):
        decision = replace(decision, rule_label="future", margin=margin)
    return TENSE_CLASSIFIER.choose_label(decision) == "future"


def _is_present_attitude(clause: Clause) -> bool:
    """bu ta prifiri bai manhan? -> do you prefer to go tomorrow?; a time cue belongs to the complement"""
    verb = clause.verb
    is_opinion = verb.head.english in ("think", "believe") and verb.next.is_a(Category.COMPLEMENTIZER)
    is_greeting = sends_greeting(clause) and not has_time_cue(clause, Feature.FUTURE)
    is_opinion |= verb.head.lemma == "parse ma"
    return verb.head.english in ATTITUDE_VERBS or is_opinion or is_greeting


def _is_recurring(clause: Clause) -> bool:
    """el ta ben sénpri -> he always comes; "never" and "always be" also occur in promises"""
    words = list_clause_words(clause)
    may_be_promise = clause.verb.is_a(Category.COPULA) or any(word.has(Feature.NEGATIVE) for word in words)
    has_period = any(RATE.search(word.english) for word in words)
    has_period |= any(first.lemma == "pur" and second.english in RECURRING_NOUNS for first, second in pairwise(words))
    return has_period or (has_time_cue(clause, Feature.HABITUAL) and not may_be_promise)


def _is_parallel(clause: Clause) -> bool:
    """N ta sai sédu y N ta volta tardi -> I leave early and I come back late; both verbs have one tense"""
    parent = clause.parent
    if parent is None or parent.subject is None or clause.subject is None or clause.opener.english != "and":
        return False
    is_marked = (
        parent.is_main and parent.verb.has(Feature.IMPERFECTIVE) and not is_state(parent) and not is_state(clause)
    )
    return is_marked and parent.subject.head.english == clause.subject.head.english


def _is_declaration(clause: Clause) -> bool:
    """N ta gradise-bu -> I thank you; N ta xinti bu falta -> I miss you"""
    head = clause.verb.head
    is_longing = head.english.startswith("miss") and head.lemma.startswith(("xinti", "faze"))
    return (is_longing or is_in_class(head, "performative_verb")) and not clause.verb.is_negated


def _is_promised(clause: Clause) -> bool:
    """N ta jura ma N ta txoma -> I swear that I will call"""
    if clause.parent is None or not clause.opener.is_a(Category.COMPLEMENTIZER):
        return False
    governor = clause.parent.verb.head.english
    return governor in ("promise", "guarantee") or (governor == "swear" and not is_state(clause))


def _has_speaker_subject(clause: Clause) -> bool:
    return clause.subject is not None and clause.subject.head.english in ("I", "we")


def _get_future_margin(clause: Clause, clauses: Sequence[Clause]) -> int:
    """el ta volta na marsu -> he will come back in March; return 0 for a clause with no bias toward the future"""
    if not clause.is_main or clause.verb.is_negated or is_state(clause) or clause.verb.has(Feature.STATIVE):
        return 0
    follows_command = clause.parent is not None and clause.parent.form is VerbForm.IMPERATIVE
    if _names_date(clause) or _has_time_clause(clauses, ARRIVAL_VERBS):
        return STRONG_FUTURE_MARGIN
    is_routine = is_in_class(clause.verb.head, "routine_verb") or clause.verb.head.english in ("sell", "take")
    return WEAK_FUTURE_MARGIN if follows_command or (_has_speaker_subject(clause) and not is_routine) else 0


def _has_time_clause(clauses: Sequence[Clause], english_verbs: tuple[str, ...]) -> bool:
    verbs = [clause.verb for clause in clauses if clause.opener.english in ("when", "as soon as")]
    return any(verb.head.english.startswith(english_verbs) and not verb.has(*ONGOING_FEATURES) for verb in verbs)


def _is_vow(clause: Clause) -> bool:
    """nunka N ka ta skese es viajen -> I will never forget this trip"""
    is_vow = clause.is_main and clause.verb.head.english.startswith(("forget", "forgive", "abandon"))
    return is_vow and _has_speaker_subject(clause) and "never" in (word.english for word in list_clause_words(clause))


def _is_anticipated(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """óra ki bu kria, bu ta ntende -> when you grow up, you will understand; "God willing" is also a cue"""
    if not clause.is_main or clause.verb.next.is_a(Category.COMPLEMENTIZER) or is_state(clause):
        return False
    chunks = (*clause.verb.iterate_backward(), *clause.verb.iterate_forward())
    return _has_time_clause(clauses, MILESTONE_VERBS) or any(chunk.head.english == "God willing" for chunk in chunks)


def _is_consequence(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """si bu manda, nu ta bende -> if you send it, we will sell it; sinon el ta kai -> otherwise it will fall"""
    has_condition = any(
        other.opener.has(Feature.CONDITIONAL)
        and other.opener.english == "if"
        and not other.verb.has(*ONGOING_FEATURES)
        and not is_indirect_question(other)
        for other in clauses
    )
    return clause.opener.english == "otherwise" or (clause.is_main and has_condition and not is_state(clause))


def has_future_context(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """Return whether the clause has a date or a time, depends on a condition, or is an indirect question."""
    is_conditional = clause.is_main and any(
        other.opener.has(Feature.IRREALIS)
        and other.opener.english not in ("even if", "every time")
        and not other.verb.has(Feature.IMPERFECTIVE)
        for other in clauses
    )
    has_date = has_time_cue(clause, Feature.FUTURE, Feature.SCHEDULED, Feature.TIME) or _names_date(clause)
    is_recurring = has_time_cue(clause, Feature.HABITUAL) or is_in_class(clause.verb.head, "timetabled_verb")
    return is_conditional or (has_date and not is_recurring) or is_indirect_question(clause)


def _names_date(clause: Clause) -> bool:
    """Return whether the clause has a month, a holiday or a period such as "this week"."""
    words = [word.english for word in list_clause_words(clause)]
    is_current_period = any(first == "this" and second in PERIOD_NOUNS for first, second in pairwise(words))
    return is_current_period or any(word in MONTHS or word in HOLIDAYS for word in words)


def is_planned_motion(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N ta bai kaza -> I am going home; English gives this future clause the present progressive"""
    head, parent = clause.verb.head, clause.parent
    is_motion = head.lemma.partition(" ")[0] in ("bai", "ben") and head.english.startswith(("go", "come"))
    is_prediction = clause.opener.english == "otherwise" or any(
        word.english.endswith(("maybe", "again", "right back")) for word in list_clause_words(clause)
    )
    if parent is not None:
        is_prediction |= parent.verb.head.english in ("promise", "hope")
        is_prediction |= parent.form is VerbForm.IMPERATIVE and clause.opener.english == "and"
    return is_motion and not is_prediction and not has_future_context(clause, clauses)
