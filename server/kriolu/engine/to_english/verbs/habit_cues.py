"""The signs that a verb with "ta" is habitual rather than future."""

from collections.abc import Sequence
from itertools import pairwise

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.mood_cues import sends_greeting
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

GENERIC_TIMES = frozenset(
    {"at night", "during the day", "during the week", "the night before", "here and there", "in turns", "nowadays"}
)
DAY_PARTS = frozenset({"in the morning", "in the afternoon", "in the evening", "early in the morning"})
RESTRICTIVE_ADVERBS = frozenset({"only", "even"})
DEGREE_ADVERBS = frozenset({"a lot", "little", "too much", "well", "badly", "better"})
DISPOSITION_STATES = ("understand", "prefer", "like", "hate")
APPRAISAL_VERBS = ("like", "love", "hate", "listen", "hear", "understand", "believe", "care", "pay attention")
SYMPTOM_NOUNS = ("pain", "ache", "allergy", "heartburn", "nausea")
# These describe an ability or a lasting arrangement.
DISPOSITION_VERBS = ("get along", "advise", "recommend", "bite", "be in charge")


def is_present_attitude(clause: Clause) -> bool:
    """bu ta prifiri bai manhan? -> do you prefer to go tomorrow?; a time cue belongs to the complement"""
    head = clause.verb.head
    is_need = head.english == "need" and clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_need &= clause.parent is None or not clause.parent.opener.has(Feature.IRREALIS)
    is_undated = not has_time_cue(clause, Feature.FUTURE)
    is_performative = head.lemma.startswith("manda") and head.lemma.endswith("mantenha")
    is_performative |= sends_greeting(clause)
    is_performative |= is_in_class(head, "performative_verb") or head.lemma.startswith("lamenta")
    is_performative |= head.english == "ask" and _is_addressed_request(clause)
    is_performative &= not _is_deferred(clause)
    is_performative |= head.english == "find" and clause.verb.next.next.is_a(Category.FIXED, Category.ADJECTIVE)
    is_near_miss = any(word.english == "almost" for word in (*clause.verb.words, clause.verb.previous.head))
    is_attitude = head.english in ("prefer", "mind", "seem", "care", "care about", "plan", "intend", "trust")
    is_attitude &= head.english != "trust" or clause.parent is None or not clause.parent.opener.has(Feature.CONDITIONAL)
    is_attitude |= head.english in ("think", "believe") and clause.verb.next.is_a(Category.COMPLEMENTIZER)
    return is_attitude or (is_undated and (is_need or is_performative or is_near_miss))


def _is_deferred(clause: Clause) -> bool:
    """N ta gradise-l óras ki N odja-l -> I will thank him when I see him"""
    verb = clause.verb
    is_absent = verb.next.is_a(Category.OBJECT) and not verb.next.head.has(Feature.FIRST, Feature.SECOND)
    is_absent &= verb.head.english.startswith(("thank", "apologize", "congratulate"))
    return is_absent or any(
        chunk.head.english in ("later", "when") or (chunk.head.english == "if" and verb.head.english == "ask")
        for chunk in verb.iterate_forward()
    )


def _is_addressed_request(clause: Clause) -> bool:
    """N ta pidi nhos pa spera -> I ask you to wait"""
    addressee = clause.verb.next.head
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    return is_speaker and (addressee.has(Feature.SECOND) or addressee.english == "God")


def is_lasting_state(clause: Clause) -> bool:
    """papia divagar, N ka ta intende -> speak slowly, I don't understand"""
    verb = clause.verb
    is_fault = verb.is_negated and (verb.head.lemma == "funsiona" or verb.head.english == "hear")
    is_state = is_in_class(verb.head, "lasting_state_verb") and not has_time_cue(clause, Feature.FUTURE)
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    follows_statement = clause.parent is not None and clause.parent.form is VerbForm.FINITE and clause.is_main
    if verb.head.english == "live":
        condition_subject = clause.parent.subject if clause.parent else None
        return is_state and is_speaker and condition_subject is not None and condition_subject.head.has(Feature.SECOND)
    return (is_state or is_fault) and not follows_statement and (is_speaker or is_fault or clause.is_inverted)


