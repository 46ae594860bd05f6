"""Prepositions that follow from the construction and not from one word."""

from dataclasses import replace

from kriolu.engine.to_english.inflection import get_head_noun
from kriolu.engine.to_english.prepositions.contexts import (
    get_verb_english,
    is_counted,
    is_human_object,
    is_place,
)
from kriolu.engine.to_english.prepositions.locations import choose_fixed_location
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
    HOLIDAYS,
    MONTHS,
    WEEKDAYS,
    is_in_class,
)
from kriolu.engine.to_english.words import Category, Feature

NO_PREPOSITION = "-"
RESCHEDULING_VERBS = frozenset({"change", "move", "postpone", "put off"})
# After the participle of these verbs, a person after "pa" is the agent.
AGENTIVE_VERBS = frozenset({"study", "praise", "punish", "train", "blame", "forgive", "thank", "raise"})
ADDRESSING_VERBS = frozenset({"tell", "write", "send", "read", "show", "say", "teach"})
MEASURED_NOUNS = frozenset({"warranty", "difference", "salary", "rent", "experience", "notice"})
REGION_NOUNS = frozenset(
    {
        "world",
        "city",
        "town",
        "country",
        "class",
        "family",
        "house",
        "school",
        "village",
        "neighborhood",
        "team",
        "group",
        "market",
        "area",
    }
)


def choose_fixed_use(chunk: Chunk) -> str | None:
    """Return the preposition of the constructions that override prepositions.tsv."""
    target = chunk.after
    match chunk.head.lemma:
        case "pa" if english := _choose_fixed_goal(chunk) or _choose_recipient_or_margin(chunk):
            return english
        case "di":
            return _choose_superlative_domain(chunk) or _choose_fixed_source(chunk)
        case "na" if english := choose_fixed_location(chunk):
            return english
        case "ku" if target.head.english == "age" and target.find_word(Category.POSSESSIVE):
            return "at"
        case "na" | "pa" if target.head.english in DURATION_NOUNS - {"time"} and is_counted(target):
            return "in" if chunk.head.lemma == "na" else "for"
    return None


def _choose_superlative_domain(chunk: Chunk) -> str | None:
    """más altu di turma -> the tallest in the class"""
    domain = chunk.after.head
    if not _has_degree_marker(chunk.before):
        return None
    if domain.english in ("island", "street", "team"):
        return "on"
    return "in" if domain.english in REGION_NOUNS else "at" if is_in_class(domain, "event") else None


def _choose_fixed_source(chunk: Chunk) -> str | None:
    governor, target = chunk.before.head, chunk.after
    if governor.english == "island" and target.is_a(Category.NAME):
        return "of"
    if governor.english in ("idea", "notion") and target.find_word(Category.QUESTION):
        return NO_PREPOSITION
    if governor.english == "leave" and target.find_word(Category.QUESTION):
        return "from"
    if _is_range_start(target):
        end = _find_range_end(target)
        end.set_english("to")
        if target.is_a(Category.NOUN) and target.is_bare and target.head.english == end.next.head.english:
            target.head = target.head.add_features(Feature.BARE)
            end.next.head = end.next.head.add_features(Feature.BARE)
        return "from"
    if governor.lemma == "e" and target.head.english in DURATION_NOUNS and is_counted(target):
        return NO_PREPOSITION
    if governor.english in DURATION_NOUNS and target.head.english in MEASURED_NOUNS:
        target.head = target.head.add_features(Feature.BARE)
        return "of"
    if _is_attributive_place(chunk):
        return NO_PREPOSITION
    return None


def _choose_fixed_goal(chunk: Chunk) -> str | None:
    governor, target = chunk.before, chunk.after
    if governor.is_a(Category.PARTICIPLE) and governor.head.english in AGENTIVE_VERBS and is_human_object(target):
        return "by"
    if target.head.english in MONTHS and get_verb_english(chunk) == "expect":
        return "in"
    if chunk.next.head.has(Feature.TIME) or target.head.english in WEEKDAYS | MONTHS:
        return "to" if get_verb_english(chunk) in RESCHEDULING_VERBS else "for"
    if any(word.lemma in ("tudu", "interu") for word in target.words) and is_in_class(governor.head, "roaming_verb"):
        return None if is_human_object(target) else "around"
    if chunk.previous.head.english.endswith(" way") or _ends_distance(chunk):
        return "to"
    if any(word.english == "too" for word in chunk.previous.words) or " too " in governor.head.english:
        return "for"
    if governor.is_a(Category.BOUNDARY) and target.head.english in ("accent", "voice", "face", "smell", "look"):
        return "from"
    if governor.is_a(Category.NEGATION) and any(other.head.english == "from" for other in chunk.iterate_backward()):
        return "from"
    subject = governor.before.before
    is_treatment = governor.head.english in ("good", "bad") and governor.before.is_a(Category.COPULA)
    if is_treatment and is_human_object(target) and subject.head.has(Feature.PERSON, Feature.FIRST, Feature.SECOND):
        return "to"
    is_likeness = governor.previous.head.english == "like" and governor.head.has(Feature.PERSON)
    return "to" if is_likeness and is_human_object(target) else None


def _choose_recipient_or_margin(chunk: Chunk) -> str | None:
    """aluga kuartu pa un prufesor -> rent the room to a teacher; reprova pa un valor -> fail by a point"""
    theme, target, verb = chunk.before, chunk.after, get_verb_english(chunk)
    if verb.startswith("fail") and target.head.english in ("point", "value"):
        target.set_english("point")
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


