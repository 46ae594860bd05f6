"""The tagger's preferences that depend on particular words rather than on their categories."""

from kriolu.engine.to_english.word_classes import CHAINING_VERBS, DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    NOUN_PHRASE_STARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

WEAK = 1.2
STRONG = 3.0
DECISIVE = 9.0
INFINITIVE_BONUSES = {
    "pa": 1.5,
    "a": 0.9,
    "sen": 0.9,
    "antis di": 0.9,
    "dipos di": 0.9,
    "ti": 0.0,
    "di": -0.4,
    "ku": -STRONG,
}
POSSESSOR_BONUSES = {
    **dict.fromkeys((Category.COPULA, Category.NEGATION, Category.PREPOSITION, Category.RELATIVE), STRONG),
    **dict.fromkeys((Category.NOUN, Category.NAME), 2 * WEAK),
    Category.VERB: -STRONG,
}
SLOT_FEATURES = frozenset({Feature.TAKES_VERB, Feature.TAKES_PERSON, Feature.TAKES_OBJECT})
PRENOMINAL_ADJECTIVES = frozenset(
    {"good", "bad", "big", "great", "large", "small", "first", "second", "third", "last", "next", "new", "old"}
    | {"best", "better", "only", "main", "former", "certain", "bigger", "high", "different", "poor", "real", "true"}
    | {"fourth", "fifth", "sixth", "seventh", "eighth", "ninth", "tenth", "worse", "smaller", "dear", "simple"}
)
LINKING_VERB_LEMMAS = frozenset({"fika", "bira", "torna", "parse", "xinti", "sta", "staba"})
AUXILIARY_LEMMAS = frozenset({"torna", "kustuma", "falta"})
PARTITIVE_VERBS = frozenset({"want", "eat", "drink", "take", "try", "buy", "bring", "keep", "leave", "put"})
REPORTING_VERB_LEMMAS = frozenset({"fla", "sabe", "atxa", "pensa", "pergunta", "odja", "lenbra", "spera", "kridita"})


def score_context(previous: Word, word: Word, *, is_question: bool) -> float:
    """Return the bonus for `word` after `previous`, in a sentence that may be a question if `is_question`."""
    score = _score_word(previous, word, is_question=is_question)
    if not SLOT_FEATURES.isdisjoint(previous.features):
        return score + _score_slot_filler(previous, word)
    match previous.category:
        case Category.VERB | Category.COPULA:
            return score + _score_after_verb(previous, word)
        case Category.PREPOSITION:
            return score + _score_after_preposition(previous, word)
        case Category.MARKER:
            return score + _score_after_marker(previous, word)
        case Category.QUESTION:
            return score + _score_after_question_word(previous, word, is_question=is_question)
    return score + _score_after_content_word(previous, word)


def _score_after_content_word(previous: Word, word: Word) -> float:
    match previous.category:
        case Category.ADVERB if " " in previous.source and word.lemma == "di":
            return -1.5 * WEAK
        case Category.NOUN if word.english in DURATION_NOUNS and word.is_a(Category.NOUN):
            return WEAK
        case Category.NAME if previous.english in ("Mr.", "Mrs.") and not word.is_a(Category.NAME):
            return 0 if word.has(Feature.CAPITALIZED) else -STRONG
        case Category.ADJECTIVE if word.source.lower() == "mas" and word.is_a(Category.SUBORDINATOR):
            return 2 * WEAK
        case Category.ADJECTIVE if previous.english in ("fourth", "fifth", "sixth") and word.is_a(Category.BOUNDARY):
            return -STRONG  # Without a noun, these are "room", "farm" and "basket".
        case Category.ADJECTIVE if word.is_a(Category.NOUN):
            bonus = WEAK if previous.english.lower() in PRENOMINAL_ADJECTIVES else -WEAK
            return bonus + STRONG * (word.lemma == "algen")
    return 0


def _score_word(previous: Word, word: Word, *, is_question: bool) -> float:
    match word.category:
        case Category.QUESTION:
            return _score_question_word(previous, word, is_question=is_question)
        case Category.ADJECTIVE:
            return _score_adjective(previous, word)
        case Category.PRONOUN | Category.TONIC:
            return _score_pronoun(previous, word)
    if (word.lemma == "di ki" and previous.is_a(Category.BOUNDARY)) or (
        word.english == "even if" and previous.is_a(Category.TONIC)
    ):
        return -2 * STRONG
    if previous.lemma in ("bai", "ben") and word.is_a(Category.PARTICIPLE):
        return -WEAK
    if previous.category is Category.DEGREE and word.has(Feature.PREVERBAL, Feature.TIME, Feature.PLACE):
        return -STRONG
    if word.english == "too much" and previous.is_a(Category.NOUN):
        return -1.5 * WEAK
    is_ma = word.english in ("with", "more") and word.source.lower() in ("ma", "má")
    return -STRONG if is_ma and previous.is_a(Category.BOUNDARY) else 0


def _score_pronoun(previous: Word, pronoun: Word) -> float:
    """The pronoun "anos" is a topic, and elsewhere the same spelling is "years"."""
    if pronoun.has(Feature.POSSESSOR):
        return POSSESSOR_BONUSES.get(previous.category, 0)
    if pronoun.source == "anos" and not previous.is_a(*CLAUSE_OPENERS, Category.CONJUNCTION):
        return -2 * STRONG
    is_partitive = previous.is_a(Category.OBJECT, Category.NOUN) or previous.english in PARTITIVE_VERBS
    return STRONG if pronoun.lemma == "un bokadu" and is_partitive else 0