def _is_timetable(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """nu ta abri dumingu -> we open on Sunday; N ta entra oitu óra y N ta sai sinku óra"""
    verb = clause.verb
    has_object = verb.next.is_nominal and not verb.next.head.has(Feature.TIME)
    is_timetabled = is_in_class(verb.head, "timetabled_verb") and not has_object
    if is_timetabled and has_time_cue(clause, Feature.SCHEDULED, Feature.TIME):
        return True
    timed_count = sum(
        any(word.english.endswith(("o'clock", "noon")) for word in list_clause_words(other)) for other in clauses
    )
    return len(clauses) == 2 and timed_count == 2 and clauses[1].opener.english == "and"


def is_habit(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """nu ta paga mil pur mês -> we pay a thousand a month"""
    words = list_clause_words(clause)
    is_dated = any(word.english.startswith(("today", "tonight", "this ")) for word in words)
    is_dated &= not (clause.opener.english == "and" and any(word.english == "still" for word in clause.verb.words))
    if is_dated or has_time_cue(clause, Feature.FUTURE):
        return False
    if any(other.opener.has(Feature.CONDITIONAL) for other in clauses):
        is_custom = any(word.english == "still" for word in words) or (
            is_in_class(clause.verb.head, "customary_verb")
            and clause.verb.next.is_a(Category.NOUN, Category.NAME, Category.PREPOSITION)
            and clause.verb.next.is_bare
        )
        return is_custom and clause.opener.has(Feature.CONDITIONAL) and not has_time_cue(clause, Feature.SCHEDULED)
    has_rate = any(first.lemma == "pur" and second.english in DURATION_NOUNS for first, second in pairwise(words))
    has_rate |= any(word.lemma.startswith("pur ") and word.english.split(" ")[-1] in DURATION_NOUNS for word in words)
    has_generic_time = any(word.english in GENERIC_TIMES for word in words) and not has_time_cue(
        clause, Feature.SCHEDULED
    )
    has_generic_time |= is_in_class(clause.verb.head, "daily_routine_verb") and any(
        word.english in DAY_PARTS for word in words
    )
    is_local_custom = clause.subject is not None and (
        clause.subject.previous.head.english == "here"
        or (clause.subject.previous.head.english == "there" and _describes_place(clause))
        or (clause.subject.previous.head.english == "now" and _is_new_routine(clause, clause.subject))
    )
    is_disposition = clause.verb.head.english.startswith(DISPOSITION_VERBS)
    is_disposition |= clause.verb.head.english.startswith("share") and not _is_sharing_plan(clause)
    is_negated = clause.verb.is_negated
    is_disposition |= is_negated and clause.verb.head.english in ("hear", "see") and not clause.verb.next.is_nominal
    is_disposition |= not is_negated and not clause.is_inverted and any(word.english == "still" for word in words)
    is_disposition |= clause.verb.head.english == "say" and clause.verb.next.is_a(Category.COMPLEMENTIZER)
    is_disposition |= clause.verb.head.english.startswith(
        ("live", "work", "wear", "earn", "walk", "weigh", "use", "speak")
    ) and any(word.english == "now" for word in words)
    is_disposition |= clause.verb.head.english == "keep" and clause.verb.next.head.english.startswith("ask")
    is_disposition |= clause.opener.lemma == "modi" and clause.verb.head.lemma == "txoma"
    is_explicit = has_rate or has_generic_time or is_local_custom or is_disposition
    is_explicit |= clause.is_main and any(
        other.opener.english == "when" and other.verb.head.lemma == "sa ta" for other in clauses
    )
    is_explicit |= _is_routine(clause) or _is_general_object(clause) or _has_recurring_trigger(clause, clauses)
    is_explicit |= clause.opener.english in ("although", "even though") or _is_timetable(clause, clauses)
    is_explicit |= _is_complaint(clause, clauses) or _qualifies_description(clause)
    return (
        is_explicit
        or _continues_habit(clause, clauses)
        or _is_restricted(clause, clauses)
        or _is_characterizing(clause, clauses)
    )


def _is_sharing_plan(clause: Clause) -> bool:
    """nu ta dividi un pratu -> we will share a dish"""
    theme = clause.verb.next
    is_portion = theme.has(Feature.INDEFINITE) or theme.head.english == "everything"
    return theme.head.has(Feature.SECOND) or (is_portion and clause.verb.before.head.english == "we")


def _is_new_routine(clause: Clause, subject: Chunk) -> bool:
    """posu seka y gosi nu ta kunpra agu -> the well dried up and now we buy water"""
    is_person_noun = subject.is_a(Category.NOUN, Category.NAME) and subject.head.has(Feature.PERSON)
    return is_person_noun or subject.head.english in ("he", "she", "they") or clause.opener.english == "and"


def _has_recurring_trigger(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """ta due-m óras ki N anda -> it hurts when I walk; nu ta simia óras ki txobe -> we sow when it rains"""
    triggers = [other.verb for other in clauses if other.opener.lemma == "oras ki" and other is not clause]
    if not triggers or has_time_cue(clause, Feature.SCHEDULED):
        return False
    is_generic = any(
        verb.head.english == "rain" or verb.has(Feature.PASSIVE, Feature.IMPERFECTIVE) for verb in triggers
    )
    is_generic |= any(
        verb.is_a(Category.COPULA) and is_in_class(verb.after.head, "recent_state", "passing_mood") for verb in triggers
    )
    is_described = clause.subject is not None and not clause.subject.head.has(Feature.FIRST, Feature.SECOND)
    is_described &= not is_in_class(clause.verb.head, "promised_verb")
    is_generic |= is_described and any(verb.has(Feature.PROGRESSIVE, Feature.STATIVE) for verb in triggers)
    return is_generic or is_in_class(clause.verb.head, "stimulus_verb", "reflex_verb")


def is_undated_routine(clause: Clause) -> bool:
    """undi N ta trabadja -> where I work; el ta djuda se família -> he helps his family"""
    verb, subject, parent = clause.verb, clause.subject, clause.parent
    if clause.opener.english == "where" or clause.opener.is_a(Category.RELATIVE):
        return is_in_class(verb.head, "residence_verb") and not clause.is_inverted
    if subject is None or has_time_cue(clause, Feature.FUTURE, Feature.SCHEDULED, Feature.TIME):
        return False
    if clause.opener.english == "who" or (parent and (parent.form is VerbForm.IMPERATIVE or not parent.is_main)):
        return False
    words = list_clause_words(clause)
    if subject.head.has(Feature.FIRST):
        return is_in_class(verb.head, "customary_act_verb") and not any(word.has(Feature.SECOND) for word in words)
    is_personal = any(word.has(Feature.FIRST, Feature.SECOND) for word in words)
    return clause.is_main and not is_personal and is_in_class(verb.head, "trait_verb", "customary_act_verb")


def _is_complaint(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N ta linpa y ningen ka ta djuda -> I clean and nobody helps"""
    return any(
        other.parent is clause
        and other.opener.english in ("and", "but")
        and other.verb.has(Feature.IMPERFECTIVE)
        and other.subject is not None
        and other.subject.head.english == "nobody"
        and not is_in_class(other.verb.head, "nonprogressive_verb")
        for other in clauses
    )


def _qualifies_description(clause: Clause) -> bool:
    """otel é karu, mas es ta da kafé -> the hotel is expensive, but they give breakfast"""
    parent, subject = clause.parent, clause.subject
    if parent is None or subject is None or clause.opener.english != "but" or clause.verb.next.is_a(Category.OBJECT):
        return False
    return parent.verb.head.lemma == "e" and subject.head.english == "they"


def _describes_place(clause: Clause) -> bool:
    """la bu ta kume dretu -> there you eat well"""
    is_generic = clause.subject is not None and clause.subject.head.english == "they"
    return is_generic or any(word.english in DEGREE_ADVERBS for word in list_clause_words(clause))


def _is_routine(clause: Clause) -> bool:
    """N ta leba un óra pa txiga -> I take an hour to arrive; dja el ta papia -> he already talks"""
    verb = clause.verb
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_commute = verb.head.english == "take" and (
        verb.next.head.english in ("hour", "minute") or (verb.next.is_plural and is_in_class(verb.next.head, "vehicle"))
    )
    is_occupation = verb.head.english in ("take care of", "look after") and (
        verb.next.has(Feature.INDEFINITE) or verb.next.head.english == "someone"
    )
    is_imminent = verb.head.english.partition(" ")[0] in SEMANTIC_CLASSES["imminent_verb"]
    is_milestone = verb.has(Feature.PERFECT) and not is_speaker and not is_imminent
    has_hours = any(
        chunk.head.lemma == "di" and chunk.next.next.head.lemma == "ti" and chunk.next.is_a(Category.NUMBER)
        for chunk in verb.iterate_forward()
    )
    is_symptom = verb.head.english == "give" and verb.next.next.head.english.endswith(SYMPTOM_NOUNS)
    is_frequent = not is_speaker and verb.next.is_a(Category.NOUN) and verb.next.words[0].lemma == "txeu"
    is_frequent &= verb.head.english in ("tell", "say", "make", "ask")
    is_frequent |= verb.head.english in ("forget", "rent") and verb.next.is_plural and verb.next.is_bare
    is_frequent |= verb.head.english in ("keep", "lose") and (
        (verb.next.is_plural and verb.next.is_a(Category.NOUN)) or verb.next.head.english == "everything"
    )
    is_undated = not has_time_cue(clause, Feature.SCHEDULED) or has_hours
    return is_undated and (is_commute or is_occupation or is_milestone or has_hours or is_symptom or is_frequent)


def _is_general_object(clause: Clause) -> bool:
    """N gosta di kel ki N ta faze -> I like what I do"""
    parent = clause.parent
    return (
        clause.opener.english == "what" and parent is not None and parent.verb.head.english.startswith(APPRAISAL_VERBS)
    )


def _continues_habit(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """la bu ta kume dretu y bu ta paga poku -> there you eat well and you pay little"""
    parent = clause.parent
    is_coordinated = parent is not None and clause.opener.english == "and" and parent.verb.has(Feature.IMPERFECTIVE)
    return is_coordinated and not has_time_cue(clause, Feature.SCHEDULED) and is_habit(parent or clause, clauses)


def _is_characterizing(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """es ta paga poku -> they pay little; N ta intende, mas N ka ta papia -> I understand, but I don't speak"""
    if any(other.form is VerbForm.IMPERATIVE or other.opener.has(Feature.IRREALIS) for other in clauses):
        return False
    parent = find_finite_parent(clause)
    is_elaboration = parent is not None and parent.verb.head.english.startswith(DISPOSITION_STATES)
    is_elaboration &= clause.opener.english in ("but", "because") and (parent or clause).verb.has(Feature.IMPERFECTIVE)
    has_degree = any(word.english in DEGREE_ADVERBS for word in list_clause_words(clause))
    is_personal = clause.subject is not None and clause.subject.head.has(Feature.FIRST, Feature.SECOND)
    is_personal &= clause.opener.english not in ("because", "that") and not is_in_class(clause.verb.head, "reflex_verb")
    return is_elaboration or (has_degree and not is_personal and clause.verb.head.english != "like")


def _is_restricted(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """el ta txoma so óras ki el meste -> he only calls when he needs to"""
    has_time_clause = any(other.opener.english.endswith("when") for other in clauses)
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    has_restriction = any(word.english in RESTRICTIVE_ADVERBS for word in list_clause_words(clause)) or any(
        other.opener.english in ("even when", "only when") for other in clauses
    )
    is_weekly = any(
        first.english == "only" and second.is_a(Category.NAME) and second.has(Feature.TIME)
        for first, second in pairwise(list_clause_words(clause))
    )
    return (has_time_clause and has_restriction and not is_speaker) or (
        is_weekly and not clause.verb.has(Feature.STATIVE)
    )
