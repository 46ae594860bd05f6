"""The contexts in which English grammar allows a bare Kriolu noun only one article, or none."""

from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.semantic_classes import is_in_class
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import PREPOSITIONS
from kriolu.engine.to_english.words import VERBS, Category, Feature

DETERMINERS = frozenset(
    {"the", "a", "an", "what", "which", "no", "any", "some", "much", "many", "every", "this", "my", "your"}
)
DETERMINED_PREFIXES = ("the ", "a ", "an ", "anything", "something", "nothing", "everything")
UNIQUE_ADJECTIVES = frozenset({"only", "main", "best", "worst", "whole", "same", "following", "wrong"})


def choose_required_article(chunk: Chunk) -> str | None:
    """Return "the", "a" or "", or None when the context allows several articles."""
    head, previous = chunk.head, chunk.before
    modifiers = {word.english for word in chunk.words if word is not head}
    is_best = not modifiers.isdisjoint(("better", "worse")) and is_superlative(chunk)
    if is_best or not modifiers.isdisjoint(UNIQUE_ADJECTIVES) or chunk.next.head.english == "where":
        return "the"
    if _is_known_supply(chunk):
        return "the"
    is_modified = bool(modifiers) or chunk.next.head.lemma in ("di", "ki")
    if head.english == "people" and not is_modified and chunk.after.has(Feature.IMPERFECTIVE):
        return ""
    is_lacking = previous.head.english == "of" and previous.before.head.english == "lack"
    if is_lacking or (head.english == "police" and previous.head.lemma == "ten"):
        return ""
    if previous.head.english in ("with", "have") and is_in_class(head, "counted_ailment") and not chunk.is_plural:
        return "a"
    if _is_attribute(chunk) or _is_new_role(chunk):
        return "" if chunk.is_plural or head.has(Feature.MASS) else "a"
    return "" if _follows_bare_conjunct(chunk) or _is_unspecified_goods(chunk) else None


def is_superlative(chunk: Chunk) -> bool:
    """Return whether "más" or "midjor" in the noun phrase means "most" or "best"."""
    is_indefinite = chunk.has(Feature.INDEFINITE, Feature.QUANTIFIER) or chunk.next.head.english == "than"
    is_wanted = chunk.before.head.english in ("have", "want", "need", "look for")
    return not is_indefinite and not (chunk.is_bare and (chunk.is_plural or is_wanted))


def takes_no_article(chunk: Chunk) -> bool:
    head, previous = chunk.head, chunk.before
    is_isolated = previous.is_a(Category.BOUNDARY, Category.PHRASE) and not chunk.is_subject
    is_isolated &= not previous.has(Feature.TAKES_OBJECT, Feature.TAKES_PERSON)
    is_set_off = chunk.next.is_a(Category.BOUNDARY, Category.SUBJECT) or previous.is_a(Category.PHRASE)
    is_vocative = head.has(Feature.PERSON) and is_set_off and len(chunk.words) == 1
    is_numbered = chunk.next.is_a(Category.NUMBER) and not is_in_class(head, "business")
    is_label = is_numbered or (head.has(Feature.CAPITALIZED) and chunk.next.is_a(Category.NAME))
    return (
        (is_isolated and (is_vocative or not any(other.is_a(*VERBS) for other in chunk.iterate_forward())))
        or previous.is_a(Category.NUMBER)
        or (previous.is_a(Category.FIXED) and _has_determiner(previous))
        or (
            head.english in ("part", "time", "night", "morning")
            and previous.is_a(Category.COPULA)
            and len(chunk.words) == 1
        )
        or head.english.startswith(DETERMINED_PREFIXES)
        or (head.english == "half" and len(chunk.words) == 1)
        or (previous.head.lemma == "di" and is_in_class(previous.before.head, "container") and len(chunk.words) == 1)
        or (chunk.is_subject and is_in_class(head, "abstract") and chunk.next.head.lemma not in ("di", "ki"))
        or is_label
        or (is_in_class(head, "color", "time_of_day") and len(chunk.words) == 1 and chunk.next.head.lemma != "di")
        or head.has(Feature.BARE)
        or (is_in_class(head, "articleless") and not _has_relative_clause(chunk))
        or (previous.head.english == "without" and is_in_class(head, "ingredient"))
        or head.status is WordStatus.UNKNOWN
    )


def _has_determiner(idiom_part: Chunk) -> bool:
    """Return whether the fixed text before a noun ends in its determiner: "what", "a good"."""
    words = idiom_part.head.english.split()
    ends_phrase = not words or words[-1] in PREPOSITIONS
    return idiom_part.has(Feature.POSSESSOR) or (not ends_phrase and not DETERMINERS.isdisjoint(words[-2:]))


def _has_relative_clause(chunk: Chunk) -> bool:
    return chunk.next.is_a(Category.RELATIVE) or chunk.next.head.english == "where"


def _is_known_supply(chunk: Chunk) -> bool:
    """pon kaba -> the bread ran out; tra karni di frigorífiku -> take the meat out of the fridge"""
    if chunk.is_subject:
        return chunk.after.head.english == "run out"
    is_removed = chunk.before.head.lemma == "tra" and chunk.next.is_a(Category.PREPOSITION)
    return is_removed and is_in_class(chunk.head, "food")


def _is_unspecified_goods(chunk: Chunk) -> bool:
    """traze-bu pexi -> bring you fish; gasta dinheru na ropa -> spend money on clothes"""
    is_uncounted = chunk.is_plural or chunk.head.has(Feature.MASS) or chunk.head.english in ("fish", "clothes")
    is_brought = chunk.before.is_a(Category.OBJECT) and chunk.before.before.head.english in ("bring", "send")
    is_spent = any(each.head.english.startswith("spend") for each in chunk.iterate_backward())
    is_bought = is_spent and chunk.before.head.english == "on"
    is_simple = len(chunk.words) == 1 and chunk.next.head.lemma not in ("di", "ki")
    return is_uncounted and is_simple and (is_bought or (is_brought and is_in_class(chunk.head, "food")))


def _is_attribute(chunk: Chunk) -> bool:
    """un kaza ku pórta verdi -> a house with a green door"""
    owner = chunk.previous.previous
    is_described = chunk.previous.head.english == "with" and owner.is_a(Category.NOUN) and owner.has(Feature.INDEFINITE)
    return is_described and chunk.find_word(Category.ADJECTIVE) is not None and not chunk.has(Feature.PERSON)


def _is_new_role(chunk: Chunk) -> bool:
    """el vira sidadon -> he became a citizen"""
    return chunk.before.head.lemma == "vira" and chunk.head.has(Feature.PERSON) and chunk.next.head.lemma != "di"


def _follows_bare_conjunct(chunk: Chunk) -> bool:
    """simia midju ku fijon -> plant corn and beans"""
    first = chunk.previous.previous
    if chunk.previous.head.english != "and" or chunk.is_subject:
        return False
    is_first_bare = first.is_a(Category.NOUN) and first.is_bare and bool(first.units) and not first.units[0].text
    idiom_words = first.head.english.split() if first.is_a(Category.VERB) else []
    is_first_bare |= len(idiom_words) > 1 and DETERMINERS.isdisjoint(idiom_words)
    return is_first_bare and (chunk.is_plural or chunk.head.has(Feature.MASS)) and chunk.next.head.lemma != "di"
