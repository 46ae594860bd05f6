"""Numbers, quantifiers, degree and comparison."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import choose_indefinite_article, derive_adverb, inflect_verb
from kriolu.engine.to_english.rules.amounts import AMOUNT_RULES
from kriolu.engine.to_english.rules.comparisons import COMPARISON_RULES
from kriolu.engine.to_english.rules.measures import CURRENCIES, MEASURE_RULES
from kriolu.engine.to_english.rules.multiples import MULTIPLE_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.time_offsets import TIME_OFFSET_RULES
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, HOLIDAYS, RECURRING_NOUNS, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    COPULA,
    NOUN_PHRASE_STARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    Category,
    Feature,
    Word,
)

COUNTED_UNITS = frozenset({"escudo", "dollar", "euro", "meter", "kilo", "kilometer", "gram", "thousand", "percent"})
WHOLE_NOUNS = frozenset({"family", "world", "body", "house", "city", "life", "truth", "neighborhood", "planet"})
NONASSERTIVE_FORMS = {"something": "anything", "someone": "anyone", "some": "any"}
ADDITIVE_PHRASES = {"one day": "one more day", "once": "one more time", "twice": "two more times"}
OFFER_VERBS = frozenset({"want", "like", "can"})


@define_rule(Category.PREPOSITION, Category.ADJECTIVE, lemmas={"sen"})
def _convert_hundred(cursor: Cursor) -> Rewrite:
    """sen dóla -> a hundred dollars"""
    is_number = cursor[0].english == "hundred" or cursor[1].english.removesuffix("s") in COUNTED_UNITS
    is_number |= cursor[-1].lemma in ("mas o menus", "uns") and cursor[1].is_a(Category.NOUN)
    return (1, [convert_word(cursor[0], Category.NUMBER, "a hundred", Feature.PLURAL)]) if is_number else None


@define_rule(Category.NUMBER)
def _merge_tens_and_units(cursor: Cursor) -> Rewrite:
    """vinti y dos -> twenty-two"""
    offset = 2 if cursor[1].lemma == "y" else 1
    units = cursor[offset]
    is_unit = units.is_a(Category.NUMBER) and not units.copied_unit and not units.has(Feature.TENS, Feature.SCALE)
    if not cursor[0].has(Feature.TENS) or not (is_unit or units.lemma == "un"):
        return None
    number = replace(cursor[0], english=f"{cursor[0].english}-{'one' if units.lemma == 'un' else units.english}")
    return offset + 1, [merge_sources(number, *cursor.list_words(1, offset + 1))]


@define_rule(Category.NUMBER)
def _complete_scale_word(cursor: Cursor) -> Rewrite:
    """mil -> a thousand; milhons di -> millions of; mil kontu -> a million escudos"""
    word = cursor[0]
    if word.english == "thousand" and cursor[1].english == "thousand escudo":
        million = "million" if cursor[-1].is_a(Category.NUMBER) else "a million"
        return 2, [replace(word, english=million), replace(cursor[1], english="escudo")]
    if not word.has(Feature.SCALE) or cursor[-1].is_a(Category.NUMBER, Category.DETERMINER):
        return None
    is_plural = word.source.partition(" ")[0].endswith("s")
    if cursor[1].lemma == "y" and cursor[2].english.endswith(" hundred"):
        return 2, [merge_sources(replace(word, english=f"one {word.english}"), cursor[1])]
    if cursor[1].english.endswith(" hundred"):
        return 1, [replace(word, english=f"one {word.english}")]
    return 1, [replace(word, english=f"{word.english}s of" if is_plural else f"a {word.english}")]


@define_rule(Category.ADJECTIVE, Category.ADVERB)
def _move_degree_word(cursor: Cursor) -> Rewrite:
    """kenti dimás -> too hot; fáxi fáxi -> very fast; sabi própi -> really nice; sédu asi? -> so early?"""
    word, degree = cursor[0], cursor[1]
    english = {"too much": "too"}.get(degree.english) or ("very" if word.source == degree.source != "" else None)
    if word.is_a(Category.ADJECTIVE) and not cursor[2].is_a(Category.NOUN):
        english = english or {"txeu": "very", "propi": "really", "me": "really"}.get(degree.lemma)
    if word.english in ("well", "fast", "badly", "early", "late", "far") and degree.english == "really":
        english = "really"
    if degree.english == "like this" and (cursor.has_question_mark or cursor.find_previous(Category.NEGATION)):
        english = "so"
    if not english or (cursor[-1].is_a(Category.DEGREE) and (cursor[-1].english, english) != ("a little", "too")):
        return None
    return 2, [convert_word(degree, Category.DEGREE, english), word]


@define_rule(lemmas={"di"})
def _convert_manner_phrase(cursor: Cursor) -> Rewrite:
    """di manera kláru -> clearly"""
    end = cursor.skip(2, Category.DEGREE)
    if cursor[1].lemma not in ("manera", "forma", "modu") or not cursor[end].is_a(Category.ADJECTIVE):
        return None
    adverb = convert_word(cursor[end], Category.ADVERB, derive_adverb(cursor[end].english))
    return end + 1, [*cursor.list_words(2, end), adverb]


@define_rule(lemmas={"tudu"})
def _convert_recurrence(cursor: Cursor) -> Rewrite:
    """tudu sábadu -> every Saturday"""
    if cursor[1].english.startswith("end of the "):
        english = f"at the end of every {cursor[1].english.rpartition(' ')[2]}"
        return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, english, Feature.HABITUAL), cursor[1])]
    if cursor[1].english not in RECURRING_NOUNS | HOLIDAYS:
        return None
    noun = replace(cursor[1], features=cursor[1].features - {Feature.PLURAL})
    return 2, [convert_word(cursor[0], Category.DETERMINER, "every", Feature.QUANTIFIER), noun]


@define_rule(Category.DETERMINER, english={"all"})
def _convert_universal_quantifier(cursor: Cursor) -> Rewrite:
    """tudu família -> the whole family; tudu dretu -> everything is fine"""
    word, noun = cursor[0], cursor[1]
    if not cursor[cursor.skip(1, Category.ADJECTIVE, Category.DEGREE)].is_a(*NOUN_PHRASE_STARTS):
        if cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE, Category.NOUN):
            return 1, [convert_word(word, Category.PRONOUN, "everything"), COPULA]
        return 1, [convert_word(word, Category.ADVERB, "all")]
    english = "the whole" if noun.english in WHOLE_NOUNS else "all"
    if noun.has(Feature.PLURAL) or (english == "all" and not noun.is_a(Category.POSSESSIVE)):
        return None
    return 1, [convert_word(word, Category.DETERMINER, english, Feature.QUANTIFIER)]


@define_rule(Category.PRONOUN, lemmas={"tudu"})
def _convert_floating_quantifier(cursor: Cursor) -> Rewrite:
    """nu sta tudu djuntu -> we are all together"""
    if cursor[1].is_a(Category.PRONOUN) and cursor[1].english in ("this", "that"):
        return 2, [merge_sources(replace(cursor[1], english=f"all {cursor[1].english}"), cursor[0])]
    has_plural_subject = cursor[-1].is_a(Category.COPULA) and cursor[-2].has(Feature.PLURAL)
    is_graded = cursor[-1].is_a(Category.COPULA) and cursor[-2].is_a(Category.NOUN) and cursor[1].lemma == "di"
    return (1, [convert_word(cursor[0], Category.ADVERB, "all")]) if has_plural_subject or is_graded else None


@define_rule(english={"more"})
def _move_additive_more(cursor: Cursor) -> Rewrite:
    """más dos dia -> two more days"""
    if english := ADDITIVE_PHRASES.get(cursor[1].english):
        return 2, [merge_sources(replace(cursor[1], english=english), cursor[0])]
    if cursor[1].is_a(Category.NUMBER) and cursor[2].is_a(Category.NOUN, Category.BOUNDARY):
        return 2, [cursor[1], convert_word(cursor[0], Category.DETERMINER, "more", Feature.QUANTIFIER)]
    return None


@define_rule(english={"too much"})
def _restore_additive_more(cursor: Cursor) -> Rewrite:
    """presizá d'más un kadera -> need one more chair"""
    if cursor[-1].english != "need" or not cursor[2].is_a(Category.NOUN):
        return None
    if cursor[1].lemma != "un" and not cursor[1].is_a(Category.NUMBER):
        return None
    number = convert_word(cursor[1], Category.NUMBER, "one") if cursor[1].lemma == "un" else cursor[1]
    return 2, [number, convert_word(cursor[0], Category.DETERMINER, "more", Feature.QUANTIFIER)]


