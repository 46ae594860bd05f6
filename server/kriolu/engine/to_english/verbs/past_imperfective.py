"""Choose the English tense of a verb with "ta" and "-ba": habitual, progressive or conditional."""

from collections.abc import Sequence

from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.clause_tests import STATE_VERBS, is_state
from kriolu.engine.to_english.verbs.past_cues import (
    PRESENT_ADVERBS,
    has_completed_time_clause,
    is_completed,
    is_counterfactual_result,
    is_hypothetical,
    is_past_counterfactual,
    is_past_intention,
)
from kriolu.engine.to_english.verbs.tense import Tense
from kriolu.engine.to_english.verbs.time_cues import has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

# "ka ta paraba" is "wouldn't stop", and "ka ta odjaba" is "couldn't see".
NEGATED_PAST_MODALS = {"stop": "would", "let": "would", "start": "would", "see": "could", "hear": "could"}


def choose_past_imperfective(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    if is_past_intention(clause) or (_is_own_plan(clause) and not is_hypothetical(clause, clauses)):
        return Tense(is_past=True, is_progressive=True)
    if _is_compared_expectation(clause) or _is_discovered_habit(clause):
        return Tense(is_past=True)
    if _is_prevented(clause, clauses):
        return Tense(modal="would", is_perfect=True)
    if is_hypothetical(clause, clauses) or _is_imagined(clause, clauses):
        is_current = any(word.english in ("now", "today", "like this") for word in list_clause_words(clause))
        is_unrealized = any(map(is_past_counterfactual, clauses)) or is_counterfactual_result(clause)
        is_unrealized |= clause.opener.english == "otherwise" and is_completed(clauses[0])
        return Tense(modal="would", is_perfect=is_unrealized and not is_current)
    if clause.verb.has(Feature.PERFECT) and not is_state(clause) and not clause.verb.is_negated:
        return Tense(is_past=True, is_progressive=clause.verb.head.english in ("work", "study", "live", "sleep"))
    if clause.verb.is_negated and clause.verb.head.english in NEGATED_PAST_MODALS:
        return Tense(modal=NEGATED_PAST_MODALS[clause.verb.head.english])
    is_simple = clause.verb.find_word(Category.NEGATION, Category.ADVERB) or clause.verb.has(Feature.PASSIVE)
    if (
        is_simple
        or is_state(clause)
        or clause.verb.head.english.partition(" ")[0] in STATE_VERBS
        or (clause.opener.is_a(Category.SUBORDINATOR) and (clause.parent or clause).verb.head.english != "remember")
    ):
        return Tense(is_past=True)
    return Tense(is_past=True, modal="used to")


def _is_imagined(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N ka ta trokaba es vida -> I wouldn't change this life"""
    parent = clause.parent
    if has_time_cue(clause, Feature.PAST, Feature.HABITUAL) or has_completed_time_clause(clauses):
        return False
    is_asked = parent is not None and parent.verb.head.english == "ask" and clause.opener.is_a(Category.QUESTION)
    is_reason = parent is not None and parent.verb.head.english == "can" and clause.opener.english in (",", "because")
    is_reason &= not is_completed(parent or clause)
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_choice = clause.verb.head.lemma in ("troka", "skodje") or (clause.is_inverted and not is_state(clause))
    is_choice |= any(word.english == "again" for word in list_clause_words(clause))
    return (is_speaker and (is_asked or is_reason or is_choice)) or _is_suggested(clause, clauses)


def _is_suggested(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """bu ta lebaba nos? -> would you take us?; ta paga más, má N ta sofreba -> it pays more, but I would suffer"""
    others = [other.verb for other in clauses if other is not clause]
    is_memory = any(verb.head.english in ("remember", "miss") or verb.has(Feature.PAST) for verb in others)
    is_request = clause.is_inverted and clause.opener.is_a(Category.BOUNDARY)
    is_request &= not is_in_class(clause.verb.head, "routine_verb")
    is_reply = clause.parent is not None and clause.parent.verb.has(Feature.IMPERFECTIVE, Feature.MODAL)
    return not is_memory and (is_request or (is_reply and clause.opener.english in (",", "but")))


def _is_own_plan(clause: Clause) -> bool:
    """N ta baba txoma-bu -> I was going to call you"""
    verb = clause.verb
    is_plan = verb.before.head.english == "I" and verb.head.english == "go" and verb.next.is_a(Category.VERB)
    return is_plan and clause.parent is None and not has_time_cue(clause, Feature.HABITUAL, Feature.PAST)


def _is_compared_expectation(clause: Clause) -> bool:
    """más fásil di ki N ta speraba -> easier than I expected"""
    is_compared = clause.subject is not None and clause.subject.previous.head.english.endswith("than")
    return is_compared or clause.verb.head.english in ("expect", "fit", "exist")


def _is_prevented(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N ta txomaba-bu, mas nha saldu kaba -> I would have called you, but my credit ran out"""
    is_habit = is_state(clause) or is_in_class(clause.verb.head, "routine_verb") or clause.verb.is_negated
    if (
        is_habit
        or len(clauses) != 2
        or clause is not clauses[0]
        or has_time_cue(clause, Feature.HABITUAL, Feature.PAST)
    ):
        return False
    obstacle = clauses[1]
    is_change = any(word.english in PRESENT_ADVERBS for word in list_clause_words(obstacle))
    is_change |= obstacle.verb.head.english in ("stop", "give up", "quit", "forget", "move", "die")
    return obstacle.opener.english == "but" and is_completed(obstacle) and not is_change


def _is_discovered_habit(clause: Clause) -> bool:
    """N ka sabeba ma bu ta fuma -> I didn't know that you smoked"""
    is_known = clause.parent is not None and clause.parent.verb.head.english == "know"
    is_routine = is_in_class(clause.verb.head, "routine_verb") or (
        is_state(clause) and not clause.verb.has(Feature.PAST)
    )
    return is_known and is_routine and not has_time_cue(clause, Feature.FUTURE)
