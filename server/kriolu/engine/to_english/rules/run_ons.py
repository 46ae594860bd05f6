"""Restore the commas of a message typed without punctuation."""

from dataclasses import replace

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_english.analysis.context_scores import PRENOMINAL_ADJECTIVES
from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.rules.spans import is_bare_dynamic_verb
from kriolu.engine.to_english.word_classes import CHAINING_VERBS, DURATION_NOUNS, MOTION_VERBS, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

COMMA = Word(Category.BOUNDARY, ",", copied_unit=OutputUnit(",", has_space_before=False))
THING_SUBJECT = Word(Category.PRONOUN, "it")
# A clause can follow these verbs with no complementizer.
CLAUSAL_VERBS = frozenset({"think", "know", "say", "tell", "hope", "believe", "seem", "want", "let", "wish", "see"})
# A bare verb after the object of these verbs is their complement.
GOVERNING_VERBS = (
    CHAINING_VERBS | MOTION_VERBS | {"make", "see", "hear", "tell", "send", "ask", "teach", "take", "order"}
)
CLAUSE_LINKS = (*CLAUSE_OPENERS, Category.CONJUNCTION)
INCOMPLETE_ENDS = (
    *CLAUSE_LINKS,
    Category.SUBJECT,
    Category.PREPOSITION,
    Category.MARKER,
    Category.NEGATION,
    *SPECIFIERS,
)


def _follows_complete_clause(cursor: Cursor) -> bool:
    """Return whether the sentence may lack a comma, and the words before `cursor` can end a clause."""
    is_unseparated = cursor.words[0].is_a(Category.SUBORDINATOR) and all(word.english != "," for word in cursor.words)
    is_unseparated |= is_bare_dynamic_verb(cursor.words[0]) and cursor[0].english == "I" and cursor[1].lemma == "ta"
    is_incomplete = cursor[-1].is_a(*INCOMPLETE_ENDS) or cursor[-1].has(Feature.TAKES_VERB)
    if (cursor.has_final_mark and not is_unseparated) or is_incomplete:
        return False
    clause = cursor.list_clause_before()
    verbs = [word for word in clause if word.is_a(*VERBS)]
    last_word = cursor[-1 - cursor[-1].is_a(Category.OBJECT)]
    has_clausal_verb = last_word.english in CLAUSAL_VERBS and last_word.lemma != "konxe"
    has_clausal_verb &= not (cursor[-1].english == "want" and cursor[-1 - len(clause)].has(Feature.CONDITIONAL))
    is_evaluation = cursor[-1].is_a(Category.ADJECTIVE) and cursor[-2].lemma == "e" and len(clause) == 2
    is_subject = cursor[0].is_a(Category.VERB) and cursor[-1].is_a(Category.NOUN, Category.NAME, Category.PRONOUN)
    is_subject &= any(word.english.endswith(("wait", "wait for", "before", "until")) for word in clause[-3:-1])
    return (bool(verbs) or _follows_vocative(cursor)) and not (has_clausal_verb or is_evaluation or is_subject)


def _follows_vocative(cursor: Cursor) -> bool:
    """nha fidju N sta li -> my son, I am here"""
    is_addressed = cursor[-1].has(Feature.PERSON) or cursor[-1].english == "love"
    is_dialogue = cursor[cursor.skip(0, Category.MARKER, Category.NEGATION)].has(Feature.FIRST, Feature.SECOND)
    length = len(cursor.list_clause_before())
    is_isolated = length <= 2 and cursor[-1 - length].is_a(Category.BOUNDARY, Category.PHRASE)
    return is_addressed and is_isolated and (is_dialogue or cursor[0].is_a(Category.PHRASE))


def _follows_main_clause(cursor: Cursor) -> bool:
    """The predicate after a relative clause belongs to the relative's head noun."""
    return not cursor.find_previous(Category.RELATIVE) and _follows_complete_clause(cursor)


