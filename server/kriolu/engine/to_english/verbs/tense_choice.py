"""Map Kriolu tense and aspect markers to an English tense."""

from collections.abc import Sequence
from dataclasses import replace

from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.verbs.clause_tests import (
    PRESENT_VERBS,
    describes_fit,
    is_indirect_question,
    is_state,
)
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.future_choice import is_future, is_planned_motion
from kriolu.engine.to_english.verbs.mood_cues import (
    asks_for_instruction,
    continues_command,
    has_generic_subject,
    is_attempt,
    is_pending_event,
    is_performative,
    is_preferred_alternative,
    is_subjunctive,
    is_temporal_clause,
    is_unreal_result,
)
from kriolu.engine.to_english.verbs.narrated_states import is_current_result, is_narrated_state
from kriolu.engine.to_english.verbs.past_cues import (
    has_past_frame,
    is_acknowledged_act,
    is_anterior_event,
    is_background_action,
    is_completed,
    is_experience,
    is_first_occurrence,
    is_lifelong_attitude,
    is_past_belief,
    is_past_cleft,
    is_past_counterfactual,
    is_past_visit,
    is_pending_chance,
    is_prospective,
    precedes_past_event,
)
from kriolu.engine.to_english.verbs.past_imperfective import choose_past_imperfective
from kriolu.engine.to_english.verbs.tense import Tense
from kriolu.engine.to_english.verbs.time_cues import (
    find_finite_parent,
    has_closed_interval,
    has_starting_point,
    has_time_cue,
    list_clause_words,
)
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import ONGOING_FEATURES, Category, Feature

CURRENT_PERIODS = frozenset({"all day", "all week", "all morning", "all afternoon", "all night"})
COUNTING_ORDINALS = frozenset({"first", "second", "third", "fourth", "fifth"})
PAST_ERAS = frozenset({"back then", "long ago", "in the old days", "formerly", "in the past", "at that time"})


