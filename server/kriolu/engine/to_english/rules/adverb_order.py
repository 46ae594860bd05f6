"""Adverbs whose position differs in English: only, almost, also, again, really and all."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import skip_noun_phrase
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.VERB)
def _front_restrictive_adverb(cursor: Cursor) -> Rewrite:
    """N kre so pa bu ben -> I just want you to come; N ben so toma kazaku -> I only came to take the coat"""
    end = 1 + cursor[1].is_a(Category.OBJECT)
    verb, adverb, following = cursor[0], cursor[end], cursor[end + 1]
    if adverb.lemma != "so" or adverb.english != "only" or verb.has(Feature.MODAL):
        return None
    if not following.is_a(*OBJECT_PARTS, Category.VERB, Category.PREPOSITION, Category.SUBORDINATOR):
        return None
    clause = cursor.list_clause_before()
    has_subject = any(word.is_a(Category.SUBJECT, Category.NOUN, Category.NAME) for word in clause)
    is_blocked = any(word.is_a(Category.NEGATION, Category.PREPOSITION, *VERBS) for word in clause)
    is_request = (
        not clause
        and following.is_a(Category.SUBORDINATOR)
        and cursor[-1].is_a(Category.BOUNDARY)
        and verb.english in ("tell", "ask", "see")
    )
    if not (has_subject or is_request) or is_blocked or following.is_a(Category.ADJECTIVE):
        return None
    english = "just" if verb.english == "want" or is_request else "only"
    return end + 1, [convert_word(adverb, Category.ADVERB, english, Feature.PREVERBAL), *cursor.list_words(0, end)]


@define_rule(Category.ADVERB, english={"also"})
def _convert_final_also(cursor: Cursor) -> Rewrite:
    """N ta bai tanbê -> I will go too; N ka sabe tanbê -> I don't know either"""
    clause = cursor.list_clause_before()
    if not clause or not cursor[1].is_a(Category.BOUNDARY, Category.SUBORDINATOR):
        return None
    is_negated = any(word.is_a(Category.NEGATION) for word in clause)
    return 1, [convert_word(cursor[0], Category.ADVERB, "either" if is_negated else "too")]


@define_rule(Category.ADVERB, english={"again"})
def _postpose_again(cursor: Cursor) -> Rewrite:
    """torna manda-m bu númeru -> send me your number again; torna kumesa ta bebe -> start to drink again"""
    follows_verb = cursor[-1].is_a(Category.VERB) and cursor[1].is_a(Category.OBJECT, Category.MARKER, Category.VERB)
    precedes_command = cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.VERB, Category.SUBJECT)
    if not follows_verb and not precedes_command:
        return None
    rest = cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)
    if cursor[len(rest) + 1].is_a(Category.RELATIVE, Category.QUESTION, Category.COMPLEMENTIZER):
        rest = rest[:1] if cursor[1].is_a(Category.OBJECT) else []
    return len(rest) + 1, [*rest, cursor[0]]


@define_rule(Category.ADVERB, english={"never again"})
def _split_never_again(cursor: Cursor) -> Rewrite:
    """el nunka más ka volta -> he never came back again"""
    rest = cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)
    if not cursor[1].is_a(*PREDICATE_STARTS) or not cursor[len(rest) + 1].is_a(Category.BOUNDARY):
        return None
    return len(rest) + 1, [replace(cursor[0], english="never"), *rest, Word(Category.ADVERB, "again")]


@define_rule(Category.ADJECTIVE, Category.DEGREE)
def _front_emphatic_adverb(cursor: Cursor) -> Rewrite:
    """fika (mutu) bunitu mé -> get really beautiful"""
    end = int(cursor[0].english == "very")
    is_emphasized = cursor[end + 1].english in ("really", "even") and cursor[end + 2].is_a(Category.BOUNDARY)
    if not is_emphasized or not cursor[end].is_a(Category.ADJECTIVE) or not cursor[-1].is_a(*VERBS):
        return None
    emphasis = merge_sources(*cursor.list_words(0, end), cursor[end + 1])
    return end + 2, [convert_word(emphasis, Category.DEGREE, "really"), cursor[end]]


@define_rule(Category.VERB)
def _front_emphasis(cursor: Cursor) -> Rewrite:
    """N meste mé -> I really need it; N gostá prop d'el -> I really liked him"""
    is_emphasized = cursor[1].english == "really" and cursor[1].is_a(Category.ADVERB)
    is_emphasized &= cursor[2].is_a(Category.BOUNDARY) or is_in_class(cursor[0], "degree_verb")
    if not is_emphasized or not cursor[-1].is_a(Category.SUBJECT, Category.MARKER):
        return None
    end = 2 + (cursor[2].lemma == "di")
    return end, [convert_word(cursor[1], Category.ADVERB, "really", Feature.PREVERBAL), cursor[0]]


