"""Restrict the multi-word forms that are also ordinary phrases, by the two tables that list them."""

from collections.abc import Sequence
from enum import StrEnum, auto
from itertools import takewhile

from kriolu.engine.to_english.analysis.readings import Reading, get_best_word
from kriolu.engine.to_english.analysis.vocabulary import VARIANT_PENALTY, Form
from kriolu.engine.to_english.phrases.phrase_matching import Match
from kriolu.engine.to_english.word_classes import WEEKDAYS, expand_classes, is_in_class
from kriolu.engine.to_english.words import (
    BOUNDARY,
    CLAUSE_OPENERS,
    NOMINALS,
    NOUN_PHRASE_STARTS,
    PERSONAL_PRONOUNS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
    read_grammar_rows,
)
from kriolu.text import fold_text

CLAUSE_BOUNDARIES = (*CLAUSE_OPENERS, Category.CONJUNCTION, Category.SYMBOL)
MAX_CLAUSE_HEAD_LENGTH = 2  # A subject pronoun and the verb or marker after it.
MAX_SUBJECT_DISTANCE = 4
PREVERBAL_LEMMAS = ("ta", "sa", "ka", "dja", "inda", "al")
TIME_ADVERB_LEMMAS = ("manhan", "oji", "onti")
COMPLEMENT_LEMMAS = ("di", "ki")
NONPAST_MARKERS = ("ta", "sa", "al")
WISH_LEMMAS = ("kre", "kreba", "gosta")  # Their past is also "would like".
IRREALIS_LEMMAS = ("pa", "ka", "si")


class PhraseContext(StrEnum):
    CLAUSE_START = auto()
    CLAUSE_END = auto()
    BEFORE_PUNCTUATION = auto()
    BEFORE_NAME = auto()
    BEFORE_NUMBER = auto()
    BEFORE_SPECIFIER = auto()
    OUTSIDE_CLEFT = auto()  # No pronoun or copula precedes.
    NO_SUBJECT = auto()  # No noun or pronoun precedes the markers.
    AFTER_THING = auto()  # A subject that is not a person precedes the markers.
    AFTER_IMPERFECTIVE = auto()
    NO_LOCATION = auto()  # No "na" follows, and the sentence has no "undi".
    NO_COMPLEMENT = auto()  # No object, modifier, "di" or "ki" follows.
    ADJUNCT = auto()  # As NO_COMPLEMENT, for a phrase whose literal reading is rare there.
    BEFORE_NEGATION = auto()  # A subject and "ka" follow.
    AFTER_NEGATION = auto()
    AFTER_PAST_VERB = auto()
    AFTER_NONPAST_VERB = auto()
    BEFORE_CLOTHING = auto()
    INANIMATE_SUBJECT = auto()  # The first slot holds a thing, and the second a first or second person.
    # The contexts below require one of the English words or classes in the row's `words` column.
    SUBJECT = auto()  # A noun between the start of the clause and the phrase.
    OBJECT = auto()  # The head noun of the `{object}` slot.
    SENTENCE = auto()  # Any word outside the phrase.


FOLLOWING_CATEGORIES = {
    PhraseContext.BEFORE_NAME: (Category.NAME,),
    PhraseContext.BEFORE_NUMBER: (Category.NUMBER,),
    PhraseContext.BEFORE_SPECIFIER: (*SPECIFIERS, Category.NOUN),
}
START_CONTEXTS = (
    PhraseContext.OUTSIDE_CLEFT,
    PhraseContext.AFTER_NEGATION,
    PhraseContext.NO_SUBJECT,
    PhraseContext.AFTER_THING,
    PhraseContext.AFTER_IMPERFECTIVE,
)
# The literal reading of a phrase often meets these contexts too.
COMMON_CONTEXTS = (PhraseContext.NO_COMPLEMENT, PhraseContext.OUTSIDE_CLEFT, PhraseContext.NO_LOCATION)
LITERAL_PHRASES = frozenset(
    fold_text(row.get_required("kriolu")) for row in read_grammar_rows("literal_phrases.tsv", ("kriolu",))
)
CONTEXT_ROWS = {
    (fold_text(row.get_required("kriolu")), row.get_required("english")): row
    for row in read_grammar_rows("phrase_contexts.tsv", ("kriolu", "english", "context", "words"))
}
CONTEXTS_BY_PHRASE = {key: row.get_choice("context", PhraseContext) for key, row in CONTEXT_ROWS.items()}
REQUIRED_WORDS = {key: expand_classes(row.get_list("words")) for key, row in CONTEXT_ROWS.items() if row["words"]}


