"""Prepositions that coordinate noun phrases."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.adjuncts import ADJUNCT_RULES
from kriolu.engine.to_english.rules.adpositions import ADPOSITION_RULES
from kriolu.engine.to_english.rules.governed_prepositions import GOVERNED_PREPOSITION_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

LISTING_VERBS = SEMANTIC_CLASSES["listing_verb"] | SEMANTIC_CLASSES["coordinating_verb"]
RELATIONAL_NOUNS = frozenset(
    {"help", "care", "patience", "contact", "trouble", "difficulty", "experience", "luck", "debt"}
)
CONJUNCT_PARTS = (*SPECIFIERS, Category.NOUN, Category.NAME, Category.TONIC, Category.ADJECTIVE)


@define_rule(Category.PREPOSITION, english={"with"})
def _convert_comitative(cursor: Cursor) -> Rewrite:
    """mi ku bo -> you and I; nha mai ku nha pai -> my mother and my father"""
    if cursor[-1].is_a(Category.ADJECTIVE) and cursor[-2].is_a(Category.NOUN) and cursor[-3].is_a(Category.NUMBER):
        return (1, [_convert_to_and(cursor[0])]) if cursor[1].lemma == "un" or cursor[1].is_a(Category.NUMBER) else None
    if cursor[-1].is_a(Category.VERB):
        return (1, [_convert_to_and(cursor[0])]) if _continues_idiom_object(cursor) else None
    if is_in_class(cursor[-1], "clause_color") and is_in_class(cursor[1], "clause_color"):
        return 1, [_convert_to_and(cursor[0])]
    if not cursor[-1].is_a(Category.NOUN, Category.NAME, Category.TONIC):
        return None
    start = -2 if cursor[-2].is_a(Category.POSSESSIVE, Category.DETERMINER) else -1
    end = cursor.skip(1 + cursor[1].has(Feature.POSSESSOR), *CONJUNCT_PARTS)
    first, second = cursor[-1], cursor[cursor.skip(1, *SPECIFIERS)]
    are_people = all(side.has(Feature.PERSON) or not side.is_a(Category.NOUN) for side in (first, second))
    are_bare_things = (start, end) == (-1, 2) and not first.has(Feature.PERSON) and not second.has(Feature.PERSON)
    is_subject = cursor[start - 1].is_a(*CLAUSE_OPENERS) and cursor[end].is_a(*PREDICATE_STARTS, Category.SUBJECT)
    has_same_owner = cursor[-2].is_a(Category.POSSESSIVE) and cursor[-2].lemma == cursor[1].lemma
    is_mixed_drink = is_in_class(first, "drink") and cursor[1].english != "cheese"
    is_shopping = cursor[start - 1].english in ("buy", "bring", "avoid") and not is_mixed_drink
    is_topping = cursor[end].lemma in ("riba", "riba di", "dentu di") and cursor[end + 1].is_a(Category.BOUNDARY)
    is_shopping |= cursor[-2].english == ","
    if is_topping or (is_in_class(first, "food", "drink") and is_in_class(cursor[1], "ingredient") and not is_shopping):
        return None
    is_accompanied = cursor[start - 1].english in ("see", "find", "meet") and cursor[1].lemma == "un"
    if (is_accompanied or cursor[start - 1].english == "leave") and second.has(Feature.PERSON):
        return None
    if first.english in ("child", "son", "daughter") and cursor[1].lemma == "otu":
        return None
    is_comitative = cursor[start - 1].is_a(Category.COPULA) or (
        cursor[start - 2].lemma == "kaza" and cursor[start - 1].lemma == "di" and second.english == "child"
    )
    is_coordination = (
        _joins_body_parts(cursor, second)
        or (are_bare_things and cursor[-2].english.endswith(("without", "out of")))
        or (
            are_bare_things and is_in_class(cursor[-2], "clause_pairing_verb") and not is_in_class(second, "means_noun")
        )
        or (first.is_a(Category.TONIC) and are_people and cursor[-2].english in ("send for", "invite", "miss"))
        or (is_subject and (are_people or are_bare_things or first.is_a(Category.TONIC)))
        or (has_same_owner and first.has(Feature.PERSON) == second.has(Feature.PERSON))
        or (first.is_a(Category.TONIC) and cursor[-2].lemma == "pa" and is_same_person(first, cursor[1]))
        or (are_people and first.category is second.category and not is_comitative)
        or cursor[start - 1].lemma == "entri"
        or (is_subject and cursor[1].has(Feature.POSSESSOR))
        or _joins_personal_items(cursor[start - 1], first, second)
        or (are_bare_things and cursor[-2].lemma == "pa" and is_in_class(first, "food") and is_in_class(second, "food"))
        or (first.english in DURATION_NOUNS and second.english in DURATION_NOUNS | {"night"})
        or (
            are_bare_things
            and (cursor[-2].english == "," or cursor[-3].english == "full")
            and cursor[-3].is_a(Category.NOUN, Category.ADJECTIVE, Category.VERB)
        )
        or (are_bare_things and cursor[-2].lemma == "e" and any(word.english == "what" for word in cursor.words_before))
        or (cursor[-2].english == "with" and are_bare_things and is_in_class(first, "means_noun"))
        or (is_in_class(second, "container") and cursor[-2].lemma == "di" and is_in_class(cursor[-3], "container"))
        or (cursor[start - 1].english == "only" and cursor[1].english == "some")
        or _joins_counted_things(cursor, second)
        or _joins_listed_objects(cursor, second)
    )
    return (1, [_convert_to_and(cursor[0])]) if is_coordination else None


def _convert_to_and(preposition: Word) -> Word:
    return replace(convert_word(preposition, Category.CONJUNCTION, "and"), lemma="y")


def _joins_body_parts(cursor: Cursor, second: Word) -> bool:
    """kema rostu ku onbru -> burn the face and shoulders; dor di kabésa ku garganta"""
    verb = cursor.find_previous(*VERBS)
    is_instrument = verb is None or is_in_class(verb, "clause_contact_verb")
    first = cursor[-4] if cursor[-3].lemma == "di" else cursor[-1]
    is_extremity = second.english in ("hand", "foot") and first.english not in ("hand", "foot", "arm", "leg")
    is_instrument |= is_extremity and verb is not None and is_in_class(verb, "clause_impact_verb")
    return is_in_class(first, "body") and is_in_class(second, "body") and not is_instrument


def _joins_personal_items(governor: Word, first: Word, second: Word) -> bool:
    """skese xavi ku karteira -> forget the key and the wallet; not where `second` is the instrument of `governor`"""
    is_instrument = governor.english.startswith(("pay", "buy", "open", "change"))
    is_instrument |= first.english == "money" and governor.english in ("send", "take out", "withdraw", "transfer")
    are_items = all(is_in_class(word, "clause_personal_item") for word in (first, second))
    return are_items and governor.is_a(Category.VERB, Category.OBJECT) and not is_instrument


def _continues_idiom_object(cursor: Cursor) -> bool:
    """simia midju ku fijon -> plant corn and beans, where "plant corn" is one idiom"""
    verb, *rest = cursor[-1].english.split() or [""]
    has_food = bool(rest) and any(rest[-1].removesuffix(suffix) in SEMANTIC_CLASSES["food"] for suffix in ("s", "es"))
    is_thing = cursor[1].is_a(Category.NOUN) and not cursor[1].has(Feature.PERSON)
    if cursor[-1].english.startswith("cut down on "):
        return is_in_class(cursor[1], "food", "drink", "seasoning", "ingredient")
    if verb == "buy" and rest and rest[-1] != "for":
        return is_thing and not is_in_class(cursor[1], "means_noun", "money")
    return verb in LISTING_VERBS and has_food and is_thing and not is_in_class(cursor[1], "means_noun", "ingredient")


def _joins_counted_things(cursor: Cursor, second: Word) -> bool:
    """un garfu ku dôs kópu -> a fork and two glasses"""
    first = cursor[-1]
    are_counted = all(word.lemma == "un" or word.is_a(Category.NUMBER) for word in (cursor[-2], cursor[1]))
    are_things = all(side.is_a(Category.NOUN) and not side.has(Feature.PERSON) for side in (first, second))
    is_whole = is_in_class(first, "equipped", "container", "building", "venue", "vehicle", "event", "clothing")
    is_whole |= first.english in ("archipelago", "country", "island", "city", "town", "region", "group", "book")
    is_listed = cursor[-3].is_a(Category.BOUNDARY) or cursor[-3].lemma.endswith("falta")
    is_listed |= cursor[-3].lemma == "e" and not is_in_class(second, "means_noun")
    return are_counted and are_things and is_listed and not is_whole


def _joins_listed_objects(cursor: Cursor, second: Word) -> bool:
    """N kre dos pon ku un litru di leti -> I want two loaves and a liter of milk"""
    start = -1
    while cursor[start].is_a(*OBJECT_PARTS) or cursor[start].lemma == "di" or cursor[start].english in (",", "only"):
        start -= 1
    are_things = all(side.is_a(Category.NOUN) and not side.has(Feature.PERSON) for side in (cursor[-1], second))
    is_part = (
        is_in_class(cursor[-1], "equipped")
        and not is_in_class(second, "document")
        and not cursor[1].has(Feature.INDEFINITE)
    )
    is_listing = cursor[start].english in LISTING_VERBS or cursor[start].english.startswith("pay for")
    is_acquired = cursor[start].english in ("buy", "bring", "need", "want", "sell", "have", "pass", "pay for")
    is_acquired &= second.english not in ("hand", "card", "money", "cash")
    is_acquired |= cursor[1].english == "some"
    is_instrument = (is_in_class(second, "means_noun") and not is_acquired) or cursor[1].is_a(Category.POSSESSIVE)
    is_instrument |= cursor[-1].english == "money" and second.english.endswith("phone") and not is_acquired
    is_part &= cursor[start].english not in ("pay for", "sell")
    is_part |= is_in_class(cursor[-1], "content_holder", "clause_depicting_noun") or is_in_class(second, "body")
    is_part |= is_in_class(cursor[-1], "body")
    is_part |= cursor[-1].english in RELATIONAL_NOUNS or cursor[start].english == "cook"
    is_part |= cursor[start].english == "have" and cursor[1].has(Feature.DEFINITE)
    return is_listing and are_things and not (is_part or is_instrument)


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