@define_rule(Category.QUESTION, english={"how much"})
def _mark_count_question(cursor: Cursor) -> Rewrite:
    """kantu fidju -> how many children"""
    is_countable = cursor[1].is_a(Category.NOUN) and not cursor[1].has(Feature.MASS)
    return (1, [cursor[0].add_features(Feature.PLURAL)]) if is_countable else None


@define_rule(english={"only"})
def _convert_only_one(cursor: Cursor) -> Rewrite:
    """N ten so un fidju -> I have only one son"""
    if cursor[1].lemma == "un" and cursor[-1].is_a(Category.VERB) and cursor[-1].english not in ("need", "want"):
        return 2, [cursor[0], convert_word(cursor[1], Category.NUMBER, "one")]
    return None


@define_rule(Category.PRONOUN, Category.DETERMINER, english=NONASSERTIVE_FORMS)
def _use_nonassertive_form(cursor: Cursor) -> Rewrite:
    """bu ten algun kuza? -> do you have anything?"""
    is_offer = any(word.english in OFFER_VERBS for word in cursor.words_before)
    opener = cursor.find_previous(*CLAUSE_OPENERS)
    is_open = cursor.has_question_mark or (opener is not None and opener.has(Feature.CONDITIONAL))
    if is_offer or not is_open or cursor[0].source.lower().startswith("un"):
        return None
    return 1, [replace(cursor[0], english=NONASSERTIVE_FORMS[cursor[0].english])]


