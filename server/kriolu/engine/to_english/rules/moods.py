"""Commands, and the order of the rules for every mood."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.proposals import PROPOSAL_RULES, is_recent_past
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
)
from kriolu.engine.to_english.rules.wishes import VIRTUE_NOUNS, WISH_RULES
from kriolu.engine.to_english.word_classes import (
    IMPERSONAL_VERBS,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    VERBS,
    Category,
    Feature,
    Word,
)

POSTURE_VERBS = {"standing": "stand", "sitting": "sit", "lying": "lie"}
CLAUSE_TAKING_LEMMAS = frozenset({"fla", "djobe", "odja", "lenbra"})


@define_rule(Category.VERB)
def _mark_command_after_statement(cursor: Cursor) -> Rewrite:
    """lánpada kema, kunpra otu -> the bulb burned out, buy another; a narrative repeats its subject"""
    verb = cursor[0]
    if cursor[-1].english not in (",", "so") or not is_bare_dynamic_verb(verb):
        return None
    if verb.has(Feature.MODAL, Feature.IMPERSONAL):
        return None
    if verb.english in IMPERSONAL_VERBS or is_in_class(verb, "clause_involuntary_verb") or cursor.has_question_mark:
        return None
    if cursor[-1].english == "so":
        return (1, [verb.add_features(Feature.IMPERATIVE)]) if cursor[-1].has(Feature.COORDINATING) else None
    statement = Cursor(cursor.words, cursor.index - 1).list_clause_before()
    subject = next((word for word in statement if word.is_a(Category.SUBJECT, Category.NOUN, Category.NAME)), verb)
    is_third_person = (
        subject.english in ("he", "they")
        or subject.is_a(Category.NAME)
        or (subject.is_a(Category.NOUN) and subject.has(Feature.PERSON))
    )
    is_series = any(
        word.english in ("and", ",") and following.is_a(Category.VERB, Category.SUBJECT)
        for word, following in pairwise(cursor.words_after)
    )
    is_whole_statement = len(statement) == cursor.index - 1 and any(word.is_a(*VERBS) for word in statement)
    has_later_predicate = any(
        word.is_a(Category.COPULA, Category.MARKER)
        for word in cursor.list_words_until(1, *CLAUSE_OPENERS, Category.SUBJECT)
    )
    is_third_person &= not (cursor[1].is_a(Category.OBJECT) and cursor[1].english in ("he", "they"))
    if not is_whole_statement or is_third_person or is_series or has_later_predicate:
        return None
    command = replace(verb, lemma="") if verb.english == "stay" else verb
    return 1, [command.add_features(Feature.IMPERATIVE)]


@define_rule(Category.NEGATION)
def _mark_prohibition(cursor: Cursor) -> Rewrite:
    """ka bu bai -> don't go; ka nu bai -> let's not go"""
    if cursor[1].is_a(Category.SUBJECT) and cursor[1].has(Feature.SECOND) and cursor[2].english in POSTURE_VERBS:
        return 3, [
            cursor[0],
            convert_word(cursor[2], Category.VERB, POSTURE_VERBS[cursor[2].english], Feature.IMPERATIVE),
        ]
    is_ongoing = cursor[2].has(Feature.PROGRESSIVE) and cursor[3].is_a(Category.VERB) and cursor[1].has(Feature.SECOND)
    if cursor[1].is_a(Category.SUBJECT) and is_ongoing and not cursor.has_question_mark:
        return 4, [cursor[0], merge_sources(cursor[3], cursor[2]).add_features(Feature.IMPERATIVE)]
    if not cursor[1].is_a(Category.SUBJECT) or not cursor[2].is_a(*VERBS):
        return None
    is_addressed = cursor[1].has(Feature.SECOND) or cursor[1].english == "we"
    is_question = cursor[-1].is_a(Category.QUESTION) or cursor[len(cursor.list_clause_after()) + 1].english == "?"
    is_question &= cursor[2].lemma not in ("fla", "skese")
    if cursor[-1].lemma == "pa" or not is_addressed or is_question:
        return 2, [cursor[1], cursor[0]]
    prefix = [convert_word(cursor[1], Category.FIXED, "let's")] if cursor[1].has(Feature.FIRST) else []
    return 3, [*prefix, cursor[0], cursor[2].add_features(Feature.IMPERATIVE)]


@define_rule(Category.PRONOUN, english={"all of you"})
def _mark_group_command(cursor: Cursor) -> Rewrite:
    """nhos tudu sai! -> all of you, leave!"""
    is_exclaimed = cursor.words[-1].english == "!" and is_in_class(cursor[1], "clause_plan_verb")
    if not cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE) or not cursor[1].is_a(Category.VERB):
        return None
    if not (is_exclaimed or _has_please(cursor)) or cursor[1].has(Feature.MODAL, Feature.PAST):
        return None
    return 2, [convert_word(cursor[0], Category.PHRASE, "all of you,"), cursor[1].add_features(Feature.IMPERATIVE)]


def _has_please(cursor: Cursor) -> bool:
    return not cursor.has_question_mark and any(word.english == "please" for word in cursor.words)


@define_rule(Category.SUBJECT, english={"you"})
def _continue_command(cursor: Cursor) -> Rewrite:
    """xinta bu diskansa -> sit down and rest"""
    verb, first_word = cursor[1], cursor.words[0]
    first_word = cursor.words[1] if first_word.english == "always" else first_word
    start = cursor.index - len(cursor.list_clause_before())
    follows_vocative = start == 2 and cursor.words[1].english == "," and not cursor.words[0].is_a(*VERBS)
    if start < cursor.index and (follows_vocative or cursor.words[start].has(Feature.IMPERATIVE)):
        first_word = cursor.words[start]
    if not is_bare_dynamic_verb(verb) or is_recent_past(cursor):
        return None
    is_linked = cursor[-1].is_a(*CLAUSE_OPENERS, Category.PREPOSITION) and cursor[-1].english != ","
    is_linked |= cursor[-1].english == "," and (is_in_class(verb, "clause_reported_act_verb") or _is_praise(cursor, 1))
    is_linked |= cursor[-1].english == "," and any(
        word.english in ("all day", "all night") for word in cursor.words_after
    )
    is_linked |= cursor[-1].is_a(Category.VERB) and cursor[-1].english in ("let", "help")
    if not is_bare_dynamic_verb(first_word) or first_word.lemma in CLAUSE_TAKING_LEMMAS or is_linked:
        return None
    has_conjunction = cursor[-1 - cursor[-1].is_a(Category.ADVERB)].is_a(Category.CONJUNCTION)
    has_conjunction |= cursor[-1].english == "then"
    conjunction = [] if has_conjunction else [Word(Category.CONJUNCTION, "and", "y")]
    return 2, [*conjunction, verb.add_features(Feature.IMPERATIVE)]


def _is_praise(cursor: Cursor, verb_offset: int) -> bool:
    """nhos djuda-nu txeu -> you helped us a lot"""
    pronoun, adverb = cursor[verb_offset + 1], cursor[verb_offset + 2]
    is_graded = adverb.english in ("a lot", "so much", "very well") or adverb.lemma == "mutu"
    return pronoun.is_a(Category.OBJECT) and pronoun.has(Feature.FIRST) and is_graded


@define_rule(Category.SUBJECT, english={"you"})
def _mark_addressed_command(cursor: Cursor) -> Rewrite:
    """nhu xinta -> sit down; nhos ka dexa mininus sai -> don't let the children go out"""
    end = cursor.skip(1, Category.NEGATION)
    verb, previous = cursor[end], cursor[-1]
    is_usual_command = is_in_class(verb, "commanded_verb") or cursor[end + 1].english in VIRTUE_NOUNS
    is_dynamic = is_bare_dynamic_verb(verb) or (verb.is_a(Category.VERB) and is_usual_command and end == 1)
    if not is_dynamic or verb.has(Feature.PAST) or is_recent_past(cursor) or cursor.has_question_mark:
        return None
    is_initial = previous.is_a(Category.BOUNDARY, Category.PHRASE) or previous.english in ("so", "then")
    is_initial |= previous.english == "but" and any(word.english == "can" for word in cursor.words_before)
    if previous.english == "and":
        is_initial = _is_command_at(cursor, -len(Cursor(cursor.words, cursor.index - 1).list_clause_before()) - 1)
    if not is_initial or previous.english.endswith(" for") or not cursor[0].has(Feature.POLITE, Feature.PLURAL):
        return None
    if not _has_please(cursor) and _is_report(cursor, end, is_usual_command=is_usual_command):
        return None
    return end + 1, [*cursor.list_words(1, end), verb.add_features(Feature.IMPERATIVE)]


