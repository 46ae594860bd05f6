"""Tests on the chunks around a preposition, and the prepositions that Kriolu omits."""

from kriolu.engine.to_english.chunks import Chunk
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, HOLIDAYS, MOTION_VERBS, RECURRING_NOUNS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word

DURATIVE_VERBS = SEMANTIC_CLASSES["durative_verb"]
# The duration after these verbs is their object.
MEASURED_VERBS = frozenset({"take", "give", "last", "spend", "cost", "postpone", "extend", "owe", "ask", "ask for"})
PATH_VERBS = MOTION_VERBS | {"walk", "take", "go down", "go up", "run", "swim", "drive", "follow", "continue"}
COMPLETION_VERBS = SEMANTIC_CLASSES["completion_verb"]
COMMON_DESTINATIONS = frozenset({"hospital", "airport", "school", "beach", "market", "church", "doctor", "port"})


def list_omitted_prepositions(chunk: Chunk) -> list[Chunk]:
    if _is_destination(chunk):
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


def _is_destination(chunk: Chunk) -> bool:
    """bai merkadu -> go to the market"""
    verb, head = chunk.previous, chunk.head
    is_passenger = verb.is_a(Category.OBJECT) or verb.head.has(Feature.PERSON)
    if is_passenger and verb.previous.head.english in ("take", "bring", "drive", "send"):
        return chunk.head.has(Feature.PLACE) or head.english in COMMON_DESTINATIONS
    is_motion = (
        verb.is_a(Category.VERB) and verb.head.lemma != "divolve" and verb.head.english in (*MOTION_VERBS, "arrive")
    )
    is_time = chunk.has(Feature.TIME, Feature.QUANTIFIER) or head.english in RECURRING_NOUNS | DURATION_NOUNS
    is_person = (
        head.has(Feature.PERSON)
        and not (chunk.is_a(Category.NAME) and verb.head.english == "go")
        and head.english not in ("doctor", "dentist", "hairdresser", "barber")
    )
    is_place_noun = chunk.is_a(Category.NAME, Category.NOUN) and not is_person and not chunk.find_word(Category.NUMBER)
    return is_motion and is_place_noun and not is_time and not chunk.is_subject


def _is_bare_duration(chunk: Chunk) -> bool:
    """el trabadja la dos anu -> he worked there for two years"""
    if chunk.head.english not in DURATION_NOUNS - {"time"} or chunk.is_subject:
        return False
    is_governed = chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.FIXED, Category.BOUNDARY)
    is_measure = chunk.next.head.english in ("ago", "later", "after", "before", "then") or chunk.next.head.lemma == "di"
    verb = find_verb(chunk)
    follows_complement = (
        chunk.previous.is_a(Category.NOUN, Category.ADJECTIVE)
        and verb is not None
        and verb.head.english not in MEASURED_VERBS
    )
    return (
        is_counted(chunk)
        and not is_governed
        and not is_measure
        and verb is not None
        and (verb.head.english in DURATIVE_VERBS or follows_complement)
    )


def is_counted(chunk: Chunk) -> bool:
    return chunk.find_word(Category.NUMBER) is not None or chunk.words[0].english in ("many", "few", "a", "some")


def is_end_of_path(preposition: Chunk) -> bool:
    """anda ti prasa -> walk to the square"""
    verb, target = find_verb(preposition), preposition.next
    is_time = target.has(Feature.TIME) or not target.is_a(Category.NOUN, Category.NAME)
    return (
        verb is not None
        and not is_time
        and (
            verb.head.english in PATH_VERBS
            or is_in_class(target.head, "building")
            or verb.head.english.startswith("go ")
        )
    )


def is_deadline(preposition: Chunk) -> bool:
    """kaba ti sésta-fera -> finish by Friday"""
    verb = find_verb(preposition)
    is_time = preposition.is_a(Category.PREPOSITION) and not preposition.next.is_a(Category.SUBJECT)
    is_completion = get_verb_english(preposition) in COMPLETION_VERBS or preposition.before.head.english == "ready"
    return is_time and is_completion and verb is not None and not verb.find_word(Category.NEGATION)


def get_verb_english(chunk: Chunk) -> str:
    verb = find_verb(chunk)
    return verb.head.english if verb else ""


def is_place(chunk: Chunk) -> bool:
    is_known_place = chunk.head.has(Feature.PLACE) or chunk.head.entry is not None
    is_origin = chunk.before.before.is_a(Category.COPULA)
    return (
        chunk.is_a(Category.NAME)
        and chunk.head.english not in HOLIDAYS
        and not chunk.head.has(Feature.PERSON)
        and (is_known_place or is_origin)
    )


def find_verb(chunk: Chunk) -> Chunk | None:
    other = next((other for other in chunk.iterate_backward() if other.is_a(*VERBS, *CLAUSE_OPENERS)), None)
    return other if other and other.is_a(*VERBS) else None
