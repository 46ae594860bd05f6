"""Choose the English preposition for "na", "pa", "di" and "ku", and supply the ones that Kriolu omits."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from kriolu.engine.to_english.chunks import Chunk, link_chunks
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.preposition_contexts import (
    find_verb,
    get_verb_english,
    is_counted,
    is_deadline,
    is_end_of_path,
    is_place,
    list_omitted_prepositions,
)
from kriolu.engine.to_english.semantic_classes import is_in_class
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
    HOLIDAYS,
    MONTHS,
    MOTION_VERBS,
    RECURRING_NOUNS,
    WEEKDAYS,
)
from kriolu.engine.to_english.words import VERBS, Category, Feature, read_grammar_rows

NO_PREPOSITION = "-"
CANDIDATES = {"na": ("in", "on", "at"), "pa": ("for", "to"), "di": ("of", "from"), "ku": ("with",)}
# The share of a governor's occurrences that a preposition must follow to replace the default one.
MIN_GOVERNED_SHARE = 0.12
RESCHEDULING_VERBS = frozenset({"change", "move", "postpone", "put off"})
ROUTE_NOUNS = frozenset({"flight", "road", "street", "corner", "way"})
REGION_NOUNS = frozenset({"world", "city", "town", "country", "class", "family"})
BARE_DESTINATIONS = frozenset({"home", "school", "work", "church", "bed", "prison", "jail", "class", "town", "college"})


class Trigger(StrEnum):
    GOVERNOR = auto()  # The word right before the preposition.
    OBJECT = auto()
    VERB = auto()  # The clause's verb, at any distance.


@dataclass(frozen=True, slots=True)
class PrepositionRule:
    english: str
    omits_article: bool


class PrepositionChooser:
    def __init__(self, model: EnglishModel) -> None:
        self._model = model
        self._rules: dict[tuple[str, Trigger, str], PrepositionRule] = {}
        for row in read_grammar_rows("prepositions.tsv", ("kriolu", "trigger", "words", "english", "article")):
            for word in row.get_list("words"):
                key = (row.get_required("kriolu"), row.get_choice("trigger", Trigger), word)
                self._rules[key] = PrepositionRule(row.get_required("english"), row["article"] == "none")

    def choose_prepositions(self, chunks: Sequence[Chunk]) -> list[Chunk]:
        result = link_chunks([each for chunk in chunks for each in (*list_omitted_prepositions(chunk), chunk)])
        for chunk in result:
            _adjust_minor_preposition(chunk)
            candidates = CANDIDATES.get(chunk.head.lemma, ()) if chunk.is_a(Category.PREPOSITION) else ()
            is_clausal = chunk.after.is_a(Category.SUBJECT) and chunk.after.after.is_a(Category.VERB)
            if candidates and chunk.head.english == candidates[0] and not chunk.is_hidden and not is_clausal:
                _convert_house_to_home(chunk)
                english = (
                    _choose_fixed_use(chunk)
                    or self._choose_by_governor(chunk)
                    or self._choose_by_verb_or_object(chunk)
                    or _choose_by_structure(chunk)
                    or self._choose_by_counts(chunk)
                )
                _set_preposition(chunk, english)
        return result

    def _choose_by_governor(self, chunk: Chunk) -> str | None:
        lemma, governor, target = chunk.head.lemma, chunk.before, chunk.after
        if target.is_a(Category.QUESTION) and governor.is_a(Category.BOUNDARY):
            governor = next((other for other in chunk.iterate_forward() if other.is_a(*VERBS)), governor)
        rule = self._rules.get((lemma, Trigger.GOVERNOR, governor.head.english))
        is_person = target.head.has(Feature.PERSON, Feature.SECOND)
        is_manner = lemma == "ku" and target.is_a(Category.NOUN) and target.is_bare and not is_person
        may_take_object = not governor.is_a(Category.NOUN if lemma == "ku" else Category.PARTICIPLE)
        if (
            rule is None
            or (is_manner and rule.english == "to")
            or (rule.english == NO_PREPOSITION and not may_take_object)
        ):
            return None
        return "to" if governor.is_a(Category.PHRASE) and is_person and rule.english == "on" else rule.english

    def _choose_by_verb_or_object(self, chunk: Chunk) -> str | None:
        lemma, verb, target = chunk.head.lemma, find_verb(chunk), chunk.after
        verb_rule = (
            self._rules.get((lemma, Trigger.VERB, verb.head.english)) if verb and _may_modify_verb(chunk) else None
        )
        object_rule = self._rules.get((lemma, Trigger.OBJECT, target.head.english.lower()))
        if (lemma == "di" and not _may_be_adverbial(chunk, object_rule)) or (lemma == "pa" and not target.is_bare):
            object_rule = None
        is_route = is_in_class(target.head, "vehicle") or target.head.english in ROUTE_NOUNS
        if verb_rule and not (object_rule and (lemma != "na" or is_route)):
            return verb_rule.english
        if object_rule and object_rule.omits_article and len(target.words) == 1 and target.next.head.lemma != "di":
            target.head = target.head.add_features(Feature.BARE)
        return object_rule.english if object_rule else None

    def _choose_by_counts(self, chunk: Chunk) -> str:
        lemma, governor, candidates = chunk.head.lemma, chunk.before, CANDIDATES[chunk.head.lemma]
        example = self._model.noun_usage.choose_preposition(candidates, chunk.after.head.english.lower())
        if lemma == "na" and example:
            return example
        # After a verb or noun, the counts for "to" are mostly infinitives.
        governors = (Category.ADJECTIVE,) if lemma == "pa" else (*VERBS, Category.ADJECTIVE, Category.NOUN)
        if not governor.is_a(*governors) or governor.is_a(Category.COPULA):
            return candidates[0]
        english = governor.head.english
        forms = [english, inflect_verb(english, "VBN")] if governor.is_a(*VERBS) else [english]
        shares = [max(self._model.get_successor_share(form, candidate) for form in forms) for candidate in candidates]
        is_governed = max(shares) > max(MIN_GOVERNED_SHARE, 2 * shares[0])
        return candidates[shares.index(max(shares)) if is_governed else 0]


def _adjust_minor_preposition(chunk: Chunk) -> None:
    target = chunk.after.head
    match chunk.head.lemma:
        case "ti" if is_end_of_path(chunk):
            _set_preposition(chunk, "to")
        case "ti" if is_deadline(chunk):
            chunk.set_english("by")
        case "riba di" if is_in_class(target, "business") and target.english != "house":
            chunk.set_english("above")
        case "sima" if chunk.before.head.english == "work" and target.has(Feature.PERSON):
            chunk.set_english("as")


def _choose_fixed_use(chunk: Chunk) -> str | None:
    """Return the preposition of the constructions that override prepositions.tsv."""
    governor, target = chunk.before.head, chunk.after
    match chunk.head.lemma:
        case "pa" if chunk.next.head.has(Feature.TIME) or target.head.english in WEEKDAYS | MONTHS:
            return "to" if get_verb_english(chunk) in RESCHEDULING_VERBS else "for"
        case "pa" if chunk.previous.head.english.endswith(" way"):
            return "to"
        case "di" if governor.english == "leave" and target.find_word(Category.QUESTION):
            return "from"
        case "di" if _is_range_start(target):
            _find_range_end(target).set_english("to")
            return "from"
        case "na" if target.head.english == "table" and _is_seated(chunk.before):
            return "at"
        case "na" if governor.lemma == "txiga" and governor.english == "get":
            return "to"
        case "na" if target.head.english in DURATION_NOUNS - {"time"} and is_counted(target):
            return "in"
    return None


def _is_seated(verb: Chunk) -> bool:
    subject = verb.before.head
    is_person = subject.has(Feature.PERSON, Feature.FIRST, Feature.SECOND) or subject.english.startswith("all of")
    return verb.head.english in ("sit", "sit down", "eat") or (verb.is_a(Category.COPULA) and is_person)


def _find_range_end(start: Chunk) -> Chunk:
    return start.next.next if start.next.is_a(Category.NUMBER, Category.FIXED) else start.after


def _is_range_start(start: Chunk) -> bool:
    """di dés ti vinti -> from ten to twenty"""
    end = _find_range_end(start)
    is_range = end.head.lemma in ("pa", "ti", "a") and end.after.head.category is start.head.category
    return is_range and (start.is_a(Category.NUMBER, Category.NAME) or start.next.is_a(Category.NUMBER))


def _choose_by_structure(chunk: Chunk) -> str | None:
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
    if governor.head.has(Feature.PERSON) and is_in_class(target.head, "clothing"):
        return "in"
    if target.head.english in ("color", "size") and target.find_word(Category.QUESTION):
        return NO_PREPOSITION
    if governor.head.lemma == "e" and governor.next.next is target and target.head.has(Feature.MASS):
        return "made of"
    if governor.before.head.lemma == "a" and governor.before.before.is_a(Category.COPULA) and governor.is_nominal:
        governor.before.is_hidden = True
        return "from"
    if governor.has(Feature.COMPARATIVE) and target.head.english in REGION_NOUNS:
        return "in"
    end = _find_range_end(target)
    is_origin = governor.is_a(Category.COPULA, Category.BOUNDARY) and (
        is_place(target) or (target.find_word(Category.POSSESSIVE) is not None and not target.head.has(Feature.PERSON))
    )
    is_origin |= governor.is_a(Category.BOUNDARY) and end.head.lemma in ("pa", "ti")
    is_origin |= governor.is_a(Category.NOUN) and _names_origin(governor, target)
    if governor.has(Feature.COMPARATIVE) and is_place(target):
        return "in"
    return "from" if is_origin or (target.find_word(Category.QUESTION) and target.head.english != "what") else None


def _names_origin(noun: Chunk, target: Chunk) -> bool:
    """vinhu di Fogo -> wine from Fogo; un kantor di nos vila -> a singer from our town"""
    is_region = is_place(target) or target.head.english in ("town", "village", "island", "neighborhood", "country")
    return is_region and (
        is_in_class(noun.head, "food", "drink") or (noun.head.has(Feature.PERSON) and noun.has(Feature.INDEFINITE))
    )


def _may_modify_verb(preposition: Chunk) -> bool:
    governor, target = preposition.before, preposition.after
    match preposition.head.lemma:
        case "di":
            return not governor.is_a(Category.NOUN, Category.NAME) or is_place(target)
        case "na":
            is_time = (
                target.head.english in MONTHS | RECURRING_NOUNS | HOLIDAYS
                or target.is_a(Category.NUMBER)
                or target.head.english in ("vacation", "holiday")
            )
            return governor.is_a(*VERBS) and not is_time
    has_goal = governor.is_nominal and (governor.before.head.english == "to" or governor.before.is_nominal)
    return not has_goal


def _may_be_adverbial(preposition: Chunk, rule: PrepositionRule | None) -> bool:
    """bai di karu -> go by car, but txabi di karu -> the key of the car"""
    if rule is None or preposition.after.find_word(Category.DETERMINER, Category.POSSESSIVE):
        return False
    verb = find_verb(preposition)
    is_travel = verb is not None and verb.head.english in MOTION_VERBS
    return rule.english not in ("by", "on") or is_travel or not preposition.before.is_a(Category.NOUN)


def _convert_house_to_home(preposition: Chunk) -> None:
    target = preposition.after
    is_unmodified = len(target.words) == 1 and not target.modifiers and not target.possessor
    is_attribute = preposition.head.lemma == "di" and preposition.before.is_a(Category.NOUN)
    if target.head.lemma == "kaza":
        is_home = is_unmodified and target.next.head.lemma != "di" and not is_attribute
        target.set_english("home" if is_home else "house")


def _set_preposition(chunk: Chunk, english: str) -> None:
    target = chunk.next
    is_place_adverb = target.is_a(Category.ADVERB) and target.head.has(Feature.PLACE)
    english = "from" if is_place_adverb and chunk.head.lemma == "di" else english
    is_bare = len(target.words) == 1 and not target.possessor and target.next.head.lemma != "di"
    if english in ("to", "from", NO_PREPOSITION) and is_bare and target.head.english in BARE_DESTINATIONS:
        target.head = target.head.add_features(Feature.BARE)
    is_homeward = target.head.english == "home" and (english == "to" or chunk.before.head.english == "arrive")
    is_repeated = chunk.previous.is_a(Category.VERB) and chunk.previous.head.english.endswith(f" {english}")
    english = "to" if is_repeated and english == "in" else english
    chunk.is_hidden = english == NO_PREPOSITION or is_homeward or (is_place_adverb and english != "from")
    chunk.set_english(english)
