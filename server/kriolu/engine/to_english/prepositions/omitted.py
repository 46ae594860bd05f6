"""The prepositions that Kriolu omits before a destination or a duration."""

from kriolu.engine.to_english.prepositions.contexts import (
    BARE_DESTINATIONS,
    CALENDAR_NAMES,
    DESTINATIONS,
    DURATIVE_VERBS,
    MEASURED_VERBS,
    find_verb,
    get_verb_english,
    is_counted,
    starts_with_verb,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
    MOTION_VERBS,
    RECURRING_NOUNS,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import Category, Feature, Word

COUNTED_PERIODS = (DURATION_NOUNS - {"time"}) | {"moment"}
COMPLEMENT_ENDS = (
    Category.NOUN,
    Category.NAME,
    Category.ADJECTIVE,
    Category.OBJECT,
    Category.TONIC,
    Category.PARTICIPLE,
)
MEASURED_IDIOM_VERBS = MEASURED_VERBS | {"be", "there", "have", "set", "put", "pay", "get", "wait", "call"}
VERTICAL_DESTINATIONS = (DESTINATIONS - {"volcano", "class"}) | {"terrace", "roof", "room", "basement", "yard"}
NON_DESTINATIONS = frozenset({"rest", "half", "part", "way"})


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
        is_state |= chunk.before.head.lemma == "sta" and chunk.before.has(Feature.PERFECT)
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
    is_passenger = verb.is_a(Category.OBJECT, Category.TONIC) or verb.head.has(Feature.PERSON)
    if verb.is_a(Category.OBJECT) and verb.previous.head.english in ("bring", "send") and not chunk.is_bare:
        return False
    if verb.is_a(Category.TONIC) and verb.previous.head.lemma == "ku":
        is_goal = chunk.is_a(Category.NAME) or head.english in DESTINATIONS
        is_goal &= not head.has(Feature.PERSON, Feature.TIME) and head.english not in CALENDAR_NAMES
        is_goal |= is_in_class(head, "visited_professional")
        return is_goal and verb.previous.previous.head.english in MOTION_VERBS and not chunk.is_subject
    if is_passenger and verb.previous.head.english in ("take", "bring", "drive", "send"):
        is_named_goal = (
            chunk.is_a(Category.NAME) and not head.has(Feature.PERSON) and head.english not in CALENDAR_NAMES
        )
        is_goal = head.english in DESTINATIONS - {"house", "place", "bed"} or is_in_class(head, "visited_professional")
        return head.has(Feature.PLACE) or is_goal or (is_named_goal and verb.previous.head.english == "take")
    is_motion = verb.is_a(Category.VERB) and verb.head.english in (*MOTION_VERBS, "arrive")
    is_motion &= verb.head.lemma != "divolve"
    is_motion |= verb.head.english in ("go down", "go up") and head.english in VERTICAL_DESTINATIONS
    is_time = chunk.has(Feature.TIME) or head.english in RECURRING_NOUNS | DURATION_NOUNS
    is_time |= chunk.has(Feature.QUANTIFIER) and not (
        head.english == "side" or is_in_class(head, "destination", "venue", "event")
    )
    is_time |= is_in_class(head, "weather_condition")
    is_human = (
        head.has(Feature.PERSON)
        and not (chunk.is_a(Category.NAME) and verb.head.english == "go")
        and not is_in_class(head, "visited_professional")
    )
    is_distance = head.english in NON_DESTINATIONS or (
        chunk.find_word(Category.NUMBER) and not is_in_class(head, "destination", "event")
    )
    is_place_noun = chunk.is_a(Category.NAME, Category.NOUN) and not is_human and not is_distance
    return is_motion and is_place_noun and not is_time and not chunk.is_subject


def _is_bare_duration(chunk: Chunk) -> bool:
    """el trabadja la dos anu -> he worked there for two years"""
    if chunk.head.english not in COUNTED_PERIODS or chunk.is_subject:
        return False
    is_governed = chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.FIXED, Category.BOUNDARY)
    is_governed |= chunk.words[0].english == "every"
    is_governed &= not chunk.before.head.english.endswith(("house", "alone", "company"))
    is_measure = chunk.next.head.english in (
        "ago",
        "later",
        "after",
        "before",
        "then",
        "late",
        "early",
        "earlier",
    ) or chunk.next.head.lemma in ("di", "lonji di")
    verb = find_verb(chunk)
    is_limited = get_verb_english(chunk) in MOTION_VERBS and any(
        word.english == "only" for word in (*chunk.previous.words, *chunk.words)
    )
    is_stay = starts_with_verb(get_verb_english(chunk), SEMANTIC_CLASSES["timed_state_verb"])
    is_stay |= " " in get_verb_english(chunk) and not starts_with_verb(get_verb_english(chunk), MEASURED_IDIOM_VERBS)
    is_stay |= chunk.previous.has(Feature.PLACE) and chunk.before.head.lemma == "sta"
    follows_complement = (
        (chunk.previous.is_a(*COMPLEMENT_ENDS, Category.FIXED) or is_limited or is_stay)
        and verb is not None
        and verb.head.english not in MEASURED_VERBS
        and not (chunk.previous.is_a(Category.OBJECT) and is_in_class(verb.head, "clause_ditransitive_verb"))
    )
    return (
        is_counted(chunk)
        and not is_governed
        and not is_measure
        and verb is not None
        and (verb.head.english.removeprefix("let it ") in DURATIVE_VERBS or follows_complement)
    )
