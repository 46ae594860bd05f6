"""The contexts in which a bare Kriolu noun is indefinite in English."""

from kriolu.engine.to_english.nouns.noun_features import get_governor
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

DAMAGE_ADJECTIVES = frozenset({"broken", "cracked", "torn", "flat"})
AILMENTS = tuple(SEMANTIC_CLASSES["counted_ailment"])
AILMENT_GOVERNORS = frozenset({"with", "have", "give", "get", "cause", "for", "catch", "feel"})
REQUESTING_VERBS = frozenset({"want", "need", "bring", "give", "buy", "order", "ask for", "drink", "have", "book"})
CREATION_VERBS = frozenset({"make", "tell", "sing", "write", "build", "bake", "sew", "draw", "take", "hear", "have"})
CORRELATIVES = frozenset({"either", "neither", "or", "nor", "even"})


def is_indefinite(chunk: Chunk) -> bool:
    return (
        _is_ailment(chunk)
        or _is_attribute(chunk)
        or _is_new_role(chunk)
        or _is_missing_item(chunk)
        or _is_epithet(chunk)
        or _is_new_product(chunk)
        or _is_requested_portion(chunk)
    )


def _is_ailment(chunk: Chunk) -> bool:
    """el sta ku tósi y fébri -> he has a cough and a fever"""
    previous = chunk.before
    is_listed = previous.head.english == "and" and previous.before.head.english.endswith(AILMENTS)
    is_located_pain = chunk.head.english == "pain" and chunk.next.head.lemma == "na"
    is_part = is_in_class(chunk.head, "body") or chunk.head.english in ("heart", "voice")
    is_described_part = is_part and chunk.find_word(Category.ADJECTIVE) is not None
    if is_described_part and previous.head.english == "with" and chunk.words[-1].english not in ("left", "right"):
        return chunk.head.english not in ("hair", "skin")
    if is_described_part and previous.head.english == "and" and not chunk.is_subject:
        has_possession = any(other.head.english.startswith("have") for other in chunk.iterate_backward())
        return has_possession and chunk.head.english not in ("hair", "skin")
    is_ailment = is_in_class(chunk.head, "counted_ailment") or is_located_pain
    return is_ailment and (is_listed or get_governor(chunk).head.english in AILMENT_GOVERNORS)


def _is_attribute(chunk: Chunk) -> bool:
    """un kaza ku pórta verdi -> a house with a green door"""
    owner = chunk.previous.previous
    is_worn = chunk.previous.head.english == "in" and is_in_class(chunk.head, "clothing") and owner.has(Feature.PERSON)
    is_new = owner.has(Feature.INDEFINITE) or any(unit.text in ("a", "an") for unit in owner.units[:1])
    is_described = chunk.previous.head.english == "with" and owner.is_a(Category.NOUN) and is_new
    is_described |= is_worn or (chunk.previous.head.english == "with" and chunk.words[-1].english in DAMAGE_ADJECTIVES)
    is_fixture = (
        is_in_class(owner.head, "room_noun", "venue", "vehicle", "clothing", "machine", "container") and not is_worn
    )
    is_fixture &= not chunk.has_complement and not is_in_class(chunk.head, "optionally_counted", "money")
    has_adjective = chunk.find_word(Category.ADJECTIVE) is not None
    return is_described and (has_adjective or is_fixture) and not chunk.has(Feature.PERSON)


def _is_new_role(chunk: Chunk) -> bool:
    """el vira sidadon -> he became a citizen"""
    is_life_stage = chunk.before.is_a(Category.COPULA) and chunk.head.english in ("baby", "child", "teenager")
    is_role = is_life_stage or chunk.before.head.english in ("become", "turn into")
    is_kind = chunk.head.has(Feature.PERSON) or is_in_class(chunk.head, "animal_noun") or chunk.head.english == "fish"
    is_role |= is_kind and chunk.before.head.english in ("as", "like") and chunk.before.is_a(Category.PREPOSITION)
    return is_role and not chunk.has_complement and not chunk.find_word(Category.DEGREE)


def _is_missing_item(chunk: Chunk) -> bool:
    """entra sen bilheti -> come in without a ticket; ka ten nen kaza -> has neither a house"""
    if chunk.has_complement or chunk.is_subject or is_in_class(chunk.head, "optionally_counted", "food", "drink"):
        return False
    if chunk.before.head.english == "without":
        return not chunk.head.has(Feature.PERSON) or is_in_class(chunk.head, "tradesperson")
    if CORRELATIVES.isdisjoint((chunk.previous.head.english, chunk.next.head.english)):
        return False
    verb = next((other for other in chunk.iterate_backward() if other.is_a(Category.VERB)), chunk)
    return verb.head.lemma in ("ten", "tene") or verb.head.english == "have"


def _is_epithet(chunk: Chunk) -> bool:
    """txoma-m di mintirozu -> call me a liar"""
    link = chunk.previous
    return link.head.lemma == "di" and link.is_hidden and get_governor(link).head.english == "call"


def _is_requested_portion(chunk: Chunk) -> bool:
    """traze-m garafa di agu -> bring me a bottle of water; nu kre mésa pa kuatu -> we want a table for four"""
    if get_governor(chunk).head.english not in REQUESTING_VERBS or len(chunk.words) > 1:
        return False
    content = chunk.next.next
    is_filled = is_in_class(chunk.head, "container") and chunk.next.head.lemma == "di" and content.is_bare
    is_sized = chunk.next.head.lemma == "pa" and content.find_word(Category.NUMBER) is not None
    return is_sized or (is_filled and is_in_class(content.head, "food", "drink", "seasoning"))


def _is_new_product(chunk: Chunk) -> bool:
    """konta storia kunpridu -> tell a long story; faze bolu di txokolati -> make a chocolate cake"""
    verb = get_governor(chunk)
    if verb.head.english not in CREATION_VERBS or chunk.is_subject or chunk.has_complement or verb.is_negated:
        return False
    is_described = chunk.words[-1].is_a(Category.ADJECTIVE) and is_in_class(chunk.words[-1], "descriptive_adjective")
    is_classified = bool(chunk.modifiers) and chunk.head.english in ("cake", "pie", "course", "class", "dress", "table")
    is_described &= verb.head.english != "take"
    return (is_described and not is_in_class(chunk.head, "dish")) or is_classified
