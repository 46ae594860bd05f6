"""Prices, proportions and the degree words of amounts."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word

CURRENCIES = frozenset({"escudo", "euro", "dollar", "thousand escudo"})
GROUP_PRONOUNS = {"we": "us", "you": "you", "they": "them"}
PURPOSE_LINK = Word(Category.PREPOSITION, "for", "pa")
AMOUNT_ROLES = {
    "entrada": "as a down payment",
    "sinal": "as a deposit",
    "febri": "degrees of fever",
    "gorjeta": "as a tip",
}


@define_rule(Category.PREPOSITION, lemmas={"a"})
def _convert_price_preposition(cursor: Cursor) -> Rewrite:
    """sta a sen skudu -> is a hundred escudos; bende a sen skudu -> sell for a hundred escudos"""
    end = cursor.skip(1, Category.NUMBER)
    if end == 1 or cursor[end].english not in CURRENCIES or cursor[-1].is_a(Category.NUMBER):
        return None
    if cursor[-1].is_a(Category.COPULA):
        return 2, [merge_sources(cursor[1], cursor[0])]
    verb = cursor.find_previous(*VERBS)
    is_trade = verb is not None and verb.english in ("sell", "buy", "rent")
    return (1, [replace(cursor[0], english="for", lemma="")]) if is_trade else None


@define_rule(Category.ADVERB, english={"like this"})
def _convert_leading_degree(cursor: Cursor) -> Rewrite:
    """sta asi altu -> is so high"""
    is_graded = cursor[1].is_a(Category.ADJECTIVE) or cursor[1].english in ("early", "late", "fast", "far", "well")
    if cursor[1].english in ("so", "so much") and not cursor[2].is_a(Category.BOUNDARY, Category.NOUN):
        return 2, [
            convert_word(
                merge_sources(cursor[1], cursor[0]),
                Category.FIXED if cursor[2].is_a(Category.PREPOSITION) else Category.DEGREE,
                "so",
            )
        ]
    return (1, [convert_word(cursor[0], Category.DEGREE, "so")]) if is_graded and cursor[-1].is_a(*VERBS) else None


@define_rule(english={"so many"})
def _convert_equal_quantity(cursor: Cursor) -> Rewrite:
    """tantu dinheru sima bo -> as much money as you"""
    if not cursor[1].is_a(Category.NOUN) or cursor[2].lemma not in ("sima", "komu"):
        return None
    quantifier = replace(cursor[0], english="as much" if cursor[1].has(Feature.MASS) else "as many")
    return 3, [quantifier, cursor[1], replace(cursor[2], english="as", lemma="")]


@define_rule(english={"more than", "over"})
def _restore_liked_object(cursor: Cursor) -> Rewrite:
    """gosta más di xá di ki kafé -> like tea more than coffee"""
    rest = cursor.list_words_until(1, Category.BOUNDARY)
    end = next((index for index, word in enumerate(rest) if word.english == "than" or word.lemma == "ki"), 0)
    if (
        cursor[-1].english == "like"
        and not end
        and rest
        and not any(word.is_a(*VERBS, Category.NUMBER) for word in rest)
    ):
        return len(rest) + 1, [*rest, convert_word(cursor[0], Category.ADVERB, "more")]
    is_parallel = bool(rest) and rest[0].is_a(Category.VERB)
    if (
        cursor[-1].english != "like"
        or not end
        or (any(word.is_a(*VERBS) for word in rest[end : end + 3]) and not is_parallel)
    ):
        return None
    rest = [rest[0].add_features(Feature.GERUND), *rest[1:]] if is_parallel else rest
    return end + 1, [*rest[:end], replace(convert_word(cursor[0], Category.ADVERB, "more"), lemma="mas")]


@define_rule(english={"more", "a little more", "less"})
def _drop_partitive_preposition(cursor: Cursor) -> Rewrite:
    """un poku más di arôs -> a little more rice; más di metadi -> more than half"""
    if cursor[1].lemma == "di" and cursor[2].english == "half":
        return 2, [merge_sources(convert_word(cursor[0], Category.FIXED, f"{cursor[0].english} than"), cursor[1])]
    is_partitive = cursor[0].english == "a little more" or cursor[-1].english in ("a little", "a bit")
    if not is_partitive or cursor[1].lemma != "di" or not cursor[2].is_a(Category.NOUN):
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.DETERMINER, cursor[0].english), cursor[1])]


@define_rule(english={"over"})
def _convert_exceeded_hundred(cursor: Cursor) -> Rewrite:
    """más di sen algen -> over a hundred people"""
    if cursor[1].lemma != "sen" or not cursor[1].is_a(Category.PREPOSITION):
        return None
    number = merge_sources(convert_word(cursor[0], Category.NUMBER, "over a hundred", Feature.PLURAL), cursor[1])
    if cursor[2].lemma == "algen":
        return 3, [number, convert_word(cursor[2], Category.NOUN, "person", Feature.PERSON)]
    return 2, [number]


@define_rule(Category.NOUN, Category.ADJECTIVE)
def _convert_sufficiency(cursor: Cursor) -> Rewrite:
    """ka ten dinheru ki txiga -> doesn't have enough money; sta kenti ki txiga -> is hot enough"""
    if not cursor[1].is_a(Category.RELATIVE):
        return None
    end = cursor.skip(2, Category.MARKER)
    head, verb = cursor[0], cursor[end]
    is_idiom = verb.english.startswith("be enough")
    complement = verb.english.removeprefix("be enough").strip() if is_idiom else ""
    is_final = complement or cursor[end + 1].is_a(Category.BOUNDARY) or cursor[end + 1].lemma == "pa"
    if not (is_idiom or verb.lemma == "txiga") or not is_final:
        return None
    enough = merge_sources(Word(Category.FIXED, "enough"), cursor[1], verb)
    links = {"": [], "for": [PURPOSE_LINK], "to": [PURPOSE_LINK]}.get(complement, [Word(Category.FIXED, complement)])
    if head.is_a(Category.ADJECTIVE):
        is_graded = not head.has(Feature.ORDINAL) and head.english not in ("first", "last", "only")
        is_predicate = cursor[-1].is_a(Category.COPULA, Category.NEGATION)
        return (end + 1, [head, enough, *links]) if is_graded and is_predicate else None
    if cursor[-1].lemma not in ("ten", "tene", "tinha") or not (is_idiom or head.has(Feature.MASS)):
        return None
    return end + 1, [
        convert_word(enough, Category.DETERMINER, "enough", Feature.QUANTIFIER, Feature.PLURAL),
        head,
        *links,
    ]


