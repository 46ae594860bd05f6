"""Pronouns that stand for a whole noun phrase: "mine", "yourself", "someone", "the last one"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import NOUNLESS_NATIONALITIES
from kriolu.engine.to_english.nouns.animacy_cues import TRANSFER_VERBS
from kriolu.engine.to_english.nouns.antecedents import is_female
from kriolu.engine.to_english.nouns.pronouns import POSSESSIVE_PRONOUNS, get_pronoun_forms, get_reflexive_form
from kriolu.engine.to_english.rules.determiners import DEFINITE_ARTICLE
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

PLURAL_QUANTIFIERS = {"a few": "some", "some": "some", "any": "any", "many": "many", "a lot": "many", "very": "many"}
JOB_VERBS = frozenset({"get", "find", "look for", "have", "want", "offer", "apply for", "for"})
ACQUIRING_VERBS = frozenset({"buy", "make", "cook", "get", "order", "choose", "keep", "save"})


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_possessive_pronoun(cursor: Cursor) -> Rewrite:
    """pista-m di bo -> lend me yours; di nhos ô di nos -> yours or ours"""
    if cursor[1].has(Feature.POSSESSOR) and cursor[-1].is_a(Category.VERB, Category.PREPOSITION):
        return 2, [merge_sources(cursor[1], cursor[0])]
    if not cursor[1].is_a(Category.TONIC) or cursor[1].english not in POSSESSIVE_PRONOUNS:
        return None
    is_lent = cursor[-1].is_a(Category.OBJECT) and cursor[-2].english in TRANSFER_VERBS
    is_conjunct = cursor[-1].is_a(Category.CONJUNCTION) and cursor[-2].has(Feature.POSSESSOR)
    is_complement = cursor[-1].english in ("bring", "prefer", "use") and cursor[2].is_a(Category.BOUNDARY)
    is_complement |= cursor[-1].lemma in ("e", "era", "konxe") and not cursor[2].is_a(Category.RELATIVE, *SPECIFIERS)
    is_subject = cursor[-1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) and cursor[2].is_a(*PREDICATE_STARTS)
    if not (is_lent or is_conjunct or is_complement or is_subject or _follows_owned_noun(cursor)):
        return None
    pronoun = convert_word(cursor[0], Category.PRONOUN, POSSESSIVE_PRONOUNS[cursor[1].english], Feature.POSSESSOR)
    return 2, [merge_sources(replace(pronoun, lemma=""), cursor[1])]


def _follows_owned_noun(cursor: Cursor) -> bool:
    """kaza di nhos -> your house, but notísia di nhos -> news from you"""
    noun, verb = cursor[-1], cursor.find_previous(*VERBS)
    is_owned = noun.is_a(Category.NOUN) and not is_in_class(noun, "measure", "relational", "abstract", "sent_noun")
    is_source = verb is not None and verb.lemma != "fika" and is_in_class(verb, "source_taking_verb")
    is_owned &= (
        cursor[1].has(Feature.FIRST, Feature.SECOND)
        or noun.has(Feature.PERSON)
        or is_in_class(noun, "belonging", "vehicle", "dwelling", "clothing", "owned_noun")
    )
    return is_owned and not is_source and cursor[1].lemma != "mi" and not cursor[2].is_a(*SPECIFIERS)


@define_rule(Category.DETERMINER, english={"a", "some"})
def _convert_double_genitive(cursor: Cursor) -> Rewrite:
    """un nha koléga -> a colleague of mine"""
    determiner, possessive, noun = cursor.list_words(0, 3)
    if not possessive.is_a(Category.POSSESSIVE) or not noun.is_a(Category.NOUN):
        return None
    end = cursor.skip(3, Category.ADJECTIVE)
    pronoun = convert_word(possessive, Category.PRONOUN, POSSESSIVE_PRONOUNS.get(possessive.english, "his"))
    return end, [determiner, *cursor.list_words(2, end), pronoun]


@define_rule(Category.DETERMINER, lemmas={"kel", "kes"})
def _convert_demonstrative_genitive(cursor: Cursor) -> Rewrite:
    """kel bu amigu la -> that friend of yours"""
    determiner, possessive, noun, adverb = cursor.list_words(0, 4)
    if not possessive.is_a(Category.POSSESSIVE) or not noun.is_a(Category.NOUN) or adverb.lemma != "la":
        return None
    demonstrative = replace(determiner, english="those" if determiner.has(Feature.PLURAL) else "that")
    pronoun = convert_word(possessive, Category.PRONOUN, POSSESSIVE_PRONOUNS.get(possessive.english, "his"))
    return 4, [merge_sources(demonstrative, adverb), noun, pronoun]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_reflexive_beneficiary(cursor: Cursor) -> Rewrite:
    """kunpra un kuza pa bo -> buy something for yourself"""
    pronoun, clause = cursor[1], cursor.list_clause_before()
    if not pronoun.is_a(Category.TONIC) or pronoun.english not in ("I", "you") or not clause:
        return None
    verbs = [word for word in clause if word.is_a(*VERBS)]
    if len(verbs) != 1 or verbs[0].english not in ACQUIRING_VERBS or cursor[2].is_a(Category.CONJUNCTION, *VERBS):
        return None
    is_command = clause[0] is verbs[0] and len(clause) == cursor.index
    subject = "you" if is_command else next((word.english for word in clause if word.is_a(Category.SUBJECT)), "")
    if subject != pronoun.english or cursor[2].lemma in ("me", "propi", "mesmu"):
        return None
    return 2, [cursor[0], convert_word(pronoun, Category.PRONOUN, get_reflexive_form(pronoun))]


@define_rule(Category.DETERMINER, lemmas={"algun"})
def _convert_some_person(cursor: Cursor) -> Rewrite:
    """algun algen -> someone"""
    if cursor[1].lemma != "algen" or cursor[0].has(Feature.PLURAL):
        return None
    return 2, [merge_sources(convert_word(cursor[1], Category.PRONOUN, "someone", Feature.PERSON), cursor[0])]


@define_rule(Category.PRONOUN, english={"someone else", "somebody else", "everyone", "everybody", "nobody"})
def _convert_other_possessor(cursor: Cursor) -> Rewrite:
    """mala di otu algen -> someone else's suitcase"""
    is_possessor = cursor[-1].lemma == "di" and cursor[-2].is_a(Category.NOUN) and not cursor[1].is_a(Category.RELATIVE)
    is_possessor &= not cursor[-3].is_a(*SPECIFIERS) and cursor[-2].english not in ("front", "photo", "picture")
    is_negated = any(word.is_a(Category.NEGATION) for word in cursor.list_clause_before())
    english = "anyone" if cursor[0].english == "nobody" and is_negated else cursor[0].english
    is_possessor &= cursor[0].english != "nobody" or not is_in_class(cursor[-2], "emotion", "relational")
    return (1, [convert_word(cursor[0], Category.NAME, english, Feature.PERSON)]) if is_possessor else None


