"""Commands, proposals and wishes."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.proposals import PROPOSAL_RULES, is_recent_past
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
    skip_noun_phrase,
)
from kriolu.engine.to_english.word_classes import (
    IMPERSONAL_VERBS,
    RECURRING_NOUNS,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

OCCASION_NOUNS = RECURRING_NOUNS | {"trip", "journey", "flight", "party", "vacation"}
VIRTUE_NOUNS = frozenset({"patience", "faith", "courage", "hope", "pity", "mercy", "respect", "confidence"})
CLAUSE_TAKING_LEMMAS = frozenset({"fla", "djobe", "odja", "lenbra"})


@define_rule(Category.VERB)
def _mark_command_after_statement(cursor: Cursor) -> Rewrite:
    """lánpada kema, kunpra otu -> the bulb burned out, buy another; a narrative repeats its subject"""
    verb = cursor[0]
    if cursor[-1].english != "," or not is_bare_dynamic_verb(verb) or verb.has(Feature.MODAL, Feature.IMPERSONAL):
        return None
    if verb.english in IMPERSONAL_VERBS or is_in_class(verb, "clause_involuntary_verb") or cursor.has_question_mark:
        return None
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
    is_third_person &= not (cursor[1].is_a(Category.OBJECT) and subject.english == cursor[1].english == "he")
    if not is_whole_statement or is_third_person or is_series or has_later_predicate:
        return None
    command = replace(verb, lemma="") if verb.english == "stay" else verb
    return 1, [command.add_features(Feature.IMPERATIVE)]


@define_rule(Category.PREPOSITION, Category.RELATIVE, Category.QUESTION, lemmas={"pa", "ki"})
def _mark_optative_clause(cursor: Cursor) -> Rewrite:
    """pa se alma diskansa -> may his soul rest; a purpose clause would need a main clause"""
    is_universal = cursor[1].lemma == "tudu" and cursor[2].is_a(Category.VERB)
    subject = (
        [convert_word(cursor[1], Category.PRONOUN, "everything")]
        if is_universal
        else cursor.list_words(1, skip_noun_phrase(cursor, 1))
    )
    end = 1 + len(subject)
    verb = cursor[end]
    is_bare = (verb.is_a(Category.VERB) and not verb.has(Feature.PAST, Feature.MODAL)) or verb.lemma == "ser"
    if end == 1 or not is_bare or not cursor[-1].is_a(Category.BOUNDARY) or cursor.has_question_mark:
        return None
    is_blessing = verb.english == "rest in peace"
    has_other_clause = (cursor.find_previous(*VERBS) and not is_blessing) or any(
        word.is_a(*PREDICATE_STARTS) or word.english == "," for word in cursor.words_after[end:]
    )
    is_speaker = cursor[1].is_a(Category.SUBJECT) and cursor[1].english == "I"
    is_question = cursor[0].lemma == "ki" and cursor[1].is_a(Category.NOUN) and not is_universal
    is_question &= not (cursor.has_final_mark and verb.english in ("bring", "give"))
    if has_other_clause or is_speaker or is_question:
        return None
    if cursor[1].is_a(Category.SUBJECT):
        return 3, [
            convert_word(cursor[1], Category.FIXED, f"may {cursor[1].english}"),
            verb.add_features(Feature.IMPERATIVE),
        ]
    may = replace(convert_word(cursor[0], Category.FIXED, "may"), lemma="")
    return end + 1, [may, *subject, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.NEGATION)
def _mark_prohibition(cursor: Cursor) -> Rewrite:
    """ka bu bai -> don't go; ka nu bai -> let's not go"""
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
    if cursor.index > 0 or not is_bare_dynamic_verb(cursor[1]) or cursor.words[-1].english != "!":
        return None
    if not is_in_class(cursor[1], "clause_plan_verb"):
        return None
    return 2, [convert_word(cursor[0], Category.PHRASE, "all of you,"), cursor[1].add_features(Feature.IMPERATIVE)]


@define_rule(Category.SUBJECT, english={"you"})
def _mark_command(cursor: Cursor) -> Rewrite:
    """nhu xinta! -> sit down!; xinta bu diskansa -> sit down and rest"""
    pronoun, verb, first_word = cursor[0], cursor[1], cursor.words[0]
    first_word = cursor.words[1] if first_word.english == "always" else first_word
    first_word = next((word for word in cursor.list_clause_before()[:1] if word.has(Feature.IMPERATIVE)), first_word)
    if not is_bare_dynamic_verb(verb) or is_recent_past(cursor):
        return None
    is_linked = cursor[-1].is_a(*CLAUSE_OPENERS, Category.PREPOSITION) and cursor[-1].english != ","
    is_linked |= cursor[-1].english == "," and is_in_class(verb, "clause_reported_act_verb")
    if is_bare_dynamic_verb(first_word) and first_word.lemma not in CLAUSE_TAKING_LEMMAS and not is_linked:
        has_conjunction = cursor[-1 - cursor[-1].is_a(Category.ADVERB)].is_a(Category.CONJUNCTION)
        has_conjunction |= cursor[-1].english == "then"
        conjunction = [] if has_conjunction else [Word(Category.CONJUNCTION, "and", "y")]
        return 2, [*conjunction, verb.add_features(Feature.IMPERATIVE)]
    follows_permission = cursor[-1].english == "but" and any(word.english == "can" for word in cursor.words_before)
    is_request = not cursor.has_question_mark and not any(word.has(Feature.PAST) for word in cursor.words)
    follows_event = cursor[-1].english == "," and cursor.words[0].is_a(Category.NOUN)
    is_request &= not any(word.has(Feature.PERFECT) for word in (cursor.words_after if follows_event else cursor.words))
    if (
        pronoun.has(Feature.POLITE, Feature.PLURAL)
        and is_request
        and not is_in_class(verb, "clause_involuntary_verb")
        and (cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE) or follows_permission)
    ):
        return 2, [verb.add_features(Feature.IMPERATIVE)]
    return None


@define_rule(Category.NAME, Category.PREPOSITION, Category.RELATIVE, Category.QUESTION)
def _mark_wish(cursor: Cursor) -> Rewrite:
    """(pa) Deus da-bu saúdi -> may God give you health; ki bu ten sórti -> may you have luck"""
    start = 1 if cursor[0].lemma in ("pa", "ki") else 0
    subject = cursor[start]
    title_end = start + 1 + (subject.english == "God" and cursor[start + 1].source.lower() == "pai")
    negation_end = cursor.skip(title_end, Category.NEGATION)
    has_habitual_blessing = (
        cursor[title_end].lemma == "ta"
        and is_in_class(cursor[title_end + 1], "clause_blessing_verb")
        and cursor[title_end + 2].has(Feature.SECOND)
        and not cursor.has_question_mark
    )
    verb_offset = negation_end + (cursor[negation_end].lemma == "al" or has_habitual_blessing)
    verb = cursor[verb_offset]
    is_denied = negation_end > title_end and start == 0 and verb_offset == negation_end and verb.english != "bless"
    is_blessing = subject.english == "God" and is_bare_dynamic_verb(verb) and not is_denied
    is_wish = cursor[0].lemma == "ki" and cursor.index == 0 and subject.is_a(Category.SUBJECT) and verb.is_a(*VERBS)
    is_initial = cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE, Category.CONJUNCTION, Category.TONIC)
    follows_vocative = cursor[-1].has(Feature.PERSON) and cursor[-2].is_a(Category.PHRASE)
    if not (is_blessing or is_wish) or not (is_initial or follows_vocative):
        return None
    opener = convert_word(subject, Category.FIXED, f"may {subject.english}")
    title = [convert_word(word, Category.FIXED, "the Father") for word in cursor.list_words(start + 1, title_end)]
    negation = [convert_word(word, Category.FIXED, "not") for word in cursor.list_words(title_end, negation_end)]
    return verb_offset + 1, [opener, *title, *negation, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.VERB, lemmas={"ten"})
def _mark_good_wish(cursor: Cursor) -> Rewrite:
    """ten un bon dia -> have a good day; ten paxénxa -> have patience"""
    is_wish = cursor[1].lemma == "un" and cursor[2].lemma == "bon" and cursor[3].english in OCCASION_NOUNS
    is_advice = (
        cursor[1].english in VIRTUE_NOUNS
        and not cursor.has_question_mark
        and not cursor.find_previous(Category.SUBORDINATOR)
    )
    if not cursor[-1].is_a(Category.BOUNDARY) or not (is_wish or is_advice):
        return None
    return 1, [cursor[0].add_features(Feature.IMPERATIVE)]


@define_rule(Category.COPULA, lemmas={"e"})
def _mark_simple_instruction(cursor: Cursor) -> Rewrite:
    """é so txoma-m -> just call me"""
    if not cursor[-1].is_a(Category.BOUNDARY) or cursor[1].lemma != "so" or not cursor[2].is_a(Category.VERB):
        return None
    return 3, [convert_word(cursor[1], Category.FIXED, "just"), cursor[2].add_features(Feature.IMPERATIVE)]


@define_rule(Category.COPULA, lemmas={"e"})
def _convert_asked_instruction(cursor: Cursor) -> Rewrite:
    """é pa N leba algun kuza? -> should I take anything?"""
    has_clause = cursor[1].lemma == "pa" and cursor[2].is_a(Category.SUBJECT) and cursor[2].has(Feature.FIRST)
    if cursor.index > 0 or not has_clause or not cursor[3].is_a(Category.VERB) or not cursor.has_question_mark:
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
    _mark_command,
    _mark_group_command,
    *PROPOSAL_RULES,
    _mark_wish,
    _mark_optative_clause,
    _mark_good_wish,
    _mark_simple_instruction,
    _convert_asked_instruction,
)