@define_rule(Category.VERB, lemmas={"pasa", "da", "ben"})
def _convert_amount_verb(cursor: Cursor) -> Rewrite:
    """mala pasa di vinti kilu -> the suitcase is over twenty kilos; konta da mil -> the bill came to a thousand"""
    end = cursor.skip(2, Category.NUMBER)
    is_measure = is_in_class(cursor[end], "unit") and cursor[end + 1].is_a(Category.BOUNDARY)
    if cursor[0].lemma == "pasa" and cursor[1].lemma == "di" and end > 2 and is_measure:
        return 2, [merge_sources(replace(cursor[0], english="exceed", lemma=""), cursor[1])]
    start = -2 if cursor[-1].is_a(Category.MARKER) else -1
    is_total = cursor[start].lemma == "konta" or cursor[start].english.endswith(("altogether", "total", "bill"))
    if cursor[0].lemma != "pasa" and is_total and cursor[1].is_a(Category.NUMBER):
        return 1, [replace(cursor[0], english="come to", lemma="")]
    return None


@define_rule(Category.NOUN, english={"dozen"})
def _merge_dozens(cursor: Cursor) -> Rewrite:
    """dôs dúzia di ovu -> two dozen eggs"""
    if not cursor[-1].is_a(Category.NUMBER) or cursor[1].lemma != "di" or not cursor[2].is_a(Category.NOUN):
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.NUMBER, "dozen", Feature.PLURAL), cursor[1])]


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_amount_role(cursor: Cursor) -> Rewrite:
    """sinku mil di entrada -> five thousand as a down payment"""
    is_amount = cursor[-1].is_a(Category.NUMBER) or cursor[-1].english in CURRENCIES
    verb = cursor.find_previous(*VERBS)
    english = AMOUNT_ROLES.get(cursor[1].lemma)
    if english is None or not is_amount or verb is None or verb.lemma not in ("da", "dexa", "paga", "ten", "tene"):
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.ADVERB, english), lemma=""), cursor[1])]


