"""Choose the English preposition for "na", "pa", "di" and "ku", and supply the ones that Kriolu omits."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import takewhile

from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.prepositions.classifier import classify_preposition
from kriolu.engine.to_english.prepositions.contexts import (
    BARE_DESTINATIONS,
    NO_PREPOSITION,
    find_questioned_verb,
    find_verb,
    get_verb_english,
    is_deadline,
    is_end_of_path,
    is_place,
)
from kriolu.engine.to_english.prepositions.omitted import list_omitted_prepositions
from kriolu.engine.to_english.prepositions.pairs import PrepositionPairs, Trigger
from kriolu.engine.to_english.prepositions.structures import choose_by_structure, choose_fixed_use
from kriolu.engine.to_english.syntax.chunks import Chunk, link_chunks
from kriolu.engine.to_english.word_classes import (
    DAY_PART,
    HOLIDAYS,
    MONTHS,
    MOTION_VERBS,
    RECURRING_NOUNS,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word, read_grammar_rows

CANDIDATES = {"na": ("in", "on", "at"), "pa": ("for", "to"), "di": ("of", "from"), "ku": ("with",)}
# The share of a governor's occurrences that a preposition must follow to replace the default one.
MIN_GOVERNED_SHARE = 0.12
CARRYING_VERBS = frozenset({"take", "bring"})
ORDINAL_PRO_FORMS = frozenset({"first", "second", "third", "the other one"})
ROUTE_NOUNS = frozenset({"flight", "road", "street", "corner", "way"})


@dataclass(frozen=True, slots=True)
class PrepositionRule:
    english: str
    omits_article: bool


class PrepositionChooser:
    def __init__(self, model: EnglishModel) -> None:
        self._model = model
        self._pairs = PrepositionPairs()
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
                _set_preposition(chunk, choose_fixed_use(chunk) or self._choose_by_usage(chunk))
            elif (
                chunk.is_a(Category.PREPOSITION) and not candidates and (pair := self._pairs.choose_preposition(chunk))
            ):
                _set_preposition(chunk, pair)
            _drop_repeated_particle(chunk)
        return result

    def _choose_by_usage(self, chunk: Chunk) -> str:
        return (
            self._pairs.choose_preposition(chunk)
            or self._choose_by_governor(chunk)
            or self._choose_by_verb_or_object(chunk)
            or _repeat_coordinated_preposition(chunk)
            or choose_by_structure(chunk)
            or classify_preposition(chunk, self._choose_by_counts(chunk))
        )

    def _choose_by_governor(self, chunk: Chunk) -> str | None:
        lemma, governor, target = chunk.head.lemma, chunk.before, chunk.after
        if target.is_a(Category.QUESTION) and governor.is_a(Category.BOUNDARY):
            governor = next((other for other in chunk.iterate_forward() if other.is_a(*VERBS)), governor)
        elif lemma == "na" and _is_absorbed_by_final_verb(chunk):
            return NO_PREPOSITION
        rule = self._rules.get((lemma, Trigger.GOVERNOR, governor.head.english))
        is_person = target.head.has(Feature.PERSON, Feature.SECOND)
        is_manner = lemma == "ku" and target.is_a(Category.NOUN) and target.is_bare and not is_person
        may_take_object = not governor.is_a(Category.NOUN, Category.FIXED) or governor.head.english == "dozen"
        may_take_object &= lemma == "ku" or not governor.is_a(Category.PARTICIPLE)
        if (
            rule is None
            or (is_manner and rule.english == "to")
            or (rule.english == NO_PREPOSITION and not may_take_object)
        ):
            return None
        return "to" if governor.is_a(Category.PHRASE) and is_person and rule.english == "on" else rule.english

    def _choose_by_verb_or_object(self, chunk: Chunk) -> str | None:
        lemma, verb, target = chunk.head.lemma, find_verb(chunk), chunk.after
        if target.is_a(Category.QUESTION) or target.find_word(Category.QUESTION):
            verb = verb or find_questioned_verb(chunk)
        verb_rule = (
            self._rules.get((lemma, Trigger.VERB, verb.head.english)) if verb and _may_modify_verb(chunk) else None
        )
        object_rule = self._rules.get((lemma, Trigger.OBJECT, target.head.english.lower()))
        if (lemma == "di" and not _may_be_adverbial(chunk, object_rule)) or (lemma == "pa" and not target.is_bare):
            object_rule = None
        is_route = is_in_class(target.head, "vehicle") or target.head.english in ROUTE_NOUNS
        if verb_rule and not (object_rule and (lemma != "na" or is_route)):
            return verb_rule.english
        is_simple = target.is_unmodified or (len(target.words) == 1 and target.next.next.head.english == "night")
        if object_rule and object_rule.omits_article and is_simple and not target.modifiers:
            target.head = target.head.add_features(Feature.BARE)
        return object_rule.english if object_rule else None

    def _choose_by_counts(self, chunk: Chunk) -> str:
        lemma, governor, candidates = chunk.head.lemma, chunk.before, CANDIDATES[chunk.head.lemma]
        # After a verb or noun, the counts for "to" are mostly infinitives.
        governors = (Category.ADJECTIVE,) if lemma == "pa" else (*VERBS, Category.ADJECTIVE, Category.NOUN)
        if not governor.is_a(*governors) or governor.is_a(Category.COPULA):
            return candidates[0]
        english = governor.head.english
        forms = [english, inflect_verb(english, "VBN")] if governor.is_a(*VERBS) else [english]
        shares = [max(self._model.get_successor_share(form, candidate) for form in forms) for candidate in candidates]
        is_governed = max(shares) > max(MIN_GOVERNED_SHARE, 2 * shares[0])
        return candidates[shares.index(max(shares)) if is_governed else 0]


def _repeat_coordinated_preposition(preposition: Chunk) -> str | None:
    """pa el y pa se pais -> to him and to his parents; pa mi, ka pa el -> to me, not to him"""
    lemma, previous, target = preposition.head.lemma, preposition.previous, preposition.next
    first = next((chunk for chunk in preposition.iterate_backward() if chunk.head.lemma == lemma), None)
    if first is None or first.is_hidden or not first.is_a(Category.PREPOSITION):
        return None
    is_parallel = lemma != "na" and previous.is_a(Category.CONJUNCTION) and previous.previous.previous is first
    is_parallel |= previous.head.lemma == "ka" and previous.previous.is_a(Category.BOUNDARY)
    is_parallel |= lemma == "na" and (target.has(Feature.POSSESSOR) or target.head.english in ORDINAL_PRO_FORMS)
    return first.head.english if is_parallel else None


def _is_absorbed_by_final_verb(preposition: Chunk) -> bool:
    """na ki kanal ki jogu sa ta da? -> what channel is the game on?"""
    verb = find_questioned_verb(preposition) if preposition.after.find_word(Category.QUESTION) else None
    is_final = verb is not None and verb.next.is_a(Category.BOUNDARY)
    return verb is not None and is_final and verb.head.english in ("be on", "enter", "get into", "get in")


def _adjust_minor_preposition(chunk: Chunk) -> None:
    target = chunk.after.head
    match chunk.head.lemma:
        case "ti" if is_in_class(target, "body") and not chunk.after.next.is_a(*VERBS):
            chunk.set_english("to" if chunk.previous.head.english.endswith(" down") else "up to")
            if chunk.previous.head.english == "arrive":
                chunk.previous.set_english("come")
        case "ti" if is_end_of_path(chunk) or _continues_from_here(chunk):
            _set_preposition(chunk, "to")
        case "pa" if _continues_from_here(chunk):
            _set_preposition(chunk, "to")
        case "ti" if is_deadline(chunk):
            chunk.set_english("by")
        case "desdi" if _has_end_limit(chunk):
            chunk.head = replace(chunk.head, english="from", features=frozenset())
        case "pa dentu di" | "dentu di" if target.english == "home":
            chunk.after.set_english("house")


def _continues_from_here(preposition: Chunk) -> bool:
    """di li pa aeroportu -> from here to the airport"""
    is_destination = is_place(preposition.next) or is_in_class(preposition.next.head, "destination", "venue")
    start = preposition.previous
    is_start = start.head.english == "from here" or (start.head.english == "here" and start.previous.head.lemma == "di")
    return is_destination and is_start and preposition.next.is_nominal


def _drop_repeated_particle(preposition: Chunk) -> None:
    """tra pé di riba di kadera -> take your feet off the chair"""
    if not preposition.is_a(Category.PREPOSITION) or preposition.head.english not in ("off", "out of"):
        return
    verb, particle = find_verb(preposition), preposition.head.english.removesuffix(" of")
    if verb is not None and verb.head.english in ("take off", "take out", f"get {particle}", f"pull {particle}"):
        verb.set_english(verb.head.english.partition(" ")[0])


def _has_end_limit(preposition: Chunk) -> bool:
    """desdi seti óra ti meiu-dia -> from seven o'clock until noon"""
    phrase = takewhile(lambda chunk: not chunk.is_a(Category.BOUNDARY, *VERBS), preposition.iterate_forward())
    return any(chunk.head.lemma == "ti" and chunk.next.head.english not in ("now", "today") for chunk in phrase)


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
    is_goods = is_in_class(target.head, "medicine", "clothing", "document", "household_object")
    return not has_goal and not (is_goods and not governor.is_a(*VERBS))


