"""Map Kriolu tense and aspect markers to an English tense."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from kriolu.engine.to_english.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.complements import VerbForm
from kriolu.engine.to_english.word_classes import MONTHS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word

# With "ta" and no time adverb, these verbs describe a single future event rather than a habit.
EVENT_VERBS = frozenset(
    {"call", "send", "bring", "give", "tell", "come back", "return", "arrive", "wait", "wait for", "pay", "help"}
    | {"show", "explain", "try", "lend", "meet", "marry", "forget", "die", "pick up", "stay", "ask", "answer", "be"}
)
# With a first-person subject, these announce an intention too.
INTENTION_VERBS = frozenset(
    {
        "go",
        "come",
        "take",
        "do",
        "buy",
        "see",
        "write",
        "put",
        "leave",
        "look for",
        "get",
        "stop by",
        "pass",
        "pass by",
        "check",
        "fix",
        "solve",
        "keep",
        "save",
        "carry",
        "think about",
        "prepare",
        "drop",
        "let know",
        "start",
        "finish",
    }
)
# The bare forms of these are present tense even where the lexicon does not mark them as stative.
PRESENT_VERBS = frozenset(
    {
        "prefer",
        "love",
        "hate",
        "mean",
        "depend",
        "belong",
        "exist",
        "deserve",
        "contain",
        "adore",
        "believe",
        "remember",
        "agree",
    }
)
FEELING_VERBS = frozenset({"miss", "thank", "adore", "respect", "admire", "wish", "hear", "promise", "remember"})
PREDICTING_VERBS = frozenset({"think", "hope", "promise", "swear"})
# English has no progressive or "used to" form of these.
STATE_VERBS = frozenset({"be", "have", "know", "want", "like", "need", "understand", "seem", "believe", "mean", "love"})


@dataclass(frozen=True, slots=True)
class Tense:
    is_past: bool = False
    modal: str | None = None
    is_perfect: bool = False
    is_progressive: bool = False


def choose_tense(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    verb = clause.verb
    is_past = verb.has(Feature.PAST) or _is_past_belief(clause)
    is_stative = verb.has(Feature.STATIVE) or (verb.head.english in PRESENT_VERBS and not verb.has(Feature.PASSIVE))
    if _has_time_cue(clause, Feature.DURATION) and not verb.head.has(Feature.MODAL) and _is_continuing(clause):
        is_activity = verb.has(Feature.PROGRESSIVE) and not _is_state(clause)
        return Tense(is_past, is_perfect=True, is_progressive=is_activity)
    if verb.head.has(Feature.MODAL):
        return Tense(is_past or _has_time_cue(clause, Feature.PAST))
    if verb.has(Feature.PROGRESSIVE):
        return Tense(is_past, is_progressive=not _is_state(clause))
    if _is_past_counterfactual(clause):
        return Tense(is_past=True, is_perfect=True)
    if clause.opener.has(Feature.PURPOSE) and clause.parent:
        is_past = _is_completed(clause.parent)
        return Tense(is_past) if verb.find_word(Category.NEGATION) else Tense(modal="could" if is_past else "can")
    if verb.has(Feature.FUTURE):
        return Tense(modal="would" if is_past else "will")
    if verb.has(Feature.IMPERFECTIVE):
        return _choose_past_imperfective(clause, clauses) if is_past else _choose_imperfective(clause, clauses)
    if is_stative and clause.opener.lemma == "kantu" and clause.opener.is_a(Category.SUBORDINATOR):
        return Tense(is_past or any(other.is_main and _is_completed(other) for other in clauses))
    if is_stative:
        return Tense(is_past or (_has_time_cue(clause, Feature.PAST) and not verb.find_word(Category.COPULA)))
    return _choose_perfective(clause, clauses)


def _is_past_counterfactual(clause: Clause) -> bool:
    """si N sabeba -> if I had known"""
    is_condition = clause.opener.has(Feature.CONDITIONAL) and not _is_indirect_question(clause)
    is_informed = clause.verb.head.english in ("know", "tell", "warn", "say", "listen", "let know", "ask")
    return is_condition and is_informed and clause.verb.has(Feature.PAST)


def _is_state(clause: Clause) -> bool:
    english = clause.verb.head.english
    return english in STATE_VERBS or english.startswith("be ")


def _is_continuing(clause: Clause) -> bool:
    is_ongoing = clause.verb.has(Feature.STATIVE, Feature.IMPERFECTIVE, Feature.PROGRESSIVE)
    return is_ongoing or clause.verb.find_word(Category.NEGATION) is not None


def _choose_past_imperfective(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    has_condition = any(other.opener.has(Feature.CONDITIONAL) for other in clauses)
    is_wish = clause.verb.head.english == "like" and clause.verb.after.is_a(*VERBS, Category.PREPOSITION)
    if (has_condition and clause.is_main) or is_wish or clause.opener.is_a(Category.COMPLEMENTIZER):
        return Tense(modal="would", is_perfect=any(map(_is_past_counterfactual, clauses)))
    is_simple = clause.verb.find_word(Category.NEGATION, Category.ADVERB) or clause.verb.has(Feature.PASSIVE)
    if (
        is_simple
        or clause.verb.head.english.partition(" ")[0] in STATE_VERBS
        or clause.opener.is_a(Category.SUBORDINATOR)
    ):
        return Tense(is_past=True)
    return Tense(is_past=True, modal="used to")


def _choose_imperfective(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    verb, parent = clause.verb, clause.parent
    if clause.opener.has(Feature.IRREALIS) and not _is_indirect_question(clause):
        return Tense()
    if _has_time_cue(clause, Feature.HABITUAL) and not _has_time_cue(clause, Feature.FUTURE):
        is_promise = verb.has(Feature.NEGATIVE) and verb.head.english in ("forget", "leave")
        return Tense(modal="will" if is_promise else None)
    if clause.subject_kind is SubjectKind.SHARED and parent and clause.opener.is_a(Category.CONJUNCTION):
        return Tense(modal=choose_tense(parent, clauses).modal) if parent.verb.has(Feature.IMPERFECTIVE) else Tense()
    if _has_future_context(clause, clauses):
        return Tense(modal="will")
    is_motion = verb.head.english.partition(" ")[0] in ("go", "come") and verb.head.english != "come back"
    is_personal = _has_pronoun_subject(clause) or clause.opener.english == "who"
    if is_motion and is_personal and not clause.opener.is_a(Category.RELATIVE):
        return Tense(is_progressive=True)
    return Tense(modal="will" if _is_single_event(clause) or verb.head.lemma in ("ser", "sta") else None)


def _has_pronoun_subject(clause: Clause) -> bool:
    return clause.subject is not None and clause.subject.is_a(Category.SUBJECT)


def _has_future_context(clause: Clause, clauses: Sequence[Clause]) -> bool:
    is_personal = _has_pronoun_subject(clause) or clause.subject_kind is SubjectKind.EXPLETIVE
    conditions = [
        other.opener
        for other in clauses
        if other.opener.has(Feature.IRREALIS) and not other.verb.has(Feature.IMPERFECTIVE)
    ]
    is_conditional = clause.is_main and any(is_personal or opener.has(Feature.CONDITIONAL) for opener in conditions)
    has_date = _has_time_cue(clause, Feature.SCHEDULED, Feature.TIME) or any(
        word.english in MONTHS for word in _list_clause_words(clause)
    )
    is_person = clause.subject is not None and clause.subject.head.has(Feature.PERSON)
    is_scheduled = (is_personal or is_person) and has_date and not _is_state(clause)
    return _has_time_cue(clause, Feature.FUTURE) or is_conditional or is_scheduled or _is_indirect_question(clause)


def _is_single_event(clause: Clause) -> bool:
    """Return whether a verb with "ta" and no time adverb is more likely a promise than a habit."""
    verb, opener = clause.verb, clause.opener
    if not _has_pronoun_subject(clause) or opener.english in ("how", "why", "where") or opener.is_a(Category.RELATIVE):
        return False
    if verb.head.english in EVENT_VERBS or verb.head.has(Feature.EVENTIVE):
        return True
    is_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_offer = (
        verb.next.is_a(Category.OBJECT)
        and not verb.find_word(Category.NEGATION)
        and verb.head.english not in FEELING_VERBS
    )
    is_asked_when = opener.is_a(Category.QUESTION) and opener.english == "when"
    is_likely = (
        is_asked_when or _is_prediction(clause) or (is_speaker and (is_offer or verb.head.english in INTENTION_VERBS))
    )
    return is_likely and not verb.has(Feature.STATIVE) and not _is_state(clause)


def _choose_perfective(clause: Clause, clauses: Sequence[Clause]) -> Tense:
    verb, parent = clause.verb, clause.parent
    is_past = verb.has(Feature.PAST)
    if verb.has(Feature.PERFECT):
        is_past |= _is_past_belief(clause)
        return Tense(is_past=True) if _has_time_cue(clause, Feature.PAST) else Tense(is_past, is_perfect=True)
    if clause.opener.has(Feature.IRREALIS) and not is_past and not _is_indirect_question(clause):
        has_past_main_clause = any(other.is_main and _is_completed(other) for other in clauses)
        return Tense(is_past=has_past_main_clause and not clause.opener.has(Feature.CONDITIONAL))
    if clause.opener.english == "when" and any(other.is_main and _is_prospective(other) for other in clauses):
        return Tense(is_past)
    is_coordinated = clause.subject_kind is SubjectKind.SHARED and not clause.opener.is_a(Category.RELATIVE)
    if parent and is_coordinated and parent.form is VerbForm.FINITE and not parent.verb.has(Feature.STATIVE):
        return (
            replace(choose_tense(parent, clauses), is_progressive=False, is_perfect=False, modal=None)
            if (parent.verb.has(Feature.IMPERFECTIVE) or parent.opener.has(Feature.IRREALIS))
            else Tense(is_past=True)
        )
    is_experience = any(word.lemma in ("inda", "nunka") for word in _list_clause_words(clause))
    if is_experience and (verb.find_word(Category.NEGATION) or verb.has(Feature.NEGATIVE)):
        return Tense(is_past, is_perfect=True)
    return Tense(is_past=True)


def _is_past_belief(clause: Clause) -> bool:
    """N pensa ma bu sta li -> I thought that you were here"""
    parent = clause.parent
    is_belief = (
        parent is not None and clause.opener.is_a(Category.COMPLEMENTIZER) and parent.verb.head.english == "think"
    )
    return is_belief and parent is not None and _is_completed(parent) and parent.verb.head.lemma.startswith("pensa")


def _is_prediction(clause: Clause) -> bool:
    """N atxa ma el ta seta -> I think that he will accept; ka bu kore, bu ta kai -> don't run, you will fall"""
    parent = clause.parent
    if parent is None:
        return False
    is_expected = clause.opener.is_a(Category.COMPLEMENTIZER) and parent.verb.head.english in PREDICTING_VERBS
    return is_expected or (parent.form is VerbForm.IMPERATIVE and clause.opener.is_a(Category.BOUNDARY))