def is_literal_phrase(form: Form) -> bool:
    """Return whether a lexicon form, such as "fin di mês" for "payday", is better read word for word."""
    if form.word.entry is None or form.is_grammar_word:
        return False
    is_variant = form.penalty >= VARIANT_PENALTY
    return fold_text(form.text) in LITERAL_PHRASES or (form.word.lemma in LITERAL_PHRASES and not is_variant)


def requires_distinctive_context(word: Word) -> bool:
    return CONTEXTS_BY_PHRASE.get((word.lemma, word.english)) not in (None, *COMMON_CONTEXTS)


def is_impersonal(word: Word) -> bool:
    return CONTEXTS_BY_PHRASE.get((word.lemma, word.english)) is PhraseContext.NO_SUBJECT


def fits_context(word: Word, start: int, match: Match, readings: Sequence[Sequence[Reading]]) -> bool:
    """Return whether `match` is in the context that phrase_contexts.tsv requires for `word`, if it lists one."""
    context = CONTEXTS_BY_PHRASE.get((word.lemma, word.english))
    if context is None:
        return True
    if required_words := REQUIRED_WORDS.get((word.lemma, word.english)):
        context_words = _list_context_words(context, start, match, readings)
        return any(sense.english in required_words for each in context_words for sense in (each, *each.alternatives))
    previous, following = get_best_word(readings, start - 1), get_best_word(readings, match.end)
    if context is PhraseContext.CLAUSE_END and following.is_a(Category.SUBJECT):
        # The pronoun is an object in "ka ten nada kontra el", and a possessive in "ka ten nada kontra bu pai".
        return not get_best_word(readings, match.end + 1).is_a(Category.BOUNDARY, Category.NOUN)
    if context is PhraseContext.CLAUSE_START:
        return previous.is_a(*CLAUSE_BOUNDARIES) and following.lemma != "di"
    if context in FOLLOWING_CATEGORIES:
        return following.is_a(*FOLLOWING_CATEGORIES[context])
    if context in START_CONTEXTS:
        return _fits_phrase_start(context, start, readings)
    if context is PhraseContext.NO_LOCATION:
        return following.lemma != "na" and not get_best_word(readings, 0).lemma.startswith("undi")
    if context is PhraseContext.BEFORE_CLOTHING:
        return _is_worn_clothing(readings, match.end)
    if context is PhraseContext.INANIMATE_SUBJECT:
        return previous.is_a(*CLAUSE_BOUNDARIES, Category.ADVERB, Category.MARKER) and _has_inanimate_subject(match)
    return _fits_phrase_end(context, start, match.end, readings)


def _list_context_words(
    context: PhraseContext, start: int, match: Match, readings: Sequence[Sequence[Reading]]
) -> list[Word]:
    """Return the words that `context` compares with the `words` column."""
    words = [get_best_word(readings, index) for index in range(len(readings))]
    if context is PhraseContext.SENTENCE:
        return words[:start] + words[match.end :]
    if context is PhraseContext.SUBJECT:
        clause_words = takewhile(lambda word: not word.is_a(*CLAUSE_BOUNDARIES, Category.SUBJECT), words[:start][::-1])
        return [word for word in clause_words if word.is_a(Category.NOUN)]
    object_words = dict(match.fillers).get("{object}", words[match.end :])
    return [word for word in object_words if not word.is_a(*SPECIFIERS)][:1]


