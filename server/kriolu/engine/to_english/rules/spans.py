"""Find where phrases and clauses start and end, before the words are chunked."""

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PERSONAL_PRONOUNS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)


def skip_noun_phrase(cursor: Cursor, offset: int) -> int:
    """Return the offset after the noun phrase at `offset` and its "di" phrases, or `offset` if there is none."""
    end = _skip_simple_phrase(cursor, offset)
    while end > offset and cursor[end].lemma == "di" and cursor[end + 1].is_a(*OBJECT_PARTS):
        end = _skip_simple_phrase(cursor, end + 1)
    return end


def _skip_simple_phrase(cursor: Cursor, offset: int) -> int:
    if cursor[offset].is_a(*PERSONAL_PRONOUNS):
        return offset + 1
    end = cursor.skip(cursor.skip(offset, *SPECIFIERS), Category.NOUN, Category.NAME, Category.PRONOUN)
    if end == offset:
        return offset
    end = cursor.skip(end, Category.ADJECTIVE)
    is_demonstrative = cursor[offset].is_a(Category.DETERMINER) and cursor[offset].lemma != "un"
    return end + (is_demonstrative and cursor[end].lemma in ("li", "la"))


def skip_verb_particles(cursor: Cursor, offset: int) -> int:
    """Return the offset after the negation and tense markers at `offset`."""
    return cursor.skip(offset, Category.NEGATION, Category.MARKER)


def is_clause_start(cursor: Cursor, offset: int = 0) -> bool:
    return cursor[offset - 1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION)


def is_bare_dynamic_verb(word: Word) -> bool:
    return word.is_a(Category.VERB) and not word.has(Feature.STATIVE, Feature.PAST)


def lacks_subject(cursor: Cursor) -> bool:
    """Return whether only adverbs, verb particles and a place phrase precede the cursor in its clause."""
    clause = cursor.list_clause_before()
    if cursor[-len(clause) - 1].is_a(Category.RELATIVE, Category.QUESTION):
        return False
    start = -len(clause)
    if cursor[start].lemma == "na":
        start = skip_noun_phrase(cursor, start + 1)
    return all(word.is_a(Category.ADVERB, Category.MARKER, Category.NEGATION) for word in cursor.list_words(start, 0))


def follows_embedding_verb(cursor: Cursor) -> bool:
    verb = cursor.find_previous(*VERBS)
    return verb is not None and is_in_class(verb, "clause_embedding_verb")