@define_rule(Category.POSSESSIVE, Category.DETERMINER, Category.NOUN, Category.PRONOUN)
def _separate_noun_clause(cursor: Cursor) -> Rewrite:
    """N ka pode bai oji nha mai sta duenti -> I can't go today, my mother is sick"""
    previous, head_offset = cursor[-1], int(cursor[0].is_a(*SPECIFIERS))
    head, predicate = cursor[head_offset], cursor[head_offset + 1]
    has_predicate = head.has(Feature.PERSON) or is_in_class(predicate, "run_on_intransitive_verb")
    has_predicate &= predicate.is_a(Category.VERB)
    has_predicate |= predicate.is_a(Category.COPULA, Category.MARKER, Category.NEGATION)
    follows_complement = previous.is_a(Category.ADVERB, Category.NOUN, Category.ADJECTIVE, Category.NAME)
    follows_complement |= previous.is_a(Category.OBJECT) and is_in_class(cursor[-2], "run_on_monotransitive_verb")
    follows_intransitive_verb = previous.is_a(Category.VERB) and is_in_class(previous, "run_on_intransitive_verb")
    is_modified = not head_offset and previous.english in PRENOMINAL_ADJECTIVES - {"better", "worse"}
    is_destination = not head_offset and previous.english in MOTION_VERBS
    is_subject = head.is_a(Category.NOUN, Category.PRONOUN) and not is_modified and not is_destination
    starts_clause = is_subject and has_predicate and (follows_complement or follows_intransitive_verb)
    return (1, [COMMA, cursor[0]]) if starts_clause and _follows_main_clause(cursor) else None


@define_rule(Category.MARKER, Category.NEGATION, Category.COPULA, Category.VERB)
def _separate_impersonal_clause(cursor: Cursor) -> Rewrite:
    """bai durmi dja sta tardi -> go to sleep, it is already late"""
    word, previous = cursor[0], cursor[-1]
    is_perfect = word.lemma == "dja" and cursor[1].is_a(*VERBS, Category.MARKER)
    is_state = (word.is_a(Category.COPULA) and word.has(Feature.TEMPORARY)) or word.has(Feature.IMPERSONAL)
    is_weather = word.has(Feature.PROGRESSIVE) and cursor[1].english == "rain" and previous.english != "rain"
    is_existential = word.lemma == "ten" and previous.is_a(Category.ADJECTIVE, Category.ADVERB)
    is_existential |= word.is_a(Category.NEGATION) and cursor[1].lemma == "ten"
    follows_complement = previous.is_a(Category.NOUN, Category.ADJECTIVE, Category.ADVERB, Category.TONIC)
    starts_clause = is_perfect and (follows_complement or previous.is_a(Category.VERB, Category.OBJECT))
    starts_clause |= (is_state or is_weather or is_existential) and follows_complement
    has_subject = previous.has(Feature.PERSON) and previous.is_a(Category.NOUN)
    has_duration = any(each.english.rpartition(" ")[2] in DURATION_NOUNS - {"time"} for each in cursor.words_after)
    has_duration |= cursor[is_perfect].lemma.endswith(" anu")
    is_elapsed = has_duration and cursor[is_perfect].lemma.startswith(("ten", "tinha"))
    if not starts_clause or has_subject or is_elapsed or not _follows_main_clause(cursor):
        return None
    needs_subject = is_perfect and not cursor[1].is_a(Category.COPULA) and previous.is_a(Category.NOUN)
    return 1, [COMMA, *([THING_SUBJECT] if needs_subject else []), word]


