"""Ability, possibility, probability and the generic subject."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.run_ons import COMMA
from kriolu.engine.to_english.rules.spans import is_bare_dynamic_verb, is_clause_start
from kriolu.engine.to_english.word_classes import IMPERSONAL_VERBS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    NOUN_PHRASE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

SUBJECTLESS_VERBS = IMPERSONAL_VERBS | {"have", "be", "take", "last", "hurt", "cost", "cause", "help"}
OPTIONAL_OBJECT_VERBS = frozenset({"eat", "drink", "pay", "study", "fish", "play", "earn"})


@define_rule(Category.VERB, english={"manage", "manage to", "succeed"})
def _convert_ability(cursor: Cursor) -> Rewrite:
    """N ka ta konsigi -> I can't; N ka konsigi -> I couldn't"""
    previous = cursor[-1 - cursor[-1].is_a(Category.ADVERB)]
    if cursor[0].english == "succeed" and not cursor[1].is_a(*VERBS):
        return None
    is_supposed = cursor.words[0].lemma == "sen" and cursor[0].has(Feature.PAST)
    if previous.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE) and not is_supposed:
        return 1, [replace(cursor[0], english="can").add_features(Feature.MODAL, Feature.STATIVE)]
    if previous.is_a(Category.NEGATION):
        is_condition = cursor[-len(cursor.list_clause_before()) - 1].has(Feature.CONDITIONAL)
        tense = Feature.STATIVE if is_condition else Feature.PAST
        return 1, [replace(cursor[0], english="can").add_features(Feature.MODAL, tense)]
    return None


@define_rule(Category.VERB, english={"can"})
def _convert_possibility(cursor: Cursor) -> Rewrite:
    """bu pode kai -> you might fall; el pode sta ta durmi -> he might be sleeping"""
    verb = cursor[1]
    is_asserted = not cursor.has_question_mark and not cursor[-1].is_a(
        Category.NEGATION, Category.MARKER, Category.VERB, Category.PREPOSITION
    )
    is_uncontrolled = is_in_class(verb, "involuntary_verb") or verb.has(Feature.TEMPORARY, Feature.PROGRESSIVE)
    is_uncontrolled |= verb.english.startswith("need ")
    is_uncontrolled |= verb.english in ("arrive", "come", "take") and cursor[2].english in ("late", "long")
    is_uncontrolled |= (
        verb.english == "arrive"
        and not cursor[-1].has(Feature.FIRST, Feature.SECOND)
        and cursor[-1].is_a(Category.SUBJECT, Category.NOUN, Category.NAME)
    )
    is_uncontrolled |= verb.english == "have" and (cursor[2].is_a(Category.PARTICIPLE) or is_clause_start(cursor))
    is_uncontrolled |= verb.lemma == "ser" and cursor[2].is_a(Category.NOUN) and is_in_class(cursor[2], "illness")
    is_uncontrolled |= verb.is_a(Category.NEGATION) and cursor[2].is_a(*VERBS)
    if not is_asserted or not is_uncontrolled or cursor[0].has(Feature.PAST) or cursor[-1].english == "I":
        return None
    return 1, [replace(cursor[0], english="might")]


@define_rule(Category.VERB, english={"should"})
def _convert_probability(cursor: Cursor) -> Rewrite:
    """bu debe sta kansadu -> you must be tired"""
    verb = cursor[1]
    is_state = verb.has(Feature.TEMPORARY, Feature.PROGRESSIVE) or verb.lemma.startswith(("sta ", "tene"))
    is_state |= verb.english in ("cost", "know", "weigh") or (
        verb.lemma == "ten" and any(word.is_a(Category.NUMBER) for word in cursor.list_words(2, 4))
    )
    is_state |= verb.lemma == "ser" and not cursor[-1].has(Feature.FIRST, Feature.SECOND)
    is_state |= (verb.lemma == "ser" and cursor[2].lemma == "di") or verb.english.startswith("be from")
    is_state |= verb.english == "have" and cursor[2].is_a(Category.PARTICIPLE) and not cursor[-1].has(Feature.SECOND)
    is_state |= is_in_class(verb, "involuntary_verb") and verb.english not in ("rain", "need", "hurt", "be late")
    is_state |= verb.english == "have" and cursor[2].lemma.endswith("du") and not cursor[-1].has(Feature.SECOND)
    is_state |= verb.lemma == "sta" or (verb.english == "be" and cursor[2].has(Feature.IMPERFECTIVE))
    is_state |= verb.english == "have" and (is_clause_start(cursor) or is_in_class(cursor[2], "fault_noun", "illness"))
    is_state |= verb.has(Feature.PERFECT) or (
        verb.has(Feature.PAST) and not cursor[-1].has(Feature.FIRST, Feature.SECOND)
    )
    is_asserted = not cursor.has_question_mark and not cursor[-1].is_a(Category.NEGATION)
    is_passive = verb.is_a(Category.COPULA) and cursor[2].is_a(Category.PARTICIPLE)
    if not is_state or not is_asserted or cursor[0].has(Feature.PAST) or is_passive:
        return None
    if verb.has(Feature.PERFECT) and is_bare_dynamic_verb(cursor[2]):
        auxiliary = convert_word(verb, Category.VERB, "have")
        participle = convert_word(cursor[2], Category.FIXED, inflect_verb(cursor[2].english, "VBN"))
        return 3, [replace(cursor[0], english="must"), auxiliary, participle]
    return 1, [replace(cursor[0], english="must")]


@define_rule(Category.VERB, english={"should"})
def _complete_past_obligation(cursor: Cursor) -> Rewrite:
    """kuza ki N ka debeba -> things that I shouldn't have"""
    is_elliptical = cursor[0].has(Feature.PAST) and cursor[1].is_a(Category.BOUNDARY)
    return (1, [cursor[0], Word(Category.FIXED, "have")]) if is_elliptical else None