def _score_question_word(previous: Word, word: Word, *, is_question: bool) -> float:
    is_fronted = previous.is_a(Category.BOUNDARY, Category.PREPOSITION, Category.CONJUNCTION, Category.PHRASE)
    if (is_question and is_fronted) or (word.lemma == "ki" and not previous.english):
        return STRONG / 1.5
    if word.lemma == "ki":
        return 0 if previous.lemma in REPORTING_VERB_LEMMAS else -WEAK
    return WEAK / 2 if previous.lemma in REPORTING_VERB_LEMMAS or is_question else 0


def _score_adjective(previous: Word, adjective: Word) -> float:
    if adjective.english == "same" and previous.is_a(Category.NOUN):
        return -STRONG
    if adjective.english == "whole" and previous.is_a(Category.BOUNDARY):
        return -STRONG
    if previous.is_a(Category.SUBJECT) and adjective.lemma.endswith("du"):
        return STRONG
    if previous.lemma in ("kel", "kes", "tudu") and is_in_class(adjective, "color"):
        return 2 * STRONG
    if previous.is_a(Category.DETERMINER, Category.POSSESSIVE, Category.PREPOSITION):
        return WEAK / 2 if adjective.english.lower() in PRENOMINAL_ADJECTIVES else -WEAK / 2
    if previous.lemma in ("bai", "ben") or (previous.is_a(Category.NOUN) and adjective.english in ("first", "last")):
        return -WEAK
    return 0


def _score_slot_filler(idiom: Word, word: Word) -> float:
    if idiom.has(Feature.TAKES_VERB):
        return WEAK if word.is_a(*VERBS) else -DECISIVE
    if word.is_a(Category.VERB) and idiom.lemma.endswith(" di {object}"):
        return WEAK
    if not word.is_a(*NOUN_PHRASE_STARTS, Category.ADJECTIVE):
        return -DECISIVE
    is_thing = word.is_a(Category.NOUN) and not word.has(Feature.PERSON)
    return -STRONG if is_thing and idiom.has(Feature.TAKES_PERSON) else 0


def _score_after_verb(verb: Word, word: Word) -> float:
    if verb.lemma in LINKING_VERB_LEMMAS and word.is_a(Category.ADJECTIVE, Category.DEGREE):
        return WEAK
    if verb.is_a(Category.COPULA) and verb.lemma == "ta":
        return -STRONG * word.is_a(Category.NOUN)
    if verb.is_a(Category.COPULA):
        is_person = word.is_a(Category.NOUN) and word.has(Feature.PERSON)
        return 1.5 * WEAK if is_person and not verb.has(Feature.TEMPORARY) else 0
    if verb.english == "have" and word.is_a(Category.PARTICIPLE, Category.ADJECTIVE):
        return 0 if word.is_a(Category.PARTICIPLE) else -STRONG * word.lemma.endswith("du")
    if word.is_a(*VERBS):
        return _score_verb_chain(verb)
    if word.is_a(Category.PREPOSITION):
        return WEAK if verb.english == "want" and word.lemma == "pa" else -WEAK / 2 * (word.lemma == "di")
    if word.english in ("afternoon", "each other"):
        return STRONG if word.is_a(Category.PRONOUN) else -STRONG
    if verb.english == "want" and word.is_a(Category.NOUN) and not word.has(Feature.MASS):
        return -WEAK
    return -STRONG if verb.has(Feature.MODAL) and word.is_a(*NOUN_PHRASE_STARTS) else 0


def _score_verb_chain(first_verb: Word) -> float:
    if first_verb.lemma in AUXILIARY_LEMMAS:
        return STRONG
    if first_verb.english == "need":
        return WEAK / 2
    if first_verb.english in CHAINING_VERBS:
        return 1.5 * WEAK
    return -STRONG if first_verb.english == "have" else -WEAK / 2


def _score_after_preposition(preposition: Word, word: Word) -> float:
    if word.is_a(Category.VERB, Category.COPULA, Category.SUBJECT):
        bonus = INFINITIVE_BONUSES.get(preposition.lemma, -WEAK / 2)
        if word.is_a(Category.SUBJECT) and preposition.lemma in ("antis di", "dipos di"):
            return 2 * bonus
        return -STRONG if word.is_a(Category.SUBJECT) and bonus < 0 else bonus
    takes_number = preposition.english in ("more than", "less than") and not preposition.source.endswith("ki")
    return -STRONG if takes_number and not word.is_a(Category.NUMBER, Category.DETERMINER) else 0


def _score_after_marker(marker: Word, word: Word) -> float:
    """Only "dja" precedes a subject, "ka" or another marker, and "é" never follows one."""
    if marker.has(Feature.PERFECT):
        return WEAK if word.is_a(Category.SUBJECT, Category.NEGATION) else 0
    if word.is_a(Category.SUBJECT, Category.NEGATION) or word.lemma in ("e", "ta"):
        return -STRONG
    return 0 if word.is_a(*PREDICATE_STARTS) else -WEAK


def _score_after_question_word(question: Word, word: Word, *, is_question: bool) -> float:
    if question.lemma == "ki":
        return WEAK if word.is_a(Category.NOUN, Category.ADJECTIVE) else -STRONG
    if question.source.lower() == "ki dia" and word.is_a(Category.COPULA):
        return -2 * STRONG
    if question.has(Feature.QUANTIFIER) and word.is_a(Category.PRONOUN):
        return -WEAK
    return WEAK if word.is_a(Category.NOUN) and question.has(Feature.QUANTIFIER) and is_question else 0
