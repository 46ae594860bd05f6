"""The signs that a dynamic verb with no marker is not past."""

from collections.abc import Sequence

from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.verbs.clause_tests import is_indirect_question, is_state
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.past_cues import is_completed
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import ONGOING_FEATURES, VERBS, Category, Feature

GREETING_NOUNS = frozenset({"hug", "kiss", "blessing", "greeting", "regards", "love"})


def has_generic_subject(clause: Clause) -> bool:
    return clause.subject is not None and clause.subject.head.english in ("everyone", "everybody", "anyone")


def continues_command(clause: Clause) -> bool:
    """djobe présu y dipôs bu fla-m -> look at the price and then you tell me"""
    parent, subject = find_finite_parent(clause), clause.subject
    if parent is None or subject is None or parent.form is not VerbForm.IMPERATIVE:
        return False
    return subject.head.english in ("you", "we") and subject.previous.head.english in ("then", "and then", "and")


def asks_for_instruction(clause: Clause) -> bool:
    """N ta paga gosi? -> do I pay now?; nu ta toma un kafé? -> shall we have a coffee?"""
    verb, subject = clause.verb, clause.subject
    if not clause.is_inverted or subject is None or not subject.head.has(Feature.FIRST) or verb.is_negated:
        return False
    is_voluntary = is_in_class(verb.head, "instructed_verb") or verb.head.lemma.startswith("toma")
    is_voluntary |= subject.is_plural and is_in_class(
        verb.head, "clause_plan_verb", "clause_shared_activity_verb", "proposed_verb"
    )
    is_voluntary |= clause.opener.english == "or" and not subject.is_plural
    is_voluntary &= verb.head.english not in ("see", "play", "finish") and verb.next.head.english != "a lot"
    return is_voluntary and clause.opener.english != "when" and (subject.is_plural or verb.head.english != "go")


def is_attempt(clause: Clause) -> bool:
    """N ta djobe si N ta atxa un -> I will see if I can find one"""
    is_tested = (
        clause.parent is not None
        and clause.parent.verb.head.english in ("see", "check")
        and is_indirect_question(clause)
    )
    is_personal = clause.subject is not None and clause.subject.head.has(Feature.FIRST, Feature.SECOND)
    return is_tested and is_personal and not is_state(clause)


def is_performative(clause: Clause) -> bool:
    """el manda mantenha -> he sends his regards"""
    verb = clause.verb
    if verb.head.english == "see" and verb.next.is_a(Category.COMPLEMENTIZER) and clause.subject is not None:
        state = verb.next.next.after
        return clause.subject.head.english == "I" and state.has(Feature.STATIVE) and not state.has(Feature.PAST)
    is_reaction = verb.head.lemma == "fika" and verb.next.head.english in ("happy", "glad", "sad")
    if is_reaction and verb.before.head.english in ("I", "we") and clause.parent is None:
        return verb.next.next.is_a(Category.COMPLEMENTIZER, Category.RELATIVE)
    is_greeting = verb.head.lemma.startswith("manda mantenha") or sends_greeting(clause)
    return (verb.head.english == "regret" or is_greeting) and not has_time_cue(clause, Feature.PAST)


def is_subjunctive(clause: Clause) -> bool:
    """talvês N bai manhan -> maybe I will go tomorrow; a bare verb in a wish or a guess is not past"""
    words = {word.english for word in list_clause_words(clause)}
    is_guess = "maybe" in words and has_time_cue(clause, Feature.FUTURE)
    is_wished = (
        clause.parent is not None and clause.parent.verb.previous.head.english.startswith("may ") and not clause.is_main
    )
    return (
        is_guess
        or is_wished
        or not words.isdisjoint(("hopefully", "next time"))
        or (clause.subject is not None and clause.subject.head.english == "whoever")
    )


