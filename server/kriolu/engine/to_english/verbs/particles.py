"""Add, drop or move the preposition or particle of an English verb."""

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

PARTICLES = frozenset({"up", "down", "off", "out", "away", "back", "on"})
OBJECT_PREPOSITIONS = {
    **dict.fromkeys(("listen", "belong", "reply", "lie", "talk", "happen", "give birth", "apologize", "respond"), "to"),
    "send word": "to",
    **dict.fromkeys(("wait", "yearn", "long", "be enough"), "for"),
    **dict.fromkeys(("look", "laugh", "stare", "shout", "yell"), "at"),
    **dict.fromkeys(("knock", "depend", "operate", "step"), "on"),
}
CAUSED_STATES = frozenset({"get worse", "get angry", "get tired", "get sick", "get nervous", "get sad"})
SPLIT_VERBS = CAUSED_STATES | frozenset(
    {"let know", "let go", "put to bed", "put to sleep", "take home", "keep company", "set free"}
)
STRANDABLE_PREPOSITIONS = frozenset({"for", "at", "of", "with", "about"})
INSEPARABLE_VERBS = SEMANTIC_CLASSES["inseparable_verb"]


def adjust_object_preposition(clause: Clause, text: str) -> str:
    """Add the preposition that the English verb needs before an object, or drop one that has no object."""
    verb, english = clause.verb, clause.verb.head.english
    if english == "seem" and verb.next.is_a(Category.NOUN, Category.PRONOUN) and not verb.next.is_subject:
        return f"{text} like"
    if english in ("speak", "sell") and verb.next.is_a(Category.OBJECT) and _is_sole_recipient(verb.next):
        return f"{text} to"
    has_object = (
        verb.next.is_nominal
        or verb.next.head.lemma == "otu"
        or (verb.next.head.english == "what" and english != "look")
    )
    if english in OBJECT_PREPOSITIONS and has_object and not verb.next.is_subject and text:
        return text if verb.next.head.english in DURATION_NOUNS else f"{text} {OBJECT_PREPOSITIONS[english]}"
    if english == "wait" and verb.next.is_hidden and verb.next.next.is_a(Category.NOUN, Category.NAME):
        return f"{text} for"
    has_gap = clause.is_inverted or any(
        chunk.find_word(Category.QUESTION) or (chunk.is_a(Category.RELATIVE) and chunk.previous.is_nominal)
        for chunk in verb.iterate_backward()
    )
    if english in ("stand", "bear", "afford") and verb.before.head.english == "can" and not verb.after.is_nominal:
        has_antecedent = has_gap and not (clause.parent or clause).is_inverted
        needs_object = verb.after.is_a(Category.BOUNDARY) and "sakedu" not in verb.head.lemma and not has_antecedent
        return f"{text} it" if needs_object else text
    lacks_object = (
        verb.after.is_a(Category.BOUNDARY, Category.PREPOSITION, Category.SUBORDINATOR) and not verb.after.is_hidden
    ) or verb.next.head.english in ("everywhere", "anywhere")
    stem, _, last_word = text.rpartition(" ")
    is_preposition = last_word in STRANDABLE_PREPOSITIONS or english in ("talk to", "speak to", "listen to")
    is_preposition |= english in ("agree on", "count on")
    if english == "step on" and verb.next.head.english in ("here", "there"):
        return stem
    is_stranded = is_preposition and lacks_object and not has_gap and " a lot to " not in english
    return stem if stem and is_stranded and not verb.head.has(Feature.PASSIVE) else text


def _is_sole_recipient(pronoun: Chunk) -> bool:
    """bende-nu fiadu -> sell to us on credit"""
    has_gap = any(chunk.is_a(Category.RELATIVE, Category.QUESTION) for chunk in pronoun.iterate_backward())
    return pronoun.head.has(Feature.FIRST, Feature.SECOND) and not pronoun.after.is_nominal and not has_gap


def move_particle(verb: Chunk, text: str) -> str:
    """Return `text` without a particle that has to follow the object pronoun, as in "pick him up"."""
    stem, _, particle = text.rpartition(" ")
    if verb.head.english in SPLIT_VERBS:
        particle = verb.head.english.partition(" ")[2]
        stem = text.removesuffix(particle).strip()
    is_separable = particle in PARTICLES and verb.head.english.partition(" ")[0] not in INSEPARABLE_VERBS
    is_separable &= verb.head.english.count(" ") == 1 and verb.head.english != "pick on"
    is_separable |= is_in_class(verb.head, "clause_separable_verb")
    is_causative = verb.head.english in SPLIT_VERBS and verb.next.is_nominal
    if stem and (is_causative or (is_separable and verb.next.is_a(Category.OBJECT, Category.TONIC))):
        is_repeated = particle == "in" and verb.next.next.head.english in ("in", "into")
        verb.next.units.append(OutputUnit("" if is_repeated else particle))
        return stem
    return text
