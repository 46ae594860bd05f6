"""Weigh the future cues of a verb with "ta" against its habit cues."""

from collections.abc import Sequence

from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.clause_tests import is_state
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.future_cues import (
    has_future_context,
    has_pronoun_subject,
    is_future_state,
    is_repetition,
    is_single_event,
)
from kriolu.engine.to_english.verbs.habit_cues import (
    is_habit,
    is_lasting_state,
    is_present_attitude,
    is_undated_routine,
)
from kriolu.engine.to_english.verbs.specific_events import is_generic_activity, is_specific_event
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature, Word

FUTURE_SPANS = (
    "in a little while",
    "in a few ",
    "in a moment",
    "in a bit",
    "from now on",
    "from today on",
    "forever",
    "never again",
)


def is_planned_motion(clause: Clause) -> bool:
    """N ta bai kaza -> I am going home"""
    head = clause.verb.head
    is_motion = head.lemma.partition(" ")[0] in ("bai", "ben") and head.english.startswith(("go", "come"))
    if not is_motion or clause.opener.is_a(Category.RELATIVE):
        return False
    if clause.parent is not None and clause.parent.verb.head.english in ("promise", "hope"):
        return False
    is_uncertain = any(word.english == "maybe" for word in list_clause_words(clause))
    return not is_uncertain and _has_plan_cue(clause) and not _is_routine_motion(clause)


def _has_plan_cue(clause: Clause) -> bool:
    """kenha ki ta ben? -> who is coming?; nha tiu ta ben -> my uncle is coming"""
    verb, subject, opener = clause.verb, clause.subject, clause.opener
    is_person = subject is not None and subject.head.has(Feature.PERSON)
    is_specific = subject is not None and not subject.is_bare
    return (
        has_pronoun_subject(clause)
        or opener.english in ("who", "who else", "how many people")
        or opener.is_a(Category.COMPLEMENTIZER)
        or verb.next.head.english in ("now", "soon", "right now")
        or (clause.has_compound_subject and has_time_cue(clause, Feature.SCHEDULED, Feature.TIME))
        or (is_person and verb.next.is_a(Category.OBJECT))
        or (is_person and is_specific and verb.head.lemma == "ben")
    )


def _is_routine_motion(clause: Clause) -> bool:
    """N ta bai di autokaru -> I go by bus; but bu ta bai di karu? -> are you going by car?"""
    verb, words = clause.verb, list_clause_words(clause)
    if verb.next.head.english == "with" and is_in_class(verb.next.next.head, "food"):
        return True
    if clause.is_inverted and verb.next.is_a(Category.PREPOSITION) and verb.next.head.lemma == "di":
        return False
    if any(word.english == "only" for word in words) and not verb.after.is_a(Category.VERB):
        return True
    return any(word.english in ("on foot", "every", "always") or is_in_class(word, "vehicle") for word in words)