@define_rule(Category.NOUN, english=CURRENCIES)
def _convert_unit_price(cursor: Cursor) -> Rewrite:
    """sen skudu kilu -> a hundred escudos a kilo"""
    is_period = cursor[1].english in ("night", "hour", "day", "month") and cursor[2].is_a(Category.BOUNDARY)
    if not cursor[1].is_a(Category.NOUN) or not (is_period or is_in_class(cursor[1], "unit")):
        return None
    return 2, [
        cursor[0],
        convert_word(cursor[1], Category.ADVERB, f"{choose_indefinite_article(cursor[1].english)} {cursor[1].english}"),
    ]


@define_rule(lemmas={"mas o menus", "uns"})
def _convert_approximation(cursor: Cursor) -> Rewrite:
    """más o ménus un óra -> about an hour; uns vinti -> about twenty"""
    is_quantity = cursor[1].is_a(Category.NUMBER) or cursor[1].has(Feature.INDEFINITE) or cursor[1].lemma == "meia ora"
    if cursor[0].english == "some" and cursor[1].english in DURATION_NOUNS - {"time"}:
        return 1, [replace(cursor[0], english="a few")]
    return (1, [convert_word(cursor[0], Category.DETERMINER, "about")]) if is_quantity else None


@define_rule(lemmas={"di tantu"})
def _convert_cause_of_excess(cursor: Cursor) -> Rewrite:
    """di tantu kanta -> from singing so much"""
    if not cursor[1].is_a(Category.VERB):
        return None
    if cursor[2].is_a(Category.NOUN):
        cause = convert_word(cursor[0], Category.FIXED, f"from {inflect_verb(cursor[1].english, 'VBG')}")
        amount = Word(Category.DETERMINER, "so many", features=frozenset({Feature.QUANTIFIER, Feature.PLURAL}))
        return 2, [merge_sources(cause, cursor[1]), amount]
    return 2, [
        merge_sources(
            convert_word(cursor[0], Category.ADVERB, f"from {inflect_verb(cursor[1].english, 'VBG')} so much"),
            cursor[1],
        )
    ]


