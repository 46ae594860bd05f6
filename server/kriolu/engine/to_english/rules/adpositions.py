"""Prepositions that English adds, strands or replaces with an adverb."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.prepositions.contexts import DEADLINE_VERBS, DURATIVE_VERBS, PATH_VERBS, starts_with_verb
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import DAY_PART, DURATION_NOUNS, MONTHS, is_in_class
from kriolu.engine.to_english.words import OBJECT_PARTS, SPECIFIERS, VERBS, Category, Feature, Word

OBJECTLESS_FORMS = {"on": "on top", "under": "underneath", "near": "nearby", "in front of": "in front"}
TOPIC_VERBS = frozenset({"talk", "talk to", "worry", "think", "complain"})
RELATIVE_POSITIONS = {"front": "in front of", "behind": "behind", "rear": "behind"}
# The English verb when its particle becomes the preposition of the source.
REMOVAL_VERBS = {
    **dict.fromkeys(("take out", "take away", "take off", "remove"), "take"),
    "move": "move",
    "pull out": "pull",
    "tear off": "tear",
}
ADJUNCT_STARTS = ("at ", "in ", "on ", "these days")
PAID_PERIODS = MONTHS | {"month", "week", "weekend"}
PAID_CLASSES = ("paid_service", "food", "drink", "clothing", "furniture", "machine", "vehicle", "household_object")


@define_rule(Category.PREPOSITION, english=OBJECTLESS_FORMS)
def _convert_objectless_preposition(cursor: Cursor) -> Rewrite:
    """un ovu riba -> an egg on top; nómi skrebedu riba -> a name written on it"""
    if not cursor[1].is_a(Category.BOUNDARY) or cursor.find_previous(Category.QUESTION, Category.RELATIVE):
        return None
    english = "on it" if cursor[-1].english == "write" else OBJECTLESS_FORMS[cursor[0].english]
    return 1, [replace(convert_word(cursor[0], Category.ADVERB, english), lemma="")]


@define_rule(english={"far"})
def _convert_distant_place(cursor: Cursor) -> Rewrite:
    """panha agu lonji -> fetch water far away"""
    is_adjunct = cursor[-1].is_a(Category.VERB) and cursor[-1].english not in PATH_VERBS
    is_final = cursor[1].is_a(Category.BOUNDARY, Category.CONJUNCTION)
    return (1, [convert_word(cursor[0], Category.ADVERB, "far away")]) if is_adjunct and is_final else None


@define_rule(Category.VERB, english=TOPIC_VERBS)
def _strand_topic(cursor: Cursor) -> Rewrite:
    """txeu kuza pa papia -> many things to talk about"""
    is_topic = cursor[-2].english in ("thing", "something", "nothing", "anything", "a lot", "subject", "matter")
    if cursor[-1].lemma != "pa" or not is_topic or not (cursor[1].is_a(Category.BOUNDARY) or cursor[1].lemma == "ku"):
        return None
    return 1, [replace(cursor[0], english=cursor[0].english.removesuffix(" to")), Word(Category.FIXED, "about")]


@define_rule(Category.VERB, english={"do", "charge", "pay", "pay for", "hide", "conceal"})
def _mark_affected_person(cursor: Cursor) -> Rewrite:
    """kuze ki N faze-bu? -> what did I do to you?; kobra-nu un sumu -> charge us for a juice"""
    verb, person, head = cursor[0], cursor[1], cursor[cursor.skip(2, *SPECIFIERS)]
    if not person.is_a(Category.OBJECT, Category.TONIC):
        return None
    tonic = replace(person, category=Category.TONIC).add_features(Feature.PERSON)
    end = cursor.skip(2, *OBJECT_PARTS)
    match verb.english:
        case "do" if end == 2 and any(word.english == "what" for word in cursor.words_before):
            return 2, [verb, Word(Category.FIXED, "to"), tonic]
        case "do" if head.is_a(Category.PRONOUN) and head.english not in ("this", "that"):
            return end, [verb, *cursor.list_words(2, end), Word(Category.FIXED, "to"), tonic]
        case "do" if head.is_a(Category.PRONOUN) and (cursor[-1].has(Feature.MODAL) or not cursor.list_clause_before()):
            return end, [verb, *cursor.list_words(2, end), Word(Category.FIXED, "for"), tonic]
        case "pay" | "pay for" if head.english == "everything":
            return 2, [replace(verb, english="pay"), person, Word(Category.FIXED, "for")]
        case "pay" if is_in_class(cursor[2], "sponsored_noun"):
            owner = replace(person, category=Category.POSSESSIVE)
            return 2, [replace(verb, english="pay for"), owner]
        case "pay" if head.english == "what":
            return None
        case "charge" | "pay" if is_in_class(head, "food", "drink", "paid_service") or head.english in PAID_PERIODS:
            return 2, [verb, person, Word(Category.FIXED, "for")]
        case "hide" | "conceal" if cursor[end].lemma != "di" and (
            head.is_a(Category.PRONOUN, Category.NOUN) and not head.has(Feature.PERSON, Feature.TIME)
        ):
            return end, [verb, *cursor.list_words(2, end), Word(Category.FIXED, "from"), tonic]
    return None


@define_rule(Category.VERB, english={"pay"})
def _mark_paid_service(cursor: Cursor) -> Rewrite:
    """paga skóla -> pay for school"""
    offset = cursor.skip(1 + (cursor[1].english == "all"), *SPECIFIERS)
    is_service = is_in_class(cursor[offset], *PAID_CLASSES) and not cursor[offset].is_a(Category.ADJECTIVE, *VERBS)
    has_amount = cursor[offset + 1].is_a(Category.NUMBER) or any(word.english == "owe" for word in cursor.words_after)
    return (1, [replace(cursor[0], english="pay for")]) if is_service and not has_amount else None


@define_rule(Category.VERB, english={"withdraw", "steal", "borrow", "collect", "fetch", "receive", "distinguish"})
def _mark_source(cursor: Cursor) -> Rewrite:
    """tra dinheru di banku -> withdraw money from the bank"""
    end = cursor.skip(1, *OBJECT_PARTS)
    source = cursor[cursor.skip(end + 1, *SPECIFIERS)]
    is_source = is_in_class(source, "business", "enclosure") or source.english in ("account", "well", "fountain")
    is_source |= cursor[0].english == "distinguish"
    if end == 1 or cursor[end].lemma != "di" or not is_source:
        return None
    return end + 1, [*cursor.list_words(0, end), replace(cursor[end], english="from", lemma="")]


@define_rule(Category.VERB, english=REMOVAL_VERBS)
def _restore_particle(cursor: Cursor) -> Rewrite:
    """tra frangu di arka -> take the chicken out of the freezer"""
    end = cursor.skip(1, *OBJECT_PARTS)
    source = cursor[cursor.skip(end + 1, *SPECIFIERS)]
    is_enclosed = is_in_class(source, "enclosure", "thing_location", "exited_noun") and source.english != "shelf"
    is_source = cursor[end].lemma == "di" or (cursor[end].lemma == "na" and is_in_class(source, "enclosure"))
    if end == 1 or not is_source or not (is_enclosed or is_in_class(source, "surface", "attachment_point")):
        return None
    is_torn = cursor[0].english == "tear off"
    preposition = replace(cursor[end], english="out of" if is_enclosed and not is_torn else "off", lemma="")
    return end + 1, [
        replace(cursor[0], english=REMOVAL_VERBS[cursor[0].english]),
        *cursor.list_words(1, end),
        preposition,
    ]


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _merge_source_position(cursor: Cursor) -> Rewrite:
    """di riba mésa -> off the table; di baxu kama -> from under the bed"""
    if not cursor[1].is_a(Category.PREPOSITION) or cursor[1].english not in ("on", "under", "behind", "inside"):
        return None
    if cursor[1].english != "on":
        return 1, [replace(convert_word(cursor[0], Category.FIXED, "from"), lemma="")]
    return 2, [merge_sources(replace(cursor[0], english="off", lemma="di riba di"), cursor[1])]


@define_rule(Category.VERB, english={"fall off"})
def _convert_fall_source(cursor: Cursor) -> Rewrite:
    """kai di séu -> fall from the sky"""
    is_surface = is_in_class(cursor[cursor.skip(1, *SPECIFIERS)], "surface", "vehicle")
    return (1, [replace(cursor[0], english="fall from")]) if cursor[1].is_a(*OBJECT_PARTS) and not is_surface else None


@define_rule(lemmas={"na", "nha", "bu", "se", "nos", "ses"})
def _convert_relative_position(cursor: Cursor) -> Rewrite:
    """(na) nha frenti -> in front of me; três pontu na nos frenti -> three points ahead of us"""
    start = int(cursor[0].lemma == "na")
    owner, position = cursor[start], cursor[start + 1]
    if not owner.is_a(Category.POSSESSIVE) or position.english not in RELATIVE_POSITIONS:
        return None
    if not start and not cursor[-1].is_a(Category.NOUN, Category.VERB, Category.COPULA):
        return None
    english = "ahead of" if cursor[-2].is_a(Category.NUMBER) else RELATIVE_POSITIONS[position.english]
    preposition = merge_sources(Word(Category.PREPOSITION, english), *cursor.list_words(0, start), position)
    return start + 2, [preposition, replace(owner, category=Category.TONIC)]


@define_rule(english={"first"})
def _convert_precedence(cursor: Cursor) -> Rewrite:
    """txiga prumeru ki bo -> arrive before you"""
    is_compared = cursor[1].lemma in ("ki", "di ki") or cursor[1].source.lower() == "k"
    end = cursor.skip(2, *OBJECT_PARTS)
    if not is_compared or end == 2 or cursor[-1].is_a(Category.COPULA, *SPECIFIERS) or cursor[end].is_a(*VERBS):
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.PREPOSITION, "before"), lemma=""), cursor[1])]


@define_rule(english={"than"})
def _convert_preference(cursor: Cursor) -> Rewrite:
    """prefiri xá di ki kafé -> prefer tea to coffee"""
    verb = cursor.find_previous(*VERBS)
    if verb is None or verb.english != "prefer" or not cursor[1].is_a(*OBJECT_PARTS):
        return None
    return 1, [replace(convert_word(cursor[0], Category.PREPOSITION, "to"), lemma="")]


@define_rule(english={"until then", "see you tomorrow"})
def _restore_limit(cursor: Cursor) -> Rewrite:
    """konpanha-bu ti la -> go with you there; paga ti manhan -> pay by tomorrow"""
    verb = next((word for word in reversed(cursor.list_clause_before()) if word.is_a(*VERBS)), None)
    if verb is None:
        return None
    if cursor[0].english == "until then":
        is_path = starts_with_verb(verb.english, PATH_VERBS) or is_in_class(cursor[-1], "route_noun")
        return (1, [convert_word(cursor[0], Category.ADVERB, "there", Feature.PLACE)]) if is_path else None
    is_deadline = starts_with_verb(verb.english, DEADLINE_VERBS)
    if not is_deadline and verb.english not in DURATIVE_VERBS:
        return None
    english = "by tomorrow" if is_deadline else "until tomorrow"
    return 1, [convert_word(cursor[0], Category.ADVERB, english, Feature.TIME, Feature.FUTURE)]


@define_rule(Category.PREPOSITION, lemmas={"ti", "desdi", "pa", "na", "di"})
def _drop_inner_preposition(cursor: Cursor) -> Rewrite:
    """ti di tardi -> until the afternoon; na es óra -> at this hour"""
    english = cursor[1].english
    if cursor[0].lemma in ("na", "di"):
        is_early = english == "early in the morning" and cursor[-1].is_a(*VERBS) and cursor[2].lemma not in ("ti", "pa")
        is_redundant = is_early or (cursor[0].lemma == "na" and english.startswith(ADJUNCT_STARTS))
        return (2, [merge_sources(cursor[1], cursor[0])]) if is_redundant else None
    if english == "at night" and cursor[0].lemma != "desdi":
        is_habit = any(word.has(Feature.HABITUAL, Feature.IMPERFECTIVE) for word in cursor.words)
        return 2, [cursor[0], replace(cursor[1], english="the evening" if is_habit else "tonight")]
    if not english.startswith("in the ") or not DAY_PART.search(english):
        return None
    return 2, [cursor[0], replace(cursor[1], english=english.removeprefix("in "))]


@define_rule(Category.PREPOSITION, lemmas={"ti"})
def _convert_upper_limit(cursor: Cursor) -> Rewrite:
    """peza ti vinti kilu -> weigh up to twenty kilos; mama ti dôs anu -> nurse until the age of two"""
    end = cursor.skip(1, Category.NUMBER)
    unit, verb = cursor[end], cursor.find_previous(*VERBS)
    is_range = cursor[-1].is_a(Category.NUMBER) or cursor[-2].is_a(Category.NUMBER)
    if end == 1 or is_range or not unit.is_a(Category.NOUN) or unit.lemma == "ora" or verb is None:
        return None
    is_measure = verb.english in ("last", "take", "take long", "cost")
    if unit.lemma == "anu" and not is_measure:
        age = merge_sources(cursor[end - 1], unit)
        return end + 1, [replace(cursor[0], english="until the age of", lemma=""), *cursor.list_words(1, end - 1), age]
    if unit.english in DURATION_NOUNS and not is_measure:
        return None
    return 1, [replace(cursor[0], english="up to", lemma="")]


@define_rule(Category.ADVERB, english={"near", "nearby", "close"})
def _convert_bare_proximity(cursor: Cursor) -> Rewrite:
    """mora pertu aeroportu -> live near the airport"""
    has_object = is_in_class(cursor[cursor.skip(1, Category.POSSESSIVE)], "destination", "venue")
    return (
        (1, [replace(convert_word(cursor[0], Category.PREPOSITION, "near"), lemma="pertu di")]) if has_object else None
    )


@define_rule(Category.PHRASE, english={"sorry"})
def _mark_apology_cause(cursor: Cursor) -> Rewrite:
    """diskulpa atrazu -> sorry for the delay"""
    end = cursor.skip(1, Category.POSSESSIVE, Category.DETERMINER)
    is_cause = cursor[end].is_a(Category.NOUN) and not cursor[end].has(Feature.PERSON)
    is_final = cursor[end + 1].is_a(Category.BOUNDARY, Category.SUBJECT)
    if not is_cause or not is_final:
        return None
    if end > 1:
        return 1, [cursor[0], Word(Category.PREPOSITION, "for")]
    return 2, [cursor[0], Word(Category.FIXED, "for the"), cursor[1].add_features(Feature.BARE)]


@define_rule(Category.ADVERB, english={"at work", "at home", "at school"})
def _restore_topic(cursor: Cursor) -> Rewrite:
    """pensa so na trabadju -> think only about work"""
    verb = cursor[-2] if cursor[-1].is_a(Category.ADVERB) else cursor[-1]
    topic = replace(cursor[0], english=cursor[0].english.replace("at ", "about ", 1))
    return (1, [topic]) if verb.english == "think" else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_night_adjunct(cursor: Cursor) -> Rewrite:
    """faze xixi na kama di noti -> pee in bed at night"""
    is_adjunct = cursor[-1].is_a(Category.NOUN, Category.FIXED) and not is_in_class(cursor[-1], "night_compound_head")
    is_adjunct |= cursor[-1].english.startswith("on the ")
    is_bare = cursor[1].english == "night" and not cursor[2].is_a(Category.ADJECTIVE) and cursor[2].lemma != "di"
    if not is_adjunct or not is_bare or not cursor.find_previous(*VERBS):
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.ADVERB, "at night"), lemma=""), cursor[1])]


ADPOSITION_RULES = (
    _convert_objectless_preposition,
    _convert_distant_place,
    _convert_bare_proximity,
    _mark_apology_cause,
    _restore_topic,
    _strand_topic,
    _mark_affected_person,
    _mark_paid_service,
    _mark_source,
    _restore_particle,
    _merge_source_position,
    _convert_fall_source,
    _convert_relative_position,
    _convert_precedence,
    _convert_preference,
    _restore_limit,
    _drop_inner_preposition,
    _convert_upper_limit,
    _convert_night_adjunct,
)
