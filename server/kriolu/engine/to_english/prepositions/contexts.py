"""Tests on the chunks around a preposition, and the prepositions that Kriolu omits."""

from collections.abc import Collection

from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
    HOLIDAYS,
    MONTHS,
    MOTION_VERBS,
    RECURRING_NOUNS,
    WEEKDAYS,
)
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word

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
DESTINATIONS = SEMANTIC_CLASSES["destination"]
BARE_DESTINATIONS = frozenset({"home", "school", "work", "church", "bed", "prison", "jail", "class", "town", "college"})
NON_DESTINATIONS = frozenset({"rest", "half", "part", "way"})
CALENDAR_NAMES = HOLIDAYS | MONTHS | WEEKDAYS


def list_omitted_prepositions(chunk: Chunk) -> list[Chunk]:
    if _is_implied_goal(chunk):
        word = Word(Category.PREPOSITION, "to")
        _drop_destination_article(chunk)
    elif _is_destination(chunk):
        is_arrival = chunk.previous.head.english == "arrive"
        is_region = chunk.is_a(Category.NAME) or chunk.head.english in ("house", "home", "city", "town", "country")
        arrival = Word(Category.PREPOSITION, "in" if is_region else "at", "na")
        word = arrival if is_arrival else Word(Category.PREPOSITION, "for", "pa")
    elif _is_bare_duration(chunk):
        is_state = any(
            other.head.english == "live" and other.has(Feature.STATIVE) for other in chunk.iterate_backward()
        )
        word = Word(Category.PREPOSITION, "for", features=frozenset({Feature.DURATION} if is_state else ()))
    else:
        return []
    return [Chunk([word], word)]


def _is_implied_goal(chunk: Chunk) -> bool:
    """txiga skóla -> get to school; un lenbransa pa leba nha mai -> a souvenir to take to my mother"""
    verb = chunk.previous
    is_goal = chunk.head.english in DESTINATIONS - {"house"} and not chunk.is_subject
    if verb.head.lemma == "txiga" and verb.head.english == "get":
        return is_goal
    purpose = verb.previous.previous if verb.previous.is_a(Category.SUBJECT) else verb.previous
    has_fronted_object = purpose.head.lemma == "pa" and purpose.previous.has(Feature.INDEFINITE)
    has_fronted_object |= purpose.head.lemma == "pa" and chunk.head.english in ("work", "school")
    is_thing = not is_in_class(purpose.previous.head, "vehicle") and (
        not purpose.previous.head.has(Feature.PERSON) or chunk.head.english in ("work", "school")
    )
    is_final = chunk.next.is_a(Category.BOUNDARY) and (is_goal or chunk.head.has(Feature.PERSON))
    return verb.head.english == "take" and has_fronted_object and is_thing and is_final


def _drop_destination_article(chunk: Chunk) -> None:
    if chunk.head.english in BARE_DESTINATIONS and len(chunk.words) == 1:
        chunk.head = chunk.head.add_features(Feature.BARE)


def _is_destination(chunk: Chunk) -> bool:
    """bai merkadu -> go to the market"""
    verb, head = chunk.previous, chunk.head
    is_passenger = verb.is_a(Category.OBJECT) or verb.head.has(Feature.PERSON)
    if chunk.is_a(Category.NAME) and is_place(chunk) and verb.previous.head.english == "send":
        return verb.is_a(Category.OBJECT) and not chunk.is_subject
    if verb.is_a(Category.OBJECT) and verb.previous.head.english in ("bring", "send") and not chunk.is_bare:
        return False
    if verb.is_a(Category.TONIC) and verb.previous.head.lemma == "ku":
        is_goal = chunk.is_a(Category.NAME) or head.english in DESTINATIONS
        is_goal &= not head.has(Feature.PERSON, Feature.TIME) and head.english not in CALENDAR_NAMES
        is_goal |= head.english in ("doctor", "dentist", "appointment")
        return is_goal and verb.previous.previous.head.english in MOTION_VERBS and not chunk.is_subject
    if is_passenger and verb.previous.head.english in ("take", "bring", "drive", "send"):
        return chunk.head.has(Feature.PLACE) or head.english in DESTINATIONS - {"house", "place", "bed"}
    is_motion = (
        verb.is_a(Category.VERB) and verb.head.lemma != "divolve" and verb.head.english in (*MOTION_VERBS, "arrive")
    )
    is_time = chunk.has(Feature.TIME, Feature.QUANTIFIER) or head.english in RECURRING_NOUNS | DURATION_NOUNS
    is_human = (
        head.has(Feature.PERSON)
        and not (chunk.is_a(Category.NAME) and verb.head.english == "go")
        and head.english not in ("doctor", "dentist", "hairdresser", "barber")
    )
    is_distance = head.english in NON_DESTINATIONS or (
        chunk.find_word(Category.NUMBER) and head.english not in DESTINATIONS
    )
    is_place_noun = chunk.is_a(Category.NAME, Category.NOUN) and not is_human and not is_distance
    return is_motion and is_place_noun and not is_time and not chunk.is_subject


