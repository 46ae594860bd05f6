"""Decide whether the complement in "X di Y" becomes the first noun of an English compound."""

from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, MOTION_VERBS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

# A noun that "of" follows this often is relational, like "part" or "kind", and keeps its "of".
RELATIONAL_NOUN_SHARE = 0.2
MIN_COMPOUND_ASSOCIATION = 2.0
MIN_DESCRIBED_COMPOUND_ASSOCIATION = 3.0
SOURCE_VERBS = frozenset({"separate", "take out", "remove", "take off", "protect", "fill", "cover"})
UNCOMPOUNDED_HEADS = frozenset(
    {"back", "front", "bottom", "middle", "one", "need", "lack", "escudo", "euro", "dollar", "color", "word"}
)
MODIFIER_CLASSES = {
    "number": "numbered_noun",
    "letter": "letter_topic",
    **dict.fromkeys(("teacher", "test", "exam"), "school_subject"),
}
NON_MODIFIERS = frozenset({"night", "morning", "afternoon", "evening", "dawn"})


def is_class_modifier(noun: Chunk, complement: Chunk) -> bool:
    """lus di kuzinha -> kitchen light; árvi di Natal -> Christmas tree"""
    if _is_listed_modifier(noun, complement):
        return True
    is_source = any(chunk.head.english in SOURCE_VERBS | MOTION_VERBS for chunk in noun.iterate_backward())
    is_free = (
        is_in_class(noun.head, "container", "measure", "relational")
        or noun.head.has(Feature.PERSON)
        or complement.is_plural
    )
    return is_in_class(complement.head, "classifier") and not is_source and not is_free


def is_described_modifier(noun: Chunk, complement: Chunk, model: EnglishModel) -> bool:
    """barku di péska spanhol -> Spanish fishing boat; muxila di skóla más baratu -> cheaper school backpack"""
    head, *adjectives = complement.words
    if not head.is_a(Category.NOUN) or not adjectives or complement.is_plural or complement.possessor:
        return False
    if head.has(Feature.PERSON) or is_in_class(noun.head, "container", "measure", "relational") or complement.modifiers:
        return False
    is_compound = model.score_association(head.english, noun.head.english) > MIN_DESCRIBED_COMPOUND_ASSOCIATION
    modifier = Chunk([head], head)
    is_simple = is_compound_modifier(noun, modifier, model, has_own_complement=False)
    is_specified = not noun.is_bare or is_in_class(noun.head, "food", "drink")
    is_graded = complement.find_word(Category.DEGREE) is not None
    return is_simple and (is_compound or is_specified or is_graded or _is_listed_modifier(noun, modifier))


def _keeps_preposition(noun: Chunk, complement: Chunk) -> bool:
    """sinkuénta skudu di kuentru -> fifty escudos of cilantro; da un livru di prezenti -> give a book as a gift"""
    head, modifier = noun.head.english, complement.head.english
    is_ranked_in_period = noun.words[0].english in RANKING_ADJECTIVES and modifier in DURATION_NOUNS
    is_load = head == "truck" and modifier in ("sand", "stone", "gravel", "cement", "firewood")
    is_allergen_list = head == "allergy" and complement.next.head.english == "and"
    is_gift = modifier in ("gift", "present") and noun.before.is_a(Category.VERB, Category.OBJECT)
    is_gift &= head not in ("paper", "box", "bag", "card", "store", "shop")
    is_uncompounded = head in UNCOMPOUNDED_HEADS or " of " in modifier
    return is_uncompounded or is_ranked_in_period or is_load or is_allergen_list or is_gift


def _is_listed_modifier(noun: Chunk, complement: Chunk) -> bool:
    """Return whether a word class makes `complement` a modifier: "student visa", "gold ring", "math test"."""
    head, modifier = noun.head.english, complement.head
    is_role = is_in_class(modifier, "role_modifier") and not noun.head.has(Feature.PERSON)
    is_role &= not complement.is_plural and not is_in_class(noun.head, "relational")
    is_material = is_in_class(modifier, "material") and not is_in_class(noun.head, "unit", "relational")
    is_material &= head not in ("piece", "bit") and noun.before.head.english not in SOURCE_VERBS
    is_typical = head in MODIFIER_CLASSES and is_in_class(modifier, MODIFIER_CLASSES[head])
    is_typical |= head in ("teacher", "test", "exam", "homework", "book") and is_in_class(modifier, "taught_subject")
    is_kind = not modifier.has(Feature.PERSON, Feature.PLACE) and not (complement.is_plural or complement.modifiers)
    is_kind &= complement.is_a(Category.NOUN) or not is_in_class(noun.head, "business", "venue")
    is_typical |= is_kind and is_in_class(noun.head, "compound_head") and complement.next.head.lemma != "ki"
    is_typical |= is_in_class(modifier, "compound_modifier") and not is_in_class(noun.head, "relational", "measure")
    is_typical &= head != "number" or not complement.is_plural
    return is_role or is_material or is_typical or f"{modifier.english} {head}" in SEMANTIC_CLASSES["listed_compound"]


def is_compound_modifier(noun: Chunk, complement: Chunk, model: EnglishModel, *, has_own_complement: bool) -> bool:
    head, modifier = noun.head.english, complement.head.english
    if len(complement.words) > 1 or complement.possessor or _keeps_preposition(noun, complement):
        return False
    if is_class_modifier(noun, complement):
        return True
    if not complement.is_a(Category.NOUN):
        return False
    if noun.head.has(Feature.PERSON) and not model.get_count(modifier, head):
        return False
    if noun.has(Feature.COMPARATIVE) or noun.find_word(Category.DEGREE) or noun.before.head.english in SOURCE_VERBS:
        return False
    if (is_in_class(complement.head, "vehicle") or modifier == "foot") and any(
        chunk.head.english in MOTION_VERBS or is_in_class(chunk.head, "transport_verb")
        for chunk in noun.iterate_backward()
    ):
        return False
    if is_in_class(noun.head, "container", "measure") or (
        modifier in NON_MODIFIERS and not model.get_count(modifier, head)
    ):
        return False
    if noun.has(Feature.CAPITALIZED) != complement.has(Feature.CAPITALIZED) or complement.head.has(Feature.PERSON):
        return False
    of_share = model.get_successor_share(head, "of")
    if model.score_association(modifier, head) > MIN_COMPOUND_ASSOCIATION + 3 * of_share:
        return not complement.modifiers or not has_own_complement
    is_simple = not complement.head.has(Feature.PLURAL) and not complement.modifiers and not has_own_complement
    is_simple &= not (
        is_in_class(complement.head, "source_location") and is_in_class(noun.before.head, "sourcing_verb")
    )
    return is_simple and of_share < RELATIONAL_NOUN_SHARE / 2 and " " not in head
