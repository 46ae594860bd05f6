"""The preposition "ku" as the conjunction "and"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    Category,
    Feature,
    Word,
)

LISTING_VERBS = frozenset(
    {"buy", "need", "bring", "send", "sell", "have", "eat", "plant", "order", "ask for", "want", "give", "take"}
    | {"sow", "pay", "like", "forget", "lose", "mix", "grow", "raise", "carry", "study", "speak", "be missing"}
)
# "ku" after these nouns introduces a part or an ingredient.
CONTAINING_NOUNS = frozenset(
    {"room", "house", "car", "table", "apartment", "hotel", "coffee", "tea", "bread", "sandwich", "cachupa", "photo"}
    | {"picture", "bag", "box", "message", "problem", "appointment", "meeting", "suitcase", "letter", "lunch", "dinner"}
)
CONJUNCT_PARTS = (*SPECIFIERS, Category.NOUN, Category.NAME, Category.TONIC, Category.ADJECTIVE)


@define_rule(Category.PREPOSITION, english={"with"})
def _convert_comitative(cursor: Cursor) -> Rewrite:
    """mi ku bo -> you and I; nha mai ku nha pai -> my mother and my father"""
    if not cursor[-1].is_a(Category.NOUN, Category.NAME, Category.TONIC):
        return None
    start = -2 if cursor[-2].is_a(Category.POSSESSIVE, Category.DETERMINER) else -1
    end = cursor.skip(1, *CONJUNCT_PARTS)
    first, second = cursor[-1], cursor[cursor.skip(1, *SPECIFIERS)]
    are_people = all(side.has(Feature.PERSON) or not side.is_a(Category.NOUN) for side in (first, second))
    are_bare_things = (start, end) == (-1, 2) and not first.has(Feature.PERSON) and not second.has(Feature.PERSON)
    is_subject = cursor[start - 1].is_a(*CLAUSE_OPENERS) and cursor[end].is_a(*PREDICATE_STARTS, Category.SUBJECT)
    is_coordination = (
        (is_subject and (are_people or are_bare_things or first.is_a(Category.TONIC)))
        or (cursor[-2].is_a(Category.POSSESSIVE) and cursor[-2].lemma == cursor[1].lemma)
        or (are_people and first.category is second.category and not cursor[start - 1].is_a(Category.COPULA))
        or cursor[start - 1].lemma == "entri"
        or _joins_listed_objects(cursor, second)
    )
    return (1, [replace(convert_word(cursor[0], Category.CONJUNCTION, "and"), lemma="y")]) if is_coordination else None


def _joins_listed_objects(cursor: Cursor, second: Word) -> bool:
    """N kre dos pon ku un litru di leti -> I want two loaves and a liter of milk"""
    start = -1
    while cursor[start].is_a(*OBJECT_PARTS) or cursor[start].lemma == "di":
        start -= 1
    are_things = all(side.is_a(Category.NOUN) and not side.has(Feature.PERSON) for side in (cursor[-1], second))
    is_part = cursor[-1].english in CONTAINING_NOUNS and not cursor[1].is_a(Category.NUMBER, Category.DETERMINER)
    is_part |= cursor[-1].english in ("room", "house", "apartment") or second.english in ("hand", "card", "money")
    return cursor[start].english in LISTING_VERBS and are_things and not is_part


COORDINATION_RULES = (_convert_comitative,)