@define_rule(Category.VERB, english={"like"})
def _convert_polite_wish(cursor: Cursor) -> Rewrite:
    """N gostaba di bai -> I would like to go"""
    has_action = cursor[1 + (cursor[1].lemma == "di")].is_a(*VERBS)
    is_recollection = any(
        word.has(Feature.PAST) or word.english == "when" for word in (*cursor.words_before, *cursor.words_after)
    )
    if not cursor[0].has(Feature.PAST) or not cursor[-1].has(Feature.FIRST) or not has_action or is_recollection:
        return None
    return 1, [Word(Category.MARKER, "", features=frozenset({Feature.FUTURE})), cursor[0]]


@define_rule(Category.VERB, Category.NEGATION)
def _insert_generic_subject(cursor: Cursor) -> Rewrite:
    """ka pode fuma li -> you can't smoke here; pode bebedu agu? -> can you drink the water?"""
    end = cursor.skip(0, Category.NEGATION) + 1
    modal, verb = cursor[end - 1], cursor[end]
    is_action = (
        verb.is_a(Category.VERB, Category.PARTICIPLE) and verb.english.removesuffix(" to") not in SUBJECTLESS_VERBS
    )
    is_initial = cursor.index == 0 or (cursor.index == 1 and cursor[-1].lemma in ("li", "la", "oji", "gosi"))
    if not is_initial or modal.english not in ("can", "should", "have to") or not is_action:
        return None
    active_verb = convert_word(verb, Category.VERB, verb.english) if verb.is_a(Category.PARTICIPLE) else verb
    return end + 1, [Word(Category.SUBJECT, "you"), *cursor.list_words(0, end), active_verb]


