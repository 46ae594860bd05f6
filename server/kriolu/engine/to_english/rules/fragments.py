"""Phrases that Kriolu puts beside a clause, and English has to link to it or move into it."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import skip_noun_phrase, skip_verb_particles
from kriolu.engine.to_english.word_classes import DURATION_NOUNS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, PREDICATE_STARTS, VERBS, Category, Feature, Word


@define_rule(lemmas={"mas"}, english={"more"})
def _link_remaining_duration(cursor: Cursor) -> Rewrite:
    """más dôs anu N ta reforma -> two more years and I will retire"""
    is_duration = cursor[1].is_a(Category.NUMBER, Category.DETERMINER) and cursor[2].english in DURATION_NOUNS
    has_clause = cursor[3].is_a(Category.SUBJECT) and cursor[4].has(Feature.IMPERFECTIVE)
    if not cursor[-1].is_a(Category.BOUNDARY) or not is_duration or not has_clause:
        return None
    conjunction = Word(Category.SUBORDINATOR, "and", features=frozenset({Feature.COORDINATING}))
    return 5, [*cursor.list_words(0, 3), conjunction, cursor[3], cursor[4].add_features(Feature.FUTURE)]


@define_rule(Category.ADVERB, lemmas={"mas"})
def _link_negated_contrast(cursor: Cursor) -> Rewrite:
    """N tenta mas ka konsigi -> I tried but couldn't"""
    is_contrast = cursor[0].source == "mas" and cursor[1].lemma == "ka" and cursor[2].is_a(*VERBS, Category.MARKER)
    is_contrast &= not cursor.find_previous(Category.RELATIVE, Category.QUESTION, Category.SUBORDINATOR)
    return (1, [convert_word(cursor[0], Category.SUBORDINATOR, "but", Feature.COORDINATING)]) if is_contrast else None


@define_rule(Category.VERB, lemmas={"fika"})
def _insert_outcome_subject(cursor: Cursor) -> Rewrite:
    """fika más bunitu di ki N speraba -> it turned out nicer than I expected"""
    adjective = cursor[cursor.skip(1, Category.DEGREE)]
    is_appraisal = adjective.english in ("beautiful", "pretty", "perfect", "delicious", "ugly", "expensive", "cheap")
    if cursor.index > 0 or not adjective.is_a(Category.ADJECTIVE) or not is_appraisal:
        return None
    return 1, [Word(Category.SUBJECT, "it"), replace(convert_word(cursor[0], Category.VERB, "turn out"), lemma="")]


@define_rule(Category.PREPOSITION, Category.CONJUNCTION, lemmas={"ku"})
def _coordinate_infinitives(cursor: Cursor) -> Rewrite:
    """el sabe lê ku skrebe -> he knows how to read and write"""
    is_pair = cursor[-1].is_a(Category.VERB) and cursor[1].is_a(Category.VERB) and cursor[-2].is_a(Category.VERB)
    return (1, [replace(convert_word(cursor[0], Category.CONJUNCTION, "and"), lemma="y")]) if is_pair else None


@define_rule(Category.PREPOSITION, lemmas={"ku"})
def _convert_lacking_instrument(cursor: Cursor) -> Rewrite:
    """N ka tene ku kuzê ki N ta paga -> I don't have anything to pay with"""
    start = skip_verb_particles(cursor, cursor.skip(2, Category.RELATIVE, Category.SUBJECT))
    if cursor[-1].english != "have" or cursor[1].english != "what" or not cursor[start].is_a(Category.VERB):
        return None
    predicate = cursor.list_words_until(start, *CLAUSE_OPENERS)
    pronoun = convert_word(merge_sources(*cursor.list_words(1, start)), Category.PRONOUN, "anything")
    link = Word(Category.PREPOSITION, "for", "pa")
    return start + len(predicate), [pronoun, link, *predicate, convert_word(cursor[0], Category.FIXED, "with")]


@define_rule(Category.NOUN, lemmas={"kuza"})
def _convert_pseudo_cleft(cursor: Cursor) -> Rewrite:
    """kuza ki N gosta más foi mar -> what I liked most was the sea"""
    offset = skip_verb_particles(cursor, skip_noun_phrase(cursor, 2))
    verb, degree, copula = cursor.list_words(offset, offset + 3)
    is_cleft = cursor[1].is_a(Category.RELATIVE) and degree.english in ("more", "less") and copula.is_a(Category.COPULA)
    if cursor.index > 0 or not is_cleft or not verb.is_a(*PREDICATE_STARTS) or cursor[0].has(Feature.PLURAL):
        return None
    what = replace(
        convert_word(merge_sources(cursor[0], cursor[1]), Category.QUESTION, "what", Feature.NOMINAL), lemma="kel ki"
    )
    verb = verb.add_features(*copula.features & {Feature.PAST})
    return offset + 2, [
        what,
        *cursor.list_words(2, offset),
        verb,
        convert_word(degree, Category.ADVERB, "most" if degree.english == "more" else "least"),
    ]


@define_rule(Category.ADVERB, Category.PREPOSITION, lemmas={"li", "la", "na", "oji", "manhan", "onti"})
def _move_fronted_adverbial(cursor: Cursor) -> Rewrite:
    """la tanbê sa ta txobe? -> is it also raining there?; oji ten skola? -> is there school today?"""
    if cursor.index > 0 or not cursor.has_question_mark:
        return None
    start = skip_noun_phrase(cursor, 1) if cursor[0].is_a(Category.PREPOSITION) else 1
    clause = cursor.list_words_until(start, *CLAUSE_OPENERS, Category.CONJUNCTION)
    if cursor[start + 1].lemma == "bes":
        clause = cursor.list_words_until(start, Category.BOUNDARY)
    first = cursor[start + (cursor[start].english == "also")]
    is_custom = first.lemma == "e" and cursor[start + 1].english in ("custom", "normal", "forbidden", "allowed")
    has_clause = first.is_a(Category.SUBJECT, Category.MARKER, Category.NEGATION) or first.english == "have"
    has_clause |= first.is_a(Category.COPULA) and (cursor[start + 1].lemma == "bes" or cursor[0].has(Feature.PLACE))
    has_generic_subject = (
        first.lemma == "ta" and cursor[0].lemma in ("li", "la") and cursor[start + 1].english not in ("rain", "snow")
    )
    if not (has_clause or is_custom) or has_generic_subject or cursor[start + len(clause)].english not in ("?", "or"):
        return None
    return start + len(clause), [*clause, *cursor.list_words(0, start)]


FRAGMENT_RULES = (
    _move_fronted_adverbial,
    _link_remaining_duration,
    _link_negated_contrast,
    _insert_outcome_subject,
    _coordinate_infinitives,
    _convert_lacking_instrument,
    _convert_pseudo_cleft,
)