@define_rule(Category.NOUN, Category.PRONOUN)
def _move_excess_word(cursor: Cursor) -> Rewrite:
    """kafé dimás -> too much coffee; algen dimás -> too many people"""
    noun = convert_word(cursor[0], Category.NOUN, "person", Feature.PERSON) if cursor[0].lemma == "algen" else cursor[0]
    is_object = cursor[-1].is_a(Category.VERB, Category.OBJECT, Category.COPULA) or cursor[-1].english == "with"
    if cursor[1].english == "too much" and noun.lemma == "tenpu" and cursor[-1].is_a(Category.NOUN, Category.ADVERB):
        return 2, [merge_sources(replace(cursor[1], english="too long"), noun)]
    is_abundant = (
        cursor[1].lemma == "txeu"
        and cursor[-1].lemma in ("ten", "tenba", "sobra", "kai")
        and cursor[2].is_a(Category.BOUNDARY, Category.ADVERB, Category.PREPOSITION)
    )
    if is_abundant and noun.is_a(Category.NOUN):
        return 2, [convert_word(cursor[1], Category.DETERMINER, "many", Feature.PLURAL, Feature.QUANTIFIER), noun]
    if cursor[1].english != "too much" or not is_object or not noun.is_a(Category.NOUN):
        return None
    return 2, [convert_word(cursor[1], Category.DETERMINER, "too many", Feature.PLURAL, Feature.QUANTIFIER), noun]


@define_rule(Category.NOUN)
def _move_universal_quantifier(cursor: Cursor) -> Rewrite:
    """dinheru tudu -> all the money; kaza tudu -> the whole house"""
    noun = cursor[0]
    is_final = (
        cursor[1].lemma == "tudu"
        and " " not in cursor[1].source
        and cursor[2].is_a(Category.BOUNDARY, Category.PREPOSITION, *PREDICATE_STARTS)
    )
    if not is_final or noun.has(Feature.PERSON, Feature.PLURAL) or cursor[-1].is_a(*SPECIFIERS, Category.ADJECTIVE):
        return None
    if cursor[-1].is_a(Category.VERB) and not noun.has(Feature.MASS):
        return None
    english = "all" if noun.has(Feature.MASS) else "the whole"
    return 2, [convert_word(cursor[1], Category.DETERMINER, english, Feature.QUANTIFIER), noun]


@define_rule(Category.POSSESSIVE)
def _move_quantifier_before_possessive(cursor: Cursor) -> Rewrite:
    """ses fidju tudu ta studa -> all their children study"""
    if not cursor[1].has(Feature.PERSON) or cursor[2].source != "tudu" or not cursor[3].is_a(*PREDICATE_STARTS):
        return None
    quantifier = convert_word(cursor[2], Category.DETERMINER, "all", Feature.QUANTIFIER, Feature.PLURAL)
    return 3, [quantifier, cursor[0], cursor[1].add_features(Feature.PLURAL)]


QUANTITY_RULES = (
    *MULTIPLE_RULES,
    *TIME_OFFSET_RULES,
    *MEASURE_RULES,
    *AMOUNT_RULES,
    _move_excess_word,
    _convert_cause_of_excess,
    _convert_hundred,
    _convert_approximation,
    _convert_unit_price,
    _merge_tens_and_units,
    _complete_scale_word,
    _move_degree_word,
    _convert_manner_phrase,
    _convert_recurrence,
    _move_universal_quantifier,
    _convert_universal_quantifier,
    _move_quantifier_before_possessive,
    _convert_floating_quantifier,
    _move_additive_more,
    _restore_additive_more,
    _mark_count_question,
    _convert_only_one,
    _use_nonassertive_form,
    *COMPARISON_RULES,
)
