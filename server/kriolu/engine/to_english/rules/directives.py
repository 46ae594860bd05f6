"""Permissions, third-person commands and vocatives."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.run_ons import COMMA
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
    skip_noun_phrase,
)
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import (
    OBJECT_PARTS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.VERB, lemmas={"dexa"}, english={"leave", "let"})
def _convert_permission(cursor: Cursor) -> Rewrite:
    """dexa kes más novu faze trabadju -> let the youngest ones do the work"""
    end = cursor.skip(1, *OBJECT_PARTS, Category.DEGREE)
    if is_in_class(cursor[1], "clause_process_verb", "clause_change_verb", "resting_verb") and cursor[1].is_a(
        Category.VERB
    ):
        process = replace(cursor[1], features=frozenset())
        theme = Word(Category.OBJECT, "it", features=frozenset({Feature.TAKES_VERB}))
        return 2, [replace(cursor[0], english="let"), theme, process]
    is_permission = end > 1 and cursor[end].is_a(Category.VERB) and not cursor[end].has(Feature.MODAL, Feature.PAST)
    if not is_permission or cursor.find_previous(Category.RELATIVE):
        return None
    return 1, [replace(cursor[0], english="let")]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_jussive(cursor: Cursor) -> Rewrite:
    """si el kre, pa el ben -> if he wants, let him come"""
    is_third_person = cursor[1].is_a(Category.SUBJECT) and cursor[1].english in ("he", "they")
    follows_condition = cursor[-1].english == "," and cursor.words[0].has(Feature.CONDITIONAL)
    has_main_clause = any(word.english == "," for word in cursor.words if word is not cursor[-1])
    if not is_third_person or not follows_condition or has_main_clause or not is_bare_dynamic_verb(cursor[2]):
        return None
    let = replace(convert_word(cursor[0], Category.VERB, "let", Feature.IMPERATIVE), lemma="dexa")
    return 2, [let, replace(cursor[1], category=Category.OBJECT).add_features(Feature.PERSON)]


@define_rule(Category.VERB, english={"put"})
def _convert_started_process(cursor: Cursor) -> Rewrite:
    """poi agu ta ferbe -> put the water on to boil"""
    end = skip_noun_phrase(cursor, 1)
    if end == 1 or not cursor[end].has(Feature.IMPERFECTIVE) or not is_in_class(cursor[end + 1], "clause_process_verb"):
        return None
    link = "out to" if cursor[end + 1].english == "dry" else "on to"
    process = convert_word(
        merge_sources(cursor[end], cursor[end + 1]), Category.FIXED, f"{link} {cursor[end + 1].english}"
    )
    return end + 2, [*cursor.list_words(0, end), process]


@define_rule(Category.POSSESSIVE, english={"I"})
def _separate_final_vocative(cursor: Cursor) -> Rewrite:
    """N tene sodadi di bo nha fidju -> I miss you, my son"""
    is_person = cursor[1].has(Feature.PERSON) or cursor[1].english == "love"
    if not cursor[1].is_a(Category.NOUN) or not is_person or not cursor[2].is_a(Category.BOUNDARY):
        return None
    previous = cursor[-1 - (cursor[-1].english == "also")]
    is_recipient = is_in_class(cursor[-2], "recipient_verb", "transfer_of_thing_verb") or cursor[-2].english == "leave"
    follows_you = previous.has(Feature.SECOND) and (
        previous.is_a(Category.TONIC) or (previous.is_a(Category.OBJECT) and not is_recipient)
    )
    is_state = previous.is_a(Category.ADJECTIVE) or previous.lemma == "sta"
    follows_predicate = is_state and any(
        word.is_a(Category.SUBJECT) and word.has(Feature.SECOND) for word in cursor.list_clause_before()
    )
    follows_summons = previous.lemma == "li" and cursor[-2].english in ("come", "sit", "stay")
    follows_greeting = previous.is_a(Category.PHRASE) and not previous.has(Feature.TAKES_OBJECT, Feature.TAKES_PERSON)
    follows_greeting &= previous.english.startswith(
        ("thank", "good ", "hello", "hi")
    ) and not previous.english.endswith((" to", " for"))
    if not (follows_you or follows_predicate or follows_summons or follows_greeting):
        return None
    return 1, [COMMA, cursor[0]]


@define_rule(Category.VERB, lemmas={"po", "poi"})
def _convert_causative(cursor: Cursor) -> Rewrite:
    """es poi-nu kume -> they made us eat"""
    if not cursor[1].is_a(Category.OBJECT) or not is_bare_dynamic_verb(cursor[2]) or cursor[0].english != "put":
        return None
    is_person = cursor[1].has(Feature.FIRST, Feature.SECOND)
    return (1, [replace(cursor[0], english="make", lemma="faze")]) if is_person else None


@define_rule(Category.VERB, english={"let", "help", "make", "do"})
def _mark_bare_infinitive(cursor: Cursor) -> Rewrite:
    """djuda nha paga -> help you pay; faze-m lenbra -> make me remember"""
    pronoun, verb = cursor[1], cursor[2]
    is_object = pronoun.is_a(Category.OBJECT) or (
        pronoun.is_a(Category.SUBJECT) and pronoun.has(Feature.SECOND) and pronoun.has(Feature.POLITE, Feature.PLURAL)
    )
    is_object |= pronoun.is_a(Category.SUBJECT) and cursor[0].english == "let"
    if not is_object or not verb.is_a(Category.VERB) or verb.has(Feature.MODAL, Feature.PAST, Feature.IMPERATIVE):
        return None
    if cursor[0].english == "do" and pronoun.english == "he" and not verb.has(Feature.STATIVE):
        return None
    if pronoun.is_a(Category.OBJECT) and cursor.find_previous(Category.RELATIVE, Category.SUBORDINATOR):
        return None
    governor = replace(cursor[0], english="make") if cursor[0].english == "do" else cursor[0]
    return 2, [governor, replace(pronoun, category=Category.OBJECT).add_features(Feature.TAKES_VERB)]


@define_rule(Category.ADVERB, lemmas={"so"})
def _mark_conditional_instruction(cursor: Cursor) -> Rewrite:
    """si bu meste, so bu fla-m -> if you need it, just tell me"""
    has_command = cursor[1].is_a(Category.SUBJECT) and cursor[1].has(Feature.SECOND) and is_bare_dynamic_verb(cursor[2])
    if not has_command or not cursor.words[0].has(Feature.CONDITIONAL) or not cursor.find_previous(Category.VERB):
        return None
    separator = [] if cursor[-1].is_a(Category.BOUNDARY) else [COMMA]
    just = replace(convert_word(cursor[0], Category.FIXED, "just"), lemma="")
    return 3, [*separator, just, cursor[2].add_features(Feature.IMPERATIVE)]


# Applied before the subject rules move "so" after the subject.
INSTRUCTION_RULES = (_mark_conditional_instruction,)


@define_rule(Category.COPULA, lemmas={"sta"})
def _mark_state_command(cursor: Cursor) -> Rewrite:
    """sta kétu! -> be quiet!"""
    is_conduct = cursor[1].english in ("quiet", "calm", "still", "attentive", "alert", "silent", "prepared")
    is_appointment = cursor[1].english in ("ready", "here", "there") and cursor.words[-1].english == "!"
    is_appointment |= cursor[1].lemma.startswith(("na", "li", "la")) and any(
        word.english == "before" for word in cursor.list_clause_after()
    )
    is_appointment &= any(word.has(Feature.TIME, Feature.SCHEDULED) for word in cursor.list_clause_after())
    if cursor.index > 0 or cursor[0].has(Feature.PAST) or cursor.has_question_mark:
        return None
    return (1, [cursor[0].add_features(Feature.IMPERATIVE)]) if is_conduct or is_appointment else None


@define_rule(Category.PRONOUN, english={"someone", "everyone", "nobody"})
def _mark_open_command(cursor: Cursor) -> Rewrite:
    """algen txoma pulísia! -> someone call the police!"""
    end = cursor.skip(1, Category.NEGATION)
    subject, verb = cursor[0], cursor[end]
    if subject.english == "someone":
        is_appeal = verb.english == "help" or (verb.english == "call" and not cursor[2].is_a(Category.OBJECT))
    else:
        is_appeal = is_in_class(verb, "group_command_verb")
    is_urged = cursor.words[-1].english == "!" or any(word.english == "please" for word in cursor.words)
    if not (is_appeal and is_urged and is_bare_dynamic_verb(verb) and cursor[-1].is_a(Category.BOUNDARY)):
        return None
    opener = convert_word(merge_sources(*cursor.list_words(0, end)), Category.FIXED, subject.english)
    return end + 1, [opener, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.VERB, english={"give", "pay", "lend", "send", "owe"})
def _separate_recipient_from_amount(cursor: Cursor) -> Rewrite:
    """da vovó dôs mil -> give Grandma two thousand"""
    end = cursor.skip(1, Category.POSSESSIVE) + 1
    is_amount = cursor[end].is_a(Category.ADJECTIVE) and cursor[end].english.endswith(("thousand", "hundred"))
    if not cursor[end - 1].has(Feature.PERSON) or not is_amount:
        return None
    return end + 1, [*cursor.list_words(0, end), replace(cursor[end], category=Category.NUMBER)]


DIRECTIVE_RULES = (
    _mark_state_command,
    _mark_open_command,
    _separate_recipient_from_amount,
    _convert_causative,
    _convert_permission,
    _mark_bare_infinitive,
    _convert_jussive,
    _convert_started_process,
    _separate_final_vocative,
)