@define_rule(Category.VERB, Category.ADVERB)
def _separate_request(cursor: Cursor) -> Rewrite:
    """kel-li é nha númeru guarda-l -> this is my number, save it"""
    verb_offset = int(cursor[0].lemma == "so")
    verb, previous = cursor[verb_offset], cursor[-1]
    if not verb.is_a(Category.VERB) or verb.has(Feature.STATIVE, Feature.PAST, Feature.IMPERATIVE):
        return None
    is_request = cursor[verb_offset + 1].is_a(Category.OBJECT) or is_in_class(verb, "run_on_request_verb")
    follows_complement = previous.is_a(Category.NOUN, Category.ADJECTIVE, Category.ADVERB)
    follows_complement |= previous.has(Feature.POSSESSOR)
    last_verb = cursor.find_previous(*VERBS) or verb
    is_governed = is_in_class(last_verb, "run_on_governing_verb") and not previous.has(Feature.TIME)
    is_governed |= last_verb.lemma == "e" and cursor[-2] is last_verb and not previous.has(Feature.POSSESSOR)
    has_subject = previous.has(Feature.PERSON, Feature.PREVERBAL)
    if not is_request or not follows_complement or is_governed or has_subject or not _follows_main_clause(cursor):
        return None
    adverbs = [replace(cursor[0], english="just")] if verb_offset else []
    return verb_offset + 1, [COMMA, *adverbs, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.SUBJECT, Category.TONIC, Category.MARKER, Category.NEGATION, Category.ADVERB)
def _separate_pronoun_clause(cursor: Cursor) -> Rewrite:
    """N sta na trabadju N ka pode papia -> I am at work, I can't talk"""
    word = cursor[0]
    is_fronted = word.has(Feature.PERFECT, Feature.FUTURE) or word.english in ("not", "still", "then", "never")
    is_topic = word.is_a(Category.TONIC) and is_same_person(word, cursor[1])
    starts_clause = word.is_a(Category.SUBJECT) or ((is_fronted or is_topic) and cursor[1].is_a(Category.SUBJECT))
    # In a punctuated sentence, the comma is needed only to end the scope of a negation.
    is_needed = cursor.find_previous(Category.NEGATION) is not None or is_bare_dynamic_verb(cursor.words[0])
    starts_clause &= is_needed or not cursor.has_final_mark
    starts_clause &= not (cursor[1].lemma == "so" and not cursor[2].is_a(*PREDICATE_STARTS))
    return (1, [COMMA, word]) if starts_clause and _follows_complete_clause(cursor) else None


@define_rule(Category.COPULA)
def _separate_copular_clause(cursor: Cursor) -> Rewrite:
    """N meste papia ku bo é inportanti -> I need to talk to you, it is important"""
    is_finite = cursor[0].lemma in ("e", "foi", "era") or cursor[1].lemma == "tudu"
    opener = cursor.find_previous(*CLAUSE_LINKS)
    follows_pronoun_clause = any(word.is_a(Category.SUBJECT) for word in cursor.list_clause_before()[:3])
    follows_command = cursor.words[0].is_a(Category.VERB) and cursor[1].has(Feature.POSSESSOR)
    is_main = (follows_pronoun_clause or follows_command) and not (
        opener and opener.is_a(Category.RELATIVE, Category.QUESTION)
    )
    return (1, [COMMA, cursor[0]]) if is_finite and is_main and _follows_complete_clause(cursor) else None


@define_rule(Category.QUESTION)
def _separate_question(cursor: Cursor) -> Rewrite:
    """N sta li undi bu sta -> I am here, where are you"""
    verb = cursor.find_previous(*VERBS)
    is_indirect = verb is not None and (verb.english in CLAUSAL_VERBS or is_in_class(verb, "run_on_inquiry_verb"))
    has_clause = any(word.is_a(*VERBS) for word in cursor.list_words_until(1, Category.BOUNDARY))
    is_direct = has_clause and not is_indirect and cursor[0].lemma not in ("kel ki", "kel", "kantu", "pamodi", "ki")
    is_direct &= not cursor[-1].is_a(Category.COPULA) and cursor[-1].english not in ("place", "house", "do", "go")
    is_addressed = any(word.has(Feature.SECOND) for word in cursor.list_words(1, 3)) or cursor[1].is_a(Category.COPULA)
    is_direct &= cursor[0].english not in ("where", "what") or (
        is_addressed and cursor[-1].english not in ("stay", "have")
    )
    is_direct &= not (cursor.index == 1 and cursor[0].english == "how long")
    return (1, [COMMA, cursor[0]]) if is_direct and _follows_complete_clause(cursor) else None


