"""Clauses after "pa", "sen" and "di", whose subject pronoun English omits when an earlier phrase implies it."""

from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.words import Category, Feature

CONTROL_VERBS = SEMANTIC_CLASSES["control_verb"]
# The object of these verbs is not the one who is asked to act.
NOTIFYING_VERBS = frozenset({"call", "let know", "wake", "wake up", "wait for", "text"})


def choose_controlled_form(clause: Clause, verb: Chunk, parent: Clause | None) -> VerbForm | None:
    """N ben pa N odja-bu -> I came to see you; N kre pa bu ben -> I want you to come; None is a finite verb"""
    pronoun = verb.before
    preposition = pronoun.before
    governor = preposition.before
    if verb.head.has(Feature.MODAL):
        preposition.set_english("so that")
        return None
    pronoun.is_hidden = (
        is_same_person(governor.head, pronoun.head) and governor.previous.head.english not in NOTIFYING_VERBS
    ) or (parent is not None and _is_implied(pronoun, parent))
    is_apology = any(
        chunk.head.english.endswith(("forgive", "sorry", "excuse me")) for chunk in (governor, governor.before)
    )
    if is_apology and pronoun.head.has(Feature.FIRST):
        pronoun.is_hidden = True
        return VerbForm.GERUND
    if governor.head.english == "insist":
        preposition.set_english("on")
    if preposition.head.lemma == "sen" or governor.head.english == "insist":
        return VerbForm.GERUND
    if governor.head.english == "say":
        governor.set_english("tell")
    is_controlled = pronoun.is_hidden or governor.head.english in CONTROL_VERBS
    if not is_controlled and parent and not _takes_infinitive_subject(parent, governor):
        preposition.set_english("so that")
        clause.opener = clause.opener.add_features(Feature.PURPOSE)
        return None
    preposition.set_english("for")
    is_awaited = governor.head.english in ("wait", "wait for")
    if is_awaited:
        governor.set_english("wait")
    preposition.is_hidden = pronoun.is_hidden or (is_controlled and not is_awaited)
    return VerbForm.INFINITIVE


def _is_implied(pronoun: Chunk, parent: Clause) -> bool:
    """Return whether `pronoun` repeats the subject or the object of `parent`."""
    if parent.form is VerbForm.IMPERATIVE and pronoun.head.has(Feature.SECOND):
        return True
    is_want_complement = parent.verb.head.english == "want" and parent.verb.next is pronoun.before
    if is_want_complement and pronoun.head.english in ("he", "they") and not pronoun.next.has(Feature.PASSIVE):
        return False
    controllers = [parent.subject, parent.verb.next] if parent.subject else []
    is_addressed = parent.verb.head.english in CONTROL_VERBS and parent.verb.head.english not in ("need", "want")
    nouns = [parent.subject, parent.verb.next if is_addressed else None]
    return any(is_same_person(chunk.head, pronoun.head) for chunk in controllers) or any(
        noun.is_a(Category.NOUN, Category.NAME) and pronoun.head.english == ("they" if noun.is_plural else "he")
        for noun in filter(None, nouns)
    )


def _takes_infinitive_subject(parent: Clause, governor: Chunk) -> bool:
    """ten un lugar pa N xinta -> there is a place for me to sit"""
    has_means = parent.verb.head.english in ("have", "need") and governor.is_nominal
    return has_means or parent.verb.is_a(Category.COPULA) or parent.verb.head.english in ("cost", "take long")