@define_rule(Category.ADJECTIVE, english={"first", "last", "only"})
def _convert_ordinal_predicate(cursor: Cursor) -> Rewrite:
    """nos foi últimu ki txiga -> we were the last ones who arrived"""
    is_headless = cursor[1].is_a(Category.RELATIVE) or (
        cursor[1].is_a(Category.BOUNDARY) and cursor[-1].is_a(Category.COPULA)
    )
    is_object = cursor[-1].english in ("like", "prefer", "want") or cursor[-1].lemma == "ku"
    if is_object and cursor[1].is_a(Category.BOUNDARY):
        return 1, [DEFINITE_ARTICLE, cursor[0], Word(Category.NOUN, "one")]
    if not cursor[-1].is_a(Category.COPULA, Category.CONJUNCTION) or not is_headless:
        return None
    subject = cursor[-2] if cursor[-1].is_a(Category.COPULA) else cursor.words[0]
    features = subject.features & {Feature.PLURAL}
    if subject.is_a(Category.SUBJECT, Category.TONIC):
        features |= {Feature.PERSON}
    return 1, [DEFINITE_ARTICLE, cursor[0], Word(Category.NOUN, "one", features=features)]


@define_rule(Category.DETERMINER, english={"a", "the", "that"})
def _add_noun_to_nationality(cursor: Cursor) -> Rewrite:
    """un purtugês -> a Portuguese man"""
    nationality = cursor[1]
    is_adjective = nationality.is_a(Category.ADJECTIVE) or nationality.english in NOUNLESS_NATIONALITIES
    if not is_adjective or not nationality.english.istitle() or cursor[2].is_a(Category.NOUN):
        return None
    earlier_noun = cursor.find_previous(Category.NOUN)
    if earlier_noun and not earlier_noun.has(Feature.PERSON):
        return None
    noun = "woman" if nationality.source.lower().endswith("a") else "man"
    adjective = replace(nationality, category=Category.ADJECTIVE)
    return 2, [cursor[0], adjective, Word(Category.NOUN, noun, features=frozenset({Feature.PERSON}))]


