"""Prepositions that a verb requires, absorbs or strands in English."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.prepositions.contexts import CALENDAR_NAMES
from kriolu.engine.to_english.rules.measures import PURPOSE_LINK
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, MONTHS, PREPOSITIONS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import OBJECT_PARTS, PREDICATE_STARTS, SPECIFIERS, VERBS, Category, Feature, Word

CONSUMABLES = ("food", "drink", "seasoning", "ingredient", "supply")
KEPT_CLASSES = (
    "keepable_noun",
    "share_noun",
    "furniture",
    "room_noun",
    "belonging",
    "clothing",
    "machine",
    "vehicle",
    "animal_noun",
)
GOAL_VERBS = SEMANTIC_CLASSES["goal_verb"]
LOCATED_VERBS = SEMANTIC_CLASSES["located_verb"]
NON_PLACE_NAMES = CALENDAR_NAMES | SEMANTIC_CLASSES["spoken_language"] | SEMANTIC_CLASSES["school_subject"]
DISTANCE_UNITS = frozenset({"minute", "meter", "kilometer", "step"})
CAR_BOARDING_VERBS = {"get off": "get out of", "get on": "get in"}
IDIOM_PREPOSITIONS = {"keep waiting": "for", "listen": "to", "bark": "at"}


@define_rule(Category.VERB, english=IDIOM_PREPOSITIONS)
def _add_object_preposition(cursor: Cursor) -> Rewrite:
    """fika ta spera un prezenti -> keep waiting for a gift; obi kuzê ki N ta fla -> listen to what I say"""
    english = cursor[0].english
    has_noun = english != "listen" and cursor[1].is_a(*OBJECT_PARTS) and not cursor[1].is_a(Category.NUMBER)
    has_noun &= not is_in_class(cursor[cursor.skip(1, *SPECIFIERS)], "duration")
    if not has_noun and cursor[1].english != "what":
        return None
    return 1, [replace(cursor[0], english=f"{english} {IDIOM_PREPOSITIONS[english]}")]


@define_rule(Category.VERB, english={"reduce", "finish", "stay", "go up", "go down", "come down"})
def _absorb_preposition(cursor: Cursor) -> Rewrite:
    """diminui na sal -> cut down on salt; subi pa skada -> take the stairs; fika ku kama -> keep the bed"""
    noun = cursor[cursor.skip(2, *SPECIFIERS)]
    match cursor[0].english, cursor[1].lemma:
        case "reduce", "na" if is_in_class(noun, *CONSUMABLES):
            english = "cut down on"
        case "finish", "ku" if is_in_class(noun, *CONSUMABLES):
            english = "finish"
        case "stay", "ku" if is_in_class(noun, *KEPT_CLASSES) and noun.english != "visa":
            english = "keep"
        case "go up" | "go down" | "come down", "pa" if noun.english in ("stairs", "elevator"):
            english = "take"
        case _:
            return None
    return 2, [merge_sources(replace(cursor[0], english=english, lemma=""), cursor[1])]


@define_rule(Category.VERB, english={"want", "need"})
def _move_limiter(cursor: Cursor) -> Rewrite:
    """N kre djuda so -> I just want to help"""
    is_limited = cursor[1].english in ("help", "know", "ask", "look", "see", "talk", "rest", "understand", "try")
    if not is_limited or cursor[2].lemma != "so" or not cursor[3].is_a(Category.BOUNDARY):
        return None
    return 3, [convert_word(cursor[2], Category.ADVERB, "just", Feature.PREVERBAL), cursor[0], cursor[1]]


@define_rule(Category.NOUN, english={"side"})
def _convert_side_predicate(cursor: Cursor) -> Rewrite:
    """sta ladu di kama -> is next to the bed"""
    is_adjunct = cursor[-1].lemma in ("sta", "fika", "mora", "xinta", "durmi") or cursor[-1].english == ","
    if not is_adjunct or cursor[1].lemma != "di":
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.PREPOSITION, "next to"), lemma=""), cursor[1])]


@define_rule(Category.FIXED, english={"on"})
def _convert_spending_adjunct(cursor: Cursor) -> Rewrite:
    """gasta tudu na priméru simana -> spend everything in the first week; na festival -> at the festival"""
    noun = cursor[cursor.skip(1, *SPECIFIERS, Category.ADJECTIVE)]
    is_period = noun.english in MONTHS | {"week", "month", "year", "hour", "minute"}
    verb = cursor.find_previous(Category.VERB)
    if verb is None or verb.english != "spend" or not (is_period or is_in_class(noun, "spending_venue")):
        return None
    return 1, [replace(cursor[0], english="in" if is_period else "at")]


@define_rule(Category.VERB, english={"smell"})
def _mark_odor(cursor: Cursor) -> Rewrite:
    """ta txera grogu -> smells of grogue"""
    is_odor = is_in_class(cursor[1], "odor")
    is_odor |= cursor[-1].is_a(Category.MARKER) and is_in_class(cursor[1], "seasoning", "drink", "food")
    is_perceiver = any(word.is_a(Category.SUBJECT) and word.has(Feature.FIRST) for word in cursor.list_clause_before())
    is_perceiver |= is_in_class(cursor[-2], "animal_noun") and not is_in_class(cursor[1], "odor")
    return (1, [replace(cursor[0], english="smell of")]) if is_odor and not is_perceiver else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _strand_departure_point(cursor: Cursor) -> Rewrite:
    """di undi ki iasi ta sai? -> where does the van leave from?; skese di undi bu ben -> where you came from"""
    rest = cursor.list_words_until(1, Category.BOUNDARY)
    if cursor[1].english == "what" and any(word.english == "live" for word in rest):
        return 1 + len(rest), [*rest, replace(convert_word(cursor[0], Category.FIXED, "on"), lemma="")]
    verbs = ("come", "be", "leave") if cursor[-1].is_a(Category.VERB) else ("leave",)
    if cursor[1].english != "where" or not cursor[-1].is_a(Category.BOUNDARY, Category.VERB):
        return None
    if rest[-1].english not in verbs:
        return None
    return 1 + len(rest), [*rest, replace(convert_word(cursor[0], Category.FIXED, "from"), lemma="")]


@define_rule(Category.VERB, Category.COPULA, english=GOAL_VERBS | LOCATED_VERBS)
def _restore_place_preposition(cursor: Cursor) -> Rewrite:
    """leba karu ofisina -> take the car to the garage; mora Lisboa -> live in Lisbon"""
    verb, end = cursor[0], cursor.skip(1, *SPECIFIERS)
    has_object = cursor[end].is_a(Category.OBJECT, Category.NOUN) and verb.lemma != "sta"
    has_object |= verb.english == "take" and cursor[end].is_a(Category.NAME) and not cursor[end + 1].is_a(Category.NAME)
    end = cursor.skip(end + 1, Category.ADJECTIVE, Category.FIXED) if has_object else 1
    place = cursor[end]
    if cursor[end - 1].english.rpartition(" ")[2] in PREPOSITIONS:
        return None
    is_named = place.is_a(Category.NAME) and (place.has(Feature.PLACE) or place.entry is not None)
    is_named &= not place.has(Feature.PERSON) and place.english not in NON_PLACE_NAMES
    is_venue = has_object and place.is_a(Category.NOUN) and is_in_class(place, "destination", "delivery_goal")
    is_venue &= verb.english not in ("send", "bring") or place.english not in ("bed", "place", "work", "class")
    if not (is_named or is_venue) or verb.lemma in ("e", "era") or cursor[end + 1].is_a(*PREDICATE_STARTS):
        return None
    preposition = PURPOSE_LINK if verb.english in GOAL_VERBS else Word(Category.PREPOSITION, "in", "na")
    return end, [*cursor.list_words(0, end), preposition]


@define_rule(Category.QUESTION, english={"which", "what"})
def _strand_destination(cursor: Cursor) -> Rewrite:
    """kal skóla ki el ta bai? -> which school does he go to?"""
    clause = cursor.list_words_until(0, Category.BOUNDARY)
    is_goal = is_in_class(cursor[1], "destination", "venue", "service_point") and not cursor[-1].is_a(
        Category.PREPOSITION
    )
    if not is_goal or clause[-1].english != "go":
        return None
    return len(clause), [*clause, Word(Category.FIXED, "to")]


@define_rule(Category.COPULA, lemmas={"e", "era"})
def _convert_ownership(cursor: Cursor) -> Rewrite:
    """é di un imigranti -> it belongs to an immigrant"""
    is_owner = (cursor[2].lemma == "un" and cursor[3].has(Feature.PERSON)) or cursor[2].english.startswith("all of ")
    owner = cursor[cursor.skip(2, *SPECIFIERS)]
    is_group = owner.has(Feature.PLURAL) or cursor[3].is_a(Category.NUMBER)
    is_owner |= owner.is_a(Category.NOUN) and owner.has(Feature.PERSON) and is_group
    if cursor[1].lemma != "di" or not (is_owner or cursor[2].english == "everyone"):
        return None
    return 2, [merge_sources(replace(cursor[0], category=Category.VERB, english="belong to"), cursor[1])]


@define_rule(Category.VERB, lemmas={"fika"}, english={"get", "become"})
def _convert_extended_stay(cursor: Cursor) -> Rewrite:
    """fká más un dia -> stay one more day"""
    quantity, _, unit = cursor[1].english.rpartition(" ")
    is_extension = quantity.endswith(" more") and unit.removesuffix("s") in DURATION_NOUNS
    return (1, [replace(cursor[0], english="stay")]) if is_extension else None


@define_rule(Category.VERB, english=CAR_BOARDING_VERBS)
def _convert_car_boarding(cursor: Cursor) -> Rewrite:
    """dixi di karu -> get out of the car"""
    is_car = cursor[cursor.skip(1, *SPECIFIERS)].english in ("car", "taxi", "truck", "ambulance", "jeep")
    return (1, [replace(cursor[0], english=CAR_BOARDING_VERBS[cursor[0].english])]) if is_car else None


@define_rule(Category.VERB, lemmas={"pidi"}, english={"ask"})
def _mark_requested_thing(cursor: Cursor) -> Rewrite:
    """pidi dôs simana -> ask for two weeks; guarda bilheti, es pode pidi-l -> they may ask for it"""
    counted = cursor[cursor.skip(1, Category.NUMBER)]
    is_amount = cursor[1].is_a(Category.NUMBER) and counted.english != "time" and not counted.has(Feature.PERSON)
    is_amount |= cursor[1].english in ("more", "more than", "less", "less than", "too much", "a lot", "so much")
    is_role = cursor[1].lemma == "un" and is_in_class(cursor[2], "requested_person")
    noun = cursor.find_previous(Category.NOUN, Category.NAME)
    is_anaphor = cursor[1].is_a(Category.OBJECT) and cursor[1].english == "he" and cursor[2].is_a(Category.BOUNDARY)
    is_anaphor &= noun is not None and is_in_class(noun, "document", "belonging")
    return (1, [replace(cursor[0], english="ask for")]) if is_amount or is_role or is_anaphor else None


@define_rule(Category.PREPOSITION, lemmas={"a"})
def _drop_measure_preposition(cursor: Cursor) -> Rewrite:
    """tumati sta a kantu? -> how much are the tomatoes?; un kaza a dés minutu di praia -> a house ten minutes from"""
    is_stranded = cursor[-1].is_a(Category.COPULA) and not cursor[1].is_a(*OBJECT_PARTS)
    is_distance = cursor[1].is_a(Category.NUMBER) and cursor[2].english in DISTANCE_UNITS and cursor[3].lemma == "di"
    if is_distance and not cursor[-1].is_a(Category.COPULA, Category.NUMBER):
        return 4, [cursor[1], cursor[2], replace(cursor[3], english="from")]
    return (1, []) if is_stranded and any(word.english == "how much" for word in cursor.words) else None


@define_rule(Category.VERB, english={"operate on", "hurt", "be tight on", "pinch"})
def _convert_affected_body_part(cursor: Cursor) -> Rewrite:
    """opera-l na odju -> operate on his eye"""
    if not cursor[1].is_a(Category.OBJECT) or cursor[2].lemma != "na" or not is_in_class(cursor[3], "body"):
        return None
    return 3, [merge_sources(cursor[0], cursor[2]), replace(cursor[1], category=Category.POSSESSIVE)]


@define_rule(Category.NUMBER)
def _mark_difference(cursor: Cursor) -> Rewrite:
    """aumenta renda sinkuenta euru -> raise the rent by fifty euros"""
    verb, theme = cursor.find_previous(*VERBS), cursor[-1]
    if verb is None or not is_in_class(verb, "adjusting_verb") or not theme.is_a(Category.NOUN):
        return None
    is_measured = is_in_class(cursor[cursor.skip(1, Category.NUMBER)], "difference_unit")
    return (1, [Word(Category.FIXED, "by"), cursor[0]]) if is_measured else None


GOVERNED_PREPOSITION_RULES = (
    _convert_car_boarding,
    _mark_requested_thing,
    _drop_measure_preposition,
    _convert_affected_body_part,
    _mark_difference,
    _convert_extended_stay,
    _convert_spending_adjunct,
    _mark_odor,
    _strand_departure_point,
    _strand_destination,
    _restore_place_preposition,
    _convert_ownership,
    _add_object_preposition,
    _absorb_preposition,
    _move_limiter,
    _convert_side_predicate,
)
