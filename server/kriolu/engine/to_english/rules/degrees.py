"""Intensifiers, comparisons of equality and the adverbs that limit a phrase."""

import re
from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import compare_adjective
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

# With these, "mutu" means "too" before any "pa" phrase.
LIMITING_ADJECTIVES = SEMANTIC_CLASSES["limiting_adjective"]
# With these, "mutu" means "very" even before "pa" and a verb.
EVALUATIVE_ADJECTIVES = SEMANTIC_CLASSES["evaluative_adjective"]
PRAISING_ADJECTIVES = SEMANTIC_CLASSES["praising_adjective"]
GRADABLE_IDIOM = re.compile(r"^(?:be|(?:feel|look)(?= (?:good|bad|lonely|sad|sick|well|tired|ashamed)\b)) ")


@define_rule(Category.DEGREE, english={"very"})
def _convert_excess(cursor: Cursor) -> Rewrite:
    """mutu sédu pa bai -> too early to go; mutu grandi pa mi -> too big for me"""
    adjective, complement = cursor[1], cursor[3 + cursor[3].is_a(Category.SUBJECT)]
    is_limit = adjective.english in LIMITING_ADJECTIVES or (
        complement.is_a(*VERBS) and adjective.english not in EVALUATIVE_ADJECTIVES
    )
    return (1, [replace(cursor[0], english="too")]) if is_limit and cursor[2].lemma == "pa" else None


@define_rule(Category.VERB)
def _convert_intensifier(cursor: Cursor) -> Rewrite:
    """ten txeu fómi -> be very hungry; gosta txeu di badja -> really like to dance"""
    end = cursor.skip(1, Category.OBJECT)
    verb, adverb = cursor[0], cursor[end]
    degree = {"a lot": "very", "too much": "too"}.get(adverb.english)
    if degree == "very" and verb.english in ("suit", "fit") and end > 1:
        return end + 1, [*cursor.list_words(0, end), replace(adverb, english="very well")]
    if degree == "very" and verb.english in ("get better", "get worse", "feel better"):
        return end + 1, [merge_sources(replace(verb, english=verb.english.replace(" ", " much ")), adverb)]
    if degree and GRADABLE_IDIOM.match(verb.english) and verb.english != "be worth":
        if verb.english == "be in pain":
            amount = "a lot of" if degree == "very" else "too much"
            return end + 1, [merge_sources(replace(verb, english=f"be in {amount} pain"), adverb)]
        is_graded = " too " in verb.english
        graded_verb = verb if is_graded else replace(verb, english=verb.english.replace(" ", f" {degree} ", 1))
        return end + 1, [merge_sources(graded_verb, adverb), *cursor.list_words(1, end)]
    if degree == "very" and end == 1 and cursor[2 + (cursor[2].lemma == "di")].is_a(*VERBS):
        return 2, [convert_word(adverb, Category.ADVERB, "really", Feature.PREVERBAL), verb]
    return None


@define_rule(Category.ADJECTIVE)
def _complete_equality(cursor: Cursor) -> Rewrite:
    """ka é fásil sima bu ta pensa -> is not as easy as you think"""
    is_negated = cursor[-1].is_a(Category.COPULA) and cursor[-2].is_a(Category.NEGATION)
    is_negated |= cursor[-1].lemma == "fika" and any(word.is_a(Category.NEGATION) for word in cursor.list_words(-3, -1))
    is_paired = cursor[-2].is_a(Category.PRONOUN) and cursor[2].is_a(Category.PRONOUN)
    if not (is_negated or is_paired or cursor[-1].english == "almost") or cursor[1].lemma != "sima":
        return None
    return 2, [Word(Category.DEGREE, "as"), cursor[0], replace(cursor[1], english="as", lemma="")]


@define_rule(Category.NUMBER, Category.DETERMINER)
def _move_final_only(cursor: Cursor) -> Rewrite:
    """dos fidju so -> only two children; un saku so -> just one bag"""
    end = cursor.skip(1, Category.NOUN, Category.ADJECTIVE)
    is_count = cursor[0].is_a(Category.NUMBER) or cursor[0].lemma == "un"
    is_final = cursor[end].english == "only" and cursor[end + 1].is_a(Category.BOUNDARY, Category.CONJUNCTION)
    if not is_count or not is_final or cursor[-1].is_a(*SPECIFIERS) or cursor[-1].english == "only":
        return None
    number = convert_word(cursor[0], Category.NUMBER, "one") if cursor[0].lemma == "un" else cursor[0]
    limiter = convert_word(cursor[end], Category.DETERMINER, "only", Feature.QUANTIFIER)
    return end + 1, [limiter, number, *cursor.list_words(1, end)]


@define_rule(*VERBS)
def _move_final_adverb(cursor: Cursor) -> Rewrite:
    """el txiga finalmenti -> he finally arrived; N ta bebe agu so -> I only drink water"""
    rest = cursor.list_words_until(1, *CLAUSE_OPENERS, Category.SUBJECT, Category.CONJUNCTION)
    has_subject = cursor[-1].is_a(Category.SUBJECT, Category.NOUN, Category.NAME, Category.MARKER)
    if not rest or not has_subject or not rest[-1].is_a(Category.ADVERB):
        return None
    if cursor[len(rest) + 1].is_a(Category.SUBORDINATOR) and not cursor[len(rest) + 1].has(Feature.COORDINATING):
        return None
    if rest[-1].english == "only" and len(rest) > 1 and rest[-2].english.endswith(("home", "here", "there")):
        return len(rest) + 1, [cursor[0], *rest[:-1], replace(rest[-1], english="alone")]
    is_limiter = rest[-1].english == "only" and len(rest) > 1 and not rest[-2].is_a(Category.TONIC)
    if not is_limiter and rest[-1].english != "finally":
        return None
    return len(rest) + 1, [rest[-1].add_features(Feature.PREVERBAL), cursor[0], *rest[:-1]]