def _has_degree_marker(chunk: Chunk) -> bool:
    return (
        chunk.has(Feature.COMPARATIVE)
        or chunk.head.english.startswith(("best ", "worst "))
        or any(word.english == "more" and word.is_a(Category.DEGREE) for word in chunk.words)
    )


def _is_attributive_place(preposition: Chunk) -> bool:
    """lójas di li -> the stores here"""
    is_deictic = preposition.next.head.english in ("here", "there") and preposition.next.next.is_a(Category.BOUNDARY)
    is_source = get_verb_english(preposition) in ("see", "take", "take out", "remove", "move", "bring")
    return is_deictic and not is_source and is_in_class(preposition.previous.head, "business", "venue")


def _find_range_end(start: Chunk) -> Chunk:
    return start.next.next if start.next.is_a(Category.NUMBER, Category.FIXED) else start.after


def _is_range_start(start: Chunk) -> bool:
    """di dés ti vinti -> from ten to twenty"""
    end = _find_range_end(start)
    is_parallel = end.after.head.category is start.head.category or end.next.head.english in ("noon", "midnight")
    is_range = end.head.lemma in ("pa", "ti", "a") and is_parallel
    is_correlative = end.next.head.english in ("another", start.head.english) and start.is_a(Category.NOUN)
    if is_correlative and end.head.lemma == "pa":
        return True
    is_range |= end.head.lemma == "ti" and start.is_a(Category.NUMBER) and bool(end.next.find_word(Category.NUMBER))
    return is_range and (start.is_a(Category.NUMBER, Category.NAME) or start.next.is_a(Category.NUMBER))


def choose_by_structure(chunk: Chunk) -> str | None:
    choosers = {"na": _choose_location_preposition, "pa": _choose_goal_preposition, "di": _choose_source_preposition}
    chooser = choosers.get(chunk.head.lemma)
    return chooser(chunk.before, chunk.after) if chooser else None


def _choose_location_preposition(_governor: Chunk, target: Chunk) -> str | None:
    is_clock_time = target.is_a(Category.NUMBER) and (target.head.has(Feature.TIME) or ":" in target.head.english)
    if is_clock_time or (
        target.head.english == "house" and (target.possessor or target.find_word(Category.POSSESSIVE))
    ):
        return "at"
    if target.head.english == "time" and len(target.words) > 1 and not target.find_word(Category.QUESTION):
        return "at"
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
    if governor.is_a(Category.PARTICIPLE) or (is_participle and not governor.before.head.has(Feature.TEMPORARY)):
        return "by"
    is_greeting = governor.is_a(Category.PHRASE) and "thank" not in governor.head.english
    is_range_end = governor.before.head.lemma == "di" and governor.before.before.is_a(Category.BOUNDARY)
    is_route = (
        is_in_class(governor.head, "vehicle") and target.is_a(Category.NAME) and target.head.english not in HOLIDAYS
    )
    return "to" if is_greeting or is_route or is_range_end or is_place(target) else None


def _choose_source_preposition(governor: Chunk, target: Chunk) -> str | None:
    if governor.head.english in ("road", "way", "path") and is_place(target):
        return "to"
    if governor.head.english == "job" and target.is_a(Category.VERB):
        return NO_PREPOSITION
    if target.is_a(Category.VERB) and get_verb_english(target) in ("hurt", "ache"):
        return "from"
    if governor.head.has(Feature.PERSON) and is_in_class(target.head, "clothing"):
        return "in"
    if target.head.english in ("color", "size") and target.find_word(Category.QUESTION):
        return NO_PREPOSITION
    if governor.head.lemma == "e" and governor.next.next is target and _is_material(target):
        target.head = target.head.add_features(Feature.BARE)
        return "made of"
    if governor.before.head.lemma == "a" and governor.before.before.is_a(Category.COPULA) and governor.is_nominal:
        governor.before.is_hidden = True
        return "from"
    end = _find_range_end(target)
    is_origin = governor.is_a(Category.COPULA, Category.BOUNDARY) and (
        is_place(target) or (target.find_word(Category.POSSESSIVE) is not None and not target.head.has(Feature.PERSON))
    )
    is_origin |= governor.is_a(Category.BOUNDARY) and (
        end.head.lemma in ("pa", "ti") or (end.is_a(Category.SUBJECT) and not is_human_object(target))
    )
    is_origin |= governor.is_a(Category.NOUN) and _names_origin(governor, target)
    if _has_degree_marker(governor) and is_place(target):
        return "in"
    return "from" if is_origin or (target.find_word(Category.QUESTION) and target.head.english != "what") else None


def _is_material(chunk: Chunk) -> bool:
    return chunk.head.has(Feature.MASS) or (chunk.is_bare and is_in_class(chunk.head, "material", "building_material"))


def _names_origin(noun: Chunk, target: Chunk) -> bool:
    """vinhu di Fogo -> wine from Fogo; un kantor di nos vila -> a singer from our town"""
    is_region = is_place(target) or target.head.english in ("town", "village", "island", "neighborhood", "country")
    product = replace(noun.head, english=get_head_noun(noun.head.english))
    return is_region and (
        is_in_class(product, "food", "drink") or (noun.head.has(Feature.PERSON) and noun.has(Feature.INDEFINITE))
    )
