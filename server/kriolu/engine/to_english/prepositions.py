"""Choose the English preposition for "na", "pa", "di" and "ku", and supply the ones that Kriolu omits."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from kriolu.engine.to_english.chunks import Chunk, link_chunks
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, MONTHS, MOTION_VERBS, RECURRING_NOUNS, WEEKDAYS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word, read_grammar_rows

NO_PREPOSITION = "-"
CANDIDATES = {"na": ("in", "on", "at"), "pa": ("for", "to"), "di": ("of", "from"), "ku": ("with",)}
# The share of a governor's occurrences that a preposition must follow to replace the default one.
MIN_GOVERNED_SHARE = 0.12
DURATIVE_VERBS = frozenset(
    {"work", "stay", "live", "walk", "wait", "sleep", "study", "talk", "fight", "rain", "play", "travel", "dance"}
)
PATH_VERBS = MOTION_VERBS | {"walk", "take", "go down", "go up", "run", "swim", "drive", "follow", "continue"}
RESCHEDULING_VERBS = frozenset({"change", "move", "postpone", "put off"})
COMPLETION_VERBS = frozenset({"finish", "deliver", "hand in", "pay", "send", "return", "come back", "answer", "decide"})
VEHICLE_NOUNS = frozenset({"plane", "airplane", "flight", "boat", "bus", "ship", "train", "ferry"})
REGION_NOUNS = frozenset({"world", "city", "town", "country", "class", "family"})
COMMON_DESTINATIONS = frozenset({"hospital", "airport", "school", "beach", "market", "church", "doctor", "port"})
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
        result = link_chunks([each for chunk in chunks for each in (*_list_omitted_prepositions(chunk), chunk)])
        for chunk in result:
            if chunk.head.lemma == "ti" and _is_end_of_path(chunk):
                _set_preposition(chunk, "to")
            elif chunk.head.lemma == "ti" and _is_deadline(chunk):
                chunk.set_english("by")
            candidates = CANDIDATES.get(chunk.head.lemma, ()) if chunk.is_a(Category.PREPOSITION) else ()
            is_clausal = chunk.after.is_a(Category.SUBJECT) and chunk.after.after.is_a(Category.VERB)
            if candidates and chunk.head.english == candidates[0] and not chunk.is_hidden and not is_clausal:
                _convert_house_to_home(chunk)
                english = self._choose_by_rule(chunk) or _choose_by_structure(chunk) or self._choose_by_counts(chunk)
                _set_preposition(chunk, english)
        return result

    def _choose_by_rule(self, chunk: Chunk) -> str | None:
        lemma, governor, target = chunk.head.lemma, chunk.before, chunk.after
        if lemma == "pa" and (chunk.next.head.has(Feature.TIME) or target.head.english in WEEKDAYS | MONTHS):
            return "to" if _get_verb_english(chunk) in RESCHEDULING_VERBS else "for"
        if target.is_a(Category.QUESTION):
            governor = next((other for other in chunk.iterate_forward() if other.is_a(*VERBS)), governor)
        elif lemma == "pa" and chunk.previous.head.english.endswith(" way"):
            return "to"
        governor_rule = self._rules.get((lemma, Trigger.GOVERNOR, governor.head.english))
        is_manner = (
            lemma == "ku" and target.is_a(Category.NOUN) and target.is_bare and not target.head.has(Feature.PERSON)
        )
        if governor_rule and not (is_manner and governor_rule.english == "to"):
            is_recipient = governor.is_a(Category.PHRASE) and target.head.has(Feature.PERSON)
            return "to" if is_recipient and governor_rule.english == "on" else governor_rule.english
        verb = _find_verb(chunk)
        verb_rule = (
            self._rules.get((lemma, Trigger.VERB, verb.head.english)) if verb and _may_modify_verb(chunk) else None
        )
        object_rule = self._rules.get((lemma, Trigger.OBJECT, target.head.english.lower()))
        if lemma == "di" and not _may_be_adverbial(chunk, object_rule):
            object_rule = None
        if lemma == "na" and target.head.english in DURATION_NOUNS and _is_counted(target):
            return "in"
        is_vehicle = lemma == "na" and target.head.english in VEHICLE_NOUNS
        if verb_rule and not ((lemma == "di" or is_vehicle) and object_rule):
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
    return "on" if target.head.has(Feature.TIME) else None


def _choose_goal_preposition(governor: Chunk, target: Chunk) -> str | None:
    is_participle = (
        governor.is_a(Category.ADJECTIVE) and governor.head.lemma.endswith("du") and len(governor.words) == 1
    )
    if governor.is_a(Category.PARTICIPLE) or (is_participle and not governor.before.head.has(Feature.TEMPORARY)):
        return "by"
    is_greeting = governor.is_a(Category.PHRASE) and "thank" not in governor.head.english
    return "to" if is_greeting or _is_place(target) or governor.head.english.endswith(" way") else None


def _choose_source_preposition(governor: Chunk, target: Chunk) -> str | None:
    if governor.head.lemma == "e" and governor.next.next is target and target.head.has(Feature.MASS):
        return "made of"
    if governor.before.head.lemma == "a" and governor.before.before.is_a(Category.COPULA) and governor.is_nominal:
        governor.before.is_hidden = True
        return "from"
    if governor.has(Feature.COMPARATIVE) and target.head.english in REGION_NOUNS:
        return "in"
    end = target.next.next if target.next.is_a(Category.NUMBER) else target.after
    is_range = end.head.lemma in ("pa", "ti", "a") and end.after.head.category is target.head.category
    if is_range and (target.is_a(Category.NUMBER, Category.NAME) or target.next.is_a(Category.NUMBER)):
        end.set_english("to")
        return "from"
    is_origin = governor.is_a(Category.COPULA, Category.BOUNDARY) and (
        _is_place(target) or (target.find_word(Category.POSSESSIVE) and not target.head.has(Feature.PERSON))
    )
    return "from" if is_origin or target.find_word(Category.QUESTION) else None


def _may_modify_verb(preposition: Chunk) -> bool:
    governor, target = preposition.before, preposition.after
    match preposition.head.lemma:
        case "di":
            return not governor.is_a(Category.NOUN, Category.NAME) or _is_place(target)
        case "na":
            is_time = (
                target.head.english in MONTHS | RECURRING_NOUNS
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
    verb = _find_verb(preposition)
    is_travel = verb is not None and verb.head.english in MOTION_VERBS
    return rule.english != "by" or is_travel or not preposition.before.is_a(Category.NOUN)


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
    chunk.is_hidden = english == NO_PREPOSITION or is_homeward or (is_place_adverb and english != "from")
    chunk.set_english(english)


def _list_omitted_prepositions(chunk: Chunk) -> list[Chunk]:
    if _is_destination(chunk):
        is_arrival = chunk.previous.head.english == "arrive"
        word = Word(Category.PREPOSITION, "in", "na") if is_arrival else Word(Category.PREPOSITION, "for", "pa")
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
    if verb.is_a(Category.OBJECT) and verb.previous.head.english in ("take", "bring", "drive"):
        return chunk.head.has(Feature.PLACE) or head.english in COMMON_DESTINATIONS
    is_motion = verb.is_a(Category.VERB) and verb.head.english in (*MOTION_VERBS, "arrive")
    is_time = chunk.has(Feature.TIME, Feature.QUANTIFIER) or head.english in RECURRING_NOUNS | DURATION_NOUNS
    is_person = head.has(Feature.PERSON) and head.english not in ("doctor", "dentist", "hairdresser", "barber")
    is_place = chunk.is_a(Category.NAME, Category.NOUN) and not is_person and not chunk.find_word(Category.NUMBER)
    return is_motion and is_place and not is_time and not chunk.is_subject


def _is_bare_duration(chunk: Chunk) -> bool:
    """el trabadja la dos anu -> he worked there for two years"""
    if chunk.head.english not in DURATION_NOUNS - {"time"} or chunk.is_subject:
        return False
    is_governed = chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.FIXED, Category.BOUNDARY)
    is_measure = chunk.next.head.english in ("ago", "later", "after", "before", "then") or chunk.next.head.lemma == "di"
    verb = _find_verb(chunk)
    return (
        _is_counted(chunk)
        and not is_governed
        and not is_measure
        and verb is not None
        and verb.head.english in DURATIVE_VERBS
    )


def _is_counted(chunk: Chunk) -> bool:
    return chunk.find_word(Category.NUMBER) is not None or chunk.words[0].english in ("many", "few", "a", "some")


def _is_end_of_path(preposition: Chunk) -> bool:
    """anda ti prasa -> walk to the square"""
    verb, target = _find_verb(preposition), preposition.next
    is_time = target.has(Feature.TIME) or not target.is_a(Category.NOUN, Category.NAME)
    return verb is not None and not is_time and (verb.head.english in PATH_VERBS or verb.head.english.startswith("go "))


def _is_deadline(preposition: Chunk) -> bool:
    """kaba ti sésta-fera -> finish by Friday"""
    verb = _find_verb(preposition)
    is_time = preposition.is_a(Category.PREPOSITION) and not preposition.next.is_a(Category.SUBJECT)
    is_completion = _get_verb_english(preposition) in COMPLETION_VERBS or preposition.before.head.english == "ready"
    return is_time and is_completion and verb is not None and not verb.find_word(Category.NEGATION)


def _get_verb_english(chunk: Chunk) -> str:
    verb = _find_verb(chunk)
    return verb.head.english if verb else ""


def _is_place(chunk: Chunk) -> bool:
    is_known_place = chunk.head.has(Feature.PLACE) or chunk.head.entry is not None
    is_origin = chunk.before.before.is_a(Category.COPULA)
    return chunk.is_a(Category.NAME) and not chunk.head.has(Feature.PERSON) and (is_known_place or is_origin)


def _find_verb(chunk: Chunk) -> Chunk | None:
    other = next((other for other in chunk.iterate_backward() if other.is_a(*VERBS, *CLAUSE_OPENERS)), None)
    return other if other and other.is_a(*VERBS) else None
