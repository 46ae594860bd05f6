"""The copulas that Kriolu omits or that English replaces."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    COPULA,
    OBJECT_PARTS,
    VERBS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.SUBJECT)
def _insert_copula_after_pronoun(cursor: Cursor) -> Rewrite:
    """N kansadu -> I am tired; mi ka dotor -> I am not a doctor"""
    end = cursor.skip(1, Category.NEGATION, Category.MARKER, Category.ADVERB)
    is_subject = not cursor[0].has(Feature.SLOT_SUBJECT) and not cursor[-1].is_a(Category.PREPOSITION, Category.VERB)
    has_complement = cursor[end].is_a(*OBJECT_PARTS, Category.DEGREE, Category.PREPOSITION)
    return (end, [*cursor.list_words(0, end), COPULA]) if is_subject and has_complement else None


@define_rule(Category.QUESTION, Category.NOUN, Category.NAME)
def _insert_copula_in_verbless_sentence(cursor: Cursor) -> Rewrite:
    """undi bu mai? -> where is your mother?; karu stragadu. -> the car is broken."""
    if cursor[0].is_a(Category.QUESTION):
        has_predicate = cursor[1].is_a(Category.DETERMINER, Category.POSSESSIVE, Category.NAME)
    else:
        has_predicate = (
            cursor[1].is_a(Category.ADJECTIVE)
            and cursor[1].lemma.endswith("du")
            and (cursor[2].english == "." or cursor[2].is_a(Category.SUBORDINATOR))
        )
    main_clause = [*cursor.words_before, *cursor.list_words_until(1, Category.RELATIVE, Category.SUBORDINATOR)]
    verb_count = sum(word.is_a(*VERBS) for word in cursor.words)
    is_verbless = (
        has_predicate and verb_count < 2 and not any(word.is_a(*VERBS, Category.PHRASE) for word in main_clause)
    )
    return (1, [cursor[0], COPULA]) if is_verbless else None


@define_rule(Category.MARKER)
def _convert_stranded_marker(cursor: Cursor) -> Rewrite:
    """N ta bon -> I am fine, where Barlavento "ta" is typed with another dialect selected"""
    if cursor[cursor.skip(1, Category.NEGATION, Category.MARKER, Category.ADVERB)].is_a(*VERBS):
        return None
    return 1, [replace(COPULA, source=cursor[0].source).add_features(*cursor[0].features & {Feature.PAST})]


@define_rule(Category.NOUN)
def _convert_abundance(cursor: Cursor) -> Rewrite:
    """trabadju sta txeu -> there is a lot of work"""
    noun, copula, amount = cursor.list_words(0, 3)
    is_clause = cursor[-1].is_a(*CLAUSE_OPENERS, Category.ADVERB) and cursor[3].is_a(*CLAUSE_OPENERS, Category.ADVERB)
    if not is_clause or not copula.is_a(Category.COPULA) or amount.lemma != "txeu" or amount.is_a(Category.DEGREE):
        return None
    quantifier = convert_word(amount, Category.DETERMINER, "many", Feature.QUANTIFIER, Feature.PLURAL)
    return 3, [replace(copula, category=Category.VERB, english="have", lemma="ten"), quantifier, noun]


@define_rule(Category.SUBJECT)
def _front_identity_question(cursor: Cursor) -> Rewrite:
    """abo é kenha pa papia? -> who are you to talk?"""
    is_identity = cursor[1].is_a(Category.COPULA) and cursor[2].english == "who" and cursor[3].lemma == "pa"
    return (3, [cursor[2], cursor[0], cursor[1]]) if is_identity else None


@define_rule(Category.COPULA, lemmas={"e", "era"})
def _convert_ownership(cursor: Cursor) -> Rewrite:
    """kaza éra di nha avô -> the house belonged to my grandfather"""
    subject = cursor.find_previous(Category.NOUN, Category.PRONOUN)
    is_owner = cursor[2].is_a(Category.POSSESSIVE) and cursor[3].has(Feature.PERSON) and cursor[3].english != "family"
    if cursor[1].lemma != "di" or not is_owner or subject is None or subject.has(Feature.PERSON):
        return None
    return 2, [merge_sources(replace(cursor[0], category=Category.VERB, english="belong"), cursor[1])]


@define_rule(Category.ADVERB, english={"here", "there"})
def _convert_fronted_place(cursor: Cursor) -> Rewrite:
    """li é nha kaza -> this is my house; la ka ten loja -> there is no shop there"""
    if not cursor[-1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION):
        return None
    if cursor[1].lemma == "e" and cursor[2].is_a(
        Category.DETERMINER, Category.POSSESSIVE, Category.NOUN, Category.NAME
    ):
        return 1, [convert_word(cursor[0], Category.PRONOUN, "this" if cursor[0].english == "here" else "that")]
    clause = cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)
    is_existential = cursor[cursor.skip(1, Category.NEGATION, Category.MARKER)].english == "have"
    return (1 + len(clause), [*clause, cursor[0]]) if is_existential and clause else None


@define_rule(Category.COPULA)
def _complete_presence(cursor: Cursor) -> Rewrite:
    """bu mai ka sta -> your mother is not there"""
    subject = cursor[-1 - cursor[-1].is_a(Category.NEGATION)]
    is_person = subject.is_a(Category.SUBJECT, Category.NAME) or subject.has(Feature.PERSON)
    is_condition = cursor[-3].has(Feature.CONDITIONAL) and not any(
        word.is_a(Category.COPULA) for word in cursor.words_before
    )
    has_other_predicate = any(
        word.is_a(
            Category.QUESTION,
            Category.RELATIVE,
            Category.COPULA,
            Category.ADJECTIVE,
            Category.ADVERB,
            Category.PREPOSITION,
        )
        or word.english in ("as", "how")
        for word in (cursor.list_clause_before() if is_condition else cursor.words_before)
    )
    if (
        not cursor[0].has(Feature.TEMPORARY)
        or not cursor[1].is_a(Category.BOUNDARY)
        or not is_person
        or has_other_predicate
    ):
        return None
    return 1, [cursor[0], Word(Category.FIXED, "there")]


@define_rule(Category.ADJECTIVE, english={"fine"})
def _convert_negated_health(cursor: Cursor) -> Rewrite:
    """el ka sta dretu -> he is not well"""
    is_negated = cursor[-1].has(Feature.TEMPORARY) and cursor[-2].is_a(Category.NEGATION)
    is_person = cursor[-3].is_a(Category.SUBJECT) or cursor[-3].has(Feature.PERSON)
    return (1, [replace(cursor[0], english="well" if is_person else "right")]) if is_negated else None


@define_rule(Category.COPULA)
def _convert_absence(cursor: Cursor) -> Rewrite:
    """ka staba ningen -> there was nobody"""
    is_subjectless = cursor[-1].is_a(Category.NEGATION) and cursor[-2].is_a(
        Category.BOUNDARY, Category.SUBORDINATOR, Category.CONJUNCTION
    )
    if not (is_subjectless and cursor[0].has(Feature.TEMPORARY) and cursor[1].lemma in ("ningen", "nada")):
        return None
    is_predicated = cursor[2].is_a(Category.ADJECTIVE, Category.PARTICIPLE)
    return None if is_predicated else (1, [replace(cursor[0], category=Category.VERB, english="have", lemma="ten")])


@define_rule(Category.COPULA, lemmas={"sta"})
def _convert_coordinated_infinitive(cursor: Cursor) -> Rewrite:
    """N kre bai y sta ku es -> I want to go and be with them"""
    if not cursor[-1].is_a(Category.CONJUNCTION) or cursor[0].has(Feature.PAST):
        return None
    verbs = [word for word in Cursor(cursor.words, cursor.index - 1).list_clause_before() if word.is_a(*VERBS)]
    has_infinitive = len(verbs) == 2 and verbs[0].english in ("want", "prefer", "like", "need", "have to", "can")
    return (1, [convert_word(cursor[0], Category.VERB, "be")]) if has_infinitive else None


COPULA_RULES = (
    _convert_coordinated_infinitive,
    _convert_absence,
    _insert_copula_after_pronoun,
    _insert_copula_in_verbless_sentence,
    _convert_stranded_marker,
    _convert_abundance,
    _front_identity_question,
    _convert_ownership,
    _convert_fronted_place,
    _complete_presence,
    _convert_negated_health,
)
