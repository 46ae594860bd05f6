"""Decide whether a verb with "ta" is future rather than habitual."""

from collections.abc import Sequence
from itertools import pairwise

from kriolu.engine.to_english.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.complements import VerbForm
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.time_cues import has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import HOLIDAYS, MONTHS, PERIOD_NOUNS
from kriolu.engine.to_english.words import Category, Feature

# With "ta" and no time adverb, these verbs describe a single future event rather than a habit.
EVENT_VERBS = SEMANTIC_CLASSES["event_verb"]
# With a first-person subject, any verb but these announces an intention.
ROUTINE_VERBS = SEMANTIC_CLASSES["routine_verb"]
# The bare forms of these are present tense even where the lexicon does not mark them as stative.
PRESENT_VERBS = SEMANTIC_CLASSES["present_verb"]
FEELING_VERBS = SEMANTIC_CLASSES["feeling_verb"]
# Negated, with a subject other than the speaker, these describe a habit.
HABITUAL_REFUSALS = frozenset({"pay", "give", "call", "help", "answer", "send", "tell", "lend", "ask", "explain"})
REACTION_VERBS = frozenset(
    {"remember", "think", "cry", "feel", "laugh", "cough", "get seasick", "get angry", "get tired"}
)
PREDICTING_VERBS = frozenset({"think", "hope", "promise", "swear", "be sure", "bet"})
# English has no progressive or "used to" form of these.
STATE_VERBS = frozenset({"be", "have", "know", "want", "like", "need", "understand", "seem", "believe", "mean", "love"})


def is_repetition(clause: Clause) -> bool:
    """ka ta torna kontise -> it won't happen again"""
    return any(word.english.endswith("again") for word in list_clause_words(clause))


def is_future_state(clause: Clause) -> bool:
    """festa ta ten múzika -> the party will have music; a present state takes no marker"""
    is_possession = clause.verb.head.english in ("have", "have to") and not has_time_cue(clause, Feature.SCHEDULED)
    is_forecast = clause.verb.head.english == "rain" and clause.verb.next.is_a(Category.BOUNDARY)
    is_outcome = any(word.lemma in ("ser", "sta") and word.is_a(Category.COPULA) for word in clause.verb.words) or (
        clause.verb.after.head.english in ("ready", "closed") and clause.verb.head.lemma == "fika"
    )
    is_outcome |= clause.verb.head.english == "be ready" or (
        clause.subject is clause.verb.next and clause.verb.head.english == "come"
    )
    return is_outcome or is_possession or is_forecast


def has_pronoun_subject(clause: Clause) -> bool:
    return clause.subject is not None and clause.subject.is_a(Category.SUBJECT)


def has_future_context(clause: Clause, clauses: Sequence[Clause]) -> bool:
    is_personal = has_pronoun_subject(clause) or clause.subject_kind is SubjectKind.EXPLETIVE
    conditions = [
        other.opener
        for other in clauses
        if other.opener.has(Feature.IRREALIS)
        and other.opener.english not in ("even if", "every time")
        and not other.verb.has(Feature.IMPERFECTIVE)
    ]
    is_attitude = clause.verb.head.english in ("like", "love", "hate", "prefer")
    is_conditional = clause.is_main and any(
        (is_personal and not _is_reaction(clause) and not is_attitude) or opener.has(Feature.CONDITIONAL)
        for opener in conditions
    )
    has_date = has_time_cue(clause, Feature.SCHEDULED, Feature.TIME) or _names_date(clause)
    has_date &= clause.verb.before.before.head.english != "now"
    is_person = clause.subject is not None and clause.subject.head.has(Feature.PERSON) and clause.is_main
    is_scheduled = (is_personal or is_person) and has_date and not is_state(clause)
    return has_time_cue(clause, Feature.FUTURE) or is_conditional or is_scheduled or is_indirect_question(clause)


def is_single_event(clause: Clause) -> bool:
    """Return whether a verb with "ta" and no time adverb is more likely a promise than a habit."""
    verb, opener = clause.verb, clause.opener
    is_novelty = verb.next.has(Feature.INDEFINITE) and any(word.english == "new" for word in verb.next.words)
    is_asked_when = opener.is_a(Category.QUESTION) and opener.english == "when"
    if (
        (is_asked_when or is_novelty or _is_prediction(clause))
        and not verb.has(Feature.STATIVE)
        and not is_state(clause)
    ):
        return True
    if (
        not has_pronoun_subject(clause)
        or opener.english in ("how", "why", "where", "how much")
        or opener.is_a(Category.RELATIVE)
    ):
        return False
    is_opinion = verb.next.is_a(Category.COMPLEMENTIZER) and verb.head.english not in EVENT_VERBS
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_refusal = not is_speaker and verb.find_word(Category.NEGATION) and verb.head.english in HABITUAL_REFUSALS
    if _is_reaction(clause) or is_opinion or is_refusal:
        return False
    if verb.head.english in EVENT_VERBS or verb.head.has(Feature.EVENTIVE):
        return True
    is_offer = (
        verb.next.is_a(Category.OBJECT)
        and (verb.next.head.has(Feature.SECOND) or not verb.find_word(Category.NEGATION))
        and verb.head.english not in FEELING_VERBS
    )
    is_routine = not {verb.head.english, verb.head.english.partition(" ")[0]}.isdisjoint(ROUTINE_VERBS | FEELING_VERBS)
    is_intention = not is_routine and not verb.find_word(Category.NEGATION) and verb.head.english not in PRESENT_VERBS
    is_likely = is_speaker and (is_offer or is_intention)
    return is_likely and not verb.has(Feature.STATIVE) and not is_state(clause)


def is_state(clause: Clause) -> bool:
    english = clause.verb.head.english
    return (
        english in STATE_VERBS
        or english.startswith("be ")
        or (clause.verb.head.lemma == "parse" and english.startswith("look"))
    )


def is_indirect_question(clause: Clause) -> bool:
    parent = clause.parent
    is_reporting = parent is not None and parent.verb.head.english in ("know", "ask", "see", "wonder")
    return is_reporting and clause.opener.has(Feature.CONDITIONAL)


def _names_date(clause: Clause) -> bool:
    """Return whether the clause has a month, a holiday or a period such as "this week"."""
    words = list_clause_words(clause)
    is_current_period = any(
        first.english == "this" and second.english in PERIOD_NOUNS for first, second in pairwise(words)
    )
    return is_current_period or any(word.english in MONTHS | HOLIDAYS for word in words)


def _is_reaction(clause: Clause) -> bool:
    """N ta fika nervozu -> I get nervous"""
    verb = clause.verb
    is_change_of_state = verb.head.lemma == "fika" and verb.after.is_a(Category.ADJECTIVE, Category.PARTICIPLE)
    return is_change_of_state or verb.head.english in REACTION_VERBS or verb.head.english.startswith("feel ")


def _is_prediction(clause: Clause) -> bool:
    """N atxa ma el ta seta -> I think that he will accept; ka bu kore, bu ta kai -> don't run, you will fall"""
    parent = clause.parent
    if parent is None:
        return False
    is_expected = clause.opener.is_a(Category.COMPLEMENTIZER) and parent.verb.head.english in PREDICTING_VERBS
    is_warning = parent.form is VerbForm.IMPERATIVE and clause.opener.is_a(Category.BOUNDARY)
    return is_expected or is_warning or clause.opener.english == "otherwise"