def _may_be_adverbial(preposition: Chunk, rule: PrepositionRule | None) -> bool:
    """bai di karu -> go by car, but txabi di karu -> the key of the car"""
    if rule is None or preposition.after.find_word(Category.DETERMINER, Category.POSSESSIVE):
        return False
    verb = find_verb(preposition)
    is_travel = verb is not None and (verb.head.english in MOTION_VERBS or is_in_class(verb.head, "transport_verb"))
    is_travel |= preposition.before.head.english in ("minute", "hour") and preposition.after.head.english != "flight"
    return rule.english not in ("by", "on") or is_travel or not preposition.before.is_a(Category.NOUN)


def _convert_house_to_home(preposition: Chunk) -> None:
    target = preposition.after
    is_unmodified = len(target.words) == 1 and not target.modifiers and not target.possessor
    is_graded = preposition.before.find_word(Category.DEGREE) is not None and preposition.before.head.english not in (
        "far",
        "near",
        "close",
    )
    is_attribute = preposition.head.lemma == "di" and (preposition.before.is_a(Category.NOUN) or is_graded)
    is_attribute &= not (preposition.before.has(Feature.INDEFINITE) and get_verb_english(preposition) in CARRYING_VERBS)
    has_owner = target.next.head.lemma == "di" and not DAY_PART.fullmatch(target.next.next.head.english)
    if target.head.lemma == "kaza":
        is_home = is_unmodified and not has_owner and not is_attribute
        target.set_english("home" if is_home else "house")