def _is_completed(clause: Clause) -> bool:
    is_unmarked = not clause.verb.has(Feature.STATIVE, Feature.IMPERFECTIVE, Feature.PROGRESSIVE, Feature.FUTURE)
    return clause.form is VerbForm.FINITE and (is_unmarked or clause.verb.has(Feature.PAST))


def _is_prospective(clause: Clause) -> bool:
    return clause.form is VerbForm.IMPERATIVE or (clause.verb.has(Feature.IMPERFECTIVE) and not _is_completed(clause))


def _is_indirect_question(clause: Clause) -> bool:
    parent = clause.parent
    is_reporting = parent is not None and parent.verb.head.english in ("know", "ask", "see", "wonder")
    return is_reporting and clause.opener.has(Feature.CONDITIONAL)


def _list_clause_words(clause: Clause) -> list[Word]:
    words = list(clause.verb.words)
    for chunks in (clause.verb.iterate_backward(), clause.verb.iterate_forward()):
        for chunk in chunks:
            if chunk.is_a(*CLAUSE_OPENERS) and not (chunk.head.english == "," and chunk.previous.is_a(Category.ADVERB)):
                break
            words.extend(chunk.words)
    return words


def _has_time_cue(clause: Clause, *features: Feature) -> bool:
    words = _list_clause_words(clause)
    if Feature.HABITUAL in features and any(word.english in ("each", "every") for word in words):
        return True
    return any(word.has(*features) for word in words if word.is_a(Category.ADVERB, Category.PREPOSITION, Category.NAME))
