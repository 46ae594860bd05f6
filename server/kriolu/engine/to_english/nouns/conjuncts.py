"""The second conjuncts that take no article of their own."""

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

DETERMINERS = frozenset(
    {"the", "a", "an", "what", "which", "no", "any", "some", "much", "many", "every", "this", "my", "your"}
)
SHARED_QUANTIFIERS = frozenset({"more", "many", "less", "few", "so many", "too many"})
UNCOUNTED_GOODS = frozenset({"fish", "clothes", "soup", "salad", "candy", "fruit", "cheese", "lemon"})


def is_bare_conjunct(chunk: Chunk) -> bool:
    return _follows_bare_conjunct(chunk) or _shares_specifier(chunk)


def _follows_bare_conjunct(chunk: Chunk) -> bool:
    """simia midju ku fijon -> plant corn and beans"""
    first = chunk.previous.previous
    if chunk.previous.head.english not in ("and", ",") or chunk.is_subject:
        return False
    is_first_bare = first.is_a(Category.NOUN) and first.is_bare and bool(first.units) and not first.units[0].text
    idiom_words = first.head.english.split() if first.is_a(Category.VERB) else []
    is_first_bare |= len(idiom_words) > 1 and DETERMINERS.isdisjoint(idiom_words)
    is_uncounted = chunk.is_plural or chunk.head.has(Feature.MASS) or chunk.head.english in UNCOUNTED_GOODS
    is_uncounted |= is_in_class(chunk.head, "never_counted", "mass_in_quantity")
    return is_first_bare and is_uncounted and chunk.next.head.lemma != "di"


def _shares_specifier(chunk: Chunk) -> bool:
    """nhos karinhu y amizadi -> your affection and friendship"""
    first = chunk.previous.previous
    if chunk.previous.head.english != "and" or chunk.is_subject or not first.is_a(Category.NOUN):
        return False
    is_quantified = first.words[0].english in SHARED_QUANTIFIERS
    is_specified = first.words[0].is_a(Category.POSSESSIVE) or is_quantified
    is_uncounted = chunk.is_plural or chunk.head.has(Feature.MASS) or is_in_class(chunk.head, "food", "drink")
    is_parallel = (first.is_plural and chunk.is_plural) or (is_quantified and is_uncounted)
    is_parallel |= is_in_class(first.head, "never_counted", "abstract", "personal_detail") and is_in_class(
        chunk.head, "never_counted", "abstract", "personal_detail"
    )
    return is_specified and is_parallel and not chunk.has_complement