def _set_preposition(chunk: Chunk, english: str) -> None:
    target = chunk.next
    is_place_adverb = target.is_a(Category.ADVERB) and (
        target.head.has(Feature.PLACE) or (chunk.head.lemma == "pa" and target.head.english in ("outside", "inside"))
    )
    is_past_adverb = target.is_a(Category.ADVERB) and target.head.has(Feature.PAST) and english == "of"
    is_past_adverb &= chunk.previous.head.english.rpartition(" ")[2] not in MONTHS | {"end", "beginning"}
    is_future_adverb = target.is_a(Category.ADVERB) and target.head.english.startswith("next ") and english == "of"
    english = "for" if is_future_adverb and chunk.previous.is_a(Category.NOUN) else english
    is_source = (is_place_adverb or is_past_adverb) and chunk.head.lemma == "di"
    english = "from" if is_source and not (english == NO_PREPOSITION and chunk.previous.is_nominal) else english
    is_bare = len(target.words) == 1 and not target.possessor and target.next.head.lemma != "di"
    is_landmark = chunk.head.lemma == "ti" and target.head.english in ("church", "prison", "college")
    is_landmark |= chunk.previous.head.english in ("call", "phone") and target.head.english not in ("home", "work")
    is_institution = is_bare and target.head.english in BARE_DESTINATIONS and not is_landmark
    if english in ("to", "from", NO_PREPOSITION) and is_institution:
        target.head = target.head.add_features(Feature.BARE)
    if is_bare and (english == "per" or f"{english} {target.head.english}" in SEMANTIC_CLASSES["bare_phrase"]):
        target.head = target.head.add_features(Feature.BARE)
    is_unit = is_in_class(target.head, "unit", "container") or target.head.english == "square meter"
    if english == "by" and is_bare and is_unit and chunk.head.lemma in ("pa", "pur"):
        target.words.insert(0, Word(Category.DETERMINER, "the"))
    if english == "as" and chunk.head.lemma == "di" and target.is_bare and not target.is_plural:
        target.words.insert(0, Word(Category.DETERMINER, "a", "un", frozenset({Feature.INDEFINITE})))
    is_expense = english == "in" and chunk.head.lemma == "di" and get_verb_english(chunk) == "pay"
    if is_expense or (english == "to" and target.head.english == "downtown"):
        target.head = target.head.add_features(Feature.BARE)
    is_homeward = target.head.english in ("home", "downtown") and (
        english == "to" or chunk.before.head.english == "arrive"
    )
    is_repeated = chunk.previous.is_a(Category.VERB) and chunk.previous.head.english.endswith(f" {english}")
    english = "to" if is_repeated and english == "in" and chunk.head.lemma != "di" else english
    is_away = english == "to" and target.head.english.startswith(("far from", "closer", "near", "close to"))
    chunk.is_hidden = english == NO_PREPOSITION or is_homeward or is_away or (is_place_adverb and english != "from")
    chunk.set_english(english)