@define_rule(Category.SUBORDINATOR, Category.CONJUNCTION, english={"too bad", "nor"})
def _separate_comment(cursor: Cursor) -> Rewrite:
    """fésta foi sabi péna ki bu ka ben -> the party was nice, too bad you didn't come"""
    return (1, [COMMA, cursor[0]]) if cursor[1].is_a(Category.SUBJECT) and _follows_complete_clause(cursor) else None


@define_rule(Category.PHRASE)
def _separate_phrase(cursor: Cursor) -> Rewrite:
    """diskulpa N staba ta durmi -> sorry, I was sleeping"""
    starts_clause = cursor[1].is_a(Category.SUBJECT, Category.QUESTION, Category.PHRASE, *PREDICATE_STARTS)
    has_slot = cursor[1].has(Feature.SLOT_SUBJECT) or cursor[0].has(Feature.TAKES_VERB)
    is_opening_request = cursor[0].english == "please" and not cursor[1].is_a(Category.SUBJECT)
    is_inquiry = cursor[1].is_a(Category.QUESTION) and is_in_class(cursor[0], "run_on_inquiry_verb")
    if cursor.has_final_mark or has_slot or is_opening_request or is_inquiry:
        return None
    before = [COMMA] if _follows_complete_clause(cursor) else []
    return 1, [*before, cursor[0], *([COMMA] if starts_clause else [])]


@define_rule(Category.COPULA, lemmas={"e"})
def _convert_unaccented_copula(cursor: Cursor) -> Rewrite:
    """e ka ten nada -> and there is nothing; a finite verb never follows the copula"""
    is_marked = cursor[1].is_a(Category.MARKER, Category.NEGATION)
    verb = cursor[cursor.skip(1, Category.MARKER, Category.NEGATION)]
    is_return_question = (
        cursor[1].has(Feature.SECOND)
        and not cursor[1].has(Feature.POSSESSOR)
        and cursor[2].is_a(Category.BOUNDARY)
        and not cursor[-1].is_a(*INCOMPLETE_ENDS)
    )
    if cursor[0].source.lower() != "e" or not (is_return_question or (is_marked and verb.is_a(*VERBS))):
        return None
    if any(word.is_a(*VERBS) for word in cursor.list_clause_before()):
        return 1, [
            *([COMMA] if is_return_question else []),
            replace(convert_word(cursor[0], Category.CONJUNCTION, "and"), lemma="y"),
        ]
    return None if is_return_question else (1, [replace(convert_word(cursor[0], Category.SUBJECT, "he"), lemma="el")])


@define_rule(Category.VERB)
def _separate_command(cursor: Cursor) -> Rewrite:
    """N sta na pórta ben abri -> I am at the door, come open"""
    verb, clause = cursor[0], cursor.list_clause_before()
    has_subject = any(word.is_a(Category.SUBJECT) for word in clause[:2])
    has_subject |= any(word.has(Feature.PROGRESSIVE) for word in clause)
    if verb.has(Feature.STATIVE, Feature.PAST) or not has_subject or not _follows_complete_clause(cursor):
        return None
    last_verb = cursor.find_previous(*VERBS) or verb
    is_governed = cursor[-1] is last_verb or last_verb.lemma == "e" or last_verb.english in GOVERNING_VERBS
    # The speaker is not the subject of a verb whose object is "me".
    is_request = clause[0].english == cursor[1].english == "I" and cursor[1].is_a(Category.OBJECT)
    is_request &= cursor[-1] is last_verb and last_verb.english not in CHAINING_VERBS - {"leave"}
    is_narrative = not any(
        word.is_a(Category.MARKER, Category.NEGATION) or word.has(Feature.STATIVE) or word.lemma.startswith("kaba")
        for word in clause
    )
    is_relative = cursor[-1 - len(clause)].is_a(Category.RELATIVE)
    is_command = (is_request or not is_governed) and not is_narrative and not is_relative
    return (1, [COMMA, verb.add_features(Feature.IMPERATIVE)]) if is_command else None