def _is_command_at(cursor: Cursor, offset: int) -> bool:
    return cursor[offset + cursor[offset].is_a(Category.NEGATION)].has(Feature.IMPERATIVE)


def _is_report(cursor: Cursor, verb_offset: int, *, is_usual_command: bool) -> bool:
    """Return whether the bare verb at `verb_offset` tells what the addressee did."""
    verb = cursor[verb_offset]
    is_consequence = cursor[-1].english in ("so", "then") or (
        cursor[-1].english == "," and cursor.words[0].is_a(Category.NOUN)
    )
    scope = cursor.list_clause_after() if is_usual_command else cursor.words_after if is_consequence else cursor.words
    if any(word.has(Feature.PAST, Feature.PERFECT) for word in scope):
        return True
    if verb_offset > 1:
        has_consequence = any(word.english == "so" for word in cursor.words_after)
        return has_consequence or verb.english.partition(" ")[0] not in SEMANTIC_CLASSES["prohibited_verb"]
    is_appraised = any("wrong" in word.english or word.lemma.startswith("desdi") for word in cursor.list_clause_after())
    is_appraised |= any(word.lemma == "mutu" for word in cursor.list_words(2, 4))
    is_appraised |= verb.lemma.startswith(("faze", "kunpra", "gasta", "papia")) and any(
        word.lemma in ("bon", "txeu", "dimas") or "good" in word.english for word in cursor.list_words(1, 4)
    )
    return is_appraised or is_in_class(verb, "clause_involuntary_verb", "reported_act_verb") or _is_praise(cursor, 1)


