"""Decide whether a verb with "ta" is future rather than habitual."""

from collections.abc import Sequence
from itertools import pairwise

from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.verbs.clause_tests import PRESENT_VERBS, is_indirect_question, is_result_clause, is_state
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import HOLIDAYS, MONTHS, PERIOD_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

# With "ta" and no time adverb, these verbs describe a single future event rather than a habit.
EVENT_VERBS = SEMANTIC_CLASSES["event_verb"]
# With a first-person subject, any verb but these announces an intention.
ROUTINE_VERBS = SEMANTIC_CLASSES["routine_verb"]
FEELING_VERBS = SEMANTIC_CLASSES["feeling_verb"]
# Negated, with a subject other than the speaker, these describe a habit.
HABITUAL_REFUSALS = frozenset({"pay", "give", "call", "help", "answer", "send", "tell", "lend", "ask", "explain"})
REACTION_VERBS = frozenset(
    {
        "remember",
        "think",
        "cry",
        "feel",
        "laugh",
        "cough",
        "get seasick",
        "get angry",
        "get tired",
        "get sleepy",
        "get hungry",
    }
)
PREDICTING_VERBS = frozenset(
    {"think", "doubt", "hope", "promise", "swear", "be sure", "bet", "seem", "guarantee", "decide", "be afraid"}
)


def is_repetition(clause: Clause) -> bool:
    """ka ta torna kontise -> it won't happen again"""
    is_return = clause.verb.head.english in ("come right back", "be right back")
    return is_return or any(word.english.endswith("again") for word in list_clause_words(clause))


def is_future_state(clause: Clause) -> bool:
    """festa ta ten múzika -> the party will have music; a present state takes no marker"""
    is_possession = clause.verb.head.english in ("have", "have to") and not has_time_cue(clause, Feature.SCHEDULED)
    is_possession &= not any(word.english == "left" for word in list_clause_words(clause))
    is_forecast = clause.verb.head.english == "rain" and clause.verb.next.is_a(Category.BOUNDARY)
    is_outcome = any(word.lemma in ("ser", "sta") and word.is_a(Category.COPULA) for word in clause.verb.words) or (
        clause.verb.head.lemma.startswith("fika")
        and any(word.english in ("ready", "closed", "finished") for word in clause.verb.after.words)
    )
    is_outcome |= clause.verb.head.lemma.startswith("sta ") and clause.verb.head.english.startswith("be ")
    is_outcome |= clause.verb.head.english == "be ready" or (
        clause.subject is clause.verb.next and clause.verb.head.english == "come"
    )
    is_surprise = clause.verb.head.english == "believe" and clause.verb.next.is_a(Category.QUESTION)
    is_surprise &= clause.verb.is_negated and clause.verb.previous.head.has(Feature.SECOND)
    return is_outcome or is_possession or is_forecast or is_surprise or _is_reassurance(clause)


def _is_reassurance(clause: Clause) -> bool:
    """tudu ta fika dretu -> everything will be fine; bu ta gosta -> you will like it"""
    verb = clause.verb
    if clause.opener.is_a(Category.RELATIVE) or clause.is_inverted or verb.is_negated:
        return False
    is_recovery = verb.head.english in ("be all right", "be fine", "go well", "work out")
    is_feeling = (
        verb.head.english.startswith("be") and verb.head.lemma.startswith("fika") and has_pronoun_subject(clause)
    )
    is_feeling &= verb.head.is_a(Category.VERB) and not any(
        chunk.head.english in ("when", "every time") for chunk in (*verb.iterate_forward(), *verb.iterate_backward())
    )
    is_recovery |= verb.head.lemma == "pasa" and verb.next.is_a(Category.BOUNDARY) and clause.opener.english == ","
    is_recovery |= verb.head.lemma.startswith("fika") and verb.head.english == "miss"
    is_enjoyment = (
        clause.subject is not None
        and clause.subject.head.english == "you"
        and verb.head.english.startswith(("like", "love", "see"))
    )
    has_no_object = verb.next.is_a(Category.BOUNDARY) or verb.next.head.english == "it"
    return is_recovery or is_feeling or (is_enjoyment and has_no_object)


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
        (
            (is_personal or is_in_class(clause.verb.head, "promised_verb"))
            and not _is_reaction(clause)
            and not is_attitude
        )
        or opener.has(Feature.CONDITIONAL)
        for opener in conditions
    )
    has_date = has_time_cue(clause, Feature.SCHEDULED, Feature.TIME) or _names_date(clause)
    has_date &= clause.verb.before.before.head.english != "now"
    is_person = clause.subject is not None and clause.subject.head.has(Feature.PERSON) and clause.is_main
    is_today = any(word.english in ("today", "God willing") for word in list_clause_words(clause))
    is_scheduled = ((is_personal or is_person) and has_date) or (is_today and clause.verb.is_negated)
    is_scheduled &= not is_state(clause) or clause.verb.head.english == "know"
    return has_time_cue(clause, Feature.FUTURE) or is_conditional or is_scheduled or is_indirect_question(clause)