@define_rule(Category.ADJECTIVE, english=NOUNLESS_NATIONALITIES | {"German", "Italian"})
def _convert_owned_language(cursor: Cursor) -> Rewrite:
    """nha purtugês ka é bon -> my Portuguese is not good"""
    is_language = cursor[-1].is_a(Category.POSSESSIVE) and not cursor[1].is_a(Category.NOUN)
    return (1, [convert_word(cursor[0], Category.NOUN, cursor[0].english, Feature.MASS)]) if is_language else None


@define_rule(Category.NOUN, english={"job", "work", "position", "vacancy"})
def _convert_job_title(cursor: Cursor) -> Rewrite:
    """ranja trabadju di guarda -> get a job as a guard"""
    is_sought = cursor[-1 - cursor[-1].has(Feature.INDEFINITE)].english in JOB_VERBS
    if (
        not is_sought
        or cursor[1].lemma != "di"
        or not (cursor[2].is_a(Category.NOUN) and cursor[2].has(Feature.PERSON))
    ):
        return None
    return 2, [cursor[0], replace(convert_word(cursor[1], Category.PREPOSITION, "as"), lemma="komu")]


@define_rule(Category.NAME, Category.ADJECTIVE, english=SEMANTIC_CLASSES["demonym"])
def _convert_plural_demonym(cursor: Cursor) -> Rewrite:
    """dôs aleman -> two Germans; xeiu di italianu -> full of Italians"""
    is_counted = (
        cursor[-1].is_a(Category.NUMBER) and cursor[-1].has(Feature.PLURAL) and not cursor[1].is_a(Category.NOUN)
    )
    if not is_counted and not (cursor[-1].lemma == "di" and is_in_class(cursor[-2], "collection")):
        return None
    return 1, [convert_word(cursor[0], Category.NOUN, cursor[0].english, Feature.PERSON, Feature.PLURAL, Feature.BARE)]


@define_rule(Category.POSSESSIVE, english={"they"})
def _convert_plural_possession(cursor: Cursor) -> Rewrite:
    """el sai ku ses amigu -> he went out with his friends"""
    end = cursor.skip(1, Category.ADJECTIVE)
    noun, context = cursor[end], cursor.words_before or cursor.words_after
    persons = [word for word in cursor.words_before if word.has(Feature.PERSON)]
    only_person = persons[0] if len(persons) == 1 else cursor[0]
    owner = next((word for word in reversed(context) if word.is_a(Category.SUBJECT)), only_person)
    is_singular_owner = owner.english == "he" or (
        owner.has(Feature.PERSON) and owner.is_a(Category.NOUN, Category.NAME)
    )
    if not is_singular_owner or any(word.has(Feature.PLURAL) for word in context if word is not noun):
        return None
    if not noun.is_a(Category.NOUN) or noun.has(Feature.MASS) or is_in_class(noun, "spouse", "single_possession"):
        return None
    possessive = convert_word(cursor[0], Category.POSSESSIVE, "he", Feature.PLURAL_HEAD)
    noun = replace(noun, english="parent") if noun.english == "father" else noun
    return end + 1, [possessive, *cursor.list_words(1, end), noun]


