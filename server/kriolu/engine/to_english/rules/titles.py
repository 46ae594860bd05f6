"""Honorifics, and the kinship nouns that serve as names."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import SPECIFIERS, Category, Feature, Word

FAMILY_NAMES = {
    "auntie": "Auntie",
    "aunt": "Auntie",
    "uncle": "Uncle",
    **dict.fromkeys(("mother", "mom"), "Mom"),
    **dict.fromkeys(("father", "dad"), "Dad"),
    **dict.fromkeys(("grandmother", "grandma"), "Grandma"),
    **dict.fromkeys(("grandfather", "grandpa"), "Grandpa"),
}
NAME_STEMS = ("mam", "pap", "vov")
ROLE_GOVERNORS = frozenset({"without", "as", "like", "nor", "or"})


def _find_relative_owner(cursor: Cursor) -> str | None:
    """el ta parse ku mai -> he looks like his mother. Return the subject form of the owner."""
    subject = next(iter(cursor.list_clause_before()), None)
    subject = next((each for each in cursor.list_clause_before() if each.is_a(Category.SUBJECT)), subject)
    if subject is None or not (subject.english in ("he", "they") or is_in_class(subject, "minor")):
        return None
    if cursor[0].lemma not in ("mai", "pai") and cursor[-1].english not in ("with", "help", "visit"):
        return None
    if subject.english == "they" and not cursor[-1].is_a(Category.PREPOSITION) and cursor[-1].english != "help":
        return None
    return "they" if subject.has(Feature.PLURAL) else "he"


@define_rule(Category.NOUN)
def _convert_title(cursor: Cursor) -> Rewrite:
    """tia Ana -> Aunt Ana; mai sta dretu -> Mom is fine"""
    word = cursor[0]
    is_focused = cursor[-2].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.RELATIVE)
    is_predicate = cursor[-1].is_a(Category.COPULA) and not is_focused
    is_bare = not (cursor[-1].is_a(*SPECIFIERS, Category.ADJECTIVE) or is_predicate or word.has(Feature.PLURAL))
    if not word.has(Feature.PERSON) or not is_bare:
        return None
    if cursor[1].is_a(Category.NAME) and not cursor[1].entry:
        return 1, [replace(word, category=Category.NAME, english=word.english.title())]
    is_unmodified = (
        not cursor[1].is_a(Category.ADJECTIVE) and cursor[1].lemma != "di" and not cursor[1].has(Feature.POSSESSOR)
    )
    is_unmodified &= not (cursor[1].english == "and" and cursor[2].english in ("son", "daughter", "child", "baby"))
    is_name = word.english.istitle() or word.source.lower().startswith(NAME_STEMS)
    is_role = cursor[-1].english in ("have", "become") or (not is_name and cursor[-1].english in ROLE_GOVERNORS)
    name = FAMILY_NAMES.get(word.english.lower())
    if name is None or not is_unmodified or is_role:
        return None
    if not is_name and (owner := _find_relative_owner(cursor)):
        return 1, [Word(Category.POSSESSIVE, owner), word]
    return 1, [replace(word, category=Category.NAME, english=name)]


@define_rule(Category.SUBJECT, Category.TONIC, Category.POSSESSIVE, Category.NOUN)
def _convert_honorific(cursor: Cursor) -> Rewrite:
    """nhu Djon -> Mr. Djon; Nha Maria -> Mrs. Maria"""
    is_named = cursor[1].is_a(Category.NAME) or cursor[1].has(Feature.CAPITALIZED)
    is_woman = cursor[0].source == "Nha" and cursor[1].has(Feature.FEMALE) and not cursor[1].entry
    if not is_named or not (is_woman or cursor[0].source.lower() in ("nhu", "nho")):
        return None
    features = (Feature.PERSON, Feature.FEMALE) if is_woman else (Feature.PERSON,)
    name = convert_word(cursor[1], Category.NAME, cursor[1].source, *features)
    return 2, [convert_word(cursor[0], Category.NAME, "Mrs." if is_woman else "Mr.", *features), name]


TITLE_RULES = (_convert_honorific, _convert_title)