@define_rule(Category.DEGREE, english={"more"})
def _convert_asked_superlative(cursor: Cursor) -> Rewrite:
    """kal di kes ilha ki é más bunitu? -> which of the islands is the most beautiful?"""
    is_selection = any(
        word.is_a(Category.QUESTION) and word.english in ("which", "who") for word in cursor.words_before
    )
    is_pair = any(word.english in ("two", "both", "or", "than") or word.lemma == "o" for word in cursor.words)
    is_predicate = (
        cursor[-1].lemma in ("e", "atxa")
        and cursor[1].is_a(Category.ADJECTIVE)
        and not cursor[2].is_a(Category.RELATIVE)
    )
    has_domain = cursor.index > 2 and (cursor.words[0].lemma, cursor.words[1].lemma) == ("di", "tudu")
    if not (has_domain or (is_selection and cursor.has_question_mark)) or is_pair or not is_predicate:
        return None
    english = f"the {compare_adjective(cursor[1].english, is_superlative=True)}"
    return 2, [merge_sources(convert_word(cursor[0], Category.FIXED, english), cursor[1])]


@define_rule(Category.PREPOSITION, lemmas={"pa", "pur"})
def _convert_margin(cursor: Cursor) -> Rewrite:
    """perde barku pa sinku minotu -> miss the boat by five minutes"""
    verb = cursor.find_previous(*VERBS)
    is_margin = cursor[1].is_a(Category.NUMBER) and cursor[2].english in ("minute", "second", "point", "goal", "vote")
    if not is_margin or verb is None or verb.english.partition(" ")[0] not in ("miss", "win", "lose", "beat"):
        return None
    return 1, [convert_word(cursor[0], Category.FIXED, "by")]


@define_rule(english={"too", "too much"})
def _convert_compliment(cursor: Cursor) -> Rewrite:
    """bu sta bunita dimás -> you are so beautiful"""
    is_praise = not PRAISING_ADJECTIVES.isdisjoint((cursor[-1].english, cursor[1].english))
    is_praise |= cursor[1].english == "well"
    has_limit = any(word.lemma == "pa" for word in cursor.list_words(1, 3))
    if not is_praise or has_limit or not cursor[0].lemma.startswith("dimas"):
        return None
    return 1, [replace(cursor[0], english="so")]


@define_rule(Category.DEGREE, english={"very"})
def _convert_thoroughness(cursor: Cursor) -> Rewrite:
    """pexi ben fritu -> well fried fish"""
    is_thorough = cursor[0].source.lower() in ("ben", "bem") and is_in_class(cursor[1], "process_participle")
    return (1, [replace(cursor[0], english="well")]) if is_thorough else None


@define_rule(Category.PRONOUN, lemmas={"nada"})
def _convert_adverbial_nothing(cursor: Cursor) -> Rewrite:
    """ka gosta di mi nada -> doesn't like me at all"""
    if (
        cursor[-1].is_a(Category.COPULA, Category.NEGATION)
        and cursor[1].is_a(Category.ADJECTIVE)
        and cursor[-3].is_a(Category.SUBJECT, Category.NOUN)
    ):
        return 1, [replace(convert_word(cursor[0], Category.DEGREE, "at all"), lemma="")]
    verb = cursor.find_previous(*VERBS)
    has_object = cursor[-1].is_a(Category.TONIC, Category.OBJECT, Category.NOUN, Category.NAME)
    is_graded = verb is not None and is_in_class(verb, "degree_verb") and verb.english not in ("need", "want")
    if not has_object or not is_graded or not cursor.find_previous(Category.NEGATION):
        return None
    return 1, [replace(convert_word(cursor[0], Category.ADVERB, "at all"), lemma="")]


@define_rule(Category.DEGREE, english={"so"})
def _convert_demonstrated_amount(cursor: Cursor) -> Rewrite:
    """ri tantu asi -> laugh so much; ka é tan bédju asi -> is not that old"""
    if cursor[2].english == "like this" and cursor[1].is_a(Category.ADJECTIVE, Category.ADVERB):
        english = "that" if cursor.find_previous(Category.NEGATION) else "so"
        return 3, [replace(merge_sources(cursor[0], cursor[2]), english=english), cursor[1]]
    if cursor[1].english != "like this":
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "so much"), cursor[1])]


@define_rule(Category.ADVERB, english={"really"})
def _convert_attributive_emphasis(cursor: Cursor) -> Rewrite:
    """un amdjer prop forte -> a really strong woman"""
    is_attributive = cursor[-1].is_a(Category.NOUN) and cursor[1].is_a(Category.ADJECTIVE)
    return (1, [convert_word(cursor[0], Category.DEGREE, "really")]) if is_attributive else None


DEGREE_RULES = (
    _convert_thoroughness,
    _convert_adverbial_nothing,
    _convert_attributive_emphasis,
    _convert_excess,
    _convert_intensifier,
    _complete_equality,
    _move_final_only,
    _move_final_adverb,
    _convert_asked_superlative,
    _convert_margin,
    _convert_compliment,
    _convert_demonstrated_amount,
)