def choose_tense(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    verb = clause.verb
    is_past = verb.has(Feature.PAST) or is_past_belief(clause)
    is_stative = verb.has(Feature.STATIVE) or (verb.head.english in PRESENT_VERBS and not verb.has(Feature.PASSIVE))
    is_stative |= describes_fit(clause)
    is_stative &= verb.head.lemma not in ("konbina", "seta") or verb.head.english != "agree"
    is_past |= is_background_action(clause, clauses)
    is_starting_point = clause.opener.lemma.startswith("desdi") and not verb.has(
        Feature.IMPERFECTIVE, Feature.PROGRESSIVE
    )
    is_starting_point &= not clause.opener.is_a(Category.QUESTION) and not has_starting_point(clause)
    if is_starting_point or _is_correlative(clause):
        return Tense(is_past or is_starting_point)
    if has_closed_interval(clause):
        return Tense(is_past=True)
    if has_time_cue(clause, Feature.DURATION) and verb.head.english != "should" and _is_continuing(clause):
        is_activity = verb.has(Feature.PROGRESSIVE) and not is_state(clause) and not verb.head.has(Feature.MODAL)
        return Tense(is_past, is_perfect=True, is_progressive=is_activity)
    if verb.head.has(Feature.MODAL):
        has_past_cause = any(other.opener.english == "because" and other.verb.has(Feature.PAST) for other in clauses)
        has_past_complement = verb.next.is_a(Category.VERB) and verb.next.has(Feature.PAST)
        is_past |= is_narrated_state(clause, clauses) or (has_past_complement and verb.head.english != "must")
        return Tense(is_past or has_time_cue(clause, Feature.PAST) or (has_past_cause and verb.head.english == "can"))
    if verb.has(Feature.PROGRESSIVE):
        return _choose_progressive(clause, is_past=is_past)
    if is_past_counterfactual(clause):
        return Tense(is_past=True, is_perfect=True)
    if clause.opener.has(Feature.PURPOSE) and clause.parent:
        return _choose_purpose(clause, clauses)
    if verb.has(Feature.FUTURE):
        is_guess = _is_conjecture(clause) and verb.has(Feature.STATIVE) and not verb.is_negated
        return Tense(modal="must", is_perfect=is_past) if is_guess else Tense(modal="would" if is_past else "will")
    if verb.has(Feature.IMPERFECTIVE):
        is_past |= clause.is_main and any(word.english in PAST_ERAS for word in list_clause_words(clause))
        return choose_past_imperfective(clause, clauses) if is_past else _choose_imperfective(clause, clauses)
    return _choose_stative(clause, clauses, is_past=is_past) if is_stative else _choose_perfective(clause, clauses)


def _is_correlative(clause: Clause) -> bool:
    """kantu más sedu bu bai, midjor -> the earlier you go, the better"""
    return any(chunk.is_a(Category.FIXED) and chunk.head.english == "the" for chunk in clause.verb.iterate_backward())


def _choose_purpose(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    parent = find_finite_parent(clause)
    is_past = parent is not None and is_completed(parent) and choose_tense(parent, clauses).is_past
    if clause.verb.is_negated:
        return Tense(modal="would" if is_past else None)
    return Tense(modal="could" if is_past else "can")


def _choose_progressive(clause: Clause, *, is_past: bool) -> Tense:
    if _is_conjecture(clause):
        modal = "should" if clause.verb.is_negated else "must"
        return Tense(modal=modal, is_perfect=is_past, is_progressive=not is_state(clause))
    if is_unreal_result(clause):
        return Tense(modal="would", is_progressive=not is_state(clause))
    if clause.verb.head.english == "stop" and clause.verb.is_negated:
        return Tense(modal="would" if is_past else "will")
    marker_sources = " ".join(word.source.lower() for word in clause.verb.words if word.is_a(Category.MARKER))
    is_predicted = marker_sources.startswith("ta sta")
    is_perfect = any(
        word.has(Feature.PERFECT) and (word.source.lower().startswith("ten") or word.lemma == "anda")
        for word in clause.verb.words
    )
    is_perfect |= not is_past and not is_predicted and _has_current_period(clause)
    return Tense(is_past, "will" if is_predicted and not is_past else None, is_perfect, not is_state(clause))


def _choose_stative(clause: Clause, clauses: Sequence[Clause], *, is_past: bool) -> Tense:
    is_perfective = any(word.source.lower().partition(" ")[0] in ("tevi", "tiv", "foi") for word in clause.verb.words)
    if (is_perfective and is_experience(clause)) or is_past_visit(clause, clauses):
        return Tense(is_perfect=True)
    if is_past and (is_preferred_alternative(clause) or is_unreal_result(clause)):
        return Tense(modal="would")
    if clause.opener.english in ("as if", "as though") and clause.verb.head.lemma == "e":
        return Tense(is_past=True)
    if not is_past and (
        is_lifelong_attitude(clause) or is_pending_chance(clause) or clause.verb.head.english.startswith("hear from")
    ):
        return Tense(is_perfect=True)
    if clause.opener.lemma == "kantu" and clause.opener.is_a(Category.SUBORDINATOR):
        is_narrative = clause.opener.source.lower() in ("kantu", "kántu") and not any(map(is_prospective, clauses))
        return Tense(is_past or is_narrative or any(other.is_main and is_completed(other) for other in clauses))
    is_past |= has_past_frame(clause, clauses)
    if clause.verb.head.lemma.startswith("sta ") and not is_past and _has_current_period(clause):
        return Tense(is_perfect=True)
    if clause.verb.find_word(Category.COPULA):
        if clause.verb.head.has(Feature.TEMPORARY) and clause.is_main and not is_past and _has_future_delay(clause):
            return Tense(modal="will")
        if clause.verb.head.has(Feature.TEMPORARY) and _spans_current_period(clause):
            return Tense(is_past, is_perfect=not is_past)
        is_dated = (clause.subject or clause.verb).previous.head.has(Feature.PAST) and clause.verb.head.has(
            Feature.TEMPORARY
        )
        follows_relative = clause.parent is not None and clause.parent.opener.is_a(Category.RELATIVE)
        is_dated |= clause.verb.previous.head.english in ("yesterday", "last night") and not follows_relative
        is_dated |= clause.opener.english == "until" and clause.parent is not None and is_completed(clause.parent)
        return Tense(is_past or is_dated or is_past_cleft(clause, clauses))
    is_dated = has_time_cue(clause, Feature.PAST) and not clause.verb.head.lemma.startswith("ser di")
    is_dated &= not is_current_result(clause)
    return Tense(is_past or is_dated or is_narrated_state(clause, clauses))


def _spans_current_period(clause: Clause) -> bool:
    """sta nubladu dia interu -> it has been cloudy all day"""
    state = clause.verb.next
    is_condition = state.is_a(Category.ADJECTIVE) and state.head.english not in ("open", "closed", "free")
    return is_condition and _has_current_period(clause)


def _has_current_period(clause: Clause) -> bool:
    has_period = any(word.english in CURRENT_PERIODS for word in list_clause_words(clause))
    return has_period and not has_time_cue(clause, Feature.FUTURE, Feature.PAST, Feature.HABITUAL, Feature.SCHEDULED)


def _has_future_delay(clause: Clause) -> bool:
    """di li a un óra N sta la -> in an hour I will be there"""
    words = list_clause_words(clause)
    is_anticipated = any(word.has(Feature.PERFECT) for word in words)
    is_anticipated |= clause.subject is not None and clause.subject.previous.head.has(Feature.FUTURE)
    return any(word.has(Feature.FUTURE) and (is_anticipated or word.english.split(" ")[0] == "in") for word in words)


def _is_conjecture(clause: Clause) -> bool:
    """el al sta na kaza -> he must be at home"""
    return any(word.is_a(Category.MARKER) and word.lemma == "al" for word in clause.verb.words)


def _is_continuing(clause: Clause) -> bool:
    is_plan = clause.verb.head.lemma == "bai" and clause.verb.next.is_a(Category.VERB)
    is_ongoing = clause.verb.has(*ONGOING_FEATURES) and not is_plan
    return (
        is_ongoing or has_starting_point(clause) or clause.verb.is_negated or clause.verb.before.has(Feature.NEGATIVE)
    )


def _choose_imperfective(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    parent = clause.parent
    is_time_clause = clause.opener.english in ("while", "when", "even when") and clause.opener.is_a(
        Category.SUBORDINATOR
    )
    is_time_clause &= parent is None or parent.verb.head.english not in ("know", "ask", "tell", "say")
    if (clause.opener.has(Feature.IRREALIS) or is_time_clause) and not is_indirect_question(clause):
        return Tense()
    if parent and parent.verb.head.english == "hope" and clause.opener.is_a(Category.COMPLEMENTIZER):
        return Tense(modal="will" if clause.verb.is_a(Category.COPULA) else None)
    if clause.subject_kind is SubjectKind.SHARED and parent and clause.opener.is_a(Category.CONJUNCTION):
        return Tense(modal=choose_tense(parent, clauses).modal) if parent.verb.has(Feature.IMPERFECTIVE) else Tense()
    if is_first_occurrence(clause) and any(
        word.english in COUNTING_ORDINALS for word in (parent or clause).verb.next.words
    ):
        return Tense(is_perfect=True)
    is_asked = clause.is_inverted or (
        parent is not None and parent.form is VerbForm.IMPERATIVE and is_in_class(clause.verb.head, "instructed_verb")
    )
    is_choice = clause.opener.english in ("what", "which") or (clause.is_inverted and clause.opener.english == "or")
    if is_asked and is_choice and _is_deliberation(clause):
        return Tense(modal="should")
    if is_attempt(clause):
        return Tense(modal="can")
    if not is_future(clause, clauses):
        return Tense(is_progressive=clause.verb.head.english.startswith("look for") and _is_current(clause))
    if asks_for_instruction(clause):
        return Tense(modal="shall" if clause.subject and clause.subject.is_plural else None)
    return Tense(is_progressive=True) if is_planned_motion(clause, clauses) else Tense(modal="will")


def _is_current(clause: Clause) -> bool:
    return any(word.english == "now" for word in list_clause_words(clause))


def _is_deliberation(clause: Clause) -> bool:
    """kuze ki N ta faze? -> what should I do?"""
    is_speaker = clause.subject is not None and clause.subject.head.english == "I"
    return is_speaker and not is_state(clause) and not has_time_cue(clause, Feature.HABITUAL)


def _choose_perfective(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    verb, parent = clause.verb, clause.parent
    is_past = verb.has(Feature.PAST)
    if is_past and is_unreal_result(clause):
        return Tense(modal="would", is_perfect=verb.has(Feature.PERFECT) or is_past_counterfactual(parent or clause))
    if verb.has(Feature.PERFECT):
        is_past |= is_past_belief(clause) or precedes_past_event(clause, clauses)
        return Tense(is_past=True) if has_time_cue(clause, Feature.PAST) else Tense(is_past, is_perfect=True)
    if clause.opener.english == "or" and asks_for_instruction(clause) and not (parent and is_completed(parent)):
        return Tense(modal="should")
    if not is_past and is_pending_event(clause, clauses):
        return Tense()
    if is_acknowledged_act(clause):
        return Tense(is_past=True)
    if clause.opener.has(Feature.IRREALIS) and not is_past and not is_indirect_question(clause):
        statements = [other for other in clauses if other.is_main and other.opener.english != "how"]
        has_past_main_clause = any(map(is_completed, statements))
        is_pending = clause.opener.has(Feature.CONDITIONAL)
        is_pending |= any(
            other.verb.has(Feature.FUTURE) or is_in_class(other.verb.head, "deferring_verb") for other in clauses
        )
        is_pending |= parent is not None and is_prospective(parent)
        return Tense(is_past=has_past_main_clause and not is_pending)
    if is_performative(clause) or continues_command(clause):
        return Tense(is_past)
    if is_subjunctive(clause):
        return Tense(modal="will") if clause.is_main and has_time_cue(clause, Feature.FUTURE) else Tense(is_past)
    is_destination = (
        clause.opener.english == "where" and parent is not None and is_in_class(parent.verb.head, "destination_verb")
    )
    is_universal = (
        clause.opener.is_a(Category.RELATIVE)
        and clause.subject is not None
        and clause.subject.previous.previous.head.english in ("everything", "anything")
    )
    is_universal |= clause.subject_kind is SubjectKind.SHARED and has_generic_subject(clause)
    if (is_temporal_clause(clause) or is_universal or is_destination) and any(
        other.is_main and is_prospective(other) for other in clauses
    ):
        return Tense(is_past)
    return _choose_reported_event(clause, clauses)


def _choose_reported_event(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    """Return the past or a perfect, unless the verb shares the subject and the tense of the previous verb."""
    parent, is_past = clause.parent, clause.verb.has(Feature.PAST)
    is_coordinated = clause.subject_kind is SubjectKind.SHARED and not clause.opener.is_a(Category.RELATIVE)
    is_coordinated &= clause.opener.english not in ("what", "who") and not has_time_cue(clause, Feature.PAST)
    if parent and is_coordinated and parent.form is VerbForm.FINITE and not parent.verb.has(Feature.STATIVE):
        return (
            replace(choose_tense(parent, clauses), is_progressive=False, is_perfect=False, modal=None)
            if (parent.verb.has(Feature.IMPERFECTIVE) or parent.opener.has(Feature.IRREALIS))
            else Tense(is_past=True)
        )
    is_recent_change = clause.verb.head.english in ("start", "become") and _is_current(clause)
    return (
        Tense(is_past, is_perfect=True)
        if is_recent_change or is_experience(clause) or is_anterior_event(clause)
        else Tense(is_past=True)
    )