@define_rule(Category.MARKER, Category.NEGATION)
def _convert_impersonal_passive(cursor: Cursor) -> Rewrite:
    """li ka ta fumadu -> you don't smoke here; modi ki ta txigadu la? -> how do you get there?"""
    end = cursor.skip(int(cursor[0].lemma == "dja"), Category.NEGATION) + 1
    verb = cursor[end]
    if not verb.is_a(Category.PARTICIPLE) or not cursor[end - 1].has(Feature.IMPERFECTIVE):
        return None
    clause = cursor.list_clause_before()
    is_subjectless = all(word.is_a(Category.ADVERB) for word in clause)
    is_subjectless &= cursor[-1].english == "," or not cursor[-2].is_a(Category.NOUN)
    is_subjectless &= cursor[-1].is_a(*CLAUSE_OPENERS, Category.ADVERB)
    is_introduced = cursor.index == len(clause) > 0 and clause[0].is_a(Category.PREPOSITION)
    is_subjectless |= is_introduced
    has_no_passive = is_in_class(verb, "objectless_verb") or verb.english == "can" or " the " in verb.english
    has_no_object = not cursor[end + 1].is_a(*NOUN_PHRASE_STARTS)
    has_no_passive |= (
        verb.english in OPTIONAL_OBJECT_VERBS and has_no_object and not cursor[-1].is_a(Category.CONJUNCTION)
    )
    is_perceived = verb.english in ("see", "hear") and (not has_no_object or cursor[end + 1].lemma == "tudu")
    is_perceived |= cursor[end + 1].english == "nor" or (
        cursor[end + 1].english == "nothing" and verb.english in ("find", "buy", "do")
    )
    has_no_passive |= cursor[end + 1].is_a(Category.QUESTION)
    is_subjectless |= is_perceived and cursor[-1].is_a(Category.CONJUNCTION)
    if not (is_subjectless and (has_no_passive or is_perceived)):
        return None
    active_verb = convert_word(verb, Category.VERB, verb.english, Feature.STATIVE, *verb.features & {Feature.MODAL})
    negation = cursor.list_words(0, end - 1)
    modal = [Word(Category.VERB, "can", "pode", frozenset({Feature.MODAL, Feature.STATIVE}))] if is_perceived else []
    subject = [*([COMMA] if is_introduced else []), Word(Category.SUBJECT, "you")]
    return end + 1, [*subject, *negation, *modal, merge_sources(active_verb, cursor[end - 1])]


@define_rule(Category.CONJUNCTION, english={"and", "or"})
def _continue_advice_or_wish(cursor: Cursor) -> Rewrite:
    """é midjór bu durmi y bu ben manhan -> it is better for you to sleep and come tomorrow"""
    if not cursor[2].is_a(Category.VERB) or cursor[2].has(Feature.PAST, Feature.STATIVE):
        return None
    openers = [word.english for word in cursor.words_before if word.is_a(Category.PHRASE, Category.FIXED)]
    is_advice = cursor[1].is_a(Category.SUBJECT) and any(
        each.endswith(f"for {cursor[1].english} to") for each in openers
    )
    is_wish = cursor[1].has(Feature.IMPERFECTIVE) and any(each.startswith("may ") for each in openers)
    return (
        (3, [cursor[0], merge_sources(cursor[2], cursor[1]).add_features(Feature.IMPERATIVE)])
        if is_advice or is_wish
        else None
    )


@define_rule(Category.ADVERB, Category.ADJECTIVE, lemmas={"midjor"})
def _convert_advice(cursor: Cursor) -> Rewrite:
    """midjór nu txoma -> we should call"""
    end = cursor.skip(2, Category.NEGATION)
    is_bare_verb = cursor[end].is_a(Category.VERB) and not cursor[end].has(Feature.PAST, Feature.MODAL)
    if not (cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.SUBJECT) and is_bare_verb):
        return None
    modal = convert_word(cursor[0], Category.VERB, "should", Feature.MODAL, Feature.STATIVE)
    return end, [*cursor.list_words(1, end), modal]


