"""Decide whether a verb with no past marker is past, and whether a past imperfective is conditional."""

from collections.abc import Sequence
from itertools import dropwhile

from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.verbs.clause_tests import is_indirect_question, is_state
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import ONGOING_FEATURES, VERBS, Category, Feature

BELIEF_VERBS = ("pensa", "finji", "sunha", "imajina")
PRESENT_ADVERBS = frozenset({"now", "still", "today", "yet", "anymore", "no longer", "already", "always"})
OPEN_PERIODS = frozenset({"so far", "until now", "to this day"})
HYPOTHESIS_OBJECTS = frozenset({"everything", "same"})
HYPOTHESIS_WORDS = frozenset({"anything", "any", "maybe", "otherwise", "gladly"})


def is_completed(clause: Clause) -> bool:
    is_unmarked = not clause.verb.has(*ONGOING_FEATURES, Feature.FUTURE)
    return clause.form is VerbForm.FINITE and (is_unmarked or clause.verb.has(Feature.PAST))


def is_prospective(clause: Clause) -> bool:
    is_marked = clause.form is VerbForm.FINITE and (
        clause.verb.has(Feature.IMPERFECTIVE, Feature.MODAL) or clause.verb.head.english == "want"
    )
    return clause.form is VerbForm.IMPERATIVE or (is_marked and not is_completed(clause))


def is_past_belief(clause: Clause) -> bool:
    """N pensa ma bu sta li -> I thought that you were here"""
    parent = clause.parent
    if parent is None:
        return False
    if clause.opener.is_a(Category.QUESTION) or clause.opener.has(Feature.CONDITIONAL):
        is_asked = parent.verb.head.english == "ask" and is_completed(parent) and not parent.verb.has(Feature.PERFECT)
        return is_asked and (clause.verb.has(Feature.PROGRESSIVE) or clause.verb.head.english == "want")
    if not clause.opener.is_a(Category.COMPLEMENTIZER):
        return False
    is_past_knowledge = parent.verb.head.english == "know" and clause.verb.has(*ONGOING_FEATURES)
    is_broken_word = parent.verb.head.english in ("say", "tell") and _precedes_failure(clause)
    if is_broken_word or parent.verb.head.english in ("promise", "swear", "guarantee"):
        return (
            is_completed(parent)
            and clause.verb.has(Feature.IMPERFECTIVE, Feature.FUTURE)
            and not parent.verb.has(Feature.PERFECT)
            and not parent.opener.has(Feature.IRREALIS)
        )
    return (parent.verb.head.lemma.startswith(BELIEF_VERBS) or is_past_knowledge) and is_completed(parent)


def _precedes_failure(clause: Clause) -> bool:
    """el fla ma el ta ben, mas el ka ben -> he said that he would come, but he didn't come"""
    chunks = dropwhile(lambda chunk: chunk.head.english != "but", clause.verb.iterate_forward())
    verb = next((chunk for chunk in chunks if chunk.is_a(*VERBS)), None)
    return verb is not None and verb.is_negated and not verb.has(*ONGOING_FEATURES)


def has_completed_time_clause(clauses: Sequence[Clause]) -> bool:
    return any((each.opener.lemma, each.opener.english) == ("kantu", "when") and is_completed(each) for each in clauses)