def is_future(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """Return whether a verb with "ta" is future rather than habitual."""
    verb = clause.verb
    is_recurring = has_time_cue(clause, Feature.HABITUAL) or any(
        other.opener.english == "every time" for other in clauses
    )
    if _is_promised(clause):
        return True
    if is_recurring and not has_time_cue(clause, Feature.FUTURE):
        return _is_lasting_promise(clause)
    is_suggestion = clause.opener.english == "why" and verb.is_negated
    is_method = clause.opener.english == "how" and (verb.has(Feature.PASSIVE) or verb.head.english in ("go", "get"))
    if is_suggestion or is_method or is_present_attitude(clause) or is_lasting_state(clause):
        return False
    if is_habit(clause, clauses) or _is_coordinated_with_habit(clause, clauses) or is_undated_routine(clause):
        return False
    if is_specific_event(clause):
        return True
    is_signaled = has_future_context(clause, clauses) or is_repetition(clause) or is_planned_motion(clause)
    is_signaled |= clause.verb.next.head.english == "later" and has_pronoun_subject(clause)
    is_likely = is_single_event(clause) and not is_generic_activity(clause)
    return is_signaled or is_likely or is_future_state(clause) or _is_consequence(clause, clauses)


def _is_promised(clause: Clause) -> bool:
    """N ta jura ma N ta txoma -> I swear that I will call; N ka ta bandona-bu -> I won't abandon you"""
    verb, parent, subject = clause.verb, clause.parent, clause.subject
    if parent is not None and clause.opener.is_a(Category.COMPLEMENTIZER):
        is_vow = parent.verb.head.english in ("promise", "guarantee") or (
            parent.verb.head.english == "swear" and not is_state(clause)
        )
        if is_vow:
            return True
    words = list_clause_words(clause)
    if any(word.english.startswith(FUTURE_SPANS) for word in words):
        return not any(word.english == "can" for word in verb.words)
    if subject is None or not clause.is_main or clause.is_inverted:
        return False
    if subject.head.english == "God":
        return verb.next.head.has(Feature.SECOND) and not is_state(clause) and verb.head.english not in ("see", "hear")
    if verb.head.lemma.startswith(("rapende", "arepende", "repende")):
        return subject.head.has(Feature.SECOND)
    return has_pronoun_subject(clause) and subject.head.has(Feature.FIRST) and _is_commitment(clause, words)


def _is_commitment(clause: Clause, words: Sequence[Word]) -> bool:
    """N ka ta sukundi-bu nada -> I won't hide anything from you; N ta kanta na bu festa -> I will sing at your party"""
    verb = clause.verb
    is_attitude = is_present_attitude(clause) and not any(word.has(Feature.NEGATIVE) for word in verb.words)
    if is_state(clause) or is_attitude or is_in_class(verb.head, "feeling_verb", "perceiving_verb"):
        return False
    has_addressee = any(word.has(Feature.SECOND) for word in words)
    if verb.is_negated or verb.has(Feature.NEGATIVE):
        is_refusal = is_in_class(verb.head, "refused_verb") and verb.next.is_a(Category.VERB)
        is_refusal |= verb.head.english in ("say", "tell", "reveal") and verb.next.is_a(Category.QUESTION)
        is_resolution = words[-1].english in ("anymore", "anything else") and not is_in_class(verb.head, "routine_verb")
        is_resolution &= not verb.has(Feature.STATIVE) and not is_generic_activity(clause)
        is_custom = is_in_class(verb.head, "customary_verb", "residence_verb") and not verb.next.is_a(Category.OBJECT)
        return (has_addressee and not is_custom) or is_refusal or is_resolution
    if clause.parent is not None and clause.parent.opener.lemma == "timenti" and has_addressee:
        return True
    return any(word.has(Feature.SECOND) and word.is_a(Category.POSSESSIVE) for word in words) and any(
        is_in_class(word, "celebration_noun") for word in words
    )


def _is_coordinated_with_habit(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """el ta kunpra pexi y el ta bende-l -> he buys fish and he sells it"""
    finite = [other for other in clauses if other.form is VerbForm.FINITE]
    if len(finite) != 2 or finite[1].opener.english not in ("and", "but", ",") or clause not in finite:
        return False
    other = finite[clause is finite[0]]
    if not other.verb.has(Feature.IMPERFECTIVE) or not other.is_main or clause.subject is None or other.subject is None:
        return False
    is_routine = other.subject.is_a(Category.NOUN) or is_in_class(other.verb.head, "residence_verb")
    is_offer = clause.subject.head.has(Feature.FIRST, Feature.SECOND)
    is_offer &= is_in_class(clause.verb.head, "promised_verb") or not is_routine
    if is_offer or has_time_cue(clause, Feature.FUTURE, Feature.SCHEDULED):
        return False
    return not is_future(other, [other])


def _is_consequence(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """manhan é feriadu, pur isu N ka ta trabadja -> tomorrow is a holiday, so I won't work"""
    parent = find_finite_parent(clause)
    if parent is None or not has_pronoun_subject(clause) or is_state(clause):
        return False
    is_dated = any(word.english == "tomorrow" for word in list_clause_words(parent))
    is_decision = parent.verb.has(Feature.PROGRESSIVE) or parent.verb.head.english.endswith(" mind")
    is_decision &= clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_decision &= is_in_class(clause.verb.head, "promised_verb") or is_in_class(clause.verb.head, "decided_verb")
    if clause.opener.english == "so" and parent.verb.has(Feature.PERFECT, Feature.IMPERFECTIVE):
        return not parent.verb.has(Feature.IMPERFECTIVE) or is_future(parent, clauses)
    return clause.opener.english in (",", "so") and (is_dated or is_decision)


def _is_lasting_promise(clause: Clause) -> bool:
    """nunka N ka ta skese-bu -> I will never forget you; nu ta sta sénpri li pa bo -> we will always be here for you"""
    verb, words = clause.verb, list_clause_words(clause)
    subject = clause.subject.head.english if clause.subject else ""
    has_addressee = any(word.has(Feature.SECOND) for word in words)
    if any(word.has(Feature.NEGATIVE) for word in words):
        is_vow = verb.head.english.startswith(("leave", "forgive", "get used")) or is_repetition(clause)
        is_vow |= verb.head.english.startswith("forget") and subject != "he"
        is_vow |= verb.head.lemma.startswith("fika") and subject == "you"
        is_result = clause.parent is not None and clause.parent.opener.has(Feature.CONDITIONAL)
        return is_vow or is_result or subject == "nothing"
    is_copula = verb.head.lemma == "ser" or (verb.head.english == "be" and verb.head.lemma == "fika")
    is_copula |= verb.head.lemma == "sta" and has_addressee and subject != "you"
    return is_copula and any(word.english == "always" for word in words)
