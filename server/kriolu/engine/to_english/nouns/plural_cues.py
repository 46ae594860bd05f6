"""The words of a sentence that show an unmarked noun to be plural."""

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

PARTITIVES = frozenset({"which", "one", "none", "any", "each one"})
# After these verbs, "di" and a person name the source: "got two from my mother".
RECEIVING_VERBS = frozenset({"receive", "get", "buy", "earn", "win", "borrow", "inherit"})
THING_ADJECTIVE_CLASSES = ("thing_adjective", "thing_state", "impersonal_adjective")


def has_plural_cue(chunk: Chunk) -> bool:
    """ménus kuza -> fewer things; ninhun amigu -> any friends; últimus palavra -> last words"""
    first = chunk.words[0]
    if first.english == "less" or not {first.english, chunk.words[-1].english}.isdisjoint(("enough", "sufficient")):
        return not is_in_class(chunk.head, "uncountable_amount", "optionally_counted", "food", "drink", "money")
    if first.lemma == "ninhun" and not chunk.is_subject and not first.source.lower().startswith("nen"):
        return is_in_class(chunk.head, "plural_when_shared", "stock_noun", "human_kind")
    has_plural_adjective = any(word.is_a(Category.ADJECTIVE) and word.has(Feature.PLURAL) for word in chunk.words)
    return has_plural_adjective or _has_plural_anaphor(chunk)


def _has_plural_anaphor(chunk: Chunk) -> bool:
    """poi banku na rua pa laba-s -> put the pews outside to wash them"""
    is_adjunct = chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION)
    if not chunk.is_bare or chunk.head.has(Feature.PERSON) or is_adjunct or chunk.next.head.english == "and":
        return False
    pronoun = next((other for other in chunk.iterate_forward() if other.head.english == "they"), None)
    if pronoun is None or any(other.is_plural and other.is_a(Category.NOUN) for other in pronoun.iterate_backward()):
        return False
    if pronoun.is_subject:
        return pronoun.after.is_a(Category.COPULA) and is_in_class(pronoun.after.after.head, *THING_ADJECTIVE_CLASSES)
    verb = pronoun.previous.head
    return is_in_class(verb, "thing_patient_verb", "thing_object_verb") or verb.english in ("wash", "clean")


def is_partitive_whole(chunk: Chunk) -> bool:
    """un di nha kamiza -> one of my shirts"""
    part = chunk.previous.previous
    is_part = part.head.english in PARTITIVES or (part.head.english == "a" and not part.is_a(Category.NOUN))
    is_part |= part.is_a(Category.PRONOUN) and part.is_plural
    is_part |= part.is_a(Category.NUMBER) and not part.previous.is_a(Category.PREPOSITION, Category.COPULA)
    is_owned = chunk.words[0].is_a(Category.POSSESSIVE) and not is_in_class(chunk.head, "undivided_noun", "spouse")
    is_source = chunk.head.has(Feature.PERSON) and part.before.head.english in RECEIVING_VERBS
    return chunk.previous.head.lemma == "di" and is_part and is_owned and not is_source


def is_exhausted_stock(chunk: Chunk) -> bool:
    """dja ka ten bilheti -> there are no more tickets; ka ten kadera pa tudu algen -> no chairs for everyone"""
    verb = chunk.before
    if verb.head.lemma != "ten" or not verb.is_negated or not chunk.is_bare:
        return False
    is_used_up = any(word.lemma == "dja" for word in (*verb.words, verb.previous.head))
    is_stock = is_in_class(chunk.head, "stock_noun")
    return is_stock and (is_used_up or chunk.next.next.head.english == "everyone")