def precedes_past_event(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """kantu N txiga, dja el bai -> when I arrived, he had already gone"""
    return clause.is_main and has_completed_time_clause(clauses)


def is_background_action(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """kantu N txiga, es sa ta kume -> when I arrived, they were eating"""
    is_state = clause.verb.has(Feature.TEMPORARY) or clause.verb.head.lemma.startswith("sta ")
    is_ongoing = clause.verb.has(Feature.PROGRESSIVE) or (is_state and not clause.verb.has(Feature.IMPERFECTIVE))
    return (
        is_ongoing
        and clause.is_main
        and clause.opener.english not in ("but", "and")
        and not any(word.english in ("now", "today") for word in list_clause_words(clause))
        and any(
            other.opener.source.lower() == "kantu"
            and other.opener.english == "when"
            and is_completed(other)
            and (other is clause.parent or not other.verb.has(Feature.STATIVE))
            and (other is clause.parent or other.parent is clause)
            for other in clauses
        )
    )


def has_past_frame(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """kantu N era mininu nu ka ten karu -> when I was a child we didn't have a car"""
    is_current = any(word.english in ("now", "today") for word in list_clause_words(clause))
    parent = find_finite_parent(clause)
    is_framed = parent is not None and parent is clauses[0] and parent.opener.lemma == "kantu"
    return is_framed and clause.is_main and not is_current and clauses[0].verb.has(Feature.PAST)


def is_past_cleft(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """é Ana ki faze-l -> it was Ana who did it"""
    focus = clause.verb.next
    is_cleft = clause.subject_kind is SubjectKind.EXPLETIVE and (
        focus.is_a(Category.TONIC, Category.NAME) or focus.head.has(Feature.PERSON)
    )
    return is_cleft and any(other.subject is focus and is_completed(other) for other in clauses)


def is_past_counterfactual(clause: Clause) -> bool:
    """si N sabeba -> if I had known"""
    is_condition = clause.opener.has(Feature.CONDITIONAL) and not is_indirect_question(clause)
    is_informed = clause.verb.head.english in ("know", "tell", "warn", "say", "listen", "listen to", "let know", "ask")
    if not is_condition or not clause.verb.has(Feature.PAST):
        return False
    is_event = not clause.verb.has(*ONGOING_FEATURES) and not is_in_class(clause.verb.head, "routine_verb")
    is_dated = any(word.english in ("earlier", "on time", "in time", "yesterday") for word in list_clause_words(clause))
    is_lasting = is_state(clause) or clause.verb.has(*ONGOING_FEATURES)
    is_lasting |= clause.verb.head.english in ("live", "work", "speak", "earn")
    is_fronted = clause.parent is None and clause.opener.english == "if"
    return is_informed or (is_fronted and not is_lasting) or (is_event and (is_dated or clause.verb.is_negated))


def is_past_intention(clause: Clause) -> bool:
    """el ka fla undi ki el ta baba -> he didn't say where he was going; for a past imperfective"""
    verb, parent = clause.verb, clause.parent
    if verb.head.english == "come" and clause.opener.is_a(Category.COMPLEMENTIZER):
        return parent is not None and parent.verb.head.english in ("know", "think") and not verb.is_negated
    if not verb.head.english.startswith("go") or has_time_cue(clause, Feature.HABITUAL):
        return False
    is_reported = parent is not None and parent.verb.head.english in ("say", "tell", "ask", "know")
    is_abandoned = verb.next.is_a(Category.VERB) and any(
        chunk.head.english == "but" for chunk in verb.iterate_forward()
    )
    is_plan = clause.opener.english == "where" or (
        clause.opener.is_a(Category.COMPLEMENTIZER) and verb.next.is_a(Category.VERB)
    )
    return (
        (is_reported and is_plan)
        or is_abandoned
        or (clause.opener.english == "where" and verb.next.is_a(Category.VERB))
    )


def _has_present_obstacle(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """N ta djudaba-bu, mas N ka ten ténpu -> I would help you, but I don't have time"""
    return any(
        other.parent is clause
        and other.opener.english == "but"
        and other.verb.has(Feature.STATIVE)
        and not is_completed(other)
        and PRESENT_ADVERBS.isdisjoint(word.english for word in list_clause_words(other))
        for other in clauses
    )


def is_hypothetical(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """sen bo, kuze ki N ta fazeba? -> without you, what would I do?; for a past imperfective"""
    verb = clause.verb
    if clause.is_main and any(other.opener.has(Feature.CONDITIONAL) for other in clauses):
        return True
    is_wish = verb.after.is_a(*VERBS, Category.PREPOSITION)
    is_wish |= not verb.after.head.source and any(chunk.head.english == "but" for chunk in verb.iterate_forward())
    is_wish |= verb.head.english == "prefer" and verb.before.has(Feature.FIRST)
    is_wish &= verb.head.english in ("like", "love", "prefer") and not has_completed_time_clause(clauses)
    is_past_state = verb.has(Feature.PAST) and verb.head.english in ("love", "live", "hate")
    if (
        is_wish
        or clause.opener.english == "otherwise"
        or (clause.opener.is_a(Category.COMPLEMENTIZER) and not is_past_state)
    ):
        return True
    if clause.opener.english == "where" and verb.head.lemma == "fika":
        return False
    if has_time_cue(clause, Feature.PAST) or any(other.opener.english == "when" for other in clauses):
        return False
    if has_time_cue(clause, Feature.HABITUAL):
        return is_in_class(verb.head, "disavowed_verb") and any(word.english == "never" for word in verb.words)
    chunks = [*verb.iterate_backward(), *verb.iterate_forward()]
    has_supposition = any(
        (
            chunk.head.english == "without"
            and (chunk.next.is_a(Category.TONIC, Category.SUBJECT) or chunk.next.find_word(Category.POSSESSIVE))
        )
        or (chunk.head.english == "place" and chunk.find_word(Category.POSSESSIVE))
        or chunk.head.english.lower().startswith("if i were")
        for chunk in chunks
    )
    has_supposition |= verb.head.english in ("want", "cost") and (
        verb.after.is_a(*VERBS) or verb.after.head.lemma == "pa"
    )
    is_feeling = verb.head.english.startswith("be") and verb.head.lemma.startswith(("fika", "ten", "ser", "sta", "era"))
    is_embedded_deliberation = clause.opener.english == "what"
    is_embedded_deliberation &= clause.parent is not None and clause.parent.verb.is_negated
    has_hypothesis_word = any(word.english in HYPOTHESIS_WORDS for word in list_clause_words(clause))
    has_hypothesis_word |= any(
        is_in_class(verb.head, "hypothetical_action_verb") and not HYPOTHESIS_OBJECTS.isdisjoint(word.english.split())
        for word in (verb.head, *verb.next.words)
    )
    is_free_choice = has_hypothesis_word and not verb.is_negated
    has_supposition |= _has_present_obstacle(clause, clauses) or _is_disavowal(clause)
    return has_supposition or is_feeling or is_embedded_deliberation or is_free_choice


def _is_disavowal(clause: Clause) -> bool:
    """el ka ta fazeba kel-la -> he wouldn't do that; N ka ta perdeba pa nada -> I wouldn't miss it for anything"""
    verb = clause.verb
    is_emphatic = any(word.english == "for anything" for word in list_clause_words(clause)) or any(
        chunk.head.english == "for" and chunk.next.head.english == "anything" for chunk in verb.iterate_forward()
    )
    is_deed = is_in_class(verb.head, "disavowed_verb") and verb.next.head.english in ("that", "this", "you", "it")
    return verb.is_negated and (is_emphatic or is_deed)


def is_counterfactual_result(clause: Clause) -> bool:
    """si ka éra bo, N ta moreba -> if it weren't for you, I would have died; for a hypothetical clause"""
    parent = clause.parent
    has_cause = any(
        (chunk.head.english == "without" and chunk.next.is_a(Category.NOUN))
        or chunk.head.english.startswith("if it were")
        for chunk in clause.verb.iterate_backward()
    )
    if parent is not None and parent.verb.head.lemma in ("e", "era"):
        has_cause |= parent.verb.is_negated
    is_achievement = clause.verb.head.english in ("succeed", "manage", "manage to", "finish", "arrive", "survive")
    return has_cause and (is_achievement or is_in_class(clause.verb.head, "involuntary_verb"))


def is_experience(clause: Clause) -> bool:
    """N nunka ka bai -> I have never gone"""
    verb = clause.verb
    words = list_clause_words(clause)
    if verb.head.english in ("think", "imagine", "expect", "dream") and verb.next.is_a(Category.COMPLEMENTIZER):
        return False
    is_negative = verb.is_negated or any(word.has(Feature.NEGATIVE) for word in (*verb.words, verb.before.head))
    if (
        verb.has(Feature.PAST)
        and is_negative
        and any(word.english == "before" and word.is_a(Category.ADVERB) for word in words)
    ):
        return True
    is_open_period = any(word.lemma in ("inda", "nunka", "ti inda") or word.english in OPEN_PERIODS for word in words)
    return (is_negative and is_open_period) or is_first_occurrence(clause)


def is_pending_chance(clause: Clause) -> bool:
    """inda N ka ten ténpu di bai -> I still haven't had time to go"""
    verb = clause.verb
    has_chance = any(
        word.english.endswith(("time", "time to", "courage", "courage to", "chance", "opportunity"))
        for word in (verb.head, verb.next.head)
    )
    is_pending = verb.is_negated and any(word.lemma == "inda" for word in verb.words)
    return is_pending and has_chance and verb.head.english.startswith("have")


def is_anterior_event(clause: Clause) -> bool:
    """el fla ma oráriu mudaba -> he said that the schedule had changed"""
    parent = find_finite_parent(clause)
    is_embedded = clause.opener.is_a(Category.COMPLEMENTIZER, Category.RELATIVE)
    is_marked = clause.verb.head.source.lower().endswith("ba") and clause.verb.head.has(Feature.PAST)
    is_undated = not has_time_cue(clause, Feature.PAST) and not clause.verb.head.english.startswith(("think", "expect"))
    return is_embedded and is_marked and is_undated and parent is not None and is_completed(parent)


def is_first_occurrence(clause: Clause) -> bool:
    """é purmeru bês ki N bai -> it is the first time that I have gone"""
    parent = clause.parent
    if parent is None or parent.verb.head.lemma != "e" or not clause.opener.is_a(Category.RELATIVE):
        return False
    return any(word.english.endswith("time") for word in parent.verb.next.words)


def is_lifelong_attitude(clause: Clause) -> bool:
    """nunka N ka gosta di pexi -> I have never liked fish"""
    words = list_clause_words(clause)
    has_frequency = any(word.lemma in ("nunka", "senpri") for word in words)
    has_frequency &= not any(word.english.endswith(("than", "now")) for word in words)
    is_lasting = is_in_class(clause.verb.head, "attitude_verb") or clause.verb.head.english == "live"
    return has_frequency and is_lasting and clause.is_main


def is_past_visit(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """dja N staba la dôs bês -> I have already been there twice"""
    verb = clause.verb
    has_place = verb.next.head.lemma in ("li", "la", "na")
    if len(clauses) > 1 or not (verb.head.has(Feature.TEMPORARY) and verb.has(Feature.PAST) and has_place):
        return False
    is_counted = any(
        word.english in ("never", "ever", "twice") or word.lemma == "bes" for word in list_clause_words(clause)
    )
    return is_counted or (clause.is_inverted and verb.has(Feature.PERFECT))


def is_acknowledged_act(clause: Clause) -> bool:
    """obrigadu pa tudu ki bu faze -> thank you for everything that you did; diskulpa si N ofende-bu"""
    if clause.opener.has(Feature.CONDITIONAL):
        governor = (clause.subject or clause.verb).previous.previous
        governor = governor.previous if governor.is_a(Category.OBJECT) else governor
        return governor.head.english.endswith(("sorry", "forgive", "forgive me", "excuse me"))
    return (clause.opener.is_a(Category.RELATIVE) or clause.opener.english == "because") and any(
        chunk.head.english.startswith(("thank", "bless", "repay")) for chunk in clause.verb.iterate_backward()
    )