@define_rule(Category.DETERMINER, english={"a", "the", "this", "that", "another"})
def _add_one_to_color(cursor: Cursor) -> Rewrite:
    """troka-l pa un azul -> exchange it for a blue one"""
    color = cursor[1]
    if not is_in_class(color, "color") or color.english == "orange" or not cursor[2].is_a(Category.BOUNDARY):
        return None
    if cursor[-1].is_a(Category.COPULA):
        return None
    return 2, [cursor[0], convert_word(color, Category.ADJECTIVE, color.english), Word(Category.NOUN, "one")]


@define_rule(Category.ADJECTIVE, Category.NOUN, english=SEMANTIC_CLASSES["color"])
def _merge_color_shade(cursor: Cursor) -> Rewrite:
    """azul skuru -> dark blue"""
    shade = {"skuru": "dark", "sukuru": "dark", "klaru": "light"}.get(cursor[1].lemma)
    if not shade or not cursor[1].is_a(Category.ADJECTIVE) or cursor[0].english == "orange":
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.ADJECTIVE, f"{shade} {cursor[0].english}"), cursor[1])]


@define_rule(Category.DEGREE, english={"more"})
def _add_pronoun_to_comparative(cursor: Cursor) -> Rewrite:
    """bu ten más baratu? -> do you have anything cheaper?"""
    is_headless = cursor[-1].lemma in ("ten", "tene") and cursor[2].is_a(Category.BOUNDARY)
    if not is_headless or not cursor[1].is_a(Category.ADJECTIVE) or not is_in_class(cursor[1], "selective_adjective"):
        return None
    clause = cursor.list_clause_before()
    if any(word.is_a(Category.RELATIVE, Category.QUESTION) for word in clause):
        return None
    is_nonassertive = cursor.has_question_mark or any(word.is_a(Category.NEGATION) for word in clause)
    return 2, [Word(Category.PRONOUN, "anything" if is_nonassertive else "something"), cursor[0], cursor[1]]


@define_rule(english=PLURAL_QUANTIFIERS)
def _convert_headless_quantifier(cursor: Cursor) -> Rewrite:
    """uns ta kanta -> some sing; txeu di nha amigu -> many of my friends"""
    if not cursor[-1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION):
        return None
    member = cursor[cursor.skip(2, Category.POSSESSIVE, Category.DETERMINER)]
    is_partitive = cursor[1].lemma == "di" and cursor[2].is_a(Category.POSSESSIVE, Category.DETERMINER, Category.TONIC)
    is_partitive &= member.has(Feature.PERSON, Feature.PLURAL) or cursor[2].has(Feature.PLURAL)
    is_subject = cursor[0].lemma in ("uns", "alguns") and cursor[1].is_a(*PREDICATE_STARTS)
    if not is_partitive and not is_subject:
        return None
    english = (
        "any" if cursor[0].lemma == "algun" and cursor.has_question_mark else PLURAL_QUANTIFIERS[cursor[0].english]
    )
    return 1, [convert_word(cursor[0], Category.PRONOUN, english, Feature.PLURAL)]


@define_rule(Category.DETERMINER, english={"own"})
def _convert_unowned_own(cursor: Cursor) -> Rewrite:
    """própi xéfi -> the boss himself; própi karu -> the car itself"""
    noun = cursor[1]
    if not noun.is_a(Category.NOUN, Category.NAME) or not cursor[-1].is_a(*CLAUSE_OPENERS, Category.COPULA):
        return None
    pronoun = "she" if is_female(noun) else "he"
    pronoun = "they" if noun.has(Feature.PLURAL) else pronoun if noun.has(Feature.PERSON) else "it"
    return 2, [noun, convert_word(cursor[0], Category.ADVERB, get_pronoun_forms(pronoun).reflexive)]


PRO_FORM_RULES = (
    _convert_unowned_own,
    _convert_headless_quantifier,
    _add_one_to_color,
    _merge_color_shade,
    _convert_plural_demonym,
    _convert_owned_language,
    _convert_job_title,
    _add_pronoun_to_comparative,
    _convert_plural_possession,
    _convert_possessive_pronoun,
    _convert_double_genitive,
    _convert_demonstrative_genitive,
    _convert_reflexive_beneficiary,
    _convert_some_person,
    _convert_other_possessor,
    _convert_ordinal_predicate,
    _add_noun_to_nationality,
)
