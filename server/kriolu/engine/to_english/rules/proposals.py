"""Clauses with "nu" and a bare verb that propose an action instead of reporting it."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
    skip_noun_phrase,
)
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, WEEKDAYS, is_in_class
from kriolu.engine.to_english.words import (
    OBJECT_PARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

PROPOSAL_VERBS = SEMANTIC_CLASSES["clause_proposal_verb"]
PLAN_CLASSES = ("clause_proposal_verb", "clause_plan_verb", "clause_shared_activity_verb", "proposed_verb")
PROPOSAL_CUES = frozenset({"somewhere", "calmly", "a bit", "a while", "a little longer", "this weekend", "in writing"})
EFFORT_WORDS = frozenset({"a lot", "too much", "so much", "all day", "all night", "late", "everything", "kilometer"})
PRESENT_PHRASES = ("i am ", "it is ", "the weather is ", "the sun is ", "there is ")


@define_rule(Category.SUBJECT, english={"we"})
def _mark_proposal(cursor: Cursor) -> Rewrite:
    """nu bai! -> let's go!"""
    verb = cursor[1]
    follows_command = cursor[-1].english == "and" and is_bare_dynamic_verb(cursor.words[0]) and verb.lemma == "bai"
    is_initial = cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE) or follows_command
    if not is_bare_dynamic_verb(verb) or is_recent_past(cursor) or not is_initial:
        return None
    is_exclaimed = cursor.words[-1].english.startswith("!")
    clause = cursor.list_words_until(
        1, Category.BOUNDARY, Category.SUBORDINATOR, Category.SUBJECT, Category.CONJUNCTION
    )
    is_planned = any(word.has(Feature.FUTURE) or word.english == "now" for word in (*cursor.words_before, *clause))
    has_contrast = any(word.english == "but" for word in cursor.words_after)
    has_contrast |= verb.english.startswith("finish") and any(word.english == "today" for word in clause)
    is_planned |= not has_contrast and any(word.has(Feature.FUTURE) for word in cursor.words_after)
    is_invitation = cursor.words[0].lemma.partition(" ")[0] in ("ben", "xinta", "labanta", "dispaxa", "spera")
    is_planned |= (cursor.words[0].english == "instead of" or is_invitation) and cursor[-1].english == ","
    is_planned |= cursor[-1].english == "," and _states_present_situation(cursor) and cursor.words[-1].english != "?"
    is_planned |= (
        verb.english in PROPOSAL_VERBS and cursor[2].english in ("here", "a little", "already") and not has_contrast
    )
    is_planned |= verb.english in ("forget", "wait", "wait for") and _has_clausal_object(cursor) and not has_contrast
    is_planned |= (verb.lemma.partition(" ")[0] == "bai" or verb.english in PROPOSAL_VERBS) and cursor.has_question_mark
    is_planned |= verb.english in ("change the subject", "start over", "take a break") and not has_contrast
    is_planned |= verb.lemma == "papia" and any(word.english.removeprefix("on ") in WEEKDAYS for word in clause[:3])
    is_planned |= verb.lemma.startswith("dexa") and any(
        marker in " ".join(word.english for word in clause) for marker in ("for another", "for later", "for tomorrow")
    )
    is_planned |= not has_contrast and not cursor.has_question_mark and _has_proposal_cue(cursor)
    is_departure = verb.lemma == "bai" and (is_exclaimed or cursor[2].is_a(Category.BOUNDARY, Category.VERB))
    is_errand = cursor[2].lemma.partition(" ")[0] in ("vizita", "panha") or cursor[3].is_a(Category.OBJECT)
    is_departure &= is_exclaimed or not (
        is_errand or has_contrast or any(word.english == "and" for word in cursor.words_after)
    )
    is_narrative = (
        any(word.has(Feature.PAST) or word.english in ("despite", "although", "even so") for word in cursor.words)
        or cursor.words[0].english == "after"
    )
    if is_narrative or not (is_departure or is_planned):
        return None
    english = "shall we" if cursor.has_question_mark else "let's"
    return 2, [convert_word(cursor[0], Category.FIXED, english), verb.add_features(Feature.IMPERATIVE)]