def is_single_event(clause: Clause) -> bool:
    """Return whether a verb with "ta" and no time adverb is more likely a promise than a habit."""
    verb, opener = clause.verb, clause.opener
    is_novelty = verb.next.has(Feature.INDEFINITE) and any(word.english == "new" for word in verb.next.words)
    is_detained = verb.head.lemma.startswith("sai") and any(word.lemma == "sen" for word in list_clause_words(clause))
    is_detained &= clause.subject is not None and clause.subject.head.has(Feature.SECOND)
    is_asked_when = opener.is_a(Category.QUESTION) and opener.english == "when"
    is_deliberation = verb.head.english.startswith("think") and any(
        chunk.head.english == "and" and chunk.after.head.english == "I" for chunk in verb.iterate_forward()
    )
    if is_detained or is_deliberation or _is_instructed_result(clause) or _is_expected_delay(clause):
        return True
    is_dynamic = not (verb.has(Feature.STATIVE) or is_state(clause))
    is_dynamic |= verb.head.lemma == "fika" and verb.after.is_a(Category.ADJECTIVE)
    if is_dynamic and (is_asked_when or is_novelty or _is_prediction(clause)):
        return True
    if verb.head.lemma == "fika" and verb.is_a(Category.COPULA):
        return False
    if _is_arrangement(clause) or _is_life_event(clause):
        return True
    is_decision = is_result_clause(clause) and not (clause.parent or clause).verb.has(Feature.IMPERFECTIVE)
    if (
        not has_pronoun_subject(clause)
        or opener.english in ("how", "why", "where", "how much")
        or (opener.is_a(Category.RELATIVE) and not is_decision)
    ):
        return False
    is_opinion = verb.next.is_a(Category.COMPLEMENTIZER) and verb.head.english not in EVENT_VERBS
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_refusal = not is_speaker and verb.is_negated and verb.head.english in HABITUAL_REFUSALS
    if _is_reaction(clause) or is_opinion or is_refusal:
        return False
    if verb.head.english in EVENT_VERBS or verb.head.has(Feature.EVENTIVE):
        return True
    is_offer = (
        verb.next.is_a(Category.OBJECT)
        and (verb.next.head.has(Feature.SECOND) or not verb.is_negated)
        and verb.head.english not in FEELING_VERBS
    )
    is_routine = not {verb.head.english, verb.head.english.partition(" ")[0]}.isdisjoint(ROUTINE_VERBS | FEELING_VERBS)
    is_intention = not is_routine and not verb.is_negated and verb.head.english not in PRESENT_VERBS
    is_likely = is_speaker and (is_offer or is_intention)
    return is_likely and not verb.has(Feature.STATIVE) and not is_state(clause)


def _is_life_event(clause: Clause) -> bool:
    """nha irman ta kaza -> my sister will get married"""
    subject, verb = clause.subject, clause.verb
    if subject is None or not is_in_class(verb.head, "life_event_verb") or verb.next.is_a(Category.NOUN):
        return False
    is_person = subject.is_a(Category.SUBJECT, Category.NAME) or (
        subject.head.has(Feature.PERSON) and not subject.is_bare
    )
    return is_person and not verb.is_negated


def _names_date(clause: Clause) -> bool:
    """Return whether the clause has a month, a holiday or a period such as "this week"."""
    words = list_clause_words(clause)
    is_current_period = any(
        first.english == "this" and second.english in PERIOD_NOUNS for first, second in pairwise(words)
    )
    return is_current_period or any(word.english in MONTHS | HOLIDAYS for word in words)


