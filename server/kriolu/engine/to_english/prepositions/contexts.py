"""Tests on the chunks around a preposition."""

from collections.abc import Collection

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import (
    HOLIDAYS,
    MONTHS,
    MOTION_VERBS,
    RECURRING_NOUNS,
    SEMANTIC_CLASSES,
    WEEKDAYS,
    is_in_class,
)
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature

NO_PREPOSITION = "-"
DURATIVE_VERBS = SEMANTIC_CLASSES["durative_verb"] | SEMANTIC_CLASSES["timed_activity_verb"]
# The duration after these verbs is their object.
MEASURED_VERBS = frozenset({"take", "give", "last", "spend", "cost", "postpone", "extend", "owe", "ask", "ask for"})
PATH_VERBS = MOTION_VERBS | {
    "walk",
    "take",
    "go down",
    "go up",
    "run",
    "swim",
    "drive",
    "follow",
    "continue",
    "carry",
    "bring",
    "accompany",
    "climb",
    "push",
    "fly",
}
DEADLINE_VERBS = SEMANTIC_CLASSES["completion_verb"] | SEMANTIC_CLASSES["deadline_verb"]
COMPLETED_STATES = frozenset({"ready", "finished", "done", "paid", "fixed", "ironed", "washed", "signed", "back"})
DESTINATIONS = SEMANTIC_CLASSES["destination"]
BARE_DESTINATIONS = frozenset({"home", "school", "work", "church", "bed", "prison", "jail", "class", "town", "college"})
CALENDAR_NAMES = HOLIDAYS | MONTHS | WEEKDAYS


def is_counted(chunk: Chunk) -> bool:
    quantity = chunk.words[0].english.rpartition(" ")[2]
    return chunk.find_word(Category.NUMBER) is not None or quantity in ("many", "few", "a", "an", "some", "several")


def is_amount(chunk: Chunk) -> bool:
    """pa oitu milhon; pa ménus; pa sen skudu"""
    is_price = chunk.is_a(Category.NUMBER) and not chunk.has(Feature.TIME) and not chunk.head.copied_unit
    return (
        is_price
        or chunk.head.english in ("less", "more", "less than", "more than", "half")
        or is_in_class(chunk.head, "money")
    )


def is_human_object(chunk: Chunk) -> bool:
    return chunk.is_a(Category.TONIC) or chunk.head.has(Feature.PERSON) or chunk.head.english.startswith("all of ")


def is_end_of_path(preposition: Chunk) -> bool:
    """anda ti prasa -> walk to the square"""
    verb, target = find_verb(preposition), preposition.next
    if target.next.is_a(*VERBS) and target.next.next.is_a(Category.BOUNDARY):
        return False
    is_time = target.has(Feature.TIME) or not target.is_a(Category.NOUN, Category.NAME)
    is_time |= target.head.english in CALENDAR_NAMES | RECURRING_NOUNS | {"noon", "midnight", "dawn"}
    is_time |= target.head.english == "end" and get_verb_english(preposition) not in PATH_VERBS
    is_routed = is_in_class(preposition.before.head, "route_noun") or preposition.before.head.english.endswith(" ride")
    if not is_time and (is_routed or is_in_class(target.head, "landmark")):
        return True
    if not is_time and is_place(target):
        return verb is None or verb.head.english not in DURATIVE_VERBS - PATH_VERBS
    if verb is None and not is_time:
        return preposition.before.before.head.lemma == "di" and target.head.english in DESTINATIONS
    return (
        verb is not None
        and not is_time
        and (
            verb.head.english in PATH_VERBS
            or (is_in_class(target.head, "building", "venue") and verb.head.english not in DURATIVE_VERBS)
            or verb.head.english.startswith(("go ", "walk "))
        )
    )


def is_deadline(preposition: Chunk) -> bool:
    """kaba ti sésta-fera -> finish by Friday"""
    verb = find_verb(preposition)
    is_time = preposition.is_a(Category.PREPOSITION) and not preposition.next.is_a(Category.SUBJECT)
    is_completion = (
        starts_with_verb(get_verb_english(preposition), DEADLINE_VERBS)
        or preposition.before.head.english in COMPLETED_STATES
    )
    is_range_end = preposition.previous.previous.head.lemma in ("di", "desdi") and preposition.previous.has(
        Feature.TIME
    )
    if verb is None or not is_time or is_range_end or preposition.next.is_a(*VERBS):
        return False
    is_completion |= verb.head.lemma == "sai" and (
        verb.head.english == "leave" or verb.previous.head.english in ("have to", "must", "need")
    )
    is_completion &= preposition.next.head.english != "end" or preposition.next.has_complement
    is_condition = any(chunk.has(Feature.CONDITIONAL) for chunk in verb.iterate_backward())
    is_negated = verb.find_word(Category.NEGATION) is not None
    is_completion |= is_condition and is_negated and not starts_with_verb(verb.head.english, DURATIVE_VERBS - {"rain"})
    return is_completion and (is_condition or not is_negated)


def starts_with_verb(english: str, verbs: Collection[str]) -> bool:
    """Return whether `english` is in `verbs` or is an idiom that starts with one, as "pay taxes" does."""
    parts = english.split()
    return any(" ".join(parts[:end]) in verbs for end in (1, 2, len(parts)))


def get_verb_english(chunk: Chunk) -> str:
    verb = find_verb(chunk)
    return verb.head.english if verb else ""


def is_place(chunk: Chunk) -> bool:
    is_known_place = chunk.head.has(Feature.PLACE) or chunk.head.entry is not None
    is_origin = chunk.before.before.is_a(Category.COPULA) and chunk.before.head.lemma != "pa"
    return (
        chunk.is_a(Category.NAME)
        and chunk.head.english not in CALENDAR_NAMES
        and not chunk.head.has(Feature.PERSON)
        and (is_known_place or is_origin)
    )


def find_verb(chunk: Chunk) -> Chunk | None:
    other = next((other for other in chunk.iterate_backward() if other.is_a(*VERBS, *CLAUSE_OPENERS)), None)
    return other if other and other.is_a(*VERBS) else None


def find_questioned_verb(preposition: Chunk) -> Chunk | None:
    """pa kal pórta ki nu debe bai? -> "bai", the last verb"""
    verbs = [chunk for chunk in preposition.iterate_forward() if chunk.is_a(Category.VERB)]
    is_asked = preposition.after.is_a(Category.NOUN) or preposition.after.head.english == "who"
    return verbs[-1] if verbs and is_asked and preposition.before.is_a(Category.BOUNDARY) else None