@define_rule(Category.COPULA, lemmas={"e"})
def _mark_simple_instruction(cursor: Cursor) -> Rewrite:
    """é so txoma-m -> just call me"""
    end = 2 + (cursor[2].is_a(Category.SUBJECT) and cursor[2].has(Feature.SECOND))
    if not cursor[-1].is_a(Category.BOUNDARY) or cursor[1].lemma != "so" or not cursor[end].is_a(Category.VERB):
        return None
    return end + 1, [convert_word(cursor[1], Category.FIXED, "just"), cursor[end].add_features(Feature.IMPERATIVE)]


@define_rule(Category.COPULA, lemmas={"e"})
def _convert_asked_instruction(cursor: Cursor) -> Rewrite:
    """é pa N leba algun kuza? -> should I take anything?"""
    has_clause = cursor[1].lemma == "pa" and cursor[2].is_a(Category.SUBJECT) and cursor[3].is_a(Category.VERB)
    is_asked = cursor[2].has(Feature.FIRST) and cursor.has_question_mark
    is_relayed = is_in_class(cursor[3], "objectless_verb", "commanded_verb") and cursor[2].has(Feature.SECOND)
    if cursor.index > 0 or not has_clause or not (is_asked or is_relayed):
        return None
    modal = convert_word(merge_sources(cursor[0], cursor[1]), Category.VERB, "should", Feature.MODAL, Feature.STATIVE)
    return 3, [cursor[2], replace(modal, lemma="debe")]


@define_rule(english={"come", "well"})
def _mark_invitation(cursor: Cursor) -> Rewrite:
    """ben nu kume -> come on, let's eat"""
    is_proposal = cursor[1].is_a(Category.SUBJECT) and cursor[1].english == "we" and is_bare_dynamic_verb(cursor[2])
    if cursor[0].source.lower() not in ("ben", "bem") or not is_proposal or not cursor[-1].is_a(Category.BOUNDARY):
        return None
    invitation = convert_word(cursor[0], Category.PHRASE, "come on,")
    return 3, [invitation, convert_word(cursor[1], Category.FIXED, "let's"), cursor[2].add_features(Feature.IMPERATIVE)]


MOOD_RULES = (
    _mark_invitation,
    _mark_prohibition,
    _mark_command_after_statement,
    _mark_addressed_command,
    _continue_command,
    _mark_group_command,
    *PROPOSAL_RULES,
    *WISH_RULES,
    _mark_simple_instruction,
    _convert_asked_instruction,
)
