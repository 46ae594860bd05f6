"""The tagger's preferences that depend on particular words rather than on their categories."""

from kriolu.engine.to_english.words import NOUN_PHRASE_STARTS, PREDICATE_STARTS, VERBS, Category, Feature, Word

STRONG = 3.0
WEAK = 1.2
INFINITIVE_PREPOSITIONS = frozenset({"pa", "a", "sen", "antis di", "dipos di"})
PRENOMINAL_ADJECTIVES = frozenset(
    {"good", "bad", "big", "great", "large", "small", "first", "second", "third", "last", "next", "new", "old"}
    | {"best", "better", "only", "main", "former", "certain", "bigger", "high", "different", "poor", "real", "true"}
    | {"fourth", "fifth", "sixth", "seventh", "eighth", "ninth", "tenth", "worse", "smaller", "dear", "simple"}
)
CHAINING_VERBS = frozenset(
    {"go", "come", "want", "can", "should", "have to", "need", "try", "start", "begin", "know", "manage", "like"}
    | {"decide", "continue", "prefer", "learn", "help", "let", "leave", "get"}
)
COUNTED_UNITS = frozenset({"escudo", "dollar", "euro", "year", "meter", "kilo", "kilometer", "gram", "thousand"})
POSSESSOR_BONUSES = {
    Category.COPULA: STRONG,
    Category.NOUN: WEAK,
    Category.NAME: WEAK,
    Category.VERB: -STRONG,
    Category.PREPOSITION: STRONG,
    Category.RELATIVE: STRONG,
}
LINKING_VERBS = frozenset({"fika", "bira", "torna", "parse", "xinti", "sta", "staba"})
REPORTING_VERBS = frozenset({"fla", "sabe", "atxa", "pensa", "pergunta", "odja", "lenbra", "spera", "kridita"})


def score_context(previous: Word, word: Word, *, is_initial: bool, is_question: bool) -> float:
    """Return the bonus for `word` after `previous`. `is_initial` is true after punctuation too."""
    return (
        _score_question_word(previous, word, is_initial=is_initial, is_question=is_question)
        + _score_complement(previous, word)
        + _score_marker(previous, word)
        + _score_modifier(previous, word)
    )


def _score_question_word(previous: Word, word: Word, *, is_initial: bool, is_question: bool) -> float:
    if word.is_a(Category.QUESTION) and word.lemma == "pamodi" and word.source.endswith(" ki"):
        return WEAK
    if word.is_a(Category.QUESTION):
        is_fronted = is_initial or previous.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.PHRASE)
        if (is_question and is_fronted) or (word.lemma == "ki" and not previous.english):
            return STRONG / 1.5
        if word.lemma == "ki":
            return -WEAK if previous.lemma not in REPORTING_VERBS else 0
        return WEAK / 2 if previous.lemma in REPORTING_VERBS or is_question else 0
    if previous.is_a(Category.QUESTION) and previous.lemma == "ki":
        return WEAK if word.is_a(Category.NOUN, Category.ADJECTIVE) else -STRONG
    if previous.is_a(Category.QUESTION) and word.is_a(Category.NOUN):
        return WEAK if previous.has(Feature.QUANTIFIER) and is_question else 0
    return 0


def _score_complement(previous: Word, word: Word) -> float:
    if previous.has(Feature.TAKES_VERB):
        return WEAK if word.is_a(*VERBS) else -3 * STRONG
    if previous.has(Feature.TAKES_PERSON, Feature.TAKES_OBJECT):
        is_thing = word.is_a(Category.NOUN) and not word.has(Feature.PERSON) and previous.has(Feature.TAKES_PERSON)
        return -3 * STRONG if not word.is_a(*NOUN_PHRASE_STARTS, Category.ADJECTIVE) else -WEAK * is_thing
    if previous.is_a(Category.VERB) and word.is_a(Category.NOUN) and word.english == "afternoon":
        return -STRONG
    if previous.english == "want" and word.lemma == "pa":
        return WEAK
    if previous.is_a(Category.VERB) and word.is_a(*VERBS):
        if previous.english == "have" and word.is_a(Category.VERB):
            return -STRONG
        return WEAK if previous.english in CHAINING_VERBS else -WEAK / 2
    if previous.is_a(Category.VERB) and previous.has(Feature.MODAL) and word.is_a(*NOUN_PHRASE_STARTS):
        return -WEAK
    if previous.is_a(Category.PREPOSITION) and word.is_a(Category.VERB, Category.SUBJECT, Category.COPULA):
        if previous.lemma in INFINITIVE_PREPOSITIONS:
            return WEAK * (1.3 if previous.lemma == "pa" else 0.75)
        return -STRONG if word.is_a(Category.SUBJECT) or previous.lemma == "ku" else -WEAK / 2
    if previous.is_a(Category.PREPOSITION) and previous.english in ("more than", "less than"):
        return 0 if word.is_a(Category.NUMBER, Category.DETERMINER) or previous.source.endswith("ki") else -STRONG
    if previous.is_a(Category.VERB) and word.lemma == "di" and word.is_a(Category.PREPOSITION):
        return -WEAK / 2
    if previous.lemma == "sen" and word.english in COUNTED_UNITS:
        return STRONG if previous.is_a(Category.NUMBER) else 0
    if previous.source.lower() == "ki dia" and word.is_a(Category.COPULA):
        return -2 * STRONG
    if previous.lemma in LINKING_VERBS and word.is_a(Category.ADJECTIVE, Category.DEGREE):
        return WEAK
    return 0


def _score_marker(previous: Word, word: Word) -> float:
    """Only "dja" precedes a subject, "ka" or another marker, and only "ser" and "sta" follow "ta"."""
    if not previous.is_a(Category.MARKER):
        return 0
    if previous.has(Feature.PERFECT):
        return WEAK if word.is_a(Category.SUBJECT, Category.NEGATION) else 0
    if word.is_a(Category.SUBJECT, Category.NEGATION) or word.lemma in ("e", "ta"):
        return -STRONG
    return 0 if word.is_a(*PREDICATE_STARTS) else -WEAK


def _score_modifier(previous: Word, word: Word) -> float:
    if previous.is_a(Category.ADJECTIVE) and word.is_a(Category.NOUN):
        return WEAK if previous.english.lower() in PRENOMINAL_ADJECTIVES else -WEAK
    if word.is_a(Category.ADJECTIVE) and word.lemma.endswith("du") and previous.is_a(Category.SUBJECT):
        return STRONG
    if word.is_a(Category.ADJECTIVE) and previous.is_a(Category.DETERMINER, Category.POSSESSIVE, Category.PREPOSITION):
        return WEAK / 2 if word.english.lower() in PRENOMINAL_ADJECTIVES else -WEAK / 2
    if previous.is_a(Category.NOUN) and word.is_a(Category.ADJECTIVE) and word.english in ("first", "next", "last"):
        return -WEAK
    if word.has(Feature.POSSESSOR) and word.is_a(Category.PRONOUN):
        return POSSESSOR_BONUSES.get(previous.category, 0)
    if previous.is_a(Category.ADVERB) and " " in previous.source and word.lemma == "di":
        return -WEAK * 1.5
    if previous.is_a(Category.BOUNDARY) and word.lemma == "ma" and word.english in ("with", "more"):
        return -STRONG
    return 0
