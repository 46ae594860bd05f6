"""Comparatives, superlatives and comparisons of equality."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import compare_adjective, pluralize_noun
from kriolu.engine.to_english.prepositions.structures import REGION_NOUNS
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_bare_dynamic_verb, skip_noun_phrase
from kriolu.engine.to_english.word_classes import DAY_PART, RECURRING_NOUNS, is_in_class
from kriolu.engine.to_english.words import (
    NOUN_PHRASE_STARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

COMPARATIVES = frozenset(
    {"more", "even more", "less", "better", "worse", "bigger", "larger", "smaller", "greater", "longer"}
)
SUPERLATIVES = {"better": "the best", "worse": "the worst"}
FIXED_STANDARDS = {"nunka": "than ever", "kustumi": "than usual", "normal": "than usual"}
COMPARED_DISTANCES = {"near": "closer to", "close to": "closer to", "far from": "farther from"}
INTENSIFIED_DISTANCES = {"near": "very close to", "close to": "very close to", "far from": "very far from"}


@define_rule(Category.DEGREE, english={"so"})
def _convert_equality(cursor: Cursor) -> Rewrite:
    """tan grandi sima -> as big as"""
    is_temporal = cursor[2].lemma == "kantu" and cursor[3].is_a(Category.SUBJECT) and cursor[-1].is_a(Category.NOUN)
    if cursor[2].lemma not in ("sima", "komu", "kantu") or is_temporal:
        return None
    return 3, [replace(cursor[0], english="as"), cursor[1], convert_word(cursor[2], Category.FIXED, "as")]


def _is_infinitive_standard(cursor: Cursor) -> bool:
    """é más difísil ki papia -> is harder than speaking"""
    previous = cursor[-2 - cursor[-2].is_a(Category.DEGREE)]
    is_predicate = previous.is_a(Category.COPULA, Category.NEGATION) or previous.english == "nothing"
    is_infinitive = is_bare_dynamic_verb(cursor[1]) or cursor[1].source in ("sta", "ser", "ten")
    is_predicate = (is_predicate or previous.lemma in ("fika", "sai")) and cursor[-1].is_a(
        Category.ADJECTIVE, Category.ADVERB
    )
    return is_infinitive and (is_predicate or (cursor[-1].is_a(Category.VERB) and " mas " in cursor[-1].lemma))


def _is_count_noun(word: Word) -> bool:
    return word.is_a(Category.NOUN) and not word.has(Feature.MASS) and word.english not in RECURRING_NOUNS


@define_rule(lemmas={"ki", "di ki", "ku"})
def _convert_comparison(cursor: Cursor) -> Rewrite:
    """más grandi ki -> bigger than"""
    word = cursor[0]
    is_shared = cursor[-2].english == "same" and cursor[1].is_a(Category.TONIC, Category.POSSESSIVE, Category.NAME)
    if word.lemma == "ku" and word.source.lower() != "k" and not is_shared:
        return None
    if cursor[-1].english == "the same" or cursor[-2].english == "same":
        is_noun_phrase = not cursor[cursor.skip(1, *NOUN_PHRASE_STARTS)].is_a(*PREDICATE_STARTS)
        return (1, [replace(convert_word(word, Category.PREPOSITION, "as"), lemma="ki")]) if is_noun_phrase else None
    has_comparative = any(
        each.english in COMPARATIVES or each.english.endswith(" more") or "mas" in each.lemma.split()[:-1]
        for each in (cursor.list_clause_before() if word.lemma == "di ki" else []) + cursor.list_words(-5, 0)
    )
    has_comparative |= word.lemma == "di ki" and any(
        {"más", "mas"} & set(each.source.split()) for each in cursor.words_before if each.is_a(Category.VERB)
    )
    is_standard = word.lemma == "di ki" or not cursor[cursor.skip(1, *NOUN_PHRASE_STARTS)].is_a(*PREDICATE_STARTS)
    is_standard |= _is_infinitive_standard(cursor)
    if has_comparative and is_standard and cursor[-1].english != "first":
        is_clausal = cursor[1].is_a(*PREDICATE_STARTS) and cursor[1].has(Feature.PAST)
        category = Category.SUBORDINATOR if is_clausal else Category.PREPOSITION
        than = replace(convert_word(word, category, "than"), lemma="di ki")
        verb, standard = cursor.find_previous(*VERBS), cursor[cursor.skip(2, Category.POSSESSIVE)]
        is_possession = (
            verb is not None and (verb.is_a(Category.COPULA) or verb.english == "have") and standard.has(Feature.PERSON)
        )
        is_object = verb is not None and verb.english in ("like", "love", "need")
        if cursor[1].lemma == "di" and is_in_class(cursor[2], "vehicle") and not (is_possession or is_object):
            return 3, [than, convert_word(cursor[2], Category.ADVERB, f"by {cursor[2].english}")]
        if cursor[-2].english in ("more", "less") and _is_count_noun(cursor[-1]) and _is_count_noun(cursor[1]):
            return 2, [than, cursor[1].add_features(Feature.PLURAL, Feature.BARE)]
        if english := FIXED_STANDARDS.get(cursor[1].lemma):
            return 2, [merge_sources(convert_word(than, Category.FIXED, english), cursor[1])]
        is_repeated = cursor[1].lemma == "ku" and verb is not None and verb.english.endswith(" like")
        is_repeated |= cursor[1].lemma == "di" and not is_possession
        return 1 + is_repeated, [than]
    is_preference = any(each.english == "prefer" for each in cursor.words_before)
    if is_preference and word.lemma == "ki" and is_standard and cursor[1].is_a(Category.NOUN):
        return 1, [replace(convert_word(word, Category.PREPOSITION, "than"), lemma="di ki")]
    if word.english != "than" or (is_preference and cursor[1].is_a(Category.NOUN, Category.PRONOUN, *SPECIFIERS)):
        return None
    return 1, [convert_word(word, Category.COMPLEMENTIZER, "that")]


@define_rule(lemmas={"kantu"})
def _convert_correlative(cursor: Cursor) -> Rewrite:
    """kantu más sedu, midjor -> the earlier, the better"""
    if cursor[1].english not in COMPARATIVES and not cursor[1].lemma.startswith("mas "):
        return None
    if cursor.has_question_mark and not any(word.english == "," for word in cursor.words_after):
        return 2, [
            merge_sources(convert_word(cursor[0], Category.QUESTION, f"how much {cursor[1].english}"), cursor[1])
        ]
    is_degree = (
        cursor[2].is_a(Category.ADJECTIVE) and cursor[1].is_a(Category.DETERMINER) and not cursor[3].is_a(Category.NOUN)
    )
    first = convert_word(cursor[1], Category.DEGREE, cursor[1].english) if is_degree else cursor[1]
    words = [convert_word(cursor[0], Category.FIXED, "the"), first]
    for previous, word in pairwise(cursor.words_after):
        is_misread = previous.english == "," and word.english == "but" and word.lemma == "mas"
        comparative = convert_word(word, Category.ADVERB, "more") if is_misread else word
        is_second = previous.english == "," or (word.english in SUPERLATIVES and previous is cursor[2])
        is_second &= comparative.english in COMPARATIVES or word.lemma.startswith("mas ")
        words += [Word(Category.FIXED, "the"), comparative] if is_second else [comparative]
    return 1 + len(cursor.words_after), words


@define_rule(Category.DEGREE, english={"more"})
def _move_difference(cursor: Cursor) -> Rewrite:
    """más bédju ki mi dôs anu -> two years older than me"""
    end = cursor.skip(3, Category.TONIC, Category.NAME, Category.POSSESSIVE, Category.NOUN)
    is_difference = (cursor[end].is_a(Category.NUMBER) or cursor[end].lemma == "un") and cursor[end + 1].is_a(
        Category.NOUN
    )
    if cursor[2].english != "than" or end == 3 or not is_difference or not cursor[end + 2].is_a(Category.BOUNDARY):
        return None
    number, unit = cursor[end], cursor[end + 1]
    count = "one" if number.lemma == "un" else number.english
    unit_english = unit.english if count in ("1", "one") else pluralize_noun(unit.english)
    difference = [convert_word(number, Category.ADVERB, count), convert_word(unit, Category.ADVERB, unit_english)]
    return end + 2, [*difference, *cursor.list_words(0, end)]


@define_rule(Category.ADJECTIVE, english=SUPERLATIVES)
def _convert_irregular_superlative(cursor: Cursor) -> Rewrite:
    """é midjór di mundu -> is the best in the world"""
    if not cursor[-1].is_a(Category.COPULA) or cursor[1].lemma != "di" or not cursor[2].is_a(*NOUN_PHRASE_STARTS):
        return None
    if DAY_PART.fullmatch(cursor[2].english) or is_in_class(cursor[2], "vehicle"):
        return None
    return 1, [replace(cursor[0], english=SUPERLATIVES[cursor[0].english])]


@define_rule(Category.ADJECTIVE, english=SUPERLATIVES)
def _convert_attributive_superlative(cursor: Cursor) -> Rewrite:
    """midjór dias di nha vida -> the best days of my life"""
    domain = cursor[cursor.skip(3, Category.POSSESSIVE)]
    is_domain = domain.is_a(Category.NAME) or domain.english in REGION_NOUNS | {"life", "year", "island"}
    is_specified = cursor[-1].is_a(*SPECIFIERS, Category.NOUN)
    is_selected = cursor[1].has(Feature.PLURAL) and cursor[-1].english in ("save", "keep", "choose", "pick", "take")
    if (
        is_specified
        or not cursor[1].is_a(Category.NOUN)
        or not (is_selected or (cursor[2].lemma == "di" and is_domain))
    ):
        return None
    return 1, [Word(Category.DETERMINER, "the", features=frozenset({Feature.DEFINITE})), cursor[0]]


@define_rule(english={"more than"})
def _convert_more_than(cursor: Cursor) -> Rewrite:
    """dura más di ki nu pensaba -> last longer than we thought; kunfia na mi más di ki na el -> than him"""
    verb = cursor.find_previous(*VERBS)
    if cursor[1].lemma == "na" and verb is not None and verb.english in ("trust", "believe"):
        return 2, [merge_sources(cursor[0], cursor[1])]
    is_lasting = cursor[-1].english in ("last", "stay", "wait", "take")
    is_compared = cursor[1].is_a(Category.SUBJECT, Category.TONIC)
    return (1, [replace(cursor[0], english="longer than")]) if is_lasting and is_compared else None


@define_rule(Category.DEGREE, english={"more"})
def _move_comparative_still(cursor: Cursor) -> Rewrite:
    """más sabi inda -> even nicer"""
    if cursor[2].english != "still" or not cursor[3].is_a(Category.BOUNDARY):
        return None
    return 3, [convert_word(cursor[2], Category.ADVERB, "even"), cursor[0], cursor[1]]


@define_rule(lemmas={"txeu", "mutu", "inda"})
def _convert_comparative_degree(cursor: Cursor) -> Rewrite:
    """xinti txeu midjór -> feel much better; inda midjór ki -> even better than"""
    if not cursor[1].has(Feature.COMPARATIVE) or cursor[2].is_a(Category.NOUN) or not cursor[-1].is_a(*VERBS):
        return None
    english = "even" if cursor[0].lemma == "inda" else "much"
    return 1, [replace(convert_word(cursor[0], Category.DEGREE, english), lemma="")]


@define_rule(english={"more and more"})
def _convert_growing_degree(cursor: Cursor) -> Rewrite:
    """kada bês más fraku -> weaker and weaker"""
    if not cursor[1].is_a(Category.ADJECTIVE):
        return None
    comparative = compare_adjective(cursor[1].english, is_superlative=False)
    english = f"more and {comparative}" if comparative.startswith("more ") else f"{comparative} and {comparative}"
    return 2, [merge_sources(replace(cursor[1], english=english), cursor[0])]


@define_rule(english={"more", "a lot", "very"})
def _convert_graded_distance(cursor: Cursor) -> Rewrite:
    """txiga más pertu di mi -> get closer to me; mutu pértu di palku -> very close to the stage"""
    is_compared = cursor[0].english == "more"
    if is_compared and cursor[1].english in ("up", "down", "forward", "ahead", "back"):
        return 2, [merge_sources(replace(cursor[1], english=f"further {cursor[1].english}"), cursor[0])]
    english = (COMPARED_DISTANCES if is_compared else INTENSIFIED_DISTANCES).get(cursor[1].english)
    if not english or not cursor[1].is_a(Category.PREPOSITION) or (is_compared and cursor[-1].is_a(Category.NOUN)):
        return None
    return 2, [merge_sources(replace(cursor[1], english=english), cursor[0])]


@define_rule(Category.PREPOSITION, english=COMPARED_DISTANCES)
def _convert_excessive_distance(cursor: Cursor) -> Rewrite:
    """pértu di mar dimás -> too close to the sea"""
    end = skip_noun_phrase(cursor, 1)
    if cursor[end].english != "too much":
        return None
    english = INTENSIFIED_DISTANCES[cursor[0].english].replace("very", "too")
    return end + 1, [merge_sources(replace(cursor[0], english=english), cursor[end]), *cursor.list_words(1, end)]


@define_rule(lemmas={"tudu"})
def _convert_superlative_domain(cursor: Cursor) -> Rewrite:
    """más bunitu di tudu -> the most beautiful of all"""
    is_compared = cursor[-2].has(Feature.COMPARATIVE) or cursor[-3].english == "more"
    if cursor[-1].lemma != "di" or not is_compared or cursor[0].english != "everything":
        return None
    return 1, [replace(cursor[0], english="all")]


@define_rule(lemmas={"mas di"})
def _split_more_than(cursor: Cursor) -> Rewrite:
    """kobra más di ki nu konbina -> charge more than we agreed"""
    if not cursor[1].is_a(Category.RELATIVE):
        return None
    return 2, [
        replace(convert_word(cursor[0], Category.ADVERB, "more"), lemma="mas"),
        replace(cursor[1], lemma="di ki"),
    ]


COMPARISON_RULES = (
    _split_more_than,
    _convert_equality,
    _convert_comparative_degree,
    _convert_comparison,
    _convert_correlative,
    _move_comparative_still,
    _move_difference,
    _convert_irregular_superlative,
    _convert_attributive_superlative,
    _convert_more_than,
    _convert_growing_degree,
    _convert_graded_distance,
    _convert_excessive_distance,
    _convert_superlative_domain,
)
