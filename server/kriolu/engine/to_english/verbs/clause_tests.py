"""Clause predicates that the tense, future and past cues share."""

from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Feature

# The bare forms of these are present tense even where the lexicon does not mark them as stative.
PRESENT_VERBS = SEMANTIC_CLASSES["present_verb"] | SEMANTIC_CLASSES["obligation_state"]
# English has no progressive or "used to" form of these.
STATE_VERBS = SEMANTIC_CLASSES["nonprogressive_verb"]


def is_state(clause: Clause) -> bool:
    english = clause.verb.head.english
    return (
        english in STATE_VERBS
        or english.startswith(("smell of", "taste of"))
        or (english.startswith("be ") and english != "be born")
        or (clause.verb.head.lemma.startswith("parse") and english.startswith("look"))
    )


def describes_fit(clause: Clause) -> bool:
    """kalsa fika-m pertadu -> the pants are tight on me"""
    head = clause.verb.head
    is_garment = clause.subject is not None and is_in_class(clause.subject.head, "clothing")
    return is_garment and head.lemma.startswith("fika") and head.english.startswith(("be", "look", "fit"))


def is_indirect_question(clause: Clause) -> bool:
    parent = clause.parent
    if parent is not None and parent.opener.has(Feature.CONDITIONAL) and _is_alternative(clause):
        return is_indirect_question(parent)
    is_reporting = parent is not None and is_in_class(parent.verb.head, "inquiry_verb")
    is_reporting |= parent is not None and parent.verb.next.head.english == "sure"
    return is_reporting and clause.opener.has(Feature.CONDITIONAL)


def _is_alternative(clause: Clause) -> bool:
    """si N ta bai ô si N ta fika -> if I will go or if I will stay"""
    return clause.subject is not None and clause.subject.previous.previous.head.english == "or"


def is_result_clause(clause: Clause) -> bool:
    """nu kume tantu ki nu ka pode labanta -> we ate so much that we couldn't get up"""
    return clause.opener.lemma == "ki" and any(
        word.lemma.startswith("tantu") for chunk in clause.verb.iterate_backward() for word in chunk.words
    )