def _is_arrangement(clause: Clause) -> bool:
    """nha tiu ta leba-bu -> my uncle will take you; kenha ki ta paga? -> who will pay?"""
    verb = clause.verb
    if clause.opener.english == "what" and verb.head.english in ("do", "wear") and clause.is_inverted:
        return any(is_in_class(word, "celebration_noun") for word in list_clause_words(clause))
    if verb.is_negated or clause.opener.is_a(Category.RELATIVE) or clause.opener.english == "what":
        return False
    if clause.opener.english == "who" and clause.subject_kind is SubjectKind.SHARED:
        return is_in_class(verb.head, "assigned_verb") or verb.head.english.startswith(("stay ", "take "))
    is_stay = clause.opener.english.startswith("how") and verb.head.lemma == "fika" and has_pronoun_subject(clause)
    has_addressee = verb.next.is_a(Category.OBJECT, Category.TONIC) and verb.next.head.has(Feature.SECOND)
    is_offer = clause.is_inverted and clause.subject is not None and clause.subject.head.has(Feature.SECOND)
    is_offer &= verb.head.english in ("drink", "eat", "have", "take") and verb.next.has(Feature.INDEFINITE)
    is_offer |= (
        clause.is_inverted
        and clause.opener.is_a(Category.BOUNDARY)
        and clause.subject is not None
        and clause.subject.head.has(Feature.SECOND)
        and (verb.next.head.has(Feature.FIRST) or verb.head.english.endswith(("me a favor", "us a favor")))
        and verb.head.english not in FEELING_VERBS
        and not is_state(clause)
    )
    has_addressee |= verb.next.head.english == "with" and verb.next.next.head.has(Feature.SECOND)
    return (
        is_stay
        or is_offer
        or (has_addressee and clause.is_main and (is_in_class(verb.head, "promised_verb") or verb.head.english == "go"))
    )


def _is_instructed_result(clause: Clause) -> bool:
    """prova, bu ta gosta -> try it, you will like it"""
    parent = find_finite_parent(clause)
    is_outcome = clause.verb.head.english.startswith(("like", "love", "see", "understand")) and clause.is_main
    is_outcome |= clause.verb.head.english == "have" and clause.is_main
    is_outcome &= clause.verb.before.head.english != "I" or not is_state(clause)
    return is_outcome and parent is not None and parent.form is VerbForm.IMPERATIVE


def _is_expected_delay(clause: Clause) -> bool:
    """inda bu ta dimora? -> will you still take long?"""
    return clause.verb.head.lemma.startswith("dimora") and any(
        word.lemma == "inda" for word in list_clause_words(clause)
    )


def _is_reaction(clause: Clause) -> bool:
    """N ta fika nervozu -> I get nervous"""
    verb = clause.verb
    is_change_of_state = verb.head.lemma == "fika" and verb.after.is_a(Category.ADJECTIVE, Category.PARTICIPLE)
    is_change_of_state |= verb.head.lemma.startswith("fika ") and verb.head.english.startswith("get ")
    return is_change_of_state or verb.head.english in REACTION_VERBS or verb.head.english.startswith("feel ")


def _is_prediction(clause: Clause) -> bool:
    """N atxa ma el ta seta -> I think that he will accept; ka bu kore, bu ta kai -> don't run, you will fall"""
    parent = find_finite_parent(clause)
    if any(word.english == "maybe" for word in list_clause_words(clause)):
        return True
    if parent is None:
        return False
    is_embedded = clause.opener.is_a(Category.COMPLEMENTIZER, Category.QUESTION)
    is_expected = is_embedded and parent.verb.head.english in PREDICTING_VERBS
    is_expected &= parent.verb.head.english != "think" or parent.is_inverted or parent.verb.before.has(Feature.FIRST)
    is_announced = clause.opener.is_a(Category.COMPLEMENTIZER) and parent.verb.head.english in ("say", "tell")
    is_announced &= clause.verb.head.english not in ROUTINE_VERBS | FEELING_VERBS and not parent.verb.has(
        Feature.IMPERFECTIVE
    )
    is_prohibition = parent.verb.head.english == "can" and parent.verb.is_negated
    is_prohibition &= clause.verb.next.head.has(Feature.SECOND)
    is_result = clause.opener.is_a(Category.BOUNDARY, Category.CONJUNCTION)
    is_warning = (parent.form is VerbForm.IMPERATIVE or is_prohibition) and is_result
    is_warning &= not (clause.verb.is_negated and clause.verb.head.english in ("read", "speak", "write", "know"))
    is_relief = (
        parent.verb.head.english == "can" and parent.subject is not None and parent.subject.head.has(Feature.SECOND)
    )
    is_relief &= clause.opener.english == "," and clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_sequel = clause.opener.english == "or" and parent.verb.has(Feature.PROGRESSIVE)
    is_sequel |= (
        clause.opener.english == "and"
        and parent.verb.has(Feature.PROGRESSIVE)
        and parent.verb.head.lemma.startswith("bai")
    )
    return is_expected or is_announced or is_warning or is_relief or is_sequel or clause.opener.english == "otherwise"
