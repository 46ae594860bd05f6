"""Decide whether a stative verb with no marker belongs to a past narrative."""

from collections.abc import Sequence

from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.clause_tests import is_result_clause
from kriolu.engine.to_english.verbs.past_cues import (
    PRESENT_ADVERBS,
    has_completed_time_clause,
    is_completed,
    is_past_intention,
)
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature


def is_narrated_state(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N aviza-bu, mas bu ka kre obi -> I warned you, but you didn't want to listen; for an unmarked stative verb"""
    verb, english = clause.verb, clause.verb.head.english.partition(" ")[0]
    words = {word.english for word in list_clause_words(clause)}
    if clause.opener.english == "and":
        words.discard("today")
    if words & PRESENT_ADVERBS or verb.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE, Feature.PERFECT):
        return False
    is_near_miss = "almost" in words and verb.is_negated and verb.next.is_a(Category.OBJECT)
    is_verdict = verb.head.english == "be worth it" and verb.next.is_a(Category.BOUNDARY)
    is_verdict &= clause.is_main and not verb.is_negated and not clause.is_inverted
    is_sudden = english in ("know", "remember", "like", "understand") and not words.isdisjoint(
        ("right away", "immediately")
    )
    is_dated = is_sudden or _has_past_time_clause(clause, clauses)
    if is_near_miss or is_verdict or is_dated or "at first" in words or _precedes_past_event(clause, clauses):
        return True
    if english == "cost":
        return verb.next.is_a(Category.OBJECT) and not verb.next.next.is_a(*VERBS)
    if english == "know" and clause.opener.english == "how":
        return any(other.parent is clause and other.verb.has(Feature.PAST) for other in clauses)
    if english == "know" and has_completed_time_clause(clauses):
        return clause.is_main and verb.head.lemma == "konxe"
    if verb.head.english.startswith("be enough") and verb.head.lemma.startswith("txiga"):
        return verb.is_negated or (clause.opener.english == "and" and is_completed(clause.parent or clause))
    if english in ("like", "love") and (_has_past_object(clause, clauses) or _is_past_appraisal(clause, clauses)):
        return True
    if english == "remember" and clause.subject is not None and clause.subject.head.english == "nobody":
        return clause.parent is not None or clause.opener.english == "and"
    return _continues_past_event(clause)


def is_current_result(clause: Clause) -> bool:
    """es kaza anu pasadu y dja es ten un fidju -> they got married last year and they already have a son"""
    link = next((chunk for chunk in clause.verb.iterate_backward() if chunk.is_a(Category.CONJUNCTION)), None)
    if link is None or not link.previous.has(Feature.PAST) or clause.opener.english != "and":
        return False
    return any(word.english in ("already", "still", "now", "today", "no longer") for word in list_clause_words(clause))


def _continues_past_event(clause: Clause) -> bool:
    verb, english = clause.verb, clause.verb.head.english.partition(" ")[0]
    parent = find_finite_parent(clause)
    is_negated = verb.is_negated
    if parent is not None and parent.verb.has(Feature.PAST) and is_negated and not has_time_cue(clause, Feature.FUTURE):
        is_consequence = parent.verb.has(Feature.TEMPORARY) and clause.opener.english in (",", "and", "so")
        is_obstacle = clause.opener.english == "but" and is_past_intention(parent)
        if (english == "can" and is_consequence) or (english in ("can", "have") and is_obstacle):
            return True
    is_dependent = is_result_clause(clause) or clause.opener.english in ("before", "so that")
    if parent is not None and is_completed(parent) and is_dependent and english in ("can", "need"):
        return not parent.verb.has(Feature.PERFECT) and not has_time_cue(clause, Feature.FUTURE)
    if parent is not None and parent.verb.has(Feature.PAST) and verb.head.english == "be missing":
        return clause.opener.english in (",", "but", "because")
    if (
        parent is None
        or not is_completed(parent)
        or parent.verb.has(Feature.PERFECT, Feature.FUTURE, Feature.IMPERFECTIVE)
    ):
        return False
    if english in ("remember", "believe", "agree") or verb.head.english in ("be worth it", "be lucky", "be left"):
        return clause.opener.english in ("and", "but", "because")
    if verb.head.english == "be missing":
        return clause.opener.english == "because"
    if english == "want" and clause.opener.english == "because" and verb.after.head.english == "to":
        return True
    if english in ("like", "love"):
        return clause.opener.english in ("and", "but") and not verb.after.is_a(*VERBS)
    is_refusal = english == "want" and not is_in_class(parent.verb.head, "symptom_onset_verb")
    is_contrast = clause.opener.english == "but" or (clause.opener.english == "and" and is_refusal)
    is_attempt = english == "can" and (parent.verb.has(Feature.PAST) or is_in_class(parent.verb.head, "attempt_verb"))
    return (english == "want" or is_attempt) and is_negated and is_contrast


def _is_past_appraisal(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N gosta di festa, mas el foi kurtu -> I liked the party, but it was short"""
    verb = clause.verb
    if verb.after.is_a(*VERBS) or verb.after.after.is_a(Category.VERB):
        return False
    has_past_comment = any(other.parent is clause and other.verb.head.source.lower() == "foi" for other in clauses)
    is_thanked = any(chunk.head.english.startswith("thank") for chunk in verb.iterate_backward())
    return has_past_comment or (is_thanked and not verb.next.is_a(Category.PREPOSITION, Category.NOUN))


def _has_past_time_clause(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """el mora la kantu el éra trópa -> he lived there when he was a soldier"""
    time_clauses = [other for other in clauses if other.parent is clause and other.opener.english == "when"]
    is_past = any(other.opener.source.lower() == "kantu" and is_completed(other) for other in time_clauses)
    return is_past and not is_in_class(clause.verb.head, "inquiry_verb")


def _has_past_object(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N gosta di bolu ki bu faze -> I liked the cake that you made"""
    return any(
        other.parent is clause and other.opener.is_a(Category.RELATIVE) and is_completed(other) for other in clauses
    )


def _precedes_past_event(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """es gosta di keju y es kunpra três -> they liked the cheese and bought three"""
    if clause.verb.head.english not in ("like", "love", "be left", "cost") or clause.verb.after.is_a(*VERBS):
        return False
    return any(
        other.parent is clause
        and is_completed(other)
        and not other.verb.has(Feature.PERFECT, Feature.IMPERFECTIVE)
        and other.subject is not None
        and (other.opener.english != "so" or clause.verb.head.english == "be left")
        and (
            other.opener.english in ("and", "so")
            or is_result_clause(other)
            or other.subject.previous.head.english.endswith("than")
        )
        for other in clauses
    )