def _fits_phrase_start(context: PhraseContext, start: int, readings: Sequence[Sequence[Reading]]) -> bool:
    """Check the contexts that depend on the words before the phrase at `start`."""
    words = [get_best_word(readings, start - offset) for offset in range(1, MAX_SUBJECT_DISTANCE + 1)]
    if context is PhraseContext.OUTSIDE_CLEFT:
        return not words[0].is_a(Category.TONIC, Category.SUBJECT, Category.COPULA)
    if context is PhraseContext.AFTER_IMPERFECTIVE:
        return words[0].lemma == "ta"
    if context is PhraseContext.AFTER_NEGATION:
        return any(word.is_a(Category.NEGATION) for word in words[:-1])
    previous = next((word for word in words if word.lemma not in PREVERBAL_LEMMAS), BOUNDARY)
    has_subject = previous.is_a(*NOMINALS, Category.ADJECTIVE, *VERBS) and previous.english not in WEEKDAYS
    has_subject &= previous.lemma not in TIME_ADVERB_LEMMAS
    if context is PhraseContext.NO_SUBJECT:
        return not has_subject
    return has_subject and not previous.has(Feature.PERSON) and not previous.is_a(*PERSONAL_PRONOUNS, Category.NAME)


def _fits_phrase_end(context: PhraseContext, start: int, end: int, readings: Sequence[Sequence[Reading]]) -> bool:
    """Check the contexts that depend on the words after the phrase from `start` to `end`."""
    following = get_best_word(readings, end)
    if context is PhraseContext.BEFORE_NEGATION:
        return get_best_word(readings, end + 1).is_a(Category.NEGATION)
    if following.lemma in COMPLEMENT_LEMMAS:
        return False
    if context in (PhraseContext.AFTER_PAST_VERB, PhraseContext.AFTER_NONPAST_VERB):
        is_past = _has_past_verb(readings, start or min(end + MAX_CLAUSE_HEAD_LENGTH, len(readings)))
        has_clause = start > 0 or (following.is_a(Category.SUBJECT) and is_past)
        return has_clause and is_past == (context is PhraseContext.AFTER_PAST_VERB)
    if context is PhraseContext.BEFORE_PUNCTUATION:
        return following.is_a(Category.BOUNDARY)
    if context is PhraseContext.CLAUSE_END:
        return following.is_a(*CLAUSE_BOUNDARIES)
    return following.is_a(Category.SUBJECT) or not following.is_a(*NOUN_PHRASE_STARTS, Category.ADJECTIVE)


def _is_worn_clothing(readings: Sequence[Sequence[Reading]], start: int) -> bool:
    """Return whether a garment at `start` has no owner, purpose or location, unlike "ropa pa laba"."""
    noun_index = start + get_best_word(readings, start).is_a(Category.DETERMINER)
    next_lemmas = {get_best_word(readings, noun_index + offset).lemma for offset in (1, 2)}
    return is_in_class(get_best_word(readings, noun_index), "clothing") and next_lemmas.isdisjoint({"pa", "na"})


def _has_inanimate_subject(match: Match) -> bool:
    fillers = dict(match.fillers)
    nouns = [word for word in fillers["{object}"] if word.is_a(Category.NOUN)]
    is_thing = bool(nouns) and not nouns[0].has(Feature.PERSON)
    return is_thing and fillers["{person}"][0].has(Feature.FIRST, Feature.SECOND)


def _has_past_verb(readings: Sequence[Sequence[Reading]], end: int) -> bool:
    """Return whether the last clause before `end` has a verb in -ba, or a subject and an unmarked dynamic verb."""
    is_past = has_verb = False
    for index in reversed(range(end)):
        word = get_best_word(readings, index)
        if word.has(Feature.PAST):
            return word.lemma not in WISH_LEMMAS
        if word.lemma in NONPAST_MARKERS:
            is_past = False
        elif word.is_a(Category.VERB):
            is_recent_past = word.lemma.startswith("kaba") and has_verb  # "Kaba di" already translates as "just".
            is_past, has_verb = not word.has(Feature.STATIVE) and not is_recent_past, True
        elif word.is_a(Category.SUBJECT) and has_verb:
            return is_past and get_best_word(readings, index - 1).lemma not in IRREALIS_LEMMAS
    return is_past and not get_best_word(readings, 0).is_a(Category.VERB, Category.NEGATION)