@define_rule(Category.VERB)
def _separate_conditional_request(cursor: Cursor) -> Rewrite:
    """si bu bai aviza-m -> if you go, let me know; the last verb after an initial condition is the main one"""
    clause = cursor.list_clause_before()
    opener = Cursor(cursor.words, cursor.index - len(clause) - 1)
    follows_condition = opener[0].has(Feature.IRREALIS) and opener[0].is_a(Category.SUBORDINATOR)
    if not follows_condition or opener.find_previous(*VERBS):
        return None
    rest = cursor.list_words_until(1, Category.PREPOSITION, *CLAUSE_OPENERS)
    is_last_verb = any(word.is_a(*VERBS) for word in clause) and not any(word.is_a(*VERBS) for word in rest)
    is_separated = any(word.english == "," or word.is_a(Category.SUBJECT) for word in cursor.words_after)
    is_addressed = cursor[-2].has(Feature.SECOND) and is_in_class(cursor[-1], "clause_intransitive_verb")
    is_addressed &= cursor[-1].english not in MOTION_VERBS
    has_complement = cursor[1].is_a(*OBJECT_PARTS, Category.PREPOSITION) or " " in cursor[0].lemma
    has_complement &= is_bare_dynamic_verb(cursor[0])
    has_subject = cursor[-1].has(Feature.PERSON) or cursor[-2].is_a(Category.NOUN, Category.ADJECTIVE, *SPECIFIERS)
    is_governed = any(word.english in GOVERNING_VERBS or word.lemma == "e" for word in clause[-2:])
    is_governed |= cursor[-1].has(Feature.TAKES_VERB, Feature.MODAL) or is_separated
    is_request = (
        cursor[1].is_a(Category.OBJECT) or is_addressed or (has_complement and not has_subject and not is_governed)
    )
    is_request &= not cursor[-1].is_a(*INCOMPLETE_ENDS) and not cursor.has_question_mark
    is_request &= not (is_separated and cursor[-1].english in CHAINING_VERBS)
    return (1, [COMMA, cursor[0].add_features(Feature.IMPERATIVE)]) if is_last_verb and is_request else None


@define_rule(Category.PHRASE)
def _convert_farewell_to_deadline(cursor: Cursor) -> Rewrite:
    """fika li ti manhan -> stay here until tomorrow, where the same words alone are a farewell"""
    is_farewell = cursor[0].english.startswith("see you ") and cursor[0].source.lower().startswith(
        ("ti ", "té ", "te ")
    )
    verbs = [word for word in cursor.list_clause_before() if word.is_a(*VERBS)]
    if not is_farewell or not verbs or verbs[0].lemma.partition(" ")[0] == "bai":
        return None
    deadline = convert_word(cursor[0], Category.ADVERB, cursor[0].english.removeprefix("see you "), Feature.TIME)
    return 1, [Word(Category.PREPOSITION, "until", "ti"), deadline]


RUN_ON_RULES = (
    _convert_unaccented_copula,
    _convert_farewell_to_deadline,
    _separate_phrase,
    _separate_comment,
    _separate_pronoun_clause,
    _separate_noun_clause,
    _separate_copular_clause,
    _separate_impersonal_clause,
    _separate_question,
    _separate_conditional_request,
    _separate_request,
    _separate_command,
)