@define_rule(Category.COPULA, lemmas={"e", "era"})
def _convert_past_arrangement(cursor: Cursor) -> Rewrite:
    """éra pa nu baba oji -> we were supposed to go today; festa éra pa kumesa sédu"""
    is_scheduled = cursor[1].lemma == "pa" and (is_in_class(cursor[2], "scheduled_verb") or cursor[2].lemma == "ser")
    if cursor[0].has(Feature.PAST) and is_scheduled:
        auxiliary = convert_word(cursor[0], Category.VERB, "be supposed to", Feature.STATIVE, Feature.PAST)
        subject = [Word(Category.PRONOUN, "it")] if cursor[-1].is_a(Category.BOUNDARY) else []
        infinitive = replace(cursor[2], features=cursor[2].features - {Feature.PAST})
        return 3, [*subject, merge_sources(auxiliary, cursor[1]), infinitive]
    has_clause = cursor[1].lemma == "pa" and cursor[2].is_a(Category.SUBJECT) and cursor[3].is_a(*VERBS)
    is_first_word = cursor[-1].is_a(Category.BOUNDARY) or cursor[-1].english == "but"
    if not (cursor[0].has(Feature.PAST) and has_clause and is_first_word):
        return None
    auxiliary = convert_word(cursor[0], Category.VERB, "be supposed to", Feature.STATIVE, Feature.PAST)
    verb = replace(cursor[3], features=cursor[3].features - {Feature.PAST})
    return 4, [cursor[2], merge_sources(auxiliary, cursor[1]), verb]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["capacity_verb"] | {"believe", "stop", "see", "hear"})
def _convert_inability(cursor: Cursor) -> Rewrite:
    """bu ka ta imajina -> you can't imagine"""
    if not _expresses_inability(cursor):
        return None
    features = cursor[0].features & {Feature.PAST}
    modal = Word(Category.VERB, "can", "pode", features | {Feature.MODAL, Feature.STATIVE})
    return 1, [modal, replace(cursor[0], features=cursor[0].features - features)]


def _expresses_inability(cursor: Cursor) -> bool:
    """N ka ta odja nada -> I can't see anything; "ka ta odja" with a person is "don't see", as in a visit"""
    verb, marker = cursor[0], cursor[-1]
    if verb.english == "imagine" and marker.is_a(Category.NEGATION) and cursor[-2].has(Feature.SECOND):
        return True
    is_marked = marker.has(Feature.IMPERFECTIVE) or (verb.english == "believe" and marker.has(Feature.PROGRESSIVE))
    if not is_marked or not cursor[-2].is_a(Category.NEGATION):
        return False
    match verb.english:
        case "see" | "hear":
            theme = cursor[cursor.skip(1, *SPECIFIERS)]
            return not verb.has(Feature.PAST) and (is_in_class(theme, "visible_noun") or theme.english == "nothing")
        case "believe":
            is_speaker = any(word.english == "I" for word in cursor.list_words(-4, -2))
            return is_speaker and cursor[1].is_a(Category.BOUNDARY, Category.COMPLEMENTIZER)
        case "stop":
            return cursor[-3].english == "I" and cursor[1 + (cursor[1].lemma == "di")].is_a(Category.VERB)
    return True


@define_rule(Category.VERB, english={"like"})
def _convert_emphatic_dislike(cursor: Cursor) -> Rewrite:
    """N ka gosta nada -> I don't like it at all; N ka gosta nada di pexi -> I really don't like fish"""
    is_negated = cursor[-1 - cursor[-1].is_a(Category.MARKER)].is_a(Category.NEGATION)
    if not is_negated or cursor[1].lemma != "nada" or " " in cursor[0].source:
        return None
    if cursor[2].is_a(Category.BOUNDARY):
        return 2, [cursor[0], Word(Category.PRONOUN, "it"), convert_word(cursor[1], Category.ADVERB, "at all")]
    if cursor[2].lemma != "di":
        return None
    adverb = convert_word(cursor[1], Category.ADVERB, "really", Feature.PREVERBAL)
    return 3, [adverb, merge_sources(cursor[0], cursor[2])]


MODAL_RULES = (
    _continue_advice_or_wish,
    _convert_ability,
    _convert_possibility,
    _convert_probability,
    _convert_advice,
    _convert_past_arrangement,
    _convert_inability,
    _complete_past_obligation,
    _convert_polite_wish,
    _convert_emphatic_dislike,
    _insert_generic_subject,
    _convert_impersonal_passive,
)