def _has_proposal_cue(cursor: Cursor) -> bool:
    """nu volta antis di fika sukuru -> let's go back before it gets dark; nu bai kaza, sa ta txobe -> let's go home"""
    if cursor[1].english.startswith(("split", "see if")) or (cursor[1].english, cursor[2].english) == ("see", "if"):
        return True
    theme = cursor[2 + (cursor[2].lemma == "di")]
    is_dismissal = cursor[1].english.startswith("forget") and theme.english in ("this", "that", "past")
    is_dismissal &= not theme.is_a(Category.DETERMINER)
    is_appointment = cursor[1].lemma in ("kontra", "inkontra") and not cursor[2].is_a(*OBJECT_PARTS)
    is_appointment &= not any(is_in_class(word, "celebration_noun") for word in cursor.words_after)
    is_appointment &= cursor[2].lemma != "ku" and not any(word.is_a(*VERBS) for word in cursor.words_after[1:])
    if is_dismissal or is_appointment or cursor[1].english.startswith(("go for a", "keep in touch", "stay in touch")):
        report_cues = {"by chance", "year", "first"} if is_appointment else set() if is_dismissal else {"after", "we"}
        return not any(word.english in report_cues for word in cursor.words_after)
    if not _is_shared_activity(cursor[1]):
        return False
    rest = cursor.words_after
    has_deadline = any(word.english.startswith(("before it", "while")) or word.lemma == "antis ki" for word in rest)
    has_deadline |= (
        cursor[1].english not in ("wait", "start", "finish")
        and any(
            word.english == "before" and following.is_a(Category.NOUN, Category.SUBJECT)
            for word, following in pairwise(rest)
        )
        and cursor.words[-2].is_a(Category.VERB, Category.ADJECTIVE)
    )
    has_sequel = any(word.english == "then" for word in rest) and any(word.has(Feature.IMPERFECTIVE) for word in rest)
    has_condition = any(word.has(Feature.CONDITIONAL) for word in cursor.words)
    reason = rest[len(cursor.list_words_until(1, Category.BOUNDARY, Category.SUBORDINATOR)) :]
    has_present_reason = any(word.has(Feature.PROGRESSIVE) or word.lemma == "sta" for word in reason)
    has_present_reason |= cursor[1].lemma.startswith("bai") and any(word.lemma == "e" for word in reason[1:2])
    has_present_reason |= any(word.english.lower().startswith(PRESENT_PHRASES) for word in reason)
    is_result = len(reason) > 1 and reason[1].lemma in ("asi", "asin", "si")
    has_present_reason |= any(word.has(Feature.IMPERFECTIVE) for word in reason[1 : 4 if is_result else 2])
    has_present_reason |= any(word.english in ("want", "feel like") for word in reason)
    is_tentative = any(word.english in PROPOSAL_CUES for word in cursor.list_clause_after())
    is_toast = cursor[1].english in ("drink", "toast", "celebrate") and cursor.words[-1].english.startswith("!")
    is_repeated = cursor[1].english in ("sit", "sit down") and cursor[2].english == "we"
    return is_repeated or has_deadline or has_sequel or has_condition or has_present_reason or is_toast or is_tentative


def _is_shared_activity(verb: Word) -> bool:
    is_idiom = verb.english.startswith(("go to ", "sit ", "take a ", "talk to"))
    return is_idiom or is_in_class(verb, "clause_plan_verb", "clause_shared_activity_verb")


def is_recent_past(cursor: Cursor) -> bool:
    """nu kaba di txiga -> we have just arrived"""
    return cursor[1].lemma.startswith("kaba") and (cursor[2].lemma == "di" or cursor[2].is_a(*VERBS))


def _has_clausal_object(cursor: Cursor) -> bool:
    """nu spera txuba pasa -> let's wait for the rain to pass; nu skese kel ki kontise -> let's forget what happened"""
    return cursor[2].lemma == "kel ki" or is_bare_dynamic_verb(cursor[skip_noun_phrase(cursor, 2)])


def _states_present_situation(cursor: Cursor) -> bool:
    """N sta kansadu, nu para -> I am tired, let's stop"""
    verbs = [word for word in cursor.words_before if word.is_a(*VERBS)]
    is_ongoing = any(word.has(Feature.PROGRESSIVE) for word in cursor.words_before)
    has_speaker = any(word.english == "we" for word in cursor.words_before)
    is_ongoing |= not has_speaker and any(
        word.has(Feature.PERFECT, Feature.IMPERFECTIVE) for word in cursor.words_before
    )
    clause = cursor.list_clause_after()
    is_plan = is_in_class(cursor[1], *PLAN_CLASSES) or cursor[1].english.startswith("go ")
    if not is_plan or len(clause) > 6 or any(word.english in EFFORT_WORDS for word in clause):
        return False
    has_statement = bool(verbs) or any(word.english.lower().startswith(PRESENT_PHRASES) for word in cursor.words_before)
    is_state = all(word.has(Feature.STATIVE) or word.is_a(Category.COPULA) for word in verbs[:1])
    return has_statement and (is_ongoing or is_state)


@define_rule(Category.SUBJECT, english={"we"})
def _continue_proposal(cursor: Cursor) -> Rewrite:
    """nu xinta y nu papia -> let's sit down and talk"""
    follows_proposal = any(word.english == "let's" for word in cursor.words_before)
    is_serial = cursor[-1].has(Feature.IMPERATIVE) or (
        cursor[-2].has(Feature.IMPERATIVE) and cursor[-1].is_a(Category.NOUN)
    )
    if (
        not follows_proposal
        or not (is_serial or cursor[-1].is_a(Category.CONJUNCTION))
        or not is_bare_dynamic_verb(cursor[1])
    ):
        return None
    conjunction = [Word(Category.CONJUNCTION, "and", "y")] if is_serial else []
    return 2, [*conjunction, cursor[1].add_features(Feature.IMPERATIVE)]


@define_rule(Category.PHRASE, english={"how about"})
def _mark_suggestion(cursor: Cursor) -> Rewrite:
    """ki tal nu bai praia? -> how about we go to the beach?"""
    start = 1 + (cursor[1].english in (",", "if"))
    end = cursor.skip(start + 1, Category.NEGATION)
    subject, verb = cursor[start], cursor[end]
    if not subject.is_a(Category.SUBJECT) or not is_bare_dynamic_verb(verb):
        return None
    if subject.english == "he":
        return start, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "what if", Feature.IRREALIS), lemma="")]
    opener = convert_word(merge_sources(cursor[0], subject), Category.FIXED, f"how about {subject.english}")
    return end + 1, [opener, *cursor.list_words(start + 1, end), verb.add_features(Feature.IMPERATIVE)]


PROPOSAL_RULES = (_mark_suggestion, _mark_proposal, _continue_proposal)
