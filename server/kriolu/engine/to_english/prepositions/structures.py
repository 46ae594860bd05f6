"""Prepositions that follow from the construction and not from one word."""

from kriolu.engine.to_english.prepositions.contexts import (
    get_verb_english,
    is_counted,
    is_human_object,
    is_place,
)
from kriolu.engine.to_english.prepositions.locations import choose_fixed_location
from kriolu.engine.to_english.prepositions.sources import (
    choose_fixed_source,
    choose_source_preposition,
    choose_superlative_domain,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
    HOLIDAYS,
    MONTHS,
    SEMANTIC_CLASSES,
    WEEKDAYS,
    is_in_class,
)
from kriolu.engine.to_english.words import Category, Feature

RESCHEDULING_VERBS = frozenset({"change", "move", "postpone", "put off", "reschedule", "bring forward", "switch"})
# After the participle of these verbs, a person after "pa" is the agent.
AGENTIVE_VERBS = frozenset({"study", "praise", "punish", "train", "blame", "forgive", "thank", "raise"})
REGION_NOUNS = SEMANTIC_CLASSES["region_noun"]
ADDRESSING_VERBS = frozenset({"tell", "write", "send", "read", "show", "say", "teach"})


def choose_fixed_use(chunk: Chunk) -> str | None:
    """Return the preposition of the constructions that override prepositions.tsv."""
    target = chunk.after
    match chunk.head.lemma:
        case "pa" if english := _choose_time_goal(chunk) or _choose_fixed_goal(chunk):
            return english
        case "pa" if english := _choose_recipient_or_margin(chunk):
            return english
        case "di":
            return choose_superlative_domain(chunk) or choose_fixed_source(chunk)
        case "na" if english := choose_fixed_location(chunk):
            return english
        case "ku" if any(word.english == "same" for word in chunk.previous.words) and is_human_object(target):
            return "as"
        case "ku" if any(word.english == "own" for word in target.words) and is_in_class(target.head, "body"):
            return "with"
        case "ku" if chunk.before.head.lemma.startswith("gasta"):
            return "on"
        case "ku" if target.head.english == "age" and target.find_word(Category.POSSESSIVE):
            return "at"
        case "na" | "pa" if target.head.english in DURATION_NOUNS - {"time"} and is_counted(target):
            return "in" if chunk.head.lemma == "na" else "for"
    return None


def _choose_fixed_goal(chunk: Chunk) -> str | None:
    governor, target = chunk.before, chunk.after
    is_agent = governor.head.english in AGENTIVE_VERBS and is_human_object(target)
    if governor.is_a(Category.PARTICIPLE) and (is_agent or is_in_class(target.head, "tradesperson", "contractor")):
        return "by"
    if any(word.lemma in ("tudu", "interu") for word in target.words) and is_in_class(governor.head, "roaming_verb"):
        return None if is_human_object(target) else "around"
    if target.head.english in DURATION_NOUNS and any(word.lemma == "interu" for word in target.words):
        return "for"
    if chunk.previous.head.english.endswith(" way") or _ends_distance(chunk):
        return "to"
    if any(word.english == "too" for word in chunk.previous.words) or " too " in governor.head.english:
        return "for"
    if governor.is_a(Category.BOUNDARY) and target.head.english in ("accent", "voice", "face", "smell", "look"):
        return "from"
    if governor.is_a(Category.NEGATION) and any(other.head.english == "from" for other in chunk.iterate_backward()):
        return "from"
    subject = governor.before.before
    is_treatment = governor.head.english in ("good", "bad") and governor.before.head.english.endswith(("be", "been"))
    if is_treatment and is_human_object(target) and subject.head.has(Feature.PERSON, Feature.FIRST, Feature.SECOND):
        return "to"
    is_likeness = governor.previous.head.english == "like" and governor.head.has(Feature.PERSON)
    return "to" if is_likeness and is_human_object(target) else None