@define_rule(Category.ADVERB, english={"ever"})
def _move_initial_ever(cursor: Cursor) -> Rewrite:
    """algun bes algen dja odja? -> has anyone ever seen?"""
    end = skip_noun_phrase(cursor, cursor.skip(1, Category.MARKER))
    end = cursor.skip(end, Category.MARKER)
    if cursor.index > 0 or not cursor[end].is_a(*VERBS):
        return None
    return end, [*cursor.list_words(1, end), cursor[0].add_features(Feature.PREVERBAL)]


@define_rule(english={"how"})
def _front_exclaimed_adjective(cursor: Cursor) -> Rewrite:
    """djobe modi ki nos éra magru! -> look how thin we were!"""
    end = skip_noun_phrase(cursor, 1)
    is_description = end > 1 and cursor[end].is_a(Category.COPULA) and cursor[end + 1].is_a(Category.ADJECTIVE)
    if not is_description or cursor.has_question_mark or (cursor.index == 0 and not cursor.has_final_mark):
        return None
    copula = replace(cursor[end], features=cursor[end].features - {Feature.TEMPORARY})
    degree = convert_word(cursor[0], Category.SUBORDINATOR, "how")
    adjective = convert_word(cursor[end + 1], Category.FIXED, cursor[end + 1].english)
    return end + 2, [degree, adjective, *cursor.list_words(1, end), copula]


@define_rule(Category.VERB)
def _front_additive_adverb(cursor: Cursor) -> Rewrite:
    """el ta papia tanbê inglês -> he also speaks English; el ten até karu -> he even has a car"""
    end = 1 + cursor[1].is_a(Category.OBJECT)
    verb, adverb, following = cursor[0], cursor[end], cursor[end + 1]
    is_scalar = adverb.english == "even" and following.english not in ("more", "less", "one", "once")
    is_scalar &= adverb.is_a(Category.ADVERB) and not following.has(Feature.COMPARATIVE)
    has_focus = following.is_a(*OBJECT_PARTS) or (is_scalar and following.lemma == "pa" and verb.english != "do")
    if not (adverb.english == "also" or is_scalar) or not has_focus or verb.has(Feature.MODAL):
        return None
    is_finite = cursor[-1].is_a(Category.SUBJECT, Category.MARKER, Category.NOUN, Category.NAME)
    is_finite |= is_scalar and (cursor[-1].is_a(Category.NEGATION) or cursor[-1].has(Feature.MODAL))
    return (end + 1, [adverb.add_features(Feature.PREVERBAL), *cursor.list_words(0, end)]) if is_finite else None


@define_rule(Category.ADVERB, english={"almost"})
def _convert_near_absence(cursor: Cursor) -> Rewrite:
    """kuazi ka ten agu -> there is almost no water"""
    if not cursor[1].is_a(Category.NEGATION) or cursor[2].english != "have" or not cursor[3].is_a(Category.NOUN):
        return None
    almost_no = convert_word(merge_sources(cursor[0], cursor[1]), Category.DETERMINER, "almost no", Feature.QUANTIFIER)
    return 3, [cursor[2], almost_no]


@define_rule(Category.ADVERB, english={"still", "never"})
def _move_adverb_into_main_clause(cursor: Cursor) -> Rewrite:
    """desdi ki N txiga inda N ka diskansa -> since I arrived I still haven't rested"""
    if cursor[-1].is_a(Category.PREPOSITION):
        return None
    return (
        (2, [cursor[1], cursor[0]]) if cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(Category.NEGATION) else None
    )


@define_rule(Category.VERB)
def _front_final_just(cursor: Cursor) -> Rewrite:
    """N sa ta brinka so -> I am just joking"""
    end = 1 + cursor[1].is_a(Category.OBJECT)
    is_final = cursor[end].lemma == "so" and cursor[end + 1].is_a(Category.BOUNDARY)
    if not is_final or not is_in_class(cursor[0], "clause_trivial_verb") or cursor[-1].is_a(Category.NEGATION, *VERBS):
        return None
    return end + 1, [
        replace(convert_word(cursor[end], Category.ADVERB, "just", Feature.PREVERBAL), lemma=""),
        *cursor.list_words(0, end),
    ]


ADVERB_ORDER_RULES = (
    _front_final_just,
    _front_additive_adverb,
    _convert_near_absence,
    _front_restrictive_adverb,
    _convert_final_also,
    _postpose_again,
    _split_never_again,
    _front_emphatic_adverb,
    _front_emphasis,
    _move_initial_ever,
    _front_exclaimed_adjective,
    _move_adverb_into_main_clause,
)
