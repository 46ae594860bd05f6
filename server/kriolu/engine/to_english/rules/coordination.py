"""Prepositions that coordinate noun phrases."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.adjuncts import ADJUNCT_RULES
from kriolu.engine.to_english.rules.adpositions import ADPOSITION_RULES
from kriolu.engine.to_english.rules.governed_prepositions import GOVERNED_PREPOSITION_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, PREPOSITIONS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    Category,
    Feature,
    Word,
)

LISTING_VERBS = (
    SEMANTIC_CLASSES["listing_verb"] | SEMANTIC_CLASSES["coordinating_verb"] | SEMANTIC_CLASSES["clause_pairing_verb"]
)
# Two nouns of one of these classes are conjuncts, whatever the verb.
CONJUNCT_CLASSES = (
    *("document", "clothing", "furniture", "seasoning", "livestock", "vehicle", "building_material"),
    *("clause_room", "clause_school_supply", "clause_pastime", "clause_utility"),
)
WHOLE_CLASSES = ("equipped", "container", "building", "venue", "vehicle", "content_holder", "clause_complemented_noun")
# The starts of idioms that end in an object, which another noun can join.
LISTING_IDIOMS = ("buy ", "cut down on ", "be out of ", "run out of ", "wear ", "fail ", "pay the ")
CONJUNCT_PARTS = (*SPECIFIERS, Category.NOUN, Category.NAME, Category.TONIC, Category.ADJECTIVE)


@define_rule(Category.PREPOSITION, english={"with"})
def _convert_comitative(cursor: Cursor) -> Rewrite:
    """mi ku bo -> you and I; nha mai ku nha pai -> my mother and my father"""
    head_offset = -1 - cursor[-1].is_a(Category.ADJECTIVE)
    first, second = cursor[head_offset], cursor[cursor.skip(1, *SPECIFIERS)]
    if first.is_a(Category.VERB) and head_offset == -1:
        is_coordination = _continues_idiom_object(cursor)
    elif is_in_class(cursor[-1], "clause_color") and is_in_class(cursor[1], "clause_color"):
        is_coordination = True
    elif is_in_class(cursor[-1], "clause_deictic") and is_in_class(cursor[1], "clause_deictic"):
        is_coordination = cursor[1].is_a(Category.PRONOUN, Category.ADVERB) and cursor[-2].english != "mix"
    elif first.is_a(Category.NOUN) and cursor[1].english.startswith("something") and not first.has(Feature.PERSON):
        is_coordination = any(is_in_class(word, "clause_acquiring_verb") for word in cursor.words_before)
    elif all(side.is_a(Category.NOUN) and not side.has(Feature.PERSON) for side in (first, second)):
        is_coordination = _joins_things(cursor, first, second)
    else:
        is_coordination = cursor[-1].is_a(Category.NOUN, Category.NAME, Category.TONIC) and _joins_people(
            cursor, second
        )
    is_coordination |= cursor[-2].english == "between" or (
        cursor[-3].english == "between" and cursor[-2].is_a(*SPECIFIERS)
    )
    return (1, [_convert_to_and(cursor[0])]) if is_coordination else None


def _convert_to_and(preposition: Word) -> Word:
    return replace(convert_word(preposition, Category.CONJUNCTION, "and"), lemma="y")


def _joins_people(cursor: Cursor, second: Word) -> bool:
    first, start = cursor[-1], -2 if cursor[-2].is_a(Category.POSSESSIVE, Category.DETERMINER) else -1
    governor, end = cursor[start - 1], cursor.skip(1 + cursor[1].has(Feature.POSSESSOR), *CONJUNCT_PARTS)
    is_accompanied = governor.english in ("see", "find", "meet") and cursor[1].lemma == "un"
    if (is_accompanied or governor.english == "leave") and second.has(Feature.PERSON):
        return False
    is_role = governor.lemma == "komu" or is_in_class(cursor[-3], "clause_trade_noun")
    is_other_partner = cursor[1].lemma == "otu" or cursor[1].is_a(Category.NUMBER)
    if is_role or (first.english in ("child", "son", "daughter") and is_other_partner):
        return False
    are_people = all(
        side.has(Feature.PERSON) or side.is_a(Category.NAME, Category.TONIC, Category.PRONOUN)
        for side in (first, second)
    )
    is_subject = governor.is_a(*CLAUSE_OPENERS) and cursor[end].is_a(*PREDICATE_STARTS, Category.SUBJECT)
    has_same_owner = cursor[-2].is_a(Category.POSSESSIVE) and cursor[-2].lemma == cursor[1].lemma
    is_comitative = governor.is_a(Category.COPULA) or (cursor[start - 2].lemma == "kaza" and second.english == "child")
    is_addressed = governor.english in ("send for", "invite", "miss") or governor.lemma == "pa"
    return (
        (is_subject and (are_people or first.is_a(Category.TONIC) or cursor[1].has(Feature.POSSESSOR)))
        or (are_people and (first.category is second.category or has_same_owner) and not is_comitative)
        or (first.is_a(Category.TONIC) and is_addressed and (are_people or is_same_person(first, cursor[1])))
        or (are_people and governor.lemma == "ku")
        or governor.lemma == "entri"
        or (governor.english == "only" and (are_people or cursor[1].english == "some"))
    )


def _joins_things(cursor: Cursor, first: Word, second: Word) -> bool:
    """martélu ku pregu -> a hammer and nails; not where `second` is an instrument or a part of `first`"""
    start = -1
    while cursor[start].is_a(*OBJECT_PARTS) or cursor[start].lemma == "di" or cursor[start].english in (",", "only"):
        start -= 1
    governor, phrase = cursor[start], cursor.list_words(start + 1, 0)
    end = cursor.skip(1, *CONJUNCT_PARTS)
    if governor.lemma == "entri" or (first.english in DURATION_NOUNS and second.english in DURATION_NOUNS):
        return True
    is_listed = any(word.english == "," for word in phrase[-3:]) and governor.is_a(Category.VERB)
    is_subject = governor.is_a(*CLAUSE_OPENERS) and cursor[end].is_a(*PREDICATE_STARTS) and end == 2
    is_subject &= not (cursor[-2].has(Feature.INDEFINITE) and is_in_class(first, *WHOLE_CLASSES))
    is_listed |= governor.english in ("buy", "avoid") and is_in_class(second, "food", "ingredient")
    has_same_owner = cursor[-2].is_a(Category.POSSESSIVE) and cursor[-2].lemma == cursor[1].lemma
    is_listed |= has_same_owner and is_in_class(second, "personal_quality")
    is_listed |= governor.english in ("produce", "export", "import") and is_in_class(second, "drink")
    is_listed |= cursor[1].english == "some" and is_in_class(governor, "clause_acquiring_verb")
    if is_listed or (is_subject and not is_in_class(first, "clause_complemented_noun", "food", "drink")):
        return True
    is_placed = cursor[end].lemma in ("riba", "riba di", "dentu", "dentu di", "la dentu") and end + 2 > len(
        cursor.words_after
    )
    is_transfer = first.english == "money" and governor.english in ("send", "take out", "withdraw", "transfer")
    is_placed |= is_in_class(first, "clause_carrier_noun") and cursor[1].lemma == "tudu"
    if (
        is_in_class(governor, "clause_combining_verb")
        or is_placed
        or (is_transfer and is_in_class(second, "clause_personal_item"))
    ):
        return False
    is_acquired = is_in_class(governor, "clause_acquiring_verb")
    is_acquired &= cursor[1].english == "some" or second.english not in ("card", "money", "cash", "change")
    if is_in_class(first, "body") or is_in_class(second, "body"):
        is_listing = governor.english in ("need", "pass", "buy", "have") and second.english != "pain"
        return is_listing or _joins_body_parts(governor, first, second)
    if is_in_class(first, "drink") and is_in_class(second, "ingredient") and not cursor[1].has(Feature.INDEFINITE):
        return second.english == "cheese" and is_acquired
    is_written = governor.lemma == "na" and cursor[start - 1].english in ("write", "draw", "sign")
    if is_written or (second.english == "the rest" and governor.english in ("buy", "pay for")):
        return False
    if _are_alike(first, second) or (is_acquired and cursor[1].english in ("some", "a little")):
        return True
    if is_in_class(first, "food", "drink", "dish") and is_in_class(second, "food", "drink", "ingredient", "seasoning"):
        return _joins_foods(cursor, governor, first, second)
    is_instrument = is_in_class(second, "means_noun", "money", "medicine", "clause_circumstance_noun")
    is_instrument |= cursor[1].is_a(Category.POSSESSIVE, Category.DETERMINER) and cursor[1].has(Feature.DEFINITE)
    is_part = is_in_class(first, *WHOLE_CLASSES) or any(
        is_in_class(word, "clause_depicting_noun") for word in phrase[:-1]
    )
    is_counted = cursor[-2].lemma == "un" and cursor[1].is_a(Category.NUMBER) and not is_in_class(first, "equipped")
    is_counted |= cursor[1].has(Feature.INDEFINITE)
    is_part &= not (is_counted and is_acquired) and governor.english not in ("pay for", "sell", "provide", "give")
    is_part |= first.english in ("message", "email", "plan", "sim card", "pizza") or second.english in (
        "rest",
        "name",
        "spoon",
    )
    is_part |= governor.english == "make" and cursor[1].english in ("this", "that")
    is_circumstance = governor.is_a(Category.PREPOSITION) and governor.lemma == "na" and not is_acquired
    is_circumstance |= governor.is_a(Category.VERB) and not is_acquired and governor.english not in LISTING_VERBS
    return not (is_part or is_circumstance or (is_instrument and not is_acquired))


def _are_alike(first: Word, second: Word) -> bool:
    names = (*CONJUNCT_CLASSES, "school_subject", "means_noun", "clause_personal_item", "clause_tableware")
    is_identification = first.english == "photo" and is_in_class(second, "document", "identity_document")
    return is_identification or any(is_in_class(first, name) and is_in_class(second, name) for name in names)


def _joins_body_parts(governor: Word, first: Word, second: Word) -> bool:
    """kema rostu ku onbru -> burn the face and shoulders; dor di kabésa ku garganta"""
    is_extremity = second.english in ("hand", "foot") and first.english not in ("hand", "foot", "arm", "leg")
    is_instrument = is_in_class(governor, "clause_contact_verb")
    is_instrument |= is_extremity and is_in_class(governor, "clause_impact_verb")
    return is_in_class(first, "body") and is_in_class(second, "body") and not is_instrument


def _joins_foods(cursor: Cursor, governor: Word, first: Word, second: Word) -> bool:
    """kunpra aros ku leti -> buy rice and milk; faze aros ku atun -> make rice with tuna"""
    if is_in_class(second, "ingredient"):
        return governor.english in ("buy", "bring", "avoid", "be allergic to", "put", "keep")
    is_dish = governor.english in ("make", "cook", "taste") or governor.is_a(Category.COPULA, Category.CONJUNCTION)
    is_dish |= cursor[-1].is_a(Category.ADJECTIVE) or is_in_class(first, "drink")
    return cursor[1].has(Feature.INDEFINITE) or not is_dish


def _continues_idiom_object(cursor: Cursor) -> bool:
    """simia midju ku fijon -> plant corn and beans, where "plant corn" is one idiom"""
    verb, *rest = cursor[-1].english.split() or [""]
    has_food = bool(rest) and any(rest[-1].removesuffix(suffix) in SEMANTIC_CLASSES["food"] for suffix in ("s", "es"))
    is_thing = cursor[1].is_a(Category.NOUN) and not cursor[1].has(Feature.PERSON)

    if verb == "have" and rest and is_in_class(cursor[1], "illness", "symptom_noun"):
        return rest[-1] in SEMANTIC_CLASSES["illness"] | SEMANTIC_CLASSES["symptom_noun"]
    if cursor[-1].english.startswith(LISTING_IDIOMS) and rest and rest[-1] not in PREPOSITIONS:
        return is_thing and not is_in_class(cursor[1], "means_noun", "money", "clause_circumstance_noun")
    return verb in LISTING_VERBS and has_food and is_thing and not is_in_class(cursor[1], "means_noun", "ingredient")


@define_rule(Category.PREPOSITION, english={"with"})
def _normalize_comitative(cursor: Cursor) -> Rewrite:
    """sunhá ma -> sunha ku, so that Barlavento "ma" shares the rules of the Santiago form"""
    return 1, [replace(cursor[0], lemma="ku")]


@define_rule(lemmas={"tantu"})
def _convert_correlative(cursor: Cursor) -> Rewrite:
    """tantu mi sima bo -> both you and I"""
    end = cursor.skip(1, *CONJUNCT_PARTS)
    if end == 1 or cursor[end].lemma not in ("sima", "komu") or not cursor[-1].is_a(*CLAUSE_OPENERS):
        return None
    return end + 1, [
        convert_word(cursor[0], Category.FIXED, "both"),
        *cursor.list_words(1, end),
        _convert_to_and(cursor[end]),
    ]


COORDINATION_RULES = (
    _normalize_comitative,
    _convert_comitative,
    _convert_correlative,
    *ADJUNCT_RULES,
    *ADPOSITION_RULES,
    *GOVERNED_PREPOSITION_RULES,
)