def _choose_time_goal(chunk: Chunk) -> str | None:
    """marka pa es simana -> book for this week; txiga la pa dés óra -> arrive around ten o'clock"""
    target, verb = chunk.after, get_verb_english(chunk)
    english = target.head.english
    if english in MONTHS and verb == "expect":
        return "in"
    is_clock_time = english in ("noon", "midnight") or (target.is_a(Category.NUMBER) and target.has(Feature.TIME))
    if is_clock_time and chunk.previous.head.lemma == "la" and verb not in RESCHEDULING_VERBS:
        return "around"
    is_time = chunk.next.head.has(Feature.TIME) or chunk.next.head.english.startswith("next ")
    is_time |= english in WEEKDAYS | MONTHS or (target.is_unmodified and english in ("morning", "afternoon", "weekend"))
    is_time |= english in DURATION_NOUNS and not target.is_bare and not is_counted(target)
    return ("to" if verb in RESCHEDULING_VERBS else "for") if is_time else None


def _choose_recipient_or_margin(chunk: Chunk) -> str | None:
    """aluga kuartu pa un prufesor -> rent the room to a teacher; reprova pa un valor -> fail by a point"""
    theme, target, verb = chunk.before, chunk.after, get_verb_english(chunk)
    if verb.startswith("fail") and target.head.english in ("point", "value", "question"):
        target.set_english(target.head.english.replace("value", "point"))
        return "by"
    if " " in verb and verb.partition(" ")[0] in ADDRESSING_VERBS and theme.is_a(Category.VERB):
        return "to" if is_human_object(target) else None
    is_transfer = (
        verb in ("rent", "rent out", "give") and theme.is_a(Category.NOUN) and theme.before.is_a(Category.VERB)
    )
    if not is_transfer or not is_human_object(target):
        return None
    is_beneficiary = verb == "rent" and theme.has(Feature.INDEFINITE) and not target.has(Feature.INDEFINITE)
    return "for" if is_beneficiary else "to"


def _ends_distance(preposition: Chunk) -> bool:
    """lonji di skóla pa kaza -> far from the school to the house"""
    start = preposition.previous.previous
    return start.head.english == "far from" or (start.head.lemma == "di" and start.previous.head.english == "far")


def choose_by_structure(chunk: Chunk) -> str | None:
    choosers = {"na": _choose_location_preposition, "pa": _choose_goal_preposition, "di": choose_source_preposition}
    chooser = choosers.get(chunk.head.lemma)
    return chooser(chunk.before, chunk.after) if chooser else None


def _choose_location_preposition(governor: Chunk, target: Chunk) -> str | None:
    is_clock_time = target.is_a(Category.NUMBER) and (target.head.has(Feature.TIME) or ":" in target.head.english)
    if is_clock_time or (
        target.head.english == "house" and (target.possessor or target.find_word(Category.POSSESSIVE))
    ):
        return "at"
    if governor.head.english.startswith("add ") and not target.head.has(Feature.TIME):
        return "to"
    if target.head.english == "time" and len(target.words) > 1 and not target.find_word(Category.QUESTION):
        return "at"
    if governor.head.english == "arrive" and is_in_class(target.head, "venue", "business", "building"):
        return "in" if is_in_class(target.head, "territory") else "at"
    return "on" if target.head.has(Feature.TIME) else None


def _choose_goal_preposition(governor: Chunk, target: Chunk) -> str | None:
    is_participle = (
        governor.is_a(Category.ADJECTIVE)
        and governor.head.english.endswith(("ed", "en", "wn"))
        and len(governor.words) == 1
    )
    if governor.is_a(Category.PARTICIPLE) and is_place(target):
        return "to"
    if governor.head.english in ("schedule", "scheduled") and not is_human_object(target):
        return "for"
    if target.head.english in ("nothing", "this", "that"):
        return None
    if governor.is_a(Category.PARTICIPLE) or (is_participle and not governor.before.head.has(Feature.TEMPORARY)):
        return "by"
    is_greeting = governor.is_a(Category.PHRASE) and "thank" not in governor.head.english
    is_range_end = governor.before.head.lemma == "di" and governor.before.before.is_a(Category.BOUNDARY)
    is_route = (
        is_in_class(governor.head, "vehicle") and target.is_a(Category.NAME) and target.head.english not in HOLIDAYS
    )
    return "to" if is_greeting or is_route or is_range_end or is_place(target) else None