def _is_bare_duration(chunk: Chunk) -> bool:
    """el trabadja la dos anu -> he worked there for two years"""
    if chunk.head.english not in DURATION_NOUNS - {"time"} or chunk.is_subject:
        return False
    is_governed = chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.FIXED, Category.BOUNDARY)
    is_governed &= not chunk.before.head.english.endswith("house")
    is_measure = (
        chunk.next.head.english in ("ago", "later", "after", "before", "then", "late", "early", "earlier")
        or chunk.next.head.lemma == "di"
    )
    verb = find_verb(chunk)
    is_limited = get_verb_english(chunk) in MOTION_VERBS and any(
        word.english == "only" for word in (*chunk.previous.words, *chunk.words)
    )
    is_stay = get_verb_english(chunk).startswith(("stay at", "save up", "run out of", "lose power", "come to "))
    follows_complement = (
        (chunk.previous.is_a(Category.NOUN, Category.ADJECTIVE) or is_limited or is_stay)
        and verb is not None
        and verb.head.english not in MEASURED_VERBS
    )
    return (
        is_counted(chunk)
        and not is_governed
        and not is_measure
        and verb is not None
        and (verb.head.english.removeprefix("let it ") in DURATIVE_VERBS or follows_complement)
    )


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


def is_person(chunk: Chunk) -> bool:
    return chunk.is_a(Category.TONIC) or chunk.head.has(Feature.PERSON)


def is_end_of_path(preposition: Chunk) -> bool:
    """anda ti prasa -> walk to the square"""
    verb, target = find_verb(preposition), preposition.next
    is_time = target.has(Feature.TIME) or not target.is_a(Category.NOUN, Category.NAME)
    is_time |= target.head.english in CALENDAR_NAMES | RECURRING_NOUNS | {"noon", "midnight", "dawn"}
    is_time |= target.head.english == "end" and get_verb_english(preposition) not in PATH_VERBS
    is_routed = is_in_class(preposition.before.head, "route_noun") or preposition.before.head.english.endswith(" ride")
    if not is_time and (is_routed or is_in_class(target.head, "landmark")):
        return True
    if verb is None and not is_time:
        return preposition.before.before.head.lemma == "di" and target.head.english in DESTINATIONS
    return (
        verb is not None
        and not is_time
        and (
            verb.head.english in PATH_VERBS
            or (is_in_class(target.head, "building") and verb.head.english not in DURATIVE_VERBS)
            or verb.head.english.startswith("go ")
        )
    )


def is_deadline(preposition: Chunk) -> bool:
    """kaba ti sésta-fera -> finish by Friday"""
    verb = find_verb(preposition)
    is_time = preposition.is_a(Category.PREPOSITION) and not preposition.next.is_a(Category.SUBJECT)
    is_completion = (
        starts_with_verb(get_verb_english(preposition), DEADLINE_VERBS) or preposition.before.head.english == "ready"
    )
    if verb is None or not is_time or preposition.next.is_a(*VERBS):
        return False
    is_condition = any(chunk.has(Feature.CONDITIONAL) for chunk in verb.iterate_backward())
    return is_completion and (is_condition or not verb.find_word(Category.NEGATION))


def starts_with_verb(english: str, verbs: Collection[str]) -> bool:
    """Return whether `english` is in `verbs` or is an idiom that starts with one, as "pay taxes" does."""
    parts = english.split()
    return any(" ".join(parts[:end]) in verbs for end in (1, 2, len(parts)))


def get_verb_english(chunk: Chunk) -> str:
    verb = find_verb(chunk)
    return verb.head.english if verb else ""


def is_place(chunk: Chunk) -> bool:
    is_known_place = chunk.head.has(Feature.PLACE) or chunk.head.entry is not None
    is_origin = chunk.before.before.is_a(Category.COPULA)
    return (
        chunk.is_a(Category.NAME)
        and chunk.head.english not in CALENDAR_NAMES
        and not chunk.head.has(Feature.PERSON)
        and (is_known_place or is_origin)
    )


def find_verb(chunk: Chunk) -> Chunk | None:
    other = next((other for other in chunk.iterate_backward() if other.is_a(*VERBS, *CLAUSE_OPENERS)), None)
    return other if other and other.is_a(*VERBS) else None