@define_rule(Category.DETERMINER, english={"many"})
def _convert_frequency(cursor: Cursor) -> Rewrite:
    """é txeu bês uzadu -> is often used"""
    is_predicate = cursor[-1].is_a(Category.COPULA) and cursor[2].is_a(Category.ADJECTIVE, Category.PARTICIPLE)
    if cursor[1].lemma != "bes" or not is_predicate:
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.ADVERB, "often"), lemma=""), cursor[1])]


@define_rule(Category.NUMBER, Category.DETERMINER)
def _convert_surplus(cursor: Cursor) -> Rewrite:
    """sinku kilu a más -> five extra kilos; sen skudu a ménus -> a hundred escudos less; un pon di más -> too many"""
    if not cursor[1].is_a(Category.NOUN) or not (cursor[0].is_a(Category.NUMBER) or cursor[0].lemma == "un"):
        return None
    number = convert_word(cursor[0], Category.NUMBER, "one") if cursor[0].lemma == "un" else cursor[0]
    if cursor[2].english == "too much" and cursor[2].source.startswith("di ") and cursor[1].english not in CURRENCIES:
        return 3, [number, cursor[1], replace(cursor[2], english="too many")]
    if cursor[2].lemma != "a" or cursor[3].english not in ("more", "less"):
        return None
    if cursor[3].english == "less":
        return 4, [number, cursor[1], convert_word(cursor[3], Category.ADVERB, "less")]
    return 4, [number, convert_word(cursor[3], Category.ADJECTIVE, "extra"), cursor[1]]


@define_rule(Category.SUBJECT, Category.TONIC, english=GROUP_PRONOUNS)
def _convert_group_size(cursor: Cursor) -> Rewrite:
    """nos é sinku na kaza -> there are five of us at home"""
    is_counted = cursor[1].lemma in ("e", "era") and cursor[2].is_a(Category.NUMBER) and cursor[0].has(Feature.PLURAL)
    is_final = cursor[3].is_a(Category.BOUNDARY, Category.ADVERB) or cursor[3].lemma in ("na", "pa")
    if not is_counted or not is_final or cursor[-1].is_a(Category.PREPOSITION):
        return None
    verb = replace(cursor[1], category=Category.VERB, english="have", lemma="ten")
    group = convert_word(cursor[0], Category.FIXED, f"of {GROUP_PRONOUNS[cursor[0].english]}")
    return 3, [verb, cursor[2], replace(group, lemma="")]


@define_rule(english={"first", "last", "next"})
def _convert_counted_ordinal(cursor: Cursor) -> Rewrite:
    """(kes) priméru tres mes -> the first three months"""
    if not cursor[1].is_a(Category.NUMBER) or not cursor[2].is_a(Category.NOUN) or cursor[-1].is_a(Category.NOUN):
        return None
    is_specified = cursor[-1].is_a(Category.DETERMINER, Category.POSSESSIVE)
    if (
        not is_specified
        and not cursor[-1].is_a(Category.PREPOSITION, Category.BOUNDARY)
        and not cursor[0].source.endswith("s")
    ):
        return None
    english = cursor[0].english if is_specified else f"the {cursor[0].english}"
    return 1, [convert_word(cursor[0], Category.DETERMINER, english, Feature.DEFINITE)]


MEASURE_RULES = (
    _convert_counted_ordinal,
    _convert_frequency,
    _convert_amount_verb,
    _merge_dozens,
    _convert_amount_role,
    _convert_price_preposition,
    _convert_leading_degree,
    _convert_equal_quantity,
    _restore_liked_object,
    _drop_partitive_preposition,
    _convert_exceeded_hundred,
    _convert_sufficiency,
    _convert_surplus,
    _convert_group_size,
)