def is_pending_event(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """Return whether a subordinate clause describes an event that has not happened yet."""
    cues = (_is_future_step, _is_open_choice, _is_undetermined)
    return _is_awaited_occasion(clause) or any(cue(clause, clauses) for cue in cues)


def _is_awaited_occasion(clause: Clause) -> bool:
    """N guarda pa óras ki bu ben -> I saved it for when you come"""
    has_preposition = clause.subject is not None and clause.subject.previous.previous.head.english == "for"
    return (has_preposition and clause.opener.has(Feature.IRREALIS)) or clause.opener.english == "for when"


def _is_future_step(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """kond bo txgá, txmá-m -> when you arrive, call me; the main clause is an idiom, so it has no verb group"""
    is_addressee = clause.subject is not None and clause.subject.head.has(Feature.SECOND)
    has_idiom = any(chunk.is_a(Category.PHRASE) for chunk in clause.verb.iterate_forward())
    is_prepared = len(clauses) == 2 and clauses[0].subject_kind is SubjectKind.EXISTENTIAL
    is_prepared &= not is_completed(clauses[0])
    precedes_idiom = clause is clauses[0] and has_idiom and not any(map(is_completed, clauses[1:]))
    return clause.opener.english == "when" and is_addressee and (is_prepared or precedes_idiom)


def _is_open_choice(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """kel ki bu disidi sta dretu -> what you decide is fine; undi ki bu bai, txoma-m -> where you go, call me"""
    if clause is not clauses[0] or len(clauses) < 2 or clause.is_inverted or clause.subject is None:
        return False
    is_choice = clause.opener.english in ("what", "whatever") and clause.verb.head.english in ("decide", "choose")
    is_choice |= clause.opener.english in ("where", "wherever") and not clause.subject.previous.previous.is_nominal
    main = clauses[1]
    is_pending = main.form is VerbForm.IMPERATIVE or (
        main.verb.has(*ONGOING_FEATURES) and not main.verb.has(Feature.PAST)
    )
    return is_choice and is_pending and clause.subject.head.has(Feature.SECOND)


def _is_undetermined(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """ta dipende di kuze ki el fla -> it depends on what he says; últimu ki sai -> the last that leaves"""
    if clause.opener.is_a(Category.QUESTION):
        return clause.parent is not None and clause.parent.verb.head.english.startswith("depend")
    is_ranked = clause.subject is not None and any(word.english in ("first", "last") for word in clause.subject.words)
    is_pending = any(other.form is VerbForm.IMPERATIVE or other.verb.has(Feature.IMPERFECTIVE) for other in clauses)
    return is_ranked and is_pending and clause.opener.is_a(Category.RELATIVE)


def is_unreal_result(clause: Clause) -> bool:
    """si ka éra bo, N staba na rua -> if it were not for you, I would be on the street; for a verb with "-ba" only"""
    parent = find_finite_parent(clause)
    if parent is None or not parent.opener.has(Feature.CONDITIONAL) or is_indirect_question(parent):
        return False
    return parent.verb.has(Feature.PAST) and clause.opener.is_a(Category.BOUNDARY) and clause.verb.has(Feature.PAST)


def is_preferred_alternative(clause: Clause) -> bool:
    """éra midjor bu fika -> it would be better for you to stay"""
    predicate = clause.verb.next
    has_action = predicate.next.head.lemma == "pa" or predicate.next.is_a(*VERBS)
    return (
        clause.subject is None
        and clause.verb.head.lemma == "era"
        and predicate.head.english in ("better", "good")
        and has_action
    )


def sends_greeting(clause: Clause) -> bool:
    """mamá manda-bu un abrasu -> Mom sends you a hug"""
    verb = clause.verb
    theme = verb.next.next if verb.next.is_a(Category.OBJECT, Category.TONIC) else verb.next
    return verb.head.english == "send" and theme.head.english in GREETING_NOUNS


def is_temporal_clause(clause: Clause) -> bool:
    """dia ki bu txiga -> the day that you arrive; a question with "when" is not one"""
    if clause.opener.is_a(Category.RELATIVE) and clause.subject is not None:
        antecedent = clause.subject.previous.previous
        governor = antecedent.previous.head
        is_object = governor.lemma in ("di", "desdi") or is_in_class(governor, "clause_embedding_verb")
        is_adjunct = antecedent.is_bare and not is_object
        return antecedent.head.english in ("day", "moment") and is_adjunct
    is_citation = clause.verb.head.english in ("tell", "say", "promise", "ask", "explain")
    is_narrated = clause.opener.source.lower() == "kantu" and clause.parent is not None and is_completed(clause.parent)
    if is_narrated or (clause.parent is not None and clause.parent.verb.head.english == "remember"):
        return False
    is_conjunction = clause.opener.english in ("when", "after") or (clause.opener.lemma == "sima" and not is_citation)
    return is_conjunction and not clause.is_inverted and (clause.opener.lemma != "sima" or clause.parent is None)
